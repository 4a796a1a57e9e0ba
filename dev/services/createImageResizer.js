const JPEG_OPTIONS = { type: 'image/jpeg', quality: 0.8 };

/**
 * @param {object} dependencies
 * @param {(blob: Blob) => Promise<ImageBitmap>} dependencies.decodeImage Applies EXIF orientation.
 * @param {(width: number, height: number) => OffscreenCanvas} dependencies.createCanvas
 * @returns {import('../../src/services/types').ImageResizer}
 */
export function createImageResizer({
  files,
  blobUris,
  decodeImage,
  createCanvas,
}) {
  return {
    async saveJpeg(sourceUri, path, maxEdge) {
      const image = await decodeImage(blobUris.getBlob(sourceUri));
      const scale = Math.min(1, maxEdge / Math.max(image.width, image.height));
      const width = Math.round(image.width * scale);
      const height = Math.round(image.height * scale);

      const canvas = createCanvas(width, height);
      const context = canvas.getContext('2d');
      context.imageSmoothingQuality = 'high';
      context.drawImage(image, 0, 0, width, height);

      await files.writeBlob(path, await canvas.convertToBlob(JPEG_OPTIONS));
      return { width, height };
    },
  };
}
