// Chooses the model for three or more points.
import {
  createPair,
  estimateScale,
  evaluateModel,
  isPerspectiveExtrapolated,
} from './evaluation.js';
import { EXACT_LIMITS, PICKED_LIMITS } from './guards.js';
import { findMismatch } from './mismatch.js';
import { MODELS } from './models.js';
import { computeNestedFitTail } from './significance.js';

/**
 * @typedef {object} Selection
 * @property {import('./models.js').Model} model
 * @property {import('../homography.js').Homography} matrix
 * @property {'mismatch' | 'disagree' | 'layout' | 'mirrored' | 'distorted'} [problem]
 * @property {number} [mismatchIndex] The observation that the fit leaves out.
 * @property {boolean} [isExtrapolated] The points agree, but cover too little of the image to
 *   measure its tilt.
 */

const NESTED_FIT_SIGNIFICANCE = 0.1;

/** With the stated accuracies disproved, the F-test compares the fits by their own scatter. */
function selectFitByScatter(fits) {
  const significantFits = fits.filter(
    (fit, index) =>
      index === 0 ||
      computeNestedFitTail(fits[index - 1].chiSquare, fit.chiSquare, fit.degreesOfFreedom) <
        NESTED_FIT_SIGNIFICANCE,
  );
  return significantFits.at(-1);
}

/**
 * @param {import('./observations.js').Observation[]} observations At least three.
 * @param {import('../homography.js').PlanePoint[]} corners The image's corners, y pointing up.
 * @returns {Selection}
 */
export function selectFit(observations, corners) {
  const limits = observations.some(({ isExact }) => isExact) ? EXACT_LIMITS : PICKED_LIMITS;
  const context = { corners, limits };
  const metresPerPixel = estimateScale(observations);
  const pairs = observations.map((observation) => createPair(observation, metresPerPixel));
  const evaluations = MODELS.filter((model) => model.minPointCount <= pairs.length).map((model) =>
    evaluateModel(model, pairs, context),
  );
  const fits = evaluations.filter(({ rejection }) => !rejection);
  const rejection = evaluations.find((evaluation) => evaluation.rejection)?.rejection;

  // Exact points have no noise to overfit.
  if (observations.every(({ isExact }) => isExact)) {
    const richestFit = fits.at(-1);
    return { ...richestFit, problem: richestFit.isExplanatory ? undefined : rejection };
  }

  const fitWithoutMismatch = findMismatch(observations, pairs, fits, context);
  if (fitWithoutMismatch) return { ...fitWithoutMismatch, problem: 'mismatch' };

  const simplestFit = fits.find(({ isExplanatory }) => isExplanatory);
  if (!simplestFit) return { ...selectFitByScatter(fits), problem: rejection ?? 'disagree' };
  return { ...simplestFit, isExtrapolated: isPerspectiveExtrapolated(pairs, context) };
}
