// Chooses the model for three or more points, and finds a mismatched point.
import { applyHomography } from '../homography.js';
import { computeDilution, findDistortion } from './guards.js';
import { fitModel, MODELS, SIMILARITY } from './models.js';
import { measurePlaneDistance, measureWidestSeparation } from './planeGeometry.js';
import { computeChiSquareTail, computeNestedFitTail } from './significance.js';

/**
 * @typedef {object} Observation
 * @property {import('../homography.js').PlanePoint} source Image pixels with y pointing up.
 * @property {import('../homography.js').PlanePoint} target Mercator metres.
 * @property {number} targetSigma Standard deviation of `target` per axis, in Mercator metres.
 * @property {boolean} isSigmaAssumed The point states no accuracy.
 * @property {boolean} isExact Read from a georeferenced file.
 *
 * @typedef {object} Selection
 * @property {import('./models.js').Model} model
 * @property {import('../homography.js').Homography} matrix
 * @property {'mismatch' | 'disagree' | 'layout' | 'mirrored' | 'distorted'} [problem]
 * @property {number} [mismatchIndex] The observation that the fit leaves out.
 */

const PICK_SIGMA_PX = 2;
/** An assumed accuracy must not hide the tilt of a detailed plan, which is picked at high zoom. */
const MAX_ASSUMED_SIGMA_PX = 10;
/** A model explains the points unless residuals as large as its own are less probable than this. */
const FIT_SIGNIFICANCE = 0.01;
const NESTED_FIT_SIGNIFICANCE = 0.1;
const MISMATCH_SIGMA_COUNT = 5;
/** Points with a single spare often agree by chance, so they need more evidence against another. */
const SINGLE_SPARE_MISMATCH_SIGMA_COUNT = 9;
/** A chi-square difference of 2 ln 10: one explanation is ten times as likely as the other. */
const DECISIVE_CHI_SQUARE_GAP = 2 * Math.LN10;
const MAX_SUSPECT_COUNT = 8;

// The dilution limits refuse points that span less than about a tenth (affine) or a fifth
// (projective) of the image. A camera tilted by 60° stretches its picture 2:1. Tilted by 45°, with
// a 65° field of view, it is 4.5 times as far from one edge of the picture as from the other.
const PICKED_LIMITS = {
  maxDilution: { affine: 10, projective: 25 },
  maxStretch: 2,
  maxDepthRatio: 5,
};
// A file's pixels need not be square: plate carrée at 85° of latitude is stretched 11:1.
const EXACT_LIMITS = {
  maxDilution: { affine: 1000, projective: 1000 },
  maxStretch: 100,
  maxDepthRatio: 100,
};

function createPairs(observations) {
  const metresPerPixel =
    measureWidestSeparation(observations.map(({ target }) => target)) /
    Math.max(1, measureWidestSeparation(observations.map(({ source }) => source)));
  const pickSigma = Math.max(PICK_SIGMA_PX * metresPerPixel, Number.EPSILON);
  const weighObservation = ({ source, target, targetSigma, isSigmaAssumed }) => {
    const maxSigma = isSigmaAssumed ? MAX_ASSUMED_SIGMA_PX * metresPerPixel : Infinity;
    return { source, target, sigma: Math.hypot(pickSigma, Math.min(targetSigma, maxSigma)) };
  };
  return { pairs: observations.map(weighObservation), weighObservation };
}

function computeStandardizedResidual(matrix, { source, target, sigma }) {
  return measurePlaneDistance(applyHomography(matrix, source), target) / sigma;
}

/** Returns the fit of `model`, or `{ rejection }` with the reason why it must not be used. */
function evaluateModel(model, pairs, { corners, limits }) {
  const sources = pairs.map((pair) => pair.source);
  const isSupported =
    model === SIMILARITY ||
    computeDilution(model, sources, corners) <= limits.maxDilution[model.name];
  if (!isSupported) return { rejection: 'layout' };

  const matrix = fitModel(model, pairs);
  const distortion = model === SIMILARITY ? null : findDistortion(matrix, corners, limits);
  if (distortion) return { rejection: distortion };

  const chiSquare = pairs.reduce(
    (sum, pair) => sum + computeStandardizedResidual(matrix, pair) ** 2,
    0,
  );
  const degreesOfFreedom = 2 * (pairs.length - model.minPointCount);
  const isExplanatory =
    degreesOfFreedom === 0 || computeChiSquareTail(chiSquare, degreesOfFreedom) >= FIT_SIGNIFICANCE;
  return { model, matrix, chiSquare, degreesOfFreedom, isExplanatory };
}

function findExplanatoryFit(models, pairs, context) {
  for (const model of models) {
    const fit = evaluateModel(model, pairs, context);
    if (fit.isExplanatory) return fit;
  }
  return null;
}

