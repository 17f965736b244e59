/**
 * @typedef {'undetermined' | 'denied' | 'serviceOff' | 'searching' | 'approximate' | 'stale' | 'ready'} LocationStatus
 *
 * @typedef {object} Position
 * @property {number} lat
 * @property {number} lon
 * @property {number} accuracyM
 * @property {number | null} headingDeg The GPS course from true north, or null when not moving.
 * @property {number} timestamp Milliseconds since the Unix epoch.
 */

/** A walker covers about 25 m in this time, well beyond the arrival radius. */
const MAX_FIX_AGE_MS = 20_000;
/** Below a slow walk, the course is position noise. */
const MIN_COURSE_SPEED_MPS = 0.5;

/** @returns {Position} */
export function createPosition({ lat, lon, accuracyM, courseDeg, speedMps, timestamp }) {
  const headingDeg = speedMps >= MIN_COURSE_SPEED_MPS ? courseDeg : null;
  return { lat, lon, accuracyM, headingDeg, timestamp };
}

/** Returns the status that prevents any fix, or null when there is none or `access` is unknown. */
export function findAccessProblem(access) {
  if (!access) return null;
  if (access.permission !== 'granted') return access.permission;
  return access.isServiceEnabled ? null : 'serviceOff';
}

/** @returns {LocationStatus} */
export function deriveLocationStatus(access, position, nowMs) {
  const accessProblem = findAccessProblem(access);
  if (accessProblem) return accessProblem;
  if (!position) return 'searching';
  // Approximate fixes arrive minutes apart, so their age is not the cause to report.
  if (access.isApproximate) return 'approximate';
  return nowMs - position.timestamp > MAX_FIX_AGE_MS ? 'stale' : 'ready';
}
