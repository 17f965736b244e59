import {
  computeOffsetCoordinate,
  openCompass,
  openCompassAtMapSpot,
} from './support/compassFlow.js';
import { openApp } from './support/openApp.js';
import { waitUntil } from './support/waitUntil.js';

async function findCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Waits until `locator` is drawn at `expectedDeg`, clockwise from the top of the dial. */
function waitForDrawnAngle(app, locator, expectedDeg, toleranceDeg = 0.5) {
  return waitUntil(async () => {
    const center = await findCenter(app.findByRole('img', 'Compass dial'));
    const { x, y } = await findCenter(locator);
    const angleDeg = (Math.atan2(x - center.x, center.y - y) * 180) / Math.PI;
    expect(Math.abs(angleDeg - expectedDeg)).toBeLessThan(toleranceDeg);
  });
}

const waitForArrow = (app, expectedDeg) =>
  waitForDrawnAngle(app, app.page.getByTestId('target-mark'), expectedDeg);
const waitForReading = (app, label) => app.findByRole('group', label).waitFor();
const waitForClosedCompass = (app) =>
  app.page
    .getByRole('img', { name: 'Compass dial', includeHidden: true })
    .waitFor({ state: 'detached' });

test('acceptance check 8: Compass', async () => {
  const app = await openCompass(openApp);
  await waitForReading(app, 'Distance: 486 m');

  for (const [headingDeg, arrowDeg] of [
    [354, 35],
    [29, 0],
    [119, -90],
    [250, 139],
  ]) {
    await app.control('setHeading', { headingDeg });
    await waitForArrow(app, arrowDeg);
    await waitForReading(app, 'Bearing, true: 29° NE');
  }

  await app.control('setPosition', computeOffsetCoordinate(120, 270, app.waypoint));
  await waitForReading(app, 'Distance: 120 m');
  await waitForArrow(app, -160);
});

test('the dial takes the shorter arc across north', async () => {
  const app = await openCompass(openApp, { controls: { setHeading: { headingDeg: 350 } } });
  await waitForArrow(app, 39);
  await app.page.getByTestId('target-mark').evaluate((mark) => {
    window.markTops = [];
    const recordFrame = () => {
      window.markTops.push(mark.getBoundingClientRect().top);
      requestAnimationFrame(recordFrame);
    };
    recordFrame();
  });

  await app.control('setHeading', { headingDeg: 10 });
  await waitForArrow(app, 19);

  const markTops = await app.page.evaluate(() => window.markTops);
  expect(Math.max(...markTops)).toBeLessThan(markTops[0] + 10);
});

async function walkToDistances(app, distancesM) {
  for (const distanceM of distancesM) {
    await app.control('setPosition', computeOffsetCoordinate(distanceM, 180, app.waypoint));
    await waitForReading(app, `Distance: ${distanceM} m`);
  }
}

test('arrival shows "Arrived" beside the arrow and the distance', async () => {
  const app = await openCompass(openApp);

  await walkToDistances(app, [6]);

  await app.waitForText('Arrived');
  await waitForArrow(app, 6);
});

test('crossing the arrival radius twice plays one haptic', async () => {
  const app = await openCompass(openApp);

  await walkToDistances(app, [9, 12, 6]);

  await app.waitForText('Arrived');
  expect((await app.control('getCallLog')).haptics).toEqual(['success']);
});

test('"Calibrate compass" shows while the accuracy is low', async () => {
  const app = await openCompass(openApp);

  await app.control('setHeading', { headingDeg: 10, accuracy: 1 });
  await app.waitForText('Calibrate compass');
  await app.control('setHeading', { headingDeg: 10, accuracy: 3 });

  await waitUntil(async () =>
    expect(await app.page.getByText('Calibrate compass').count()).toBe(0),
  );
});

test('without a sensor it steers by the GPS course and says so', async () => {
  const app = await openCompass(openApp, { controls: { setHeading: null } });
  await app.waitForText('Walk to get a direction');

  await app.control('setPosition', {
    ...computeOffsetCoordinate(0, 0),
    courseDeg: 89,
    speedMps: 1.4,
  });

  await app.waitForText('Steering by GPS course');
  await waitForReading(app, 'GPS course: 89° E');
  await waitForArrow(app, -60);
});

test('magnetic north changes the figures and the dial, but not the arrow', async () => {
  // The declination in Seattle is between 14.4° and 15.1° east throughout WMM2025.
  const app = await openCompass(openApp, {
    start: { lat: 47.6205, lon: -122.3493 },
    settings: { northReference: 'magnetic' },
    controls: { setHeading: { headingDeg: 0 } },
  });

  await waitForReading(app, /^Bearing, magnetic: 1[45]° N$/);
  await waitForReading(app, /^Heading: 34[56]° N$/);
  await app.waitForText(/^Magnetic north · declination 1[45]\.\d° E$/);
  await waitForDrawnAngle(app, app.page.locator('svg text', { hasText: 'N' }), 14.75, 1);
  await waitForArrow(app, 29);
});

test('deleting the target closes the compass and clears the navigation target', async () => {
  const app = await openCompass(openApp);
  await waitUntil(async () =>
    expect((await app.readRecords()).settings.navTargetId).toBe(app.waypoint.id),
  );

  await app.pressButton('Open Hilltop Cache');
  await app.pressButton('Delete');

  await waitForClosedCompass(app);
  expect((await app.readRecords()).settings.navTargetId).toBeNull();
});

test('"Stop navigating" clears the navigation target and closes the only compass', async () => {
  const app = await openCompass(openApp);
  await app.pressButton('Open Hilltop Cache');
  await app.pressButton('Navigate');

  await app.pressButton('Stop navigating');

  await waitForClosedCompass(app);
  expect((await app.readRecords()).settings.navTargetId).toBeNull();
});

test('"Show on map" keeps navigating on the Map tab', async () => {
  const app = await openCompass(openApp);

  await app.pressButton('Show on map');

  await waitForClosedCompass(app);
  expect(await app.findButton('Compass to Hilltop Cache').innerText()).toContain('486 m');
});

test('the screen stays awake until the compass closes', async () => {
  const app = await openCompass(openApp);
  const readWakeLocks = async () => (await app.control('getCallLog')).wakeLocks;
  await waitUntil(async () => expect(await readWakeLocks()).toHaveLength(1));

  await app.pressButton('Close');

  await waitUntil(async () => expect(await readWakeLocks()).toEqual([]));
});

test('an unsaved point gets a compass without replacing the navigation target', async () => {
  const app = await openCompass(openApp);
  await app.pressButton('Show on map');
  await waitForClosedCompass(app);

  await openCompassAtMapSpot(app);
  await waitForReading(app, /^Distance: \d+ m$/);
  await app.pressButton('Stop navigating');

  await waitForClosedCompass(app);
  expect((await app.readRecords()).settings.navTargetId).toBe(app.waypoint.id);
});
