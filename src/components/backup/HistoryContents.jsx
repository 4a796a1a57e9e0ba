import { formatCount, formatDateSpan } from '../../utils/format';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';

function describeScanDates(scans) {
  if (scans.length === 0) {
    return undefined;
  }
  return formatDateSpan(scans[0].localDate, scans.at(-1).localDate);
}

/** What a backup holds. */
export default function HistoryContents({ history }) {
  const { scans, treatments, importedPhotos } = history;

  return (
    <RowGroup>
      <ListRow
        icon="camera-outline"
        title={formatCount(scans.length, 'scan')}
        subtitle={describeScanDates(scans)}
      />
      {importedPhotos.length > 0 && (
        <ListRow
          icon="image-multiple-outline"
          title={formatCount(importedPhotos.length, 'earlier photo')}
        />
      )}
      <ListRow
        icon="checkbox-marked-circle-outline"
        title={formatCount(treatments.length, 'treatment')}
        subtitle={treatments.length > 0 ? 'With every check-in' : undefined}
      />
      <ListRow
        icon="bell-outline"
        title="Your settings"
        subtitle="Scan day, reminders and camera"
      />
    </RowGroup>
  );
}
