// Reads the GroundOverlay elements of one KML document (OGC KML 2.2, section 11.2).
import { XMLParser } from 'fast-xml-parser';

import { convertToRadians, unwrapLongitude } from '../../geodesy/angles.js';
import { RefusalError } from '../RefusalError.js';
import { parseDecimal } from '../fieldValues.js';
import { decodeXml } from '../xml/decodeXml.js';
import { XML_PARSER_OPTIONS } from '../xml/parserOptions.js';
import { createKmzLimitError } from './kmzEntries.js';

/**
 * @typedef {object} GroundOverlay
 * @property {string} name
 * @property {string} containerName Of the nearest named folder or document.
 * @property {string} documentName Of the outermost named folder or document.
 * @property {string} href
 * @property {number} drawOrder
 * @property {boolean} hasRegion Whether it shows at some zoom levels only, as pyramid tiles do.
 * @property {number | undefined} opacity
 * @property {boolean} isQuad Whether `corners` come from gx:LatLonQuad rather than LatLonBox.
 * @property {Array<{ lat: number, lon: number }> | null} corners Clockwise from the image's top
 *   left, with continuous longitudes; null when they are missing or invalid.
 * @property {Array<{ x: number, y: number }> | undefined} cropPolygon
 */

export const CROP_DATA_NAME = 'groundsheetCrop';

const CONTAINER_NAMES = ['kml', 'Document', 'Folder'];

const READ_NAMES = new Set([
  ...CONTAINER_NAMES,
  ...['GroundOverlay', 'name', 'color', 'drawOrder', 'Region', 'Icon', 'href'],
  ...['LatLonBox', 'north', 'south', 'east', 'west', 'rotation', 'LatLonQuad', 'coordinates'],
  ...['ExtendedData', 'Data', 'value'],
]);
// 5,000 tiles, each in a folder, have about 100,000.
const MAX_READ_ELEMENT_COUNT = 200_000;

/** The parser keeps only the elements that are read, so that others cost no memory. */
function createParser() {
  let elementCount = 0;
  return new XMLParser({
    ...XML_PARSER_OPTIONS,
    stopNodes: ['*.Placemark', '*.description', '*.Style'],
    updateTag(name) {
      if (!READ_NAMES.has(name)) return false;
      elementCount += 1;
      if (elementCount > MAX_READ_ELEMENT_COUNT) throw createKmzLimitError('200,000 KML elements');
      return name;
    },
  });
}

function listChildren(element, name) {
  return [element?.[name] ?? []].flat();
}

function getChild(element, name) {
  return listChildren(element, name)[0];
}

function getText(element, name) {
  const child = getChild(element, name);
  return (typeof child === 'string' ? child : (child?.['#text'] ?? '')).trim();
}

/** Returns four tuples of numbers, or null. Writers put spaces after the commas too. */
function parseFourTuples(text) {
  const tuples = text
    .split(',')
    .map((part) => part.trim())
    .join(',')
    .split(/\s+/)
    .map((tuple) => tuple.split(',').map(parseDecimal));
  const isValid = ([first, second, ...rest]) => Number.isFinite(first + second) && rest.length <= 1;
  // A closed ring repeats its first tuple.
  if (tuples.length === 5 && String(tuples[0]) === String(tuples[4])) tuples.pop();
  return tuples.length === 4 && tuples.every(isValid) ? tuples : null;
}

/** The coordinates run anticlockwise from the image's bottom left corner. */
function readQuadCorners(quad) {
  const tuples = parseFourTuples(getText(quad, 'coordinates'))?.reverse();
  return tuples?.map(([lon, lat]) => ({ lat, lon: unwrapLongitude(lon, tuples[0][0]) })) ?? null;
}

/** `rotation` turns the box anticlockwise about its centre, in a locally metric plane. */
function readBoxCorners(element) {
  const box = getChild(element, 'LatLonBox');
  const [north, south, east, west] = ['north', 'south', 'east', 'west'].map((side) =>
    parseDecimal(getText(box, side)),
  );
  // KML 2.0 has `rotation` beside the box.
  const rotationText = getText(box, 'rotation') || getText(element, 'rotation') || '0';
  const rotationRad = convertToRadians(parseDecimal(rotationText));
  const widthDeg = east - west + (east < west ? 360 : 0);
  const center = { lat: (north + south) / 2, lon: west + widthDeg / 2 };
  if (!(north > south && widthDeg > 0 && Number.isFinite(rotationRad))) return null;

  const lonScale = Math.cos(convertToRadians(center.lat));
  const [cosine, sine] = [Math.cos(rotationRad), Math.sin(rotationRad)];
  return [
    [-1, 1],
    [1, 1],
    [1, -1],
    [-1, -1],
  ].map(([eastSign, northSign]) => {
    const x = (eastSign * widthDeg * lonScale) / 2;
    const y = (northSign * (north - south)) / 2;
    return {
      lat: center.lat + x * sine + y * cosine,
      lon: center.lon + (x * cosine - y * sine) / lonScale,
    };
  });
}

function isOnEarth(corners) {
  return corners?.every(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 540);
}

/** `color` is aabbggrr. A fully transparent overlay would look like a failed import. */
function readOpacity(element) {
  const [, alphaDigits] = /^#?([\da-f]{2})[\da-f]{6}$/i.exec(getText(element, 'color')) ?? [];
  return Math.round((parseInt(alphaDigits, 16) / 255) * 100) / 100 || undefined;
}

function readCropPolygon(element) {
  const data = listChildren(getChild(element, 'ExtendedData'), 'Data').find(
    (candidate) => candidate['@_name'] === CROP_DATA_NAME,
  );
  return parseFourTuples(getText(data, 'value'))?.map(([x, y]) => ({ x, y }));
}

function readGroundOverlay(element, context) {
  const quad = getChild(element, 'LatLonQuad');
  const corners = quad ? readQuadCorners(quad) : readBoxCorners(element);
  return {
    ...context,
    name: getText(element, 'name'),
    href: getText(getChild(element, 'Icon'), 'href'),
    drawOrder: parseDecimal(getText(element, 'drawOrder')) || 0,
    hasRegion: context.hasRegion || getChild(element, 'Region') !== undefined,
    opacity: readOpacity(element),
    isQuad: Boolean(quad),
    corners: isOnEarth(corners) ? corners : null,
    cropPolygon: readCropPolygon(element),
  };
}

function collectGroundOverlays(container, parentContext) {
  const name = getText(container, 'name');
  const context = {
    containerName: name || parentContext.containerName,
    documentName: parentContext.documentName || name,
    hasRegion: parentContext.hasRegion || getChild(container, 'Region') !== undefined,
  };
  return [
    ...listChildren(container, 'GroundOverlay').map((child) => readGroundOverlay(child, context)),
    ...CONTAINER_NAMES.flatMap((containerName) => listChildren(container, containerName)).flatMap(
      (child) => collectGroundOverlays(child, context),
    ),
  ];
}

function parseKml(bytes) {
  try {
    return createParser().parse(decodeXml(bytes));
  } catch (error) {
    if (error instanceof RefusalError) throw error;
    throw new RefusalError('damagedKml', 'The KML in this file is damaged', {
      detail: 'Export or download it again.',
      cause: error,
    });
  }
}

/** @returns {GroundOverlay[]} */
export function readGroundOverlays(bytes) {
  const context = { containerName: '', documentName: '', hasRegion: false };
  return collectGroundOverlays(parseKml(bytes), context);
}
