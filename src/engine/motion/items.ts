import type { Move } from '../../model/commands/command';

/** The two sources whose moves may be thinned. */
export type Stream = 'slider' | 'udp';
/** `cue` is a step of a sequence, a group repeat or Home all. */
export type Source = Stream | 'cue' | 'single';

export interface QueuedMove extends Move {
  kind: 'move';
  source: Source;
  ending: string;
  wireMs: number;
  /** A neutral pulse, which waits only for older moves on its channels, and has no speed cap. */
  urgent?: boolean;
  /** The sequence that it is a step of, whose lines may be shared with another's. */
  sequenceId?: string;
}

export interface QueuedProgram {
  kind: 'program';
  line: string;
  ending: string;
}

export interface QueuedRaw {
  kind: 'raw';
  bytes: Uint8Array;
  /** What the text will do to the servos, where it reads as a move. */
  readsAs: Move | null;
}

export type Item = QueuedMove | QueuedProgram | QueuedRaw;
