import { computeDistance } from '../../../geodesy/greatCircle.js';
import { fitTransform, projectImagePoint } from '../../../geodesy/transform.js';
import {
  addNoise,
  computeMedian,
  createRandom,
  createSheet,
  NEAR_CORNERS,
} from '../support/alignmentSimulation.js';

const TRIAL_COUNT = 100;

/** Returns the median ground error over the sheet, with the first `pointCount` corner points. */
function simulateMedianError({ tiltDeg, sigmaM, accuracyM, pointCount }) {
  const random = createRandom(5);
  const errorsM = Array.from({ length: TRIAL_COUNT }).flatMap(() => {
    const sheet = createSheet({ tiltDeg, tiltAxisRad: 2 * Math.PI * random.nextUniform() });
    const points = NEAR_CORNERS.map((position) => ({
      ...addNoise(sheet.locatePoint(position), { sigmaPx: 2, sigmaM }, random),
      accuracyM,
    }));
    const { transform } = fitTransform(points.slice(0, pointCount), sheet.size);
    return sheet.checkPoints.map((point) =>
      computeDistance(projectImagePoint(transform, point), point),
    );
  });
  return computeMedian(errorsM);
}

describe('an A4 sheet at 1:10,000, photographed from 35 cm and picked to 2 px and 2 m', () => {
  test.each([5, 10, 20])(
    'four points give a median error of at most 4 m at %i° of tilt',
    (tiltDeg) => {
      expect(simulateMedianError({ tiltDeg, sigmaM: 2, pointCount: 4 })).toBeLessThanOrEqual(4);
    },
  );

  test('two points cannot fit 10° of tilt', () => {
    expect(simulateMedianError({ tiltDeg: 10, sigmaM: 2, pointCount: 2 })).toBeGreaterThan(50);
  });
});

describe('a flat scan with GPS-grade noise', () => {
  test.each([
    { sigmaM: 5, accuracyM: 5 },
    { sigmaM: 10, accuracyM: 10 },
    { sigmaM: 5, accuracyM: undefined },
    { sigmaM: 10, accuracyM: undefined },
  ])('four points do no worse than two: noise $sigmaM m, stated accuracy $accuracyM', (noise) => {
    expect(simulateMedianError({ ...noise, pointCount: 4 })).toBeLessThanOrEqual(
      simulateMedianError({ ...noise, pointCount: 2 }),
    );
  });
});
