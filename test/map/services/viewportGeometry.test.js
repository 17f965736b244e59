import { isCoordinateInView } from '../../../map/services/viewportGeometry.js';

// East is up, and the antimeridian runs through the middle of the view.
const EAST_UP_CAMERA = {
  center: { lat: 0, lon: 180 },
  viewportCorners: [
    { lat: 1, lon: -179 },
    { lat: -1, lon: -179 },
    { lat: -1, lon: 179 },
    { lat: 1, lon: 179 },
  ],
};

test.each([
  ['near the top', { lat: 0, lon: -179.1 }, true],
  ['just above the panel', { lat: 0, lon: 179.6 }, true],
  ['behind the panel', { lat: 0, lon: 179.4 }, false],
  ['beyond the top', { lat: 0, lon: -178 }, false],
  ['beyond the left edge', { lat: 1.5, lon: 180 }, false],
  ['beyond the right edge', { lat: -1.5, lon: 180 }, false],
])('a point %s of a turned view', (_, coordinate, expected) => {
  expect(isCoordinateInView(EAST_UP_CAMERA, coordinate, 0.25)).toBe(expected);
});
