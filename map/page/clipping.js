// Shapes are clipped before they reach the browser, whose geometry is single precision.
import { bounds, LineUtil, point, PolyUtil } from 'leaflet';

function createClipBounds({ width, height }, marginPx) {
  return bounds([-marginPx, -marginPx], [width + marginPx, height + marginPx]);
}

export function clipPolygonToFrame(screenPoints, frame, marginPx) {
  const points = screenPoints.map(({ x, y }) => point(x, y));
  return PolyUtil.clipPolygon(points, createClipBounds(frame, marginPx), false);
}

/** Returns the visible runs of a polyline, each a list of points. */
export function clipPolylineToFrame(screenPoints, frame, marginPx) {
  const clipBounds = createClipBounds(frame, marginPx);
  const points = screenPoints.map(({ x, y }) => point(x, y));
  const runs = [];
  for (let index = 1; index < points.length; index += 1) {
    const segment = LineUtil.clipSegment(
      points[index - 1],
      points[index],
      clipBounds,
      false,
      false,
    );
    if (!segment) continue;
    if (runs.at(-1)?.at(-1).equals(segment[0])) runs.at(-1).push(segment[1]);
    else runs.push(segment);
  }
  return runs;
}
