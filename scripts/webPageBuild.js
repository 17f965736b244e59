// What the builds of the two WebView pages share.

import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

// The oldest iOS that Expo supports, and an Android WebView of the same age.
export const BROWSER_TARGETS = ['safari16', 'chrome105'];

export function computeSha256(text, encoding) {
  return createHash('sha256').update(text).digest(encoding);
}

/** Writes the JSON that drivers/installWebPage.js takes. */
export async function writePageFile(outputPath, html) {
  const checksum = computeSha256(html, 'hex').slice(0, 16);
  const byteCount = Buffer.byteLength(html);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, JSON.stringify({ checksum, byteCount, html }));
}
