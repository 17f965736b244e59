import { listRectangleCorners } from '../../../geodesy/rectangles.js';
import { clipPolygonToFrame, clipPolylineToFrame } from '../clipping.js';
import { appendSvgElement, reconcileViews } from '../dom.js';
import { traceGreatCirclePath } from '../greatCirclePath.js';

const CLIP_MARGIN_PX = 16;

function formatPath(runs) {
  return runs
    .filter((run) => run.length > 0)
    .map((run) => `M${run.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`)
    .join('');
}

// The fill rule is even-odd, so adding the frame's outline fills the outside of a crop.
function listFillRings({ kind, isClosed }, screenPoints, frame) {
  if (kind !== 'crop' && !isClosed) return [];
  const ring = clipPolygonToFrame(screenPoints, frame, 0);
  return kind === 'crop' ? [ring, listRectangleCorners(frame)] : [ring];
}

export function createLineLayer(parent) {
  const svg = appendSvgElement(parent, 'svg', 'layer lines');
  svg.ariaHidden = 'true';
  const viewsById = new Map();

  function createView({ id }) {
    const element = appendSvgElement(svg, 'g', '');
    element.dataset.lineId = id;
    const [fill, casing, stroke] = ['fill', 'casing', 'stroke'].map((name) =>
      appendSvgElement(element, 'path', name),
    );
    return { element, fill, casing, stroke };
  }

  function renderLine(view, line, viewport) {
    if (view.line !== line) {
      const isClosed = line.isClosed || line.kind === 'crop';
      const points = isClosed ? [...line.points, line.points[0]] : line.points;
      view.path = viewport.space.isGeographic ? traceGreatCirclePath(points) : points;
      view.line = line;
      view.element.setAttribute('class', line.kind);
    }
    const screenPoints = viewport.projectShape(view.path);
    const outline = formatPath(clipPolylineToFrame(screenPoints, viewport.frame, CLIP_MARGIN_PX));
    view.casing.setAttribute('d', outline);
    view.stroke.setAttribute('d', outline);
    view.fill.setAttribute('d', formatPath(listFillRings(line, screenPoints, viewport.frame)));
  }

  return {
    render(viewport, props) {
      const lines = props.lines.filter((line) => line.points.length > 1);
      reconcileViews(viewsById, lines, createView).forEach((view, index) =>
        renderLine(view, lines[index], viewport),
      );
    },
  };
}
