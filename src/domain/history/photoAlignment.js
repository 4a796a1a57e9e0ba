import { max, min } from 'd3-array';
import clamp from 'lodash/clamp';

/**
 * Positions here are in head coordinates: the origin is the head's centre and
 * the unit is the geometric mean of its width and height. An interval is
 * `[start, end]` on one axis.
 */

function toInterval(headStart, headLength, photoLength) {
  const start = -(headStart + headLength / 2) * photoLength;
  return [start, start + photoLength];
}

function toHeadCoordinates({ photo, headBoundingBox: head }) {
  const headSize = Math.sqrt(
    head.width * photo.width * head.height * photo.height,
  );
  const width = photo.width / headSize;
  const height = photo.height / headSize;
  return {
    x: toInterval(head.x, head.width, width),
    y: toInterval(head.y, head.height, height),
    headWidth: Math.min(head.width, 1) * width,
    headHeight: Math.min(head.height, 1) * height,
  };
}

function getLength([start, end]) {
  return end - start;
}

function intersectIntervals(intervals) {
  return [max(intervals, ([start]) => start), min(intervals, ([, end]) => end)];
}

/** Centres `length` on the head as closely as the interval allows. */
function calculateFrameStart([start, end], length) {
  const lastStart = end - length;
  return clamp(
    -length / 2,
    Math.min(start, lastStart),
    Math.max(start, lastStart),
  );
}

/**
 * Scales and shifts photos so that their heads have one size and position in a
 * frame. The frame shows the largest area that every photo covers, and grows
 * beyond it only when a head is larger than that.
 *
 * @param {import('./photoHistory').PhotoEntry[]} entries
 * @returns {?import('../types').BoundingBox[]} Each photo's rectangle, in fractions
 *   of the frame. Null unless every entry has a `headBoundingBox`.
 */
export function alignPhotos(entries, frameAspectRatio) {
  if (
    !entries.every(
      ({ headBoundingBox: head }) => head?.width > 0 && head.height > 0,
    )
  ) {
    return null;
  }
  const photos = entries.map(toHeadCoordinates);
  const sharedX = intersectIntervals(photos.map(photo => photo.x));
  const sharedY = intersectIntervals(photos.map(photo => photo.y));
  const frameWidth = Math.max(
    Math.min(getLength(sharedX), getLength(sharedY) * frameAspectRatio),
    max(photos, photo => photo.headWidth),
    max(photos, photo => photo.headHeight) * frameAspectRatio,
  );
  const frameHeight = frameWidth / frameAspectRatio;
  const frameLeft = calculateFrameStart(sharedX, frameWidth);
  const frameTop = calculateFrameStart(sharedY, frameHeight);

  return photos.map(photo => ({
    x: (photo.x[0] - frameLeft) / frameWidth,
    y: (photo.y[0] - frameTop) / frameHeight,
    width: getLength(photo.x) / frameWidth,
    height: getLength(photo.y) / frameHeight,
  }));
}
