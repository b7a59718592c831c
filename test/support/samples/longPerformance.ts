import { keyedSequence, type PlainKey } from '../simulated/keys';

const PERFORMANCE_MS = 600_000;
const LANE_COUNT = 24;

/** Ten minutes on joints 0 to 23. */
export function longPerformance(keyCount: number) {
  const length = Math.ceil(keyCount / LANE_COUNT);
  const lanes = Array.from({ length: LANE_COUNT }, (_, lane) =>
    Array.from({ length }, (_, index): PlainKey => {
      const atMs = Math.round((index * PERFORMANCE_MS) / (length - 1));
      const swing = Math.sin(atMs / (300 + 17 * lane)) * Math.sin(atMs / 23_000 + lane);
      return [atMs, Math.round(1500 + 500 * swing), 'ease-in-out'];
    }),
  );
  return keyedSequence({ ...lanes });
}
