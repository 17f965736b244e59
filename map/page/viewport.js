import {
  computeBoundingRectangle,
  computeRectangleCenter,
  listRectangleCorners,
} from '../../geodesy/rectangles.js';
import { rotatePoint } from './planeGeometry.js';

/**
 * @typedef {{ center: { x: number, y: number }, zoom: number, azimuthDeg: number }} Pose
 *   `center` is the world point that is drawn at the frame's focus.
 * @typedef {{ width: number, height: number, top: number, bottom: number, focus: object }} Frame
 *   The view in CSS pixels. `focus` is the centre of the area between the paddings.
 */

// Padding beyond this share of the height is reduced, so that there is always room to fit into.
const MAX_PADDING_FRACTION = 0.8;

/** @returns {Frame} */
export function createFrame({ width, height }, { top = 0, bottom = 0 }) {
  const factor = Math.min(1, (height * MAX_PADDING_FRACTION) / (top + bottom || 1));
  const focus = { x: width / 2, y: (height + (top - bottom) * factor) / 2 };
  return { width, height, top: top * factor, bottom: bottom * factor, focus };
}

/** Returns the pose that draws `worldPoint` at `screenPoint`. */
export function computeAnchoredPose(frame, { worldPoint, screenPoint, zoom, azimuthDeg }) {
  const screenOffset = { x: screenPoint.x - frame.focus.x, y: screenPoint.y - frame.focus.y };
  const { x, y } = rotatePoint(screenOffset, azimuthDeg);
  const center = { x: worldPoint.x - x / 2 ** zoom, y: worldPoint.y - y / 2 ** zoom };
  return { center, zoom, azimuthDeg };
}

/** The unrounded projection between points and the screen, which every layer and gesture uses. */
export function createViewport(space, frame, pose) {
  const { center, zoom, azimuthDeg } = pose;
  const scale = 2 ** zoom;

  function projectWorldPoint({ x, y }) {
    const offset = { x: (x - center.x) * scale, y: (y - center.y) * scale };
    const screenOffset = rotatePoint(offset, -azimuthDeg);
    return { x: frame.focus.x + screenOffset.x, y: frame.focus.y + screenOffset.y };
  }

  function unprojectToWorld({ x, y }) {
    const offset = rotatePoint({ x: x - frame.focus.x, y: y - frame.focus.y }, azimuthDeg);
    return { x: center.x + offset.x / scale, y: center.y + offset.y / scale };
  }

  /** Keeps the points of one shape together, in the copy of the world nearest to the view. */
  function projectShape(points) {
    const worldPoints = points.map(space.convertToWorld);
    const shapeCenter = computeRectangleCenter(computeBoundingRectangle(worldPoints));
    const offsetX = space.computeWrapOffset(shapeCenter.x, center.x);
    return worldPoints.map(({ x, y }) => projectWorldPoint({ x: x + offsetX, y }));
  }

  const unprojectPoint = (screenPoint) => space.convertFromWorld(unprojectToWorld(screenPoint));

  return {
    ...pose,
    space,
    frame,
    projectShape,
    projectPoint: (point) => projectShape([point])[0],
    unprojectToWorld,
    unprojectPoint,

    /** The axis-aligned world rectangle that holds the view and `marginPx` around it. */
    measureWorldBounds(marginPx = 0) {
      const size = { width: frame.width + 2 * marginPx, height: frame.height + 2 * marginPx };
      const corners = listRectangleCorners({ x: -marginPx, y: -marginPx, ...size });
      return computeBoundingRectangle(corners.map(unprojectToWorld));
    },

    /** @returns {import('../mapViewTypes.js').MapCamera} */
    describeCamera: () => ({
      center: space.convertFromWorld(center),
      zoom,
      azimuthDeg,
      viewportCorners: listRectangleCorners(frame).map(unprojectPoint),
    }),
  };
}
