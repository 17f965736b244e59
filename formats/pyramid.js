// Geometry and file names of an overlay's tile pyramid. Level 0 is the full-size image and each
// further level halves it. The coarsest level, the overview, is one file; the others are tiles.

/** @typedef {{ widthPx: number, heightPx: number }} ImageSize */

const TILE_SIZE_PX = 512;
const MAX_OVERVIEW_SIDE_PX = 1024;

/** @returns {ImageSize} */
export function getLevelSize({ widthPx, heightPx }, level) {
  return { widthPx: Math.ceil(widthPx / 2 ** level), heightPx: Math.ceil(heightPx / 2 ** level) };
}

/** Returns the first level whose long side is at most MAX_OVERVIEW_SIDE_PX. */
export function getOverviewLevel({ widthPx, heightPx }) {
  return Math.max(0, Math.ceil(Math.log2(Math.max(widthPx, heightPx) / MAX_OVERVIEW_SIDE_PX)));
}

function getTileGrid(size, level) {
  const { widthPx, heightPx } = getLevelSize(size, level);
  return {
    columnCount: Math.ceil(widthPx / TILE_SIZE_PX),
    rowCount: Math.ceil(heightPx / TILE_SIZE_PX),
  };
}

/**
 * @returns {import('../drivers/driverTypes.js').PixelRegion} In the pixels of `level`. Tiles in the
 *   last column and row are smaller than TILE_SIZE_PX.
 */
export function getTileRegion(size, level, column, row) {
  const { widthPx, heightPx } = getLevelSize(size, level);
  const x = column * TILE_SIZE_PX;
  const y = row * TILE_SIZE_PX;
  return {
    x,
    y,
    widthPx: Math.min(TILE_SIZE_PX, widthPx - x),
    heightPx: Math.min(TILE_SIZE_PX, heightPx - y),
  };
}

export function getOverviewFileName(extension) {
  return `overview.${extension}`;
}

function getTileFileName(level, column, row, extension) {
  return `${level}_${column}_${row}.${extension}`;
}

/** Returns the file name and region of each tile of `level`, row by row. */
export function listTiles(size, level, extension) {
  const { columnCount, rowCount } = getTileGrid(size, level);
  return Array.from({ length: columnCount * rowCount }, (_, index) => {
    const column = index % columnCount;
    const row = Math.floor(index / columnCount);
    return {
      fileName: getTileFileName(level, column, row, extension),
      region: getTileRegion(size, level, column, row),
    };
  });
}
