import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import type { Poses } from '../engine/library/poses/createPoses';
import { ANY_CHANNEL, JointIdSchema } from '../model/poses/pose';
import { PairingsSchema } from '../model/poses/symmetry';
import type { Undo } from '../support/cancel';
import { ok, valueOf, type Result } from '../support/result';
import type { Caller } from './caller';
import { command, Id, topic, topicFor } from './define';
import { ROWS_EVERY_MS } from './pacedRows';

const JointIds = v.pipe(v.array(JointIdSchema), v.maxLength(ANY_CHANNEL.max + 1));

export function posesApi({ control, library, poses }: Engine, caller: Caller) {
  /** Answers once every linked step has followed. */
  async function taught(done: Result<Undo>) {
    await poses.caughtUp();
    return caller.undoable(done);
  }

  const created = (done: ReturnType<Poses['capture']>) =>
    done.ok ? ok({ ...done.value, undo: valueOf(caller.undoable(ok(done.value.undo))) }) : done;

  const usesOf = (poseId: string) =>
    library.sequences.all().flatMap(({ id, name, steps }) => {
      const use = steps.linkedPoses.get(poseId);
      return use ? { id, name, ...use } : [];
    });

  return {
    all: topic(library.poses.atom),
    pairings: topic(library.pairings.atom),
    /** For each of these poses, the sequences that link to it. */
    uses: topicFor(v.array(Id), (ids) => ({
      on: [library.sequences.atom],
      read: () => ids.map((id) => ({ id, sequences: usesOf(id) })),
    })),
    /** The channels that a new pose would take now. */
    captured: topic({
      read: () => control.presentTargets({ withNamed: true }).map(({ channel }) => channel),
      on: [control.onChange],
      everyMs: ROWS_EVERY_MS,
    }),

    goTo: command([Id], (id) => poses.goTo(id)),
    capture: command([v.string()], (name) => created(poses.capture(name))),
    mirror: command([Id], (id) => created(poses.mirror(id))),
    update: command([Id], (id) => taught(poses.update(id))),
    chooseJoints: command([Id, JointIds], (id, ids) => taught(poses.chooseJoints(id, ids))),
    rename: command([Id, v.string()], (id, name) => caller.undoable(poses.rename(id, name))),
    remove: command([Id], (id) => caller.undoable(poses.remove(id))),
    pair: command([PairingsSchema], poses.pair),
  };
}
