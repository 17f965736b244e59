import { findMap } from './support/mapProbe.js';
import { openApp } from './support/openApp.js';
import { chooseRowAction, listOverlayFiles } from './support/overlayFlows.js';
import { createParkOverlay } from './support/parkRecords.js';
import { waitUntil } from './support/waitUntil.js';

const lower = createParkOverlay({ name: 'Soil survey', sortOrder: 0 });
const upper = createParkOverlay({ name: 'Trails', sortOrder: 1 });
const records = {
  overlays: [lower.overlay, upper.overlay],
  controlPoints: [...lower.controlPoints, ...upper.controlPoints],
};

async function openList(options) {
  const app = await openApp({ records, ...options });
  await app.openTab('Overlays');
  return app;
}

const findRow = (app, name) => app.findByRole('listitem').filter({ hasText: name });

function expectRowNames(app, expectedNames) {
  return waitUntil(async () => {
    const texts = await app.findByRole('listitem').allInnerTexts();
    expect(texts.map((text) => text.trim().split('\n')[0])).toEqual(expectedNames);
  });
}

async function expectDrawnOverlays(app, ...expectedEntries) {
  const map = await findMap(app.page);
  const expectedIds = expectedEntries.map(({ overlay }) => overlay.id);
  await waitUntil(async () => expect(await map.listOverlayIds()).toEqual(expectedIds));
}

test('a row shows that the position is inside its overlay', async () => {
  const row = findRow(await openList(), 'Trails');
  await waitUntil(async () => expect(await row.innerText()).toContain('You are on this map'));
});

test('a new name persists across a restart', async () => {
  const app = await openList();
  await chooseRowAction(app, 'Trails', 'Rename');
  await app.fillField('Name', ' <b>Paths</b> & tracks ');
  await app.pressButton('Save');
  await app.waitForText('<b>Paths</b> & tracks');
  await app.restart();
  await app.openTab('Overlays');
  await expectRowNames(app, ['<b>Paths</b> & tracks', 'Soil survey']);
});

test('an empty name is refused beside the field', async () => {
  const app = await openList();
  await chooseRowAction(app, 'Trails', 'Rename');
  await app.fillField('Name', '  ');
  await app.pressButton('Save');
  await app.waitForText('Enter a name.');
  expect((await app.readRecords()).overlays[1].name).toBe('Trails');
});

test('moving an overlay up draws it on top', async () => {
  const app = await openList();
  await chooseRowAction(app, 'Soil survey', 'Move up');
  await expectRowNames(app, ['Soil survey', 'Trails']);
  await app.openTab('Map');
  await expectDrawnOverlays(app, upper, lower);
});

test('a hidden overlay is not drawn', async () => {
  const app = await openList();
  await app.pressButton('Hide Trails');
  await app.waitForText('Hidden');
  await app.openTab('Map');
  await expectDrawnOverlays(app, lower);
});

test('Show on map makes a hidden overlay visible and active', async () => {
  const app = await openList();
  await app.pressButton('Hide Soil survey');
  await app.waitForText('Hidden');
  await chooseRowAction(app, 'Soil survey', 'Show on map');
  await expectDrawnOverlays(app, lower, upper);
  expect((await app.readRecords()).settings.activeOverlayId).toBe(lower.overlay.id);
});

test("a row's slider stores the opacity", async () => {
  const app = await openList();
  const { x, y, width, height } = await app.findByRole('slider', 'Opacity of Trails').boundingBox();
  await app.page.mouse.move(x + width * 0.7, y + height / 2);
  await app.page.mouse.down();
  await app.page.mouse.move(x + width + 20, y + height / 2, { steps: 4 });
  await app.page.mouse.up();
  await waitUntil(async () => expect((await app.readRecords()).overlays[1].opacity).toBe(1));
});

describe('deleting an overlay', () => {
  async function deleteUpperOverlay() {
    const app = await openList();
    await chooseRowAction(app, 'Trails', 'Delete');
    await app.findByRole('dialog', 'Delete this overlay?').getByLabel('Delete').click();
    await expectRowNames(app, ['Soil survey']);
    return app;
  }

  test('removes its control points', async () => {
    const app = await deleteUpperOverlay();
    expect((await app.readRecords()).controlPoints).toEqual(lower.controlPoints);
  });

  test('removes its files', async () => {
    const app = await deleteUpperOverlay();
    await waitUntil(async () =>
      expect((await listOverlayFiles(app)).join()).not.toContain(upper.overlay.id),
    );
  });
});

test('cancelling the confirmation keeps the overlay', async () => {
  const app = await openList();
  await chooseRowAction(app, 'Trails', 'Delete');
  await app.pressButton('Cancel');
  await expectRowNames(app, ['Trails', 'Soil survey']);
});

test('an overlay without its image file offers only the actions that still work', async () => {
  const app = await openList({ sampleNames: { [upper.overlay.id]: null } });
  await app.waitForText('Image missing');
  await app.pressButton('Actions for Trails');
  const labels = await app
    .findByRole('dialog')
    .getByRole('button')
    .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));
  expect(labels).toEqual(['Rename', 'Move down', 'Delete']);
});
