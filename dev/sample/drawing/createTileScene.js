import { projectToMercator } from '../../../geodesy/mercator.js';
import { PAPER_MAP, projectPaperPixelToMercator } from '../samplePark.js';
import { CELL_GRID, createCountrysideCell } from './createCountrysideCell.js';

export const TILE_SIZE = 256;

const WORLD_SIZE_M = 2 * projectToMercator({ lat: 0, lon: 180 }).x;
const MIN_TRUE_SCALE_ZOOM = 12;
const ZOOMS_PER_MAGNIFICATION = 3;
// Villages, their labels and roads reach this far out of their cell, in cells.
const CELL_MARGIN = 0.55;

function createPaperToMercatorMatrix() {
  const { widthPx } = PAPER_MAP;
  const origin = projectPaperPixelToMercator({ imgX: 0, imgY: 0 });
  const topRight = projectPaperPixelToMercator({ imgX: widthPx, imgY: 0 });
  const [dx, dy] = [(topRight.x - origin.x) / widthPx, (topRight.y - origin.y) / widthPx];
  return new DOMMatrix([dx, dy, dy, -dx, origin.x, origin.y]);
}

export function transformPoint({ a, b, c, d, e, f }, [x, y]) {
  return [a * x + c * y + e, b * x + d * y + f];
}

function listIndexRange(positions) {
  const first = Math.floor(Math.min(...positions) - CELL_MARGIN);
  const last = Math.floor(Math.max(...positions) + CELL_MARGIN);
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function listCells(sceneToTile) {
  const { left, top, width, height } = CELL_GRID;
  const corners = [0, TILE_SIZE].flatMap((x) =>
    [0, TILE_SIZE].map((y) => transformPoint(sceneToTile.inverse(), [x, y])),
  );
  const rows = listIndexRange(corners.map(([, y]) => (y - top) / height));
  return listIndexRange(corners.map(([x]) => (x - left) / width)).flatMap((column) =>
    rows.map((row) => ({
      ...createCountrysideCell(column, row),
      cellToTile: sceneToTile.translate(left + column * width, top + row * height),
    })),
  );
}

/**
 * The geometry of one tile. Scene units are paper pixels; below MIN_TRUE_SCALE_ZOOM the landscape
 * is magnified in steps, so that every zoom shows a similar amount of detail.
 */
export function createTileScene({ z, x, y }) {
  const scale = (TILE_SIZE * 2 ** z) / WORLD_SIZE_M;
  const [originX, originY] = [x, y].map((index) => TILE_SIZE * (2 ** (z - 1) - index));
  const mercatorToTile = new DOMMatrix([scale, 0, 0, -scale, originX, originY]);
  const stepCount = Math.max(0, Math.ceil((MIN_TRUE_SCALE_ZOOM - z) / ZOOMS_PER_MAGNIFICATION));
  const sceneToTile = mercatorToTile
    .multiply(createPaperToMercatorMatrix())
    .scale(2 ** (ZOOMS_PER_MAGNIFICATION * stepCount));
  return {
    zoom: z,
    isTrueScale: stepCount === 0,
    mercatorToTile,
    sceneToTile,
    pixelSize: 1 / Math.hypot(sceneToTile.a, sceneToTile.b),
    cells: listCells(sceneToTile),
  };
}
