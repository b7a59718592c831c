import { atom, type Atom } from 'jotai/vanilla';
import { parseCommand } from '../../model/commands/parseCommand';
import type { InputMode } from '../../model/terminal/savedCommand';
import { groupRunOf } from '../../model/joints/wiring';
import type { Ports } from '../../ports';
import type { Result } from '../../support/result';
import type { Context } from '../context';
import type { Log } from '../log/createLog';
import { createRecorder, type Recorder } from './createRecorder';
import { createSavedCommands, type SavedCommands } from './createSavedCommands';
import { createSending, type Commander, type Sending } from './createSending';
import { createSignals, type SignalControl } from './createSignals';
import { findRawFault } from './findRawFault';

export const MAX_RECENT = 50;
const MAX_RECENT_LENGTH = 2000;
const PROGRAM_HINT = 'This starts a program stored in the board, which escapes channel limits.';
const NOT_STOP_HINT = 'This goes as it is, and ends nothing that the app is playing. Stop does.';

export interface Terminal extends Sending {
  /** What was sent, newest first, each text once. */
  recentAtom: Atom<readonly string[]>;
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
  commander: Commander,
): Terminal {
  const { clock, atoms, log, library, joints, motion } = context;
  const recentAtom = atom<readonly string[]>([]);
  const sending = createSending(context, commander);

  function hintForLine(line: string, mode: InputMode): string | null {
    const command = parseCommand(line, joints.wiring().profile);
    const kind = command.ok && command.value.kind;
    if (mode === 'servo') {
      return kind === 'groups' &&
        groupRunOf(library.settings.get().groupRun, joints.wiring()) !== 'pose'
        ? PROGRAM_HINT
        : null;
    }
    if (kind === 'stop' && line !== '#STOP') return NOT_STOP_HINT;
    const fault = findRawFault(line, joints.wiring());
    return fault && `As a servo command: ${fault}. It will be sent as it is.`;
  }

  return {
    ...sending,
    recentAtom,

    send(text, mode, lineEnding) {
      function remember(sent: Result): Result {
        if (!sent.ok || text.trim() === '' || text.length > MAX_RECENT_LENGTH) return sent;
        const others = atoms.get(recentAtom).filter((other) => other !== text);
        atoms.set(recentAtom, [text, ...others].slice(0, MAX_RECENT));
        return sent;
      }
      const sent = sending.send(text, mode, lineEnding);
      return 'ok' in sent ? remember(sent) : sent.then(remember);
    },

    sendKey: (byte) => motion.raw(Uint8Array.of(byte)),
    hintFor(text, mode) {
      const lines = mode === 'hex' ? [] : text.slice(0, MAX_RECENT_LENGTH).split('\n');
      return lines.map((line) => hintForLine(line, mode)).find(Boolean) ?? null;
    },
    saved: createSavedCommands(library.savedCommands, clock, sending.jobs.cancel),
    signals: createSignals(context),
    recorder: createRecorder(clock, atoms, log, recordings),
  };
}
