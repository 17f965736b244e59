const { cos, sin } = Math;
// Multiplied inline: without a JIT, a function call per conversion dominates a large sort.
const RADIANS_PER_DEGREE = Math.PI / 180;
const HALF_RADIANS_PER_DEGREE = RADIANS_PER_DEGREE / 2;

/**
 * Returns a function that maps a coordinate to the haversine of its central angle from `from`:
 * a sort key from 0 to 1 that grows with the distance and costs less to compute.
 */
export function createDistanceRanker({ lat, lon }) {
  const fromLatCosine = cos(lat * RADIANS_PER_DEGREE);
  return (to) => {
    const latSine = sin((to.lat - lat) * HALF_RADIANS_PER_DEGREE);
    const lonSine = sin((to.lon - lon) * HALF_RADIANS_PER_DEGREE);
    return latSine * latSine + fromLatCosine * cos(to.lat * RADIANS_PER_DEGREE) * lonSine * lonSine;
  };
}

/** Returns the element of `points` that is nearest to `from`, or null when `points` is empty. */
export function findNearest(from, points) {
  const rankDistance = createDistanceRanker(from);
  let nearestPoint = null;
  let nearestRank = Infinity;
  for (const point of points) {
    const rank = rankDistance(point);
    if (rank < nearestRank) {
      nearestPoint = point;
      nearestRank = rank;
    }
  }
  return nearestPoint;
}
