import type { Target } from '../../model/poses/pose';
import type { Cancel } from '../../support/cancel';
import { clamp } from '../../support/range';
import type { Refusal } from '../../support/result';
import type { Context } from '../context';
import type { Input } from '../motion/inputs';

/** Servos take a pulse this often. */
const TICK_MS = 20;
/** A hand does not wait for the next tick, but lines come no closer than this. */
const LEAST_GAP_MS = 3;
/** After a longer stall, motion carries on from where it was: catching up would be a jump. */
const MAX_LATE_MS = 60;
const RECHECK_MS = 5;

interface Performer {
  input: Input;
  /** Moves on by that long, and gives the targets that changed. Null once all is at rest. */
  advance(elapsedMs: number): Target[] | null;
  onRefused(refusal: Refusal): void;
}

/** Sends a pose 50 times a second or, on a slower wire, a fresh one as the last has crossed. */
export function createBeat({ clock, joints, motion }: Context, performer: Performer) {
  const { input } = performer;
  let next: { atMs: number; cancel: Cancel } | null = null;
  let last = { atMs: -Infinity, wireMs: 0 };
  /** Null at rest. Encoding each pose twice, only to learn its length, would cost too much. */
  let pace: { targetCount: number; wireMs: number } | null = null;
  let profile = joints.wiring().profile;
  let isUrgent = false;

  function tickBy(atMs: number): void {
    if (next && next.atMs <= atMs) return;
    next?.cancel();
    next = { atMs, cancel: clock.at(atMs, () => tick(atMs)) };
  }

  function wireMsOf(targets: Target[]): number {
    if (!pace) profile = joints.wiring().profile;
    pace ??= { targetCount: 0, wireMs: 0 };
    if (targets.length > pace.targetCount) {
      const wireMs = motion.wireTimeMs({ targets, timeMs: profile.timeRangeMs.min });
      pace = { targetCount: targets.length, wireMs };
    }
    return (pace.wireMs * targets.length) / (pace.targetCount || 1);
  }

  function tick(dueMs: number): void {
    const nowMs = clock.nowMs();
    next = null;
    // On a board that finishes each move first, a newer pose replaces the one that waits.
    const isHeldUp = profile.moves !== 'queued' && motion.crossesAtMs(input) === Infinity;
    if (isHeldUp && !isUrgent) return tickBy(nowMs + RECHECK_MS);
    isUrgent = false;

    const longestMs = pace ? Math.max(TICK_MS, last.wireMs) + MAX_LATE_MS : TICK_MS;
    const targets = performer.advance(Math.min(nowMs - last.atMs, longestMs) || 1);
    if (!targets) return void (pace = null);
    last = { atMs: nowMs, wireMs: wireMsOf(targets) };
    const lastsMs = Math.max(TICK_MS, Math.ceil(last.wireMs));
    // Timers that ring a little late do not slow the beat.
    tickBy((nowMs - dueMs < TICK_MS / 2 ? dueMs : nowMs) + lastsMs);
    if (targets.length === 0) return;
    const timeMs = clamp(Math.max(lastsMs, profile.shortestGlideMs ?? 0), profile.timeRangeMs);
    const sent = motion.move({ targets, timeMs }, { input });
    if (!sent.ok) performer.onRefused(sent);
  }

  return {
    /** Something has changed. */
    wake: (): void =>
      tickBy(Math.max(clock.nowMs(), last.atMs + Math.max(LEAST_GAP_MS, last.wireMs))),
    /** For a wheel's neutral, which waits for nothing. */
    hurry(): void {
      isUrgent = true;
      tickBy(clock.nowMs());
    },
  };
}
