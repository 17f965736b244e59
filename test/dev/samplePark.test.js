import { findPaperPixel, LANDMARKS, PAPER_MAP } from '../../dev/sample/samplePark.js';
import { computeBearing, computeDistance } from '../../geodesy/greatCircle.js';

const [topLeft, topRight, , bottomLeft] = PAPER_MAP.corners;

test('the paper map is 900 m wide on the ground', () => {
  expect(Math.abs(computeDistance(topLeft, topRight) - 900)).toBeLessThan(2);
});

test('the top of the paper map points 14° west of north', () => {
  expect(computeBearing(bottomLeft, topLeft)).toBeCloseTo(346, 1);
});

test('findPaperPixel returns the pixel that defines a landmark', () => {
  const { imgX, imgY } = findPaperPixel(LANDMARKS.oldOak);
  expect([imgX, imgY]).toEqual([expect.closeTo(400, 3), expect.closeTo(640, 3)]);
});
