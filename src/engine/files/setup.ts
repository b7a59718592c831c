import isSame from 'fast-deep-equal';
import { JOINT_NAME_LENGTH, defaultJoint, type Joint } from '../../model/joint';
import type { FileChannel, FileContents } from '../../formats/contents';
import { emptyRigFile, type RigFile } from '../../formats/rigFile';
import { THIS_DEVICE } from '../../model/preferences';
import type { Library } from '../library/createLibrary';

/** What a file replaces, where sequences and saved commands are only ever added. */
export type Setup = Omit<RigFile, 'sequences' | 'savedCommands'>;

export const jointOf = (joints: readonly Joint[], wanted: number): Joint =>
  joints.find(({ channel }) => channel === wanted) ?? defaultJoint(wanted);

function mergeChannel(given: FileChannel, present: readonly Joint[]): Joint {
  const { channel, minUs, maxUs } = given;
  const old = jointOf(present, channel);
  // Another home would set a wheel turning at Stop, or a mirrored pair against each other.
  const keepsHome =
    old.continuous || old.mirrors !== null || present.some(({ mirrors }) => mirrors === channel);
  return {
    ...old,
    name: given.name.slice(0, JOINT_NAME_LENGTH) || old.name,
    minUs: keepsHome ? Math.min(minUs, old.homeUs) : minUs,
    maxUs: keepsHome ? Math.max(maxUs, old.homeUs) : maxUs,
    homeUs: keepsHome ? old.homeUs : given.homeUs,
    speedCapUsPerS: given.speedCapUsPerS ?? old.speedCapUsPerS,
  };
}

const isBlank = (setup: Setup): boolean =>
  isSame({ ...setup, sequences: [], savedCommands: [] }, emptyRigFile());

/** Nothing has been made yet that `next` could spoil. */
export const isNewRobot = (
  { settings, channels, groups, sequences }: RigFile,
  next: Setup,
): boolean =>
  groups.length + sequences.length === 0 &&
  channels.every((joint) => isSame(joint, defaultJoint(joint.channel))) &&
  [next.settings.board, emptyRigFile().settings.board].includes(settings.board);

function mergeChannels(
  present: Setup,
  given: readonly FileChannel[],
  board = present.settings.board,
): Setup {
  const merged = given.map((channel) => mergeChannel(channel, present.channels));
  const kept = present.channels.filter(
    (old) => !given.some(({ channel }) => channel === old.channel),
  );
  const channels = [...kept, ...merged].sort((a, b) => a.channel - b.channel);
  return { ...present, channels, settings: { ...present.settings, board } };
}

/** A file changes only what it knows of, and only a backup knows everything. */
export function mergeSetup(
  present: RigFile,
  { rig, isConverted, ...contents }: FileContents,
): Setup {
  if (!rig) return mergeChannels(present, contents.channels, contents.board);
  if (isConverted || isBlank(rig)) {
    const { settings } = isNewRobot(present, rig) ? rig : present;
    return mergeChannels(present, rig.channels, settings.board);
  }
  const { settings, remote, control, channels, groups } = rig;
  const keptGroups = present.groups.filter((old) => !groups.some(({ slot }) => slot === old.slot));
  return {
    settings,
    remote: mergeRemote(present.remote, remote),
    control,
    channels,
    groups: [...keptGroups, ...groups].sort((a, b) => a.slot - b.slot),
  };
}

/** A file must not open the machine to more of the network, so it approves no other computer. */
function mergeRemote(present: Setup['remote'], given: Setup['remote']): Setup['remote'] {
  const harmless = given.approvedHosts.filter((host) => host === THIS_DEVICE);
  return {
    ...given,
    approvedOnly: given.approvedOnly || present.approvedOnly,
    approvedHosts: [...new Set([...present.approvedHosts, ...harmless])],
  };
}

export function adoptSetup(library: Library, setup: Setup): void {
  const isDropped = (old: Joint): boolean =>
    !setup.channels.some(({ channel }) => channel === old.channel);
  library.settings.updateStored(setup.settings);
  library.remote.updateStored(setup.remote);
  library.joints.remove(...library.joints.all().filter(isDropped));
  library.joints.put(...setup.channels);
  library.groups.remove(
    ...library.groups.all().filter((old) => !setup.groups.some(({ slot }) => slot === old.slot)),
  );
  library.groups.put(...setup.groups);
  // Last, or the old limits would clamp the new sliders.
  library.control.updateStored(setup.control);
}
