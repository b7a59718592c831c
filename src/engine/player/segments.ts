import type { Move } from '../../model/commands/command';
import { targetsOf, type Pose, type Target } from '../../model/pose';
import type { Easing, Step } from '../../model/sequence';
import { clamp, type Range } from '../../support/check';

/** Shorter eased segments look no smoother: servos get a pulse only every 20 ms. */
const MIN_SEGMENT_MS = 50;
/** Eased segments leave half of the wire to everyone else. */
export const WIRE_SHARE = 0.5;
/** More would not be smoother either, and would crowd the wire. */
const MAX_EASED_SEGMENTS = 32;

export const EASE: Record<Easing, (fraction: number) => number> = {
  linear: (t) => t,
  'ease-in': (t) => t * t,
  'ease-out': (t) => t * (2 - t),
  'ease-in-out': (t) => t * t * (3 - 2 * t),
};

/** Each curve's top speed over its mean. */
export const PEAK_SPEED: Record<Easing, number> = {
  linear: 1,
  'ease-in': 2,
  'ease-out': 2,
  'ease-in-out': 1.5,
};

/** One line of a step. */
export interface Segment extends Move {
  timeMs: number;
  /** Until the next line, the step's hold aside. Shorter than `timeMs` under the board's least T. */
  lastsMs: number;
}

export interface SegmentLimits {
  timeRangeMs: Range;
  /** The shortest eased segment that the wire can carry. */
  minSegmentMs?: number;
}

/** Cuts a step's move into straight lines that the board can take. `from` is where it starts. */
export function cutStep(
  { pose, moveMs, easing }: Pick<Step, 'pose' | 'moveMs' | 'easing'>,
  from: Pose,
  { timeRangeMs, minSegmentMs = 0 }: SegmentLimits,
): Segment[] {
  const targets = targetsOf(pose);
  if (targets.length === 0) return [];
  const startUs = ({ channel, pulseUs }: Target): number => from[channel] ?? pulseUs;
  const travels = targets.some((target) => startUs(target) !== target.pulseUs);
  // A channel with no known start gets its whole move in the first line, so that line stays long.
  const eased = easing !== 'linear' && targets.every(({ channel }) => channel in from);
  const shortestMs = Math.max(MIN_SEGMENT_MS, minSegmentMs, timeRangeMs.min);
  const smoothCount = eased ? Math.min(MAX_EASED_SEGMENTS, Math.floor(moveMs / shortestMs)) : 1;
  const count = travels ? Math.max(1, smoothCount, Math.ceil(moveMs / timeRangeMs.max)) : 1;
  const endMs = (index: number): number => Math.round((moveMs * index) / count);

  return Array.from({ length: count }, (_, index) => {
    const done = EASE[eased ? easing : 'linear']((index + 1) / count);
    const lastsMs = endMs(index + 1) - endMs(index);
    const partWay = (target: Target): Target => ({
      channel: target.channel,
      pulseUs: Math.round(startUs(target) + (target.pulseUs - startUs(target)) * done),
    });
    return {
      targets: index === count - 1 ? targets : targets.map(partWay),
      timeMs: clamp(lastsMs, timeRangeMs),
      lastsMs,
    };
  });
}
