import { Zip } from 'fflate';

import { createByteSource } from '../byteSource.js';
import { createCheckpoint } from '../taskControl.js';
import { END_RECORD } from './centralDirectory.js';
import { CHECKSUM_CHUNK_SIZE, updateCrc32 } from './crc32.js';

const COPY_CHUNK_SIZE = 512 * 1024;
// Local header, data descriptor and central header, without the name that both headers hold.
const ENTRY_OVERHEAD = 30 + 16 + 46;

/** The exact size of the zip that holds these entries, whose names are ASCII. */
export function computeZipSize(entries) {
  return entries.reduce(
    (total, { name, size }) => total + ENTRY_OVERHEAD + 2 * name.length + size,
    END_RECORD.length,
  );
}

/**
 * Streams a zip whose entries are stored: images are compressed already, and deflating is slow
 * without a JIT. Await each call before the next.
 * @param {(bytes: Uint8Array) => unknown} writeBytes Is awaited.
 */
export function createZipWriter(writeBytes) {
  const pendingChunks = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    pendingChunks.push(bytes);
  });

  async function flushChunks() {
    for (const bytes of pendingChunks.splice(0)) {
      if (bytes.length > 0) await writeBytes(bytes);
    }
  }

  /** A known `crc32` is trusted, which saves reading every byte in JavaScript. */
  async function addSource(name, byteSource, { crc32, signal, onProgress } = {}) {
    const awaitCheckpoint = createCheckpoint(signal);
    const isCrcKnown = crc32 !== undefined;
    const chunkSize = isCrcKnown ? COPY_CHUNK_SIZE : CHECKSUM_CHUNK_SIZE;
    // fflate's ZipInputFile interface: `add` attaches `ondata`, and reads `crc` on the last call.
    const file = { filename: name, size: byteSource.size, crc: crc32 ?? 0, compression: 0 };
    zip.add(file);
    for (let offset = 0; offset < byteSource.size; offset += chunkSize) {
      const length = Math.min(chunkSize, byteSource.size - offset);
      const bytes = await byteSource.read(offset, length);
      if (bytes.length !== length) {
        throw new Error(`The source of "${name}" ends before its size of ${byteSource.size}.`);
      }
      if (!isCrcKnown) file.crc = updateCrc32(file.crc, bytes);
      file.ondata(null, bytes, false);
      await flushChunks();
      onProgress?.((offset + length) / byteSource.size);
      await awaitCheckpoint();
    }
    file.ondata(null, new Uint8Array(0), true);
    await flushChunks();
  }

  return {
    addSource,
    addBytes: (name, bytes, options) => addSource(name, createByteSource(bytes), options),
    finish() {
      zip.end();
      return flushChunks();
    },
  };
}
