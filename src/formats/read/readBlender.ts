import { memoize } from 'es-toolkit/function';
import * as v from 'valibot';
import { BOARD_PROFILES } from '../../model/boards/board';
import { quote } from '../../model/commands/parseCommand';
import { PULSE_RANGE_US } from '../../model/poses/pose';
import { MAX_STEPS } from '../../model/sequences/sequence';
import { isWithin, outside, type Range } from '../../support/range';
import type { Work } from '../../support/work';
import { asking, type FileContents, type Question, type ReadOptions } from '../contents';
import { checkJson, fail, failAt, longList, within } from '../faults';
import { Collector } from './collector';
import { POSITION_UNITS, toPulseUs, unitLabel } from './positionUnits';

const FPS_RANGE = { min: 0.01, max: 1000 };
const USUAL_FPS = [24, 25, 30, 50, 60];
export const TOO_MANY_FRAMES = `a file holds at most ${MAX_STEPS} frames`;
const NOT_A_FRAME = 'a frame must map servo IDs to positions';

/** Positions by servo ID. A servo that is left out stays where it is. */
export type Frame = Record<string, unknown>;

const FramesSchema = longList<Frame>(MAX_STEPS, TOO_MANY_FRAMES);
const HeaderSchema = v.object({ fps: v.optional(v.number()) });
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

const askUnit = ({ min, max }: Range): Question => ({
  key: 'unit',
  title: 'Unit',
  text: `The positions run from ${min} to ${max}, but Blender names no unit. Which did you use?`,
  options: POSITION_UNITS.map((value) => {
    const ends = [toPulseUs(min, value), toPulseUs(max, value)];
    const fault = ends.every((pulseUs) => isWithin(pulseUs, PULSE_RANGE_US))
      ? ''
      : ': out of range';
    return { value, label: unitLabel(value), note: `${ends.join(' to ')} µs${fault}` };
  }),
});

const askFps = (frameCount: number): Question => ({
  key: 'fps',
  title: 'Frame rate',
  text: "The file names no frame rate, as Blender's JSON export does. Which does your scene have?",
  options: USUAL_FPS.map((value) => {
    const note = `${(frameCount / value).toFixed(1)} s in all`;
    return { value, label: `${value} frames a second`, note };
  }),
});

export function* readBlender(json: object, options: ReadOptions): Work<FileContents> {
  const { unit, board = BOARD_PROFILES.standard } = options;
  const { fps: ownFps } = checkJson(HeaderSchema, json);
  const fps = within('fps: frame rate', ownFps ?? options.fps ?? 1, FPS_RANGE);
  const ids = { min: 0, max: options.channels.max - board.channels.min };
  const positions = { min: Infinity, max: -Infinity };
  const collector = new Collector();

  const channelOf = memoize((id: string): number => {
    if (!/^(0|[1-9]\d*)$/.test(id)) fail(`${quote(id)} is not a servo ID`);
    return within('servo ID', Number(id), ids) + board.channels.min;
  });

  /** With no unit yet, it only checks the frame and widens the range of positions. */
  function readFrame(frame: Frame, moveMs: number): void {
    if (!(frame instanceof Object) || Array.isArray(frame)) fail(NOT_A_FRAME);
    let pose: Record<number, number> | undefined;
    for (const id of Object.keys(frame)) {
      const channel = channelOf(id);
      const position = frame[id];
      if (typeof position !== 'number') fail(`servo ${id}'s position is not a number`);
      if (position < positions.min) positions.min = position;
      if (position > positions.max) positions.max = position;
      if (!unit) continue;
      const pulseUs = toPulseUs(position, unit);
      if (!isWithin(pulseUs, PULSE_RANGE_US)) {
        const fault = outside('pulse', pulseUs, PULSE_RANGE_US);
        fail(`servo ${id} is at ${position}, and ${fault}. Is the unit right?`);
      }
      (pose ??= {})[channel] = pulseUs;
    }
    if (pose) collector.add({ pose, moveMs, holdMs: 0, easing: 'linear' });
    else collector.wait(moveMs);
  }

  // Rounding the start of each frame, not its length, keeps a long animation from drifting.
  const startMs = (index: number): number => Math.round((index * 1000) / fps);
  const frames = yield* framesOf(json);
  for (const [index, frame] of frames.entries()) {
    try {
      yield readFrame(frame, startMs(index + 1) - startMs(index));
    } catch (error) {
      failAt(`frame ${index + 1}: `, error);
    }
  }
  if (positions.min > positions.max) fail('the animation moves no servo');
  const questions = ownFps ? [askUnit(positions)] : [askUnit(positions), askFps(frames.length)];
  if (!unit || !(ownFps || options.fps)) return asking('blender', questions);
  collector.noticeFirstChannel('Blender', 'servo', board);
  collector.notices.add(`Unit of the positions: ${unitLabel(unit)}.`);
  const contents = collector.finish('blender');
  for (const sequence of contents.sequences) sequence.isAnimation = true;
  return { ...contents, questions };
}
