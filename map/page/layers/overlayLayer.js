import { computeBoundingRectangle } from '../../../geodesy/rectangles.js';
import { clipPolygonToFrame } from '../clipping.js';
import { appendElement, reconcileViews } from '../dom.js';
import { createPyramidView } from '../pyramid/pyramidView.js';
import { allocateResolutions } from '../pyramid/resolutionBudget.js';

// How many times over the overlays together cover the view.
const HIGH_OVERDRAW = 4;

function measureCoverage(screenCorners, frame) {
  const polygon = clipPolygonToFrame(screenCorners, frame, 0);
  if (polygon.length === 0) return 0;
  const { width, height } = computeBoundingRectangle(polygon);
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
      const stack = overlays.map(({ opacity }, index) => ({
        opacity,
        coverage: measureCoverage(quadrilaterals[index], viewport.frame),
      }));
      const resolutions = allocateResolutions(stack);
      const hasHighOverdraw =
        stack.reduce((sum, { coverage }) => sum + coverage, 0) > HIGH_OVERDRAW;
      reconcileViews(viewsById, overlays, createView).forEach((view, index) => {
        view.element.style.zIndex = index;
        view.render(
          { ...overlays[index], resolution: resolutions[index], hasHighOverdraw },
          quadrilaterals[index],
          viewport,
        );
      });
    },
  };
}
