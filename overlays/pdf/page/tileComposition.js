import { withCanvas } from './canvas.js';
import { setOutput, takeInput } from './transferBuffers.js';

const tiles = [];

/**
 * Keeps the input as one tile, still encoded, so that only one tile is decoded at a time.
 * @returns {Promise<{ widthPx: number, heightPx: number }>} The tile's own size.
 */
export async function addTile({ region }) {
  const blob = takeInput();
  const bitmap = await createImageBitmap(blob);
  const size = { widthPx: bitmap.width, heightPx: bitmap.height };
  bitmap.close();
  tiles.push({ blob, region });
  return size;
}

export function composeTiles({ size, encoding }) {
  return withCanvas(size, async (canvas) => {
    const context = canvas.getContext('2d');
    context.imageSmoothingQuality = 'high';
    for (const { blob, region } of tiles) {
      // Edges on whole pixels leave no seam between neighbouring tiles.
      const left = Math.round(region.x * canvas.width);
      const top = Math.round(region.y * canvas.height);
      const right = Math.round((region.x + region.width) * canvas.width);
      const bottom = Math.round((region.y + region.height) * canvas.height);
      const bitmap = await createImageBitmap(blob);
      context.drawImage(bitmap, left, top, right - left, bottom - top);
      bitmap.close();
    }
    return setOutput(canvas, encoding);
  });
}
