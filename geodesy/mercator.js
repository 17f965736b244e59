// Web Mercator (EPSG:3857), in metres: x grows eastwards and y northwards.
import { convertToDegrees, convertToRadians, wrapLongitude } from './angles.js';

const MERCATOR_RADIUS_M = 6378137;
/** The latitude at which the projected world is square. */
const MAX_LATITUDE = 85.0511287798066;

/**
 * Latitude is limited to the projection's range. Longitude is not wrapped, so that unwrapped
 * points stay adjacent across the antimeridian.
 */
export function projectToMercator({ lat, lon }) {
  const limitedLat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return {
    x: MERCATOR_RADIUS_M * convertToRadians(lon),
    y: MERCATOR_RADIUS_M * Math.asinh(Math.tan(convertToRadians(limitedLat))),
  };
}

/** The longitude of the result is wrapped to the range from -180 to 180. */
export function unprojectFromMercator({ x, y }) {
  return {
    lat: convertToDegrees(Math.atan(Math.sinh(y / MERCATOR_RADIUS_M))),
    lon: wrapLongitude(convertToDegrees(x / MERCATOR_RADIUS_M)),
  };
}
