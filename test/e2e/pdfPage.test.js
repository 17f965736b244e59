import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { createByteSource } from '../../formats/byteSource.js';
import { createRendererConnection } from '../../overlays/pdf/rendererConnection.js';
import { JPEG_ENCODING } from '../../overlays/services/imageEncoding.js';
import { launchChromium } from '../../scripts/chromium.js';
import { createScanPdf } from '../support/pdfFixtures.js';

let browser;
let directory;

beforeAll(async () => {
  browser = await launchChromium();
  directory = await mkdtemp(path.join(tmpdir(), 'groundsheet-pdf-'));
});

afterAll(async () => {
  await browser.close();
  await rm(directory, { recursive: true });
});

/** Loads the page as a hidden WebView does: from file://, and without animation frames. */
async function openFilePage(eventTargetName) {
  const pagePath = path.join(directory, 'page.html');
  const { html } = JSON.parse(await readFile('overlays/pdf/generated/pdfPage.json', 'utf8'));
  await writeFile(pagePath, html);
  const page = await browser.newPage();
  const connection = createRendererConnection();
  const dispatchMessage = ([name, data]) =>
    globalThis[name].dispatchEvent(new MessageEvent('message', { data }));
  connection.webViewProps.ref({
    postMessage: (text) =>
      page.evaluate(dispatchMessage, [eventTargetName, text]).catch(connection.close),
  });
  await page.exposeFunction('postToRenderer', connection.webViewProps.onMessage);
  await page.addInitScript(() => {
    window.ReactNativeWebView = { postMessage: (text) => window.postToRenderer(text) };
    window.requestAnimationFrame = () => 0;
  });
  await page.goto(pathToFileURL(pagePath).href);
  return connection;
}

test.each(['document', 'window'])(
  'the page renders a scan from file:// with messages on %s',
  async (eventTargetName) => {
    const connection = await openFilePage(eventTargetName);
    await connection.sendInput(createByteSource(await createScanPdf()));
    await connection.callMethod('openDocument');
    const params = { pageNumber: 1, longSidePx: 400, encoding: JPEG_ENCODING };
    expect(await connection.callMethod('renderPage', params)).toMatchObject({
      widthPx: 400,
      heightPx: 200,
      isBlank: false,
    });
  },
);
