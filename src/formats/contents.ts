import type { BoardName, BoardProfile } from '../model/boards/board';
import type { Joint } from '../model/joints/joint';
import type { Score } from '../model/timeline/curve';
import type { Stage } from '../model/timeline/lanes';
import type { Range } from '../support/range';
import type { PositionUnit } from './read/positionUnits';
import type { RigFile } from './rigFile';

const MAX_FILE_MB = 50;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1_000_000;
export const TOO_LARGE = `the file is larger than ${MAX_FILE_MB} MB`;

export const FORMAT_LABELS = {
  rig: 'Rig file',
  lines: 'Command lines',
  rtrobot: 'RTrobot XML',
  maestro: 'Maestro settings',
  blender: 'Blender Servo Animation',
  lynxmotion: 'Lynxmotion sequencer CSV',
  lerobot: 'LeRobot calibration',
} as const;

export interface FileSequence extends Score, Pick<Stage, 'mixes'> {
  /** Empty when the file gives none. */
  name: string;
}

/** The part of a channel's set-up that other programs' files know. */
export type FileChannel = Pick<
  Joint,
  'channel' | 'name' | 'minUs' | 'maxUs' | 'homeUs' | 'speedCapUsPerS'
>;

export interface FileContents {
  format: keyof typeof FORMAT_LABELS;
  sequences: FileSequence[];
  channels: FileChannel[];
  /** Whole sentences about whatever was changed or left out. */
  notices: string[];
  /** All that a rig file holds. */
  rig?: RigFile;
  /** The board that its channels' set-up is meant for, where only one fits. */
  board?: BoardName;
  /** What the file leaves open. It has no sequences until each is answered. */
  questions?: Question[];
}

/** A lane for a mix cannot be played without it. */
export const withMixes = ({ sequences, rig }: FileContents): FileSequence[] =>
  sequences.map((sequence) => ({ ...sequence, mixes: rig?.mixes }));

/** What the user tells about a file. */
export interface Answers {
  unit?: PositionUnit | null;
  fps?: number | null;
  /** A second file, with the set-up of the first one's servos. */
  config?: Uint8Array | null;
}

export interface Question {
  key: 'unit' | 'fps';
  title: string;
  text: string;
  options: { value: PositionUnit | number; label: string; note: string }[];
  /** The usual name of a file that answers it better than any option. */
  configName?: string;
}

export interface ReadOptions extends Answers {
  /** The channels that may be named. */
  channels: Range;
  /** What another program calls 0 becomes this board's first channel, and lines are in its unit. */
  board?: BoardProfile;
}

export function asking(format: FileContents['format'], questions: Question[]): FileContents {
  return { format, sequences: [], channels: [], notices: [], questions };
}

export const isAsking = ({ questions, sequences }: FileContents): boolean =>
  questions !== undefined && sequences.length === 0;
