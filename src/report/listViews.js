import {
  describeSchedule,
  joinDetails,
  TREATMENT_KIND_DETAILS,
} from '../content/routine';
import { calculateCourseAdherence } from '../domain/report';
import { getChosenSchedule } from '../domain/routine/treatmentSchedule';
import { formatCount, formatDate, formatDateSpan } from '../utils/format';

// The second page has room for this many rows beside the method.
const MAX_ROW_COUNT = 12;
const MAX_TREATMENT_ROW_COUNT = 9;

const formatShortDate = localDate => formatDate(localDate, 'shortDayMonthYear');

/** How many treatments and notes fit. Notes take the rows that treatments leave. */
export function countListedRows({ courses, notedScans }) {
  const treatmentLimit = Math.max(
    MAX_TREATMENT_ROW_COUNT,
    MAX_ROW_COUNT - notedScans.length,
  );
  const treatmentCount = Math.min(courses.length, treatmentLimit);
  return {
    treatmentCount,
    noteCount: Math.min(notedScans.length, MAX_ROW_COUNT - treatmentCount),
  };
}

function describePauses(events) {
  const restartIndex = events.findLastIndex(event => event.type === 'started');
  if (restartIndex === 0) {
    return '';
  }
  // Events alternate between `started` and `stopped`.
  const pauseCount = restartIndex / 2;
  const span = formatDateSpan(
    events[restartIndex - 1].localDate,
    events[restartIndex].localDate,
  );
  return pauseCount === 1
    ? `Paused ${span}`
    : `${pauseCount} pauses, last ${span}`;
}

function describeAdherence({
  percent,
  takenCount,
  dueCount,
  firstDate,
  lastDate,
}) {
  if (percent === null) {
    return { adherence: 'No doses recorded' };
  }
  return {
    adherence: `${percent}% · ${takenCount} of ${formatCount(dueCount, 'dose')}`,
    adherencePeriod: formatDateSpan(firstDate, lastDate),
  };
}

function buildTreatmentRow(course, report) {
  const { treatment, events, stopDate } = course;
  return {
    name: treatment.name,
    kind: TREATMENT_KIND_DETAILS[treatment.kind].label,
    doseNote: treatment.doseNote,
    schedule: describeSchedule(getChosenSchedule(treatment)),
    dates: stopDate
      ? formatDateSpan(treatment.startDate, stopDate)
      : `Since ${formatShortDate(treatment.startDate)}`,
    pauses: describePauses(events),
    ...describeAdherence(calculateCourseAdherence(course, report)),
  };
}

/** The values of the treatment and note tables. `notice` says when a table is shortened. */
export function buildListViews(report) {
  const { courses, notedScans } = report;
  const { treatmentCount, noteCount } = countListedRows(report);

  return {
    treatments: {
      rows: courses
        .slice(0, treatmentCount)
        .map(course => buildTreatmentRow(course, report)),
      notice:
        treatmentCount < courses.length
          ? `Showing ${treatmentCount} of ${courses.length} treatments, current ones first`
          : '',
    },
    notes: {
      rows: notedScans.slice(0, noteCount).map(({ localDate, note }) => ({
        date: formatShortDate(localDate),
        // A row has room for three lines, so a separator marks each line break.
        note: joinDetails(note.split(/\s*\n\s*/)),
      })),
      notice:
        noteCount < notedScans.length
          ? `Showing the latest ${noteCount} of ${notedScans.length} notes`
          : '',
    },
  };
}
