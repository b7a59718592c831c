import * as v from 'valibot';
import { quote } from '../../model/commands/parseCommand';
import { PULSE_RANGE_US, type Pose } from '../../model/pose';
import { toPulseUs, unitLabel, type PositionUnit } from '../../model/positionUnits';
import { MAX_STEPS } from '../../model/sequence';
import { isWithin, outside, type Range } from '../../support/check';
import type { Work } from '../../support/work';
import type { FileContents, ReadOptions } from '../contents';
import { checkJson, fail, failAt, longList, within } from '../faults';
import { createCollector } from './collector';

const FPS_RANGE = { min: 0.01, max: 1000 };

/** Positions by servo ID. A servo that is left out stays where it is. */
type Frame = Record<string, number>;

const FramesSchema = longList<Frame>(MAX_STEPS, `a file holds at most ${MAX_STEPS} frames`);
const HeaderSchema = v.object({ fps: v.number() });
const PositionsSchema = v.object({ positions: FramesSchema });
/** Older releases of the add-on list each servo's positions in turn. */
const ByServoSchema = v.object({ servos: v.record(v.string(), PositionsSchema) });

function* framesOf(json: object): Work<Frame[]> {
  if ('positions' in json) return checkJson(PositionsSchema, json).positions;
  const frames: Record<string, unknown>[] = [];
  for (const [id, { positions }] of Object.entries(checkJson(ByServoSchema, json).servos)) {
    for (let index = 0; index < positions.length; index++) {
      (frames[index] ??= {})[id] = positions[index];
      if (index % 100 === 0) yield;
    }
  }
  return frames as Frame[];
}

function* forEachFrame(frames: Frame[], read: (frame: Frame, index: number) => void): Work<void> {
  for (const [index, frame] of frames.entries()) {
    try {
      read(frame, index);
    } catch (error) {
      failAt(`frame ${index + 1}: `, error);
    }
    yield;
  }
}

/** Checks every ID and position, which takes no unit, and finds the positions' range. */
function* surveyPositions(frames: Frame[], ids: Range): Work<Range> {
  const range = { min: Infinity, max: -Infinity };
  yield* forEachFrame(frames, (frame) => {
    if (typeof frame !== 'object' || frame === null || Array.isArray(frame)) {
      fail('a frame must map servo IDs to positions');
    }
    for (const id in frame) {
      const position = frame[id];
      if (!/^(0|[1-9]\d*)$/.test(id)) fail(`${quote(id)} is not a servo ID`);
      within('servo ID', Number(id), ids);
      if (typeof position !== 'number') fail(`servo ${id}'s position is not a number`);
      range.min = Math.min(range.min, position);
      range.max = Math.max(range.max, position);
    }
  });
  return range.min > range.max ? fail('the animation moves no servo') : range;
}

function readPose(frame: Frame, unit: PositionUnit): Pose {
  const pose: Record<number, number> = {};
  for (const id in frame) {
    const pulseUs = toPulseUs(frame[id] as number, unit);
    if (!isWithin(pulseUs, PULSE_RANGE_US)) {
      const fault = outside('pulse', pulseUs, PULSE_RANGE_US);
      fail(`servo ${id} is at ${frame[id]}, and ${fault}. Is the unit right?`);
    }
    pose[Number(id) + 1] = pulseUs;
  }
  return pose;
}

export function* readBlender(json: object, { channels, unit }: ReadOptions): Work<FileContents> {
  const { fps } = checkJson(HeaderSchema, json);
  within('fps: frame rate', fps, FPS_RANGE);
  const frames = yield* framesOf(json);
  const positions = yield* surveyPositions(frames, { min: 0, max: channels.max - 1 });
  if (!unit) return { format: 'blender', sequences: [], channels: [], notices: [], positions };

  // Rounding the start of each frame, not its length, keeps a long animation from drifting.
  const startMs = (index: number): number => Math.round((index * 1000) / fps);
  const { add, wait, notice, finish } = createCollector();
  yield* forEachFrame(frames, (frame, index) => {
    const moveMs = startMs(index + 1) - startMs(index);
    if (Object.keys(frame).length === 0) wait(moveMs);
    else add({ pose: readPose(frame, unit), moveMs, holdMs: 0, easing: 'linear' });
  });
  notice('Blender counts servos from 0: its servo 0 is channel 1 here.');
  notice(`Unit of the positions: ${unitLabel(unit)}.`);
  return { ...finish('blender'), positions };
}
