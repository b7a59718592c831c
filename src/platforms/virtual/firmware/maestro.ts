import { halvesOf, runLoop, send, take, type ByteLoop } from './binary';
import { clampPulse, type Firmware, type Hardware } from './firmware';

const PROTOCOL_ERROR = 0x10;
const MINI_SSC = 0xff;
const SET_TARGETS = 0x9f;

/** A Pololu Maestro in the mode USB Dual Port, with each channel's limits widened to 500-2500 µs. */
export function maestroFirmware(hardware: Hardware): Firmware {
  const { horns } = hardware;
  const channelCount = horns.read().length;
  const speedsUsPerS = new Map<number, number>();
  let errors = 0;
  let unfinished: number[] = [];

  /** Any error sends every channel home, and the factory home is no pulses. */
  function fail(): void {
    errors |= PROTOCOL_ERROR;
    unfinished = [];
    horns.release();
  }

  function setTarget(channel: number, quarters: number): void {
    if (channel >= channelCount) return fail();
    const toUs = quarters === 0 ? null : clampPulse(quarters / 4);
    const distanceUs = Math.abs((toUs ?? 0) - (horns.pulseUs(channel) ?? 0));
    const speedUsPerS = speedsUsPerS.get(channel) || Infinity;
    horns.drive(new Map([[channel, toUs]]), (1000 * distanceUs) / speedUsPerS);
  }

  function setTargets([count = 0, first = 0, ...data]: number[]): void {
    for (let index = 0; index < count; index++) {
      setTarget(first + index, data[2 * index]! + 128 * data[2 * index + 1]!);
    }
  }

  function sendErrors(): void {
    send(hardware, ...halvesOf(errors));
    errors = 0;
  }

  const commands: Record<number, [dataLength: number, (channel: number, value: number) => void]> = {
    0x84: [3, setTarget],
    0x87: [3, (channel, speed) => speedsUsPerS.set(channel, 25 * speed)],
    0x89: [3, () => {}],
    0x90: [1, (channel) => send(hardware, ...halvesOf(4 * (horns.pulseUs(channel) ?? 0)))],
    0x93: [0, () => send(hardware, Number(horns.isMoving()))],
    0xa1: [0, sendErrors],
    0xa2: [0, horns.release],
    0xa4: [0, () => {}],
  };

  function* readMiniSsc(): ByteLoop {
    const [channel = 0, position = 0] = yield* take(2);
    setTarget(channel, 6000 + 15 * (position - 127));
  }

  return runLoop(function* () {
    const byte = yield;
    if (byte > 0x7f && unfinished.length > 0) fail();
    if (byte === MINI_SSC) return yield* readMiniSsc();
    unfinished.push(byte);
    const [code = 0, first = 0, low = 0, high = 0] = unfinished;
    if (code === SET_TARGETS && channelCount > 6) {
      if (unfinished.length === 3 + 2 * first) setTargets(unfinished.splice(0).slice(1));
      return;
    }
    const [dataLength, run] = commands[code] ?? [0, fail];
    if (unfinished.length <= dataLength) return;
    unfinished = [];
    run(first, low + 128 * high);
  });
}
