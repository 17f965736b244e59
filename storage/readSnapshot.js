import * as v from 'valibot';

import {
  COLLECTION_NAMES,
  COLLECTION_SCHEMAS,
  parseRecord,
  settingsSchema,
} from '../formats/records.js';
import { createCheckpoint } from '../formats/taskControl.js';
import { listStoredChunkKeys, mapCollections, ROOT_KEY } from './storageKeys.js';

// Reads in flight at once, which hides the latency of the native calls.
const READ_BATCH_SIZE = 16;

const rootSchema = v.object({
  version: v.literal(1),
  chunkKeys: v.object(mapCollections(() => v.array(v.string()))),
  settings: settingsSchema,
});

async function readChunk(keyValueStore, collectionName, key) {
  try {
    const values = JSON.parse(await keyValueStore.getItem(key));
    const schema = COLLECTION_SCHEMAS[collectionName];
    return { key, records: values.map((value) => parseRecord(schema, value)) };
  } catch (error) {
    console.warn(`The value of ${key} did not load.`, error);
    return { key, records: [], isDamaged: true };
  }
}

async function readChunks(keyValueStore, chunkKeys) {
  const awaitCheckpoint = createCheckpoint();
  const chunks = mapCollections(() => []);
  for (const name of COLLECTION_NAMES) {
    for (let start = 0; start < chunkKeys[name].length; start += READ_BATCH_SIZE) {
      const keys = chunkKeys[name].slice(start, start + READ_BATCH_SIZE);
      const batch = await Promise.all(keys.map((key) => readChunk(keyValueStore, name, key)));
      chunks[name].push(...batch);
      await awaitCheckpoint();
    }
  }
  return chunks;
}

async function readRoot(keyValueStore) {
  try {
    const text = await keyValueStore.getItem(ROOT_KEY);
    if (text === null) return { rootState: 'missing' };
    return { rootState: 'valid', root: parseRecord(rootSchema, JSON.parse(text)) };
  } catch (error) {
    console.warn(`The value of ${ROOT_KEY} did not load.`, error);
    return { rootState: 'unreadable' };
  }
}

async function salvageChunk(keyValueStore, collectionName, key) {
  try {
    const values = JSON.parse(await keyValueStore.getItem(key));
    return values.filter((value) => v.is(COLLECTION_SCHEMAS[collectionName], value));
  } catch (error) {
    console.warn(`The value of ${key} holds no usable record.`, error);
    return [];
  }
}

/**
 * Returns every valid record of `snapshot` by collection name. Damaged chunks are read once more,
 * because the first failure may have been transient or limited to one record.
 */
export async function salvageRecords(keyValueStore, snapshot) {
  const records = mapCollections(() => []);
  for (const name of COLLECTION_NAMES) {
    for (const chunk of snapshot.chunks[name]) {
      records[name].push(
        ...(chunk.isDamaged ? await salvageChunk(keyValueStore, name, chunk.key) : chunk.records),
      );
    }
  }
  return records;
}

// An interrupted commit can leave two versions of a record, and only the root tells them apart.
function removeRepeatedRecords(chunks) {
  const seenIds = new Set();
  function isFirstOccurrence({ id }) {
    if (seenIds.has(id)) return false;
    seenIds.add(id);
    return true;
  }
  return chunks.map((chunk) => ({ ...chunk, records: chunk.records.filter(isFirstOccurrence) }));
}

/**
 * Loads what the root lists. Without a usable root, it loads every chunk that it finds.
 * @returns {Promise<{ rootState: 'valid' | 'missing' | 'unreadable', snapshot: import('./chunks.js').Snapshot }>}
 */
export async function readSnapshot(keyValueStore) {
  const { rootState, root } = await readRoot(keyValueStore);
  if (root) {
    const chunks = await readChunks(keyValueStore, root.chunkKeys);
    return { rootState, snapshot: { chunks, settings: root.settings } };
  }
  const foundChunks = await readChunks(keyValueStore, await listStoredChunkKeys(keyValueStore));
  // The first start writes a root before any chunk, so chunks prove that a root was lost.
  const hasChunks = COLLECTION_NAMES.some((name) => foundChunks[name].length > 0);
  return {
    rootState: hasChunks ? 'unreadable' : rootState,
    snapshot: {
      chunks: mapCollections((name) => removeRepeatedRecords(foundChunks[name])),
      settings: {},
    },
  };
}
