import { getPointLabel } from '../../alignment/services/controlPoints.js';
import {
  canGoBack,
  completeStep,
  createWizard,
  getCurrentStep,
  returnToPreviousStep,
  removePoint,
  startAddingPoint,
  startMovingPoint,
} from '../../alignment/services/wizard.js';

const A = { imgX: 10, imgY: 20, lat: 47.5, lon: 10.5 };
const B = { imgX: 900, imgY: 700, lat: 47.49, lon: 10.52 };
const C = { imgX: 800, imgY: 30, lat: 47.5, lon: 10.52 };
const NEW_PIXEL = { imgX: 50, imgY: 60 };

function moveFirstPoint(point, side, pick) {
  const wizard = startMovingPoint(createWizard([point, B]), { pointIndex: 0, side });
  return completeStep(wizard, pick).points[0];
}

test('four picks lead from an empty wizard to the preview', () => {
  const wizard = [A, A, B, B].reduce(completeStep, createWizard([]));
  expect(wizard.points).toEqual([A, B]);
  expect(getCurrentStep(wizard)).toBeUndefined();
});

test.each([
  [[NEW_PIXEL], { pointIndex: 0, side: 'map' }],
  [[A], { pointIndex: 1, side: 'image' }],
  [[A, B, NEW_PIXEL], { pointIndex: 2, side: 'map' }],
  [[{ lat: 1, lon: 2, imgX: null, imgY: null }, B], { pointIndex: 0, side: 'image' }],
])('the draft %j resumes at %j', (points, expectedStep) => {
  expect(getCurrentStep(createWizard(points))).toEqual(expectedStep);
});

test('going back from the preview reaches the first step with every pick intact', () => {
  const wizard = returnToPreviousStep(
    returnToPreviousStep(returnToPreviousStep(returnToPreviousStep(createWizard([A, B])))),
  );
  expect(wizard).toMatchObject({ points: [A, B], stepIndex: 0 });
  expect(canGoBack(wizard)).toBe(false);
});

test('going back out of a new point drops it', () => {
  const wizard = completeStep(startAddingPoint(createWizard([A, B])), NEW_PIXEL);
  expect(returnToPreviousStep(returnToPreviousStep(wizard)).points).toEqual([A, B]);
});

test('removing a point keeps the order of the others', () => {
  expect(removePoint(createWizard([A, B, C]), 1).points).toEqual([A, C]);
});

test('confirming a GPS point without moving it keeps its accuracy', () => {
  const pick = { lat: A.lat + 1e-9, lon: A.lon };
  expect(moveFirstPoint({ ...A, accuracyM: 6 }, 'map', pick)).toEqual({ ...A, accuracyM: 6 });
});

test('moving a GPS point on the map drops its accuracy', () => {
  const pick = { lat: 47.6, lon: A.lon };
  expect(moveFirstPoint({ ...A, accuracyM: 6 }, 'map', pick)).toEqual({ ...A, ...pick });
});

test('moving a GPS point on the image keeps its accuracy', () => {
  expect(moveFirstPoint({ ...A, accuracyM: 6 }, 'image', NEW_PIXEL).accuracyM).toBe(6);
});

test('a point from a georeferenced file is no longer exact once it is moved', () => {
  expect(moveFirstPoint({ ...A, accuracyM: 0 }, 'image', NEW_PIXEL)).toEqual({
    ...A,
    ...NEW_PIXEL,
  });
});

test('labels continue past Z', () => {
  expect([0, 25, 26, 63].map(getPointLabel)).toEqual(['A', 'Z', 'A2', 'L3']);
});
