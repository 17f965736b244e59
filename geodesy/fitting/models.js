// Weighted least-squares fits of the three nested plane models. Hartley and Zisserman, "Multiple
// View Geometry in Computer Vision" (2nd edition), sections 2.4 (models) and 4.1 to 4.5 (fitting).
import { Matrix, solve } from 'ml-matrix';
import {
  applyHomography,
  computeHomogeneousWeight,
  invertHomography,
  multiplyHomographies,
} from '../homography.js';
import { computeCentroid, measurePlaneDistance } from './planeGeometry.js';

/**
 * @typedef {object} PointPair
 * @property {import('../homography.js').PlanePoint} source Image pixels with y pointing up.
 * @property {import('../homography.js').PlanePoint} target Mercator metres.
 * @property {number} sigma Standard deviation per axis, in Mercator metres.
 *
 * @typedef {object} Model
 * @property {'similarity' | 'affine' | 'projective'} name
 * @property {number} minPointCount Half its parameter count: this many points fit exactly.
 * @property {(source, target) => number[][]} createRows Design matrix rows for target x and y.
 * @property {(parameters: number[]) => number[]} createMatrix
 */

/** @type {Model} */
export const SIMILARITY = {
  name: 'similarity',
  minPointCount: 2,
  createRows: ({ x, y }) => [
    [x, -y, 1, 0],
    [y, x, 0, 1],
  ],
  createMatrix: ([a, b, tx, ty]) => [a, -b, tx, b, a, ty, 0, 0, 1],
};

export const AFFINE = {
  name: 'affine',
  minPointCount: 3,
  createRows: ({ x, y }) => [
    [x, y, 1, 0, 0, 0],
    [0, 0, 0, x, y, 1],
  ],
  createMatrix: (parameters) => [...parameters, 0, 0, 1],
};

export const PROJECTIVE = {
  name: 'projective',
  minPointCount: 4,
  createRows: ({ x, y }, target) => [
    [x, y, 1, 0, 0, 0, -x * target.x, -y * target.x],
    [0, 0, 0, x, y, 1, -x * target.y, -y * target.y],
  ],
  createMatrix: (parameters) => [...parameters, 1],
};

/** Simplest first. */
export const MODELS = [SIMILARITY, AFFINE, PROJECTIVE];

const GAUSS_NEWTON_STEP_COUNT = 2;

/** Returns the similarity that centres `points` on the origin at a mean distance of 1. */
export function createNormalization(points) {
  const centroid = computeCentroid(points);
  const distanceSum = points.reduce((sum, point) => sum + measurePlaneDistance(centroid, point), 0);
  const scale = distanceSum > 0 ? points.length / distanceSum : 1;
  return [scale, 0, -scale * centroid.x, 0, scale, -scale * centroid.y, 0, 0, 1];
}

/** Returns AᵀA for the matrix A that has these `rows`. */
export function createNormalMatrix(rows) {
  const matrix = new Matrix(rows);
  return matrix.transpose().mmul(matrix);
}

/**
 * Solves the normal equations, which normalised coordinates keep well conditioned, by singular value
 * decomposition, which also accepts a rank-deficient system.
 */
function solveEquations(equations) {
  const designRows = equations.flatMap(({ rows, weight }) =>
    rows.map((row) => row.map((element) => element * weight)),
  );
  const values = equations.flatMap(({ value, weight }) => [value.x * weight, value.y * weight]);
  const rightSide = Matrix.rowVector(values).mmul(designRows).transpose();
  return solve(createNormalMatrix(designRows), rightSide, true).to1DArray();
}

/** The linear projective solution minimises an algebraic error; this step reduces the distances. */
function applyGaussNewtonStep(parameters, pairs) {
  const matrix = PROJECTIVE.createMatrix(parameters);
  const weights = pairs.map(({ source }) => computeHomogeneousWeight(matrix, source));
  if (!weights.every((w) => w > 0)) return parameters;

  const step = solveEquations(
    pairs.map(({ source, target, sigma }, index) => {
      const predicted = applyHomography(matrix, source);
      const w = weights[index];
      return {
        rows: PROJECTIVE.createRows(source, predicted),
        value: { x: (target.x - predicted.x) * w, y: (target.y - predicted.y) * w },
        weight: 1 / (sigma * w),
      };
    }),
  );
  return parameters.map((parameter, index) => parameter + step[index]);
}

/**
 * @param {Model} model
 * @param {PointPair[]} pairs
 * @returns {import('../homography.js').Homography} Source to target; w = 1 at the source centroid.
 */
export function fitModel(model, pairs) {
  const sourceNormalization = createNormalization(pairs.map((pair) => pair.source));
  const targetNormalization = createNormalization(pairs.map((pair) => pair.target));
  const normalizedPairs = pairs.map(({ source, target, sigma }) => ({
    source: applyHomography(sourceNormalization, source),
    target: applyHomography(targetNormalization, target),
    sigma,
  }));

  let parameters = solveEquations(
    normalizedPairs.map(({ source, target, sigma }) => ({
      rows: model.createRows(source, target),
      value: target,
      weight: 1 / sigma,
    })),
  );
  if (model === PROJECTIVE && pairs.length > model.minPointCount) {
    for (let stepIndex = 0; stepIndex < GAUSS_NEWTON_STEP_COUNT; stepIndex += 1) {
      parameters = applyGaussNewtonStep(parameters, normalizedPairs);
    }
  }
  return multiplyHomographies(
    invertHomography(targetNormalization),
    multiplyHomographies(model.createMatrix(parameters), sourceNormalization),
  );
}
