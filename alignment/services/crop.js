import { isConvexQuadrilateral } from '../../geodesy/fitting/planeGeometry.js';
import { clampToImage, measurePixelDistance } from './controlPoints.js';

const MIN_EDGE_LENGTH_PX = 20;

export function moveCorner(corners, cornerIndex, point, imageSize) {
  return corners.map((corner, index) =>
    index === cornerIndex ? clampToImage(point, imageSize) : corner,
  );
}

export function findNearestCornerIndex(corners, point) {
  const distances = corners.map((corner) => measurePixelDistance(corner, point));
  return distances.indexOf(Math.min(...distances));
}

export function isSameOutline(corners, otherCorners) {
  return corners.every((corner, index) => measurePixelDistance(corner, otherCorners[index]) === 0);
}

/** Returns what the user must change before the outline can be saved, or null. */
export function findCropProblem(corners) {
  const hasShortEdge = corners.some(
    (corner, index) => measurePixelDistance(corner, corners[(index + 1) % 4]) < MIN_EDGE_LENGTH_PX,
  );
  if (hasShortEdge) return 'Two corners are too close together';
  return isConvexQuadrilateral(corners.map(({ imgX, imgY }) => ({ x: imgX, y: imgY })))
    ? null
    : 'The outline must not cross or bend inward';
}
