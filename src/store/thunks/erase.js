import { ApiError } from '../../api/ApiError';
import { deleteDeviceData } from '../../api/endpoints';
import { logError } from '../../utils/logError';
import { dataErased } from '../rootActions';
import {
  eraseFinished,
  eraseRequested,
  selectEraseStep,
  serverDataErased,
} from '../slices/deviceSlice';
import {
  eraseFailed,
  selectIsOnline,
  toastShown,
} from '../slices/sessionSlice';
import { flushState } from './persistence';
import { refreshEntitlement } from './subscription';

/** Starts an erase, or retries a failed one. No new upload starts from here on. */
export const eraseAllData = () => dispatch => {
  dispatch(eraseRequested());
  return dispatch(resumeErase());
};

/**
 * Runs the remaining steps of an erase, each of which is safe to repeat. Never
 * rejects: `selectEraseFailure` has the cause, and the next sync tries again.
 *
 * The queue lets a request in flight finish first. An aborted upload could
 * still reach the server after the erase.
 */
export const resumeErase =
  () =>
  (dispatch, getState, { serverQueue }) =>
    serverQueue.runJob(async () => {
      try {
        if (selectEraseStep(getState()) === 'server') {
          await dispatch(eraseServerData());
        }
        if (selectEraseStep(getState()) === 'phone') {
          await dispatch(erasePhoneData());
        }
      } catch (error) {
        dispatch(reportEraseFailure(error));
      }
    });

const eraseServerData =
  () =>
  async (dispatch, getState, { apiClient }) => {
    await dispatch(flushState());
    if (!selectIsOnline(getState())) {
      throw new ApiError('unreachable', 'The device is offline');
    }
    await deleteDeviceData(apiClient);
    dispatch(serverDataErased());
  };

const erasePhoneData =
  () =>
  async (dispatch, _getState, { deviceIdentity, files, reminders }) => {
    // Once a file is removed the erase must not be cancellable after a restart.
    await dispatch(flushState());
    await files.removeAll();
    dispatch(dataErased());
    await dispatch(flushState());
    await reminders.cancelAll();
    await deviceIdentity.replaceDeviceId();

    dispatch(eraseFinished());
    dispatch(toastShown('All your data has been erased.'));
    // A subscription belongs to the store account and outlives the erase.
    dispatch(refreshEntitlement());
  };

const reportEraseFailure = error => dispatch => {
  if (error instanceof ApiError) {
    const isUnreachable = error.status === null;
    dispatch(eraseFailed(isUnreachable ? 'unreachable' : 'unconfirmed'));
  } else {
    logError('Failed to erase local data', error);
    dispatch(eraseFailed('storage'));
  }
};
