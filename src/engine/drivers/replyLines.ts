import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { MAX_DATAGRAM_BYTES } from '../../ports/udp';
import { decodeText } from '../../support/text';
import type { Driver, Reply } from './driver';

const LINES = new RegExp(`[^\\r\\n]{1,${MAX_DATAGRAM_BYTES}}`, 'g');
const NOT_ASCII = /[\x80-\xff]/;

/** A device may print thousands of lines a second, so only one that is forwarded gets an array. */
class ReplyLine implements Reply {
  readonly text: string;

  constructor(private readonly raw: string) {
    this.text = NOT_ASCII.test(raw) ? decodeText(this.bytes) : raw;
  }

  get bytes(): Uint8Array {
    return latin1fromString(this.raw);
  }
}

/** Gathers a board's bytes until a line ending or a full datagram. Blank lines are skipped. */
export function createReplyLines(
  meaningOf?: (text: string) => Partial<Reply>,
): Pick<Driver, 'decode' | 'flush'> {
  let unfinished = '';

  function replyOf(raw: string): Reply {
    const reply = new ReplyLine(raw);
    return Object.assign(reply, meaningOf?.(reply.text));
  }

  function take(more: string): Reply[] {
    const heard = unfinished + more;
    const lines = heard.match(LINES) ?? [];
    unfinished = '\r\n'.includes(heard.slice(-1)) ? '' : lines.pop()!;
    return lines.map(replyOf);
  }

  return { decode: (bytes) => take(latin1toString(bytes)), flush: () => take('\n') };
}
