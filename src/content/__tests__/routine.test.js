import { createTreatment } from '../../../test/routineFactories';
import { describeStreakProgress, describeTreatment } from '../routine';

test.each([
  ['Every day', {}],
  ['1 ml · Twice a day', { doseNote: '1 ml', dosesPerDay: 2 }],
  ['Every Sunday', { weekdays: [0] }],
  ['Mon, Wed and Sun', { weekdays: [0, 1, 3] }],
  ['Every Friday · 3 times a day', { weekdays: [5], dosesPerDay: 3 }],
])('describes a treatment as "%s"', (expected, overrides) => {
  expect(describeTreatment(createTreatment(overrides))).toBe(expected);
});

test.each([
  ['Nothing is due today', 4, { dueCount: 0, takenCount: 0 }],
  ['All done for today', 4, { dueCount: 2, takenCount: 2 }],
  ['2 check-ins to go today', 0, { dueCount: 2, takenCount: 0 }],
  ['1 more today makes it 5', 4, { dueCount: 2, takenCount: 1 }],
])(
  'describes the progress of a streak as "%s"',
  (expected, streak, doseCounts) => {
    expect(describeStreakProgress(streak, doseCounts)).toBe(expected);
  },
);
