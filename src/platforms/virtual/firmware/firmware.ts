import type { Clock } from '../../../ports/clock';
import type { ServoTrouble } from '../../../ports/virtualBoard';
import type { Horns } from '../horns';

/** What firmware runs on. */
export interface Hardware {
  clock: Clock;
  horns: Horns;
  reply(text: string): void;
  trouble(): ServoTrouble;
}

export interface Firmware {
  /** One byte, as the character with that code. */
  receive(character: string): void;
  /** Drops its timers, before other firmware takes its place. */
  halt(): void;
}

export const MAX_PULSE_US = 2500;

export const clampPulse = (pulseUs: number): number =>
  Math.min(MAX_PULSE_US, Math.max(500, pulseUs));

/** The pulses of a well-formed `#1P1500#2P900`. The last for a channel wins. */
export const readPairs = (text: string): Map<number, number> =>
  new Map(
    [...text.matchAll(/#(\d+)P(\d+)/g)].map(([, channel, pulse]) => [
      Number(channel),
      clampPulse(Number(pulse)),
    ]),
  );
