import { appendElement, reconcileViews } from '../dom.js';
import { createPyramidView } from '../pyramid/pyramidView.js';

export function createOverlayLayer(parent, context) {
  const container = appendElement(parent, 'div', 'layer');
  const viewsById = new Map();

  function createView({ id }) {
    const view = createPyramidView(container, context);
    view.element.dataset.overlayId = id;
    return view;
  }

  return {
    render(viewport, { overlays }) {
      reconcileViews(viewsById, overlays, createView).forEach((view, index) => {
        view.element.style.zIndex = index;
        view.render(overlays[index], viewport.projectShape(overlays[index].corners), viewport);
      });
    },
  };
}
