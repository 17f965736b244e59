import { readLatin1 } from '../latin1.js';

const BINARY_LOC_SIGNATURE = 'TerraByte Location File';

/** Whether `headerBytes` start EasyGPS's binary format, which shares the .loc extension. */
export function isBinaryLoc(headerBytes) {
  return readLatin1(headerBytes, 0, BINARY_LOC_SIGNATURE.length) === BINARY_LOC_SIGNATURE;
}

export function listWaypointEntries(zip) {
  return zip.entries.filter(({ name, size }) => size > 0 && /\.(gpx|loc)$/i.test(name));
}
