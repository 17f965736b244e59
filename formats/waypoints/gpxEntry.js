import { convertHtmlToText, parseDecimal } from '../fieldValues.js';
import { RECORD_LIMITS, SYMBOLS } from '../records.js';
import { getText, indexChildren } from '../xml/entryParser.js';
import { deriveChildCode, findUrlCode, isCacheCode } from './cacheCodes.js';
import { createGeocache, createImportedWaypoint, readCoordinate } from './entryWaypoint.js';
import { matchSymbol } from './gpxSymbols.js';

export const GPX_CREATOR = 'Groundsheet';

const LINK_LABEL_PATTERN = /^(?:\w+ )?details$/i;
const FOUND_PATTERN = /cache[ |]found|\|found\b/i;
// Opencaching.com's size is a number, and TerraCaching's has a scale of its own.
const NUMERIC_PATTERN = /^[\d.]+$/;

/** GPX 1.0 has extensions directly in `wpt`, and GPX 1.1 has them in `extensions`. */
function readEntryFields(element) {
  const children = indexChildren(element);
  const extensions = children.extensions
    ? { ...children, ...indexChildren(children.extensions) }
    : children;
  const cacheElement = extensions.cache ?? extensions.terracache;
  return {
    children,
    name: getText(children.name),
    desc: getText(children.desc),
    sym: getText(children.sym),
    type: getText(children.type),
    cache: cacheElement && indexChildren(cacheElement),
    gsak: indexChildren(extensions.wptExtension),
    groundsheet: extensions.groundsheetWaypoint?.attributes,
  };
}

function readGeocache({ cache = {}, sym, type }, convertHint) {
  const containerSize = getText(cache.container);
  const declaredType = /\|(?!found)/i.test(type) ? type.replace(/\|found$/i, '') : '';
  return createGeocache({
    cacheType: getText(cache.type) || declaredType,
    containerSize: NUMERIC_PATTERN.test(containerSize) ? '' : containerSize,
    difficulty: getText(cache.difficulty),
    terrain: getText(cache.terrain),
    hint: convertHint(getText(cache.encoded_hints ?? cache.hint ?? cache.hints)),
    isFound: FOUND_PATTERN.test(sym) || FOUND_PATTERN.test(type),
  });
}

/** Reads what gpxWriter.js wrote, without heuristics. */
function readSharedEntry(coordinate, fields) {
  const { group, symbol, code, accuracyM } = fields.groundsheet;
  const waypoint = createImportedWaypoint(coordinate, {
    name: getText(fields.cache?.name) || fields.name,
    note: fields.desc,
    group,
    symbol: SYMBOLS.includes(symbol) ? symbol : 'pin',
    source: 'shared',
    externalCode: code,
    geocache: fields.cache && readGeocache(fields, (hint) => hint),
  });
  const parsedAccuracyM = parseDecimal(accuracyM);
  const hasAccuracy = Number.isFinite(parsedAccuracyM) && parsedAccuracyM >= 0;
  return hasAccuracy ? { ...waypoint, accuracyM: parsedAccuracyM } : waypoint;
}

function findCacheCode({ children, name, sym, type, gsak }, symbol) {
  const isCache = symbol === 'cache' || /waymark/i.test(sym + type);
  const gsakCode = getText(gsak.Code);
  if (gsakCode) return gsakCode;
  if (isCacheCode(name, { isCache })) return name;
  // A car park that links to a cache's page is not that cache.
  if (!isCache && symbol !== 'pin') return null;
  const url = getText(children.url) || children.link?.attributes.href;
  return url ? findUrlCode(url) : null;
}

function findChildCode({ name, gsak }) {
  return deriveChildCode(getText(gsak.Code) || name, getText(gsak.Parent));
}

function readLinkTitle(children) {
  const title = getText(children.urlname) || getText(indexChildren(children.link).text);
  return LINK_LABEL_PATTERN.test(title) ? '' : title;
}

function chooseName({ children, name, desc, cache }, { isChild, externalCode }) {
  const cacheTitle = getText(cache?.name);
  if (cacheTitle) return cacheTitle;
  if (name && !isChild && name !== externalCode) return name;
  const titles = [readLinkTitle(children), convertHtmlToText(desc).trim()];
  // The link of a parking or stage waypoint can carry the title of its cache.
  if (isChild) titles.reverse();
  return titles.find(Boolean) ?? name;
}

function composeNote({ children, desc, gsak }, name) {
  // A name that has to be shortened is kept whole in the note.
  const paragraphs = name.length > RECORD_LIMITS.nameLength ? [name] : [];
  for (const text of [desc, getText(children.cmt), getText(gsak.GcNote)]) {
    const paragraph = text && convertHtmlToText(text).trim();
    if (paragraph && paragraph !== name && !paragraphs.includes(paragraph)) {
      paragraphs.push(paragraph);
    }
  }
  return paragraphs.join('\n\n');
}

function chooseSymbol({ cache, sym, type }, isChild) {
  if (cache) return 'cache';
  const symbol = matchSymbol(sym) ?? matchSymbol(type) ?? 'pin';
  return isChild && symbol === 'cache' ? 'flag' : symbol;
}

function readThirdPartyEntry(coordinate, fields, creator) {
  const isChild = fields.type.startsWith('Waypoint|') || getText(fields.gsak.Parent) !== '';
  const symbol = chooseSymbol(fields, isChild);
  const externalCode = isChild ? findChildCode(fields) : findCacheCode(fields, symbol);
  const name = chooseName(fields, { isChild, externalCode });
  return createImportedWaypoint(coordinate, {
    name,
    note: composeNote(fields, name),
    // OsmAnd keeps a favourite's group in `type`. Other apps put a kind of place there.
    group: creator.startsWith('OsmAnd') ? fields.type : '',
    symbol: symbol === 'pin' && externalCode && !isChild ? 'cache' : symbol,
    source: creator === GPX_CREATOR ? 'shared' : 'gpx',
    externalCode,
    geocache: symbol === 'cache' && readGeocache(fields, convertHtmlToText),
  });
}

/**
 * @param {import('../xml/entryParser.js').XmlElement} element A `wpt`.
 * @param {string} creator The root element's attribute of that name.
 * @returns {import('./entryWaypoint.js').EntryResult}
 */
export function readGpxEntry(element, creator) {
  const fields = readEntryFields(element);
  const isShared = fields.groundsheet !== undefined;
  const coordinate = readCoordinate(element.attributes, { isZeroValid: isShared });
  if (coordinate.skipReason) return coordinate;
  return isShared
    ? readSharedEntry(coordinate, fields)
    : readThirdPartyEntry(coordinate, fields, creator);
}
