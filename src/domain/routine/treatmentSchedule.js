export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** The doses due on `localDate` under the schedule in force then; 0 when none is. */
export function countDueDoses(treatment, localDate, weekday) {
  const schedule = treatment.schedules.findLast(
    ({ fromDate }) => fromDate <= localDate,
  );
  return schedule?.weekdays.includes(weekday) ? schedule.dosesPerDay : 0;
}

export function listDoseIndexes(doseCount) {
  return Array.from({ length: doseCount }, (_, index) => index);
}

/** The weekdays and doses that the user last chose, also for an archived treatment. */
export function getChosenSchedule(treatment) {
  return treatment.schedules.findLast(({ weekdays }) => weekdays.length > 0);
}

/** Returns `schedules` followed by `schedule`, unless that would change nothing. */
export function appendSchedule(schedules, schedule) {
  const { weekdays, dosesPerDay } = schedules.at(-1);
  const isUnchanged =
    dosesPerDay === schedule.dosesPerDay &&
    weekdays.join() === schedule.weekdays.join();
  return isUnchanged ? schedules : [...schedules, schedule];
}

/** The first date on which any of `treatments` was scheduled; undefined without treatments. */
export function findFirstScheduledDate(treatments) {
  return treatments
    .flatMap(({ schedules }) => schedules.map(({ fromDate }) => fromDate))
    .sort()[0];
}
