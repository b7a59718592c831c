import { decode, inPieces, type Text } from '../../formats/read/text';
import type { Command } from '../../model/commands/command';
import { parseCommand, trimLine } from '../../model/commands/parseCommand';
import type { LineEnding } from '../../model/settings';
import { titleOf, type InputMode, type SavedCommand } from '../../model/terminal/savedCommand';
import { DONE, ok, refuse, type Result } from '../../support/result';
import { encodeText } from '../../support/text';
import { runAtOnce, type Work } from '../../support/work';
import { NO_DEVICE } from '../connection/createConnection';
import { isAnythingMoving, type Context } from '../context';
import { parseHex } from '../log/hex';
import { SCREENS, type Input } from '../motion/inputs';
import { runInSlices } from '../timing/slices';
import { createJobs, type Job, type Jobs, type JobStatus, type Steps } from './createJobs';
import { createPacing } from './createPacing';
import {
  checkLines,
  partsOfBytes,
  partsOfRawText,
  type Message,
  type Part,
  type ReadLine,
  type SendRefusal,
} from './readInput';

const ENDINGS: Record<LineEnding, string> = { none: '', cr: '\r', lf: '\n', crlf: '\r\n' };
/** The id of the one file or text that can be on its way. A repeat has its command's id. */
const TRANSFER = 'transfer';
const BUSY = refuse('something is still being sent. Wait for it, or cancel it');

type Sent = Result | SendRefusal;
type Checking = Work<Result<Iterable<Part>> | SendRefusal>;

/** How the engine deals with a servo command that was typed at this device. */
export interface Commander {
  /** Finds what would refuse it, and sends nothing. */
  check(command: Command): Result<unknown>;
  execute(command: Command, ending: string, input: Input): Result;
}

export interface Sending {
  jobs: Jobs;
  /** One line with no delays goes at once. Anything else answers when it is checked, and goes as a job. */
  send(text: string, mode?: InputMode, lineEnding?: LineEnding | null): Sent | Promise<Sent>;
  sendFile(file: { name: string; pieces: Uint8Array[] }, mode: InputMode): Promise<Sent>;
  repeat(command: SavedCommand): Sent;
}

export function createSending(context: Context, commander: Commander): Sending {
  const { clock, atoms, library, joints, connection, motion } = context;
  // First, so that it has heard the device by the time that a job is woken.
  const sendPaced = createPacing(context);
  const jobs = createJobs(context);

  const endingOf = (chosen?: LineEnding | null): string =>
    ENDINGS[chosen ?? library.settings.get().lineEnding];

  const readCommand: ReadLine = (line) => {
    if (trimLine(line) === '') return refuse('type a command, such as #1P1500T500');
    const command = parseCommand(line, joints.wiring().profile);
    if (!command.ok) return { ...command, canSendRaw: true };
    const allowed = commander.check(command.value);
    return allowed.ok ? command : allowed;
  };
  const readers = { servo: readCommand, hex: parseHex };

  function readRaw(line: string, ending: string): Result<Message> {
    const isDriving =
      isAnythingMoving(context) ||
      motion.board.turningWheels().length > 0 ||
      atoms.get(jobs.isBusyAtom);
    // As text it would wait its turn, and leave the loops running.
    if (line === '#STOP' && isDriving) return ok({ kind: 'stop' });
    if (line + ending === '') return refuse('type something, or choose a line ending');
    return ok(encodeText(line + ending));
  }

  const writerFor = (ending: string, input: Input) => (message: Message) =>
    message instanceof Uint8Array
      ? motion.raw(message, input)
      : commander.execute(message, ending, input);

  function* check(text: Text, mode: InputMode, raw: () => Iterable<Part>): Checking {
    if (mode === 'raw') return ok(raw());
    const readCommented: ReadLine = (line) => readCommand(line.replace(/;.*/, ''));
    return yield* checkLines(text, mode === 'hex' ? parseHex : readCommented);
  }

  const checkTyped = (text: string, mode: InputMode, ending: string): Checking =>
    check(inPieces(text), mode, () => partsOfRawText(text, ending));

  async function transfer(
    what: Pick<JobStatus, 'kind' | 'title'>,
    checking: Checking,
    ending: string,
  ): Promise<Sent> {
    if (!connection.isConnected()) return NO_DEVICE;
    if (jobs.has(TRANSFER)) return BUSY;
    // Opened first, so that a Stop during the check counts.
    const job = jobs.open({ ...what, id: TRANSFER });
    const parts = await runInSlices(clock, checking);
    if (parts.ok) job.run(sendPaced(job, parts.value, writerFor(ending, job.input)));
    else job.abandon();
    return parts.ok ? DONE : parts;
  }

  function* repeatEvery(intervalMs: number, job: Job, read: () => Checking, ending: string): Steps {
    for (let dueMs = clock.nowMs(); ;) {
      const parts = runAtOnce(read());
      const sent = parts.ok
        ? yield* sendPaced(job, parts.value, writerFor(ending, job.input))
        : parts;
      if (!sent.ok) return sent;
      // Beats that were missed are skipped, not made up for in a burst.
      dueMs += intervalMs * (1 + Math.floor((clock.nowMs() - dueMs) / intervalMs));
      while (clock.nowMs() < dueMs) yield dueMs;
    }
  }

  return {
    jobs,
    send(text, mode = 'servo', lineEnding) {
      const ending = endingOf(lineEnding);
      const asJob = (): Promise<Sent> =>
        transfer({ kind: 'text', title: 'your text' }, checkTyped(text, mode, ending), ending);
      if (/[\r\n]/.test(text)) return asJob();
      const message = mode === 'raw' ? readRaw(text, ending) : readers[mode](text);
      if (!message.ok) return message;
      const { value } = message;
      const isBytes = value instanceof Uint8Array;
      if (jobs.has(TRANSFER) && (isBytes || value.kind !== 'stop')) return BUSY;
      const isSpeltOut = isBytes && library.settings.get().pace.characterDelayMs > 0;
      return isSpeltOut ? asJob() : writerFor(ending, SCREENS)(value);
    },

    async sendFile({ name, pieces }, mode) {
      if (pieces.every(({ length }) => length === 0)) return refuse('the file is empty');
      const checking = check(decode(pieces), mode, () => partsOfBytes(pieces));
      return transfer({ kind: 'file', title: name }, checking, endingOf());
    },

    repeat(command) {
      const { id, text, mode, lineEnding, repeatMs } = command;
      if (repeatMs === null) return refuse('that command has no interval');
      if (!connection.isConnected()) return NO_DEVICE;
      const ending = endingOf(lineEnding);
      const read = (): Checking => checkTyped(text, mode ?? 'servo', ending);
      const checked = runAtOnce(read());
      if (!checked.ok) return checked;
      if (jobs.has(id)) return DONE;
      const job = jobs.open({ id, kind: 'repeat', title: titleOf(command) });
      job.run(repeatEvery(repeatMs, job, read, ending));
      return DONE;
    },
  };
}
