import { useNavigation } from '@react-navigation/native';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';

/** Opens Timeline, the report for `range` and the photo import. */
export default function HistoryLinks({ range }) {
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ListRow
        icon="view-carousel-outline"
        title="Timeline"
        subtitle="Swipe through your photos"
        onPress={() => navigation.navigate('Timeline')}
      />
      <ListRow
        icon="file-document-outline"
        title="Report for your doctor"
        subtitle="A PDF to share or print"
        onPress={() => navigation.navigate('Report', { range })}
      />
      <ListRow
        icon="image-plus-outline"
        title="Import earlier photos"
        subtitle="From before you had Whorl"
        onPress={() => navigation.navigate('ImportPhotos')}
      />
    </RowGroup>
  );
}
