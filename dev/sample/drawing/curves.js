const POINTS_PER_SEGMENT = 10;

/** Parses 'x,y x,y' into `[x, y]` pairs. */
export function parsePoints(text) {
  return text
    .trim()
    .split(/\s+/)
    .map((pair) => pair.split(',').map(Number));
}

function interpolateCatmullRom([before, start, end, after], t) {
  const cubic = 3 * (start - end) + after - before;
  const quadratic = 2 * before - 5 * start + 4 * end - after;
  return start + 0.5 * t * (end - before + t * (quadratic + t * cubic));
}

/** A dense polyline through `points`. */
export function smoothCurve(points, isClosed = false) {
  const count = points.length;
  const getPoint = (index) =>
    points[isClosed ? (index + count) % count : Math.max(0, Math.min(count - 1, index))];
  const segmentCount = isClosed ? count : count - 1;
  return Array.from({ length: segmentCount * POINTS_PER_SEGMENT + 1 }, (_, sampleIndex) => {
    const index = Math.floor(sampleIndex / POINTS_PER_SEGMENT);
    const neighbours = [-1, 0, 1, 2].map((offset) => getPoint(index + offset));
    const t = sampleIndex / POINTS_PER_SEGMENT - index;
    return [0, 1].map((axis) =>
      interpolateCatmullRom(
        neighbours.map((point) => point[axis]),
        t,
      ),
    );
  });
}

/** An irregular closed curve around `[x, y]`. */
export function createBlob([x, y], radius, nextRandom) {
  const vertexCount = 13;
  const stretch = nextRandom(0.7, 1.35);
  const points = Array.from({ length: vertexCount }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / vertexCount;
    const length = radius * nextRandom(0.65, 1.15);
    return [x + length * stretch * Math.cos(angleRad), y + (length / stretch) * Math.sin(angleRad)];
  });
  return smoothCurve(points, true);
}

export function createPath(polylines) {
  const path = new Path2D();
  for (const [[startX, startY], ...points] of polylines) {
    path.moveTo(startX, startY);
    points.forEach(([x, y]) => path.lineTo(x, y));
  }
  return path;
}

export function fillPath(context, path, fillStyle) {
  context.fillStyle = fillStyle;
  context.fill(path);
}

export function strokePath(context, path, strokeStyle, lineWidth, dashPattern = []) {
  Object.assign(context, { strokeStyle, lineWidth, lineCap: 'round', lineJoin: 'round' });
  context.setLineDash(dashPattern);
  context.stroke(path);
  context.setLineDash([]);
}
