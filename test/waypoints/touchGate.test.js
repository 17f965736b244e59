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

test.each([
  ['an untouched list', [], 0, true],
  ['a resting finger', ['onTouchStart'], 60_000, false],
  [
    'a drag that cancelled the touch',
    ['onTouchStart', 'onTouchCancel', 'onScrollBeginDrag'],
    60_000,
    false,
  ],
  ['a finger that has just lifted', ['onTouchStart', 'onTouchEnd'], 500, false],
  [
    'a drag that ended a while ago',
    ['onTouchStart', 'onScrollBeginDrag', 'onScrollEndDrag'],
    3000,
    true,
  ],
])('%s', async (_, handlerNames, durationMs, expected) => {
  expect(await isIdleAfter(durationMs, handlerNames)).toBe(expected);
});
