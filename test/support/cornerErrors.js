import { computeDistance } from '../../geodesy/greatCircle.js';

/** Returns the largest distance between `corners` and the expected `[lat, lon]` pairs. */
export function measureCornerErrorM(corners, expectedPairs) {
  return Math.max(
    ...expectedPairs.map(([lat, lon], index) => computeDistance(corners[index], { lat, lon })),
  );
}
