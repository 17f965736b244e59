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
