import { findMap } from './support/mapProbe.js';
import { openApp } from './support/openApp.js';
import { addFile, drawImage, listOverlayFiles, readStoredColors } from './support/overlayFlows.js';
import { waitUntil } from './support/waitUntil.js';

const LEFT_POINT = [0.25, 0.5];
const RIGHT_POINT = [0.75, 0.5];
const RED_LEFT_HALF = [[0, 0, 100, 100, 'red']];
const SIZE = { widthPx: 200, heightPx: 100 };

/** Inserts an APP1 segment with one EXIF field, the orientation (tag 0x0112), after SOI. */
function setExifOrientation(jpegBytes, orientation) {
  const tiffHex = `4d4d002a00000008 0001 0112 0003 00000001 000${orientation}0000 00000000`;
  const segment = Buffer.from(`ffe10022 457869660000 ${tiffHex}`.replaceAll(' ', ''), 'hex');
  return Buffer.concat([jpegBytes.subarray(0, 2), segment, jpegBytes.subarray(2)]);
}

async function importImage(app, bytes) {
  await addFile(app, { name: 'Plan', bytes });
  await app.waitForText('Align Plan');
  return (await app.readRecords()).overlays[0];
}

async function addSample(app, sampleName, sourceLabel) {
  await app.queueFile(sampleName);
  await app.openTab('Overlays');
  await app.pressButton('Add');
  await app.pressButton(sourceLabel);
}

async function expectUnalignedRow(app, namePattern) {
  await app.findByRole('heading', new RegExp(`^Align ${namePattern}`)).waitFor();
  await (await findMap(app.page, 'Overlay image')).waitForOverlay();
  await app.pressButton('Close');
  expect(await app.findByRole('listitem').innerText()).toMatch(
    new RegExp(`${namePattern}.*\\s+Unaligned`),
  );
}

test('acceptance check 2: Image import', async () => {
  const app = await openApp();
  await addSample(app, 'paperMap', 'Pick image or PDF');
  await expectUnalignedRow(app, 'Alder Lake Park');
});

test('acceptance check 12: Camera', async () => {
  const app = await openApp();
  await addSample(app, 'tiltedPhoto', 'Take photo');
  await expectUnalignedRow(app, 'Photo, ');
  expect((await app.readRecords()).overlays).toMatchObject([{ sourceKind: 'camera' }]);
});

test('a denied camera gives a message and stays on the list', async () => {
  const app = await openApp({ setUp: ({ control }) => control('setCameraAccess', 'denied') });
  await addSample(app, 'tiltedPhoto', 'Take photo');
  await app.waitForText('Camera access is off');
  await app.pressButton('Not now');
  expect(await app.findButton('Add overlay').isVisible()).toBe(true);
});

test('a photo taken while Android killed the app is imported at the next start', async () => {
  const app = await openApp({
    setUp: ({ page }) =>
      page.evaluate(async () => {
        const { getSampleFile, setPendingPhoto } = window.previewControls;
        setPendingPhoto(await getSampleFile('tiltedPhoto'));
      }),
  });
  await expectUnalignedRow(app, 'Photo, ');
});

test('a picker failure gives a message and stays on the list', async () => {
  const app = await openApp();
  await addSample(app, { errorMessage: 'The provider is offline.' }, 'Choose from photos');
  await app.pressButton('OK');
  expect(await app.findButton('Add overlay').isVisible()).toBe(true);
});

test.each([
  ['a text file', Buffer.from('Bring boots.')],
  ['a JPEG that ends after its signature', [0xff, 0xd8, 0xff, 0xe0]],
])('%s is refused as an unsupported file', async (_, bytes) => {
  const app = await openApp();
  const filesBefore = await listOverlayFiles(app);
  await addFile(app, { name: 'map.jpg', bytes });
  await app.waitForText('Unsupported file');
  expect((await app.readRecords()).overlays).toEqual([]);
  expect(await listOverlayFiles(app)).toEqual(filesBefore);
});

test('cancelling an import removes its files', async () => {
  const app = await openApp();
  const filesBefore = await listOverlayFiles(app);
  await app.page.evaluate(() => {
    const { imageProcessor } = window.previewDrivers;
    const { decodeImage } = imageProcessor;
    const resumePromise = new Promise((resolve) => (window.resumeDecoding = resolve));
    imageProcessor.decodeImage = (...parameters) =>
      resumePromise.then(() => decodeImage(...parameters));
  });
  await addSample(app, 'paperMap', 'Pick image or PDF');
  await app.pressButton('Cancel');
  await app.page.evaluate(() => window.resumeDecoding());
  await app.findButton('Add overlay').waitFor();
  await waitUntil(async () => expect(await listOverlayFiles(app)).toEqual(filesBefore));
});

test.each(['image/png', 'image/webp'])('transparency is preserved in %s', async (type) => {
  const app = await openApp();
  const overlay = await importImage(app, await drawImage(app, { ...SIZE, type }, RED_LEFT_HALF));
  expect(await readStoredColors(app, overlay, [LEFT_POINT, RIGHT_POINT])).toEqual([
    'red',
    'transparent',
  ]);
});

test('EXIF orientation 6 rotates the image by 90° clockwise', async () => {
  const app = await openApp();
  const bytes = await drawImage(app, { ...SIZE, type: 'image/jpeg' }, RED_LEFT_HALF);
  const overlay = await importImage(app, setExifOrientation(bytes, 6));
  const topAndBottomPoints = [
    [0.5, 0.25],
    [0.5, 0.75],
  ];
  expect(overlay).toMatchObject({ widthPx: 100, heightPx: 200 });
  expect(await readStoredColors(app, overlay, topAndBottomPoints)).toEqual(['red', 'black']);
});
