import {
  createCheckIns,
  createTreatment,
} from '../../../../test/routineFactories';
import { calculateAdherence } from '../adherence';

const TODAY = '2027-01-05';

function calculateJanuaryAdherence(log, treatment = createTreatment()) {
  const checkIns = { '2027-01': { [treatment.id]: log } };
  return calculateAdherence(
    { treatments: [treatment], checkIns },
    '2026-12-07',
    TODAY,
  );
}

test('counts each dose of a partly done day', () => {
  const treatment = createTreatment({ dosesPerDay: 2 });

  expect(calculateJanuaryAdherence('3132', treatment)).toEqual({
    dueCount: 8,
    takenCount: 6,
    percent: 75,
  });
});

test('does not count a dose of today as missed', () => {
  expect(calculateJanuaryAdherence('1111').percent).toBe(100);
});

test('counts a dose of today once it is taken', () => {
  expect(calculateJanuaryAdherence('01111').percent).toBe(80);
});

test('has no percentage before any dose counts', () => {
  const treatment = createTreatment({ fromDate: TODAY });

  expect(calculateJanuaryAdherence('', treatment).percent).toBeNull();
});

test('stays below 100 with one missed dose in a year', () => {
  const treatments = [createTreatment({ fromDate: '2026-01-05' })];
  const checkIns = createCheckIns(treatments, '2026-01-06', TODAY);

  const { percent } = calculateAdherence(
    { treatments, checkIns },
    '2026-01-05',
    TODAY,
  );

  expect(percent).toBe(99);
});
