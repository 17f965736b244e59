import { readProjectionForm } from '../../waypoints/services/projectionForm.js';

// One degree of arc on a sphere of radius 6,371,008.8 m.
const DEGREE_TEXT = '111195.08';

function readForm(distanceText, bearingText, context) {
  return readProjectionForm(
    { name: 'Corner', distanceText, bearingText },
    {
      origin: { lat: 0, lon: 0 },
      units: 'metric',
      convertToTrueBearing: (azimuthDeg) => azimuthDeg,
      ...context,
    },
  );
}

test.each([
  ['north', { lat: 47, lon: 10 }, '0', { lat: 48, lon: 10 }],
  ['south by a survey bearing', { lat: -33, lon: 151 }, 'S 0° E', { lat: -34, lon: 151 }],
  ['east across the antimeridian', { lat: 0, lon: 179.5 }, "N 90°00' E", { lat: 0, lon: -179.5 }],
])('projects one degree %s', (_, origin, bearingText, expected) => {
  expect(readForm(DEGREE_TEXT, bearingText, { origin }).projection.coordinate).toEqual({
    lat: expect.closeTo(expected.lat, 6),
    lon: expect.closeTo(expected.lon, 6),
  });
});

test('adds the declination to a magnetic bearing', () => {
  const convertToTrueBearing = (azimuthDeg) => azimuthDeg + 15;
  const { coordinate } = readForm(DEGREE_TEXT, '75', { convertToTrueBearing }).projection;
  expect(coordinate).toEqual({ lat: expect.closeTo(0, 6), lon: expect.closeTo(1, 6) });
});

test('has no result without an origin', () => {
  expect(readForm('10', '90', { origin: null })).toMatchObject({
    projection: null,
    errors: { origin: expect.stringContaining('no precise position') },
  });
});
