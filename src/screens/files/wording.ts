export const countOf = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Such as "ch 1-9, 24". The channels are in order. */
export function formatChannels(channels: readonly number[]): string {
  const runs: { first: number; last: number }[] = [];
  for (const channel of channels) {
    const run = runs.at(-1);
    if (run?.last === channel - 1) run.last = channel;
    else runs.push({ first: channel, last: channel });
  }
  const parts = runs.map(({ first, last }) => (first === last ? first : `${first}-${last}`));
  return parts.length > 0 ? `ch ${parts.join(', ')}` : 'no channels';
}
