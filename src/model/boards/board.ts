import type { UsbName } from '../../ports/usbIds';
import type { Range } from '../../support/range';
import { CHIP_CHANNELS, MOST_CHIPS } from './pca9685';
import { ANY_CHANNEL, PULSE_RANGE_US, PULSE_SPAN_US, roundUs } from '../poses/pose';

/** What the value in `#1P1500` counts. Its range stands for 500 to 2500 µs. */
export interface Unit {
  symbol: string;
  name: string;
  /** What such a value is called. */
  noun: 'pulse' | 'position';
  range: Range;
  /** How far this board's usual servo turns over that range. */
  spanDegrees: number;
}

/** How a board keeps sequences. */
export interface MemoryTraits {
  leastStepMs: number;
  /** It erases this many numbered poses at a time. Null where it finds a free place itself. */
  posesPerBlock: number | null;
}

/** What a board can do, as plain data. How to tell it is its driver's business. */
interface Traits<Firmware extends string = string> {
  label: string;
  /** A line on wiring and power. */
  advice: string;
  /** What it is usually seen as over USB. */
  usbName: UsbName | null;
  /** Picks the driver, and the virtual board. */
  firmware: Firmware;
  channels: Range;
  /** Those that are shown at first, where that is not all. The others are spare. */
  usualChannels?: Range;
  /** The board pulses it by itself, so no servo is suggested for it. */
  noisyChannel?: number;
  /** The pulses that it can make. */
  reachUs: Range;
  unit: Unit;
  timeRangeMs: Range;
  /** Where a move of the least time is a jump: the least that is sure to be a glide. */
  shortestGlideMs?: number;
  /** A move with no T is refused, since the board would ignore it and keep its targets. */
  requiresTime: boolean;
  /** A `timed` move replaces the last, a `queued` one waits for it, and an `untimed` one jumps. */
  moves: 'timed' | 'queued' | 'untimed';
  /** It can say where its servos are. */
  hasFeedback: boolean;
  canRelax: boolean;
  /** Without, a group is only ever the app's own pose. */
  storesPrograms: boolean;
  /** The numbers of the programs that the board can store. */
  programs: Range;
  /** What they need that the board may lack. */
  programsNote: string | null;
  /** Null where the app cannot store a sequence in it. */
  memory: MemoryTraits | null;
  /** The board itself reads lines such as `#1P1500T500`. */
  takesLines: boolean;
  /** The rate to start with over USB. */
  baud: number;
  /** The rate of its serial pins as it is sold, where that is not the USB rate. */
  pinBaud: number | null;
  /** By chip, where the robot's own setting says how fast the pulse chips really run. */
  chipClocksKHz?: readonly number[];
}

const OWN_SUPPLY = 'USB cannot power servos: give them 5-6 V of their own.';

const STANDARD: Traits<'standard'> = {
  label: 'Standard',
  advice: `The 16-channel board that reads #1P1500T100. ${OWN_SUPPLY}`,
  usbName: 'CH340',
  reachUs: PULSE_RANGE_US,
  firmware: 'standard',
  channels: { min: 1, max: 16 },
  unit: {
    symbol: 'µs',
    name: 'microseconds',
    noun: 'pulse',
    range: PULSE_RANGE_US,
    spanDegrees: 180,
  },
  timeRangeMs: { min: 100, max: 1000 },
  requiresTime: false,
  moves: 'timed',
  hasFeedback: false,
  canRelax: false,
  storesPrograms: true,
  programs: { min: 1, max: 3 },
  programsNote: null,
  memory: null,
  takesLines: true,
  baud: 115200,
  pinBaud: null,
};

const torobot = (channelCount: number): Traits<'torobot'> => ({
  ...STANDARD,
  label: `Torobot USC-${channelCount}`,
  advice: `The servo supply goes to VS and GND. ${OWN_SUPPLY}`,
  firmware: 'torobot',
  channels: { min: 1, max: channelCount },
  timeRangeMs: { min: 100, max: 9999 },
  shortestGlideMs: 120,
  requiresTime: true,
  moves: 'queued',
  programs: { min: 0, max: 255 },
  // Kit firmware makes a step of 100 ms at once, in place of storing it.
  memory: { leastStepMs: 101, posesPerBlock: null },
  pinBaud: 9600,
});

