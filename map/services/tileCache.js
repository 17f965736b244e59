import CRC32 from 'crc-32';

import { createTileClient } from './tileClient.js';
import { createTileDirectory } from './tileDirectory.js';

const MAX_BYTE_COUNT = 200_000_000;
const DOWNLOAD_TIMEOUT_MS = 15_000;
// Shorter, because an expired copy is ready to be shown instead.
const REFRESH_TIMEOUT_MS = 3000;

/**
 * @typedef {{ z: number, x: number, y: number }} TileAddress
 * @typedef {{ uri: string } | { uri: null, canRetry: boolean }} TileResult
 */

// A template can hold an API key, so only its checksum enters the file name.
function getFileName(template, { z, x, y }) {
  return `${(CRC32.str(template) >>> 0).toString(36)}_${z}_${x}_${y}.tile`;
}

/** The disk cache of the base tiles that the user has viewed. */
export function createTileCache(platformDrivers, { maxByteCount = MAX_BYTE_COUNT } = {}) {
  const { fileStore, system } = platformDrivers;
  const directory = createTileDirectory({ fileStore, maxByteCount });
  const client = createTileClient(platformDrivers);

  system.subscribeToForeground((isForeground) => {
    if (!isForeground) directory.saveIndex();
  });

  async function storeDownload(fileName, { bytes, expiresAtMs }) {
    try {
      return await directory.writeTile(fileName, bytes, expiresAtMs);
    } catch (error) {
      console.warn(`Could not store tile ${fileName}: ${error.message}`);
      return null;
    }
  }

  /** @returns {Promise<TileResult>} */
  async function loadTile(template, tile, { signal = new AbortController().signal } = {}) {
    const fileName = getFileName(template, tile);
    const cachedTile = await directory.findTile(fileName);
    if (cachedTile && Date.now() < cachedTile.expiresAtMs) return { uri: cachedTile.uri };

    const timeoutMs = cachedTile ? REFRESH_TIMEOUT_MS : DOWNLOAD_TIMEOUT_MS;
    const download = await client.fetchTile(template, tile, { signal, timeoutMs });
    const storedUri =
      download.outcome === 'downloaded' && (await storeDownload(fileName, download));
    const uri = storedUri || cachedTile?.uri;
    return uri ? { uri } : { uri: null, canRetry: download.outcome !== 'absent' };
  }

  return {
    availabilityStore: client.availabilityStore,
    loadTile,
    discardTile: (template, tile) => directory.removeTile(getFileName(template, tile)),
    getByteCount: directory.getByteCount,
    clear: directory.clear,
  };
}
