import {
  COORDINATE_FORMATS,
  formatCoordinateFields,
  formatCoordinates,
  parseCoordinates,
} from '../../geodesy/coordinateText.js';
import { computeDistance } from '../../geodesy/greatCircle.js';
import { assertProperty, createCoordinateArbitrary } from './support/coordinateArbitraries.js';

const SYDNEY = { lat: -33.8568, lon: 151.2153 };

test.each([
  ['decimal', '-33.85680, 151.21530'],
  ['degreesMinutes', 'S 33° 51.408 E 151° 12.918'],
  ['degreesMinutesSeconds', `33°51'24.5"S 151°12'55.1"E`],
])('writes %s', (format, expected) => {
  expect(formatCoordinates(SYDNEY, format)).toBe(expected);
});

// From GeographicLib's GeoConvert.
describe.each([
  ['Sydney', -33.8568, 151.2153, '56H 334901 6252289', '56H LH 34900 52288'],
  ['Washington', 38.8977, -77.0365, '18S 323394 4307396', '18S UJ 23394 07395'],
  ['Bergen', 60.39, 5.32, '32V 297230 6700510', '32V KN 97230 00510'],
  ['Svalbard', 78.22, 15.65, '33X 514814 8683004', '33X WG 14813 83004'],
  ['the Atlantic, where S would be ambiguous', 36, -70, '19N 409871 3984411', '19S DV 09870 84410'],
])('%s', (_, lat, lon, utmText, mgrsText) => {
  test('UTM', () => expect(formatCoordinates({ lat, lon }, 'utm')).toBe(utmText));

  test('MGRS', () => expect(formatCoordinates({ lat, lon }, 'mgrs')).toBe(mgrsText));
});

test('longitude 180 is in UTM zone 1', () => {
  expect(formatCoordinates({ lat: 10, lon: 180 }, 'utm')).toBe('1P 171071 1106909');
});

test.each([
  ['degreesMinutes', 'N 48° 00.000 W 9° 00.000'],
  ['degreesMinutesSeconds', `48°00'00.0"N 9°00'00.0"W`],
])('%s carries a rounded 60 into the degrees', (format, expected) => {
  expect(formatCoordinates({ lat: 47.9999999, lon: -8.9999999 }, format)).toBe(expected);
});

test.each([
  ['decimal', '0.00000, 0.00000'],
  ['degreesMinutes', 'N 0° 00.000 E 0° 00.000'],
])('%s drops the sign of a value that rounds to zero', (format, expected) => {
  expect(formatCoordinates({ lat: -1e-9, lon: -1e-9 }, format)).toBe(expected);
});

test.each(['utm', 'mgrs'])('%s falls back to decimal degrees near a pole', (format) => {
  expect(formatCoordinateFields({ lat: -85, lon: 10 }, format)).toEqual({
    gridText: '-85.00000, 10.00000',
  });
});

test('an angular format has one text for each field', () => {
  expect(formatCoordinateFields(SYDNEY, 'degreesMinutes')).toEqual({
    latText: 'S 33° 51.408',
    lonText: 'E 151° 12.918',
  });
});

describe.each(COORDINATE_FORMATS)('%s text reads back within its rounding', (format) => {
  function expectRoundTrip(coordinate) {
    const result = parseCoordinates(formatCoordinates(coordinate, format));
    expect(computeDistance(result, coordinate)).toBeLessThan(2.2);
  }

  test('anywhere', () => assertProperty(createCoordinateArbitrary(), expectRoundTrip));

  test('at the edges of zones and bands', () => {
    const lats = [-90, -80, -72, -64, -1e-9, 0, 32, 39.9999999, 56, 64, 72, 83.9999999, 84, 90];
    const lons = [-180, -69, -1e-9, 0, 3, 8.9999999, 12, 21, 42, 180];
    lats.forEach((lat) => lons.forEach((lon) => expectRoundTrip({ lat, lon })));
  });
});
