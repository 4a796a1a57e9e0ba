import { contours } from 'd3-contour';

/** Percentages of visible scalp. Each contour lies inside the one before it. */
export const SCALP_THRESHOLDS = [25, 35, 45, 55, 65, 75, 85];

/**
 * Traces a coverage map into closed rings of `[x, y]` points, in fractions of
 * the photo's size. A ring inside another ring is a hole.
 *
 * @returns {{zoneRings: number[][][], scalpRingsByThreshold: number[][][][]}}
 */
export function traceCoverageContours(coverageMap) {
  const scalpPercentages = coverageMap.coverage.map(coverage => 100 - coverage);
  // The score is a weighted mean, so a zone is measured even when all its weights are low.
  const minZoneWeight = Math.max(...coverageMap.zoneWeights) / 2;
  return {
    zoneRings: traceRings(coverageMap, coverageMap.zoneWeights, minZoneWeight),
    scalpRingsByThreshold: SCALP_THRESHOLDS.map(threshold =>
      traceRings(coverageMap, scalpPercentages, threshold),
    ),
  };
}

function traceRings({ boundingBox, columnCount, rowCount }, values, threshold) {
  const { coordinates } = contours()
    .size([columnCount, rowCount])
    .contour(values, threshold);
  const toPhotoPoint = ([column, row]) => [
    boundingBox.x + (column / columnCount) * boundingBox.width,
    boundingBox.y + (row / rowCount) * boundingBox.height,
  ];
  // A GeoJSON ring repeats its first point at the end.
  return coordinates.flat().map(ring => ring.slice(1).map(toPhotoPoint));
}
