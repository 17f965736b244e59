import { startLocationService } from './support/startLocationService.js';

const COORDINATE = { lat: 47.6205, lon: -122.3493 };
const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

const startWithHeading = (heading) =>
  startLocationService({ hasHeading: true, setUp: (controls) => controls.setHeading(heading) });

/** Returns every heading that the store holds during a turn from 350° to 10°. */
async function recordTurnAcrossNorth() {
  const { service, controls } = await startWithHeading({ headingDeg: 350 });
  const headingsDeg = [];
  service.headingStore.subscribe(({ headingDeg }) => headingsDeg.push(headingDeg));
  controls.setHeading({ headingDeg: 10 });
  await advanceTime(1000);
  return headingsDeg;
}

test('a turn is smoothed over several updates', async () => {
  expect(new Set(await recordTurnAcrossNorth()).size).toBeGreaterThan(5);
});

test('a turn across north takes the shorter arc', async () => {
  const headingsDeg = await recordTurnAcrossNorth();
  expect(headingsDeg.filter((headingDeg) => headingDeg > 10 && headingDeg < 350)).toEqual([]);
});

test('the heading converges without further readings', async () => {
  expect((await recordTurnAcrossNorth()).at(-1)).toBe(10);
});

test('a magnetic reading gets the local declination, 15° east in Seattle', async () => {
  const { controls, getHeadingState } = await startWithHeading(null);
  controls.setPosition(COORDINATE);
  controls.setHeading({ headingDeg: 100, trueHeadingDeg: null });
  expect(Math.abs(getHeadingState().headingDeg - 115)).toBeLessThan(1);
});

test('calibration is needed after three seconds of low accuracy', async () => {
  const { controls, getHeadingState } = await startWithHeading({ headingDeg: 0, accuracy: 1 });
  await advanceTime(2900);
  controls.setHeading({ headingDeg: 5, accuracy: 0 });
  expect(getHeadingState().needsCalibration).toBe(false);
  await advanceTime(100);
  expect(getHeadingState().needsCalibration).toBe(true);
});

test('a brief drop in accuracy needs no calibration', async () => {
  const { controls, getHeadingState } = await startWithHeading({ headingDeg: 0, accuracy: 0 });
  await advanceTime(2000);
  controls.setHeading({ headingDeg: 0, accuracy: 2 });
  await advanceTime(5000);
  expect(getHeadingState().needsCalibration).toBe(false);
});

test.each([
  ['a missing sensor', null, 'course', 80],
  ['an unreliable sensor', { headingDeg: 10, accuracy: 0 }, 'course', 80],
  ['a working sensor', { headingDeg: 10 }, 'sensor', 10],
])('while walking with %s (%j) the source is the %s', async (_, heading, source, headingDeg) => {
  const { controls, getHeadingState } = await startWithHeading(heading);
  controls.setPosition({ ...COORDINATE, courseDeg: 80, speedMps: 1.4 });
  await advanceTime(5000);
  expect(getHeadingState()).toMatchObject({ source, headingDeg });
});

test('the GPS course expires after stopping', async () => {
  const { controls, getHeadingState } = await startWithHeading(null);
  controls.setPosition({ ...COORDINATE, courseDeg: 80, speedMps: 1.4 });
  controls.setPosition({ ...COORDINATE, courseDeg: 200, speedMps: 0.1 });
  await advanceTime(4000);
  expect(getHeadingState()).toMatchObject({ headingDeg: null, isSensorMissing: true });
});

test('a heading watch that fails means a missing sensor', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { getHeadingState } = await startLocationService({
    hasHeading: true,
    setUp: (_, provider) =>
      jest.spyOn(provider, 'watchHeading').mockRejectedValue(new Error('Unavailable')),
  });
  expect(getHeadingState().isSensorMissing).toBe(true);
});
