import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import { CONTROL_IDS, ControlSchema, type ControlId } from '../model/controls';
import { PoseSchema } from '../model/pose';
import type { Caller } from './caller';
import { command, topic } from './define';

/** A finger draws its own control. This pace is for what others do to it. */
const VALUES_EVERY_MS = 50;

const IdSchema = v.picklist(CONTROL_IDS);
const listOf = <Item extends v.GenericSchema>(item: Item) =>
  v.pipe(v.array(item), v.maxLength(CONTROL_IDS.length));

export function driveApi({ drive, library, motion, clock }: Engine, caller: Caller) {
  function onWritten(listener: () => void) {
    motion.events.on('written', listener);
    return () => motion.events.off('written', listener);
  }

  return {
    controls: topic(drive.controls.atom),
    mixes: topic(library.mixes.atom),
    state: topic({
      read: () => ({
        values: Object.fromEntries(CONTROL_IDS.map((id) => [id, drive.read(id)])) as Record<
          ControlId,
          number
        >,
        gait: drive.gait(),
      }),
      on: [drive.onChange, drive.controls.atom, onWritten],
      everyMs: VALUES_EVERY_MS,
      isMoving: () => motion.board.isMoving(clock.nowMs()),
    }),

    work: command([v.record(IdSchema, v.number())], (values) => drive.work(values, caller.input)),
    letGo: command([listOf(IdSchema)], (ids) => drive.letGo(caller.input, ids)),
    setUp: command([listOf(ControlSchema)], (controls) =>
      caller.undoable(drive.controls.change(controls)),
    ),
    saveMix: command(
      [v.nullable(v.string()), v.object({ name: v.string(), low: PoseSchema, high: PoseSchema })],
      drive.mixes.save,
    ),
    removeMix: command([v.string()], (id) => caller.undoable(drive.mixes.remove(id))),
    setMix: command([v.string(), v.number()], (id, value) =>
      drive.mixes.set(id, value, { input: caller.input }),
    ),
  };
}
