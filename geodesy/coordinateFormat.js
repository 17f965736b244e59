import { formatMgrs, formatUtm, isInsideGrid } from './gridReference.js';

/** @typedef {'decimal' | 'degreesMinutes' | 'degreesMinutesSeconds' | 'utm' | 'mgrs'} CoordinateFormat */

// Settings and backups store these values, so renaming or removing one needs a migration.
export const COORDINATE_FORMATS = [
  'decimal',
  'degreesMinutes',
  'degreesMinutesSeconds',
  'utm',
  'mgrs',
];

const GRID_FORMATTERS = { utm: formatUtm, mgrs: formatMgrs };

/** Rounds once, to a whole number of the smallest unit shown, so that no part can reach 60. */
function quantizeAngle(valueDeg, stepsPerDegree, [positiveLetter, negativeLetter]) {
  const stepCount = Math.round(Math.abs(valueDeg) * stepsPerDegree);
  return {
    letter: valueDeg < 0 && stepCount > 0 ? negativeLetter : positiveLetter,
    degrees: Math.floor(stepCount / stepsPerDegree),
    remainingSteps: stepCount % stepsPerDegree,
  };
}

function formatDecimal(valueDeg) {
  return valueDeg.toFixed(5).replace(/^-(?=[0.]+$)/, '');
}

function formatDegreesMinutes(valueDeg, letters) {
  const { letter, degrees, remainingSteps } = quantizeAngle(valueDeg, 60_000, letters);
  return `${letter} ${degrees}° ${(remainingSteps / 1000).toFixed(3).padStart(6, '0')}`;
}

function formatDegreesMinutesSeconds(valueDeg, letters) {
  const { letter, degrees, remainingSteps } = quantizeAngle(valueDeg, 36_000, letters);
  const minutesText = String(Math.floor(remainingSteps / 600)).padStart(2, '0');
  const secondsText = ((remainingSteps % 600) / 10).toFixed(1).padStart(4, '0');
  return `${degrees}°${minutesText}'${secondsText}"${letter}`;
}

const ANGLE_FORMATS = {
  decimal: { formatAngle: formatDecimal, separator: ', ' },
  degreesMinutes: { formatAngle: formatDegreesMinutes, separator: ' ' },
  degreesMinutesSeconds: { formatAngle: formatDegreesMinutesSeconds, separator: ' ' },
};

/** A polar point, which UTM and MGRS do not cover, is given in decimal degrees. */
export function formatCoordinates(coordinate, format) {
  if (GRID_FORMATTERS[format]) {
    return isInsideGrid(coordinate)
      ? GRID_FORMATTERS[format](coordinate)
      : formatCoordinates(coordinate, 'decimal');
  }
  const { latText, lonText } = formatCoordinateFields(coordinate, format);
  return `${latText}${ANGLE_FORMATS[format].separator}${lonText}`;
}

/**
 * The shape of the result depends on `format` alone, so a form keeps its fields near the poles.
 * @returns {{ latText: string, lonText: string } | { gridText: string }}
 */
export function formatCoordinateFields(coordinate, format) {
  if (GRID_FORMATTERS[format]) return { gridText: formatCoordinates(coordinate, format) };
  const { formatAngle } = ANGLE_FORMATS[format];
  return { latText: formatAngle(coordinate.lat, 'NS'), lonText: formatAngle(coordinate.lon, 'EW') };
}
