import { COLLECTION_NAMES } from '../formats/records.js';
import { RefusalError } from '../formats/RefusalError.js';
import { encodeRecords, exceedsValueLimit } from './chunks.js';
import { createChunkKey, mapCollections, ROOT_KEY } from './storageKeys.js';
import { attemptCleanup, explainWriteFailure } from './writeFailure.js';

// On iOS, AsyncStorage keeps a value of up to 1,024 characters in a shared manifest, where a write
// that was rejected still takes effect with the next one. A longer value is a file of its own,
// replaced atomically (RNCAsyncStorage.mm, _writeEntry).
const MIN_ROOT_LENGTH = 1025;

function encodeRoot({ chunks, settings }) {
  const chunkKeys = mapCollections((name) => chunks[name].map(({ key }) => key));
  const text = JSON.stringify({ version: 1, chunkKeys, settings });
  if (exceedsValueLimit(text)) {
    throw new RefusalError('settingsTooLarge', 'Too many hidden groups', {
      detail: 'Show some groups on the map again, or merge them.',
    });
  }
  return text.padEnd(MIN_ROOT_LENGTH);
}

/**
 * Writes the unwritten chunks of `snapshot` under new keys and then replaces the root, which is
 * the commit point. Returns the snapshot with every key assigned.
 * @param {import('./chunks.js').Snapshot} snapshot
 */
export async function writeSnapshot({ keyValueStore, system }, snapshot, awaitCheckpoint) {
  const newKeys = [];

  async function writeChunk(collectionName, chunk) {
    const writtenChunks = [];
    for (const { records, text } of encodeRecords(chunk.records)) {
      const key = createChunkKey(collectionName, system.createUuid());
      newKeys.push(key);
      await keyValueStore.setItem(key, text);
      writtenChunks.push({ key, records });
      await awaitCheckpoint();
    }
    return writtenChunks;
  }

  async function writeCollection(collectionName) {
    const chunks = snapshot.chunks[collectionName];
    if (chunks.every(({ key }) => key !== null)) return chunks;
    const writtenChunks = [];
    for (const chunk of chunks) {
      if (chunk.key === null) writtenChunks.push(...(await writeChunk(collectionName, chunk)));
      else writtenChunks.push(chunk);
    }
    return writtenChunks;
  }

  try {
    const writtenSnapshot = { chunks: {}, settings: snapshot.settings };
    for (const name of COLLECTION_NAMES) writtenSnapshot.chunks[name] = await writeCollection(name);
    await awaitCheckpoint();
    await keyValueStore.setItem(ROOT_KEY, encodeRoot(writtenSnapshot));
    return writtenSnapshot;
  } catch (error) {
    if (newKeys.length > 0) await attemptCleanup(() => keyValueStore.removeItems(newKeys));
    throw explainWriteFailure(error);
  }
}
