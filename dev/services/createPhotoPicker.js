import dayjs from 'dayjs';
import exifr from 'exifr';

async function readLocalDate(file) {
  // exifr rejects formats without EXIF support, such as WebP. They have no date.
  const tags = await exifr
    .parse(await file.arrayBuffer(), ['DateTimeOriginal'])
    .catch(() => null);
  const takenAt = dayjs(tags?.DateTimeOriginal ?? null);
  return takenAt.isValid() ? takenAt.format('YYYY-MM-DD') : null;
}

/** @returns {import('../../src/services/types').PhotoPicker} */
export function createPhotoPicker({ chooseFiles, blobUris }) {
  return {
    async pickPhotos() {
      const files = await chooseFiles({ accept: 'image/*', multiple: true });
      return Promise.all(
        files.map(async file => ({
          uri: blobUris.createUri(file),
          localDate: await readLocalDate(file),
        })),
      );
    },
  };
}
