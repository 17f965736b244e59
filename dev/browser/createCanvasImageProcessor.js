import { limitImageSize, requireRegionInside } from '../../drivers/imageGeometry.js';
import { createCanvasContext, encodeCanvas } from './canvasBytes.js';

/** @returns {import('../../drivers/driverTypes.js').ImageProcessor} */
export function createCanvasImageProcessor({ fileStore }) {
  function wrapBitmap(bitmap) {
    const size = { widthPx: bitmap.width, heightPx: bitmap.height };
    return {
      ...size,
      async resize({ widthPx, heightPx }) {
        // 'medium' filters through mipmaps; in Chromium 'high' only adds cubic upscaling.
        const options = { resizeWidth: widthPx, resizeHeight: heightPx, resizeQuality: 'medium' };
        return wrapBitmap(await createImageBitmap(bitmap, options));
      },
      async crop(region) {
        requireRegionInside(region, size);
        const { x, y, widthPx, heightPx } = region;
        return wrapBitmap(await createImageBitmap(bitmap, x, y, widthPx, heightPx));
      },
      async save(uri, { format, quality }) {
        const context = createCanvasContext(size.widthPx, size.heightPx);
        context.drawImage(bitmap, 0, 0);
        const bytes = await encodeCanvas(context.canvas, `image/${format}`, quality);
        await fileStore.writeFile(uri, bytes);
      },
      release: () => bitmap.close(),
    };
  }

  return {
    async decodeImage(uri, { maxSidePx }) {
      const blob = new Blob([await fileStore.readBytes(uri)]);
      return limitImageSize(wrapBitmap(await createImageBitmap(blob)), maxSidePx);
    },
  };
}
