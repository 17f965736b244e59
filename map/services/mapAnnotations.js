// The markers and lines of the Map tab, as map/mapViewTypes.js defines them.

function createLine(kind, points, isClosed = false) {
  return { id: kind, kind, points: points.map(({ lat, lon }) => ({ lat, lon })), isClosed };
}

export function listMarkers({ ruler, spot }) {
  const vertices = (ruler?.points ?? []).map((point, index) => ({
    id: String(index),
    kind: 'vertex',
    point,
    label: String(index + 1),
    isDraggable: true,
  }));
  if (!spot) return vertices;
  return [...vertices, { id: 'spot', kind: 'temporary', point: { lat: spot.lat, lon: spot.lon } }];
}

/** `selectedPoint` is measured from `position`, or to `referenceWaypoint` when there is none. */
export function listLines({ ruler, position, selectedPoint, referenceWaypoint, navigationTarget }) {
  const lines = [];
  if (position && navigationTarget) {
    lines.push(createLine('navigation', [position, navigationTarget]));
  }
  const measureEnd = position ?? referenceWaypoint;
  if (ruler) {
    lines.push(createLine('ruler', ruler.points, ruler.isClosed));
  } else if (selectedPoint && measureEnd && selectedPoint !== navigationTarget) {
    lines.push(createLine('measure', [measureEnd, selectedPoint]));
  }
  return lines;
}
