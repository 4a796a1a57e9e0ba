import { formatCount, formatDate } from '../utils/format';
import { ZONE_LABELS } from './labels';

export const EVENT_LABELS = {
  started: 'Started',
  stopped: 'Stopped',
  hairstyle: 'New hairstyle',
  model: 'Scoring updated',
};

export function describeEvent({ type, name }) {
  return name ? `${EVENT_LABELS[type]} ${name}` : EVENT_LABELS[type];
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
