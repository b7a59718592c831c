import isSame from 'fast-deep-equal';
import { quoteName } from '../../formats/faults';
import { BOARD_PROFILES } from '../../model/board';
import { JOINT_NAME_LENGTH, defaultJoint, type Joint } from '../../model/joint';
import type { FileChannel, FileContents } from '../../formats/contents';
import type { RigFile } from '../../formats/rigFile';
import type { Library } from '../library/createLibrary';

/** What a file replaces, where sequences and saved commands are only ever added. */
export type Setup = Omit<RigFile, 'sequences' | 'savedCommands'>;

const jointOf = (joints: readonly Joint[], wanted: number): Joint =>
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

export function mergeSetup(present: Setup, contents: FileContents): Setup {
  if (!contents.rig) {
    const given = contents.channels.map((channel) => mergeChannel(channel, present.channels));
    const kept = present.channels.filter(
      (old) => !given.some(({ channel }) => channel === old.channel),
    );
    return { ...present, channels: [...kept, ...given].sort((a, b) => a.channel - b.channel) };
  }
  const { settings, remote, control, channels, groups } = contents.rig;
  const keptGroups = present.groups.filter((old) => !groups.some(({ slot }) => slot === old.slot));
  return {
    settings,
    // A file must not open the machine to more of the network.
    remote: { ...remote, approvedOnly: remote.approvedOnly || present.remote.approvedOnly },
    control,
    channels,
    groups: [...keptGroups, ...groups].sort((a, b) => a.slot - b.slot),
  };
}

export function adoptSetup(library: Library, setup: Setup): void {
  const isDropped = (old: Joint): boolean =>
    !setup.channels.some(({ channel }) => channel === old.channel);
  library.settings.updateStored(setup.settings);
  library.remote.updateStored(setup.remote);
  library.channels.remove(...library.channels.all().filter(isDropped));
  library.channels.put(...setup.channels);
  library.groups.put(...setup.groups);
  // Last, or the old limits would clamp the new sliders.
  library.control.updateStored(setup.control);
}

/** One sentence for each thing that differs. */
export function describeSetupChange(before: Setup, after: Setup): string[] {
  const channels = [...new Set([...before.channels, ...after.channels].map((one) => one.channel))]
    .filter((one) => !isSame(jointOf(before.channels, one), jointOf(after.channels, one)))
    .sort((a, b) => a - b)
    .map((channel) => `Replaces the set-up of channel ${channel}.`);
  const groups = after.groups.flatMap((group) => {
    const old = before.groups.find(({ slot }) => slot === group.slot);
    const name = quoteName(group.name);
    if (!old) return `Fills group ${group.slot} with ${name}.`;
    return isSame(old, group)
      ? []
      : `Replaces group ${group.slot}, ${quoteName(old.name)}, with ${name}.`;
  });
  const { board, baud } = after.settings;
  const sentences = {
    settings: `Replaces the settings: board profile ${BOARD_PROFILES[board].label}, ${baud} baud.`,
    remote: `Replaces the remote settings: port ${after.remote.port}, and the approved senders. The UDP switch stays as it is.`,
    control: "Replaces the Control screen's sliders and switches.",
  };
  const parts = (['settings', 'remote', 'control'] as const)
    .filter((part) => !isSame(before[part], after[part]))
    .map((part) => sentences[part]);
  return [...channels, ...groups, ...parts];
}
