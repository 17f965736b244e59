import { computeDistance } from '../../geodesy/greatCircle.js';
import { projectToMercator, unprojectFromMercator } from '../../geodesy/mercator.js';
import { assertProperty, createCoordinateArbitrary } from './support/coordinateArbitraries.js';

const HALF_WORLD_M = 20037508.34;

test('matches the Pseudo-Mercator example of IOGP Guidance Note 7-2', () => {
  const point = projectToMercator({ lat: 24 + 22 / 60 + 54.433 / 3600, lon: -(100 + 20 / 60) });
  expect(point).toEqual({ x: expect.closeTo(-11169055.58, 1), y: expect.closeTo(2800000, 1) });
});

test('a pole projects to the edge of the square world', () => {
  expect(projectToMercator({ lat: -90, lon: 0 }).y).toBeCloseTo(-HALF_WORLD_M, 1);
});

test('an unwrapped longitude projects beyond the edge', () => {
  expect(projectToMercator({ lat: 0, lon: 181 }).x).toBeCloseTo((HALF_WORLD_M * 181) / 180, 1);
});

test('a point beyond the edge unprojects to a wrapped longitude', () => {
  const point = projectToMercator({ lat: 0, lon: 181 });
  expect(unprojectFromMercator(point).lon).toBeCloseTo(-179, 9);
});

test('unprojecting inverts projecting', () => {
  assertProperty(createCoordinateArbitrary(85), (coordinate) => {
    const result = unprojectFromMercator(projectToMercator(coordinate));
    expect(computeDistance(coordinate, result)).toBeLessThan(1e-6);
  });
});
