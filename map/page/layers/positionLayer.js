import { appendElement, moveElement } from '../dom.js';
import { computeMetersPerPixel } from '../groundScale.js';

// A smaller circle hides behind the dot, and a larger one only tints the whole view.
const ACCURACY_RADIUS_RANGE_PX = { min: 12, max: 1200 };

function getPositionLook({ isStale, isApproximate }) {
  if (isStale) return { state: 'stale', label: 'Your last known position' };
  if (isApproximate) return { state: 'approximate', label: 'Your approximate position' };
  return { state: 'current', label: 'Your position' };
}

export function createPositionLayer(parent) {
  const element = appendElement(appendElement(parent, 'div', 'layer'), 'div', 'position');
  const circle = appendElement(element, 'div', 'accuracy-circle');
  const cone = appendElement(element, 'div', 'heading-cone');
  const dot = appendElement(element, 'div', 'position-dot');
  dot.setAttribute('role', 'img');

  return {
    render(viewport, { position, headingDeg }) {
      element.hidden = !position;
      if (!position) return;
      const { state, label } = getPositionLook(position);
      element.dataset.state = state;
      dot.ariaLabel = label;
      moveElement(element, viewport.projectPoint(position));

      const radiusPx = position.accuracyM / computeMetersPerPixel(position.lat, viewport.zoom);
      const { min, max } = ACCURACY_RADIUS_RANGE_PX;
      circle.hidden = !(radiusPx >= min && radiusPx <= max);
      if (!circle.hidden) circle.style.setProperty('--size', `${2 * radiusPx}px`);

      cone.hidden = headingDeg === null || state !== 'current';
      cone.style.transform = `rotate(${headingDeg - viewport.bearingDeg}deg)`;
    },
  };
}
