import type { BoardProfile } from '../../model/boards/board';
import type { Cancel } from '../../support/cancel';
import type { Connection } from '../connection/createConnection';
import { findMismatch } from '../connection/deviceMatch';
import { byteTimeMs } from '../connection/lineSettings';
import type { Basics } from '../context';
import { DRIVERS } from '../drivers';
import type { Driver, Frames } from '../drivers/driver';
import { withheld } from '../drivers/withheld';
import type { MotionParts } from './createMotion';
import { createQueries, type Answer } from './queries';

/** Long text goes out in pieces, since each write has a timeout and Stop must be able to cut in. */
const PIECE_MS = 100;
/** A frame stays one write if it can, as a write is likelier than two to arrive whole. */
const WHOLE_FRAME_MS = 300;
const REPLY_SILENCE_MS = 100;
const RECOVERY_REMARK = 'added so that the board discards an unfinished command';

interface SendKind {
  isRaw?: boolean;
  /** It is polling. */
  isRoutine?: boolean;
}

/** The serial line with the board's driver on it. It takes a write when the last has crossed. */
export type Wire = ReturnType<typeof createWire>;

export function createWire(
  parts: Basics & Pick<MotionParts, 'events' | 'wiring'>,
  connection: Connection,
) {
  const { clock, atoms, log, library, events, wiring } = parts;
  let byteMs = byteTimeMs(library.settings.get());
  let session: { board: BoardProfile; driver: Driver } | null = null;
  let unsent: Uint8Array[] = [];
  let crossedAtMs = -Infinity;
  let busyTotalMs = 0;
  let writing = false;
  let cancelNextWrite: Cancel | undefined;
  let cancelSilence: Cancel | undefined;
  /** A frame is left `open` on purpose, from the Terminal, or `cut` by a fault. */
  let unfinished: 'open' | 'cut' | null = null;
  /** What the board is left with if the command in flight never arrives whole. */
  let ifCut: 'open' | 'cut' = 'cut';

  /** The app's own frames that may still be on the wire, or were when it was cut. */
  let inFlight: Uint8Array[] = [];
  let kind: SendKind = {};
  let lastRecovery: Uint8Array | undefined;

  function driver(): Driver {
    const board = wiring().profile;
    if (session?.board !== board) {
      const own = DRIVERS[board.firmware](board);
      const mismatch = findMismatch(atoms.get(connection.matchAtom));
      session = { board, driver: mismatch ? withheld(own, mismatch) : own };
    }
    return session.driver;
  }

  function timeMs(frames: Frames): number {
    let byteCount = 0;
    for (const frame of frames) byteCount += frame.length;
    const gapsMs = frames.length > 1 ? (frames.length - 1) * driver().frameGapMs : 0;
    return byteCount * byteMs + gapsMs;
  }

  function writePieces(bytes: Uint8Array, maxLength: number): void {
    const rest = bytes.length > maxLength ? bytes.subarray(maxLength) : null;
    connection.write(rest ? bytes.subarray(0, maxLength) : bytes, () => {
      if (unfinished === 'cut' || (!rest && unsent.length === 0)) return writeFrame();
      const restMs = rest ? timeMs([rest]) : 0;
      cancelNextWrite = clock.at(crossedAtMs - restMs, () => {
        crossedAtMs = clock.nowMs() + restMs;
        if (rest) writePieces(rest, maxLength);
        else writeFrame();
      });
    });
  }

  function writeFrame(): void {
    const frame = unsent.shift();
    writing = frame !== undefined;
    if (!frame) return events.emit('progressed');
    const nowMs = clock.nowMs();
    if (kind.isRaw || nowMs >= crossedAtMs) inFlight = [];
    if (!kind.isRaw) inFlight.push(frame);
    const wireMs = frame.length * byteMs;
    const gapMs = unsent.length > 0 ? driver().frameGapMs : 0;
    crossedAtMs = Math.max(crossedAtMs, nowMs) + wireMs + gapMs;
    busyTotalMs += wireMs;
    writePieces(frame, wireMs > WHOLE_FRAME_MS ? pieceLength() : frame.length);
    const remark = frame === lastRecovery ? RECOVERY_REMARK : undefined;
    log.sent(frame, { isBinary: driver().isBinary, isRoutine: kind.isRoutine, remark });
  }

  /** When all that was sent will have crossed. */
  const freeAtMs = (): number => crossedAtMs + (unsent.length > 0 ? timeMs(unsent) : 0);
  const isBusy = (): boolean => writing || clock.nowMs() < crossedAtMs;
  const pieceLength = (): number => Math.max(1, Math.floor(PIECE_MS / byteMs));
  const recovered = (frames: Frames): Frames =>
    unfinished ? [(lastRecovery = recovery()), ...frames] : frames;

  function recovery(): Uint8Array {
    const cut = new Uint8Array(inFlight.flatMap((frame) => [...frame]));
    return (cut.length > 0 && driver().recoveryAfter?.(cut)) || driver().recovery;
  }

  const queries = createQueries(clock, driver);

  function onReplies(replies: Answer[], endsUnpolledBytes = false): void {
    for (const reply of replies) events.emit('reply', reply);
    // A binary driver reads only what it asks for itself, so any other answer ends with a silence.
    const isAnswer = driver().isBinary
      ? endsUnpolledBytes
      : replies.some(({ isRoutine }) => !(isRoutine && kind.isRoutine));
    if (isAnswer) events.emit('answered');
    if (isAnswer || replies.length > 0) events.emit('heard');
  }

  atoms.sub(library.settings.atom, () => (byteMs = byteTimeMs(library.settings.get())));
  connection.events.on('data', (bytes) => {
    cancelSilence?.();
    const isUnpolled = !kind.isRoutine;
    cancelSilence = clock.at(clock.nowMs() + REPLY_SILENCE_MS, () =>
      onReplies(queries.flush(), isUnpolled),
    );
    onReplies(queries.decode(bytes));
  });
  events.on('reset', () => (session = null));

  return {
    driver,
    noteAsked: queries.noteAsked,
    timeMs,
    byteMs: (): number => byteMs,
    pieceLength,
    freeAtMs,
    isBusy,
    /** When the last byte of a command that is sent now will reach the board. */
    landsAtMs: (frames: Frames): number =>
      Math.max(freeAtMs(), clock.nowMs()) + timeMs(recovered(frames)),
    /** The port has yet to take a write, or a command is part-way out. */
    isWriting: (): boolean => writing,
    /** What was sent leaves the board with an unfinished frame. */
    isMidFrame: (): boolean => unfinished !== null,
    busyTotalMs: (): number => busyTotalMs,

    /** Raw bytes may continue raw bytes. Nothing else joins an unfinished frame. */
    send(frames: Frames, sendKind: SendKind = {}): void {
      const { isRaw } = (kind = sendKind);
      const last = frames[frames.length - 1];
      const continues = isRaw && unfinished !== 'cut';
      unsent = (continues ? frames : recovered(frames)).slice();
      ifCut = continues ? 'open' : 'cut';
      unfinished = !last || (driver().endsFrame?.(last) ?? !isRaw) ? null : 'open';
      writeFrame();
    },

    /** Drops the frames that have not been begun. */
    cutShort(): void {
      if (unsent.splice(0).length === 0) return;
      unfinished = null;
      driver().noteUnknown?.();
    },

    /** Drops all that a stalled device has yet to take, which may cut a frame. */
    dropStalled(): boolean {
      if (!connection.dropStalled()) return false;
      unsent = [];
      unfinished = 'cut';
      return true;
    },

    /** The device has gone. With its own power, the board keeps half a frame across a replug. */
    reset(): void {
      if (isBusy()) unfinished = ifCut;
      unsent = [];
      writing = false;
      crossedAtMs = -Infinity;
      cancelNextWrite?.();
    },
  };
}
