import {
  createCheckIns,
  createTreatment,
} from '../../../../test/routineFactories';
import { calculateStreak } from '../streak';

const TODAY = '2027-01-08';

function calculateJanuaryStreak(log, treatment = createTreatment()) {
  const checkIns = { '2027-01': { [treatment.id]: log } };
  return calculateStreak({ treatments: [treatment], checkIns }, TODAY);
}

test('is 0 without treatments', () => {
  expect(calculateStreak({ treatments: [], checkIns: {} }, TODAY)).toBe(0);
});

test('counts through yesterday while today is incomplete', () => {
  expect(calculateJanuaryStreak('1111111')).toBe(7);
});

test('adds today once it is complete', () => {
  expect(calculateJanuaryStreak('11111111')).toBe(8);
});

test('stops at the latest missed day', () => {
  expect(calculateJanuaryStreak('11110111')).toBe(3);
});

test('is 0 when yesterday was missed and today is incomplete', () => {
  expect(calculateJanuaryStreak('111111')).toBe(0);
});

test('is neither extended nor broken by a date with nothing due', () => {
  const treatment = createTreatment({ weekdays: [0, 3] });

  expect(calculateJanuaryStreak('001001', treatment)).toBe(2);
});

test('ignores a check-in that travel has put in the future', () => {
  expect(calculateJanuaryStreak('000000111')).toBe(2);
});

test('counts ten years with their leap days', () => {
  const treatments = [createTreatment({ fromDate: '2017-01-09' })];
  const checkIns = createCheckIns(treatments, '2017-01-09', TODAY);

  expect(calculateStreak({ treatments, checkIns }, TODAY)).toBe(3652);
});
