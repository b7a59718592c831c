import { nearestStepUs } from '../../model/boards/board';
import type { Move } from '../../model/commands/command';
import type { Pulses } from '../../model/poses/pose';
import { exactly, isExact, type Position } from '../../model/joints/travel';
import type { Range } from '../../support/range';

interface Travel {
  from: Position;
  to: Position;
  startMs: number;
  endMs: number;
  /** Where the servo was going before. */
  formerTo?: Position;
}

/** Where each servo is estimated to be, going by what it was told. */
export type Positions = ReturnType<typeof createPositions>;

function positionAt({ from, to, startMs, endMs }: Travel, atMs: number): Position {
  if (atMs >= endMs) return to;
  if (atMs <= startMs) return from;
  const done = (atMs - startMs) / (endMs - startMs);
  return {
    pulseUs: from.pulseUs + (to.pulseUs - from.pulseUs) * done,
    min: from.min + (to.min - from.min) * done,
    max: from.max + (to.max - from.max) * done,
  };
}

export function createPositions(
  limitsOf: (channel: number) => Range,
  travels = new Map<number, Travel>(),
) {
  function anywhere(channel: number, pulseUs: number): Position {
    const { min, max } = limitsOf(channel);
    return { pulseUs, min: Math.min(min, pulseUs), max: Math.max(max, pulseUs) };
  }

  function at(channel: number, atMs: number): Position | undefined {
    const travel = travels.get(channel);
    return travel && positionAt(travel, atMs);
  }

  return {
    /** Each channel's last move. */
    travels,
    at,
    /** Whether it is certain where the servo will come to rest. */
    isKnown: (channel: number): boolean => isExact(travels.get(channel)?.to),
    isMoving: (channel: number, atMs: number): boolean =>
      atMs < (travels.get(channel)?.endMs ?? -Infinity),
    restingUs(channel: number): number | null {
      const to = travels.get(channel)?.to;
      return to && isExact(to) ? to.pulseUs : null;
    },
    /** Where each known channel will come to rest. */
    restingPose: (): Pulses =>
      Object.fromEntries(
        [...travels].flatMap(([channel, { to }]) => (isExact(to) ? [[channel, to.pulseUs]] : [])),
      ),

    begin({ targets, timeMs }: Move, startMs: number): void {
      const moveEndMs = startMs + (timeMs ?? 0);
      for (const { channel, pulseUs, ownTimeMs } of targets) {
        const endMs = ownTimeMs ? Math.max(moveEndMs, startMs + ownTimeMs) : moveEndMs;
        const last = travels.get(channel);
        // A board makes its first move at full speed, unless it kept its power while we were away.
        const from = last ? positionAt(last, startMs) : anywhere(channel, pulseUs);
        travels.set(channel, { from, to: exactly(pulseUs), startMs, endMs, formerTo: last?.to });
      }
    },

    /** Takes back the moves that had yet to reach the board. */
    undoAfter(atMs: number): void {
      travels.forEach((travel, channel) => {
        if (travel.startMs > atMs)
          travels.set(channel, { ...travel, to: travel.formerTo ?? travel.to });
      });
    },

    place(channel: number, here: Position, atMs: number): void {
      travels.set(channel, { from: here, to: here, startMs: atMs, endMs: atMs });
    },

    /** On the nearest of the board's `values`. */
    freeze(atMs: number, values: Range): void {
      travels.forEach((travel, channel) => {
        const { pulseUs, min, max } = positionAt(travel, atMs);
        const here = { pulseUs: nearestStepUs(pulseUs, values), min, max };
        travels.set(channel, { from: here, to: here, startMs: -Infinity, endMs: -Infinity });
      });
    },

    /** They may now be anywhere within their limits. The last estimate stays the best guess. */
    forget(channels: Iterable<number> = travels.keys()): void {
      for (const channel of channels) {
        const travel = travels.get(channel);
        if (!travel) continue;
        const from = anywhere(channel, travel.from.pulseUs);
        travels.set(channel, { ...travel, from, to: anywhere(channel, travel.to.pulseUs) });
      }
    },
  };
}
