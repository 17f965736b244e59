import { RefusalError } from '../RefusalError.js';

// Geocentric translations to WGS 84 in metres, from NIMA TR8350.2, appendix B.

/** The first region that holds the coordinate applies. Bounds are [south, north, west, east]. */
const NAD27_REGIONS = [
  { name: 'Aleutians, west of 180°', bounds: [50, 58, 169, 180], shift: [2, 204, 105] },
  { name: 'Aleutians, east of 180°', bounds: [50, 56, -180, -161], shift: [-2, 152, 149] },
  { name: 'Alaska', bounds: [51, 78, -180, -141], shift: [-5, 135, 172] },
  { name: 'Yukon and south-east Alaska', bounds: [54.5, 75, -141, -130], shift: [-7, 139, 181] },
  { name: 'Northern Canada', bounds: [60, 90, -130, -55], shift: [4, 159, 188] },
  { name: 'Alberta, British Columbia', bounds: [49, 60, -135, -110], shift: [-7, 162, 188] },
  { name: 'Central Canada', bounds: [49, 60, -110, -79.5], shift: [-9, 157, 184] },
  { name: 'Eastern Canada', bounds: [47.5, 60, -79.5, -50], shift: [-22, 160, 190] },
  { name: 'Maritime provinces', bounds: [43, 47.5, -66.9, -50], shift: [-22, 160, 190] },
  { name: 'Contiguous United States', bounds: [24, 49, -125, -66.9], shift: [-8, 160, 176] },
  { name: 'Mexico', bounds: [14.5, 24, -118, -86], shift: [-12, 130, 190] },
  { name: 'Caribbean', bounds: [11, 24, -86, -58], shift: [-3, 142, 183] },
  { name: 'Central America', bounds: [7, 14.5, -93, -77], shift: [0, 125, 194] },
];
const NAD27_PATTERN = /north.?american.?(datum.?)?1927|nad.?(19)?27/i;

/** Datums whose usual WKT names proj4 does not resolve. */
const NAMED_SHIFTS = [
  [/european.?(datum.?)?1950|^ed.?50/i, [-87, -98, -121]],
  [/^tokyo/i, [-148, 507, 685]],
  [/australian.*1966/i, [-133, -48, 148]],
  [/australian.*1984/i, [-134, -48, 149]],
  [/old.?hawaiian/i, [61, -285, -181]],
  [/^puerto.?rico/i, [11, 72, -101]],
  [/south.?american.*1969/i, [-57, 1, -41]],
  [/new.?zealand.*1949/i, [84, -22, 209]],
  [/ordnance.?survey.*1936/i, [375, -111, 431]],
  [/^pulkovo.?1942/i, [28, -130, -95]],
  // These two are from the EPSG dataset: transformations 1777 and 1272.
  [/^deutsches.?hauptdreiecksnetz/i, [598.1, 73.7, 418.2, 0.202, 0.045, -2.455, 6.7]],
  [/greek.*1987|^ggrs/i, [-199.87, 74.79, 246.62]],
];

// Other datums on the GRS 80 or WGS 84 ellipsoid (NAD83, ETRS89, GDA2020, NZGD2000, SIRGAS) are
// geocentric and within about 2 m of WGS 84.
const GEOCENTRIC_SEMI_MAJOR_AXIS_M = 6378137;
const NON_GEOCENTRIC_GRS80_PATTERN = /greek|ggrs|israel|isr93|palestine|ain.?el.?abd/i;

function findNad27Shift({ lat, lon }) {
  return NAD27_REGIONS.find(
    ({ bounds: [south, north, west, east] }) =>
      lat >= south && lat <= north && lon >= west && lon <= east,
  )?.shift;
}

function findShift({ datumCode = '', datum_params: declaredShift, a }, coordinate) {
  // Files label NAD27 with any of its regional variants, so the map's location decides.
  if (NAD27_PATTERN.test(datumCode)) return findNad27Shift(coordinate);
  if (declaredShift) return declaredShift.map(Number);
  const isGeocentric =
    a === GEOCENTRIC_SEMI_MAJOR_AXIS_M && !NON_GEOCENTRIC_GRS80_PATTERN.test(datumCode);
  return isGeocentric ? [0, 0, 0] : NAMED_SHIFTS.find(([name]) => name.test(datumCode))?.[1];
}

/**
 * Returns the `towgs84` parameters of a proj4 projection's datum near `coordinate`. proj4 itself
 * treats an unknown datum as WGS 84, which can be hundreds of metres wrong, so that is refused.
 */
export function getDatumShift(projection, coordinate) {
  const shift = findShift(projection, coordinate);
  if (shift && !projection.from_greenwich) return shift;
  throw new RefusalError('unknownDatum', 'This map uses a datum that Groundsheet can’t convert');
}
