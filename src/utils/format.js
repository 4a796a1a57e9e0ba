import { getWeekStartByLocale } from 'weekstart';
import { LOCALE } from '../config/locale';
import { addDays, DAYS_PER_WEEK } from '../domain/dates';

const DATE_STYLES = {
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  dayMonth: { day: 'numeric', month: 'long' },
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  year: { year: 'numeric' },
  shortWeekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  shortDayMonth: { day: 'numeric', month: 'short' },
  shortDayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  shortMonth: { month: 'short' },
  shortMonthYear: { month: 'short', year: 'numeric' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
  time: { hour: 'numeric', minute: '2-digit' },
};
const REFERENCE_SUNDAY = '2023-01-01';

// Constructing a formatter is slow on Hermes, so each style is built once.
const formattersByStyle = {};

// Values are parsed and formatted in UTC, so no time zone can shift them.
function formatUtc(isoText, style) {
  formattersByStyle[style] ??= new Intl.DateTimeFormat(LOCALE, {
    ...DATE_STYLES[style],
    timeZone: 'UTC',
  });
  return formattersByStyle[style].format(new Date(isoText));
}

export const FIRST_WEEKDAY = getWeekStartByLocale(LOCALE);

/** Weekday numbers in the order of the locale's week. */
export const ORDERED_WEEKDAYS = Array.from(
  { length: DAYS_PER_WEEK },
  (_, index) => (FIRST_WEEKDAY + index) % DAYS_PER_WEEK,
);

/** @param {keyof DATE_STYLES} style */
export function formatDate(localDate, style) {
  return formatUtc(localDate, style);
}

/** Uses `style` for a date in the year of `today`, and adds the year otherwise. */
export function formatDateInContext(localDate, today, style = 'dayMonth') {
  if (localDate.slice(0, 4) === today.slice(0, 4)) {
    return formatDate(localDate, style);
  }
  return formatDate(
    localDate,
    style === 'shortDayMonth' ? 'shortDayMonthYear' : 'dayMonthYear',
  );
}

export function formatDateSpan(firstDate, lastDate) {
  const dates = firstDate === lastDate ? [firstDate] : [firstDate, lastDate];
  return dates.map(date => formatDate(date, 'shortDayMonthYear')).join(' to ');
}

export function formatWeekday(weekday, style = 'weekday') {
  return formatDate(addDays(REFERENCE_SUNDAY, weekday), style);
}

/** @param {string} time `HH:mm` */
export function formatTime(time) {
  return formatUtc(`${REFERENCE_SUNDAY}T${time}:00Z`, 'time');
}

/** `+4`, `0` or `−2`, with a typographic minus sign. */
export function formatDelta(delta) {
  if (delta === 0) {
    return '0';
  }
  return delta > 0 ? `+${delta}` : `−${-delta}`;
}

/** `1 week`, `3 weeks`. */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** `a, b and c`. Hermes has no `Intl.ListFormat`. */
export function formatList(items) {
  if (items.length < 2) {
    return items.join('');
  }
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
