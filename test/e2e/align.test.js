import { LANDMARKS, PAPER_MAP, PARK_CENTER } from '../../dev/sample/samplePark.js';
import { computeDestination, computeDistance } from '../../geodesy/greatCircle.js';
import {
  createUnalignedParkRecords,
  IMAGE_PANE,
  MAP_PANE,
  matchPoint,
  moveUnderCrosshair,
  openOverlayAction,
  pickOnImage,
  pickOnMap,
  saveAlignment,
} from './support/alignActions.js';
import { measureDrawnError } from './support/drawnError.js';
import { findMap } from './support/mapProbe.js';
import { openApp } from './support/openApp.js';
import { createParkRecords } from './support/parkRecords.js';
import { waitUntil } from './support/waitUntil.js';

const { oldOak, picnicMeadow, lookoutTower } = LANDMARKS;
const RULE_ERROR = 'Points too close or mismatched';

async function openAlign(records = createUnalignedParkRecords(), actionLabel = 'Align') {
  const app = await openApp({ records });
  await openOverlayAction(app, actionLabel);
  return app;
}

async function moveSavedPointOnMap(app) {
  await app.pressButton('Point B');
  await app.pressButton('Move on the map');
  await pickOnMap(app, 'B', computeDestination(picnicMeadow, 60, 90));
  await app.findButton('Save').waitFor();
}

test('acceptance check 3: Alignment', async () => {
  const corners = [
    { imgX: 0, imgY: 0, ...computeDestination(PARK_CENTER, 250, 300) },
    {
      imgX: PAPER_MAP.widthPx,
      imgY: PAPER_MAP.heightPx,
      ...computeDestination(PARK_CENTER, 250, 120),
    },
  ];
  const app = await openAlign();
  await matchPoint(app, 'A', corners[0]);
  await matchPoint(app, 'B', corners[1]);
  await saveAlignment(app);

  const map = await findMap(app.page);
  for (const azimuthDeg of [0, 37]) {
    if (azimuthDeg !== 0) await map.rotateTo(azimuthDeg);
    const camera = await map.getCamera();
    expect(camera.azimuthDeg).toBeCloseTo(azimuthDeg, 0);
    expect(camera.zoom).toBeGreaterThanOrEqual(15);
    expect(await measureDrawnError(app, corners)).toBeLessThanOrEqual(5);
  }
  await app.openTab('Overlays');
  await app.waitForText('Aligned');
});

test('acceptance check 4: Alignment validation', async () => {
  const app = await openAlign();
  await matchPoint(app, 'A', oldOak);
  await app.waitForText('Pick point B on the image');
  await pickOnImage(app, 'B', { imgX: oldOak.imgX + 5, imgY: oldOak.imgY });
  await app.waitForText(RULE_ERROR);
  await pickOnMap(app, 'B', picnicMeadow);

  await app.findButton('Add point').waitFor();
  await app.waitForText(RULE_ERROR);
  // Save is also disabled for a moment after any step, so let that pass first.
  await findMap(app.page, 'Alignment preview');
  await app.page.waitForTimeout(1000);
  expect(await app.findButton('Save').isDisabled()).toBe(true);
});

test.each([
  [390, 844],
  [320, 568],
])(
  'the point that is set is the one drawn under the crosshair at %i × %i',
  async (width, height) => {
    const app = await openApp({
      records: createUnalignedParkRecords(),
      viewport: { width, height },
    });
    await openOverlayAction(app, 'Align');

    for (const paneLabel of [IMAGE_PANE, MAP_PANE]) {
      await waitUntil(async () => {
        const pane = await findMap(app.page, paneLabel);
        const center = await pane.locatePoint((await pane.getCamera()).center);
        const paneBox = await app.page.getByTitle(paneLabel).boundingBox();
        const box = await app.page.getByTestId('crosshair').boundingBox();
        const dx = box.x + box.width / 2 - paneBox.x - center.x;
        const dy = box.y + box.height / 2 - paneBox.y - center.y;
        expect(Math.hypot(dx, dy)).toBeLessThanOrEqual(0.5);
      });
      await app.pressButton('Set point A');
    }
  },
);

test('the preview draws the overlay at 50%', async () => {
  const app = await openAlign(createParkRecords({ opacity: 0.9 }), 'Re-align');
  expect(await (await findMap(app.page, 'Alignment preview')).getOverlayOpacity()).toBe(0.5);
});

describe('going back through every step', () => {
  async function returnToFirstStep() {
    // On a short screen the panes also change size between steps.
    const app = await openApp({
      records: createParkRecords(),
      viewport: { width: 320, height: 568 },
    });
    await openOverlayAction(app, 'Re-align');
    for (let stepCount = 0; stepCount < 4; stepCount += 1) await app.pressButton('Back');
    await app.waitForText('Pick point A on the image');
    return { app, pane: await findMap(app.page, IMAGE_PANE) };
  }

  test('shows the saved pick', async () => {
    const { pane } = await returnToFirstStep();
    const { center } = await pane.getCamera();
    expect(center).toEqual({ imgX: expect.closeTo(400, 1), imgY: expect.closeTo(640, 1) });
  });

  test('and confirming each one changes no point', async () => {
    const { app } = await returnToFirstStep();
    for (const label of ['A', 'A', 'B', 'B']) await app.pressButton(`Set point ${label}`);
    await app.findButton('Save').waitFor();
    expect((await app.readRecords()).overlays[0].alignmentDraft).toBeUndefined();
  });
});

test('re-aligning replaces the moved point and keeps the other', async () => {
  const app = await openAlign(createParkRecords(), 'Re-align');
  await moveSavedPointOnMap(app);
  await saveAlignment(app);

  const [pointA, pointB] = (await app.readRecords()).controlPoints;
  expect(computeDistance(pointA, oldOak)).toBe(0);
  expect(computeDistance(pointB, picnicMeadow)).toBeCloseTo(60, -0.5);
});

test.each([
  ['Discard changes', false],
  ['Keep as a draft', true],
])('cancelling with "%s" keeps the old alignment', async (choice, hasDraft) => {
  const records = createParkRecords();
  const app = await openAlign(records, 'Re-align');
  await moveSavedPointOnMap(app);
  await app.pressButton('Close');
  await app.pressButton(choice);
  await app.waitForText('Aligned');

  const { overlays, controlPoints } = await app.readRecords();
  expect(controlPoints).toEqual(records.controlPoints);
  expect(overlays[0].transform).toEqual(records.overlays[0].transform);
  expect(Boolean(overlays[0].alignmentDraft)).toBe(hasDraft);
});

async function measureMapCenterDistance(app, coordinate) {
  const { center } = await (await findMap(app.page, MAP_PANE)).getCamera();
  return computeDistance(center, coordinate);
}

test('search moves the map pane to typed coordinates', async () => {
  const app = await openAlign();
  await app.pressButton('Search');
  await app.fillField('Place, waypoint or coordinates', `${lookoutTower.lat}, ${lookoutTower.lon}`);
  await app.page.keyboard.press('Enter');

  await waitUntil(async () =>
    expect(await measureMapCenterDistance(app, lookoutTower)).toBeLessThan(0.1),
  );
});

test('a map step starts with the crosshair on the coordinate that was centred before', async () => {
  const app = await openAlign();
  await moveUnderCrosshair(app, MAP_PANE, lookoutTower);
  await app.pressButton('Set point A');
  await app.waitForText('Find point A on the map');

  // A pixel is 0.8 m wide at this zoom.
  expect(await measureMapCenterDistance(app, lookoutTower)).toBeLessThan(1);
});
