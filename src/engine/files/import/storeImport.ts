import type { Library } from '../../library/createLibrary';
import { StepList } from '../../../model/stepList';
import { DONE, refuse, type Result } from '../../../support/result';
import { checkJson } from '../../../formats/read/place';
import { RigFileSchema } from '../../../formats/rigFile';
import type { Setup } from './mergeSetup';
import type { ImportPlan } from './planImport';

const droppedChannels = (library: Library, { channels }: Setup): Setup['channels'] =>
  library.channels.all().filter((old) => !channels.some(({ channel }) => channel === old.channel));

function adoptSetup(library: Library, setup: Setup): void {
  library.settings.updateStored(setup.settings);
  library.remote.updateStored(setup.remote);
  library.channels.remove(...droppedChannels(library, setup));
  library.channels.put(...setup.channels);
  library.groups.put(...setup.groups);
  // Last, or the old limits would clamp the new sliders.
  library.control.updateStored(setup.control);
}

/** One transaction, and the app sees none of it unless all of it is on disk. */
export async function storeImport(
  library: Library,
  plan: ImportPlan,
  withSetup: boolean,
): Promise<Result> {
  const { sequences, savedCommands, setup } = plan;
  // A document that broke the model would keep the app from starting.
  const valid = checkJson(RigFileSchema, { ...setup, sequences, savedCommands });
  if (!valid.ok) return valid;
  const paged = sequences.map((one) => ({ ...one, steps: StepList.of(one.steps) }));
  const saved = await library.saver.saveFirst(() => {
    library.sequences.put(...paged);
    library.savedCommands.put(...savedCommands);
    if (withSetup) adoptSetup(library, setup);
  });
  return saved.ok ? DONE : refuse(`Could not save, so nothing was imported: ${saved.reason}`);
}
