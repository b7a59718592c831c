import type { Frames, Reply } from './driver';

/** One write, or none if there is nothing to say. */
export const framesOf = (bytes: readonly number[]): Frames =>
  bytes.length > 0 ? [new Uint8Array(bytes)] : [];

export const lowFirst = (word: number): number[] => [word & 0xff, word >> 8];

/** For protocols that keep a byte's top bit for commands. */
export const sevenBitPair = (value: number): number[] => [value & 0x7f, value >> 7];

export const routineReply = (bytes: readonly number[], meaning?: Partial<Reply>): Reply => ({
  bytes: new Uint8Array(bytes),
  text: '',
  isRoutine: true,
  ...meaning,
});

export const inBatches = <Item>(items: readonly Item[], size: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

/** Values for neighbouring channels, which many boards take in one message. */
export interface Run {
  first: number;
  values: number[];
}

export function runsOf(values: [channel: number, value: number][], longest: number): Run[] {
  const runs: Run[] = [];
  let run: Run | undefined;
  for (const [channel, value] of values.sort((a, b) => a[0] - b[0])) {
    if (run && channel === run.first + run.values.length && run.values.length < longest) {
      run.values.push(value);
    } else runs.push((run = { first: channel, values: [value] }));
  }
  return runs;
}
