import { DRIVER_IMPLEMENTATIONS } from './driverImplementations.js';

describe.each(DRIVER_IMPLEMENTATIONS)('%s locationProvider', (_name, createDrivers) => {
  let locationProvider;
  let controls;

  beforeEach(() => {
    const implementation = createDrivers();
    ({ controls } = implementation);
    ({ locationProvider } = implementation.drivers);
    controls.setPosition(null);
    controls.setHeading(null);
  });

  /** Resolves to the values that the watch `functionName` reports while `changeState` runs. */
  async function collectValues(functionName, changeState) {
    const values = [];
    const stopWatch = await locationProvider[functionName](
      (value) => values.push(value),
      jest.fn(),
    );
    changeState(stopWatch);
    stopWatch();
    return values;
  }

  test.each([
    ['precise', {}],
    ['approximate', { isApproximate: true }],
    ['switched off', { isServiceEnabled: false }],
    ['permanently denied', { permission: 'denied', canAskAgain: false }],
    ['not yet requested', { permission: 'undetermined' }],
  ])('access that is %s is reported as such', async (_description, change) => {
    controls.setLocationAccess(change);
    expect(await locationProvider.getAccess()).toEqual({
      permission: 'granted',
      canAskAgain: true,
      isApproximate: false,
      isServiceEnabled: true,
      ...change,
    });
  });

  test.each(['granted', 'denied'])('a request resolves to the answer %s', async (promptAnswer) => {
    controls.setLocationAccess({ permission: 'undetermined', promptAnswer });
    expect((await locationProvider.requestAccess()).permission).toBe(promptAnswer);
  });

  test('watching the position without permission rejects', async () => {
    controls.setLocationAccess({ permission: 'denied' });
    await expect(locationProvider.watchPosition(jest.fn(), jest.fn())).rejects.toThrow();
  });

  test('a fix carries the position, accuracy, course and speed', async () => {
    const position = { lat: -33.9, lon: 151.2, accuracyM: 4, courseDeg: 270, speedMps: 1.4 };
    const fixes = await collectValues('watchPosition', () => controls.setPosition(position));
    expect(fixes).toEqual([{ ...position, timestamp: expect.any(Number) }]);
  });

  test('a phone that stands still keeps reporting, without a course', async () => {
    const fixes = await collectValues('watchPosition', () => {
      controls.setPosition({ lat: 1, lon: 2, accuracyM: 9 });
      controls.setPosition({ lat: 1, lon: 2, accuracyM: 4 });
    });
    expect(fixes.map((fix) => fix.courseDeg)).toEqual([null, null]);
  });

  test('a stopped watch reports nothing', async () => {
    const fixes = await collectValues('watchPosition', (stopWatch) => {
      stopWatch();
      controls.setPosition({ lat: 1, lon: 2, accuracyM: 4 });
    });
    expect(fixes).toEqual([]);
  });

  test.each([103, null])('a heading reading has the true heading %p', async (trueHeadingDeg) => {
    const readings = await collectValues('watchHeading', () =>
      controls.setHeading({ headingDeg: 90, trueHeadingDeg, accuracy: 2 }),
    );
    expect(readings).toEqual([{ trueHeadingDeg, magneticHeadingDeg: 90, accuracy: 2 }]);
  });
});
