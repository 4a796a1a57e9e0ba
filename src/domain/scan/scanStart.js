import { countDaysBetween, getWeekday } from '../dates';

const MAX_EARLY_SCAN_DAYS = 6;
// A scan that is waiting for its scores completes without the user.
const TAKEN_STATUSES = ['pending', 'analysing', 'complete'];

/**
 * The unfinished scan that "Start scan" opens in place of a new one, or null.
 * A free user cannot queue a second scan behind an unfinished baseline.
 */
export function findScanToContinue({ unfinishedScans, hasBaseline, hasPlus }) {
  if (!hasPlus && !hasBaseline) {
    return unfinishedScans[0] ?? null;
  }
  return unfinishedScans.find(scan => scan.status === 'capturing') ?? null;
}

/**
 * Describes why a scan on `today` is early; null when it is not.
 *
 * @returns {?{dayCount: number, restoresSchedule: boolean}}
 */
export function buildEarlyScanWarning({ scans, scanWeekday, today }) {
  const latestScan = scans.findLast(({ status }) =>
    TAKEN_STATUSES.includes(status),
  );
  if (!latestScan) {
    return null;
  }
  // Travel over the date line can date the latest scan after `today`.
  const dayCount = Math.max(countDaysBetween(latestScan.localDate, today), 0);
  if (dayCount > MAX_EARLY_SCAN_DAYS) {
    return null;
  }
  return {
    dayCount,
    restoresSchedule: dayCount > 0 && getWeekday(today) === scanWeekday,
  };
}
