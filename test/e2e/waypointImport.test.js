import { PARK_CENTER } from '../../dev/sample/samplePark.js';
import { createWaypoint } from '../support/records.js';
import { createGpx, createTenCacheFile, encodeText } from '../support/waypointFiles.js';
import { findMap } from './support/mapProbe.js';
import { waitUntil } from './support/waitUntil.js';
import { importFile, openWaypointsTab, pressRow } from './support/waypointScreens.js';

const TEN_CACHE_FILE = createTenCacheFile(PARK_CENTER);

test('acceptance check 7: Waypoint import', async () => {
  const app = await openWaypointsTab();
  await importFile(app, TEN_CACHE_FILE);
  await app.waitForText('10 imported, 1 skipped');
  await app.waitForText('1 skipped: coordinates are not valid');
  await app.pressButton('Done');
  await app.waitForText('Lake cache 1');
  const { waypoints } = await app.readRecords();
  expect(waypoints).toHaveLength(10);

  await importFile(app, TEN_CACHE_FILE);
  await app.waitForText('10 of those were updates');
  expect((await app.readRecords()).waypoints).toEqual(waypoints);
});

test('"Show on map" frames the imported waypoints', async () => {
  const app = await openWaypointsTab();
  await importFile(app, createTenCacheFile({ lat: -33, lon: 151 }));
  await app.pressButton('Show on map');
  const map = await findMap(app.page);
  await waitUntil(async () => {
    expect((await map.getCamera()).center).toEqual({
      lat: expect.closeTo(-32.9945, 2),
      lon: expect.closeTo(151.002, 2),
    });
    expect(await map.countPins()).toBeGreaterThan(0);
  });
});

test('"Move to group" moves only the imported waypoints', async () => {
  const app = await openWaypointsTab({ records: { waypoints: [createWaypoint()] } });
  await importFile(app, TEN_CACHE_FILE);
  await app.pressButton('Move to group');
  await app.pressButton('New group');
  await app.fillField('Group name', 'Lake caches');
  await app.pressButton('Create group');
  await app.waitForText('Moved 10 waypoints to Lake caches');
  const groups = (await app.readRecords()).waypoints.map(({ group }) => group);
  expect(groups).toEqual(['General', ...Array(10).fill('Lake caches')]);
});

test('a file with only tracks is refused with that cause', async () => {
  const app = await openWaypointsTab();
  await importFile(app, { name: 'Run.gpx', bytes: encodeText(createGpx('<trk></trk>')) });
  await app.waitForText('This file has only tracks or routes');
  expect((await app.readRecords()).waypoints).toEqual([]);
});

test('shared waypoints import unchanged on another phone', async () => {
  const waypoints = [
    createWaypoint({
      name: 'Gate <&> 007',
      note: 'Locked\nCode 12',
      group: 'Survey',
      symbol: 'flag',
    }),
    createWaypoint({
      symbol: 'cache',
      externalCode: 'GC1ABCD',
      geocache: { cacheType: 'Multi-cache', difficulty: 2.5, hint: 'Low', isFound: true },
    }),
  ];
  const sender = await openWaypointsTab({ records: { waypoints } });
  await sender.pressButton('Select');
  await pressRow(sender, waypoints[0].name);
  await pressRow(sender, waypoints[1].name);
  await sender.pressButton('Share');
  const [sharedFile] = await waitUntil(async () => {
    const items = await sender.control('getSharedItems');
    expect(items).toMatchObject([{ name: 'Waypoints.gpx', mimeType: 'application/gpx+xml' }]);
    return items;
  });

  const receiver = await openWaypointsTab();
  await receiver.control('sendIncomingFile', sharedFile);
  await receiver.waitForText('2 imported, 0 skipped');
  expect((await receiver.readRecords()).waypoints).toMatchObject(
    waypoints.map(({ id, createdAt, ...fields }) => ({ ...fields, source: 'shared' })),
  );
});
