import type { Clock } from '../../ports/clock';
import type { Cancel } from '../../support/cancel';

export const LEAST_SILENCE_MS = 500;
const SILENT_GAPS = 3;
/** What is further apart than this is a series of single commands, not a stream. */
const LONGEST_GAP_MS = 3000;
/** The short gaps inside a burst do not replace the long one between bursts. */
const BURST_MS = 100;

/** Notices when a stream has been silent for 500 ms, or three of its usual gaps if that is longer. */
export function watchForSilence(clock: Clock, onSilent: () => void) {
  let heardAtMs = -Infinity;
  let usual = { gapMs: 0, seenAtMs: -Infinity };
  let cancelTimer: Cancel | undefined;
  /** What is heard now does not follow on from what was heard last. */
  const isOver = (): boolean => clock.nowMs() - heardAtMs > LONGEST_GAP_MS;

  return {
    isOver,
    noteHeard(): void {
      const gapMs = isOver() ? 0 : clock.nowMs() - heardAtMs;
      heardAtMs = clock.nowMs();
      if (gapMs >= usual.gapMs || heardAtMs - usual.seenAtMs > BURST_MS) {
        usual = { gapMs, seenAtMs: heardAtMs };
      }
      cancelTimer?.();
      const silenceMs = Math.max(LEAST_SILENCE_MS, SILENT_GAPS * usual.gapMs);
      cancelTimer = clock.at(heardAtMs + silenceMs, onSilent);
    },
  };
}
