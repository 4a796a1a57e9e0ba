import { getDayOfMonth, getMonth, getWeekday } from '../dates';
import { hasEveryDose, readDoseIndexes } from './checkIns';
import { countDueDoses, listDoseIndexes } from './treatmentSchedule';

/**
 * @typedef {object} Routine
 * @property {import('../types').Treatment[]} treatments Archived ones included.
 * @property {import('./checkIns').CheckIns} checkIns
 *
 * @typedef {object} CheckIn One treatment on one date on which it is due.
 * @property {import('../types').Treatment} treatment
 * @property {import('../types').LocalDate} localDate
 * @property {number} doseCount
 * @property {number[]} takenDoseIndexes
 * @property {boolean} isDone
 */

/**
 * @param {Routine} routine
 * @returns {CheckIn[]} One for each treatment that is due on `localDate`.
 */
export function listCheckIns({ treatments, checkIns }, localDate) {
  const weekday = getWeekday(localDate);
  const dayOfMonth = getDayOfMonth(localDate);
  const logs = checkIns[getMonth(localDate)] ?? {};

  return treatments
    .map(treatment => {
      const doseCount = countDueDoses(treatment, localDate, weekday);
      // An edit can remove a dose that was already taken that day.
      const takenDoseIndexes = readDoseIndexes(
        logs[treatment.id],
        dayOfMonth,
      ).filter(doseIndex => doseIndex < doseCount);
      const isDone = hasEveryDose(takenDoseIndexes, doseCount);
      return { treatment, localDate, doseCount, takenDoseIndexes, isDone };
    })
    .filter(checkIn => checkIn.doseCount > 0);
}

/** @returns {CheckIn | undefined} Undefined when `treatment` is not due on `localDate`. */
export function findCheckIn(treatment, checkIns, localDate) {
  return listCheckIns({ treatments: [treatment], checkIns }, localDate)[0];
}

/** Either argument may be undefined. */
export function isSameCheckIn(first, second) {
  if (!first || !second) {
    return first === second;
  }
  return (
    first.treatment === second.treatment &&
    first.localDate === second.localDate &&
    first.takenDoseIndexes.join() === second.takenDoseIndexes.join()
  );
}

/**
 * Builds no `CheckIn`, because a streak calls it for every day of its length.
 *
 * @returns {'nothingDue' | 'incomplete' | 'complete'}
 */
export function getDayStatus({ treatments, checkIns }, localDate) {
  const weekday = getWeekday(localDate);
  const dayOfMonth = getDayOfMonth(localDate);
  const logs = checkIns[getMonth(localDate)] ?? {};
  let status = 'nothingDue';

  for (const treatment of treatments) {
    const doseCount = countDueDoses(treatment, localDate, weekday);
    if (doseCount > 0) {
      const doseIndexes = readDoseIndexes(logs[treatment.id], dayOfMonth);
      if (!hasEveryDose(doseIndexes, doseCount)) {
        return 'incomplete';
      }
      status = 'complete';
    }
  }
  return status;
}

export function countDoses(routine, localDate) {
  let dueCount = 0;
  let takenCount = 0;
  for (const checkIn of listCheckIns(routine, localDate)) {
    dueCount += checkIn.doseCount;
    takenCount += checkIn.takenDoseIndexes.length;
  }
  return { dueCount, takenCount };
}

/** The doses after one more press: the earliest missing dose is added, and a finished check-in is cleared. */
export function advanceDoses({ doseCount, takenDoseIndexes, isDone }) {
  if (isDone) {
    return [];
  }
  const nextDoseIndex = listDoseIndexes(doseCount).find(
    doseIndex => !takenDoseIndexes.includes(doseIndex),
  );
  return [...takenDoseIndexes, nextDoseIndex];
}
