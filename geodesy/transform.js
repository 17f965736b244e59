import { unwrapLongitude } from './angles.js';
import { decomposeJacobian } from './fitting/guards.js';
import { SIMILARITY } from './fitting/models.js';
import { createObservations, invertImageY } from './fitting/observations.js';
import {
  computeCentroid,
  findNearestOutlinePoint,
  isInsideConvexPolygon,
  measurePlaneDistance,
} from './fitting/planeGeometry.js';
import { selectFit } from './fitting/selection.js';
import { checkControlPoints, checkScale } from './fitting/validation.js';
import { computeDistance } from './greatCircle.js';
import { applyHomography, invertHomography, multiplyHomographies } from './homography.js';
import { projectToMercator, unprojectFromMercator } from './mercator.js';

export { MAX_CONTROL_POINT_COUNT } from './fitting/validation.js';

/**
 * @typedef {{ imgX: number, imgY: number }} ImagePoint Pixels from the top left corner.
 *
 * @typedef {object} Transform
 * @property {number} scale Mercator metres per pixel, at the centre of the image.
 * @property {number} rotationRad Anticlockwise, at the centre of the image.
 * @property {number} originMercX Mercator position of pixel (0, 0).
 * @property {number} originMercY
 * @property {import('./homography.js').Homography} [imageToMercatorMatrix] Acts on (imgX, imgY, 1).
 *   Present for three or more points, and then takes precedence over the other fields.
 *
 * @typedef {object} AlignmentAnalysis
 * @property {Transform} transform
 * @property {import('./fitting/models.js').Model['name']} modelName
 * @property {number[] | null} errorsM Ground distance from each point to where the transform puts
 *   it; null when no point is redundant, because the fit is then exact whatever the points are.
 * @property {import('./fitting/selection.js').Selection['problem']} [problem]
 * @property {number} [mismatchIndex]
 * @property {boolean} [isExtrapolated] See Selection.
 */

const INVERT_Y_MATRIX = [1, 0, 0, 0, -1, 0, 0, 0, 1];

/** Returns the image's corners: top left, top right, bottom right, bottom left. */
export function listImageCorners({ widthPx, heightPx }) {
  return [
    { imgX: 0, imgY: 0 },
    { imgX: widthPx, imgY: 0 },
    { imgX: widthPx, imgY: heightPx },
    { imgX: 0, imgY: heightPx },
  ];
}

function getImageToMercatorMatrix(transform) {
  if (transform.imageToMercatorMatrix) return transform.imageToMercatorMatrix;
  const cosine = transform.scale * Math.cos(transform.rotationRad);
  const sine = transform.scale * Math.sin(transform.rotationRad);
  return [cosine, sine, transform.originMercX, sine, -cosine, transform.originMercY, 0, 0, 1];
}

function projectImagePointToMercator(transform, { imgX, imgY }) {
  return applyHomography(getImageToMercatorMatrix(transform), { x: imgX, y: imgY });
}

/** Projects `coordinate` onto the copy of the world that is nearest to `mercatorPoint`. */
function projectToMercatorNear(coordinate, mercatorPoint) {
  const referenceLon = mercatorPoint.x / projectToMercator({ lat: 0, lon: 1 }).x;
  return projectToMercator({ ...coordinate, lon: unwrapLongitude(coordinate.lon, referenceLon) });
}

/** @returns {{ lat: number, lon: number }} */
export function projectImagePoint(transform, imagePoint) {
  return unprojectFromMercator(projectImagePointToMercator(transform, imagePoint));
}

/**
 * The inverse of projectImagePoint.
 * @returns {ImagePoint} It can lie outside the image.
 */
export function unprojectCoordinate(transform, coordinate) {
  const origin = { x: transform.originMercX, y: transform.originMercY };
  const { x, y } = applyHomography(
    invertHomography(getImageToMercatorMatrix(transform)),
    projectToMercatorNear(coordinate, origin),
  );
  return { imgX: x, imgY: y };
}

/** Returns the coordinates of the top left, top right, bottom right and bottom left corners. */
export function computeCorners(transform, imageSize) {
  return listImageCorners(imageSize).map((corner) => projectImagePoint(transform, corner));
}

/** Returns the metres from `coordinate` to the visible part of an aligned overlay; 0 when on it. */
export function computeDistanceToOverlay(overlay, coordinate) {
  const outline = (overlay.cropPolygon ?? listImageCorners(overlay)).map((vertex) =>
    projectImagePointToMercator(overlay.transform, vertex),
  );
  const point = projectToMercatorNear(coordinate, computeCentroid(outline));
  if (isInsideConvexPolygon(point, outline)) return 0;
  return computeDistance(
    coordinate,
    unprojectFromMercator(findNearestOutlinePoint(point, outline)),
  );
}

/** A pixel p maps to m₁ + scale · R(rotation) · (p − p₁), with image y inverted. */
function fitTwoPoints([first, second]) {
  const measureAngle = (from, to) => Math.atan2(to.y - from.y, to.x - from.x);
  const scale =
    measurePlaneDistance(first.target, second.target) /
    measurePlaneDistance(first.source, second.source);
  const rotationRad =
    measureAngle(first.target, second.target) - measureAngle(first.source, second.source);
  const origin = projectImagePointToMercator(
    { scale, rotationRad, originMercX: first.target.x, originMercY: first.target.y },
    { imgX: -first.source.x, imgY: first.source.y },
  );
  const transform = { scale, rotationRad, originMercX: origin.x, originMercY: origin.y };
  return { transform, model: SIMILARITY };
}

function fitManyPoints(observations, imageSize) {
  const corners = listImageCorners(imageSize).map(invertImageY);
  const { model, matrix, problem, mismatchIndex, isExtrapolated } = selectFit(
    observations,
    corners,
  );
  const { scale, rotationRad } = decomposeJacobian(matrix, computeCentroid(corners));
  const origin = applyHomography(matrix, corners[0]);
  const transform = {
    scale,
    rotationRad,
    originMercX: origin.x,
    originMercY: origin.y,
    imageToMercatorMatrix: multiplyHomographies(matrix, INVERT_Y_MATRIX),
  };
  return { transform, model, problem, mismatchIndex, isExtrapolated };
}

/**
 * Fits the simplest transform that explains the points, and reports how well they agree.
 *
 * @param {Array<ImagePoint & { lat: number, lon: number, accuracyM?: number }>} controlPoints
 *   `accuracyM` is the accuracy of the coordinate; 0 marks a point from a georeferenced file.
 * @param {{ widthPx: number, heightPx: number }} imageSize
 * @returns {AlignmentAnalysis | import('./fitting/validation.js').RuleViolation}
 */
export function analyzeAlignment(controlPoints, imageSize) {
  const pointViolation = checkControlPoints(controlPoints);
  if (pointViolation) return pointViolation;

  const observations = createObservations(controlPoints);
  const { transform, model, problem, mismatchIndex, isExtrapolated } =
    observations.length === 2 ? fitTwoPoints(observations) : fitManyPoints(observations, imageSize);
  const scaleViolation = checkScale(transform.scale);
  if (scaleViolation) return scaleViolation;

  const errorsM =
    controlPoints.length > model.minPointCount
      ? controlPoints.map((point) => computeDistance(point, projectImagePoint(transform, point)))
      : null;
  return { transform, modelName: model.name, errorsM, problem, mismatchIndex, isExtrapolated };
}

/** @returns {{ transform: Transform } | { error: string }} See analyzeAlignment. */
export function fitTransform(controlPoints, imageSize) {
  const { transform, error } = analyzeAlignment(controlPoints, imageSize);
  return error ? { error } : { transform };
}
