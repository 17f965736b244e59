// Usage: npm run screenshots -- [name filter...] [--size 430x932] [--text-scale 1.3]
// Each module in screenshots/ exports scenes: `{ name: async ({ openApp }) => app }`.
import { readdirSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { closeApps, closeBrowser, openApp } from '../test/e2e/support/openApp.js';
import { startPreviewServer } from './previewServer.js';

const SCENES_URL = new URL('./screenshots/', import.meta.url);
const RENDER_DELAY_MS = 900;

const { values: options, positionals: nameFilters } = parseArgs({
  allowPositionals: true,
  options: {
    size: { type: 'string', multiple: true, default: ['390x844', '320x568'] },
    'text-scale': { type: 'string' },
  },
});

async function loadScenes() {
  const scenes = [];
  for (const fileName of readdirSync(SCENES_URL).filter((name) => name.endsWith('Scenes.js'))) {
    scenes.push(...Object.entries((await import(new URL(fileName, SCENES_URL))).default));
  }
  return scenes.filter(
    ([name]) => nameFilters.length === 0 || nameFilters.some((filter) => name.includes(filter)),
  );
}

// Runs in the page. It imitates the system's text size, which a browser does not apply.
function scaleText(factor) {
  const selector = '[dir="auto"], [dir="auto"] span, input, textarea';
  const textElements = [...document.querySelectorAll(selector)]
    .filter((element) => getComputedStyle(element).fontFamily.includes('Inter'))
    .filter((element) => !element.closest('[role="tablist"]'));
  const styles = textElements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: `${parseFloat(fontSize) * factor}px`,
      lineHeight: `${parseFloat(lineHeight) * factor}px`,
    };
  });
  textElements.forEach((element, index) => Object.assign(element.style, styles[index]));
}

async function captureScene(name, prepareScene, size) {
  const [width, height] = size.split('x').map(Number);
  const textScale = options['text-scale'];
  const { page } = await prepareScene({
    openApp: ({ setUp, ...appOptions } = {}) =>
      openApp({
        viewport: { width, height },
        deviceScaleFactor: 2,
        ...appOptions,
        async setUp(app) {
          if (textScale) await app.control('setFontScale', Number(textScale));
          await setUp?.(app);
        },
      }),
  });
  await page.waitForTimeout(RENDER_DELAY_MS);
  if (textScale) {
    await page.evaluate(scaleText, Number(textScale));
    await page.waitForTimeout(RENDER_DELAY_MS);
  }
  const outputPath = `screenshots/${size}${textScale ? `-text-${textScale}` : ''}/${name}.png`;
  await page.screenshot({ path: outputPath });
  console.log(outputPath);
}

function reportFailure(name, size, errorText) {
  console.error(`Scene ${name} at ${size} failed: ${errorText}`);
  process.exitCode = 1;
}

const stopServer = await startPreviewServer();
for (const [name, prepareScene] of await loadScenes()) {
  for (const size of options.size) {
    try {
      await captureScene(name, prepareScene, size);
    } catch (error) {
      reportFailure(name, size, error.stack);
    }
    for (const uncaughtError of await closeApps()) reportFailure(name, size, uncaughtError);
  }
}
await closeBrowser();
stopServer();
