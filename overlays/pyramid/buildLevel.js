import {
  getLevelSize,
  getOverviewFileName,
  getOverviewLevel,
  listTiles,
} from '../../formats/pyramid.js';
import { createCheckpoint, throwIfCancelled } from '../../formats/taskControl.js';
import { withImage } from '../services/imageDecoding.js';
import { getPyramidFiles } from './pyramidFiles.js';

const THUMBNAIL_SIZE = { widthPx: 256, heightPx: 256 };

// The decoder downsamples as it reads, so a coarse level never costs the full image's memory.
async function decodeLevel({ fileStore, imageProcessor }, overlay, level) {
  const size = getLevelSize(overlay, level);
  const image = await imageProcessor.decodeImage(fileStore.getDocumentUri(overlay.filePath), {
    maxSidePx: Math.max(size.widthPx, size.heightPx),
  });
  if (image.widthPx === size.widthPx && image.heightPx === size.heightPx) return image;
  return withImage(image, () => image.resize(size));
}

function getCentralSquare({ widthPx, heightPx }) {
  const sidePx = Math.min(widthPx, heightPx);
  return {
    x: Math.floor((widthPx - sidePx) / 2),
    y: Math.floor((heightPx - sidePx) / 2),
    widthPx: sidePx,
    heightPx: sidePx,
  };
}

async function saveOverview(image, { encoding, getUri, thumbnailUri }) {
  await image.save(getUri(getOverviewFileName(encoding.extension)), encoding);
  await withImage(image.crop(getCentralSquare(image)), (square) =>
    withImage(square.resize(THUMBNAIL_SIZE), (thumbnail) => thumbnail.save(thumbnailUri, encoding)),
  );
}

// Tiles are written in order, so after an interruption only the last existing one can be truncated.
async function listRemainingTiles(fileStore, overlay, level, { directoryUri, encoding }) {
  const entries = await fileStore.listDirectory(directoryUri);
  const existingNames = new Set(entries.map((entry) => entry.name));
  const tiles = listTiles(overlay, level, encoding.extension);
  const firstMissingIndex = tiles.findIndex((tile) => !existingNames.has(tile.fileName));
  const existingCount = firstMissingIndex === -1 ? tiles.length : firstMissingIndex;
  return tiles.slice(Math.max(0, existingCount - 1));
}

/** Writes one level of an overlay's pyramid, and continues a level that was interrupted. */
export async function buildLevel(drivers, overlay, level, signal) {
  throwIfCancelled(signal);
  const files = getPyramidFiles(drivers.fileStore, overlay);
  await withImage(decodeLevel(drivers, overlay, level), async (image) => {
    if (level === getOverviewLevel(overlay)) {
      await saveOverview(image, files);
      return;
    }
    const awaitCheckpoint = createCheckpoint(signal);
    const tiles = await listRemainingTiles(drivers.fileStore, overlay, level, files);
    for (const { fileName, region } of tiles) {
      await awaitCheckpoint();
      await withImage(image.crop(region), (tile) =>
        tile.save(files.getUri(fileName), files.encoding),
      );
    }
  });
  await drivers.fileStore.writeFile(files.getMarkerUri(level), '');
}
