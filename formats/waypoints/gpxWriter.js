import { XMLBuilder } from 'fast-xml-parser';
import { createCheckpoint } from '../taskControl.js';
import { escapeXmlText, formatXmlDecimal } from '../xml/xmlText.js';
import { GPX_CREATOR } from './gpxEntry.js';
import { FOUND_CACHE_SYMBOL_NAME, GPX_SYMBOL_NAMES } from './gpxSymbols.js';

const BATCH_SIZE = 50;

const DOCUMENT_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="${GPX_CREATOR}"
  xmlns="http://www.topografix.com/GPX/1/1"
  xmlns:groundspeak="http://www.groundspeak.com/cache/1/0/1"
  xmlns:gs="urn:groundsheet:gpx:1">
`;
const DOCUMENT_END = '</gpx>\n';

const escapeValue = (_name, value) => escapeXmlText(String(value));

// The builder's own escaping lets control characters through. It leaves out an undefined value.
const builder = new XMLBuilder({
  format: true,
  ignoreAttributes: false,
  suppressEmptyNode: true,
  suppressBooleanAttributes: false,
  processEntities: false,
  tagValueProcessor: escapeValue,
  attributeValueProcessor: escapeValue,
});

function omitEmptyValue(value) {
  return value === null || value === '' ? undefined : value;
}

function createCacheNode({ name, geocache }) {
  return {
    'groundspeak:name': name,
    'groundspeak:type': omitEmptyValue(geocache.cacheType),
    'groundspeak:container': omitEmptyValue(geocache.containerSize),
    'groundspeak:difficulty': omitEmptyValue(geocache.difficulty),
    'groundspeak:terrain': omitEmptyValue(geocache.terrain),
    'groundspeak:encoded_hints': omitEmptyValue(geocache.hint),
  };
}

function createGeocacheFields(waypoint) {
  const { name, externalCode, geocache } = waypoint;
  return {
    // Geocaching apps take the code from `name` and the title from the cache element.
    name: externalCode || name,
    sym: geocache.isFound ? FOUND_CACHE_SYMBOL_NAME : GPX_SYMBOL_NAMES[waypoint.symbol],
    type: geocache.cacheType ? `Geocache|${geocache.cacheType}` : 'Geocache',
    cacheNode: createCacheNode(waypoint),
  };
}

// The schema fixes the order of the elements.
function createWaypointNode(waypoint) {
  const { name, sym, type, cacheNode } = waypoint.geocache
    ? createGeocacheFields(waypoint)
    : { name: waypoint.name, sym: GPX_SYMBOL_NAMES[waypoint.symbol], type: waypoint.group };
  return {
    '@_lat': formatXmlDecimal(waypoint.lat),
    // The schema's longitude range excludes 180.
    '@_lon': formatXmlDecimal(waypoint.lon === 180 ? -180 : waypoint.lon),
    name,
    desc: omitEmptyValue(waypoint.note),
    sym,
    type,
    extensions: {
      'groundspeak:cache': cacheNode,
      'gs:groundsheetWaypoint': {
        '@_group': waypoint.group,
        '@_symbol': waypoint.symbol,
        '@_code': omitEmptyValue(waypoint.externalCode),
        '@_accuracyM': omitEmptyValue(waypoint.accuracyM),
      },
    },
  };
}

/**
 * Writes `waypoints` as a GPX 1.1 document in UTF-8.
 * @param {(bytes: Uint8Array) => Promise<void>} writeBytes Receives consecutive parts.
 * @param {import('../taskControl.js').TaskOptions} [taskOptions]
 */
export async function writeGpx(waypoints, writeBytes, { signal, onProgress } = {}) {
  const awaitCheckpoint = createCheckpoint(signal);
  const encoder = new TextEncoder();
  await writeBytes(encoder.encode(DOCUMENT_START));
  for (let start = 0; start < waypoints.length; start += BATCH_SIZE) {
    const nodes = waypoints.slice(start, start + BATCH_SIZE).map(createWaypointNode);
    await writeBytes(encoder.encode(builder.build({ wpt: nodes })));
    onProgress?.(start / waypoints.length);
    await awaitCheckpoint();
  }
  await writeBytes(encoder.encode(DOCUMENT_END));
}
