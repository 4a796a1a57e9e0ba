import {
  createCrownHistory,
  createWeeklyScans,
} from '../../../test/historyFactories';
import { buildChartData } from '../../domain/history/chartData';
import { ZONES } from '../../domain/zones';
import { layOutChart } from '../chartLayout';

const layOutScans = (scans, { events = [], zones = ['crown'] } = {}) =>
  layOutChart(buildChartData(scans, events), {
    zones,
    width: 318,
    plotHeight: 160,
  });

function listMarkers(localDates) {
  const events = localDates.map(localDate => ({ type: 'started', localDate }));
  return layOutScans(createWeeklyScans(26), { events }).markers;
}

test.each([
  [
    [50, 50],
    [40, 60],
  ],
  [
    [31, 68],
    [30, 70],
  ],
  [
    [99, 100],
    [80, 100],
  ],
  [
    [0, 1],
    [0, 20],
  ],
])('gives the scores %j the axis %j', (scores, expectedDomain) => {
  expect(layOutScans(createCrownHistory(scores)).scaleY.domain()).toEqual(
    expectedDomain,
  );
});

test.each([
  [8, ['22 Nov', '6 Dec', '20 Dec', '3 Jan']],
  [16, ['Oct', 'Nov', 'Dec', 'Jan']],
  [260, ['2023', '2024', '2025', '2026', '2027']],
])('labels %i weeks with the dates %j', (weekCount, expectedLabels) => {
  const { dateTicks } = layOutScans(createWeeklyScans(weekCount));

  expect(dateTicks.map(tick => tick.text)).toEqual(expectedLabels);
});

test('separates the labels of equal latest scores', () => {
  const scans = createWeeklyScans(2, () => ({
    scores: { hairline: 50, crown: 50, temples: 50 },
  }));

  const { scoreLabels } = layOutScans(scans, { zones: ZONES });

  expect(scoreLabels.map(label => label.y)).toEqual([88, 72, 56]);
});

test('numbers markers from left to right', () => {
  expect(listMarkers(['2027-01-08', '2026-07-17'])).toMatchObject([
    { number: 1, x: 30 },
    { number: 2, x: 288 },
  ]);
});

test('gives events one marker when their badges would overlap', () => {
  expect(listMarkers(['2026-09-01', '2026-09-08'])).toMatchObject([
    { events: [{ localDate: '2026-09-01' }, { localDate: '2026-09-08' }] },
  ]);
});
