import { measurePlaneDistance } from '../../../geodesy/fitting/planeGeometry.js';
import { getScreenPoint, TAP_SLOP_PX } from './pointerEvents.js';

/**
 * Makes `element` draggable while `getDragOrigin` returns its screen point. The marker keeps its
 * offset from the finger, so it does not jump when it is grabbed off centre.
 */
export function attachMarkerDrag(element, { getDragOrigin, onDrag }) {
  let drag = null;

  element.addEventListener('pointerdown', (event) => {
    const origin = getDragOrigin();
    if (!origin || !event.isPrimary) return;
    event.stopPropagation();
    element.setPointerCapture(event.pointerId);
    drag = { pointerId: event.pointerId, origin, pressPoint: getScreenPoint(event) };
  });

  element.addEventListener('pointermove', (event) => {
    if (event.pointerId !== drag?.pointerId) return;
    const { origin, pressPoint } = drag;
    const { x, y } = getScreenPoint(event);
    if (!drag.screenPoint && measurePlaneDistance(pressPoint, { x, y }) < TAP_SLOP_PX) return;
    drag.screenPoint = { x: origin.x + x - pressPoint.x, y: origin.y + y - pressPoint.y };
    onDrag(drag.screenPoint, { isFinal: false });
  });

  element.addEventListener('lostpointercapture', (event) => {
    if (event.pointerId !== drag?.pointerId) return;
    if (drag.screenPoint) onDrag(drag.screenPoint, { isFinal: true });
    drag = null;
  });
}
