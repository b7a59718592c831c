import * as v from 'valibot';
import { numberWithin, wholeNumber } from '../../support/check';

export const GAIT_NAMES = {
  stand: 'Stand',
  forward: 'Forward',
  back: 'Back',
  'turn-left': 'Turn left',
  'turn-right': 'Turn right',
  'step-left': 'Step left',
  'step-right': 'Step right',
};
export type GaitMove = keyof typeof GAIT_NAMES;
export const GAIT_MOVES = Object.keys(GAIT_NAMES) as GaitMove[];
/** Controls link to it, so it is the same each time that the gaits are made. */
export const gaitIdOf = (move: GaitMove): string => `gait-${move}`;

/** The order in which the legs step. Legs go from front to rear, the left ones first. */
export interface Pattern {
  label: string;
  note: string;
  beatCount: number;
  /** How long each foot is in the air. */
  swingBeats: number;
  /** By leg: the beat on which it lifts. */
  lifts: number[];
  /** Where balance needs another order for another direction. */
  liftsFor?: Partial<Record<GaitMove, number[]>>;
}

export const PATTERN_NAMES = ['tripod', 'ripple', 'wave', 'creep', 'trot'] as const;
export type PatternName = (typeof PATTERN_NAMES)[number];

export const PATTERNS: Record<PatternName, Pattern> = {
  tripod: {
    label: 'Tripod',
    note: 'Three legs step together, which is the fastest.',
    beatCount: 2,
    swingBeats: 1,
    lifts: [0, 1, 0, 1, 0, 1],
  },
  ripple: {
    label: 'Ripple',
    note: 'Two legs are in the air at a time.',
    beatCount: 6,
    swingBeats: 2,
    lifts: [4, 2, 0, 1, 5, 3],
  },
  wave: {
    label: 'Wave',
    note: 'One leg steps at a time, which is the steadiest.',
    beatCount: 6,
    swingBeats: 1,
    lifts: [2, 1, 0, 5, 4, 3],
  },
  creep: {
    label: 'Creep',
    note: 'One leg steps while three carry the body.',
    beatCount: 4,
    swingBeats: 1,
    // A trailing leg steps just before the one ahead of it, which keeps the body over its feet.
    lifts: [1, 0, 3, 2],
    liftsFor: { back: [0, 1, 2, 3], 'step-left': [3, 1, 2, 0], 'step-right': [2, 0, 3, 1] },
  },
  trot: {
    label: 'Trot',
    note: 'Diagonal pairs step together. It rocks unless the period is short.',
    beatCount: 2,
    swingBeats: 1,
    lifts: [0, 1, 1, 0],
  },
};

const LENGTH_RANGE_MM = { min: 10, max: 1000 };
export const PERIOD_RANGE_MS = { min: 400, max: 6000 };

/** The machine's own measures, from one servo's shaft to the next. */
export const WalkerSizeSchema = v.object({
  /** From the hip to the lift. */
  hipMm: numberWithin('hip length', { ...LENGTH_RANGE_MM, min: 0 }),
  thighMm: numberWithin('thigh length', LENGTH_RANGE_MM),
  shinMm: numberWithin('shin length', LENGTH_RANGE_MM),
  /** From the front hips to the rear ones, and between the two front hips. */
  bodyLengthMm: numberWithin('body length', LENGTH_RANGE_MM),
  bodyWidthMm: numberWithin('body width', LENGTH_RANGE_MM),
});
export type WalkerSize = v.InferOutput<typeof WalkerSizeSchema>;

export const GaitSettingsSchema = v.object({
  pattern: v.picklist(PATTERN_NAMES),
  /** How far a foot travels while it is on the ground. */
  strideMm: numberWithin('stride', { ...LENGTH_RANGE_MM, min: 1 }),
  liftMm: numberWithin('lift', { ...LENGTH_RANGE_MM, min: 1 }),
  /** Of the lift servos' shafts above the floor. */
  heightMm: numberWithin('body height', { ...LENGTH_RANGE_MM, min: 1 }),
  periodMs: wholeNumber('period', PERIOD_RANGE_MS),
  size: WalkerSizeSchema,
});
export type GaitSettings = v.InferOutput<typeof GaitSettingsSchema>;

/** What a generated sequence remembers. */
export const GaitSchema = v.object({ move: v.picklist(GAIT_MOVES), ...GaitSettingsSchema.entries });
