import type { BoardProfile } from '../../model/boards/board';
import { ANY_BOARD } from '../../model/commands/anyBoard';
import type { GroupRun, Move } from '../../model/commands/command';
import { formatMove, LINE_END } from '../../model/commands/formatCommand';
import { parseCommand } from '../../model/commands/parseCommand';
import { MAX_DATAGRAM_BYTES } from '../../ports/udp';
import { ok, type Result } from '../../support/result';
import { decodeText, encodeText } from '../../support/text';
import type { Driver, Frames, Reply, StopOrder } from './driver';
import { createReplyLines } from './replyLines';

const CR = 0x0d;
const LF = 0x0a;
/**
 * ESC abandons an unfinished line on an SSC-32 and makes it invalid elsewhere; LF with no CR ends
 * it unplayed on Torobot firmware; CR LF ends it on the rest.
 */
export const ABANDON_LINE = '\x1b\n\r\n';

/** How one family of boards that read `#1P1500T100` differs from the next. */
export interface Dialect {
  stopLines(order: StopOrder): string[];
  programLine(run: GroupRun): Result<string>;
  meaningOf?(reply: string): Partial<Reply>;
  bareReply?: RegExp;
}

export const lineFrame = (line: string, ending = LINE_END): Uint8Array => encodeText(line + ending);

export function createTextDriver(board: BoardProfile, dialect: Dialect): Driver {
  let lastWritten: number | undefined;

  const move = (wanted: Move, ending?: string): Frames => [lineFrame(formatMove(wanted), ending)];

  return {
    move,
    line: (text) => [lineFrame(text)],
    ...createReplyLines(dialect.meaningOf, dialect.bareReply),
    recovery: encodeText(ABANDON_LINE),
    // Some firmware drops what arrives while it parses a finished line.
    frameGapMs: 5,

    stop(order) {
      const lines = dialect.stopLines(order).map((line) => lineFrame(line));
      if (order.neutrals.length === 0) return lines;
      const neutrals = move({ targets: order.neutrals, timeMs: board.timeRangeMs.min });
      // Wheels do not wait for a line for each channel, but nothing may undo their neutral either.
      return [...(lines.length > 1 ? neutrals : []), ...lines, ...neutrals];
    },

    program(run, ending) {
      const line = dialect.programLine(run);
      return line.ok ? ok([lineFrame(line.value, ending)]) : line;
    },

    endsFrame(bytes) {
      const beforeLast = bytes[bytes.length - 2] ?? lastWritten;
      lastWritten = bytes[bytes.length - 1];
      return beforeLast === CR && lastWritten === LF;
    },

    readMove(bytes) {
      if (bytes.length > MAX_DATAGRAM_BYTES) return null;
      const text = decodeText(bytes);
      const command = parseCommand(text, { ...board, timeRangeMs: ANY_BOARD.timeRangeMs });
      if (!command.ok || command.value.kind !== 'move') return null;
      // Boards differ on anything but the canonical form.
      return formatMove(command.value) + LINE_END === text ? command.value : null;
    },
  };
}
