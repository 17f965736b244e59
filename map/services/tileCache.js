import CRC32 from 'crc-32';
import { createStore } from 'zustand/vanilla';

import { createTileClient } from './tileClient.js';
import { createTileDirectory } from './tileDirectory.js';

const MAX_BYTE_COUNT = 200_000_000;
// An expired copy is shown after this long, while its refresh continues.
const REFRESH_TIMEOUT_MS = 2000;

/**
 * @typedef {{ z: number, x: number, y: number }} TileAddress
 * @typedef {{ uri: string } | { uri: null, canRetry: boolean }} TileResult
 */

// A template can hold an API key, so only its checksum enters the file name.
function getFileName(template, { z, x, y }) {
  return `${(CRC32.str(template) >>> 0).toString(36)}_${z}_${x}_${y}.tile`;
}

async function waitWithTimeout(promise, timeoutMs) {
  let timeoutId;
  const timeout = new Promise((resolve) => {
    timeoutId = setTimeout(resolve, timeoutMs);
  });
  await Promise.race([promise, timeout]).finally(() => clearTimeout(timeoutId));
}

/** The disk cache of the base tiles that the user has viewed. */
export function createTileCache(platformDrivers, { maxByteCount = MAX_BYTE_COUNT } = {}) {
  const { fileStore, system } = platformDrivers;
  const directory = createTileDirectory({ fileStore, maxByteCount });
  const availabilityStore = createStore(() => ({
    isConnected: true,
    failingTemplates: [],
    isStorageFailing: false,
  }));
  const client = createTileClient(platformDrivers, availabilityStore);

  system.subscribeToForeground((isForeground) => {
    if (!isForeground) directory.saveIndex();
  });

  /** @returns {Promise<TileResult>} */
  async function downloadIntoCache(template, tile, signal) {
    const { outcome, bytes, expiresAtMs } = await client.fetchTile(template, tile, signal);
    if (outcome !== 'downloaded') return { uri: null, canRetry: outcome === 'failed' };
    const uri = await directory
      .writeTile(getFileName(template, tile), bytes, expiresAtMs)
      .catch((error) => {
        console.warn(`Could not store a tile: ${error.message}`);
        return null;
      });
    const isStorageFailing = uri === null;
    if (isStorageFailing !== availabilityStore.getState().isStorageFailing) {
      availabilityStore.setState({ isStorageFailing });
    }
    return uri ? { uri } : { uri: null, canRetry: true };
  }

  /** @returns {Promise<TileResult>} */
  async function loadTile(template, tile, { signal = new AbortController().signal } = {}) {
    const cachedTile = await directory.findTile(getFileName(template, tile));
    if (!cachedTile) return downloadIntoCache(template, tile, signal);
    if (Date.now() >= cachedTile.expiresAtMs) {
      await waitWithTimeout(downloadIntoCache(template, tile, signal), REFRESH_TIMEOUT_MS);
    }
    return { uri: cachedTile.uri };
  }

  return {
    availabilityStore,
    loadTile,
    discardTile: (template, tile) => directory.removeTile(getFileName(template, tile)),
    getByteCount: directory.getByteCount,
    clear: directory.clear,
  };
}
