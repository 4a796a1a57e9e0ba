import { sort } from 'd3-array';
import { countDaysBetween } from '../dates';

/**
 * One photo of a zone. An imported photo has no `scan`, `score` or `headBoundingBox`.
 *
 * @typedef {object} PhotoEntry
 * @property {string} id The ID of the scan or imported photo.
 * @property {import('../types').LocalDate} localDate
 * @property {import('../types').Zone} zone
 * @property {import('../types').Photo} photo
 * @property {?import('../types').ScoredScan} scan
 * @property {?number} score
 * @property {?import('../types').BoundingBox} headBoundingBox
 */

/** @returns {PhotoEntry[]} Oldest first. */
export function listPhotoEntries(scoredScans, importedPhotos, zone) {
  const importedEntries = importedPhotos
    .filter(photo => photo.zone === zone)
    .map(photo => ({
      id: photo.id,
      localDate: photo.localDate,
      zone,
      photo,
      scan: null,
      score: null,
      headBoundingBox: null,
    }));
  const scanEntries = scoredScans.map(scan => ({
    id: scan.id,
    localDate: scan.localDate,
    zone,
    photo: scan.photos[zone],
    scan,
    score: scan.results[zone].score,
    headBoundingBox: scan.results[zone].headBoundingBox,
  }));
  return sort([...importedEntries, ...scanEntries], entry => entry.localDate);
}

/**
 * The two different entries that `ids` name, in the same order. An ID that
 * `entries` lack is replaced by the first or latest scan, or else by any photo.
 *
 * @param {PhotoEntry[]} entries At least two.
 */
export function findEntryPair(entries, ids) {
  const [first, second] = ids.map(id => entries.find(entry => entry.id === id));
  const scanEntries = entries.filter(entry => entry.scan);
  const findOtherEntry = (candidates, excludedEntry) =>
    [...candidates, entries[0], entries.at(-1)].find(
      entry => entry && entry !== excludedEntry,
    );

  const secondEntry = findOtherEntry(
    [second, scanEntries.at(-1), scanEntries[0]],
    first,
  );
  return [
    findOtherEntry([first, scanEntries[0], scanEntries.at(-1)], secondEntry),
    secondEntry,
  ];
}

/**
 * @returns {{dayCount: number, delta: ?number, caveat: ?('imported' | 'model' | 'hairstyle' | 'excluded')}}
 *   `delta` is null when the two have no comparable scores.
 */
export function compareEntries(earlier, later, scoredScans) {
  const dayCount = countDaysBetween(earlier.localDate, later.localDate);
  if (!earlier.scan || !later.scan) {
    return { dayCount, delta: null, caveat: 'imported' };
  }
  if (earlier.scan.modelVersion !== later.scan.modelVersion) {
    return { dayCount, delta: null, caveat: 'model' };
  }
  return {
    dayCount,
    delta: later.score - earlier.score,
    caveat: findScoreCaveat(earlier.scan, later.scan, scoredScans),
  };
}

function findScoreCaveat(earlierScan, laterScan, scoredScans) {
  const hasHairstyleChanged = scoredScans.some(
    ({ startsHairstyle, takenAt }) =>
      startsHairstyle &&
      takenAt > earlierScan.takenAt &&
      takenAt <= laterScan.takenAt,
  );
  if (hasHairstyleChanged) {
    return 'hairstyle';
  }
  return earlierScan.isExcluded || laterScan.isExcluded ? 'excluded' : null;
}
