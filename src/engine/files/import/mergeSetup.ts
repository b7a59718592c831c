import { JOINT_NAME_LENGTH, defaultJoint, type Joint } from '../../../model/joint';
import type { FileChannel, FileContents } from '../../../formats/read/contents';
import type { RigFile } from '../../../formats/rigFile';

/** What a file replaces, where sequences and saved commands are only ever added. */
export type Setup = Omit<RigFile, 'sequences' | 'savedCommands'>;

export const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

function mergeChannel(given: FileChannel, present: readonly Joint[]): Joint {
  const { channel, minUs, maxUs } = given;
  const old = present.find((joint) => joint.channel === channel) ?? defaultJoint(channel);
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
  if (contents.format !== 'rig') {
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
