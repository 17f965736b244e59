/**
 * @typedef {object} Chunk Consecutive records of one collection.
 * @property {string | null} key Null until the chunk is written.
 * @property {object[]} records Empty when the chunk is damaged.
 * @property {boolean} [isDamaged] Its stored value did not load. It is never rewritten.
 *
 * @typedef {object} Snapshot What one root describes.
 * @property {Record<string, Chunk[]>} chunks By collection name.
 * @property {Partial<import('../formats/records.js').Settings>} settings Those that were set.
 */

// Android cannot read a value above about 2 MB.
const MAX_VALUE_BYTE_COUNT = 500_000;
// Bounds the work of one edit, which rewrites the chunk that holds the record.
const MAX_CHUNK_RECORD_COUNT = 400;

const textEncoder = new TextEncoder();

export function exceedsValueLimit(text) {
  // A UTF-16 code unit takes at most three bytes in UTF-8.
  if (text.length * 3 <= MAX_VALUE_BYTE_COUNT) return false;
  return textEncoder.encode(text).length > MAX_VALUE_BYTE_COUNT;
}

export function flattenChunks(chunks) {
  return [].concat(...chunks.map((chunk) => chunk.records));
}

/** Splits `records` into unwritten chunks. */
function createChunks(records) {
  const chunks = [];
  for (let start = 0; start < records.length; start += MAX_CHUNK_RECORD_COUNT) {
    chunks.push({ key: null, records: records.slice(start, start + MAX_CHUNK_RECORD_COUNT) });
  }
  return chunks;
}

/** Yields `{ records, text }` parts of `records`, halved until each text fits one stored value. */
export function* encodeRecords(records) {
  const text = JSON.stringify(records);
  if (records.length === 1 || !exceedsValueLimit(text)) {
    yield { records, text };
    return;
  }
  const middleIndex = Math.floor(records.length / 2);
  yield* encodeRecords(records.slice(0, middleIndex));
  yield* encodeRecords(records.slice(middleIndex));
}

// Deletes each replacement that it applies from `pendingRecords`.
function editChunk(chunk, pendingRecords, removedIds) {
  if (!chunk.records.some(({ id }) => pendingRecords.has(id) || removedIds.has(id))) return chunk;
  const records = [];
  for (const record of chunk.records) {
    const replacement = pendingRecords.get(record.id);
    if (replacement) {
      records.push(replacement);
      pendingRecords.delete(record.id);
    } else if (!removedIds.has(record.id)) {
      records.push(record);
    }
  }
  return { key: null, records };
}

// Joins an unwritten chunk to the previous one when both fit, so that deletions leave no fragments.
function appendChunk(chunks, chunk) {
  if (chunk.key !== null) {
    chunks.push(chunk);
    return;
  }
  if (chunk.records.length === 0) return;
  const previous = chunks[chunks.length - 1];
  const canJoin =
    previous &&
    !previous.isDamaged &&
    previous.records.length + chunk.records.length <= MAX_CHUNK_RECORD_COUNT;
  if (canJoin) chunks[chunks.length - 1] = { key: null, records: flattenChunks([previous, chunk]) };
  else chunks.push(chunk);
}

/**
 * Returns `chunks` with records replaced at their index, appended or removed. An id that is both put
 * and removed is put. Untouched chunks keep their keys.
 * @param {Chunk[]} chunks
 * @param {{ putRecords: Map<string, object>, removedIds: Set<string> }} edit `putRecords` is consumed.
 */
export async function editChunks(chunks, { putRecords, removedIds }, awaitCheckpoint) {
  if (putRecords.size === 0 && removedIds.size === 0) return chunks;
  const editedChunks = [];
  for (const chunk of chunks) {
    const hasEdits = putRecords.size > 0 || removedIds.size > 0;
    appendChunk(editedChunks, hasEdits ? editChunk(chunk, putRecords, removedIds) : chunk);
    await awaitCheckpoint();
  }
  for (const chunk of createChunks([...putRecords.values()])) appendChunk(editedChunks, chunk);
  return editedChunks;
}
