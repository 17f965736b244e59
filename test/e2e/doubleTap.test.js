import { createUnalignedParkRecords, IMAGE_PANE } from './support/alignActions.js';
import { findMap } from './support/mapProbe.js';
import { findLocatedMap } from './support/mapTab.js';
import { openApp } from './support/openApp.js';

async function doubleTapButton(app, name) {
  await app.findButton(name).dblclick();
}

test('a double tap on Close closes one screen', async () => {
  const app = await openApp();
  await app.pressButton('Settings');
  await app.pressButton('Backup and restore');
  await doubleTapButton(app, 'Close');
  expect(await app.findByRole('heading', 'Settings').isVisible()).toBe(true);
});

test('a double tap on Save adds one waypoint', async () => {
  const app = await openApp();
  await findLocatedMap(app);
  await app.pressButton('Mark my position');
  await doubleTapButton(app, 'Save');
  await app.findButton('Tools').waitFor();
  expect((await app.readRecords()).waypoints).toHaveLength(1);
});

test('a double tap leaves the dialog that it opens on screen', async () => {
  const app = await openApp();
  await app.pressButton('Settings');
  await doubleTapButton(app, 'Delete all data');
  expect(await app.findByRole('dialog', 'Delete all data?').isVisible()).toBe(true);
});

test('a double tap on "Set point" makes one pick', async () => {
  const app = await openApp({ records: createUnalignedParkRecords() });
  await app.openTab('Overlays');
  await app.pressButton('Align Alder Lake Park');
  await findMap(app.page, IMAGE_PANE);
  await doubleTapButton(app, 'Set point A');
  await app.pressButton('Back');
  await app.waitForText('Pick point A on the image');
  expect(await app.findButton('Back').count()).toBe(0);
});
