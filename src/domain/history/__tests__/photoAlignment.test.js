import fc from 'fast-check';
import { alignPhotos } from '../photoAlignment';

const FRAME_ASPECT_RATIO = 3 / 4;
const PORTRAIT_PHOTO = { width: 768, height: 1024 };
const CENTERED_HEAD = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };

const alignHeads = (...headBoundingBoxes) =>
  alignPhotos(
    headBoundingBoxes.map(headBoundingBox => ({
      photo: PORTRAIT_PHOTO,
      headBoundingBox,
    })),
    FRAME_ASPECT_RATIO,
  );

const matchRectangle = ({ x, y, size }) => ({
  x: expect.closeTo(x),
  y: expect.closeTo(y),
  width: expect.closeTo(size),
  height: expect.closeTo(size),
});

test('leaves photos with the same framing as they are', () => {
  const head = { x: 0.1, y: 0.3, width: 0.5, height: 0.5 };

  expect(alignHeads(head, head)).toEqual([
    matchRectangle({ x: 0, y: 0, size: 1 }),
    matchRectangle({ x: 0, y: 0, size: 1 }),
  ]);
});

test('doubles a photo whose head is half the size', () => {
  const smallHead = { x: 0.375, y: 0.375, width: 0.25, height: 0.25 };

  expect(alignHeads(CENTERED_HEAD, smallHead)[1]).toEqual(
    matchRectangle({ x: -0.5, y: -0.5, size: 2 }),
  );
});

test('crops to the shared area, so that a shifted photo leaves no gap', () => {
  expect(alignHeads(CENTERED_HEAD, { ...CENTERED_HEAD, x: 0.45 })).toEqual([
    matchRectangle({ x: 0, y: -0.125, size: 1.25 }),
    matchRectangle({ x: -0.25, y: -0.125, size: 1.25 }),
  ]);
});

test.each([
  ['missing', null],
  ['empty', { x: 0.5, y: 0.5, width: 0, height: 0 }],
])('returns null when a bounding box is %s', (_, head) => {
  expect(alignHeads(CENTERED_HEAD, head)).toBeNull();
});

describe('for any two heads', () => {
  const createFraction = (min, max) =>
    fc.integer({ min, max }).map(percent => percent / 100);
  const entryArbitrary = fc.record({
    photo: fc.constantFrom(PORTRAIT_PHOTO, { width: 1024, height: 576 }),
    headBoundingBox: fc.record({
      x: createFraction(0, 40),
      y: createFraction(0, 40),
      width: createFraction(20, 60),
      height: createFraction(20, 60),
    }),
  });

  function locateHeadInFrame({ headBoundingBox: head }, rectangle) {
    return {
      centerX: rectangle.x + (head.x + head.width / 2) * rectangle.width,
      centerY: rectangle.y + (head.y + head.height / 2) * rectangle.height,
      width: head.width * rectangle.width,
      height: head.height * rectangle.height,
    };
  }

  function assertAlignedHeads(assertHeads) {
    const property = fc.property(
      entryArbitrary,
      entryArbitrary,
      (...entries) => {
        const rectangles = alignPhotos(entries, FRAME_ASPECT_RATIO);
        assertHeads(
          ...entries.map((entry, index) =>
            locateHeadInFrame(entry, rectangles[index]),
          ),
        );
      },
    );
    fc.assert(property, { seed: 2027 });
  }

  test('puts both centres at one point', () => {
    assertAlignedHeads((first, second) => {
      expect(
        Math.hypot(
          first.centerX - second.centerX,
          first.centerY - second.centerY,
        ),
      ).toBeCloseTo(0);
    });
  });

  test('gives both the same area', () => {
    assertAlignedHeads((first, second) => {
      expect(first.width * first.height).toBeCloseTo(
        second.width * second.height,
      );
    });
  });

  test('keeps the area that both heads share in the frame', () => {
    assertAlignedHeads((first, second) => {
      const { centerX, centerY } = first;
      const width = Math.min(first.width, second.width);
      const height = Math.min(first.height, second.height);

      expect(Math.abs(centerX - 0.5) + width / 2).toBeLessThan(0.501);
      expect(Math.abs(centerY - 0.5) + height / 2).toBeLessThan(0.501);
    });
  });
});
