import { findLocatedMap } from './support/mapTab.js';
import { openApp } from './support/openApp.js';
import { createParkOverlay, createParkRecords } from './support/parkRecords.js';
import { waitUntil } from './support/waitUntil.js';

/** Drags the thumb to the slider's left end, and leaves the mouse button down. */
async function dragOpacityToZero(app) {
  const { x, y, width, height } = await app.findByRole('slider', 'Overlay opacity').boundingBox();
  await app.page.mouse.move(x + width * 0.7, y + height / 2);
  await app.page.mouse.down();
  await app.page.mouse.move(x - 10, y + height / 2, { steps: 12 });
}

test('acceptance check 5: Opacity', async () => {
  const app = await openApp({ records: createParkRecords() });
  const map = await findLocatedMap(app);
  await waitUntil(async () => expect(await map.getOverlayOpacity()).toBe(0.7));

  await dragOpacityToZero(app);
  await app.page.mouse.up();
  await waitUntil(async () => expect((await app.readRecords()).overlays[0].opacity).toBe(0));
  expect(await map.getOverlayOpacity()).toBe(0);
  expect(await map.countBaseTiles()).toBeGreaterThan(0);

  await app.restart();
  await app.waitForText('0%');
  expect(await (await findLocatedMap(app)).getOverlayOpacity()).toBe(0);
});

test('the map follows the slider during a drag', async () => {
  const app = await openApp({ records: createParkRecords() });
  const map = await findLocatedMap(app);
  await map.waitForOverlay();
  await dragOpacityToZero(app);
  await waitUntil(async () => expect(await map.getOverlayOpacity()).toBe(0));
});

test('a drag writes the overlay once, on release', async () => {
  const countOverlayWrites = ({ page }) =>
    page.evaluate(() => {
      const { keyValueStore } = window.previewDrivers;
      const { setItem } = keyValueStore;
      window.overlayWriteCount = 0;
      keyValueStore.setItem = (key, value) => {
        if (value.includes('"opacity"')) window.overlayWriteCount += 1;
        return setItem(key, value);
      };
    });
  const app = await openApp({ records: createParkRecords(), setUp: countOverlayWrites });
  const map = await findLocatedMap(app);
  await map.waitForOverlay();
  const getWriteCount = () => app.page.evaluate(() => window.overlayWriteCount);
  const initialCount = await getWriteCount();

  await dragOpacityToZero(app);
  await app.waitForText('0%');
  expect(await getWriteCount()).toBe(initialCount);

  await app.page.mouse.up();
  await waitUntil(async () => expect((await app.readRecords()).overlays[0].opacity).toBe(0));
  expect(await getWriteCount()).toBe(initialCount + 1);
});

test('choosing a hidden overlay makes it the active, visible one', async () => {
  const records = createParkRecords();
  const other = createParkOverlay({ name: 'Survey', opacity: 0.3, visible: false, sortOrder: 1 });
  records.overlays.push(other.overlay);
  records.controlPoints.push(...other.controlPoints);
  const app = await openApp({ records });
  await app.pressButton('Choose overlay');
  await app.pressButton('Survey');
  await app.waitForText('30%');
  expect(await (await findLocatedMap(app)).getOverlayOpacity(other.overlay.id)).toBe(0.3);
});
