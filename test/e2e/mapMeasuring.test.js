import geographicLib from 'geographiclib-geodesic';

import { LANDMARKS, PARK_CENTER, START_COORDINATE } from '../../dev/sample/samplePark.js';
import { findLocatedMap, readSheet } from './support/mapTab.js';
import { openApp } from './support/openApp.js';
import { waitUntil } from './support/waitUntil.js';

// A pixel is 6 m at this zoom, and just under 1,000 m the sheet shows metres.
const DISTANCE_M = 1008;
const WIDE_VIEW = { ...PARK_CENTER, zoom: 14 };

function computeReferencePoint(azimuthDeg, distanceM) {
  const { lat, lon } = START_COORDINATE;
  const { lat2, lon2 } = geographicLib.Geodesic.WGS84.Direct(lat, lon, azimuthDeg, distanceM);
  return { lat: lat2, lon: lon2 };
}

async function expectKilometreAtBearing(app, azimuthDeg) {
  const text = await readSheet(app, 'Spot details');
  const [, shownKm, shownDeg] = text.match(/^([\d.]+) km (\d+)° [NESW]+ true From you/);
  expect(Math.abs(shownKm * 1000 - DISTANCE_M)).toBeLessThan(10);
  expect(Math.abs(shownDeg - azimuthDeg)).toBeLessThanOrEqual(1);
}

test('acceptance check 6: Tap measurement', async () => {
  const app = await openApp({ records: { settings: { lastMapView: WIDE_VIEW } } });
  const map = await findLocatedMap(app);
  await map.tap(computeReferencePoint(29, DISTANCE_M));
  await expectKilometreAtBearing(app, 29);
  expect(await map.listLineKinds()).toEqual(['measure']);
});

test('acceptance check 6: Tap measurement, after a two-finger rotation', async () => {
  const app = await openApp({ records: { settings: { lastMapView: WIDE_VIEW } } });
  const map = await findLocatedMap(app);
  await map.rotateTo(120);
  const dot = await map.locatePositionDot();
  // Web Mercator has 156,543.03 m per pixel at zoom 0 on the equator.
  const metresPerPixel = (156_543.03 * Math.cos((START_COORDINATE.lat * Math.PI) / 180)) / 2 ** 14;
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
  expect(await app.findByRole('textbox', 'Latitude').inputValue()).toMatch(/^50\.92/);
});

test('a long press opens Waypoint Edit at that point', async () => {
  const app = await openApp();
  await (await findLocatedMap(app)).longPress(LANDMARKS.boathouse);
  const latitude = await app.findByRole('textbox', 'Latitude').inputValue();
  expect(Number(latitude)).toBeCloseTo(LANDMARKS.boathouse.lat, 4);
});
