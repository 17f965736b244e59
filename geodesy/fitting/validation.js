import { computeDistance } from '../greatCircle.js';
import { measureWidestSeparation } from './planeGeometry.js';

export const MAX_CONTROL_POINT_COUNT = 64;

const MIN_IMAGE_SEPARATION_PX = 20;
const MIN_GROUND_SEPARATION_M = 1;
const MIN_SCALE = 0.001;
const MAX_SCALE = 10_000;

/** @typedef {{ error: string, detail: string }} RuleViolation Both texts are shown to the user. */

function createViolation(detail) {
  return { error: 'Points too close or mismatched', detail };
}

export function isCompletePoint({ imgX, imgY, lat, lon }) {
  return [imgX, imgY, lat, lon].every(Number.isFinite) && Math.abs(lat) <= 90;
}

/** Returns the distance in pixels between the two image points that are farthest apart. */
export function measureImageSeparation(points) {
  return measureWidestSeparation(points.map(({ imgX, imgY }) => ({ x: imgX, y: imgY })));
}

/**
 * The one rule that needs no map points.
 * @returns {RuleViolation | null}
 */
export function checkImageSeparation(points) {
  return measureImageSeparation(points) < MIN_IMAGE_SEPARATION_PX
    ? createViolation('Pick two spots that are farther apart on the image.')
    : null;
}

/** @returns {RuleViolation | null} */
export function checkControlPoints(points) {
  if (points.length > MAX_CONTROL_POINT_COUNT) {
    const detail = `An overlay can have up to ${MAX_CONTROL_POINT_COUNT} points.`;
    return { error: 'Too many points', detail };
  }
  if (points.length < 2 || !points.every(isCompletePoint)) {
    const detail = 'Set at least two points, each on both the image and the map.';
    return { error: 'Points are missing', detail };
  }
  const imageViolation = checkImageSeparation(points);
  if (imageViolation) return imageViolation;
  return measureWidestSeparation(points, computeDistance) < MIN_GROUND_SEPARATION_M
    ? createViolation('The points are on the same spot on the map. Move one of them.')
    : null;
}

/**
 * @param {number} scale Mercator metres per pixel.
 * @returns {RuleViolation | null}
 */
export function checkScale(scale) {
  if (scale >= MIN_SCALE && scale <= MAX_SCALE) return null;
  const size = scale > MAX_SCALE ? 'large' : 'small';
  return createViolation(`The image would be far too ${size}. Check each point on the map.`);
}
