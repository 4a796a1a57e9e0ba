import { classifyTrend } from '../trend';

test.each([
  [3, 'improving'],
  [2, 'steady'],
  [0, 'steady'],
  [-2, 'steady'],
  [-3, 'losing'],
])('classifies a delta of %i as %s', (delta, expectedTrend) => {
  expect(classifyTrend(delta)).toBe(expectedTrend);
});
