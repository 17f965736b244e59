import { LANDMARKS } from '../../dev/sample/samplePark.js';
import { computeDestination } from '../../geodesy/greatCircle.js';
import { createAlignedOverlay } from '../support/records.js';
import {
  createUnalignedParkRecords,
  IMAGE_PANE,
  moveUnderCrosshair,
  openCorrection,
  openOverlayAction,
  pickOnImage,
  saveAlignment,
} from './support/alignActions.js';
import { measureDrawnError } from './support/drawnError.js';
import { openApp } from './support/openApp.js';
import { createParkRecords } from './support/parkRecords.js';
import { waitUntil } from './support/waitUntil.js';

const { oldOak, picnicMeadow, lookoutTower, carPark } = LANDMARKS;
const ALL_LANDMARKS = Object.values(LANDMARKS);

const setDevicePosition = (app, { lat, lon }) =>
  app.control('setPosition', { lat, lon, accuracyM: 4 });

async function setPointFromPosition(app, label, landmark) {
  await pickOnImage(app, label, landmark);
  await app.pressButton('My position');
  await app.pressButton('Use this position');
}

test('aligns offline from two GPS positions, across a restart', async () => {
  const app = await openApp({
    records: createUnalignedParkRecords(),
    setUp: async (newApp) => {
      await newApp.control('setConnected', false);
      await setDevicePosition(newApp, carPark);
    },
  });
  await openOverlayAction(app, 'Align');
  await app.waitForText('Base map offline');
  await setPointFromPosition(app, 'A', carPark);
  await waitUntil(async () => {
    const [overlay] = (await app.readRecords()).overlays;
    expect(overlay.alignmentDraft.points[0].accuracyM).toBeGreaterThan(0);
  });

  await app.restart(() => setDevicePosition(app, lookoutTower));
  await openOverlayAction(app, 'Align');
  await setPointFromPosition(app, 'B', lookoutTower);
  await saveAlignment(app);

  await app.waitForText('Base map offline');
  expect(await measureDrawnError(app, ALL_LANDMARKS)).toBeLessThan(2);
});

test('aligns from typed coordinates and a waypoint', async () => {
  const { waypoints } = createParkRecords();
  const app = await openApp({ records: { ...createUnalignedParkRecords(), waypoints } });
  await openOverlayAction(app, 'Align');
  await pickOnImage(app, 'A', picnicMeadow);
  await app.pressButton('Type');
  await app.fillField('Coordinates', `${picnicMeadow.lat}, ${picnicMeadow.lon}`);
  await app.pressButton('Set point A');
  await pickOnImage(app, 'B', oldOak);
  await app.pressButton('Waypoint');
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Old Oak/ })
    .click();
  await saveAlignment(app);

  expect(await measureDrawnError(app, ALL_LANDMARKS)).toBeLessThan(2);
});

describe('I am here', () => {
  /** Opens an overlay that is drawn 80 m east of the truth, and points at the lookout tower. */
  async function previewCorrection(landmarks) {
    const { overlay, controlPoints } = createAlignedOverlay(
      createUnalignedParkRecords().overlays[0],
      landmarks.map((landmark) => ({ ...landmark, ...computeDestination(landmark, 80, 90) })),
    );
    const app = await openApp({
      records: { overlays: [overlay], controlPoints },
      setUp: (newApp) => setDevicePosition(newApp, lookoutTower),
    });
    await openCorrection(app);
    await moveUnderCrosshair(app, IMAGE_PANE, lookoutTower);
    await app.pressButton('I am here');
    await app.pressButton('Use this position');
    return app;
  }

  test('adds a control point that brings the spot under the user', async () => {
    const app = await previewCorrection([oldOak, picnicMeadow]);
    await app.waitForText('The overlay was 80 m off here');
    await saveAlignment(app);

    expect((await app.readRecords()).controlPoints).toHaveLength(3);
    expect(await measureDrawnError(app, [lookoutTower])).toBeLessThan(2);
  });

  test('asks before its preview is closed unsaved', async () => {
    const app = await previewCorrection([oldOak, picnicMeadow]);
    await app.pressButton('Close');
    await app.pressButton('Keep editing');

    expect(await app.findButton('Save').isEnabled()).toBe(true);
  });

  test('can be undone after saving', async () => {
    const app = await previewCorrection([oldOak, picnicMeadow]);
    await app.pressButton('Save');
    await app.pressButton('Undo');

    await waitUntil(async () => expect((await app.readRecords()).controlPoints).toHaveLength(2));
    await waitUntil(async () =>
      expect(await measureDrawnError(app, [lookoutTower])).toBeCloseTo(80, -0.5),
    );
  });

  test('moves the whole overlay when its other points agree with each other', async () => {
    const app = await previewCorrection([oldOak, picnicMeadow, carPark, LANDMARKS.heronHide]);
    await app.waitForText('That spot is 80 m from your position');
    await app.pressButton('Move whole overlay');
    await saveAlignment(app);

    expect(await measureDrawnError(app, ALL_LANDMARKS)).toBeLessThan(2);
  });
});
