// fflate's own readers verify no checksum, and its streaming one truncates a stored entry that
// contains a zip signature. So entries are located here, and fflate only inflates them.
import { Inflate } from 'fflate';

import { formatByteCount } from '../byteSize.js';
import { RefusalError } from '../RefusalError.js';
import { createCheckpoint } from '../taskControl.js';
import { readCentralDirectory, readDataOffset } from './centralDirectory.js';
import { CHECKSUM_CHUNK_SIZE, updateCrc32 } from './crc32.js';
import { isIgnoredEntry } from './entryName.js';
import { createCorruptZipError, createZipLimitError } from './zipErrors.js';

/**
 * @typedef {import('./centralDirectory.js').ZipEntry} ZipEntry
 * @typedef {import('../taskControl.js').TaskOptions} TaskOptions
 *
 * @typedef {object} Zip
 * @property {ZipEntry[]} entries Files only.
 * @property {(entry: ZipEntry, options: TaskOptions & { maxSize: number }) => Promise<Uint8Array>} readEntry
 * @property {(entry: ZipEntry, onChunk: (bytes: Uint8Array) => unknown, options?: TaskOptions) => Promise<void>} streamEntry
 *   Awaits `onChunk`, which never receives more than `entry.size` bytes in all. The chunks are
 *   verified only once the returned promise resolves.
 */

const STORED = 0;
const DEFLATED = 8;
// The highest ratio that DEFLATE can reach, which also bounds the output of one inflate step.
const MAX_DEFLATE_RATIO = 1032;
const INFLATE_STEP_SIZE = 8 * 1024;

function requirePlausibleSizes(entries, fileSize) {
  let compressedTotal = 0;
  for (const { name, method, size, compressedSize } of entries) {
    // A total above the file's size means that entries overlap, as they do in a zip bomb.
    compressedTotal += compressedSize;
    const maxSize = method === STORED ? compressedSize : compressedSize * MAX_DEFLATE_RATIO;
    if (compressedTotal > fileSize || ([STORED, DEFLATED].includes(method) && size > maxSize)) {
      throw new RefusalError('implausibleSize', 'The zip file declares an impossible size', {
        detail: `"${name}" cannot be as large as the file says. Download or copy it again.`,
      });
    }
  }
}

function requireReadableEntry({ isEncrypted, method }) {
  if (isEncrypted) {
    throw new RefusalError('encryptedZip', 'The zip file is password-protected', {
      detail: 'Unzip it with its password, then zip it again without one.',
    });
  }
  if (method !== STORED && method !== DEFLATED) {
    throw new RefusalError('unsupportedCompression', 'The zip file uses an unsupported method', {
      detail: 'Unzip it, then zip it again with standard (Deflate) compression.',
    });
  }
}

const createEntryError = (entry, cause) =>
  createCorruptZipError(`"${entry.name}" is corrupt.`, cause);

/** Returns a generator function that turns each compressed chunk into uncompressed ones. */
function createInflater(entry) {
  let output;
  const inflate = new Inflate((bytes) => {
    output = bytes;
  });
  return function* inflateChunk(bytes, isLastChunk) {
    for (let start = 0; start < bytes.length; start += INFLATE_STEP_SIZE) {
      const end = start + INFLATE_STEP_SIZE;
      try {
        inflate.push(bytes.subarray(start, end), isLastChunk && end >= bytes.length);
      } catch (error) {
        throw createEntryError(entry, error);
      }
      for (let offset = 0; offset < output.length; offset += CHECKSUM_CHUNK_SIZE) {
        yield output.subarray(offset, offset + CHECKSUM_CHUNK_SIZE);
      }
    }
  };
}

async function streamEntry(byteSource, entry, onChunk, { signal, onProgress } = {}) {
  requireReadableEntry(entry);
  const awaitCheckpoint = createCheckpoint(signal);
  const start = await readDataOffset(byteSource, entry);
  const end = start + entry.compressedSize;
  if (end > byteSource.size) throw createEntryError(entry);

  const decodeChunk = entry.method === STORED ? (bytes) => [bytes] : createInflater(entry);
  let size = 0;
  let crc32 = 0;
  for (let offset = start; offset < end; offset += CHECKSUM_CHUNK_SIZE) {
    const length = Math.min(CHECKSUM_CHUNK_SIZE, end - offset);
    const chunk = await byteSource.read(offset, length);
    for (const bytes of decodeChunk(chunk, offset + length === end)) {
      size += bytes.length;
      if (size > entry.size) throw createEntryError(entry);
      crc32 = updateCrc32(crc32, bytes);
      await onChunk(bytes);
      onProgress?.(size / entry.size);
      await awaitCheckpoint();
    }
  }
  if (size !== entry.size || crc32 !== entry.crc32) throw createEntryError(entry);
}

async function readEntry(byteSource, entry, { maxSize, ...taskOptions }) {
  if (entry.size > maxSize) {
    throw createZipLimitError(`"${entry.name}" is over the limit of ${formatByteCount(maxSize)}.`);
  }
  requireReadableEntry(entry);
  const content = new Uint8Array(entry.size);
  let offset = 0;
  const appendChunk = (bytes) => {
    content.set(bytes, offset);
    offset += bytes.length;
  };
  await streamEntry(byteSource, entry, appendChunk, taskOptions);
  return content;
}

/**
 * @param {import('../byteSource.js').ByteSource} byteSource Must stay open while entries are read.
 * @returns {Promise<Zip>}
 */
export async function openZip(byteSource) {
  const allEntries = await readCentralDirectory(byteSource);
  requirePlausibleSizes(allEntries, byteSource.size);
  return {
    entries: allEntries.filter(({ name }) => !isIgnoredEntry(name)),
    readEntry: (entry, options) => readEntry(byteSource, entry, options),
    streamEntry: (entry, onChunk, options) => streamEntry(byteSource, entry, onChunk, options),
  };
}
