import truncate from 'lodash/truncate';
import { formatCount, formatDate } from '../utils/format';
import { ZONE_LABELS } from './labels';

const MAX_MARKER_LABEL_LENGTH = 26;
const EVENT_LABELS = {
  started: 'Started',
  stopped: 'Stopped',
  hairstyle: 'New hairstyle',
  model: 'Scoring updated',
};

function describeEvent({ type, name }) {
  return name ? `${EVENT_LABELS[type]} ${name}` : EVENT_LABELS[type];
}

/** The short label of the marker for the events of one date. */
export function describeMarker(events) {
  const [{ type }] = events;
  if (events.length === 1) {
    return truncate(describeEvent(events[0]), {
      length: MAX_MARKER_LABEL_LENGTH,
      omission: '…',
    });
  }
  return events.every(event => event.type === type)
    ? `${EVENT_LABELS[type]} ${events.length} treatments`
    : `${events.length} changes`;
}

/** The chart's text alternative. */
export function describeChart({ scans, events }, zones) {
  const endScans = scans.length === 1 ? scans : [scans[0], scans.at(-1)];
  const describeZone = zone => {
    const scores = endScans.map(
      scan =>
        `${scan.results[zone].score} on ${formatDate(scan.localDate, 'dayMonthYear')}`,
    );
    return `${ZONE_LABELS[zone]}: ${scores.join(', ')}.`;
  };

  return [
    `Chart of ${formatCount(scans.length, 'scan')}.`,
    ...zones.map(describeZone),
    ...events.map(
      event =>
        `${describeEvent(event)} on ${formatDate(event.localDate, 'dayMonthYear')}.`,
    ),
  ].join(' ');
}
