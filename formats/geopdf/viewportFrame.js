// Georeferencing by /VP and /Measure: ISO 32000-2, sections 12.9 and 12.10.
import { unwrapLongitude } from '../../geodesy/angles.js';
import { computeBoundingRectangle, listRectangleCorners } from '../../geodesy/rectangles.js';
import { createInvalidPositionError } from '../georeference.js';
import { createCoordinateSystem, getEpsgDefinition } from './coordinateSystem.js';
import { findLargestFrame, fitPageToPlane } from './mapFrame.js';
import { getEntry, getNumber, getPoints, getText, listElements } from './pdfValues.js';

const DEFAULT_BOUNDS = [
  { x: 0, y: 0 },
  { x: 0, y: 1 },
  { x: 1, y: 1 },
  { x: 1, y: 0 },
];

/**
 * Returns the plane points of each way to read /GPTS. A point is latitude then longitude, or a pair
 * of grid coordinates, which writers put in either order.
 */
function listPlanePointCandidates(groundPoints, { isGeographic, convertGridPoint, project }) {
  if (!isGeographic && groundPoints.some(({ x, y }) => Math.abs(x) > 90 || Math.abs(y) > 360)) {
    const points = groundPoints.map(convertGridPoint);
    return [points, points.map(({ x, y }) => ({ x: y, y: x }))];
  }
  const referenceLon = groundPoints[0].y;
  return [
    groundPoints.map(({ x, y }) => project({ lat: x, lon: unwrapLongitude(y, referenceLon) })),
  ];
}

/** The unit square spans `box` from its first corner to its second, as they are written. */
function fitUnitSquare([first, second], unitPoints, planePoints) {
  const convertToPage = ({ x, y }) => ({
    x: first.x + x * (second.x - first.x),
    y: first.y + y * (second.y - first.y),
  });
  return fitPageToPlane(
    unitPoints.map((point, index) => ({
      source: convertToPage(point),
      target: planePoints[index],
    })),
  );
}

function isReflection([a, b, , d, e]) {
  return a * e - b * d < 0;
}

function readMeasure(measure) {
  const system = getEntry(measure, 'GCS');
  const groundPoints = getPoints(measure, 'GPTS');
  const unitPoints = getPoints(measure, 'LPTS') ?? getPoints(measure, 'Bounds') ?? DEFAULT_BOUNDS;
  if (unitPoints.length !== groundPoints?.length) throw createInvalidPositionError();
  const coordinateSystem = createCoordinateSystem(
    getText(system, 'WKT') || getEpsgDefinition(getNumber(system, 'EPSG')),
  );
  const planePointCandidates = listPlanePointCandidates(groundPoints, coordinateSystem);
  return { coordinateSystem, unitPoints, planePointCandidates };
}

/** @returns {import('./mapFrame.js').MapFrame | null} Null when the page has no such viewport. */
export function readViewportFrame(pageDictionary) {
  const viewports = listElements(getEntry(pageDictionary, 'VP')).filter(
    (viewport) => getText(getEntry(viewport, 'Measure'), 'Subtype') === 'GEO',
  );
  if (viewports.length === 0) return null;

  const viewport = findLargestFrame(viewports, (candidate) => getPoints(candidate, 'BBox'));
  const box = getPoints(viewport, 'BBox');
  if (box?.length !== 2) throw createInvalidPositionError();
  const { coordinateSystem, unitPoints, planePointCandidates } = readMeasure(
    getEntry(viewport, 'Measure'),
  );

  // Writers also disagree on whether a reversed /BBox reverses the unit square. A wrong candidate for
  // either mirrors the map. When both are ambiguous, two positions remain and the file is refused.
  const outline = listRectangleCorners(computeBoundingRectangle(box));
  const isBoxReversed = (box[1].x - box[0].x) * (box[1].y - box[0].y) < 0;
  const boxCandidates = isBoxReversed ? [box, [outline[0], outline[2]]] : [box];
  const matrices = boxCandidates
    .flatMap((corners) =>
      planePointCandidates.map((points) => fitUnitSquare(corners, unitPoints, points)),
    )
    .filter((matrix) => !isReflection(matrix));
  if (matrices.length !== 1) throw createInvalidPositionError();
  return { outline, pageToPlaneMatrix: matrices[0], coordinateSystem };
}
