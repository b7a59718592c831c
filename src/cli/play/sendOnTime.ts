import { createPacer } from '../../engine/player/pacer';
import type { Clock } from '../../ports/clock';
import type { Cancel } from '../../support/cancel';
import type { TimedLine } from './planLines';

export interface Sending {
  /** Resolves when the last line has lasted its time. Never, once cancelled. */
  done: Promise<void>;
  playedMs(): number;
  cancel: Cancel;
}

export function sendOnTime(
  clock: Clock,
  lines: Iterator<TimedLine>,
  send: (text: string) => void,
): Sending {
  let last = { startMs: 0, lastsMs: 0 };
  let finish: () => void;
  const done = new Promise<void>((resolve) => (finish = resolve));
  const pacer = createPacer(clock, () => {
    const line = lines.next();
    if (line.done) {
      finish();
      return null;
    }
    const { text, lastsMs } = line.value;
    if (text !== null) send(text);
    last = { startMs: last.startMs + last.lastsMs, lastsMs };
    return lastsMs;
  });
  pacer.start();

  return {
    done,
    playedMs: () => last.startMs + last.lastsMs * pacer.frameShare(),
    cancel: pacer.stop,
  };
}
