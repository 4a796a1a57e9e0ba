import dayjs from 'dayjs';

export const DAYS_PER_WEEK = 7;

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';
const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

/** The calendar date of an instant in the phone's current time zone. */
export function toLocalDate(instant) {
  return dayjs(instant).format(LOCAL_DATE_FORMAT);
}

/** The wall-clock time (`HH:mm`) of an instant in the phone's current time zone. */
export function toLocalTime(instant) {
  return dayjs(instant).format('HH:mm');
}

/** The `Date` at which the phone's clock shows `time` on `localDate`. */
export function toInstant(localDate, time) {
  return dayjs(`${localDate}T${time}`).toDate();
}

/** Days since 1970-01-01. Computed in UTC, where every day has 24 hours. */
export function toDayNumber(localDate) {
  return Date.parse(localDate) / MILLISECONDS_PER_DAY;
}

export function fromDayNumber(dayNumber) {
  const utcMidnight = new Date(dayNumber * MILLISECONDS_PER_DAY);
  return utcMidnight.toISOString().slice(0, LOCAL_DATE_FORMAT.length);
}

export function addDays(localDate, dayCount) {
  return fromDayNumber(toDayNumber(localDate) + dayCount);
}

export function addMonths(localDate, monthCount) {
  return dayjs(localDate).add(monthCount, 'month').format(LOCAL_DATE_FORMAT);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** 0 is Sunday. */
export function getWeekday(localDate) {
  return new Date(localDate).getUTCDay();
}

/** `YYYY-MM`. */
export function getMonth(localDate) {
  return localDate.slice(0, 7);
}

export function getDayOfMonth(localDate) {
  return Number(localDate.slice(8));
}

/** Every date from `startDate` through `endDate`. */
export function listDates(startDate, endDate) {
  return Array.from(
    { length: countDaysBetween(startDate, endDate) + 1 },
    (_, index) => addDays(startDate, index),
  );
}
