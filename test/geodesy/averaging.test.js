import { averageFixes } from '../../geodesy/averaging.js';
import { computeDistance } from '../../geodesy/greatCircle.js';
import { createRandom } from './support/alignmentSimulation.js';

const METRES_PER_DEGREE = 111195.08;
const ORIGIN = { lat: 0, lon: 0 };

/** Each sample is `{ northM?, eastM?, accuracyM? }` from the origin, one second after the last. */
function createFixes(samples) {
  return samples.map(({ northM = 0, eastM = 0, accuracyM = 5 }, index) => ({
    lat: northM / METRES_PER_DEGREE,
    lon: eastM / METRES_PER_DEGREE,
    accuracyM,
    timestamp: index * 1000,
  }));
}

/** A receiver whose error drifts with a one-minute time constant; 68% of fixes are within 5 m. */
function simulateFixes(random, fixCount) {
  const sigmaM = 5 / 1.51;
  const correlation = Math.exp(-1 / 60);
  const generateError = () => sigmaM * random.nextNormal();
  const advanceError = (errorM) =>
    correlation * errorM + Math.sqrt(1 - correlation ** 2) * generateError();
  const samples = [{ northM: generateError(), eastM: generateError() }];
  while (samples.length < fixCount) {
    const { northM, eastM } = samples.at(-1);
    samples.push({ northM: advanceError(northM), eastM: advanceError(eastM) });
  }
  return createFixes(samples);
}

test('one fix is returned with its own accuracy', () => {
  const fix = { lat: -33.8568, lon: 151.2153, accuracyM: 7, timestamp: 0 };
  expect(averageFixes([fix])).toEqual({ lat: -33.8568, lon: 151.2153, accuracyM: 7, spreadM: 0 });
});

test('a fix twice as accurate has four times the weight', () => {
  const average = averageFixes(createFixes([{ accuracyM: 5 }, { northM: 10, accuracyM: 10 }]));
  expect(average.lat * METRES_PER_DEGREE).toBeCloseTo(2, 6);
});

test('fixes on both sides of the antimeridian average to a point between them', () => {
  const fixes = [179.99999, -179.99997].map((lon) => ({ lat: 0, lon, accuracyM: 5, timestamp: 0 }));
  expect(averageFixes(fixes).lon).toBeCloseTo(-179.99999, 8);
});

test('ten identical fixes are hardly more accurate than one', () => {
  expect(averageFixes(createFixes(Array(10).fill({}))).accuracyM).toBeGreaterThan(4.9);
});

test('ten minutes improve the accuracy by less than a third', () => {
  const { accuracyM } = averageFixes(createFixes(Array(600).fill({})));
  expect(accuracyM).toBeGreaterThan(5 * (2 / 3));
  expect(accuracyM).toBeLessThan(4.5);
});

test('scattered fixes are no more accurate than their spread', () => {
  const average = averageFixes(createFixes([{ eastM: -20 }, { eastM: 20 }]));
  expect(average).toMatchObject({
    spreadM: expect.closeTo(20, 3),
    accuracyM: expect.closeTo(20, 3),
  });
});

test('a fix that claims no error still gives a finite result', () => {
  const average = averageFixes(createFixes([{ accuracyM: 0 }, { northM: 3 }]));
  expect(Object.values(average).every(Number.isFinite)).toBe(true);
});

test.each([30, 120, 300])(
  'the accuracy of %d correlated fixes covers the true position as often as that of one fix',
  (fixCount) => {
    const random = createRandom(fixCount);
    const averages = Array.from({ length: 300 }, () =>
      averageFixes(simulateFixes(random, fixCount)),
    );
    const coveringAverages = averages.filter(
      (average) => computeDistance(average, ORIGIN) <= average.accuracyM,
    );
    expect(coveringAverages.length / averages.length).toBeGreaterThanOrEqual(0.65);
  },
);
