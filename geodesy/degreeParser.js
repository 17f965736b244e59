// Reads latitude and longitude in degrees, minutes and seconds. A comma can be a decimal mark or a
// separator, and nothing need mark where the first angle ends, so every reading of the text is
// tried. The text is accepted only when exactly one position results.
import {
  applyReplacements,
  computeMagnitude,
  matchAngle,
  normalizeAngleText,
  splitAngleTokens,
} from './angleNotation.js';

const AXES = {
  lat: { name: 'latitude', letters: 'N or S', maxDeg: 90 },
  lon: { name: 'longitude', letters: 'E or W', maxDeg: 180 },
};
const AXIS_BY_MARKER = { N: 'lat', S: 'lat', LAT: 'lat', E: 'lon', W: 'lon', LON: 'lon' };

const PUNCTUATION_REPLACEMENTS = [
  [/["']?(LATITUDE|LAT)(?![A-Z])\.?["']? ?[:=]? ?(?:["']([-+\d.,]+)["'])?/g, ' LAT $2'],
  [/["']?(LONGITUDE|LONG|LON|LNG)(?![A-Z])\.?["']? ?[:=]? ?(?:["']([-+\d.,]+)["'])?/g, ' LON $2'],
  [/([NSEW])(?:[:=°]|\.(?!\d))/g, '$1 '],
  [/[()[\]{}<>]/g, ' '],
  [/^ *"([-+\d.,]+)" ?[,;] ?"([-+\d.,]+)" *$/, '$1;$2'],
  [/^ *["'](.*)["'] *$/, '$1'],
  [/[;/|&]|\bAND\b/g, ' , '],
  [/^[ ,@]+|[ ,.]+$/g, ''],
];
// Where letters give the signs, a dash is punctuation: 47-37-13.8N - 122-20-57.5W
const DASH_REPLACEMENTS = [
  [/(\d)-(?=\d)/g, '$1:'],
  [/ - /g, ' , '],
];
// Aviation and NMEA run the parts together: 473714N 1222057W, 4737.230,N,12220.958,W
const PACKED_PAIR_PATTERN =
  /^([NS] ?)?(\d\d)(\d\d)(\d\d)?(\.\d+)?[ ,]*([NS])?[ ,]*([EW] ?)?(\d{3})(\d\d)(\d\d)?(\.\d+)?[ ,]*([EW])?$/;
const COMMA_BETWEEN_DIGITS = /(\d),(?=\d)/g;

function separatePackedParts(text) {
  const groups = PACKED_PAIR_PATTERN.exec(text)?.slice(1);
  if (!groups) return text;
  const angles = [groups.slice(0, 6), groups.slice(6)];
  if (!angles.every((angle) => angle[0] || angle[5])) return text;
  return angles
    .map(([leadingLetter = '', degrees, minutes, seconds, fraction = '', trailingLetter = '']) => {
      const parts = [degrees, minutes, seconds].filter(Boolean).join(':');
      return `${leadingLetter}${parts}${fraction}${trailingLetter}`;
    })
    .join(' , ');
}

function prepareText(text) {
  const preparedText = separatePackedParts(
    applyReplacements(normalizeAngleText(text), PUNCTUATION_REPLACEMENTS),
  );
  const hasHemisphere = /(^|[^A-Z])[NS]([^A-Z]|$)/.test(preparedText);
  return hasHemisphere ? applyReplacements(preparedText, DASH_REPLACEMENTS) : preparedText;
}

function matchSingleAngle(preparedText) {
  return matchAngle(splitAngleTokens(preparedText.replace(COMMA_BETWEEN_DIGITS, '$1.')));
}

function listCommaReadings(text) {
  const decimalReading = text.replace(COMMA_BETWEEN_DIGITS, '$1.');
  if (decimalReading === text) return [text];
  if (text.includes('.')) return [text, decimalReading];
  const separatorReadings = [...decimalReading.matchAll(/\./g)].map(
    ({ index }) => `${decimalReading.slice(0, index)},${decimalReading.slice(index + 1)}`,
  );
  return [decimalReading, ...separatorReadings];
}

function getAxis(angle) {
  return AXIS_BY_MARKER[angle.label ?? angle.hemisphere];
}

function isMarked(angle) {
  return angle.hasUnitMark || Boolean(getAxis(angle));
}

/** Bare numbers can only be divided evenly: "47 37 122 20", but not "47 37 122". */
function areComparable(angles) {
  return (
    angles[0].parts.length === angles[1].parts.length ||
    angles.every((angle) => angle.parts.length === 1 || isMarked(angle))
  );
}

function listAnglePairs(text) {
  const tokens = splitAngleTokens(text);
  return tokens
    .map((token, index) => [
      matchAngle(tokens.slice(0, index)),
      matchAngle(tokens.slice(token === ',' ? index + 1 : index)),
    ])
    .filter((angles) => angles.every(Boolean) && areComparable(angles));
}

function findMarkerError({ label, hemisphere, sign }, axis) {
  const { name, letters } = AXES[axis];
  if (label && AXIS_BY_MARKER[label] !== axis) return `This is not a ${name}.`;
  if (!hemisphere) return null;
  if (AXIS_BY_MARKER[hemisphere] !== axis) return `A ${name} takes ${letters}, not ${hemisphere}.`;
  const oppositeSign = 'SW'.includes(hemisphere) ? '+' : '-';
  return sign === oppositeSign
    ? `The “${sign}” and the ${hemisphere} in the ${name} contradict each other. Remove one.`
    : null;
}

/** @returns {{ valueDeg: number } | { error: string }} */
function evaluateAngle(angle, axis) {
  const { name, maxDeg } = AXES[axis];
  const { magnitudeDeg, error: magnitudeError } = computeMagnitude(angle);
  const error = magnitudeError ?? findMarkerError(angle, axis);
  if (error) return { error };
  if (magnitudeDeg > maxDeg) {
    return { error: `The ${name} must be from −${maxDeg}° to ${maxDeg}°.` };
  }
  const isNegative = angle.sign === '-' || ['S', 'W'].includes(angle.hemisphere);
  // Subtracting from zero avoids negative zero.
  return { valueDeg: isNegative ? 0 - magnitudeDeg : magnitudeDeg };
}

function findMissingLetterError(angle, otherAngle, axis) {
  const { name, letters } = AXES[axis];
  const isMissing = otherAngle.hemisphere && !angle.hemisphere && !angle.sign;
  return isMissing ? `The ${name} needs ${letters}.` : null;
}

function evaluateOrderedPair(latAngle, lonAngle) {
  const lat = evaluateAngle(latAngle, 'lat');
  const lon = evaluateAngle(lonAngle, 'lon');
  const error =
    lat.error ??
    lon.error ??
    findMissingLetterError(latAngle, lonAngle, 'lat') ??
    findMissingLetterError(lonAngle, latAngle, 'lon');
  return error ? { error } : { lat: lat.valueDeg, lon: lon.valueDeg };
}

function evaluatePair([first, second]) {
  const axes = [first, second].map(getAxis);
  if (axes[0] && axes[0] === axes[1]) {
    return {
      error: `Both values are ${AXES[axes[0]].name}s. Give one latitude and one longitude.`,
    };
  }
  if (axes[0] === 'lon' || axes[1] === 'lat') return evaluateOrderedPair(second, first);
  const result = evaluateOrderedPair(first, second);
  const isProbablySwapped = result.error && !evaluateOrderedPair(second, first).error;
  return isProbablySwapped ? { error: `${result.error} Put the latitude first.` } : result;
}

function findIncompleteTextError(text) {
  if (/[\d°'"] - [\d.]/.test(text)) {
    return 'The dash could be a minus sign or a separator. Put a comma between the two values.';
  }
  const angle = matchSingleAngle(text);
  if (!angle || text === '0,0') return null;
  if (/^[-+]?\d+,\d{1,3}$/.test(text)) {
    return `“${text}” could be one number or two. Give a latitude and a longitude, with a space between them.`;
  }
  const isSingleValue = isMarked(angle) || angle.parts.length === 1;
  return isSingleValue ? 'This is only one value. Give both a latitude and a longitude.' : null;
}

function describeSyntaxError(text) {
  if (/(^|[^A-Z])O([^A-Z]|$)/.test(text)) {
    return '“O” means east in some languages and west in others. Use E or W.';
  }
  if (/^[-+\d., ]+$/.test(text)) {
    return 'These numbers do not make one latitude and one longitude. Write them like 47.6205, -122.3493.';
  }
  return 'These coordinates are not in a known format. Write them like 47.6205, -122.3493 or N 47° 37.230 W 122° 20.958.';
}

/** @returns {import('./greatCircle.js').Coordinate | { error: string }} */
export function parseDegreePair(text) {
  const preparedText = prepareText(text);
  const incompleteTextError = findIncompleteTextError(preparedText);
  if (incompleteTextError) return { error: incompleteTextError };

  const results = listCommaReadings(preparedText).flatMap(listAnglePairs).map(evaluatePair);
  const coordinates = results.filter((result) => !result.error);
  if (coordinates.length === 0) return results[0] ?? { error: describeSyntaxError(preparedText) };

  const [{ lat, lon }] = coordinates;
  if (coordinates.some((other) => other.lat !== lat || other.lon !== lon)) {
    return {
      error:
        'This can be read in more than one way. Put a semicolon between latitude and longitude.',
    };
  }
  return { lat, lon };
}

/**
 * @param {'lat' | 'lon'} axis
 * @returns {{ valueDeg: number } | { error: string } | null} Null when `text` is not one angle.
 */
export function parseSingleAngle(text, axis) {
  const angle = matchSingleAngle(prepareText(text));
  return angle && evaluateAngle(angle, axis);
}
