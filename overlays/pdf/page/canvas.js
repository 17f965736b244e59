/** Passes a new canvas to `draw`, then frees its pixels, which WebKit does not do promptly. */
export async function withCanvas({ widthPx, heightPx }, draw) {
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(widthPx));
  canvas.height = Math.max(1, Math.round(heightPx));
  try {
    return await draw(canvas);
  } finally {
    canvas.width = 0;
    canvas.height = 0;
  }
}

const STRIP_HEIGHT_PX = 256;
const OPAQUE_WHITE = 0xffffffff;

export function isCanvasWhite(canvas) {
  const context = canvas.getContext('2d');
  for (let y = 0; y < canvas.height; y += STRIP_HEIGHT_PX) {
    const heightPx = Math.min(STRIP_HEIGHT_PX, canvas.height - y);
    const pixels = new Uint32Array(context.getImageData(0, y, canvas.width, heightPx).data.buffer);
    if (pixels.some((pixel) => pixel !== OPAQUE_WHITE)) return false;
  }
  return true;
}
