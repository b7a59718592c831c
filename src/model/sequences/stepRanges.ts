import isEqual from 'fast-deep-equal';
import { outside } from '../../support/range';
import { newIds } from '../../support/pagedList';
import type { Work } from '../../support/work';
import type { NamedPose } from '../poses/namedPose';
import { NAME_LENGTH } from '../names';
import type { Pose } from '../poses/pose';
import { STEP_TIME_RANGE_MS, withPose, type Easing, type Step } from './sequence';
import { StepList } from './stepList';
import { packSteps, unpackStep, valueAt, type StepPage } from './stepPage';
import { swapSides, type Mirror } from '../poses/symmetry';

// What can be done to a range of steps, of any length. One that cannot be done throws its reason.

const BACKWARDS: Partial<Record<Easing, Easing>> = { 'ease-in': 'ease-out', 'ease-out': 'ease-in' };

/** Each step keeps its id. `change` gets them in their present order, however they are arranged. */
function* rewrite(
  steps: StepList,
  change: (step: Step, index: number) => Step,
  arrange = <Item>(items: Item[]): Item[] => items,
): Work<StepList> {
  const pages: StepPage[] = [];
  let index = 0;
  for (const page of steps.pages) {
    const changed: Step[] = [];
    for (let offset = 0; offset < page.ids.length; offset++) {
      changed.push(change(unpackStep(page, offset), index++));
      yield;
    }
    pages.push(packSteps(arrange(changed), arrange([...page.ids])));
  }
  return new StepList(arrange(pages));
}

export function* copied({ pages }: StepList): Work<StepList> {
  const copies: StepPage[] = [];
  for (const page of pages) yield void copies.push({ ...page, ids: newIds(page.ids.length) });
  return new StepList(copies);
}

/** The steps keep their proportions, and take `durationMs` in all. */
export function* stretched(steps: StepList, durationMs: number): Work<StepList> {
  if (steps.durationMs === 0) throw new Error('steps that take no time cannot be stretched');
  const pages: StepPage[] = [];
  let [beforeMs, afterMs] = [0, 0];
  // Rounding where each one ends, not its length, keeps a long range from drifting.
  function stretch(lastsMs: number): number {
    const startMs = afterMs;
    afterMs = Math.round(((beforeMs += lastsMs) * durationMs) / steps.durationMs);
    if (afterMs - startMs <= STEP_TIME_RANGE_MS.max) return afterMs - startMs;
    throw new Error(outside("a step's time", afterMs - startMs, STEP_TIME_RANGE_MS));
  }
  for (const page of steps.pages) {
    const startMs = afterMs;
    const columns = { ...page.columns, moveMs: [] as number[], holdMs: [] as number[] };
    for (let offset = 0; offset < page.ids.length; offset++) {
      columns.moveMs.push(stretch(valueAt(page.columns.moveMs, offset)));
      columns.holdMs.push(stretch(valueAt(page.columns.holdMs, offset)));
    }
    yield void pages.push({ ...page, columns, durationMs: afterMs - startMs });
  }
  return new StepList(pages);
}

/**
 * The same path the other way: each pose keeps its hold, and each move between two its time.
 * `start` is where the steps before these leave the joints.
 */
export function reversed(steps: StepList, start: Pose): Work<StepList> {
  const reached: Record<number, number | undefined> = { ...start };
  const { jointIds } = steps;

  function turnRound(step: Step, index: number): Step {
    const next = steps.at(index + 1);
    let { pose } = step;
    for (const id of jointIds) {
      const pulseUs = (reached[id] = step.pose[id] ?? reached[id]);
      // A step that names only some joints must now also take back what the one after it did.
      if (pulseUs && !pose[id] && pulseUs !== (next ? (next.pose[id] ?? pulseUs) : start[id])) {
        pose = { ...pose, [id]: pulseUs };
      }
    }
    const { moveMs, easing } = next ?? (steps.at(0) as Step);
    const timed = { ...step, moveMs, easing: (next && BACKWARDS[easing]) ?? easing };
    return pose === step.pose ? timed : withPose(timed, pose);
  }
  return rewrite(steps, turnRound, (items) => items.reverse());
}

/** A linked step is then linked to the pose that is its image, if there is one. */
export function mirrored(
  steps: StepList,
  firstIndex: number,
  mirror: Mirror,
  poses: readonly NamedPose[],
): Work<StepList> {
  const imageIds = new Map<string, string | undefined>();
  return rewrite(steps, (step, index) => {
    const pose = mirror(step.pose);
    if (!pose.ok) throw new Error(`step ${firstIndex + index + 1}, mirrored: ${pose.reason}`);
    const image = withPose(step, pose.value);
    if (step.name) image.name = swapSides(step.name).slice(0, NAME_LENGTH);
    if (step.poseId === image.poseId) return image;
    if (!imageIds.has(step.poseId!)) {
      imageIds.set(step.poseId!, poses.find(({ values }) => isEqual(values, pose.value))?.id);
    }
    const poseId = imageIds.get(step.poseId!);
    return poseId === undefined ? image : { ...image, poseId };
  });
}
