import { createAlarmClock } from '../../../src/platforms/shared/alarmClock';

/** Lets every pending promise callback run. */
const settle = () =>
  new Promise<void>((resolve) => {
    void Promise.resolve().then(() => process.nextTick(resolve));
  });

/** A Clock that moves only in `advance`, stopping exactly at each deadline on the way. */
export function createFakeClock() {
  let nowMs = 0;
  let pending: { atMs: number; ring: () => void } | null = null;
  const clock = createAlarmClock({
    nowMs: () => nowMs,
    wallMs: () => Date.UTC(2027, 0, 1) + nowMs,
    arm: (delayMs, ring) => (pending = { atMs: nowMs + delayMs, ring }),
    disarm: () => (pending = null),
  });

  async function advance(durationMs: number) {
    const endMs = nowMs + durationMs;
    await settle();
    while (pending && pending.atMs <= endMs) {
      const { atMs, ring } = pending;
      pending = null;
      nowMs = Math.max(nowMs, atMs);
      ring();
      await settle();
    }
    nowMs = endMs;
  }

  /** Time passes with the process frozen: overdue timers wait for the next `advance`. */
  const stall = (durationMs: number) => void (nowMs += durationMs);

  return { ...clock, advance, stall, hasTimers: () => pending !== null };
}
