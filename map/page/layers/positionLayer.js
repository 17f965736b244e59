import { appendElement, moveElement } from '../dom.js';
import { computeMetersPerPixel } from '../groundScale.js';

// A smaller circle hides behind the dot, and a larger one only tints the whole view.
const ACCURACY_RADIUS_RANGE_PX = { min: 12, max: 1200 };

function getPositionAppearance({ isStale, isApproximate }) {
  if (isStale) return { state: 'stale', label: 'Your last known position' };
  if (isApproximate) return { state: 'approximate', label: 'Your approximate position' };
  return { state: 'current', label: 'Your position' };
}

function createLayerAtPosition(parent, fillElement) {
  const element = appendElement(appendElement(parent, 'div', 'layer'), 'div', 'position');
  const renderContent = fillElement(element);
  return {
    render(viewport, props) {
      element.hidden = !props.position;
      if (!props.position) return;
      const appearance = getPositionAppearance(props.position);
      element.dataset.state = appearance.state;
      moveElement(element, viewport.projectPoint(props.position));
      renderContent(appearance, viewport, props);
    },
  };
}

/** The accuracy circle and the heading cone, which belong below the pins. */
export function createPositionAreaLayer(parent) {
  return createLayerAtPosition(parent, (element) => {
    const circle = appendElement(element, 'div', 'accuracy-circle');
    const cone = appendElement(element, 'div', 'heading-cone');
    return ({ state }, viewport, { position, headingDeg }) => {
      const radiusPx = position.accuracyM / computeMetersPerPixel(position.lat, viewport.zoom);
      const { min, max } = ACCURACY_RADIUS_RANGE_PX;
      circle.hidden = !(radiusPx >= min && radiusPx <= max);
      if (!circle.hidden) circle.style.setProperty('--size', `${2 * radiusPx}px`);
      cone.hidden = headingDeg === null || state !== 'current';
      cone.style.transform = `rotate(${headingDeg - viewport.azimuthDeg}deg)`;
    };
  });
}

export function createPositionDotLayer(parent) {
  return createLayerAtPosition(parent, (element) => {
    const dot = appendElement(element, 'div', 'position-dot');
    dot.setAttribute('role', 'img');
    return ({ label }) => dot.setAttribute('aria-label', label);
  });
}
