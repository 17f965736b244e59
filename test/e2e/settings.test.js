import { openApp } from './support/openApp.js';
import { createParkRecords } from './support/parkRecords.js';
import { waitUntil } from './support/waitUntil.js';

async function openSettings(options) {
  const app = await openApp(options);
  await app.pressButton('Settings');
  return app;
}

async function enterTileUrl(app, text) {
  await app.pressButton('Tile sources');
  await app.pressButton('Road');
  await app.fillField('Tile URL', text);
  await app.pressButton('Save');
}

test('the units default to those of the region', async () => {
  const app = await openSettings({ setUp: ({ control }) => control('setRegionCode', 'US') });
  expect(await app.findByRole('radio', 'Imperial').isChecked()).toBe(true);
});

test('imperial units apply to the scale bar', async () => {
  const app = await openSettings();
  await app.findByRole('radio', 'Imperial').click();
  await app.pressButton('Close');
  const scaleLabel = app.page.frameLocator('iframe').getByText(/^[\d,.]+ (m|km|ft|mi)$/);
  await waitUntil(async () => expect(await scaleLabel.textContent()).toMatch(/ft|mi/));
});

test('the declination appears when the first fix arrives', async () => {
  const app = await openSettings({ setUp: ({ control }) => control('setPosition', null) });
  await app.page.getByText(/^The local declination shows here/).waitFor();
  await app.control('setPosition', { lat: 47.6, lon: -122.3, accuracyM: 4 });
  // The World Magnetic Model puts Seattle's declination near 15° east.
  expect(await app.page.getByText(/^Declination here/).innerText()).toMatch(/° E/);
});

test('a tile URL without {y} is refused beside its field', async () => {
  const app = await openSettings();
  await enterTileUrl(app, 'https://example.com/{z}/{x}.png');
  await app.waitForText('The address must contain {y}.');
  expect((await app.readRecords()).settings.tileUrlOverrides).toEqual({});
});

test('a custom tile URL is stored', async () => {
  const app = await openSettings();
  await enterTileUrl(app, ' https://example.com/{z}/{x}/{y}.png ');
  await app.waitForText('1 custom');
  expect((await app.readRecords()).settings.tileUrlOverrides).toEqual({
    road: 'https://example.com/{z}/{x}/{y}.png',
  });
});

test('an empty tile URL restores the standard source', async () => {
  const tileUrlOverrides = { road: 'https://example.com/{z}/{x}/{y}.png' };
  const app = await openSettings({ records: { settings: { tileUrlOverrides } } });
  await enterTileUrl(app, '');
  await waitUntil(async () =>
    expect((await app.readRecords()).settings.tileUrlOverrides).toEqual({}),
  );
});

test('clearing the tile cache empties it', async () => {
  const app = await openApp();
  const getCacheByteCount = () =>
    app.page.evaluate(() => window.previewDrivers.tileCache.getByteCount());
  await waitUntil(async () => expect(await getCacheByteCount()).toBeGreaterThan(0));
  await app.control('setConnected', false);
  await app.pressButton('Settings');
  await app.pressButton('Clear tile cache');
  await app.pressButton('Clear cache');
  await app.waitForText('0 bytes');
  expect(await getCacheByteCount()).toBe(0);
});

test('deleting all data removes every record', async () => {
  const app = await openSettings({ records: createParkRecords() });
  await app.pressButton('Delete all data');
  await app.pressButton('Delete everything');
  await app.waitForText('All data deleted');
  expect(await app.readRecords()).toMatchObject({ overlays: [], controlPoints: [], waypoints: [] });
});
