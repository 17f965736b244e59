import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';

import { limitImageSize, requireRegionInside } from '../imageGeometry.js';

// Both libraries hold native bitmaps until each reference to them is released, a manipulator
// context's included. Hermes's garbage collector would free them too late for 256 MB images.
async function renderImage(sourceRef, addSteps) {
  const context = ImageManipulator.manipulate(sourceRef);
  try {
    addSteps?.(context);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Android scales bilinearly, which drops thin lines unless each step is at most a halving. */
function addResizeSteps(context, sourceRef, { widthPx, heightPx }) {
  let { width, height } = sourceRef;
  while (width > 2 * widthPx && height > 2 * heightPx) {
    width = Math.ceil(width / 2);
    height = Math.ceil(height / 2);
    context.resize({ width, height });
  }
  context.resize({ width: widthPx, height: heightPx });
}

/** @returns {import('../driverTypes.js').ImageProcessor} */
export function createImageProcessor({ fileStore }) {
  function wrapImage(imageRef) {
    const size = { widthPx: imageRef.width, heightPx: imageRef.height };
    const deriveImage = async (addSteps) => wrapImage(await renderImage(imageRef, addSteps));
    return {
      ...size,
      resize: (targetSize) =>
        deriveImage((context) => addResizeSteps(context, imageRef, targetSize)),
      async crop(region) {
        requireRegionInside(region, size);
        const { x: originX, y: originY, widthPx: width, heightPx: height } = region;
        return deriveImage((context) => context.crop({ originX, originY, width, height }));
      },
      async save(uri, { format, quality = 1 }) {
        const result = await imageRef.saveAsync({ format, compress: quality });
        await fileStore.moveFile(result.uri, uri);
      },
      release: () => imageRef.release(),
    };
  }

  async function loadUprightImage(uri, maxSidePx) {
    // The manipulator decodes a URI at full size; expo-image downsamples while it decodes.
    const loadedRef = await Image.loadAsync({ uri }, { maxWidth: maxSidePx, maxHeight: maxSidePx });
    try {
      // loadAsync has no cache option, and its copy would outlive a deleted overlay.
      await Image.clearDiskCache();
      // On iOS this applies the EXIF orientation to the pixels. An upright image is not copied.
      return wrapImage(await renderImage(loadedRef));
    } finally {
      loadedRef.release();
    }
  }

  return {
    // The decoders treat the limit as a hint, and can round beyond it.
    decodeImage: async (uri, { maxSidePx }) =>
      limitImageSize(await loadUprightImage(uri, maxSidePx), maxSidePx),
  };
}
