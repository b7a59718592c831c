import { PagedList, pagedListOf, runningTotals, spanAt } from '../../support/pagedList';
import type { Pose } from '../poses/pose';
import type { Step } from './sequence';
import {
  lastsMs,
  packSteps,
  startsMsOf,
  STAYS,
  StepPageSchema,
  unpackStep,
  type Extent,
  type StepPage,
} from './stepPage';

interface PoseUse {
  stepCount: number;
  firstStepId: number;
}

/** A sequence's steps. Whatever it is asked costs a page of them, and a glance at each other page. */
export class StepList extends PagedList<Step, StepPage> {
  /** At normal speed. */
  readonly pageStartsMs = runningTotals(this.pages.map(({ durationMs }) => durationMs));
  readonly durationMs = this.pageStartsMs.at(-1) as number;
  private knownExtents?: Map<number, Extent>;
  private knownLinks?: Map<string, PoseUse>;

  /** The caller has validated the steps. */
  static of(steps: readonly Step[]): StepList {
    return new StepList([]).append(steps);
  }

  protected pack = packSteps;
  protected unpack = unpackStep;
  protected withPages(pages: readonly StepPage[]): this {
    return new StepList(pages) as this;
  }

  /** The least and greatest pulse of each joint, in the order of their ids. */
  get extents(): ReadonlyMap<number, Extent> {
    if (this.knownExtents) return this.knownExtents;
    const found: Extent[] = [];
    for (const { lanes } of this.pages) {
      for (const { jointId, minUs, maxUs } of lanes) {
        const extent = (found[jointId] ??= { minUs, maxUs });
        if (minUs < extent.minUs) extent.minUs = minUs;
        if (maxUs > extent.maxUs) extent.maxUs = maxUs;
      }
    }
    return (this.knownExtents = new Map(found.flatMap((extent, jointId) => [[jointId, extent]])));
  }

  /** The steps that are linked to each pose, by its id. */
  get linkedPoses(): ReadonlyMap<string, PoseUse> {
    if (this.knownLinks) return this.knownLinks;
    const found = new Map<string, PoseUse>();
    for (const { ids, columns } of this.pages) {
      for (const { poseId, offsets } of columns.links ?? []) {
        if (!found.has(poseId)) found.set(poseId, { stepCount: 0, firstStepId: ids[offsets[0]!]! });
        found.get(poseId)!.stepCount += offsets.length;
      }
    }
    return (this.knownLinks = found);
  }

  /** In order. */
  get jointIds(): number[] {
    return [...this.extents.keys()];
  }

  /** At normal speed. Past the last step, the end of that one. */
  startMsOf(index: number): number {
    const { page, pageIndex, offset } = this.locate(Math.min(index, this.length));
    let startMs = this.pageStartsMs[pageIndex] as number;
    for (let at = 0; page && at < offset; at++) startMs += lastsMs(page.columns, at);
    return startMs;
  }

  /** The step that is under way at that time. */
  indexAt(atMs: number): number {
    const pageIndex = spanAt(this.pageStartsMs, atMs);
    const page = this.pages[pageIndex];
    const startsMs = page ? startsMsOf(page) : [];
    const intoPageMs = atMs - (this.pageStartsMs[pageIndex] as number);
    return (this.pageStarts[pageIndex] as number) + spanAt(startsMs, intoPageMs);
  }

  /** Where a step leaves every joint that it, or a step before it, moves. */
  poseAfter(index: number): Pose {
    const { page, pageIndex, offset } = this.locate(index);
    const pulses: number[] = [];
    for (const { lanes } of this.pages.slice(0, pageIndex)) {
      for (const { jointId, lastUs } of lanes) pulses[jointId] = lastUs;
    }
    for (const { jointId, pulsesUs } of page?.lanes ?? []) {
      let at = Math.min(offset, pulsesUs.length - 1);
      while (pulsesUs[at] === STAYS) at--;
      if (at >= 0) pulses[jointId] = pulsesUs[at] as number;
    }
    return { ...pulses };
  }

  /** The steps that were linked to these poses keep their values. */
  unlink(poseIds: ReadonlySet<string>): StepList {
    return new StepList(
      this.pages.map((page) => {
        const { links = [], ...columns } = page.columns;
        const kept = links.filter(({ poseId }) => !poseIds.has(poseId));
        if (kept.length === links.length) return page;
        return { ...page, columns: kept.length > 0 ? { ...columns, links: kept } : columns };
      }),
    );
  }

  /** Gives every step these times and this easing. */
  retime({ moveMs, holdMs, easing }: Omit<Step, 'pose'>): StepList {
    return new StepList(
      this.pages.map((page) => ({
        ...page,
        columns: { ...page.columns, moveMs: [moveMs], holdMs: [holdMs], easing: [easing] },
        durationMs: page.ids.length * (moveMs + holdMs),
      })),
    );
  }
}

export const StepListSchema = pagedListOf(StepPageSchema, (pages) => new StepList(pages));
