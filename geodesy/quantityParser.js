// Reads the distances and bearings that users type.
import {
  computeMagnitude,
  matchAngle,
  normalizeAngleText,
  normalizeSymbols,
  splitAngleTokens,
} from './angleNotation.js';
import { wrapDegrees } from './angles.js';

export const METRES_PER_UNIT = {
  m: 1,
  km: 1000,
  ft: 0.3048,
  yd: 0.9144,
  ch: 20.1168,
  mi: 1609.344,
};

const UNIT_PATTERNS = {
  m: /^(m|met(er|re)s?)$/,
  km: /^(km|kilomet(er|re)s?)$/,
  ft: /^(ft|foot|feet|')$/,
  yd: /^(yds?|yards?)$/,
  ch: /^(ch|chains?)$/,
  mi: /^(mi|miles?)$/,
};
const DEFAULT_UNITS = { metric: 'm', imperial: 'ft' };
/** Just under half of the Earth's circumference, beyond which a bearing points the long way. */
const MAX_LENGTH_M = 20_000_000;
const MAX_TEXT_LENGTH = 100;

const LENGTH_SYNTAX_ERROR = { error: 'Enter a distance such as 120, 1.5 km or 400 ft.' };
const BEARING_SYNTAX_ERROR = { error: "Enter a bearing such as 135 or N 45°30' E." };

function parseLengthNumber(text) {
  if (/^[1-9]\d{0,2},\d{3}$/.test(text)) {
    const alternatives = `${text.replace(',', '')} or ${text.replace(',', '.')}`;
    return { error: `“${text}” can be read two ways. Write ${alternatives}.` };
  }
  const hasGroupedDigits = /^[1-9]\d{0,2}([, ]\d{3})+(\.\d+)?$/.test(text);
  const value = Number(hasGroupedDigits ? text.replace(/[, ]/g, '') : text.replace(',', '.'));
  return Number.isFinite(value) ? { value } : LENGTH_SYNTAX_ERROR;
}

function validateLength(lengthM) {
  if (lengthM <= 0) return { error: 'The distance must be more than 0.' };
  if (lengthM > MAX_LENGTH_M) return { error: 'That is more than halfway around the Earth.' };
  return { lengthM };
}

/**
 * A number without a unit is in metres or feet, according to `units`.
 * @returns {{ lengthM: number } | { error: string }}
 */
export function parseLength(text, units) {
  if (text.length > MAX_TEXT_LENGTH) return LENGTH_SYNTAX_ERROR;
  const match = /^(-?[\d., ]*\d)\.? ?([a-z']*)\.?$/.exec(normalizeSymbols(text).toLowerCase());
  if (!match) return LENGTH_SYNTAX_ERROR;

  const unitText = match[2] || DEFAULT_UNITS[units];
  const unit = Object.keys(UNIT_PATTERNS).find((name) => UNIT_PATTERNS[name].test(unitText));
  if (!unit) return { error: `“${unitText}” is not a known unit. Use m, km, ft, yd, ch or mi.` };

  const { value, error } = parseLengthNumber(match[1]);
  return error ? { error } : validateLength(value * METRES_PER_UNIT[unit]);
}

function parseBearingMagnitude(text, maxDeg, rangeError) {
  const angle = matchAngle(splitAngleTokens(text.replace(',', '.').replace(/(\d)-/g, '$1:')));
  if (!angle || angle.hemisphere || angle.label) return BEARING_SYNTAX_ERROR;
  const magnitude = computeMagnitude(angle);
  return angle.sign === '-' || magnitude.magnitudeDeg > maxDeg ? { error: rangeError } : magnitude;
}

function parseQuadrantBearing([, meridian, angleText, side]) {
  const rangeError = 'The angle of a survey bearing must be from 0° to 90°.';
  const { magnitudeDeg, error } = parseBearingMagnitude(angleText, 90, rangeError);
  if (error) return { error };
  const isClockwise = (meridian === 'N') === (side === 'E');
  const meridianDeg = meridian === 'N' ? 0 : 180;
  return { azimuthDeg: wrapDegrees(meridianDeg + (isClockwise ? magnitudeDeg : -magnitudeDeg)) };
}

/**
 * Reads an azimuth ("135.5", "135°30'") or a surveyor's quadrant bearing ("S 44°30' E").
 * @returns {{ azimuthDeg: number } | { error: string }}
 */
export function parseBearing(text) {
  if (text.length > MAX_TEXT_LENGTH) return BEARING_SYNTAX_ERROR;
  const normalizedText = normalizeAngleText(text);
  const quadrantMatch = /^([NS])\.?(.+)([EW])\.?$/.exec(normalizedText);
  if (quadrantMatch) return parseQuadrantBearing(quadrantMatch);

  const rangeError = 'The bearing must be from 0° to 360°.';
  const { magnitudeDeg, error } = parseBearingMagnitude(normalizedText, 360, rangeError);
  return error ? { error } : { azimuthDeg: wrapDegrees(magnitudeDeg) };
}
