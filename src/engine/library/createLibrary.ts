import * as v from 'valibot';
import type { ServoGroup } from '../../model/group';
import type { Joint } from '../../model/joint';
import {
  withBoardBaud,
  type ControlState,
  type RemoteConfig,
  type Settings,
  type StoredSettings,
} from '../../model/preferences';
import type { SavedCommand } from '../../model/savedCommand';
import type { Sequence } from '../../model/sequence';
import type { Storage } from '../../ports/storage';
import { attempt, refuse, type Result } from '../../support/result';
import type { Atoms } from '../context';
import { loadUpToDate } from './documents/format1';
import { KINDS, type Take } from './documents/kinds';
import { createPreference, type Preference } from './documents/preference';
import { createRecords, type Records } from './documents/records';
import { createSaver, type Saver } from './documents/saver';
import { createSetAside, type SetAside } from './setAside';

/** Settings for this run only. */
export interface Overrides {
  settings?: Partial<Settings>;
  remote?: Partial<RemoteConfig>;
  /** Addresses and subnets that count as approved. */
  allowed?: readonly string[];
}

/** Everything that outlives the process. */
export interface Library {
  saver: Saver;
  setAside: SetAside;
  settings: Preference<StoredSettings, Settings>;
  remote: Preference<RemoteConfig>;
  control: Preference<ControlState>;
  channels: Records<Joint>;
  groups: Records<ServoGroup>;
  savedCommands: Records<SavedCommand>;
  sequences: Records<Sequence>;
  takes: Records<Take>;
  load(): Promise<Result>;
}

export function createLibrary(storage: Storage, atoms: Atoms, overrides: Overrides): Library {
  const saver = createSaver(storage, atoms);
  const setAside = createSetAside(saver, atoms);
  const settingsKinds = [KINDS.settings, KINDS.robot];
  const settings = createPreference<StoredSettings, Settings>(
    saver,
    atoms,
    settingsKinds,
    overrides.settings,
    withBoardBaud,
  );
  const isBoardUnknown = (): boolean => atoms.get(setAside.locksAtom) === 'all';
  return {
    saver,
    setAside,
    settings: {
      ...settings,
      // Neither may store the default board in the place of one that is unknown.
      update: (patch) =>
        isBoardUnknown() && 'groupRun' in patch && !patch.board
          ? refuse('choose the board first')
          : settings.update(patch),
      updateStored: (patch) =>
        settings.updateStored(
          isBoardUnknown() && patch.board === settings.getStored().board
            ? v.parse(KINDS.settings.schema, patch)
            : patch,
        ),
    },
    remote: createPreference(saver, atoms, [KINDS.remote], overrides.remote),
    control: createPreference<ControlState>(saver, atoms, [KINDS.control]),
    channels: createRecords(saver, atoms, KINDS.joint),
    groups: createRecords(saver, atoms, KINDS.group),
    savedCommands: createRecords(saver, atoms, KINDS.command),
    sequences: createRecords(saver, atoms, KINDS.sequence),
    takes: createRecords(saver, atoms, KINDS.take),
    load: () => attempt(loadUpToDate(storage).then(saver.open)),
  };
}
