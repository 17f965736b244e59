import { findCropProblem, moveCorner } from '../../alignment/services/crop.js';
import { listImageCorners } from '../../geodesy/transform.js';

const SIZE = { widthPx: 1000, heightPx: 800 };
const moveTopLeft = (imgX, imgY) => moveCorner(listImageCorners(SIZE), 0, { imgX, imgY }, SIZE);

test('a corner stops at the edge of the image', () => {
  expect(moveTopLeft(-50, 100)[0]).toEqual({ imgX: 0, imgY: 100 });
});

test('a convex outline is accepted', () => {
  expect(findCropProblem(moveTopLeft(200, 150))).toBeNull();
});

test('an outline that bends inward is refused', () => {
  expect(findCropProblem(moveTopLeft(800, 600))).toMatch(/bend inward/);
});

test('an outline that crosses itself is refused', () => {
  const [a, b, c, d] = listImageCorners(SIZE);
  expect(findCropProblem([a, c, b, d])).toMatch(/must not cross/);
});

test('corners that nearly coincide are refused', () => {
  expect(findCropProblem(moveTopLeft(990, 0))).toMatch(/too close/);
});
