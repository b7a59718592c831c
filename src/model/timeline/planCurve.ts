import { clamp } from '../../support/range';
import { ok, refuse, type Result } from '../../support/result';
import {
  locateBy,
  planStep,
  planSteps,
  WIRE_SHARE,
  type Pace,
  type PlanStart,
  type TimedFrame,
} from '../sequences/plan';
import { pulsesByChannel, type Pose, type Pulses, type Target } from '../poses/pose';
import type { Locate } from '../joints/travel';
import { resolvePose, targetsOf, type Wiring } from '../joints/wiring';
import {
  curveOf,
  findTrackFault,
  playsAsCurve,
  withWheelsAtRest,
  type Curve,
  type Score,
} from './curve';
import type { Span } from './keyList';
import { speedCapOf, type Stage } from './lanes';

/** Two servo pulses. The board, or its ramp, fills in between. */
const LEAST_BEAT_MS = 40;
/** The way to a curve's start, unless that would take longer than the longest lead-in. */
const UNHURRIED_US_PER_MS = 0.5;
const LONGEST_LEAD_IN_MS = 2000;
/** A servo that was never driven gets there at its own speed, whatever time is asked. */
const UNKNOWN_WAY_US = 500;
/** The first frame makes up this much unnoticed. */
const NEAR_US = 20;

/** It takes the curve from `fromMs` to `toMs`. */
export type CurveFrame = TimedFrame & Span;

/** The time for a gentle move to the pose, from wherever the servos may be. 0 if they are there. */
export function unhurriedMs(pose: Pose, locate: Locate, wiring: Wiring): number {
  let furthestUs = 0;
  for (const { channel, pulseUs } of targetsOf(pose, wiring)) {
    if (wiring.neutrals.some((wheel) => wheel.channel === channel)) continue;
    const { min = pulseUs, max = pulseUs + UNKNOWN_WAY_US } = locate(channel) ?? {};
    furthestUs = Math.max(furthestUs, pulseUs - min, max - pulseUs);
  }
  if (furthestUs <= NEAR_US) return 0;
  return Math.round(Math.min(LONGEST_LEAD_IN_MS, furthestUs / UNHURRIED_US_PER_MS));
}

export function planLeadIn(pose: Pose, locate: Locate, pace: Pace): Result<Iterable<TimedFrame>> {
  const moveMs = unhurriedMs(pose, locate, pace.wiring);
  if (moveMs === 0) return ok([]);
  const step = {
    pose: withWheelsAtRest(pose, pace.wiring),
    moveMs: Math.max(moveMs, leastBeatMs([], pace)),
    holdMs: 0,
    easing: 'linear' as const,
  };
  return planStep(step, locate, { ...pace, speed: 1 });
}

/** As far towards `wanted` as each joint's speed cap lets it get. The same object if none holds back. */
function withinCaps(from: Pose, wanted: Pose, timeMs: number, wiring: Wiring): Pose {
  let capped = wanted;
  for (const id in wanted) {
    const wired = wiring.joints.get(Number(id));
    if (!wired || !(id in from) || (wired.isWheel && wanted[id] === wired.own.joint.homeUs))
      continue;
    const reachUs = (speedCapOf(wired) * timeMs) / 1000;
    const pulseUs = clamp(wanted[id]!, { min: from[id]! - reachUs, max: from[id]! + reachUs });
    if (pulseUs !== wanted[id]) capped = { ...capped, [id]: pulseUs };
  }
  return capped;
}

/** The shortest frame that the board and the wire can keep up, with these joints moving. */
export function leastBeatMs(targets: readonly Target[], { wiring, wireMs }: Pace): number {
  const { timeRangeMs, shortestGlideMs = 0 } = wiring.profile;
  const timeMs = Math.max(LEAST_BEAT_MS, timeRangeMs.min, shortestGlideMs);
  return Math.max(timeMs, targets.length && Math.ceil(wireMs({ targets, timeMs }) / WIRE_SHARE));
}

