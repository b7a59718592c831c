import type { Move } from '../../model/commands/command';
import { LINE_END } from '../../model/commands/formatCommand';
import type { Target } from '../../model/pose';
import type { QueuedMove, Stream } from './items';

/** A thinned stream's newest target for each channel. A Map keeps a channel's turn on overwrite. */
export interface Pool {
  kind: 'pool';
  source: Stream;
  newest: Map<number, { pulseUs: number; timeMs: number | null; wireMs: number }>;
  boardMs: number;
  /** Once it has given a line it takes no new channels, so what waits behind it gets a turn. */
  draining: boolean;
}

export const createPool = (source: Stream, boardMs: number): Pool => ({
  kind: 'pool',
  source,
  newest: new Map(),
  boardMs,
  draining: false,
});

/** The wire time of its targets, or one move's time on a board that queues moves. */
export function costMsOf({ newest, boardMs }: Pool): number {
  let wireMs = 0;
  newest.forEach((target) => (wireMs += target.wireMs));
  return newest.size === 0 ? 0 : Math.max(wireMs, boardMs);
}

export const movesIn = ({ newest }: Pool): Move[] =>
  [...newest].map(([channel, { pulseUs, timeMs }]) => ({
    targets: [{ channel, pulseUs }],
    timeMs,
  }));

/** The channel that has waited longest, and all that share its time. */
export function nextLineOf({ source, newest }: Pool): QueuedMove {
  const targets: Target[] = [];
  let timeMs: number | null | undefined;
  let wireMs = 0;
  newest.forEach((target, channel) => {
    if (timeMs === undefined) timeMs = target.timeMs;
    if (target.timeMs !== timeMs) return;
    targets.push({ channel, pulseUs: target.pulseUs });
    wireMs += target.wireMs;
  });
  return { kind: 'move', source, targets, timeMs: timeMs ?? null, ending: LINE_END, wireMs };
}
