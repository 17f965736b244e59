import { START_COORDINATE } from '../../../dev/sample/samplePark.js';
import { createWaypoint } from '../../support/records.js';
import { waitUntil } from './waitUntil.js';

const METRES_PER_DEGREE = 111195.08;

/** A planar offset, exact to a few centimetres within a kilometre. */
export function computeOffsetCoordinate(distanceM, azimuthDeg, start = START_COORDINATE) {
  const bearingRad = (azimuthDeg * Math.PI) / 180;
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos((start.lat * Math.PI) / 180);
  return {
    lat: start.lat + (distanceM * Math.cos(bearingRad)) / METRES_PER_DEGREE,
    lon: start.lon + (distanceM * Math.sin(bearingRad)) / metresPerLonDegree,
  };
}

/** Opens the app and navigates to a cache 486 m from `start`, at a true bearing of 29°. */
export async function openCompass(
  openApp,
  { start = START_COORDINATE, name = 'Hilltop Cache', settings, controls } = {},
) {
  const waypoint = createWaypoint({
    name,
    symbol: 'cache',
    ...computeOffsetCoordinate(486, 29, start),
  });
  const controlValues = {
    setPosition: { ...start, accuracyM: 4 },
    setHeading: { headingDeg: 354 },
    ...controls,
  };
  const app = await openApp({
    records: { waypoints: [waypoint], settings },
    async setUp({ control }) {
      for (const entry of Object.entries(controlValues)) await control(...entry);
    },
  });
  await app.openTab('Waypoints');
  await app.page.getByRole('button', { name }).click();
  await app.pressButton('Navigate');
  await app.findByRole('img', 'Compass dial').waitFor();
  return { ...app, waypoint };
}

export async function openAveragingDialog(openApp, appOptions) {
  const app = await openApp(appOptions);
  await app.pressButton('Tools');
  await app.page.getByText('Mark an averaged position').click();
  await app.findButton('Use this position').waitFor();
  return app;
}

/** Taps the map near the position dot and opens the compass for that unsaved spot. */
export async function openCompassAtMapSpot(app) {
  await waitUntil(async () => {
    await app.page.mouse.click(110, 240);
    await app.findButton('Compass').waitFor({ timeout: 3000 });
  });
  await app.pressButton('Compass');
  await app.findByRole('img', 'Compass dial').waitFor();
}
