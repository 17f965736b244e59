import { planCorrection } from '../../alignment/services/correction.js';
import { fitTransform } from '../../geodesy/transform.js';
import {
  createSheet,
  displacePoint,
  NEAR_CORNERS,
} from '../geodesy/support/alignmentSimulation.js';

const sheet = createSheet();
const newPoint = { ...sheet.locatePoint([0.1, 0.2]), accuracyM: 4 };
const savedPoints = NEAR_CORNERS.map((position) =>
  displacePoint(sheet.locatePoint(position), 100, 0),
);
const overlay = { ...sheet.size, ...fitTransform(savedPoints, sheet.size) };

test('a position that the other points contradict is an outlier, at its distance', () => {
  expect(planCorrection({ overlay, savedPoints, newPoint, isTranslated: false })).toMatchObject({
    isOutlier: true,
    offsetM: expect.closeTo(100, 0),
  });
});

test('moving the whole overlay makes every point agree with the position', () => {
  const { analysis } = planCorrection({ overlay, savedPoints, newPoint, isTranslated: true });
  expect(Math.max(...analysis.errorsM)).toBeLessThan(0.1);
});
