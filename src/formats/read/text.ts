import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { trimLine } from '../../model/commands/parseCommand';
import type { Work } from '../../support/work';
import { fail } from '../faults';

/** As much as a phone parses in a millisecond or two. */
const PIECE_LENGTH = 1024;
const MAX_LINE_LENGTH = 20_000;

/** A file's text, in pieces that are short enough to work on without a pause. */
export type Text = Iterable<string>;

export function* inPieces<Whole extends string | Uint8Array>(whole: Whole): Generator<Whole> {
  for (let start = 0; start < whole.length; start += PIECE_LENGTH) {
    yield whole.slice(start, start + PIECE_LENGTH) as Whole;
  }
}

export const firstBytesOf = (file: readonly Uint8Array[], count: number): number[] =>
  file
    .slice(0, count)
    .flatMap((part) => [...part.subarray(0, count)])
    .slice(0, count);

export function* decode(file: readonly Uint8Array[]): Generator<string> {
  const decoder = new TextDecoder(
    getBOMEncoding(Uint8Array.from(firstBytesOf(file, 3))) ?? 'utf-8',
  );
  for (const part of file) {
    for (const piece of inPieces(part)) yield decoder.decode(piece, { stream: true });
  }
  yield decoder.decode();
}

/** Gives `read` each line that is not blank, trimmed, with its number. */
export function* forEachLine(text: Text, read: (line: string, number: number) => void): Work<void> {
  let unfinished = '';
  let number = 1;
  const take = (line: string): void => {
    const trimmed = trimLine(line);
    if (trimmed !== '') read(trimmed, number);
    number++;
  };
  for (const piece of text) {
    // A CR at the very end may be half of a CR LF.
    const lines = (unfinished + piece).replace(/\r(\n|(?!$))/g, '\n').split('\n');
    unfinished = (lines.pop() as string).replace(/^[ \t\0]+/, '');
    lines.forEach(take);
    if (unfinished.length > MAX_LINE_LENGTH) {
      fail(`line ${number}: it is longer than ${MAX_LINE_LENGTH} characters`);
    }
    yield;
  }
  take(unfinished);
}
