import { convertToRadians } from '../../geodesy/angles.js';

export function limitToRange(value, { min, max }) {
  return Math.min(max, Math.max(min, value));
}

export function interpolatePoint(from, to, fraction) {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Rotates about the origin, clockwise on a screen. */
export function rotatePoint({ x, y }, angleDeg) {
  const cos = Math.cos(convertToRadians(angleDeg));
  const sin = Math.sin(convertToRadians(angleDeg));
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}