const rtrobot = (channelCount: number): Traits<'rtrobot'> => ({
  ...torobot(channelCount),
  label: `RTrobot ${channelCount}`,
  advice: `The servo supply goes to the screw terminal. ${OWN_SUPPLY}`,
  usbName: null,
  firmware: 'rtrobot',
  shortestGlideMs: 0,
  timeRangeMs: { min: 0, max: 9999 },
  programs: { min: 0, max: 254 },
  memory: null,
});

/** What the boards with a binary protocol start from. */
const BINARY: Traits = {
  ...STANDARD,
  usbName: null,
  timeRangeMs: { min: 0, max: 65535 },
  moves: 'untimed',
  canRelax: true,
  storesPrograms: false,
  takesLines: false,
};

const maestro = (channelCount: 6 | 12 | 18 | 24): Traits<'maestro'> => ({
  ...BINARY,
  label: `Pololu ${channelCount === 6 ? 'Micro' : 'Mini'} Maestro ${channelCount}`,
  advice:
    'In Maestro Control Center, choose the serial mode USB Dual Port, and widen the factory limits ' +
    `of 992-2000 µs if you need more. ${OWN_SUPPLY}`,
  usbName: `Maestro ${channelCount}`,
  firmware: 'maestro',
  channels: { min: 0, max: channelCount - 1 },
});

const busServos = (lastStep: number, spanDegrees: number): Traits => ({
  ...BINARY,
  channels: ANY_CHANNEL,
  usualChannels: { min: 1, max: 6 },
  unit: {
    symbol: 'steps',
    name: 'steps',
    noun: 'position',
    range: { min: 0, max: lastStep },
    spanDegrees,
  },
  hasFeedback: true,
});

const FEETECH = {
  advice:
    "Power the bus adapter at your servos' own voltage: too much destroys them. On Waveshare's " +
    'adapter, put both jumpers on B.',
  usbName: 'CH343',
  baud: 1_000_000,
} as const;

