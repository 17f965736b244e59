import { listRectangleCorners } from '../../../geodesy/rectangles.js';
import { clipPolygonToFrame } from '../clipping.js';
import { appendElement, appendSvgElement } from '../dom.js';
import { createPyramidView } from '../pyramid/pyramidView.js';

/** The content of image mode. Transparent pixels show paper, so that dark line work is visible. */
export function createImageLayer(parent, context) {
  const paper = appendSvgElement(appendSvgElement(parent, 'svg', 'layer paper'), 'polygon', '');
  const view = createPyramidView(appendElement(parent, 'div', 'layer'), context);

  function renderPaper(viewport, outline) {
    const points = clipPolygonToFrame(outline, viewport.frame, 0);
    paper.setAttribute('points', points.map(({ x, y }) => `${x},${y}`).join(' '));
  }

  return {
    render(viewport, { image }) {
      const corners = listRectangleCorners({ width: image.widthPx, height: image.heightPx });
      const screenCorners = viewport.projectShape(corners.map(viewport.space.convertFromWorld));
      const outline = image.cropPolygon ? viewport.projectShape(image.cropPolygon) : screenCorners;
      renderPaper(viewport, image.image?.extension === 'png' ? outline : []);
      view.render({ ...image, opacity: 1 }, screenCorners, viewport);
    },
  };
}
