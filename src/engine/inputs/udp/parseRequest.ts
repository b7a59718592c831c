import type { Command } from '../../../model/commands/command';
import { parseCommand, type Grammar } from '../../../model/commands/parseCommand';
import { ok, type Result } from '../../../support/result';

export type Request =
  | Command
  | { kind: 'ping' }
  | { kind: 'status' }
  /** The name and count are told apart later, since a name may end in a number. */
  | { kind: 'play'; words: string };

const PLAY = /^PLAY(?:\s+|$)/i;

/** Reads one trimmed line of a datagram. No other board command passes: some erase the board. */
export function parseRequest(line: string, grammar: Grammar): Result<Request> {
  if (!line.startsWith('#')) {
    const word = line.toUpperCase();
    if (word === 'PING') return ok({ kind: 'ping' });
    if (word === 'STATUS') return ok({ kind: 'status' });
    if (PLAY.test(line)) return ok({ kind: 'play', words: line.replace(PLAY, '') });
  }
  return parseCommand(line, grammar);
}
