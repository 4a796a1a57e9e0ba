import {
  getDayOfMonth,
  getMonth,
  getWeekday,
  listDates,
} from '../src/domain/dates';
import { writeDoseIndexes } from '../src/domain/routine/checkIns';
import {
  ALL_WEEKDAYS,
  countDueDoses,
  listDoseIndexes,
} from '../src/domain/routine/treatmentSchedule';

/** An active treatment. `fromDate`, `weekdays` and `dosesPerDay` set its one schedule. */
export function createTreatment({
  name = 'Serum',
  fromDate = '2027-01-01',
  weekdays = ALL_WEEKDAYS,
  dosesPerDay = 1,
  ...overrides
} = {}) {
  return {
    id: name.toLowerCase(),
    name,
    kind: 'topical',
    doseNote: '',
    startDate: fromDate,
    schedules: [{ fromDate, weekdays, dosesPerDay }],
    createdAt: `${fromDate}T12:00:00.000Z`,
    archivedAt: null,
    ...overrides,
  };
}

/** A treatment that is no longer due from `stopDate`. */
export function createArchivedTreatment({ stopDate, ...overrides }) {
  const treatment = createTreatment(overrides);
  return {
    ...treatment,
    schedules: [
      ...treatment.schedules,
      { fromDate: stopDate, weekdays: [], dosesPerDay: 1 },
    ],
    archivedAt: `${stopDate}T12:00:00.000Z`,
  };
}

/** Valid values of the treatment form. */
export function createTreatmentValues(overrides) {
  return {
    name: 'Serum',
    kind: 'topical',
    doseNote: '',
    startDate: '2027-01-01',
    weekdays: ALL_WEEKDAYS,
    dosesPerDay: 1,
    ...overrides,
  };
}

/**
 * Check-ins with every due dose taken from `startDate` through `endDate`,
 * except those for which `isMissed({treatment, localDate, doseIndex})` is true.
 */
export function createCheckIns(
  treatments,
  startDate,
  endDate,
  isMissed = () => false,
) {
  const checkIns = {};
  for (const localDate of listDates(startDate, endDate)) {
    const weekday = getWeekday(localDate);
    for (const treatment of treatments) {
      const doseIndexes = listDoseIndexes(
        countDueDoses(treatment, localDate, weekday),
      ).filter(doseIndex => !isMissed({ treatment, localDate, doseIndex }));
      if (doseIndexes.length > 0) {
        const logs = (checkIns[getMonth(localDate)] ??= {});
        logs[treatment.id] = writeDoseIndexes(
          logs[treatment.id],
          getDayOfMonth(localDate),
          doseIndexes,
        );
      }
    }
  }
  return checkIns;
}

/** The inputs of `buildReminderSchedule`: a daily treatment, and a scan due on Fridays. */
export function createReminderInputs({
  settings,
  treatments = [createTreatment()],
  checkIns = {},
  nextScanDate = '2027-01-08',
  scanDates = [],
} = {}) {
  return {
    settings: {
      scanWeekday: 5,
      scanReminderOn: true,
      scanReminderTime: '09:00',
      dailyReminderOn: true,
      dailyReminderTime: '20:00',
      ...settings,
    },
    routine: { treatments, checkIns },
    nextScanDate,
    scanDates,
  };
}
