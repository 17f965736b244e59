/** Throws as a full disk does when one write exceeds the simulated free space. */
export function requireFreeSpace(deviceState, byteCount) {
  if (byteCount > deviceState.getState().freeByteCount) {
    throw new Error('write failed: ENOSPC (No space left on device)');
  }
}
