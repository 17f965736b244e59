// UTM and MGRS on WGS 84. Both are defined from 80° S to 84° N.
import * as mgrsModule from 'mgrs';
import * as utm from 'utm';
import { applyReplacements, normalizeSymbols } from './angleNotation.js';
import { wrapLongitude } from './angles.js';

// Node exposes this package's UMD build only as a default export; the ES build has none.
const mgrs = mgrsModule.default ?? mgrsModule;

const BAND_LETTERS = 'CDEFGHJKLMNPQRSTUVWX';
const MIN_LAT = -80;
const MAX_LAT = 84;
const HEMISPHERE_WORDS = ['NORTH', 'SOUTH'];
const BAND_HEIGHT_DEG = 8;
/** A map sheet or a grid square can extend a little beyond its band. */
const BAND_TOLERANCE_DEG = 0.5;
/** The widest zones, around Svalbard, reach 6° from their central meridian. */
const MAX_MERIDIAN_OFFSET_DEG = 8;
/** Indexed by the zone number modulo 3. */
const SQUARE_COLUMN_LETTERS = ['STUVWXYZ', 'ABCDEFGH', 'JKLMNPQR'];
const SQUARE_ROW_LETTERS = 'ABCDEFGHJKLMNPQRSTUV';
// After a zone number, "S" is band S (32° N to 40° N) on GPS units and "south" in GIS software.
// The northing tells them apart except from 50° S to 58° S, where the band is assumed. In these
// zones band S is open ocean and those latitudes are inhabited, so nothing is assumed.
const AMBIGUOUS_BAND_S_ZONES = [19, 21];
// Every zone has the same shape, and in this one no longitude reaches the antimeridian.
const REFERENCE_ZONE = 31;
const REFERENCE_MERIDIAN_DEG = 3;
const ZONE_WIDTH_DEG = 6;

const GRID_REPLACEMENTS = [
  [/\b(UTM|MGRS|USNG|ZONE)(?![A-Z])|[:=;/()[\]]/g, ' '],
  // Thousands separators: 548 894 5 274 327
  [/\b(\d{3})[ ,](\d{3})(\D+)(\d)[ ,](\d{3})[ ,](\d{3})(?!\d)/, '$1$2$3$4$5$6'],
  // Decimal commas, in metres and in degrees.
  [/(\d),(?=\d{1,3}(?!\d))/g, '$1.'],
  [/(^|\D)(\d{1,3}),(?=\d)/g, '$1$2.'],
  [/[, ]+/g, ' '],
  [/^ | $/g, ''],
];
const UTM_PATTERN = /^(\d{1,2})(?!\d) ?(NORTH|SOUTH|[A-Z])? ?(.+)$/;
const TRAILING_ZONE_PATTERN = /^(.+) (\d{1,2} ?[A-Z]*)$/;
const METRES = '(\\d{1,8}(?:\\.\\d+)?)';
const UTM_VALUES_PATTERNS = [
  new RegExp(`^()${METRES} ?M? ()${METRES} ?M?$`),
  new RegExp(`^([EN]) ?${METRES} ?M? ?([EN]) ?${METRES} ?M?$`),
];
const UTM_SUFFIXED_VALUES_PATTERN = new RegExp(`^${METRES} ?M? ?([ENS]) ?${METRES} ?M? ?([ENS])$`);
const MGRS_PATTERN = /^(\d{1,2}) ?([A-Z]) ?([A-Z])([A-Z]) ?(\d+)(?: (\d+))?$/;

function isInBand(lat, band) {
  const southLat = MIN_LAT + BAND_HEIGHT_DEG * BAND_LETTERS.indexOf(band);
  const northLat = band === 'X' ? MAX_LAT : southLat + BAND_HEIGHT_DEG;
  return lat >= southLat - BAND_TOLERANCE_DEG && lat <= northLat + BAND_TOLERANCE_DEG;
}

function findZoneError(zone, band) {
  if (zone < 1 || zone > 60) return `The grid zone must be from 1 to 60, not ${zone}.`;
  if (!band) return `Zone ${zone} needs its letter, or the word north or south.`;
  const isKnownBand = HEMISPHERE_WORDS.includes(band) || BAND_LETTERS.includes(band);
  return isKnownBand
    ? null
    : `“${band}” is not a zone letter. They run from C to X, without I and O.`;
}

/** Returns null for a position outside the grid's latitudes or far outside the zone. */
function unprojectUtm({ zone, easting, northing }, isNorthern) {
  const estimate = utm.toLatLon(easting, northing, REFERENCE_ZONE, undefined, isNorthern, false);
  const lat = Math.max(MIN_LAT, Math.min(MAX_LAT, estimate.latitude));
  const isInsideZone =
    Math.abs(estimate.longitude - REFERENCE_MERIDIAN_DEG) < MAX_MERIDIAN_OFFSET_DEG;
  if (!isInsideZone || Math.abs(lat - estimate.latitude) > 0.001) return null;

  // The library's inverse is off by up to a metre near a zone's edge while its forward projection
  // is accurate, so the error of one round trip is subtracted.
  const grid = utm.fromLatLon(lat, estimate.longitude, REFERENCE_ZONE);
  const roundTrip = utm.toLatLon(
    grid.easting,
    grid.northing,
    REFERENCE_ZONE,
    undefined,
    lat >= 0,
    false,
  );
  const latErrorDeg = roundTrip.latitude - lat;
  const lonErrorDeg = roundTrip.longitude - estimate.longitude;
  const zoneOffsetDeg = (zone - REFERENCE_ZONE) * ZONE_WIDTH_DEG;
  return {
    lat: estimate.latitude - latErrorDeg,
    lon: wrapLongitude(estimate.longitude - lonErrorDeg + zoneOffsetDeg),
  };
}

