import type { VirtualFirmware } from '../ports/virtualBoard';
import type { Range } from '../support/check';
import { PULSE_RANGE_US } from './pose';

/** What the value in `#1P1500` counts. Its range stands for 500 to 2500 µs. */
export interface Unit {
  symbol: string;
  name: string;
  /** What such a value is called. */
  noun: 'pulse' | 'position';
  range: Range;
}

/** What a board can do, as plain data. How to tell it is its driver's business. */
interface Traits {
  label: string;
  /** Picks the driver, and the virtual board. */
  firmware: VirtualFirmware;
  channels: Range;
  unit: Unit;
  timeRangeMs: Range;
  /** A move with no T is refused, since the board would ignore it and keep its targets. */
  requiresTime: boolean;
  /** A `timed` move replaces the last, a `queued` one waits for it, and an `untimed` one jumps. */
  moves: 'timed' | 'queued' | 'untimed';
  /** It can say where its servos are. */
  hasFeedback: boolean;
  /** The numbers of the programs that the board can store. */
  programs: Range;
  /** What they need that the board may lack. */
  programsNote: string | null;
  /** The board itself reads lines such as `#1P1500T500`. */
  takesLines: boolean;
  /** The rate to start with over USB. */
  baud: number;
  /** The rate of its serial pins as it is sold, where that is not the USB rate. */
  pinBaud: number | null;
}

const STANDARD: Traits = {
  label: 'Standard',
  firmware: 'standard',
  channels: { min: 1, max: 16 },
  unit: { symbol: 'µs', name: 'microseconds', noun: 'pulse', range: PULSE_RANGE_US },
  timeRangeMs: { min: 100, max: 1000 },
  requiresTime: false,
  moves: 'timed',
  hasFeedback: false,
  programs: { min: 1, max: 3 },
  programsNote: null,
  takesLines: true,
  baud: 115200,
  pinBaud: null,
};

const torobot = (channelCount: number): Traits => ({
  ...STANDARD,
  label: `Torobot USC-${channelCount}`,
  firmware: 'torobot',
  channels: { min: 1, max: channelCount },
  timeRangeMs: { min: 100, max: 9999 },
  requiresTime: true,
  moves: 'queued',
  programs: { min: 1, max: 255 },
  pinBaud: 9600,
});

const rtrobot = (channelCount: number): Traits => ({
  ...torobot(channelCount),
  label: `RTrobot ${channelCount}`,
  firmware: 'rtrobot',
  timeRangeMs: { min: 0, max: 9999 },
  programs: { min: 0, max: 254 },
});

const BOARDS = {
  standard: STANDARD,
  'torobot-16': torobot(16),
  'torobot-24': torobot(24),
  'torobot-32': torobot(32),
  'rtrobot-16': rtrobot(16),
  'rtrobot-24': rtrobot(24),
  'rtrobot-32': rtrobot(32),
  'ssc-32': {
    ...STANDARD,
    label: 'Lynxmotion SSC-32',
    firmware: 'ssc-32',
    channels: { min: 0, max: 31 },
    timeRangeMs: { min: 0, max: 65535 },
    programs: { min: 0, max: 127 },
    programsNote: 'An SSC-32 plays stored programs only with its GP firmware.',
    baud: 9600,
  },
} satisfies Record<string, Traits>;

export type BoardName = keyof typeof BOARDS;
export type BoardProfile = Traits & { name: BoardName };
export const BOARD_NAMES = Object.keys(BOARDS) as BoardName[];
export const BOARD_PROFILES = Object.fromEntries(
  BOARD_NAMES.map((name) => [name, { ...BOARDS[name], name }]),
) as Record<BoardName, BoardProfile>;

export const channelsOf = ({ channels }: BoardProfile): number[] =>
  Array.from({ length: channels.max - channels.min + 1 }, (_, index) => channels.min + index);

/** How long a move keeps the board from starting the next. */
export const boardTimeMs = ({ moves }: BoardProfile, timeMs: number | null): number =>
  moves === 'queued' ? (timeMs ?? 0) : 0;

const SPAN_US = PULSE_RANGE_US.max - PULSE_RANGE_US.min;

/** In sixteenths, which are far finer than any board's step, and stay short when they are stored. */
export const toPulseUs = (value: number, { min, max }: Range): number =>
  PULSE_RANGE_US.min + Math.round((16 * (value - min) * SPAN_US) / (max - min)) / 16;

/** To the nearest of the board's own steps. */
export const toBoardValue = (pulseUs: number, { min, max }: Range): number =>
  min + Math.round(((pulseUs - PULSE_RANGE_US.min) * (max - min)) / SPAN_US);

/** Positions that are on the same step are equal after this. */
export const nearestStepUs = (pulseUs: number, values: Range): number =>
  values === PULSE_RANGE_US
    ? Math.round(pulseUs)
    : toPulseUs(toBoardValue(pulseUs, values), values);
