import { useMemo } from 'react';

import { wrapDegrees } from '../geodesy/angles.js';
import { formatCoordinates } from '../geodesy/coordinateText.js';
import { computeDeclination } from '../geodesy/declination.js';
import {
  describeLength,
  formatAccuracy,
  formatArea,
  formatBearing,
  formatLength,
} from '../geodesy/units.js';
import { useSetting } from './recordHooks.js';

/** Returns the formatting functions, bound to the units, coordinate format and north reference. */
export function useFormatters() {
  const units = useSetting('units');
  const coordinateFormat = useSetting('coordinateFormat');
  const northReference = useSetting('northReference');

  return useMemo(() => {
    /** Returns the true bearing of the chosen north at `coordinate`. */
    const getNorthOffsetDeg = (coordinate) =>
      northReference === 'magnetic' ? computeDeclination(coordinate, new Date()) : 0;
    return {
      describeLength: (lengthM) => describeLength(lengthM, units),
      formatLength: (lengthM) => formatLength(lengthM, units),
      formatArea: (areaM2) => formatArea(areaM2, units),
      formatAccuracy: (accuracyM) => formatAccuracy(accuracyM, units),
      formatCoordinates: (coordinate) => formatCoordinates(coordinate, coordinateFormat),
      formatBearing: (trueBearingDeg, coordinate) =>
        formatBearing(trueBearingDeg - getNorthOffsetDeg(coordinate)),
      convertToTrueBearing: (azimuthDeg, coordinate) =>
        wrapDegrees(azimuthDeg + getNorthOffsetDeg(coordinate)),
      getNorthOffsetDeg,
      northLabel: northReference,
    };
  }, [units, coordinateFormat, northReference]);
}
