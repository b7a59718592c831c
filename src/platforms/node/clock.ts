import type { Clock } from '../../ports/clock';
import { createAlarmClock, type Alarm } from '../shared/alarmClock';

/** Linux lets a sleep overrun by a thousandth of its length, so a long one is taken in pieces. */
const LONGEST_SLEEP_MS = 500;
/**
 * Timers count whole milliseconds, and rounding up would idle a full wire for a tenth of the time.
 * So the last fraction is slept in naps, between which input gets a turn.
 */
const LONGEST_NAP_MS = 0.25;
const NEVER_SET = new Int32Array(new SharedArrayBuffer(4));

function createNodeAlarm(): Alarm {
  let timeout: NodeJS.Timeout | undefined;
  let immediate: NodeJS.Immediate | undefined;

  function disarm(): void {
    clearTimeout(timeout);
    clearImmediate(immediate);
  }

  function ringAt(deadlineMs: number, ring: () => void): void {
    const leftMs = (): number => deadlineMs - performance.now();
    const wake = (): void => (leftMs() > 0 ? ringAt(deadlineMs, ring) : ring());
    const wholeMs = Math.floor(leftMs());
    if (wholeMs > 0) {
      timeout = setTimeout(wake, Math.min(wholeMs, LONGEST_SLEEP_MS));
      return;
    }
    immediate = setImmediate(() => {
      Atomics.wait(NEVER_SET, 0, 0, Math.min(leftMs(), LONGEST_NAP_MS));
      wake();
    });
  }

  return {
    nowMs: () => performance.now(),
    wallMs: () => Date.now(),
    arm(delayMs, ring) {
      disarm();
      ringAt(performance.now() + delayMs, ring);
    },
    disarm,
  };
}

export const createNodeClock = (): Clock => createAlarmClock(createNodeAlarm());
