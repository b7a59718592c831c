import { resolveTargets } from '../../model/wiring';
import type { Context } from '../context';
import { poseOf, targetsOf, type Pose } from '../../model/pose';
import type { Step } from '../../model/sequence';
import { cappedTimeMs } from '../motion/speedCap';
import { isWithin } from '../../support/check';
import { ok, type Result } from '../../support/result';
import { cutStep, PEAK_SPEED, WIRE_SHARE, type Segment } from './segments';

/** On a board that runs one move at a time, sequences play together in lines this short. */
const SHARED_SEGMENT_MS = 200;

export interface StepPlan {
  /** The hold is in the last one's `lastsMs`. A step that only waits has one with no targets. */
  segments: Segment[];
  durationMs: number;
  /** What made it longer than it was written. */
  slowedBy: 'speed cap' | 'wire' | 'board' | null;
}

interface RunSoFar {
  speed: number;
  sharesBoard: boolean;
  /** Where its earlier steps left each channel. Null before the first. */
  reached: Pose | null;
}

/** Plans a step from where the servos are. One that cannot be kept up with is lengthened, never skipped. */
export function planStep(
  { joints, motion }: Context,
  step: Step,
  { speed, sharesBoard, reached }: RunSoFar,
): Result<StepPlan> {
  const wiring = joints.wiring();
  const { positions, atMs } = motion.forecast();
  // The first step takes over from whatever is under way. The others follow a step that has ended.
  const startMs = reached ? Infinity : atMs;
  const { queuesMoves, timeRangeMs } = wiring.profile;
  const resolved = resolveTargets(wiring, targetsOf(step.pose));
  if (!resolved.ok) return resolved;
  const holdMs = step.holdMs / speed;
  const wantedMs = step.moveMs / speed;
  if (resolved.value.length === 0) {
    // Time must pass, or an empty loop would spin.
    const lastsMs = Math.max(1, wantedMs + holdMs);
    return ok({
      segments: [{ targets: [], timeMs: 0, lastsMs }],
      durationMs: lastsMs,
      slowedBy: null,
    });
  }

  // Mirrors are added again when each line is sent, so that rounding cannot part them.
  const steered = resolved.value.filter(({ channel }) => !wiring.channels.get(channel)?.leader);
  const from = steered.flatMap(({ channel }) => {
    // A stored program or raw text makes every position unknown, which must not rush a long step.
    const pulseUs = positions.estimateUs(channel, startMs) ?? reached?.[channel] ?? null;
    const rangeUs = wiring.channels.get(channel)?.rangeUs;
    // From outside the limits there is no legal way-point, so that counts as unknown.
    return pulseUs !== null && rangeUs && isWithin(pulseUs, rangeUs) ? [{ channel, pulseUs }] : [];
  });
  const capMs = cappedTimeMs(wiring, positions, resolved.value, startMs) * PEAK_SPEED[step.easing];
  const moveMs = Math.max(wantedMs, capMs);
  const wireMs = motion.wireTimeMs({ targets: resolved.value, timeMs: timeRangeMs.max });
  const minSegmentMs = wireMs / WIRE_SHARE;
  const shares = queuesMoves && sharesBoard && from.length === steered.length;
  const max = shares ? Math.max(SHARED_SEGMENT_MS, Math.ceil(minSegmentMs)) : timeRangeMs.max;
  const segments = cutStep(
    { pose: poseOf(steered), moveMs: Math.round(moveMs), easing: step.easing },
    poseOf(from),
    { timeRangeMs: { min: timeRangeMs.min, max: Math.min(max, timeRangeMs.max) }, minSegmentMs },
  );

  const last = segments.at(-1) as Segment;
  // The fraction that rounding took off, so that a changed speed does not drift.
  last.lastsMs += holdMs + moveMs - Math.round(moveMs);
  const lineMs = motion.wireTimeMs({ targets: resolved.value, timeMs: last.timeMs });
  const boardMs = queuesMoves ? last.timeMs : 0;
  let slowedBy: StepPlan['slowedBy'] = capMs > wantedMs ? 'speed cap' : null;
  if (Math.max(lineMs, boardMs) >= last.lastsMs + 1) slowedBy = lineMs > boardMs ? 'wire' : 'board';
  last.lastsMs = Math.max(last.lastsMs, lineMs, boardMs);
  return ok({
    segments,
    slowedBy,
    durationMs: segments.reduce((sum, { lastsMs }) => sum + lastsMs, 0),
  });
}
