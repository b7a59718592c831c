import * as v from 'valibot';
import { JointsSchema } from '../model/joints/joint';
import { DeviceSettingsSchema, SettingsSchema } from '../model/settings';
import { RemoteConfigSchema } from '../model/remoteConfig';
import { robotOf, WholeRobotSchema, type Robot } from '../model/robot';
import { SavedCommandSchema } from '../model/terminal/savedCommand';
import type { Work } from '../support/work';
import type { FileContents } from './contents';
import { checkJson, fail } from './faults';
import { readLongLists, writeJson } from './longJson';

export const RIG_FORMAT = 'servo-terminal-rig';
const RIG_VERSION = 2;

const VersionSchema = v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)) });

/** What a backup holds besides its robot. */
export const DeviceSchema = v.object({
  settings: DeviceSettingsSchema,
  // Whether the server runs, and for whom, is this device's own affair: no file can change it.
  remote: v.omit(RemoteConfigSchema, ['enabled', 'shares', 'paused', 'lastPeer', 'anyoneNearby']),
  savedCommands: v.array(SavedCommandSchema),
});
export type Device = v.InferOutput<typeof DeviceSchema>;

const BesidesSchema = v.object({
  device: v.optional(DeviceSchema),
  /** It was made from another program's file, so it holds the wire's values, and little set-up. */
  converted: v.optional(v.boolean()),
});

export type RigFile = Robot & v.InferOutput<typeof BesidesSchema>;

const Version1Schema = v.object({
  ...DeviceSchema.entries,
  settings: SettingsSchema,
  control: v.unknown(),
  channels: JointsSchema,
  groups: v.unknown(),
  sequences: v.unknown(),
  converted: BesidesSchema.entries.converted,
});

/** Version 1 had one robot, whose board was among the device's settings. */
function fromVersion1(json: object): object {
  const { settings, remote, savedCommands, channels, ...rest } = checkJson(Version1Schema, json);
  return { ...settings, ...rest, joints: channels, device: { settings, remote, savedCommands } };
}

export function* readRig(given: object): Work<FileContents> {
  const { version } = checkJson(VersionSchema, given);
  if (version > RIG_VERSION) {
    fail(
      `this rig file is version ${version}, and this release reads up to version ${RIG_VERSION}. Update the app to open it`,
    );
  }
  const json = yield* readLongLists(WholeRobotSchema, version === 1 ? fromVersion1(given) : given);
  const rig = { ...checkJson(WholeRobotSchema, json), ...checkJson(BesidesSchema, json) };
  return { format: 'rig', rig, sequences: [...rig.sequences], channels: [], notices: [] };
}

/** One section a line: short enough to send, and a changed section shows in a diff. */
export function* writeRig(rig: RigFile): Iterable<string> {
  const sections = { version: RIG_VERSION, ...v.parse(BesidesSchema, rig), ...robotOf(rig) };
  yield `{\n  "format": "${RIG_FORMAT}"`;
  for (const [key, value] of Object.entries(sections)) {
    if (value === undefined) continue;
    yield `,\n  "${key}": `;
    yield* writeJson(value);
  }
  yield '\n}\n';
}
