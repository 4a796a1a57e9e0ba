import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { logError } from '../utils/logError';
import { readExifDate } from '../utils/readExifDate';

const UNLIMITED_SELECTION = 0;
// A JPEG's EXIF segment is near its start and has at most 64 KiB.
const HEADER_BYTE_COUNT = 128 * 1024;

/** @returns {import('./types').PhotoPicker} */
export function createPhotoPicker({ files }) {
  // The library's own `timestamp` needs access to the whole photo library on iOS.
  async function readLocalDate(uri) {
    try {
      const header = await files.readTemporaryBytes(uri, 0, HEADER_BYTE_COUNT);
      return await readExifDate(header);
    } catch (error) {
      // A cloud photo that failed to download has a URI but no file. The import reports it.
      logError('Failed to read a picked photo', error);
      return null;
    }
  }

  return {
    async pickPhotos() {
      const { assets, errorCode, errorMessage } = await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: UNLIMITED_SELECTION,
        // Converting HEIC to JPEG keeps the EXIF data on iOS and drops it on Android.
        assetRepresentationMode:
          Platform.OS === 'ios' ? 'compatible' : 'current',
      });
      if (errorCode) {
        throw new Error(
          `launchImageLibrary failed: ${errorMessage ?? errorCode}`,
        );
      }
      const photos = [];
      for (const { uri } of assets ?? []) {
        photos.push({ uri, localDate: await readLocalDate(uri) });
      }
      return photos;
    },
  };
}
