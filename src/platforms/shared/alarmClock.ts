import type { Clock } from '../../ports/clock';

/** The least that a platform must offer for a Clock: the time, and one alarm. */
export interface Alarm {
  nowMs(): number;
  wallMs(): number;
  /** Replaces the pending alarm. It may ring early, or when no longer wanted. */
  arm(delayMs: number, ring: () => void): void;
  disarm(): void;
}

interface Timer {
  deadlineMs: number;
  task: () => void;
}

export function createAlarmClock(alarm: Alarm): Clock {
  // Soonest first. There are a dozen at most, so an array beats a heap.
  const timers: Timer[] = [];
  let armedForMs: number | null = null;
  let ringing = false;

  function armForSoonest(): void {
    if (ringing) return;
    const soonest = timers[0];
    if (!soonest) {
      armedForMs = null;
      alarm.disarm();
    } else if (armedForMs === null || soonest.deadlineMs < armedForMs) {
      armedForMs = soonest.deadlineMs;
      alarm.arm(Math.max(0, soonest.deadlineMs - alarm.nowMs()), ring);
    }
  }

  function remove(timer: Timer): boolean {
    const index = timers.indexOf(timer);
    if (index >= 0) timers.splice(index, 1);
    return index >= 0;
  }

  function ring(): void {
    armedForMs = null;
    ringing = true;
    const nowMs = alarm.nowMs();
    try {
      // Timers that these tasks set wait for the next ring, so input and output get a turn.
      for (const timer of timers.filter(({ deadlineMs }) => deadlineMs <= nowMs)) {
        if (remove(timer)) timer.task();
      }
    } finally {
      ringing = false;
      armForSoonest();
    }
  }

  return {
    nowMs: () => alarm.nowMs(),
    wallMs: () => alarm.wallMs(),
    at(deadlineMs, task) {
      const timer = { deadlineMs, task };
      const later = timers.findIndex((other) => other.deadlineMs > deadlineMs);
      timers.splice(later < 0 ? timers.length : later, 0, timer);
      armForSoonest();
      return () => {
        if (remove(timer)) armForSoonest();
      };
    },
  };
}
