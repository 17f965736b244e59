import { strToU8 } from 'fflate';

import { openOverlayAction } from './support/alignActions.js';
import { findMap } from './support/mapProbe.js';
import { findLocatedMap } from './support/mapTab.js';
import { openApp } from './support/openApp.js';
import { createParkRecords } from './support/parkRecords.js';

const GPX_FILE = {
  name: 'download.bin',
  bytes: strToU8('<gpx><wpt lat="50.92" lon="-114.62"><name>Gate</name></wpt></gpx>'),
};

function waitForImport(app) {
  return app.page.getByText(/^1 imported/).waitFor();
}

test('acceptance check 1: First launch', async () => {
  const app = await openApp();
  const map = await findMap(app.page);
  await map.locatePositionDot();
  expect(await map.countPins()).toBe(0);
  expect(await map.listOverlayIds()).toEqual([]);
  await app.openTab('Overlays');
  await app.waitForText('Add your first overlay');
  await app.openTab('Waypoints');
  await app.waitForText('Add your first waypoint');
});

test('a GPX given to the overlay button is imported as waypoints', async () => {
  const app = await openApp();
  await app.openTab('Overlays');
  await app.queueFile(GPX_FILE);
  await app.pressButton('Add overlay');
  await app.pressButton('Pick image or PDF');
  await waitForImport(app);
  expect((await app.readRecords()).waypoints).toMatchObject([{ name: 'Gate' }]);
});

test('a file that launches the app is imported', async () => {
  const app = await openApp({ setUp: ({ control }) => control('sendIncomingFile', GPX_FILE) });
  await waitForImport(app);
  expect((await app.readRecords()).waypoints).toHaveLength(1);
});

test('a file that arrives while a modal is open is imported', async () => {
  const app = await openApp();
  await app.pressButton('Settings');
  await app.control('sendIncomingFile', GPX_FILE);
  await waitForImport(app);
  expect((await app.readRecords()).waypoints).toHaveLength(1);
});

test('a file that arrives during an unsaved edit is imported after the save', async () => {
  const app = await openApp();
  await findLocatedMap(app);
  await app.pressButton('Mark my position');
  await app.fillField('Name', 'Car');
  await app.control('sendIncomingFile', GPX_FILE);
  await app.waitForText('download.bin will open when you finish here');
  await app.pressButton('Save');
  await waitForImport(app);
  expect((await app.readRecords()).waypoints).toMatchObject([{ name: 'Car' }, { name: 'Gate' }]);
});

test('a file that arrives while a dialog is open is imported after it closes', async () => {
  const app = await openApp();
  await app.pressButton('Settings');
  await app.pressButton('Delete all data');
  await app.control('sendIncomingFile', GPX_FILE);
  await app.waitForText('download.bin will open when you finish here');
  await app.pressButton('Delete everything');
  await waitForImport(app);
  expect((await app.readRecords()).waypoints).toMatchObject([{ name: 'Gate' }]);
});

test('an incoming file of an unknown type is refused', async () => {
  const app = await openApp();
  await app.control('sendIncomingFile', { name: 'notes.gpx', bytes: strToU8('Buy milk') });
  await app.findByRole('dialog', 'Unsupported file').waitFor();
  expect((await app.readRecords()).waypoints).toEqual([]);
});

test.each([
  ['Map', 'The map'],
  ['Overlays', 'Importing'],
  ['Waypoints', 'Waypoints'],
])('the help button of the %s tab opens the page “%s”', async (tabName, title) => {
  const app = await openApp();
  await app.openTab(tabName);
  await app.pressButton('Help');
  await app.findButton('All help topics').waitFor();
  expect(await app.findByRole('heading', title).count()).toBe(1);
});

test('a tap beside a text prompt keeps the typed text', async () => {
  const app = await openApp({ records: createParkRecords() });
  await openOverlayAction(app, 'Rename');
  await app.fillField('Name', 'Zoo');
  await app.page.mouse.click(20, 60);
  expect(await app.findByRole('textbox', 'Name').inputValue()).toBe('Zoo');
});

test('dragging a sheet down closes it', async () => {
  const app = await openApp();
  await app.pressButton('Base map');
  const option = app.findButton('Road');
  await option.hover();
  const { x, y } = await option.boundingBox();
  await app.page.mouse.move(x + 170, y - 50);
  await app.page.mouse.down();
  await app.page.mouse.move(x + 170, y + 300, { steps: 10 });
  await app.page.mouse.up();
  await option.waitFor({ state: 'detached' });
  expect(await app.findButton('Base map').isVisible()).toBe(true);
});
