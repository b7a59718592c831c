import { atom, type Atom } from 'jotai/vanilla';
import type { Ports } from '../../ports';
import { ANY_BOARD } from '../../model/commands/anyBoard';
import type { Command } from '../../model/commands/command';
import { parseCommand, trimLine } from '../../model/commands/parseCommand';
import { groupRunOf } from '../../model/wiring';
import type { Context } from '../context';
import type { Log } from '../log/createLog';
import { parseHex } from '../log/hex';
import type { InputMode } from '../../model/savedCommand';
import type { LineEnding } from '../../model/preferences';
import { refuse, type Refusal, type Result } from '../../support/result';
import { encodeText } from '../../support/text';
import { createRecorder, type Recorder } from './createRecorder';
import { createSavedCommands, type SavedCommands } from './createSavedCommands';
import { createSignals, type SignalControl } from './createSignals';
import { findRawFault } from './findRawFault';

export const MAX_RECENT = 50;
const ENDINGS: Record<LineEnding, string> = { none: '', cr: '\r', lf: '\n', crlf: '\r\n' };
const PROGRAM_HINT = 'This starts a program stored in the board, which escapes channel limits.';

export interface SendRefusal extends Refusal {
  /** Only the grammar refused it. A line that a channel's limits refuse gets no such offer. */
  canSendRaw?: boolean;
}

export interface Terminal {
  /** What was sent, newest first, each text once. */
  recentAtom: Atom<readonly string[]>;
  send(text: string, mode?: InputMode): Result | SendRefusal;
  sendKey(byte: number): Result;
  /** What to know before sending this line. It blocks nothing. */
  hintFor(text: string, mode: InputMode): string | null;
  saved: SavedCommands;
  signals: SignalControl;
  recorder: Recorder;
}

export function createTerminal(
  context: Context & { log: Log },
  { recordings }: Pick<Ports, 'recordings'>,
  execute: (command: Command, ending: string) => Result,
): Terminal {
  const { clock, atoms, log, library, joints, motion } = context;
  const recentAtom = atom<readonly string[]>([]);
  const ending = (): string => ENDINGS[library.settings.get().lineEnding];

  function sendCommand(text: string): Result | SendRefusal {
    if (trimLine(text) === '') return refuse('type a command, such as #1P1500T500');
    const command = parseCommand(text, joints.wiring().profile);
    return command.ok ? execute(command.value, ending()) : { ...command, canSendRaw: true };
  }

  function sendRaw(text: string): Result {
    // As text it would wait its turn, and leave the loops running.
    const command = parseCommand(text, ANY_BOARD);
    if (command.ok && command.value.kind === 'stop') return execute(command.value, ending());
    const line = text + ending();
    return line === ''
      ? refuse('type something, or choose a line ending')
      : motion.raw(encodeText(line));
  }

  function sendHex(text: string): Result {
    const bytes = parseHex(text);
    return bytes.ok ? motion.raw(bytes.value) : bytes;
  }

  function startsProgram(text: string): boolean {
    const command = parseCommand(text, joints.wiring().profile);
    return (
      command.ok &&
      command.value.kind === 'groups' &&
      groupRunOf(library.settings.get().groupRun, joints.wiring()) !== 'pose'
    );
  }

  const senders = { servo: sendCommand, raw: sendRaw, hex: sendHex };

  return {
    recentAtom,

    send(text, mode = 'servo') {
      const sent = senders[mode](text);
      if (sent.ok && text.trim() !== '') {
        const others = atoms.get(recentAtom).filter((other) => other !== text);
        atoms.set(recentAtom, [text, ...others].slice(0, MAX_RECENT));
      }
      return sent;
    },

    sendKey: (byte) => motion.raw(Uint8Array.of(byte)),
    hintFor(text, mode) {
      const fault = mode === 'raw' && findRawFault(text, joints.wiring());
      if (fault) return `As a servo command: ${fault}. It will be sent as it is.`;
      return mode === 'servo' && startsProgram(text) ? PROGRAM_HINT : null;
    },
    saved: createSavedCommands(library.savedCommands, clock),
    signals: createSignals(context),
    recorder: createRecorder(clock, atoms, log, recordings),
  };
}
