import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { describeRecoveryLimit } from '../../content/scanStatus';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import { selectIsOnline } from '../../store/slices/sessionSlice';
import { keepRejectedPhoto, retryScan } from '../../store/thunks/submission';
import { spacing } from '../../theme';
import Button from '../common/Button';
import Typography from '../common/Typography';

const SECONDS_PER_MINUTE = 60;

function getRetryLabel(waitSeconds) {
  if (waitSeconds > SECONDS_PER_MINUTE) {
    return `Retry in ${Math.ceil(waitSeconds / SECONDS_PER_MINUTE)} min`;
  }
  return waitSeconds > 0 ? `Retry in ${waitSeconds} s` : 'Retry';
}

/** A button for each of `actions`, which come from `listRecoveryActions`. */
export default function RecoveryActions({
  scan,
  actions,
  onDelete,
  onRestart,
}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const waitSeconds = useSecondsUntil(scan.failure?.retryAt ?? null);
  const isPending = scan.status === 'pending';
  const footnote = describeRecoveryLimit(scan, actions);
  const retakeZone = scan.failure?.zone;

  return (
    <>
      {isPending && <Button label="Done" onPress={() => navigation.goBack()} />}
      {actions.includes('retry') && (isOnline || !isPending) && (
        <Button
          variant={isPending ? 'text' : 'primary'}
          icon="refresh"
          label={getRetryLabel(waitSeconds)}
          disabled={waitSeconds > 0}
          onPress={() => dispatch(retryScan(scan.id))}
        />
      )}
      {actions.includes('retake') && (
        <Button
          icon="camera-retake-outline"
          label={`Retake ${retakeZone} photo`}
          onPress={() =>
            navigation.navigate('Capture', { scanId: scan.id, retakeZone })
          }
        />
      )}
      {actions.includes('newScan') && (
        <Button
          icon="camera-outline"
          label="Start a new scan"
          onPress={onRestart}
        />
      )}
      {actions.includes('keep') && (
        <Button
          variant="text"
          label="Use it anyway"
          onPress={() => dispatch(keepRejectedPhoto(scan.id))}
        />
      )}
      {footnote && (
        <Typography
          variant="secondary"
          color="onSurfaceVariant"
          align="center"
          style={styles.footnote}
        >
          {footnote}
        </Typography>
      )}
      {actions.includes('delete') && (
        <Button
          variant={actions.length === 1 ? 'destructive' : 'destructiveText'}
          label="Delete scan"
          onPress={onDelete}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { marginVertical: spacing.sm },
});
