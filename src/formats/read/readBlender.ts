import { quote } from '../../model/commands/parseCommand';
import { PULSE_RANGE_US, type Pose } from '../../model/pose';
import { isWithin, outside, type Range } from '../../support/check';
import { ok, refuse, type Result } from '../../support/result';
import { readAnimation, type Frame } from './blenderAnimation';
import type { FileContents, ReadOptions, UnitQuestion } from './contents';
import { refuseAt } from './place';
import { toPulseUs, unitLabel, type PositionUnit } from './positionUnits';
import { createSequenceCollector } from './sequenceCollector';

/** Checks every ID and position, which takes no unit, and finds the positions' range. */
function surveyPositions(frames: readonly Frame[], channels: Range): Result<Range> {
  const range = { min: Infinity, max: -Infinity };
  const ids = { min: 0, max: channels.max - 1 };
  for (const [index, frame] of frames.entries()) {
    const refuseFrame = (reason: string): Result<Range> => refuse(`frame ${index + 1}: ${reason}`);
    for (const id in frame) {
      const position = frame[id];
      if (!/^(0|[1-9]\d*)$/.test(id)) return refuseFrame(`${quote(id)} is not a servo ID`);
      if (!isWithin(Number(id), ids)) return refuseFrame(outside('servo ID', Number(id), ids));
      if (typeof position !== 'number')
        return refuseFrame(`servo ${id}'s position is not a number`);
      range.min = Math.min(range.min, position);
      range.max = Math.max(range.max, position);
    }
  }
  return range.min > range.max ? refuse('the animation moves no servo') : ok(range);
}

function readPose(frame: Frame, unit: PositionUnit): Result<Pose> {
  const pose: Record<number, number> = {};
  for (const id in frame) {
    const position = frame[id] as number;
    const pulseUs = toPulseUs(position, unit);
    if (!isWithin(pulseUs, PULSE_RANGE_US)) {
      const fault = outside('pulse', pulseUs, PULSE_RANGE_US);
      return refuse(`servo ${id} is at ${position}, and ${fault}. Is the unit right?`);
    }
    pose[Number(id) + 1] = pulseUs;
  }
  return ok(pose);
}

export function readBlender(
  json: object,
  options: ReadOptions,
): Result<FileContents | UnitQuestion> {
  const animation = readAnimation(json);
  if (!animation.ok) return animation;
  const { fps, frames } = animation.value;
  const positions = surveyPositions(frames, options.channels);
  if (!positions.ok) return positions;
  const { unit } = options;
  if (!unit) return ok({ format: 'needs-unit', positions: positions.value });

  // Rounding the start of each frame, not its length, keeps a long animation from drifting.
  const startMs = (index: number): number => Math.round((index * 1000) / fps);
  const collector = createSequenceCollector();
  for (const [index, frame] of frames.entries()) {
    const pose = readPose(frame, unit);
    if (!pose.ok) return refuseAt(`frame ${index + 1}`, pose);
    const moveMs = startMs(index + 1) - startMs(index);
    const added =
      Object.keys(frame).length === 0
        ? collector.wait(moveMs)
        : collector.add({ pose: pose.value, moveMs, holdMs: 0, easing: 'linear' });
    if (!added.ok) return added;
  }
  return ok({
    format: 'blender',
    sequences: collector.sequences,
    channels: [],
    notices: [
      'Blender counts servos from 0: its servo 0 is channel 1 here.',
      `Unit of the positions: ${unitLabel(unit)}.`,
    ],
  });
}
