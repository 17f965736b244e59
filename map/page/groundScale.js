import { convertToRadians } from '../../geodesy/angles.js';
import { EARTH_RADIUS_M } from '../../geodesy/greatCircle.js';
import { WORLD_SIZE_PX } from './spaces.js';

export function computeMetersPerPixel(lat, zoom) {
  const parallelLengthM = 2 * Math.PI * EARTH_RADIUS_M * Math.cos(convertToRadians(lat));
  return parallelLengthM / (WORLD_SIZE_PX * 2 ** zoom);
}
