import * as v from 'valibot';
import { ServoGroupSchema } from '../../../model/group';
import { JointSchema, JointsSchema } from '../../../model/joint';
import {
  ControlStateSchema,
  DeviceSettingsSchema,
  RemoteConfigSchema,
  RobotSchema,
} from '../../../model/preferences';
import { SavedCommandSchema } from '../../../model/savedCommand';
import { SequenceSchema } from '../../../model/sequence';
import { StepList } from '../../../model/stepList';
import { StepPageSchema } from '../../../model/stepPage';

/** A document's key is `<owner>/<kind>/<id>`, and its owner is the device or a robot. */
export interface Kind<Item> {
  /** The key, up to the id. */
  path: string;
  /** What the user calls it. */
  title: string;
  schema: v.GenericSchema<unknown, Item>;
  /** The rules that span documents. */
  together?: v.GenericSchema;
  idOf(item: Item): string;
  orderOf(item: Item): number;
}

const ROBOT = 'robot-1';
/** The id of a document that is the only one of its kind. */
export const ONLY = 'main';

type Schema<Item> = v.GenericSchema<unknown, Item>;

const single = <Item>(path: string, title: string, schema: Schema<Item>): Kind<Item> => ({
  path,
  title,
  schema,
  idOf: () => ONLY,
  orderOf: () => 0,
});

const many = <Item>(
  path: string,
  title: string,
  schema: Schema<Item>,
  [id, order = id]: [keyof Item, (keyof Item)?],
): Kind<Item> => ({
  path,
  title,
  schema,
  idOf: (item) => String(item[id]),
  orderOf: (item) => Number(item[order]),
});

const StoredSequenceSchema = v.object({
  ...SequenceSchema.entries,
  steps: v.pipe(
    v.array(StepPageSchema),
    v.transform((pages) => new StepList(pages)),
  ),
});

export const KINDS = {
  settings: single('device/settings/', 'the settings', DeviceSettingsSchema),
  remote: single('device/remote/', 'the remote settings', RemoteConfigSchema),
  command: many('device/command/', 'saved command', SavedCommandSchema, ['id', 'createdAt']),
  robot: single(`${ROBOT}/robot/`, "the robot's board", RobotSchema),
  control: single(`${ROBOT}/control/`, 'the slider positions', ControlStateSchema),
  joint: {
    ...many(`${ROBOT}/joint/`, 'the set-up of channel', JointSchema, ['channel']),
    together: JointsSchema,
  },
  group: many(`${ROBOT}/group/`, 'group', ServoGroupSchema, ['slot']),
  sequence: many(`${ROBOT}/sequence/`, 'sequence', StoredSequenceSchema, ['id', 'createdAt']),
};

/** Null for a key of another kind. */
export const idIn = ({ path }: { path: string }, key: string): string | null =>
  key.startsWith(path) ? key.slice(path.length) : null;
