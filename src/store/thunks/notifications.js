import { notificationPermissionChanged } from '../slices/sessionSlice';

export const requestNotificationPermission =
  () =>
  async (dispatch, _getState, { reminders }) => {
    const permission = await reminders.requestPermission();
    dispatch(notificationPermissionChanged(permission));
    return permission;
  };

/** The user can change the permission in system settings at any time. */
export const refreshNotificationPermission =
  () =>
  async (dispatch, _getState, { reminders }) => {
    dispatch(notificationPermissionChanged(await reminders.getPermission()));
  };
