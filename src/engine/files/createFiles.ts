import { MAX_FILE_BYTES, TOO_LARGE } from '../../formats/contents';
import { fail } from '../../formats/faults';
import { tidyRig, writeRig, type RigFile } from '../../formats/rigFile';
import { linesFileName, sketchFileName } from '../../formats/write/fileNames';
import { inLongPieces } from '../../formats/write/frames';
import { writeLines } from '../../formats/write/writeLines';
import { writeSketch } from '../../formats/write/writeSketch';
import { BOARD_PROFILES } from '../../model/board';
import { sequenceNameKey, type Sequence } from '../../model/sequence';
import { StepList } from '../../model/stepList';
import { buildWiring, channelsOfJoints, type Wiring } from '../../model/wiring';
import { ok, refuse, type Result } from '../../support/result';
import { encodeText } from '../../support/text';
import type { Work } from '../../support/work';
import { isAnythingMoving, type Context } from '../context';
import type { Control } from '../inputs/control/createControl';
import { findStepFaults } from '../library/sequences/faults';
import { runInSlices } from '../timing/slices';
import { planAdditions, type ReadFile } from './additions';
import { describeSetupChange, type SetupChange } from './describeSetup';
import { adoptSetup, isNewRobot, mergeSetup, type Setup } from './setup';

export type ExportRequest = { format: 'rig' } | { format: 'lines' | 'arduino'; sequenceId: string };

type Undo = () => Promise<Result>;

interface Export {
  name: string;
  mimeType: string;
  pieces: Uint8Array[];
}

interface SequencePreview {
  name: string;
  stepCount: number;
  durationMs: number;
  channels: number[];
  /** Why it will not play on the rig as the import leaves it. */
  fault: string | null;
}

export interface ImportPreview {
  sequences: SequencePreview[];
  /** What taking the file's set-up would do. */
  setupChanges: SetupChange[];
  withSetup: boolean;
  notices: string[];
  changesAnything: boolean;
}

/** Import and export. None of it moves a servo. Without the set-up, a file only adds. */
export interface FileService {
  /** Until the user has chosen, only a new robot takes the set-up. */
  preview(file: ReadFile, withSetup?: boolean | null): Work<ImportPreview>;
  /** All or nothing. Gives its undo. */
  import(file: ReadFile, withSetup?: boolean | null): Promise<Result<Undo>>;
  export(request: ExportRequest): Work<Export>;
}

function* previewSequence({ name, steps }: Sequence, wiring: Wiring): Work<SequencePreview> {
  let fault = null;
  for (const [pageIndex, page] of steps.pages.entries()) {
    const [first] = findStepFaults(new StepList([page]), wiring);
    if (first) fault = `step ${steps.pageStarts[pageIndex]! + first[0] + 1}: ${first[1]}`;
    yield;
    if (fault) break;
  }
  const { length: stepCount, durationMs } = steps;
  const channels = channelsOfJoints(wiring, steps.jointIds);
  return { name, stepCount, durationMs, channels, fault };
}

function* encode(name: string, mimeType: string, texts: Iterable<string>): Work<Export> {
  const pieces: Uint8Array[] = [];
  let sizeBytes = 0;
  for (const text of inLongPieces(texts)) {
    yield;
    if (text === '') continue;
    pieces.push(encodeText(text));
    sizeBytes += pieces.at(-1)!.length;
    // A backup that cannot be opened again is worse than none.
    if (sizeBytes > MAX_FILE_BYTES) fail(`${TOO_LARGE}. Export long sequences apart, or in parts`);
  }
  return { name, mimeType, pieces };
}

export function createFiles(context: Context, control: Control): FileService {
  const { clock, library, joints } = context;
  let isImporting = false;

  function presentRig(): RigFile {
    control.saveNow();
    const parts = {
      settings: library.settings.getStored(),
      remote: library.remote.getStored(),
      control: library.control.getStored(),
      channels: library.joints.all(),
      groups: library.groups.all(),
      savedCommands: library.savedCommands.all(),
    };
    return tidyRig(parts, library.sequences.all());
  }

  function planSetup(file: ReadFile, chosen?: boolean | null) {
    const before = presentRig();
    const merged = mergeSetup(before, file);
    const setupChanges = describeSetupChange(before, merged);
    const withSetup = chosen ?? isNewRobot(before, merged);
    const setup = withSetup && setupChanges.length > 0 ? merged : null;
    return { before, setup, setupChanges, withSetup };
  }

  async function save(setup: Setup | null, editRecords: () => void): Promise<Result> {
    if (setup && isAnythingMoving(context)) {
      return refuse('Servos are moving. Stop them before you change their set-up');
    }
    const saved = await library.saver.saveFirst(() => {
      editRecords();
      if (setup) adoptSetup(library, setup);
    });
    return saved.ok ? saved : refuse(`Could not save, so nothing was changed: ${saved.reason}`);
  }

  async function store(file: ReadFile, withSetup?: boolean | null): Promise<Result<Undo>> {
    const additions = await runInSlices(clock, planAdditions(presentRig(), file, clock.wallMs()));
    const takenNames = new Set(library.sequences.all().map(({ name }) => sequenceNameKey(name)));
    if (additions.sequences.some(({ name }) => takenNames.has(sequenceNameKey(name)))) {
      return refuse('a name that it needs has just been taken. Try again');
    }
    const { before, setup } = planSetup(file, withSetup);
    const saved = await save(setup, () => {
      library.sequences.put(...additions.sequences);
      library.savedCommands.put(...additions.savedCommands);
    });
    const undo: Undo = () =>
      save(setup && before, () => {
        library.sequences.remove(...additions.sequences);
        library.savedCommands.remove(...additions.savedCommands);
      });
    return saved.ok ? ok(undo) : saved;
  }

  return {
    *preview(file, chosen) {
      const added = yield* planAdditions(presentRig(), file, clock.wallMs());
      const { setup, setupChanges, withSetup } = planSetup(file, chosen);
      const wiring = setup
        ? buildWiring(BOARD_PROFILES[setup.settings.board], setup.channels)
        : joints.wiring();
      const sequences = [];
      for (const one of added.sequences) sequences.push(yield* previewSequence(one, wiring));
      const changesAnything = setup !== null || sequences.length + added.savedCommands.length > 0;
      return {
        sequences,
        setupChanges,
        withSetup,
        notices: added.notices,
        changesAnything,
      };
    },

    async import(file, withSetup) {
      if (isImporting) return refuse('another import is under way');
      isImporting = true;
      return store(file, withSetup).finally(() => (isImporting = false));
    },

    export(request) {
      if (request.format === 'rig') {
        return encode('servo-rig.json', 'application/json', writeRig(presentRig()));
      }
      const sequence = library.sequences.all().find(({ id }) => id === request.sequenceId);
      if (!sequence) fail('that sequence no longer exists');
      const wiring = joints.wiring();
      const baud = wiring.profile.pinBaud ?? library.settings.get().baud;
      const { name } = sequence;
      return request.format === 'lines'
        ? encode(linesFileName(name), 'text/plain', writeLines([sequence], wiring))
        : encode(sketchFileName(name), 'text/x-arduino', writeSketch([sequence], wiring, baud));
    },
  };
}
