import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import {
  findStepFault,
  findStepFaults,
  MOST_FAULTS_FOUND,
} from '../engine/library/sequences/faults';
import { drawPlot, PlotViewSchema, type Plot } from '../engine/library/sequences/plot';
import { goToPose } from '../engine/player/goToPose';
import { runInSlices } from '../engine/timing/slices';
import { channelsOfJoints, poseOf } from '../model/wiring';
import {
  MAX_STEPS,
  sequenceNameKey,
  StepSchema,
  type Sequence,
  type Step,
} from '../model/sequence';
import type { StepList } from '../model/stepList';
import { durationMsOf, jointIdsOf } from '../model/timeline/curve';
import { keyCountOf } from '../model/timeline/track';
import { clamp, wholeNumber } from '../support/check';
import { ok, refuse, valueOf } from '../support/result';
import type { Work } from '../support/work';
import type { Caller } from './caller';
import { command, topic, topicFor } from './define';

export type { Plot };

const Id = v.string();
const Index = wholeNumber('step', { min: 0, max: MAX_STEPS });
/** A step goes by its id, so that a second tap or another page's edit cannot make it mean another. */
const StepRef = v.object({ id: Id, stepId: v.nullable(v.number()) });
export type StepRef = v.InferOutput<typeof StepRef>;

const Window = v.object({ id: Id, from: Index, count: wholeNumber('count', { min: 1, max: 100 }) });
const Rewrite = v.object({ toIndex: v.nullable(Index), retimesAll: v.boolean() });
const Choice = v.object({
  passes: v.exactOptional(v.picklist([1, Infinity])),
  speed: v.exactOptional(v.pipe(v.number(), v.finite())),
});

