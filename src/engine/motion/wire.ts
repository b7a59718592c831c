import type { Cancel } from '../../support/cancel';
import type { Clock } from '../../ports/clock';
import type { Connection } from '../connection/createConnection';
import type { TrafficLog } from '../log/trafficLog';
import { encodeText } from '../../support/text';

/** Long text goes out in pieces, since each write has a timeout and Stop must be able to cut in. */
const PIECE_MS = 100;
/** A servo line stays one write if it can, as a write is likelier than two to arrive whole. */
const WHOLE_LINE_MS = 300;
/** Some firmware drops what arrives while it parses a finished line. */
const PARSE_GAP_MS = 5;
/**
 * Makes every known board discard an unfinished line. ESC abandons it on an SSC-32 and spoils it
 * elsewhere; LF with no CR ends it unplayed on Torobot firmware; CR LF ends it on the rest.
 */
export const SPOIL_LINE = '\x1b\n\r\n';

/** `open` was left on purpose by Terminal text. `cut` is what remains of a servo line. */
type UnfinishedLine = 'open' | 'cut' | null;

/** The serial line as a paced resource: it takes the next write only when the last has crossed. */
export interface Wire {
  /** When the bytes handed to the driver will have crossed. */
  freeAtMs(): number;
  /** The driver has yet to take a write, or a line is part-way out. */
  isWriting(): boolean;
  busyTotalMs(): number;
  unfinishedLine(): UnfinishedLine;
  /** Whether the board could be left with half a line, were nothing more written. */
  mayBeMidLine(): boolean;
  sendLine(text: string, options?: { pauseAfter: boolean }): void;
  sendRaw(bytes: Uint8Array): void;
  spoilLine(): void;
}

interface Dependencies {
  connection: Connection;
  clock: Clock;
  log: TrafficLog;
  byteMs(): number;
  onWritten(): void;
  /** Before the write that makes it so, and after the write that ends the line. */
  onMidLineChanged(): void;
}

export const pieceLength = (byteMs: number): number => Math.max(1, Math.floor(PIECE_MS / byteMs));

export function createWire(dependencies: Dependencies): Wire {
  const { connection, clock, log, byteMs, onWritten, onMidLineChanged } = dependencies;
  let freeAtMs = -Infinity;
  let busyTotalMs = 0;
  let writing = false;
  let cancelNextPiece: Cancel | null = null;
  let unfinished: UnfinishedLine = null;
  /** What the board is left with if the write in flight never completes. */
  let ifCut: UnfinishedLine = null;
  let lastByte = 0;
  let midLine = false;

  function setMidLine(next: boolean): void {
    if (midLine === next) return;
    midLine = next;
    onMidLineChanged();
  }

  function writePieces(bytes: Uint8Array, maxLength: number): void {
    const piece = bytes.length > maxLength ? bytes.subarray(0, maxLength) : bytes;
    connection.write(piece, () => {
      if (piece === bytes) {
        writing = false;
        setMidLine(unfinished !== null);
        onWritten();
        return;
      }
      const rest = bytes.subarray(maxLength);
      cancelNextPiece = clock.at(freeAtMs - rest.length * byteMs(), () => {
        freeAtMs = Math.max(freeAtMs, clock.nowMs() + rest.length * byteMs());
        writePieces(rest, maxLength);
      });
    });
  }

  function send(bytes: Uint8Array, kind: 'open' | 'cut', pauseMs = 0): void {
    const wireMs = bytes.length * byteMs();
    writing = true;
    freeAtMs = Math.max(freeAtMs, clock.nowMs()) + wireMs + pauseMs;
    busyTotalMs += wireMs;
    const maxLength = wireMs > WHOLE_LINE_MS ? pieceLength(byteMs()) : bytes.length;
    const endsLine = (bytes[bytes.length - 2] ?? lastByte) === 0x0d && bytes.at(-1) === 0x0a;
    if (!endsLine || maxLength < bytes.length) setMidLine(true);
    writePieces(bytes, maxLength);
    lastByte = bytes.at(-1) ?? 0;
    unfinished = endsLine ? null : 'open';
    ifCut = kind;
    log.sent(bytes);
  }

  connection.events.on('closed', () => {
    // The board may have its own power, and so keep half a line across a replug.
    if (writing || clock.nowMs() < freeAtMs) unfinished = ifCut;
    midLine = unfinished !== null;
    writing = false;
    freeAtMs = -Infinity;
    cancelNextPiece?.();
  });

  return {
    freeAtMs: () => freeAtMs,
    isWriting: () => writing,
    busyTotalMs: () => busyTotalMs,
    unfinishedLine: () => unfinished,
    mayBeMidLine: () => midLine,
    sendLine: (text, options) =>
      send(encodeText(text), 'cut', options?.pauseAfter ? PARSE_GAP_MS : 0),
    sendRaw: (bytes) => send(bytes, 'open'),
    spoilLine: () => send(encodeText(SPOIL_LINE), 'cut', PARSE_GAP_MS),
  };
}
