import { toLocalDate } from '../../domain/dates';
import { logError } from '../../utils/logError';
import { dateChanged, timeZoneChanged } from '../slices/sessionSlice';
import { finishPendingDeletions } from './deletion';
import { resumeErase } from './erase';
import { refreshNotificationPermission } from './notifications';
import { submitPendingScans } from './submission';
import { refreshEntitlement } from './subscription';

export const refreshToday =
  () =>
  (dispatch, _getState, { clock }) => {
    const now = clock.getNow();
    dispatch(dateChanged(toLocalDate(now)));
    dispatch(timeZoneChanged(now.getTimezoneOffset()));
  };

/** Reads what can change while the app is closed or in the background. */
export const refreshSession = () => dispatch => {
  dispatch(refreshToday());
  dispatch(refreshEntitlement());
  dispatch(refreshNotificationPermission()).catch(error =>
    logError('Failed to read the notification permission', error),
  );
};

/** Makes one attempt at everything that is waiting for the server. Never rejects. */
export const syncWithServer = () => async dispatch => {
  await dispatch(resumeErase());
  await dispatch(submitPendingScans());
  await dispatch(finishPendingDeletions());
};
