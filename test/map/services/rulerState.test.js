import fc from 'fast-check';

import {
  addRulerPoint,
  EMPTY_RULER,
  measureRulerLegs,
  moveRulerPoint,
  setRulerClosed,
  undoRulerStep,
} from '../../../map/services/rulerState.js';

// One degree of a great circle on a sphere of radius 6,371,008.8 m.
const DEGREE_M = 111_195.08;
const OCTANT = [
  { lat: 0, lon: 0 },
  { lat: 0, lon: 90 },
  { lat: -90, lon: 0 },
];

const createRuler = (points) => points.reduce(addRulerPoint, EMPTY_RULER);

test('a leg takes the short way across the antimeridian', () => {
  const ruler = createRuler([
    { lat: 0, lon: 179.5 },
    { lat: 0, lon: -179.5 },
  ]);
  const [leg] = measureRulerLegs(ruler).legs;
  expect(leg.distanceM).toBeCloseTo(DEGREE_M, 1);
  expect(leg.azimuthDeg).toBeCloseTo(90);
});

test.each([
  ['northern', 45, 46, 0],
  ['southern', -45, -46, 180],
])('measures a degree of meridian in the %s hemisphere', (_, startLat, endLat, expectedDeg) => {
  const ruler = createRuler([startLat, endLat].map((lat) => ({ lat, lon: -70 })));
  const { legs, totalM } = measureRulerLegs(ruler);
  expect(totalM).toBeCloseTo(DEGREE_M, 1);
  expect(legs[0].azimuthDeg).toBeCloseTo(expectedDeg);
});

test('closing adds the leg back to the first point', () => {
  const { legs, totalM } = measureRulerLegs(setRulerClosed(createRuler(OCTANT), true));
  expect(legs.at(-1)).toMatchObject({ startNumber: 3, endNumber: 1 });
  expect(totalM / DEGREE_M).toBeCloseTo(270);
});

test('two points cannot be closed', () => {
  expect(setRulerClosed(createRuler(OCTANT.slice(0, 2)), true).isClosed).toBe(false);
});

test('a repeated point is added once', () => {
  expect(createRuler([OCTANT[0], OCTANT[0]]).points).toHaveLength(1);
});

test('Undo visits each earlier state in reverse order', () => {
  const pointArbitrary = fc.record({ lat: fc.integer({ min: -3, max: 3 }), lon: fc.nat(3) });
  const dragFirstPoint = (ruler, path) =>
    path.reduce(
      (current, step, index) =>
        moveRulerPoint(current, 0, step, { isFinal: index === path.length - 1 }),
      ruler,
    );
  const editArbitrary = fc.oneof(
    pointArbitrary.map((value) => (ruler) => addRulerPoint(ruler, value)),
    fc.boolean().map((isClosed) => (ruler) => setRulerClosed(ruler, isClosed)),
    fc
      .array(pointArbitrary, { minLength: 1, maxLength: 4 })
      .map((path) => (ruler) => dragFirstPoint(ruler, path)),
  );
  fc.assert(
    fc.property(fc.array(editArbitrary), (edits) => {
      const states = [createRuler([OCTANT[0]])];
      for (const applyEdit of edits) {
        const next = applyEdit(states.at(-1));
        if (next !== states.at(-1)) states.push(next);
      }
      states.slice(1).forEach((state, index) => expect(undoRulerStep(state)).toBe(states[index]));
    }),
    { seed: 6 },
  );
});
