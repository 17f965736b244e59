import { START_COORDINATE } from '../../dev/sample/samplePark.js';
import {
  computeOffsetCoordinate,
  openAveragingDialog,
  openCompass,
  openCompassAtMapSpot,
} from '../../test/e2e/support/compassFlow.js';

/** A scene that opens the compass with `options` and waits for `text`. */
function createCompassScene(text, options) {
  return async ({ openApp }) => {
    const app = await openCompass(openApp, options);
    await app.waitForText(text);
    return app;
  };
}

export default {
  compass: createCompassScene('354° N'),
  'compass-arrived': createCompassScene('Arrived', {
    controls: { setPosition: computeOffsetCoordinate(480, 29) },
  }),
  'compass-stale': createCompassScene('GPS signal lost', {
    controls: { setPosition: { ...START_COORDINATE, ageMs: 60_000 } },
  }),
  'compass-course': createCompassScene('Steering by GPS course', {
    controls: {
      setHeading: null,
      setPosition: { ...START_COORDINATE, courseDeg: 80, speedMps: 1.3 },
    },
  }),
  'compass-no-sensor': createCompassScene('Walk to get a direction', {
    controls: { setHeading: null },
  }),
  'compass-calibrate': createCompassScene('Calibrate compass', {
    controls: { setHeading: { headingDeg: 120, accuracy: 1 } },
  }),
  'compass-searching': createCompassScene('Searching for GPS', { controls: { setPosition: null } }),
  'compass-denied': createCompassScene('Location access is off', {
    controls: { setLocationAccess: { permission: 'denied', canAskAgain: false } },
  }),
  'compass-approximate': createCompassScene('Approximate location only', {
    controls: { setLocationAccess: { isApproximate: true } },
  }),
  'compass-magnetic-far': createCompassScene('Bearing, magnetic', {
    name: 'Under the old footbridge where the northern boundary meets the reservoir outflow',
    settings: { northReference: 'magnetic', units: 'imperial' },
    controls: { setPosition: { lat: -33.8568, lon: 151.2153 } },
  }),

  async 'compass-unsaved'({ openApp }) {
    const app = await openApp();
    await openCompassAtMapSpot(app);
    return app;
  },

  async averaging({ openApp }) {
    const app = await openAveragingDialog(openApp);
    for (let index = 1; index <= 24; index += 1) {
      await app.control('setPosition', computeOffsetCoordinate(0.6 * (index % 7), 137 * index));
    }
    return app;
  },
  async 'averaging-moved'({ openApp }) {
    const app = await openAveragingDialog(openApp);
    for (const distanceM of [0, 1, 2, 1, 0, 1, 40]) {
      await app.control('setPosition', computeOffsetCoordinate(distanceM, 50));
    }
    return app;
  },
  'averaging-searching': ({ openApp }) =>
    openAveragingDialog(openApp, { setUp: ({ control }) => control('setPosition', null) }),
};
