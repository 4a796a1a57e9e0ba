import { createScan } from '../../../../test/factories';
import {
  createCrownHistory,
  createWeeklyScans,
} from '../../../../test/historyFactories';
import { fromDayNumber } from '../../dates';
import { buildScoredScans } from '../../scan/scanHistory';
import { buildChartData } from '../chartData';

const buildChart = (scans, treatmentEvents = []) =>
  buildChartData(buildScoredScans(scans), treatmentEvents);

const listLineScores = scans =>
  buildChart(scans).series.crown.lines.map(samples =>
    samples.map(sample => Math.round(sample.score)),
  );

const ALTERNATING_SCORES = [48, 52, 48, 52, 48, 52, 48, 52, 48];

test('spaces points by the days between their scans', () => {
  const scans = ['2026-11-01', '2026-11-03', '2027-01-02'].map(localDate =>
    createScan({ localDate }),
  );

  const { points } = buildChart(scans).series.crown;

  expect(points.map(point => point.day - points[0].day)).toEqual([0, 2, 62]);
});

test('gives a single scan an axis of four weeks', () => {
  expect(buildChart([createScan()]).dayDomain.map(fromDayNumber)).toEqual([
    '2027-01-08',
    '2027-02-05',
  ]);
});

test('smooths week-to-week noise out of the line', () => {
  const [lineScores] = listLineScores(createCrownHistory(ALTERNATING_SCORES));

  expect(lineScores.slice(1, -1)).toEqual([50, 50, 50, 50, 50, 50, 50]);
});

test('draws a band of two noise deviations on each side of the line', () => {
  const [[sample]] = buildChart(createCrownHistory(ALTERNATING_SCORES)).series
    .crown.lines;

  expect(sample.highScore - sample.lowScore).toBeCloseTo(11.31);
});

test('has no band before 8 weeks', () => {
  expect(buildChart(createWeeklyScans(7)).hasBand).toBe(false);
});

test('breaks the line at a new hairstyle', () => {
  const scans = createCrownHistory([60, 60, 30, 30], {
    2: { startsHairstyle: true },
  });

  expect(listLineScores(scans)).toEqual([
    [60, 60],
    [30, 30],
  ]);
});

test('breaks the line at a new model version', () => {
  const scans = createCrownHistory([60, 60, 70, 70], {
    2: { modelVersion: '2' },
    3: { modelVersion: '2' },
  });

  expect(listLineScores(scans)).toEqual([
    [60, 60],
    [70, 70],
  ]);
});

test('keeps an excluded scan out of the line', () => {
  const scans = createCrownHistory([60, 10, 60], { 1: { isExcluded: true } });

  expect(listLineScores(scans)).toEqual([[60, 60]]);
});

test('samples ten years of scans at 40 dates', () => {
  expect(listLineScores(createWeeklyScans(520))[0]).toHaveLength(40);
});

test('extends the axis to a treatment that started just before the first scan', () => {
  const chartData = buildChart(createWeeklyScans(6), [
    { type: 'started', localDate: '2026-11-20' },
  ]);

  expect(chartData.dayDomain.map(fromDayNumber)).toEqual([
    '2026-11-20',
    '2027-01-08',
  ]);
});

test('omits a treatment that started long before the first scan', () => {
  expect(
    buildChart(createWeeklyScans(6), [
      { type: 'started', localDate: '2020-01-01' },
    ]).events,
  ).toEqual([]);
});
