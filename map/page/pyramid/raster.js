import { loadImage } from './imageLoading.js';
import { createPainter } from './painter.js';
import { containsRectangle, listPlanTiles } from './rasterPlan.js';

const MAX_CONCURRENT_LOAD_COUNT = 3;

// A closure over `previous` inside createRaster would keep every earlier raster alive.
function listInheritedFileNames(tiles, previous) {
  return tiles
    .filter(({ fileName }) => previous.drawnFileNames.has(fileName))
    .filter(({ rasterBounds }) => containsRectangle(previous.plan.rectangle, rasterBounds))
    .map(({ fileName }) => fileName);
}

/**
 * Fills `canvas` with what a RasterPlan describes. The previous raster and the overview stand in
 * until each tile replaces them, so nothing coarser remains behind transparent pixels.
 */
export function createRaster({ canvas, source, overview, plan, previous, waitForDrawSlot }) {
  const { directoryUri } = source.image;
  const painter = createPainter(canvas, source, plan);
  const tiles = listPlanTiles(source, source.image, plan);

  const isShifted = previous?.plan.basis === plan.basis;
  const drawnFileNames = new Set(isShifted ? listInheritedFileNames(tiles, previous) : []);
  const queuedTiles = tiles.filter((tile) => !drawnFileNames.has(tile.fileName));
  let isCancelled = false;

  if (isShifted || (previous && tiles.length > 0)) painter.drawOverviewAround(overview, previous);
  else painter.drawOverview(overview);

  async function drawQueuedTiles() {
    while (queuedTiles.length > 0 && !isCancelled) {
      const tile = queuedTiles.shift();
      const image = await loadImage(`${directoryUri}/${tile.fileName}`);
      if (!isCancelled) await waitForDrawSlot();
      if (!image || isCancelled) continue;
      // Unlike an image element's, a bitmap's decoded pixels can be freed at once.
      const bitmap = await createImageBitmap(image);
      if (!isCancelled) painter.drawTile(bitmap, tile.region);
      bitmap.close();
      drawnFileNames.add(tile.fileName);
    }
  }

  return {
    canvas,
    plan,
    drawnFileNames,
    completion: Promise.all(Array.from({ length: MAX_CONCURRENT_LOAD_COUNT }, drawQueuedTiles)),
    cancel() {
      isCancelled = true;
    },
  };
}
