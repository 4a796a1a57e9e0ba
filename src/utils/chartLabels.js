import { sort } from 'd3-array';
import { scaleUtc } from 'd3-scale';
import clamp from 'lodash/clamp';
import { fromDayNumber, toDayNumber } from '../domain/dates';
import { formatDate } from './format';

export const CHART_FONT_SIZE = 12;
export const MARKER_SIZE = 18;

const LABEL_HEIGHT = 16;
const LABEL_GAP = 8;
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
 * A line per event, below a numbered badge. Events that are too close for a
 * badge each share one.
 */
export function layOutMarkers(events, scaleX, plotBottom) {
  const markers = [];
  for (const event of events) {
    const x = scaleX(event.day);
    if (markers.length === 0 || x - markers.at(-1).x > MARKER_SIZE) {
      const radius = MARKER_SIZE / 2;
      markers.push({
        number: markers.length + 1,
        x,
        y: radius,
        radius,
        events: [],
      });
    }
    markers.at(-1).events.push(event);
  }
  const buildLine = ({ day }) => `M${scaleX(day)},${MARKER_SIZE}V${plotBottom}`;
  return markers.map(marker => ({
    ...marker,
    linePath: marker.events.map(buildLine).join(''),
  }));
}
