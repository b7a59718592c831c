import { JOINT_NAME_LENGTH } from '../../../model/joint';
import type { SavedCommand } from '../../../model/savedCommand';
import type { PlainSequence } from '../../../model/sequence';
import type { FileContents } from '../../../formats/read/contents';
import type { RigFile } from '../../../formats/rigFile';
import { addSavedCommands, addSequences, type Origin } from './additions';
import { describeSetupChange } from './describeSetupChange';
import { mergeSetup, type Setup } from './mergeSetup';

export interface ImportPlan {
  /** The new ones only. */
  sequences: PlainSequence[];
  savedCommands: SavedCommand[];
  /** The whole set-up afterwards. */
  setup: Setup;
  /** How `setup` differs from the present one, in sentences. */
  setupChanges: string[];
  notices: string[];
}

/** What importing a file would do. It changes nothing. */
export function planImport(present: RigFile, contents: FileContents, origin: Origin): ImportPlan {
  const { sequences: presentSequences, savedCommands: presentCommands, ...presentSetup } = present;
  const added = addSequences(presentSequences, contents, origin);
  const setup = mergeSetup(presentSetup, contents);
  const longNames = contents.channels
    .filter(({ name }) => name.length > JOINT_NAME_LENGTH)
    .map(
      ({ channel }) => `Channel ${channel}: the name is cut to ${JOINT_NAME_LENGTH} characters.`,
    );
  return {
    sequences: added.sequences,
    savedCommands: addSavedCommands(presentCommands, contents),
    setup,
    setupChanges: describeSetupChange(presentSetup, setup),
    notices: [...added.notices, ...contents.notices, ...longNames],
  };
}
