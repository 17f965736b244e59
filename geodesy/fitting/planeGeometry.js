// Plane geometry on { x, y } points.

export function measurePlaneDistance(from, to) {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function computeCentroid(points) {
  return {
    x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
    y: points.reduce((sum, point) => sum + point.y, 0) / points.length,
  };
}

/** Returns the largest value that `measure(a, b)` takes over all pairs of `points`. */
export function measureWidestSeparation(points, measure = measurePlaneDistance) {
  let maxSeparation = 0;
  for (let firstIndex = 0; firstIndex < points.length; firstIndex += 1) {
    for (let secondIndex = 0; secondIndex < firstIndex; secondIndex += 1) {
      maxSeparation = Math.max(maxSeparation, measure(points[firstIndex], points[secondIndex]));
    }
  }
  return maxSeparation;
}

export function listEdges(vertices) {
  return vertices.map((vertex, index) => [vertex, vertices[(index + 1) % vertices.length]]);
}

/** The cross product of b − a and c − a: positive when the path turns from the x axis toward y. */
export function computeCrossProduct(a, b, c) {
  return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
}

function haveSameSign(values) {
  return values.every((value) => value > 0) || values.every((value) => value < 0);
}

export function isConvexQuadrilateral(vertices) {
  return haveSameSign(
    listEdges(vertices).map(([a, b], index) =>
      computeCrossProduct(a, b, vertices[(index + 2) % 4]),
    ),
  );
}

export function isInsideConvexPolygon(point, vertices) {
  return haveSameSign(listEdges(vertices).map(([a, b]) => computeCrossProduct(a, b, point)));
}

function findNearestSegmentPoint(point, [a, b]) {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const projection = ((point.x - a.x) * dx + (point.y - a.y) * dy) / (dx * dx + dy * dy || 1);
  const fraction = Math.min(1, Math.max(0, projection));
  return { x: a.x + fraction * dx, y: a.y + fraction * dy };
}

export function findNearestOutlinePoint(point, vertices) {
  return listEdges(vertices)
    .map((edge) => findNearestSegmentPoint(point, edge))
    .sort((a, b) => measurePlaneDistance(a, point) - measurePlaneDistance(b, point))[0];
}
