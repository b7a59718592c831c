import { atom, type Atom } from 'jotai/vanilla';
import type { Cancel } from '../../support/cancel';
import type { Clock } from '../../ports/clock';
import type { Atoms } from '../atoms';
import type { ChannelMask } from './channelMask';
import type { Motion } from './createMotion';

/** Later than this, a run carries on from now: catching up would rush the machine. */
export const MAX_LATE_MS = 200;
const RECHECK_MS = 5;

/** Does one cue's work and returns the time until the next, or null after the last. */
export type Cue = (deadlineMs: number) => number | null;

/** Runs loops and sequences on absolute deadlines, so that lateness never adds up. */
export interface Cues {
  /** Runs the first cue inside the call. */
  run(mask: ChannelMask, cue: Cue): Cancel;
  runningAtom: Atom<boolean>;
}

export function createCues(clock: Clock, atoms: Atoms, motion: Motion): Cues {
  const runs = new Set<object>();
  const runningAtom = atom(false);
  const onChange = (): void => atoms.set(runningAtom, runs.size > 0);

  function run(mask: ChannelMask, cue: Cue): Cancel {
    const token = {};
    let cancelTimer: Cancel | undefined;

    function end(): void {
      cancelTimer?.();
      if (runs.delete(token)) onChange();
    }

    const keptOrNow = (dueMs: number): number =>
      clock.nowMs() - dueMs > MAX_LATE_MS ? clock.nowMs() : dueMs;

    function play(deadlineMs: number): void {
      const delayMs = cue(deadlineMs);
      if (delayMs === null) end();
      else if (runs.has(token)) scheduleNext(deadlineMs, delayMs);
    }

    /** A cue that the queue holds up still gets its time: one written right behind would skip it. */
    function scheduleNext(lastDueMs: number, delayMs: number): void {
      if (motion.isHoldingCues(mask)) {
        cancelTimer = clock.at(clock.nowMs() + RECHECK_MS, () => scheduleNext(lastDueMs, delayMs));
        return;
      }
      const deadlineMs = keptOrNow(lastDueMs) + delayMs;
      cancelTimer = clock.at(deadlineMs, () => play(keptOrNow(deadlineMs)));
    }

    runs.add(token);
    play(clock.nowMs());
    onChange();
    return end;
  }

  return { run, runningAtom };
}
