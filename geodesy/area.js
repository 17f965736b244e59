import geographicLib from 'geographiclib-geodesic';
import { convertToRadians } from './angles.js';
import { computeCrossProduct, listEdges, measurePlaneDistance } from './fitting/planeGeometry.js';
import {
  computeBearing,
  computeDistance,
  computePathLength,
  EARTH_RADIUS_M,
} from './greatCircle.js';

/** Vertices and edges closer than this count as touching. */
const TOLERANCE_M = 0.001;

function removeRepeatedPoints(points) {
  return points.filter(
    (point, index) => computeDistance(point, points[(index + 1) % points.length]) > TOLERANCE_M,
  );
}

/** The gnomonic projection maps great circles to straight lines, within 90° of `center`. */
function projectGnomonic(center, point) {
  const radiusM = EARTH_RADIUS_M * Math.tan(computeDistance(center, point) / EARTH_RADIUS_M);
  const bearingRad = convertToRadians(computeBearing(center, point));
  return { x: radiusM * Math.sin(bearingRad), y: radiusM * Math.cos(bearingRad) };
}

/** Returns 1 or -1 for the side of the edge that `point` is on, or 0 when it is on its line. */
function findSide([start, end], point) {
  const offsetM = computeCrossProduct(start, end, point) / measurePlaneDistance(start, end);
  return Math.abs(offsetM) < TOLERANCE_M ? 0 : Math.sign(offsetM);
}

function doRangesOverlap(firstEdge, secondEdge, axis) {
  const isBefore = (lower, upper) =>
    Math.max(lower[0][axis], lower[1][axis]) + TOLERANCE_M <
    Math.min(upper[0][axis], upper[1][axis]);
  return !isBefore(firstEdge, secondEdge) && !isBefore(secondEdge, firstEdge);
}

function doEdgesIntersect(first, second) {
  return (
    doRangesOverlap(first, second, 'x') &&
    doRangesOverlap(first, second, 'y') &&
    findSide(first, second[0]) * findSide(first, second[1]) <= 0 &&
    findSide(second, first[0]) * findSide(second, first[1]) <= 0
  );
}

/** Touching counts as crossing: a figure of eight can pass through one of its own vertices. */
function hasCrossingEdges(vertices) {
  const edges = listEdges(vertices.map((vertex) => projectGnomonic(vertices[0], vertex)));
  return edges.some((edge, index) => {
    const laterNonAdjacentEdges = edges.slice(index + 2, index === 0 ? -1 : undefined);
    return laterNonAdjacentEdges.some((otherEdge) => doEdgesIntersect(edge, otherEdge));
  });
}

function computeEllipsoidalArea(vertices) {
  const polygon = geographicLib.Geodesic.WGS84.Polygon(false);
  vertices.forEach(({ lat, lon }) => polygon.AddPoint(lat, lon));
  return Math.abs(polygon.Compute(false, true).area);
}

/**
 * Measures the closed outline through `points`. The area is on the WGS 84 ellipsoid; the perimeter
 * is the sum of the haversine legs, so that it agrees with every other distance shown.
 * @returns {{ perimeterM: number, areaM2: number } | { perimeterM: number, isSelfCrossing: true }}
 */
export function measureOutline(points) {
  const vertices = removeRepeatedPoints(points);
  const perimeterM = computePathLength([...vertices, ...vertices.slice(0, 1)]);
  if (hasCrossingEdges(vertices)) return { perimeterM, isSelfCrossing: true };
  return { perimeterM, areaM2: computeEllipsoidalArea(vertices) };
}
