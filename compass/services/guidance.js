import { computeBearing, computeDistance } from '../../geodesy/greatCircle.js';

const MIN_ARRIVAL_RADIUS_M = 10;
/** Keeps GPS noise at the edge of the radius from counting as a second arrival. */
const DEPARTURE_MARGIN_M = 20;

/**
 * @typedef {object} Guidance
 * @property {number} distanceM
 * @property {number} azimuthDeg From true north.
 * @property {number} arrivalRadiusM
 * @property {boolean} hasArrived Never true for a stale or approximate position.
 * @property {boolean} hasDeparted True only well outside the arrival radius.
 */

/** @returns {Guidance | null} Null without a position. */
export function computeGuidance(position, status, target) {
  if (!position) return null;
  const distanceM = computeDistance(position, target);
  const arrivalRadiusM = Math.max(MIN_ARRIVAL_RADIUS_M, position.accuracyM);
  return {
    distanceM,
    azimuthDeg: computeBearing(position, target),
    arrivalRadiusM,
    hasArrived: status === 'ready' && distanceM <= arrivalRadiusM,
    hasDeparted: status === 'ready' && distanceM > arrivalRadiusM + DEPARTURE_MARGIN_M,
  };
}
