import { MAX_LATE_MS } from '../../engine/motion/createCues';
import type { Cancel } from '../../support/cancel';
import type { Clock } from '../../ports/clock';
import type { TimedLine } from './planLines';

export interface Sending {
  /** Resolves when the last line has lasted its time. Never, once cancelled. */
  done: Promise<void>;
  playedMs(): number;
  cancel: Cancel;
}

function* linesOf(passes: readonly TimedLine[][]): Generator<TimedLine, undefined> {
  for (const pass of passes) yield* pass;
}

/** Sends each line at its absolute deadline, so that lateness never adds up. */
export function sendOnTime(
  clock: Clock,
  passes: readonly TimedLine[][],
  send: (text: string) => void,
): Sending {
  const lines = linesOf(passes);
  let startMs = clock.nowMs();
  let plannedMs = 0;
  let cancelTimer: Cancel | undefined;

  const done = new Promise<void>(function playNext(resolve) {
    const line = lines.next().value;
    if (!line) return resolve();
    // After a stall it carries on from now: catching up would rush the machine.
    const lateMs = clock.nowMs() - (startMs + plannedMs);
    if (lateMs > MAX_LATE_MS) startMs += lateMs;
    if (line.text !== null) send(line.text);
    plannedMs += line.lastsMs;
    cancelTimer = clock.at(startMs + plannedMs, () => playNext(resolve));
  });

  return {
    done,
    playedMs: () => Math.min(plannedMs, clock.nowMs() - startMs),
    cancel: () => cancelTimer?.(),
  };
}
