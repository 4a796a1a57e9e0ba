import { greatest } from 'd3-array';
import upperFirst from 'lodash/upperFirst';
import { countDaysBetween } from '../domain/dates';
import { ZONES } from '../domain/zones';
import { formatCount, formatDateInContext, formatList } from '../utils/format';

const DEFAULT_PHOTO_ZONE = 'crown';
const MAX_RECENT_SCAN_AGE_DAYS = 28;
const DIRECTION_WORDS = { higher: 'up', lower: 'down' };

function formatPoints({ meanDelta }) {
  return formatCount(Math.round(Math.abs(meanDelta)), 'point');
}

function formatMovement(zoneChange) {
  return `${DIRECTION_WORDS[zoneChange.direction]} ${formatPoints(zoneChange)}`;
}

/** `Up 11 points`, `Down 4 points` or `No clear change`. */
export function describeZoneChange(zoneChange) {
  return zoneChange.direction === 'unclear'
    ? 'No clear change'
    : upperFirst(formatMovement(zoneChange));
}

/** Names the zones without a clear change. Null when the headline already covers every zone. */
export function describeUnchangedZones(zones) {
  const unchangedZones = ZONES.filter(
    zone => zones[zone].direction === 'unclear',
  );
  if (unchangedZones.length === 0 || unchangedZones.length === ZONES.length) {
    return null;
  }
  return `No clear change at your ${formatList(unchangedZones)}.`;
}

function describePeriodStart(firstScan, today) {
  if (firstScan.isBaseline) {
    return 'Since your baseline';
  }
  if (firstScan.startsHairstyle) {
    return 'Since your new hairstyle';
  }
  if (firstScan.hasModelChanged) {
    return 'Since scoring was updated';
  }
  return `Since ${formatDateInContext(firstScan.localDate, today)}`;
}

/** An answer from old scans names its end, so that it is not read as describing today. */
function describePeriod({ scans, zones }, today) {
  if (scans.length === 0) {
    return 'Long-term trend';
  }
  const start = describePeriodStart(scans[0], today);
  const endDate = scans.at(-1).localDate;
  return zones && countDaysBetween(endDate, today) > MAX_RECENT_SCAN_AGE_DAYS
    ? `${start}, up to ${formatDateInContext(endDate, today, 'shortDayMonth')}`
    : start;
}

function describeMissingScans({ remainingScanCount, hasEarlierScans }) {
  const scanCount = formatCount(remainingScanCount, 'more weekly scan');
  const reason = hasEarlierScans
    ? 'This period has too few scans.'
    : 'Hair changes over months.';
  return {
    headline: 'Too early to tell',
    sentence: `${reason} About ${scanCount} to go.`,
  };
}

function describeAppearance(zones, appearance) {
  if (zones.length === ZONES.length) {
    return `Your hair looks ${appearance}`;
  }
  const isPlural = zones.length > 1 || zones[0] === 'temples';
  return `Your ${formatList(zones)} ${isPlural ? 'look' : 'looks'} ${appearance}`;
}

function composeHeadline(higherZones, lowerZones, isTreatmentRecent) {
  if (lowerZones.length === 0) {
    return describeAppearance(higherZones, 'fuller');
  }
  if (higherZones.length > 0) {
    return 'A mixed picture';
  }
  if (!isTreatmentRecent) {
    return describeAppearance(lowerZones, 'less full');
  }
  return lowerZones.length === 1
    ? `Your ${lowerZones[0]} score is lower`
    : 'Your scores are lower';
}

function describeMeasuredChange({ zones, isTreatmentRecent }) {
  const higherZones = ZONES.filter(zone => zones[zone].direction === 'higher');
  const lowerZones = ZONES.filter(zone => zones[zone].direction === 'lower');
  const changedZones = [...higherZones, ...lowerZones];
  if (changedZones.length === 0) {
    return {
      headline: 'No clear change',
      sentence: 'Any difference in your scores is too small to be sure of.',
      isUnclear: true,
    };
  }

  // With one changed zone, the headline has already named it.
  const listAmounts = (listedZones, formatAmount) => {
    const amounts = listedZones.map(zone => {
      const amount = formatAmount(zones[zone]);
      return changedZones.length === 1 ? amount : `${zone} ${amount}`;
    });
    return upperFirst(formatList(amounts));
  };
  const confirmedZones = isTreatmentRecent ? higherZones : changedZones;
  const sentences = [];
  if (confirmedZones.length > 0) {
    sentences.push(
      `${listAmounts(confirmedZones, formatMovement)}, beyond your usual variation.`,
    );
  }
  if (isTreatmentRecent && lowerZones.length > 0) {
    sentences.push(
      `${listAmounts(lowerZones, formatPoints)} lower than at the start; too early to tell whether it will last.`,
    );
  }
  return {
    headline: composeHeadline(higherZones, lowerZones, isTreatmentRecent),
    sentence: sentences.join(' '),
  };
}

/** The zone with the largest clear change, whose photos illustrate the answer. */
function findPhotoZone({ zones }) {
  const changedZones = ZONES.filter(
    zone => zones && zones[zone].direction !== 'unclear',
  );
  return (
    greatest(changedZones, zone => Math.abs(zones[zone].meanDelta)) ??
    DEFAULT_PHOTO_ZONE
  );
}

/**
 * @param {import('../domain/history/longTermChange').LongTermChange} change
 * @returns {{period: string, headline: string, sentence: string, photoZone: string, isUnclear?: true}}
 */
export function describeLongTermChange(change, today) {
  return {
    period: describePeriod(change, today),
    photoZone: findPhotoZone(change),
    ...(change.zones
      ? describeMeasuredChange(change)
      : describeMissingScans(change)),
  };
}
