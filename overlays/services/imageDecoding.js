// A decoded 8,000 px image takes up to 256 MB, so each image processor holds one at a time.

/** @type {WeakMap<object, { released: Promise<void>, onContention?: () => void }>} */
const lastRequests = new WeakMap();

/** Passes the image to `processImage` and then releases it. */
export async function withImage(imagePromise, processImage) {
  const image = await imagePromise;
  try {
    return await processImage(image);
  } finally {
    image.release();
  }
}

/**
 * Runs `task` after the earlier tasks of `imageProcessor` have ended.
 * @param {() => void} [onContention] Called when a later task has to wait for this one.
 */
export async function withDecodeLock(imageProcessor, task, onContention) {
  const previousRequest = lastRequests.get(imageProcessor);
  let release;
  const request = { onContention, released: new Promise((resolve) => (release = resolve)) };
  lastRequests.set(imageProcessor, request);
  previousRequest?.onContention?.();
  await previousRequest?.released;
  try {
    return await task();
  } finally {
    request.onContention = undefined;
    release();
  }
}
