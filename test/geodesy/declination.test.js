import { computeDeclination } from '../../geodesy/declination.js';

// The rows at height 0 of NOAA NCEI's WMM2025_TEST_VALUES.txt (public domain), for the decimal
// years 2025.0 and 2027.5. It gives longitude -120 as 240.
test.each([
  ['2025-01-01', 80, 0, 1.28],
  ['2025-01-01', 0, 120, -0.16],
  ['2025-01-01', -80, -120, 68.78],
  ['2027-07-02', 80, 0, 2.59],
  ['2027-07-02', 0, 120, -0.24],
  ['2027-07-02', -80, -120, 68.49],
])('on %s at %d, %d it is %d°', (dateText, lat, lon, expectedDeg) => {
  expect(computeDeclination({ lat, lon }, new Date(dateText))).toBeCloseTo(expectedDeg, 2);
});

test('it is continuous across the antimeridian', () => {
  const date = new Date('2027-01-01');
  expect(computeDeclination({ lat: -17, lon: 179.99 }, date)).toBeCloseTo(
    computeDeclination({ lat: -17, lon: -179.99 }, date),
    1,
  );
});

// The field's components are linear in time, so those rows give X = 6480.0 nT and Y = 443.1 nT for
// 2030.0 at this position.
test.each([
  ['1970-01-01', 'start', 1.28],
  ['2045-06-01', 'end', 3.91],
])('on %s, outside the model, it keeps the value at its %s', (dateText, _, expectedDeg) => {
  expect(computeDeclination({ lat: 80, lon: 0 }, new Date(dateText))).toBeCloseTo(expectedDeg, 2);
});

test.each([90, -90])('it is finite at latitude %d', (lat) => {
  expect(Number.isFinite(computeDeclination({ lat, lon: 0 }, new Date('2027-01-01')))).toBe(true);
});
