// Reads the GroundOverlay elements of one KML document (OGC KML 2.2, section 11.2).
import { convertToRadians, unwrapLongitude } from '../../geodesy/angles.js';
import { parseDecimal } from '../fieldValues.js';
import { decodeXml } from '../xml/decodeXml.js';
import {
  CONTAINER_NAMES,
  countGroundOverlays,
  createKmlParser,
  getChild,
  getChildText,
  listChildren,
} from './kmlParser.js';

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
  const tuples = parseFourTuples(getChildText(quad, 'coordinates'))?.reverse();
  return tuples?.map(([lon, lat]) => ({ lat, lon: unwrapLongitude(lon, tuples[0][0]) })) ?? null;
}

/** `rotation` turns the box anticlockwise about its centre, in a locally metric plane. */
function readBoxCorners(element) {
  const box = getChild(element, 'LatLonBox');
  const [north, south, east, west] = ['north', 'south', 'east', 'west'].map((side) =>
    parseDecimal(getChildText(box, side)),
  );
  // KML 2.0 has `rotation` beside the box.
  const rotationText = getChildText(box, 'rotation') || getChildText(element, 'rotation') || '0';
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

function areCornersInRange(corners) {
  return corners?.every(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 540);
}

/** `color` is aabbggrr. */
function readOpacity(element) {
  const match = /^#?([\da-f]{2})[\da-f]{6}$/i.exec(getChildText(element, 'color'));
  if (!match) return undefined;
  return Math.round((parseInt(match[1], 16) / 255) * 100) / 100;
}

function readCropPolygon(element) {
  const data = listChildren(getChild(element, 'ExtendedData'), 'Data').find(
    (candidate) => candidate['@_name'] === CROP_DATA_NAME,
  );
  return parseFourTuples(getChildText(data, 'value'))?.map(([x, y]) => ({ x, y }));
}

function readGroundOverlay(element, context) {
  const quad = getChild(element, 'LatLonQuad');
  const corners = quad ? readQuadCorners(quad) : readBoxCorners(element);
  return {
    ...context,
    name: getChildText(element, 'name'),
    href: getChildText(getChild(element, 'Icon'), 'href'),
    drawOrder: parseDecimal(getChildText(element, 'drawOrder')) || 0,
    hasRegion: context.hasRegion || getChild(element, 'Region') !== undefined,
    opacity: readOpacity(element),
    isQuad: Boolean(quad),
    corners: areCornersInRange(corners) ? corners : null,
    cropPolygon: readCropPolygon(element),
  };
}

/** Returns each GroundOverlay below `container`, with what it inherits from its ancestors. */
function listOverlayElements(container, parentContext) {
  const name = getChildText(container, 'name');
  const context = {
    containerName: name || parentContext.containerName,
    documentName: parentContext.documentName || name,
    hasRegion: parentContext.hasRegion || getChild(container, 'Region') !== undefined,
  };
  const childContainers = CONTAINER_NAMES.flatMap((tagName) => listChildren(container, tagName));
  return [
    ...listChildren(container, 'GroundOverlay').map((element) => ({ element, context })),
    ...childContainers.flatMap((child) => listOverlayElements(child, context)),
  ];
}

/** @returns {{ overlays: GroundOverlay[], hasMalformedOverlay: boolean }} */
export function readGroundOverlays(bytes) {
  const text = decodeXml(bytes);
  const parser = createKmlParser();
  const rootContext = { containerName: '', documentName: '', hasRegion: false };
  const overlays = [];
  for (const { element, context } of listOverlayElements(parser.parseDocument(text), rootContext)) {
    const parsedElement = parser.parseGroundOverlay(element);
    if (parsedElement) overlays.push(readGroundOverlay(parsedElement, context));
  }
  return { overlays, hasMalformedOverlay: overlays.length < countGroundOverlays(text) };
}
