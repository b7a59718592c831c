import type { Wiring } from '../../model/joints/wiring';
import type { FileSequence } from '../contents';
import { linesFileName, sketchFileName } from './fileNames';
import { writeLines } from './writeLines';
import { writeSketch } from './writeSketch';

interface ExportFormat {
  label: string;
  note: string;
  mimeType: string;
  fileName(sequenceName: string): string;
  write(sequences: readonly FileSequence[], wiring: Wiring, baud: number): Iterable<string>;
}

/** What a sequence can be written as. The screens and `convert --to` offer each. */
export const EXPORT_FORMATS = {
  lines: {
    label: 'Command lines',
    note: 'A text file with one move a line, for scripts and other tools.',
    mimeType: 'text/plain',
    fileName: linesFileName,
    write: writeLines,
  },
  arduino: {
    label: 'Arduino sketch',
    note: 'An Arduino plays the sequence on your board, with no phone.',
    mimeType: 'text/x-arduino',
    fileName: sketchFileName,
    write: writeSketch,
  },
} satisfies Record<string, ExportFormat>;

export type ExportFormatName = keyof typeof EXPORT_FORMATS;
export const EXPORT_FORMAT_NAMES = Object.keys(EXPORT_FORMATS) as ExportFormatName[];
