// The rules of the "Project a waypoint" form.

import { validateName } from '../../formats/textValidation.js';
import { computeDestination } from '../../geodesy/greatCircle.js';
import { parseBearing, parseLength } from '../../geodesy/units.js';

/**
 * @param {{ name: string, distanceText: string, bearingText: string }} values
 * @param {object} context
 * @param {{ lat: number, lon: number } | null} context.origin
 * @param {import('../../geodesy/units.js').Units} context.units
 * @param {(azimuthDeg: number, origin: object) => number} context.convertToTrueBearing
 * @returns {{ projection: object | null, errors: Record<string, string | null> }} `projection` has
 *   `coordinate`, `lengthM` and the true `azimuthDeg`; it does not depend on the name.
 */
export function readProjectionForm(values, { origin, units, convertToTrueBearing }) {
  const { lengthM, error: distanceError } = parseLength(values.distanceText, units);
  const { azimuthDeg: typedBearingDeg, error: bearingError } = parseBearing(values.bearingText);
  const errors = {
    origin: origin ? null : 'There is no precise position now. Start from a waypoint instead.',
    distanceText: distanceError,
    bearingText: bearingError,
    name: validateName(values.name),
  };
  if (!origin || distanceError || bearingError) return { projection: null, errors };

  const azimuthDeg = convertToTrueBearing(typedBearingDeg, origin);
  const coordinate = computeDestination(origin, lengthM, azimuthDeg);
  return { projection: { coordinate, lengthM, azimuthDeg }, errors };
}
