import CRC32 from 'crc-32';

import { createCheckpoint } from '../taskControl.js';

// Without a JIT, the checksum of this many bytes takes about 10 ms.
export const CHECKSUM_CHUNK_SIZE = 128 * 1024;

/** Extends the unsigned checksum `crc32`, which starts at 0, with `bytes`. */
export function updateCrc32(crc32, bytes) {
  return CRC32.buf(bytes, crc32) >>> 0;
}

/**
 * @param {import('../byteSource.js').ByteSource} byteSource
 * @param {import('../taskControl.js').TaskOptions} [taskOptions]
 */
export async function computeCrc32(byteSource, { signal, onProgress } = {}) {
  const awaitCheckpoint = createCheckpoint(signal);
  let crc32 = 0;
  for (let offset = 0; offset < byteSource.size; offset += CHECKSUM_CHUNK_SIZE) {
    crc32 = updateCrc32(crc32, await byteSource.read(offset, CHECKSUM_CHUNK_SIZE));
    onProgress?.(Math.min(1, (offset + CHECKSUM_CHUNK_SIZE) / byteSource.size));
    await awaitCheckpoint();
  }
  return crc32;
}
