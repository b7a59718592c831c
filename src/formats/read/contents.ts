import type { Joint } from '../../model/joint';
import type { Step } from '../../model/sequence';
import type { Range } from '../../support/check';
import type { RigFile } from '../rigFile';
import type { PositionUnit } from './positionUnits';

export const FORMAT_LABELS = {
  rig: 'Rig file',
  lines: 'Command lines',
  rtrobot: 'RTrobot XML',
  maestro: 'Maestro settings',
  blender: 'Blender Servo Animation',
} as const;
export type FileFormat = keyof typeof FORMAT_LABELS;

export interface FileSequence {
  /** Empty when the file gives none. */
  name: string;
  steps: Step[];
}

/** The part of a channel's set-up that other programs' files know. */
export type FileChannel = Pick<
  Joint,
  'channel' | 'name' | 'minUs' | 'maxUs' | 'homeUs' | 'speedCapUsPerS'
>;

interface CommonContents {
  sequences: FileSequence[];
  channels: FileChannel[];
  /** Whole sentences about whatever was changed or left out. */
  notices: string[];
}

export type FileContents =
  | (CommonContents & { format: Exclude<FileFormat, 'rig'> })
  | (CommonContents & { format: 'rig'; rig: RigFile });

/** The file's positions mean nothing until the user names their unit. */
export interface UnitQuestion {
  format: 'needs-unit';
  positions: Range;
}

export interface ReadOptions {
  channels: Range;
  unit?: PositionUnit;
}
