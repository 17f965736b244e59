// The rules of the Waypoint Edit form.

import { DEFAULT_GROUP } from '../../formats/records.js';
import { validateName, validateNote } from '../../formats/textValidation.js';
import {
  formatCoordinateFields,
  parseCoordinateFields,
  parseCoordinates,
} from '../../geodesy/coordinateText.js';

/**
 * @typedef {object} FormValues
 * @property {string} name
 * @property {string} note
 * @property {string} group
 * @property {string} symbol
 * @property {{ latText: string, lonText: string } | { gridText: string }} texts
 * @property {{ lat: number, lon: number, accuracyM?: number } | null} exactPosition What `texts`
 *   were last filled from, before rounding.
 */

const DEFAULT_NAME_PATTERN = /^Waypoint (\d{1,9})$/;

/** Returns "Waypoint N", numbered after the highest such name. */
export function proposeName(waypoints) {
  let highestNumber = 0;
  for (const { name } of waypoints) {
    // The prefix test is cheaper than the pattern, and most names fail it.
    const match = name.startsWith('Waypoint ') && DEFAULT_NAME_PATTERN.exec(name);
    if (match) highestNumber = Math.max(highestNumber, Number(match[1]));
  }
  return `Waypoint ${highestNumber + 1}`;
}

/** Returns the two form values that show `position`, or empty fields when it is null. */
export function createPositionValues(position, coordinateFormat) {
  if (position) {
    const { lat, lon, accuracyM } = position;
    return {
      exactPosition: { lat, lon, accuracyM },
      texts: formatCoordinateFields(position, coordinateFormat),
    };
  }
  const fieldNames = Object.keys(formatCoordinateFields({ lat: 0, lon: 0 }, coordinateFormat));
  return { exactPosition: null, texts: Object.fromEntries(fieldNames.map((name) => [name, ''])) };
}

/** @returns {FormValues} */
export function createFormValues(fields, position, coordinateFormat) {
  const { name, note = '', group = DEFAULT_GROUP, symbol = 'pin' } = fields;
  return { name, note, group, symbol, ...createPositionValues(position, coordinateFormat) };
}

function parseTexts({ latText, lonText, gridText }) {
  if (gridText === undefined) {
    const result = parseCoordinateFields(latText, lonText);
    return result.error ? { errors: { [`${result.field}Text`]: result.error } } : result;
  }
  if (gridText.trim() === '') return { errors: { gridText: 'Enter a grid reference.' } };
  const result = parseCoordinates(gridText);
  return result.error ? { errors: { gridText: result.error } } : result;
}

/** Returns the coordinate when the text of one field is a whole position, and otherwise null. */
export function parseWholePosition(text) {
  const result = parseCoordinateFields(text, '');
  return result.error ? null : result;
}

/** A latitude or longitude that still reads as it was shown keeps its unrounded value. */
function resolvePosition({ texts, exactPosition }, coordinateFormat) {
  const typed = parseTexts(texts);
  if (!exactPosition) return typed;
  const shownTexts = formatCoordinateFields(exactPosition, coordinateFormat);
  if (Object.keys(texts).every((name) => texts[name] === shownTexts[name])) return exactPosition;
  if (typed.errors) return typed;

  const shown = parseTexts(shownTexts);
  if (typed.lat === shown.lat && typed.lon === shown.lon) return exactPosition;
  return {
    lat: typed.lat === shown.lat ? exactPosition.lat : typed.lat,
    lon: typed.lon === shown.lon ? exactPosition.lon : typed.lon,
  };
}

/**
 * @param {FormValues} values
 * @returns {{ fields: object | null, position: object, errors: Record<string, string | null> }}
 *   `fields` are those of a waypoint record, or null when there is an error. `errors` are in the
 *   form's order.
 */
export function readForm(values, coordinateFormat) {
  const { errors: positionErrors, ...position } = resolvePosition(values, coordinateFormat);
  const { name, note, group, symbol } = values;
  const errors = { name: validateName(name), ...positionErrors, note: validateNote(note) };
  const fields = {
    name: name.trim(),
    lat: position.lat,
    lon: position.lon,
    accuracyM: position.accuracyM,
    note: note.trim(),
    group,
    symbol,
  };
  return { fields: Object.values(errors).some(Boolean) ? null : fields, position, errors };
}

export function hasSameValues(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Returns the entries of `fields` that differ from those of `waypoint`. */
export function pickChangedFields(waypoint, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== waypoint[name]),
  );
}
