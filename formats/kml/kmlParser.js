// Parses KML into plain objects. fast-xml-parser does not match end tags with start tags, so each
// GroundOverlay is parsed apart from its document, where unbalanced tags affect no other.
import { XMLParser } from 'fast-xml-parser';

import { RefusalError } from '../RefusalError.js';
import { createEntrySplitter } from '../xml/entrySplitter.js';
import { XML_PARSER_OPTIONS } from '../xml/parserOptions.js';
import { createDamagedKmlError, createKmzLimitError } from './kmzErrors.js';

export const CONTAINER_NAMES = ['kml', 'Document', 'Folder'];

const READ_NAMES = new Set([
  ...CONTAINER_NAMES,
  ...['GroundOverlay', 'name', 'color', 'drawOrder', 'Region', 'Icon', 'href'],
  ...['LatLonBox', 'north', 'south', 'east', 'west', 'rotation', 'LatLonQuad', 'coordinates'],
  ...['ExtendedData', 'Data', 'value', 'sentinel'],
]);
const UNPARSED_PATHS = ['*.Placemark', '*.description', '*.Style'];
// A tour animates an overlay with a second element that refers to it.
const UPDATE_PATTERN = /^<[^>]*\stargetId\s*=/;
// 5,000 tiles, each in a folder, have about 100,000.
const MAX_READ_ELEMENT_COUNT = 200_000;

export function listChildren(element, name) {
  return [element?.[name] ?? []].flat();
}

export function getChild(element, name) {
  return listChildren(element, name)[0];
}

function getOwnText(element) {
  return typeof element === 'string' ? element : (element?.['#text'] ?? '');
}

export function getChildText(element, name) {
  return getOwnText(getChild(element, name)).trim();
}

/** Counts the GroundOverlay elements in `text`, including those that a parser loses. */
export function countGroundOverlays(text) {
  const splitter = createEntrySplitter({ entryName: 'GroundOverlay' });
  return [...splitter.split(text, true)].filter(
    (markup) => markup === null || !UPDATE_PATTERN.test(markup),
  ).length;
}

/** Returns the parser of one document. It keeps only READ_NAMES, so that others cost no memory. */
export function createKmlParser() {
  let elementCount = 0;

  function filterElement(name) {
    if (!READ_NAMES.has(name)) return false;
    elementCount += 1;
    if (elementCount > MAX_READ_ELEMENT_COUNT) throw createKmzLimitError('200,000 KML elements');
    return name;
  }

  const options = { ...XML_PARSER_OPTIONS, updateTag: filterElement };
  const overlayParser = new XMLParser({ ...options, stopNodes: UNPARSED_PATHS });
  const documentParser = new XMLParser({
    ...options,
    stopNodes: [...UNPARSED_PATHS, 'GroundOverlay', '*.GroundOverlay'],
  });

  return {
    /** Leaves the content of each GroundOverlay unparsed, for `parseGroundOverlay`. */
    parseDocument(text) {
      try {
        return documentParser.parse(text);
      } catch (error) {
        throw error instanceof RefusalError ? error : createDamagedKmlError(error);
      }
    },

    /** Returns null when the content of `unparsedElement` is malformed. */
    parseGroundOverlay(unparsedElement) {
      const markup = `<GroundOverlay>${getOwnText(unparsedElement)}<sentinel/></GroundOverlay>`;
      try {
        const element = overlayParser.parse(markup).GroundOverlay;
        // The sentinel comes out as a child only if the tags before it are balanced.
        return element?.sentinel === undefined ? null : element;
      } catch (error) {
        if (error instanceof RefusalError) throw error;
        // The parser reports malformed markup with a plain Error. The caller counts the overlay.
        return null;
      }
    },
  };
}
