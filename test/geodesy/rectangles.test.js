import {
  computeBoundingRectangle,
  computeRectangleCenter,
  intersectRectangles,
} from '../../geodesy/rectangles.js';

test('the bounding rectangle reaches the extreme points', () => {
  const points = [
    { x: 4, y: -2 },
    { x: -1, y: 3 },
    { x: 2, y: 7 },
  ];
  expect(computeBoundingRectangle(points)).toEqual({ x: -1, y: -2, width: 5, height: 9 });
});

test('the centre of a rectangle is offset by half its size', () => {
  expect(computeRectangleCenter({ x: 10, y: -4, width: 6, height: 2 })).toEqual({ x: 13, y: -3 });
});

test('overlapping rectangles intersect in their common part', () => {
  const first = { x: 0, y: 0, width: 10, height: 10 };
  const second = { x: 6, y: -2, width: 10, height: 5 };
  expect(intersectRectangles(first, second)).toEqual({ x: 6, y: 0, width: 4, height: 3 });
});

test('rectangles that only share an edge do not intersect', () => {
  const first = { x: 0, y: 0, width: 10, height: 10 };
  expect(intersectRectangles(first, { ...first, x: 10 })).toBeNull();
});
