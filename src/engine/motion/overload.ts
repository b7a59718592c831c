import { leaderOf, type Wiring } from '../../model/joints/wiring';
import type { Stream } from './inputs';
import type { Positions } from './positions';
import type { Entry } from './queue';
import type { MotionParts } from './createMotion';

const SUSTAINED_MS = 200;
export const BACKLOG_LIMIT_MS = 200;
/** Bursts in a row that each find a longer backlog than the last. */
const GROWING_BURSTS = 2;
/** In case the board missed a target, or lost its power for a moment. */
const RESEND_MS = 3000;

/**
 * Tells a stream that outruns the wire from a burst of way-points that merely takes a while. It is
 * shown each of the stream's moves, and says whether to thin it.
 */
export function watchStream(
  { clock, queue, ...parts }: MotionParts,
  stream: Stream,
  onReplaced: (count: number) => void,
): (entry: Entry) => boolean {
  let firstMs = -Infinity;
  let lastMs = -Infinity;
  let lagAtFirstMs = Infinity;
  let growingBursts = 0;
  /** Until when its latest moves would keep the wire busy, were they written whole. */
  let wholeUntilMs = -Infinity;
  let isThinned = false;

  return ({ wireMs, boardMs }) => {
    const lagMs = parts.lagMs();
    const nowMs = clock.nowMs();
    isThinned &&= nowMs < wholeUntilMs || queue.entries().some((one) => one.newestOf === stream);
    const costMs = Math.max(wireMs, boardMs);
    const owedMs = Math.max(0, wholeUntilMs - nowMs) + costMs;
    wholeUntilMs = nowMs + Math.min(owedMs, Math.max(costMs, BACKLOG_LIMIT_MS));

    if (nowMs - lastMs >= SUSTAINED_MS) {
      // A slow sender can outrun a slower wire, with every gap longer than SUSTAINED_MS.
      growingBursts = lagMs > lagAtFirstMs ? growingBursts + 1 : 0;
      lagAtFirstMs = lagMs;
      firstMs = nowMs;
    }
    lastMs = nowMs;
    const sustained = nowMs - firstMs >= SUSTAINED_MS || growingBursts >= GROWING_BURSTS;
    const outruns = (sustained && lagMs > BACKLOG_LIMIT_MS) || (stream.isSteered && boardMs > 0);
    if (outruns && !isThinned) onReplaced(queue.thin(stream));
    return (isThinned ||= outruns);
  };
}

/** A thinned move without the joints that already have their target, but for the stalest one. */
export function leaveOutSettled(
  entry: Entry,
  wiring: Wiring,
  positions: Positions,
  startMs: number,
): Entry {
  // By leader, since a mirror stays in its leader's move.
  const kept = new Set<number | null>();
  let stalest: number | null = null;
  let stalestMs = startMs - RESEND_MS;
  for (const { channel, pulseUs } of entry.targets) {
    const travel = positions.travels.get(channel);
    const isSettled =
      travel?.to.pulseUs === pulseUs &&
      travel.endMs <= startMs + (entry.timeMs ?? 0) &&
      positions.isKnown(channel);
    if (!isSettled) kept.add(leaderOf(wiring, channel));
    else if (travel.startMs < stalestMs)
      [stalest, stalestMs] = [leaderOf(wiring, channel), travel.startMs];
  }
  kept.add(stalest);
  return {
    ...entry,
    targets: entry.targets.filter(({ channel }) => kept.has(leaderOf(wiring, channel))),
  };
}
