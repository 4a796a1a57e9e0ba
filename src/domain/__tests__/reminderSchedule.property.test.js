/** @jest-environment ./test/TimeZoneEnvironment.js */
/* global setTimeZone */
import fc from 'fast-check';
import {
  boundaryDateArbitrary,
  PROPERTY_OPTIONS,
  timeArbitrary,
  timeZoneArbitrary,
  weekdaysArbitrary,
} from '../../../test/routineArbitraries';
import {
  createReminderInputs,
  createTreatment,
} from '../../../test/routineFactories';
import { buildReminderSchedule } from '../reminderSchedule';

const ANDROID_NOTIFICATION_LIMIT = 50;

const scenarioArbitrary = fc.record({
  timeZone: timeZoneArbitrary,
  today: boundaryDateArbitrary,
  currentTime: timeArbitrary,
  reminderTime: timeArbitrary,
  scanWeekday: fc.integer({ min: 0, max: 6 }),
  weekdays: weekdaysArbitrary,
});

function buildSchedule(scenario) {
  const { timeZone, today, currentTime, reminderTime, scanWeekday, weekdays } =
    scenario;
  setTimeZone(timeZone);
  const now = new Date(`${today}T${currentTime}`);
  const inputs = createReminderInputs({
    settings: {
      scanWeekday,
      scanReminderTime: reminderTime,
      dailyReminderTime: reminderTime,
    },
    treatments: [createTreatment({ weekdays })],
  });
  return { now, inputs, reminders: buildReminderSchedule(inputs, now) };
}

function assertForScenarios(check) {
  fc.assert(fc.property(scenarioArbitrary, check), PROPERTY_OPTIONS);
}

/** The distinct times that clocks in `timeZone` show, whatever the process's time zone. */
function collectClockTimes(reminders, timeZone) {
  const { format } = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    timeStyle: 'short',
  });
  return new Set(reminders.map(({ timestamp }) => format(timestamp)));
}

function listWeekdays(reminders, kind) {
  return reminders
    .filter(reminder => reminder.kind === kind)
    .map(({ timestamp }) => new Date(timestamp).getDay());
}

test('keeps the wall-clock time across DST changes', () => {
  assertForScenarios(scenario => {
    const { reminders } = buildSchedule({ ...scenario, reminderTime: '20:00' });

    expect(collectClockTimes(reminders, scenario.timeZone)).toEqual(
      new Set(['20:00']),
    );
  });
});

test('follows the clocks of the destination after travel', () => {
  const property = fc.property(
    scenarioArbitrary,
    timeZoneArbitrary,
    (scenario, destination) => {
      const { inputs, now } = buildSchedule({
        ...scenario,
        reminderTime: '09:00',
      });

      setTimeZone(destination);
      const reminders = buildReminderSchedule(inputs, now);

      expect(collectClockTimes(reminders, destination)).toEqual(
        new Set(['09:00']),
      );
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('schedules nothing in the past', () => {
  assertForScenarios(scenario => {
    const { reminders, now } = buildSchedule(scenario);

    const timestamps = reminders.map(reminder => reminder.timestamp);
    expect(Math.min(...timestamps)).toBeGreaterThan(now.getTime());
  });
});

test('gives every reminder its own ID', () => {
  assertForScenarios(scenario => {
    const { reminders } = buildSchedule(scenario);

    expect(new Set(reminders.map(({ id }) => id)).size).toBe(reminders.length);
  });
});

test('stays within the limit on scheduled notifications', () => {
  assertForScenarios(scenario => {
    const { reminders } = buildSchedule(scenario);

    expect(reminders.length).toBeLessThanOrEqual(ANDROID_NOTIFICATION_LIMIT);
  });
});

test('fires scan reminders only on the scan weekday', () => {
  assertForScenarios(scenario => {
    const { reminders } = buildSchedule(scenario);

    expect(new Set(listWeekdays(reminders, 'scan'))).toEqual(
      new Set([scenario.scanWeekday]),
    );
  });
});

test('fires routine reminders on exactly the weekdays of the treatment', () => {
  assertForScenarios(scenario => {
    const { reminders } = buildSchedule(scenario);

    expect(new Set(listWeekdays(reminders, 'routine'))).toEqual(
      new Set(scenario.weekdays),
    );
  });
});

test('neither skips nor repeats a day of a daily treatment', () => {
  assertForScenarios(scenario => {
    const { reminders } = buildSchedule({
      ...scenario,
      weekdays: [0, 1, 2, 3, 4, 5, 6],
    });

    const weekdays = listWeekdays(reminders, 'routine');
    expect(weekdays).toEqual(
      weekdays.map((_, index) => (weekdays[0] + index) % 7),
    );
  });
});
