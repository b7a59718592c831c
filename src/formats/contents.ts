import type { Joint } from '../model/joint';
import type { PositionUnit } from '../model/positionUnits';
import type { StepList } from '../model/stepList';
import type { Range } from '../support/check';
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
} as const;

export interface FileSequence {
  /** Empty when the file gives none. */
  name: string;
  steps: StepList;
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
  /** The range of positions that have no unit. There are no sequences until the user names one. */
  positions?: Range;
}

export interface ReadOptions {
  channels: Range;
  unit?: PositionUnit | null;
}
