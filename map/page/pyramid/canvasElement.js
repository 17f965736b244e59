import {
  applyHomography,
  invertHomography,
  multiplyHomographies,
} from '../../../geodesy/homography.js';
import { listRectangleCorners } from '../../../geodesy/rectangles.js';
import { appendElement } from '../dom.js';
import { computeImageToCanvas } from './rasterPlan.js';

// Rounding leaves terms of about 1e-16, which would cost the compositor its axis-aligned path.
const MIN_MATRIX_TERM = 1e-10;

function formatMatrix3d(homography) {
  const [a, b, c, d, e, f, g, h, i] = homography.map((term) =>
    Math.abs(term) < MIN_MATRIX_TERM ? 0 : term,
  );
  return `matrix3d(${[a, d, 0, g, b, e, 0, h, 0, 0, 1, 0, c, f, 0, i].join(',')})`;
}

// Safari allocates a layer by its CSS size times the device's pixel ratio.
function computeCssSize({ width, height }) {
  return {
    width: Math.ceil(width / devicePixelRatio),
    height: Math.ceil(height / devicePixelRatio),
  };
}

/** The image points at the corners of a plan's canvas. */
export function listCanvasCorners({ basis, rectangle }) {
  const rasterToImage = invertHomography(basis);
  return listRectangleCorners(rectangle).map((corner) => applyHomography(rasterToImage, corner));
}

/** Maps the CSS pixels of a plan's canvas to image pixels. */
function computeCssToImage(plan) {
  const { width, height } = plan.rectangle;
  const cssSize = computeCssSize(plan.rectangle);
  const cssToCanvas = [width / cssSize.width, 0, 0, 0, height / cssSize.height, 0, 0, 0, 1];
  return multiplyHomographies(invertHomography(computeImageToCanvas(plan)), cssToCanvas);
}

export function appendCanvas(parent, { width, height }) {
  const canvas = Object.assign(appendElement(parent, 'canvas', ''), { width, height });
  const cssSize = computeCssSize(canvas);
  Object.assign(canvas.style, { width: `${cssSize.width}px`, height: `${cssSize.height}px` });
  return canvas;
}

/** Moves the canvas of `plan` to where `imageToScreen` draws its part of the image. */
export function transformCanvas(canvas, plan, imageToScreen) {
  const cssToScreen = multiplyHomographies(imageToScreen, computeCssToImage(plan));
  canvas.style.transform = formatMatrix3d(cssToScreen);
}

export function releaseCanvas(canvas) {
  canvas.remove();
  // Browsers free a canvas's memory at once only when its size becomes zero.
  canvas.width = 0;
}
