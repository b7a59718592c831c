import { setTimeout as sleep } from 'node:timers/promises';

/** Leaves the page time to draw and to hear a tap, however fast the input comes. */
export const GAP_MS = 4;

/**
 * Returns a function that starts the flow. `sendBatch` sends what has gathered and gives the page's
 * answer, or null when nothing has. The first batch leaves at once, and one is in flight at a time,
 * so a backlog stays here, where it can be bounded.
 */
export function createPump(
  sendBatch: () => Promise<unknown> | null,
  gapMs = (): number => GAP_MS,
): () => void {
  let isRunning = false;

  async function run(): Promise<void> {
    isRunning = true;
    for (let answer = sendBatch(); answer; answer = sendBatch()) {
      await Promise.allSettled([answer, sleep(gapMs())]);
    }
    isRunning = false;
  }

  return () => {
    if (!isRunning) void run();
  };
}
