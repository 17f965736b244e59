import { PARK_CENTER } from '../../dev/sample/samplePark.js';
import { createWaypoint } from '../support/records.js';
import { findMap } from './support/mapProbe.js';
import { waitUntil } from './support/waitUntil.js';
import { openWaypointsTab, pressRow } from './support/waypointScreens.js';

const CACHE = createWaypoint({
  lat: 47.62050123,
  lon: -122.34930123,
  symbol: 'cache',
  externalCode: 'GC1ABCD',
  geocache: { hint: 'Under the flat stone' },
});

async function openEditor({ settings, ...options } = {}) {
  const app = await openWaypointsTab({ records: { waypoints: [CACHE], settings }, ...options });
  await pressRow(app, CACHE.name);
  return app;
}

async function openAddOption(label, options) {
  const app = await openWaypointsTab(options);
  await app.pressButton('Add waypoint');
  await app.findByRole('dialog').getByRole('button', { name: label }).click();
  return app;
}

const readField = (app, label) => app.findByRole('textbox', label).inputValue();

/** Saves, waits for the list, and resolves to the newest stored waypoint. */
async function saveWaypoint(app) {
  await app.pressButton('Save');
  await app.findByRole('searchbox', 'Search waypoints').waitFor();
  return (await app.readRecords()).waypoints.at(-1);
}

test('saves an edit and shows it in the list', async () => {
  const app = await openEditor();
  await app.fillField('Name', 'Summit box');
  await app.findByRole('radio', 'Flag').click();
  await app.fillField('Note', 'Bring a pen');
  const waypoint = await saveWaypoint(app);
  await app.waitForText('Summit box');
  expect(waypoint).toMatchObject({ id: CACHE.id, symbol: 'flag', note: 'Bring a pen' });
});

describe('closing a changed form', () => {
  async function closeChangedEditor() {
    const app = await openEditor();
    await app.fillField('Name', 'Summit box');
    await app.pressButton('Close');
    return app;
  }

  test('keeps the text after "Keep editing"', async () => {
    const app = await closeChangedEditor();
    await app.pressButton('Keep editing');
    expect(await readField(app, 'Name')).toBe('Summit box');
  });

  test('asks again after "Keep editing"', async () => {
    const app = await closeChangedEditor();
    await app.pressButton('Keep editing');
    await app.pressButton('Close');
    expect(await app.findByRole('dialog', 'Discard changes?').innerText()).toContain(
      'not been saved',
    );
  });

  test('stores nothing after "Discard"', async () => {
    const app = await closeChangedEditor();
    await app.pressButton('Discard');
    await app.waitForText(CACHE.name);
    expect((await app.readRecords()).waypoints).toEqual([CACHE]);
  });
});

test('asks before it discards a marked position', async () => {
  const app = await openAddOption('Mark my position');
  await app.pressButton('Use this position');
  await app.pressButton('Close');
  await app.pressButton('Keep editing');
  expect(await saveWaypoint(app)).toMatchObject({ name: 'Waypoint 1' });
});

test('shows each error beside its field and saves nothing', async () => {
  const app = await openEditor();
  await app.fillField('Name', ' ');
  await app.fillField('Latitude', '95');
  await app.pressButton('Save');
  await app.waitForText('Enter a name.');
  await app.page.getByText(/latitude must be from/).waitFor();
  expect((await app.readRecords()).waypoints).toEqual([CACHE]);
});

test('splits a position that is pasted into one field', async () => {
  const app = await openAddOption('Enter coordinates');
  await app.fillField('Longitude', 'N 47° 37.230 W 122° 20.958');
  expect(await readField(app, 'Latitude')).toBe('47.62050');
  expect(await saveWaypoint(app)).toMatchObject({
    name: 'Waypoint 1',
    lat: expect.closeTo(47.6205, 9),
    lon: expect.closeTo(-122.3493, 9),
    source: 'manual',
  });
});

test('pastes a position from the clipboard', async () => {
  const app = await openEditor();
  await app.control('setClipboardText', 'geo:-33.8567844,151.2152967');
  await app.pressButton('Paste coordinates');
  await waitUntil(async () => expect(await readField(app, 'Longitude')).toBe('151.21530'));
  expect(await saveWaypoint(app)).toMatchObject({ lat: -33.8567844, lon: 151.2152967 });
});

