// Georeferencing by /VP and /Measure: ISO 32000-2, sections 12.9 and 12.10.
import { unwrapLongitude } from '../../geodesy/angles.js';
import {
  computeBoundingRegion,
  createInvalidPositionError,
  listRegionCorners,
} from '../georeference.js';
import { createCoordinateSystem, getEpsgDefinition } from './coordinateSystem.js';
import { findLargest, fitPageToPlane } from './mapFrame.js';
import { getEntry, getNumber, getPoints, getText, listElements } from './pdfValues.js';

const DEFAULT_BOUNDS = [
  { x: 0, y: 0 },
  { x: 0, y: 1 },
  { x: 1, y: 1 },
  { x: 1, y: 0 },
];

/** Each point of /GPTS is latitude then longitude or, from some writers, northing then easting. */
function projectGroundPoints(groundPoints, { isGeographic, metresPerUnit, project }) {
  if (!isGeographic && groundPoints.some(({ x, y }) => Math.abs(x) > 90 || Math.abs(y) > 360)) {
    return groundPoints.map(({ x, y }) => ({ x: y * metresPerUnit, y: x * metresPerUnit }));
  }
  const referenceLon = groundPoints[0].y;
  return groundPoints.map(({ x, y }) => project({ lat: x, lon: unwrapLongitude(y, referenceLon) }));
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

function isMirroring([a, b, , d, e]) {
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
  const planePoints = projectGroundPoints(groundPoints, coordinateSystem);
  return { coordinateSystem, unitPoints, planePoints };
}

/** @returns {import('./mapFrame.js').MapFrame | null} Null when the page has no such viewport. */
export function readViewportFrame(pageDictionary) {
  const viewports = listElements(getEntry(pageDictionary, 'VP')).filter(
    (viewport) => getText(getEntry(viewport, 'Measure'), 'Subtype') === 'GEO',
  );
  if (viewports.length === 0) return null;

  const viewport = findLargest(viewports, (candidate) => getPoints(candidate, 'BBox'));
  const box = getPoints(viewport, 'BBox');
  if (box?.length !== 2) throw createInvalidPositionError();
  const { coordinateSystem, unitPoints, planePoints } = readMeasure(getEntry(viewport, 'Measure'));

  // Writers disagree on whether a reversed /BBox also reverses the unit square. Only one of the
  // two readings leaves the map unmirrored.
  const outline = listRegionCorners(computeBoundingRegion(box));
  const writtenMatrix = fitUnitSquare(box, unitPoints, planePoints);
  const pageToPlaneMatrix = isMirroring(writtenMatrix)
    ? fitUnitSquare([outline[0], outline[2]], unitPoints, planePoints)
    : writtenMatrix;
  return { outline, pageToPlaneMatrix, coordinateSystem };
}
