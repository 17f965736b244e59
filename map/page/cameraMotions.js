import { computeAngleDifference, wrapDegrees } from '../../geodesy/angles.js';
import { measurePlaneDistance } from '../../geodesy/fitting/planeGeometry.js';
import { interpolatePoint, rotatePoint } from './planeGeometry.js';

/**
 * @typedef {object} Motion
 * @property {number} durationMs
 * @property {(fraction: number) => object} computePose The fields of the pose that it changes.
 * @property {object} [target] The final fields of a requested motion. Inertia has none.
 */

const FLIGHT_DURATION_MS = 350;
const TURN_DURATION_MS = 250;
const MAX_FLIGHT_ZOOM_CHANGE = 5;
const MAX_FLIGHT_DISTANCE_PX = 2000;
const MIN_INERTIA_SPEED_PX_PER_MS = 0.25;
const MAX_INERTIA_SPEED_PX_PER_MS = 4;
const INERTIA_DURATION_MS = 650;

// The initial slope of this curve is 3.
const easeOut = (fraction) => 1 - (1 - fraction) ** 3;

/** Returns null for a move so long that it would only request tiles that nobody sees. */
export function createFlight(from, { center, zoom }) {
  const zoomChange = zoom - from.zoom;
  const distancePx = measurePlaneDistance(from.center, center) * 2 ** Math.min(from.zoom, zoom);
  if (Math.abs(zoomChange) > MAX_FLIGHT_ZOOM_CHANGE || distancePx > MAX_FLIGHT_DISTANCE_PX) {
    return null;
  }
  return {
    durationMs: FLIGHT_DURATION_MS,
    target: { center, zoom },
    computePose(fraction) {
      const progress = easeOut(fraction);
      // Moving in step with the visible extent keeps the anchor of a zoom fixed on the screen.
      const centerProgress =
        Math.abs(zoomChange) < 1e-6
          ? progress
          : (1 - 2 ** (-zoomChange * progress)) / (1 - 2 ** -zoomChange);
      return {
        center: interpolatePoint(from.center, center, centerProgress),
        zoom: from.zoom + zoomChange * progress,
      };
    },
  };
}

export function createTurn(from, azimuthDeg) {
  const angleDeg = computeAngleDifference(from.azimuthDeg, azimuthDeg);
  return {
    durationMs: TURN_DURATION_MS,
    target: { azimuthDeg },
    computePose: (fraction) => ({
      azimuthDeg: wrapDegrees(from.azimuthDeg + angleDeg * easeOut(fraction)),
    }),
  };
}

/** `velocity` is the finger's, in CSS pixels per millisecond. Returns null when it is too low. */
export function createInertia(from, velocity) {
  const speed = Math.hypot(velocity.x, velocity.y);
  if (speed < MIN_INERTIA_SPEED_PX_PER_MS) return null;
  const distancePx = (Math.min(speed, MAX_INERTIA_SPEED_PX_PER_MS) * INERTIA_DURATION_MS) / 3;
  const factor = distancePx / speed / 2 ** from.zoom;
  const { x, y } = rotatePoint(velocity, from.azimuthDeg);
  const end = { x: from.center.x - x * factor, y: from.center.y - y * factor };
  return {
    durationMs: INERTIA_DURATION_MS,
    computePose: (fraction) => ({ center: interpolatePoint(from.center, end, easeOut(fraction)) }),
  };
}
