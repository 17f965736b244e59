import { strToU8, unzipSync, zipSync } from 'fflate';

import { concatenateBytes } from '../../formats/concatenateBytes.js';
import { createZipWriter } from '../../formats/zip/createZipWriter.js';

const CENTRAL_HEADER_LENGTH = 46;

/** Zips `{ name: bytes }` with the app's own writer. */
export async function writeZip(files) {
  const chunks = [];
  const writer = createZipWriter((bytes) => chunks.push(bytes));
  for (const [name, bytes] of Object.entries(files)) await writer.addBytes(name, bytes);
  await writer.finish();
  return concatenateBytes(chunks);
}

/** Returns a copy with a 32-bit field of the central header of the entry `name` replaced. */
export function patchCentralHeader(zipBytes, name, fieldOffset, value) {
  const buffer = Buffer.from(zipBytes);
  buffer.writeUInt32LE(value, buffer.lastIndexOf(name) - CENTRAL_HEADER_LENGTH + fieldOffset);
  return new Uint8Array(buffer);
}

/** Unzips an archive, lets `editContent({ manifest, files })` change it, and deflates it again. */
export function editArchive(zipBytes, editContent) {
  const { 'manifest.json': manifestBytes, ...files } = unzipSync(zipBytes);
  const manifest = JSON.parse(Buffer.from(manifestBytes).toString());
  editContent({ manifest, files });
  return zipSync({ 'manifest.json': strToU8(JSON.stringify(manifest)), ...files });
}
