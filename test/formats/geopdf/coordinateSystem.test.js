import {
  createCoordinateSystem,
  getEpsgDefinition,
} from '../../../formats/geopdf/coordinateSystem.js';
import { computeDistance } from '../../../geodesy/greatCircle.js';

// Expected coordinates are from PROJ 9.5.1, with the EPSG transformation whose code a row gives.

const TOLERANCE_M = 0.1;

/** The semi-major axis and the inverse flattening, as WKT lists them. */
const ELLIPSOIDS = {
  airy: '6377563.396,299.3249646',
  bessel: '6377397.155,299.1528128',
  clarke1866: '6378206.4,294.9786982',
  clarke1880: '6378249.145,293.4663077',
  everest: '6377276.345,300.8017',
  grs80: '6378137,298.257222101',
  international: '6378388,297',
  krassowsky: '6378245,298.3',
  wgs84: '6378137,298.257223563',
};

function formatWkt1(datumName, ellipsoid, shiftWkt = '') {
  return (
    `GEOGCS["Test",DATUM["${datumName}",SPHEROID["Test",${ellipsoid}]${shiftWkt}],` +
    'PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925199433]]'
  );
}

function formatWkt2(datumName, ellipsoid, epsgCode) {
  return (
    `GEOGCRS["Test",DATUM["${datumName}",ELLIPSOID["Test",${ellipsoid},LENGTHUNIT["metre",1]]],` +
    'CS[ellipsoidal,2],AXIS["latitude",north],AXIS["longitude",east],' +
    `ANGLEUNIT["degree",0.0174532925199433],ID["EPSG",${epsgCode}]]`
  );
}

function locateGridPoint(definition, gridPoint) {
  const { convertGridPoint, createLocator } = createCoordinateSystem(definition);
  const planePoint = convertGridPoint(gridPoint);
  return createLocator(planePoint)(planePoint);
}

function measureShiftErrorM(definition, [lat, lon], [expectedLat, expectedLon]) {
  const planePoint = { x: lon, y: lat };
  const coordinate = createCoordinateSystem(definition).createLocator(planePoint)(planePoint);
  return computeDistance(coordinate, { lat: expectedLat, lon: expectedLon });
}

// Name, transformation, Esri name, ellipsoid, EPSG code, a point, and that point on WGS 84.
// prettier-ignore
const DATUM_CASES = [
  ['North American Datum 1927', 1176, 'D_North_American_1927', 'clarke1866', 4267, [61, -149], [60.9994465, -149.0021862]],
  ['Indian 1975', 1304, 'D_Indian_1975', 'everest', 4240, [14, 100.5], [14.0016455, 100.4967156]],
  ['Pulkovo 1942', 5044, 'D_Pulkovo_1942', 'krassowsky', 4284, [43, 132], [43.0003039, 132.0010944]],
  ['Pulkovo 1942(58)', 1645, 'D_Pulkovo_1942_Adj_1958', 'krassowsky', 4179, [52, 21], [51.9997309, 20.9981924]],
  ['Ordnance Survey of Great Britain 1936', 1314, 'D_OSGB_1936', 'airy', 4277, [57, -4], [56.9998061, -4.0013644]],
  ['Vietnam 2000', 6960, 'D_Vietnam_2000', 'wgs84', 4756, [21, 106], [20.9990122, 106.0018819]],
  ['Kuwait Utility', 1061, 'D_Kuwait_Utility', 'grs80', 4319, [29.3, 48], [29.3000433, 48.0002369]],
  ['Cape', 1128, 'D_Cape', 'clarke1880', 4222, [-20, 28], [-20.0009822, 27.9996989]],
  ['Israel 1993', 9676, 'D_Israel', 'grs80', 4141, [32, 35], [32.0003693, 35.0006995]],
  ['New Zealand Geodetic Datum 1949', 1564, 'D_New_Zealand_1949', 'international', 4272, [-41, 175], [-40.9982816, 175.0001681]],
  ['Reseau National Belge 1972', 15929, 'D_Belge_1972', 'international', 4313, [50.5, 4], [50.4994475, 4.0012504]],
];

describe.each(DATUM_CASES)(
  '%s gets the shift of transformation %i',
  (name, _, esriName, ellipsoidName, epsgCode, point, expectedPoint) => {
    const ellipsoid = ELLIPSOIDS[ellipsoidName];

    test.each([
      ['WKT 1', formatWkt1(name.replace(/\W+/g, '_'), ellipsoid)],
      ['Esri WKT', formatWkt1(esriName, ellipsoid)],
      ['WKT 2', formatWkt2(name, ellipsoid, epsgCode)],
    ])('in %s', (_dialect, wkt) => {
      expect(measureShiftErrorM(wkt, point, expectedPoint)).toBeLessThan(TOLERANCE_M);
    });
  },
);

test('a WKT 2 datum without a named shift gets the one that proj4 has for its code', () => {
  const wkt = formatWkt2('Beijing 1954', ELLIPSOIDS.krassowsky, 4214);
  // Transformation 15918.
  expect(measureShiftErrorM(wkt, [38, 108], [38.0002898, 108.000409])).toBeLessThan(TOLERANCE_M);
});

