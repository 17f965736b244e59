import fc from 'fast-check';

import { createFakeDrivers } from '../../../dev/fakes/createFakeDrivers.js';
import { createTileCache } from '../../../map/services/tileCache.js';

const TEMPLATE = 'https://tiles.example/{z}/{x}/{y}?key=secret';
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const TILE_BYTE_COUNT = 100;
const DAY_MS = 86_400_000;

function createResponse(fields) {
  const bytes = new Uint8Array(TILE_BYTE_COUNT);
  bytes.set(PNG_SIGNATURE);
  return { status: 200, contentType: 'image/png', cacheControl: null, bytes, ...fields };
}

function waitForAbort(_url, { signal }) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
}

function setUpCache(options) {
  const { drivers, controls } = createFakeDrivers();
  const downloadTile = jest.fn(async () => createResponse());
  const openCache = () => {
    const cache = createTileCache({ ...drivers, tileDownloader: { downloadTile } }, options);
    return {
      ...cache,
      loadColumn: (x, loadOptions) => cache.loadTile(TEMPLATE, { z: 12, x, y: 7 }, loadOptions),
      isFailing: () => cache.availabilityStore.getState().failingTemplates.includes(TEMPLATE),
    };
  };
  return { cache: openCache(), openCache, downloadTile, controls, fileStore: drivers.fileStore };
}

async function saveIndex(controls) {
  controls.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test("requests the template's URL for the tile", async () => {
  const { cache, downloadTile } = setUpCache();
  await cache.loadColumn(5);
  expect(downloadTile.mock.calls[0][0]).toBe('https://tiles.example/12/5/7?key=secret');
});

test('stores the downloaded bytes', async () => {
  const { cache, fileStore } = setUpCache();
  const { uri } = await cache.loadColumn(5);
  expect(await fileStore.readBytes(uri)).toEqual(createResponse().bytes);
});

test('leaves the API key out of the file name', async () => {
  const { uri } = await setUpCache().cache.loadColumn(5);
  expect(uri).not.toContain('secret');
});

test.each([
  [null, 6.9 * DAY_MS, 1],
  [null, 7.1 * DAY_MS, 2],
  ['public, s-maxage=5, max-age=3600', 3_599_000, 1],
  ['public, max-age=3600', 3_601_000, 2],
  ['no-cache', 1, 2],
])(
  'with Cache-Control %j, a view after %d ms makes %d requests in all',
  async (cacheControl, ageMs, requestCount) => {
    const { cache, downloadTile } = setUpCache();
    downloadTile.mockResolvedValue(createResponse({ cacheControl }));
    await cache.loadColumn(1);
    jest.setSystemTime(Date.now() + ageMs);
    await cache.loadColumn(1);
    expect(downloadTile).toHaveBeenCalledTimes(requestCount);
  },
);

describe.each([
  ['403', async () => createResponse({ status: 403 })],
  ['429', async () => createResponse({ status: 429 })],
  ['HTML', async () => createResponse({ bytes: new TextEncoder().encode('<!doctype html>') })],
  ['a network error', () => Promise.reject(new Error('Network request failed'))],
  ['nothing before the timeout', waitForAbort],
])('a server that responds with %s', (_name, sendResponse) => {
  async function loadThreeTiles() {
    const { cache, downloadTile } = setUpCache();
    downloadTile.mockImplementation(sendResponse);
    const results = Promise.all([1, 2, 3].map((x) => cache.loadColumn(x)));
    await jest.advanceTimersByTimeAsync(15_000);
    return { cache, results: await results };
  }

  test('leaves tiles blank', async () => {
    const { results } = await loadThreeTiles();
    expect(results).toEqual(Array(3).fill({ uri: null, canRetry: true }));
  });

  test('counts as failing', async () => {
    const { cache } = await loadThreeTiles();
    expect(cache.isFailing()).toBe(true);
  });

  test('adds nothing to the cache', async () => {
    const { cache } = await loadThreeTiles();
    expect(await cache.getByteCount()).toBe(0);
  });

  test('leaves an expired tile in use', async () => {
    const { cache, downloadTile, fileStore } = setUpCache();
    await cache.loadColumn(1);
    jest.setSystemTime(Date.now() + 30 * DAY_MS);
    downloadTile.mockImplementation(sendResponse);
    const result = cache.loadColumn(1);
    await jest.advanceTimersByTimeAsync(2000);
    expect(await fileStore.readBytes((await result).uri)).toEqual(createResponse().bytes);
  });
});

test('sends no request for a minute after a 429', async () => {
  const { cache, downloadTile } = setUpCache();
  downloadTile.mockResolvedValueOnce(createResponse({ status: 429 }));
  await cache.loadColumn(1);
  await cache.loadColumn(2);
  expect(downloadTile).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(60_000);
  expect((await cache.loadColumn(2)).uri).not.toBeNull();
});

test('one success ends a failure', async () => {
  const { cache, downloadTile } = setUpCache();
  downloadTile.mockResolvedValue(createResponse({ status: 503 }));
  await Promise.all([1, 2, 3].map((x) => cache.loadColumn(x)));
  downloadTile.mockResolvedValue(createResponse());
  await cache.loadColumn(1);
  expect(cache.isFailing()).toBe(false);
});

test("tiles outside a server's coverage are not failures", async () => {
  const { cache, downloadTile } = setUpCache();
  downloadTile.mockResolvedValue(createResponse({ status: 404 }));
  const results = await Promise.all([1, 2, 3].map((x) => cache.loadColumn(x)));
  expect(results[0]).toEqual({ uri: null, canRetry: false });
  expect(cache.isFailing()).toBe(false);
});

test('sends no request without a connection', async () => {
  const { cache, downloadTile, controls } = setUpCache();
  controls.setConnected(false);
  expect(await cache.loadColumn(1)).toEqual({ uri: null, canRetry: true });
  expect(downloadTile).not.toHaveBeenCalled();
});

describe('twenty cancelled requests', () => {
  async function startAndCancelRequests() {
    const { cache, downloadTile } = setUpCache();
    downloadTile.mockImplementation(waitForAbort);
    const controller = new AbortController();
    const results = Array.from({ length: 20 }, (_, x) =>
      cache.loadColumn(x, { signal: controller.signal }),
    );
    await jest.advanceTimersByTimeAsync(0);
    controller.abort();
    await Promise.all(results);
    return { cache, downloadTile };
  }

  test('are not failures', async () => {
    const { cache } = await startAndCancelRequests();
    expect(cache.isFailing()).toBe(false);
  });

  test('are not sent if they were queued behind the first six', async () => {
    const { downloadTile } = await startAndCancelRequests();
    expect(downloadTile).toHaveBeenCalledTimes(6);
  });
});

test('reports a full disk', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { cache, controls } = setUpCache();
  controls.setFreeByteCount(0);
  expect(await cache.loadColumn(1)).toEqual({ uri: null, canRetry: true });
  expect(cache.availabilityStore.getState().isStorageFailing).toBe(true);
});

