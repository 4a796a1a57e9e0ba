import { createScan, TODAY } from '../../../../test/factories';
import {
  createCrownHistory,
  createStepScores,
  createWeeklyScans,
} from '../../../../test/historyFactories';
import { assessLongTermChange, measureZoneChange } from '../longTermChange';

const assessScans = (scoredScans, options) =>
  assessLongTermChange({
    scoredScans,
    treatmentEvents: [],
    range: 'all',
    today: TODAY,
    ...options,
  });

const createScansForWeeks = (weekCount, weekIndexes) =>
  createWeeklyScans(weekCount).filter((_, index) =>
    weekIndexes.includes(index),
  );

describe('measureZoneChange', () => {
  test.each([
    [53, 'higher'],
    [52, 'unclear'],
    [48, 'unclear'],
    [47, 'lower'],
  ])(
    'classifies a noiseless step from 50 to %i as %s',
    (lastScore, direction) => {
      expect(
        measureZoneChange(createStepScores(14, 50, lastScore)).direction,
      ).toBe(direction);
    },
  );

  test.each([
    { weekCount: 9, windowSize: 4, meanDelta: 5 },
    { weekCount: 20, windowSize: 6, meanDelta: 14 },
    { weekCount: 52, windowSize: 8, meanDelta: 44 },
  ])(
    'averages windows of $windowSize for $weekCount weeks',
    ({ weekCount, meanDelta }) => {
      const risingScores = Array.from(
        { length: weekCount },
        (_, index) => index,
      );

      expect(measureZoneChange(risingScores).meanDelta).toBe(meanDelta);
    },
  );

  test('reports no change when the delta is within three standard errors', () => {
    const scores = [48, 52, 48, 52, 53, 57, 53, 57];

    expect(measureZoneChange(scores)).toEqual({
      direction: 'unclear',
      meanDelta: 5,
    });
  });

  test('reports a change when the delta exceeds three standard errors', () => {
    const scores = [48, 52, 48, 52, 54, 58, 54, 58];

    expect(measureZoneChange(scores)).toEqual({
      direction: 'higher',
      meanDelta: 6,
    });
  });
});

describe('too early to tell', () => {
  test('needs 13 weekly scans when there are none', () => {
    expect(assessScans([])).toMatchObject({
      zones: null,
      remainingScanCount: 13,
    });
  });

  test('needs one more scan after a span of 11 weeks', () => {
    expect(assessScans(createWeeklyScans(12))).toMatchObject({
      zones: null,
      remainingScanCount: 1,
    });
  });

  test('needs one more scan after 7 scanned weeks in a long span', () => {
    const scans = createScansForWeeks(25, [0, 4, 8, 12, 16, 20, 24]);

    expect(assessScans(scans)).toMatchObject({
      zones: null,
      remainingScanCount: 1,
    });
  });

  test('counts the time since an old scan towards the span', () => {
    const scans = [createScan({ localDate: '2026-06-05' })];

    expect(assessScans(scans).remainingScanCount).toBe(7);
  });

  test('does not count on scans that are about to leave the range', () => {
    const scans = createScansForWeeks(14, [0, 1, 2, 3, 4, 5]);

    expect(assessScans(scans, { range: '3m' }).remainingScanCount).toBe(13);
  });

  test('answers with 8 scanned weeks that span 12', () => {
    const scans = createScansForWeeks(13, [0, 1, 2, 3, 9, 10, 11, 12]);

    expect(assessScans(scans).zones.crown).toEqual({
      direction: 'unclear',
      meanDelta: 0,
    });
  });
});

describe('the scans that count', () => {
  test('measures each zone separately', () => {
    const { zones } = assessScans(
      createCrownHistory(createStepScores(14, 50, 60)),
    );

    expect(zones).toEqual({
      hairline: { direction: 'unclear', meanDelta: 0 },
      crown: { direction: 'higher', meanDelta: 10 },
      temples: { direction: 'unclear', meanDelta: 0 },
    });
  });

  test('averages the scans of one week', () => {
    const scans = [
      ...createWeeklyScans(13),
      createScan({ scores: { crown: 58 } }),
    ];

    expect(assessScans(scans)).toMatchObject({
      weekCount: 13,
      zones: { crown: { meanDelta: 1 } },
    });
  });

  test('counts a scan taken a day early as a week of its own', () => {
    const scans = [
      createScan({ localDate: '2027-01-01' }),
      createScan({ localDate: '2027-01-07' }),
    ];

    expect(assessScans(scans).weekCount).toBe(2);
  });

  test('ignores an excluded scan', () => {
    const scans = createCrownHistory([...Array(13).fill(50), 10], {
      13: { isExcluded: true },
    });

    expect(assessScans(scans).zones.crown.meanDelta).toBe(0);
  });

  test('starts again at the latest new hairstyle', () => {
    const scans = createWeeklyScans(20, index => ({
      startsHairstyle: index === 3 || index === 18,
    }));

    expect(assessScans(scans).scans.map(scan => scan.id)).toEqual([
      'scan-19',
      'scan-20',
    ]);
  });

  test('starts again at a new hairstyle whose scan is excluded', () => {
    const scans = createCrownHistory([50, 30, 30], {
      1: { startsHairstyle: true, isExcluded: true },
    });

    expect(assessScans(scans).scans.map(scan => scan.id)).toEqual(['scan-3']);
  });

  test('ignores scans of an earlier model version', () => {
    const scans = createWeeklyScans(20, index => ({
      modelVersion: index < 18 ? '1' : '2',
    }));

    expect(assessScans(scans).scans.map(scan => scan.id)).toEqual([
      'scan-19',
      'scan-20',
    ]);
  });

  test.each([
    ['3m', 14],
    ['6m', 27],
    ['1y', 53],
    ['all', 60],
  ])('limits the range %s to %i weekly scans', (range, weekCount) => {
    expect(assessScans(createWeeklyScans(60), { range }).weekCount).toBe(
      weekCount,
    );
  });
});

describe('isTreatmentRecent', () => {
  test.each([
    ['a start 24 weeks before the latest scan', 'started', '2026-07-24', true],
    ['a start more than 24 weeks before it', 'started', '2026-07-23', false],
    ['a start after it', 'started', '2027-01-09', false],
    ['a recent stop', 'stopped', '2026-12-01', false],
  ])('for %s', (_, type, localDate, expected) => {
    const change = assessScans(createWeeklyScans(26), {
      treatmentEvents: [{ type, localDate }],
    });

    expect(change.isTreatmentRecent).toBe(expected);
  });
});
