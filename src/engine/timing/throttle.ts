import type { Cancel } from '../../support/cancel';
import type { Clock } from '../../ports/clock';

export interface Throttle {
  request(): void;
  /** Forgets a request that is still waiting. */
  cancel(): void;
}

/** Runs `task` at once, then at most once an interval, and always after the last request. */
export function createThrottle(clock: Clock, intervalMs: number, task: () => void): Throttle {
  let allowedAtMs = -Infinity;
  let cancelTimer: Cancel | null = null;

  function run(): void {
    cancelTimer = null;
    allowedAtMs = clock.nowMs() + intervalMs;
    task();
  }

  return {
    request() {
      if (cancelTimer) return;
      if (clock.nowMs() >= allowedAtMs) run();
      else cancelTimer = clock.at(allowedAtMs, run);
    },
    cancel() {
      cancelTimer?.();
      cancelTimer = null;
    },
  };
}

/** Runs `task` once, `delayMs` after the first of any number of requests. It keeps slow work off a hot path. */
export function createDeferred(clock: Clock, delayMs: number, task: () => void): Throttle {
  let cancelTimer: Cancel | null = null;

  return {
    request() {
      cancelTimer ??= clock.at(clock.nowMs() + delayMs, () => {
        cancelTimer = null;
        task();
      });
    },
    cancel() {
      cancelTimer?.();
      cancelTimer = null;
    },
  };
}
