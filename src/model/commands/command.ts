import type { Target } from '../pose';

export interface Move {
  targets: readonly Target[];
  /** Null when the line has no T. */
  timeMs: number | null;
}

export interface GroupRun {
  groups: readonly number[];
  /** Null when the line has no C. */
  count: number | null;
}

export type Command =
  ({ kind: 'move' } & Move) | ({ kind: 'groups' } & GroupRun) | { kind: 'stop' };
