import { launchChromium } from '../../../scripts/chromium.js';
import { readRecords, writeRecords } from './storedRecords.js';
import { TIMEOUT_MS } from './waitUntil.js';

let browserPromise = null;
const openContexts = [];
const uncaughtErrors = [];

async function createPage({ viewport, deviceScaleFactor }) {
  browserPromise ??= launchChromium();
  const browser = await browserPromise;
  const context = await browser.newContext({ viewport, deviceScaleFactor, hasTouch: true });
  openContexts.push(context);
  context.setDefaultTimeout(TIMEOUT_MS);
  // A development server reloads the page through this socket whenever a file changes.
  await context.routeWebSocket(/\/(hot|message)/, () => {});
  const page = await context.newPage();
  page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
  await page.addInitScript(() => {
    window.beforePreviewStart = () =>
      new Promise((resolve) => {
        window.startPreview = resolve;
      });
  });
  return page;
}

/** Runs `setUp` once the drivers exist and before the app mounts. */
async function startApp(app, setUp) {
  await app.page.goto(process.env.E2E_BASE_URL);
  await app.page.waitForFunction(() => window.startPreview);
  await setUp?.(app);
  await app.page.evaluate(() => window.startPreview());
}

function createApp(page) {
  const findByRole = (role, name) =>
    page.getByRole(role, { name, exact: true }).filter({ visible: true });

  /** Calls one of the preview's controls, such as 'setPosition'. */
  const control = (name, ...parameters) =>
    page.evaluate(([key, values]) => window.previewControls[key](...values), [name, parameters]);

  const app = {
    page,
    control,
    findByRole,
    findButton: (name) => findByRole('button', name),
    pressButton: (name) => findByRole('button', name).click(),
    openTab: (name) => findByRole('tab', name).click(),
    fillField: (label, text) =>
      findByRole('textbox', label).or(findByRole('searchbox', label)).fill(text),
    waitForText: (text) =>
      page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor(),
    /** Makes the next pick or photo return `{ name, bytes }`, or the sample file of that name. */
    queueFile: (file) =>
      page.evaluate(async (value) => {
        const { getSampleFile, queuePickedFile } = window.previewControls;
        queuePickedFile(typeof value === 'string' ? await getSampleFile(value) : value);
      }, file),
    /** Resolves to the record state that a restart would load. */
    readRecords: () => readRecords(page),
    restart: (setUp) => startApp(app, setUp),
  };
  return app;
}

/**
 * Opens a fresh install of the preview at phone size.
 *
 * @param {object} [options]
 * @param {Partial<import('../../../formats/records.js').RecordSet>} [options.records]
 * @param {Record<string, string | null>} [options.sampleNames] The sample file that is the image of
 *   each overlay id: 'paperMap' by default, null for a missing image.
 * @param {(app: object) => Promise<void>} [options.setUp] Runs before the app mounts.
 */
export async function openApp({
  viewport = { width: 390, height: 844 },
  deviceScaleFactor = 1,
  records,
  sampleNames,
  setUp,
} = {}) {
  const app = createApp(await createPage({ viewport, deviceScaleFactor }));
  await startApp(app, async () => {
    if (records) await writeRecords(app.page, records, sampleNames);
    await setUp?.(app);
  });
  return app;
}

/** Resolves to the errors that the closed pages left uncaught. */
export async function closeApps() {
  const errors = uncaughtErrors.splice(0);
  await Promise.all(openContexts.splice(0).map((context) => context.close()));
  // Closing a page aborts its pending work; those errors must not count against the next test.
  uncaughtErrors.length = 0;
  return errors;
}

export async function closeBrowser() {
  await (await browserPromise)?.close();
  browserPromise = null;
}
