import { nearestStepUs } from '../../model/board';
import type { Move } from '../../model/commands/command';
import { PULSE_RANGE_US, targetsOf, type Pose } from '../../model/pose';
import { STEP_TIME_RANGE_MS, type Step } from '../../model/sequence';
import type { Range } from '../../support/check';
import { createPositions } from '../motion/positions';

/** One servo pulse. Corners closer than this become one step. */
const RESOLUTION_MS = 20;
/** The first step goes to where the take began. */
const LEAD_IN_MS = 1000;

/** A move as it was written, or a Stop. */
export interface PerformedMove {
  atMs: number;
  move: Move | 'stop';
}

const endMsOf = ({ atMs, move }: PerformedMove): number =>
  atMs + (move === 'stop' ? 0 : (move.timeMs ?? 0));

/**
 * The path that the servos took, as straight steps. Copying the lines would not do: a slow move
 * that the next line overlaps would play back as a fast one.
 */
export function takeSteps(
  startPose: Pose,
  performed: readonly PerformedMove[],
  values: Range,
): Step[] {
  const positions = createPositions(() => PULSE_RANGE_US);
  const pose: Record<number, number> = {};
  for (const { move } of performed) {
    if (move === 'stop') continue;
    for (const { channel, pulseUs } of move.targets)
      pose[channel] ??= startPose[channel] ?? pulseUs;
  }
  const start = targetsOf(pose);
  if (start.length === 0) return [];
  positions.begin({ targets: start, timeMs: 0 }, -Infinity);

  const steps: Step[] = [{ pose: { ...pose }, moveMs: LEAD_IN_MS, holdMs: 0, easing: 'linear' }];
  const cornersMs = performed.flatMap((one) => [one.atMs, endMsOf(one)]).sort((a, b) => a - b);
  cornersMs.push((cornersMs.at(-1) as number) + RESOLUTION_MS);
  let lastMs = Math.round(cornersMs[0] as number);
  let appliedCount = 0;

  cornersMs.forEach((cornerMs, index) => {
    const isLast = index === cornersMs.length - 1;
    const gapMs = Math.min(Math.round(cornerMs) - lastMs, STEP_TIME_RANGE_MS.max);
    if (gapMs < RESOLUTION_MS && !isLast) return;
    for (let next; (next = performed[appliedCount]) && next.atMs < cornerMs; appliedCount++) {
      const { atMs, move } = next;
      if (move === 'stop') positions.freeze(atMs, values);
      else positions.begin(move, atMs);
    }
    const moved: Record<number, number> = {};
    for (const { channel } of start) {
      const pulseUs = nearestStepUs(positions.at(channel, cornerMs)?.pulseUs as number, values);
      if (pulseUs !== pose[channel]) moved[channel] = pose[channel] = pulseUs;
    }
    const previous = steps.at(-1) as Step;
    if (Object.keys(moved).length > 0)
      steps.push({ pose: moved, moveMs: gapMs, holdMs: 0, easing: 'linear' });
    else if (!isLast) previous.holdMs = Math.min(previous.holdMs + gapMs, STEP_TIME_RANGE_MS.max);
    lastMs = Math.round(cornerMs);
  });
  return steps;
}
