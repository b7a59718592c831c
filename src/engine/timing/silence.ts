import type { Clock } from '../../ports/clock';
import type { Cancel } from '../../support/cancel';

const LEAST_SILENCE_MS = 500;
const SILENT_GAPS = 3;
/** What is further apart than this is a series of single commands, not a stream. */
const LONGEST_GAP_MS = 3000;
/** The short gaps inside a burst do not replace the long one between bursts. */
const BURST_MS = 100;

/**
 * Notices when a stream has been silent for 500 ms, or three of its usual gaps if that is longer.
 * Call the result whenever it is heard: it says whether that follows on from the last time.
 */
export function watchForSilence(clock: Clock, onSilent: () => void): () => 'alone' | 'follows' {
  let heardAtMs = -Infinity;
  let usual = { gapMs: 0, seenAtMs: -Infinity };
  let cancelTimer: Cancel | undefined;

  return () => {
    const gapMs = clock.nowMs() - heardAtMs;
    const isAlone = gapMs > LONGEST_GAP_MS;
    heardAtMs = clock.nowMs();
    if (gapMs >= usual.gapMs || heardAtMs - usual.seenAtMs > BURST_MS) {
      usual = { gapMs: isAlone ? 0 : gapMs, seenAtMs: heardAtMs };
    }
    cancelTimer?.();
    const silenceMs = Math.max(LEAST_SILENCE_MS, SILENT_GAPS * usual.gapMs);
    cancelTimer = clock.at(heardAtMs + silenceMs, onSilent);
    return isAlone ? 'alone' : 'follows';
  };
}
