/** @jest-environment ./test/TimeZoneEnvironment.js */
/* global setTimeZone */
import { act, renderHookAsync } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createScan, TODAY } from '../../../test/factories';
import { setUpStore } from '../../../test/launchStore';
import {
  createTreatment,
  createTreatmentValues,
} from '../../../test/routineFactories';
import { setAppState } from '../../../test/setAppState';
import { ServicesContext } from '../../context/ServicesContext';
import { selectToast } from '../../store/slices/sessionSlice';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { deleteScan } from '../../store/thunks/deletion';
import { refreshToday } from '../../store/thunks/lifecycle';
import { editTreatment, recordDoses } from '../../store/thunks/routine';
import { useReminderSchedule } from '../useReminderSchedule';

const serum = createTreatment();

async function renderSchedule(options) {
  const { store, services } = await setUpStore({
    treatments: [serum],
    ...options,
  });
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <Provider store={store}>{children}</Provider>
    </ServicesContext>
  );
  await renderHookAsync(useReminderSchedule, { wrapper });
  return { store, services };
}

function getNextReminderId({ reminders }, kind) {
  return reminders.scheduledReminders.find(reminder => reminder.kind === kind)
    .id;
}

function getReminderInstant({ reminders }, id) {
  const { timestamp } = reminders.scheduledReminders.find(
    reminder => reminder.id === id,
  );
  return new Date(timestamp).toISOString();
}

beforeEach(() => setTimeZone('Europe/London'));

test('reschedules when a setting changes', async () => {
  const { store, services } = await renderSchedule();

  await act(async () => store.dispatch(settingsChanged({ scanWeekday: 0 })));

  expect(getNextReminderId(services, 'scan')).toBe('scan-2027-01-10');
});

test('drops the reminder of today after the last check-in', async () => {
  const { store, services } = await renderSchedule();

  await act(async () =>
    store.dispatch(recordDoses({ treatment: serum, localDate: TODAY }, [0])),
  );

  expect(getNextReminderId(services, 'routine')).toBe('routine-2027-01-09');
});

test('reschedules when a treatment is edited', async () => {
  const { store, services } = await renderSchedule();
  const values = createTreatmentValues({ weekdays: [1] });

  await act(async () => store.dispatch(editTreatment(serum.id, values)));

  expect(getNextReminderId(services, 'routine')).toBe('routine-2027-01-11');
});

test('reschedules when the scans change', async () => {
  const scan = createScan();
  const { store, services } = await renderSchedule({
    scans: [scan],
    settings: { scanReminderTime: '18:00' },
  });
  expect(getNextReminderId(services, 'scan')).toBe('scan-2027-01-15');

  await act(() => store.dispatch(deleteScan(scan.id)));

  expect(getNextReminderId(services, 'scan')).toBe('scan-2027-01-08');
});

test('reschedules on returning to the foreground', async () => {
  const { services } = await renderSchedule();
  await setAppState('background');
  services.clock.setNow('2027-01-20T10:00');

  await setAppState('active');

  expect(getNextReminderId(services, 'routine')).toBe('routine-2027-01-20');
});

test.each([
  ['routine-2027-01-08', '2027-01-08T20:00:00.000Z'],
  ['scan-2027-01-15', '2027-01-15T09:00:00.000Z'],
])('schedules %s at %s by default', async (id, expectedInstant) => {
  const { services } = await renderSchedule();

  expect(getReminderInstant(services, id)).toBe(expectedInstant);
});

test('reschedules when the time zone changes while the app is open', async () => {
  const { store, services } = await renderSchedule();
  setTimeZone('Asia/Tokyo');

  await act(async () => store.dispatch(refreshToday()));

  expect(getReminderInstant(services, 'routine-2027-01-08')).toBe(
    '2027-01-08T11:00:00.000Z',
  );
});

test('schedules nothing without the notification permission', async () => {
  const { services } = await renderSchedule({
    session: { notificationPermission: 'denied' },
  });

  expect(services.reminders.schedule).not.toHaveBeenCalled();
});

test('tells the user when scheduling fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { store, services } = await renderSchedule();
  services.reminders.schedule.mockRejectedValue(
    new Error('Alarm limit reached'),
  );

  await act(async () => store.dispatch(settingsChanged({ scanWeekday: 0 })));

  expect(selectToast(store.getState()).message).toBe(
    'Your reminders couldn’t be updated.',
  );
});
