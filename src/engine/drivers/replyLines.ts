import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { MAX_DATAGRAM_BYTES } from '../../ports/udp';
import { decodeRawText } from '../../support/text';
import type { Driver, Reply } from './driver';

const LINE = `[^\\r\\n]{1,${MAX_DATAGRAM_BYTES}}`;

/** A device may print thousands of lines a second, so only one that is forwarded gets an array. */
class ReplyLine implements Reply {
  readonly text: string;

  constructor(private readonly raw: string) {
    this.text = decodeRawText(raw);
  }

  get bytes(): Uint8Array {
    return latin1fromString(this.raw);
  }
}

/**
 * Gathers a board's bytes until a line ending or a full datagram. Blank lines are skipped. A `bare`
 * reply is whole with no line ending, so nobody waits for the silence after it.
 */
export function createReplyLines(
  meaningOf?: (text: string) => Partial<Reply>,
  bare?: RegExp,
): Pick<Driver, 'decode' | 'flush'> {
  const replies = new RegExp(bare ? `${bare.source}|${LINE}` : LINE, 'g');
  let unfinished = '';

  function replyOf(raw: string): Reply {
    const reply = new ReplyLine(raw);
    return Object.assign(reply, meaningOf?.(reply.text));
  }

  function take(more: string): Reply[] {
    const heard = unfinished + more;
    const lines = heard.match(replies) ?? [];
    const last = lines[lines.length - 1] ?? '';
    const isFinished = '\r\n'.includes(heard.slice(-1)) || bare?.exec(last)?.[0] === last;
    unfinished = isFinished ? '' : lines.pop()!;
    return lines.map(replyOf);
  }

  return { decode: (bytes) => take(latin1toString(bytes)), flush: () => take('\n') };
}