/** Those that differ from what was told last. A mirror stays in its leader's move. */
function changedOf(targets: Target[], told: Pulses, wiring: Wiring): Target[] {
  const now = pulsesByChannel(targets);
  return targets.filter((target) => {
    const { channel } = wiring.channels.get(target.channel)?.leader ?? target;
    return now[channel] !== told[channel];
  });
}

/**
 * A curve's frames, for servos that are at its start. Time is kept: a slow board gets fewer frames,
 * and a joint that its cap holds back catches up later. The span's end and the pace are read anew
 * for each frame, and `steer` may say that the time is other than where the last frame ended.
 */
export function* planCurve(
  curve: Curve,
  span: Span,
  paceNow: () => Pace,
  steer = (atMs: number): number => atMs,
): Iterable<Result<CurveFrame>> {
  let reached = { atMs: span.fromMs, pose: curve.poseAt(span.fromMs) };
  let told: Pulses = {};

  function cut(fromMs: number, beatMs: number, { wiring, speed = 1 }: Pace) {
    const strideMs = beatMs * speed;
    // A frame is stretched to end on a key that the next one would step over.
    const cornerMs = curve.cornerFrom(Math.floor(fromMs + strideMs));
    let toMs = Math.max(
      reached.atMs,
      cornerMs < fromMs + 2 * strideMs ? cornerMs : fromMs + strideMs,
    );
    if (toMs + strideMs > span.toMs) toMs = span.toMs;
    const lastsMs = Math.max(beatMs, (toMs - fromMs) / speed);
    const timeMs = clamp(Math.floor(lastsMs), wiring.profile.timeRangeMs);
    const wanted = curve.poseAt(toMs);
    const pose = withinCaps(reached.pose, wanted, timeMs, wiring);
    const all = resolvePose(wiring, pose);
    if (!all.ok) return all;
    const targets = changedOf(all.value, told, wiring);
    const slowedBy = pose === wanted ? null : ('speed cap' as const);
    return ok({ pose, frame: { targets, timeMs, lastsMs, fromMs, toMs, stepShare: 1, slowedBy } });
  }

  for (;;) {
    const pace = paceNow();
    const fromMs = steer(reached.atMs);
    let next = cut(fromMs, leastBeatMs([], pace), pace);
    // A longer frame may move more joints, and so need longer still.
    while (next.ok) {
      const beatMs = leastBeatMs(next.value.frame.targets, pace);
      if (beatMs <= next.value.frame.lastsMs) break;
      next = cut(fromMs, beatMs, pace);
    }
    if (!next.ok) return yield next;
    const { pose, frame } = next.value;
    reached = { atMs: frame.toMs, pose };
    told = { ...told, ...pulsesByChannel(frame.targets) };
    yield ok(frame);
    if (frame.toMs >= span.toMs && !frame.slowedBy) return;
  }
}

/** One pass of any sequence, made as it is asked for. A refusal is the last item. */
export function* planSequence(
  score: Score,
  pace: Pace & Stage,
  start: PlanStart = { reached: {}, reported: {} },
  isRepeat = false,
): Iterable<Result<TimedFrame>> {
  if (!playsAsCurve(score)) return yield* planSteps(score.steps, pace, start);
  const fault = findTrackFault(score, pace);
  if (fault) return yield refuse(fault);
  const curve = curveOf(score, pace, isRepeat);
  const leadIn = planLeadIn(curve.poseAt(0), locateBy(start, pace.wiring), pace);
  const span = { fromMs: 0, toMs: curve.durationMs };
  const parts = leadIn.ok
    ? [[...leadIn.value].map(ok), planCurve(curve, span, () => pace)]
    : [[leadIn]];
  for (const part of parts) {
    for (const frame of part) {
      if (frame.ok) Object.assign(start.reached, pulsesByChannel(frame.value.targets));
      yield frame;
    }
  }
}
