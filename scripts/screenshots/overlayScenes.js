import { addFile, chooseRowAction } from '../../test/e2e/support/overlayFlows.js';
import { createParkOverlay } from '../../test/e2e/support/parkRecords.js';
import { createColorPdf, createEncryptedPdf } from '../../test/support/pdfFixtures.js';
import { createAlignedOverlay, createOverlay } from '../../test/support/records.js';

const LONG_NAME =
  'Northern boundary survey of the lower meadows and the old mill race, sheet 2 of 4';

function createListOptions() {
  const park = createParkOverlay({ opacity: 0.85, sortOrder: 5 });
  const { widthPx, heightPx } = park.overlay;
  const distantPoints = park.controlPoints.map(({ imgX, imgY, lat, lon }) => ({
    imgX,
    imgY,
    lat: lat + 0.04,
    lon,
  }));
  const distant = createAlignedOverlay(
    { name: 'Ridge trails', widthPx, heightPx, sortOrder: 4 },
    distantPoints,
  );
  const hidden = createParkOverlay({ name: 'Drainage plan', visible: false, sortOrder: 3 });
  const draft = createOverlay({
    name: 'Photo, 9 Jan',
    widthPx,
    heightPx,
    sortOrder: 2,
    alignmentDraft: { points: distantPoints.slice(0, 1) },
  });
  const missing = createParkOverlay({ name: LONG_NAME.slice(0, 80), sortOrder: 1 });
  const aligned = [park, distant, hidden, missing];
  return {
    records: {
      overlays: [...aligned.map(({ overlay }) => overlay), draft],
      controlPoints: aligned.flatMap(({ controlPoints }) => controlPoints),
    },
    sampleNames: { [draft.id]: 'tiltedPhoto', [missing.overlay.id]: null },
  };
}

function createScene(createOptions, prepare) {
  return async ({ openApp }) => {
    const app = await openApp(createOptions());
    await app.openTab('Overlays');
    await prepare?.(app);
    return app;
  };
}

const createEmptyScene = (prepare) => createScene(() => ({}), prepare);

const createListScene = (prepare) =>
  createScene(createListOptions, async (app) => {
    await app.page.locator('img[src*="thumbnail"]').nth(3).waitFor({ state: 'attached' });
    await prepare?.(app);
  });

const createPickerScene = (pageCount) =>
  createEmptyScene(async (app) => {
    await addFile(app, { name: 'County atlas.pdf', bytes: await createColorPdf({ pageCount }) });
    await app.findButton('Page 3').locator('img').waitFor({ state: 'attached' });
  });

export default {
  'overlays-empty': createEmptyScene(),
  'overlays-add': createEmptyScene((app) => app.pressButton('Add')),
  'overlays-list': createListScene(),
  'overlays-actions': createListScene((app) => app.pressButton('Actions for Ridge trails')),
  'overlays-missing-image': createListScene((app) =>
    app.pressButton(`Actions for ${LONG_NAME.slice(0, 80)}`),
  ),
  'overlays-rename': createListScene((app) => chooseRowAction(app, 'Ridge trails', 'Rename')),
  'overlays-delete': createListScene((app) => chooseRowAction(app, 'Ridge trails', 'Delete')),
  'overlays-share': createListScene((app) => chooseRowAction(app, 'Ridge trails', 'Share')),
  'overlays-progress': createEmptyScene(async (app) => {
    await app.page.evaluate(() => {
      window.previewDrivers.imageProcessor.decodeImage = () => new Promise(() => {});
    });
    await app.queueFile('paperMap');
    await app.pressButton('Add');
    await app.pressButton('Pick image or PDF');
  }),
  'overlays-unsupported-file': createEmptyScene((app) =>
    addFile(app, { name: 'map.jpg', bytes: [0xff, 0xd8, 0xff, 0xe0] }),
  ),
  'overlays-camera-denied': createEmptyScene(async (app) => {
    await app.control('setCameraAccess', 'denied');
    await app.pressButton('Add');
    await app.pressButton('Take photo');
  }),
  'overlays-pdf-pages': createPickerScene(3),
  'overlays-pdf-many-pages': createPickerScene(200),
  'overlays-pdf-password': createEmptyScene(async (app) => {
    await addFile(app, { name: 'Survey.pdf', bytes: await createEncryptedPdf() });
    await app.findButton('OK').waitFor();
  }),
};
