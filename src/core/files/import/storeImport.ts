import type { Stored } from '../../stored/createStored';
import type { Records } from '../../stored/records';
import type { Change } from '../../stored/saver';
import { DONE, refuse, type Result } from '../../support/result';
import { checkJson } from '../read/place';
import { RigFileSchema } from '../rigFile';
import type { Setup } from './mergeSetup';
import type { ImportPlan } from './planImport';

const puts = <Item extends object>(records: Records<Item>, items: Item[]): Change[] =>
  items.map((value) => ({ ...records.keyOf(value), value }));

const droppedChannels = (stored: Stored, { channels }: Setup): Setup['channels'] =>
  stored.channels.all().filter((old) => !channels.some(({ channel }) => channel === old.channel));

const setupChanges = (stored: Stored, setup: Setup): Change[] => [
  ...(['settings', 'remote', 'control'] as const).map((part) => ({
    ...stored[part].key,
    value: { ...stored[part].getStored(), ...setup[part] },
  })),
  ...droppedChannels(stored, setup).map((old) => ({ ...stored.channels.keyOf(old), value: null })),
  ...puts(stored.channels, setup.channels),
  ...puts(stored.groups, setup.groups),
];

/** These small documents are saved again, which settles any edit made during the write. */
function adoptSetup(stored: Stored, setup: Setup): void {
  stored.settings.updateStored(setup.settings);
  stored.remote.updateStored(setup.remote);
  stored.channels.remove(...droppedChannels(stored, setup));
  stored.channels.put(...setup.channels);
  stored.groups.put(...setup.groups);
  // Last, or the old limits would clamp the new sliders.
  stored.control.updateStored(setup.control);
}

/** One transaction, and the app sees none of it unless all of it is on disk. */
export async function storeImport(
  stored: Stored,
  plan: ImportPlan,
  withSetup: boolean,
): Promise<Result> {
  const { sequences, savedCommands, setup } = plan;
  // A document that broke the model would keep the app from starting.
  const valid = checkJson(RigFileSchema, { ...setup, sequences, savedCommands });
  if (!valid.ok) return valid;
  const saved = await stored.saver.saveFirst(() => [
    ...puts(stored.sequences, sequences),
    ...puts(stored.savedCommands, savedCommands),
    ...(withSetup ? setupChanges(stored, setup) : []),
  ]);
  if (!saved.ok) return refuse(`Could not save, so nothing was imported: ${saved.reason}`);
  stored.sequences.load(sequences);
  stored.savedCommands.load(savedCommands);
  if (withSetup) adoptSetup(stored, setup);
  return DONE;
}
