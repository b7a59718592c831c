import type { Clock } from '../../ports/clock';
import { createAlarmClock } from '../shared/alarmClock';
import NativeAlarm from './specs/NativeAlarm';

export function createAndroidClock(): Clock {
  let pendingRing: (() => void) | null = null;
  NativeAlarm.onRing(() => pendingRing?.());
  return createAlarmClock({
    nowMs: () => NativeAlarm.nowMs(),
    wallMs: () => Date.now(),
    arm(delayMs, ring) {
      pendingRing = ring;
      NativeAlarm.arm(delayMs);
    },
    disarm() {
      pendingRing = null;
    },
  });
}
