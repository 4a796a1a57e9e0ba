import { max, min } from 'd3-array';
import { addDays } from './dates';
import { calculateAdherence } from './routine/adherence';
import { listTreatmentEvents } from './routine/treatmentEvents';
import { findFirstScheduledDate } from './routine/treatmentSchedule';

/** Up to two entries. A scan that was left out of the trend is used only when nothing else exists. */
export function listFirstAndLatest(entries) {
  const includedEntries = entries.filter(entry => !entry.scan?.isExcluded);
  const candidates = includedEntries.length > 0 ? includedEntries : entries;
  return candidates.length > 2
    ? [candidates[0], candidates.at(-1)]
    : candidates;
}

/**
 * The treatments in use at any time since `startDate`: current ones first, then
 * the most recently stopped.
 *
 * @param {?string} startDate Null for the whole history.
 * @returns {Array<{treatment: import('./types').Treatment, events: object[], stopDate: ?string}>}
 */
export function listTreatmentCourses(treatments, startDate) {
  const courses = treatments.map(treatment => {
    const events = listTreatmentEvents([treatment]);
    const { type, localDate } = events.at(-1);
    return {
      treatment,
      events,
      stopDate: type === 'stopped' ? localDate : null,
    };
  });
  const stoppedCourses = courses
    .filter(({ stopDate }) => stopDate && (!startDate || stopDate >= startDate))
    .sort((first, second) => second.stopDate.localeCompare(first.stopDate));
  return [...courses.filter(({ stopDate }) => !stopDate), ...stoppedCourses];
}

/** Adherence over the part of the period in which the app was tracking the treatment. */
export function calculateCourseAdherence(
  { treatment, stopDate },
  { checkIns, startDate, today },
) {
  const firstDate = max([findFirstScheduledDate([treatment]), startDate]);
  const lastDate = min([stopDate && addDays(stopDate, -1), today]);
  const routine = { treatments: [treatment], checkIns };
  return {
    firstDate,
    lastDate,
    ...calculateAdherence(routine, firstDate, today),
  };
}
