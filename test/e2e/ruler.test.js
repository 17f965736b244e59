import { locatePaperPixel, PARK_CENTER } from '../../dev/sample/samplePark.js';
import { findLocatedMap, openTool, readSheet } from './support/mapTab.js';
import { openApp } from './support/openApp.js';
import { createParkRecords } from './support/parkRecords.js';
import { waitUntil } from './support/waitUntil.js';

// The paper map has 0.5 m per pixel, so this rectangle is 300 m by 200 m.
const [FIRST, SECOND, THIRD, FOURTH] = [
  { imgX: 460, imgY: 1100 },
  { imgX: 1060, imgY: 1100 },
  { imgX: 1060, imgY: 1500 },
  { imgX: 460, imgY: 1500 },
].map(locatePaperPixel);

async function openRuler(points, records = {}) {
  const settings = { lastMapView: { ...PARK_CENTER, zoom: 15.5 }, ...records.settings };
  const app = await openApp({ records: { ...records, settings } });
  const map = await findLocatedMap(app);
  await openTool(app, 'Ruler and area');
  for (const point of points) await map.tap(point);
  return { app, map };
}

/** Waits for the sheet's main value to be within 1.5% of `expected`, the precision of a tap. */
function waitForMainValue(app, expected, unit) {
  return waitUntil(async () => {
    const [value, shownUnit] = (await readSheet(app, 'Ruler')).split(' ');
    expect(shownUnit).toBe(unit);
    expect(Math.abs(value / expected - 1)).toBeLessThan(0.015);
  });
}

test('tapped points give the total length', async () => {
  const { app } = await openRuler([FIRST, SECOND, THIRD]);
  await waitForMainValue(app, 500, 'm');
});

test('each leg shows its length and bearing', async () => {
  const { app } = await openRuler([FIRST, SECOND, THIRD]);
  await app.waitForText('Total length · 3 points');
  // The paper map is rotated 14° anticlockwise, so its rows run at 76° and its columns at 166°.
  expect(await readSheet(app, 'Ruler')).toMatch(
    /1–2 (29\d|30\d) m 7[5-7]° E true 2–3 (19\d|20\d) m 16[5-7]° S true/,
  );
});

test('tapping the first point closes the shape and gives its area', async () => {
  const { app } = await openRuler([FIRST, SECOND, THIRD, FOURTH, FIRST]);
  await waitForMainValue(app, 6, 'ha');
  expect(await readSheet(app, 'Ruler')).toMatch(/Perimeter (99\d m|1\.0[01] km)/);
});

test('imperial units give the area in acres', async () => {
  const { app } = await openRuler([FIRST, SECOND, THIRD], { settings: { units: 'imperial' } });
  await app.pressButton('Close shape');
  await waitForMainValue(app, 30_000 / 4046.856, 'acres');
});

test('a self-crossing outline says so and shows no area', async () => {
  const { app } = await openRuler([FIRST, THIRD, SECOND, FOURTH]);
  await app.pressButton('Close shape');
  await app.waitForText('The outline crosses itself');
  expect(await readSheet(app, 'Ruler')).not.toMatch(/ha\b|m²/);
});

test('one Undo reverts a whole drag', async () => {
  const { app, map } = await openRuler([FIRST, SECOND]);
  await map.drag(SECOND, FOURTH);
  await waitForMainValue(app, 200, 'm');
  await app.pressButton('Undo');
  await waitForMainValue(app, 300, 'm');
});

test('the current position and a waypoint can be points', async () => {
  const { app } = await openRuler([], createParkRecords());
  await app.pressButton('Add my position');
  await app.pressButton('Add a waypoint');
  await app.fillField('Search waypoints', 'car');
  await app
    .findByRole('dialog', 'Add a waypoint')
    .getByRole('button', { name: 'Car Park' })
    .click();
  // From pixel (760, 1600) to pixel (380, 2040).
  await waitForMainValue(app, Math.hypot(380, 440) / 2, 'm');
});

test('"Keep measuring" cancels closing a measurement of three points', async () => {
  const { app } = await openRuler([FIRST, SECOND, THIRD]);
  await app.pressButton('Close ruler');
  await app.pressButton('Keep measuring');
  await waitForMainValue(app, 500, 'm');
});

test('"Discard" removes a measurement of three points', async () => {
  const { app, map } = await openRuler([FIRST, SECOND, THIRD]);
  await app.pressButton('Close ruler');
  await app.pressButton('Discard');
  await waitUntil(async () => expect(await map.listLineKinds()).toEqual([]));
});
