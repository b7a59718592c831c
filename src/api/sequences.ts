import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import { GONE, NO_STEP } from '../engine/library/sequences/createSequences';
import {
  findStepFault,
  findStepFaults,
  MOST_FAULTS_FOUND,
} from '../engine/library/sequences/faults';
import { drawPlot, PlotViewSchema, type Plot } from '../engine/library/sequences/plot';
import { goToStep } from '../engine/player/goToStep';
import { runInSlices } from '../engine/timing/slices';
import { MAX_STEPS, StepSchema, type Sequence } from '../model/sequence';
import type { StepList } from '../model/stepList';
import { wholeNumber } from '../support/check';
import { DONE, ok, refuse, type Refusal, type Result } from '../support/result';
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
  const { find } = library.sequences;
  const on = [library.sequences.atom, joints.wiringAtom];
  let plotting: Work<Plot | null> | undefined;

  function summarise({ id, name, steps }: Sequence) {
    const faults = findStepFaults(steps, joints.wiring());
    const [first] = [...faults].map(([index, reason]) => ({ index, reason }));
    return {
      id,
      name,
      stepCount: steps.length,
      durationMs: steps.durationMs,
      channels: steps.channels,
      /** The first step that the set-up excludes, and how many it does. */
      excluded: first && {
        ...first,
        stepId: steps.idAt(first.index) as number,
        count: faults.size,
        orMore: faults.size === MOST_FAULTS_FOUND,
      },
    };
  }

  function withSequence<Answer>(id: string, act: (found: Sequence) => Answer): Answer | Refusal {
    const sequence = find(id);
    return sequence ? act(sequence) : GONE;
  }

  const indexOf = ({ id, stepId }: StepRef): number =>
    stepId === null ? -1 : (find(id)?.steps.indexOf(stepId) ?? -1);

  function withStep<Answer>(ref: StepRef, act: (index: number, steps: StepList) => Answer) {
    const index = indexOf(ref);
    return withSequence(ref.id, ({ steps }) => (index < 0 ? NO_STEP : act(index, steps)));
  }

  const idOfAdded = (id: string, index: number, added: Result): Result<number> =>
    added.ok ? ok(find(id)?.steps.idAt(index) as number) : added;

  const choiceOf = (id: string) => atoms.get(sequences.choicesAtom)[id];

  return {
    list: topicFor(v.object({ query: v.string(), count: Index }), ({ query, count }) => ({
      on,
      read() {
        const found = sequences.search(query);
        const { length: total } = library.sequences.all();
        return { total, foundCount: found.length, shown: found.slice(0, count).map(summarise) };
      },
    })),
    /** One sequence, and the step that is selected in it. Null when the sequence has gone. */
    opened: topicFor(StepRef, (ref) => ({
      on,
      read() {
        const sequence = find(ref.id);
        if (!sequence) return null;
        const index = indexOf(ref);
        const step = sequence.steps.at(index);
        const selected = step && { ...ref, index, step, startMs: sequence.steps.startMsOf(index) };
        return { ...summarise(sequence), ...sequences.editsOf(ref.id), selected };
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
    plot: command([Id, PlotViewSchema], (id, view) =>
      withSequence(id, async ({ steps }) => {
        plotting?.return(null);
        const plot = await runInSlices(clock, (plotting = drawPlot(steps, view)));
        return plot ? ok(plot) : refuse('a later plot took its place');
      }),
    ),
    stepAt: command([Id, v.number()], (id, atMs) =>
      withSequence(id, ({ steps }) => ok(steps.idAt(steps.indexAt(atMs)) ?? null)),
    ),

    create: command([v.string()], (name) => sequences.create(name)),
    duplicate: command([Id], (id) =>
      withSequence(id, ({ name, steps }) => sequences.create(name, steps)),
    ),
    rename: command([Id, v.string()], sequences.rename),
    remove: command([Id], (id) => caller.undoable(sequences.remove(id))),

    /** Goes after that step, or at the end. */
    capture: command([StepRef], (ref) =>
      withSequence(ref.id, ({ id, steps }) => {
        const index = indexOf(ref) + 1 || steps.length;
        const step = sequences.presentStep();
        return step.ok
          ? idOfAdded(id, index, sequences.insertSteps(id, [step.value], index))
          : step;
      }),
    ),
    teach: command([StepRef], (ref) =>
      withStep(ref, (index, steps) => {
        const present = sequences.presentStep();
        if (!present.ok) return present;
        const pose = { ...steps.at(index)?.pose, ...present.value.pose };
        return sequences.updateStep(ref.id, index, { pose });
      }),
    ),
    rewriteStep: command([StepRef, StepSchema, Rewrite], (ref, step, { toIndex, retimesAll }) =>
      withStep(ref, (index) =>
        sequences.rewriteStep(ref.id, index, step, { toIndex: toIndex ?? index, retimesAll }),
      ),
    ),
    copyStep: command([StepRef], (ref) =>
      withStep(ref, (index) =>
        idOfAdded(ref.id, index + 1, sequences.duplicateStep(ref.id, index)),
      ),
    ),
    moveStep: command([StepRef, v.picklist([-1, 1])], (ref, by) =>
      withStep(ref, (index) => sequences.moveStep(ref.id, index, index + by)),
    ),
    removeStep: command([StepRef], (ref) => {
      const index = indexOf(ref);
      return index < 0 ? DONE : sequences.removeStep(ref.id, index);
    }),
    undo: command([Id], sequences.undo),
    redo: command([Id], sequences.redo),

    goTo: command([StepRef], (ref) => withStep(ref, (at, steps) => goToStep(engine, steps, at))),
    play: command([Id], (id) => player.play(id, choiceOf(id))),
    playFrom: command([StepRef], (ref) =>
      withStep(ref, (fromStep) => player.play(ref.id, { ...choiceOf(ref.id), fromStep })),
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
