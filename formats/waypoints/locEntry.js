import { getText, indexChildren } from '../xml/entryParser.js';
import { findUrlCode, isCacheCode } from './cacheCodes.js';
import { createGeocache, createImportedWaypoint, readCoordinate } from './entryWaypoint.js';
import { matchSymbol } from './gpxSymbols.js';

// Geocaching.com's container ids. Id 1 is "not chosen".
const CONTAINER_SIZES = new Map([
  ['2', 'Micro'],
  ['3', 'Regular'],
  ['4', 'Large'],
  ['5', 'Virtual'],
  ['6', 'Other'],
  ['8', 'Small'],
]);

function readGeocache(children) {
  return createGeocache({
    cacheType: '',
    containerSize: CONTAINER_SIZES.get(getText(children.container)) ?? '',
    difficulty: getText(children.difficulty),
    terrain: getText(children.terrain),
    hint: '',
    isFound: null,
  });
}

function readIdentity(children) {
  const id = children.name?.attributes.id?.trim() ?? '';
  const type = getText(children.type);
  const isCache = /cache|waymark/i.test(type);
  const externalCode = isCacheCode(id, { isCache }) ? id : findUrlCode(getText(children.link));
  return { id, externalCode, symbol: matchSymbol(type) ?? (externalCode ? 'cache' : 'pin') };
}

/**
 * @param {import('../xml/entryParser.js').XmlElement} element A `waypoint`.
 * @returns {import('./entryWaypoint.js').EntryResult}
 */
export function readLocEntry(element) {
  const children = indexChildren(element);
  const coordinate = readCoordinate(children.coord?.attributes ?? {});
  if (coordinate.skipReason) return coordinate;
  const { id, externalCode, symbol } = readIdentity(children);
  const name = getText(children.name) || id;
  return createImportedWaypoint(coordinate, {
    name,
    // An id that is no cache code, such as "001", is the point's label on a GPS receiver.
    note: id === externalCode || id === name ? '' : id,
    symbol,
    source: 'loc',
    externalCode,
    geocache: symbol === 'cache' && readGeocache(children),
  });
}
