import { createServer } from 'node:http';

import { createWaypoint, createWaypoints } from '../support/records.js';
import { setUpFileMaps } from './support/openFileMap.js';
import {
  computeExpectedScreenPoint,
  expectNearPoint,
  getTileCorner,
} from './support/referenceProjection.js';
import { waitUntil } from './support/waitUntil.js';

const { openFileMap, createTile } = setUpFileMaps();

const CENTER = { lat: 47.62, lon: -122.35 };
const CAMERA = { center: CENTER, zoom: 17 };
const CREDIT = { text: '© Test tiles', url: 'https://tiles.example/copyright' };
const TILE_SOURCES = [
  { template: 'https://tiles.example/{z}/{x}/{y}', maxNativeZoom: 19, credits: [CREDIT] },
];

describe('base tiles', () => {
  const createPendingPromise = () => new Promise(() => {});

  async function openTiledMap(camera, shapes) {
    const uri = await createTile('tile', shapes);
    const props = {
      tileSources: TILE_SOURCES,
      cameraRequest: camera,
      azimuthDeg: camera.azimuthDeg,
    };
    return openFileMap(props, { loadTile: async () => ({ uri }), deviceScaleFactor: 2 });
  }

  test.each([16.6, 21.3])('lie on their coordinates at zoom %d and bearing 37', async (zoom) => {
    const z = Math.min(19, Math.round(zoom));
    const tile = { z, x: 21_000 * 2 ** (z - 17), y: 45_000 * 2 ** (z - 17) };
    const camera = {
      center: getTileCorner({ z, x: tile.x + 0.51, y: tile.y + 0.49 }),
      zoom,
      azimuthDeg: 37,
    };
    const map = await openTiledMap(camera, [{ svgPath: 'M128 128H256V256H128z', fill: 'black' }]);
    const onePixel = 1 / (256 * 2 ** (zoom - z));

    await waitUntil(async () => {
      const getPixel = await map.capturePixels();
      const isDark = (x, y) =>
        getPixel(
          computeExpectedScreenPoint(camera, getTileCorner({ z, x: tile.x + x, y: tile.y + y })),
        )[0] < 116;
      expect([isDark(0.5 + onePixel, 0.53), isDark(0.53, 0.5 + onePixel)]).toEqual([true, true]);
      expect([isDark(0.5 - onePixel, 0.53), isDark(0.53, 0.5 - onePixel)]).toEqual([false, false]);
    });
  });

  test('cover a rotated view without seams', async () => {
    const camera = { center: CENTER, zoom: 15.55, azimuthDeg: 37 };
    const map = await openTiledMap(camera, [{ svgPath: 'M0 0H256V256H0z', fill: 'black' }]);

    await waitUntil(async () => {
      const getPixel = await map.capturePixels();
      const points = Array.from({ length: 390 * 540 }, (_, index) => ({
        x: index % 390,
        y: Math.floor(index / 390),
      }));
      expect(points.filter((point) => getPixel(point)[0] > 24).length).toBe(0);
    });
  });

  test('that leave the view while pending are cancelled', async () => {
    const map = await openFileMap(
      { tileSources: TILE_SOURCES, cameraRequest: CAMERA },
      { loadTile: createPendingPromise },
    );
    const firstRequests = [...map.tileRequests];

    for (let count = 0; count < 4; count += 1)
      await map.drag({ x: 380, y: 300 }, { x: 10, y: 300 });

    expect(firstRequests.length).toBeGreaterThan(0);
    await waitUntil(() =>
      expect(firstRequests.filter(({ signal }) => !signal.aborted)).toEqual([]),
    );
  });

  test('open their attribution outside the page', async () => {
    const map = await openFileMap(
      { tileSources: TILE_SOURCES },
      { loadTile: createPendingPromise },
    );

    await map.page.getByRole('link', { name: CREDIT.text }).tap();

    await waitUntil(() => expect(map.openedUrls).toEqual([CREDIT.url]));
    expect(map.page.url()).toMatch(/^file:/);
  });

  test('have an attribution link with a target 44 px high', async () => {
    const map = await openFileMap(
      { tileSources: TILE_SOURCES },
      { loadTile: createPendingPromise },
    );
    const { x } = await map.page.getByRole('link', { name: CREDIT.text }).boundingBox();

    const hitRowCount = await map.page.evaluate(
      (clientX) =>
        Array.from({ length: innerHeight }, (_, y) => document.elementFromPoint(clientX, y)).filter(
          (element) => element.matches('a'),
        ).length,
      x + 10,
    );

    expect(hitRowCount).toBeGreaterThanOrEqual(44);
  });
});

