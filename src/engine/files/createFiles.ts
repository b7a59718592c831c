import * as v from 'valibot';
import type { Files, PickedFile } from '../../ports/files';
import { BOARD_PROFILES } from '../../model/board';
import { buildWiring } from '../../model/wiring';
import { isAnythingMoving, type Context } from '../context';
import type { Control } from '../inputs/control/createControl';
import { ANY_CHANNEL } from '../../model/pose';
import { StepList } from '../../model/stepList';
import { findStepFaults } from '../library/sequences/faults';
import { attempt, ok, refuse, type Refusal, type Result } from '../../support/result';
import { encodeText } from '../../support/text';
import { linesFileName, RIG_FILE_NAME, sketchFileName } from '../../formats/fileNames';
import { planImport, type ImportPlan } from './import/planImport';
import { storeImport } from './import/storeImport';
import { findSizeFault, MAX_FILE_BYTES } from '../../formats/limits';
import type { FileContents, UnitQuestion } from '../../formats/read/contents';
import type { PositionUnit } from '../../formats/read/positionUnits';
import { readFile } from '../../formats/read/readFile';
import { RigFileSchema, type RigFile } from '../../formats/rigFile';
import { writeLines } from './write/writeLines';
import { writeRig } from '../../formats/write/writeRig';
import { pinBaudOf, writeSketch } from './write/writeSketch';

/** Past these sizes, the work would hold up the next line, or Stop, for long enough to feel. */
const QUICK_BYTES = 50_000;
const QUICK_STEPS = 300;

export type ExportFormat = 'lines' | 'arduino';

export interface ImportChoice {
  fileName: string;
  contents: FileContents;
  /** False takes the sequences and saved commands alone. */
  withSetup: boolean;
}

export interface SequencePreview {
  name: string;
  stepCount: number;
  durationMs: number;
  channels: number[];
  /** Why it will not play on the rig as the import leaves it. */
  fault: string | null;
}

export interface ImportPreview extends Pick<ImportPlan, 'setupChanges' | 'notices'> {
  sequences: SequencePreview[];
  savedCommandCount: number;
  changesAnything: boolean;
}

/** Import and export. None of it moves a servo. */
export interface FileService {
  /** Null when the picker is dismissed. */
  pick(): Promise<Result<PickedFile | null>>;
  read(file: PickedFile, unit?: PositionUnit): Result<FileContents | UnitQuestion>;
  preview(choice: ImportChoice): ImportPreview;
  /** All or nothing. */
  import(choice: ImportChoice): Promise<Result>;
  exportSequence(id: string, format: ExportFormat): Promise<Result>;
  exportRig(): Promise<Result>;
}

export function createFiles(context: Context, files: Files, control: Control): FileService {
  const { clock, library, joints } = context;
  let importing = false;

  function findMotionFault(isRisky: boolean, task: string): Refusal | null {
    return isRisky && isAnythingMoving(context)
      ? refuse(`Servos are moving. Stop them before you ${task}`)
      : null;
  }

  function presentRig(): RigFile {
    control.saveNow();
    return {
      settings: library.settings.getStored(),
      remote: v.parse(RigFileSchema.entries.remote, library.remote.getStored()),
      control: library.control.getStored(),
      channels: [...library.channels.all()],
      groups: [...library.groups.all()],
      savedCommands: [...library.savedCommands.all()],
      sequences: library.sequences.all().map((one) => ({ ...one, steps: [...one.steps] })),
    };
  }

  const planOf = ({ contents, fileName }: ImportChoice): ImportPlan =>
    planImport(presentRig(), contents, { fileName, nowMs: clock.wallMs() });

  const isLarge = (sequences: readonly { steps: { length: number } }[]): boolean =>
    sequences.reduce((sum, { steps }) => sum + steps.length, 0) > QUICK_STEPS;

  const share = (
    name: string,
    mimeType: string,
    text: Result<string>,
  ): Promise<Result> | Refusal =>
    text.ok ? attempt(files.share(name, mimeType, text.value)) : text;

  return {
    pick: () => attempt(files.pick(MAX_FILE_BYTES)),

    read: ({ bytes }, unit) =>
      findMotionFault(bytes.length > QUICK_BYTES, 'open a large file') ??
      readFile(bytes, { channels: ANY_CHANNEL, unit }),

    preview(choice) {
      const { sequences, savedCommands, setup, setupChanges, notices } = planOf(choice);
      const changesSetup = choice.withSetup && setupChanges.length > 0;
      const wiring = changesSetup
        ? buildWiring(BOARD_PROFILES[setup.settings.board], setup.channels)
        : joints.wiring();
      return {
        sequences: sequences.map(({ name, steps: plain }) => {
          const steps = StepList.of(plain);
          const { durationMs, channels: used } = steps;
          const [first] = findStepFaults(steps, wiring);
          const fault = first ? `step ${first[0] + 1}: ${first[1]}` : null;
          return { name, stepCount: steps.length, durationMs, channels: used, fault };
        }),
        savedCommandCount: savedCommands.length,
        setupChanges,
        notices,
        changesAnything: changesSetup || sequences.length + savedCommands.length > 0,
      };
    },

    async import(choice) {
      if (importing) return refuse('another import is under way');
      const largeFault = findMotionFault(isLarge(choice.contents.sequences), 'import a large file');
      if (largeFault) return largeFault;
      const plan = planOf(choice);
      const changesSetup = choice.withSetup && plan.setupChanges.length > 0;
      const setupFault = findMotionFault(changesSetup, 'change their set-up');
      if (setupFault) return setupFault;
      importing = true;
      const saved = await storeImport(library, plan, changesSetup);
      importing = false;
      return saved;
    },

    async exportSequence(id, format) {
      const sequence = presentRig().sequences.find((one) => one.id === id);
      if (!sequence) return refuse('that sequence no longer exists');
      const fault = findMotionFault(isLarge([sequence]), 'export a long sequence');
      if (fault) return fault;
      const wiring = joints.wiring();
      if (format === 'lines') {
        return share(linesFileName(sequence.name), 'text/plain', writeLines([sequence], wiring));
      }
      const sketch = writeSketch(
        [sequence],
        wiring,
        pinBaudOf(wiring.profile, library.settings.get().baud),
      );
      return share(sketchFileName(sequence.name), 'text/x-arduino', sketch);
    },

    async exportRig() {
      const fault = findMotionFault(isLarge(library.sequences.all()), 'export a large rig');
      if (fault) return fault;
      const text = writeRig(presentRig());
      const tooLarge = findSizeFault(encodeText(text).length);
      // A backup that cannot be opened again is worse than none.
      if (tooLarge)
        return refuse(`${tooLarge.reason}. Export the longest sequences apart, then delete them`);
      return share(RIG_FILE_NAME, 'application/json', ok(text));
    },
  };
}
