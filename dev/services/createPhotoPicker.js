import { readExifDate } from '../../src/utils/readExifDate';

/** @returns {import('../../src/services/types').PhotoPicker} */
export function createPhotoPicker({ chooseFiles, blobUris }) {
  return {
    async pickPhotos() {
      const files = await chooseFiles({ accept: 'image/*', multiple: true });
      return Promise.all(
        files.map(async file => ({
          uri: blobUris.createUri(file),
          localDate: await readExifDate(
            new Uint8Array(await file.arrayBuffer()),
          ),
        })),
      );
    },
  };
}
