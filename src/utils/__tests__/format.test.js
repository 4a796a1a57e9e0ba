import {
  formatCount,
  formatDate,
  formatDateInContext,
  formatDelta,
  formatList,
  formatTime,
  formatWeekday,
  ORDERED_WEEKDAYS,
} from '../format';

test('formats a local date without shifting it west of UTC', () => {
  expect(formatDate('2027-01-01', 'dayMonthYear')).toBe('1 January 2027');
});

test('omits the year of a date in the current year', () => {
  expect(formatDateInContext('2027-01-01', '2027-01-08')).toBe('1 January');
});

test('adds the year to a date in another year', () => {
  expect(formatDateInContext('2026-12-25', '2027-01-08')).toBe(
    '25 December 2026',
  );
});

test('names weekday 0 Sunday', () => {
  expect(formatWeekday(0)).toBe('Sunday');
});

test('starts a British week on Monday', () => {
  expect(ORDERED_WEEKDAYS).toEqual([1, 2, 3, 4, 5, 6, 0]);
});

test('formats a wall-clock time without shifting it', () => {
  expect(formatTime('20:05')).toBe('20:05');
});

test.each([
  [4, '+4'],
  [0, '0'],
  [-2, '−2'],
])('formats a delta of %i as %s', (delta, expected) => {
  expect(formatDelta(delta)).toBe(expected);
});

test.each([
  [0, '0 weeks'],
  [1, '1 week'],
])('formats a count of %i as %s', (count, expected) => {
  expect(formatCount(count, 'week')).toBe(expected);
});

test('joins a list with commas and "and"', () => {
  expect(formatList(['hairline', 'crown', 'temples'])).toBe(
    'hairline, crown and temples',
  );
});