test('the page cannot reach the network', async () => {
  const requestedPaths = [];
  const server = createServer((request, response) => {
    requestedPaths.push(request.url);
    response.end();
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const map = await openFileMap({});

  await map.page.evaluate((url) => {
    const image = Object.assign(new Image(), { src: `${url}/image` });
    return Promise.allSettled([fetch(`${url}/fetch`), image.decode()]);
  }, `http://127.0.0.1:${server.address().port}`);
  server.close();

  expect(requestedPaths).toEqual([]);
});

describe('waypoints', () => {
  test('a pin points at its coordinate on a rotated map', async () => {
    const waypoint = createWaypoint({ lat: 47.6207, lon: -122.3496 });
    const map = await openFileMap({
      waypoints: [waypoint],
      cameraRequest: CAMERA,
      azimuthDeg: 123,
    });

    expectNearPoint(
      await map.locatePin(waypoint.id),
      computeExpectedScreenPoint({ ...CAMERA, azimuthDeg: 123 }, waypoint),
    );
  });

  test('a pin stays upright on a rotated map', async () => {
    const waypoints = [createWaypoint(CENTER)];
    const map = await openFileMap({ waypoints, cameraRequest: CAMERA, azimuthDeg: 123 });

    expect(await map.page.locator('.pin').boundingBox()).toMatchObject({
      width: expect.closeTo(44),
      height: expect.closeTo(44),
    });
  });

  test('a name that looks like markup stays text', async () => {
    const name = '<img src=x onerror=alert(1)> & co';
    const map = await openFileMap({
      waypoints: [createWaypoint({ ...CENTER, name })],
      cameraRequest: CAMERA,
    });

    await map.page.getByText(name, { exact: true }).waitFor();
    expect(await map.page.locator('img[src=x]').count()).toBe(0);
  });

  test('10,000 waypoints make few elements', async () => {
    const waypoints = createWaypoints(10_000, (index) => ({
      lat: 47.1 + (index % 100) / 100,
      lon: -122.8 + index / 10_000,
    }));
    const map = await openFileMap({ waypoints, cameraRequest: { center: CENTER, zoom: 9 } });

    await map.page.locator('.cluster').first().waitFor();
    expect(await map.countPins()).toBeLessThan(100);
  });

  test('pressing a cluster zooms until its pins separate', async () => {
    const waypoints = createWaypoints(3, (index) => ({
      ...CENTER,
      lat: CENTER.lat + index / 1000,
    }));
    const map = await openFileMap({ waypoints, cameraRequest: { center: CENTER, zoom: 10 } });

    await map.page.getByRole('button', { name: '3 waypoints' }).tap();

    await waitUntil(async () => expect(await map.page.locator('.pin').count()).toBe(3));
  });

  test('presses on waypoints that share a coordinate select each in turn', async () => {
    const waypoints = createWaypoints(2, () => CENTER);
    const map = await openFileMap({ waypoints, cameraRequest: { center: CENTER, zoom: 20 } });

    for (const pressCount of [1, 2]) {
      await map.page
        .getByRole('button', { name: '2 waypoints' })
        .tap({ position: { x: 22, y: 38 } });
      await waitUntil(() => expect(map.events.onWaypointPress).toHaveLength(pressCount));
      await map.setProps({ selectedWaypointId: map.events.onWaypointPress.at(-1)[0] });
    }

    expect(map.events.onWaypointPress.flat().sort()).toEqual(waypoints.map(({ id }) => id));
  });

  test('a hidden group has no pins', async () => {
    const waypoints = [
      createWaypoint(CENTER),
      createWaypoint({ ...CENTER, name: 'Trout', group: 'Fishing' }),
    ];
    const map = await openFileMap({ waypoints, hiddenGroups: ['General'], cameraRequest: CAMERA });

    await map.page.getByRole('button', { name: 'Trout' }).waitFor();
    expect(await map.countPins()).toBe(1);
  });

  test('a fit across the antimeridian shows the pins of both sides', async () => {
    const waypoints = [179.99, -179.99].map((lon) => createWaypoint({ lat: -16.8, lon }));
    const map = await openFileMap({ waypoints, cameraRequest: { fitPoints: waypoints } });

    expectNearPoint(await map.locatePin(waypoints[0].id), { x: 39, y: 300 });
    expectNearPoint(await map.locatePin(waypoints[1].id), { x: 351, y: 300 });
  });
});

test('the accuracy circle has the radius of the accuracy', async () => {
  const map = await openFileMap({ position: { ...CENTER, accuracyM: 40 }, cameraRequest: CAMERA });

  // A pixel is 0.804 m at this latitude and zoom.
  expect((await map.page.locator('.accuracy-circle').boundingBox()).width).toBeCloseTo(99.5, 0);
});

test('the heading cone points along the heading on a rotated map', async () => {
  const position = { ...CENTER, accuracyM: 1 };
  const map = await openFileMap({
    position,
    headingDeg: 127,
    azimuthDeg: 37,
    cameraRequest: CAMERA,
  });

  const getPixel = await map.capturePixels();

  expect(getPixel({ x: 215, y: 300 })[0]).toBeLessThan(150);
  expect(getPixel({ x: 195, y: 280 })[0]).toBeGreaterThan(220);
});

test.each([
  [{ isStale: true }, 'Your last known position'],
  [{ isApproximate: true }, 'Your approximate position'],
])('a position with %j is named "%s"', async (flags, name) => {
  const position = { ...CENTER, accuracyM: 40, ...flags };
  const map = await openFileMap({ position, headingDeg: 90, cameraRequest: CAMERA });

  expect(await map.page.getByRole('img', { name }).isVisible()).toBe(true);
});

test.each(['isStale', 'isApproximate'])('a position with %s has no heading cone', async (flag) => {
  const position = { ...CENTER, accuracyM: 40, [flag]: true };
  const map = await openFileMap({ position, headingDeg: 90, cameraRequest: CAMERA });

  expect(await map.page.locator('.heading-cone').isVisible()).toBe(false);
});
