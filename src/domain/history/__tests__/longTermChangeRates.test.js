import { mean, range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';
import { classifyTrend } from '../../scan/trend';
import { measureZoneChange } from '../longTermChange';

const SIMULATION_COUNT = 1000;
const YEAR_WEEK_COUNT = 52;
// Hair adds a point a week and a haircut removes 4 in every fifth week.
const HAIRCUT_PERIOD_WEEKS = 5;
// 13 weekly scans are the first to span 12 weeks.
const ANSWERED_WEEK_COUNTS = range(13, YEAR_WEEK_COUNT + 1);

function simulateHistories({
  noiseDeviation,
  weekCount = YEAR_WEEK_COUNT,
  trueDelta = 0,
}) {
  const getNoise = randomNormal.source(randomLcg(2027))(0, noiseDeviation);
  return range(SIMULATION_COUNT).map(() =>
    range(weekCount).map(week => {
      const trueScore = 50 + (trueDelta * week) / (weekCount - 1);
      return Math.round(trueScore + (week % HAIRCUT_PERIOD_WEEKS) + getNoise());
    }),
  );
}

/** Whether a change is reported, for each week that has an answer. */
function listWeeklyReports(scores) {
  return ANSWERED_WEEK_COUNTS.map(
    weekCount =>
      measureZoneChange(scores.slice(0, weekCount)).direction !== 'unclear',
  );
}

const calculatePercent = outcomes => 100 * mean(outcomes, Number);

describe.each([
  {
    noiseDeviation: 1.5,
    weeklyPercent: 1,
    yearlyPercent: 2,
    baselinePercent: 45,
    detectionPercent: 100,
  },
  {
    noiseDeviation: 3,
    weeklyPercent: 1,
    yearlyPercent: 6,
    baselinePercent: 61,
    detectionPercent: 91,
  },
  {
    noiseDeviation: 5,
    weeklyPercent: 1,
    yearlyPercent: 8,
    baselinePercent: 73,
    detectionPercent: 45,
  },
])(
  'with weekly noise of SD $noiseDeviation',
  ({ noiseDeviation, ...expected }) => {
    const unchangedHistories = simulateHistories({ noiseDeviation });
    const falseReports = unchangedHistories.map(listWeeklyReports);

    test(`reports a false change in at most ${expected.weeklyPercent}% of weeks`, () => {
      expect(calculatePercent(falseReports.flat())).toBeLessThanOrEqual(
        expected.weeklyPercent,
      );
    });

    test(`reports a false change in about ${expected.yearlyPercent}% of years`, () => {
      const percent = calculatePercent(
        falseReports.map(reports => reports.includes(true)),
      );

      expect(Math.abs(percent - expected.yearlyPercent)).toBeLessThanOrEqual(2);
    });

    test(`finds about ${expected.detectionPercent}% of 10-point changes by week 26`, () => {
      const listDetections = (trueDelta, direction) =>
        simulateHistories({ noiseDeviation, weekCount: 26, trueDelta }).map(
          scores => measureZoneChange(scores).direction === direction,
        );

      // The haircut cycle's phase favours one direction, so both are simulated.
      const percent = calculatePercent([
        ...listDetections(10, 'higher'),
        ...listDetections(-10, 'lower'),
      ]);

      expect(Math.abs(percent - expected.detectionPercent)).toBeLessThanOrEqual(
        4,
      );
    });

    test(`the weekly trend against the baseline is false in about ${expected.baselinePercent}% of weeks`, () => {
      const falseTrends = unchangedHistories.flatMap(
        ([baselineScore, ...scores]) =>
          scores.map(
            score => classifyTrend(score - baselineScore) !== 'steady',
          ),
      );

      expect(
        Math.abs(calculatePercent(falseTrends) - expected.baselinePercent),
      ).toBeLessThanOrEqual(4);
    });
  },
);
