import { measurePlaneDistance } from '../../../geodesy/fitting/planeGeometry.js';

/** A finger that moves less than this is tapping. */
export const TAP_SLOP_PX = 8;
// Wider, because browsers move a touch's click towards the middle of its target.
const MAX_PRESS_PX = 24;

// The map fills the page, so client coordinates are screen points.
export function getScreenPoint(event) {
  return { x: event.clientX, y: event.clientY };
}

/** Like a click listener, but ignores the click that ends a drag which began on `element`. */
export function addPressListener(element, onPress) {
  let pressPoint = null;
  element.addEventListener('pointerdown', (event) => {
    pressPoint = getScreenPoint(event);
  });
  element.addEventListener('click', (event) => {
    event.preventDefault();
    const isDrag =
      pressPoint && measurePlaneDistance(pressPoint, getScreenPoint(event)) > MAX_PRESS_PX;
    pressPoint = null;
    if (!isDrag) onPress();
  });
}
