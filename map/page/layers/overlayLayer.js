import { clipPolygonToFrame } from '../clipping.js';
import { appendElement, reconcileViews } from '../dom.js';
import { measureBounds } from '../planeGeometry.js';
import { createPyramidView } from '../pyramid/pyramidView.js';

// Overlays that together cover the view more often than this share its memory at a lower resolution.
const MAX_FULL_RESOLUTION_COVERAGE = 10;

function measureCoverage(screenCorners, frame) {
  const polygon = clipPolygonToFrame(screenCorners, frame, 0);
  if (polygon.length === 0) return 0;
  const { width, height } = measureBounds(polygon);
  return (width * height) / (frame.width * frame.height);
}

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
      const quadrilaterals = overlays.map((overlay) => viewport.projectShape(overlay.corners));
      const coverage = quadrilaterals.reduce(
        (sum, each) => sum + measureCoverage(each, viewport.frame),
        0,
      );
      const resolution = Math.min(1, Math.sqrt(MAX_FULL_RESOLUTION_COVERAGE / coverage));
      reconcileViews(viewsById, overlays, createView).forEach((view, index) => {
        view.element.style.zIndex = index;
        view.render({ ...overlays[index], resolution }, quadrilaterals[index], viewport);
      });
    },
  };
}
