// Plane projective transforms. No imports: the map page bundles this module.

/**
 * @typedef {{ x: number, y: number }} PlanePoint
 * @typedef {number[]} Homography Row-major 3×3 matrix that acts on the column vector (x, y, 1).
 */

/** Returns the homogeneous coordinate w of a mapped point. Its sign changes across the horizon. */
export function computeHomogeneousWeight(matrix, { x, y }) {
  return matrix[6] * x + matrix[7] * y + matrix[8];
}

/** @returns {PlanePoint} */
export function applyHomography(matrix, point) {
  const w = computeHomogeneousWeight(matrix, point);
  return {
    x: (matrix[0] * point.x + matrix[1] * point.y + matrix[2]) / w,
    y: (matrix[3] * point.x + matrix[4] * point.y + matrix[5]) / w,
  };
}

/** Returns the homography that applies `inner` first and `outer` second. */
export function multiplyHomographies(outer, inner) {
  return [0, 3, 6].flatMap((row) =>
    [0, 1, 2].map(
      (column) =>
        outer[row] * inner[column] +
        outer[row + 1] * inner[column + 3] +
        outer[row + 2] * inner[column + 6],
    ),
  );
}

/** Inverts by the adjugate. The elements are not finite when `matrix` is singular. */
export function invertHomography(matrix) {
  const [a, b, c, d, e, f, g, h, i] = matrix;
  const adjugate = [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ].flat();
  const determinant = a * adjugate[0] + b * adjugate[3] + c * adjugate[6];
  return adjugate.map((element) => element / determinant);
}

// Heckbert, "Fundamentals of Texture Mapping and Image Warping" (1989), section 2.2.3.
function mapUnitSquareToQuadrilateral([p0, p1, p2, p3]) {
  const sum = { x: p0.x - p1.x + p2.x - p3.x, y: p0.y - p1.y + p2.y - p3.y };
  const side1 = { x: p1.x - p2.x, y: p1.y - p2.y };
  const side2 = { x: p3.x - p2.x, y: p3.y - p2.y };
  const determinant = side1.x * side2.y - side2.x * side1.y;
  const g = (sum.x * side2.y - side2.x * sum.y) / determinant;
  const h = (side1.x * sum.y - sum.x * side1.y) / determinant;
  return [
    [p1.x - p0.x + g * p1.x, p3.x - p0.x + h * p3.x, p0.x],
    [p1.y - p0.y + g * p1.y, p3.y - p0.y + h * p3.y, p0.y],
    [g, h, 1],
  ].flat();
}

/**
 * Returns the homography that maps four points exactly onto four others, with w = 1 at the first
 * source point. No three points of either set may be collinear.
 *
 * @param {PlanePoint[]} sourcePoints
 * @param {PlanePoint[]} targetPoints
 * @returns {Homography}
 */
export function computeHomography(sourcePoints, targetPoints) {
  return multiplyHomographies(
    mapUnitSquareToQuadrilateral(targetPoints),
    invertHomography(mapUnitSquareToQuadrilateral(sourcePoints)),
  );
}
