import {
  createBlankPdf,
  createColorPdf,
  createEncryptedPdf,
  createPagelessPdf,
  createPartlyDamagedPdf,
  createScanPdf,
  createUnembeddedFontPdf,
} from '../support/pdfFixtures.js';
import { openApp } from './support/openApp.js';
import { addFile, listOverlayFiles, readStoredColors } from './support/overlayFlows.js';
import { waitUntil } from './support/waitUntil.js';

// Clockwise from the top left.
const QUARTER_CENTERS = [
  [0.25, 0.25],
  [0.75, 0.25],
  [0.75, 0.75],
  [0.25, 0.75],
];

const countRenderers = (app) => app.page.locator('iframe[title="PDF renderer"]').count();

async function openPdf(bytes) {
  const app = await openApp();
  const filesBefore = await listOverlayFiles(app);
  await addFile(app, { name: 'Survey.pdf', bytes });

  async function expectRollback() {
    await waitUntil(async () => expect(await listOverlayFiles(app)).toEqual(filesBefore));
    expect((await app.readRecords()).overlays).toEqual([]);
    expect(await countRenderers(app)).toBe(0);
  }
  return { ...app, expectRollback };
}

async function waitForOverlay(app) {
  await app.findByRole('heading', /^Align Survey/).waitFor();
  return (await app.readRecords()).overlays[0];
}

test('a single page is rendered at 4,000 px on white, without the picker', async () => {
  const app = await openPdf(await createColorPdf());
  const overlay = await waitForOverlay(app);
  expect(overlay).toMatchObject({ sourceKind: 'pdf', pdfPage: 1, widthPx: 4000, heightPx: 2000 });
  const colors = await readStoredColors(app, overlay, QUARTER_CENTERS);
  expect(colors).toEqual(['red', 'white', 'blue', 'white']);
});

test("the page's rotation is applied", async () => {
  const app = await openPdf(await createColorPdf({ rotationDeg: 90 }));
  const colors = await readStoredColors(app, await waitForOverlay(app), QUARTER_CENTERS);
  expect(colors).toEqual(['white', 'red', 'white', 'blue']);
});

test('a fax-compressed scan is rendered', async () => {
  const app = await openPdf(await createScanPdf());
  const colors = await readStoredColors(app, await waitForOverlay(app), QUARTER_CENTERS);
  expect(colors).toEqual(['black', 'white', 'white', 'black']);
});

test('text in an unembedded font is rendered', async () => {
  const app = await openPdf(await createUnembeddedFontPdf());
  expect(await readStoredColors(app, await waitForOverlay(app), [[0.5, 0.5]])).toEqual(['black']);
});

test('a page of a long document can be chosen by its number', async () => {
  const app = await openPdf(await createColorPdf({ pageCount: 200 }));
  await app.fillField('Page number', '187');
  await app.pressButton('Page 187');
  expect(await waitForOverlay(app)).toMatchObject({ name: 'Survey, page 187', pdfPage: 187 });
});

test('the picker renders thumbnails only near the visible pages', async () => {
  const app = await openPdf(await createColorPdf({ pageCount: 200 }));
  await app.findButton('Page 6').locator('img').waitFor({ state: 'attached' });
  expect(await app.page.getByRole('button', { name: /^Page \d/ }).count()).toBeLessThan(30);
});

test('one long scroll reaches the last thumbnail', async () => {
  const app = await openPdf(await createColorPdf({ pageCount: 200 }));
  await app.findButton('Page 3').hover();
  await app.page.mouse.wheel(0, 100_000);
  const thumbnail = app.findButton('Page 200').locator('img');
  expect(await thumbnail.getAttribute('src')).toMatch(/^data:image\/jpeg/);
});

test('cancelling the picker rolls the import back', async () => {
  const app = await openPdf(await createColorPdf({ pageCount: 3 }));
  await app.findButton('Page 3').waitFor();
  await app.pressButton('Cancel');
  await app.expectRollback();
});

test.each([
  ['a password', createEncryptedPdf, /needs a password/],
  ['a missing end', async () => (await createColorPdf()).subarray(0, 300), /damaged or incomplete/],
  ['no page', createPagelessPdf, /damaged or incomplete/],
  ['a blank page', createBlankPdf, /page is blank/],
])('a PDF with %s is refused with its cause', async (_, createBytes, expectedMessage) => {
  const app = await openPdf(await createBytes());
  await app.page.getByText(expectedMessage).waitFor();
  await app.expectRollback();
});

test('a page that is only partly drawn is added with a warning', async () => {
  const app = await openPdf(await createPartlyDamagedPdf());
  await app.page.getByText(/Part of this page is damaged/).waitFor();
  await app.pressButton('OK');
  expect(await waitForOverlay(app)).toMatchObject({ sourceKind: 'pdf' });
});

test('a terminated renderer fails the import with its cause', async () => {
  const app = await openPdf(await createColorPdf({ pageCount: 2 }));
  await app.findButton('Page 2').locator('img').waitFor({ state: 'attached' });
  await app.control('terminateWebViews');
  await app.pressButton('Page 2');
  await app.waitForText('The phone stopped drawing this file');
  await app.expectRollback();
});
