import { computeAngleDifference, convertToDegrees, wrapDegrees } from '../../../geodesy/angles.js';
import { measurePlaneDistance } from '../../../geodesy/fitting/planeGeometry.js';
import { interpolatePoint } from '../planeGeometry.js';

// Fingers twist during any pinch, and more so during a long one.
const ROTATION_THRESHOLD_DEG = 14;
const ROTATION_THRESHOLD_DEG_PER_ZOOM = 16;

function measurePointers([first, second = first]) {
  return {
    midpoint: interpolatePoint(first, second, 0.5),
    spanPx: Math.max(1, measurePlaneDistance(first, second)),
    angleDeg: convertToDegrees(Math.atan2(second.y - first.y, second.x - first.x)),
  };
}

/**
 * Starts a pan by one finger, or a pinch and rotation by two. Returns a function from the fingers'
 * current points to the camera anchor, which has `azimuthDeg` only once the map rotates.
 */
export function startManipulation(viewport, startPoints, { isRotationEnabled }) {
  const start = measurePointers(startPoints);
  const worldPoint = viewport.unprojectToWorld(start.midpoint);
  let rotationStartDeg = null;

  return function computeAnchor(points) {
    const { midpoint, spanPx, angleDeg } = measurePointers(points);
    const zoomChange = Math.log2(spanPx / start.spanPx);
    const anchor = { worldPoint, screenPoint: midpoint, zoom: viewport.zoom + zoomChange };
    const twistDeg = Math.abs(computeAngleDifference(start.angleDeg, angleDeg));
    const thresholdDeg =
      ROTATION_THRESHOLD_DEG + ROTATION_THRESHOLD_DEG_PER_ZOOM * Math.abs(zoomChange);
    if (isRotationEnabled && twistDeg > thresholdDeg) rotationStartDeg ??= angleDeg;
    if (rotationStartDeg === null) return anchor;
    return {
      ...anchor,
      azimuthDeg: wrapDegrees(viewport.azimuthDeg + rotationStartDeg - angleDeg),
    };
  };
}
