import * as v from 'valibot';
import { numberWithin, wholeNumber } from '../../support/check';
import { isWithin, outside } from '../../support/range';

export const PULSE_RANGE_US = { min: 500, max: 2500 };
export const PULSE_SPAN_US = PULSE_RANGE_US.max - PULSE_RANGE_US.min;
export const CENTRE_US = 1500;
/** The time sliders' range. Each board profile has its own for lines. */
export const SLIDER_TIME_RANGE_MS = { min: 100, max: 1000 };
/** A board's own least time applies too. */
export const LIVE_TIME_RANGE_MS = { min: 20, max: 1000 };
/** Every number that some board gives to a channel. The app never renumbers one. */
export const ANY_CHANNEL = { min: 0, max: 253 };

/** To a sixteenth, which is far finer than any board's step, and stays short when it is stored. */
export const roundUs = (us: number): number => Math.round(16 * us) / 16;

export const ChannelSchema = wholeNumber('channel', ANY_CHANNEL);
/** A joint keeps its id on any channel. Until it is moved, the two are the same number. */
export const JointIdSchema = wholeNumber('joint', ANY_CHANNEL);
/** It has a fraction where a board's steps are not microseconds. */
export const PulseSchema = numberWithin('pulse', PULSE_RANGE_US);
export const SliderTimeSchema = wholeNumber('time', SLIDER_TIME_RANGE_MS);

/** What goes on the wire. */
export const TargetSchema = v.object({ channel: ChannelSchema, pulseUs: PulseSchema });
export type Target = v.InferOutput<typeof TargetSchema>;

/** By joint id, in microseconds before trim and direction. `targetsOf` takes it to the wire. */
export type Pose = Readonly<Record<number, number>>;

/** By channel, in microseconds as they are on the wire. */
export type Pulses = Readonly<Record<number, number>>;

const CHANNEL_KEYS = new Set(Array.from({ length: ANY_CHANNEL.max + 1 }, (_, key) => String(key)));

// One plain loop: a schema for each pulse, or even a string for each key, is too slow for
// 100,000 steps.
function findPoseFault(input: unknown): string | null {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) {
    return 'a pose must map channels to pulses';
  }
  let uncheckedCount = Object.values(input).length;
  for (let channel = ANY_CHANNEL.min; uncheckedCount > 0 && channel <= ANY_CHANNEL.max; channel++) {
    if (!(channel in input)) continue;
    const pulseUs = (input as Pose)[channel] as number;
    if (!Number.isFinite(pulseUs)) return `channel ${channel} pulse must be a number`;
    if (!isWithin(pulseUs, PULSE_RANGE_US)) {
      return outside(`channel ${channel} pulse`, pulseUs, PULSE_RANGE_US);
    }
    uncheckedCount--;
  }
  if (uncheckedCount === 0) return null;
  const stray = Object.keys(input).find((key) => !CHANNEL_KEYS.has(key));
  return outside('channel', stray, ANY_CHANNEL);
}

export const PoseSchema = v.custom<Pose>(
  (input) => findPoseFault(input) === null,
  ({ input }) => findPoseFault(input) ?? '',
);

/** In channel order. */
export function targetsIn(pulses: Pulses): Target[] {
  const targets: Target[] = [];
  for (const key in pulses) targets.push({ channel: Number(key), pulseUs: pulses[key] as number });
  return targets;
}

export const targetOn = <Item extends { channel: number }>(
  targets: readonly Item[],
  wanted: number,
): Item | undefined => targets.find(({ channel }) => channel === wanted);

export function pulsesByChannel(targets: readonly Target[]): Pulses {
  const pulses: Record<number, number> = {};
  for (const { channel, pulseUs } of targets) pulses[channel] = pulseUs;
  return pulses;
}

export const mapPose = (pose: Pose, convert: (value: number) => number): Pose =>
  Object.fromEntries(Object.entries(pose).map(([channel, value]) => [channel, convert(value)]));

export function findRepeatedChannel(targets: readonly { channel: number }[]): number | undefined {
  const isSeen: boolean[] = [];
  for (const { channel } of targets) {
    if (isSeen[channel]) return channel;
    isSeen[channel] = true;
  }
  return undefined;
}
