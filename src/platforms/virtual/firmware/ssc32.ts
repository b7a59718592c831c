import { clampPulse, type Firmware, type Hardware } from './firmware';
import { createLineBuffer } from './lineBuffer';

const ESCAPE = '\x1b';
const IGNORED = ' \t\n';
// A decimal point ends a number.
const PAIR = /#(\d+)P(\d+)(?:\.\d*)?(?:S(\d+))?/g;
const TIME = /[\d.]T(\d+)/;
const MAX_TIME_MS = 65535;
const MAX_OFFSET_US = 100;

/** Lynxmotion's SSC-32. It stores no sequences. */
export function ssc32Firmware({ clock, horns, reply }: Hardware): Firmware {
  // The real one parses as bytes arrive, so this only has to hold a move of all 32 channels.
  const buffer = createLineBuffer('\r', 1024);
  const offsetsUs = new Map<number, number>();
  /** STOP leaves these running, so Q answers + until the move would have ended. */
  const timerEndsMs = new Map<number, number>();

  function move(line: string): void {
    const pulses = new Map<number, number | null>();
    let timeMs = Math.min(MAX_TIME_MS, Number(TIME.exec(line)?.[1] ?? 0));
    for (const pair of line.matchAll(PAIR)) {
      const [channel, askedUs, speedUsPerS] = [Number(pair[1]), Number(pair[2]), Number(pair[3])];
      const toUs = askedUs === 0 ? null : clampPulse(askedUs) + (offsetsUs.get(channel) ?? 0);
      const fromUs = horns.pulseUs(channel);
      pulses.set(channel, toUs);
      // All channels of a line arrive together, so the slowest sets the time.
      if (speedUsPerS > 0 && fromUs !== null && toUs !== null) {
        timeMs = Math.max(timeMs, (Math.abs(toUs - fromUs) / speedUsPerS) * 1000);
      }
    }
    for (const channel of pulses.keys()) timerEndsMs.set(channel, clock.nowMs() + timeMs);
    if (pulses.size > 0) horns.drive(pulses, timeMs);
  }

  function offset(channel: number, offsetUs: number): void {
    if (Math.abs(offsetUs) > MAX_OFFSET_US) return;
    const nowUs = horns.pulseUs(channel);
    const changeUs = offsetUs - (offsetsUs.get(channel) ?? 0);
    offsetsUs.set(channel, offsetUs);
    if (nowUs !== null) horns.drive(new Map([[channel, nowUs + changeUs]]), 0);
  }

  const OTHERS: [RegExp, (channel: number, value: number) => void][] = [
    [/^Q$/g, () => reply(clock.nowMs() < Math.max(...timerEndsMs.values()) ? '+' : '.')],
    [/^VER$/g, () => reply('SSC32-VIRTUAL\r')],
    [/QP(\d+)/g, (channel) => reply(String.fromCharCode((horns.pulseUs(channel) ?? 0) / 10))],
    [/STOP(\d+)/g, horns.freeze],
    [/#(\d+)[LH]/g, (channel) => horns.drive(new Map([[channel, null]]), 0)],
    [/#(\d+)PO(-?\d+)/g, offset],
  ];

  /** A line holds one type of command. */
  function run(line: string): void {
    const other = OTHERS.find(([pattern]) => line.search(pattern) === 0);
    if (!other) return move(line);
    const [pattern, act] = other;
    for (const [, channel, value] of line.matchAll(pattern)) act(Number(channel), Number(value));
  }

  return {
    receive(character) {
      if (character === ESCAPE) return buffer.clear();
      if (IGNORED.includes(character)) return;
      const line = buffer.add(character);
      if (line !== null) run(line.toUpperCase());
    },
    halt: buffer.clear,
  };
}
