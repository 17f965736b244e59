import { LANDMARKS } from '../../dev/sample/samplePark.js';
import { findMap } from './support/mapProbe.js';
import { findLocatedMap, terminateMap } from './support/mapTab.js';
import { openApp } from './support/openApp.js';
import { createParkRecords } from './support/parkRecords.js';
import { waitUntil } from './support/waitUntil.js';

const waitForTiles = (map) =>
  waitUntil(async () => expect(await map.countBaseTiles()).toBeGreaterThan(0));

test.each(['forbidden', 'rateLimited', 'html', 'slow'])(
  'a tile server that is %s leaves the base map blank and says so',
  async (behavior) => {
    const app = await openApp({ setUp: ({ control }) => control('setTileBehavior', behavior) });

    await app.waitForText('Base map offline');

    expect(await (await findMap(app.page)).countBaseTiles()).toBe(0);
  },
);

test('missing tiles load when the connection returns', async () => {
  const app = await openApp({ setUp: ({ control }) => control('setConnected', false) });
  const map = await findMap(app.page);
  await app.waitForText('Base map offline');

  await app.control('setConnected', true);

  await waitForTiles(map);
  expect(await app.page.getByText('Base map offline').count()).toBe(0);
});

test('viewed tiles show after an offline restart', async () => {
  const app = await openApp();
  await waitForTiles(await findLocatedMap(app));

  await app.restart(({ control }) => control('setConnected', false));

  await waitForTiles(await findMap(app.page));
});

test('a pinch ends although the pins under the fingers have merged into a cluster', async () => {
  const app = await openApp({ records: createParkRecords() });
  const map = await findLocatedMap(app);
  const { x, y } = await map.locatePoint(LANDMARKS.carPark);
  const { zoom } = await map.getCamera();

  await map.pinch({ x: x + 50, y: y - 20 }, { scale: 0.1 });

  expect((await map.getCamera()).zoom).toBeCloseTo(zoom + Math.log2(0.1), 3);
});

test('a killed map returns with its view and its overlay', async () => {
  const records = createParkRecords();
  const app = await openApp({ records });
  const map = await findLocatedMap(app);
  await map.drag({ x: 150, y: 300 }, { x: 200, y: 380 });
  const { center } = await map.getCamera();

  await terminateMap(app);

  const restartedMap = await findMap(app.page);
  await restartedMap.waitForOverlay(records.overlays[0].id);
  expect((await restartedMap.getCamera()).center).toEqual({
    lat: expect.closeTo(center.lat, 8),
    lon: expect.closeTo(center.lon, 8),
  });
});

test('"Reload map" restarts a map that was killed repeatedly', async () => {
  const app = await openApp();
  for (let count = 0; count < 4; count += 1) await terminateMap(app);
  await app.waitForText('The map could not be shown');

  await app.pressButton('Reload map');

  await waitForTiles(await findMap(app.page));
});

test('a full disk is named as the cause of a blank base map', async () => {
  const app = await openApp();
  const map = await findMap(app.page);
  await app.control('setFreeByteCount', 0);

  await map.pinch({ x: 195, y: 400 }, { scale: 3 });

  await app.waitForText('No space for the base map');
});
