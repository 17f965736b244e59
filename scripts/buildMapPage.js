import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

import { BROWSER_TARGETS, computeSha256, writePageFile } from './webPageBuild.js';

const MAP_DIRECTORY = fileURLToPath(new URL('../map', import.meta.url));

function createHtml({ script, styles }) {
  // 'self' is where the preview serves the files that the phone reads from file:.
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${computeSha256(script, 'base64')}'`,
    `style-src 'sha256-${computeSha256(styles, 'base64')}'`,
    "img-src 'self' file: data:",
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  return [
    '<!doctype html><html lang="en"><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no, viewport-fit=cover">',
    `<title>Map</title><style>${styles}</style></head>`,
    `<body><script>${script}</script></body></html>`,
  ].join('');
}

/** Bundles map/page/ into one HTML string, writes map/generated/mapPage.json and returns the HTML. */
export async function buildMapPage() {
  const outputDirectory = path.join(MAP_DIRECTORY, 'generated');
  const { outputFiles } = await build({
    entryPoints: [path.join(MAP_DIRECTORY, 'page/main.js')],
    outdir: outputDirectory,
    write: false,
    bundle: true,
    minify: true,
    format: 'iife',
    target: BROWSER_TARGETS,
    loader: { '.png': 'dataurl', '.ttf': 'dataurl' },
  });
  const readOutput = (extension) => outputFiles.find((file) => file.path.endsWith(extension)).text;
  const html = createHtml({ script: readOutput('.js'), styles: readOutput('.css') });
  await writePageFile(path.join(outputDirectory, 'mapPage.json'), html);
  return html;
}

if (process.argv[1] === fileURLToPath(import.meta.url)) await buildMapPage();
