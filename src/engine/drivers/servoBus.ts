import type { Target } from '../../model/poses/pose';
import { routineReply } from './bytes';
import type { Driver, Reading, Reply } from './driver';

export const BROADCAST = 0xfe;
/** Two header bytes, the ID, the length, the instruction or status, and the checksum. */
export const BARE_PACKET_LENGTH = 6;
const LENGTH_AT = 3;

interface Protocol {
  header: number;
  /** The length field of a packet with no parameters. */
  bareLength: number;
  /** How many more bytes a servo may be waiting for, after a cut. */
  longestRest: number;
  /** How many parameters the answers that the driver asks for have. */
  answerSizes: number[];
  /** Null for what tells nothing, such as an adapter's echo of the question. */
  read(id: number, code: number, parameters: number[]): Reading | null;
}

function checksumOf(packet: readonly number[], length = packet.length): number {
  let sum = 0;
  for (let index = 2; index < length - 1; index++) sum += packet[index] as number;
  return ~sum & 0xff;
}

/** The packets that Feetech's and Hiwonder's bus servos have in common. */
export function createServoBus({ header, bareLength, longestRest, answerSizes, read }: Protocol) {
  let heard: number[] = [];
  /** The servos whose torque is known to be on. */
  const powered = new Set<number>();

  const parameterCountIn = (bytes: readonly number[]): number =>
    (bytes[LENGTH_AT] as number) - bareLength;

  function packet(id: number, instruction: number, parameters: number[] = []): number[] {
    const bytes = [
      header,
      header,
      id,
      bareLength + parameters.length,
      instruction,
      ...parameters,
      0,
    ];
    bytes[bytes.length - 1] = checksumOf(bytes);
    return bytes;
  }

  /** A false start gives up only its first byte, since a true packet may begin inside it. */
  function takePackets(replies: Reply[], isFinal: boolean): void {
    while (heard.length >= BARE_PACKET_LENGTH) {
      const count = parameterCountIn(heard);
      const length = BARE_PACKET_LENGTH + count;
      const mayStart = heard[0] === header && heard[1] === header && answerSizes.includes(count);
      if (mayStart && heard.length < length && !isFinal) return;
      if (mayStart && heard[length - 1] === checksumOf(heard, length)) {
        const bytes = heard.splice(0, length);
        const reading = read(bytes[2] as number, bytes[4] as number, bytes.slice(5, -1));
        if (reading) replies.push(routineReply(bytes, { reading }));
      } else heard.shift();
    }
  }

  /** Padding that fails the checksum wherever the packets were cut, so that none is obeyed. */
  function spoilerOf(frame: Uint8Array): number {
    const packets: number[][] = [];
    for (const rest = [...frame]; rest[0] === header;) {
      packets.push(rest.splice(0, BARE_PACKET_LENGTH + parameterCountIn(rest)));
    }
    const completes = (filler: number): boolean =>
      packets.some((one) =>
        one.some((_, cut) => cut > LENGTH_AT && checksumOf([...one].fill(filler, cut)) === filler),
      );
    let filler = 0;
    while (filler < header - 1 && completes(filler)) filler++;
    return filler;
  }

  const driver = {
    isBinary: true,
    frameGapMs: 0,
    noteUnknown: () => powered.clear(),
    recovery: new Uint8Array(longestRest),
    recoveryAfter: (cut) => new Uint8Array(longestRest).fill(spoilerOf(cut)),
    decode(bytes) {
      const replies: Reply[] = [];
      for (let index = 0; index < bytes.length; index++) {
        heard.push(bytes[index] as number);
        takePackets(replies, false);
      }
      return replies;
    },
    flush() {
      const replies: Reply[] = [];
      takePackets(replies, true);
      heard = [];
      return replies;
    },
  } satisfies Partial<Driver>;

  /** Gives those whose torque must be switched on, and counts it as on from now. */
  function powerUp(targets: readonly Target[]): number[] {
    const ids = targets.map(({ channel }) => channel).filter((id) => !powered.has(id));
    for (const id of ids) powered.add(id);
    return ids;
  }

  return { driver, packet, powerUp, noteRelaxed: (id: number): void => void powered.delete(id) };
}
