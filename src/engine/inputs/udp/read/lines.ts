import { parseCommand, splitLines, type Grammar } from '../../../../model/commands/parseCommand';
import type { Wiring } from '../../../../model/joints/wiring';
import { ok, type Result } from '../../../../support/result';
import { decodeText } from '../../../../support/text';
import type { Heard, Request } from '../request';
import type { Names } from './names';
import { readWords } from './words';

const BARE: Request[] = [
  { kind: 'ping' },
  { kind: 'status' },
  { kind: 'limits' },
  { kind: 'alive' },
];

/** Reads one trimmed line that names nothing. No other board command passes: some erase the board. */
export function parseRequest(line: string, grammar: Grammar): Result<Request> {
  const bare = line[0] !== '#' && BARE.find(({ kind }) => kind === line.toLowerCase());
  return bare ? ok(bare) : parseCommand(line, grammar);
}

/** With no `names`, for a sender that may not command, even a blank datagram has a line to refuse. */
export function readLines(bytes: Uint8Array, names: Names | null, wiring: Wiring): Heard[] {
  const lines = splitLines(decodeText(bytes));
  return (names || lines.length > 0 ? lines : ['']).map((text) => ({
    text,
    request: (names && readWords(text, names, wiring)) ?? parseRequest(text, wiring.profile),
  }));
}
