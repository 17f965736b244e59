import { AFFINE, fitModel, SIMILARITY } from '../../geodesy/fitting/models.js';
import {
  measurePlaneDistance,
  measureWidestSeparation,
} from '../../geodesy/fitting/planeGeometry.js';
import { applyHomography } from '../../geodesy/homography.js';
import { computeBoundingRectangle } from '../../geodesy/rectangles.js';
import { createInvalidPositionError } from '../georeference.js';

/**
 * @typedef {object} MapFrame One georeferenced area of a page, in PDF user space.
 * @property {Array<{ x: number, y: number }> | undefined} outline Undefined for the whole page.
 * @property {import('../../geodesy/homography.js').Homography} pageToPlaneMatrix
 * @property {import('./coordinateSystem.js').CoordinateSystem} coordinateSystem
 */

const MAX_PAIR_COUNT = 1000;
// A fraction of the map's diagonal.
const MAX_RESIDUAL_RATIO = 0.02;

function measureOutlineArea(outline) {
  if (!outline) return Infinity;
  const { width, height } = computeBoundingRectangle(outline);
  return width * height;
}

/** Insets and even logos are georeferenced; the map is the largest frame. */
export function findLargestFrame(dictionaries, getOutline) {
  return dictionaries
    .map((dictionary) => ({ dictionary, area: measureOutlineArea(getOutline(dictionary)) }))
    .reduce((largest, candidate) => (candidate.area > largest.area ? candidate : largest))
    .dictionary;
}

/** A map is an affine image of its projection's plane. Pairs that contradict this are refused. */
export function fitPageToPlane(pairs) {
  if (pairs.length < 2 || pairs.length > MAX_PAIR_COUNT) throw createInvalidPositionError();
  const weightedPairs = pairs.map((pair) => ({ ...pair, sigma: 1 }));
  const matrix = fitModel(pairs.length === 2 ? SIMILARITY : AFFINE, weightedPairs);
  const tolerance = MAX_RESIDUAL_RATIO * measureWidestSeparation(pairs.map(({ target }) => target));
  const isConsistent = pairs.every(
    ({ source, target }) =>
      measurePlaneDistance(applyHomography(matrix, source), target) < tolerance,
  );
  if (!isConsistent) throw createInvalidPositionError();
  return matrix;
}
