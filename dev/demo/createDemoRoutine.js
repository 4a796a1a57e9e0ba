import { addDays, countDaysBetween } from '../../src/domain/dates';
import {
  createArchivedTreatment,
  createCheckIns,
  createTreatment,
} from '../../test/routineFactories';

const STREAK_DAY_COUNT = 14;
// The last dose of the day is missed at these intervals.
const MISSED_DOSE_INTERVAL_DAYS = {
  minoxidil: 15,
  finasteride: 23,
  microneedling: 5,
  biotin: 6,
};

/** Treatments and check-ins from `startDate`, with today's evening dose still to take. */
export function createDemoRoutine(startDate, today) {
  const treatments = [
    createTreatment({
      id: 'minoxidil',
      name: 'Minoxidil 5%',
      doseNote: '1 ml',
      fromDate: startDate,
      dosesPerDay: 2,
    }),
    createTreatment({
      name: 'Finasteride',
      kind: 'oral',
      doseNote: '1 mg',
      fromDate: addDays(startDate, 29),
    }),
    createTreatment({
      name: 'Microneedling',
      kind: 'procedure',
      fromDate: addDays(startDate, 72),
      weekdays: [0],
    }),
    createArchivedTreatment({
      name: 'Biotin',
      kind: 'supplement',
      fromDate: startDate,
      stopDate: addDays(startDate, 115),
    }),
  ];

  function isMissed({ treatment, localDate, doseIndex }) {
    const elapsedDayCount = countDaysBetween(localDate, today);
    if (elapsedDayCount === 0) {
      return doseIndex > 0;
    }
    return (
      elapsedDayCount > STREAK_DAY_COUNT &&
      elapsedDayCount % MISSED_DOSE_INTERVAL_DAYS[treatment.id] === 0 &&
      doseIndex === treatment.schedules[0].dosesPerDay - 1
    );
  }

  return {
    treatments,
    checkIns: createCheckIns(treatments, startDate, today, isMissed),
  };
}
