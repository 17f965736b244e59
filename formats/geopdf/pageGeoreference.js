// Under Metro, pdf-lib's ES build imports a tslib wrapper that throws.
import { ParseSpeeds, PDFDocument } from 'pdf-lib/cjs/index.js';

import { computeCentroid } from '../../geodesy/fitting/planeGeometry.js';
import { applyHomography, computeHomography, invertHomography } from '../../geodesy/homography.js';
import {
  computeBoundingRegion,
  createGeoreference,
  createInvalidPositionError,
  listRegionCorners,
  WHOLE_REGION,
} from '../georeference.js';
import { readLgiFrame } from './lgiFrame.js';
import { readViewportFrame } from './viewportFrame.js';

export async function loadPages(bytes) {
  const document = await PDFDocument.load(bytes, {
    ignoreEncryption: true,
    updateMetadata: false,
    parseSpeed: ParseSpeeds.Medium,
  });
  return document.getPages();
}

/** Either region can have a negative width or height. Returns null when they do not overlap. */
function intersectRegions(...regions) {
  const bounds = regions.map((region) => computeBoundingRegion(listRegionCorners(region)));
  const x = Math.max(...bounds.map((region) => region.x));
  const y = Math.max(...bounds.map((region) => region.y));
  const width = Math.min(...bounds.map((region) => region.x + region.width)) - x;
  const height = Math.min(...bounds.map((region) => region.y + region.height)) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

/** The rendered image shows the crop box, turned clockwise by /Rotate. */
function computeImageToPageMatrix(page) {
  const mediaBox = page.getMediaBox();
  const box = intersectRegions(page.getCropBox(), mediaBox) ?? mediaBox;
  // User space has y pointing up, so the reversed order runs clockwise from the top left.
  const corners = listRegionCorners(box).reverse();
  const { angle } = page.getRotation();
  const turnCount = angle % 90 === 0 ? (((angle / 90) % 4) + 4) % 4 : 0;
  const turnedCorners = corners.map((_, index) => corners[(index + 4 - turnCount) % 4]);
  return computeHomography(listRegionCorners(WHOLE_REGION), turnedCorners);
}

function convertFrame(page, { outline, pageToPlaneMatrix, coordinateSystem }) {
  const imageToPageMatrix = computeImageToPageMatrix(page);
  const pageToImageMatrix = invertHomography(imageToPageMatrix);
  const frameRegion = outline
    ? computeBoundingRegion(outline.map((point) => applyHomography(pageToImageMatrix, point)))
    : WHOLE_REGION;
  const mapRegion = intersectRegions(frameRegion, WHOLE_REGION);
  if (!mapRegion) throw createInvalidPositionError();

  const projectToPlane = (point) =>
    applyHomography(pageToPlaneMatrix, applyHomography(imageToPageMatrix, point));
  const locatePlanePoint = coordinateSystem.createLocator(
    projectToPlane(computeCentroid(listRegionCorners(mapRegion))),
  );
  return createGeoreference((point) => locatePlanePoint(projectToPlane(point)), mapRegion);
}

/** A page can carry both encodings: the second one serves when the first is unreadable. */
export function readPageGeoreference(page) {
  let firstError = null;
  for (const readFrame of [readViewportFrame, readLgiFrame]) {
    try {
      const frame = readFrame(page.node);
      if (frame) return convertFrame(page, frame);
    } catch (error) {
      firstError ??= error;
    }
  }
  if (firstError) throw firstError;
  return null;
}
