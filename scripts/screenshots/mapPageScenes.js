import { PARK_CENTER, START_COORDINATE } from '../../dev/sample/samplePark.js';
import { createSeededRandom } from '../../dev/seededRandom.js';
import { SYMBOLS } from '../../formats/records.js';
import { findLocatedMap, terminateMap } from '../../test/e2e/support/mapTab.js';
import { createWaypoints } from '../../test/support/records.js';

function createScatteredWaypoints(count, spreadDeg) {
  const random = createSeededRandom(1);
  return createWaypoints(count, (index) => ({
    lat: PARK_CENTER.lat + (random() - random()) * spreadDeg,
    lon: PARK_CENTER.lon + (random() - random()) * spreadDeg,
    symbol: SYMBOLS[index % SYMBOLS.length],
  }));
}

function createScene({ settings, waypoints, act }) {
  return async ({ openApp }) => {
    const app = await openApp({
      records: { settings, waypoints },
      setUp: ({ control }) => control('setPosition', { ...START_COORDINATE, accuracyM: 45 }),
    });
    const map = await findLocatedMap(app);
    await act?.(app, map);
    return app;
  };
}

async function terminateRepeatedly(app) {
  for (let count = 0; count < 4; count += 1) await terminateMap(app);
  await app.waitForText('The map could not be shown');
}

export default {
  'page-satellite': createScene({ settings: { baseView: 'satellite' } }),
  'page-hybrid': createScene({ settings: { baseView: 'hybrid' } }),
  'page-terrain': createScene({ settings: { baseView: 'terrain', units: 'imperial' } }),
  'page-pins-rotated': createScene({
    waypoints: createScatteredWaypoints(40, 0.006),
    act: (_app, map) => map.rotateTo(37),
  }),
  'page-clusters': createScene({
    waypoints: createScatteredWaypoints(3000, 0.06),
    act: (_app, map) => map.pinch({ x: 160, y: 280 }, { scale: 0.2 }),
  }),
  'page-failure': createScene({ act: terminateRepeatedly }),
};
