import { IMAGE_PANE, openOverlayAction } from './support/alignActions.js';
import { findMap } from './support/mapProbe.js';
import { openApp } from './support/openApp.js';
import { createParkRecords } from './support/parkRecords.js';
import { waitUntil } from './support/waitUntil.js';

const CROP_POLYGON = [
  { imgX: 200, imgY: 400 },
  { imgX: 1600, imgY: 400 },
  { imgX: 1600, imgY: 2100 },
  { imgX: 200, imgY: 2100 },
];

async function openCrop(records) {
  const app = await openApp({ records });
  await openOverlayAction(app, 'Crop');
  return { app, pane: await findMap(app.page, IMAGE_PANE) };
}

async function dragFirstCorner(pane, imagePoint) {
  await pane.drag(await pane.locateMarker('0'), imagePoint);
}

async function saveCrop(app) {
  await app.pressButton('Save');
  await app.waitForText('Aligned');
  return app.readRecords();
}

test('dragging a corner crops the overlay', async () => {
  const { app, pane } = await openCrop(createParkRecords());
  await dragFirstCorner(pane, { imgX: 300, imgY: 500 });
  const { overlays } = await saveCrop(app);

  expect(overlays[0].cropPolygon).toEqual([
    { imgX: expect.closeTo(300, -1.3), imgY: expect.closeTo(500, -1.3) },
    { imgX: 1800, imgY: 0 },
    { imgX: 1800, imgY: 2400 },
    { imgX: 0, imgY: 2400 },
  ]);
});

test('cropping does not change the alignment', async () => {
  const records = createParkRecords();
  const { app, pane } = await openCrop(records);
  await dragFirstCorner(pane, { imgX: 300, imgY: 500 });
  const { overlays, controlPoints } = await saveCrop(app);

  expect(overlays[0].transform).toEqual(records.overlays[0].transform);
  expect(controlPoints).toEqual(records.controlPoints);
});

test('a corner that is dragged off the image returns to its edge', async () => {
  const { pane } = await openCrop(createParkRecords({ cropPolygon: CROP_POLYGON }));
  await dragFirstCorner(pane, { imgX: 200, imgY: -300 });

  const edge = await pane.locatePoint({ imgX: 200, imgY: 0 });
  await waitUntil(async () => expect((await pane.locateMarker('0')).y).toBeCloseTo(edge.y, -0.5));
});

test('"Show all" removes the crop', async () => {
  const { app } = await openCrop(createParkRecords({ cropPolygon: CROP_POLYGON }));
  await app.pressButton('Show all');
  expect((await saveCrop(app)).overlays[0].cropPolygon).toBeUndefined();
});

test('an outline that bends inward cannot be saved', async () => {
  const { app, pane } = await openCrop(createParkRecords());
  await dragFirstCorner(pane, { imgX: 1400, imgY: 1800 });

  await app.waitForText('The outline must not cross or bend inward');
  expect(await app.findButton('Save').isDisabled()).toBe(true);
});

test('closing with a moved corner asks first', async () => {
  const { app, pane } = await openCrop(createParkRecords());
  await dragFirstCorner(pane, { imgX: 300, imgY: 500 });
  await app.pressButton('Close');
  await app.pressButton('Discard');

  await app.waitForText('Aligned');
  expect((await app.readRecords()).overlays[0].cropPolygon).toBeUndefined();
});
