import type { VirtualFirmware } from '../ports/virtualBoard';
import type { Range } from '../support/check';

export const BOARD_NAMES = [
  'standard',
  'torobot-16',
  'torobot-24',
  'torobot-32',
  'rtrobot-16',
  'rtrobot-24',
  'rtrobot-32',
  'ssc-32',
] as const;
export type BoardName = (typeof BOARD_NAMES)[number];

export interface BoardProfile {
  name: BoardName;
  label: string;
  firmware: VirtualFirmware;
  channels: Range;
  timeRangeMs: Range;
  /** A move with no T is refused, since the board would ignore it and keep its targets. */
  requiresTime: boolean;
  /** A new move waits for the last one to end, where other boards replace it. */
  queuesMoves: boolean;
  /** The numbers of the programs that the board can store. */
  programs: Range;
  programCommand: {
    /** `{group}` stands for the number. */
    each: string;
    /** `{count}` stands for the repeat count. Null where the board cannot count. */
    count: string | null;
    /** The board ignores the command without a count. */
    requiresCount: boolean;
    /** Several programs can be named in one line. */
    chains: boolean;
    /** Ends a running program, where the stop command does not. */
    stop?: string;
  };
  /** A `{channel}` makes it one line for each channel in use. */
  stopCommand: string;
  replies: { moveDone: string | null; programDone: string | null };
}

const STANDARD: BoardProfile = {
  name: 'standard',
  label: 'Standard',
  firmware: 'standard',
  channels: { min: 1, max: 16 },
  timeRangeMs: { min: 100, max: 1000 },
  requiresTime: false,
  queuesMoves: false,
  programs: { min: 1, max: 3 },
  programCommand: { each: '#{group}G', count: 'C{count}', requiresCount: false, chains: true },
  stopCommand: '#STOP',
  replies: { moveDone: null, programDone: '#AGF' },
};

type ChannelCount = 16 | 24 | 32;

const torobot = (channelCount: ChannelCount): BoardProfile => ({
  name: `torobot-${channelCount}`,
  label: `Torobot USC-${channelCount}`,
  firmware: 'torobot',
  channels: { min: 1, max: channelCount },
  timeRangeMs: { min: 100, max: 9999 },
  requiresTime: true,
  queuesMoves: true,
  programs: { min: 1, max: 255 },
  programCommand: { ...STANDARD.programCommand, requiresCount: true },
  stopCommand: '#STOP',
  replies: { moveDone: '#CC', programDone: '#AGF' },
});

const rtrobot = (channelCount: ChannelCount): BoardProfile => ({
  name: `rtrobot-${channelCount}`,
  label: `RTrobot ${channelCount}`,
  firmware: 'rtrobot',
  channels: { min: 1, max: channelCount },
  timeRangeMs: { min: 0, max: 9999 },
  requiresTime: true,
  queuesMoves: true,
  programs: { min: 0, max: 254 },
  programCommand: { each: 'G{group}', count: 'F{count}', requiresCount: true, chains: false },
  stopCommand: '~ST',
  replies: { moveDone: 'OK', programDone: null },
});

export const BOARD_PROFILES: Record<BoardName, BoardProfile> = {
  standard: STANDARD,
  'torobot-16': torobot(16),
  'torobot-24': torobot(24),
  'torobot-32': torobot(32),
  'rtrobot-16': rtrobot(16),
  'rtrobot-24': rtrobot(24),
  'rtrobot-32': rtrobot(32),
  'ssc-32': {
    name: 'ssc-32',
    label: 'Lynxmotion SSC-32',
    firmware: 'ssc-32',
    channels: { min: 0, max: 31 },
    timeRangeMs: { min: 0, max: 65535 },
    requiresTime: false,
    queuesMoves: false,
    programs: { min: 0, max: 127 },
    programCommand: {
      each: 'PL0SQ{group}ONCE',
      count: null,
      requiresCount: false,
      chains: false,
      stop: 'PL0',
    },
    stopCommand: 'STOP{channel}',
    replies: { moveDone: null, programDone: null },
  },
};

export const channelsOf = ({ channels }: BoardProfile): number[] =>
  Array.from({ length: channels.max - channels.min + 1 }, (_, index) => channels.min + index);

/** How long a move keeps the board from starting the next. */
export const boardTimeMs = ({ queuesMoves }: BoardProfile, timeMs: number | null): number =>
  queuesMoves ? (timeMs ?? 0) : 0;
