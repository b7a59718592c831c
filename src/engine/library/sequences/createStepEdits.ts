import * as v from 'valibot';
import { withPose, type Step } from '../../../model/sequences/sequence';
import { StepList } from '../../../model/sequences/stepList';
import { copied, mirrored, reversed, stretched } from '../../../model/sequences/stepRanges';
import { poseOf } from '../../../model/joints/wiring';
import { clamp } from '../../../support/range';
import { attempt, refuse, valueOf, type Result } from '../../../support/result';
import { takeTurns } from '../../../support/turns';
import type { Work } from '../../../support/work';
import type { Context } from '../../context';
import { NONE_MOVED, type Control } from '../../inputs/control/createControl';
import { runInSlices } from '../../timing/slices';
import { POSE_GONE, type Poses } from '../poses/createPoses';
import type { Sequences } from './createSequences';

export const STEP_GONE = refuse('that step no longer exists');

/** A step goes by its id, so that a second tap or another page's edit cannot make it mean another. */
export const StepRefSchema = v.object({
  id: v.string(),
  stepId: v.nullable(v.number()),
  /** Makes it a range, which ends at this step. Either of the two may come first. */
  throughId: v.nullish(v.number()),
});
export type StepRef = v.InferOutput<typeof StepRefSchema>;

interface Span {
  index: number;
  count: number;
}

export function findSpan(steps: StepList, { stepId, throughId = null }: StepRef): Span | undefined {
  const [one, other] = [steps.indexOf(stepId), steps.indexOf(throughId)];
  if (one < 0) return undefined;
  if (other < 0) return { index: one, count: 1 };
  return { index: Math.min(one, other), count: Math.abs(one - other) + 1 };
}

interface Features {
  control: Control;
  sequences: Sequences;
  poses: Poses;
}

