import * as v from 'valibot';
import { DeviceSettingsSchema, RobotSchema } from '../../../model/settings';
import { ControlStateSchema } from '../../../model/controlState';
import { RemoteConfigSchema } from '../../../model/remoteConfig';
import { ONLY, part, ROBOT_PARTS, type Part } from '../../../model/robot';
import { SavedCommandSchema } from '../../../model/terminal/savedCommand';
import { StepListSchema } from '../../../model/sequences/stepList';
import { TracksSchema } from '../../../model/timeline/track';

export const DEVICE = 'device';
export const ROBOT_ID_START = 'robot-';
export const FIRST_ROBOT = `${ROBOT_ID_START}1`;

export interface Kind<Item> extends Part<Item> {
  /** Without one, each robot has its own. */
  owner?: typeof DEVICE;
  /** What it is safer to assume than the defaults. */
  whenUnreadable?: object;
}

/** A document's owner is the device or a robot. */
export const keyOf = (owner: string, { name }: { name: string }, id = ONLY): string =>
  `${owner}/${name}/${id}`;

export function placeOf(key: string): { owner: string; kindName: string; id: string } {
  const [owner = '', kindName = '', ...rest] = key.split('/');
  return { owner, kindName, id: rest.join('/') };
}

export const isOfKind = (key: string, kind: Kind<unknown>): boolean =>
  key.startsWith(kind.owner ?? ROBOT_ID_START) &&
  key.startsWith(`/${kind.name}/`, key.indexOf('/'));

const ofDevice = <Item>(kind: Part<Item>): Kind<Item> => ({ ...kind, owner: DEVICE });

/** A recording that is under way. */
const TakeSchema = v.object({ sequenceId: v.string(), steps: StepListSchema });
const LayerSchema = v.object({ sequenceId: v.string(), tracks: TracksSchema });

const ShelfSchema = v.object({
  openId: v.optional(v.string(), FIRST_ROBOT),
  /** Their documents stay until the next start, for Undo. */
  deletedIds: v.optional(v.array(v.pipe(v.string(), v.startsWith(ROBOT_ID_START))), () => []),
});

export const KINDS = {
  settings: ofDevice(part('settings', 'the settings', DeviceSettingsSchema)),
  remote: {
    ...ofDevice(part('remote', 'the remote settings', RemoteConfigSchema)),
    whenUnreadable: { approvedOnly: true },
  },
  command: ofDevice(part('command', 'saved command', SavedCommandSchema)),
  shelf: ofDevice(part('robots', 'the choice of robot', ShelfSchema)),
  robot: part('robot', "the robot's board", RobotSchema),
  control: part('control', 'the slider positions', ControlStateSchema),
  take: part('take', 'an unfinished recording', TakeSchema),
  layer: part('layer', 'an unfinished take', LayerSchema),
  ...ROBOT_PARTS,
};
