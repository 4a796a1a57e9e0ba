import { buildScoredScans } from '../src/domain/scan/scanHistory';
import { createPhoto, createScan, createState } from './factories';

/** A week before `TODAY`. */
export const LAST_WEEK = '2027-01-01';

const createBaselineScan = () =>
  createScan({ id: 'baseline', localDate: LAST_WEEK });

/** A scan with its deltas against a baseline that has the default scores. */
export function createScoredScan(overrides) {
  return buildScoredScans([createBaselineScan(), createScan(overrides)])[1];
}

/** A scan that was interrupted after its hairline photo. */
export function createCapturingScan(overrides) {
  return createScan({
    status: 'capturing',
    photos: { hairline: createPhoto({ remoteHandle: null }) },
    ...overrides,
  });
}

/** A scan whose crown photo the server rejected `rejectionCount` times. */
export function createRejectedScan({
  rejectionReason = 'underexposed',
  rejectionCount = 1,
  ...overrides
} = {}) {
  return createScan({
    status: 'failed',
    failure: { reason: 'photo_unusable', zone: 'crown', rejectionReason },
    rejectionCounts: { crown: rejectionCount },
    ...overrides,
  });
}

/** A complete scan whose rejected crown photo the user kept. */
export function createLessReliableScan(overrides) {
  const scan = createScan({ skipQualityCheckZones: ['crown'], ...overrides });
  scan.results.crown.isLessReliable = true;
  return scan;
}

/** The state of a Whorl Plus user with a baseline from last week, followed by `laterScans`. */
export function createSecondWeekState(...laterScans) {
  return createState({
    hasPlus: true,
    scans: [createBaselineScan(), ...laterScans],
  });
}