const BOARDS = {
  standard: STANDARD,
  firmata: {
    ...BINARY,
    label: 'Arduino with Firmata',
    advice:
      "Upload the Arduino IDE's StandardFirmata example. A channel is a pin; avoid 13, which blinks " +
      "at start. Give the servos 5-6 V of their own, with its ground joined to the Arduino's.",
    usbName: 'Arduino',
    firmware: 'firmata',
    channels: { min: 2, max: 69 },
    usualChannels: { min: 2, max: 12 },
    noisyChannel: 13,
    // The sketch reads a smaller value as degrees.
    reachUs: { ...PULSE_RANGE_US, min: 544 },
    baud: 57600,
  },
  'firmata-pca9685': {
    ...BINARY,
    label: 'PCA9685 on an Arduino with Firmata',
    advice:
      "Upload the Arduino IDE's StandardFirmata example. Join SDA, SCL, GND and VCC to the Arduino, " +
      'and give V+ 5-6 V of its own.',
    usbName: 'Arduino',
    firmware: 'firmata-pca9685',
    channels: { min: 0, max: MOST_CHIPS * CHIP_CHANNELS - 1 },
    usualChannels: { min: 0, max: CHIP_CHANNELS - 1 },
    chipClocksKHz: [],
    baud: 57600,
  },
  'maestro-6': maestro(6),
  'maestro-12': maestro(12),
  'maestro-18': maestro(18),
  'maestro-24': maestro(24),
  'feetech-sts': {
    ...busServos(4095, 360),
    ...FEETECH,
    label: 'Feetech STS servos (SO-100, SO-101)',
    firmware: 'feetech-sts',
  },
  'feetech-scs': {
    ...busServos(1023, 300),
    ...FEETECH,
    label: 'Feetech SCS servos',
    firmware: 'feetech-scs',
  },
  'lx-16a': {
    ...busServos(1000, 240),
    label: 'Hiwonder LX-16A servos (BusLinker)',
    advice: 'Connect through the BusLinker debug board, and give it 6-8.4 V for LX-16A servos.',
    usbName: 'CH340',
    firmware: 'lx-16a',
    timeRangeMs: { min: 0, max: 30_000 },
    moves: 'timed',
  },
  'hiwonder-lsc': {
    ...BINARY,
    label: 'Hiwonder LSC controller (PWM servos)',
    advice:
      'Serial only: wire a USB serial adapter to its RX, TX and GND pins. USB HID controllers, ' +
      `such as the xArm's and LeArm's USB sockets, are not served. ${OWN_SUPPLY}`,
    firmware: 'hiwonder-lsc',
    channels: { min: 0, max: 31 },
    timeRangeMs: { min: 0, max: 30_000 },
    moves: 'timed',
    baud: 9600,
  },
  zhongling: {
    ...STANDARD,
    label: 'Zhongling controller or bus servos',
    advice:
      'Any board that reads #000P1500T1000!. Give the servos a supply of their own. Only bus servos can relax or say where they are.',
    firmware: 'zhongling',
    channels: ANY_CHANNEL,
    usualChannels: { min: 0, max: 7 },
    timeRangeMs: { min: 0, max: 9999 },
    hasFeedback: true,
    canRelax: true,
    programs: { min: 0, max: 9999 },
    memory: { leastStepMs: 20, posesPerBlock: 16 },
    takesLines: false,
  },
  'torobot-16': torobot(16),
  'torobot-24': torobot(24),
  'torobot-32': torobot(32),
  'rtrobot-16': rtrobot(16),
  'rtrobot-24': rtrobot(24),
  'rtrobot-32': rtrobot(32),
  'ssc-32': {
    ...STANDARD,
    label: 'Lynxmotion SSC-32',
    advice: 'USB powers only its serial chip. Connect 6 V to VS1, and to VS2 for channels 16-31.',
    usbName: 'FTDI',
    canRelax: true,
    firmware: 'ssc-32',
    channels: { min: 0, max: 31 },
    timeRangeMs: { min: 0, max: 65535 },
    programs: { min: 0, max: 127 },
    programsNote: 'An SSC-32 plays stored programs only with its GP firmware.',
    baud: 9600,
  },
} as const satisfies Record<string, Traits>;

export type BoardName = keyof typeof BOARDS;
export type BoardProfile = Traits<(typeof BOARDS)[BoardName]['firmware']> & { name: BoardName };
export const BOARD_NAMES = Object.keys(BOARDS) as BoardName[];
export const BOARD_PROFILES = Object.fromEntries(
  BOARD_NAMES.map((name) => [name, { ...BOARDS[name], name }]),
) as Record<BoardName, BoardProfile>;

export const channelsOf = ({ channels }: BoardProfile): number[] =>
  Array.from({ length: channels.max - channels.min + 1 }, (_, index) => channels.min + index);

/** How long a move keeps the board from starting the next. */
export const boardTimeMs = ({ moves }: BoardProfile, timeMs: number | null): number =>
  moves === 'queued' ? (timeMs ?? 0) : 0;

/** The least time for a move that is not a jump. */
export const leastGlideMs = ({ timeRangeMs, shortestGlideMs = 0 }: BoardProfile): number =>
  Math.max(timeRangeMs.min, shortestGlideMs);

export function toPulseUs(value: number, values: Range): number {
  if (values === PULSE_RANGE_US && value % 1 === 0) return value;
  const { min, max } = values;
  return PULSE_RANGE_US.min + roundUs(((value - min) * PULSE_SPAN_US) / (max - min));
}

/** To the nearest of the board's own steps. */
export function toBoardValue(pulseUs: number, values: Range): number {
  if (values === PULSE_RANGE_US) return Math.round(pulseUs);
  const { min, max } = values;
  return min + Math.round(((pulseUs - PULSE_RANGE_US.min) * (max - min)) / PULSE_SPAN_US);
}

/** Positions that are on the same step are equal after this. */
export const nearestStepUs = (pulseUs: number, values: Range): number =>
  values === PULSE_RANGE_US
    ? Math.round(pulseUs)
    : toPulseUs(toBoardValue(pulseUs, values), values);
