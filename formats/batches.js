const BATCH_SIZE = 100;

/** Calls `visit(item, index)` for each item, and awaits a task's checkpoint between batches. */
export async function forEachInBatches(items, awaitCheckpoint, visit) {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const end = Math.min(start + BATCH_SIZE, items.length);
    for (let index = start; index < end; index += 1) visit(items[index], index);
    await awaitCheckpoint();
  }
}
