import type { BoardName } from '../../model/boards/board';
import type { GroupRun, Move } from '../../model/commands/command';
import type { Target } from '../../model/poses/pose';
import type { Result } from '../../support/result';
import type { Memory } from './memory/memory';

/** Each is one write. Stop may cut in between two of them, but never inside one. */
export type Frames = readonly Uint8Array[];

export interface StopOrder {
  /** Those that are moving come first. */
  channels: readonly number[];
  /** Where each joint that was on its way has got to, if known. On an untimed board it stays there. */
  halted: readonly Target[];
  /** For the others: a gentle move to where each has probably got to. */
  guessed?: Move;
  /** The wheels to bring to rest. */
  neutrals: readonly Target[];
  endsProgram: boolean;
}

/** What a servo says of itself. One answer may tell only a part. */
export interface Reading {
  channel: number;
  pulseUs?: number;
  loadPercent?: number;
  celsius?: number;
  volts?: number;
  isRelaxed?: boolean;
  /** Each completes "The servo …". */
  alarms?: string[];
}

export interface Question {
  frame: Uint8Array;
  /** Each of them answers with one reading. */
  channels: readonly number[];
  /** The bytes that come back on the wire that carries moves too. 0 if they have their own. */
  answerLength: number;
}

export interface Reply {
  /** What a script is sent. */
  bytes: Uint8Array;
  text: string;
  endsProgram?: boolean;
  /** A board that answers like this, when the chosen one does not. */
  soundsLike?: BoardName;
  /** It answers the app's own question, so no script is sent it. */
  isRoutine?: boolean;
  reading?: Reading;
  /** For the user. The servos may no longer be where they were told to go. */
  fault?: string;
}

/**
 * All that knows a board. One is made for each connection, so it may keep state. Positions are in
 * microseconds, whatever the board's own unit.
 */
export interface Driver {
  /** While it returns frames, commands wait, and the frames are written once a second. */
  startUp?(): Frames | null;
  /** What to tell the user when a board that should answer has not, this long after a write. */
  silence?: { afterMs: number; advice: string };
  /** Why the board that is connected cannot take these targets. */
  findFault?(targets: readonly Target[]): string | null;
  /** Changes no state, since the frames may wait or be dropped. `ending` is the Terminal's choice. */
  move(move: Move, ending?: string): Frames;
  /** Called as a move is written, to add what the board needs just then. */
  prepare?(move: Move, frames: Frames): Frames;
  stop(order: StopOrder): Frames;
  /** In bytes, where Stop has to name each servo. They halt where they are when it has arrived. */
  stopLength?(servoCount: number): number;
  /** Ends the pulses or the torque. */
  relax?(channels: readonly number[]): Frames;
  askPositions?(channels: readonly number[]): Question[];
  /** For load, temperature and the like. */
  askHealth?(channel: number): Question[];
  /** Gives a bus servo another ID, which it keeps. It gets time to store each frame. */
  renumber?(from: number, to: number): Frames;
  /** Starts programs stored in the board. */
  program?(run: GroupRun, ending?: string): Result<Frames>;
  /** A command in a text board's own words. */
  line?(text: string): Frames;
  memory?: Memory;
  /** Makes the board discard an unfinished frame, and is harmless after a whole one. */
  recovery: Uint8Array;
  /** Takes the place of `recovery` where it matters which frame may have been cut. */
  recoveryAfter?(cut: Uint8Array): Uint8Array;
  isBinary?: boolean;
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
