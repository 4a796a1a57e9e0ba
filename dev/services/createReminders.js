import { createPermission } from './createPermission';

/**
 * Shows no notification. The schedule is published in `activity`, and
 * `pressReminder` simulates a tap on one.
 *
 * @returns {import('../../src/services/types').Reminders}
 */
export function createReminders({ controls, activity }) {
  const pressListeners = new Set();

  return {
    ...createPermission(controls, 'notificationPermission'),
    schedule: async reminders => activity.setState({ reminders }),
    cancelAll: async () => activity.setState({ reminders: [] }),
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => {
        pressListeners.delete(listener);
      };
    },
    pressReminder: kind => pressListeners.forEach(listener => listener(kind)),
  };
}
