import type { Cancel } from '../support/cancel';

/** The engine's only source of time. It keeps running with the screen off or the tab hidden. */
export interface Clock {
  /** Monotonic, with an arbitrary origin. */
  nowMs(): number;
  /** Since 1970. It can jump, so nothing is scheduled by it. */
  wallMs(): number;
  /** Runs `task` once: never before the deadline, never inside this call, ties in call order. */
  at(deadlineMs: number, task: () => void): Cancel;
}
