import { nearestStepUs } from '../../model/boards/board';
import type { Move } from '../../model/commands/command';
import { PULSE_RANGE_US, type Pose } from '../../model/poses/pose';
import { STEP_TIME_RANGE_MS, type Step } from '../../model/sequences/sequence';
import { StepList } from '../../model/sequences/stepList';
import type { Range } from '../../support/range';
import { createPositions } from '../motion/positions';

/** One servo pulse. Corners closer than this become one step. */
const RESOLUTION_MS = 20;
/** The first step goes to where the take began. */
const LEAD_IN_MS = 1000;
/** Until this many have gathered, each save writes them again. */
const PACKED_STEPS = 100;

/** Where the steps so far end. */
interface Path {
  /** The lead-in, then those that are not packed yet. */
  steps: Step[];
  pose: Record<number, number>;
  endMs?: number;
}

export type StepRecorder = ReturnType<typeof createStepRecorder>;

/**
 * The path that the servos take, as straight steps. Copying the lines would not do: a slow move
 * that the next line overlaps would play back as a fast one.
 */
export function createStepRecorder(startPose: Pose, values: Range) {
  const positions = createPositions(() => PULSE_RANGE_US);
  const leadIn: Record<number, number> = {};
  const path: Path = {
    steps: [{ pose: leadIn, moveMs: LEAD_IN_MS, holdMs: 0, easing: 'linear' }],
    pose: {},
  };
  let packed = StepList.of([]);
  /** When the moves that are under way will end, soonest first. */
  const endsMs: number[] = [];
  let reachedMs = -Infinity;

  function extend(line: Path, cornerMs: number, isLast = false): void {
    const { steps, pose } = line;
    line.endMs ??= Math.round(cornerMs);
    const gapMs = Math.min(Math.round(cornerMs) - line.endMs, STEP_TIME_RANGE_MS.max);
    if (gapMs < RESOLUTION_MS) return;
    line.endMs = Math.round(cornerMs);
    const moved: Record<number, number> = {};
    for (const channel of positions.travels.keys()) {
      const pulseUs = nearestStepUs(positions.at(channel, cornerMs)?.pulseUs as number, values);
      if (pulseUs !== pose[channel]) moved[channel] = pose[channel] = pulseUs;
    }
    if (Object.keys(moved).length > 0) {
      steps.push({ pose: moved, moveMs: gapMs, holdMs: 0, easing: 'linear' });
    } else if (!isLast) {
      const held = steps.pop() as Step;
      steps.push({ ...held, holdMs: Math.min(held.holdMs + gapMs, STEP_TIME_RANGE_MS.max) });
    }
  }

  /** What lies before this time can no longer change. */
  function settle(atMs: number): void {
    reachedMs = Math.max(reachedMs, atMs);
    while ((endsMs[0] ?? Infinity) <= reachedMs) extend(path, endsMs.shift() as number);
    extend(path, reachedMs);
    if (path.steps.length > PACKED_STEPS + 1)
      packed = packed.append(path.steps.splice(1, PACKED_STEPS));
  }

  return {
    /** The move is in stored terms: by joint id, before trim and direction. */
    move(move: Move, atMs: number): void {
      settle(atMs);
      for (const target of move.targets) {
        const { channel } = target;
        if (channel in leadIn) continue;
        const pulseUs =
          (leadIn[channel] =
          path.pose[channel] =
            startPose[channel] ?? target.pulseUs);
        positions.begin({ targets: [{ channel, pulseUs }], timeMs: 0 }, -Infinity);
      }
      positions.begin(move, reachedMs);
      endsMs.push(reachedMs + (move.timeMs ?? 0));
      endsMs.sort((a, b) => a - b);
    },

    stop(atMs: number): void {
      if (endsMs.every((endMs) => endMs <= atMs)) return;
      settle(atMs);
      positions.freeze(reachedMs, values);
    },

    /** The steps as they would be if nothing more were sent. */
    soFar(): StepList {
      const ending = { ...path, steps: [...path.steps], pose: { ...path.pose } };
      for (const endMs of endsMs) extend(ending, endMs);
      extend(ending, (endsMs.at(-1) ?? reachedMs) + RESOLUTION_MS, true);
      return StepList.of(ending.steps.slice(0, 1))
        .concat(packed)
        .concat(StepList.of(ending.steps.slice(1)));
    },
  };
}
