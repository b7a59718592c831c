import * as v from 'valibot';
import { messageOf } from '../../support/messageOf';
import type { Collection, Storage, StoredDocument } from '../../ports/storage';
import { JointsSchema, type Joint } from '../../model/joint';
import { ServoGroupSchema, type ServoGroup } from '../../model/group';
import {
  ControlStateSchema,
  RemoteConfigSchema,
  SettingsSchema,
  type ControlState,
  type RemoteConfig,
  type Settings,
} from '../../model/preferences';
import { SavedCommandSchema, type SavedCommand } from '../../model/savedCommand';
import { SequenceSchema, type Sequence } from '../../model/sequence';
import { StepList } from '../../model/stepList';
import { DONE, refuse, type Result } from '../../support/result';
import type { Atoms } from '../atoms';
import { createPreference, type Preference } from './documents/preference';
import { createRecords, type Records } from './documents/records';
import { createSaver, type Saver } from './documents/saver';

/** Settings for this run only. */
export interface Overrides {
  settings?: Partial<Settings>;
  remote?: Partial<RemoteConfig>;
}

/** Everything that outlives the process. */
export interface Library {
  saver: Saver;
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
  const context = { saver, atoms };
  const preferences = {
    settings: createPreference(context, 'settings', SettingsSchema, overrides.settings),
    remote: createPreference(context, 'remote', RemoteConfigSchema, overrides.remote),
    control: createPreference(context, 'control', ControlStateSchema),
  };
  const channels = createRecords<Joint>(context, {
    collection: 'channels',
    schema: JointsSchema,
    idOf: ({ channel }) => String(channel),
    orderOf: ({ channel }) => channel,
  });
  const groups = createRecords<ServoGroup>(context, {
    collection: 'groups',
    schema: v.array(ServoGroupSchema),
    idOf: ({ slot }) => String(slot),
    orderOf: ({ slot }) => slot,
  });
  const savedCommands = createRecords<SavedCommand>(context, {
    collection: 'saved_commands',
    schema: v.array(SavedCommandSchema),
    idOf: ({ id }) => id,
    orderOf: ({ createdAt }) => createdAt,
  });
  const sequences = createRecords<Sequence>(context, {
    collection: 'sequences',
    schema: v.array(
      v.pipe(
        SequenceSchema,
        v.transform((one) => ({ ...one, steps: StepList.of(one.steps) })),
      ),
    ),
    idOf: ({ id }) => id,
    orderOf: ({ createdAt }) => createdAt,
  });

  function adopt(documents: StoredDocument[]): Result {
    const read = (collection: Collection, id?: string): unknown[] =>
      documents
        .filter((found) => found.collection === collection && (id ?? found.id) === found.id)
        .map(({ json }) => JSON.parse(json));
    const results = [
      ...Object.entries(preferences).map(([id, preference]) =>
        preference.load(read('preferences', id)[0] ?? {}),
      ),
      channels.load(read('channels')),
      groups.load(read('groups')),
      savedCommands.load(read('saved_commands')),
      sequences.load(read('sequences')),
    ];
    return results.find((result) => !result.ok) ?? DONE;
  }

  const damaged = (cause: string): Result =>
    refuse(`The stored data is damaged (${cause}). It has been left untouched.`);

  async function load(): Promise<Result> {
    let documents: StoredDocument[];
    try {
      documents = await storage.load();
    } catch (error) {
      return refuse(messageOf(error));
    }
    try {
      const adopted = adopt(documents);
      return adopted.ok ? DONE : damaged(adopted.reason);
    } catch (error) {
      return damaged(messageOf(error));
    }
  }

  return { saver, ...preferences, channels, groups, savedCommands, sequences, load };
}