describe('a declared shift replaces the named one', () => {
  const sourceWkt = formatWkt2('Reseau National Belge 1972', ELLIPSOIDS.international, 4313);
  const targetWkt = formatWkt2('World Geodetic System 1984', ELLIPSOIDS.wgs84, 4326);
  const boundWkt =
    `BOUNDCRS[SOURCECRS[${sourceWkt}],TARGETCRS[${targetWkt}],` +
    'ABRIDGEDTRANSFORMATION["Test",METHOD["Geocentric translations (geog2D domain)"],' +
    'PARAMETER["X-axis translation",-126],PARAMETER["Y-axis translation",80],' +
    'PARAMETER["Z-axis translation",-101]]]';

  test.each([
    ['WKT 1', formatWkt1('D_Belge_1972', ELLIPSOIDS.international, ',TOWGS84[-126,80,-101]')],
    ['WKT 2', boundWkt],
  ])('in %s', (_, wkt) => {
    expect(measureShiftErrorM(wkt, [50.51, 4], [50.5094491, 4.0012489])).toBeLessThan(0.05);
  });
});

test('Israel’s geocentric datum does not get the shift of Israel 1993', () => {
  const wkt = formatWkt1('Israeli_Geodetic_Datum_2005', ELLIPSOIDS.wgs84);
  expect(measureShiftErrorM(wkt, [32, 35], [32, 35])).toBeLessThan(TOLERANCE_M);
});

test('Tokyo 1892, which is 250 m from Tokyo, is refused', () => {
  const wkt = formatWkt1('Tokyo_1892', ELLIPSOIDS.bessel);
  expect(() => locateGridPoint(wkt, { x: 127, y: 38 })).toThrow(/datum/);
});

test.each([4258, 4269, 4283, 4326, 7844])('EPSG:%i counts as WGS 84', (code) => {
  expect(measureShiftErrorM(getEpsgDefinition(code), [10, 20], [10, 20])).toBeLessThan(TOLERANCE_M);
});

describe('grid coordinates', () => {
  // The datum has no shift, so that only the projection is compared.
  function formatProjectedWkt({ method, parameters, ellipsoid = ELLIPSOIDS.wgs84, unitM = 1 }) {
    const datumWkt = formatWkt1('Test', ellipsoid, ',TOWGS84[0,0,0]');
    const parameterWkt = Object.entries(parameters)
      .map(([name, value]) => `PARAMETER["${name}",${value}]`)
      .join();
    return `PROJCS["Test",${datumWkt},PROJECTION["${method}"],${parameterWkt},UNIT["Test",${unitM}]]`;
  }

  const KROVAK = {
    method: 'Krovak',
    parameters: {
      Scale_Factor: 0.9999,
      Longitude_Of_Center: 24.83333333,
      Latitude_Of_Center: 49.5,
    },
    ellipsoid: ELLIPSOIDS.bessel,
  };

  test.each([
    [
      'Esri’s Mercator with a standard parallel',
      { method: 'Mercator', parameters: { Central_Meridian: 100, Standard_Parallel_1: -41 } },
      { x: 6100000, y: -3900000 },
      { lat: -42.1854684, lon: 172.5023662 },
    ],
    [
      'Esri’s north polar stereographic',
      {
        method: 'Stereographic_North_Pole',
        parameters: { Central_Meridian: -45, Standard_Parallel_1: 70 },
      },
      { x: 1155000, y: -1155000 },
      { lat: 75.0042026, lon: 0 },
    ],
    [
      'a south-oriented transverse Mercator',
      {
        method: 'Transverse_Mercator_South_Orientated',
        parameters: { central_meridian: 19, scale_factor: 1 },
      },
      { x: 50000, y: 3750000 },
      { lat: -33.8756516, lon: 18.4595746 },
    ],
    [
      'Krovak’s westing and southing',
      KROVAK,
      { x: 544000, y: 1144000 },
      { lat: 49.3956238, lon: 17.3265046 },
    ],
    [
      'Krovak’s easting and northing',
      KROVAK,
      { x: -544000, y: -1144000 },
      { lat: 49.3956238, lon: 17.3265046 },
    ],
    [
      'a state plane in survey feet',
      {
        method: 'Lambert_Conformal_Conic',
        parameters: {
          False_Easting: 6561666.667,
          False_Northing: 1640416.667,
          Central_Meridian: -120.5,
          Standard_Parallel_1: 38.43333333,
          Standard_Parallel_2: 37.06666667,
          Latitude_Of_Origin: 36.5,
        },
        unitM: 1200 / 3937,
      },
      { x: 6000000, y: 2100000 },
      { lat: 37.7461992, lon: -122.4427256 },
    ],
  ])('of %s are located', (_, system, gridPoint, expectedCoordinate) => {
    const coordinate = locateGridPoint(formatProjectedWkt(system), gridPoint);
    expect(computeDistance(coordinate, expectedCoordinate)).toBeLessThan(TOLERANCE_M);
  });
});
