import type { BoardProfile } from '../../../model/boards/board';
import {
  addressOfChip,
  CHIP_CHANNELS,
  chipOf,
  USUAL_CLOCK_KHZ,
} from '../../../model/boards/pca9685';
import type { Target } from '../../../model/poses/pose';
import { framesOf, runsOf, sevenBitPair } from '../bytes';
import type { Driver, Frames } from '../driver';
import { createFirmataLink, END_SYSEX, sysex } from './link';

const TEXT = 0x71;
const I2C_REQUEST = 0x76;
const I2C_REPLY = 0x77;
const ENABLE_I2C = sysex(0x78, 0, 0);
const ACCESS = { write: 0x00, readOnce: 0x08 };
const REGISTER = { mode: 0x00, firstChannel: 0x06, prescale: 0xfe };
/** Both step to the next register after each byte. */
const MODE = { asleep: 0x31, awake: 0x21 };
const TICKS_PER_PERIOD = 4096;
const PERIOD_MS = 20;
const FULL_OFF = 0x1000;
/** An eighth overflows the sketch's buffers, and arrives corrupt with no error. */
const CHANNELS_PER_MESSAGE = 7;

const write = (chip: number, register: number, ...data: number[]): number[] =>
  sysex(
    I2C_REQUEST,
    addressOfChip(chip),
    ACCESS.write,
    ...[register, ...data].flatMap(sevenBitPair),
  );

/** Every pulse starts at tick 0. */
const setEnds = (ticks: [channel: number, endTick: number][]): number[] =>
  [...new Set(ticks.map(([channel]) => chipOf(channel)))].flatMap((chip) => {
    const own = ticks.filter(([channel]) => chipOf(channel) === chip);
    return runsOf(own, CHANNELS_PER_MESSAGE).flatMap(({ first, values }) =>
      write(
        chip,
        REGISTER.firstChannel + 4 * (first % CHIP_CHANNELS),
        ...values.flatMap((end) => [0, 0, end & 0xff, end >> 8]),
      ),
    );
  });

/** A chip keeps pulsing through a reset of the Arduino, which switches I2C off. */
const withI2c = (bytes: number[]): Frames =>
  framesOf(bytes.length > 0 ? [...ENABLE_I2C, ...bytes] : []);

/** PCA9685 chips on the I2C pins of an Arduino that runs StandardFirmata. */
export function pca9685Driver({ chipClocksKHz }: BoardProfile): Driver {
  const running = new Set<number>();
  const missing = new Set<number>();
  let lastCommand = 0;
  const describeMissing = (chip: number): string =>
    `no PCA9685 answers at address 0x${addressOfChip(chip).toString(16)}. ` +
    'Check its wires and jumpers, then connect again';

  const link = createFirmataLink({
    onRestart: () => running.clear(),
    onSysex(command, [address = 0]) {
      // With no chip there, the sketch complains in words, and then answers all the same.
      const hasFailed = command === I2C_REPLY && lastCommand === TEXT;
      lastCommand = command;
      const chip = address - addressOfChip(0);
      if (!hasFailed || !running.has(chip)) return undefined;
      missing.add(chip);
      return { fault: describeMissing(chip) };
    },
  });
  link.askFirst(ENABLE_I2C);

  const clockKHz = (chip: number): number => chipClocksKHz?.[chip] ?? USUAL_CLOCK_KHZ;
  const cyclesPerTick = (chip: number): number =>
    Math.round((clockKHz(chip) * PERIOD_MS) / TICKS_PER_PERIOD);
  const tickUs = (chip: number): number => (1000 * cyclesPerTick(chip)) / clockKHz(chip);

  const setPulses = (targets: readonly Target[]): number[] =>
    setEnds(
      targets.map(({ channel, pulseUs }) => [
        channel,
        Math.round(pulseUs / tickUs(chipOf(channel))),
      ]),
    );

  function startOnce(chip: number): number[] {
    if (running.has(chip)) return [];
    running.add(chip);
    const prescale = [REGISTER.prescale, 1].flatMap(sevenBitPair);
    return [
      ...ENABLE_I2C,
      // The prescale can be written only during sleep.
      ...write(chip, REGISTER.mode, MODE.asleep),
      ...write(chip, REGISTER.prescale, cyclesPerTick(chip) - 1),
      ...write(chip, REGISTER.mode, MODE.awake),
      // Writes are never answered, so only a read shows whether the chip is there.
      ...sysex(I2C_REQUEST, addressOfChip(chip), ACCESS.readOnce, ...prescale),
    ];
  }

  // The sketch hangs on a sysex message with nothing in it.
  const recovery = Uint8Array.of(0, END_SYSEX);

  return {
    ...link.driver,
    move: ({ targets }) => framesOf(setPulses(targets)),
    relax: (channels) => withI2c(setEnds(channels.map((channel) => [channel, FULL_OFF]))),
    stop: ({ neutrals }) => withI2c(setPulses(neutrals)),
    noteUnknown: () => running.clear(),
    recovery,
    // The sketch passes on what it has of a cut message, which only the whole one puts right.
    recoveryAfter: (cut) => Uint8Array.of(...recovery, ...cut),

    findFault(targets) {
      const stray = missing.size > 0 && targets.find(({ channel }) => missing.has(chipOf(channel)));
      return stray ? describeMissing(chipOf(stray.channel)) : null;
    },

    prepare({ targets }, frames) {
      const start = targets.flatMap(({ channel }) => startOnce(chipOf(channel)));
      return start.length > 0 ? framesOf([...start, ...setPulses(targets)]) : frames;
    },
  };
}
