import { quote } from '../../../../model/commands/parseCommand';
import { messageOf, ok, refuse, type Result } from '../../../../support/result';
import { decodeText, encodeText } from '../../../../support/text';

const SLASH = 0x2f;
const COMMA = 0x2c;
const BUNDLE_MARK = encodeText('#bundle\0');
const TIME_TAG_BYTES = 8;
const MAX_DEPTH = 8;

export interface OscMessage {
  address: string;
  /** True and an impulse are 1, and false is 0. */
  values: (number | string)[];
}

const isBundleAt = (bytes: Uint8Array, start: number): boolean =>
  bytes[start + 1] === BUNDLE_MARK[1] &&
  BUNDLE_MARK.every((byte, index) => bytes[start + index] === byte);

export const isOsc = (bytes: Uint8Array): boolean => bytes[0] === SLASH || isBundleAt(bytes, 0);

/** The messages of an OSC 1.0 packet, in order. A fault anywhere refuses them all. */
export function readOscPacket({ buffer, byteOffset, length }: Uint8Array): Result<OscMessage[]> {
  // Not Node's Buffer, whose methods are far slower.
  const bytes = new Uint8Array(buffer, byteOffset, length);
  const view = new DataView(buffer, byteOffset, length);
  const messages: OscMessage[] = [];
  let at = 0;

  /** Gives where those bytes start, and moves past them. */
  function take(count: number, end: number): number {
    if ((at += count) > end) throw new Error('it is cut short');
    return at - count;
  }

  /** Moves past a string and its padding, and gives where its text ends. */
  function skipString(end: number): number {
    const zero = bytes.indexOf(0, at);
    if (zero < 0) throw new Error('it is cut short, or is plain text');
    take(zero - at + 4 - ((zero - at) % 4), end);
    return zero;
  }

  const readString = (end: number): string => decodeText(bytes.subarray(at, skipString(end)));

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
        return readString(end);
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
    if (bytes[at] !== SLASH) throw new Error('an address must start with /');
    const message: OscMessage = { address: readString(end), values: [] };
    // Old senders leave out an empty list of types.
    if (at === end) return message;
    if (bytes[at] !== COMMA) throw new Error('its types must start with a comma');
    for (let tag = at + 1, last = skipString(end); tag < last; tag++) {
      message.values.push(readValue(String.fromCharCode(bytes[tag]!), end));
    }
    if (at < end) throw new Error('it has more bytes than its types need');
    return message;
  }

  function readPacket(end: number, depth: number): void {
    if (!isBundleAt(bytes, at)) return void messages.push(readMessage(end));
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
