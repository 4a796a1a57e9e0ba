export const AUTHORIZATION_STATUSES = {
  undetermined: -1,
  denied: 0,
  granted: 1,
};

/** notifee's native module. `state.triggers` holds the scheduled notifications. */
export function createNotifeeModule() {
  const state = {
    authorizationStatus: AUTHORIZATION_STATUSES.undetermined,
    permissionAnswer: AUTHORIZATION_STATUSES.granted,
    triggers: [],
  };

  async function getNotificationSettings() {
    return { authorizationStatus: state.authorizationStatus };
  }

  async function cancelTriggers() {
    state.triggers = [];
  }

  return {
    state,
    getNotificationSettings,
    requestPermission() {
      state.authorizationStatus = state.permissionAnswer;
      return getNotificationSettings();
    },
    async createTriggerNotification(notification, trigger) {
      state.triggers.push({ notification, trigger });
    },
    cancelTriggerNotifications: cancelTriggers,
    cancelAllNotifications: cancelTriggers,
    getInitialNotification: jest.fn().mockResolvedValue(null),
  };
}
