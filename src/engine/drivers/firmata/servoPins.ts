import type { BoardProfile } from '../../../model/boards/board';
import { PULSE_RANGE_US, type Target } from '../../../model/poses/pose';
import { clamp, isWithin } from '../../../support/range';
import { framesOf, inBatches, sevenBitPair } from '../bytes';
import type { Driver, Reply } from '../driver';
import { createFirmataLink, END_SYSEX, START_SYSEX, sysex } from './link';

const ANALOG = 0xe0;
const SET_PIN_MODE = 0xf4;
const SET_PIN_LEVEL = 0xf5;
const RESET = 0xff;
const ASK_CAPABILITIES = 0x6b;
const CAPABILITIES = 0x6c;
const ASK_PIN_STATE = 0x6d;
const PIN_STATE = 0x6e;
const EXTENDED_ANALOG = 0x6f;
const SERVO_CONFIG = 0x70;
const END_OF_PIN = 0x7f;
const MODE = { output: 1, servo: 4 };
const SERVO_SLOTS = { uno: 12, mega: 48 };

const attach = (pin: number): number[] =>
  sysex(SERVO_CONFIG, pin, ...[PULSE_RANGE_US.min, PULSE_RANGE_US.max].flatMap(sevenBitPair));

/** A pin that is detached during a pulse would stay high. */
const detach = (pin: number): number[] => [SET_PIN_MODE, pin, MODE.output, SET_PIN_LEVEL, pin, 0];

function servoPinsIn(capabilities: number[]): number[] {
  const pins: number[] = [];
  for (let index = 0, pin = 0; index < capabilities.length; index++) {
    if (capabilities[index] === END_OF_PIN) pin++;
    // Each mode is followed by its resolution.
    else if (capabilities[index++] === MODE.servo) pins.push(pin);
  }
  return pins;
}

/** Servos on the pins of an Arduino that runs StandardFirmata. */
export function firmataDriver({ reachUs }: BoardProfile): Driver {
  const pulsing = new Map<number, Target>();
  let servoPins: number[] | null = null;
  /** Once all its slots have been in use, the sketch attaches no more servos until it is reset. */
  let mayLackSlots = true;
  let isInDoubt = false;

  const link = createFirmataLink({ onSysex, onRestart: () => pulsing.clear() });
  link.askFirst(sysex(ASK_CAPABILITIES));

  const slotCount = (): number =>
    servoPins && servoPins.length > SERVO_SLOTS.mega ? SERVO_SLOTS.mega : SERVO_SLOTS.uno;
  const isNew = ({ channel }: Target): boolean => !pulsing.has(channel);

  function onSysex(command: number, data: number[]): Partial<Reply> | undefined {
    if (command === CAPABILITIES && !servoPins) {
      servoPins = servoPinsIn(data);
      // It may still be holding servos. Asked all at once, it would overrun its receive buffer.
      for (const pins of link.isReady() ? [] : inBatches(servoPins, 12)) {
        link.askFirst(pins.flatMap((pin) => sysex(ASK_PIN_STATE, pin)));
      }
    }
    if (command !== PIN_STATE || link.isReady()) return undefined;
    const [channel = 0, mode, low = 0, high = 0] = data;
    const held = { channel, pulseUs: low + (high << 7) };
    if (mode !== MODE.servo || !isWithin(held.pulseUs, reachUs)) return undefined;
    pulsing.set(channel, held);
    return { reading: held };
  }

  function position({ channel, pulseUs }: Target): number[] {
    // The sketch reads a value under 544 as degrees, and 500 would give the longest pulse of all.
    const value = sevenBitPair(clamp(pulseUs, reachUs));
    return channel < 16 ? [ANALOG + channel, ...value] : sysex(EXTENDED_ANALOG, channel, ...value);
  }

  // The data byte is wrapped, or it would complete a cut position as a number of degrees.
  const recovery = Uint8Array.of(START_SYSEX, 0, END_SYSEX);

  return {
    ...link.driver,
    noteUnknown: () => void (isInDoubt = true),
    move: ({ targets }) => framesOf(targets.flatMap(position)),
    recovery,
    // The sketch obeys what it has of a cut sysex message, which only the whole one puts right.
    recoveryAfter(cut) {
      const positions = [...cut].flatMap((byte, at) =>
        byte === START_SYSEX && cut[at + 1] === EXTENDED_ANALOG
          ? [...cut.subarray(at, at + 6)]
          : [],
      );
      return Uint8Array.of(...recovery, ...positions);
    },

    findFault(targets) {
      const stray = targets.find(({ channel }) => servoPins?.includes(channel) === false);
      if (stray) return `this Arduino has no servo pin ${stray.channel}`;
      const isFull = link.isReady() && pulsing.size + targets.filter(isNew).length > slotCount();
      return isFull ? `this Arduino drives only ${slotCount()} servos at once` : null;
    },

    prepare({ targets }, frames) {
      const fresh = targets.filter(isNew);
      const resets = isInDoubt || (mayLackSlots && fresh.length > 0);
      const reset = resets ? [...[...pulsing.keys()].flatMap(detach), RESET] : [];
      for (const target of targets) pulsing.set(target.channel, target);
      if (!resets && fresh.length === 0) return frames;
      isInDoubt = false;
      mayLackSlots = pulsing.size >= slotCount();
      // Attaching starts the pulses at whatever width the slot last had, so the position follows it.
      const start = (target: Target): number[] => [
        ...(resets || fresh.includes(target) ? attach(target.channel) : []),
        ...position(target),
      ];
      return framesOf([...reset, ...(resets ? [...pulsing.values()] : targets).flatMap(start)]);
    },

    // A pin that is not attached ignores its position, and so stays still.
    stop({ neutrals: targets }) {
      for (const target of targets) if (!isNew(target)) pulsing.set(target.channel, target);
      return framesOf(targets.flatMap(position));
    },

    relax(pins) {
      return framesOf(pins.filter((pin) => pulsing.delete(pin)).flatMap(detach));
    },
  };
}
