import { applyHomography, computeHomography, invertHomography } from '../../geodesy/homography.js';
import {
  computeBoundingRectangle,
  computeRectangleCenter,
  intersectRectangles,
  listRectangleCorners,
} from '../../geodesy/rectangles.js';
import { createGeoreference, createInvalidPositionError, WHOLE_REGION } from '../georeference.js';
import { RefusalError } from '../RefusalError.js';
import { readLgiFrame } from './lgiFrame.js';
import { getNumber, getPoints } from './pdfValues.js';
import { readViewportFrame } from './viewportFrame.js';

function readBox(page, key) {
  const points = getPoints(page, key);
  return points?.length === 2 ? computeBoundingRectangle(points) : null;
}

/** The rendered image shows the crop box, rotated clockwise by /Rotate. */
function computeImageToPageMatrix(page) {
  const mediaBox = readBox(page, 'MediaBox');
  if (!mediaBox) throw createInvalidPositionError();
  const box = intersectRectangles(readBox(page, 'CropBox') ?? mediaBox, mediaBox) ?? mediaBox;
  // User space has y pointing up, so the reversed order runs clockwise from the top left.
  const corners = listRectangleCorners(box).reverse();
  const rotationDeg = getNumber(page, 'Rotate') ?? 0;
  const quarterTurnCount = rotationDeg % 90 === 0 ? (((rotationDeg / 90) % 4) + 4) % 4 : 0;
  const rotatedCorners = corners.map((_, index) => corners[(index + 4 - quarterTurnCount) % 4]);
  return computeHomography(listRectangleCorners(WHOLE_REGION), rotatedCorners);
}

function convertFrame(page, { outline, pageToPlaneMatrix, coordinateSystem }) {
  const imageToPageMatrix = computeImageToPageMatrix(page);
  const pageToImageMatrix = invertHomography(imageToPageMatrix);
  const frameRegion = outline
    ? computeBoundingRectangle(outline.map((point) => applyHomography(pageToImageMatrix, point)))
    : WHOLE_REGION;
  const mapRegion = intersectRectangles(frameRegion, WHOLE_REGION);
  if (!mapRegion) throw createInvalidPositionError();

  const projectToPlane = (point) =>
    applyHomography(pageToPlaneMatrix, applyHomography(imageToPageMatrix, point));
  const locatePlanePoint = coordinateSystem.createLocator(
    projectToPlane(computeRectangleCenter(mapRegion)),
  );
  return createGeoreference((point) => locatePlanePoint(projectToPlane(point)), mapRegion);
}

/** A page can carry both encodings: the second is used when the first is unreadable. */
export function readPageGeoreference(page) {
  let firstError = null;
  for (const readFrame of [readViewportFrame, readLgiFrame]) {
    try {
      const frame = readFrame(page);
      if (frame) return convertFrame(page, frame);
    } catch (error) {
      firstError ??= error;
    }
  }
  if (!firstError) return null;
  // Encryption leaves the dictionaries readable and garbles their strings.
  if (!page.context.trailerInfo.Encrypt) throw firstError;
  throw new RefusalError(
    'encryptedPdf',
    'This PDF is protected, so its map position can’t be read',
    { cause: firstError },
  );
}
