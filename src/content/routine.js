import { DAYS_PER_WEEK } from '../domain/dates';
import { getChosenSchedule } from '../domain/routine/treatmentSchedule';
import {
  formatCount,
  formatList,
  formatWeekday,
  ORDERED_WEEKDAYS,
} from '../utils/format';

export const TREATMENT_KIND_DETAILS = {
  topical: { label: 'Topical', icon: 'water-outline' },
  oral: { label: 'Oral', icon: 'pill' },
  procedure: { label: 'Procedure', icon: 'needle' },
  supplement: { label: 'Supplement', icon: 'leaf' },
  other: { label: 'Other', icon: 'shape-outline' },
};

export const FREQUENCY_LABELS = { 1: 'Once', 2: 'Twice', 3: '3 times' };

/** The name of each dose, by the number of doses in the day. */
export const DOSE_NAMES = {
  1: [''],
  2: ['Morning', 'Evening'],
  3: ['Morning', 'Midday', 'Evening'],
};

export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}

function describeWeekdays(weekdays) {
  if (weekdays.length === DAYS_PER_WEEK) {
    return 'Every day';
  }
  if (weekdays.length === 1) {
    return `Every ${formatWeekday(weekdays[0])}`;
  }
  return formatList(
    ORDERED_WEEKDAYS.filter(weekday => weekdays.includes(weekday)).map(
      weekday => formatWeekday(weekday, 'shortWeekday'),
    ),
  );
}

export function describeSchedule({ weekdays, dosesPerDay }) {
  if (dosesPerDay === 1) {
    return describeWeekdays(weekdays);
  }
  const frequency = `${FREQUENCY_LABELS[dosesPerDay]} a day`;
  if (weekdays.length === DAYS_PER_WEEK) {
    return frequency;
  }
  return joinDetails([describeWeekdays(weekdays), frequency]);
}

/** `1 ml · Twice a day`. */
export function describeTreatment(treatment) {
  const schedule = getChosenSchedule(treatment);
  return joinDetails([treatment.doseNote, describeSchedule(schedule)]);
}

/** What today's doses mean for the streak. */
export function describeStreakProgress(streak, { dueCount, takenCount }) {
  if (dueCount === 0) {
    return 'Nothing is due today';
  }
  if (takenCount === dueCount) {
    return 'All done for today';
  }
  const remainingCount = dueCount - takenCount;
  if (streak === 0) {
    return `${formatCount(remainingCount, 'check-in')} to go today`;
  }
  return `${remainingCount} more today makes it ${streak + 1}`;
}
