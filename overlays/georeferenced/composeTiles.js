import { createByteSource } from '../../formats/byteSource.js';
import { detectImageType, isOpaqueImage } from '../../formats/imageType.js';
import { RECORD_LIMITS } from '../../formats/records.js';
import { PageError } from '../pdf/rendererConnection.js';
import { receiveImage } from '../pdf/receiveImage.js';
import { JPEG_ENCODING, PNG_ENCODING } from '../services/imageEncoding.js';
import { createUnreadableImageError } from '../services/unreadableImageError.js';

// The largest canvas that every supported iOS version can allocate.
const MAX_CANVAS_AREA_PX = 4096 * 4096;
const MIN_FULL_COVERAGE = 0.999;

/**
 * Returns the size of the composed image: the resolution of its finest tile, within the limits.
 * @param {Array<{ widthPx: number, heightPx: number, region: object }>} tiles
 */
export function computeComposedSize(tiles) {
  const fullWidthPx = Math.max(...tiles.map(({ widthPx, region }) => widthPx / region.width));
  const fullHeightPx = Math.max(...tiles.map(({ heightPx, region }) => heightPx / region.height));
  const scale = Math.min(
    1,
    RECORD_LIMITS.imageSidePx / Math.max(fullWidthPx, fullHeightPx),
    Math.sqrt(MAX_CANVAS_AREA_PX / (fullWidthPx * fullHeightPx)),
  );
  const round = scale < 1 ? Math.floor : Math.round;
  return { widthPx: round(fullWidthPx * scale), heightPx: round(fullHeightPx * scale), scale };
}

async function sendTile(session, { readBytes, region }) {
  const bytes = await readBytes();
  await session.sendInput(createByteSource(bytes));
  try {
    const size = await session.callMethod('addTile', { region });
    return { ...size, region, isOpaque: isOpaqueImage(bytes) };
  } catch (error) {
    throw error instanceof PageError
      ? createUnreadableImageError(detectImageType(bytes), error)
      : error;
  }
}

function selectEncoding(tiles) {
  const coverage = tiles.reduce((sum, { region }) => sum + region.width * region.height, 0);
  const isOpaque = coverage >= MIN_FULL_COVERAGE && tiles.every((tile) => tile.isOpaque);
  return isOpaque ? JPEG_ENCODING : PNG_ENCODING;
}

/**
 * Draws the tiles of a KMZ overlay into one temporary image, on the renderer page's canvas because
 * the image processor cannot combine images.
 * @returns {Promise<import('../services/importWorkspace.js').EncodedImage & { warning?: string }>}
 */
export function composeTiles({ fileStore, pdfRenderer }, workspace, tiles, taskOptions) {
  return pdfRenderer.withSession(async (session) => {
    session.cancelOn(taskOptions.signal);
    const sentTiles = [];
    for (const tile of tiles) {
      sentTiles.push(await sendTile(session, tile));
      taskOptions.onProgress?.(sentTiles.length / (tiles.length + 1));
    }
    const { scale, ...size } = computeComposedSize(sentTiles);
    const encoding = selectEncoding(sentTiles);
    const output = await session.callMethod('composeTiles', { size, encoding });
    const image = await receiveImage({ fileStore, workspace, session }, output, encoding);
    const percent = Math.round(scale * 100);
    const warning = `The map was reduced to ${percent}% of its size. For full detail, export it as several smaller maps.`;
    return percent < 100 ? { ...image, warning } : image;
  });
}