test('keeps exactly the most recently viewed tiles, across restarts', async () => {
  const steps = fc.array(fc.oneof(fc.integer({ min: 0, max: 7 }), fc.constant('restart')), {
    maxLength: 30,
  });
  const property = fc.asyncProperty(steps, async (sequence) => {
    const { openCache, fileStore } = setUpCache({ maxByteCount: 4 * TILE_BYTE_COUNT });
    let cache = openCache();
    let expectedColumns = [];
    for (const step of sequence) {
      if (step === 'restart') {
        await jest.advanceTimersByTimeAsync(10_000);
        cache = openCache();
      } else {
        await cache.loadColumn(step);
        expectedColumns = [...expectedColumns.filter((x) => x !== step), step].slice(-4);
      }
    }
    const files = await fileStore.listDirectory(fileStore.getDocumentUri('tiles'));
    const storedColumns = files
      .filter(({ name }) => name.endsWith('.tile'))
      .map(({ name }) => Number(name.split('_')[2]));
    expect(storedColumns.sort()).toEqual(expectedColumns.sort());
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
});

test('starts without listing its directory', async () => {
  const { cache, openCache, controls, fileStore } = setUpCache();
  await cache.loadColumn(1);
  await saveIndex(controls);
  const listDirectory = jest.spyOn(fileStore, 'listDirectory');
  expect(await openCache().getByteCount()).toBe(TILE_BYTE_COUNT);
  expect(listDirectory).not.toHaveBeenCalled();
});

test('finds the tiles that were written just before a crash', async () => {
  const { cache, openCache, controls } = setUpCache();
  await cache.loadColumn(1);
  await saveIndex(controls);
  await cache.loadColumn(2);
  expect(await openCache().getByteCount()).toBe(2 * TILE_BYTE_COUNT);
});

test.each(['[["a', '{}', '[[1, "x", null]]'])('rebuilds an index that holds %s', async (text) => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { cache, openCache, controls, fileStore } = setUpCache();
  await cache.loadColumn(1);
  await saveIndex(controls);
  await fileStore.writeFile(fileStore.getDocumentUri('tiles/index.json'), text);
  expect(await openCache().getByteCount()).toBe(TILE_BYTE_COUNT);
});

test('downloads a discarded tile again', async () => {
  const { cache, downloadTile } = setUpCache();
  await cache.loadColumn(1);
  await cache.discardTile(TEMPLATE, { z: 12, x: 1, y: 7 });
  await cache.loadColumn(1);
  expect(downloadTile).toHaveBeenCalledTimes(2);
});

test('clear removes every file', async () => {
  const { cache, fileStore } = setUpCache();
  const { uri } = await cache.loadColumn(1);
  await cache.clear();
  expect(await fileStore.getFileInfo(uri)).toBeNull();
  expect(await cache.getByteCount()).toBe(0);
});
