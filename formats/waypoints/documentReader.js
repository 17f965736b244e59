import { createUnsupportedFileError, RefusalError } from '../RefusalError.js';
import { createXmlDecoder } from '../xml/decodeXml.js';
import { parseEntries } from '../xml/entryParser.js';
import { createEntrySplitter } from '../xml/entrySplitter.js';
import { findRootElement } from '../xml/rootElement.js';
import { isBinaryLoc } from './detection.js';
import { readGpxEntry } from './gpxEntry.js';
import { readLocEntry } from './locEntry.js';

// The parser takes about 1 ms for 2,000 characters without a JIT.
const BATCH_LENGTH = 8000;
// After the omitted elements are cut. A real entry has a few thousand characters.
const MAX_ENTRY_LENGTH = 500_000;

// Logs and descriptions are most of a pocket query, and the app shows none of these elements.
const GPX_OMITTED_NAMES = [
  ...['ele', 'time', 'logs', 'attributes', 'travelbugs', 'short_description', 'long_description'],
  ...['description', 'CacheImages', 'LogImages', 'placed_by', 'owner', 'country', 'state'],
];

const GPX_SPLITTER_OPTIONS = {
  entryName: 'wpt',
  omittedNames: GPX_OMITTED_NAMES,
  attributelessNames: ['cache'],
  trackedNames: ['gpx', 'trk', 'rte'],
};
const LOC_SPLITTER_OPTIONS = { entryName: 'waypoint', trackedNames: ['loc'] };

const FORMATS = new Map([
  ['gpx', { splitterOptions: GPX_SPLITTER_OPTIONS, readEntry: readGpxEntry }],
  ['loc', { splitterOptions: LOC_SPLITTER_OPTIONS, readEntry: readLocEntry }],
]);

function identifyDocument(headerBytes) {
  if (isBinaryLoc(headerBytes)) {
    throw new RefusalError('binaryLoc', 'This LOC file is in an old binary format', {
      detail: 'Open it in EasyGPS, save it as GPX, and import that file.',
    });
  }
  const root = findRootElement(headerBytes);
  if (!FORMATS.has(root?.name)) {
    throw createUnsupportedFileError(
      'Waypoints can be imported from a GPX file, a LOC file or a zipped pocket query.',
    );
  }
  const creator = /\bcreator\s*=\s*["']([^"']*)/.exec(root.attributeText)?.[1] ?? '';
  const isEmptyElement = root.attributeText.endsWith('/');
  return { ...FORMATS.get(root.name), rootName: root.name, creator, isEmptyElement };
}

/**
 * Reads one GPX or LOC document from consecutive chunks of bytes.
 *
 * @param {Uint8Array} headerBytes The document's start, which `write` must receive as well.
 * @param {object} options
 * @param {(result: import('./entryWaypoint.js').EntryResult) => void} options.onEntry
 * @param {() => Promise<void>} options.awaitCheckpoint
 */
export function createDocumentReader(headerBytes, { onEntry, awaitCheckpoint }) {
  const { rootName, splitterOptions, readEntry, creator, isEmptyElement } =
    identifyDocument(headerBytes);
  const decoder = createXmlDecoder(headerBytes);
  const splitter = createEntrySplitter(splitterOptions);
  let batch = [];
  let batchLength = 0;

  function flushBatch() {
    for (const element of parseEntries(batch, splitterOptions.entryName)) {
      onEntry(element ? readEntry(element, creator) : { skipReason: 'malformed' });
    }
    batch = [];
    batchLength = 0;
  }

  async function readText(text, isFinal) {
    for (const markup of splitter.split(text, isFinal)) {
      if (markup === null || markup.length > MAX_ENTRY_LENGTH) {
        onEntry({ skipReason: markup === null ? 'malformed' : 'tooLarge' });
        continue;
      }
      batch.push(markup);
      batchLength += markup.length;
      if (batchLength >= BATCH_LENGTH) {
        flushBatch();
        await awaitCheckpoint();
      }
    }
    await awaitCheckpoint();
  }

  return {
    write: (bytes) => readText(decoder.decode(bytes, { stream: true }), false),

    async finish() {
      await readText(decoder.decode(), true);
      flushBatch();
      const { closedNames } = splitter;
      return {
        hasTracks: closedNames.has('trk') || closedNames.has('rte'),
        isTruncated: !closedNames.has(rootName) && !isEmptyElement,
      };
    },
  };
}