/** Every edit to a sequence's steps. Each gives the steps that it made or changed. */
export function createStepEdits(context: Context, { control, sequences, poses }: Features) {
  const { clock, library, joints } = context;
  const inTurn = takeTurns();
  const attemptInTurn = <Value>(act: () => Value | Promise<Value>): Promise<Result<Value>> =>
    attempt(inTurn(act));

  const spanOf = (ref: StepRef): Span =>
    findSpan(sequences.get(ref.id).steps, ref) ?? valueOf(STEP_GONE);

  /** A long edit is made in slices, so edits wait their turn. `make` gives all the steps, and its own. */
  function edit(id: string, make: (steps: StepList) => Work<[all: StepList, made: StepList]>) {
    const robotId = library.robots.openId();
    function* work(): Work<StepRef> {
      const { steps } = sequences.get(id);
      const [all, made] = yield* make(steps);
      if (library.robots.openId() !== robotId || sequences.get(id).steps !== steps) {
        throw new Error('the sequence changed meanwhile, so nothing was done');
      }
      if (all !== steps) valueOf(sequences.edit(sequences.get(id), all));
      const throughId = made.length > 1 ? made.idAt(made.length - 1) : null;
      return { id, stepId: made.idAt(0) ?? null, throughId };
    }
    return attemptInTurn(() => runInSlices(clock, work()));
  }

  const insert = (id: string, findIndex: (steps: StepList) => number, step: Step) =>
    edit(id, function* (steps) {
      const made = StepList.of([step]);
      yield;
      return [steps.spliceList(Math.min(findIndex(steps), steps.length), 0, made), made];
    });

  /** Goes after those steps, or at the end. */
  function add(ref: StepRef, content: Pick<Step, 'pose' | 'poseId'>) {
    const timing = { moveMs: library.control.get().timeMs, holdMs: 0, easing: 'linear' } as const;
    function findIndex(steps: StepList): number {
      const span = findSpan(steps, ref);
      return span ? span.index + span.count : steps.length;
    }
    return insert(ref.id, findIndex, { ...content, ...timing });
  }

  /** Puts what `change` makes of a range in its place, or where `findPlace` says. */
  const replace = (
    ref: StepRef,
    change: (
      range: StepList,
      lead: { steps: StepList; index: number },
    ) => StepList | Work<StepList>,
    findPlace = (index: number): number => index,
  ) =>
    edit(ref.id, function* (steps) {
      const { index, count } = spanOf(ref);
      const range = steps.part(index, index + count);
      yield;
      const changing = change(range, { steps, index });
      const made = changing instanceof StepList ? changing : yield* changing;
      const place = clamp(findPlace(index), { min: 0, max: steps.length - count });
      if (place === index)
        return [made === range ? steps : steps.spliceList(index, count, made), made];
      const others = steps.splice(index, count);
      yield;
      return [others.spliceList(place, 0, made), made];
    });

  /** A link counts for more than the values that come with it. */
  function withLinkedValues({ poseId, ...step }: Step): Step {
    const linked = poseId === undefined ? undefined : library.poses.find(poseId);
    return linked ? { ...step, poseId: linked.id, pose: linked.values } : step;
  }

  function presentPose(): Step['pose'] {
    const targets = control.presentTargets();
    return targets.length > 0 ? poseOf(targets, joints.wiring()) : valueOf(NONE_MOVED);
  }

  return {
    /** These two throw their refusal. */
    spanOf,

    capture: (ref: StepRef) => add(ref, { pose: presentPose() }),
    addPose: (ref: StepRef, poseId: string) =>
      add(ref, { poseId, pose: (library.poses.find(poseId) ?? valueOf<never>(POSE_GONE)).values }),
    insert: (id: string, index: number, step: Step) =>
      insert(id, () => index, withLinkedValues(step)),
    teach(ref: StepRef) {
      const present = presentPose();
      return replace({ ...ref, throughId: null }, (one) => {
        const step = one.at(0) as Step;
        return one.replace(0, withPose(step, { ...step.pose, ...present }));
      });
    },
    rewrite: (ref: StepRef, step: Step, options: { toIndex: number | null; retimesAll: boolean }) =>
      edit(ref.id, function* (steps) {
        const { index } = spanOf(ref);
        // It keeps only what this release has no field for.
        const old = steps.at(index) as Step;
        delete old.name;
        delete old.poseId;
        const place = Math.min(options.toIndex ?? index, steps.length - 1);
        const edited = steps.replace(index, { ...old, ...withLinkedValues(step) }, place);
        yield;
        return [options.retimesAll ? edited.retime(step) : edited, edited.part(place, place + 1)];
      }),

    copy: (ref: StepRef) =>
      edit(ref.id, function* (steps) {
        const { index, count } = spanOf(ref);
        const made = yield* copied(steps.part(index, index + count));
        return [steps.spliceList(index + count, 0, made), made];
      }),
    moveBy: (ref: StepRef, by: number) =>
      replace(
        ref,
        (range) => range,
        (index) => index + by,
      ),
    moveTo: (ref: StepRef, index: number) =>
      replace(
        ref,
        (range) => range,
        () => index,
      ),
    /** A second tap finds nothing left to do. */
    remove: (ref: StepRef) =>
      attemptInTurn(() => {
        const sequence = sequences.get(ref.id);
        const span = findSpan(sequence.steps, ref);
        if (span) sequences.edit(sequence, sequence.steps.splice(span.index, span.count));
      }),
    retime: (ref: StepRef, timing: Omit<Step, 'pose'>) =>
      replace(ref, (range) => range.retime(timing)),
    stretch: (ref: StepRef, durationMs: number) =>
      replace(ref, (range) => stretched(range, durationMs)),
    reverse: (ref: StepRef) =>
      replace(ref, (range, { steps, index }) => reversed(range, steps.poseAfter(index - 1))),
    mirror: (ref: StepRef) =>
      replace(ref, (range, { index }) =>
        mirrored(range, index, valueOf(poses.robotsMirror()), library.poses.all()),
      ),
    travel: (id: string, way: 'undo' | 'redo') =>
      attemptInTurn(() => sequences.travel(sequences.get(id), way)),
  };
}
