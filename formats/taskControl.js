/**
 * @typedef {object} TaskOptions Accepted by every long-running operation.
 * @property {AbortSignal} [signal]
 * @property {(fraction: number) => void} [onProgress] Receives values from 0 to 1.
 */

const TIME_SLICE_MS = 12;

export class CancellationError extends Error {
  constructor() {
    super('The task was cancelled through its abort signal.');
    this.name = 'CancellationError';
  }
}

export function throwIfCancelled(signal) {
  if (signal?.aborted) throw new CancellationError();
}

/**
 * Returns a function for a long loop to await between batches. It yields to the event loop once
 * the time slice is spent, and rejects with CancellationError after `signal` aborts.
 */
export function createCheckpoint(signal) {
  let sliceStartMs = Date.now();
  return async function awaitCheckpoint() {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
    throwIfCancelled(signal);
  };
}

/**
 * Returns the options for one stage of a task, whose progress covers `start` to `end` of the whole.
 * @param {TaskOptions} taskOptions
 */
export function narrowProgress({ signal, onProgress }, start, end) {
  return { signal, onProgress: (fraction) => onProgress?.(start + fraction * (end - start)) };
}
