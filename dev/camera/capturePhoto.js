const ASPECT_RATIO = 3 / 4;

function captureVideoFrame(video) {
  const height = Math.min(video.videoHeight, video.videoWidth / ASPECT_RATIO);
  const width = height * ASPECT_RATIO;
  const canvas = new OffscreenCanvas(width, height);
  canvas
    .getContext('2d')
    .drawImage(
      video,
      (width - video.videoWidth) / 2,
      (height - video.videoHeight) / 2,
    );
  return canvas.convertToBlob({ type: 'image/jpeg' });
}

/**
 * A video's visible frame, or an image's file. The file is passed on
 * unchanged, so that its size and EXIF orientation reach the resizer.
 */
export async function capturePhoto(element) {
  if (element instanceof HTMLVideoElement) {
    return captureVideoFrame(element);
  }
  const response = await fetch(element.src);
  return response.blob();
}
