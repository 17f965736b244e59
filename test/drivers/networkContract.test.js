import { DRIVER_IMPLEMENTATIONS } from './driverImplementations.js';

const TILE_URL = 'https://tiles.example/3/4/2.png';

describe.each(DRIVER_IMPLEMENTATIONS)('%s network drivers', (_name, createDrivers) => {
  test('the monitor reports the current state and then each change', () => {
    const { drivers, controls } = createDrivers();
    const onChange = jest.fn();
    drivers.networkMonitor.subscribe(onChange);
    controls.setConnected(false);
    expect(onChange.mock.calls).toEqual([[true], [false]]);
  });

  test('the monitor reports no change after unsubscribing', () => {
    const { drivers, controls } = createDrivers();
    const onChange = jest.fn();
    const unsubscribe = drivers.networkMonitor.subscribe(onChange);
    unsubscribe();
    controls.setConnected(false);
    expect(onChange.mock.calls).toEqual([[true]]);
  });

  test('a tile arrives with its content type and bytes', async () => {
    const { bytes, ...fields } = await createDrivers().drivers.tileDownloader.downloadTile(
      TILE_URL,
      {},
    );
    expect(fields).toEqual({ status: 200, contentType: 'image/png', cacheControl: null });
    expect([...bytes.subarray(0, 4)]).toEqual([0x89, 0x50, 0x4e, 0x47]);
  });

  test.each([
    ['forbidden', 403],
    ['rateLimited', 429],
    ['html', 200],
  ])('a %s response resolves with status %d', async (behavior, status) => {
    const { drivers, controls } = createDrivers();
    controls.setTileBehavior(behavior);
    const response = await drivers.tileDownloader.downloadTile(TILE_URL, {});
    expect(response).toMatchObject({ status, contentType: 'text/html' });
  });

  test('a download without a connection rejects', async () => {
    const { drivers, controls } = createDrivers();
    controls.setConnected(false);
    await expect(drivers.tileDownloader.downloadTile(TILE_URL, {})).rejects.toThrow();
  });

  test('aborting a stalled download rejects it', async () => {
    const { drivers, controls } = createDrivers();
    controls.setTileBehavior('slow');
    const controller = new AbortController();
    const download = drivers.tileDownloader.downloadTile(TILE_URL, { signal: controller.signal });
    controller.abort();
    await expect(download).rejects.toThrow('aborted');
  });
});
