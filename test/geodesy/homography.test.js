import fc from 'fast-check';

import { applyHomography, computeHomography, invertHomography } from '../../geodesy/homography.js';

const SQUARE = [
  { x: 0, y: 0 },
  { x: 100, y: 0 },
  { x: 100, y: 100 },
  { x: 0, y: 100 },
];
const offset = fc.integer({ min: -20, max: 20 });
const convexQuadrilateral = fc
  .array(fc.record({ x: offset, y: offset }), { minLength: 4, maxLength: 4 })
  .map((offsets) => SQUARE.map(({ x, y }, i) => ({ x: x + offsets[i].x, y: y + offsets[i].y })));

const approximate = ({ x, y }) => ({ x: expect.closeTo(x, 8), y: expect.closeTo(y, 8) });

test('maps each of the four source points onto its target', () => {
  fc.assert(
    fc.property(convexQuadrilateral, convexQuadrilateral, (sources, targets) => {
      const matrix = computeHomography(sources, targets);
      const mapped = sources.map((point) => applyHomography(matrix, point));
      expect(mapped).toEqual(targets.map(approximate));
    }),
    { seed: 1 },
  );
});

test('maps the centre of a square to where the diagonals of a trapezoid cross', () => {
  const trapezoid = [
    { x: -1, y: 0 },
    { x: 1, y: 0 },
    { x: 2, y: 3 },
    { x: -2, y: 3 },
  ];
  const centre = applyHomography(computeHomography(SQUARE, trapezoid), { x: 50, y: 50 });
  expect(centre).toEqual(approximate({ x: 0, y: 1 }));
});

test('the inverse maps each target back to its source', () => {
  fc.assert(
    fc.property(convexQuadrilateral, (targets) => {
      const inverse = invertHomography(computeHomography(SQUARE, targets));
      const mapped = targets.map((point) => applyHomography(inverse, point));
      expect(mapped).toEqual(SQUARE.map(approximate));
    }),
    { seed: 2 },
  );
});
