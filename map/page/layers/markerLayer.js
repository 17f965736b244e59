import { emitEvent } from '../appChannel.js';
import { appendElement, moveElement, reconcileViews } from '../dom.js';
import { attachMarkerDrag } from '../gestures/markerDrag.js';
import { addPressListener } from '../gestures/pointerEvents.js';

const KIND_NAMES = {
  temporary: 'Selected spot',
  controlPoint: 'Point',
  vertex: 'Ruler point',
  handle: 'Corner',
};

// A dropped marker ignores its prop this long, while the app echoes earlier points of the drag.
const DROP_HOLD_MS = 400;

function updateMarkerElement({ element, symbol }, marker) {
  const { kind, label = '', accessibilityLabel } = marker;
  element.className = `marker ${kind}`;
  element.classList.toggle('warning', Boolean(marker.isWarning));
  element.classList.toggle('selected', Boolean(marker.isSelected));
  element.ariaLabel = accessibilityLabel ?? `${KIND_NAMES[kind]} ${label}`.trim();
  symbol.textContent = kind === 'controlPoint' || kind === 'vertex' ? label : '';
}

export function createMarkerLayer(parent, { camera, requestRender }) {
  const container = appendElement(parent, 'div', 'layer');
  const viewsById = new Map();

  function handleDrag(view, screenPoint, details) {
    view.draggedPoint = camera.getViewport().unprojectPoint(screenPoint);
    emitEvent('onMarkerDrag', view.marker.id, view.draggedPoint, details);
    clearTimeout(view.dropTimeoutId);
    if (details.isFinal) {
      view.dropTimeoutId = setTimeout(() => {
        view.draggedPoint = null;
        requestRender();
      }, DROP_HOLD_MS);
    }
    requestRender();
  }

  function createView({ id }) {
    const element = appendElement(container, 'button', 'marker');
    element.dataset.markerId = id;
    const view = { element, symbol: appendElement(element, 'span', 'symbol') };
    addPressListener(element, () => {
      if (!view.draggedPoint) emitEvent('onMarkerPress', id);
    });
    attachMarkerDrag(element, {
      getDragOrigin: () =>
        view.marker.isDraggable && camera.getViewport().projectPoint(view.marker.point),
      onDrag: (screenPoint, details) => handleDrag(view, screenPoint, details),
    });
    return view;
  }

  return {
    render(viewport, { markers, isMarkerPressEnabled }) {
      reconcileViews(viewsById, markers, createView).forEach((view, index) => {
        const marker = markers[index];
        if (view.marker !== marker) updateMarkerElement(view, marker);
        view.marker = marker;
        view.element.classList.toggle('passive', !marker.isDraggable && !isMarkerPressEnabled);
        moveElement(view.element, viewport.projectPoint(view.draggedPoint ?? marker.point));
      });
    },
  };
}
