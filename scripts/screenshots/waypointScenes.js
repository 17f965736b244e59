import { PARK_CENTER } from '../../dev/sample/samplePark.js';
import { computeDestination } from '../../geodesy/greatCircle.js';
import { denyLocation } from '../../test/e2e/support/mapTab.js';
import { openWaypointsTab, pressRow } from '../../test/e2e/support/waypointScreens.js';
import { createWaypoint } from '../../test/support/records.js';
import {
  createGpx,
  createTenCacheFile,
  createWpt,
  encodeText,
} from '../../test/support/waypointFiles.js';

const LONG_NAME =
  'Under the old footbridge where the north fork of Alder Creek meets the mill race';

function createCacheFields(externalCode, geocache) {
  return {
    symbol: 'cache',
    group: 'Lake caches',
    externalCode,
    geocache: { cacheType: 'Traditional Cache', containerSize: 'Small', ...geocache },
  };
}

const WAYPOINTS = [
  ['Car', 84, 200, { symbol: 'parking' }],
  [
    'Hilltop Cache',
    486,
    29,
    {
      note: 'Bring a pen. The path from the south is the drier one.',
      ...createCacheFields('GC1ABCD', { difficulty: 2, terrain: 3, hint: 'Under the flat stone' }),
    },
  ],
  ['North-west corner pin', 612, 325, { symbol: 'flag', group: 'Survey', accuracyM: 3 }],
  ['Reed bank', 1040, 110, { symbol: 'fish' }],
  [LONG_NAME, 1370, 75, createCacheFields('GC2WXYZ', { difficulty: 3.5, terrain: 2 })],
  ['Picnic table', 2200, 250, {}],
  ['Hole 7 green', 3910, 160, { symbol: 'hole', group: 'Golf' }],
  ['Three larches', 4050, 10, createCacheFields('GC3KLMN', { difficulty: 1, isFound: true })],
  ['Ranger station', 5200, 40, {}],
  ['South gate', 7600, 180, { symbol: 'flag', group: 'Survey' }],
].map(([name, distanceM, azimuthDeg, fields]) =>
  createWaypoint({ name, ...computeDestination(PARK_CENTER, distanceM, azimuthDeg), ...fields }),
);

/** Returns a scene that opens the tab and then calls `prepare(app)`. */
function createScene(prepare, { waypoints = WAYPOINTS, settings, setUp } = {}) {
  return async ({ openApp }) => {
    const records = { waypoints, settings };
    const app = await openWaypointsTab({
      launchApp: openApp,
      position: PARK_CENTER,
      records,
      setUp,
    });
    await prepare?.(app);
    return app;
  };
}

async function selectTwoRows(app) {
  await app.pressButton('Select');
  await pressRow(app, 'Car');
  await pressRow(app, 'North-west corner pin');
}

async function openAddOption(app, label) {
  await app.pressButton('Add waypoint');
  await app.pressButton(label);
}

const openCache = (app) => pressRow(app, 'Hilltop Cache');

// With large text, the header has no room for its import button.
async function importFile(app, file) {
  await app.queueFile(file);
  await app.pressButton('Add waypoint');
  await app.pressButton('Import a file');
}

export default {
  'waypoints-empty': createScene(null, { waypoints: [] }),
  'waypoints-list': createScene(),
  'waypoints-location-denied': createScene(null, { setUp: denyLocation }),
  'waypoints-hidden-group': createScene(async (app) => {
    await app.pressButton('Lake caches');
    await app.pressButton('Hide group');
  }),
  'waypoints-no-match': createScene((app) => app.fillField('Search waypoints', 'zebra')),
  'waypoints-add': createScene((app) => app.pressButton('Add waypoint')),
  'waypoints-selection': createScene(selectTwoRows),
  'waypoints-move': createScene(async (app) => {
    await selectTwoRows(app);
    await app.pressButton('Move to group');
  }),
  'waypoints-undo': createScene(async (app) => {
    await openCache(app);
    await app.pressButton('Delete');
  }),
  'waypoints-import-progress': createScene(async (app) => {
    const bytes = encodeText(createGpx(createWpt('<name>Pin</name>').repeat(2000)));
    await app.page.evaluate(() => {
      // The read stalls after the first chunk, so that the dialog stays open.
      const { fileStore } = window.previewDrivers;
      const { openReader } = fileStore;
      fileStore.openReader = async (uri) => {
        const reader = await openReader(uri);
        const read = (offset, length) =>
          offset > 0 ? new Promise(() => {}) : reader.read(0, length);
        return { ...reader, read };
      };
    });
    await importFile(app, { name: 'Summer trip.gpx', bytes });
    await app.waitForText('Importing waypoints');
  }),
  'waypoints-import-result': createScene(async (app) => {
    await importFile(app, createTenCacheFile(PARK_CENTER));
    await app.pressButton('Done');
    await importFile(app, createTenCacheFile(PARK_CENTER));
    await app.waitForText('10 imported, 1 skipped');
  }),
  'waypoints-import-refused': createScene(async (app) => {
    await importFile(app, { name: 'Run.gpx', bytes: encodeText(createGpx('<trk></trk>')) });
    await app.waitForText('This file has only tracks or routes');
  }),
  'waypoint-edit': createScene(openCache),
  'waypoint-edit-hint': createScene(async (app) => {
    await openCache(app);
    await app.pressButton('Show hint');
    await app.findButton('Share as GPX').scrollIntoViewIfNeeded();
  }),
  'waypoint-edit-errors': createScene(async (app) => {
    await openAddOption(app, 'Enter coordinates');
    await app.fillField('Name', '');
    await app.fillField('Latitude', '95');
    await app.pressButton('Save');
  }),
  'waypoint-edit-discard': createScene(async (app) => {
    await openCache(app);
    await app.fillField('Name', LONG_NAME);
    await app.pressButton('Close');
  }),
  'waypoint-edit-seconds': createScene((app) => pressRow(app, 'North-west corner pin'), {
    settings: { coordinateFormat: 'degreesMinutesSeconds' },
  }),
  'waypoint-edit-mgrs': createScene(openCache, { settings: { coordinateFormat: 'mgrs' } }),
  'waypoint-project': createScene(async (app) => {
    await openAddOption(app, 'Project a waypoint');
    await app.fillField('Distance', '250');
    await app.fillField('Bearing, true', "N 45°30' E");
  }),
  'waypoint-project-denied': createScene(
    async (app) => {
      await openAddOption(app, 'Project a waypoint');
      await app.pressButton('Save');
    },
    { setUp: denyLocation },
  ),
};
