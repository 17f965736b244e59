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
const NAD27_PATTERN = /north ?american ?(datum ?)?(of )?1927|nad ?(19)?27/;

/**
 * Datums that proj4 does not resolve by name, or for which its one shift suits only a small area
 * (Indian 1975, Pulkovo 1942) or is wrong (Belge 1972). Each pattern is tested on `readDatumName`.
 */
const NAMED_SHIFTS = [
  [/european ?(datum ?)?1950|^ed ?50/, [-87, -98, -121]],
  [/^tokyo(?! 1892)/, [-148, 507, 685]],
  [/australian.*1966/, [-133, -48, 148]],
  [/australian.*1984/, [-134, -48, 149]],
  [/old ?hawaiian/, [61, -285, -181]],
  [/^puerto ?rico/, [11, 72, -101]],
  [/south ?american.*1969/, [-57, 1, -41]],
  // These are from the EPSG dataset, by transformation code, with position vector rotations.
  [/new ?zealand.*1949/, [59.47, -5.04, 187.44, 0.47, -0.1, 1.024, -4.5993]], // 1564
  [/ordnance ?survey.*1936/, [446.448, -125.157, 542.06, 0.15, 0.247, 0.842, -20.489]], // 1314
  [/^pulkovo ?1942.*(58|83)$/, [33.4, -146.6, -76.3, -0.359, -0.053, 0.844, -0.84]], // 1645
  [/^pulkovo ?1942/, [23.57, -140.95, -79.8, 0, 0.35, 0.79, -0.22]], // 5044
  [/^deutsches ?haupt/, [598.1, 73.7, 418.2, 0.202, 0.045, -2.455, 6.7]], // 1777
  [/greek.*1987|^ggrs/, [-199.87, 74.79, 246.62]], // 1272
  [/rnb72|belge 1972/, [-106.869, 52.298, -103.724, 0.3366, -0.457, 1.8422, -1.2747]], // 15929
  [/^tm75$/, [482.5, -130.6, 564.6, -1.042, -0.214, -0.631, 8.15]], // 1954
  [/unified trigonometrical cadastral network$/, [589, 76, 480]], // 15965
  [/^rt 1990|^rikets.*1990/, [414.1, 41.3, 603.1, -0.855, 2.141, -7.023, 0]], // 1896
  [/^kkj$|^kartasto/, [-96.062, -82.428, -121.753, 4.801, 0.345, -1.376, 1.496]], // 10099
  [/^hungarian.*1972/, [52.17, -71.82, -14.9]], // 1242
  [/^monte mario/, [-104.1, -49.1, -9.9, 0.971, -2.917, 0.714, -11.68]], // 1660
  [/^ntf$|^nouvelle triangulation/, [-168, -60, 320]], // 1193
  [/^luxembourg/, [-193, 13.7, -39.3, -0.41, -2.933, 2.688, 0.43]], // 1643
  [/^israel( 1993)?$|^ig05/, [23.772, 17.49, 17.859, -0.3132, -1.8527, 1.673, -5.4262]], // 9676
  [/^hong kong 1980/, [-162.619, -276.959, -161.764, 0.0678, -2.2436, -1.1588, -1.0942]], // 1825
  [/^cape$/, [-136, -108, -292]], // 1128
  [/^corrego alegre( 1970 72)?$/, [-205.57, 168.77, -4.12]], // 6192
  [/^campo inchauspe/, [-148, 136, 90]], // 1127
  [/^bogota/, [307, 304, -318]], // 1125
  [/^merchich/, [31, 146, 47]], // 1166
  [/^indian 1975/, [210, 814, 289]], // 1304
  [/^kalianpur 1937/, [282, 726, 254]], // 1155
  [/^(vietnam|vn) ?2000/, [-191.904, -39.303, -111.45, 0.0093, -0.0198, 0.0043, 0.2529]], // 6960
  [/^kuwait utility|^kudams/, [-20.8, 11.3, 2.4]], // 1061
];

// Other datums on the GRS 80 or WGS 84 ellipsoid (NAD83, ETRS89, GDA2020, NZGD2000, SIRGAS) are
// geocentric and within a few metres of WGS 84.
const GEOCENTRIC_SEMI_MAJOR_AXIS_M = 6378137;
const NON_GEOCENTRIC_GRS80_PATTERN = /greek|\bisrael\b|isr93|palestine|ain ?el ?abd/;

const WKT_DATUM_PATTERN = /(?:DATUM|ENSEMBLE|TRF)\s*[[(]\s*"([^"]*)"/i;
const DECLARED_SHIFT_PATTERN = /towgs84|boundcrs/i;

/**
 * Returns lower-case words, the same for "D_Tokyo" and "Tokyo". The name comes from the WKT itself,
 * because proj4's `datumCode` is an EPSG code for WKT 2, and merges distinct datums for WKT 1.
 */
function readDatumName(projection, definition) {
  const name = WKT_DATUM_PATTERN.exec(definition)?.[1] ?? projection.datumCode ?? '';
  return name
    .toLowerCase()
    .replace(/^d_/, '')
    .replace(/[\W_]+/g, ' ')
    .trim();
}

function findNad27Shift({ lat, lon }) {
  return NAD27_REGIONS.find(
    ({ bounds: [south, north, west, east] }) =>
      lat >= south && lat <= north && lon >= west && lon <= east,
  )?.shift;
}

function findGeocentricShift({ a: semiMajorAxisM }, datumName) {
  const isGeocentric =
    semiMajorAxisM === GEOCENTRIC_SEMI_MAJOR_AXIS_M &&
    !NON_GEOCENTRIC_GRS80_PATTERN.test(datumName);
  return isGeocentric ? [0, 0, 0] : undefined;
}

function findShift(projection, definition, coordinate) {
  const datumName = readDatumName(projection, definition);
  // Files label NAD27 with any of its regional variants, so the map's location decides.
  if (NAD27_PATTERN.test(datumName)) return findNad27Shift(coordinate);
  // proj4 has the declared shift here, or else one from its own table.
  const proj4Shift = projection.datum_params?.map(Number);
  if (proj4Shift && DECLARED_SHIFT_PATTERN.test(definition)) return proj4Shift;
  const namedShift = NAMED_SHIFTS.find(([pattern]) => pattern.test(datumName))?.[1];
  return namedShift ?? proj4Shift ?? findGeocentricShift(projection, datumName);
}

/**
 * Returns the `towgs84` parameters of a proj4 projection's datum near `coordinate`. proj4 itself
 * treats an unknown datum as WGS 84, which can be hundreds of metres wrong, so that is refused.
 */
export function getDatumShift(projection, definition, coordinate) {
  const shift = findShift(projection, definition, coordinate);
  if (shift && !projection.from_greenwich) return shift;
  throw new RefusalError('unknownDatum', 'This map uses a datum that Groundsheet can’t convert');
}
