import { LANDMARKS, PARK_CENTER, START_COORDINATE } from '../../dev/sample/samplePark.js';
import { computeDistance } from '../../geodesy/greatCircle.js';
import { findMap } from './support/mapProbe.js';
import { denyLocation, findLocatedMap, readSheet, waitForCenter } from './support/mapTab.js';
import { openApp } from './support/openApp.js';
import { createParkRecords } from './support/parkRecords.js';
import { waitUntil } from './support/waitUntil.js';

test('acceptance check 9: Location denied', async () => {
  const records = createParkRecords();
  records.settings.lastMapView = { ...PARK_CENTER, zoom: 15 };
  const app = await openApp({ records, setUp: denyLocation });
  await app.pressButton('Locate me');
  expect(await app.findByRole('dialog', 'Location access is off').innerText()).toContain(
    'open Settings',
  );
  await app.pressButton('Open settings');
  await waitUntil(async () =>
    expect((await app.control('getCallLog')).openedSettings).toEqual(['permission']),
  );

  const map = await findMap(app.page, 'Map view');
  await map.drag(LANDMARKS.boathouse, PARK_CENTER);
  await waitForCenter(map, LANDMARKS.boathouse);
  await map.tap(LANDMARKS.lookoutTower);
  // The two landmarks are 620 px apart on a sheet of 0.5 m per pixel.
  expect(await readSheet(app, 'Spot details')).toMatch(/^3(0[7-9]|1[0-3]) m .* To Heron Hide/);
});

describe('a permission revoked while running', () => {
  async function revokeWithSpotSelected() {
    const app = await openApp({ records: createParkRecords() });
    const map = await findLocatedMap(app);
    await map.tap(LANDMARKS.boathouse);
    await denyLocation(app);
    await app.waitForText('Location access is off');
    return { app, map };
  }

  test('removes the position dot', async () => {
    const { map } = await revokeWithSpotSelected();
    await waitUntil(async () =>
      expect(await map.frame.locator('.position-dot').isVisible()).toBe(false),
    );
  });

  test('measures the spot to a waypoint', async () => {
    const { app } = await revokeWithSpotSelected();
    expect(await readSheet(app, 'Spot details')).toContain('To Old Oak');
  });
});

test('acceptance check 10: Offline', async () => {
  const records = createParkRecords();
  const app = await openApp({ records });
  await app.openTab('Overlays');
  await app.control('setConnected', false);
  await app.openTab('Map');
  await app.waitForText('Base map offline');
  const map = await findLocatedMap(app);
  await waitUntil(async () => expect(await map.getOverlayOpacity()).toBe(0.7));

  const { lat, lon, imgX, imgY } = LANDMARKS.boathouse;
  await app.control('setPosition', { lat, lon });
  await waitUntil(async () => {
    const [expected] = await map.locateOverlayPoints(records.overlays[0].id, [{ imgX, imgY }]);
    const dot = await map.locatePositionDot();
    expect(Math.hypot(dot.x - expected.x, dot.y - expected.y)).toBeLessThan(2);
  });
});

test('locate follows the position until a pan', async () => {
  const app = await openApp();
  const map = await findLocatedMap(app);
  const { boathouse, stoneBridge } = LANDMARKS;
  await app.pressButton('Locate me');
  await app.control('setPosition', boathouse);
  await waitForCenter(map, boathouse);

  await map.drag(START_COORDINATE, boathouse);
  await app.control('setPosition', stoneBridge);
  await waitUntil(async () =>
    expect((await map.locatePositionDot()).x).toBeCloseTo(
      (await map.locatePoint(stoneBridge)).x,
      0,
    ),
  );
  await waitForCenter(map, START_COORDINATE);
});

test('without a position the map reopens at the last view', async () => {
  const app = await openApp();
  await (await findLocatedMap(app)).drag(LANDMARKS.boathouse, START_COORDINATE);
  await waitUntil(async () => {
    const { lastMapView } = (await app.readRecords()).settings;
    expect(computeDistance(lastMapView, LANDMARKS.boathouse)).toBeLessThan(3);
  });
  await app.restart(denyLocation);
  await waitForCenter(await findMap(app.page, 'Map view'), LANDMARKS.boathouse);
});
