import { PARK_CENTER } from '../../dev/sample/samplePark.js';
import { computeDestination } from '../../geodesy/greatCircle.js';
import { createWaypoint, createWaypoints } from '../support/records.js';
import { createTouchscreen } from './support/touchscreen.js';
import { waitUntil } from './support/waitUntil.js';
import { findRows, openWaypointsTab, pressRow, readRowNames } from './support/waypointScreens.js';

const computeNorthernPoint = (distanceM) => computeDestination(PARK_CENTER, distanceM, 0);

const WAYPOINTS = [
  createWaypoint({ name: 'Hole 10', group: 'Golf', ...computeNorthernPoint(100) }),
  createWaypoint({ name: 'Café', ...computeNorthernPoint(1500) }),
  createWaypoint({ name: 'Hole 2', group: 'Golf', ...computeNorthernPoint(400) }),
];

async function openList(options) {
  const records = { waypoints: WAYPOINTS };
  return openWaypointsTab({ position: PARK_CENTER, records, ...options });
}

function expectRowNames(app, expectedNames) {
  return waitUntil(async () => expect(await readRowNames(app)).toEqual(expectedNames));
}

test('sorts by distance by default', async () => {
  await expectRowNames(await openList(), ['Hole 10', 'Hole 2', 'Café']);
});

test('a row shows its distance', async () => {
  const row = findRows(await openList()).filter({ hasText: 'Café' });
  await waitUntil(async () => expect(await row.innerText()).toContain('1.50 km'));
});

test('sorts by name on request', async () => {
  const app = await openList();
  await app.pressButton('Sorted by nearest');
  await expectRowNames(app, ['Café', 'Hole 2', 'Hole 10']);
});

describe('when location is denied', () => {
  const setUp = ({ control }) => control('setLocationAccess', { permission: 'denied' });

  test('sorts by name', async () => {
    await expectRowNames(await openList({ setUp }), ['Café', 'Hole 2', 'Hole 10']);
  });

  test('shows the cause', async () => {
    const app = await openList({ setUp });
    const statusBar = app.findByRole('button', /^Location access is off/);
    expect(await statusBar.innerText()).toContain('Location access is off');
  });
});

test('filters by text', async () => {
  const app = await openList();
  await app.fillField('Search waypoints', 'CAFE');
  await expectRowNames(app, ['Café']);
});

test('the text and group filters combine', async () => {
  const app = await openList();
  await app.fillField('Search waypoints', 'CAFE');
  await app.pressButton('Golf');
  await app.waitForText('No waypoints found');
  await app.pressButton('Clear search');
  await expectRowNames(app, ['Hole 10', 'Hole 2']);
});

test('hides a group from the map', async () => {
  const app = await openList();
  await app.pressButton('Golf');
  await app.pressButton('Hide group');
  await app.waitForText('Hidden from the map');
  expect((await app.readRecords()).settings.hiddenGroups).toEqual(['Golf']);
});

test('sorting by a new position is deferred until a touch ends', async () => {
  const app = await openList();
  await expectRowNames(app, ['Hole 10', 'Hole 2', 'Café']);
  const { x, y, height } = await findRows(app).last().boundingBox();
  const touchscreen = await createTouchscreen(app.page.mainFrame());
  await touchscreen.press([{ x: x + 100, y: y + height + 40 }]);

  await app.control('setPosition', computeNorthernPoint(1450));
  await app.waitForText('50 m');
  // Longer than the list waits between two sorts.
  await app.page.waitForTimeout(7000);
  expect(await readRowNames(app)).toEqual(['Hole 10', 'Hole 2', 'Café']);
  await touchscreen.release();
  await expectRowNames(app, ['Café', 'Hole 2', 'Hole 10']);
});

describe('deleting with "Select all"', () => {
  async function deleteGolfGroup() {
    const app = await openList();
    await app.pressButton('Golf');
    await expectRowNames(app, ['Hole 10', 'Hole 2']);
    await app.pressButton('Select');
    await app.pressButton('Select all');
    await app.pressButton('Delete');
    await app.waitForText('Delete 2 waypoints?');
    await app.pressButton('Delete');
    return app;
  }

  test('removes only the filtered rows', async () => {
    await expectRowNames(await deleteGolfGroup(), ['Café']);
  });

  test('can be undone', async () => {
    const app = await deleteGolfGroup();
    await app.pressButton('Undo');
    await expectRowNames(app, ['Hole 10', 'Hole 2', 'Café']);
    expect((await app.readRecords()).waypoints).toEqual(expect.arrayContaining(WAYPOINTS));
  });
});

test('a long press selects its row', async () => {
  const app = await openList();
  await app.page.getByText('Café', { exact: true }).click({ delay: 1500 });
  await app.waitForText('1 selected');
  expect(await findRows(app).filter({ hasText: 'Café' }).isChecked()).toBe(true);
});

test('a selection moves to another group', async () => {
  const app = await openList();
  await app.pressButton('Select');
  await pressRow(app, 'Café');
  await pressRow(app, 'Hole 2');
  await app.pressButton('Move to group');
  await app.findByRole('dialog').getByRole('button', { name: 'Golf' }).click();
  await app.waitForText('Moved 2 waypoints to Golf');
  expect((await app.readRecords()).waypoints.map(({ group }) => group)).toEqual(
    Array(3).fill('Golf'),
  );
});

test('a list of 5,000 renders only the rows near the viewport', async () => {
  const waypoints = createWaypoints(5000, (index) => computeNorthernPoint(5000 - index));
  const app = await openList({ records: { waypoints } });
  await waitUntil(async () => expect((await readRowNames(app))[0]).toBe('Waypoint 5000'));
  expect(await findRows(app).count()).toBeLessThan(60);
});
