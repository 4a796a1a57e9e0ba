import { mapZones } from '../zones';
import {
  calculateNoiseDeviation,
  groupByWeek,
  listWeeklyScores,
  MIN_WEEK_COUNT,
} from './weeklyScores';

// Two standard deviations cover about 95% of weeks.
const DEVIATION_COUNT = 2;

/**
 * How much each zone's score varies without a real change, in points:
 * `scoreMargin` around the true level and `weeklyChange` between two scans.
 *
 * @returns {?Record<import('../types').Zone, {scoreMargin: number, weeklyChange: number}>}
 *   Null until `scans` cover `MIN_WEEK_COUNT` weeks.
 */
export function calculateUsualVariation(scans) {
  const weeks = groupByWeek(scans);
  if (weeks.length < MIN_WEEK_COUNT) {
    return null;
  }
  return mapZones(zone => {
    const scoreMargin =
      DEVIATION_COUNT * calculateNoiseDeviation(listWeeklyScores(weeks, zone));
    return { scoreMargin, weeklyChange: Math.round(scoreMargin * Math.SQRT2) };
  });
}
