import { useSelector } from 'react-redux';
import { selectHistory } from '../../store/selectors/backup';
import { formatCount, formatDate, formatList } from '../../utils/format';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import Typography from '../common/Typography';
import HistoryContents from './HistoryContents';

function listReplacedItems({ scans, importedPhotos, treatments }) {
  const itemsByNoun = {
    scan: scans,
    'earlier photo': importedPhotos,
    treatment: treatments,
  };
  return Object.entries(itemsByNoun)
    .filter(([, items]) => items.length > 0)
    .map(([noun, items]) => formatCount(items.length, noun));
}

/** Shows what a validated backup holds and what it would replace. */
export default function RestoreConfirmation({ manifest, onConfirm, onCancel }) {
  const replacedItems = listReplacedItems(useSelector(selectHistory));
  const isReplacing = replacedItems.length > 0;

  return (
    <Screen
      header={<ScreenHeader title="Restore a backup" />}
      footer={
        <>
          <Button
            variant={isReplacing ? 'destructive' : 'primary'}
            label={isReplacing ? 'Replace my history' : 'Restore my history'}
            onPress={onConfirm}
          />
          <Button variant="text" label="Cancel" onPress={onCancel} />
        </>
      }
    >
      <Typography role="heading" variant="title" color="primary">
        Restore this backup?
      </Typography>
      <Typography color="onSurfaceVariant">
        It was made on {formatDate(manifest.localDate, 'dayMonthYear')}, and
        everything in it has been checked.
      </Typography>
      {isReplacing && (
        <Banner
          tone="warning"
          title="This replaces what’s on this phone"
          message={`This phone has ${formatList(replacedItems)}. Anything that isn’t in the backup will be lost.`}
        />
      )}
      <HistoryContents history={manifest.history} />
    </Screen>
  );
}
