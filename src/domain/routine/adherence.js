import { listDates } from '../dates';
import { countDoses } from './routineDay';

/**
 * The doses taken from `startDate` through `today`, out of those due. A dose
 * of today counts only once it is taken. `percent` is null when nothing counts,
 * and is rounded down so that 100 means no missed dose.
 *
 * @param {import('./routineDay').Routine} routine
 */
export function calculateAdherence(routine, startDate, today) {
  let dueCount = 0;
  let takenCount = 0;

  for (const localDate of listDates(startDate, today)) {
    const day = countDoses(routine, localDate);
    dueCount += localDate === today ? day.takenCount : day.dueCount;
    takenCount += day.takenCount;
  }
  const percent =
    dueCount === 0 ? null : Math.floor((100 * takenCount) / dueCount);
  return { dueCount, takenCount, percent };
}
