/** @typedef {{ x: number, y: number, width: number, height: number }} Rectangle */

/** Returns the corners clockwise from the top left, where y points down. */
export function listRectangleCorners({ x = 0, y = 0, width, height }) {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

/** @returns {Rectangle | null} Null when the rectangles do not overlap. */
export function intersectRectangles(a, b) {
  const [x, y] = [Math.max(a.x, b.x), Math.max(a.y, b.y)];
  const width = Math.min(a.x + a.width, b.x + b.width) - x;
  const height = Math.min(a.y + a.height, b.y + b.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

/** @returns {Rectangle} The smallest axis-aligned rectangle that contains all `points`. */
export function computeBoundingRectangle(points) {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function computeRectangleCenter({ x, y, width, height }) {
  return { x: x + width / 2, y: y + height / 2 };
}
