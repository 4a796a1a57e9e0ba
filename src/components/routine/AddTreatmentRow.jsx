import { useNavigation } from '@react-navigation/native';
import ListRow from '../common/ListRow';

/** A row that opens an empty treatment form. */
export default function AddTreatmentRow({ subtitle }) {
  const navigation = useNavigation();

  return (
    <ListRow
      icon="plus"
      title="Add a treatment"
      subtitle={subtitle}
      onPress={() => navigation.navigate('TreatmentForm')}
    />
  );
}
