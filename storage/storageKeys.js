import { COLLECTION_NAMES } from '../formats/records.js';

const KEY_PREFIX = 'groundsheet:v1:';

export const ROOT_KEY = `${KEY_PREFIX}root`;

export function createChunkKey(collectionName, uuid) {
  return `${KEY_PREFIX}${collectionName}:${uuid}`;
}

/** Returns the stored chunk keys by collection name, whether or not the root lists them. */
export async function listStoredChunkKeys(keyValueStore) {
  const keys = await keyValueStore.listKeys();
  return mapCollections((name) => keys.filter((key) => key.startsWith(createChunkKey(name, ''))));
}

/** Returns an object that holds `getValue(name)` for each collection name. */
export function mapCollections(getValue) {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, getValue(name)]));
}
