import fc from 'fast-check';
import geographicLib from 'geographiclib-geodesic';
import {
  computeBearing,
  computeDestination,
  computeDistance,
  computePathLength,
} from '../../geodesy/greatCircle.js';
import { findNearest } from '../../geodesy/nearest.js';
import {
  assertProperty,
  createCoordinateArbitrary,
  createNumberArbitrary,
} from './support/coordinateArbitraries.js';

const sphere = new geographicLib.Geodesic.Geodesic(6371008.8, 0);
const computeReferenceDistance = (from, to) =>
  sphere.Inverse(from.lat, from.lon, to.lat, to.lon).s12;

// From GeographicLib: GeodSolve -i -e 6371008.8 0
describe.each([
  ['London to New York', [51.5007, -0.1246, 40.6892, -74.0445], 5574848.157, 288.33686],
  ['Sydney to Wellington', [-33.8568, 151.2153, -41.2865, 174.7762], 2225911.41, 118.665653],
  ['across the antimeridian', [-16.8, 179.9, -16.7, -179.9], 24023.723, 62.457341],
  ['past the pole', [89.9, 0, 89.9, 120], 19259.55, 30.000038],
  ['one step', [47.6205, -122.3493, 47.62051, -122.34931], 1.341, 326.018534],
])('%s', (_, [fromLat, fromLon, lat, lon], distanceM, azimuthDeg) => {
  const from = { lat: fromLat, lon: fromLon };

  test('distance', () => expect(computeDistance(from, { lat, lon })).toBeCloseTo(distanceM, 2));

  test('bearing', () => expect(computeBearing(from, { lat, lon })).toBeCloseTo(azimuthDeg, 4));
});

test('the distance equals the geodesic on the same sphere, antipodes included', () => {
  assertProperty(createCoordinateArbitrary(), createCoordinateArbitrary(), (from, to) => {
    expect(computeDistance(from, to)).toBeCloseTo(computeReferenceDistance(from, to), 0);
  });
});

test('the destination equals the direct geodesic solution on the same sphere', () => {
  assertProperty(
    createCoordinateArbitrary(89.999),
    createNumberArbitrary(0, 20_000_000),
    createNumberArbitrary(0, 360),
    (from, distanceM, azimuthDeg) => {
      const { lat2, lon2 } = sphere.Direct(from.lat, from.lon, azimuthDeg, distanceM);
      const destination = computeDestination(from, distanceM, azimuthDeg);
      expect(computeReferenceDistance(destination, { lat: lat2, lon: lon2 })).toBeLessThan(0.001);
    },
  );
});

test('a destination across the antimeridian has a wrapped longitude', () => {
  expect(computeDestination({ lat: -16.8, lon: 179.9 }, 24023.723, 62.457341).lon).toBeCloseTo(
    -179.9,
    6,
  );
});

test('a path is as long as its legs', () => {
  const points = [
    { lat: 0, lon: 0 },
    { lat: 0, lon: 1 },
    { lat: 1, lon: 1 },
  ];
  expect(computePathLength(points)).toBeCloseTo(2 * 111195.08, 1);
});

test('findNearest returns the point at the least distance', () => {
  const pointsArbitrary = fc.array(createCoordinateArbitrary(), { minLength: 1 });
  assertProperty(createCoordinateArbitrary(), pointsArbitrary, (from, points) => {
    const leastM = Math.min(...points.map((point) => computeReferenceDistance(from, point)));
    expect(computeReferenceDistance(from, findNearest(from, points))).toBeCloseTo(leastM, 0);
  });
});

test('findNearest returns null for no points', () => {
  expect(findNearest({ lat: 0, lon: 0 }, [])).toBeNull();
});
