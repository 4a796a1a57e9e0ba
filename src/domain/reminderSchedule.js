import { REMINDER_TEXT } from '../content/reminders';
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekday,
  listDates,
  toInstant,
  toLocalDate,
} from './dates';
import { getDayStatus } from './routine/routineDay';

// Together they stay below Android's limit of 50 scheduled notifications.
const ROUTINE_REMINDER_DAY_COUNT = 30;
const SCAN_REMINDER_WEEK_COUNT = 12;

function createReminder(kind, localDate, time) {
  return {
    id: `${kind}-${localDate}`,
    kind,
    timestamp: toInstant(localDate, time).getTime(),
    ...REMINDER_TEXT[kind],
  };
}

function listScanReminders({ settings, nextScanDate, scanDates }, today) {
  if (!settings.scanReminderOn) {
    return [];
  }
  const startDate = nextScanDate > today ? nextScanDate : today;
  const dayCount = SCAN_REMINDER_WEEK_COUNT * DAYS_PER_WEEK;
  return listDates(startDate, addDays(startDate, dayCount - 1))
    .filter(date => getWeekday(date) === settings.scanWeekday)
    .filter(date => !scanDates.includes(date))
    .map(date => createReminder('scan', date, settings.scanReminderTime));
}

function listRoutineReminders({ settings, routine }, today) {
  if (!settings.dailyReminderOn) {
    return [];
  }
  return listDates(today, addDays(today, ROUTINE_REMINDER_DAY_COUNT - 1))
    .filter(date => getDayStatus(routine, date) === 'incomplete')
    .map(date => createReminder('routine', date, settings.dailyReminderTime));
}

/**
 * Every reminder after `now`, soonest first. Each has its own timestamp, because
 * a repeating notification can neither skip a date nor follow a DST change.
 *
 * @param {object} inputs
 * @param {object} inputs.settings
 * @param {import('./routine/routineDay').Routine} inputs.routine
 * @param {string} inputs.nextScanDate May be in the past.
 * @param {string[]} inputs.scanDates The dates that already have a scan.
 * @param {Date} now
 * @returns {import('./types').Reminder[]}
 */
export function buildReminderSchedule(inputs, now) {
  const today = toLocalDate(now);
  return [
    ...listScanReminders(inputs, today),
    ...listRoutineReminders(inputs, today),
  ]
    .filter(reminder => reminder.timestamp > now.getTime())
    .sort((first, second) => first.timestamp - second.timestamp);
}
