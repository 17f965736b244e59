import { getLevelSize, getOverviewLevel, listTiles } from '../../../formats/pyramid.js';
import { measurePlaneDistance } from '../../../geodesy/fitting/planeGeometry.js';
import {
  applyHomography,
  invertHomography,
  multiplyHomographies,
} from '../../../geodesy/homography.js';
import {
  computeBoundingRectangle,
  computeRectangleCenter,
  intersectRectangles,
  listRectangleCorners,
} from '../../../geodesy/rectangles.js';

/**
 * @typedef {import('../../../geodesy/rectangles.js').Rectangle} Rectangle
 * @typedef {object} RasterPlan The part of an image that one canvas holds.
 * @property {number[]} basis The linear map from image pixels to raster pixels, as a homography.
 *   It turns and scales the image as the screen did when the basis was chosen.
 * @property {Rectangle} rectangle The canvas, in whole raster pixels.
 * @property {boolean} [reusesCanvas] The plan is drawn into the canvas of the plan before it.
 */

// Half of what an iOS canvas can hold. Only a steep perspective on a tablet reaches it.
const MAX_PIXEL_COUNT = 8_400_000;
// The canvas reaches this far beyond the view, so that most frames of a pan only move it.
const MARGIN_PX = 100;
// In a deep stack of overlays, memory matters more than the redraws that a narrow margin causes.
const HIGH_OVERDRAW_MARGIN_PX = 20;
// While zooming out, the canvas has half the resolution and covers the next whole zoom.
const ZOOM_OUT_MARGIN_PX = 400;
// How far the screen's scale and rotation may differ from the basis before it is chosen anew.
const RESTING_TOLERANCE = 0.12;
const MAX_MOVING_MAGNIFICATION = 2.5;

function measureScale([a, b, , d, e]) {
  return Math.sqrt(Math.abs(a * e - b * d));
}

function multiplyBasis(basis, factor) {
  return multiplyHomographies([factor, 0, 0, 0, factor, 0, 0, 0, 1], basis);
}

// The derivative of the homography at `point`.
function computeBasis(imageToScreen, point) {
  const [a, b, , d, e, , g, h, i] = imageToScreen;
  const w = g * point.x + h * point.y + i;
  const { x, y } = applyHomography(imageToScreen, point);
  return [(a - g * x) / w, (b - h * x) / w, 0, (d - g * y) / w, (e - h * y) / w, 0, 0, 0, 1];
}

function encloseInRectangle(matrix, points) {
  const bounds = computeBoundingRectangle(points.map((point) => applyHomography(matrix, point)));
  const [x, y] = [Math.floor(bounds.x), Math.floor(bounds.y)];
  return {
    x,
    y,
    width: Math.max(1, Math.ceil(bounds.x + bounds.width) - x),
    height: Math.max(1, Math.ceil(bounds.y + bounds.height) - y),
  };
}

/** `tolerancePx` absorbs the rounding of a rectangle that was derived again from the same points. */
export function containsRectangle(outer, inner, tolerancePx = 0) {
  const overflows = [
    outer.x - inner.x,
    outer.y - inner.y,
    inner.x + inner.width - outer.x - outer.width,
    inner.y + inner.height - outer.y - outer.height,
  ];
  return Math.max(...overflows) <= tolerancePx;
}

function createPlan(basis, polygon) {
  const rectangle = encloseInRectangle(basis, polygon);
  const excess = (rectangle.width * rectangle.height) / MAX_PIXEL_COUNT;
  if (excess <= 1) return { basis, rectangle };
  return createPlan(multiplyBasis(basis, 0.99 / Math.sqrt(excess)), polygon);
}

/** Gives `plan` the size of the current canvas, unless `requiredPolygon` would not fit into it. */
function reuseCanvasSize(plan, { width, height }, requiredPolygon) {
  const center = computeRectangleCenter(plan.rectangle);
  const [x, y] = [Math.round(center.x - width / 2), Math.round(center.y - height / 2)];
  const rectangle = { x, y, width, height };
  const isLargeEnough = containsRectangle(
    rectangle,
    encloseInRectangle(plan.basis, requiredPolygon),
  );
  return isLargeEnough ? { basis: plan.basis, rectangle, reusesCanvas: true } : plan;
}

