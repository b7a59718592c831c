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
  /** What it is safer to assume than the defaults. */
  whenUnreadable?: object;
}

/** The id of a document that is the only one of its kind. */
export const ONLY = 'main';

const kind = <Item>(
  path: string,
  title: string,
  schema: v.GenericSchema<unknown, Item>,
): Kind<Item> => ({ path, title, schema });

const StepsSchema = v.pipe(
  v.array(StepPageSchema),
  v.transform((pages) => new StepList(pages)),
);
const StoredSequenceSchema = v.object({ ...SequenceSchema.entries, steps: StepsSchema });
/** A recording that is under way. */
const TakeSchema = v.object({ sequenceId: v.string(), steps: StepsSchema });
export type Take = v.InferOutput<typeof TakeSchema>;

export const KINDS = {
  settings: kind('device/settings/', 'the settings', DeviceSettingsSchema),
  remote: {
    ...kind('device/remote/', 'the remote settings', RemoteConfigSchema),
    whenUnreadable: { approvedOnly: true },
  },
  command: kind('device/command/', 'saved command', SavedCommandSchema),
  robot: kind('robot-1/robot/', "the robot's board", RobotSchema),
  control: kind('robot-1/control/', 'the slider positions', ControlStateSchema),
  joint: {
    ...kind('robot-1/joint/', 'the set-up of channel', JointSchema),
    together: JointsSchema,
  },
  group: kind('robot-1/group/', 'group', ServoGroupSchema),
  sequence: kind('robot-1/sequence/', 'sequence', StoredSequenceSchema),
  take: kind('robot-1/take/', 'an unfinished recording', TakeSchema),
};
