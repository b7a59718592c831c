import { resolveTargets, type Wiring } from '../../../model/wiring';
import { formatMove, LINE_END } from '../../../model/commands/formatCommand';
import { poseOf, PULSE_RANGE_US, targetsOf, type Pose, type Target } from '../../../model/pose';
import type { Step } from '../../../model/sequence';
import { createPositions } from '../../motion/positions';
import { cappedTimeMs } from '../../motion/speedCap';
import { cutStep, PEAK_SPEED, type Segment } from '../../player/segments';
import { ok, refuse, type Result } from '../../../support/result';
import type { FileSequence } from '../../../formats/read/contents';
import { quoteName } from '../../../formats/read/place';

export interface PlannedSequence {
  name: string;
  /** Each `lastsMs` includes the hold. Only the first can be a wait with no targets. */
  segments: Segment[];
}

/**
 * The lines that the app would send. Nothing guards them once they are in a file, so limits,
 * mirrors and speed caps are applied here. `byteMs` is 0 where no wire is known.
 */
function planSteps(
  steps: readonly Step[],
  wiring: Wiring,
  byteMs: number,
  startPose: Pose,
): Result<Segment[]> {
  const { timeRangeMs } = wiring.profile;
  const positions = createPositions();
  const pose = { ...startPose };
  const planned: Segment[] = [];

  function wait(lastsMs: number): void {
    const last = planned.at(-1);
    if (last) last.lastsMs += lastsMs;
    else planned.push({ targets: [], timeMs: 0, lastsMs });
  }

  function addMove({ moveMs, easing }: Step, targets: Target[]): Result<unknown> {
    const capMs = cappedTimeMs(wiring, positions, targets, Infinity) * PEAK_SPEED[easing];
    const lineLength = formatMove({ targets, timeMs: timeRangeMs.max }).length + LINE_END.length;
    // Mirrors are added to each segment afresh, so that rounding cannot part them.
    const steered = poseOf(targets.filter(({ channel }) => !wiring.channels.get(channel)?.leader));
    const move = { pose: steered, moveMs: Math.max(moveMs, Math.ceil(capMs)), easing };
    for (const segment of cutStep(move, pose, { timeRangeMs, minSegmentMs: lineLength * byteMs })) {
      const resolved = resolveTargets(wiring, segment.targets);
      if (!resolved.ok) return resolved;
      planned.push({ ...segment, targets: resolved.value });
    }
    Object.assign(pose, steered);
    for (const target of targets) positions.begin(target, PULSE_RANGE_US, 0, 0);
    return ok(null);
  }

  for (const [index, step] of steps.entries()) {
    const targets = resolveTargets(wiring, targetsOf(step.pose));
    const moves = targets.ok && targets.value.length > 0;
    const added = moves ? addMove(step, targets.value) : targets;
    if (!added.ok) return refuse(`step ${index + 1}: ${added.reason}`);
    wait(step.holdMs + (moves ? 0 : step.moveMs));
  }
  return ok(planned);
}

export function planExport(
  sequences: readonly FileSequence[],
  wiring: Wiring,
  byteMs = 0,
  startPose: Pose = {},
): Result<PlannedSequence[]> {
  const planned: PlannedSequence[] = [];
  for (const { name, steps } of sequences) {
    const segments = planSteps(steps, wiring, byteMs, startPose);
    if (!segments.ok) {
      return name ? refuse(`sequence ${quoteName(name)}, ${segments.reason}`) : segments;
    }
    if (steps.length > 0) planned.push({ name, segments: segments.value });
  }
  return planned.length > 0 ? ok(planned) : refuse('there are no steps to write');
}
