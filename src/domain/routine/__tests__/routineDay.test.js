import {
  createArchivedTreatment,
  createTreatment,
} from '../../../../test/routineFactories';
import { advanceDoses, findCheckIn, getDayStatus } from '../routineDay';

const FRIDAY = '2027-01-01';
const serum = createTreatment({ name: 'Serum', dosesPerDay: 2 });
const tablet = createTreatment({ name: 'Tablet' });
const sundayRoller = createTreatment({ name: 'Roller', weekdays: [0] });

function getFridayStatus(treatments, logs) {
  return getDayStatus({ treatments, checkIns: { '2027-01': logs } }, FRIDAY);
}

describe('getDayStatus', () => {
  test('is complete when every dose of every due treatment is taken', () => {
    expect(getFridayStatus([serum, tablet], { serum: '3', tablet: '1' })).toBe(
      'complete',
    );
  });

  test('is incomplete when one treatment is missed', () => {
    expect(getFridayStatus([serum, tablet], { serum: '3' })).toBe('incomplete');
  });

  test('is incomplete when one of two doses is missed', () => {
    expect(getFridayStatus([serum], { serum: '2' })).toBe('incomplete');
  });

  test('ignores a treatment that is due on another weekday', () => {
    expect(getFridayStatus([tablet, sundayRoller], { tablet: '1' })).toBe(
      'complete',
    );
  });

  test('is not complete when nothing is due', () => {
    expect(getFridayStatus([sundayRoller], {})).toBe('nothingDue');
  });

  test('has nothing due between the start date and the date of adding', () => {
    const treatment = createTreatment({
      startDate: '2026-06-01',
      fromDate: '2027-01-02',
    });

    expect(getFridayStatus([treatment], {})).toBe('nothingDue');
  });

  test('keeps the history of an archived treatment', () => {
    const treatment = createArchivedTreatment({ stopDate: '2027-01-02' });

    expect(getFridayStatus([treatment], { serum: '1' })).toBe('complete');
  });
});

test('ignores a taken dose that the schedule no longer has', () => {
  const checkIn = findCheckIn(tablet, { '2027-01': { tablet: '3' } }, FRIDAY);

  expect(checkIn).toMatchObject({ takenDoseIndexes: [0], isDone: true });
});

describe('advanceDoses', () => {
  test('adds the earliest missing dose', () => {
    const checkIn = { doseCount: 3, takenDoseIndexes: [1], isDone: false };

    expect(advanceDoses(checkIn)).toEqual([1, 0]);
  });

  test('clears a finished check-in', () => {
    const checkIn = { doseCount: 2, takenDoseIndexes: [0, 1], isDone: true };

    expect(advanceDoses(checkIn)).toEqual([]);
  });
});
