// Lengths, areas and bearings as text. A value is rounded first and its unit chosen second.
import { wrapDegrees } from './angles.js';
import { METRES_PER_UNIT } from './quantityParser.js';

export { parseBearing, parseLength } from './quantityParser.js';

/** @typedef {'metric' | 'imperial'} Units */

const { ft: FOOT_M, mi: MILE_M } = METRES_PER_UNIT;

// `size` is in metres or square metres. A step applies while the rounded value is below `limit`.
const LENGTH_STEPS = {
  metric: [
    { unit: 'm', size: 1, decimalCount: 0, limit: 1000 },
    { unit: 'km', size: 1000, decimalCount: 2 },
  ],
  imperial: [
    { unit: 'ft', size: FOOT_M, decimalCount: 0, limit: 1056 }, // 0.2 mi
    { unit: 'mi', size: MILE_M, decimalCount: 2 },
  ],
};
const AREA_STEPS = {
  metric: [
    { unit: 'm²', size: 1, decimalCount: 0, limit: 10_000 },
    { unit: 'ha', size: 10_000, decimalCount: 2, limit: 100 },
    { unit: 'km²', size: 1_000_000, decimalCount: 2 },
  ],
  imperial: [
    { unit: 'ft²', size: FOOT_M ** 2, decimalCount: 0, limit: 43_560 },
    { unit: 'acres', size: 43_560 * FOOT_M ** 2, decimalCount: 2, limit: 640 },
    { unit: 'mi²', size: MILE_M ** 2, decimalCount: 2 },
  ],
};

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const IMPERIAL_REGION_CODES = ['US', 'LR', 'MM'];

/** Separates thousands from five digits on: "1055", but "12,345.67". */
function groupDigits(numberText) {
  return numberText.replace(/^\d{5,}/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

function describeQuantity(quantity, steps) {
  const roundInStep = ({ size, decimalCount }) => (quantity / size).toFixed(decimalCount);
  const fittingStep = steps.find((step) => !step.limit || Number(roundInStep(step)) < step.limit);
  return { value: groupDigits(roundInStep(fittingStep)), unit: fittingStep.unit };
}

/** @returns {{ value: string, unit: string }} */
export function describeLength(lengthM, units) {
  return describeQuantity(lengthM, LENGTH_STEPS[units]);
}

export function formatLength(lengthM, units) {
  const { value, unit } = describeLength(lengthM, units);
  return `${value} ${unit}`;
}

export function formatArea(areaM2, units) {
  const { value, unit } = describeQuantity(areaM2, AREA_STEPS[units]);
  return `${value} ${unit}`;
}

/** Shows at least one metre or foot, because "±0 m" would claim an exact position. */
export function formatAccuracy(accuracyM, units) {
  return `±${formatLength(Math.max(accuracyM, LENGTH_STEPS[units][0].size), units)}`;
}

export function formatBearing(azimuthDeg) {
  const roundedDeg = Math.round(wrapDegrees(azimuthDeg)) % 360;
  return `${roundedDeg}° ${COMPASS_POINTS[Math.round(roundedDeg / 45) % COMPASS_POINTS.length]}`;
}

/** @param {number} declinationDeg Positive when magnetic north is east of true north. */
export function formatDeclination(declinationDeg) {
  const magnitudeText = Math.abs(declinationDeg).toFixed(1);
  if (Number(magnitudeText) === 0) return '0.0°';
  return `${magnitudeText}° ${declinationDeg > 0 ? 'E' : 'W'}`;
}

/** @returns {Units} */
export function getDefaultUnits(regionCode) {
  return IMPERIAL_REGION_CODES.includes(regionCode) ? 'imperial' : 'metric';
}
