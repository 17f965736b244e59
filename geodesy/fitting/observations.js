import { convertToRadians, unwrapLongitude } from '../angles.js';
import { projectToMercator } from '../mercator.js';
import { measurePlaneDistance } from './planeGeometry.js';

/**
 * @typedef {object} Observation
 * @property {import('../homography.js').PlanePoint} source Image pixels with y pointing up.
 * @property {import('../homography.js').PlanePoint} target Mercator metres.
 * @property {number} targetSigma Standard deviation of `target` per axis, in Mercator metres.
 * @property {boolean} isSigmaAssumed The point states no accuracy.
 * @property {boolean} isExact Read from a georeferenced file.
 */

/** Assumed for a point without `accuracyM`: a base map or a phone's GPS is good to a few metres. */
const ASSUMED_ACCURACY_M = 4;

/** Image y points down and Mercator y up, so fitting works on the inverted image. */
export function invertImageY({ imgX, imgY }) {
  return { x: imgX, y: -imgY };
}

/**
 * Unwraps each longitude against its nearest neighbour on the image, working outward from the first
 * point, so that a sheet can cross the antimeridian or span more than 180°.
 */
function unwrapLongitudes(controlPoints) {
  const sources = controlPoints.map(invertImageY);
  const sortByDistance = (indices, originIndex) => {
    const distances = sources.map((source) => measurePlaneDistance(source, sources[originIndex]));
    return [...indices].sort((a, b) => distances[a] - distances[b]);
  };
  const longitudes = controlPoints.map((point) => point.lon);
  const order = sortByDistance(sources.keys(), 0);
  for (let rank = 1; rank < order.length; rank += 1) {
    const [neighbourIndex] = sortByDistance(order.slice(0, rank), order[rank]);
    longitudes[order[rank]] = unwrapLongitude(longitudes[order[rank]], longitudes[neighbourIndex]);
  }
  return longitudes;
}

/** @returns {Observation[]} */
export function createObservations(controlPoints) {
  const longitudes = unwrapLongitudes(controlPoints);
  return controlPoints.map((point, index) => ({
    source: invertImageY(point),
    target: projectToMercator({ lat: point.lat, lon: longitudes[index] }),
    targetSigma: (point.accuracyM ?? ASSUMED_ACCURACY_M) / Math.cos(convertToRadians(point.lat)),
    isSigmaAssumed: typeof point.accuracyM !== 'number',
    isExact: point.accuracyM === 0,
  }));
}
