import { detectImageType } from '../../formats/imageType.js';
import { createTileUrl } from '../../formats/tileUrlTemplate.js';

const MAX_CONCURRENT_DOWNLOAD_COUNT = 6;
const DOWNLOAD_TIMEOUT_MS = 15_000;
const FAILURE_COUNT_THRESHOLD = 3;
const RATE_LIMIT_PAUSE_MS = 60_000;
const MAX_TILE_BYTE_COUNT = 5_000_000;
// OpenStreetMap's tile policy asks for seven days when a response has no lifetime of its own.
const DEFAULT_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
// Servers answer these for a tile outside their coverage.
const ABSENT_TILE_STATUSES = [204, 404];

function computeLifetimeMs(cacheControl) {
  if (/no-cache|no-store/i.test(cacheControl)) return 0;
  const maxAge = /(?:^|[\s,])max-age="?(\d+)/i.exec(cacheControl);
  return maxAge ? Number(maxAge[1]) * 1000 : DEFAULT_LIFETIME_MS;
}

// A captive portal answers 200 with HTML, and some servers mislabel images: only the bytes identify one.
function isTileImage({ status, bytes }) {
  return status === 200 && bytes.length <= MAX_TILE_BYTE_COUNT && detectImageType(bytes) !== null;
}

/**
 * @typedef {{ outcome: 'downloaded', bytes: Uint8Array, expiresAtMs: number }
 *   | { outcome: 'absent' | 'failed' }} TileDownload
 */

/** Downloads tiles, a few at a time, and tracks which servers are available. */
export function createTileClient({ tileDownloader, networkMonitor }, availabilityStore) {
  const failureCounts = new Map();
  const pauseEndTimesMs = new Map();
  const waitingDownloads = [];
  let activeDownloadCount = 0;

  networkMonitor.subscribe((isConnected) => {
    if (isConnected === availabilityStore.getState().isConnected) return;
    failureCounts.clear();
    availabilityStore.setState({ isConnected, failingTemplates: [] });
  });

  function setFailureCount(template, failureCount) {
    failureCounts.set(template, failureCount);
    const { failingTemplates } = availabilityStore.getState();
    const isFailing = failureCount >= FAILURE_COUNT_THRESHOLD;
    if (isFailing === failingTemplates.includes(template)) return;
    const otherTemplates = failingTemplates.filter((other) => other !== template);
    availabilityStore.setState({
      failingTemplates: isFailing ? [...otherTemplates, template] : otherTemplates,
    });
  }

  function recordFailure(template) {
    setFailureCount(template, (failureCounts.get(template) ?? 0) + 1);
    return { outcome: 'failed' };
  }

  function interpretResponse(template, response) {
    if (response.status === 429) pauseEndTimesMs.set(template, Date.now() + RATE_LIMIT_PAUSE_MS);
    const isAbsent = ABSENT_TILE_STATUSES.includes(response.status);
    if (!isAbsent && !isTileImage(response)) return recordFailure(template);
    setFailureCount(template, 0);
    if (isAbsent) return { outcome: 'absent' };
    const expiresAtMs = Date.now() + computeLifetimeMs(response.cacheControl ?? '');
    return { outcome: 'downloaded', bytes: response.bytes, expiresAtMs };
  }

  async function sendRequest(template, tile, signal) {
    if (signal.aborted || !availabilityStore.getState().isConnected) return { outcome: 'failed' };
    if (Date.now() < (pauseEndTimesMs.get(template) ?? 0)) return recordFailure(template);
    const url = createTileUrl(template, tile);
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timeoutId = setTimeout(abortRequest, DOWNLOAD_TIMEOUT_MS);
    signal.addEventListener('abort', abortRequest);
    try {
      const response = await tileDownloader.downloadTile(url, { signal: controller.signal });
      return interpretResponse(template, response);
    } catch {
      // No response is an expected outcome, which the user sees as "Base map offline".
      return signal.aborted ? { outcome: 'failed' } : recordFailure(template);
    } finally {
      clearTimeout(timeoutId);
      signal.removeEventListener('abort', abortRequest);
    }
  }

  async function acquireSlot() {
    if (activeDownloadCount < MAX_CONCURRENT_DOWNLOAD_COUNT) activeDownloadCount += 1;
    else await new Promise((resolve) => waitingDownloads.push(resolve));
  }

  function releaseSlot() {
    if (waitingDownloads.length > 0) waitingDownloads.shift()();
    else activeDownloadCount -= 1;
  }

  return {
    /** @returns {Promise<TileDownload>} */
    async fetchTile(template, tile, signal) {
      await acquireSlot();
      return sendRequest(template, tile, signal).finally(releaseSlot);
    },
  };
}
