import { createMapFocus } from '../../waypoints/services/mapFocus.js';

test('finds the outermost waypoints across the antimeridian', () => {
  const west = { lat: -17, lon: 178 };
  const east = { lat: -17.5, lon: -179 };
  const north = { lat: -16, lon: 179.9 };
  const south = { lat: -19, lon: -179.9 };
  const { points } = createMapFocus([{ lat: -18, lon: 179 }, west, east, north, south]);
  expect(points).toEqual([south, north, west, east]);
});
