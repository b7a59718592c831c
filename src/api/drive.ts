import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import { createControllers } from '../engine/drive/controllers';
import type { Binding } from '../engine/drive/sources';
import {
  CONTROL_IDS,
  ControlSchema,
  SourceNameSchema,
  type ControlId,
} from '../model/drive/controls';
import { PoseSchema } from '../model/poses/pose';
import { poseOf, steerableChannels } from '../model/joints/wiring';
import { ok } from '../support/result';
import type { Caller } from './caller';
import { command, patchOf, topic } from './define';

/** A finger draws its own control. This pace is for what others do to it. */
const VALUES_EVERY_MS = 50;

const IdSchema = v.picklist(CONTROL_IDS);
const ChangeSchema = patchOf(ControlSchema, [
  'job',
  'sources',
  'mode',
  'springs',
  'inverted',
  'deadZone',
  'expo',
  'smoothingMs',
  'sweepMs',
]);
const BindingSchema = v.nullable(v.object({ id: IdSchema, sign: v.picklist([1, -1]) }));
const listOf = <Item extends v.GenericSchema>(item: Item) =>
  v.pipe(v.array(item), v.maxLength(CONTROL_IDS.length));
const namesIn = (records: { all(): readonly { id: string; name: string }[] }) =>
  records.all().map(({ id, name }) => ({ id, name }));

export function driveApi(engine: Engine, caller: Caller) {
  const { drive, library, motion, clock, atoms, control, joints } = engine;
  const controllers = createControllers(engine, caller.input);
  let ownBinding: Binding | null = null;
  caller.onLeave(() => {
    if (atoms.get(drive.sources.bindingAtom) === ownBinding) drive.sources.bindNext(null);
  });

  const whileMoving = {
    everyMs: VALUES_EVERY_MS,
    isMoving: () => motion.board.isMoving(clock.nowMs()),
  };

  function onWritten(listener: () => void) {
    motion.events.on('written', listener);
    return () => motion.events.off('written', listener);
  }

  return {
    controls: topic(drive.controls.atom),
    mixes: topic(library.mixes.atom),
    /** What controls can be given to do. */
    names: topic({
      read: () => ({
        mixes: namesIn(library.mixes),
        poses: namesIn(library.poses),
        sequences: namesIn(library.sequences),
      }),
      on: [library.mixes.atom, library.poses.atom, library.sequences.atom],
    }),
    jointIds: topic({
      read: drive.controls.jointIds,
      on: [drive.controls.atom, library.mixes.atom, library.sequences.atom],
    }),
    binding: topic(drive.sources.bindingAtom),
    mixValues: topic({
      read: () =>
        Object.fromEntries(library.mixes.all().map(({ id }) => [id, drive.mixes.read(id)])),
      on: [library.mixes.atom, onWritten],
      ...whileMoving,
    }),
    state: topic({
      read: () => ({
        values: Object.fromEntries(CONTROL_IDS.map((id) => [id, drive.read(id)])) as Record<
          ControlId,
          number
        >,
        gait: drive.gait(),
      }),
      on: [drive.onChange, drive.controls.atom, onWritten],
      ...whileMoving,
    }),

    work: command([v.record(IdSchema, v.number())], (values) => drive.work(values, caller.input)),
    letGo: command([listOf(IdSchema)], (ids) => drive.letGo(caller.input, ids)),
    hear: command([SourceNameSchema, v.record(SourceNameSchema, v.number())], controllers.hear),
    dropController: command([v.nullable(SourceNameSchema)], controllers.drop),
    bindNext: command([BindingSchema], (binding) => drive.sources.bindNext((ownBinding = binding))),
    change: command([IdSchema, ChangeSchema], (id, change) => {
      const changed = drive.controls.change([{ ...change, id }]);
      return changed.ok ? undefined : changed;
    }),
    setUp: command([listOf(ControlSchema)], (controls) =>
      caller.undoable(drive.controls.change(controls)),
    ),
    /** Where the sliders are, as one end of a mix. */
    capture: command([], () => {
      const rows = steerableChannels(joints.wiring()).map(({ joint }) =>
        control.row(joint.channel),
      );
      return ok(poseOf(rows, joints.wiring()));
    }),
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
