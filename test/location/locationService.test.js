import { silenceWarnings } from '../support/silenceWarnings.js';
import { startLocationService } from './support/startLocationService.js';

const COORDINATE = { lat: 47.6205, lon: -122.3493 };
const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('status', () => {
  test.each([
    ['undetermined', { permission: 'undetermined' }, COORDINATE],
    ['denied', { permission: 'denied', isServiceEnabled: false }, COORDINATE],
    ['serviceOff', { isServiceEnabled: false }, COORDINATE],
    ['searching', {}, null],
    ['approximate', { isApproximate: true }, { ...COORDINATE, ageMs: 600_000 }],
    ['stale', {}, { ...COORDINATE, ageMs: 60_000 }],
    ['ready', {}, COORDINATE],
  ])('is %s for access %j and position %j', async (expected, access, position) => {
    const { getStatus } = await startLocationService({
      setUp(controls) {
        controls.setLocationAccess(access);
        controls.setPosition(position);
      },
    });
    expect(getStatus()).toBe(expected);
  });

  describe('when the fixes stop', () => {
    async function stopFixes() {
      const context = await startLocationService();
      context.controls.setPosition(COORDINATE);
      context.controls.setPosition(null);
      await advanceTime(22_000);
      return context;
    }

    test('it turns stale', async () => {
      const { getStatus } = await stopFixes();
      expect(getStatus()).toBe('stale');
    });

    test('the last position is kept', async () => {
      const { service } = await stopFixes();
      expect(service.getPosition()).toMatchObject(COORDINATE);
    });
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
      setUp: (controls) => controls.setPosition({ ...COORDINATE, accuracyM: null }),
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

  describe('a permission revoked while running', () => {
    async function revokePermission() {
      const context = await startLocationService({ hasHeading: true });
      context.controls.setLocationAccess({ permission: 'denied' });
      await advanceTime(2000);
      return context;
    }

    test('drops the position', async () => {
      const { service } = await revokePermission();
      expect(service.store.getState()).toMatchObject({ status: 'denied', position: null });
    });

    test('stops the sensors', async () => {
      const { listWatches } = await revokePermission();
      expect(listWatches()).toEqual([]);
    });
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
  });

  test('they resume in the foreground', async () => {
    const { controls, listWatches } = await startLocationService({ hasHeading: true });
    controls.setForeground(false);
    await advanceTime();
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

  describe('a position watch that fails to start', () => {
    silenceWarnings();

    const startWithFailingWatch = () =>
      startLocationService({
        setUp: (_, provider) =>
          jest.spyOn(provider, 'watchPosition').mockRejectedValueOnce(new Error('Unavailable')),
      });

    test('is logged once', async () => {
      await startWithFailingWatch();
      await advanceTime(2000);
      expect(console.warn).toHaveBeenCalledTimes(1);
    });

    test('is restarted', async () => {
      const { getStatus } = await startWithFailingWatch();
      await advanceTime(2000);
      expect(getStatus()).toBe('ready');
    });
  });

  describe('a position watch that fails to stop', () => {
    silenceWarnings();

    async function stopFailingWatch() {
      const watchPosition = jest.fn().mockResolvedValue(() => {
        throw new Error('Unavailable');
      });
      const { service, stopTracking } = await startLocationService({
        setUp: (_, provider) => Object.assign(provider, { watchPosition }),
      });
      stopTracking();
      await advanceTime();
      return { service, watchPosition };
    }

    test('is logged', async () => {
      await stopFailingWatch();
      expect(console.warn).toHaveBeenCalledTimes(1);
    });

    test('does not block the next watch', async () => {
      const { service, watchPosition } = await stopFailingWatch();
      service.startTracking();
      await advanceTime();
      expect(watchPosition).toHaveBeenCalledTimes(2);
    });
  });
});
