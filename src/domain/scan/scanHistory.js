import { countDaysBetween, DAYS_PER_WEEK } from '../dates';
import { mapZones } from '../zones';
import { classifyTrend } from './trend';

/**
 * Derives each scan's baseline flag, week number, deltas and trends.
 *
 * @param {import('../types').Scan[]} completeScans Oldest first.
 * @returns {import('../types').ScoredScan[]}
 */
export function buildScoredScans(completeScans) {
  return completeScans.map((scan, index) =>
    buildScoredScan(scan, completeScans[index - 1], completeScans[0]),
  );
}

/** 1 in the week that starts on `baselineDate`. */
export function calculateWeekNumber(baselineDate, localDate) {
  // Travel over the date line can date a later scan before the baseline.
  const dayCount = Math.max(countDaysBetween(baselineDate, localDate), 0);
  return Math.floor(dayCount / DAYS_PER_WEEK) + 1;
}

function buildScoredScan(scan, previousScan, baselineScan) {
  const isBaseline = scan === baselineScan;
  const hasModelChanged =
    !isBaseline && previousScan.modelVersion !== scan.modelVersion;
  const previousResults =
    isBaseline || hasModelChanged ? null : previousScan.results;

  return {
    ...scan,
    isBaseline,
    weekNumber: calculateWeekNumber(baselineScan.localDate, scan.localDate),
    previousScanId: previousScan?.id ?? null,
    previousLocalDate: previousScan?.localDate ?? null,
    hasModelChanged,
    results: mapZones(zone =>
      compareResults(scan.results[zone], previousResults?.[zone]),
    ),
  };
}

function compareResults(result, previousResult) {
  if (!previousResult) {
    return { ...result, delta: null, trend: null, isDeltaLessReliable: false };
  }
  const delta = result.score - previousResult.score;
  return {
    ...result,
    delta,
    trend: classifyTrend(delta),
    isDeltaLessReliable: result.isLessReliable || previousResult.isLessReliable,
  };
}
