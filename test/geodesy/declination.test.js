import { computeDeclination } from '../../geodesy/declination.js';

const SEATTLE = { lat: 47.62, lon: -122.35 };

// NOAA's test values for WMM2025, at height 0.
test.each([
  ['2025-01-01', 80, 0, 1.28],
  ['2025-01-01', 0, 120, -0.16],
  ['2025-01-01', -80, -120, 68.78],
  ['2027-07-02', 80, 0, 2.59],
  ['2027-07-02', 0, 120, -0.24],
  ['2027-07-02', -80, -120, 68.49],
])('on %s at %d, %d it is %d°', (dateText, lat, lon, expectedDeg) => {
  expect(computeDeclination({ lat, lon }, new Date(dateText))).toBeCloseTo(expectedDeg, 1);
});

test('it is continuous across the antimeridian', () => {
  const date = new Date('2027-01-01');
  expect(computeDeclination({ lat: -17, lon: 179.99 }, date)).toBeCloseTo(
    computeDeclination({ lat: -17, lon: -179.99 }, date),
    1,
  );
});

test.each([
  ['2045-06-01', '2029-12-31'],
  ['1970-01-01', '2025-01-01'],
])('on %s, outside the model, it keeps the value of %s', (dateText, modelDateText) => {
  expect(computeDeclination(SEATTLE, new Date(dateText))).toBe(
    computeDeclination(SEATTLE, new Date(modelDateText)),
  );
});

test.each([90, -90])('it is finite at latitude %d', (lat) => {
  expect(Number.isFinite(computeDeclination({ lat, lon: 0 }, new Date('2027-01-01')))).toBe(true);
});
