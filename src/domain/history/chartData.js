import { extent, range as createRange } from 'd3-array';
import { toDayNumber } from '../dates';
import { mapZones } from '../zones';
import { calculateUsualVariation } from './usualVariation';

const MIN_AXIS_DAYS = 28;
const MAX_LINE_SAMPLE_COUNT = 40;
// A Gaussian weight is negligible beyond this many bandwidths.
const KERNEL_RADIUS = 3;

/**
 * `day` is a day number, so that distance on the axis is time.
 *
 * @typedef {{day: number, score: number, isExcluded: boolean}} ChartPoint
 * @typedef {{day: number, score: number, lowScore: number, highScore: number}} LineSample
 * @typedef {{day: number, localDate: string, type: 'started' | 'stopped' | 'hairstyle' | 'model', name?: string}} ChartEvent
 *
 * @typedef {object} ChartData
 * @property {import('../types').ScoredScan[]} scans
 * @property {[number, number]} dayDomain
 * @property {Record<import('../types').Zone, {points: ChartPoint[], lines: LineSample[][]}>} series
 * @property {boolean} hasBand The usual variation of at least one line is known.
 * @property {boolean} hasExcludedScan
 * @property {ChartEvent[]} events
 */

/** Splits the history wherever scores stop being comparable, and drops excluded scans. A line needs two scans. */
function splitComparableRuns(scans) {
  const runs = [];
  for (const scan of scans) {
    if (runs.length === 0 || scan.startsHairstyle || scan.hasModelChanged) {
      runs.push([]);
    }
    if (!scan.isExcluded) {
      runs.at(-1).push(scan);
    }
  }
  return runs.filter(run => run.length > 1);
}

function listPoints(scans, zone) {
  return scans.map(({ localDate, results, isExcluded }) => ({
    day: toDayNumber(localDate),
    score: results[zone].score,
    isExcluded,
  }));
}

function calculateWeightedScore(points, day, bandwidthDays) {
  let weightSum = 0;
  let scoreSum = 0;
  for (const point of points) {
    const distance = (point.day - day) / bandwidthDays;
    if (Math.abs(distance) <= KERNEL_RADIUS) {
      const weight = Math.exp(-(distance ** 2) / 2);
      weightSum += weight;
      scoreSum += weight * point.score;
    }
  }
  return scoreSum / weightSum;
}

/** Samples only days that have a scan, so that the kernel is never empty. */
function listSampleDays(points) {
  const days = [...new Set(points.map(point => point.day))];
  if (days.length <= MAX_LINE_SAMPLE_COUNT) {
    return days;
  }
  const stride = (days.length - 1) / (MAX_LINE_SAMPLE_COUNT - 1);
  return createRange(MAX_LINE_SAMPLE_COUNT).map(
    index => days[Math.round(index * stride)],
  );
}

/** A Gaussian moving average that follows a short history closely and smooths a long one. */
function smoothPoints(points, scoreMargin) {
  const [firstDay, lastDay] = extent(points, point => point.day);
  const bandwidthDays = Math.sqrt(lastDay - firstDay + 1);
  return listSampleDays(points).map(day => {
    const score = calculateWeightedScore(points, day, bandwidthDays);
    return {
      day,
      score,
      lowScore: Math.max(score - scoreMargin, 0),
      highScore: Math.min(score + scoreMargin, 100),
    };
  });
}

function listRestartEvents(scans) {
  return scans
    .slice(1)
    .filter(scan => scan.startsHairstyle || scan.hasModelChanged)
    .map(({ localDate, hasModelChanged }) => ({
      localDate,
      type: hasModelChanged ? 'model' : 'hairstyle',
    }));
}

/**
 * @param {import('../types').ScoredScan[]} scans At least one, oldest first.
 * @returns {ChartData}
 */
export function buildChartData(scans, treatmentEvents) {
  const runs = splitComparableRuns(scans).map(runScans => ({
    runScans,
    variation: calculateUsualVariation(runScans),
  }));
  const [firstDay, lastDay] = extent(scans, scan =>
    toDayNumber(scan.localDate),
  );
  // An event far outside the scans would compress them into a small part of the axis.
  const maxMarginDays = Math.max((lastDay - firstDay) / 2, MIN_AXIS_DAYS);
  const events = [...treatmentEvents, ...listRestartEvents(scans)]
    .map(event => ({ ...event, day: toDayNumber(event.localDate) }))
    .filter(
      ({ day }) =>
        day >= firstDay - maxMarginDays && day <= lastDay + maxMarginDays,
    )
    .sort((first, second) => first.day - second.day);
  const [startDay, endDay] = extent([
    firstDay,
    lastDay,
    ...events.map(event => event.day),
  ]);

  return {
    scans,
    dayDomain: [startDay, Math.max(endDay, startDay + MIN_AXIS_DAYS)],
    series: mapZones(zone => ({
      points: listPoints(scans, zone),
      lines: runs.map(({ runScans, variation }) =>
        smoothPoints(
          listPoints(runScans, zone),
          variation?.[zone].scoreMargin ?? 0,
        ),
      ),
    })),
    hasBand: runs.some(run => run.variation !== null),
    hasExcludedScan: scans.some(scan => scan.isExcluded),
    events,
  };
}
