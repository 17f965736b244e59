import { computeBoundingRectangle, computeRectangleCenter } from '../../geodesy/rectangles.js';
import { limitToRange, rotatePoint } from './planeGeometry.js';

const DEFAULT_MAX_FIT_ZOOM = 18;
// A map needs room for the pin above each point; an image only for the handles at its corners.
const MAP_FIT_MARGIN_PX = 44;
const IMAGE_FIT_MARGIN_PX = 24;
// In a small pane the margins shrink, so that the points keep this share of its length.
const MIN_FIT_FRACTION = 0.8;

export function constrainPose(space, frame, { center, zoom, azimuthDeg }) {
  const limits = space.computeLimits(frame);
  return {
    center: { x: limitToRange(center.x, limits.x), y: limitToRange(center.y, limits.y) },
    zoom: limitToRange(zoom, limits.zoom),
    azimuthDeg,
  };
}

function computeFit({ space, frame, azimuthDeg }, { fitPoints, maxZoom = DEFAULT_MAX_FIT_ZOOM }) {
  const bounds = computeBoundingRectangle(
    fitPoints.map((point) => rotatePoint(space.convertToWorld(point), -azimuthDeg)),
  );
  const marginPx = space.isGeographic ? MAP_FIT_MARGIN_PX : IMAGE_FIT_MARGIN_PX;
  const subtractMargins = (lengthPx) =>
    Math.max(lengthPx - 2 * marginPx, lengthPx * MIN_FIT_FRACTION);
  const scale = Math.min(
    subtractMargins(frame.width) / bounds.width,
    subtractMargins(frame.height - frame.top - frame.bottom) / bounds.height,
  );
  const zoom = Math.min(Math.log2(scale), maxZoom);
  return { center: rotatePoint(computeRectangleCenter(bounds), azimuthDeg), zoom };
}

/** Returns the pose that satisfies a CameraRequest, starting from `viewport`. */
export function computeRequestedPose(viewport, request) {
  const { space, frame, azimuthDeg } = viewport;
  const { center, zoom } = request.fitPoints
    ? computeFit(viewport, request)
    : { center: space.convertToWorld(request.center), zoom: request.zoom ?? viewport.zoom };
  const x = center.x + space.computeWrapOffset(center.x, viewport.center.x);
  return constrainPose(space, frame, { center: { x, y: center.y }, zoom, azimuthDeg });
}
