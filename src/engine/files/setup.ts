import isSame from 'fast-deep-equal';
import type { FileChannel, FileContents } from '../../formats/contents';
import type { Device } from '../../formats/rigFile';
import { BOARD_PROFILES } from '../../model/boards/board';
import { JOINT_NAME_LENGTH, defaultJoint, placingOf, type Joint } from '../../model/joints/joint';
import { THIS_DEVICE } from '../../model/remoteConfig';
import { byPart, robotOf, type PartName, type Robot, type RobotParts } from '../../model/robot';
import { mapRange } from '../../model/joints/scale';
import { buildWiring, storableUs, type Wiring } from '../../model/joints/wiring';

/** What a file may replace, along with the board. The other parts are only ever added to. */
const SETUP_PARTS: readonly PartName[] = ['joints', 'groups', 'pairings', 'controls'];

export const wiringOf = ({ board, joints, unit }: Robot): Wiring =>
  buildWiring(BOARD_PROFILES[board], joints, [], unit);

function mergeChannel(given: FileChannel, present: readonly Joint[]): Joint {
  const old = placingOf(present).jointAt(given.channel);
  const ownUs = (wireUs: number): number => storableUs(old, wireUs);
  const { min, max } = mapRange({ min: given.minUs, max: given.maxUs }, ownUs);
  // Another home would set a wheel turning at Stop, or a mirrored pair against each other.
  const keepsHome =
    old.continuous || old.mirrors !== null || present.some(({ mirrors }) => mirrors === old.id);
  return {
    ...old,
    name: given.name.slice(0, JOINT_NAME_LENGTH) || old.name,
    minUs: keepsHome ? Math.min(min, old.homeUs) : min,
    maxUs: keepsHome ? Math.max(max, old.homeUs) : max,
    homeUs: keepsHome ? old.homeUs : ownUs(given.homeUs),
    speedCapUsPerS: given.speedCapUsPerS ?? old.speedCapUsPerS,
  };
}

const hasNoSetup = ({ joints, groups }: Robot): boolean =>
  groups.length === 0 && joints.every((joint) => isSame(joint, defaultJoint(joint.channel)));

/** Nothing has been made yet that a set-up for this board could spoil. */
export const isBare = (robot: Robot, { board }: Pick<Robot, 'board'>): boolean =>
  hasNoSetup(robot) &&
  robot.sequences.length === 0 &&
  [board, robotOf().board].includes(robot.board);

function mergeChannels(
  present: Robot,
  given: readonly FileChannel[],
  board = present.board,
): Robot {
  const merged = given.map((channel) => mergeChannel(channel, present.joints));
  const kept = present.joints.filter((old) => !merged.some(({ id }) => id === old.id));
  return { ...present, board, joints: [...kept, ...merged].sort((a, b) => a.channel - b.channel) };
}

/** A file changes only what it knows of, and only a backup knows everything. */
export function mergeSetup(present: Robot, { rig, channels, board }: FileContents): Robot {
  if (!rig) return mergeChannels(present, channels, board);
  if (rig.converted || (hasNoSetup(rig) && rig.board === robotOf().board)) {
    return mergeChannels(present, rig.joints, (isBare(present, rig) ? rig : present).board);
  }
  const keptGroups = present.groups.filter(
    (old) => !rig.groups.some(({ slot }) => slot === old.slot),
  );
  return {
    ...robotOf(rig),
    ...(byPart(
      (name): readonly object[] => (SETUP_PARTS.includes(name) ? rig : present)[name],
    ) as RobotParts),
    name: present.name,
    groups: [...keptGroups, ...rig.groups].sort((a, b) => a.slot - b.slot),
  };
}

/** A file must not open the machine to more of the network, so it approves no other computer. */
export function mergeDevice(present: Device, { settings, remote }: Device = present): Device {
  const harmless = remote.approvedHosts.filter((host) => host === THIS_DEVICE);
  return {
    ...present,
    settings,
    remote: {
      ...remote,
      approvedOnly: remote.approvedOnly || present.remote.approvedOnly,
      approvedHosts: [...new Set([...present.remote.approvedHosts, ...harmless])],
    },
  };
}
