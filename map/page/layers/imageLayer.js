import { mapColors } from '../../../ui/theme.js';
import { appendElement } from '../dom.js';
import { listRectangleCorners } from '../planeGeometry.js';
import { createPyramidView } from '../pyramid/pyramidView.js';

/** The content of image mode. Transparent pixels show paper, so that dark line work is visible. */
export function createImageLayer(parent, context) {
  const view = createPyramidView(appendElement(parent, 'div', 'layer'), context);

  return {
    render(viewport, { image }) {
      const corners = listRectangleCorners({ width: image.widthPx, height: image.heightPx });
      const screenCorners = viewport.projectShape(corners.map(viewport.space.convertFromWorld));
      const source = { ...image, opacity: 1, backgroundColor: mapColors.paper };
      view.render(source, screenCorners, viewport);
    },
  };
}
