import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import { createBlenderLink } from '../engine/inputs/blender';
import type { Caller } from './caller';
import { command } from './define';

const PositionsSchema = v.record(
  v.pipe(v.string(), v.regex(/^(0|[1-9]\d{0,2})$/, 'that is not a servo ID')),
  v.number(),
);

/** For a computer that passes on Blender's live mode. */
export function blenderApi(engine: Engine, caller: Caller) {
  const link = createBlenderLink(engine, caller.input);
  caller.onLeave(link.end);
  return { move: command([PositionsSchema], link.move), end: command([], link.end) };
}
