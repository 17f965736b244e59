// Finds the one observation that the others contradict.
import {
  computeStandardizedResidual,
  createPair,
  estimateScale,
  evaluateModel,
} from './evaluation.js';
import { computeDilution, isCameraTilt } from './guards.js';
import { MODELS, PROJECTIVE, SIMILARITY } from './models.js';

const MISMATCH_SIGMA_COUNT = 5;
/** Points with only one redundant point often agree by chance, so the threshold is higher. */
const LOW_REDUNDANCY_MISMATCH_SIGMA_COUNT = 9;
/** A chi-square difference of 2 ln 10: one explanation is ten times as likely as the other. */
const DECISIVE_CHI_SQUARE_GAP = 2 * Math.LN10;
const MAX_CANDIDATE_COUNT = 8;

/** Lists the models that, with one point left out, are simpler than `explanatoryFit`, if any. */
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

function findExplanatoryFit(models, pairs, context) {
  for (const model of models) {
    const fit = evaluateModel(model, pairs, context);
    if (fit.isExplanatory) return fit;
  }
  return null;
}

/** Returns the fit without the observation at `candidateIndex`, if that one is an outlier of it. */
function fitWithoutCandidate(observations, candidateIndex, models, context) {
  const otherObservations = observations.filter((_, index) => index !== candidateIndex);
  const metresPerPixel = estimateScale(otherObservations);
  const pairs = otherObservations.map((observation) => createPair(observation, metresPerPixel));
  const fit = findExplanatoryFit(models, pairs, context);
  if (!fit) return null;

  const candidate = createPair(observations[candidateIndex], metresPerPixel);
  const sources = pairs.map((pair) => pair.source);
  const predictionSigma =
    computeDilution(fit.model, sources, [candidate.source]) *
    Math.sqrt(pairs.reduce((sum, pair) => sum + pair.sigma ** 2, 0) / pairs.length);
  const sigma =
    Math.hypot(candidate.sigma, predictionSigma) *
    Math.sqrt(Math.max(1, fit.chiSquare / fit.degreesOfFreedom));
  const threshold =
    fit.degreesOfFreedom > 2 ? MISMATCH_SIGMA_COUNT : LOW_REDUNDANCY_MISMATCH_SIGMA_COUNT;
  const isOutlier = computeStandardizedResidual(fit.matrix, { ...candidate, sigma }) > threshold;
  return isOutlier ? { ...fit, mismatchIndex: candidateIndex } : null;
}

/** Lists the indices of the pairs with the largest residuals under `matrix`. */
function listCandidateIndices(pairs, matrix) {
  const residuals = pairs.map((pair) => computeStandardizedResidual(matrix, pair));
  return [...pairs.keys()]
    .sort((a, b) => residuals[b] - residuals[a])
    .slice(0, MAX_CANDIDATE_COUNT);
}

/**
 * Returns the fit without the one point whose removal makes the others agree, or null.
 * @param {import('./evaluation.js').Fit[]} fits The usable fits to all `pairs`, simplest first.
 * @returns {(import('./evaluation.js').Fit & { mismatchIndex: number }) | null}
 */
export function findMismatch(observations, pairs, fits, context) {
  const explanatoryFit = fits.find(({ isExplanatory }) => isExplanatory);
  // On a tilted photo, all points but one can fit a similarity by chance.
  const isTiltedPhoto =
    explanatoryFit?.model === PROJECTIVE && isCameraTilt(explanatoryFit.matrix, context.corners);
  const models = listMismatchModels(pairs.length - 1, explanatoryFit);
  if (isTiltedPhoto || models.length === 0) return null;

  const [bestFit, secondBestFit] = listCandidateIndices(pairs, fits.at(-1).matrix)
    .map((index) => fitWithoutCandidate(observations, index, models, context))
    .filter(Boolean)
    .sort((a, b) => a.model.minPointCount - b.model.minPointCount || a.chiSquare - b.chiSquare);
  if (!bestFit) return null;
  const isAmbiguous =
    secondBestFit?.model === bestFit.model &&
    secondBestFit.chiSquare - bestFit.chiSquare < DECISIVE_CHI_SQUARE_GAP;
  return isAmbiguous ? null : bestFit;
}
