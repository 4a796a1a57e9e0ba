import { max, mean } from 'd3-array';
import clamp from 'lodash/clamp';
import { addDays, countDaysBetween, DAYS_PER_WEEK } from '../dates';
import { mapZones } from '../zones';
import { filterByRange } from './periods';
import {
  calculateNoiseDeviation,
  groupByWeek,
  listWeeklyScores,
  MIN_WEEK_COUNT,
} from './weeklyScores';

const MIN_SPAN_DAYS = 12 * DAYS_PER_WEEK;
const MIN_WINDOW_SIZE = 4;
const MAX_WINDOW_SIZE = 8;
const MIN_CHANGE_POINTS = 3;
const STANDARD_ERROR_COUNT = 3;
const RECENT_TREATMENT_DAYS = 24 * DAYS_PER_WEEK;

/**
 * @typedef {import('../types').ScoredScan} ScoredScan
 * @typedef {{direction: 'higher' | 'lower' | 'unclear', meanDelta: number}} ZoneChange
 *
 * @typedef {object} LongTermChange
 * @property {ScoredScan[]} scans The scans that count, oldest first.
 * @property {boolean} hasEarlierScans A longer range would count more scans.
 * @property {number} weekCount
 * @property {number} remainingScanCount Weekly scans still needed for an answer.
 * @property {?Record<import('../types').Zone, ZoneChange>} zones Null while it is too early to tell.
 * @property {boolean} isTreatmentRecent A treatment started within 24 weeks before the latest scan.
 */

/** The non-excluded scans of the latest scan's model version and hairstyle. */
export function listTrendScans(scans) {
  const hairstyleStartIndex = scans.findLastIndex(scan => scan.startsHairstyle);
  const modelVersion = scans.at(-1)?.modelVersion;
  return scans
    .slice(Math.max(hairstyleStartIndex, 0))
    .filter(scan => scan.modelVersion === modelVersion && !scan.isExcluded);
}

/**
 * Compares the mean of the last weeks with that of the first, against the
 * standard error of that difference.
 *
 * @returns {ZoneChange}
 */
export function measureZoneChange(weeklyScores) {
  const windowSize = clamp(
    Math.floor(weeklyScores.length / 3),
    MIN_WINDOW_SIZE,
    MAX_WINDOW_SIZE,
  );
  const firstWindow = weeklyScores.slice(0, windowSize);
  const lastWindow = weeklyScores.slice(-windowSize);
  // Subtracting before averaging keeps a delta of exactly 3 free of rounding error.
  const meanDelta = mean(
    lastWindow,
    (score, index) => score - firstWindow[index],
  );
  const standardError =
    calculateNoiseDeviation(weeklyScores) * Math.sqrt(2 / windowSize);
  const threshold = Math.max(
    MIN_CHANGE_POINTS,
    STANDARD_ERROR_COUNT * standardError,
  );

  if (Math.abs(meanDelta) < threshold) {
    return { direction: 'unclear', meanDelta };
  }
  return { direction: meanDelta > 0 ? 'higher' : 'lower', meanDelta };
}

function hasEnoughScans(scans) {
  return (
    groupByWeek(scans).length >= MIN_WEEK_COUNT &&
    countDaysBetween(scans[0].localDate, scans.at(-1).localDate) >=
      MIN_SPAN_DAYS
  );
}

/** Adds weekly scans from `nextDate` until there are enough. Old ones can leave `range` meanwhile. */
function countRemainingScans(scans, range, nextDate) {
  const projectedScans = [...scans];
  for (let scanCount = 1; ; scanCount += 1) {
    const localDate = addDays(nextDate, (scanCount - 1) * DAYS_PER_WEEK);
    projectedScans.push({ localDate });
    if (hasEnoughScans(filterByRange(projectedScans, range, localDate))) {
      return scanCount;
    }
  }
}

function getNextWeeklyDate(latestScan, today) {
  return latestScan
    ? max([addDays(latestScan.localDate, DAYS_PER_WEEK), today])
    : today;
}

function hasRecentTreatmentStart(treatmentEvents, localDate) {
  return treatmentEvents.some(event => {
    const dayCount = countDaysBetween(event.localDate, localDate);
    return (
      event.type === 'started' &&
      dayCount >= 0 &&
      dayCount <= RECENT_TREATMENT_DAYS
    );
  });
}

/**
 * Answers "is my hair changing?" for each zone over `range`.
 *
 * @param {{scoredScans: ScoredScan[], treatmentEvents: object[], range: import('./periods').Range, today: string}} history
 * @returns {LongTermChange}
 */
export function assessLongTermChange({
  scoredScans,
  treatmentEvents,
  range,
  today,
}) {
  const trendScans = listTrendScans(scoredScans);
  const scans = filterByRange(trendScans, range, today);
  const weeks = groupByWeek(scans);
  const isMeasurable = hasEnoughScans(scans);
  const nextDate = getNextWeeklyDate(scoredScans.at(-1), today);

  return {
    scans,
    hasEarlierScans: scans.length < trendScans.length,
    weekCount: weeks.length,
    remainingScanCount: isMeasurable
      ? 0
      : countRemainingScans(scans, range, nextDate),
    zones: isMeasurable
      ? mapZones(zone => measureZoneChange(listWeeklyScores(weeks, zone)))
      : null,
    isTreatmentRecent:
      isMeasurable &&
      hasRecentTreatmentStart(treatmentEvents, scans.at(-1).localDate),
  };
}
