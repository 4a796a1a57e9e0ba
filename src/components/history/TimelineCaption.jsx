import { useNavigation } from '@react-navigation/native';
import { describeScanContext } from '../../content/photoHistory';
import { formatDate } from '../../utils/format';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import Typography from '../common/Typography';

/** The current photo's date and score. Opens a scan's result, or an imported photo's options. */
export default function TimelineCaption({ entry, onEdit }) {
  const navigation = useNavigation();
  const { id, zone, scan, score, localDate } = entry;
  const date = formatDate(localDate, 'dayMonthYear');

  if (scan) {
    return (
      <RowGroup>
        <ListRow
          aria-label={`${date}, ${describeScanContext(scan)}, score ${score}`}
          title={date}
          subtitle={describeScanContext(scan)}
          subtitleLineCount={1}
          trailing={
            <>
              <Typography variant="title" color={zone}>
                {score}
              </Typography>
              <Icon name="chevron-right" size={22} color="onSurfaceVariant" />
            </>
          }
          onPress={() => navigation.navigate('Result', { scanId: id })}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <ListRow
        aria-label={`Edit imported photo of ${date}`}
        title={date}
        subtitle="Imported, so it has no score"
        trailing={<Icon name="pencil-outline" color="primary" />}
        onPress={onEdit}
      />
    </RowGroup>
  );
}
