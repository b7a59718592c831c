import { latin1toString } from '@exodus/bytes/single-byte.js';
import { quote } from '../../../../model/commands/parseCommand';
import { messageOf, ok, refuse, type Result } from '../../../../support/result';
import { decodeRawText } from '../../../../support/text';

const SLASH = 0x2f;
const BUNDLE_MARK = '#bundle\0';
const TIME_TAG_BYTES = 8;
const MAX_DEPTH = 8;

export interface OscMessage {
  address: string;
  /** True and an impulse are 1, and false is 0. */
  values: (number | string)[];
}

export function isOsc(bytes: Uint8Array): boolean {
  let sameCount = 0;
  while (bytes[sameCount] === BUNDLE_MARK.charCodeAt(sameCount)) sameCount++;
  return sameCount === BUNDLE_MARK.length || bytes[0] === SLASH;
}

/** The messages of an OSC 1.0 packet, in order. A fault anywhere refuses them all. */
export function readOscPacket(bytes: Uint8Array): Result<OscMessage[]> {
  /** A character for each byte. */
  const raw = latin1toString(bytes);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const messages: OscMessage[] = [];
  let at = 0;

  /** Gives where those bytes start, and moves past them. */
  function take(count: number, end: number): number {
    if ((at += count) > end) throw new Error('it is cut short');
    return at - count;
  }

  /** A string as it is in `raw`. Moves past its padding too. */
  function readRaw(end: number): string {
    const zero = raw.indexOf('\0', at);
    if (zero < 0) throw new Error('it is cut short, or is plain text');
    return raw.slice(take(zero - at + 4 - ((zero - at) % 4), end), zero);
  }

  function readValue(type: string, end: number): number | string {
    switch (type) {
      case 'f':
        return view.getFloat32(take(4, end));
      case 'i':
        return view.getInt32(take(4, end));
      case 'd':
        return view.getFloat64(take(8, end));
      case 'h':
        return view.getInt32(take(4, end)) * 2 ** 32 + view.getUint32(take(4, end));
      case 's':
      case 'S':
        return decodeRawText(readRaw(end));
      case 'T':
      case 'I':
        return 1;
      case 'F':
        return 0;
      default:
        throw new Error(`a value of type ${quote(type)} is neither a number nor a name`);
    }
  }

  function readMessage(end: number): OscMessage {
    const address = decodeRawText(readRaw(end));
    if (at < end && raw[at] !== ',') throw new Error('its types must start with a comma');
    // Old senders leave out an empty list of types.
    const types = at < end ? readRaw(end) : ',';
    const values = new Array<number | string>(types.length - 1);
    for (let index = 0; index < values.length; index++) {
      values[index] = readValue(types[index + 1]!, end);
    }
    if (at < end) throw new Error('it has more bytes than its types need');
    return { address, values };
  }

  function readPacket(end: number, depth: number): void {
    if (raw[at] === '/') return void messages.push(readMessage(end));
    if (!raw.startsWith(BUNDLE_MARK, at)) throw new Error('an address must start with /');
    if (depth === MAX_DEPTH) throw new Error(`its bundles are more than ${MAX_DEPTH} deep`);
    take(BUNDLE_MARK.length + TIME_TAG_BYTES, end);
    while (at < end) {
      const size = view.getUint32(take(4, end));
      if (size > end - at) throw new Error('it is cut short');
      readPacket(at + size, depth + 1);
    }
  }

  try {
    readPacket(bytes.length, 0);
    return ok(messages);
  } catch (error) {
    return refuse(`unreadable OSC: ${messageOf(error)}`);
  }
}
