import { LANDMARKS, PARK_CENTER, START_COORDINATE } from '../../dev/sample/samplePark.js';
import { findMap } from '../../test/e2e/support/mapProbe.js';
import {
  denyLocation,
  findLocatedMap,
  openTool,
  searchFor,
} from '../../test/e2e/support/mapTab.js';
import { createLandmarkWaypoint, createParkRecords } from '../../test/e2e/support/parkRecords.js';

const LONG_NAME =
  'Under the old footbridge beside the north-west corner pin of the upper hay meadow';
const SPOT = { x: 220, y: 215 };
const SQUARE = [
  { x: 110, y: 150 },
  { x: 210, y: 135 },
  { x: 220, y: 230 },
  { x: 120, y: 245 },
];

function createRecords({ settings, ...records } = {}) {
  const parkRecords = createParkRecords({ opacity: 0.85 });
  const lastMapView = { ...PARK_CENTER, zoom: 15.5 };
  return {
    ...parkRecords,
    ...records,
    settings: { ...parkRecords.settings, lastMapView, ...settings },
  };
}

function createScene({ records, setUp, act }) {
  return async ({ openApp }) => {
    const app = await openApp({ records: createRecords(records), setUp });
    const map = await findMap(app.page, 'Map view');
    await map.waitForOverlay();
    await act?.(app, map);
    return app;
  };
}

function createLocationScene(setUp, title) {
  return createScene({ setUp, act: (app) => app.waitForText(title) });
}

function createSearchScene(text, expectedText) {
  async function act(app) {
    await searchFor(app, text);
    await app.waitForText(expectedText);
  }
  return createScene({ act });
}

function createRulerScene(points, { isClosed = false } = {}) {
  async function act(app, map) {
    await openTool(app, 'Ruler and area');
    for (const point of points) await map.tap(point);
    if (isClosed) await app.pressButton('Close shape');
  }
  return createScene({ act });
}

const longWaypoint = createLandmarkWaypoint('boathouse', {
  name: LONG_NAME.slice(0, 80),
  symbol: 'cache',
  group: 'Lake caches',
  externalCode: 'GC2WXYZ',
  geocache: { difficulty: 3.5, terrain: 2 },
  note: 'Bring a pen. The path from the south is the drier one, except after the sluice has been opened.',
});
const waypoints = [longWaypoint, ...createParkRecords().waypoints];

async function showAllControls(app, map) {
  await map.rotateTo(37);
  await app.control('setConnected', false);
  await app.control('setLocationAccess', { isApproximate: true });
  await app.waitForText('Approximate location only');
}

async function openLongWaypoint(app) {
  await searchFor(app, 'footbridge');
  await app.pressButton(longWaypoint.name);
}

/** A toast with an action stays long enough for the screenshot. */
async function deleteLongWaypoint(app) {
  await openLongWaypoint(app);
  await app.pressButton('Edit');
  await app.pressButton('Delete');
  await app.findButton('Choose overlay').waitFor();
}

export default {
  'map-first-launch': async ({ openApp }) => {
    const app = await openApp();
    await findLocatedMap(app);
    return app;
  },
  'map-world': async ({ openApp }) => {
    const app = await openApp({ setUp: denyLocation });
    await (await findMap(app.page, 'Map view')).tap(SPOT);
    return app;
  },
  'map-walking': createScene({ setUp: (app) => app.control('setHeading', { headingDeg: 30 }) }),
  'map-spot-offline': createScene({
    async act(app, map) {
      await app.control('setConnected', false);
      await map.tap(SPOT);
    },
  }),
  'map-spot-denied': createScene({
    records: { waypoints },
    setUp: denyLocation,
    act: (app, map) => map.tap(SPOT),
  }),
  'map-pin': createScene({
    records: { waypoints },
    async act(app, map) {
      const tip = await map.locatePin(longWaypoint.id);
      await map.tap({ x: tip.x, y: tip.y - 20 });
    },
  }),
  'map-navigating': createScene({
    records: { waypoints, settings: { navTargetId: longWaypoint.id, baseView: 'satellite' } },
    async act(app) {
      await app.control('setHeading', { headingDeg: 320 });
      await app.pressButton('Locate me');
      await app.pressButton('Turn the map with my heading');
    },
  }),
  'map-pin-with-notices': createScene({
    records: { waypoints, settings: { navTargetId: waypoints[1].id } },
    async act(app, map) {
      await showAllControls(app, map);
      await openLongWaypoint(app);
    },
  }),
  'map-all-notices': createScene({
    records: { waypoints, settings: { navTargetId: longWaypoint.id } },
    act: showAllControls,
  }),
  'map-toast': createScene({ records: { waypoints }, act: deleteLongWaypoint }),
  'map-toast-spot': createScene({
    records: { waypoints },
    async act(app, map) {
      await deleteLongWaypoint(app);
      await map.tap({ x: 150, y: 300 });
    },
  }),
  'map-toast-projection': createScene({
    async act(app) {
      await openTool(app, 'Project a waypoint');
      await app.fillField('Distance', '250');
      await app.fillField('Bearing, true', '45');
      await app.pressButton('Save');
    },
  }),
  'map-location-denied': createLocationScene(denyLocation, 'Location access is off'),
  'map-location-off': createLocationScene(
    (app) => app.control('setLocationAccess', { isServiceEnabled: false }),
    'Location is switched off',
  ),
  'map-location-approximate': createLocationScene(
    (app) => app.control('setLocationAccess', { isApproximate: true }),
    'Approximate location only',
  ),
  'map-location-searching': createLocationScene(
    (app) => app.control('setPosition', null),
    'Searching for GPS',
  ),
  'map-location-stale': createLocationScene(
    (app) => app.control('setPosition', { ...START_COORDINATE, ageMs: 600_000 }),
    'GPS signal lost',
  ),
  'map-base-view': createScene({ act: (app) => app.pressButton('Base map') }),
  'map-overlay-chooser': createScene({ act: (app) => app.pressButton('Choose overlay') }),
  'map-tools': createScene({ act: (app) => app.pressButton('Tools') }),
  'map-ruler-empty': createRulerScene([]),
  'map-ruler-path': createRulerScene(SQUARE),
  'map-ruler-area': createRulerScene(SQUARE, { isClosed: true }),
  'map-ruler-crossing': createRulerScene(
    [0, 2, 1, 3].map((index) => SQUARE[index]),
    { isClosed: true },
  ),
  'map-ruler-picker': createScene({
    records: { waypoints },
    async act(app) {
      await openTool(app, 'Ruler and area');
      await app.pressButton('Add a waypoint');
    },
  }),
  'map-search-empty': createSearchScene('', 'Search works offline'),
  'map-search-results': createSearchScene('ca', 'Calgary'),
  'map-search-coordinates': createSearchScene(
    `${LANDMARKS.oldOak.lat.toFixed(5)}, ${LANDMARKS.oldOak.lon.toFixed(5)}`,
    'Go to these coordinates',
  ),
  'map-search-bad-coordinates': createSearchScene('95.2, 10.5', 'Check the coordinates'),
  'map-search-nothing': createSearchScene('qqzzx', 'Nothing found'),
  'map-search-unavailable': createScene({
    async act(app) {
      await app.page.evaluate(() => {
        window.previewDrivers.geocoder.search = () => Promise.reject(new Error('Load failed.'));
      });
      await searchFor(app, 'ca');
      await app.waitForText('Search unavailable');
    },
  }),
  'map-search-place': createScene({
    async act(app) {
      await searchFor(app, 'banff national');
      await app.pressButton('Banff National Park');
    },
  }),
};
