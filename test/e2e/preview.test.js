import { openApp } from './support/openApp.js';
import { waitUntil } from './support/waitUntil.js';

/** Opens the preview at a desktop size, where the app runs in a frame beside the panel. */
async function openDesktopPreview() {
  const app = await openApp();
  const { page } = app;
  // openApp's beforePreviewStart hook would make the framed app wait for a set-up step.
  await page.addInitScript(() =>
    Object.defineProperty(window, 'beforePreviewStart', { value: null }),
  );
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.reload();
  const appFrame = page.frameLocator('iframe[title="Groundsheet"]');
  await appFrame.getByRole('tab', { name: 'Map' }).waitFor();
  return { ...app, appFrame };
}

function readFramedFix(page) {
  return page.evaluate(async () => {
    const { locationProvider } = window.frames[0].previewDrivers;
    let latestFix;
    const stopWatch = await locationProvider.watchPosition((fix) => {
      latestFix = fix;
    });
    stopWatch();
    return latestFix;
  });
}

async function openLandmarksFile({ page, appFrame }) {
  const row = page.getByRole('group', { name: 'Landmarks GPX' });
  await row.getByRole('button', { name: 'Open in app' }).click();
  await appFrame.getByText('Boathouse').first().waitFor();
}

test("a stored file's URI loads as an image after a restart", async () => {
  const app = await openApp();
  const uri = await app.page.evaluate(async () => {
    const { fileStore } = window.previewDrivers;
    const fileUri = fileStore.getDocumentUri('sample/paper map');
    await fileStore.writeFile(
      fileUri,
      (await window.previewControls.getSampleFile('paperMap')).bytes,
    );
    return fileUri;
  });
  await app.restart();
  const size = await app.page.evaluate(async (src) => {
    const image = Object.assign(new Image(), { src });
    await image.decode();
    return [image.naturalWidth, image.naturalHeight];
  }, uri);
  expect(size).toEqual([1800, 2400]);
});

test('a tile URL template replaces the sample tiles, in z/x/y order for every source', async () => {
  const app = await openApp();
  const text = await app.page.evaluate(async () => {
    const { fileStore, tileDownloader } = window.previewDrivers;
    await fileStore.writeFile(fileStore.getDocumentUri('local/5/6/7.png'), 'local tile');
    await window.previewControls.setTileSource(
      `${fileStore.getDocumentUri('local')}/{z}/{x}/{y}.png`,
    );
    const { bytes } = await tileDownloader.downloadTile('https://tiles.example/imagery/5/7/6', {});
    return new TextDecoder().decode(bytes);
  });
  expect(text).toBe('local tile');
});

test('the panel takes the framed app offline', async () => {
  const { appFrame, findByRole } = await openDesktopPreview();
  await findByRole('checkbox', 'Connected').uncheck();
  await waitUntil(async () =>
    expect(await appFrame.getByText('Base map offline').isVisible()).toBe(true),
  );
});

test('the scripted walk moves the position with a course', async () => {
  const { page, pressButton } = await openDesktopPreview();
  const startFix = await readFramedFix(page);
  await pressButton('Walk the Lake Loop');
  await waitUntil(async () => {
    const { lon, courseDeg } = await readFramedFix(page);
    expect(lon).toBeLessThan(startFix.lon);
    expect(courseDeg).toEqual(expect.any(Number));
  });
});

test('"Erase all" returns the app to its first launch', async () => {
  const preview = await openDesktopPreview();
  const { page, appFrame, pressButton } = preview;
  await openLandmarksFile(preview);
  await Promise.all([page.waitForEvent('framenavigated'), pressButton('Erase all')]);
  await appFrame.getByRole('tab', { name: 'Waypoints' }).click();
  await waitUntil(async () =>
    expect(await appFrame.getByText(/Add your first waypoint/).isVisible()).toBe(true),
  );
});
