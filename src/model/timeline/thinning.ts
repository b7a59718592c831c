import { easedShare, easeOf, EASES, thousandths, type Ease } from './ease';
import { NO_KEYS, type KeyList } from './keyList';
import type { Key, Sample } from './keyPage';

/** So that one fit never holds the thread for long. */
const MOST_SAMPLES_A_MOVE = 256;

/** The ease from the first sample to that at `end` which misses those between least. */
function fitEase(samples: readonly Sample[], end: number): Ease {
  const first = samples[0]!;
  const spanMs = samples[end]!.atMs - first.atMs;
  const rise = samples[end]!.value - first.value;
  // Least squares for what each of the two speeds adds to a move that starts and ends at rest.
  let startSquares = 0;
  let endSquares = 0;
  let products = 0;
  let startMisses = 0;
  let endMisses = 0;
  for (let index = 1; index < end; index++) {
    const t = (samples[index]!.atMs - first.atMs) / spanMs;
    const byStart = t * (1 - t) * (1 - t);
    const byEnd = t * t * (t - 1);
    const miss = (samples[index]!.value - first.value) / rise - easedShare(0, 0, t);
    startSquares += byStart * byStart;
    endSquares += byEnd * byEnd;
    products += byStart * byEnd;
    startMisses += byStart * miss;
    endMisses += byEnd * miss;
  }
  const determinant = startSquares * endSquares - products * products;
  if (rise === 0 || determinant < 1e-9) return EASES.linear;
  return easeOf(
    (startMisses * endSquares - endMisses * products) / determinant,
    (endMisses * startSquares - startMisses * products) / determinant,
  );
}

/** The key that stands for all the samples up to `end`, if one can. */
function fitKey(samples: readonly Sample[], end: number, tolerance: number): Key | null {
  const first = samples[0]!;
  const last = samples[end]!;
  const ease = fitEase(samples, end);
  for (let index = 1; index < end; index++) {
    const { atMs, value } = samples[index]!;
    const share = easedShare(ease[0], ease[1], (atMs - first.atMs) / (last.atMs - first.atMs));
    if (Math.abs(first.value + (last.value - first.value) * share - value) > tolerance) return null;
  }
  return { ...last, ease };
}

/** Where the first move ends, given that it cannot reach `tooFar`. */
function findEnd(samples: readonly Sample[], tooFar: number, tolerance: number): number {
  let end = 1;
  while (tooFar - end > 1) {
    const middle = (end + tooFar) >> 1;
    if (fitKey(samples, middle, tolerance)) end = middle;
    else tooFar = middle;
  }
  // A key on the very turn is the one that a person wants to drag.
  const distanceOf = (index: number): number => Math.abs(samples[index]!.value - samples[0]!.value);
  let turn = end;
  for (let index = end; index > 0; index--) if (distanceOf(index) >= distanceOf(turn)) turn = index;
  return distanceOf(turn) > 2 * tolerance && fitKey(samples, turn, tolerance) ? turn : end;
}

/** Turns samples, as they come, into few keys whose curve misses none by more than `tolerance`. */
export interface Thinner {
  /** One that is no later than the last is left out. */
  add(atMs: number, value: number): void;
  /** The keys as they would be if no more samples came. Ask every few hundred samples. */
  soFar(): KeyList;
}

export function createThinner(tolerance: number): Thinner {
  let settled = NO_KEYS;
  /** From the last settled key on. */
  const samples: Sample[] = [];

  return {
    add(atMs, value) {
      if (atMs > (samples.at(-1)?.atMs ?? -1)) samples.push({ atMs, value: thousandths(value) });
    },

    soFar() {
      const found: Key[] = [];
      if (settled.length === 0 && samples[0]) found.push({ ...samples[0], ease: EASES.linear });
      let open: Key | null = null;
      while (samples.length > 1) {
        const last = Math.min(samples.length - 1, MOST_SAMPLES_A_MOVE);
        open = last < MOST_SAMPLES_A_MOVE ? fitKey(samples, last, tolerance) : null;
        if (open) break;
        const end = findEnd(samples, last, tolerance);
        found.push(fitKey(samples, end, tolerance)!);
        samples.splice(0, end);
      }
      if (found.length > 0) settled = settled.append(found);
      return open ? settled.append([open]) : settled;
    },
  };
}
