import { unwrapLongitude, wrapLongitude } from './angles.js';
import { computeDistance } from './greatCircle.js';

// GPS error comes from the atmosphere, satellite geometry and reflections, which change over
// minutes. Fixes a second apart therefore share nearly all of it, and dividing by the square root
// of their count would overstate the result. The error is modelled as a bias that a short stay
// never removes, plus a first-order Gauss-Markov process.
const BIAS_VARIANCE_SHARE = 0.5;
const CORRELATION_TIME_MS = 120_000;
/** A fix without error would get an infinite weight. */
const MIN_ACCURACY_M = 0.1;

/** Returns the variance of the mean over `durationMs`, relative to the variance of one fix. */
function computeVarianceRatio(durationMs) {
  if (durationMs === 0) return 1;
  const relativeDuration = durationMs / CORRELATION_TIME_MS;
  const driftRatio =
    (2 * (relativeDuration + Math.expm1(-relativeDuration))) / relativeDuration ** 2;
  return BIAS_VARIANCE_SHARE + (1 - BIAS_VARIANCE_SHARE) * driftRatio;
}

/**
 * Averages fixes taken at one spot, each weighted by the inverse of its variance.
 * @param {Array<{ lat: number, lon: number, accuracyM: number, timestamp: number }>} fixes
 *   At least one, oldest first.
 * @returns {{ lat: number, lon: number, accuracyM: number, spreadM: number }} `spreadM` is the
 *   weighted RMS distance of the fixes from their mean, and a lower bound of `accuracyM`.
 */
export function averageFixes(fixes) {
  const getAccuracy = (fix) => Math.max(fix.accuracyM, MIN_ACCURACY_M);
  const weights = fixes.map((fix) => getAccuracy(fix) ** -2);
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  const computeMean = (getValue) =>
    fixes.reduce((sum, fix, index) => sum + (weights[index] / totalWeight) * getValue(fix), 0);

  const [firstFix] = fixes;
  const center = {
    lat: computeMean((fix) => fix.lat),
    lon: wrapLongitude(computeMean((fix) => unwrapLongitude(fix.lon, firstFix.lon))),
  };
  const spreadM = Math.sqrt(computeMean((fix) => computeDistance(center, fix) ** 2));

  // Poor fixes hardly move the mean, so the time spent on them does not count either.
  const effectiveFixShare = totalWeight / (Math.max(...weights) * fixes.length);
  const durationMs = Math.max(0, fixes.at(-1).timestamp - firstFix.timestamp) * effectiveFixShare;
  const modelAccuracyM = computeMean(getAccuracy) * Math.sqrt(computeVarianceRatio(durationMs));
  return { ...center, accuracyM: Math.max(modelAccuracyM, spreadM), spreadM };
}
