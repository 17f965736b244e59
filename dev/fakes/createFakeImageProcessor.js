import { limitImageSize, requireRegionInside } from '../../drivers/imageGeometry.js';
import { addCallLogEntry, removeCallLogEntry } from './createDeviceState.js';
import { createFakeImageBytes, readFakeImageSize } from './fakeImageFormat.js';

/**
 * Tracks sizes only. The call log's `unreleasedImages` lists the images that are still in memory.
 * @returns {import('../../drivers/driverTypes.js').ImageProcessor}
 */
export function createFakeImageProcessor({ deviceState, fileStore }) {
  function createImage({ widthPx, heightPx }) {
    const size = { widthPx, heightPx };
    addCallLogEntry(deviceState, 'unreleasedImages', size);

    function requireUnreleased() {
      if (!deviceState.getState().callLog.unreleasedImages.includes(size)) {
        throw new Error(`The ${widthPx}x${heightPx} image was used after release().`);
      }
    }

    return {
      ...size,
      async resize(targetSize) {
        requireUnreleased();
        return createImage(targetSize);
      },
      async crop(region) {
        requireUnreleased();
        requireRegionInside(region, size);
        return createImage(region);
      },
      async save(uri, { format }) {
        requireUnreleased();
        await fileStore.writeFile(uri, createFakeImageBytes({ ...size, format }));
      },
      release: () => removeCallLogEntry(deviceState, 'unreleasedImages', size),
    };
  }

  return {
    async decodeImage(uri, { maxSidePx }) {
      const size = readFakeImageSize(await fileStore.readBytes(uri));
      return limitImageSize(createImage(size), maxSidePx);
    },
  };
}
