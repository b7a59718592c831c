export const countOf = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Such as "1-9, 24". The channels are in order. */
function formatRuns(channels: readonly number[]): string {
  const runs: { first: number; last: number }[] = [];
  for (const channel of channels) {
    const run = runs.at(-1);
    if (run?.last === channel - 1) run.last = channel;
    else runs.push({ first: channel, last: channel });
  }
  return runs.map(({ first, last }) => (first === last ? first : `${first}-${last}`)).join(', ');
}

export const formatChannels = (channels: readonly number[]): string =>
  channels.length > 0 ? `ch ${formatRuns(channels)}` : 'no channels';

/** For running text. */
export const listChannels = (channels: readonly number[]): string =>
  `${channels.length === 1 ? 'channel' : 'channels'} ${formatRuns(channels)}`;

/** "6.4 s", or "2:05.0" from a minute. */
export function formatTime(timeMs: number): string {
  const tenths = Math.round(timeMs / 100);
  const minutes = Math.floor(tenths / 600);
  const seconds = ((tenths % 600) / 10).toFixed(1);
  return minutes === 0 ? `${seconds} s` : `${minutes}:${seconds.padStart(4, '0')}`;
}
