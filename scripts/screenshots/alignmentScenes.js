import { LANDMARKS, TILTED_PHOTO } from '../../dev/sample/samplePark.js';
import { computeDestination } from '../../geodesy/greatCircle.js';
import {
  createUnalignedParkRecords,
  IMAGE_PANE,
  moveUnderCrosshair,
  openCorrection,
  openOverlayAction,
} from '../../test/e2e/support/alignActions.js';
import { findMap } from '../../test/e2e/support/mapProbe.js';
import { createParkRecords } from '../../test/e2e/support/parkRecords.js';
import { createAlignedOverlay } from '../../test/support/records.js';

const { oldOak, picnicMeadow, lookoutTower, carPark, boathouse, stoneBridge } = LANDMARKS;
const LONG_NAME = 'Alder Lake Provincial Park and Wildlife Sanctuary, summer trails and facilities';

const getImagePoint = ({ imgX, imgY }) => ({ imgX, imgY });
const displacePoint = (point, distanceM, azimuthDeg) => ({
  ...point,
  ...computeDestination(point, distanceM, azimuthDeg),
});

async function openDraft(openApp, points, { fields, sampleName, setUp, isRefused } = {}) {
  const { overlays } = createUnalignedParkRecords({
    ...(points.length > 0 && { alignmentDraft: { points } }),
    ...fields,
  });
  const app = await openApp({
    records: { overlays, waypoints: createParkRecords().waypoints },
    sampleNames: { [overlays[0].id]: sampleName },
    setUp,
  });
  await openOverlayAction(app, 'Align');
  const isPicking = points.length < 2 || points.at(-1).lat === undefined;
  const pane = await findMap(app.page, isPicking ? IMAGE_PANE : 'Alignment preview');
  if (!isRefused) await pane.waitForOverlay();
  return app;
}

function createMatchingScene(buttonLabel, options) {
  return async ({ openApp }) => {
    const app = await openDraft(openApp, [oldOak, getImagePoint(picnicMeadow)], options);
    if (buttonLabel) await app.pressButton(buttonLabel);
    return app;
  };
}

async function openCorrectionPreview(openApp, records) {
  const app = await openApp({
    records,
    setUp: ({ control }) => control('setPosition', displacePoint(lookoutTower, 70, 200)),
  });
  await openCorrection(app);
  await moveUnderCrosshair(app, IMAGE_PANE, lookoutTower);
  await app.pressButton('I am here');
  await app.pressButton('Use this position');
  await (await findMap(app.page, 'Alignment preview')).waitForOverlay();
  return app;
}

async function openCrop(openApp, cropPolygon) {
  const records = createUnalignedParkRecords({ cropPolygon });
  const app = await openApp({ records, sampleNames: { [records.overlays[0].id]: 'tiltedPhoto' } });
  await openOverlayAction(app, 'Crop');
  await (await findMap(app.page, IMAGE_PANE)).waitForOverlay();
  return app;
}

export default {
  'align-first-step': ({ openApp }) => openDraft(openApp, [], { fields: { name: LONG_NAME } }),
  'align-image-missing': async ({ openApp }) => {
    const records = createParkRecords();
    const app = await openApp({ records, sampleNames: { [records.overlays[0].id]: null } });
    await app.pressButton('Tools');
    await app.pressButton('I am here');
    await app.waitForText('The image is missing');
    return app;
  },
  'align-image-preparing': async ({ openApp }) => {
    const app = await openApp({
      records: createUnalignedParkRecords(),
      setUp: ({ page }) =>
        page.evaluate(() => {
          window.previewDrivers.imageProcessor.decodeImage = () => new Promise(() => {});
        }),
    });
    await openOverlayAction(app, 'Align');
    return app;
  },
  'align-matching': createMatchingScene(),
  'align-matching-offline': createMatchingScene(null, {
    setUp: ({ control }) => control('setConnected', false),
  }),
  'align-search': createMatchingScene('Search'),
  'align-type-coordinates': createMatchingScene('Type'),
  'align-choose-waypoint': createMatchingScene('Waypoint'),
  'align-too-close': ({ openApp }) =>
    openDraft(openApp, [oldOak, { imgX: oldOak.imgX + 5, imgY: oldOak.imgY }]),
  'align-preview': ({ openApp }) => openDraft(openApp, [oldOak, { ...picnicMeadow, accuracyM: 4 }]),
  'align-preview-refused': ({ openApp }) =>
    openDraft(openApp, [oldOak, { ...picnicMeadow, imgX: oldOak.imgX + 5, imgY: oldOak.imgY }], {
      isRefused: true,
    }),
  'align-preview-photo': ({ openApp }) =>
    openDraft(openApp, [TILTED_PHOTO.landmarks.oldOak, TILTED_PHOTO.landmarks.picnicMeadow], {
      fields: { sourceKind: 'camera' },
      sampleName: 'tiltedPhoto',
    }),
  'align-preview-mismatch': ({ openApp }) =>
    openDraft(openApp, [
      displacePoint(oldOak, 3, 20),
      displacePoint(picnicMeadow, 2, 140),
      displacePoint(lookoutTower, 4, 250),
      displacePoint(carPark, 3, 300),
      displacePoint(boathouse, 41, 90),
    ]),
  'align-point-actions': async ({ openApp }) => {
    const app = await openDraft(openApp, [oldOak, picnicMeadow, stoneBridge]);
    await app.pressButton('Point A');
    return app;
  },
  'align-here-pick': async ({ openApp }) => {
    const app = await openApp({ records: createParkRecords() });
    await openCorrection(app);
    await (await findMap(app.page, IMAGE_PANE)).waitForOverlay();
    return app;
  },
  'align-here-preview': ({ openApp }) => openCorrectionPreview(openApp, createParkRecords()),
  'align-here-outlier': ({ openApp }) => {
    const { overlay, controlPoints } = createAlignedOverlay(
      createUnalignedParkRecords().overlays[0],
      [oldOak, picnicMeadow, carPark, stoneBridge],
    );
    return openCorrectionPreview(openApp, { overlays: [overlay], controlPoints });
  },
  'align-crop': ({ openApp }) => openCrop(openApp, TILTED_PHOTO.sheetCorners),
  'align-crop-refused': ({ openApp }) =>
    openCrop(openApp, [{ imgX: 1200, imgY: 1500 }, ...TILTED_PHOTO.sheetCorners.slice(1)]),
};
