import * as v from 'valibot';
import { ControlSchema } from './drive/controls';
import { ServoGroupSchema } from './poses/group';
import { JointSchema, JointsSchema } from './joints/joint';
import { NamedPoseSchema } from './poses/namedPose';
import { MixSchema } from './drive/mix';
import { nameKey } from './names';
import { RobotSchema } from './settings';
import { ControlStateSchema } from './controlState';
import { SequenceSchema } from './sequences/sequence';
import { ShowSchema } from './sequences/show';
import { SoundtrackSchema } from './sound/soundtrack';
import { StepListSchema } from './sequences/stepList';
import { PairingSchema, PairingsSchema } from './poses/symmetry';
import { TracksSchema } from './timeline/track';

/** A kind of stored document. */
export interface Part<Item> {
  /** In its key. */
  name: string;
  /** What the user calls it. */
  title: string;
  schema: v.GenericSchema<unknown, Item>;
  /** The rules that span documents. */
  together?: v.GenericSchema;
}

export const part = <Item>(
  name: string,
  title: string,
  schema: v.GenericSchema<unknown, Item>,
  together?: v.GenericSchema,
): Part<Item> => ({ name, title, schema, together });

const StoredSequenceSchema = v.object({
  ...SequenceSchema.entries,
  steps: StepListSchema,
  tracks: v.optional(TracksSchema),
  sound: v.optional(SoundtrackSchema),
});

/**
 * The lists that a robot holds. One that is named here is in the library under that name, and is
 * switched, duplicated, deleted, exported and imported with its robot.
 */
export const ROBOT_PARTS = {
  joints: part('joint', 'the set-up of channel', JointSchema, JointsSchema),
  groups: part('group', 'group', ServoGroupSchema),
  poses: part('pose', 'pose', NamedPoseSchema),
  pairings: part('pairing', 'the left and right of joint', PairingSchema, PairingsSchema),
  sequences: part('sequence', 'sequence', StoredSequenceSchema),
  mixes: part('mix', 'mix', MixSchema),
  controls: part('drive-control', 'Drive control', ControlSchema),
  shows: part('show', 'show', ShowSchema),
};

export type PartName = keyof typeof ROBOT_PARTS;
export type ItemOf<Name extends PartName> = v.InferOutput<(typeof ROBOT_PARTS)[Name]['schema']>;
export const PART_NAMES = Object.keys(ROBOT_PARTS) as PartName[];

export const byPart = <Value>(make: (name: PartName) => Value): Record<PartName, Value> =>
  Object.fromEntries(PART_NAMES.map((name) => [name, make(name)])) as Record<PartName, Value>;

/** The id of a document that is the only one of its kind. */
export const ONLY = 'main';

export const idOf = ({ slot, id }: { id?: string | number; slot?: number }): string =>
  String(slot ?? id ?? ONLY);

/** It goes into a document's key. */
export const isStorableId = (id: string): boolean => /^[\w.:-]{1,64}$/.test(id);

export type RobotParts = { [Name in PartName]: readonly ItemOf<Name>[] };

const HeadSchema = v.object({
  ...RobotSchema.entries,
  control: v.optional(ControlStateSchema, {}),
});

/** All that belongs to one machine. */
export type Robot = v.InferOutput<typeof HeadSchema> & RobotParts;
/** Whatever is left out is as on an untouched robot. */
export type RobotDraft = v.InferInput<typeof HeadSchema> & Partial<RobotParts>;

const allDiffer = (keys: readonly unknown[]): boolean => new Set(keys).size === keys.length;

function listSchemaOf(name: PartName): v.GenericSchema {
  const { schema, together }: Part<object> = ROBOT_PARTS[name];
  const list = (together ?? v.array(schema)) as v.GenericSchema<object[]>;
  const fault = `two ${name} share ${name === 'groups' ? 'a slot' : 'an id'}`;
  return v.optional(
    v.pipe(
      list,
      v.check((items) => allDiffer(items.map(idOf)), fault),
      v.check(
        (items) => items.map(idOf).every(isStorableId),
        'an id is up to 64 letters, digits, - and _',
      ),
    ),
    [],
  );
}

export const WholeRobotSchema = v.pipe(
  v.object({ ...HeadSchema.entries, ...byPart(listSchemaOf) }) as v.GenericSchema<unknown, Robot>,
  v.forward(
    v.check(
      ({ sequences }) => allDiffer(sequences.map(({ name }) => nameKey(name))),
      'two sequences share a name',
    ),
    ['sequences'],
  ),
);

/** The schemas fix the order of the keys, so equal robots give equal files. */
export const robotOf = (draft: RobotDraft = {}): Robot => v.parse(WholeRobotSchema, draft);
