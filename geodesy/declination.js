import { magvar, MODEL_EPOCH, MODEL_VALID_UNTIL } from 'magvar';

const FIRST_MODEL_TIME_MS = Date.UTC(MODEL_EPOCH, 0, 1);
const LAST_MODEL_TIME_MS = Date.UTC(MODEL_VALID_UNTIL - 1, 11, 31);

/**
 * Returns the World Magnetic Model's declination in degrees, positive when magnetic north is east
 * of true north. A `date` outside the model's five years gets the value at the nearer end: the
 * field drifts about 0.1° a year, and a wrong device clock cannot extrapolate it without bound.
 */
export function computeDeclination({ lat, lon }, date) {
  const timeMs = Math.max(FIRST_MODEL_TIME_MS, Math.min(LAST_MODEL_TIME_MS, date.getTime()));
  return magvar(lat, lon, 0, new Date(timeMs));
}