export function computeImageToCanvas({ basis, rectangle }) {
  return multiplyHomographies([1, 0, -rectangle.x, 0, 1, -rectangle.y, 0, 0, 1], basis);
}

function isUsableInMotion(magnification, { isMoving, isTurning }) {
  if (isMoving) return magnification < MAX_MOVING_MAGNIFICATION;
  return isTurning && Math.abs(magnification - 1) < RESTING_TOLERANCE;
}

/**
 * Returns `currentPlan` while its canvas can be transformed to show the view, else a new plan.
 * `clipToView(marginPx)` returns the polygon of image points within `marginPx` of the view.
 * @returns {RasterPlan}
 */
export function planRaster(currentPlan, view) {
  const { imageToScreen, clipToView, pixelRatio, isMoving } = view;
  const marginPx = view.hasHighOverdraw ? HIGH_OVERDRAW_MARGIN_PX : MARGIN_PX;
  const visiblePolygon = clipToView(0);
  const visibleCenter = computeRectangleCenter(computeBoundingRectangle(visiblePolygon));
  const screenBasis = computeBasis(imageToScreen, visibleCenter);
  const idealPlan = createPlan(multiplyBasis(screenBasis, pixelRatio), clipToView(marginPx));
  if (!currentPlan) return idealPlan;

  const { basis, rectangle } = currentPlan;
  const residual = multiplyHomographies(idealPlan.basis, invertHomography(basis));
  const [a, b, , d, e] = residual;
  const magnification = measureScale(residual);
  const isSharp = Math.max(...[a - 1, b, d, e - 1].map(Math.abs)) < RESTING_TOLERANCE;
  const isUsable = isSharp || isUsableInMotion(magnification, view);
  const isCovered = containsRectangle(rectangle, encloseInRectangle(basis, visiblePolygon), 1);
  if (isUsable && isCovered) return currentPlan;

  function createNextPlan() {
    if (isSharp) return createPlan(basis, clipToView(marginPx));
    const isZoomingOut = isMoving && magnification < 1 - RESTING_TOLERANCE;
    if (!isZoomingOut) return idealPlan;
    return createPlan(multiplyBasis(idealPlan.basis, 0.5), clipToView(ZOOM_OUT_MARGIN_PX));
  }
  // Allocating a canvas takes several frames. At rest it is worth that, to free the spare buffers
  // that the browser keeps for a canvas that changes.
  if (!isMoving && !view.isTurning) return createNextPlan();
  return reuseCanvasSize(createNextPlan(), rectangle, clipToView(marginPx / 2));
}

/**
 * Lists the tiles that show in a plan's canvas, from its middle outwards. Each has its `region` in
 * image pixels and its `rasterBounds`. The list is empty when the overview is fine enough.
 */
export function listPlanTiles(imageSize, { extension, finestReadyLevel }, { basis, rectangle }) {
  const level = Math.max(finestReadyLevel, Math.round(-Math.log2(measureScale(basis))));
  if (level >= getOverviewLevel(imageSize)) return [];
  // A level's size is rounded up, so its ratio to the image is not exactly a power of two.
  const levelSize = getLevelSize(imageSize, level);
  const scaleX = imageSize.widthPx / levelSize.widthPx;
  const scaleY = imageSize.heightPx / levelSize.heightPx;
  const imageBounds = encloseInRectangle(invertHomography(basis), listRectangleCorners(rectangle));
  const tiles = [];
  for (const tile of listTiles(imageSize, level, extension)) {
    const { x, y, widthPx, heightPx } = tile.region;
    const region = {
      x: x * scaleX,
      y: y * scaleY,
      width: widthPx * scaleX,
      height: heightPx * scaleY,
    };
    if (!intersectRectangles(region, imageBounds)) continue;
    const bounds = encloseInRectangle(basis, listRectangleCorners(region));
    const rasterBounds = intersectRectangles(bounds, rectangle);
    if (rasterBounds) tiles.push({ fileName: tile.fileName, region, rasterBounds });
  }
  const center = computeRectangleCenter(rectangle);
  const measureOffset = ({ rasterBounds }) =>
    measurePlaneDistance(center, computeRectangleCenter(rasterBounds));
  return tiles.sort((first, second) => measureOffset(first) - measureOffset(second));
}
