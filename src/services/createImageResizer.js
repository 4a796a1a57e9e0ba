import ImageResizer from '@bam.tech/react-native-image-resizer';
import { storeOutputFile } from './fileSystem';

const QUALITY_PERCENT = 80;
// The library applies the EXIF orientation, mirroring included, before this rotation.
const ROTATION_DEGREES = 0;
// The platforms interpret a directory differently. Null selects the cache on both.
const OUTPUT_DIRECTORY = null;
const KEEPS_METADATA = false;

/** @returns {import('./types').ImageResizer} */
export function createImageResizer() {
  return {
    async saveJpeg(sourceUri, path, maxEdge) {
      const image = await ImageResizer.createResizedImage(
        sourceUri,
        maxEdge,
        maxEdge,
        'JPEG',
        QUALITY_PERCENT,
        ROTATION_DEGREES,
        OUTPUT_DIRECTORY,
        KEEPS_METADATA,
        { mode: 'contain', onlyScaleDown: true },
      );
      await storeOutputFile(image.path, path);
      return { width: image.width, height: image.height };
    },
  };
}
