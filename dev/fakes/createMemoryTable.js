/**
 * @typedef {object} Table The storage under the fake key-value store and the fake file store.
 * @property {(key: string) => Promise<any>} get Undefined for a missing key.
 * @property {(key: string, value: any) => Promise<void>} put
 * @property {(keys: string[]) => Promise<void>} remove
 * @property {(keyPrefix: string) => Promise<string[]>} listKeys
 */

/** @returns {Table} */
export function createMemoryTable() {
  const values = new Map();
  return {
    get: async (key) => values.get(key),
    async put(key, value) {
      values.set(key, value);
    },
    async remove(keys) {
      keys.forEach((key) => values.delete(key));
    },
    listKeys: async (keyPrefix) => [...values.keys()].filter((key) => key.startsWith(keyPrefix)),
  };
}
