import { setTimeout as sleep } from 'node:timers/promises';

/** Runs `check` until it stops throwing, and fails with its last error. */
export async function waitFor<Value>(check: () => Value | Promise<Value>, timeoutMs = 15_000) {
  const deadlineMs = performance.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadlineMs) throw error;
      await sleep(10);
    }
  }
}
