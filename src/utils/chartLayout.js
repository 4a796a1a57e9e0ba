import { max, min } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import partition from 'lodash/partition';
import {
  layOutDateTicks,
  layOutMarkers,
  layOutScoreLabels,
  MARKER_SIZE,
} from './chartLabels';

const SCORE_STEP = 10;
const MIN_SCORE_SPAN = 20;
const DOT_SIZES = [
  { maxScanCount: 8, dotRadius: 4 },
  { maxScanCount: 60, dotRadius: 2.2 },
  { maxScanCount: Infinity, dotRadius: 1.1 },
];
const SCORE_TICK_COUNT = 4;
const PADDING = { top: 8, right: 30, bottom: 26, left: 30 };

export const BAND_OPACITY = 0.13;
export const DOT_OPACITY = 0.55;
export const LINE_WIDTH = 2.5;

/** Whole tens around the data, never so few that noise looks like a change. */
function calculateScoreDomain(visibleSeries) {
  const points = visibleSeries.flatMap(series => series.points);
  const samples = visibleSeries.flatMap(series => series.lines.flat());
  const values = [...points, ...samples];
  const lowScore = min(values, value => value.lowScore ?? value.score) ?? 0;
  const highScore = max(values, value => value.highScore ?? value.score) ?? 100;
  const margin = Math.max(MIN_SCORE_SPAN - (highScore - lowScore), 0) / 2;

  return [
    Math.max(Math.floor((lowScore - margin) / SCORE_STEP) * SCORE_STEP, 0),
    Math.min(Math.ceil((highScore + margin) / SCORE_STEP) * SCORE_STEP, 100),
  ];
}

function buildDotPath(points, { scaleX, scaleY, dotRadius: radius }) {
  const arc = `a${radius},${radius} 0 1,0`;
  const circle = `m${-radius},0${arc} ${2 * radius},0${arc} ${-2 * radius},0`;
  return points
    .map(
      ({ day, score }) =>
        `M${scaleX(day).toFixed(1)},${scaleY(score).toFixed(1)}${circle}`,
    )
    .join('');
}

/** One SVG path per kind of dot: an element per scan is slow with years of history. */
export function buildDotPaths(points, layout) {
  const [excludedPoints, includedPoints] = partition(points, 'isExcluded');
  return {
    includedDotPath: buildDotPath(includedPoints, layout),
    excludedDotPath: buildDotPath(excludedPoints, layout),
  };
}

/**
 * Positions everything on the score chart, in pixels, for the screen and the report.
 *
 * @param {import('../domain/history/chartData').ChartData} chartData
 */
export function layOutChart(chartData, { zones, width, plotHeight }) {
  const { scans, dayDomain, series, events } = chartData;
  const left = PADDING.left;
  const right = width - PADDING.right;
  const scaleX = scaleLinear(dayDomain, [left, right]);
  const top = PADDING.top + (events.length > 0 ? MARKER_SIZE : 0);
  const bottom = top + plotHeight;
  const scoreDomain = calculateScoreDomain(zones.map(zone => series[zone]));
  const scaleY = scaleLinear(scoreDomain, [bottom, top]);
  const latestPoints = zones.map(zone => ({
    zone,
    ...series[zone].points.at(-1),
  }));
  const { dotRadius } = DOT_SIZES.find(
    size => scans.length <= size.maxScanCount,
  );

  return {
    width,
    height: bottom + PADDING.bottom,
    plot: { left, right, top, bottom },
    scaleX,
    scaleY,
    dotRadius,
    scoreTicks: scaleY.ticks(SCORE_TICK_COUNT),
    dateTicks: layOutDateTicks(dayDomain, right - left),
    scoreLabels: layOutScoreLabels(latestPoints, scaleX, scaleY),
    markers: layOutMarkers(events, scaleX, bottom),
  };
}
