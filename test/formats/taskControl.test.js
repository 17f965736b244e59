import { CancellationError, createCheckpoint } from '../../formats/taskControl.js';

afterEach(() => jest.useRealTimers());

test('a checkpoint rejects after its signal aborts', async () => {
  const controller = new AbortController();
  const awaitCheckpoint = createCheckpoint(controller.signal);
  controller.abort();
  await expect(awaitCheckpoint()).rejects.toBeInstanceOf(CancellationError);
});

test('a checkpoint yields to the event loop once its time slice is spent', async () => {
  jest.useFakeTimers();
  const awaitCheckpoint = createCheckpoint();
  jest.advanceTimersByTime(50);
  const checkpoint = awaitCheckpoint();
  expect(jest.getTimerCount()).toBe(1);
  jest.runAllTimers();
  await checkpoint;
});
