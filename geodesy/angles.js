export function convertToRadians(angleDeg) {
  return (angleDeg * Math.PI) / 180;
}

export function convertToDegrees(angleRad) {
  return (angleRad * 180) / Math.PI;
}

/** Returns the equivalent angle from 0 up to, but excluding, 360. */
export function wrapDegrees(angleDeg) {
  return angleDeg > 0 && angleDeg < 360 ? angleDeg : ((angleDeg % 360) + 360) % 360;
}

/** Returns the equivalent longitude from -180 to 180. A value in that range is returned exactly. */
export function wrapLongitude(lon) {
  return Math.abs(lon) <= 180 ? lon : wrapDegrees(lon + 180) - 180;
}

/** Returns the equivalent of `lon` that is within 180 degrees of `referenceLon`. */
export function unwrapLongitude(lon, referenceLon) {
  return lon + 360 * Math.round((referenceLon - lon) / 360);
}

/** Returns the shortest rotation from `fromDeg` to `toDeg`: -180 to 180, clockwise positive. */
export function computeAngleDifference(fromDeg, toDeg) {
  return wrapLongitude(toDeg - fromDeg);
}
