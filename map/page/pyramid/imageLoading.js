import { reportWarning } from '../appChannel.js';

/** Resolves to null, after a warning, when the file is missing or undecodable. */
export function loadImage(uri) {
  return new Promise((resolve) => {
    const image = new Image();
    image.addEventListener('load', () => resolve(image));
    image.addEventListener('error', () => {
      reportWarning(`Could not load ${uri}`);
      resolve(null);
    });
    image.src = uri;
  });
}

/**
 * Returns a function to await before drawing a tile, shared by all images. While the camera moves
 * it admits one tile per frame, which keeps the frames short.
 */
export function createDrawThrottle(camera) {
  let lastSlot = Promise.resolve();
  return function waitForDrawSlot() {
    lastSlot = lastSlot.then(() => camera.isMoving() && new Promise(requestAnimationFrame));
    return lastSlot;
  };
}
