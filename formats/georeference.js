import {
  computeCrossProduct,
  isConvexQuadrilateral,
  measurePlaneDistance,
} from '../geodesy/fitting/planeGeometry.js';
import { unwrapLongitude, wrapLongitude } from '../geodesy/angles.js';
import { computeDistance } from '../geodesy/greatCircle.js';
import { projectToMercator } from '../geodesy/mercator.js';
import { fitTransform, projectImagePoint } from '../geodesy/transform.js';
import { listRectangleCorners } from '../geodesy/rectangles.js';
import { RefusalError } from './RefusalError.js';

/**
 * @typedef {{ x: number, y: number }} FractionPoint From 0 to 1, from the image's top left corner.
 * @typedef {{ x: number, y: number, width: number, height: number }} FractionRegion
 *
 * @typedef {object} Georeference Where a file puts its image, independent of the pixel size.
 * @property {Array<FractionPoint & { lat: number, lon: number }>} points Become control points.
 * @property {Array<{ lat: number, lon: number }>} corners Clockwise from the top left.
 */

export const WHOLE_REGION = { x: 0, y: 0, width: 1, height: 1 };

// Web Mercator ends at 85.0511°, and files round that up.
const MAX_LATITUDE = 85.06;
const NOMINAL_SIZE = { widthPx: 4000, heightPx: 4000 };
// Errors of the drawn overlay, as fractions of its diagonal.
const NEGLIGIBLE_ERROR_RATIO = 0.0002;
const MAX_ERROR_RATIO = 0.005;

export function createInvalidPositionError(cause) {
  return new RefusalError('invalidGeoreference', 'The map position in this file is not valid', {
    cause,
  });
}

function listGridPoints({ x, y, width, height }, intervalCount) {
  const steps = Array.from({ length: intervalCount + 1 }, (_, index) => index / intervalCount);
  return steps.flatMap((row) =>
    steps.map((column) => ({ x: x + column * width, y: y + row * height })),
  );
}

/** Returns control points for an image of the given size. An `accuracyM` of 0 marks them exact. */
export function createControlPoints({ points }, { widthPx, heightPx }) {
  return points.map(({ x, y, lat, lon }) => ({
    imgX: x * widthPx,
    imgY: y * heightPx,
    lat,
    lon,
    accuracyM: 0,
  }));
}

/** Whether the corners, in their order, run clockwise around a convex shape on the map. */
export function isUnmirrored(corners) {
  let lon = corners[0].lon;
  const vertices = corners.map((corner) => {
    lon = unwrapLongitude(corner.lon, lon);
    return projectToMercator({ lat: corner.lat, lon });
  });
  const [first, second, third] = vertices;
  const turn = computeCrossProduct(first, second, third);
  return measurePlaneDistance(first, third) > 0 && turn < 0 && isConvexQuadrilateral(vertices);
}

function measureMaxErrorM(points, samplePoints) {
  const { transform } = fitTransform(createControlPoints({ points }, NOMINAL_SIZE), NOMINAL_SIZE);
  if (!transform) throw createInvalidPositionError();
  const errorsM = createControlPoints({ points: samplePoints }, NOMINAL_SIZE).map((samplePoint) =>
    computeDistance(samplePoint, projectImagePoint(transform, samplePoint)),
  );
  return Math.max(...errorsM);
}

/**
 * An overlay is drawn with one projective transform in Web Mercator, which only approximates
 * another map projection. The four corners of `mapRegion` are used where they are close enough; a
 * 3 × 3 grid spreads a larger error evenly; beyond that the file is refused.
 *
 * @param {(point: FractionPoint) => { lat: number, lon: number }} locatePoint The file's mapping.
 * @param {FractionRegion} [mapRegion] The part of the image that is map, not margin.
 * @returns {Georeference}
 */
export function createGeoreference(locatePoint, mapRegion = WHOLE_REGION) {
  function locateValidPoint(point) {
    const { lat, lon } = locatePoint(point);
    if (!(Math.abs(lat) <= 90 && Number.isFinite(lon))) throw createInvalidPositionError();
    if (Math.abs(lat) > MAX_LATITUDE) {
      throw new RefusalError('polarGeoreference', 'This map is too close to a pole to be shown');
    }
    return { lat, lon: wrapLongitude(lon) };
  }
  const locatePoints = (points) =>
    points.map((point) => ({ ...point, ...locateValidPoint(point) }));

  const corners = listRectangleCorners(WHOLE_REGION).map(locateValidPoint);
  const cornerPoints = locatePoints(listRectangleCorners(mapRegion));
  if (!isUnmirrored(cornerPoints)) throw createInvalidPositionError();

  const samplePoints = locatePoints(listGridPoints(mapRegion, 4));
  const diagonalM = computeDistance(cornerPoints[0], cornerPoints[2]);
  if (measureMaxErrorM(cornerPoints, samplePoints) <= NEGLIGIBLE_ERROR_RATIO * diagonalM) {
    return { points: cornerPoints, corners };
  }
  const gridPoints = locatePoints(listGridPoints(mapRegion, 2));
  if (measureMaxErrorM(gridPoints, samplePoints) <= MAX_ERROR_RATIO * diagonalM) {
    return { points: gridPoints, corners };
  }
  throw new RefusalError(
    'areaTooLarge',
    'This map covers too large an area to be placed accurately',
    { detail: 'Export a smaller area, or export it in the Web Mercator projection.' },
  );
}
