import type { BoardName } from '../boards/board';
import type { Control, ControlId } from '../drive/controls';
import type { GaitSettings } from '../gaits/gait';
import type { Leg } from '../gaits/legs';
import type { Angles, Figure } from '../linkage/figure';
import { mapPose } from '../poses/pose';
import type { Show } from '../sequences/show';
import type { Line } from './spoken';

/** Its id is its place in the list, from 1. A "Left" and a "Right" of one name are a pair. */
export interface TemplateJoint {
  name: string;
  /** In degrees from the reference position, which is its home. A wheel's are in percent. */
  limits: [min: number, max: number];
  /** What a person sees it do. Left and right are the robot's own. */
  ways: [positive: string, negative: string];
  /** Its servo is usually mounted the other way round. */
  reversed?: boolean;
  capDegreesPerS?: number;
  isWheel?: boolean;
}

/** Goes to one of the template's poses, by name, or to these angles. */
export type TemplateStep = [to: string | Angles, moveMs: number, holdMs?: number];

type Binding = Partial<Control>;

/** A kind of robot, as data. */
export interface Template {
  title: string;
  summary: string;
  /** How it stands with every joint at 0°. */
  reference: string;
  /** The board that it is sold with. */
  board?: BoardName;
  joints: TemplateJoint[];
  poses: Record<string, Angles>;
  /** The first shows it off, unless it walks. */
  sequences: Record<string, TemplateStep[]>;
  /** By the name of the sequence. */
  lines?: Record<string, Line>;
  shows?: Record<string, Partial<Show>>;
  /** The two extremes of each. A walker's count from Stand. */
  mixes: Record<string, [low: Angles, high: Angles]>;
  /** What the Drive tab holds. */
  controls: Partial<Record<ControlId, Binding>>;
  figure: Figure;
  walker?: { legs: Leg[]; gait: GaitSettings };
}

/** Angles for the first joints, in order. */
export const inOrder = (...degrees: number[]): Angles =>
  Object.fromEntries(degrees.map((value, index) => [index + 1, value]));

/** A mix that goes as far one way as the other. */
export const eitherWay = (high: Angles): [Angles, Angles] => [
  mapPose(high, (degrees) => -degrees),
  high,
];

/** The id that a robot gives to the template's pose, sequence or mix of that name. */
export const idOfName = (name: string): string => name.replace(/ /g, '-');

export const toJoint = (jointId: number): Binding => ({ job: { kind: 'joint', jointId } });
export const toMix = (name: string): Binding => ({ job: { kind: 'mix', id: idOfName(name) } });
export const toPose = (name: string): Binding => ({ job: { kind: 'pose', id: idOfName(name) } });
export const toSequence = (name: string): Binding => ({
  job: { kind: 'sequence', id: idOfName(name), whileHeld: false },
});
/** It stays where it is let go. */
export const byRate = (jointId: number): Binding => ({
  ...toJoint(jointId),
  mode: 'rate',
  sweepMs: 3000,
});
