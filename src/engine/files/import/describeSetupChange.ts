import { BOARD_PROFILES } from '../../../model/board';
import { defaultJoint } from '../../../model/joint';
import { quoteName } from '../../../formats/read/place';
import { isSame, type Setup } from './mergeSetup';

const listChannels = (channels: number[]): string =>
  `${channels.length === 1 ? 'channel' : 'channels'} ${channels.join(', ')}`;

function describeChannels(before: Setup, after: Setup): string[] {
  const setupOf = ({ channels }: Setup, wanted: number): unknown =>
    channels.find(({ channel }) => channel === wanted) ?? defaultJoint(wanted);
  const changed = [
    ...new Set([...before.channels, ...after.channels].map(({ channel }) => channel)),
  ]
    .filter((channel) => !isSame(setupOf(before, channel), setupOf(after, channel)))
    .sort((a, b) => a - b);
  const isUntouched = (channel: number): boolean =>
    isSame(setupOf(before, channel), defaultJoint(channel));
  const fresh = changed.filter(isUntouched);
  const replaced = changed.filter((channel) => !isUntouched(channel));
  return [
    ...(fresh.length > 0 ? [`Sets up ${listChannels(fresh)}.`] : []),
    ...(replaced.length > 0 ? [`Replaces your set-up of ${listChannels(replaced)}.`] : []),
  ];
}

function describeGroups(before: Setup, after: Setup): string[] {
  return after.groups.flatMap((group) => {
    const old = before.groups.find(({ slot }) => slot === group.slot);
    if (isSame(old, group)) return [];
    const name = quoteName(group.name);
    return old
      ? [`Replaces group ${group.slot}, ${quoteName(old.name)}, with ${name}.`]
      : [`Fills group ${group.slot} with ${name}.`];
  });
}

/** One sentence for each thing that differs. */
export function describeSetupChange(before: Setup, after: Setup): string[] {
  const { board, baud } = after.settings;
  const sentences = {
    settings: `Replaces the settings: board profile ${BOARD_PROFILES[board].label}, ${baud} baud.`,
    remote: `Replaces the remote settings: port ${after.remote.port}, and the approved senders. The UDP switch stays as it is.`,
    control: "Replaces the Control screen's sliders and switches.",
  };
  return [
    ...describeChannels(before, after),
    ...describeGroups(before, after),
    ...(['settings', 'remote', 'control'] as const)
      .filter((part) => !isSame(before[part], after[part]))
      .map((part) => sentences[part]),
  ];
}
