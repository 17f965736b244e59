import { computeDistance } from '../../../geodesy/greatCircle.js';
import { analyzeAlignment, projectImagePoint } from '../../../geodesy/transform.js';
import {
  addNoise,
  computeQuantile,
  createRandom,
  createSheet,
  NEAR_CORNERS,
  ONE_QUARTER,
} from '../support/alignmentSimulation.js';

const TRIAL_COUNT = 100;

/** Aligns sheets by the first `pointCount` positions. Returns each analysis and its true errors. */
function simulateTrials({ positions = NEAR_CORNERS, pointCount = 4, tiltDeg, sigmaM, accuracyM }) {
  const random = createRandom(5);
  return Array.from({ length: TRIAL_COUNT }, () => {
    const sheet = createSheet({ tiltDeg, tiltAxisRad: 2 * Math.PI * random.nextUniform() });
    const points = positions.map((position) => ({
      ...addNoise(sheet.locatePoint(position), { sigmaPx: 2, sigmaM }, random),
      accuracyM,
    }));
    const analysis = analyzeAlignment(points.slice(0, pointCount), sheet.size);
    const sheetErrorsM = sheet.checkPoints.map((point) =>
      computeDistance(projectImagePoint(analysis.transform, point), point),
    );
    return { analysis, sheetErrorsM };
  });
}

function simulateMedianError(options) {
  const errorsM = simulateTrials(options).flatMap(({ sheetErrorsM }) => sheetErrorsM);
  return computeQuantile(errorsM, 0.5);
}

/** Returns the quantile, over the trials, of the largest error on the sheet. */
function simulateMaxError(options, fraction) {
  const errorsM = simulateTrials(options).map(({ sheetErrorsM }) => Math.max(...sheetErrorsM));
  return computeQuantile(errorsM, fraction);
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

describe('four points within one quarter of the sheet', () => {
  const positions = ONE_QUARTER;

  test('15 m of unstated noise on a flat scan is not taken for tilt', () => {
    expect(simulateMaxError({ positions, tiltDeg: 0, sigmaM: 15 }, 0.5)).toBeLessThan(50);
  });

  test.each([10, 20, 30])('%i° of tilt is corrected to 50 m nine times in ten', (tiltDeg) => {
    expect(simulateMaxError({ positions, tiltDeg, sigmaM: 2 }, 0.9)).toBeLessThan(50);
  });

  test.each([10, 20])('no point is named as mismatched at %i° of tilt', (tiltDeg) => {
    const trials = simulateTrials({ positions, tiltDeg, sigmaM: 2 });
    expect(trials.filter(({ analysis }) => analysis.problem === 'mismatch')).toEqual([]);
  });

  test.each([
    { tiltDeg: 0, sigmaM: 15 },
    { tiltDeg: 10, sigmaM: 2 },
  ])('every result is flagged, at $tiltDeg° of tilt and $sigmaM m of noise', (options) => {
    const analyses = simulateTrials({ positions, ...options }).map(({ analysis }) => analysis);
    expect(analyses.filter(({ problem, isExtrapolated }) => !problem && !isExtrapolated)).toEqual(
      [],
    );
  });
});
