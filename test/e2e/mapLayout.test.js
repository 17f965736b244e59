import { PARK_CENTER } from '../../dev/sample/samplePark.js';
import { intersectRectangles } from '../../geodesy/rectangles.js';
import { findMap } from './support/mapProbe.js';
import { findLocatedMap, searchFor } from './support/mapTab.js';
import { openApp } from './support/openApp.js';
import { createLandmarkWaypoint, createParkRecords } from './support/parkRecords.js';
import { createTouchscreen } from './support/touchscreen.js';
import { waitUntil } from './support/waitUntil.js';

const LONG_NAME = 'Under the old footbridge beside the north-west corner pin of the upper meadow';

async function openSmallPhone() {
  const records = createParkRecords();
  records.waypoints.push(createLandmarkWaypoint('boathouse', { name: LONG_NAME, note: LONG_NAME }));
  records.settings.navTargetId = records.waypoints[0].id;
  records.settings.lastMapView = { ...PARK_CENTER, zoom: 15 };
  const app = await openApp({ records, viewport: { width: 320, height: 568 } });
  return { app, map: await findLocatedMap(app) };
}

async function openWaypointSheet(app) {
  await searchFor(app, 'footbridge');
  await app.pressButton(LONG_NAME);
  await app.findButton('Navigate').hover();
}

/** Resolves to the labels of the controls and sheets that overlap `locator`, apart from its own. */
async function listOverlappedLabels(app, locator) {
  const bounds = await locator.boundingBox();
  const controls = await locator.evaluate((element) =>
    [...document.querySelectorAll('[role=button], [role=slider], [role=region], [role=tab]')]
      .filter((control) => !element.contains(control) && !control.closest('[aria-hidden=true]'))
      .map((control) => ({
        label: control.ariaLabel,
        ...control.getBoundingClientRect().toJSON(),
      })),
  );
  return controls
    .filter((control) => intersectRectangles(bounds, control))
    .map(({ label }) => label);
}

describe('on a small phone', () => {
  async function showUndoToast(app) {
    await openWaypointSheet(app);
    await app.pressButton('Edit');
    await app.pressButton('Delete');
    await app.findButton('Choose overlay').hover();
    return app.page.getByRole('status');
  }

  test('a toast covers no control beside the opacity card', async () => {
    const { app } = await openSmallPhone();
    const toast = await showUndoToast(app);
    expect(await listOverlappedLabels(app, toast)).toEqual([]);
  });

  test('a toast covers no control beside a sheet', async () => {
    const { app, map } = await openSmallPhone();
    const toast = await showUndoToast(app);
    await map.tap({ x: 150, y: 300 });
    await app.findButton('Compass').hover();
    expect(await listOverlappedLabels(app, toast)).toEqual([]);
  });

  test('the location notice stays above a tall sheet while offline and navigating', async () => {
    const { app } = await openSmallPhone();
    await app.control('setConnected', false);
    await app.control('setLocationAccess', { isApproximate: true });
    await openWaypointSheet(app);
    const notice = app.findButton('Approximate location only');
    expect(await listOverlappedLabels(app, notice)).toEqual([]);
  });
});

test('a notice does not cover the pin that a sheet centres', async () => {
  const { app } = await openSmallPhone();
  await app.control('setConnected', false);
  await openWaypointSheet(app);
  const map = await findMap(app.page);
  const notice = await app.page.getByText('Base map offline').boundingBox();
  await waitUntil(async () => {
    const pin = await map.frame.locator('.pin.selected .pin-head').boundingBox();
    expect(pin.y + pin.height / 2).toBeGreaterThan(notice.y + notice.height);
  });
});

describe('a sheet', () => {
  async function swipeDownFrom(app, locator) {
    await locator.hover();
    const { x, y } = await locator.boundingBox();
    const touchscreen = await createTouchscreen(app.page.mainFrame());
    await touchscreen.press([{ x: x + 10, y: y + 10 }]);
    await touchscreen.move([{ x: x + 10, y: y + 250 }], { stepCount: 12 });
    await touchscreen.release();
  }

  test('exposes neither its handle nor its background as a control', async () => {
    const app = await openApp();
    await app.pressButton('Tools');
    await app.findButton('Ruler and area').waitFor();
    expect(await app.page.getByRole('slider').count()).toBe(0);
  });

  test('of choices closes on a swipe that starts on its content', async () => {
    const app = await openApp();
    await app.pressButton('Tools');
    const heading = app.findByRole('heading', 'Tools');
    await swipeDownFrom(app, heading);
    await waitUntil(async () => expect(await heading.count()).toBe(0));
  });

  test('over the map closes when its content is dragged fully out of view', async () => {
    const app = await openApp({ records: createParkRecords() });
    await findLocatedMap(app);
    await searchFor(app, 'heron');
    await app.pressButton('Heron Hide');
    const heading = app.findByRole('heading', 'Heron Hide');
    await swipeDownFrom(app, heading);
    await waitUntil(async () => expect(await heading.count()).toBe(0));
  });
});