export function sequencesApi(engine: Engine, caller: Caller) {
  const { atoms, clock, control, joints, library, player, sequences, takes } = engine;
  const { all, find } = library.sequences;
  const on = [library.sequences.atom, joints.wiringAtom];
  let plotting: Work<Plot | null> | undefined;

  function summarise(sequence: Sequence) {
    const { id, name, steps } = sequence;
    const jointIds = jointIdsOf(sequence);
    const faults = findStepFaults(steps, joints.wiring());
    const [first] = [...faults].map(([index, reason]) => ({ index, reason }));
    return {
      id,
      name,
      stepCount: steps.length,
      keyCount: keyCountOf(sequence.tracks),
      durationMs: durationMsOf(sequence),
      jointIds,
      channels: channelsOfJoints(joints.wiring(), jointIds),
      /** The first step that the set-up excludes, and how many it does. */
      excluded: first && {
        ...first,
        stepId: steps.idAt(first.index) as number,
        count: faults.size,
        orMore: faults.size === MOST_FAULTS_FOUND,
      },
    };
  }

  // These three throw, which the session turns into a refusal.
  const open = (id: string): Sequence =>
    find(id) ?? valueOf(refuse('that sequence no longer exists'));

  function indexOf({ id, stepId }: StepRef): number {
    const index = open(id).steps.indexOf(stepId);
    if (index < 0) throw new Error('that step no longer exists');
    return index;
  }

  function presentStep(): Step {
    const targets = control.presentTargets();
    if (targets.length === 0) throw new Error('Move a slider or switch on a channel first');
    const moveMs = library.control.get().timeMs;
    return { pose: poseOf(targets, joints.wiring()), moveMs, holdMs: 0, easing: 'linear' };
  }

  function insert(id: string, index: number, step: Step) {
    valueOf(sequences.edit(open(id), open(id).steps.splice(index, 0, [step])));
    return ok(open(id).steps.idAt(index) as number);
  }

  const stepOf = (ref: StepRef) => open(ref.id).steps.at(indexOf(ref)) as Step;
  const edit = (ref: StepRef, change: (steps: StepList, index: number) => StepList) =>
    sequences.edit(open(ref.id), change(open(ref.id).steps, indexOf(ref)));
  const within = ({ length }: StepList, index: number) => clamp(index, { min: 0, max: length - 1 });
  const choiceOf = (id: string) => atoms.get(sequences.choicesAtom)[id];

  return {
    list: topicFor(v.object({ query: v.string(), count: Index }), ({ query, count }) => ({
      on,
      read() {
        const key = sequenceNameKey(query);
        const found = all().filter(({ name }) => !key || sequenceNameKey(name).includes(key));
        const total = all().length;
        return { total, foundCount: found.length, shown: found.slice(0, count).map(summarise) };
      },
    })),
    /** One sequence, and the step that is selected in it. Null when the sequence has gone. */
    opened: topicFor(StepRef, (ref) => ({
      on,
      read() {
        const sequence = find(ref.id);
        if (!sequence) return null;
        const index = sequence.steps.indexOf(ref.stepId);
        const step = sequence.steps.at(index);
        const selected = step && { ...ref, index, step, startMs: sequence.steps.startMsOf(index) };
        const { revision, undo, redo } = sequences.historyOf(ref.id);
        const history = { revision, canUndo: undo.length > 0, canRedo: redo.length > 0 };
        return { ...summarise(sequence), ...history, selected };
      },
    })),
    steps: topicFor(Window, ({ id, from, count }) => ({
      on,
      read() {
        const steps = find(id)?.steps;
        const rows = steps?.slice(from, from + count).map((step, offset) => ({
          step,
          stepId: steps.idAt(from + offset) as number,
          fault: findStepFault(step, joints.wiring()),
        }));
        return { from, rows: rows ?? [], before: steps?.at(from - 1) };
      },
    })),
    /** Each by sequence id. */
    playback: topic({
      on: [player.statesAtom, player.faultsAtom, sequences.choicesAtom],
      read: () => ({
        runs: atoms.get(player.statesAtom),
        endings: atoms.get(player.faultsAtom),
        choices: atoms.get(sequences.choicesAtom),
      }),
    }),
    playheadMs: topicFor(v.object({ id: Id, everyMs: Index }), ({ id, everyMs }) => ({
      everyMs,
      on: [player.statesAtom],
      read: () => player.playheadMs(id) ?? 0,
      isMoving: () => player.playheadMs(id) !== null,
    })),
    take: topic(takes.stateAtom),

    /** Only the last one that a client asks for is finished. */
    plot: command([Id, PlotViewSchema], async (id, view) => {
      plotting?.return(null);
      const plot = await runInSlices(clock, (plotting = drawPlot(open(id).steps, view)));
      return plot ? ok(plot) : refuse('a later plot took its place');
    }),
    stepAt: command([Id, v.number()], (id, atMs) =>
      ok(open(id).steps.idAt(open(id).steps.indexAt(atMs)) ?? null),
    ),

    create: command([v.string()], (name) => sequences.create(name)),
    duplicate: command([Id], (id) => sequences.create(open(id).name, open(id).steps)),
    rename: command([Id, v.string()], (id, name) => sequences.rename(open(id), name)),
    remove: command([Id], (id) => caller.undoable(ok(sequences.remove(open(id))))),

    /** Goes after that step, or at the end. */
    capture: command([StepRef], ({ id, stepId }) =>
      insert(id, open(id).steps.indexOf(stepId) + 1 || open(id).steps.length, presentStep()),
    ),
    copyStep: command([StepRef], (ref) => insert(ref.id, indexOf(ref) + 1, stepOf(ref))),
    teach: command([StepRef], (ref) => {
      const pose = { ...stepOf(ref).pose, ...presentStep().pose };
      return edit(ref, (steps, index) => steps.replace(index, { ...stepOf(ref), pose }));
    }),
    rewriteStep: command([StepRef, StepSchema, Rewrite], (ref, step, { toIndex, retimesAll }) =>
      edit(ref, (steps, index) => {
        // It keeps only what this release has no field for.
        const old = stepOf(ref);
        delete old.name;
        const edited = steps.replace(index, { ...old, ...step }, within(steps, toIndex ?? index));
        return retimesAll ? edited.retime(step) : edited;
      }),
    ),
    moveStep: command([StepRef, v.picklist([-1, 1])], (ref, by) =>
      edit(ref, (steps, index) => steps.replace(index, stepOf(ref), within(steps, index + by))),
    ),
    /** A second tap finds nothing left to do. */
    removeStep: command([StepRef], ({ id, stepId }) => {
      const index = open(id).steps.indexOf(stepId);
      if (index >= 0) sequences.edit(open(id), open(id).steps.splice(index, 1));
    }),
    undo: command([Id], (id) => sequences.travel(open(id), 'undo')),
    redo: command([Id], (id) => sequences.travel(open(id), 'redo')),

    goTo: command([StepRef], (ref) => goToPose(engine, open(ref.id).steps.poseAfter(indexOf(ref)))),
    play: command([Id], (id) => player.play(id, choiceOf(id))),
    playFrom: command([StepRef], (ref) =>
      player.play(ref.id, { ...choiceOf(ref.id), fromStep: indexOf(ref) }),
    ),
    pause: command([Id], player.pause),
    resume: command([Id], player.resume),
    step: command([Id], (id) => player.step(id, choiceOf(id))),
    end: command([Id], player.end),
    dismissEnding: command([Id], player.dismissFault),
    choose: command([Id, Choice], (id, choice) => {
      atoms.set(sequences.choicesAtom, (all) => ({ ...all, [id]: { ...all[id], ...choice } }));
      player.setOptions(id, choice);
    }),

    record: command([Id], (id) => {
      const started = takes.start(id);
      // Only what reaches the board is recorded.
      if (started.ok) control.setLive(true);
      return started;
    }),
    finishTake: command([Id], (id) => {
      const added = takes.finish();
      const steps = find(id)?.steps;
      const lastStepId = steps?.idAt(steps.length - 1) ?? null;
      return added.ok ? ok({ stepCount: added.value, lastStepId }) : added;
    }),
    discardTake: command([], takes.discard),
  };
}
