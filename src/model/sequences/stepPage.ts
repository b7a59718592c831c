import isEqual from 'fast-deep-equal';
import * as v from 'valibot';
import { wholeNumber } from '../../support/check';
import { isWithin } from '../../support/range';
import { newIds, PAGE_LENGTH, runningTotals, type Page } from '../../support/pagedList';
import { JointIdSchema, PULSE_RANGE_US, type Pose } from '../poses/pose';
import { StepSchema, type Step } from './sequence';

/** In a joint's column: this step does not move it. */
export const STAYS = 0;

const { name, moveMs, holdMs, easing } = StepSchema.entries;
const isNumbers = (input: unknown): boolean => Array.isArray(input) && input.every(Number.isFinite);

const ColumnsSchema = v.object({
  length: wholeNumber('page length', { min: 1, max: PAGE_LENGTH }),
  // These three end early when their last value holds for the rest of the page.
  moveMs: v.pipe(v.array(moveMs), v.nonEmpty()),
  holdMs: v.pipe(v.array(holdMs), v.nonEmpty()),
  easing: v.pipe(v.array(easing), v.nonEmpty()),
  /** By joint. */
  pulsesUs: v.record(v.string(), v.custom<number[]>(isNumbers, 'pulses must be numbers')),
  /** The steps that are linked to each pose. */
  links: v.exactOptional(
    v.array(v.object({ poseId: v.string(), offsets: v.custom<number[]>(isNumbers) })),
  ),
  /** By offset: whatever else a step has. */
  extras: v.record(v.string(), v.looseObject({ name })),
});
type Columns = v.InferOutput<typeof ColumnsSchema>;

export interface Extent {
  minUs: number;
  maxUs: number;
}

export interface Lane extends Extent {
  jointId: number;
  pulsesUs: readonly number[];
  /** Where the page leaves the joint. */
  lastUs: number;
}

export interface StepPage extends Page {
  columns: Columns;
  durationMs: number;
  lanes: readonly Lane[];
}

export const valueAt = <Value>(column: readonly Value[], offset: number): Value =>
  column[Math.min(offset, column.length - 1)] as Value;

export const lastsMs = (columns: Columns, offset: number): number =>
  valueAt(columns.moveMs, offset) + valueAt(columns.holdMs, offset);

/** Each step's start in its page, then the end of the last. */
export const startsMsOf = ({ ids, columns }: Pick<StepPage, 'ids' | 'columns'>): number[] =>
  runningTotals(ids.map((_, offset) => lastsMs(columns, offset)));

function laneOf(jointId: number, pulsesUs: readonly number[]): Lane {
  let minUs = Infinity;
  let maxUs = -Infinity;
  let lastUs = STAYS;
  for (let offset = 0; offset < pulsesUs.length; offset++) {
    if (pulsesUs[offset] === STAYS) continue;
    lastUs = pulsesUs[offset] as number;
    if (lastUs < minUs) minUs = lastUs;
    if (lastUs > maxUs) maxUs = lastUs;
  }
  return { jointId, pulsesUs, minUs, maxUs, lastUs };
}

function pageOf(columns: Columns, ids: readonly number[] = newIds(columns.length)): StepPage {
  let durationMs = 0;
  for (let offset = 0; offset < ids.length; offset++) durationMs += lastsMs(columns, offset);
  return {
    ids,
    columns,
    durationMs,
    lanes: Object.entries(columns.pulsesUs).map(([joint, column]) => laneOf(Number(joint), column)),
  };
}

