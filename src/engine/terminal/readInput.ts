import { fail } from '../../formats/faults';
import { forEachLine, type Text } from '../../formats/read/text';
import type { Command } from '../../model/commands/command';
import { messageOf, ok, refuse, type Refusal, type Result } from '../../support/result';
import { encodeText } from '../../support/text';
import type { Work } from '../../support/work';
import { ROW_BYTES } from '../log/lineSplitter';

const CR = 0x0d;
const LF = 0x0a;

export interface SendRefusal extends Refusal {
  /** Only the grammar refused it. A line that a channel's limits refuse gets no such offer. */
  canSendRaw?: boolean;
}

export type Message = Uint8Array | Command;
export type ReadLine = (line: string) => Result<Message> | SendRefusal;

/** A line, or part of a long one. */
export interface Part {
  message: Result<Message>;
  lineNumber: number;
  endsLine: boolean;
  /** How much of the whole has gone once this has, from 0 to 1. */
  sentShare: number;
}

/** Every byte as it is. Line endings only say where the pace applies. */
export function* partsOfBytes(pieces: readonly Uint8Array[]): Generator<Part> {
  const sizeBytes = pieces.reduce((sum, { length }) => sum + length, 0);
  let sentBytes = 0;
  let lineNumber = 1;
  for (const [index, piece] of pieces.entries()) {
    for (let start = 0, end = 1; end <= piece.length; end++) {
      const last = piece[end - 1];
      const endsLine =
        last === LF || (last === CR && (piece[end] ?? pieces[index + 1]?.[0]) !== LF);
      if (!endsLine && end < piece.length && end - start < ROW_BYTES) continue;
      sentBytes += end - start;
      const message = ok(piece.subarray(start, end));
      yield { message, lineNumber, endsLine, sentShare: sentBytes / sizeBytes };
      if (endsLine) lineNumber++;
      start = end;
    }
  }
}

/** Each line gets the ending. With none chosen, the line breaks go as they were typed. */
export const partsOfRawText = (text: string, ending: string): Iterable<Part> =>
  partsOfBytes([
    encodeText(ending ? text.replace(/\r?\n$/, '').replace(/\r\n?|\n|$/g, ending) : text),
  ]);

/** Checks every line before giving any. Blank lines, and those that start with `;`, are left out. */
export function* checkLines(
  text: Text,
  read: ReadLine,
): Work<Result<Iterable<Part>> | SendRefusal> {
  const lines: string[] = [];
  const numbers: number[] = [];
  let fault: SendRefusal | undefined;
  try {
    yield* forEachLine(text, (line, number) => {
      if (line.startsWith(';')) return;
      const message = read(line);
      if (!message.ok) fail(`line ${number}: ${(fault = message).reason}`);
      lines.push(line);
      numbers.push(number);
    });
  } catch (error) {
    return { ...fault, ...refuse(messageOf(error)) };
  }

  function* parts(): Generator<Part> {
    for (const [index, line] of lines.entries()) {
      const sentShare = (index + 1) / lines.length;
      yield { message: read(line), lineNumber: numbers[index]!, endsLine: true, sentShare };
    }
  }
  return lines.length > 0 ? ok(parts()) : refuse('there is nothing to send');
}
