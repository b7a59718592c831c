import type { Library } from '../../library/createLibrary';
import type { Records } from '../../library/documents/records';
import type { Change } from '../../library/documents/saver';
import { DONE, refuse, type Result } from '../../../support/result';
import { checkJson } from '../../../formats/read/place';
import { RigFileSchema } from '../../../formats/rigFile';
import type { Setup } from './mergeSetup';
import type { ImportPlan } from './planImport';

const puts = <Item extends object>(records: Records<Item>, items: Item[]): Change[] =>
  items.map((value) => ({ ...records.keyOf(value), value }));

const droppedChannels = (library: Library, { channels }: Setup): Setup['channels'] =>
  library.channels.all().filter((old) => !channels.some(({ channel }) => channel === old.channel));

const setupChanges = (library: Library, setup: Setup): Change[] => [
  ...(['settings', 'remote', 'control'] as const).map((part) => ({
    ...library[part].key,
    value: { ...library[part].getStored(), ...setup[part] },
  })),
  ...droppedChannels(library, setup).map((old) => ({
    ...library.channels.keyOf(old),
    value: null,
  })),
  ...puts(library.channels, setup.channels),
  ...puts(library.groups, setup.groups),
];

/** These small documents are saved again, which settles any edit made during the write. */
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
  const saved = await library.saver.saveFirst(() => [
    ...puts(library.sequences, sequences),
    ...puts(library.savedCommands, savedCommands),
    ...(withSetup ? setupChanges(library, setup) : []),
  ]);
  if (!saved.ok) return refuse(`Could not save, so nothing was imported: ${saved.reason}`);
  library.sequences.load(sequences);
  library.savedCommands.load(savedCommands);
  if (withSetup) adoptSetup(library, setup);
  return DONE;
}
