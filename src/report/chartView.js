import { area, curveMonotoneX, line } from 'd3-shape';
import { EVENT_LABELS } from '../content/chart';
import { ZONE_LABELS } from '../content/labels';
import { ZONES } from '../domain/zones';
import { buildDotPaths, layOutChart } from '../utils/chartLayout';

const CHART_SIZE = { width: 700, plotHeight: 136 };
const MAX_MARKER_KEY_LENGTH = 8;

/** The values of the chart template: the screen's chart as plain SVG paths. */
export function buildChartView(chartData) {
  const layout = layOutChart(chartData, { zones: ZONES, ...CHART_SIZE });
  const { width, height, plot, scaleX, scaleY, markers, scoreLabels } = layout;
  const getX = sample => scaleX(sample.day);
  const buildLinePath = line(getX, sample => scaleY(sample.score)).curve(
    curveMonotoneX,
  );
  const buildBandPath = area(
    getX,
    sample => scaleY(sample.lowScore),
    sample => scaleY(sample.highScore),
  ).curve(curveMonotoneX);

  const series = ZONES.map(zone => {
    const { points, lines } = chartData.series[zone];
    return {
      zone,
      label: ZONE_LABELS[zone],
      bandPath: lines.map(buildBandPath).join(''),
      linePath: lines.map(buildLinePath).join(''),
      ...buildDotPaths(points, layout),
    };
  });

  const markerKey = markers
    .flatMap(({ number, events }) =>
      events.map(({ type, name }) => ({
        number,
        label: EVENT_LABELS[type],
        name,
      })),
    )
    .slice(0, MAX_MARKER_KEY_LENGTH);

  return {
    width,
    height,
    plot,
    series,
    markers,
    markerKey,
    unlistedEventCount: chartData.events.length - markerKey.length,
    scoreLabels,
    hasBand: chartData.hasBand,
    hasExcludedScan: chartData.hasExcludedScan,
    scoreTicks: layout.scoreTicks.map(score => ({ score, y: scaleY(score) })),
    dateTicks: layout.dateTicks.map(({ day, text }) => ({
      text,
      x: scaleX(day),
    })),
  };
}
