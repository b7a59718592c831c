import * as v from 'valibot';
import { JointsSchema } from '../model/joint';
import { ServoGroupSchema } from '../model/group';
import { ControlStateSchema, RemoteConfigSchema, SettingsSchema } from '../model/preferences';
import { SavedCommandSchema } from '../model/savedCommand';
import { sequenceNameKey, SequenceSchema } from '../model/sequence';

export const RIG_FORMAT = 'servo-terminal-rig';
export const RIG_VERSION = 1;

const allDiffer = (keys: readonly unknown[]): boolean => new Set(keys).size === keys.length;

/** Everything that users store. */
export const RigFileSchema = v.object({
  settings: SettingsSchema,
  // Whether the server runs, and for whom, is this device's own affair: no file can change it.
  remote: v.omit(RemoteConfigSchema, ['enabled', 'paused', 'lastPeer']),
  control: ControlStateSchema,
  channels: JointsSchema,
  groups: v.pipe(
    v.array(ServoGroupSchema),
    v.check((groups) => allDiffer(groups.map(({ slot }) => slot)), 'two groups share a slot'),
  ),
  savedCommands: v.array(SavedCommandSchema),
  sequences: v.pipe(
    v.array(SequenceSchema),
    v.check(
      (sequences) => allDiffer(sequences.map(({ name }) => sequenceNameKey(name))),
      'two sequences share a name',
    ),
  ),
});
export type RigFile = v.InferOutput<typeof RigFileSchema>;

export const emptyRigFile = (): RigFile =>
  v.parse(RigFileSchema, {
    settings: {},
    remote: {},
    control: {},
    channels: [],
    groups: [],
    savedCommands: [],
    sequences: [],
  });
