import { useNavigation } from '@react-navigation/native';
import {
  describeTreatment,
  TREATMENT_KIND_DETAILS,
} from '../../content/routine';
import ListRow from '../common/ListRow';

/** A treatment's name and schedule. Pressing it opens the form. */
export default function TreatmentRow({ treatment, style }) {
  const navigation = useNavigation();
  const description = describeTreatment(treatment);

  return (
    <ListRow
      aria-label={`Edit ${treatment.name}, ${description}`}
      icon={TREATMENT_KIND_DETAILS[treatment.kind].icon}
      title={treatment.name}
      subtitle={description}
      onPress={() =>
        navigation.navigate('TreatmentForm', { treatmentId: treatment.id })
      }
      style={style}
    />
  );
}
