import * as v from 'valibot';
import { stageOf } from '../engine/context';
import type { Engine } from '../engine/createEngine';
import { choiceOf } from '../engine/library/sequences/createSequences';
import {
  findSpan,
  STEP_GONE,
  StepRefSchema,
  type StepRef,
} from '../engine/library/sequences/createStepEdits';
import { findStepFault, findStepFaults, MOST_FAULTS_FOUND } from '../model/sequences/stepFaults';
import { drawPlot, PlotViewSchema, type Plot } from '../engine/plots/drawPlot';
import { goToStep } from '../engine/player/goToPose';
import { runInSlices } from '../engine/timing/slices';
import { searchByName } from '../model/names';
import { channelsOfJoints } from '../model/joints/wiring';
import {
  MAX_STEPS,
  StepSchema,
  StretchSchema,
  type Sequence,
  type Step,
} from '../model/sequences/sequence';
import type { StepList } from '../model/sequences/stepList';
import { checkSoundSize, soundBytesOf } from '../model/sound/soundtrack';
import { durationMsOf, jointIdsOf } from '../model/timeline/curve';
import { keyCountOf } from '../model/timeline/track';
import { wholeNumber } from '../support/check';
import { DONE, ok, refuse } from '../support/result';
import type { Work } from '../support/work';
import type { Caller } from './caller';
import { command, Id, topic, topicFor } from './define';

export type { Plot, StepRef };

/** Steps that are shorter than this go by faster than anyone reads their numbers. */
const PLAYBACK_EVERY_MS = 100;

const Index = wholeNumber('step', { min: 0, max: MAX_STEPS });

const Window = v.object({ id: Id, from: Index, count: wholeNumber('count', { min: 1, max: 100 }) });
const Rewrite = v.object({ toIndex: v.nullable(Index), retimesAll: v.boolean() });
const Timing = v.pick(StepSchema, ['moveMs', 'holdMs', 'easing']);
const Choice = v.object({
  passes: v.exactOptional(v.picklist([1, Infinity])),
  speed: v.exactOptional(v.pipe(v.number(), v.finite())),
});

