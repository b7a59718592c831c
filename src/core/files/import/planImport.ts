import { CHANNEL_NAME_LENGTH } from '../../model/channelSetup';
import type { SavedCommand } from '../../model/savedCommand';
import type { Sequence } from '../../model/sequence';
import type { FileContents } from '../read/contents';
import type { RigFile } from '../rigFile';
import { addSavedCommands, addSequences, type Origin } from './additions';
import { describeSetupChange } from './describeSetupChange';
import { mergeSetup, type Setup } from './mergeSetup';

export interface ImportPlan {
  /** The new ones only. */
  sequences: Sequence[];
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
    .filter(({ name }) => name.length > CHANNEL_NAME_LENGTH)
    .map(
      ({ channel }) => `Channel ${channel}: the name is cut to ${CHANNEL_NAME_LENGTH} characters.`,
    );
  return {
    sequences: added.sequences,
    savedCommands: addSavedCommands(presentCommands, contents),
    setup,
    setupChanges: describeSetupChange(presentSetup, setup),
    notices: [...added.notices, ...contents.notices, ...longNames],
  };
}
