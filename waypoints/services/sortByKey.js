import { forEachInBatches } from '../../formats/batches.js';

const STEPS_PER_CHECKPOINT = 4096;

/** Fills `target` from `start` to `end` with the merged runs, each `runLength` long, of `source`. */
function createMergePass(source, target, keys, runLength) {
  let left = 0;
  let leftEnd = 0;
  let right = 0;
  let rightEnd = 0;
  return function mergeRange(start, end) {
    for (let index = start; index < end; index += 1) {
      if (index === rightEnd) {
        left = index;
        leftEnd = Math.min(index + runLength, source.length);
        right = leftEnd;
        rightEnd = Math.min(right + runLength, source.length);
      }
      const isLeftNext =
        right === rightEnd || (left < leftEnd && keys[source[left]] <= keys[source[right]]);
      target[index] = isLeftNext ? source[left++] : source[right++];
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
  let spareOrder = new Uint32Array(items.length);
  await forEachInBatches(items, awaitCheckpoint, (item, index) => {
    keys.push(getKey(item));
    order[index] = index;
  });

  for (let runLength = 1; runLength < items.length; runLength *= 2) {
    const mergeRange = createMergePass(order, spareOrder, keys, runLength);
    for (let start = 0; start < items.length; start += STEPS_PER_CHECKPOINT) {
      mergeRange(start, Math.min(start + STEPS_PER_CHECKPOINT, items.length));
      await awaitCheckpoint();
    }
    [order, spareOrder] = [spareOrder, order];
  }

  const sortedItems = [];
  await forEachInBatches(order, awaitCheckpoint, (index) => sortedItems.push(items[index]));
  return sortedItems;
}
