import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import '../../../test/native/installNativeModules';
import { createMemoryStore } from '../../../dev/createMemoryStore';
import { createReminders as createStandIn } from '../../../dev/services/createReminders';
import { AUTHORIZATION_STATUSES } from '../../../test/native/notifeeModule';
import { createReminders } from '../createReminders';

const { NotifeeApiModule } = NativeModules;
const NOW = Date.parse('2027-01-08T15:00:00Z');
const FOREGROUND_EVENT = 'app.notifee.notification-event';
const BACKGROUND_EVENT = 'app.notifee.notification-event-background';
const EVENT_TYPES = { press: 1, delivered: 3 };
const SET_AND_ALLOW_WHILE_IDLE = 1;

jest.useFakeTimers({ now: NOW });

function createReminder(id, timestamp = NOW + 60_000) {
  return { id, kind: 'scan', timestamp, title: 'Title', body: 'Body' };
}

function emitEvent(eventName, type, kind) {
  const notification = { data: { kind } };
  DeviceEventEmitter.emit(eventName, { type, detail: { notification } });
}

function setUpAdapter(permissionAnswer = 'granted') {
  const { state } = NotifeeApiModule;
  state.permissionAnswer = AUTHORIZATION_STATUSES[permissionAnswer];
  return {
    reminders: createReminders({ clock: { getNow: () => new Date() } }),
    listIds: () => state.triggers.map(({ notification }) => notification.id),
    pressReminder: kind => emitEvent(FOREGROUND_EVENT, EVENT_TYPES.press, kind),
  };
}

function setUpStandIn(permissionAnswer) {
  const activity = createMemoryStore({ reminders: [] });
  const controls = createMemoryStore({
    notificationPermission: 'undetermined',
    permissionAnswer,
  });
  const reminders = createStandIn({ controls, activity });
  return {
    reminders,
    listIds: () => activity.getState().reminders.map(({ id }) => id),
    pressReminder: reminders.pressReminder,
  };
}

function recordPresses(reminders) {
  const kinds = [];
  const unsubscribe = reminders.subscribeToPresses(kind => kinds.push(kind));
  return { kinds, unsubscribe };
}

describe.each([
  ['adapter', setUpAdapter],
  ['stand-in', setUpStandIn],
])('Reminders contract: %s', (_name, setUp) => {
  test('has an undetermined permission before the first request', async () => {
    expect(await setUp().reminders.getPermission()).toBe('undetermined');
  });

  test.each(['granted', 'denied'])('keeps the answer %s', async answer => {
    const { reminders } = setUp(answer);

    expect(await reminders.requestPermission()).toBe(answer);
    expect(await reminders.getPermission()).toBe(answer);
  });

  test('replaces the earlier schedule', async () => {
    const { reminders, listIds } = setUp();
    await reminders.schedule([createReminder('a'), createReminder('b')]);

    await reminders.schedule([createReminder('b'), createReminder('c')]);

    expect(listIds()).toEqual(['b', 'c']);
  });

  test('keeps the later of two concurrent schedules', async () => {
    const { reminders, listIds } = setUp();

    await Promise.all([
      reminders.schedule([createReminder('a'), createReminder('b')]),
      reminders.schedule([createReminder('c')]),
    ]);

    expect(listIds()).toEqual(['c']);
  });

  test('cancels a schedule that is still being written', async () => {
    const { reminders, listIds } = setUp();

    await Promise.all([
      reminders.schedule([createReminder('a')]),
      reminders.cancelAll(),
    ]);

    expect(listIds()).toEqual([]);
  });

  test('reports presses until the listener unsubscribes', () => {
    const { reminders, pressReminder } = setUp();
    const { kinds, unsubscribe } = recordPresses(reminders);

    pressReminder('routine');
    unsubscribe();
    pressReminder('scan');

    expect(kinds).toEqual(['routine']);
  });
});

test('schedules a single inexact alarm', async () => {
  await setUpAdapter().reminders.schedule([createReminder('a')]);

  expect(NotifeeApiModule.state.triggers[0].trigger).toMatchObject({
    timestamp: Date.parse('2027-01-08T15:01:00Z'),
    repeatFrequency: -1,
    alarmManager: { type: SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('skips a reminder whose time has passed', async () => {
  const { reminders, listIds } = setUpAdapter();

  await reminders.schedule([createReminder('a', NOW), createReminder('b')]);

  expect(listIds()).toEqual(['b']);
});

test('does not report a delivery as a press', () => {
  const { kinds } = recordPresses(setUpAdapter().reminders);

  emitEvent(FOREGROUND_EVENT, EVENT_TYPES.delivered, 'scan');

  expect(kinds).toEqual([]);
});

test('reports a background press to the first subscriber only', () => {
  const { reminders } = setUpAdapter();

  emitEvent(BACKGROUND_EVENT, EVENT_TYPES.press, 'scan');

  expect(recordPresses(reminders).kinds).toEqual(['scan']);
  expect(recordPresses(reminders).kinds).toEqual([]);
});

describe('on Android', () => {
  let platform;
  beforeEach(() => {
    platform = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => platform.restore());

  test('reports the press that launched the app', async () => {
    NotifeeApiModule.getInitialNotification.mockResolvedValue({
      notification: { data: { kind: 'routine' } },
    });

    const { kinds } = recordPresses(setUpAdapter().reminders);

    await waitFor(() => expect(kinds).toEqual(['routine']));
  });
});
