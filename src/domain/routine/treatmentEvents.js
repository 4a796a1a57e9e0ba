/** Omits a schedule that a later edit replaced before a day had passed under it. */
function listEffectiveSchedules(schedules) {
  return schedules.filter((schedule, index) =>
    schedules
      .slice(index + 1)
      .every(({ fromDate }) => fromDate > schedule.fromDate),
  );
}

function listEvents({ id: treatmentId, name, startDate, schedules }) {
  const events = [{ treatmentId, name, localDate: startDate, type: 'started' }];

  for (const { fromDate, weekdays } of listEffectiveSchedules(schedules)) {
    const type = weekdays.length > 0 ? 'started' : 'stopped';
    if (fromDate >= startDate && type !== events.at(-1).type) {
      events.push({ treatmentId, name, localDate: fromDate, type });
    }
  }
  return events;
}

/** The dates on which `treatments` were started, stopped and restarted, oldest first. */
export function listTreatmentEvents(treatments) {
  return treatments
    .flatMap(listEvents)
    .sort((first, second) => first.localDate.localeCompare(second.localDate));
}
