import {
  computeAngleDifference,
  unwrapLongitude,
  wrapDegrees,
  wrapLongitude,
} from '../../geodesy/angles.js';

test.each([
  [360, 0],
  [-90, 270],
  [725, 5],
  [-0, 0],
  [-1e-20, 0],
  [0.1, 0.1],
])('wrapDegrees(%d) is %d', (angleDeg, expected) => {
  expect(wrapDegrees(angleDeg)).toBe(expected);
});

test.each([
  [190, -170],
  [-190, 170],
  [180, 180],
  [-180, -180],
  [8.1, 8.1],
  [730, 10],
])('wrapLongitude(%d) is %d', (lon, expected) => {
  expect(wrapLongitude(lon)).toBe(expected);
});

test.each([
  [-179, 179, 181],
  [179, -179, -181],
  [10, 20, 10],
])('unwrapLongitude(%d, %d) is %d', (lon, referenceLon, expected) => {
  expect(unwrapLongitude(lon, referenceLon)).toBe(expected);
});

test.each([
  [350, 10, 20],
  [10, 350, -20],
  [725, 0, -5],
])('the shortest rotation from %d to %d is %d', (fromDeg, toDeg, expected) => {
  expect(computeAngleDifference(fromDeg, toDeg)).toBe(expected);
});
