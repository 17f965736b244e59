import { describeAlignment, formatPointError } from '../../alignment/services/alignmentText.js';
import { analyzeAlignment } from '../../geodesy/transform.js';
import {
  createSheet,
  displacePoint,
  NEAR_CORNERS,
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
