import {
  createArchivedTreatment,
  createTreatment,
} from '../../../../test/routineFactories';
import { listTreatmentEvents } from '../treatmentEvents';

function describeEvents(treatments) {
  return listTreatmentEvents(treatments).map(
    ({ localDate, type, name }) => `${localDate} ${type} ${name}`,
  );
}

function createRestoredTreatment(stopDate, restoreDate) {
  const { schedules } = createArchivedTreatment({ stopDate });
  return createTreatment({
    schedules: [...schedules, { ...schedules[0], fromDate: restoreDate }],
  });
}

test('places the start on the start date, not on the date of adding', () => {
  const treatment = createTreatment({ startDate: '2026-06-01' });

  expect(listTreatmentEvents([treatment])).toEqual([
    {
      treatmentId: 'serum',
      name: 'Serum',
      localDate: '2026-06-01',
      type: 'started',
    },
  ]);
});

test('lists a stop and a restart', () => {
  const treatment = createRestoredTreatment('2027-02-01', '2027-03-01');

  expect(describeEvents([treatment])).toEqual([
    '2027-01-01 started Serum',
    '2027-02-01 stopped Serum',
    '2027-03-01 started Serum',
  ]);
});

test('lists no stop when the treatment was restored on the same day', () => {
  const treatment = createRestoredTreatment('2027-02-01', '2027-02-01');

  expect(describeEvents([treatment])).toEqual(['2027-01-01 started Serum']);
});

test('orders the events of several treatments by date', () => {
  const treatments = [
    createArchivedTreatment({ name: 'Serum', stopDate: '2027-03-01' }),
    createTreatment({ name: 'Tablet', fromDate: '2027-02-01' }),
  ];

  expect(describeEvents(treatments)).toEqual([
    '2027-01-01 started Serum',
    '2027-02-01 started Tablet',
    '2027-03-01 stopped Serum',
  ]);
});
