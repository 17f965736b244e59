/**
 * @typedef {object} ByteSource Random access to a file, without loading all of it.
 * @property {number} size In bytes.
 * @property {(offset: number, length: number) => Promise<Uint8Array>} read Returns fewer than
 *   `length` bytes only at the end of the file.
 */

/** @returns {ByteSource} */
export function createByteSource(bytes) {
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}
