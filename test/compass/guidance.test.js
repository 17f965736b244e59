import { computeGuidance } from '../../compass/services/guidance.js';

const METRES_PER_DEGREE = 111195.08;

test.each([
  [9.9, 4, 'ready', true],
  [10.1, 4, 'ready', false],
  [24, 25, 'ready', true],
  [26, 25, 'ready', false],
  [1, 4, 'stale', false],
  [1, 2000, 'approximate', false],
])(
  'at %d m with an accuracy of %d m and status %s, hasArrived is %s',
  (distanceM, accuracyM, status, expected) => {
    const position = { lat: distanceM / METRES_PER_DEGREE, lon: 0, accuracyM };
    expect(computeGuidance(position, status, { lat: 0, lon: 0 }).hasArrived).toBe(expected);
  },
);
