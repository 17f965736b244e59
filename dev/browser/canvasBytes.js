/** Draws on a CPU canvas, which encodes without a read-back from the GPU. */
export function createCanvasContext(widthPx, heightPx) {
  return new OffscreenCanvas(widthPx, heightPx).getContext('2d', { willReadFrequently: true });
}

export async function encodeCanvas(canvas, mimeType, quality) {
  const blob = await canvas.convertToBlob({ type: mimeType, quality });
  return new Uint8Array(await blob.arrayBuffer());
}
