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

function defineScene({ records, setUp, act }) {
  return async ({ openApp }) => {
    const app = await openApp({ records: createRecords(records), setUp });
    const map = await findMap(app.page, 'Map view');
    await map.waitForOverlay();
    await act?.(app, map);
    return app;
  };
}

function defineLocationScene(setUp, title) {
  return defineScene({ setUp, act: (app) => app.waitForText(title) });
}

function defineSearchScene(text, expectedText) {
  async function act(app) {
    await searchFor(app, text);
    await app.waitForText(expectedText);
  }
  return defineScene({ act });
}

function defineRulerScene(points, { isClosed = false } = {}) {
  async function act(app, map) {
    await openTool(app, 'Ruler and area');
    for (const point of points) await map.tap(point);
    if (isClosed) await app.pressButton('Close shape');
  }
  return defineScene({ act });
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
  'map-walking': defineScene({ setUp: (app) => app.control('setHeading', { headingDeg: 30 }) }),
  'map-spot-offline': defineScene({
    async act(app, map) {
      await app.control('setConnected', false);
      await map.tap(SPOT);
    },
  }),
  'map-spot-denied': defineScene({
    records: { waypoints },
    setUp: denyLocation,
    act: (app, map) => map.tap(SPOT),
  }),
  'map-pin': defineScene({
    records: { waypoints },
    async act(app, map) {
      const tip = await map.locatePin(longWaypoint.id);
      await map.tap({ x: tip.x, y: tip.y - 20 });
    },
  }),
  'map-navigating': defineScene({
    records: { waypoints, settings: { navTargetId: longWaypoint.id, baseView: 'satellite' } },
    async act(app) {
      await app.control('setHeading', { headingDeg: 320 });
      await app.pressButton('Locate me');
      await app.pressButton('Turn the map with my heading');
    },
  }),
  'map-location-denied': defineLocationScene(denyLocation, 'Location access is off'),
  'map-location-off': defineLocationScene(
    (app) => app.control('setLocationAccess', { isServiceEnabled: false }),
    'Location is switched off',
  ),
  'map-location-approximate': defineLocationScene(
    (app) => app.control('setLocationAccess', { isApproximate: true }),
    'Approximate location only',
  ),
  'map-location-searching': defineLocationScene(
    (app) => app.control('setPosition', null),
    'Searching for GPS',
  ),
  'map-location-stale': defineLocationScene(
    (app) => app.control('setPosition', { ...START_COORDINATE, ageMs: 600_000 }),
    'GPS signal lost',
  ),
  'map-base-view': defineScene({ act: (app) => app.pressButton('Base map') }),
  'map-overlay-chooser': defineScene({ act: (app) => app.pressButton('Choose overlay') }),
  'map-tools': defineScene({ act: (app) => app.pressButton('Tools') }),
  'map-ruler-empty': defineRulerScene([]),
  'map-ruler-path': defineRulerScene(SQUARE),
  'map-ruler-area': defineRulerScene(SQUARE, { isClosed: true }),
  'map-ruler-crossing': defineRulerScene(
    [0, 2, 1, 3].map((index) => SQUARE[index]),
    { isClosed: true },
  ),
  'map-ruler-picker': defineScene({
    records: { waypoints },
    async act(app) {
      await openTool(app, 'Ruler and area');
      await app.pressButton('Add a waypoint');
    },
  }),
  'map-search-empty': defineSearchScene('', 'Search works offline'),
  'map-search-results': defineSearchScene('ca', 'Calgary'),
  'map-search-coordinates': defineSearchScene(
    `${LANDMARKS.oldOak.lat.toFixed(5)}, ${LANDMARKS.oldOak.lon.toFixed(5)}`,
    'Go to these coordinates',
  ),
  'map-search-bad-coordinates': defineSearchScene('95.2, 10.5', 'Check the coordinates'),
  'map-search-nothing': defineSearchScene('qqzzx', 'Nothing found'),
  'map-search-unavailable': defineScene({
    async act(app) {
      await app.page.evaluate(() => {
        window.previewDrivers.geocoder.search = () => Promise.reject(new Error('Load failed.'));
      });
      await searchFor(app, 'ca');
      await app.waitForText('Search unavailable');
    },
  }),
  'map-search-place': defineScene({
    async act(app) {
      await searchFor(app, 'banff national');
      await app.pressButton('Banff National Park');
    },
  }),
};
