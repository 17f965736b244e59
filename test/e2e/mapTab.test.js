import geographicLib from 'geographiclib-geodesic';

import { LANDMARKS, PARK_CENTER, START_COORDINATE } from '../../dev/sample/samplePark.js';
import { computeDistance } from '../../geodesy/greatCircle.js';
import { findMap } from './support/mapProbe.js';
import { denyLocation, findLocatedMap, readSheet, searchFor } from './support/mapTab.js';
import { openApp } from './support/openApp.js';
import { createParkOverlay, createParkRecords } from './support/parkRecords.js';
import { waitUntil } from './support/waitUntil.js';

// A pixel is 6 m at this zoom, and just under 1,000 m the sheet shows metres.
const DISTANCE_M = 1008;
const WIDE_VIEW = { ...PARK_CENTER, zoom: 14 };

function findPointAt(bearingDeg, distanceM) {
  const { lat, lon } = START_COORDINATE;
  const { lat2, lon2 } = geographicLib.Geodesic.WGS84.Direct(lat, lon, bearingDeg, distanceM);
  return { lat: lat2, lon: lon2 };
}

async function expectKilometreAtBearing(app, bearingDeg) {
  const text = await readSheet(app, 'Spot details');
  const [, shownKm, shownDeg] = text.match(/^([\d.]+) km (\d+)° [NESW]+ true From you/);
  expect(Math.abs(shownKm * 1000 - DISTANCE_M)).toBeLessThan(10);
  expect(Math.abs(shownDeg - bearingDeg)).toBeLessThanOrEqual(1);
}

function waitForCenter(map, expected) {
  return waitUntil(async () =>
    expect(computeDistance((await map.getCamera()).center, expected)).toBeLessThan(3),
  );
}

/** Drags the thumb to the slider's left end, and leaves the mouse button down. */
async function dragOpacityToZero(app) {
  const { x, y, width, height } = await app.findByRole('slider', 'Overlay opacity').boundingBox();
  await app.page.mouse.move(x + width * 0.7, y + height / 2);
  await app.page.mouse.down();
  await app.page.mouse.move(x - 10, y + height / 2, { steps: 12 });
}

describe('opacity', () => {
  test('acceptance check 5: Opacity', async () => {
    const app = await openApp({ records: createParkRecords() });
    const map = await findLocatedMap(app);
    await waitUntil(async () => expect(await map.getOverlayOpacity()).toBe(0.7));

    await dragOpacityToZero(app);
    await app.page.mouse.up();
    await waitUntil(async () => expect((await app.readRecords()).overlays[0].opacity).toBe(0));
    expect(await map.getOverlayOpacity()).toBe(0);
    expect(await map.countBaseTiles()).toBeGreaterThan(0);

    await app.restart();
    await app.waitForText('0%');
    expect(await (await findLocatedMap(app)).getOverlayOpacity()).toBe(0);
  });

  test('a drag shows at once and writes the overlay once, on release', async () => {
    const countOverlayWrites = ({ page }) =>
      page.evaluate(() => {
        const { keyValueStore } = window.previewDrivers;
        const { setItem } = keyValueStore;
        window.overlayWriteCount = 0;
        keyValueStore.setItem = (key, value) => {
          if (value.includes('"opacity"')) window.overlayWriteCount += 1;
          return setItem(key, value);
        };
      });
    const app = await openApp({ records: createParkRecords(), setUp: countOverlayWrites });
    const map = await findLocatedMap(app);
    await map.waitForOverlay();
    const getWriteCount = () => app.page.evaluate(() => window.overlayWriteCount);
    const initialCount = await getWriteCount();

    await dragOpacityToZero(app);
    await waitUntil(async () => expect(await map.getOverlayOpacity()).toBe(0));
    expect(await getWriteCount()).toBe(initialCount);

    await app.page.mouse.up();
    await waitUntil(async () => expect((await app.readRecords()).overlays[0].opacity).toBe(0));
    expect(await getWriteCount()).toBe(initialCount + 1);
  });

  test('the chooser gives the slider to another overlay', async () => {
    const records = createParkRecords();
    const other = createParkOverlay({ name: 'Survey', opacity: 0.3, visible: false, sortOrder: 1 });
    records.overlays.push(other.overlay);
    records.controlPoints.push(...other.controlPoints);
    const app = await openApp({ records });
    await app.pressButton('Choose overlay');
    await app.pressButton('Survey');
    await app.waitForText('30%');
    expect(await (await findLocatedMap(app)).getOverlayOpacity(other.overlay.id)).toBe(0.3);
  });
});

