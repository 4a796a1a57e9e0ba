import { createState } from '../../../../test/factories';
import {
  createCrownHistory,
  createStepScores,
} from '../../../../test/historyFactories';
import {
  selectChartData,
  selectRecentChange,
  selectUsualVariation,
} from '../trend';

const createCrownState = (crownScores, overridesByIndex) =>
  createState({ scans: createCrownHistory(crownScores, overridesByIndex) });

test('an old gain does not hide a loss in the latest 52 weeks', () => {
  const state = createCrownState([
    ...Array(20).fill(30),
    ...createStepScores(54, 60, 54),
  ]);

  expect(selectRecentChange(state).zones.crown).toEqual({
    direction: 'lower',
    meanDelta: -6,
  });
});

test('usual variation is unknown before 8 weeks', () => {
  const state = createCrownState([50, 52, 50, 52, 50, 52, 50]);

  expect(selectUsualVariation(state)).toEqual({
    hairline: null,
    crown: null,
    temples: null,
  });
});

test('usual variation is twice the root mean square of the weekly changes', () => {
  const state = createCrownState([50, 52, 50, 52, 50, 52, 50, 52]);

  expect(selectUsualVariation(state)).toEqual({
    hairline: 0,
    crown: 4,
    temples: 0,
  });
});

test('usual variation ignores an excluded scan', () => {
  const state = createCrownState([50, 52, 50, 52, 50, 52, 50, 52, 20], {
    8: { isExcluded: true },
  });

  expect(selectUsualVariation(state).crown).toBe(4);
});

test('a check-in does not rebuild the chart data', () => {
  const state = createCrownState([50, 52]);
  const nextState = { ...state, checkIns: { '2027-01': { serum: '1' } } };

  expect(selectChartData(nextState, 'all')).toBe(selectChartData(state, 'all'));
});
