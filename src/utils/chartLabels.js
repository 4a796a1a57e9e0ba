import { groups, sort } from 'd3-array';
import { scaleUtc } from 'd3-scale';
import clamp from 'lodash/clamp';
import { describeMarker } from '../content/chart';
import { fromDayNumber, toDayNumber } from '../domain/dates';
import { formatDate } from './format';

export const CHART_FONT_SIZE = 12;

// SVG text cannot be measured before it is drawn.
const ESTIMATED_CHARACTER_WIDTH = 6.3;
const LABEL_HEIGHT = 16;
const LABEL_GAP = 8;
const MAX_MARKER_ROW_COUNT = 3;
const DATE_TICK_STYLES = [
  { maxSpanDays: 80, dateStyle: 'shortDayMonth', tickCount: 6, labelWidth: 52 },
  { maxSpanDays: 400, dateStyle: 'shortMonth', tickCount: 5, labelWidth: 36 },
  {
    maxSpanDays: 900,
    dateStyle: 'shortMonthYear',
    tickCount: 6,
    labelWidth: 68,
  },
  { maxSpanDays: Infinity, dateStyle: 'year', tickCount: 4, labelWidth: 42 },
];

/** Ticks on calendar boundaries, thinned until their labels fit `plotWidth`. */
export function layOutDateTicks(dayDomain, plotWidth) {
  const spanDays = dayDomain[1] - dayDomain[0];
  const { dateStyle, tickCount, labelWidth } = DATE_TICK_STYLES.find(
    style => spanDays <= style.maxSpanDays,
  );
  const days = scaleUtc()
    .domain(dayDomain.map(day => new Date(fromDayNumber(day))))
    .ticks(tickCount)
    .map(utcMidnight => toDayNumber(utcMidnight.toISOString()));
  const stride = Math.ceil((days.length * labelWidth) / plotWidth);

  return days
    .filter((_, index) => index % stride === 0)
    .map(day => ({ day, text: formatDate(fromDayNumber(day), dateStyle) }));
}

/** Puts each zone's latest score beside its dot, moved up where two would overlap. */
export function layOutScoreLabels(latestPoints, scaleX, scaleY) {
  const labels = [];
  for (const { zone, day, score } of sort(latestPoints, point => point.score)) {
    const maxY = (labels.at(-1)?.y ?? Infinity) - LABEL_HEIGHT;
    const minY = (latestPoints.length - labels.length - 0.5) * LABEL_HEIGHT;
    labels.push({
      zone,
      score,
      x: scaleX(day) + LABEL_GAP,
      y: clamp(scaleY(score), minY, maxY),
    });
  }
  return labels;
}

/**
 * One marker per date, with labels stacked in rows above the plot. The newest
 * are placed first, and a marker whose label fits no row has a null `label`.
 */
export function layOutMarkers(events, scaleX, chartWidth) {
  const rowLimits = Array(MAX_MARKER_ROW_COUNT).fill(Infinity);
  const placements = groups(events, event => event.day)
    .reverse()
    .map(([day, dayEvents]) => {
      const text = describeMarker(dayEvents);
      const width = text.length * ESTIMATED_CHARACTER_WIDTH;
      const x = Math.min(scaleX(day) - LABEL_GAP, chartWidth - width);
      const rowIndex = rowLimits.findIndex(limit => x + width <= limit);
      if (rowIndex >= 0) {
        rowLimits[rowIndex] = x - LABEL_GAP;
      }
      return { day, rowIndex, label: { text, x, width, height: LABEL_HEIGHT } };
    });
  const labelAreaHeight =
    rowLimits.filter(Number.isFinite).length * LABEL_HEIGHT;

  const markers = placements.map(({ day, rowIndex, label }) => {
    const top = labelAreaHeight - rowIndex * LABEL_HEIGHT;
    return {
      x: scaleX(day),
      top,
      label: rowIndex >= 0 ? { ...label, y: top - LABEL_HEIGHT } : null,
    };
  });
  return { markers, labelAreaHeight };
}
