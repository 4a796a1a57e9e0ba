import round from 'lodash/round';
import { DAYS_PER_WEEK } from '../domain/dates';
import { ZONES } from '../domain/zones';
import { formatCount, formatDate } from '../utils/format';
import { ZONE_LABELS } from './labels';

const DAYS_PER_YEAR = 365.25;
const DURATION_UNITS = [
  { maxDayCount: 13, unit: 'day', unitDayCount: 1 },
  {
    maxDayCount: 52 * DAYS_PER_WEEK,
    unit: 'week',
    unitDayCount: DAYS_PER_WEEK,
  },
  {
    maxDayCount: 3 * DAYS_PER_YEAR,
    unit: 'month',
    unitDayCount: DAYS_PER_YEAR / 12,
  },
  {
    maxDayCount: Infinity,
    unit: 'year',
    unitDayCount: DAYS_PER_YEAR,
    precision: 1,
  },
];

export const COMPARISON_CAVEATS = {
  imported:
    'Imported photos have no score, because another camera and framing would read as change.',
  model:
    'Scoring was updated between these scans, so their scores can’t be compared.',
  hairstyle:
    'You changed your hairstyle between these scans, which can move the score.',
  excluded: 'You left one of these scans out of your long-term trend.',
};

/** `on the same day`, `in 3 days`, `in 25 weeks`, `in 4.5 years`. */
export function describeTimeBetween(dayCount) {
  if (dayCount === 0) {
    return 'on the same day';
  }
  const { unit, unitDayCount, precision } = DURATION_UNITS.find(
    ({ maxDayCount }) => dayCount <= maxDayCount,
  );
  return `in ${formatCount(round(dayCount / unitDayCount, precision), unit)}`;
}

/** @param {?import('../domain/types').ScoredScan} scan Null for an imported photo. */
export function describeSource(scan) {
  if (!scan) {
    return 'Imported';
  }
  return scan.isBaseline ? 'Baseline' : `Week ${scan.weekNumber}`;
}

/** The one fact that best sets a scan apart in a list. */
export function describeScanContext(scan) {
  if (scan.isExcluded) {
    return 'Left out of trend';
  }
  if (scan.startsHairstyle) {
    return 'New hairstyle';
  }
  return scan.note || describeSource(scan);
}

/** `Hairline 60, Crown 50, Temples 55`. */
export function describeScores({ results }) {
  return ZONES.map(zone => `${ZONE_LABELS[zone]} ${results[zone].score}`).join(
    ', ',
  );
}

export function describePhoto({ zone, localDate }) {
  return `${ZONE_LABELS[zone]} on ${formatDate(localDate, 'dayMonthYear')}`;
}
