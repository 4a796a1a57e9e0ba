import sortBy from 'lodash/sortBy';
import { v4 as generateUuid } from 'uuid';
import { mapZones } from '../src/domain/zones';
import { createEntityState } from '../src/store/entityState';
import { rootReducer } from '../src/store/rootReducer';

/** A Friday. */
export const TODAY = '2027-01-08';
export const MODEL_VERSION = 'test-model-1';
export const DEFAULT_SCORES = { hairline: 60, crown: 50, temples: 55 };

const INSTALLED_AT = '2026-01-02T15:00:00.000Z';
const INITIAL_STATE = rootReducer(undefined, { type: 'test/initialised' });

/** @returns {import('../src/domain/types').Photo} */
export function createPhoto({ id = generateUuid(), ...overrides } = {}) {
  return {
    id,
    path: `photos/${id}.jpg`,
    thumbnailPath: `thumbnails/${id}.jpg`,
    width: 768,
    height: 1024,
    ...overrides,
  };
}

/** @returns {import('../src/domain/types').ZoneResult} */
export function createZoneResult(overrides) {
  return {
    score: 50,
    observations: ['Coverage is even from left to right.'],
    headBoundingBox: null,
    coverageMapPath: null,
    isLessReliable: false,
    ...overrides,
  };
}

/** @returns {import('../src/domain/types').ScanFailure} */
function createFailure(overrides) {
  return {
    reason: 'server_error',
    zone: null,
    rejectionReason: null,
    retryAt: null,
    ...overrides,
  };
}

/**
 * Complete unless `status` says otherwise. `scores` and `failure` may be partial.
 *
 * @returns {import('../src/domain/types').Scan}
 */
export function createScan({
  localDate = TODAY,
  status = 'complete',
  scores,
  failure,
  ...overrides
} = {}) {
  const isComplete = status === 'complete';
  const results = mapZones(zone =>
    createZoneResult({ score: scores?.[zone] ?? DEFAULT_SCORES[zone] }),
  );
  return {
    id: generateUuid(),
    takenAt: `${localDate}T09:00:00.000Z`,
    localDate,
    status,
    attempts: status === 'failed' ? 1 : 0,
    failure: status === 'failed' ? createFailure(failure) : null,
    photos: mapZones(() => createPhoto({ remoteHandle: null })),
    rejectionCounts: {},
    skipQualityCheckZones: [],
    results: isComplete ? results : null,
    modelVersion: isComplete ? MODEL_VERSION : null,
    summary: isComplete ? 'Your photos show even coverage.' : null,
    comparedScanId: null,
    note: '',
    isExcluded: false,
    startsHairstyle: false,
    ...overrides,
  };
}

/**
 * The state of an onboarded free user. `scans`, `treatments` and
 * `importedPhotos` are arrays; any other slice is merged into its default.
 */
export function createState({
  scans = [],
  treatments = [],
  importedPhotos = [],
  hasPlus = false,
  ...slices
} = {}) {
  const defaults = {
    device: {
      createdAt: INSTALLED_AT,
      disclaimerAcceptedAt: INSTALLED_AT,
      isOnboarded: true,
    },
    entitlement: {
      pro: hasPlus,
      hasSubscribed: hasPlus,
      checkedAt: `${TODAY}T09:00:00.000Z`,
    },
    importedPhotos: createEntityState(sortBy(importedPhotos, 'localDate')),
    scans: createEntityState(sortBy(scans, 'takenAt')),
    session: { today: TODAY, notificationPermission: 'granted' },
    settings: { scanWeekday: 5 },
    treatments: createEntityState(treatments),
  };
  return Object.fromEntries(
    Object.entries(INITIAL_STATE).map(([name, initialSlice]) => [
      name,
      { ...initialSlice, ...defaults[name], ...slices[name] },
    ]),
  );
}
