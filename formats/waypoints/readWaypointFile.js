import { formatByteCount } from '../byteSize.js';
import { concatenateBytes } from '../concatenateBytes.js';
import { formatCount } from '../countText.js';
import { RefusalError } from '../RefusalError.js';
import { createCheckpoint } from '../taskControl.js';
import { XML_HEADER_BYTE_COUNT } from '../xml/rootElement.js';
import { isZipFile } from '../zip/centralDirectory.js';
import { openZip } from '../zip/openZip.js';
import { listWaypointEntries } from './detection.js';
import { createDocumentReader } from './documentReader.js';

/**
 * @typedef {object} WaypointFile
 * @property {import('./entryWaypoint.js').ImportedWaypoint[]} waypoints In file order.
 * @property {number} skippedCount
 * @property {Partial<Record<import('./entryWaypoint.js').SkipReason, number>>} skipCounts
 * @property {number} garbledCount Waypoints with bytes that are invalid in the file's encoding.
 * @property {boolean} isTruncated The XML ends before its root element does.
 */

const MAX_XML_BYTE_COUNT = 100_000_000;
// 100 MB can hold millions of empty entries, which would exhaust a phone's memory.
const MAX_WAYPOINT_COUNT = 500_000;
const CHUNK_BYTE_COUNT = 64 * 1024;
const REPLACEMENT_CHARACTER = '\ufffd';

/** Returns the file as one document, or each GPX and LOC member when it is a zip. */
async function listDocuments(byteSource) {
  if (await isZipFile(byteSource)) {
    const zip = await openZip(byteSource);
    return listWaypointEntries(zip).map((entry) => ({
      size: entry.size,
      streamBytes: (onChunk, signal) => zip.streamEntry(entry, onChunk, { signal }),
    }));
  }
  async function streamBytes(onChunk) {
    for (let offset = 0; offset < byteSource.size; offset += CHUNK_BYTE_COUNT) {
      await onChunk(await byteSource.read(offset, CHUNK_BYTE_COUNT));
    }
  }
  return [{ size: byteSource.size, streamBytes }];
}

async function readDocument(document, { signal, onBytesRead, ...readerOptions }) {
  let reader = null;
  let headerBytes = new Uint8Array(0);

  async function startReader() {
    reader = createDocumentReader(headerBytes, readerOptions);
    await reader.write(headerBytes);
  }

  await document.streamBytes(async (bytes) => {
    if (reader) {
      await reader.write(bytes);
    } else {
      headerBytes = concatenateBytes([headerBytes, bytes]);
      if (headerBytes.length >= XML_HEADER_BYTE_COUNT) await startReader();
    }
    onBytesRead(bytes.length);
  }, signal);
  if (!reader) await startReader();
  return reader.finish();
}

function createLimitError(limitText) {
  return new RefusalError('fileTooLarge', 'This file is too large', {
    detail: `The limit is ${limitText}. Export the waypoints in several parts.`,
  });
}

function addEntry(file, result) {
  const { skipReason } = result;
  if (skipReason) {
    file.skippedCount += 1;
    file.skipCounts[skipReason] = (file.skipCounts[skipReason] ?? 0) + 1;
    return;
  }
  if (file.waypoints.length === MAX_WAYPOINT_COUNT) {
    throw createLimitError(`${formatCount(MAX_WAYPOINT_COUNT, 'waypoint')} in one file`);
  }
  file.waypoints.push(result);
  if (result.name.includes(REPLACEMENT_CHARACTER) || result.note.includes(REPLACEMENT_CHARACTER)) {
    file.garbledCount += 1;
  }
}

function createEmptyFileError({ hasTracks, isTruncated }) {
  if (hasTracks) {
    return new RefusalError('tracksOnly', 'This file has only tracks or routes', {
      detail: 'Groundsheet imports waypoints, which are single marked points.',
    });
  }
  return new RefusalError('noWaypoints', 'This file has no waypoints', {
    detail: isTruncated
      ? 'It ends early. Download or copy it again.'
      : 'Export the waypoints again as GPX or LOC.',
  });
}

/**
 * Reads a GPX file, a LOC file or a zip of them. Refuses one that has no entry at all.
 *
 * @param {import('../byteSource.js').ByteSource} byteSource
 * @param {import('../taskControl.js').TaskOptions} [taskOptions]
 * @returns {Promise<WaypointFile>}
 */
export async function readWaypointFile(byteSource, { signal, onProgress } = {}) {
  const documents = await listDocuments(byteSource);
  const totalByteCount = documents.reduce((sum, { size }) => sum + size, 0);
  if (totalByteCount > MAX_XML_BYTE_COUNT) {
    throw createLimitError(`${formatByteCount(MAX_XML_BYTE_COUNT)}, after unzipping`);
  }

  const file = { waypoints: [], skippedCount: 0, skipCounts: {}, garbledCount: 0 };
  let readByteCount = 0;
  const options = {
    signal,
    awaitCheckpoint: createCheckpoint(signal),
    onEntry: (result) => addEntry(file, result),
    onBytesRead(byteCount) {
      readByteCount += byteCount;
      onProgress?.(readByteCount / totalByteCount);
    },
  };
  const summaries = [];
  for (const document of documents) summaries.push(await readDocument(document, options));

  const isTruncated = summaries.some((summary) => summary.isTruncated);
  if (file.waypoints.length + file.skippedCount === 0) {
    throw createEmptyFileError({
      isTruncated,
      hasTracks: summaries.some((summary) => summary.hasTracks),
    });
  }
  return { ...file, isTruncated };
}
