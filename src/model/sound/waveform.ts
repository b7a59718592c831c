import { fromBase64 } from '@exodus/bytes/base64.js';
import type { Work } from '../../support/work';
import type { Soundtrack } from './soundtrack';

const LEVELS_A_SLICE = 4096;

/** The levels, then the louder of each two of them, and so on down to the loudest of all. */
export type Waveform = Uint8Array[];

export function* levelsOf({ levels }: Soundtrack): Work<Uint8Array> {
  const all = new Uint8Array(levels.sizeBytes);
  let count = 0;
  for (const piece of levels) {
    const bytes = fromBase64(piece);
    all.set(bytes, count);
    count += bytes.length;
    yield;
  }
  return all;
}

export function* waveformOf(sound: Soundtrack): Work<Waveform> {
  const tiers = [yield* levelsOf(sound)];
  for (let fine = tiers[0]!; fine.length > 1; fine = tiers.at(-1)!) {
    const coarse = new Uint8Array(Math.ceil(fine.length / 2));
    for (let index = 0; index < coarse.length; index++) {
      coarse[index] = Math.max(fine[2 * index]!, fine[2 * index + 1] ?? 0);
      if (index % LEVELS_A_SLICE === 0) yield;
    }
    tiers.push(coarse);
  }
  return tiers;
}

/** Between two places among the levels. It looks at a few numbers, however far apart they are. */
export function loudestOf(waveform: Waveform, from: number, to: number): number {
  const tier = Math.min(waveform.length - 1, Math.max(0, Math.floor(Math.log2(to - from)) - 1));
  let loudest = 0;
  for (let index = Math.floor(from / 2 ** tier); index < to / 2 ** tier; index++)
    loudest = Math.max(loudest, waveform[tier]![index] ?? 0);
  return loudest;
}
