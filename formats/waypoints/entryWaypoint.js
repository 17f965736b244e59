import { DEFAULT_GROUP, RECORD_LIMITS } from '../records.js';
import { cleanLine, cleanParagraphs, normalizeSpelling, parseDecimal } from '../fieldValues.js';

/**
 * @typedef {Omit<import('../records.js').Waypoint, 'id' | 'createdAt'>} ImportedWaypoint
 * @typedef {'malformed' | 'tooLarge' | 'missingCoordinates' | 'invalidCoordinates' | 'unknownPosition'} SkipReason
 * @typedef {ImportedWaypoint | { skipReason: SkipReason }} EntryResult
 */

const MIN_RATING = 1;
const MAX_RATING = 5;
const NAME_DECIMAL_COUNT = 5;

/** @returns {{ lat: number, lon: number } | { skipReason: SkipReason }} */
export function readCoordinate({ lat: latText, lon: lonText }, { isZeroValid = false } = {}) {
  if (!latText || !lonText) return { skipReason: 'missingCoordinates' };
  const lat = parseDecimal(latText);
  const lon = parseDecimal(lonText);
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) return { skipReason: 'invalidCoordinates' };
  // Geocaching tools write 0,0 for a position that the player has yet to work out.
  if (lat === 0 && lon === 0 && !isZeroValid) return { skipReason: 'unknownPosition' };
  return { lat, lon };
}

function parseRating(text) {
  const rating = parseDecimal(text);
  return rating >= MIN_RATING && rating <= MAX_RATING ? rating : null;
}

function cleanLabel(text) {
  return cleanLine(text, RECORD_LIMITS.nameLength).replace(/^[a-z]/, (letter) =>
    letter.toUpperCase(),
  );
}

/** Takes the file's text for each field but `isFound`, and leaves out what the file omits. */
export function createGeocache({ cacheType, containerSize, difficulty, terrain, hint, isFound }) {
  const geocache = {
    cacheType: cleanLabel(cacheType.slice(cacheType.lastIndexOf('|') + 1)),
    containerSize: cleanLabel(containerSize),
    difficulty: parseRating(difficulty),
    terrain: parseRating(terrain),
    hint: cleanParagraphs(hint, RECORD_LIMITS.hintLength),
    isFound,
  };
  return Object.fromEntries(
    Object.entries(geocache).filter(([, value]) => value !== '' && value !== null),
  );
}

/** @returns {ImportedWaypoint} With every text shortened to its limit. */
export function createImportedWaypoint({ lat, lon }, fields) {
  const { note, group, symbol, source, externalCode, geocache } = fields;
  // The name identifies an entry that has no code. The app's own files spell it as it is stored.
  const name = source === 'shared' ? fields.name : normalizeSpelling(fields.name);
  const waypoint = {
    // A name made from the position is the same in every import, so duplicates are recognised.
    name:
      cleanLine(name, RECORD_LIMITS.nameLength) ||
      `Waypoint ${lat.toFixed(NAME_DECIMAL_COUNT)}, ${lon.toFixed(NAME_DECIMAL_COUNT)}`,
    lat,
    lon,
    note: cleanParagraphs(note, RECORD_LIMITS.noteLength),
    group: (group && cleanLine(group, RECORD_LIMITS.groupLength)) || DEFAULT_GROUP,
    symbol,
    source,
    externalCode: (externalCode && cleanLine(externalCode, RECORD_LIMITS.nameLength)) || null,
  };
  if (geocache) waypoint.geocache = geocache;
  return waypoint;
}
