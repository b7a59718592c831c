import type { Query } from '../../model/commands/command';
import type { Clock } from '../../ports/clock';
import { decodeText } from '../../support/text';
import type { Driver, Reply } from '../drivers/driver';
import type { Input } from './inputs';

/** After this, an answer that never came no longer shifts those that follow it. */
const PATIENCE_MS = 500;

export type Answer = Reply & { askedBy?: Input };

/** Finds the answers to inputs' queries among the board's bytes, so that each goes to its asker. */
export function createQueries(clock: Clock, driver: () => Driver) {
  let open: { answer: Query['answer']; input: Input; untilMs: number; heard: number[] }[] = [];

  function claim(reply: Reply): Answer {
    const index = open.findIndex(
      ({ answer }) => answer instanceof RegExp && answer.test(reply.text),
    );
    return index < 0 ? reply : Object.assign(reply, { askedBy: open.splice(index, 1)[0]?.input });
  }

  function decodeByte(byte: number): Answer[] {
    const [first] = open;
    if (typeof first?.answer !== 'number') return driver().decode(Uint8Array.of(byte)).map(claim);
    if (first.heard.push(byte) < first.answer) return [];
    open.shift();
    const bytes = Uint8Array.from(first.heard);
    return [{ bytes, text: decodeText(bytes), askedBy: first.input }];
  }

  const dropOverdue = (): void =>
    void (open = open.filter(({ untilMs }) => clock.nowMs() < untilMs));

  return {
    noteAsked(answer: Query['answer'], input: Input, landsAtMs: number): void {
      dropOverdue();
      open.push({ answer, input, untilMs: landsAtMs + PATIENCE_MS, heard: [] });
    },
    decode(bytes: Uint8Array): Answer[] {
      if (open.length > 0) dropOverdue();
      return open.length > 0 ? [...bytes].flatMap(decodeByte) : driver().decode(bytes);
    },
    flush: (): Answer[] => driver().flush().map(claim),
  };
}