describe('measuring', () => {
  test('acceptance check 6: Tap measurement', async () => {
    const app = await openApp({ records: { settings: { lastMapView: WIDE_VIEW } } });
    const map = await findLocatedMap(app);
    await map.tap(findPointAt(29, DISTANCE_M));
    await expectKilometreAtBearing(app, 29);
    expect(await map.listLineKinds()).toEqual(['measure']);
  });

  test('acceptance check 6: Tap measurement, after a two-finger rotation', async () => {
    const app = await openApp({ records: { settings: { lastMapView: WIDE_VIEW } } });
    const map = await findLocatedMap(app);
    await map.rotateTo(120);
    const dot = await map.locatePositionDot();
    // Web Mercator has 156,543.03 m per pixel at zoom 0 on the equator.
    const metresPerPixel =
      (156_543.03 * Math.cos((START_COORDINATE.lat * Math.PI) / 180)) / 2 ** 14;
    await map.tap({ x: dot.x, y: dot.y - DISTANCE_M / metresPerPixel });
    await expectKilometreAtBearing(app, 120);
  });

  test('a spot that its sheet would cover moves into view', async () => {
    const app = await openApp();
    const map = await findLocatedMap(app);
    await map.tap({ x: 200, y: (await map.getCamera()).height - 60 });
    await waitUntil(async () => {
      const sheet = await app.findByRole('region', 'Spot details').boundingBox();
      expect((await map.locateMarker('spot')).y).toBeLessThan(sheet.y - 40);
    });
  });

  test('swiping the sheet down removes the marker and its line', async () => {
    const app = await openApp();
    const map = await findLocatedMap(app);
    await map.tap({ x: 120, y: 250 });
    await app.findButton('Compass').hover();
    const { x, y } = await app.findByRole('region', 'Spot details').boundingBox();
    await app.page.mouse.move(x + 195, y - 6);
    await app.page.mouse.down();
    await app.page.mouse.move(x + 195, y + 160, { steps: 8 });
    await app.page.mouse.up();
    await waitUntil(async () => expect(await map.listLineKinds()).toEqual([]));
  });

  test('the sheet is still open after a visit to another tab', async () => {
    const app = await openApp();
    await (await findLocatedMap(app)).tap({ x: 120, y: 250 });
    await app.findButton('Compass').hover();
    await app.openTab('Waypoints');
    await app.openTab('Map');
    await app.pressButton('Save as waypoint');
    await app.findByRole('textbox', 'Latitude').waitFor();
  });

  test('a long press opens Waypoint Edit at that point', async () => {
    const app = await openApp();
    await (await findLocatedMap(app)).longPress(LANDMARKS.boathouse);
    const latitude = await app.findByRole('textbox', 'Latitude').inputValue();
    expect(Number(latitude)).toBeCloseTo(LANDMARKS.boathouse.lat, 4);
  });
});

describe('location', () => {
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

  test('a permission revoked while running removes the dot and measures to a waypoint', async () => {
    const app = await openApp({ records: createParkRecords() });
    const map = await findLocatedMap(app);
    await map.tap(LANDMARKS.boathouse);
    await denyLocation(app);
    await app.waitForText('Location access is off');
    await map.frame.locator('.position-dot').waitFor({ state: 'hidden' });
    expect(await readSheet(app, 'Spot details')).toContain('To Old Oak');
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
});

describe('rotation', () => {
  const waitForBearing = (map, expectedDeg) =>
    waitUntil(async () => expect((await map.getCamera()).bearingDeg).toBeCloseTo(expectedDeg, 0));

  test('the north needle appears after a rotation and undoes it', async () => {
    const app = await openApp();
    const map = await findLocatedMap(app);
    expect(await app.findButton('Turn the map to north').count()).toBe(0);
    await map.rotateTo(37);
    await app.pressButton('Turn the map to north');
    await waitForBearing(map, 0);
    expect(await app.findButton('Turn the map to north').count()).toBe(0);
  });

  test('a second press on locate turns the map with the heading', async () => {
    const app = await openApp({
      setUp: ({ control }) => control('setHeading', { headingDeg: 80 }),
    });
    const map = await findLocatedMap(app);
    await app.pressButton('Locate me');
    await app.pressButton('Turn the map with my heading');
    await waitForBearing(map, 80);
    await app.control('setHeading', { headingDeg: 350 });
    await waitForBearing(map, 350);
  });
});

describe('search', () => {
  test('a town found without its accent recentres the map', async () => {
    const app = await openApp();
    await searchFor(app, 'zurich');
    await app.waitForText('Switzerland');
    await app.pressButton('Zürich');
    await waitForCenter(await findMap(app.page, 'Map view'), { lat: 47.3667, lon: 8.55 });
  });

  test('Enter goes to typed coordinates', async () => {
    const app = await openApp();
    await searchFor(app, 'S 33° 51.420 E 151° 12.900');
    await app.page.keyboard.press('Enter');
    await waitForCenter(await findMap(app.page, 'Map view'), { lat: -33.857, lon: 151.215 });
  });

  test('a found waypoint opens with its sheet', async () => {
    const app = await openApp({ records: createParkRecords() });
    await searchFor(app, 'heron');
    await app.pressButton('Heron Hide');
    expect(await readSheet(app, 'Waypoint details')).toMatch(/^Heron Hide Lake caches/);
    await waitForCenter(await findMap(app.page, 'Map view'), LANDMARKS.heronHide);
  });
});
