import { getLevelSize, getOverviewLevel, TILE_SIZE_PX } from '../../../formats/pyramid.js';

/**
 * @typedef {object} TileWindow A tile-aligned rectangle of one level, in that level's pixels. From
 *   the overview level up, it is the whole image.
 * @property {number} level
 * @property {number} x
 * @property {number} y
 * @property {number} width
 * @property {number} height
 */

// Half of what an iOS canvas can hold. Only a steep perspective or a tablet reaches it.
const MAX_WINDOW_PIXEL_COUNT = 8_400_000;
const MAX_LEVEL_ABOVE_OVERVIEW = 6;

function alignToTiles(start, end, length) {
  const alignedStart = Math.max(0, Math.floor(start / TILE_SIZE_PX) * TILE_SIZE_PX);
  const alignedEnd = Math.min(length, Math.ceil(end / TILE_SIZE_PX) * TILE_SIZE_PX);
  return [alignedStart, Math.max(1, alignedEnd - alignedStart)];
}

function computeWindowAtLevel(imageSize, level, { min, max }) {
  const { widthPx, heightPx } = getLevelSize(imageSize, level);
  if (level >= getOverviewLevel(imageSize)) {
    return { level, x: 0, y: 0, width: widthPx, height: heightPx };
  }
  const scaleX = widthPx / imageSize.widthPx;
  const scaleY = heightPx / imageSize.heightPx;
  const [x, width] = alignToTiles(min.x * scaleX, max.x * scaleX, widthPx);
  const [y, height] = alignToTiles(min.y * scaleY, max.y * scaleY, heightPx);
  return { level, x, y, width, height };
}

/** Returns the window that covers `visibleBounds` (image pixels) at `level`, or a coarser one. */
export function computeTileWindow(imageSize, level, visibleBounds) {
  const maxLevel = getOverviewLevel(imageSize) + MAX_LEVEL_ABOVE_OVERVIEW;
  const tileWindow = computeWindowAtLevel(imageSize, Math.min(level, maxLevel), visibleBounds);
  return tileWindow.width * tileWindow.height <= MAX_WINDOW_PIXEL_COUNT
    ? tileWindow
    : computeTileWindow(imageSize, level + 1, visibleBounds);
}

export function containsRectangle(outer, inner) {
  return (
    outer.x <= inner.x &&
    outer.y <= inner.y &&
    outer.x + outer.width >= inner.x + inner.width &&
    outer.y + outer.height >= inner.y + inner.height
  );
}

/** Converts a rectangle between levels. A level's size is rounded up, so the ratio is not 2^n. */
export function convertRectangle(imageSize, { level, x, y, width, height }, targetLevel) {
  const sourceSize = getLevelSize(imageSize, level);
  const targetSize = getLevelSize(imageSize, targetLevel);
  const scaleX = targetSize.widthPx / sourceSize.widthPx;
  const scaleY = targetSize.heightPx / sourceSize.heightPx;
  return { x: x * scaleX, y: y * scaleY, width: width * scaleX, height: height * scaleY };
}

/** Lists the tiles of a window, from its middle outwards. */
export function listWindowTiles(imageSize, { level, x, y, width, height }) {
  if (level >= getOverviewLevel(imageSize)) return [];
  const tiles = [];
  for (let top = y; top < y + height; top += TILE_SIZE_PX) {
    for (let left = x; left < x + width; left += TILE_SIZE_PX) {
      tiles.push({ level, column: left / TILE_SIZE_PX, row: top / TILE_SIZE_PX });
    }
  }
  const measureOffset = ({ column, row }) =>
    Math.hypot(
      (column + 0.5) * TILE_SIZE_PX - x - width / 2,
      (row + 0.5) * TILE_SIZE_PX - y - height / 2,
    );
  return tiles.sort((first, second) => measureOffset(first) - measureOffset(second));
}
