import { START_COORDINATE } from '../../dev/sample/samplePark.js';
import { computeDistance } from '../../geodesy/greatCircle.js';
import { computeOffsetCoordinate, openAveragingDialog } from './support/compassFlow.js';
import { openApp } from './support/openApp.js';
import { waitUntil } from './support/waitUntil.js';

const WITHOUT_FIX = { setUp: ({ control }) => control('setPosition', null) };

/** Reports each fix exactly once: the fake repeats a position only while it is set. */
function reportFixes(app, positions) {
  return app.page.evaluate((values) => {
    [...values, null].forEach((value) => window.previewControls.setPosition(value));
  }, positions);
}

async function saveWaypoint(app) {
  await app.pressButton('Use this position');
  await app.fillField('Name', 'Corner pin');
  await app.pressButton('Save');
  return waitUntil(async () => {
    const { waypoints } = await app.readRecords();
    expect(waypoints).toHaveLength(1);
    return waypoints[0];
  });
}

/** Saves the average of four fixes of ±5 m, each 3 m from the start. */
async function averageFourFixes() {
  const app = await openAveragingDialog(openApp, WITHOUT_FIX);
  await app.findByRole('dialog', 'Average my position').getByText('Searching for GPS').waitFor();

  await reportFixes(
    app,
    [0, 90, 180, 270].map((azimuthDeg) => computeOffsetCoordinate(3, azimuthDeg)),
  );
  await app.findByRole('group', 'Samples: 4').waitFor();
  await app.findByRole('group', 'Spread: 3 m').waitFor();
  return saveWaypoint(app);
}

test('averaging stores the mean of the fixes', async () => {
  expect(computeDistance(await averageFourFixes(), START_COORDINATE)).toBeLessThan(0.05);
});

test('the stored accuracy is no better than the fixes support', async () => {
  expect((await averageFourFixes()).accuracyM).toBeCloseTo(5, 1);
});

test('after moving, "Restart" drops the earlier fixes', async () => {
  const app = await openAveragingDialog(openApp, WITHOUT_FIX);
  const newCoordinate = computeOffsetCoordinate(60, 90);
  await reportFixes(app, [START_COORDINATE, START_COORDINATE, newCoordinate]);

  await app.pressButton('Restart');

  expect(computeDistance(await saveWaypoint(app), newCoordinate)).toBeLessThan(0.05);
});
