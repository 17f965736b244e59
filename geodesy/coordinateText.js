import { normalizeSymbols } from './angleNotation.js';
import { removeAnnotations } from './coordinateAnnotations.js';
import { parseCoordinateLink } from './coordinateLink.js';
import { parseDegreePair, parseSingleAngle } from './degreeParser.js';
import { computeDistance } from './greatCircle.js';
import { parseGridReference } from './gridReference.js';

export {
  COORDINATE_FORMATS,
  formatCoordinateFields,
  formatCoordinates,
} from './coordinateFormat.js';

/** @typedef {import('./greatCircle.js').Coordinate} Coordinate */

/** Leaves room for a link inside a shared message. */
const MAX_MESSAGE_LENGTH = 4000;
const MAX_NOTATION_LENGTH = 160;
/** Rounding to whole minutes moves a position by less than this. */
const MAX_ROUNDING_M = 2000;
const TOO_LONG_ERROR = { error: 'This text is too long. Paste only the coordinates.' };

const FIELD_EXAMPLES = {
  lat: 'Enter a latitude, such as 47.6205 or N 47° 37.230.',
  lon: 'Enter a longitude, such as -122.3493 or W 122° 20.958.',
};

function parseNotation(notation) {
  return parseGridReference(notation) ?? parseDegreePair(notation);
}

/** Wikipedia gives one position twice, as "DMS / decimal". A cache page follows it with "UTM:". */
function parseRepeatedPosition(notation) {
  const positions = notation.split(/ \/ | (?=UTM)/).map(parseNotation);
  const isRepeated =
    positions.length > 1 &&
    positions.every(
      (position) => !position.error && computeDistance(position, positions[0]) < MAX_ROUNDING_M,
    );
  if (!isRepeated) return null;
  // Wikipedia's last form is the most precise; the UTM form is derived from the first.
  return notation.includes(' UTM') ? positions[0] : positions.at(-1);
}

/**
 * Reads a position in any supported notation. `error` is a message for the user.
 * @returns {Coordinate | { error: string }}
 */
export function parseCoordinates(text) {
  if (text.length > MAX_MESSAGE_LENGTH) return TOO_LONG_ERROR;
  const plainText = normalizeSymbols(text);
  if (plainText === '') return { error: 'Enter a latitude and a longitude.' };
  const linkResult = parseCoordinateLink(plainText);
  if (linkResult) return linkResult;

  const { notation, error } = removeAnnotations(plainText);
  if (error) return { error };
  if (notation.length > MAX_NOTATION_LENGTH) return TOO_LONG_ERROR;
  const result = parseNotation(notation);
  return result.error ? (parseRepeatedPosition(notation) ?? result) : result;
}

/** @returns {{ valueDeg: number } | { pair: Coordinate } | { error: string, field: string }} */
function parseField(text, field) {
  const angle = text.length <= MAX_NOTATION_LENGTH ? parseSingleAngle(text, field) : null;
  if (angle) return angle.error ? { error: angle.error, field } : angle;
  if (!/\d/.test(text)) return { error: FIELD_EXAMPLES[field], field };
  const pair = parseCoordinates(text);
  return pair.error ? { error: pair.error, field } : { pair };
}

/**
 * Reads a form's two fields. A whole position in either one replaces the other's value.
 * @returns {Coordinate | { error: string, field: 'lat' | 'lon' }}
 */
export function parseCoordinateFields(latText, lonText) {
  const results = [parseField(latText, 'lat'), parseField(lonText, 'lon')];
  const pairs = results.filter((result) => result.pair).map((result) => result.pair);
  if (pairs.some(({ lat, lon }) => lat !== pairs[0].lat || lon !== pairs[0].lon)) {
    return { error: 'Each field holds a different position. Clear one of them.', field: 'lon' };
  }
  if (pairs.length > 0) return pairs[0];

  const failures = results.filter((result) => result.error);
  // An error in typed text says more than the prompt of a field that is still empty.
  const failure =
    failures.find(({ error, field }) => error !== FIELD_EXAMPLES[field]) ?? failures[0];
  return failure ?? { lat: results[0].valueDeg, lon: results[1].valueDeg };
}
