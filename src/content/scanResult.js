import {
  chooseSummarySource,
  listZonesByTrend,
  listZonesWithinVariation,
} from '../domain/scan/scanSummary';
import { ZONES } from '../domain/zones';
import { formatList } from '../utils/format';
import { TREND_LABELS } from './labels';

const CHANGE_PHRASES = {
  improving: { usual: 'A small rise', unusual: 'More coverage' },
  losing: { usual: 'A small dip', unusual: 'Less coverage' },
};

const FIXED_SUMMARIES = {
  baseline:
    'These scores are your starting point. Later scans are compared with them.',
  modelChange:
    'Whorl’s scoring was updated after your previous scan, so the two can’t be compared. Changes are measured from this scan on.',
};

/** A change within `usualVariation` is worded as a movement of the score, not of the hair. */
export function buildHeadline(scan, usualVariation) {
  if (scan.isBaseline) {
    return 'Your baseline is set';
  }
  if (scan.hasModelChanged) {
    return 'A new starting point';
  }
  const improvingZones = listZonesByTrend(scan, 'improving');
  const losingZones = listZonesByTrend(scan, 'losing');
  const changedZones = [...improvingZones, ...losingZones];
  const lessReliableZones = changedZones.filter(
    zone => scan.results[zone].isDeltaLessReliable,
  );
  if (lessReliableZones.length > 0) {
    return `Hard to compare ${describeLocation(lessReliableZones)}`;
  }
  if (improvingZones.length > 0 && losingZones.length > 0) {
    return 'A mixed picture this time';
  }
  if (changedZones.length === 0) {
    return 'Much the same as last time';
  }
  const { usual, unusual } =
    CHANGE_PHRASES[scan.results[changedZones[0]].trend];
  const isUsual =
    listZonesWithinVariation(scan, usualVariation).length ===
    changedZones.length;
  return `${isUsual ? usual : unusual} ${describeLocation(changedZones)}`;
}

export function buildSummary(scan) {
  const source = chooseSummarySource(scan);
  if (source === 'stored') {
    return scan.summary;
  }
  return source === 'trends' ? describeTrends(scan) : FIXED_SUMMARIES[source];
}

/** Puts a scan's deltas in proportion. Null for a scan without deltas. */
export function buildVariationNote(scan, usualVariation) {
  if (scan.isBaseline || scan.hasModelChanged) {
    return null;
  }
  const caveat = 'One scan can’t show real change.';
  const zones = listZonesWithinVariation(scan, usualVariation);
  if (zones.length === 0) {
    return caveat;
  }
  return `The change ${describeLocation(zones)} is within your usual variation. ${caveat}`;
}

function describeLocation(zones) {
  return zones.length === ZONES.length
    ? 'in every zone'
    : `at the ${formatList(zones)}`;
}

function describeTrends(scan) {
  const clauses = Object.entries(TREND_LABELS).flatMap(([trend, label]) => {
    const zones = listZonesByTrend(scan, trend);
    return zones.length > 0
      ? [`${label.toLowerCase()} ${describeLocation(zones)}`]
      : [];
  });
  return `Since your previous scan: ${clauses.join(', ')}.`;
}
