import type { Move } from '../../model/commands/command';
import type { Target } from '../../model/poses/pose';
import { cappedTimeMs, partWay, type Locate } from '../../model/joints/travel';
import type { Wiring } from '../../model/joints/wiring';
import { clamp } from '../../support/range';
import type { Positions } from './positions';
import { without, type Candidate, type Entry } from './queue';

/** Lengthens moves to their speed caps, and writes one that outlasts the board's longest T in parts. */
export type LongMoves = ReturnType<typeof createLongMoves>;

export function createLongMoves(wiring: () => Wiring, positions: Positions) {
  /** Its entries' times are already within the caps. */
  const input = {};
  let rests: Entry[] = [];

  /** As the last part ends. A board that finishes each move first gets nothing in between. */
  function dueMs({ targets, wireMs, boardMs }: Entry): number {
    const endsMs = targets.map(({ channel }) => positions.travels.get(channel)?.endMs ?? -Infinity);
    return boardMs > 0 ? -Infinity : Math.max(...endsMs) - wireMs;
  }

  function drop(joints?: readonly Target[]): void {
    if (rests.length > 0) rests = joints ? without(rests, joints) : [];
  }

  return {
    drop,
    /** When the next part is due. Infinity when none is left. */
    dueMs: (): number => Math.min(...rests.map(dueMs)),
    hasPartsLeft: (): boolean => rests.length > 0,
    targets: (): Target[] => rests.flatMap(({ targets }) => targets),

    /** The part to write now: the entry itself, if it needs no change. The rest is kept for later. */
    fit(entry: Entry, startMs: number): Move {
      const { targets, pauseMs } = entry;
      const { timeRangeMs } = wiring().profile;
      const isRest = entry.input === input;
      const locate: Locate = (channel) => positions.at(channel, isRest ? Infinity : startMs);
      if (!isRest) drop(targets);
      const timeMs = Math.max(
        entry.timeMs ?? 0,
        isRest ? 0 : cappedTimeMs(wiring(), targets, locate),
      );
      if (timeMs <= timeRangeMs.max || !targets.some(({ channel }) => locate(channel))) {
        const fittedMs = timeMs === 0 && entry.timeMs === null ? null : clamp(timeMs, timeRangeMs);
        return fittedMs === entry.timeMs ? entry : { targets, timeMs: fittedMs, pauseMs };
      }
      const partMs = Math.round(timeMs / Math.ceil(timeMs / timeRangeMs.max));
      rests.push({ ...entry, input, timeMs: timeMs - partMs, frames: null, newestOf: undefined });
      const startUs = (channel: number): number | undefined => locate(channel)?.pulseUs;
      return { targets: partWay(wiring(), targets, startUs, partMs / timeMs), timeMs: partMs };
    },

    /** Carries on with moves that the board's stop command cut short. */
    resume(moves: Move[]): void {
      const blank = { kind: 'move', input, frames: null, wireMs: 0, boardMs: 0 } as const;
      rests.unshift(...moves.map((move) => ({ ...blank, ...move })));
    },

    peek(nowMs: number): Candidate | undefined {
      const entry = rests.find((rest) => dueMs(rest) <= nowMs);
      return entry && { entry, take: () => rests.splice(rests.indexOf(entry), 1) };
    },
  };
}
