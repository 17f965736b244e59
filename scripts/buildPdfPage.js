// Bundles overlays/pdf/page/, pdf.js and pdf.js's resources into one HTML string.

import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

import { BROWSER_TARGETS, computeSha256, writePageFile } from './webPageBuild.js';

const PDF_DIRECTORY = fileURLToPath(new URL('../overlays/pdf', import.meta.url));
const PDFJS_DIRECTORY = fileURLToPath(new URL('../node_modules/pdfjs-dist', import.meta.url));

// Without these, unembedded fonts, CJK text and JBIG2, fax and JPEG 2000 scans render blank.
const RESOURCE_PATTERNS = {
  standard_fonts: /\.(pfb|ttf)$/,
  cmaps: /\.bcmap$/,
  wasm: /^(jbig2|openjpeg)\.wasm$/,
};

function createPolicy(script) {
  return [
    "default-src 'none'",
    `script-src 'sha256-${computeSha256(script, 'base64')}' 'wasm-unsafe-eval'`,
    "style-src 'unsafe-inline'",
    'font-src data:',
  ].join('; ');
}

async function createResourceElements(directoryName, pattern) {
  const directory = path.join(PDFJS_DIRECTORY, directoryName);
  const fileNames = (await readdir(directory)).filter((name) => pattern.test(name)).sort();
  return Promise.all(
    fileNames.map(async (name) => {
      const base64 = await readFile(path.join(directory, name), 'base64');
      return `<script type="text/plain" id="${name}">${base64}</script>`;
    }),
  );
}

export async function buildPdfPage() {
  const { outputFiles } = await build({
    entryPoints: [path.join(PDF_DIRECTORY, 'page/index.js')],
    bundle: true,
    minify: true,
    write: false,
    target: BROWSER_TARGETS,
    // pdf.js reads import.meta only under Node.
    logOverride: { 'empty-import-meta': 'silent' },
  });
  const resourceElements = await Promise.all(
    Object.entries(RESOURCE_PATTERNS).map((entry) => createResourceElements(...entry)),
  );
  const script = outputFiles[0].text;
  const html = [
    '<!doctype html><html lang="en"><meta charset="utf-8"><title>PDF renderer</title>',
    `<meta http-equiv="Content-Security-Policy" content="${createPolicy(script)}"><body>`,
    ...resourceElements.flat(),
    `<script>${script}</script>`,
  ].join('');
  await writePageFile(path.join(PDF_DIRECTORY, 'generated/pdfPage.json'), html);
}

if (process.argv[1] === fileURLToPath(import.meta.url)) await buildPdfPage();