/** Lists the models with which leaving a point out would beat `explanatoryFit`, if there is one. */
function listMismatchModels(otherPointCount, explanatoryFit) {
  // Leaving a point out costs two parameters, as much as the next richer model does.
  const maxPointCount = explanatoryFit ? explanatoryFit.model.minPointCount - 2 : Infinity;
  return MODELS.filter(
    (model) =>
      model.minPointCount < otherPointCount &&
      model.minPointCount <= maxPointCount &&
      // Four points of a tilted photo that include the mismatched one can pass for an affine fit.
      (model === SIMILARITY || otherPointCount > 4),
  );
}

/** Returns the fit without one point, if the others agree with a point to spare and it does not. */
function fitWithoutSuspect(observations, suspectIndex, context) {
  const { pairs, weighObservation } = createPairs(
    observations.filter((_, index) => index !== suspectIndex),
  );
  const fit = findExplanatoryFit(context.mismatchModels, pairs, context);
  if (!fit) return null;

  const suspect = weighObservation(observations[suspectIndex]);
  const sources = pairs.map((pair) => pair.source);
  const predictionSigma =
    computeDilution(fit.model, sources, [suspect.source]) *
    Math.sqrt(pairs.reduce((sum, pair) => sum + pair.sigma ** 2, 0) / pairs.length);
  const sigma =
    Math.hypot(suspect.sigma, predictionSigma) *
    Math.sqrt(Math.max(1, fit.chiSquare / fit.degreesOfFreedom));
  const threshold =
    fit.degreesOfFreedom > 2 ? MISMATCH_SIGMA_COUNT : SINGLE_SPARE_MISMATCH_SIGMA_COUNT;
  const isOutlier = computeStandardizedResidual(fit.matrix, { ...suspect, sigma }) > threshold;
  return isOutlier ? { ...fit, problem: 'mismatch', mismatchIndex: suspectIndex } : null;
}

/** Returns the fit without the one point whose removal reconciles the others, if there is one. */
function findMismatch(observations, residuals, context) {
  const [best, runnerUp] = residuals
    .map((residual, index) => ({ residual, index }))
    .sort((a, b) => b.residual - a.residual)
    .slice(0, MAX_SUSPECT_COUNT)
    .map(({ index }) => fitWithoutSuspect(observations, index, context))
    .filter(Boolean)
    .sort((a, b) => a.model.minPointCount - b.model.minPointCount || a.chiSquare - b.chiSquare);
  const isAmbiguous =
    runnerUp &&
    runnerUp.model === best.model &&
    runnerUp.chiSquare - best.chiSquare < DECISIVE_CHI_SQUARE_GAP;
  return isAmbiguous ? undefined : best;
}

/** Returns the simplest explanation of the points, which can leave one of them out. */
function selectSimplestFit(observations, pairs, fits, context) {
  const explanatoryFit = fits.find(({ isExplanatory }) => isExplanatory);
  const mismatchModels = listMismatchModels(pairs.length - 1, explanatoryFit);
  if (mismatchModels.length === 0) return explanatoryFit;

  const { matrix } = fits[fits.length - 1];
  const residuals = pairs.map((pair) => computeStandardizedResidual(matrix, pair));
  return findMismatch(observations, residuals, { ...context, mismatchModels }) ?? explanatoryFit;
}

/** With the stated accuracies disproved, the F-test compares the fits by their own scatter. */
function selectByScatter(fits) {
  const significantFits = fits.filter(
    (fit, index) =>
      index === 0 ||
      computeNestedFitTail(fits[index - 1].chiSquare, fit.chiSquare, fit.degreesOfFreedom) <
        NESTED_FIT_SIGNIFICANCE,
  );
  return significantFits[significantFits.length - 1];
}

/**
 * @param {Observation[]} observations At least three.
 * @param {import('../homography.js').PlanePoint[]} corners The image's corners, y pointing up.
 * @returns {Selection}
 */
export function selectFit(observations, corners) {
  const limits = observations.some(({ isExact }) => isExact) ? EXACT_LIMITS : PICKED_LIMITS;
  const context = { corners, limits };
  const { pairs } = createPairs(observations);
  const evaluations = MODELS.filter((model) => model.minPointCount <= pairs.length).map((model) =>
    evaluateModel(model, pairs, context),
  );
  const fits = evaluations.filter(({ rejection }) => !rejection);
  const rejection = evaluations.find((evaluation) => evaluation.rejection)?.rejection;
  const richestFit = fits[fits.length - 1];

  // Exact points have no noise to overfit.
  if (observations.every(({ isExact }) => isExact)) {
    return { ...richestFit, problem: richestFit.isExplanatory ? undefined : rejection };
  }

  const simplestFit = selectSimplestFit(observations, pairs, fits, context);
  return simplestFit ?? { ...selectByScatter(fits), problem: rejection ?? 'disagree' };
}
