import { ApiError } from '../../api/ApiError';
import { ZONES } from '../../domain/zones';
import { logError } from '../../utils/logError';
import { selectUnfinishedScans } from '../selectors/scans';
import { selectCanSend, selectIsSubmittable } from '../selectors/sync';
import {
  rejectedPhotoKept,
  scanCompleted,
  scanFailed,
  scanQueued,
  selectScanById,
} from '../slices/scansSlice';
import {
  selectIsOnline,
  submissionEnded,
  toastShown,
} from '../slices/sessionSlice';
import { reportProgress, requestAnalysis } from './analysis';

/**
 * Sends pending scans, oldest first and one at a time. Never rejects: each
 * outcome is recorded on its scan.
 *
 * `foregroundScanId` is the scan that the user is watching. Any other scan had
 * to wait, so its outcome is announced with a toast.
 */
export const submitPendingScans =
  ({ foregroundScanId } = {}) =>
  (dispatch, getState, { serverQueue }) =>
    serverQueue.runJob(async () => {
      dispatch(requeueInterruptedScans());
      let scan = selectNextPendingScan(getState());
      while (scan) {
        try {
          await dispatch(submitScan(scan, scan.id === foregroundScanId));
        } catch (error) {
          // The scan stays pending, with no attempt counted, until the next sync.
          if (!(error instanceof ApiError)) {
            logError('Failed to submit a scan', error);
          }
          return;
        } finally {
          dispatch(requeueInterruptedScans());
          dispatch(submissionEnded());
        }
        scan = selectNextPendingScan(getState());
      }
    });

/** Does nothing before the `retryAt` that the server asked for. */
export const retryScan =
  scanId =>
  async (dispatch, getState, { clock }) => {
    const { status, failure } = selectScanById(getState(), scanId);
    if (failure?.retryAt && clock.getNow() < new Date(failure.retryAt)) {
      return;
    }
    if (status === 'failed') {
      dispatch(scanQueued({ scanId }));
    }
    await dispatch(submitPendingScans({ foregroundScanId: scanId }));
  };

/** Has the server score the photo that it rejected. */
export const keepRejectedPhoto = scanId => dispatch => {
  dispatch(rejectedPhotoKept({ scanId }));
  return dispatch(submitPendingScans({ foregroundScanId: scanId }));
};

function selectNextPendingScan(state) {
  if (!selectCanSend(state)) {
    return undefined;
  }
  return selectUnfinishedScans(state).find(scan => scan.status === 'pending');
}

// Between submissions, `analysing` means that a request or the app was interrupted.
const requeueInterruptedScans = () => (dispatch, getState) => {
  for (const scan of selectUnfinishedScans(getState())) {
    if (scan.status === 'analysing') {
      dispatch(scanQueued({ scanId: scan.id }));
    }
  }
};

const submitScan = (scan, isForeground) => async (dispatch, getState) => {
  // A background retry shows progress only once the server has answered.
  if (isForeground) {
    dispatch(reportProgress(scan, 'uploading', []));
  }
  const { analysis, failure } = await dispatch(attemptAnalysis(scan));
  if (!selectIsSubmittable(getState(), scan)) {
    return;
  }
  dispatch(
    failure
      ? scanFailed({ scanId: scan.id, failure })
      : scanCompleted({ scanId: scan.id, ...analysis }),
  );
  if (!isForeground) {
    dispatch(
      toastShown(
        failure
          ? 'Your scan couldn’t be scored. Your photos are safe.'
          : 'Your scan was sent and your scores are ready.',
      ),
    );
  }
};

/** Resolves with `{analysis}` or `{failure}`. Rejects when the scan has to wait. */
const attemptAnalysis =
  scan =>
  async (dispatch, getState, { clock, files }) => {
    for (const zone of ZONES) {
      if (!(await files.exists(scan.photos[zone].path))) {
        return { failure: createFailure({ reason: 'photo_missing', zone }) };
      }
    }
    try {
      return { analysis: await dispatch(requestAnalysis(scan)) };
    } catch (error) {
      const isAttempt =
        error instanceof ApiError &&
        error.reason !== 'unreachable' &&
        selectIsOnline(getState());
      if (!isAttempt) {
        throw error;
      }
      return { failure: createFailure(error, clock.getNow()) };
    }
  };

function createFailure(
  { reason, zone, rejectionReason = null, retryAfterSeconds },
  now,
) {
  const retryAt = retryAfterSeconds
    ? new Date(now.getTime() + retryAfterSeconds * 1000).toISOString()
    : null;
  return { reason, zone, rejectionReason, retryAt };
}
