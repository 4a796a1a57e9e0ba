import { addDays, getDayOfMonth, getMonth } from '../dates';
import { getDayStatus } from './routineDay';
import { findFirstScheduledDate } from './treatmentSchedule';

/**
 * Counts complete days backwards from `endDate` to the first of its month or
 * to an incomplete day. It takes only that month's `logs`, so a memoised result
 * survives a check-in in any other month.
 */
export function calculateMonthStreak(treatments, logs, endDate) {
  const month = getMonth(endDate);
  const routine = { treatments, checkIns: { [month]: logs } };
  let dayCount = 0;

  for (let day = getDayOfMonth(endDate); day >= 1; day--) {
    const localDate = `${month}-${String(day).padStart(2, '0')}`;
    const status = getDayStatus(routine, localDate);
    if (status === 'incomplete') {
      return { dayCount, isBroken: true };
    }
    if (status === 'complete') {
      dayCount += 1;
    }
  }
  return { dayCount, isBroken: false };
}

/**
 * Consecutive complete days through yesterday, plus `today` once it is complete.
 * A date with nothing due neither adds to the streak nor breaks it.
 *
 * @param {import('./routineDay').Routine} routine
 * @param {typeof calculateMonthStreak} getMonthStreak May be a memoised equivalent.
 */
export function calculateStreak(
  routine,
  today,
  getMonthStreak = calculateMonthStreak,
) {
  const { treatments, checkIns } = routine;
  const firstDate = findFirstScheduledDate(treatments) ?? today;
  let streak = getDayStatus(routine, today) === 'complete' ? 1 : 0;
  let endDate = addDays(today, -1);

  while (endDate >= firstDate) {
    const month = getMonth(endDate);
    const monthStreak = getMonthStreak(treatments, checkIns[month], endDate);
    streak += monthStreak.dayCount;
    if (monthStreak.isBroken) {
      break;
    }
    endDate = addDays(`${month}-01`, -1);
  }
  return streak;
}
