import { clampPulse, type Firmware, type Hardware } from './firmware';
import { createLineBuffer } from './lineBuffer';

const ESCAPE = '\x1b';
const IGNORED = ' \t\n';
// A decimal point ends a number.
const PAIR = /#(\d+)P(\d+)(?:\.\d*)?(?:S(\d+))?/g;
const TIME = /[\d.]T(\d+)/;
const STOP = /STOP(\d+)/g;
const MAX_TIME_MS = 65535;

/** Lynxmotion's SSC-32. It stores no sequences. */
export function ssc32Firmware({ horns, reply }: Hardware): Firmware {
  // The real one parses as bytes arrive, so this only has to hold a move of all 32 channels.
  const buffer = createLineBuffer('\r', 1024);

  function move(line: string): void {
    const pulses = new Map<number, number | null>();
    let timeMs = Math.min(MAX_TIME_MS, Number(TIME.exec(line)?.[1] ?? 0));
    for (const pair of line.matchAll(PAIR)) {
      const [channel, askedUs, speedUsPerS] = [Number(pair[1]), Number(pair[2]), Number(pair[3])];
      const toUs = askedUs === 0 ? null : clampPulse(askedUs);
      const fromUs = horns.pulseUs(channel);
      pulses.set(channel, toUs);
      // All channels of a line arrive together, so the slowest sets the time.
      if (speedUsPerS > 0 && fromUs !== null && toUs !== null) {
        timeMs = Math.max(timeMs, (Math.abs(toUs - fromUs) / speedUsPerS) * 1000);
      }
    }
    if (pulses.size > 0) horns.drive(pulses, timeMs);
  }

  function run(line: string): void {
    if (line === 'Q') reply(horns.isMoving() ? '+' : '.');
    if (line === 'VER') reply('SSC32-VIRTUAL\r');
    for (const [, channel] of line.matchAll(STOP)) horns.freeze(Number(channel));
    move(line);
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
