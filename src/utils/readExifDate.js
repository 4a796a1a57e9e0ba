import { createReader, errors } from 'exifreader/core';
import { heic, jpeg, png, webp } from 'exifreader/formats';
import { exif } from 'exifreader/groups';
import { toLocalDate } from '../domain/dates';
import { logError } from './logError';

const reader = createReader({
  formats: [jpeg, heic, png, webp],
  groups: [exif],
});

async function readDateTime(bytes) {
  try {
    const tags = await reader.load(bytes);
    return tags.exif?.DateTimeOriginal?.description;
  } catch (error) {
    if (!(error instanceof errors.UnsupportedFormatError)) {
      logError('Failed to parse the EXIF data', error);
    }
    return null;
  }
}

/**
 * The local date that the camera recorded, or null.
 *
 * @param {Uint8Array} bytes An image file, or its header.
 */
export async function readExifDate(bytes) {
  const dateTime = await readDateTime(bytes);
  if (!dateTime) {
    return null;
  }
  // The format is `YYYY:MM:DD HH:MM:SS`. A camera without a clock writes zeros.
  const localDate = dateTime.slice(0, 10).replace(/:/g, '-');
  return toLocalDate(localDate) === localDate ? localDate : null;
}
