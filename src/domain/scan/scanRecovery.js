import { countDaysBetween } from '../dates';

export const MAX_ATTEMPTS = 3;
const MAX_RETAKE_AGE_DAYS = 6;
const MIN_REJECTIONS_TO_KEEP = 2;
const CAPTURE_LIFETIME_MS = 24 * 60 * 60 * 1000;

/**
 * Lists what the user can do with a pending or failed scan, main action first.
 *
 * @returns {Array<'retry' | 'retake' | 'keep' | 'newScan' | 'delete'>}
 */
export function listRecoveryActions({ scan, hasBaseline, today }) {
  if (scan.status === 'pending') {
    return ['retry'];
  }
  if (scan.status !== 'failed') {
    return [];
  }
  if (scan.failure.zone) {
    return listPhotoActions(scan, today);
  }
  if (scan.attempts < MAX_ATTEMPTS) {
    return ['retry'];
  }
  return hasBaseline ? ['delete'] : ['retry', 'delete'];
}

function listPhotoActions({ failure, localDate, rejectionCounts }, today) {
  const canRetake = countDaysBetween(localDate, today) <= MAX_RETAKE_AGE_DAYS;
  const canKeep =
    failure.reason === 'photo_unusable' &&
    rejectionCounts[failure.zone] >= MIN_REJECTIONS_TO_KEEP;
  const mainAction = canRetake ? 'retake' : 'newScan';
  return canKeep ? [mainAction, 'keep', 'delete'] : [mainAction, 'delete'];
}

/** Whether an interrupted capture is too old to resume without asking. */
export function isCaptureStale(scan, now) {
  return (
    scan.status === 'capturing' &&
    now.getTime() - Date.parse(scan.takenAt) > CAPTURE_LIFETIME_MS
  );
}
