// Operates the alignment screens with taps and pinches, as a user does.
import { PAPER_MAP } from '../../../dev/sample/samplePark.js';
import { createOverlay } from '../../support/records.js';
import { findMap } from './mapProbe.js';

export const IMAGE_PANE = 'Overlay image';
export const MAP_PANE = 'Map to match';

const PICK_ZOOMS = { [IMAGE_PANE]: 0, [MAP_PANE]: 17 };
const MAX_GESTURE_COUNT = 16;
const BUTTON_COLUMN_WIDTH_PX = 64;

export function createUnalignedParkRecords(fields = {}) {
  const { widthPx, heightPx } = PAPER_MAP;
  return { overlays: [createOverlay({ name: 'Alder Lake Park', widthPx, heightPx, ...fields })] };
}

export async function openOverlayAction(app, actionLabel) {
  await app.openTab('Overlays');
  await app.page.getByRole('button', { name: /^Actions for/ }).click();
  await app.page.getByRole('button', { name: actionLabel, exact: true }).last().click();
}

export async function openCorrection(app) {
  await app.pressButton('Tools');
  await app.pressButton('I am here');
  await app.waitForText('Show where you really are');
}

/** Zooms out until `point` can be tapped, then alternates between tapping it and zooming in. */
export async function moveUnderCrosshair(app, paneLabel, point, zoom = PICK_ZOOMS[paneLabel]) {
  const pane = await findMap(app.page, paneLabel);
  const { imgX, imgY, lat, lon } = point;
  const target = paneLabel === IMAGE_PANE ? { imgX, imgY } : { lat, lon };

  for (let gestureCount = 0; gestureCount < MAX_GESTURE_COUNT; gestureCount += 1) {
    const camera = await pane.getCamera();
    const crosshair = await pane.locatePoint(camera.center);
    const { x, y } = await pane.locatePoint(target);
    const [dx, dy] = [x - crosshair.x, y - crosshair.y];
    const isTappable =
      Math.abs(dx) < camera.width / 2 - BUTTON_COLUMN_WIDTH_PX && Math.abs(dy) < crosshair.y - 4;

    if (!isTappable) {
      await pane.pinch(crosshair, { scale: 0.3 });
    } else if (Math.hypot(dx, dy) > 0.75) {
      await pane.tap({ x, y });
    } else if (camera.zoom < zoom - 0.1) {
      await pane.pinch(crosshair, { scale: Math.min(3, 2 ** (zoom - camera.zoom)) });
    } else return;
  }
  throw new Error(`${JSON.stringify(target)} did not reach the crosshair of "${paneLabel}".`);
}

export async function pickOnImage(app, label, point) {
  await app.waitForText(`Pick point ${label} on the image`);
  await moveUnderCrosshair(app, IMAGE_PANE, point);
  await app.pressButton(`Set point ${label}`);
}

export async function pickOnMap(app, label, point) {
  await app.waitForText(`Find point ${label} on the map`);
  await moveUnderCrosshair(app, MAP_PANE, point);
  await app.pressButton(`Set point ${label}`);
}

/** `point` has both sides: `{ imgX, imgY, lat, lon }`. */
export async function matchPoint(app, label, point) {
  await pickOnImage(app, label, point);
  await pickOnMap(app, label, point);
}

export async function saveAlignment(app) {
  await app.pressButton('Save');
  await app.findButton('Tools').waitFor();
}
