import { unwrapLongitude } from '../../geodesy/angles.js';
import { projectToMercator } from '../../geodesy/mercator.js';

function computeFractionAlong(start, end, point) {
  const edge = { x: end.x - start.x, y: end.y - start.y };
  const dotProduct = (point.x - start.x) * edge.x + (point.y - start.y) * edge.y;
  return dotProduct / (edge.x ** 2 + edge.y ** 2);
}

/**
 * Whether `coordinate` is in the view, at any bearing, and above the `coveredFraction` of the
 * view's height that a panel covers at the bottom.
 * @param {import('../mapViewTypes.js').MapCamera} mapCamera
 */
export function isCoordinateInView({ center, viewportCorners }, coordinate, coveredFraction) {
  const [point, topLeft, topRight, , bottomLeft] = [coordinate, ...viewportCorners].map(
    ({ lat, lon }) => projectToMercator({ lat, lon: unwrapLongitude(lon, center.lon) }),
  );
  const xFraction = computeFractionAlong(topLeft, topRight, point);
  const yFraction = computeFractionAlong(topLeft, bottomLeft, point);
  return xFraction >= 0 && xFraction <= 1 && yFraction >= 0 && yFraction <= 1 - coveredFraction;
}
