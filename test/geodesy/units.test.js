import {
  formatAccuracy,
  formatArea,
  formatBearing,
  formatDeclination,
  formatLength,
  getDefaultUnits,
  parseBearing,
  parseLength,
} from '../../geodesy/units.js';

test.each([
  [0, 'metric', '0 m'],
  [999.4, 'metric', '999 m'],
  [999.6, 'metric', '1.00 km'],
  [12_345_670, 'metric', '12,345.67 km'],
  [30.48, 'imperial', '100 ft'],
  [321.6, 'imperial', '1055 ft'],
  [321.8, 'imperial', '0.20 mi'],
  [1609.344, 'imperial', '1.00 mi'],
])('%d m in %s units is %s', (lengthM, units, expected) => {
  expect(formatLength(lengthM, units)).toBe(expected);
});

test.each([
  [9999.4, 'metric', '9999 m²'],
  [9999.6, 'metric', '1.00 ha'],
  [999_940, 'metric', '99.99 ha'],
  [999_960, 'metric', '1.00 km²'],
  [1000, 'imperial', '10,764 ft²'],
  [4046.85, 'imperial', '1.00 acres'],
  [161_874.26, 'imperial', '40.00 acres'],
  [2_589_988, 'imperial', '1.00 mi²'],
])('%d m² in %s units is %s', (areaM2, units, expected) => {
  expect(formatArea(areaM2, units)).toBe(expected);
});

test.each([
  [4.2, 'metric', '±4 m'],
  [0.2, 'metric', '±1 m'],
  [4, 'imperial', '±13 ft'],
])('an accuracy of %d m in %s units is %s', (accuracyM, units, expected) => {
  expect(formatAccuracy(accuracyM, units)).toBe(expected);
});

test.each([
  [359.6, '0° N'],
  [22.4, '22° N'],
  [22.5, '23° NE'],
  [180, '180° S'],
  [-45, '315° NW'],
  [338, '338° N'],
])('a bearing of %d is %s', (azimuthDeg, expected) => {
  expect(formatBearing(azimuthDeg)).toBe(expected);
});

test.each([
  [15.04, '15.0° E'],
  [-3.26, '3.3° W'],
  [-0.04, '0.0°'],
])('a declination of %d is %s', (declinationDeg, expected) => {
  expect(formatDeclination(declinationDeg)).toBe(expected);
});

test.each([
  ['US', 'imperial'],
  ['AT', 'metric'],
  [null, 'metric'],
])('region %s defaults to %s units', (regionCode, expected) => {
  expect(getDefaultUnits(regionCode)).toBe(expected);
});

describe('parseLength', () => {
  test.each([
    ['120', 'metric', 120],
    ['100', 'imperial', 30.48],
    [' 1,5 KM ', 'imperial', 1500],
    ['0,250 km', 'metric', 250],
    ['1 500 m', 'metric', 1500],
    ['1,320.5 ft', 'metric', 402.4884],
    ['660′', 'metric', 201.168],
    ['10 chains', 'metric', 201.168],
    ['100yd', 'metric', 91.44],
    ['.5 mi', 'metric', 804.672],
  ])('reads "%s" in %s units', (text, units, expectedM) => {
    expect(parseLength(text, units)).toEqual({ lengthM: expect.closeTo(expectedM, 6) });
  });

  test.each([
    ['', /Enter a distance/],
    ['1.2.3', /Enter a distance/],
    ['12 5', /Enter a distance/],
    ['1,500', /1500 or 1\.500/],
    ['−5', /more than 0/],
    ['0', /more than 0/],
    ['3 leagues', /“leagues”/],
    ['30000 km', /halfway/],
  ])('refuses "%s"', (text, expected) => {
    expect(parseLength(text, 'metric').error).toMatch(expected);
  });
});

describe('parseBearing', () => {
  test.each([
    ['135', 135],
    ['135,5°', 135.5],
    ['360', 0],
    ['135°30′', 135.5],
    ["N 45°30' E", 45.5],
    ['S45°30’E', 134.5],
    ['s 45 30 36 w', 225.51],
    ['N 45-30-00 W', 314.5],
    ['North 10 degrees West', 350],
    ['N. 0° W.', 0],
    ['N45E', 45],
  ])('reads "%s"', (text, expectedDeg) => {
    expect(parseBearing(text)).toEqual({ azimuthDeg: expect.closeTo(expectedDeg, 9) });
  });

  test.each([
    ['', /Enter a bearing/],
    ['N 45', /Enter a bearing/],
    ['361', /0° to 360°/],
    ['-10', /0° to 360°/],
    ['N 91 E', /0° to 90°/],
    ["N 45°60' E", /Minutes/],
  ])('refuses "%s"', (text, expected) => {
    expect(parseBearing(text).error).toMatch(expected);
  });
});
