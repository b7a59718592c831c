import { isWithin, outside, type Range } from '../../support/range';
import { ok, refuse, type Refusal, type Result } from '../../support/result';
import { toPulseUs } from '../boards/board';
import { findRepeatedChannel, type Target } from '../poses/pose';
import type { Grammar } from './parseCommand';

// A sign is matched so that it is refused by name.
export const NUMBER = String.raw`(-?\d+(?:\.\d*)?)`;

function findWholeFault(subject: string, value: number, range: Range): Refusal | null {
  if (!isWithin(value, range)) return refuse(outside(subject, value, range));
  return value % 1 === 0 ? null : refuse(`${subject} ${value} is not a whole number`);
}

/** For a number that names or counts something, where a fraction has no certain meaning. */
export function readWhole(subject: string, text: string | undefined, range: Range): Result<number> {
  // Adding 0 turns -0 into 0.
  const value = Number(text) + 0;
  return findWholeFault(subject, value, range) ?? ok(value);
}

/** For a quantity, which a script's arithmetic may have left with a fraction. */
export function readRounded(
  subject: string,
  text: string | undefined,
  range: Range,
): Result<number> {
  const value = Math.round(Number(text)) + 0;
  return isWithin(value, range) ? ok(value) : refuse(outside(subject, Number(text), range));
}

/** `match` holds the channel's text and the pulse's. */
export function readTarget(match: readonly string[], { channels, unit }: Grammar): Result<Target> {
  const channel = Number(match[1]) + 0;
  const typed = Number(match[2]);
  const value = Math.round(typed);
  return (
    findWholeFault('channel', channel, channels) ??
    (isWithin(value, unit.range)
      ? ok({ channel, pulseUs: toPulseUs(value, unit.range) })
      : refuse(outside(`channel ${channel} pulse`, typed, unit.range)))
  );
}

export function findRepeat(targets: readonly { channel: number }[]): Refusal | null {
  const repeated = findRepeatedChannel(targets);
  return repeated === undefined ? null : refuse(`channel ${repeated} is named twice`);
}
