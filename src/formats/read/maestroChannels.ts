import type { XmlElement } from '@rgrove/parse-xml';
import { quote } from '../../model/commands/parseCommand';
import { SPEED_CAP_RANGE_US_PER_S } from '../../model/joint';
import { CENTRE_US, PULSE_RANGE_US } from '../../model/pose';
import { clamp, isWithin, outside } from '../../support/check';
import { ok, refuse, type Result } from '../../support/result';
import type { FileChannel, ReadOptions } from './contents';
import { refuseAt } from './place';
import { elementsAt } from './xml';

const QUARTERS_PER_US = 4;
const DEFAULT_PERIOD_MS = 20;

export const quartersToUs = (quarters: number): number => Math.round(quarters / QUARTERS_PER_US);

export function readWhole(subject: string, text: string | undefined): Result<number> {
  if (text === undefined) return refuse(`${subject} is missing`);
  if (/^\s*\d+(\.0*)?\s*$/.test(text)) return ok(Number(text));
  return refuse(`${subject} ${quote(text)} is not a whole number`);
}

/** A speed is in quarter-microseconds for each update, and a Mini Maestro's period sets the update. */
function readUpdateMs(root: XmlElement): Result<number> {
  const text = elementsAt(root, 'Channels')[0]?.attributes.MiniMaestroServoPeriod;
  if (text === undefined) return ok(DEFAULT_PERIOD_MS / 2);
  const period = readWhole('MiniMaestroServoPeriod', text);
  if (!period.ok) return period;
  const periodMs = period.value / QUARTERS_PER_US / 1000;
  return ok(periodMs < DEFAULT_PERIOD_MS ? periodMs : periodMs / 2);
}

function readServo(
  { attributes }: XmlElement,
  channel: number,
  updateMs: number,
  notices: Set<string>,
): Result<FileChannel> {
  const min = readWhole('min', attributes.min);
  if (!min.ok) return min;
  const max = readWhole('max', attributes.max);
  if (!max.ok) return max;
  const home = readWhole('home', attributes.home ?? '0');
  if (!home.ok) return home;
  const speed = readWhole('speed', attributes.speed ?? '0');
  if (!speed.ok) return speed;

  const given = { min: quartersToUs(min.value), max: quartersToUs(max.value) };
  const limits = {
    min: Math.max(given.min, PULSE_RANGE_US.min),
    max: Math.min(given.max, PULSE_RANGE_US.max),
  };
  const givenText = `${given.min}-${given.max}`;
  if (limits.min > limits.max) return refuse(`limits ${givenText} allow no pulse in 500-2500`);
  if (limits.min !== given.min || limits.max !== given.max) {
    notices.add(
      `Channel ${channel}: limits ${givenText} µs narrowed to ${limits.min}-${limits.max}.`,
    );
  }
  // In the other home modes, the Maestro never sends the stored home.
  const hasHome = attributes.homemode?.toLowerCase() === 'goto' && home.value > 0;
  const speedUsPerS = Math.round(((speed.value / QUARTERS_PER_US) * 1000) / updateMs);
  if (Number(attributes.acceleration) > 0) notices.add('Acceleration limits are left out.');
  return ok({
    channel,
    name: attributes.name?.trim() ?? '',
    minUs: limits.min,
    maxUs: limits.max,
    homeUs: clamp(hasHome ? quartersToUs(home.value) : CENTRE_US, limits),
    speedCapUsPerS: speed.value === 0 ? null : clamp(speedUsPerS, SPEED_CAP_RANGE_US_PER_S),
  });
}

/** One entry for each of the Maestro's channels: null for an input or an output. */
export function readMaestroChannels(
  root: XmlElement,
  options: ReadOptions,
  notices: Set<string>,
): Result<(FileChannel | null)[]> {
  const updateMs = readUpdateMs(root);
  if (!updateMs.ok) return updateMs;
  const channels: (FileChannel | null)[] = [];
  for (const [index, element] of elementsAt(root, 'Channels', 'Channel').entries()) {
    const channel = index + 1;
    if (!isWithin(channel, options.channels)) {
      return refuse(outside('channel', channel, options.channels));
    }
    if (/^(input|output)$/i.test(element.attributes.mode ?? '')) {
      notices.add(`Channel ${channel} is not a servo, and is left out.`);
      channels.push(null);
      continue;
    }
    const servo = readServo(element, channel, updateMs.value, notices);
    if (!servo.ok) return refuseAt(`Maestro channel ${index}`, servo);
    channels.push(servo.value);
  }
  return ok(channels);
}
