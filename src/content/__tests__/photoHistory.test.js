import { describeTimeBetween } from '../photoHistory';

test.each([
  [0, 'on the same day'],
  [1, 'in 1 day'],
  [13, 'in 13 days'],
  [14, 'in 2 weeks'],
  [364, 'in 52 weeks'],
  [548, 'in 18 months'],
  [1644, 'in 4.5 years'],
])('describes %i days as "%s"', (dayCount, expectedText) => {
  expect(describeTimeBetween(dayCount)).toBe(expectedText);
});
