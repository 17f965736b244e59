// Georeferencing by /LGIDict: the GeoPDF Encoding Best Practice, OGC 08-139r3.
import { createInvalidPositionError } from '../georeference.js';
import { createCoordinateSystem } from './coordinateSystem.js';
import { formatProjString } from './lgiProjection.js';
import { findLargestFrame, fitPageToPlane } from './mapFrame.js';
import { convertToNumbers, getEntry, getPoints, listElements } from './pdfValues.js';

function readMatrix(frame) {
  const ctm = convertToNumbers(getEntry(frame, 'CTM'));
  if (ctm?.length === 6) return [ctm[0], ctm[2], ctm[4], ctm[1], ctm[3], ctm[5], 0, 0, 1];
  const pairs = listElements(getEntry(frame, 'Registration')).map((element) => {
    const numbers = convertToNumbers(element);
    if (numbers?.length !== 4) throw createInvalidPositionError();
    return { source: { x: numbers[0], y: numbers[1] }, target: { x: numbers[2], y: numbers[3] } };
  });
  return fitPageToPlane(pairs);
}

/** @returns {import('./mapFrame.js').MapFrame | null} Null when the page has no /LGIDict. */
export function readLgiFrame(pageDictionary) {
  const frames = listElements(getEntry(pageDictionary, 'LGIDict'));
  if (frames.length === 0) return null;
  const frame = findLargestFrame(frames, (candidate) => getPoints(candidate, 'Neatline'));
  return {
    outline: getPoints(frame, 'Neatline'),
    pageToPlaneMatrix: readMatrix(frame),
    coordinateSystem: createCoordinateSystem(formatProjString(getEntry(frame, 'Projection'))),
  };
}
