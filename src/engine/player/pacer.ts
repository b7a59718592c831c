import type { Clock } from '../../ports/clock';
import type { Cancel } from '../../support/cancel';
import { clamp } from '../../support/range';

/** Later than this, a run carries on from now: catching up would rush the machine. */
const MAX_LATE_MS = 200;
const RECHECK_MS = 5;

/**
 * Plays frames on absolute deadlines, so that lateness never adds up. `playFrame` returns how long
 * its frame lasts, or null to stop.
 */
export function createPacer(
  clock: Clock,
  playFrame: () => number | null,
  isHeldUp = (): boolean => false,
) {
  let frame = { dueMs: -Infinity, lastsMs: 0 };
  let cancelTimer: Cancel | undefined;
  let isRunning = false;

  const keptOrNow = (dueMs: number): number =>
    clock.nowMs() - dueMs > MAX_LATE_MS ? clock.nowMs() : dueMs;

  function play(dueMs: number): void {
    const lastsMs = playFrame();
    if (lastsMs === null || !isRunning) return;
    frame = { dueMs, lastsMs };
    awaitNext();
  }

  function playAt(dueMs: number): void {
    cancelTimer = clock.at(dueMs, () => play(keptOrNow(dueMs)));
  }

  /** A frame that is held up still gets its time: one written right behind would skip it. */
  function awaitNext(): void {
    if (isHeldUp()) cancelTimer = clock.at(clock.nowMs() + RECHECK_MS, awaitNext);
    else playAt(keptOrNow(frame.dueMs) + frame.lastsMs);
  }

  return {
    /** Plays the next frame inside the call, unless the last has yet to last its time. */
    start(dueMs = clock.nowMs()): void {
      cancelTimer?.();
      isRunning = true;
      const nextMs = frame.dueMs + frame.lastsMs;
      if (nextMs > clock.nowMs()) playAt(nextMs);
      else play(keptOrNow(dueMs));
    },
    stop(): void {
      cancelTimer?.();
      isRunning = false;
    },
    frameEndMs: (): number => frame.dueMs + frame.lastsMs,
    /** How much of the last frame is over, from 0 to 1. */
    frameShare: (): number =>
      clamp((clock.nowMs() - frame.dueMs) / (frame.lastsMs || 1), { min: 0, max: 1 }),
  };
}
