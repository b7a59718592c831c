import { routineReply } from '../bytes';
import type { Driver, Frames, Reply } from '../driver';

export const START_SYSEX = 0xf0;
export const END_SYSEX = 0xf7;
const VERSION = 0xf9;
const MAJOR_VERSION = 2;
/** The sketch sends this as it starts. The app never asks for it. */
const FIRMWARE_NAME = 0x79;
/** A Mega's list of capabilities fits. */
const LONGEST_MESSAGE = 1024;

const SILENCE = {
  // Opening the port may reset the board, which then takes over two seconds to start.
  afterMs: 6000,
  advice:
    'the Arduino does not answer. Upload File > Examples > Firmata > StandardFirmata from the ' +
    'Arduino IDE, and use 57600 baud',
};
const RESTARTED =
  'the Arduino has restarted. If the servos draw their power from it, give them a supply of their own';

export const sysex = (...body: number[]): number[] => [START_SYSEX, ...body, END_SYSEX];

interface Listener {
  onSysex(command: number, data: number[]): Partial<Reply> | undefined;
  onRestart(): void;
}

/** What both uses of StandardFirmata share: finding it, and reading its messages. */
export function createFirmataLink({ onSysex, onRestart }: Listener) {
  const greetings: Frames[] = [];
  let hasGreeted = false;
  let wasVersionUnasked = false;
  let message: number[] = [];

  function meaningOf([start, command = 0, ...data]: number[]): Partial<Reply> | undefined {
    if (start === VERSION) {
      wasVersionUnasked = hasGreeted && greetings.shift() === undefined;
      return undefined;
    }
    if (command !== FIRMWARE_NAME || !wasVersionUnasked) return onSysex(command, data);
    onRestart();
    return { fault: RESTARTED };
  }

  /** Whether the byte completes a message. */
  function add(byte: number): boolean {
    if (byte === END_SYSEX && message[0] === START_SYSEX) return true;
    if (byte === START_SYSEX || byte === VERSION) message = [byte];
    else if (byte > 0x7f || message.length === LONGEST_MESSAGE) message = [];
    else if (message.length > 0) message.push(byte);
    return message.length === 3 && message[0] === VERSION && message[1] === MAJOR_VERSION;
  }

  const driver = {
    isBinary: true,
    frameGapMs: 0,
    silence: SILENCE,
    startUp() {
      hasGreeted = true;
      return greetings[0] ?? null;
    },
    decode(bytes) {
      const replies: Reply[] = [];
      for (const byte of bytes) {
        if (!add(byte)) continue;
        replies.push(routineReply(message, meaningOf(message)));
        message = [];
      }
      return replies;
    },
    flush() {
      message = [];
      return [];
    },
  } satisfies Partial<Driver>;

  return {
    driver,
    isReady: (): boolean => greetings.length === 0,
    /** Commands wait for this. The board answers in order, so its version marks the end. */
    askFirst(questions: number[]): void {
      greetings.push([Uint8Array.of(...questions, VERSION)]);
    },
  };
}
