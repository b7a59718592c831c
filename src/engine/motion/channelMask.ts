/** A set of channels, one bit each. 0 and 32 share a bit, but no board has both. */
export type ChannelMask = number;

export const ALL_CHANNELS: ChannelMask = ~0;

export const bitOf = (channel: number): ChannelMask => 1 << channel;

export function maskOf(targets: readonly { channel: number }[]): ChannelMask {
  let mask = 0;
  for (const { channel } of targets) mask |= 1 << channel;
  return mask;
}
