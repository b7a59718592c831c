import type { Rig } from '../../core/channels/rig';

/** Its name, or "Channel 3" while it has none. */
export const channelName = (rig: Rig, channel: number): string =>
  rig.channels.get(channel)?.setup.name || `Channel ${channel}`;

/** "channel 4", or "channels 1-6, 9", from numbers in order. */
export function listChannels(channels: readonly number[]): string {
  const firsts = channels.filter((channel) => !channels.includes(channel - 1));
  const lasts = channels.filter((channel) => !channels.includes(channel + 1));
  const runs = firsts.map((first, run) =>
    first === lasts[run] ? first : `${first}-${lasts[run]}`,
  );
  return `${channels.length === 1 ? 'channel' : 'channels'} ${runs.join(', ')}`;
}
