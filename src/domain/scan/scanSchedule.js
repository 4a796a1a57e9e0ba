import { addDays, DAYS_PER_WEEK, getWeekday } from '../dates';

// Fewer than 7, so that a scan taken up to 3 days late does not skip a week.
const MIN_DAYS_BETWEEN_SCANS = 4;

/** Whether `scan` counts towards the schedule, which does not require scores. */
export function hasEveryPhoto(scan) {
  return scan.status !== 'capturing';
}

/** Returns `today` for as long as a scan is due. */
export function calculateNextScanDate({ latestScanDate, scanWeekday, today }) {
  if (!latestScanDate) {
    return today;
  }
  const earliestDate = addDays(latestScanDate, MIN_DAYS_BETWEEN_SCANS);
  const dayOffset =
    (scanWeekday - getWeekday(earliestDate) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const scheduledDate = addDays(earliestDate, dayOffset);
  return scheduledDate > today ? scheduledDate : today;
}
