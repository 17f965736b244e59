import fc from 'fast-check';
import { measureOutline } from '../../geodesy/area.js';
import { computeDestination } from '../../geodesy/greatCircle.js';
import {
  assertProperty,
  createCoordinateArbitrary,
  createNumberArbitrary,
} from './support/coordinateArbitraries.js';

function createPoints(pairsText) {
  return pairsText.split(';').map((pair) => {
    const [lat, lon] = pair.trim().split(' ').map(Number);
    return { lat, lon };
  });
}

const FIELD = '47.6 -122.3; 47.6 -122.298; 47.601 -122.298; 47.601 -122.3';

// From GeographicLib: areas by Planimeter -E, perimeters by Planimeter -e 6371008.8 0
describe.each([
  ['a field', FIELD, 16721.8, 522.304],
  [
    'a concave southern plot',
    '-33.85 151.2; -33.85 151.22; -33.86 151.21; -33.87 151.22; -33.87 151.2',
    3079226.4,
    8808.065,
  ],
  [
    'a plot across the antimeridian',
    '-16.8 179.99; -16.8 -179.99; -16.81 -179.99; -16.81 179.99',
    2359320.5,
    6481.758,
  ],
  ['a square around the pole', '89 0; 89 90; 89 180; 89 -90', 24952305678, 628998.394],
  ['Colorado', '37 -109.05; 41 -109.05; 41 -102.05; 37 -102.05', 269154549884, 2098333.449],
])('%s', (_, pairsText, areaM2, perimeterM) => {
  const points = createPoints(pairsText);

  test('area', () => expect(measureOutline(points).areaM2 / areaM2).toBeCloseTo(1, 5));

  test('perimeter', () => expect(measureOutline(points).perimeterM).toBeCloseTo(perimeterM, 2));
});

test('repeated points change nothing', () => {
  const points = createPoints(FIELD);
  expect(measureOutline([points[0], ...points, points[0]])).toEqual({
    areaM2: expect.closeTo(16721.8, 0),
    perimeterM: expect.closeTo(522.304, 2),
  });
});

test('points along a straight side are not a crossing', () => {
  const points = createPoints('0 0; 0 0.001; 0 0.002; 0 0.003; 0 0.004; 0.001 0.002');
  expect(measureOutline(points).areaM2).toBeGreaterThan(0);
});

test.each([
  ['a bow tie', '0 0; 0.01 0.01; 0 0.01; 0.01 0'],
  ['a bow tie across the antimeridian', '0 179.99; 0.01 -179.99; 0 -179.99; 0.01 179.99'],
  ['a figure of eight through a vertex', '0 0; 0.01 0.01; 0.02 0.02; 0.02 0; 0.01 0.01; 0 0.02'],
])('%s is self-crossing and has no area', (_, pairsText) => {
  expect(measureOutline(createPoints(pairsText))).toEqual({
    perimeterM: expect.any(Number),
    isSelfCrossing: true,
  });
});

test('a star-shaped outline has the sum of its triangles as its area, anywhere', () => {
  const radiiArbitrary = fc.array(createNumberArbitrary(10, 5000), { minLength: 3, maxLength: 12 });
  assertProperty(createCoordinateArbitrary(), radiiArbitrary, (center, radiiM) => {
    const vertexCount = radiiM.length;
    const points = radiiM.map((radiusM, index) =>
      computeDestination(center, radiusM, (360 * index) / vertexCount),
    );
    const productSum = radiiM.reduce(
      (sum, radiusM, index) => sum + radiusM * radiiM.at(index - 1),
      0,
    );
    const planarAreaM2 = (productSum * Math.sin((2 * Math.PI) / vertexCount)) / 2;
    // The outline is laid out on the sphere, which is within 0.9% of the ellipsoid in area.
    expect(Math.abs(measureOutline(points).areaM2 / planarAreaM2 - 1)).toBeLessThan(0.01);
  });
});
