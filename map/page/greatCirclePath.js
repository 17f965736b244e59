import { unwrapLongitude } from '../../geodesy/angles.js';
import { computeBearing, computeDestination, computeDistance } from '../../geodesy/greatCircle.js';

const MAX_STEP_M = 2000;
const MAX_STEP_COUNT = 256;

function listLegCoordinates(from, to) {
  const distanceM = computeDistance(from, to);
  const azimuthDeg = computeBearing(from, to);
  const stepCount = Math.min(MAX_STEP_COUNT, Math.ceil(distanceM / MAX_STEP_M));
  const intermediates = Array.from({ length: Math.max(0, stepCount - 1) }, (_, index) =>
    computeDestination(from, (distanceM * (index + 1)) / stepCount, azimuthDeg),
  );
  return [...intermediates, to];
}

/** Returns points along the great circles through `coordinates`, with continuous longitudes. */
export function traceGreatCirclePath(coordinates) {
  const path = coordinates.slice(0, 1);
  for (let index = 1; index < coordinates.length; index += 1) {
    for (const { lat, lon } of listLegCoordinates(coordinates[index - 1], coordinates[index])) {
      path.push({ lat, lon: unwrapLongitude(lon, path.at(-1).lon) });
    }
  }
  return path;
}
