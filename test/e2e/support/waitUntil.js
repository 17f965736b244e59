import { setTimeout as delay } from 'node:timers/promises';

export const TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 100;

/** Repeats `runAssertion` until it stops throwing, and resolves to its result. */
export async function waitUntil(runAssertion, timeoutMs = TIMEOUT_MS) {
  const deadlineMs = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await runAssertion();
    } catch (error) {
      if (Date.now() > deadlineMs) throw error;
      await delay(POLL_INTERVAL_MS);
    }
  }
}
