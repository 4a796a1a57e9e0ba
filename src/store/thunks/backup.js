import { logError } from '../../utils/logError';
import {
  installStagedFiles,
  removeStagedFiles,
  removeUnreferencedFiles,
} from '../backup/staging';
import { writeBackup } from '../backup/writeBackup';
import { createEntityState } from '../entityState';
import { historyReplaced } from '../rootActions';
import { selectCompleteScanCount, selectHistory } from '../selectors/backup';
import { backupRecorded } from '../slices/backupSlice';
import {
  disclaimerAccepted,
  onboardingCompleted,
  selectIsOnboarded,
} from '../slices/deviceSlice';
import { selectToday, toastShown } from '../slices/sessionSlice';
import { requestNotificationPermission } from './notifications';
import { flushState } from './persistence';

/** Writes a backup and opens the share sheet. Resolves with false when the user cancels it. */
export const exportBackup =
  onProgress =>
  async (dispatch, getState, { files, sharing }) => {
    const state = getState();
    const localDate = selectToday(state);
    const { disclaimerAcceptedAt } = state.device;
    const path = await writeBackup(
      files,
      { history: selectHistory(state), localDate, disclaimerAcceptedAt },
      onProgress,
    );
    const wasShared = await sharing.shareFile(path, 'application/zip');
    if (wasShared) {
      dispatch(
        backupRecorded({
          localDate,
          scanCount: selectCompleteScanCount(state),
        }),
      );
    }
    return wasShared;
  };

/**
 * Replaces the history with a staged backup. New files are added first, the
 * state changes in one transaction, and old files are removed last, so an
 * interruption at any point leaves one whole history.
 */
export const restoreBackup =
  (manifest, onProgress) =>
  async (dispatch, getState, { files }) => {
    try {
      await installStagedFiles(files, manifest, onProgress);
      await dispatch(replaceHistory(manifest.history));
    } finally {
      await dispatch(removeUnusedFiles());
    }
    dispatch(
      backupRecorded({
        localDate: manifest.localDate,
        scanCount: selectCompleteScanCount(getState()),
      }),
    );
    if (!selectIsOnboarded(getState())) {
      dispatch(skipOnboarding(manifest));
    }
  };

const replaceHistory = history => async (dispatch, getState) => {
  const previousHistory = selectHistory(getState());
  dispatch(historyReplaced(convertToSlices(history)));
  try {
    await dispatch(flushState());
  } catch (error) {
    dispatch(historyReplaced(convertToSlices(previousHistory)));
    throw error;
  }
};

/** Removes the old history's files after a restore, or the backup's after a failed one. */
const removeUnusedFiles =
  () =>
  async (_dispatch, getState, { files }) => {
    try {
      await removeStagedFiles(files);
      await removeUnreferencedFiles(files, selectHistory(getState()));
    } catch (error) {
      logError('Failed to remove unreferenced files after a restore', error);
    }
  };

function convertToSlices(history) {
  return {
    ...history,
    scans: createEntityState(history.scans),
    treatments: createEntityState(history.treatments),
    importedPhotos: createEntityState(history.importedPhotos),
  };
}

// The backup has every answer of onboarding except this phone's permission.
const skipOnboarding =
  ({ disclaimerAcceptedAt, history: { settings } }) =>
  dispatch => {
    dispatch(disclaimerAccepted(disclaimerAcceptedAt));
    dispatch(onboardingCompleted());
    dispatch(toastShown('Your history is restored.'));
    if (settings.scanReminderOn || settings.dailyReminderOn) {
      dispatch(requestNotificationPermission()).catch(error =>
        logError('Failed to request the notification permission', error),
      );
    }
  };
