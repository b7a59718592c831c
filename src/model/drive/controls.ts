import * as v from 'valibot';
import { numberWithin, shortText, wholeNumber } from '../../support/check';
import { JointIdSchema } from '../poses/pose';

/** Right and up are positive. */
export const AXIS_IDS = ['left-x', 'left-y', 'right-x', 'right-y', 'fader-1', 'fader-2'] as const;
export const BUTTON_IDS = [
  'button-1',
  'button-2',
  'button-3',
  'button-4',
  'button-5',
  'button-6',
] as const;
/** Stop has no job to choose, only sources. */
export const CONTROL_IDS = [...AXIS_IDS, ...BUTTON_IDS, 'stop'] as const;
export type AxisId = (typeof AXIS_IDS)[number];
export type ButtonId = (typeof BUTTON_IDS)[number];
export type ControlId = (typeof CONTROL_IDS)[number];

export const PADS = {
  'Left pad': ['left-x', 'left-y'],
  'Right pad': ['right-x', 'right-y'],
} as const;
export type PadName = keyof typeof PADS;

export const isAxis = (id: ControlId): id is AxisId => AXIS_IDS.includes(id as AxisId);

/** Such as "Left pad X", "Fader 1" or "Button 6". */
export function controlName(id: ControlId): string {
  const words = id.replace(/-[xy]/, (axis) => ` pad${axis.toUpperCase()}`).replace('-', ' ');
  return words[0]!.toUpperCase() + words.slice(1);
}

export const DEAD_ZONE_RANGE = { min: 0, max: 0.5 };
export const EXPO_RANGE = { min: 0, max: 1 };
export const SMOOTHING_RANGE_MS = { min: 0, max: 2000 };
export const SWEEP_RANGE_MS = { min: 200, max: 20_000 };
const MAX_SOURCES = 16;

const GaitSchema = v.nullable(v.string());

const JobSchema = v.variant('kind', [
  v.object({ kind: v.literal('joint'), jointId: JointIdSchema }),
  v.object({ kind: v.literal('mix'), id: v.string() }),
  /** The ids of the sequences for each way, and of the one that a walk ends in. */
  v.object({ kind: v.literal('gaits'), low: GaitSchema, high: GaitSchema, stand: GaitSchema }),
  v.object({ kind: v.literal('pose'), id: v.string() }),
  v.object({ kind: v.literal('sequence'), id: v.string(), whileHeld: v.boolean() }),
  v.object({ kind: v.literal('show'), id: v.string() }),
  v.object({ kind: v.literal('relax') }),
]);
/** What a control does. */
export type Job = v.InferOutput<typeof JobSchema>;
export type GaitsJob = Extract<Job, { kind: 'gaits' }>;

export const SourceNameSchema = shortText('the name of a source', 128);
/** A stick, button, key or OSC address that works a control, and which way. */
const SourceSchema = v.object({ name: SourceNameSchema, sign: v.picklist([1, -1]) });
export type Source = v.InferOutput<typeof SourceSchema>;

export const ControlSchema = v.object({
  id: v.picklist(CONTROL_IDS),
  job: v.optional(v.nullable(JobSchema), null),
  /** Null leaves it with the usual ones. */
  sources: v.optional(
    v.nullable(
      v.pipe(
        v.array(SourceSchema),
        v.maxLength(MAX_SOURCES, `a control has at most ${MAX_SOURCES} bindings`),
      ),
    ),
    null,
  ),
  // The rest is how an axis feels.
  mode: v.optional(v.picklist(['position', 'rate']), 'position'),
  springs: v.optional(v.boolean(), true),
  inverted: v.optional(v.boolean(), false),
  deadZone: v.optional(numberWithin('dead zone', DEAD_ZONE_RANGE), 0.05),
  expo: v.optional(numberWithin('expo', EXPO_RANGE), 0),
  smoothingMs: v.optional(wholeNumber('smoothing', SMOOTHING_RANGE_MS), 100),
  /** By rate: from one extreme to the other, at full deflection. */
  sweepMs: v.optional(wholeNumber('sweep time', SWEEP_RANGE_MS), 2000),
});
export type Control = v.InferOutput<typeof ControlSchema>;

/** What is not given is as on an untouched robot, where a pad springs back and a fader stays. */
export const controlOf = (id: ControlId, chosen: Partial<Control> = {}): Control =>
  v.parse(ControlSchema, {
    ...(id.startsWith('fader') && { springs: false, deadZone: 0 }),
    ...chosen,
    id,
  });

const powerOf = ({ expo }: Control): number => 1 + 2 * expo;
const signOf = ({ inverted }: Control, value: number): number =>
  Math.sign(inverted ? -value : value);

/** Applies invert, dead zone and expo. */
export function shape(control: Control, value: number): number {
  const beyond = Math.max(0, Math.abs(value) - control.deadZone) / (1 - control.deadZone);
  return signOf(control, value) * beyond ** powerOf(control);
}

export function unshape(control: Control, shaped: number): number {
  const beyond = Math.abs(shaped) ** (1 / powerOf(control));
  return signOf(control, shaped) * (control.deadZone + beyond * (1 - control.deadZone));
}
