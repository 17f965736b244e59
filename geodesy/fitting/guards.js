// Decides whether the points can support a model and whether its fit is physically plausible.
import { SingularValueDecomposition } from 'ml-matrix';
import { applyHomography, computeHomogeneousWeight } from '../homography.js';
import { createNormalization, createNormalMatrix } from './models.js';
import { computeCentroid } from './planeGeometry.js';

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

/**
 * @param {import('../homography.js').Homography} matrix
 * @param {import('../homography.js').PlanePoint[]} corners The image's corners, y pointing up.
 * @param {{ maxStretch: number, maxDepthRatio: number }} limits
 * @returns {'mirrored' | 'distorted' | null}
 */
export function findDistortion(matrix, corners, { maxStretch, maxDepthRatio }) {
  // w is linear, so its extremes are at the corners. A sign change would fold the image.
  const weights = corners.map((corner) => computeHomogeneousWeight(matrix, corner));
  const isDepthBounded = Math.max(...weights) < maxDepthRatio * Math.min(...weights);
  if (!isDepthBounded) return 'distorted';

  const { scale, reflectionScale } = decomposeJacobian(matrix, computeCentroid(corners));
  const stretch = (scale + reflectionScale) / Math.abs(scale - reflectionScale);
  if (!(stretch <= maxStretch)) return 'distorted';
  return reflectionScale > scale ? 'mirrored' : null;
}
