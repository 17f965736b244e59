// Decides whether the points can support a model and whether its fit is physically plausible.
import { SingularValueDecomposition } from 'ml-matrix';
import { applyHomography, computeHomogeneousWeight, multiplyHomographies } from '../homography.js';
import { createNormalization, createNormalMatrix } from './models.js';
import { computeCentroid, measureWidestSeparation } from './planeGeometry.js';

/**
 * @typedef {object} Limits
 * @property {{ affine: number, projective: number }} maxDilution
 * @property {number} maxFourPointDilution Above it, a projective fit to four points must be a
 *   camera's tilt.
 * @property {number} maxStretch
 * @property {number} maxDepthRatio
 */

// `maxDilution` refuses points that span less than about a tenth (affine) or a fifth (projective)
// of the image, and four points exceed `maxFourPointDilution` when they span less than about half.
// A camera tilted by 60° stretches its picture 2:1. Tilted by 45°, with a 65° field of view, it is
// 4.5 times as far from one edge of the picture as from the other.
export const PICKED_LIMITS = {
  maxDilution: { affine: 10, projective: 25 },
  maxFourPointDilution: 4,
  maxStretch: 2,
  maxDepthRatio: 5,
};
// A file's pixels need not be square: plate carrée at 85° of latitude is stretched 11:1.
export const EXACT_LIMITS = {
  maxDilution: { affine: 1000, projective: 1000 },
  maxFourPointDilution: Infinity,
  maxStretch: 100,
  maxDepthRatio: 100,
};

/** In image diagonals: a 30 mm lens in full-frame terms. */
const FOCAL_LENGTH_FRACTION = 0.7;
/** In image diagonals. Allows for noise, another lens and a slightly cropped photo. */
const MAX_AXIS_OFFSET_FRACTION = 0.12;

/**
 * Returns the root mean square, over `probes`, of the factor by which a fit of `model` to `sources`
 * magnifies picking error: sqrt(j (JᵀJ)⁻¹ jᵀ) per axis, as in GPS dilution of precision. It depends
 * on the layout of the points only, and grows without bound as they become collinear or bunched.
 */
export function computeDilution(model, sources, probes) {
  const normalization = createNormalization(sources);
  const createRows = (point) => {
    const normalized = applyHomography(normalization, point);
    return model.createRows(normalized, normalized);
  };
  const normalMatrix = createNormalMatrix(sources.flatMap(createRows));
  const decomposition = new SingularValueDecomposition(normalMatrix, {
    computeLeftSingularVectors: false,
  });
  const singularVectors = decomposition.rightSingularVectors.transpose().to2DArray();

  let varianceSum = 0;
  for (const row of probes.flatMap(createRows)) {
    singularVectors.forEach((vector, index) => {
      const component = row.reduce((sum, element, column) => sum + element * vector[column], 0);
      varianceSum += component ** 2 / Math.max(decomposition.diagonal[index], Number.EPSILON);
    });
  }
  return Math.sqrt(varianceSum / (2 * probes.length));
}

/**
 * Splits the Jacobian of `matrix` at `point` into a rotating and a reflecting part. Its singular
 * values are the sum and the difference of their magnitudes (Blinn, "Consider the Lowly 2×2
 * Matrix", 1996).
 */
export function decomposeJacobian(matrix, point) {
  const { x, y } = applyHomography(matrix, point);
  const w = computeHomogeneousWeight(matrix, point);
  const a = (matrix[0] - matrix[6] * x) / w;
  const b = (matrix[1] - matrix[7] * x) / w;
  const c = (matrix[3] - matrix[6] * y) / w;
  const d = (matrix[4] - matrix[7] * y) / w;
  return {
    scale: Math.hypot(a + d, c - b) / 2,
    rotationRad: Math.atan2(c - b, a + d),
    reflectionScale: Math.hypot(a - d, c + b) / 2,
  };
}

/** Returns the ratio of the larger to the smaller singular value of a decomposed Jacobian. */
function computeStretch({ scale, reflectionScale }) {
  return (scale + reflectionScale) / Math.abs(scale - reflectionScale);
}

/**
 * @param {import('../homography.js').Homography} matrix
 * @param {import('../homography.js').PlanePoint[]} corners The image's corners, y pointing up.
 * @param {Limits} limits
 * @returns {'mirrored' | 'distorted' | null}
 */
export function findDistortion(matrix, corners, { maxStretch, maxDepthRatio }) {
  // w is linear, so its extremes are at the corners. A sign change would fold the image.
  const weights = corners.map((corner) => computeHomogeneousWeight(matrix, corner));
  const isDepthBounded = Math.max(...weights) < maxDepthRatio * Math.min(...weights);
  if (!isDepthBounded) return 'distorted';

  const jacobian = decomposeJacobian(matrix, computeCentroid(corners));
  const isStretchBounded = computeStretch(jacobian) <= maxStretch;
  if (!isStretchBounded) return 'distorted';
  return jacobian.reflectionScale > jacobian.scale ? 'mirrored' : null;
}

/** Returns the homography that scales by `factor` along the direction `angleRad`. */
function createDirectionalScaling(angleRad, factor) {
  const [x, y] = [Math.cos(angleRad), Math.sin(angleRad)];
  const change = factor - 1;
  return [1 + change * x * x, change * x * y, 0, change * x * y, 1 + change * y * y, 0, 0, 0, 1];
}

/**
 * Whether a tilted camera, aimed at the image's centre, produces the projective `matrix`. Such a
 * camera's perspective determines its stretch, whereas a fit to noise makes the two unrelated.
 *
 * On the optical axis, the gradient of w has the length tan(tilt) / focal length, and the picture
 * is foreshortened by cos(tilt) along it. Off the axis, the stretch grows by that length per pixel.
 */
export function isCameraTilt(matrix, corners) {
  const center = computeCentroid(corners);
  const diagonalPx = measureWidestSeparation(corners);
  const gradientLength =
    Math.hypot(matrix[6], matrix[7]) / computeHomogeneousWeight(matrix, center);
  const tiltRad = Math.atan(gradientLength * FOCAL_LENGTH_FRACTION * diagonalPx);

  const foreshortening = createDirectionalScaling(
    Math.atan2(matrix[7], matrix[6]),
    Math.cos(tiltRad),
  );
  const centeredMatrix = multiplyHomographies(matrix, [1, 0, center.x, 0, 1, center.y, 0, 0, 1]);
  const residualStretch = computeStretch(
    decomposeJacobian(multiplyHomographies(centeredMatrix, foreshortening), { x: 0, y: 0 }),
  );
  const axisOffsetPx = (residualStretch - 1) / gradientLength;
  return axisOffsetPx < MAX_AXIS_OFFSET_FRACTION * diagonalPx;
}
