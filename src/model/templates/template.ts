import type { BoardName } from '../board';
import type { GaitSettings } from '../gaits/gait';
import type { Leg } from '../gaits/legs';
import type { Angles, Figure } from '../linkage/figure';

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
  figure: Figure;
  walker?: { legs: Leg[]; gait: GaitSettings };
}

/** Angles for the first joints, in order. */
export const inOrder = (...degrees: number[]): Angles =>
  Object.fromEntries(degrees.map((value, index) => [index + 1, value]));
