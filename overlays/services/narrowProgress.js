/**
 * Returns the options for one stage of a task, whose progress covers `start` to `end` of the whole.
 * @param {import('../../formats/taskControl.js').TaskOptions} taskOptions
 */
export function narrowProgress({ signal, onProgress }, start, end) {
  return { signal, onProgress: (fraction) => onProgress?.(start + fraction * (end - start)) };
}
