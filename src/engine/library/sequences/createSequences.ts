import { atom, type Atom, type PrimitiveAtom } from 'jotai/vanilla';
import { v4 as uuid } from 'uuid';
import * as v from 'valibot';
import type { Context } from '../../context';
import type { Control } from '../../inputs/control/createControl';
import { nextCreatedAt } from '../../../model/createdAt';
import { poseOf } from '../../../model/pose';
import {
  MAX_STEPS,
  SequenceNameSchema,
  sequenceNameKey,
  StepSchema,
  type Sequence,
  type Step,
} from '../../../model/sequence';
import { StepList } from '../../../model/stepList';
import { check } from '../../../support/check';
import { DONE, ok, refuse, type Result } from '../../../support/result';
import { freeSequenceName } from './names';

const UNDO_DEPTH = 100;
export const GONE = refuse('that sequence no longer exists');
export const NO_STEP = refuse('that step no longer exists');

type History = Record<'undo' | 'redo', StepList[]>;
type Choices = Record<string, { passes?: number; speed?: number } | undefined>;

/** The library of sequences, and every edit of one. */
export interface Sequences {
  listAtom: Atom<readonly Sequence[]>;
  /** Loop and speed as last chosen, by sequence id. */
  choicesAtom: PrimitiveAtom<Choices>;
  /** Edits to steps can be undone until the app is closed. Each one raises the revision. */
  editsOf(id: string): { revision: number; canUndo: boolean; canRedo: boolean };
  /** Those whose name contains the text. */
  search(text: string): Sequence[];
  findByName(name: string): Sequence | undefined;
  /** A name that is taken gets a number. */
  create(name: string, steps?: StepList): Result<{ id: string; name: string }>;
  rename(id: string, name: string): Result;
  /** Returns its undo. */
  remove(id: string): Result<() => void>;
  /** The Control screen's pose and move time, as a step. */
  presentStep(): Result<Step>;
  /** At `index`, or at the end. */
  insertSteps(id: string, steps: Step[], index?: number): Result;
  updateStep(id: string, index: number, patch: Partial<Step>): Result;
  /** As one edit: replaces a step, moves it and, if asked, gives all steps its times and easing. */
  rewriteStep(
    id: string,
    index: number,
    step: Step,
    options: { toIndex: number; retimesAll: boolean },
  ): Result;
  moveStep(id: string, index: number, toIndex: number): Result;
  duplicateStep(id: string, index: number): Result;
  removeStep(id: string, index: number): Result;
  undo(id: string): void;
  redo(id: string): void;
}

/** The step keeps its id, so that whoever has selected it follows it. */
function replace(steps: StepList, index: number, step: Step, toIndex = index): Result<StepList> {
  const checked = check(StepSchema, step);
  if (!checked.ok) return checked;
  if (steps.idAt(toIndex) === undefined) return NO_STEP;
  const ids = [steps.idAt(index) as number];
  if (toIndex === index) return ok(steps.splice(index, 1, [step], ids));
  return ok(steps.splice(index, 1).splice(toIndex, 0, [step], ids));
}