test('"My position" stores the position with its accuracy', async () => {
  const app = await openEditor({ position: PARK_CENTER });
  await app.pressButton('My position');
  await app.pressButton('Use this position');
  expect(await saveWaypoint(app)).toMatchObject({
    lat: expect.closeTo(PARK_CENTER.lat, 6),
    accuracyM: expect.closeTo(4, 0),
  });
});

describe.each([
  ['degreesMinutes', 'Latitude', /^N 47° 37\.230$/],
  ['mgrs', 'MGRS reference', /^10T ET /],
])('with the %s format', (coordinateFormat, label, expectedText) => {
  test('shows the position in it', async () => {
    const app = await openEditor({ settings: { coordinateFormat } });
    expect(await readField(app, label)).toMatch(expectedText);
  });

  test('saves the unrounded position', async () => {
    const app = await openEditor({ settings: { coordinateFormat } });
    await app.findByRole('textbox', label).focus();
    await app.fillField('Name', 'Summit box');
    expect(await saveWaypoint(app)).toMatchObject({
      name: 'Summit box',
      lat: CACHE.lat,
      lon: CACHE.lon,
    });
  });
});

test('hides the hint until "Show hint" is pressed', async () => {
  const app = await openEditor();
  await app.findButton('Show hint').waitFor();
  expect(await app.page.getByText(CACHE.geocache.hint).count()).toBe(0);
  await app.pressButton('Show hint');
  await app.waitForText(CACHE.geocache.hint);
});

test('a deletion can be undone', async () => {
  const app = await openEditor();
  await app.pressButton('Delete');
  await app.waitForText('Add your first waypoint');
  await app.pressButton('Undo');
  await app.waitForText(CACHE.name);
  expect((await app.readRecords()).waypoints).toEqual([CACHE]);
});

test('"Navigate" saves the changes and opens the compass', async () => {
  const app = await openEditor();
  await app.fillField('Name', 'Summit box');
  await app.pressButton('Navigate');
  await app.findByRole('heading', 'Compass').waitFor();
  expect((await app.readRecords()).waypoints[0].name).toBe('Summit box');
});

test('sends a waypoint as text', async () => {
  const app = await openEditor();
  await app.pressButton('Send as text');
  await waitUntil(async () =>
    expect(await app.control('getSharedItems')).toEqual([
      { text: expect.stringContaining('Hilltop Cache (GC1ABCD)\n47.62050, -122.34930') },
    ]),
  );
});

test('keeps the focused field in view when a keyboard shrinks the screen', async () => {
  const app = await openEditor();
  const note = app.findByRole('textbox', 'Note');
  await note.focus();
  await app.page.setViewportSize({ width: 390, height: 480 });
  await waitUntil(async () => {
    const { y, height } = await note.boundingBox();
    expect(y + height).toBeLessThan((await app.findButton('Navigate').boundingBox()).y);
  });
});

describe('projection', () => {
  // 1,000 m is 0.0089932° of arc on the app's sphere.
  test('from the position, by a survey bearing', async () => {
    const app = await openAddOption('Project a waypoint', { position: { lat: 0, lon: 179.995 } });
    await app.fillField('Distance', '1 km');
    await app.fillField('Bearing, true', "S 90°00' E");
    await app.waitForText('1.00 km at 90° E, true');
    expect(await saveWaypoint(app)).toMatchObject({
      lat: expect.closeTo(0, 6),
      lon: expect.closeTo(-179.9960068, 6),
    });
  });

  test('offers to show the new waypoint on the map', async () => {
    const app = await openAddOption('Project a waypoint');
    await app.fillField('Distance', '100');
    await app.fillField('Bearing, true', '90');
    const { id } = await saveWaypoint(app);
    await app.pressButton('Show');
    expect(await (await findMap(app.page)).locatePin(id)).toMatchObject({ x: expect.any(Number) });
  });

  test('from a waypoint', async () => {
    const app = await openEditor();
    await app.pressButton('Project from here');
    await app.findButton('Start from: Hilltop Cache').waitFor();
    await app.fillField('Distance', '1000');
    await app.fillField('Bearing, true', '180');
    expect(await saveWaypoint(app)).toMatchObject({
      lat: expect.closeTo(CACHE.lat - 0.0089932, 6),
      lon: expect.closeTo(CACHE.lon, 6),
    });
  });
});
