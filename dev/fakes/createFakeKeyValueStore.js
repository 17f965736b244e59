import { requireFreeSpace } from './requireFreeSpace.js';

// The size of Android's CursorWindow: a larger row is written but cannot be read.
const MAX_READABLE_BYTE_COUNT = 2 * 1024 * 1024;
const MAX_BYTES_PER_CODE_UNIT = 3;

function isReadable(value) {
  return (
    value.length * MAX_BYTES_PER_CODE_UNIT <= MAX_READABLE_BYTE_COUNT ||
    new TextEncoder().encode(value).length <= MAX_READABLE_BYTE_COUNT
  );
}

/** @returns {import('../../drivers/driverTypes.js').KeyValueStore} */
export function createFakeKeyValueStore({ deviceState, table }) {
  return {
    async getItem(key) {
      const value = await table.get(key);
      if (value === undefined) return null;
      if (!isReadable(value)) throw new Error('Row too big to fit into CursorWindow');
      return value;
    },
    async setItem(key, value) {
      requireFreeSpace(deviceState, value.length);
      await table.put(key, value);
    },
    removeItems: (keys) => table.remove(keys),
    listKeys: () => table.listKeys(''),
  };
}
