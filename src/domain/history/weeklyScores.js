import { groups, mean, pairs, sort } from 'd3-array';
import { countDaysBetween, DAYS_PER_WEEK } from '../dates';

/** Fewer weeks than this cannot separate change from noise. */
export const MIN_WEEK_COUNT = 8;

/**
 * Groups scans by week, oldest first. Weeks are centred on the first scan's
 * weekday, so a scan taken a day early or late keeps a week of its own.
 */
export function groupByWeek(scans) {
  const weeks = groups(scans, scan =>
    Math.round(
      countDaysBetween(scans[0].localDate, scan.localDate) / DAYS_PER_WEEK,
    ),
  );
  return sort(weeks, ([weekIndex]) => weekIndex).map(
    ([, weekScans]) => weekScans,
  );
}

export function listWeeklyScores(weeks, zone) {
  return weeks.map(scans => mean(scans, scan => scan.results[zone].score));
}

/** The SD of one week's score. Successive differences cancel a slow change. */
export function calculateNoiseDeviation(weeklyScores) {
  const squaredDifferences = pairs(
    weeklyScores,
    (previous, next) => (next - previous) ** 2,
  );
  return Math.sqrt(mean(squaredDifferences) / 2);
}
