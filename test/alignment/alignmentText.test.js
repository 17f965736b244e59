import {
  describeAlignment,
  describeStep,
  formatPointError,
} from '../../alignment/services/alignmentText.js';
import { analyzeAlignment } from '../../geodesy/transform.js';
import {
  createSheet,
  displacePoint,
  NEAR_CORNERS,
  ONE_QUARTER,
} from '../geodesy/support/alignmentSimulation.js';

const sheet = createSheet();
const cornerPoints = NEAR_CORNERS.map(sheet.locatePoint);
const formatLength = (lengthM) => `${Math.round(lengthM)} m`;

function describePoints(points, sourceKind = 'image') {
  const overlay = { ...sheet.size, sourceKind };
  return describeAlignment(analyzeAlignment(points, overlay), { points, overlay, formatLength });
}

test('two well-spread points are ready to save, with no claim about accuracy', () => {
  expect(describePoints(cornerPoints.slice(0, 2))).toMatchObject({
    title: 'Ready to save',
    message: expect.not.stringMatching(/\d/),
  });
});

test('two points that are close for the size of the image get a hint', () => {
  const points = [sheet.locatePoint([0, 0]), sheet.locatePoint([0.1, 0])];
  expect(describePoints(points).title).toBe('Spread the points out');
});

test.each([
  [3, 'Photos fit best with four points'],
  [4, 'The points agree'],
])('a camera overlay with %i points reads "%s"', (pointCount, title) => {
  expect(describePoints(cornerPoints.slice(0, pointCount), 'camera').title).toBe(title);
});

test.each([
  ['image', /photo fits best with four points/],
  ['pdf', /Add a point to see how accurate/],
])('two points on an overlay of kind %s get the advice %s', (sourceKind, expectedAdvice) => {
  expect(describePoints(cornerPoints.slice(0, 2), sourceKind).message).toMatch(expectedAdvice);
});

test.each([
  ['camera', 'Pick a landmark near a third corner'],
  ['image', 'Pick a landmark near a third corner'],
  ['pdf', 'Pick a spot far from the others'],
])(
  'the third point on an overlay of kind %s gets the advice "%s"',
  (sourceKind, expectedAdvice) => {
    expect(describeStep({ pointIndex: 2, side: 'image' }, { sourceKind }).advice).toBe(
      expectedAdvice,
    );
  },
);

test('four points within one quarter of the image get the hint to add a distant one', () => {
  expect(describePoints(ONE_QUARTER.map(sheet.locatePoint))).toMatchObject({
    tone: 'warning',
    message: expect.stringContaining('Add one far from the others'),
  });
});

test('a distant fifth point removes that hint', () => {
  const points = [...ONE_QUARTER, [0.4, 0.4]].map(sheet.locatePoint);
  expect(describePoints(points).title).toBe('The points agree');
});

test('a mismatched point is named with its distance', () => {
  expect(
    describePoints([...cornerPoints, displacePoint(sheet.locatePoint([0, 0]), 41, 0)]),
  ).toEqual({
    tone: 'warning',
    title: 'Check point E',
    message: 'It is 41 m from where the other points put it',
  });
});

test('an error is never shown as 0 m', () => {
  expect(formatPointError(0.2, formatLength)).toBe('under 1 m');
});
