// Fits one model to the observations and tests whether it explains them.
import { applyHomography } from '../homography.js';
import { computeDilution, findDistortion, isCameraTilt } from './guards.js';
import { fitModel, PROJECTIVE, SIMILARITY } from './models.js';
import { measurePlaneDistance, measureWidestSeparation } from './planeGeometry.js';
import { computeChiSquareTail } from './significance.js';

/**
 * @typedef {object} Fit
 * @property {import('./models.js').Model} model
 * @property {import('../homography.js').Homography} matrix
 * @property {number} chiSquare
 * @property {number} degreesOfFreedom
 * @property {boolean} isExplanatory The residuals pass the chi-square test.
 *
 * @typedef {object} FitContext
 * @property {import('../homography.js').PlanePoint[]} corners The image's corners, y pointing up.
 * @property {import('./guards.js').Limits} limits
 */

const PICK_SIGMA_PX = 2;
/** An assumed accuracy must not hide the tilt of a detailed plan, which is picked at high zoom. */
const MAX_ASSUMED_SIGMA_PX = 10;
/** A model explains the points unless residuals as large as its own are less probable than this. */
const FIT_SIGNIFICANCE = 0.01;

/** Returns the approximate Mercator metres per pixel, without a fit. */
export function estimateScale(observations) {
  return (
    measureWidestSeparation(observations.map(({ target }) => target)) /
    Math.max(1, measureWidestSeparation(observations.map(({ source }) => source)))
  );
}

/**
 * Combines the picking error on the image with the accuracy of the coordinate.
 * @returns {import('./models.js').PointPair}
 */
export function createPair({ source, target, targetSigma, isSigmaAssumed }, metresPerPixel) {
  const pickSigma = Math.max(PICK_SIGMA_PX * metresPerPixel, Number.EPSILON);
  const maxSigma = isSigmaAssumed ? MAX_ASSUMED_SIGMA_PX * metresPerPixel : Infinity;
  return { source, target, sigma: Math.hypot(pickSigma, Math.min(targetSigma, maxSigma)) };
}

export function computeStandardizedResidual(matrix, { source, target, sigma }) {
  return measurePlaneDistance(applyHomography(matrix, source), target) / sigma;
}

/**
 * Whether `pairs` are just enough for a projective fit, which then absorbs all of their error, and
 * are laid out so that it magnifies that error at the image's corners.
 * @param {FitContext} context
 */
export function isPerspectiveExtrapolated(pairs, { corners, limits }) {
  const sources = pairs.map((pair) => pair.source);
  return (
    pairs.length === PROJECTIVE.minPointCount &&
    computeDilution(PROJECTIVE, sources, corners) > limits.maxFourPointDilution
  );
}

function isModelSupported(model, pairs, { corners, limits }) {
  if (model === SIMILARITY) return true;
  const sources = pairs.map((pair) => pair.source);
  return computeDilution(model, sources, corners) <= limits.maxDilution[model.name];
}

function findRejection(model, matrix, pairs, context) {
  if (model === SIMILARITY) return null;
  const { corners, limits } = context;
  const distortion = findDistortion(matrix, corners, limits);
  if (distortion) return distortion;

  const isFittingNoise =
    model === PROJECTIVE &&
    isPerspectiveExtrapolated(pairs, context) &&
    !isCameraTilt(matrix, corners);
  return isFittingNoise ? 'layout' : null;
}

/**
 * @param {FitContext} context
 * @returns {Fit | { rejection: 'layout' | 'mirrored' | 'distorted' }}
 */
export function evaluateModel(model, pairs, context) {
  if (!isModelSupported(model, pairs, context)) return { rejection: 'layout' };
  const matrix = fitModel(model, pairs);
  const rejection = findRejection(model, matrix, pairs, context);
  if (rejection) return { rejection };

  const chiSquare = pairs.reduce(
    (sum, pair) => sum + computeStandardizedResidual(matrix, pair) ** 2,
    0,
  );
  const degreesOfFreedom = 2 * (pairs.length - model.minPointCount);
  const isExplanatory =
    degreesOfFreedom === 0 || computeChiSquareTail(chiSquare, degreesOfFreedom) >= FIT_SIGNIFICANCE;
  return { model, matrix, chiSquare, degreesOfFreedom, isExplanatory };
}
