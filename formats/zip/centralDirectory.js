// Offsets and signatures are those of PKWARE's APPNOTE.TXT, sections 4.3 and 4.5.3.
import { createCheckpoint } from '../taskControl.js';
import { decodeEntryName } from './entryName.js';
import {
  createCorruptZipError,
  createTruncatedZipError,
  createZipLimitError,
} from './zipErrors.js';

/**
 * @typedef {object} ZipEntry
 * @property {string} name With forward slashes. Untrusted: never use it as a path.
 * @property {number} size Declared; reading the entry verifies it.
 * @property {number} compressedSize
 * @property {number} crc32
 * @property {number} method
 * @property {boolean} isEncrypted
 * @property {number} headerOffset
 */

export const MAX_ENTRY_COUNT = 0xffff;
const MAX_DIRECTORY_SIZE = 16_000_000;
const MAX_COMMENT_LENGTH = 0xffff;

const SIGNATURE_LENGTH = 4;
export const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END_RECORD = { signature: 0x06064b50, length: 56 };
const CENTRAL_HEADER = { signature: 0x02014b50, length: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const ZIP64_EXTRA_ID = 0x0001;
const ZIP64_MARKER = 0xffffffff;

const createDirectoryError = () => createCorruptZipError('Its list of contents is unreadable.');

function createView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

const readUint16 = (view, offset) => view.getUint16(offset, true);
const readUint32 = (view, offset) => view.getUint32(offset, true);
const readUint64 = (view, offset) =>
  readUint32(view, offset) + readUint32(view, offset + 4) * 2 ** 32;

function hasRecord(view, offset, { signature, length }) {
  return (
    offset >= 0 && offset + length <= view.byteLength && readUint32(view, offset) === signature
  );
}

async function readRecord(byteSource, offset, record) {
  if (offset + record.length > byteSource.size) throw createDirectoryError();
  const view = createView(await byteSource.read(offset, record.length));
  if (!hasRecord(view, 0, record)) throw createDirectoryError();
  return view;
}

async function locateDirectory(byteSource) {
  const searchLength = ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_LENGTH;
  const tail = createView(
    await byteSource.read(Math.max(0, byteSource.size - searchLength), searchLength),
  );
  let endOffset = tail.byteLength - END_RECORD.length;
  while (endOffset >= 0 && !hasRecord(tail, endOffset, END_RECORD)) endOffset -= 1;
  if (endOffset < 0) throw createTruncatedZipError();

  const locatorOffset = endOffset - ZIP64_LOCATOR.length;
  if (hasRecord(tail, locatorOffset, ZIP64_LOCATOR)) {
    const end = await readRecord(byteSource, readUint64(tail, locatorOffset + 8), ZIP64_END_RECORD);
    return { count: readUint64(end, 32), size: readUint64(end, 40), offset: readUint64(end, 48) };
  }
  return {
    count: readUint16(tail, endOffset + 10),
    size: readUint32(tail, endOffset + 12),
    offset: readUint32(tail, endOffset + 16),
  };
}

// Tools that stream write ZIP64 fields even for small files.
function applyZip64Fields(entry, extra) {
  let offset = 0;
  while (offset + 4 <= extra.byteLength && readUint16(extra, offset) !== ZIP64_EXTRA_ID) {
    offset += 4 + readUint16(extra, offset + 2);
  }
  offset += 4;
  for (const field of ['size', 'compressedSize', 'headerOffset']) {
    if (entry[field] !== ZIP64_MARKER || offset + 8 > extra.byteLength) continue;
    entry[field] = readUint64(extra, offset);
    offset += 8;
  }
}

function parseCentralHeader(bytes, view, offset) {
  if (!hasRecord(view, offset, CENTRAL_HEADER)) throw createDirectoryError();
  const nameStart = offset + CENTRAL_HEADER.length;
  const extraStart = nameStart + readUint16(view, offset + 28);
  const commentStart = extraStart + readUint16(view, offset + 30);
  const nextOffset = commentStart + readUint16(view, offset + 32);
  if (nextOffset > bytes.length) throw createDirectoryError();

  const entry = {
    name: decodeEntryName(bytes.subarray(nameStart, extraStart)),
    isEncrypted: (readUint16(view, offset + 8) & 1) === 1,
    method: readUint16(view, offset + 10),
    crc32: readUint32(view, offset + 16),
    compressedSize: readUint32(view, offset + 20),
    size: readUint32(view, offset + 24),
    headerOffset: readUint32(view, offset + 42),
  };
  applyZip64Fields(entry, createView(bytes.subarray(extraStart, commentStart)));
  return { entry, nextOffset };
}

/** @returns {Promise<ZipEntry[]>} */
export async function readCentralDirectory(byteSource) {
  const { count, size, offset } = await locateDirectory(byteSource);
  if (offset + size > byteSource.size) throw createDirectoryError();
  if (count > MAX_ENTRY_COUNT || size > MAX_DIRECTORY_SIZE) {
    throw createZipLimitError('It holds more files than Groundsheet can read.');
  }

  const bytes = await byteSource.read(offset, size);
  const view = createView(bytes);
  const awaitCheckpoint = createCheckpoint();
  const entries = [];
  let headerOffset = 0;
  while (entries.length < count) {
    const { entry, nextOffset } = parseCentralHeader(bytes, view, headerOffset);
    entries.push(entry);
    headerOffset = nextOffset;
    await awaitCheckpoint();
  }
  if (hasRecord(view, headerOffset, CENTRAL_HEADER)) throw createDirectoryError();
  return entries;
}

/** The name and extra field of the local header can differ in length from the central ones. */
export async function readDataOffset(byteSource, entry) {
  const header = await readRecord(byteSource, entry.headerOffset, LOCAL_HEADER);
  return entry.headerOffset + LOCAL_HEADER.length + readUint16(header, 26) + readUint16(header, 28);
}

/** Whether a file starts as a zip does: with an entry, or with the end record of an empty one. */
export async function isZipFile(byteSource) {
  const view = createView(await byteSource.read(0, SIGNATURE_LENGTH));
  return [LOCAL_HEADER, END_RECORD].some(({ signature }) =>
    hasRecord(view, 0, { signature, length: SIGNATURE_LENGTH }),
  );
}
