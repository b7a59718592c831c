import type { Command } from '../../../model/commands/command';
import type { Mix } from '../../../model/drive/mix';
import type { Target } from '../../../model/poses/pose';
import type { Result } from '../../../support/result';
import type { ControlValues } from '../../drive/holds';

export interface Named {
  id: string;
  name: string;
}

export interface SetRequest {
  kind: 'set';
  targets: Target[];
  mixes: { mix: Mix; value: number }[];
  /** Null is as quickly as the board glides. */
  timeMs: number | null;
}

/** What a line or an OSC message asks for, with its names looked up. */
export type Request =
  | Command
  | { kind: 'ping' | 'status' | 'limits' }
  | { kind: 'alive' | 'home' }
  | SetRequest
  | { kind: 'pose'; pose: Named; timeMs?: number }
  | { kind: 'play'; sequence: Named; passes?: number }
  | { kind: 'show'; show: Named }
  // In these three, null means all.
  | { kind: 'relax-joint'; channel: number | null }
  | { kind: 'speed'; speed: number; sequence: Named | null }
  | { kind: 'end'; name: string | null }
  | { kind: 'drive'; values: ControlValues }
  /** Any other OSC address, which may be bound to a control. */
  | { kind: 'source'; address: string; values: number[] }
  | { kind: 'list'; page: number | null }
  | { kind: 'watch'; hz: number };

export type Kind = Request['kind'];

/** One part of a datagram, with the text that the log shows for it. */
export interface Heard {
  text: string;
  request: Result<Request>;
}
