import { halvesOf, runLoop, send, skipToPair, take, wordAt } from './binary';
import { clampPulse, type Firmware, type Hardware } from './firmware';

const STEP_MS = 20;

/** A Hiwonder LSC controller with PWM servos and no stored groups. Its frames have no checksum. */
export function hiwonderLscFirmware(hardware: Hardware): Firmware {
  const { horns } = hardware;

  function move(count: number, data: number[]): void {
    const pulses = new Map<number, number>();
    for (let at = 2; at < 2 + 3 * count; at += 3) {
      const pulseUs = wordAt(data, at + 1);
      if (pulseUs === clampPulse(pulseUs)) pulses.set(data[at]!, pulseUs);
    }
    horns.drive(pulses, Math.min(30_000, Math.max(STEP_MS, wordAt(data, 0))));
  }

  return runLoop(function* () {
    yield* skipToPair(0x55);
    const length = yield;
    const [command, count = 0, ...data] = yield* take(length - 1);
    if (command === 0x03) move(count, data);
    if (command === 0x0f) send(hardware, 0x55, 0x55, 4, command, ...halvesOf(7500));
    if (command === 0x14) horns.drive(new Map(data.slice(0, count).map((id) => [id, null])), 0);
  });
}
