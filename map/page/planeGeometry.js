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

export function measureBounds(points) {
  const min = { x: Infinity, y: Infinity };
  const max = { x: -Infinity, y: -Infinity };
  for (const { x, y } of points) {
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
  }
  const center = interpolatePoint(min, max, 0.5);
  return { min, max, center, width: max.x - min.x, height: max.y - min.y };
}
