import { findLocatedMap } from './support/mapTab.js';
import { openApp } from './support/openApp.js';
import { waitUntil } from './support/waitUntil.js';

const waitForBearing = (map, expectedDeg) =>
  waitUntil(async () => expect((await map.getCamera()).azimuthDeg).toBeCloseTo(expectedDeg, 0));

test('the north needle is absent while north is up', async () => {
  const app = await openApp();
  await findLocatedMap(app);
  expect(await app.findButton('Turn the map to north').count()).toBe(0);
});

test('the north needle undoes a rotation', async () => {
  const app = await openApp();
  const map = await findLocatedMap(app);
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