function resolveLetterS(reference) {
  const northern = unprojectUtm(reference, true);
  if (!northern || !isInBand(northern.lat, 'S')) return unprojectUtm(reference, false);
  const { zone } = reference;
  if (!AMBIGUOUS_BAND_S_ZONES.includes(zone)) return northern;
  return {
    error: `“${zone}S” could mean band S or south. Write “${zone} north” or “${zone} south”.`,
  };
}

function resolveUtm(reference, band) {
  if (band === 'S') return resolveLetterS(reference);
  // Band N and "north" are the same hemisphere, so N needs no band check.
  if (band === 'N' || HEMISPHERE_WORDS.includes(band))
    return unprojectUtm(reference, band[0] === 'N');
  const coordinate = unprojectUtm(reference, band > 'N');
  return coordinate && isInBand(coordinate.lat, band) ? coordinate : null;
}

/** Returns `[firstAxis, firstValue, secondAxis, secondValue]`; an axis is a letter or empty. */
function matchUtmValues(text) {
  const suffixed = UTM_SUFFIXED_VALUES_PATTERN.exec(text);
  if (suffixed) return [suffixed[2], suffixed[1], suffixed[4], suffixed[3]];
  return UTM_VALUES_PATTERNS.map((pattern) => pattern.exec(text))
    .find(Boolean)
    ?.slice(1);
}

function matchUtm(text) {
  // No angle has five digits before its decimal point.
  if (!/(^|[^\d.])\d{5}/.test(text)) return null;
  const reorderedText = /^\d{1,2}\D/.test(text)
    ? text
    : text.replace(TRAILING_ZONE_PATTERN, '$2 $1');
  const match = UTM_PATTERN.exec(reorderedText);
  const values = match && matchUtmValues(match[3]);
  return values ? { zone: Number(match[1]), band: match[2], values } : null;
}

function orderUtmValues([firstAxis, firstValue, secondAxis, secondValue]) {
  const isEastingSecond = secondAxis === 'E';
  return {
    easting: Number(isEastingSecond ? secondValue : firstValue),
    northing: Number(isEastingSecond ? firstValue : secondValue),
    northingAxis: isEastingSecond ? firstAxis : secondAxis,
    hasOneEasting: !firstAxis || (firstAxis === 'E') !== isEastingSecond,
  };
}

function parseUtm({ zone, band, values }) {
  const zoneError = findZoneError(zone, band);
  if (zoneError) return { error: zoneError };
  const { easting, northing, northingAxis, hasOneEasting } = orderUtmValues(values);
  if (!hasOneEasting) return { error: 'A UTM position needs one easting and one northing.' };
  if (easting < 100_000 || easting > 900_000) {
    return { error: 'The UTM easting comes first and must be from 100000 to 900000.' };
  }
  const isSouth = band === 'S' && northingAxis === 'S';
  const coordinate =
    northing <= 10_000_000 && resolveUtm({ zone, easting, northing }, isSouth ? 'SOUTH' : band);
  return coordinate || { error: `This easting and northing are not in zone ${zone} ${band}.` };
}

function parseMgrs([, zoneText, band, column, row, firstDigits, secondDigits]) {
  const zone = Number(zoneText);
  const zoneError = findZoneError(zone, band);
  if (zoneError) return { error: zoneError };
  const digits = firstDigits + (secondDigits ?? '');
  const isUneven =
    digits.length % 2 === 1 || (secondDigits ?? firstDigits).length !== firstDigits.length;
  if (isUneven || digits.length > 10) {
    return {
      error: 'An MGRS easting and northing need the same number of digits, at most five each.',
    };
  }
  const squareError = { error: `There is no square ${column}${row} in grid zone ${zone}${band}.` };
  if (!SQUARE_COLUMN_LETTERS[zone % 3].includes(column) || !SQUARE_ROW_LETTERS.includes(row)) {
    return squareError;
  }
  const [lon, lat] = mgrs.toPoint(`${zone}${band}${column}${row}${digits}`);
  return isInBand(lat, band) ? { lat, lon: wrapLongitude(lon) } : squareError;
}

/**
 * An MGRS reference gives the centre of its square.
 * @returns {import('./greatCircle.js').Coordinate | { error: string } | null} Null when `text` is
 *   neither UTM nor MGRS.
 */
export function parseGridReference(text) {
  const gridText = applyReplacements(normalizeSymbols(text).toUpperCase(), GRID_REPLACEMENTS);
  if (/^[ABYZ] ?[A-Z]{2} ?\d{4,5} ?\d{4,5}$/.test(gridText)) {
    return { error: 'Polar grid references are not supported. Use latitude and longitude.' };
  }
  const mgrsMatch = MGRS_PATTERN.exec(gridText);
  if (mgrsMatch) return parseMgrs(mgrsMatch);
  const utmMatch = matchUtm(gridText);
  return utmMatch && parseUtm(utmMatch);
}

export function isInsideGrid({ lat }) {
  return lat >= MIN_LAT && lat < MAX_LAT;
}

export function formatUtm({ lat, lon }) {
  // The library puts longitude 180 in a zone 61.
  const { zoneNum, zoneLetter, easting, northing } = utm.fromLatLon(lat, lon === 180 ? -180 : lon);
  const isAmbiguous = zoneLetter === 'S' && AMBIGUOUS_BAND_S_ZONES.includes(zoneNum);
  return `${zoneNum}${isAmbiguous ? 'N' : zoneLetter} ${Math.round(easting)} ${Math.round(northing)}`;
}

export function formatMgrs({ lat, lon }) {
  return mgrs.forward([lon, lat]).replace(/([A-Z]{2})(\d{5})(\d{5})$/, ' $1 $2 $3');
}
