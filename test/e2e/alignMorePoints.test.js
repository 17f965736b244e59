import { LANDMARKS, TILTED_PHOTO } from '../../dev/sample/samplePark.js';
import { computeDestination, computeDistance } from '../../geodesy/greatCircle.js';
import {
  createUnalignedParkRecords,
  MAP_PANE,
  matchPoint,
  openOverlayAction,
  pickOnImage,
  saveAlignment,
} from './support/alignActions.js';
import { measureDrawnError } from './support/drawnError.js';
import { findMap } from './support/mapProbe.js';
import { openApp } from './support/openApp.js';
import { createParkRecords } from './support/parkRecords.js';

const { oldOak, picnicMeadow, lookoutTower, carPark, boathouse } = LANDMARKS;

test('four points align a tilted photo that two points cannot', async () => {
  const { landmarks } = TILTED_PHOTO;
  const app = await openApp();
  await app.openTab('Overlays');
  await app.queueFile('tiltedPhoto');
  await app.pressButton('Add');
  await app.pressButton('Take photo');

  await matchPoint(app, 'A', landmarks.oldOak);
  await matchPoint(app, 'B', landmarks.picnicMeadow);
  await app.waitForText('Photos fit best with four points');
  expect(await measureDrawnError(app, Object.values(landmarks))).toBeGreaterThan(40);

  await app.pressButton('Add point');
  await matchPoint(app, 'C', landmarks.lookoutTower);
  await app.pressButton('Add point');
  await matchPoint(app, 'D', landmarks.carPark);
  await saveAlignment(app);
  expect(await measureDrawnError(app, Object.values(landmarks))).toBeLessThanOrEqual(4);
}, 300_000);

test('from the third point on, the map opens at the predicted spot', async () => {
  const app = await openApp({ records: createParkRecords() });
  await openOverlayAction(app, 'Re-align');
  await app.pressButton('Add point');
  await pickOnImage(app, 'C', lookoutTower);
  await app.waitForText('Find point C on the map');

  const { center } = await (await findMap(app.page, MAP_PANE)).getCamera();
  expect(computeDistance(center, lookoutTower)).toBeLessThan(2);
});

describe('a mismatched point', () => {
  async function previewMismatch() {
    const mismatchedPoint = { ...boathouse, ...computeDestination(boathouse, 41, 90) };
    const points = [oldOak, picnicMeadow, lookoutTower, carPark, mismatchedPoint];
    const app = await openApp({
      records: createUnalignedParkRecords({ alignmentDraft: { points } }),
    });
    await openOverlayAction(app, 'Align');
    return app;
  }

  test('is named with its error', async () => {
    const app = await previewMismatch();
    await app.waitForText('Check point E');
    expect(await app.findButton('Point E').innerText()).toContain('41 m off');
  });

  test('can be removed, which leaves the points that agree', async () => {
    const app = await previewMismatch();
    await app.pressButton('Point E');
    await app.pressButton('Remove point');
    await app.waitForText('The points agree');
    await saveAlignment(app);
    expect((await app.readRecords()).controlPoints).toHaveLength(4);
  });
});
