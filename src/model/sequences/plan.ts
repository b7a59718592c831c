import { EASES, peakSpeedOf, shareBy } from '../timeline/ease';
import { clamp, isWithin } from '../../support/range';
import { ok, refuse, type Result } from '../../support/result';
import { boardTimeMs } from '../boards/board';
import type { Move } from '../commands/command';
import { PULSE_RANGE_US, type Pulses, type Target } from '../poses/pose';
import type { Easing, Step } from './sequence';
import { cappedTimeMs, exactly, isExact, partWay, type Locate } from '../joints/travel';
import { resolvePose, type Wiring } from '../joints/wiring';

/** Shorter eased frames look no smoother: servos get a pulse only every 20 ms. */
const MIN_EASED_MS = 50;
/** More would not be smoother either, and would crowd the wire. */
const MAX_EASED_FRAMES = 32;
/** The frames of one step leave half of the wire to everyone else. */
export const WIRE_SHARE = 0.5;

/** A move that the board can take, mirrors included, or with no targets a wait. */
export interface TimedFrame extends Move {
  timeMs: number;
  /** Until the next frame. It includes a hold, and is below `timeMs` under the board's least T. */
  lastsMs: number;
  /** How much of its step is over when it ends, from 0 to 1. */
  stepShare: number;
  /** What made it longer than it was written. */
  slowedBy: 'speed cap' | 'wire' | 'board' | null;
}

export interface Pace {
  wiring: Wiring;
  /** How long a move takes to reach the board. 0 where no wire is known. */
  wireMs(move: Move): number;
  /** 2 is twice as fast. */
  speed?: number;
  /** Keeps frames about this short, so that others get turns on the board. */
  turnMs?: number;
}

function* cutStep(step: Step, targets: Target[], locate: Locate, pace: Pace): Iterable<TimedFrame> {
  const { wiring, wireMs, speed = 1, turnMs = Infinity } = pace;
  const { timeRangeMs } = wiring.profile;
  const capMs = Math.ceil(
    cappedTimeMs(wiring, targets, locate) * peakSpeedOf(...EASES[step.easing]),
  );
  const moveMs = Math.max(step.moveMs / speed, capMs);
  const wholeMs = Math.round(moveMs);
  let slowedBy: TimedFrame['slowedBy'] = capMs > step.moveMs / speed ? 'speed cap' : null;

  const isStopping = ({ channel, pulseUs }: Target): boolean =>
    locate(channel)?.pulseUs !== pulseUs &&
    wiring.neutrals.some((neutral) => neutral.channel === channel && neutral.pulseUs === pulseUs);
  // A wheel's neutral waits for no other joint's speed cap.
  if (slowedBy && targets.some(isStopping)) {
    const stop = {
      targets: targets.filter(isStopping),
      timeMs: clamp(Math.round(step.moveMs / speed), timeRangeMs),
    };
    const lastsMs = Math.max(wireMs(stop), boardTimeMs(wiring.profile, stop.timeMs));
    targets = targets.filter((target) => !isStopping(target));
    yield { ...stop, lastsMs, stepShare: 0, slowedBy };
  }

  /** From outside the limits there is no legal way-point, so that counts as unknown. */
  function startUs(channel: number): number | undefined {
    const pulseUs = locate(channel)?.pulseUs;
    const rangeUs = wiring.channels.get(channel)?.rangeUs;
    return pulseUs !== undefined && rangeUs && isWithin(pulseUs, rangeUs) ? pulseUs : undefined;
  }
  const isSure = ({ channel }: Target): boolean =>
    isExact(locate(channel)) && startUs(channel) !== undefined;

  let count = Math.ceil(wholeMs / timeRangeMs.max);
  let easing: Easing = 'linear';
  // A servo that may be elsewhere makes up the difference in the first frame, so that stays long.
  if ((step.easing !== 'linear' || wholeMs > turnMs) && targets.every(isSure)) {
    const leastMs = wireMs({ targets, timeMs: timeRangeMs.max }) / WIRE_SHARE;
    const smoothCount = Math.floor(wholeMs / Math.max(MIN_EASED_MS, leastMs, timeRangeMs.min));
    if (step.easing !== 'linear') count = Math.max(count, Math.min(MAX_EASED_FRAMES, smoothCount));
    count = Math.max(count, Math.ceil(wholeMs / Math.max(turnMs, Math.ceil(leastMs))));
    easing = step.easing;
  }
  const stays = ({ channel, pulseUs }: Target): boolean =>
    (startUs(channel) ?? pulseUs) === pulseUs;
  if (count > 1 && targets.every(stays)) count = 1;

  const stepMs = moveMs + step.holdMs / speed;
  let doneMs = 0;
  for (let index = 1; index < count; index++) {
    const lastsMs = Math.round((wholeMs * index) / count) - doneMs;
    doneMs += lastsMs;
    yield {
      targets: partWay(wiring, targets, startUs, shareBy(easing, index / count)),
      timeMs: clamp(lastsMs, timeRangeMs),
      lastsMs,
      stepShare: doneMs / stepMs,
      slowedBy,
    };
  }

  const timeMs = clamp(wholeMs - doneMs, timeRangeMs);
  const boardMs = boardTimeMs(wiring.profile, timeMs);
  const leastMs = Math.max(wireMs({ targets, timeMs }), boardMs);
  if (leastMs >= stepMs - doneMs + 1) slowedBy = leastMs > boardMs ? 'wire' : 'board';
  yield { targets, timeMs, lastsMs: Math.max(stepMs - doneMs, leastMs), stepShare: 1, slowedBy };
}

/** One step's frames. A step that cannot be kept up with is lengthened, never skipped. */
export function planStep(step: Step, locate: Locate, pace: Pace): Result<Iterable<TimedFrame>> {
  const targets = resolvePose(pace.wiring, step.pose);
  if (!targets.ok) return targets;
  if (targets.value.length > 0) return ok(cutStep(step, targets.value, locate, pace));
  const lastsMs = (step.moveMs + step.holdMs) / (pace.speed ?? 1);
  return ok([{ targets: [], timeMs: 0, lastsMs, stepShare: 1, slowedBy: null }]);
}

export interface PlanStart {
  /** Where earlier steps left the servos. The plan keeps it up to date. */
  reached: Record<number, number>;
  /** Where the others probably are. */
  reported: Pulses;
}

export function locateBy({ reached, reported }: PlanStart, wiring: Wiring): Locate {
  return (channel) => {
    const pulseUs = reached[channel] ?? reported[channel];
    if (pulseUs === undefined) return undefined;
    if (channel in reached) return exactly(pulseUs);
    return { pulseUs, ...(wiring.channels.get(channel)?.rangeUs ?? PULSE_RANGE_US) };
  };
}

/** The frames of one step after another, made as they are asked for. A refusal is the last item. */
export function* planSteps(
  steps: Iterable<Step>,
  pace: Pace,
  { reached, reported }: PlanStart = { reached: {}, reported: {} },
): Iterable<Result<TimedFrame>> {
  const locate = locateBy({ reached, reported }, pace.wiring);
  let number = 0;
  for (const step of steps) {
    const frames = planStep(step, locate, pace);
    number++;
    if (!frames.ok) return yield refuse(`step ${number}: ${frames.reason}`);
    let last: TimedFrame | undefined;
    for (last of frames.value) yield ok(last);
    for (const { channel, pulseUs } of last?.targets ?? []) reached[channel] = pulseUs;
  }
}
