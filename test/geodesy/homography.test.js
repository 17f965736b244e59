import fc from 'fast-check';

import { applyHomography, computeHomography, invertHomography } from '../../geodesy/homography.js';

const SQUARE = [
  { x: 0, y: 0 },
  { x: 100, y: 0 },
  { x: 100, y: 100 },
  { x: 0, y: 100 },
];
const offsetArbitrary = fc.integer({ min: -20, max: 20 });
const quadrilateralArbitrary = fc
  .array(fc.record({ x: offsetArbitrary, y: offsetArbitrary }), { minLength: 4, maxLength: 4 })
  .map((offsets) =>
    SQUARE.map(({ x, y }, index) => ({ x: x + offsets[index].x, y: y + offsets[index].y })),
  );

const createCloseMatcher = ({ x, y }) => ({ x: expect.closeTo(x, 8), y: expect.closeTo(y, 8) });

test('maps each of the four source points onto its target', () => {
  fc.assert(
    fc.property(quadrilateralArbitrary, quadrilateralArbitrary, (sources, targets) => {
      const matrix = computeHomography(sources, targets);
      const mappedPoints = sources.map((point) => applyHomography(matrix, point));
      expect(mappedPoints).toEqual(targets.map(createCloseMatcher));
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
  const center = applyHomography(computeHomography(SQUARE, trapezoid), { x: 50, y: 50 });
  expect(center).toEqual(createCloseMatcher({ x: 0, y: 1 }));
});

test('the inverse maps each target back to its source', () => {
  fc.assert(
    fc.property(quadrilateralArbitrary, (targets) => {
      const inverse = invertHomography(computeHomography(SQUARE, targets));
      const mappedPoints = targets.map((point) => applyHomography(inverse, point));
      expect(mappedPoints).toEqual(SQUARE.map(createCloseMatcher));
    }),
    { seed: 2 },
  );
});
