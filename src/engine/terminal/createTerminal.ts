import { atom, type Atom } from 'jotai/vanilla';
import type { Ports } from '../../ports';
import { ANY_BOARD } from '../../model/commands/anyBoard';
import type { Command } from '../../model/commands/command';
import { parseCommand, trimLine } from '../../model/commands/parseCommand';
import type { Context } from '../context';
import type { Log } from '../log/createLog';
import type { LineFormat } from '../log/formatLine';
import { parseHex } from '../log/hex';
import type { LogLine } from '../log/logLine';
import type { LineEnding } from '../../model/preferences';
import { refuse, type Refusal, type Result } from '../../support/result';
import { encodeText } from '../../support/text';
import { copyLines } from './copyLines';
import { createRecorder, type Recorder } from './createRecorder';
import { createSavedCommands, type SavedCommands } from './createSavedCommands';
import { createSignals, type SignalControl } from './createSignals';
import { findRawFault } from './findRawFault';

export const MAX_RECENT = 50;
const ENDINGS: Record<LineEnding, string> = { none: '', cr: '\r', lf: '\n', crlf: '\r\n' };

export const CONTROL_KEYS = [
  { name: 'Ctrl-C', byte: 0x03 },
  { name: 'Ctrl-D', byte: 0x04 },
  { name: 'Esc', byte: 0x1b },
  { name: 'Tab', byte: 0x09 },
] as const;

/** `servo` checks each line. The other two send anything, and escape the channel limits. */
export type InputMode = 'servo' | 'raw' | 'hex';

export interface SendRefusal extends Refusal {
  /** Only the grammar refused it. A line that a channel's limits refuse gets no such offer. */
  canSendRaw?: boolean;
}

export interface Terminal {
  /** `servo` at every start. */
  modeAtom: Atom<InputMode>;
  /** Turning it off also ends hex input. */
  setRaw(isRaw: boolean): void;
  setHex(isHex: boolean): void;
  lineEndingAtom: Atom<LineEnding>;
  setLineEnding(lineEnding: LineEnding): void;
  /** What was sent, newest first, each text once. */
  recentAtom: Atom<readonly string[]>;
  send(text: string, mode?: InputMode): Result | SendRefusal;
  sendKey(key: (typeof CONTROL_KEYS)[number]): Result;
  /** In raw mode, what is wrong with a line that reads as a move. It blocks nothing. */
  hintFor(text: string): string | null;
  /** Whether this line would start a program stored in the board, which escapes the limits. */
  startsProgram(text: string): boolean;
  /** Resolves to how many lines fitted on the clipboard. */
  copy(lines: readonly LogLine[], format: LineFormat): Promise<Result<number>>;
  saved: SavedCommands;
  signals: SignalControl;
  recorder: Recorder;
}

export function createTerminal(
  context: Context & { log: Log },
  { files, clipboard }: Pick<Ports, 'files' | 'clipboard'>,
  execute: (command: Command, ending: string) => Result,
): Terminal {
  const { clock, atoms, log, library, joints, motion } = context;
  const isRawAtom = atom(false);
  const isHexAtom = atom(false);
  const modeAtom = atom((get): InputMode =>
    get(isHexAtom) ? 'hex' : get(isRawAtom) ? 'raw' : 'servo',
  );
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

  const senders = { servo: sendCommand, raw: sendRaw, hex: sendHex };

  return {
    modeAtom,
    setRaw(isRaw) {
      atoms.set(isRawAtom, isRaw);
      if (!isRaw) atoms.set(isHexAtom, false);
    },
    setHex: (isHex) => atoms.set(isHexAtom, isHex),
    lineEndingAtom: atom((get) => get(library.settings.atom).lineEnding),
    setLineEnding: (lineEnding) => void library.settings.update({ lineEnding }),
    recentAtom,

    send(text, mode = atoms.get(modeAtom)) {
      const sent = senders[mode](text);
      if (sent.ok && text.trim() !== '') {
        const others = atoms.get(recentAtom).filter((other) => other !== text);
        atoms.set(recentAtom, [text, ...others].slice(0, MAX_RECENT));
      }
      return sent;
    },

    sendKey: ({ byte }) => motion.raw(Uint8Array.of(byte)),
    hintFor: (text) => (atoms.get(modeAtom) === 'raw' ? findRawFault(text, joints.wiring()) : null),
    startsProgram(text) {
      const command = parseCommand(text, joints.wiring().profile);
      return (
        command.ok && command.value.kind === 'groups' && library.settings.get().groupRun !== 'pose'
      );
    },
    copy: (lines, format) => copyLines(clipboard, lines, format),
    saved: createSavedCommands(library.savedCommands, clock),
    signals: createSignals(context),
    recorder: createRecorder({ clock, atoms, files, log }),
  };
}
