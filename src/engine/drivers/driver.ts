import type { BoardName } from '../../model/board';
import type { GroupRun, Move } from '../../model/commands/command';
import type { Target } from '../../model/pose';
import type { Result } from '../../support/result';

/** Each is one write. Stop may cut in between two of them, but never inside one. */
export type Frames = readonly Uint8Array[];

export interface StopOrder {
  /** Those that are moving come first. */
  channels: readonly number[];
  /** Where each joint that was on its way has got to, if that is known. */
  halted: readonly Target[];
  /** The wheels to bring to rest. */
  neutrals: readonly Target[];
  endsProgram: boolean;
}

export interface Reply {
  /** What a script is sent. */
  bytes: Uint8Array;
  text: string;
  endsProgram?: boolean;
  /** A board that answers like this, when the chosen one does not. */
  soundsLike?: BoardName;
}

/**
 * All that knows a board. One is made for each connection, so it may keep state. Positions are in
 * microseconds, whatever the board's own unit.
 */
export interface Driver {
  /** While it returns frames, commands wait, and the frames are written once a second. */
  startUp?(): Frames | null;
  /** Changes no state, since the frames may wait or be dropped. `ending` is the Terminal's choice. */
  move(move: Move, ending?: string): Frames;
  /** Called as a move is written, to add what the board needs just then. */
  prepare?(move: Move, frames: Frames): Frames;
  stop(order: StopOrder): Frames;
  /** Ends the pulses or the torque. */
  relax?(channels: readonly number[]): Frames;
  /** Starts programs stored in the board. */
  program?(run: GroupRun, ending?: string): Result<Frames>;
  /** Makes the board discard an unfinished frame, and is harmless after a whole one. */
  recovery: Uint8Array;
  /** The pause that the board needs between the frames of one command. */
  frameGapMs: number;
  /** Is told of each write. Without it, every raw write counts as an unfinished frame. */
  endsFrame?(bytes: Uint8Array): boolean;
  /** Raw bytes or a stored program were written, so what it remembers may no longer hold. */
  noteUnknown?(): void;
  /** The move that raw bytes are sure to make. */
  readMove?(bytes: Uint8Array): Move | null;
  /** Takes the board's bytes, split anywhere. */
  decode(bytes: Uint8Array): Reply[];
  /** The board has fallen silent, so what is left is all there is. */
  flush(): Reply[];
}
