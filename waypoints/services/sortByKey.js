import { forEachInBatches } from '../../formats/batches.js';

const STEPS_PER_CHECKPOINT = 4096;

/**
 * Returns the function that fills `target` from `start` to `end` with the merged runs, each
 * `runLength` long, of `source`. Each call has to continue where the previous one ended.
 */
function createMergePass(source, target, keys, runLength) {
  let leftIndex = 0;
  let leftEnd = 0;
  let rightIndex = 0;
  let rightEnd = 0;
  return function mergeRange(start, end) {
    for (let index = start; index < end; index += 1) {
      if (index === rightEnd) {
        leftIndex = index;
        leftEnd = Math.min(index + runLength, source.length);
        rightIndex = leftEnd;
        rightEnd = Math.min(rightIndex + runLength, source.length);
      }
      const isLeftNext =
        rightIndex === rightEnd ||
        (leftIndex < leftEnd && keys[source[leftIndex]] <= keys[source[rightIndex]]);
      target[index] = isLeftNext ? source[leftIndex++] : source[rightIndex++];
    }
  };
}

/**
 * Returns `items` in ascending order of `getKey(item)`, a number or a string; equal keys keep their
 * order. It is a bottom-up merge sort because Array.prototype.sort cannot pause, and blocks for
 * several hundred milliseconds on 100,000 items without a JIT.
 */
export async function sortByKey(items, getKey, awaitCheckpoint) {
  const keys = [];
  let order = new Uint32Array(items.length);
  let mergedOrder = new Uint32Array(items.length);
  await forEachInBatches(items, awaitCheckpoint, (item, index) => {
    keys.push(getKey(item));
    order[index] = index;
  });

  for (let runLength = 1; runLength < items.length; runLength *= 2) {
    const mergeRange = createMergePass(order, mergedOrder, keys, runLength);
    for (let start = 0; start < items.length; start += STEPS_PER_CHECKPOINT) {
      mergeRange(start, Math.min(start + STEPS_PER_CHECKPOINT, items.length));
      await awaitCheckpoint();
    }
    [order, mergedOrder] = [mergedOrder, order];
  }

  const sortedItems = [];
  await forEachInBatches(order, awaitCheckpoint, (index) => sortedItems.push(items[index]));
  return sortedItems;
}
