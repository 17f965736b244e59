const BINARY_LOC_SIGNATURE = 'TerraByte Location File';

/** Whether `headerBytes` start EasyGPS's binary format, which shares the .loc extension. */
export function isBinaryLoc(headerBytes) {
  const signatureBytes = headerBytes.subarray(0, BINARY_LOC_SIGNATURE.length);
  return String.fromCharCode(...signatureBytes) === BINARY_LOC_SIGNATURE;
}

export function listWaypointEntries(zip) {
  return zip.entries.filter(({ name, size }) => size > 0 && /\.(gpx|loc)$/i.test(name));
}

export function hasWaypointEntries(zip) {
  return listWaypointEntries(zip).length > 0;
}
