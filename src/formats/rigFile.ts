import * as v from 'valibot';
import { JointsSchema } from '../model/joint';
import { ServoGroupSchema } from '../model/group';
import { ControlStateSchema, RemoteConfigSchema, SettingsSchema } from '../model/preferences';
import { SavedCommandSchema } from '../model/savedCommand';
import {
  MAX_STEPS,
  sequenceNameKey,
  SequenceSchema,
  StepSchema,
  type Sequence,
} from '../model/sequence';
import { StepList } from '../model/stepList';
import { PAGE_LENGTH } from '../support/pagedList';
import type { Work } from '../support/work';
import type { FileContents } from './contents';
import { checkJson, fail, longList } from './faults';

export const RIG_FORMAT = 'servo-terminal-rig';
const RIG_VERSION = 1;

const VersionSchema = v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)) });
const StepsSchema = longList(MAX_STEPS, `a sequence holds at most ${MAX_STEPS} steps`);

const allDiffer = (keys: readonly unknown[]): boolean => new Set(keys).size === keys.length;

/** Everything that users store. */
const RigFileSchema = v.object({
  settings: SettingsSchema,
  // Whether the server runs, and for whom, is this device's own affair: no file can change it.
  remote: v.omit(RemoteConfigSchema, ['enabled', 'paused', 'lastPeer', 'anyoneNearby']),
  control: ControlStateSchema,
  channels: JointsSchema,
  groups: v.pipe(
    v.array(ServoGroupSchema),
    v.check((groups) => allDiffer(groups.map(({ slot }) => slot)), 'two groups share a slot'),
  ),
  savedCommands: v.array(SavedCommandSchema),
  sequences: v.pipe(
    v.array(v.object({ ...SequenceSchema.entries, steps: StepsSchema })),
    v.check(
      (sequences) => allDiffer(sequences.map(({ name }) => sequenceNameKey(name))),
      'two sequences share a name',
    ),
  ),
});
export type RigFile = Omit<v.InferOutput<typeof RigFileSchema>, 'sequences'> & {
  sequences: Sequence[];
};

/** The schemas fix the order of the keys, so equal rigs give equal bytes. */
export const tidyRig = (parts: object, sequences: readonly Sequence[]): RigFile => ({
  ...v.parse(RigFileSchema, { ...parts, sequences: [] }),
  sequences: [...sequences],
});

export const emptyRigFile = (): RigFile =>
  tidyRig(
    { settings: {}, remote: {}, control: {}, channels: [], groups: [], savedCommands: [] },
    [],
  );

function* readSteps(list: unknown[], sequenceIndex: number): Work<StepList> {
  let steps = StepList.of([]);
  const unpacked = [];
  for (const [index, step] of list.entries()) {
    unpacked.push(checkJson(StepSchema, step, 'sequences', sequenceIndex, 'steps', index));
    if (unpacked.length === PAGE_LENGTH) steps = steps.append(unpacked.splice(0));
    yield;
  }
  return steps.append(unpacked);
}

export function* readRig(json: object): Work<FileContents> {
  const { version } = checkJson(VersionSchema, json);
  if (version > RIG_VERSION) {
    fail(
      `this rig file is version ${version}, and this release reads up to version ${RIG_VERSION}. Update the app to open it`,
    );
  }
  const rig = checkJson(RigFileSchema, json);
  const sequences: Sequence[] = [];
  for (const [index, sequence] of rig.sequences.entries()) {
    sequences.push({ ...sequence, steps: yield* readSteps(sequence.steps, index) });
  }
  const isConverted = 'converted' in json && json.converted === true;
  return {
    format: 'rig',
    rig: { ...rig, sequences },
    isConverted,
    sequences,
    channels: [],
    notices: [],
  };
}

/** One section a line: short enough to send, and a changed section shows in a diff. */
export function* writeRig(rig: RigFile, { isConverted = false } = {}): Iterable<string> {
  const { sequences, ...setup } = tidyRig(rig, rig.sequences);
  const sections = Object.entries({ format: RIG_FORMAT, version: RIG_VERSION, ...setup });
  yield '{\n';
  for (const [key, value] of sections) yield `  "${key}": ${JSON.stringify(value)},\n`;
  if (isConverted) yield '  "converted": true,\n';
  yield '  "sequences": [';
  for (const [index, { id, name, steps, createdAt }] of sequences.entries()) {
    yield `${index > 0 ? ',' : ''}${JSON.stringify({ id, name }).slice(0, -1)},"steps":[`;
    let comma = '';
    for (const step of steps) {
      yield comma + JSON.stringify(v.parse(StepSchema, step));
      comma = ',';
    }
    yield `],"createdAt":${createdAt}}`;
  }
  yield ']\n}\n';
}