export function createSequences({ clock, library }: Context, control: Control): Sequences {
  const { find } = library.sequences;
  const histories = new Map<string, History & { revision: number }>();
  const historyOf = (id: string) => histories.get(id) ?? { undo: [], redo: [], revision: 0 };
  const freeName = (name: string): string =>
    freeSequenceName(
      name,
      new Set(library.sequences.all().map((one) => sequenceNameKey(one.name))),
    );

  function findByName(name: string): Sequence | undefined {
    const key = sequenceNameKey(name);
    return library.sequences.all().find((sequence) => sequenceNameKey(sequence.name) === key);
  }

  function commit(sequence: Sequence, steps: StepList, history: History): void {
    histories.set(sequence.id, { ...history, revision: historyOf(sequence.id).revision + 1 });
    library.sequences.put({ ...sequence, steps });
  }

  function edit(id: string, change: (steps: StepList) => Result<StepList>): Result {
    const sequence = find(id);
    if (!sequence) return GONE;
    const steps = change(sequence.steps);
    if (!steps.ok) return steps;
    if (steps.value.length > MAX_STEPS)
      return refuse(`a sequence holds at most ${MAX_STEPS} steps`);
    const undo = [...historyOf(id).undo, sequence.steps].slice(-UNDO_DEPTH);
    commit(sequence, steps.value, { undo, redo: [] });
    return DONE;
  }

  const editStep = (
    id: string,
    index: number,
    change: (steps: StepList, step: Step) => Result<StepList>,
  ): Result =>
    edit(id, (steps) => {
      const step = steps.at(index);
      return step ? change(steps, step) : NO_STEP;
    });

  function travel(id: string, from: keyof History, to: keyof History): void {
    const sequence = find(id);
    const history = { ...historyOf(id) };
    const steps = history[from].at(-1);
    if (!sequence || !steps) return;
    history[from] = history[from].slice(0, -1);
    history[to] = [...history[to], sequence.steps];
    commit(sequence, steps, history);
  }

  return {
    listAtom: library.sequences.atom,
    choicesAtom: atom<Choices>({}),
    editsOf(id) {
      const { revision, undo, redo } = historyOf(id);
      return { revision, canUndo: undo.length > 0, canRedo: redo.length > 0 };
    },
    search(text) {
      const key = sequenceNameKey(text);
      return library.sequences
        .all()
        .filter(({ name }) => !key || sequenceNameKey(name).includes(key));
    },
    findByName,

    create(wantedName, steps = StepList.of([])) {
      const name = check(SequenceNameSchema, freeName(wantedName));
      if (!name.ok) return name;
      const createdAt = nextCreatedAt(library.sequences.all(), clock.wallMs());
      const created = { id: uuid(), name: name.value };
      library.sequences.put({ ...created, steps, createdAt });
      return ok(created);
    },

    rename(id, wantedName) {
      const sequence = find(id);
      if (!sequence) return GONE;
      const name = check(SequenceNameSchema, wantedName.trim());
      if (!name.ok) return name;
      if ((findByName(name.value)?.id ?? id) !== id)
        return refuse('another sequence has that name');
      library.sequences.put({ ...sequence, name: name.value });
      return DONE;
    },

    remove(id) {
      const sequence = find(id);
      if (!sequence) return GONE;
      library.sequences.remove(sequence);
      return ok(() => {
        if (!find(id)) library.sequences.put({ ...sequence, name: freeName(sequence.name) });
      });
    },

    presentStep() {
      const targets = control.presentTargets();
      if (targets.length === 0) return refuse('Move a slider or switch on a channel first');
      const moveMs = library.control.get().timeMs;
      return ok({ pose: poseOf(targets), moveMs, holdMs: 0, easing: 'linear' });
    },

    insertSteps: (id, added, index) =>
      edit(id, (steps) => {
        const checked = check(v.array(StepSchema), added);
        if (!checked.ok) return checked;
        return ok(steps.splice(index ?? steps.length, 0, checked.value));
      }),
    updateStep: (id, index, patch) =>
      editStep(id, index, (steps, step) => replace(steps, index, { ...step, ...patch })),
    rewriteStep: (id, index, step, { toIndex, retimesAll }) =>
      editStep(id, index, (steps, old) => {
        // It keeps only what this release has no field for.
        delete old.name;
        const replaced = replace(steps, index, { ...old, ...step }, toIndex);
        return replaced.ok && retimesAll ? ok(replaced.value.retime(step)) : replaced;
      }),
    duplicateStep: (id, index) =>
      editStep(id, index, (steps, step) => ok(steps.splice(index + 1, 0, [step]))),
    removeStep: (id, index) => editStep(id, index, (steps) => ok(steps.splice(index, 1))),
    moveStep: (id, index, toIndex) =>
      editStep(id, index, (steps, step) => replace(steps, index, step, toIndex)),
    undo: (id) => travel(id, 'undo', 'redo'),
    redo: (id) => travel(id, 'redo', 'undo'),
  };
}
