import {
  createReminderInputs,
  createTreatment,
} from '../../../test/routineFactories';
import { buildReminderSchedule } from '../reminderSchedule';

const FRIDAY_MORNING = '2027-01-08T08:00';

function listReminders(kind, overrides, now = FRIDAY_MORNING) {
  return buildReminderSchedule(
    createReminderInputs(overrides),
    new Date(now),
  ).filter(reminder => reminder.kind === kind);
}

const formatTimestamp = ({ timestamp }) => new Date(timestamp).toISOString();

describe('scan reminders', () => {
  test('cover 12 weeks', () => {
    expect(listReminders('scan')).toHaveLength(12);
  });

  test('fire at the chosen time on the scan weekday', () => {
    const [reminder] = listReminders('scan');

    expect(formatTimestamp(reminder)).toBe('2027-01-08T14:00:00.000Z');
  });

  test('are absent when switched off', () => {
    const settings = { scanReminderOn: false };

    expect(listReminders('scan', { settings })).toEqual([]);
  });

  test('start on the next scan date', () => {
    const [reminder] = listReminders('scan', { nextScanDate: '2027-01-15' });

    expect(reminder.id).toBe('scan-2027-01-15');
  });

  test('wait for the scan weekday when a scan is overdue', () => {
    const [reminder] = listReminders(
      'scan',
      { nextScanDate: '2027-01-10' },
      '2027-01-10T08:00',
    );

    expect(reminder.id).toBe('scan-2027-01-15');
  });

  test('skip a date that already has a scan', () => {
    const [reminder] = listReminders('scan', { scanDates: ['2027-01-08'] });

    expect(reminder.id).toBe('scan-2027-01-15');
  });
});

describe('routine reminders', () => {
  test('cover 30 days', () => {
    expect(listReminders('routine')).toHaveLength(30);
  });

  test('are absent when switched off', () => {
    const settings = { dailyReminderOn: false };

    expect(listReminders('routine', { settings })).toEqual([]);
  });

  test('skip today when every check-in is done', () => {
    const checkIns = { '2027-01': { serum: '00000001' } };

    const [reminder] = listReminders('routine', { checkIns });

    expect(reminder.id).toBe('routine-2027-01-09');
  });

  test('keep today while a dose remains', () => {
    const treatments = [createTreatment({ dosesPerDay: 2 })];
    const checkIns = { '2027-01': { serum: '00000001' } };

    const [reminder] = listReminders('routine', { treatments, checkIns });

    expect(reminder.id).toBe('routine-2027-01-08');
  });

  test('skip today once its time has come', () => {
    const [reminder] = listReminders('routine', {}, '2027-01-08T20:00');

    expect(reminder.id).toBe('routine-2027-01-09');
  });

  test('skip dates with nothing due', () => {
    const treatments = [createTreatment({ weekdays: [0] })];

    const reminders = listReminders('routine', { treatments });

    expect(reminders.map(reminder => reminder.id)).toEqual([
      'routine-2027-01-10',
      'routine-2027-01-17',
      'routine-2027-01-24',
      'routine-2027-01-31',
    ]);
  });

  test('move forward when DST skips their time', () => {
    const settings = { dailyReminderTime: '02:30' };

    const [reminder] = listReminders(
      'routine',
      { settings },
      '2027-03-13T12:00',
    );

    expect(formatTimestamp(reminder)).toBe('2027-03-14T07:30:00.000Z');
  });
});

test.each(['scan', 'routine'])(
  'names no treatment and no hair loss in a %s reminder',
  kind => {
    const [{ title, body }] = listReminders(kind);

    expect(`${title} ${body}`).not.toMatch(/serum|treatment|hair|scalp|loss/i);
  },
);
