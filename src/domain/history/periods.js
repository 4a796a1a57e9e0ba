import { addDays, DAYS_PER_WEEK } from '../dates';

/**
 * A period that ends today.
 *
 * @typedef {'3m' | '6m' | '1y' | 'all'} Range
 */

const WEEK_COUNTS = { '3m': 13, '6m': 26, '1y': 52 };

/**
 * @param {Range} range
 * @returns {?import('../types').LocalDate} Null for `all`.
 */
export function getRangeStartDate(range, today) {
  return range === 'all'
    ? null
    : addDays(today, -WEEK_COUNTS[range] * DAYS_PER_WEEK);
}

/** The items whose `localDate` is in `range`. */
export function filterByRange(items, range, today) {
  const startDate = getRangeStartDate(range, today);
  return startDate ? items.filter(item => item.localDate >= startDate) : items;
}
