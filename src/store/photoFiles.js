import { v4 as generateUuid } from 'uuid';
import { PHOTO_MAX_EDGE, THUMBNAIL_MAX_EDGE } from '../config/constants';

/**
 * Stores a downscaled copy of `sourceUri` and its thumbnail. The caller still
 * owns `sourceUri`.
 *
 * @returns {Promise<import('../domain/types').Photo>}
 */
export async function savePhotoFiles(services, sourceUri) {
  const { imageResizer } = services;
  const id = generateUuid();
  const path = `photos/${id}.jpg`;
  const thumbnailPath = `thumbnails/${id}.jpg`;
  try {
    const size = await imageResizer.saveJpeg(sourceUri, path, PHOTO_MAX_EDGE);
    await imageResizer.saveJpeg(sourceUri, thumbnailPath, THUMBNAIL_MAX_EDGE);
    return { id, path, thumbnailPath, width: size.width, height: size.height };
  } catch (error) {
    await removeFiles(services, [path, thumbnailPath]);
    throw error;
  }
}

/** @returns {Promise<string>} The path of the written file. */
export async function saveCoverageMap({ files }, photo, coverageMap) {
  const path = getCoverageMapPath(photo);
  await files.writeText(path, JSON.stringify(coverageMap));
  return path;
}

/** Lists every file that `photo` can have, whether or not it exists. */
export function listPhotoPaths(photo) {
  return [photo.path, photo.thumbnailPath, getCoverageMapPath(photo)];
}

export function removePhotoFiles(services, photo) {
  return removeFiles(services, listPhotoPaths(photo));
}

export async function removeFiles({ files }, paths) {
  await Promise.all(paths.map(path => files.remove(path)));
}

function getCoverageMapPath(photo) {
  return `coverage/${photo.id}.json`;
}