export function packSteps(steps: readonly Step[], ids: readonly number[]): StepPage {
  const { length } = steps;
  const columns: Columns = { length, moveMs: [], holdMs: [], easing: [], pulsesUs: {}, extras: {} };
  const links = new Map<string, number[]>();
  steps.forEach(({ pose, poseId, moveMs, holdMs, easing, ...extras }, offset) => {
    columns.moveMs.push(moveMs);
    columns.holdMs.push(holdMs);
    columns.easing.push(easing);
    if (poseId !== undefined && !links.get(poseId)?.push(offset)) links.set(poseId, [offset]);
    if (Object.keys(extras).length > 0) columns.extras[offset] = extras;
    for (const joint in pose) {
      (columns.pulsesUs[joint] ??= Array(length).fill(STAYS))[offset] = pose[joint] as number;
    }
  });
  for (const column of [columns.moveMs, columns.holdMs, columns.easing]) {
    while (column.length > 1 && column.at(-1) === column.at(-2)) column.pop();
  }
  if (links.size > 0) columns.links = [...links].map(([poseId, offsets]) => ({ poseId, offsets }));
  return pageOf(columns, ids);
}

export function unpackStep({ columns, lanes }: StepPage, offset: number): Step {
  const pose: Record<number, number> = {};
  for (const { jointId, pulsesUs } of lanes) {
    if (pulsesUs[offset] !== STAYS) pose[jointId] = pulsesUs[offset] as number;
  }
  const link = columns.links?.find(({ offsets }) => offsets.includes(offset));
  return {
    ...columns.extras[offset],
    pose,
    ...(link && { poseId: link.poseId }),
    moveMs: valueAt(columns.moveMs, offset),
    holdMs: valueAt(columns.holdMs, offset),
    easing: valueAt(columns.easing, offset),
  };
}

export function mapPulses(
  { columns, lanes, ids }: StepPage,
  convert: (pulseUs: number, jointId: number) => number,
): StepPage {
  const converted = lanes.map(({ jointId, pulsesUs }) => [
    jointId,
    pulsesUs.map((pulseUs) => (pulseUs === STAYS ? STAYS : convert(pulseUs, jointId))),
  ]);
  return pageOf({ ...columns, pulsesUs: Object.fromEntries(converted) }, ids);
}

/** The page with each linked step at its pose's values. It is the same page if they all are. */
export function relinked(page: StepPage, valuesOf: (poseId: string) => Pose | undefined): StepPage {
  const stale = (page.columns.links ?? []).flatMap(({ poseId, offsets }) => {
    const values = valuesOf(poseId);
    return values && !isEqual(values, unpackStep(page, offsets[0]!).pose)
      ? { offsets, values }
      : [];
  });
  if (stale.length === 0) return page;
  const pulsesUs: Columns['pulsesUs'] = {};
  for (const joint in Object.assign({}, page.columns.pulsesUs, ...stale.map((one) => one.values))) {
    const column: number[] =
      page.columns.pulsesUs[joint]?.slice() ?? Array(page.ids.length).fill(STAYS);
    for (const { offsets, values } of stale) {
      const pulseUs = values[Number(joint)] ?? STAYS;
      for (const offset of offsets) column[offset] = pulseUs;
    }
    if (column.some((pulseUs) => pulseUs !== STAYS)) pulsesUs[joint] = column;
  }
  return pageOf({ ...page.columns, pulsesUs }, page.ids);
}

const hasIntactLinks = ({ ids, columns: { links = [] } }: StepPage): boolean =>
  links.every(({ offsets }) => offsets.length > 0 && offsets.every((offset) => offset in ids));

const isIntact = ({ ids, lanes }: StepPage): boolean =>
  lanes.every(
    ({ jointId, pulsesUs, minUs, maxUs }) =>
      v.is(JointIdSchema, jointId) &&
      pulsesUs.length === ids.length &&
      isWithin(minUs, PULSE_RANGE_US) &&
      isWithin(maxUs, PULSE_RANGE_US),
  );

/** Reads a page's stored columns. It keeps that very object, by which a saved page is known. */
export const StepPageSchema = v.pipe(
  v.custom<Columns>((input) => v.is(ColumnsSchema, input), 'some steps are damaged'),
  v.transform((columns) => pageOf(columns)),
  v.check(hasIntactLinks, 'some links to poses are damaged'),
  v.check(isIntact, 'some pulses are missing or out of range'),
);
