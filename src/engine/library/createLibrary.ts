import type { ServoGroup } from '../../model/group';
import type { Joint } from '../../model/joint';
import {
  SettingsSchema,
  type ControlState,
  type RemoteConfig,
  type Settings,
} from '../../model/preferences';
import type { SavedCommand } from '../../model/savedCommand';
import type { Sequence } from '../../model/sequence';
import type { Storage } from '../../ports/storage';
import { attempt, refuse, type Result } from '../../support/result';
import type { Atoms } from '../atoms';
import { loadUpToDate } from './documents/format1';
import { idIn, KINDS, type Kind } from './documents/kinds';
import { createPreference, type Preference } from './documents/preference';
import { createRecords, type Records } from './documents/records';
import { createSaver, type Saver } from './documents/saver';
import { createSetAside, type SetAside } from './setAside';

/** Settings for this run only. */
export interface Overrides {
  settings?: Partial<Settings>;
  remote?: Partial<RemoteConfig>;
}

/** Everything that outlives the process. */
export interface Library {
  saver: Saver;
  setAside: SetAside;
  settings: Preference<Settings>;
  remote: Preference<RemoteConfig>;
  control: Preference<ControlState>;
  channels: Records<Joint>;
  groups: Records<ServoGroup>;
  savedCommands: Records<SavedCommand>;
  sequences: Records<Sequence>;
  load(): Promise<Result>;
}

export function createLibrary(storage: Storage, atoms: Atoms, overrides: Overrides): Library {
  const saver = createSaver(storage, atoms);
  const all: Records<object>[] = [];
  function recordsOf<Item extends object>(kind: Kind<Item>): Records<Item> {
    const records = createRecords(saver, atoms, kind);
    all.push(records);
    return records;
  }
  const setAside = createSetAside(saver, atoms);
  const settingsParts = [recordsOf(KINDS.settings), recordsOf(KINDS.robot)];
  const settings = createPreference(atoms, SettingsSchema, settingsParts, overrides.settings);
  const remote = createPreference(
    atoms,
    KINDS.remote.schema,
    [recordsOf(KINDS.remote)],
    overrides.remote,
  );

  async function load(): Promise<void> {
    saver.open(await loadUpToDate(storage), (key) => {
      const records = all.find(({ kind }) => idIn(kind, key) !== null);
      return records?.readerOf(idIn(records.kind, key) as string);
    });
    // Losing the list of who may command must not let everyone in.
    if (atoms.get(saver.unreadableAtom).some(({ key }) => idIn(KINDS.remote, key))) {
      remote.assume({ approvedOnly: true });
    }
    for (const records of all) records.publish();
  }

  return {
    saver,
    remote,
    setAside,
    settings: {
      ...settings,
      // It would store the default board in the place of one that is unknown.
      update: (patch) =>
        'groupRun' in patch && !patch.board && atoms.get(setAside.locksAtom) === 'all'
          ? refuse('choose the board first')
          : settings.update(patch),
    },
    control: createPreference(atoms, KINDS.control.schema, [recordsOf(KINDS.control)]),
    channels: recordsOf(KINDS.joint),
    groups: recordsOf(KINDS.group),
    savedCommands: recordsOf(KINDS.command),
    sequences: recordsOf(KINDS.sequence),
    load: () => attempt(load()),
  };
}
