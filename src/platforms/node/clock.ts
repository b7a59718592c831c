import type { Clock } from '../../ports/clock';
import { createAlarmClock, type Alarm } from '../shared/alarmClock';

/** Linux lets a sleep overrun by a thousandth of its length, so a long one is taken in pieces. */
const LONGEST_SLEEP_MS = 500;

export function createNodeAlarm(): Alarm {
  let timeout: NodeJS.Timeout | undefined;
  let immediate: NodeJS.Immediate | undefined;

  function disarm(): void {
    clearTimeout(timeout);
    clearImmediate(immediate);
  }

  return {
    nowMs: () => performance.now(),
    wallMs: () => Date.now(),
    arm(delayMs, ring) {
      disarm();
      if (delayMs <= 0) immediate = setImmediate(ring);
      else timeout = setTimeout(ring, Math.min(Math.ceil(delayMs), LONGEST_SLEEP_MS));
    },
    disarm,
  };
}

export const createNodeClock = (): Clock => createAlarmClock(createNodeAlarm());