export function sequencesApi(engine: Engine, caller: Caller) {
  const { atoms, clock, joints, library, player, sequences, stepEdits, stepTakes } = engine;
  const { spanOf } = stepEdits;
  const { all, find } = library.sequences;
  const on = [library.sequences.atom, library.poses.atom, joints.wiringAtom];
  let plotting: Work<Plot | null> | undefined;

  function summarise(sequence: Sequence) {
    const { id, name, steps } = sequence;
    const jointIds = jointIdsOf(sequence, stageOf(engine));
    const faults = findStepFaults(steps, joints.wiring());
    const [first] = [...faults].map(([index, reason]) => ({ index, reason }));
    return {
      id,
      name,
      stepCount: steps.length,
      keyCount: keyCountOf(sequence.tracks),
      hasSound: sequence.sound !== undefined,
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

  const poseNameOf = ({ poseId }: Step) => (poseId ? library.poses.find(poseId)?.name : undefined);

  /** `step` is the first of them. */
  function describeSelection(steps: StepList, ref: StepRef) {
    const span = findSpan(steps, ref);
    if (!span) return undefined;
    const step = steps.at(span.index) as Step;
    const startMs = steps.startMsOf(span.index);
    const durationMs = steps.startMsOf(span.index + span.count) - startMs;
    return { ...ref, ...span, step, poseName: poseNameOf(step), startMs, durationMs };
  }

  return {
    list: topicFor(v.object({ query: v.string(), count: Index }), ({ query, count }) => ({
      on,
      read() {
        const found = searchByName(all(), query);
        const total = all().length;
        return { total, foundCount: found.length, shown: found.slice(0, count).map(summarise) };
      },
    })),
    /** One sequence, and the step that is selected in it. Null when the sequence has gone. */
    opened: topicFor(StepRefSchema, (ref) => ({
      on,
      read() {
        const sequence = find(ref.id);
        if (!sequence) return null;
        const selected = describeSelection(sequence.steps, ref);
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
          poseName: poseNameOf(step),
          fault: findStepFault(step, joints.wiring()),
        }));
        return { from, rows: rows ?? [], before: steps?.at(from - 1) };
      },
    })),
    /** Each by sequence id. */
    playback: topic({
      everyMs: PLAYBACK_EVERY_MS,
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
    take: topic(stepTakes.stateAtom),

    /** Only the last one that a client asks for is finished. */
    plot: command([Id, PlotViewSchema], async (id, view) => {
      plotting?.return(null);
      const plot = await runInSlices(clock, (plotting = drawPlot(sequences.get(id).steps, view)));
      return plot ? ok(plot) : refuse('a later plot took its place');
    }),
    stepAt: command([Id, v.number()], (id, atMs) =>
      ok(sequences.get(id).steps.idAt(sequences.get(id).steps.indexAt(atMs)) ?? null),
    ),
    rangeAt: command([Id, Index, Index], (id, first, last) => {
      const [stepId, throughId] = [first, last].map((index) => sequences.get(id).steps.idAt(index));
      return stepId && throughId ? ok({ stepId, throughId }) : STEP_GONE;
    }),

    create: command([v.string()], (name) => sequences.create(name)),
    duplicate: command([Id], (id) => {
      const sequence = sequences.get(id);
      const fits = sequence.sound ? checkSoundSize(soundBytesOf([...all(), sequence])) : DONE;
      return fits.ok ? ok(sequences.duplicate(sequence)) : fits;
    }),
    rename: command([Id, v.string()], (id, name) => sequences.rename(sequences.get(id), name)),
    remove: command([Id], (id) => caller.undoable(ok(sequences.remove(sequences.get(id))))),

    capture: command([StepRefSchema], stepEdits.capture),
    addPose: command([StepRefSchema, Id], stepEdits.addPose),
    insertStep: command([Id, Index, StepSchema], stepEdits.insert),
    teach: command([StepRefSchema], stepEdits.teach),
    rewriteStep: command([StepRefSchema, StepSchema, Rewrite], stepEdits.rewrite),
    copySteps: command([StepRefSchema], stepEdits.copy),
    moveSteps: command([StepRefSchema, v.picklist([-1, 1])], stepEdits.moveBy),
    placeSteps: command([StepRefSchema, Index], stepEdits.moveTo),
    removeSteps: command([StepRefSchema], stepEdits.remove),
    retimeSteps: command([StepRefSchema, Timing], stepEdits.retime),
    stretchSteps: command([StepRefSchema, StretchSchema], stepEdits.stretch),
    reverseSteps: command([StepRefSchema], stepEdits.reverse),
    mirrorSteps: command([StepRefSchema], stepEdits.mirror),
    undo: command([Id], (id) => stepEdits.travel(id, 'undo')),
    redo: command([Id], (id) => stepEdits.travel(id, 'redo')),

    goTo: command([StepRefSchema], (ref) =>
      goToStep(engine, sequences.get(ref.id), spanOf(ref).index),
    ),
    play: command([Id], (id) => player.play(id, choiceOf(sequences.get(id)))),
    playFrom: command([StepRefSchema], (ref) =>
      player.play(ref.id, { ...choiceOf(sequences.get(ref.id)), fromStep: spanOf(ref).index }),
    ),
    pause: command([Id], player.pause),
    resume: command([Id], player.resume),
    step: command([Id], (id) => player.step(id, choiceOf(sequences.get(id)))),
    end: command([Id], player.end),
    dismissEnding: command([Id], player.dismissFault),
    choose: command([Id, Choice], (id, choice) => {
      sequences.choose(sequences.get(id), choice);
      player.setOptions(id, choice);
    }),

    record: command([Id], stepTakes.start),
    finishTake: command([Id], (id) => {
      const added = stepTakes.finish();
      const steps = find(id)?.steps;
      const lastStepId = steps?.idAt(steps.length - 1) ?? null;
      return added.ok ? ok({ stepCount: added.value, lastStepId }) : added;
    }),
    discardTake: command([], stepTakes.discard),
  };
}
