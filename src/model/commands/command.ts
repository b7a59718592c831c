import type { Target } from '../poses/pose';

export interface MoveTarget extends Target {
  /** The SSC-32's S: the board lengthens the whole move to keep to it. */
  speedUsPerS?: number;
  /** In the `!` dialect each servo has its own T. It counts where it is longer than the move's. */
  ownTimeMs?: number;
}

export interface Move {
  targets: readonly MoveTarget[];
  /** Null when the line has no T. */
  timeMs: number | null;
  /** RTrobot's D: the board waits this long before its next move. */
  pauseMs?: number;
}

export interface GroupRun {
  groups: readonly number[];
  /** Null when the line has no C. */
  count: number | null;
}

export interface Query {
  line: string;
  /** That many bytes of any value, or the reply that matches. */
  answer: number | RegExp;
}

/** Those after `stop` come from a board's own dialect. A `line` is as the board is sent it. */
export type Command =
  | ({ kind: 'move' } & Move)
  | ({ kind: 'groups' } & GroupRun)
  | { kind: 'stop' }
  /** All of them are carried out, or none. */
  | { kind: 'several'; commands: readonly Command[] }
  | { kind: 'halt' | 'relax' | 'hold'; channels: readonly number[] }
  | { kind: 'level'; channel: number; isHigh: boolean; line: string }
  | { kind: 'offset'; channel: number; offsetUs: number }
  | { kind: 'program'; line: string }
  | ({ kind: 'query' } & Query);

export function targetsNamedBy(command: Command): readonly Target[] {
  if (command.kind === 'several') return command.commands.flatMap(targetsNamedBy);
  return command.kind === 'move' ? command.targets : [];
}
