import { ApiError } from '../../api/ApiError';
import { deleteRemoteScan } from '../../api/endpoints';
import { logError } from '../../utils/logError';
import { listPhotoPaths, removeFiles } from '../photoFiles';
import { selectCanSend } from '../selectors/sync';
import {
  deletionFinished,
  selectPendingDeletions,
} from '../slices/deviceSlice';
import { scanDeleted, selectScanById } from '../slices/scansSlice';
import { flushState } from './persistence';

/** Resolves once the scan is gone from the phone. Its server copy follows. */
export const deleteScan = scanId => async (dispatch, getState, services) => {
  const scan = selectScanById(getState(), scanId);
  if (!scan) {
    return;
  }
  const paths = Object.values(scan.photos).flatMap(listPhotoPaths);
  dispatch(scanDeleted({ scanId, paths }));
  await dispatch(flushState());
  await removeFiles(services, paths);
  dispatch(finishPendingDeletions());
};

/**
 * Removes the server copies of deleted scans, and any files that a kill left
 * behind. Never rejects: a deletion that fails stays queued for the next sync.
 */
export const finishPendingDeletions =
  () =>
  (dispatch, getState, { serverQueue }) =>
    serverQueue.runJob(async () => {
      if (!selectCanSend(getState())) {
        return;
      }
      for (const deletion of selectPendingDeletions(getState())) {
        try {
          await dispatch(finishDeletion(deletion));
        } catch (error) {
          if (!(error instanceof ApiError)) {
            logError('Failed to finish a scan deletion', error);
          }
          // A refusal concerns one scan; any other failure would repeat for the rest.
          if (error.reason !== 'refused') {
            return;
          }
        }
      }
    });

const finishDeletion =
  ({ scanId, paths }) =>
  async (dispatch, getState, services) => {
    // The stored state must never refer to a removed file.
    await dispatch(flushState());
    const wasRestored = selectScanById(getState(), scanId) !== undefined;
    if (!wasRestored) {
      await removeFiles(services, paths);
    }
    await deleteRemoteScan(services.apiClient, scanId);
    dispatch(deletionFinished(scanId));
  };
