import * as v from 'valibot';
import { quote } from '../../model/commands/parseCommand';
import { PULSE_RANGE_US } from '../../model/pose';
import { toPulseUs, unitLabel } from '../../model/positionUnits';
import { MAX_STEPS } from '../../model/sequence';
import { isWithin, outside } from '../../support/check';
import type { Work } from '../../support/work';
import type { FileContents, ReadOptions } from '../contents';
import { checkJson, fail, failAt, longList, within } from '../faults';
import { Collector } from './collector';

const FPS_RANGE = { min: 0.01, max: 1000 };
const NOT_A_FRAME = 'a frame must map servo IDs to positions';

/** Positions by servo ID. A servo that is left out stays where it is. */
type Frame = Record<string, unknown>;

const FramesSchema = longList<Frame>(MAX_STEPS, `a file holds at most ${MAX_STEPS} frames`);
const HeaderSchema = v.object({ fps: v.number() });
const PositionsSchema = v.object({ positions: FramesSchema });
/** Older releases of the add-on list each servo's positions in turn. */
const ByServoSchema = v.object({ servos: v.record(v.string(), PositionsSchema) });

function* framesOf(json: object): Work<Frame[]> {
  if ('positions' in json) return checkJson(PositionsSchema, json).positions;
  const frames: Frame[] = [];
  for (const [id, { positions }] of Object.entries(checkJson(ByServoSchema, json).servos)) {
    for (let index = 0; index < positions.length; index++) {
      (frames[index] ??= {})[id] = positions[index];
      if (index % 100 === 0) yield;
    }
  }
  return frames;
}

export function* readBlender(json: object, { channels, unit }: ReadOptions): Work<FileContents> {
  const fps = within('fps: frame rate', checkJson(HeaderSchema, json).fps, FPS_RANGE);
  const ids = { min: 0, max: channels.max - 1 };
  const positions = { min: Infinity, max: -Infinity };
  const collector = new Collector();

  /** With no unit yet, it only checks the frame and widens the range of positions. */
  function readFrame(frame: Frame, moveMs: number): void {
    if (!(frame instanceof Object) || Array.isArray(frame)) fail(NOT_A_FRAME);
    const pose: Record<number, number> = {};
    for (const [id, position] of Object.entries(frame)) {
      if (!/^(0|[1-9]\d*)$/.test(id)) fail(`${quote(id)} is not a servo ID`);
      const channel = within('servo ID', Number(id), ids) + 1;
      if (typeof position !== 'number') fail(`servo ${id}'s position is not a number`);
      positions.min = Math.min(positions.min, position);
      positions.max = Math.max(positions.max, position);
      if (unit && !isWithin((pose[channel] = toPulseUs(position, unit)), PULSE_RANGE_US)) {
        const fault = outside('pulse', pose[channel], PULSE_RANGE_US);
        fail(`servo ${id} is at ${position}, and ${fault}. Is the unit right?`);
      }
    }
    if (Object.keys(pose).length === 0) collector.wait(moveMs);
    else collector.add({ pose, moveMs, holdMs: 0, easing: 'linear' });
  }

  // Rounding the start of each frame, not its length, keeps a long animation from drifting.
  const startMs = (index: number): number => Math.round((index * 1000) / fps);
  for (const [index, frame] of (yield* framesOf(json)).entries()) {
    try {
      yield readFrame(frame, startMs(index + 1) - startMs(index));
    } catch (error) {
      failAt(`frame ${index + 1}: `, error);
    }
  }
  if (positions.min > positions.max) fail('the animation moves no servo');
  if (!unit) return { format: 'blender', sequences: [], channels: [], notices: [], positions };
  collector.notices.add('Blender counts servos from 0: its servo 0 is channel 1 here.');
  collector.notices.add(`Unit of the positions: ${unitLabel(unit)}.`);
  return { ...collector.finish('blender'), positions };
}
