import type { Cancel } from '../support/cancel';
import type { Clock } from './clock';

const CHECKS_IN_A_GAP = 4;

export interface SuspensionWatch {
  /** Call it before obeying what has just arrived, which may be read ahead of any timer. */
  check(): void;
  end: Cancel;
}

/** Notices that this process has not run for `gapMs`: it was stopped, or the computer slept. */
export function watchForSuspension(
  clock: Clock,
  gapMs: number,
  onResumed: () => void,
): SuspensionWatch {
  // Only the wall clock goes on while a computer sleeps.
  let ranAtMs = clock.wallMs();
  let cancelTimer: Cancel;

  function check(): void {
    const lastMs = ranAtMs;
    ranAtMs = clock.wallMs();
    if (ranAtMs - lastMs > gapMs) onResumed();
  }

  function tick(): void {
    cancelTimer = clock.at(clock.nowMs() + gapMs / CHECKS_IN_A_GAP, tick);
    check();
  }

  tick();
  return { check, end: () => cancelTimer() };
}
