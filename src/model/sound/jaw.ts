import { clamp, toward } from '../../support/range';
import { FULL_LEVEL, LEVEL_MS } from '../../support/levels';
import type { Sample } from '../timeline/keyPage';
import type { LaneTraits } from '../timeline/lanes';

/** Loudness is averaged over these levels, mostly ahead: a mouth opens before its sound comes. */
const WINDOW = [-1, 0, 1, 2, 3, 4];
/** Enough to tell how loud a recording is. */
const MOST_SURVEYED = 10_000;
const USUAL_OPENING_DEGREES = 25;

/** It leaves room for the thinning to steepen a slope. */
const SPEED_SHARE = 0.7;

export interface Jaw {
  closed: number;
  open: number;
  /** In a second. */
  topSpeed: number;
}

export const looksLikeJaw = (name: string): boolean => /jaw|beak|^mouth$/i.test(name);

/** From home, the way that has more room. */
export function usualEndsOf({ rest, range, degree }: LaneTraits): Omit<Jaw, 'topSpeed'> {
  const furthest = range.max - rest < rest - range.min ? range.min : range.max;
  return { closed: rest, open: toward(rest, furthest, USUAL_OPENING_DEGREES * degree) };
}

/** What counts as quiet and as loud in this recording, however noisy or faint it is. */
function surveyOf(levels: Uint8Array): { quiet: number; loud: number } {
  const counts = new Array<number>(FULL_LEVEL + 1).fill(0);
  const stride = Math.ceil(levels.length / MOST_SURVEYED);
  for (let index = 0; index < levels.length; index += stride) counts[levels[index]!]!++;

  function quantile(share: number, least = 0): number {
    let left = share * counts.slice(least).reduce((sum, count) => sum + count, 0);
    return counts.findIndex((count, level) => level >= least && (left -= count) <= 0);
  }

  const loud = quantile(0.9, Math.ceil((quantile(0.05) + quantile(1)) / 2));
  const noise = Math.min(quantile(0.05), 0.6 * loud);
  return { quiet: noise + 0.25 * (loud - noise), loud };
}

/** A jaw that opens with the loudness, no faster than it can, and begins and ends closed. */
export function* jawSamples(levels: Uint8Array, { closed, open, topSpeed }: Jaw): Iterable<Sample> {
  const { quiet, loud } = surveyOf(levels);
  let value = closed;
  for (let index = 0; ; index++) {
    yield { atMs: index * LEVEL_MS, value };
    if (index >= levels.length && value === closed) return;
    const level = WINDOW.reduce((sum, by) => sum + (levels[index + by] ?? 0), 0) / WINDOW.length;
    const share = clamp((level - quiet) / (loud - quiet || 1), { min: 0, max: 1 });
    // Squared, it follows the sound's own size, and so closes between syllables.
    const wanted = toward(closed, open, share ** 2 * Math.abs(open - closed));
    value = toward(value, wanted, (SPEED_SHARE * topSpeed * LEVEL_MS) / 1000);
  }
}

/** A jaw needs far fewer keys than a take, which leaves few enough to edit. */
export const jawToleranceOf = ({ closed, open }: Jaw): number => 0.06 * Math.abs(open - closed);
