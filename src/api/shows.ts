import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import { ShowSchema, type Show } from '../model/sequences/show';
import { durationMsOf } from '../model/timeline/curve';
import type { Caller } from './caller';
import { command, Id, patchOf, topic, topicFor } from './define';

const COUNTDOWN_EVERY_MS = 250;

const PatchSchema = patchOf(ShowSchema, [
  'name',
  'acts',
  'shuffled',
  'idles',
  'repeat',
  'intervalMs',
  'parkPoseId',
  'relaxes',
]);

export function showsApi({ atoms, clock, joints, library, shows }: Engine, caller: Caller) {
  function partOf({ sequenceId }: { sequenceId: string }) {
    const sequence = library.sequences.find(sequenceId);
    if (!sequence) return null;
    return { name: sequence.name, durationMs: durationMsOf(sequence) / (sequence.speed ?? 1) };
  }

  function describe(show: Show) {
    const parts = [...show.acts, ...show.idles].map(
      (one) => [one.sequenceId, partOf(one)] as const,
    );
    const checked = shows.check(show);
    return {
      ...show,
      sequences: Object.fromEntries(parts),
      fault: checked.ok ? null : checked.reason,
    };
  }

  function readRunning() {
    const state = atoms.get(shows.stateAtom);
    if (!state) return null;
    const leftMs = 'untilMs' in state.cue ? state.cue.untilMs - clock.nowMs() : 0;
    return { ...state, leftS: Math.max(0, Math.ceil(leftMs / 1000)) };
  }

  return {
    names: topic({
      read: () => library.shows.all().map(({ id, name }) => ({ id, name })),
      on: [library.shows.atom],
    }),
    /** Null when it is gone. */
    opened: topicFor(Id, (id) => ({
      read() {
        const show = library.shows.find(id);
        return show ? describe(show) : null;
      },
      on: [library.shows.atom, library.sequences.atom, library.poses.atom, joints.wiringAtom],
    })),
    running: topic({
      read: readRunning,
      on: [shows.stateAtom],
      everyMs: COUNTDOWN_EVERY_MS,
      isMoving: () => Boolean(readRunning()?.leftS),
    }),
    fault: topic(shows.faultAtom),

    start: command([Id], (id) => shows.start(id)),
    end: command([], shows.end),
    finish: command([], shows.finish),
    dismissFault: command([], shows.dismissFault),
    create: command([v.string()], shows.create),
    update: command([Id, PatchSchema], (id, patch) => caller.undoable(shows.update(id, patch))),
    remove: command([Id], (id) => caller.undoable(shows.remove(id))),
  };
}
