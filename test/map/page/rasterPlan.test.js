import { listRectangleCorners } from '../../../geodesy/rectangles.js';
import { planRaster } from '../../../map/page/pyramid/rasterPlan.js';

/** A 400 × 800 view of an unbounded image, with image point (`imageX`, 0) at its top left. */
function createView({ imageX = 0, scale = 1, ...state } = {}) {
  return {
    imageToScreen: [scale, 0, -imageX * scale, 0, scale, 0, 0, 0, 1],
    clipToView: (marginPx) =>
      listRectangleCorners({
        x: imageX - marginPx / scale,
        y: -marginPx / scale,
        width: (400 + 2 * marginPx) / scale,
        height: (800 + 2 * marginPx) / scale,
      }),
    pixelRatio: 2,
    ...state,
  };
}

const INITIAL_PLAN = planRaster(null, createView());

test('the canvas holds the view and a margin of 100 px, at the pixel ratio', () => {
  expect(INITIAL_PLAN.rectangle).toEqual({ x: -200, y: -200, width: 1200, height: 2000 });
});

test('a pan within the margin keeps the plan', () => {
  expect(planRaster(INITIAL_PLAN, createView({ imageX: 90, isMoving: true }))).toBe(INITIAL_PLAN);
});

test('a pan beyond the margin shifts the same canvas', () => {
  expect(planRaster(INITIAL_PLAN, createView({ imageX: 150.25, isMoving: true }))).toMatchObject({
    rectangle: { x: 101, y: -200, width: 1200, height: 2000 },
    reusesCanvas: true,
  });
});

test.each([3, 0.7])('a pinch to scale %d redraws the same canvas', (scale) => {
  expect(planRaster(INITIAL_PLAN, createView({ scale, isMoving: true }))).toMatchObject({
    rectangle: { width: 1200, height: 2000 },
    reusesCanvas: true,
  });
});

test('a canvas that is smaller than the view is not reused', () => {
  const smallPlan = { ...INITIAL_PLAN, rectangle: { x: 0, y: 0, width: 300, height: 2000 } };
  expect(planRaster(smallPlan, createView({ isMoving: true })).reusesCanvas).toBeUndefined();
});

test('at rest, a magnified canvas is replaced by one at full resolution', () => {
  expect(planRaster(INITIAL_PLAN, createView({ scale: 2 }))).toEqual({
    basis: [4, 0, 0, 0, 4, 0, 0, 0, 1],
    rectangle: { x: -200, y: -200, width: 1200, height: 2000 },
  });
});
