import { extent } from 'd3-array';
import { traceCoverageContours } from '../coverageContours';

/** A 4 x 4 grid with one value in its central 2 x 2 cells and another around them. */
function createGrid(centerValue, edgeValue) {
  const centerIndexes = [5, 6, 9, 10];
  return Array.from({ length: 16 }, (_, index) =>
    centerIndexes.includes(index) ? centerValue : edgeValue,
  );
}

function traceContours(centerCoverage, centerWeight = 100) {
  return traceCoverageContours({
    boundingBox: { x: 0.5, y: 0, width: 0.5, height: 1 },
    columnCount: 4,
    rowCount: 4,
    coverage: createGrid(centerCoverage, 100),
    zoneWeights: createGrid(centerWeight, 0),
  });
}

test('outlines the zone in fractions of the photo', () => {
  const [ring] = traceContours(100).zoneRings;

  expect(extent(ring, ([x]) => x)).toEqual([0.625, 0.875]);
  expect(extent(ring, ([, y]) => y)).toEqual([0.25, 0.75]);
});

test('outlines a zone whose weights are all low', () => {
  const [ring] = traceContours(100, 30).zoneRings;

  expect(extent(ring, ([x]) => x)).toEqual([0.625, 0.875]);
});

test('traces no scalp under full coverage', () => {
  expect(traceContours(100).scalpRingsByThreshold.flat()).toEqual([]);
});

test('traces one ring for each threshold that the visible scalp reaches', () => {
  const ringCounts = traceContours(60).scalpRingsByThreshold.map(
    rings => rings.length,
  );

  expect(ringCounts).toEqual([1, 1, 0, 0, 0, 0, 0]);
});
