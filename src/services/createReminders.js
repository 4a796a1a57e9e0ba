import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { lightColors } from '../theme/colors';
import { createSerialQueue } from '../utils/createSerialQueue';
import { observeReminderPresses } from './observeReminderPresses';

const CHANNELS = [
  { id: 'scan', name: 'Weekly scan', sound: 'default' },
  { id: 'routine', name: 'Daily check-in', sound: 'default' },
];

const PERMISSIONS_BY_STATUS = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  // Android 13 and later also report this before the first prompt.
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

// notifee throws for a timestamp that passes while the schedule is being written.
const MIN_LEAD_TIME_MS = 1000;

function scheduleReminder({ id, kind, timestamp, title, body }) {
  const notification = {
    id,
    title,
    body,
    data: { kind },
    android: {
      channelId: kind,
      smallIcon: 'ic_notification',
      color: lightColors.primary,
      // Without it, a press does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
  return notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp,
    // This type needs no exact-alarm permission.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
}

/** @returns {import('./types').Reminders} */
export function createReminders({ clock }) {
  const queue = createSerialQueue();
  let latestReminders = [];

  async function writeSchedule(reminders) {
    // Several quick check-ins each request a schedule, and only the last one applies.
    if (reminders !== latestReminders) {
      return;
    }
    await notifee.createChannels(CHANNELS);
    await notifee.cancelTriggerNotifications();
    for (const reminder of reminders) {
      if (reminder.timestamp > clock.getNow().getTime() + MIN_LEAD_TIME_MS) {
        await scheduleReminder(reminder);
      }
    }
  }

  return {
    async getPermission() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return PERMISSIONS_BY_STATUS[authorizationStatus];
    },
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return PERMISSIONS_BY_STATUS[authorizationStatus];
    },
    schedule(reminders) {
      latestReminders = reminders;
      return queue.runJob(() => writeSchedule(reminders));
    },
    cancelAll: () => queue.runJob(() => notifee.cancelAllNotifications()),
    subscribeToPresses: observeReminderPresses(),
  };
}
