import { createFakePermission } from './createFakePermission';

/**
 * Records the current schedule in `scheduledReminders`.
 *
 * @returns {import('../../src/services/types').Reminders}
 */
export function createFakeReminders({ permission } = {}) {
  const pressListeners = new Set();

  const reminders = {
    ...createFakePermission(permission),
    scheduledReminders: [],
    schedule: jest.fn(async nextReminders => {
      reminders.scheduledReminders = nextReminders;
    }),
    cancelAll: jest.fn(async () => {
      reminders.scheduledReminders = [];
    }),
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
    pressReminder(kind) {
      pressListeners.forEach(listener => listener(kind));
    },
  };
  return reminders;
}
