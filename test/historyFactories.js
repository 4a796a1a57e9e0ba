import { addDays, DAYS_PER_WEEK } from '../src/domain/dates';
import { createPhoto, createScan, TODAY } from './factories';

/** One scan a week, the last on `lastDate`. `getOverrides(index)` gives each scan's `createScan` options. */
export function createWeeklyScans(scanCount, getOverrides, lastDate = TODAY) {
  return Array.from({ length: scanCount }, (_, index) =>
    createScan({
      id: `scan-${index + 1}`,
      localDate: addDays(lastDate, (index + 1 - scanCount) * DAYS_PER_WEEK),
      ...getOverrides?.(index),
    }),
  );
}

/** Weekly scans until today with the given crown scores. The other zones never change. */
export function createCrownHistory(crownScores, overridesByIndex = {}) {
  return createWeeklyScans(crownScores.length, index => ({
    scores: { crown: crownScores[index] },
    ...overridesByIndex[index],
  }));
}

/** @returns {import('../src/domain/types').ImportedPhoto} */
export function createImportedPhoto(overrides) {
  return createPhoto({ zone: 'crown', localDate: '2026-03-02', ...overrides });
}

/** `weekCount` scores that step from `firstScore` to `lastScore` halfway. */
export function createStepScores(weekCount, firstScore, lastScore) {
  return Array.from({ length: weekCount }, (_, index) =>
    index < weekCount / 2 ? firstScore : lastScore,
  );
}
