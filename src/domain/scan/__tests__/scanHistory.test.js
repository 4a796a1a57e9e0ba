import { createScan } from '../../../../test/factories';
import { buildScoredScans } from '../scanHistory';

const baseline = createScan({ localDate: '2027-01-01', scores: { crown: 50 } });

test('marks only the first scan as the baseline', () => {
  const scans = buildScoredScans([baseline, createScan()]);

  expect(scans.map(scan => scan.isBaseline)).toEqual([true, false]);
});

test('gives the baseline no delta or trend', () => {
  const [scan] = buildScoredScans([baseline]);

  expect(scan.results.crown).toMatchObject({ delta: null, trend: null });
});

test('compares a zone with the previous scan, not with the baseline', () => {
  const [, , scan] = buildScoredScans([
    baseline,
    createScan({ scores: { crown: 40 } }),
    createScan({ scores: { crown: 44 } }),
  ]);

  expect(scan.results.crown).toMatchObject({ delta: 4, trend: 'improving' });
});

test('gives no delta between different model versions', () => {
  const [, scan] = buildScoredScans([
    baseline,
    createScan({ modelVersion: 'newer', scores: { crown: 70 } }),
  ]);

  expect(scan).toMatchObject({
    hasModelChanged: true,
    results: { crown: { delta: null, trend: null } },
  });
});

test.each([
  ['2026-12-31', 1],
  ['2027-01-07', 1],
  ['2027-01-08', 2],
  ['2027-06-25', 26],
])('numbers a scan on %s as week %i', (localDate, expectedWeekNumber) => {
  const [, scan] = buildScoredScans([baseline, createScan({ localDate })]);

  expect(scan.weekNumber).toBe(expectedWeekNumber);
});
