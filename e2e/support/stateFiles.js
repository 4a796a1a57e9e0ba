import headAnalysis from '../../dev/camera/headAnalysis.json';
import { createJsonUrl } from '../../dev/preview/scenario';

const LOCAL_FILE_PATH = '/local-file';
const MIN_MEDIUM_SCORE = 40;
const MIN_DENSE_SCORE = 70;

/** A URL at which the page can fetch `filePath`, once `serveLocalFiles` has run. */
export function getLocalFileUrl(filePath) {
  return `${LOCAL_FILE_PATH}?${new URLSearchParams({ filePath })}`;
}

export function serveLocalFiles(page) {
  return page.route(new RegExp(`${LOCAL_FILE_PATH}\\?`), (route, request) =>
    route.fulfill({
      path: new URL(request.url()).searchParams.get('filePath'),
    }),
  );
}

function classifyDensity(score = MIN_MEDIUM_SCORE) {
  if (score < MIN_MEDIUM_SCORE) {
    return 'sparse';
  }
  return score < MIN_DENSE_SCORE ? 'medium' : 'dense';
}

function listPhotoEntries(photo, zone, score) {
  const url = getLocalFileUrl(
    `dev/camera/heads/${zone}-${classifyDensity(score)}.jpg`,
  );
  return [photo.path, photo.thumbnailPath].map(path => [path, url]);
}

function listScanEntries({ photos, results }) {
  const photoEntries = Object.entries(photos).flatMap(([zone, photo]) =>
    listPhotoEntries(photo, zone, results?.[zone].score),
  );
  const coverageEntries = headAnalysis.zones
    .filter(({ zone }) => results?.[zone].coverageMapPath)
    .map(({ zone, coverageMap }) => [
      results[zone].coverageMapPath,
      createJsonUrl(coverageMap),
    ]);
  return [...photoEntries, ...coverageEntries];
}

/** A rendered head or a coverage map for every path that `state` refers to. */
export function createFileUrls({ scans, importedPhotos }) {
  return Object.fromEntries([
    ...Object.values(scans?.entities ?? {}).flatMap(listScanEntries),
    ...Object.values(importedPhotos?.entities ?? {}).flatMap(photo =>
      listPhotoEntries(photo, photo.zone),
    ),
  ]);
}
