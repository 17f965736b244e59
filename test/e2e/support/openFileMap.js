// Runs the map page as the phone does: from file://, with file images, behind the real bridge.
import { copyFile, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { createStore } from 'zustand/vanilla';

import { createMapBridge } from '../../../map/services/mapBridge.js';
import { selectPageProps } from '../../../map/services/pageProps.js';
import { launchChromium } from '../../../scripts/chromium.js';
import { writePyramid } from '../../../scripts/mapPage/pyramidFiles.js';
import { createMapProbe } from './mapProbe.js';
import { TIMEOUT_MS } from './waitUntil.js';

const EVENT_NAMES = [
  'onTap',
  'onLongPress',
  'onWaypointPress',
  'onMarkerPress',
  'onMarkerDrag',
  'onUserPan',
  'onAzimuthChange',
];

// Runs in Chromium.
async function decodePixels(pngBase64) {
  const bitmap = await createImageBitmap(
    await (await fetch(`data:image/png;base64,${pngBase64}`)).blob(),
  );
  const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
  context.drawImage(bitmap, 0, 0);
  return new Uint8Array(context.getImageData(0, 0, bitmap.width, bitmap.height).data);
}

async function connectBridge(page, { loadTile }) {
  const log = { openedUrls: [], tileRequests: [] };
  const tileCache = {
    availabilityStore: createStore(() => ({ isConnected: true, failingTemplates: [] })),
    loadTile(_template, tile, { signal }) {
      log.tileRequests.push({ ...tile, signal });
      return loadTile(tile);
    },
  };
  const bridge = createMapBridge({
    tileCache,
    system: { openUrl: async (url) => log.openedUrls.push(url) },
  });
  const deliveries = [];
  const dispatchMessage = (data) => document.dispatchEvent(new MessageEvent('message', { data }));
  bridge.setHost({ postMessage: (text) => deliveries.push(page.evaluate(dispatchMessage, text)) });
  await page.exposeFunction('postToApp', bridge.handleMessage);
  await page.addInitScript(() => {
    window.ReactNativeWebView = { postMessage: (text) => window.postToApp(text) };
  });
  return { bridge, log, waitForDelivery: () => Promise.all(deliveries) };
}

/** Registers the hooks that start and stop a browser, and returns the functions that use it. */
export function setUpFileMaps() {
  let browser, directory, toolPage;
  const cleanUps = [];

  beforeAll(async () => {
    browser = await launchChromium();
    toolPage = await browser.newPage();
    directory = await mkdtemp(path.join(tmpdir(), 'groundsheet map '));
    const { html } = JSON.parse(await readFile('map/generated/mapPage.json', 'utf8'));
    await mkdir(path.join(directory, 'map-page'));
    await writeFile(path.join(directory, 'map-page/page.html'), html);
  });
  afterEach(() => Promise.all(cleanUps.splice(0).map((cleanUp) => cleanUp())));
  afterAll(async () => {
    await browser.close();
    await rm(directory, { recursive: true });
  });

  async function openFileMap(initialProps, { deviceScaleFactor = 1, loadTile } = {}) {
    const page = await browser.newPage({
      viewport: { width: 390, height: 600 },
      deviceScaleFactor,
      hasTouch: true,
    });
    page.setDefaultTimeout(TIMEOUT_MS);
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    const { bridge, log, waitForDelivery } = await connectBridge(page, { loadTile });
    cleanUps.push(async () => {
      bridge.setHost(null);
      await waitForDelivery();
      await page.close();
      expect(pageErrors).toEqual([]);
    });

    const events = Object.fromEntries(EVENT_NAMES.map((name) => [name, []]));
    let props = Object.fromEntries(
      EVENT_NAMES.map((name) => [name, (...args) => events[name].push(args)]),
    );
    async function setProps(changedProps) {
      props = { ...props, ...changedProps };
      bridge.update(selectPageProps(props), props);
      await waitForDelivery();
    }

    /** Resolves to a function from a screen point to the [r, g, b] that is drawn there. */
    async function capturePixels() {
      const pixels = await toolPage.evaluate(
        decodePixels,
        (await page.screenshot()).toString('base64'),
      );
      const rowLength = page.viewportSize().width * deviceScaleFactor;
      return ({ x, y }) => {
        const index =
          Math.floor(y * deviceScaleFactor) * rowLength + Math.floor(x * deviceScaleFactor);
        return [...pixels.subarray(index * 4, index * 4 + 3)];
      };
    }

    await setProps(initialProps);
    await page.goto(pathToFileURL(path.join(directory, 'map-page/page.html')).href);
    const probe = createMapProbe(page.mainFrame());
    await probe.waitForIdle();
    return { ...probe, ...log, page, bridge, events, setProps, capturePixels };
  }

  /** Resolves to the MapImage of a drawing. */
  async function createImage(name, { widthPx, heightPx, ...drawing }) {
    const size = { widthPx, heightPx };
    return {
      ...size,
      image: await writePyramid(toolPage, path.join(directory, name), { ...size, ...drawing }),
    };
  }

  /** Resolves to the URI of a base tile, named as the tile cache names them. */
  async function createTile(name, shapes) {
    await createImage(name, { widthPx: 256, heightPx: 256, extension: 'png', shapes });
    const tilePath = path.join(directory, `${name}.tile`);
    await copyFile(path.join(directory, name, 'overview.png'), tilePath);
    return pathToFileURL(tilePath).href;
  }

  return { openFileMap, createImage, createTile };
}
