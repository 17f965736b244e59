import { LANDMARKS, PAPER_MAP } from '../../dev/sample/samplePark.js';
import { findMap } from './support/mapProbe.js';
import { findLocatedMap, readSheet, searchFor, waitForCenter } from './support/mapTab.js';
import { openApp } from './support/openApp.js';
import { createParkRecords } from './support/parkRecords.js';
import { waitUntil } from './support/waitUntil.js';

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

describe('a found waypoint', () => {
  async function chooseWaypointResult() {
    const app = await openApp({ records: createParkRecords() });
    await searchFor(app, 'heron');
    await app.pressButton('Heron Hide');
    return app;
  }

  test('opens with its sheet', async () => {
    const app = await chooseWaypointResult();
    expect(await readSheet(app, 'Waypoint details')).toMatch(/^Heron Hide Lake caches/);
  });

  test('recentres the map', async () => {
    const app = await chooseWaypointResult();
    await waitForCenter(await findMap(app.page, 'Map view'), LANDMARKS.heronHide);
  });
});

test('an overlay sent to the map fits between the search field and the opacity card', async () => {
  const records = createParkRecords();
  const app = await openApp({ records, viewport: { width: 320, height: 568 } });
  await app.openTab('Overlays');
  await app.pressButton('Actions for Alder Lake Park');
  await app.pressButton('Show on map');
  const map = await findLocatedMap(app);
  const field = await app.findButton('Search').boundingBox();
  const chooser = await app.findButton('Choose overlay').boundingBox();
  await waitUntil(async () => {
    for (const corner of PAPER_MAP.corners) {
      const { y } = await map.locatePoint(corner);
      expect(y).toBeGreaterThan(field.y + field.height);
      expect(y).toBeLessThan(chooser.y);
    }
  });
});
