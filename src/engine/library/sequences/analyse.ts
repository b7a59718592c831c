import { resolveTargets, type Wiring } from '../../../model/wiring';
import { ANY_CHANNEL, targetsOf, type Pose } from '../../../model/pose';
import type { Step } from '../../../model/sequence';

export interface SequenceSummary {
  /** In order. */
  channels: number[];
  /** Each step's start at normal speed, then the end of the last. */
  startsMs: number[];
  durationMs: number;
}

// Steps are never changed in place, so their array identifies a version of the sequence.
const summaries = new WeakMap<readonly Step[], SequenceSummary>();
const faults = new WeakMap<Wiring, WeakMap<readonly Step[], Map<number, string>>>();

interface Extent {
  minUs: number;
  maxUs: number;
}
const extents = new WeakMap<readonly Step[], Map<number, Extent>>();

/** The least and greatest pulse of each channel, in channel order. */
export function extentsOf(steps: readonly Step[]): ReadonlyMap<number, Extent> {
  const cached = extents.get(steps);
  if (cached) return cached;
  const found = new Map<number, Extent>();
  // By number: `for...in` makes a string of every key, which is most of the cost of a long sequence.
  for (let channel = ANY_CHANNEL.min; channel <= ANY_CHANNEL.max; channel++) {
    let minUs = Infinity;
    let maxUs = -Infinity;
    for (let index = 0; index < steps.length; index++) {
      const pulseUs = (steps[index] as Step).pose[channel];
      if (pulseUs === undefined) continue;
      if (pulseUs < minUs) minUs = pulseUs;
      if (pulseUs > maxUs) maxUs = pulseUs;
    }
    if (minUs <= maxUs) found.set(channel, { minUs, maxUs });
  }
  extents.set(steps, found);
  return found;
}

export function summarise(steps: readonly Step[]): SequenceSummary {
  let summary = summaries.get(steps);
  if (!summary) {
    let durationMs = 0;
    const startsMs = [0, ...steps.map(({ moveMs, holdMs }) => (durationMs += moveMs + holdMs))];
    summary = { channels: [...extentsOf(steps).keys()], startsMs, durationMs };
    summaries.set(steps, summary);
  }
  return summary;
}

/** Where a step leaves every channel that it, or a step before it, moves. */
export function poseAfter(steps: readonly Step[], index: number): Pose {
  const pose: Record<number, number> = {};
  for (const channel of summarise(steps).channels) {
    let last = index;
    while (last >= 0 && steps[last]?.pose[channel] === undefined) last--;
    if (last >= 0) pose[channel] = steps[last]?.pose[channel] as number;
  }
  return pose;
}

/** The index of the step that is under way at that time. */
export function stepIndexAt(steps: readonly Step[], atMs: number): number {
  const next = summarise(steps).startsMs.findIndex((startMs) => startMs > atMs);
  return next < 0 ? steps.length - 1 : Math.max(0, next - 1);
}

/** Why the rig excludes a step, by step index. Empty when the sequence can play. */
export function findStepFaults(
  steps: readonly Step[],
  wiring: Wiring,
): ReadonlyMap<number, string> {
  const forWiring = faults.get(wiring) ?? new WeakMap<readonly Step[], Map<number, string>>();
  faults.set(wiring, forWiring);
  const cached = forWiring.get(steps);
  if (cached) return cached;

  const found = new Map<number, string>();
  const extremesFit = [...extentsOf(steps)].every(([channel, { minUs, maxUs }]) =>
    [minUs, maxUs].every((pulseUs) => resolveTargets(wiring, [{ channel, pulseUs }]).ok),
  );
  if (!extremesFit) {
    steps.forEach(({ pose }, index) => {
      const resolved = resolveTargets(wiring, targetsOf(pose));
      if (!resolved.ok) found.set(index, resolved.reason);
    });
  }
  forWiring.set(steps, found);
  return found;
}
