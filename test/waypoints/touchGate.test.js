import { createTouchGate } from '../../waypoints/services/touchGate.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function isIdleAfter(durationMs, handlerNames) {
  const gate = createTouchGate();
  for (const name of handlerNames) gate.handlers[name]();
  const onIdle = jest.fn();
  gate.waitUntilIdle().then(onIdle);
  await jest.advanceTimersByTimeAsync(durationMs);
  return onIdle.mock.calls.length > 0;
}

test('an untouched list is idle at once', async () => {
  expect(await isIdleAfter(0, [])).toBe(true);
});

test('a list is not idle during a touch', async () => {
  expect(await isIdleAfter(60_000, ['onTouchStart'])).toBe(false);
});

test('a list is not idle during a drag that cancelled the touch', async () => {
  const handlerNames = ['onTouchStart', 'onTouchCancel', 'onScrollBeginDrag'];
  expect(await isIdleAfter(60_000, handlerNames)).toBe(false);
});

test('a list is not idle 500 ms after a touch', async () => {
  expect(await isIdleAfter(500, ['onTouchStart', 'onTouchEnd'])).toBe(false);
});

test('a list is idle 3 s after a drag', async () => {
  const handlerNames = ['onTouchStart', 'onScrollBeginDrag', 'onScrollEndDrag'];
  expect(await isIdleAfter(3000, handlerNames)).toBe(true);
});
