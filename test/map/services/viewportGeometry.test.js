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
  ['near the top', true, { lat: 0, lon: -179.1 }],
  ['just above the panel', true, { lat: 0, lon: 179.6 }],
  ['behind the panel', false, { lat: 0, lon: 179.4 }],
  ['beyond the top', false, { lat: 0, lon: -178 }],
  ['beyond the left edge', false, { lat: 1.5, lon: 180 }],
  ['beyond the right edge', false, { lat: -1.5, lon: 180 }],
])('a point %s of a rotated view is in view: %s', (_, expected, coordinate) => {
  expect(isCoordinateInView(EAST_UP_CAMERA, coordinate, 0.25)).toBe(expected);
});
