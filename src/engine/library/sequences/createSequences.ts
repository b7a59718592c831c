import { atom } from 'jotai/vanilla';
import { v4 as uuid } from 'uuid';
import { findByName, freeName } from '../../../model/names';
import {
  MAX_STEPS,
  SEQUENCE_GONE,
  SequenceNameSchema,
  SPEED_RANGE,
  TOO_MANY_STEPS,
  type Sequence,
} from '../../../model/sequences/sequence';
import { StepList } from '../../../model/sequences/stepList';
import { keyCountOf, MAX_KEYS, TOO_MANY_KEYS } from '../../../model/timeline/track';
import type { Undo } from '../../../support/cancel';
import { check } from '../../../support/check';
import { clamp } from '../../../support/range';
import { DONE, ok, refuse, valueOf, type Result } from '../../../support/result';
import type { Context } from '../../context';
import type { PlaybackOptions } from '../../player/playback';
import { nextCreatedAt } from '../documents/records';

const UNDO_DEPTH = 100;

type Version = Pick<Sequence, 'steps' | 'tracks'>;
type History = Record<'undo' | 'redo', Version[]>;

const versionOf = ({ steps, tracks }: Version): Version => ({
  steps,
  tracks: tracks?.length ? tracks : undefined,
});

/** Its saved Loop and speed. */
export const choiceOf = ({ loops, speed = 1 }: Sequence): PlaybackOptions => ({
  passes: loops ? Infinity : 1,
  speed,
});

/** The library of sequences. */
export type Sequences = ReturnType<typeof createSequences>;

export function createSequences({ clock, library }: Context) {
  const { all, find, put, remove } = library.sequences;
  const histories = new Map<string, History & { revision: number }>();
  const historyOf = (id: string) => histories.get(id) ?? { undo: [], redo: [], revision: 0 };

  function commit(sequence: Sequence, version: Version | undefined, history: History): void {
    if (!version) return;
    histories.set(sequence.id, { ...history, revision: historyOf(sequence.id).revision + 1 });
    put({ ...sequence, ...version });
  }

  // A copy of a robot has sequences with the same ids.
  library.robots.onLeaving(() => histories.clear());

  return {
    /** Throws if it has gone. */
    get: (id: string): Sequence => find(id) ?? valueOf(SEQUENCE_GONE),
    /** By id, for the sequences that have a Loop or speed of their own. */
    choicesAtom: atom((get): Record<string, PlaybackOptions | undefined> => {
      const chosen = get(library.sequences.atom).filter(({ loops, speed }) => loops || speed);
      return Object.fromEntries(chosen.map((one) => [one.id, choiceOf(one)]));
    }),
    choose(sequence: Sequence, choice: Partial<PlaybackOptions>): void {
      const { passes, speed } = { ...choiceOf(sequence), ...choice };
      put({ ...sequence, loops: passes === Infinity, speed: clamp(speed, SPEED_RANGE) });
    },
    /** Each change to the steps or keys raises the revision. */
    historyOf,
    forgetHistories: (): void => histories.clear(),

    /** A name that is taken gets a number. */
    create(wantedName: string, steps = StepList.of([])): Result<{ id: string; name: string }> {
      const name = check(SequenceNameSchema, freeName(all(), wantedName));
      if (!name.ok) return name;
      const created = { id: uuid(), name: name.value };
      put({ ...created, steps, createdAt: nextCreatedAt(all(), clock.wallMs()) });
      return ok(created);
    },

    duplicate(sequence: Sequence): { id: string; name: string } {
      const created = { id: uuid(), name: freeName(all(), sequence.name) };
      put({ ...sequence, ...created, createdAt: nextCreatedAt(all(), clock.wallMs()) });
      return created;
    },

    rename(sequence: Sequence, wantedName: string): Result {
      const name = check(SequenceNameSchema, wantedName.trim());
      if (!name.ok) return name;
      const namesake = findByName(all(), name.value) ?? sequence;
      if (namesake !== sequence) return refuse('another sequence has that name');
      put({ ...sequence, name: name.value });
      return DONE;
    },

    remove(sequence: Sequence): Undo {
      remove(sequence);
      return () => {
        if (!find(sequence.id)) put({ ...sequence, name: freeName(all(), sequence.name) });
      };
    },

    /** Can be undone until the app is closed. The caller has validated the steps. */
    edit(sequence: Sequence, steps: StepList, tracks = sequence.tracks): Result {
      if (keyCountOf(tracks) > MAX_KEYS) return refuse(TOO_MANY_KEYS);
      if (steps.length > MAX_STEPS) return refuse(TOO_MANY_STEPS);
      const undo = [versionOf(sequence), ...historyOf(sequence.id).undo].slice(0, UNDO_DEPTH);
      commit(sequence, versionOf({ steps, tracks }), { undo, redo: [] });
      return DONE;
    },

    /** For what follows from a change elsewhere, and is undone there. */
    amend: (sequence: Sequence, steps: StepList): void =>
      commit(sequence, { steps }, historyOf(sequence.id)),

    travel(sequence: Sequence, way: keyof History): void {
      const history = historyOf(sequence.id);
      const [version, ...further] = history[way];
      const back = way === 'undo' ? 'redo' : 'undo';
      const behind = [versionOf(sequence), ...history[back]];
      commit(sequence, version, { ...history, [way]: further, [back]: behind });
    },
  };
}
