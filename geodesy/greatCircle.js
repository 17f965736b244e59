import { convertToDegrees, convertToRadians, wrapDegrees, wrapLongitude } from './angles.js';
import { createDistanceRanker } from './nearest.js';

/** @typedef {{ lat: number, lon: number }} Coordinate WGS 84 degrees. */

/** The IUGG mean radius. */
export const EARTH_RADIUS_M = 6371008.8;

/** Returns the haversine distance in metres. */
export function computeDistance(from, to) {
  const angleHaversine = Math.min(1, createDistanceRanker(from)(to));
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(angleHaversine));
}

/** Returns the initial bearing, in degrees clockwise from true north, from 0 up to 360. */
export function computeBearing(from, to) {
  const fromLatRad = convertToRadians(from.lat);
  const toLatRad = convertToRadians(to.lat);
  const lonDifferenceRad = convertToRadians(to.lon - from.lon);
  const east = Math.cos(toLatRad) * Math.sin(lonDifferenceRad);
  const north =
    Math.cos(fromLatRad) * Math.sin(toLatRad) -
    Math.sin(fromLatRad) * Math.cos(toLatRad) * Math.cos(lonDifferenceRad);
  return wrapDegrees(convertToDegrees(Math.atan2(east, north)));
}

/** Returns the point `distanceM` along the great circle that leaves `from` at `azimuthDeg`. */
export function computeDestination(from, distanceM, azimuthDeg) {
  const latRad = convertToRadians(from.lat);
  const bearingRad = convertToRadians(azimuthDeg);
  const arcRad = distanceM / EARTH_RADIUS_M;
  const north = Math.sin(arcRad) * Math.cos(bearingRad);

  // The destination's unit vector, with the x axis in the meridian plane of `from`. Unlike the
  // arcsine form, this stays accurate at the poles.
  const x = Math.cos(arcRad) * Math.cos(latRad) - north * Math.sin(latRad);
  const y = Math.sin(arcRad) * Math.sin(bearingRad);
  const z = Math.cos(arcRad) * Math.sin(latRad) + north * Math.cos(latRad);
  return {
    lat: convertToDegrees(Math.atan2(z, Math.hypot(x, y))),
    lon: wrapLongitude(from.lon + convertToDegrees(Math.atan2(y, x))),
  };
}

/** Returns the length in metres of the open path through `points`. */
export function computePathLength(points) {
  return points
    .slice(1)
    .reduce((lengthM, point, index) => lengthM + computeDistance(points[index], point), 0);
}
