import { PARK_CENTER } from '../../dev/sample/samplePark.js';
import { computeDestination } from '../../geodesy/greatCircle.js';
import { createWaypoint, createWaypoints } from '../support/records.js';
import { createTouchscreen } from './support/touchscreen.js';
import { waitUntil } from './support/waitUntil.js';
import { findRows, openWaypointsTab, pressRow, readRowNames } from './support/waypointScreens.js';

const goNorth = (distanceM) => computeDestination(PARK_CENTER, distanceM, 0);

const WAYPOINTS = [
  createWaypoint({ name: 'Hole 10', group: 'Golf', ...goNorth(100) }),
  createWaypoint({ name: 'Café', ...goNorth(1500) }),
  createWaypoint({ name: 'Hole 2', group: 'Golf', ...goNorth(400) }),
];

async function openList(options) {
  const records = { waypoints: WAYPOINTS };
  return openWaypointsTab({ position: PARK_CENTER, records, ...options });
}

function waitForRows(app, expectedNames) {
  return waitUntil(async () => expect(await readRowNames(app)).toEqual(expectedNames));
}

test('sorts by nearest, and by name on request', async () => {
  const app = await openList();
  await waitForRows(app, ['Hole 10', 'Hole 2', 'Café']);
  await app.waitForText('1.50 km');
  await app.pressButton('Sorted by nearest');
  await waitForRows(app, ['Café', 'Hole 2', 'Hole 10']);
});

test('sorts by name and says why when location is denied', async () => {
  const app = await openList({
    setUp: ({ control }) => control('setLocationAccess', { permission: 'denied' }),
  });
  await app.waitForText('Location access is off');
  await waitForRows(app, ['Café', 'Hole 2', 'Hole 10']);
});

test('filters by text and by group', async () => {
  const app = await openList();
  await app.fillField('Search waypoints', 'CAFE');
  await waitForRows(app, ['Café']);
  await app.pressButton('Golf');
  await app.waitForText('No waypoints found');
  await app.pressButton('Clear search');
  await waitForRows(app, ['Hole 10', 'Hole 2']);
});

test('hides a group from the map', async () => {
  const app = await openList();
  await app.pressButton('Golf');
  await app.pressButton('Hide group');
  await app.waitForText('Hidden from the map');
  expect((await app.readRecords()).settings.hiddenGroups).toEqual(['Golf']);
});

test('rows keep their order under a finger, and follow the position once it lifts', async () => {
  const app = await openList();
  await waitForRows(app, ['Hole 10', 'Hole 2', 'Café']);
  const { x, y, height } = await findRows(app).last().boundingBox();
  const touchscreen = await createTouchscreen(app.page.mainFrame());
  await touchscreen.press([{ x: x + 100, y: y + height + 40 }]);

  await app.control('setPosition', goNorth(1450));
  await app.waitForText('50 m');
  // Longer than the list waits between two sorts.
  await app.page.waitForTimeout(7000);
  expect(await readRowNames(app)).toEqual(['Hole 10', 'Hole 2', 'Café']);
  await touchscreen.release();
  await waitForRows(app, ['Café', 'Hole 2', 'Hole 10']);
});

test('"Select all" takes the filtered rows, and their deletion can be undone', async () => {
  const app = await openList();
  await app.pressButton('Golf');
  await waitForRows(app, ['Hole 10', 'Hole 2']);
  await app.pressButton('Select');
  await app.pressButton('Select all');
  await app.pressButton('Delete');
  await app.waitForText('Delete 2 waypoints?');
  await app.pressButton('Delete');
  await waitForRows(app, ['Café']);

  await app.pressButton('Undo');
  await waitForRows(app, ['Hole 10', 'Hole 2', 'Café']);
  expect((await app.readRecords()).waypoints).toEqual(expect.arrayContaining(WAYPOINTS));
});

test('a long press starts a selection that can move to another group', async () => {
  const app = await openList();
  await app.page.getByText('Café', { exact: true }).click({ delay: 1500 });
  await app.waitForText('1 selected');
  await pressRow(app, 'Hole 2');
  await app.pressButton('Move to group');
  await app.findByRole('dialog').getByRole('button', { name: 'Golf' }).click();
  await app.waitForText('Moved 2 waypoints to Golf');
  expect((await app.readRecords()).waypoints.map(({ group }) => group)).toEqual(
    Array(3).fill('Golf'),
  );
});

test('renders only the rows near the screen of 5,000', async () => {
  const waypoints = createWaypoints(5000, (index) => goNorth(5000 - index));
  const app = await openList({ records: { waypoints } });
  await waitUntil(async () => expect((await readRowNames(app))[0]).toBe('Waypoint 5000'));
  expect(await findRows(app).count()).toBeLessThan(60);
});
