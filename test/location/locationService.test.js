import { startLocationService } from './support/startLocationService.js';

const SPOT = { lat: 47.6205, lon: -122.3493 };
const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('status', () => {
  test.each([
    ['undetermined', { permission: 'undetermined' }, SPOT],
    ['denied', { permission: 'denied', isServiceEnabled: false }, SPOT],
    ['serviceOff', { isServiceEnabled: false }, SPOT],
    ['searching', {}, null],
    ['approximate', { isApproximate: true }, { ...SPOT, ageMs: 600_000 }],
    ['stale', {}, { ...SPOT, ageMs: 60_000 }],
    ['ready', {}, SPOT],
  ])('is %s for access %j and position %j', async (expected, access, position) => {
    const { getStatus } = await startLocationService({
      setUp(controls) {
        controls.setLocationAccess(access);
        controls.setPosition(position);
      },
    });
    expect(getStatus()).toBe(expected);
  });

  test('turns stale when the fixes stop, and the last position is kept', async () => {
    const { service, controls, getStatus } = await startLocationService();
    controls.setPosition(SPOT);
    controls.setPosition(null);
    await advanceTime(22_000);
    expect(getStatus()).toBe('stale');
    expect(service.getPosition()).toMatchObject(SPOT);
  });

  test('is stale as soon as tracking resumes after a long pause', async () => {
    const { service, controls, stopTracking, getStatus } = await startLocationService();
    stopTracking();
    controls.setPosition(null);
    await advanceTime(60_000);
    service.startTracking();
    expect(getStatus()).toBe('stale');
  });

  test('a fix without an accuracy is ignored', async () => {
    const { getStatus } = await startLocationService({
      setUp: (controls) => controls.setPosition({ ...SPOT, accuracyM: null }),
    });
    expect(getStatus()).toBe('searching');
  });
});

describe('access', () => {
  test('granting the prompt starts the position watch', async () => {
    const { service, getStatus } = await startLocationService({
      setUp: (controls) => controls.setLocationAccess({ permission: 'undetermined' }),
    });
    await service.requestAccess();
    await advanceTime();
    expect(getStatus()).toBe('ready');
  });

  test('a permission revoked while running drops the position and stops the sensors', async () => {
    const { service, controls, listWatches } = await startLocationService({ hasHeading: true });
    controls.setLocationAccess({ permission: 'denied' });
    await advanceTime(2000);
    expect(service.store.getState()).toMatchObject({ status: 'denied', position: null });
    expect(listWatches()).toEqual([]);
  });

  test('a change made in the background is seen on returning', async () => {
    const { controls, getStatus } = await startLocationService();
    controls.setForeground(false);
    controls.setLocationAccess({ isServiceEnabled: false });
    controls.setForeground(true);
    await advanceTime();
    expect(getStatus()).toBe('serviceOff');
  });

  test('an approximate fix is dropped when the permission becomes precise', async () => {
    const { service, controls } = await startLocationService({
      setUp: (controls) => controls.setLocationAccess({ isApproximate: true }),
    });
    controls.setPosition(null);
    controls.setLocationAccess({ isApproximate: false });
    expect(await service.refreshAccess()).toBe('searching');
  });
});

describe('sensors', () => {
  test('the heading watch stops with the last request for it', async () => {
    const { service, stopTracking, listWatches } = await startLocationService({ hasHeading: true });
    service.startTracking();
    stopTracking();
    await advanceTime();
    expect(listWatches()).toEqual(['position']);
  });

  test('no watch or timer outlives the last request', async () => {
    const { stopTracking, listWatches } = await startLocationService({ hasHeading: true });
    stopTracking();
    await advanceTime();
    expect(listWatches()).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('they pause in the background', async () => {
    const { controls, listWatches } = await startLocationService({ hasHeading: true });
    controls.setForeground(false);
    await advanceTime();
    expect(listWatches()).toEqual([]);
    controls.setForeground(true);
    await advanceTime();
    expect(listWatches()).toEqual(['heading', 'position']);
  });

  test('a change of screen does not restart them', async () => {
    let watchSpy;
    const { service, stopTracking } = await startLocationService({
      setUp: (_, provider) => (watchSpy = jest.spyOn(provider, 'watchPosition')),
    });
    stopTracking();
    service.startTracking();
    await advanceTime();
    expect(watchSpy).toHaveBeenCalledTimes(1);
  });

  test('a watch that finishes starting after its request ended is stopped', async () => {
    const stopWatch = jest.fn();
    const { stopTracking } = await startLocationService({
      setUp(_, provider) {
        provider.watchPosition = () =>
          new Promise((resolve) => setTimeout(resolve, 500, stopWatch));
      },
    });
    stopTracking();
    await advanceTime(500);
    expect(stopWatch).toHaveBeenCalledTimes(1);
  });

  test('a position watch that fails is reported and restarted', async () => {
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { getStatus } = await startLocationService({
      setUp: (_, provider) =>
        jest.spyOn(provider, 'watchPosition').mockRejectedValueOnce(new Error('Unavailable')),
    });
    await advanceTime(2000);
    expect(warnSpy).toHaveBeenCalledTimes(1);
    expect(getStatus()).toBe('ready');
  });
});

describe('heading', () => {
  const startWithHeading = (heading) =>
    startLocationService({ hasHeading: true, setUp: (controls) => controls.setHeading(heading) });

  test('it is smoothed through north and settles without further readings', async () => {
    const { service, controls } = await startWithHeading({ headingDeg: 350 });
    const headingsDeg = [];
    service.headingStore.subscribe(({ headingDeg }) => headingsDeg.push(headingDeg));
    controls.setHeading({ headingDeg: 10 });
    await advanceTime(1000);
    expect(new Set(headingsDeg).size).toBeGreaterThan(5);
    expect(headingsDeg.filter((headingDeg) => headingDeg > 10 && headingDeg < 350)).toEqual([]);
    expect(headingsDeg.at(-1)).toBe(10);
  });

  test('a magnetic reading gets the local declination, 15° east in Seattle', async () => {
    const { controls, getHeadingState } = await startWithHeading(null);
    controls.setPosition(SPOT);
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
    controls.setPosition({ ...SPOT, courseDeg: 80, speedMps: 1.4 });
    await advanceTime(5000);
    expect(getHeadingState()).toMatchObject({ source, headingDeg });
  });

  test('the GPS course expires after stopping', async () => {
    const { controls, getHeadingState } = await startWithHeading(null);
    controls.setPosition({ ...SPOT, courseDeg: 80, speedMps: 1.4 });
    controls.setPosition({ ...SPOT, courseDeg: 200, speedMps: 0.1 });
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
});
