import * as v from 'valibot';
import { MAX_STEPS } from '../../model/sequence';
import { isWithin, outside } from '../../support/check';
import type { Result } from '../../support/result';
import { checkJson } from './place';

const FPS_RANGE = { min: 0.01, max: 1000 };

/** Positions by servo ID. A servo that is left out stays where it is. */
export type Frame = Record<string, unknown>;

export interface Animation {
  fps: number;
  frames: Frame[];
}

const FpsSchema = v.pipe(
  v.number(),
  v.check(
    (fps) => isWithin(fps, FPS_RANGE),
    ({ input }) => outside('frame rate', input, FPS_RANGE),
  ),
);

const FrameSchema = v.custom<Frame>(
  (input) => typeof input === 'object' && input !== null && !Array.isArray(input),
  'a frame must map servo IDs to positions',
);

const perFrame = <Item>(item: v.GenericSchema<Item>): v.GenericSchema<Item[]> =>
  v.pipe(v.array(item), v.maxLength(MAX_STEPS, `a file holds at most ${MAX_STEPS} frames`));

const ByFrameSchema = v.pipe(
  v.object({ fps: FpsSchema, positions: perFrame(FrameSchema) }),
  v.transform(({ fps, positions }) => ({ fps, frames: positions })),
);

/** Older releases of the add-on list each servo's positions in turn. */
const ByServoSchema = v.pipe(
  v.object({
    fps: FpsSchema,
    servos: v.record(v.string(), v.object({ positions: perFrame(v.unknown()) })),
  }),
  v.transform(({ fps, servos }) => {
    const frames: Frame[] = [];
    for (const [id, { positions }] of Object.entries(servos)) {
      positions.forEach((position, index) => ((frames[index] ??= {})[id] = position));
    }
    return { fps, frames };
  }),
);

export const readAnimation = (json: object): Result<Animation> =>
  checkJson('positions' in json ? ByFrameSchema : ByServoSchema, json);
