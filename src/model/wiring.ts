import { channelsOf, nearestStepUs, type BoardProfile } from './board';
import { defaultJoint, type Joint } from './joint';
import { PULSE_RANGE_US, type Target } from './pose';
import type { GroupRunMode } from './preferences';
import { scaleOf, type Scale } from './scale';
import { clamp, isWithin, outside, type Range } from '../support/check';
import { ok, refuse, type Refusal, type Result } from '../support/result';

export interface WiredJoint {
  /** Its limits and home are on the board's steps, and within its reach. */
  joint: Joint;
  /** It is neither usual on this board nor set up. It obeys commands, but no list shows it. */
  isSpare: boolean;
  scale: Scale;
  /** Where it may go: its own limits, narrowed so that its mirrors keep theirs. */
  rangeUs: Range;
  /** The channel that it mirrors, if the board has that one. */
  leader: Joint | null;
  followers: Joint[];
}

/** The board's channels with their set-up: what every move is checked against. */
export interface Wiring {
  profile: BoardProfile;
  /** For what concerns no one joint. */
  scale: Scale;
  /** In channel order. */
  channels: ReadonlyMap<number, WiredJoint>;
  /** The channels that are not hidden. */
  shown: readonly number[];
  /** What brings each wheel to rest. */
  neutrals: readonly Target[];
  /** The channels whose limits are unknown, since stored set-up could not be read. */
  locked: readonly number[];
}

export type Locks = readonly number[] | 'all';

export const refuseLocked = (channel: number): Refusal =>
  refuse(`channel ${channel} does not move while stored set-up is unreadable`);

export const reflect = (pulseUs: number, from: Joint, to: Joint): number =>
  to.homeUs - (pulseUs - from.homeUs);

const limitsOf = ({ minUs, maxUs }: Joint): Range => ({ min: minUs, max: maxUs });

export function buildWiring(
  profile: BoardProfile,
  stored: readonly Joint[],
  locks: Locks = [],
): Wiring {
  const scale = scaleOf(profile.unit);
  const onStep = (pulseUs: number): number => nearestStepUs(pulseUs, profile.unit.range);
  const reached = (pulseUs: number): number => onStep(clamp(pulseUs, profile.reachUs));
  const storedAt = new Map(stored.map((joint) => [joint.channel, joint]));
  const isSpare = (channel: number): boolean =>
    !storedAt.has(channel) && !isWithin(channel, profile.usualChannels ?? profile.channels);
  const setups = channelsOf(profile).map((channel): Joint => {
    const joint = storedAt.get(channel) ?? { ...defaultJoint(channel), hidden: isSpare(channel) };
    return {
      ...joint,
      minUs: reached(joint.minUs),
      maxUs: reached(joint.maxUs),
      homeUs: reached(joint.homeUs),
    };
  });
  const mirroring = setups.filter(({ mirrors }) => mirrors !== null);
  const describe = (joint: Joint): WiredJoint => {
    const followers = mirroring.filter(({ mirrors }) => mirrors === joint.channel);
    const mirrored = (end: 'minUs' | 'maxUs'): number[] =>
      followers.map((other) => onStep(reflect(other[end], other, joint)));
    return {
      joint,
      isSpare: isSpare(joint.channel),
      scale,
      followers,
      leader:
        joint.mirrors === null ? null : (setups[joint.mirrors - profile.channels.min] ?? null),
      rangeUs: {
        min: Math.max(joint.minUs, ...mirrored('maxUs')),
        max: Math.min(joint.maxUs, ...mirrored('minUs')),
      },
    };
  };
  const channels = new Map(setups.map((joint) => [joint.channel, describe(joint)]));
  const locked = channelsOf(profile).filter((one) => locks === 'all' || locks.includes(one));
  const neutrals = [...channels.values()]
    .filter((one) => isContinuous(one) && !locked.includes(one.joint.channel))
    .map(({ joint }) => ({ channel: joint.channel, pulseUs: joint.homeUs }));
  const shown = setups.filter(({ hidden }) => !hidden).map(({ channel }) => channel);
  return { profile, scale, channels, shown, neutrals, locked };
}

/** A stored pose may name a channel that this board lacks. */
export const scaleAt = (wiring: Wiring, channel: number): Scale =>
  (wiring.channels.get(channel) ?? wiring).scale;

const describeOutside = (
  wiring: Wiring,
  channel: number,
  pulseUs: number,
  rangeUs: Range,
): string => `channel ${channel} ${scaleAt(wiring, channel).outside(pulseUs, rangeUs)}`;

/** Puts targets on the board's steps, checks the limits, and adds each mirror after its leader. */
export function resolveTargets(
  wiring: Wiring,
  targets: readonly Target[],
  { pastLimits = false } = {},
): Result<Target[]> {
  const resolved: Target[] = [];
  const onStep = (pulseUs: number): number => nearestStepUs(pulseUs, wiring.profile.unit.range);
  const named = (wanted: number): Target | undefined =>
    targets.find(({ channel }) => channel === wanted);

  for (const target of targets) {
    const { channel } = target;
    const pulseUs = onStep(target.pulseUs);
    const found = wiring.channels.get(channel);
    if (!found) return refuse(outside('channel', channel, wiring.profile.channels));
    const { joint, leader, followers } = found;
    if (leader) {
      const led = named(leader.channel);
      if (led && onStep(reflect(onStep(led.pulseUs), leader, joint)) === pulseUs) continue;
      return refuse(`channel ${channel} mirrors channel ${leader.channel}: move that one instead`);
    }
    const rangeUs = pastLimits ? wiring.profile.reachUs : limitsOf(joint);
    if (!isWithin(pulseUs, rangeUs)) {
      return refuse(describeOutside(wiring, channel, pulseUs, rangeUs));
    }
    resolved.push(pulseUs === target.pulseUs ? target : { ...target, pulseUs });
    for (const follower of followers) {
      const mirroredUs = onStep(reflect(pulseUs, joint, follower));
      const followerRangeUs = pastLimits ? wiring.profile.reachUs : limitsOf(follower);
      if (!isWithin(mirroredUs, followerRangeUs)) {
        const fault = describeOutside(wiring, follower.channel, mirroredUs, followerRangeUs);
        return refuse(`${fault} (it mirrors channel ${channel})`);
      }
      resolved.push({ ...target, channel: follower.channel, pulseUs: mirroredUs });
    }
  }
  const locked = wiring.locked.find((one) => resolved.some(({ channel }) => channel === one));
  return locked === undefined ? ok(resolved) : refuseLocked(locked);
}

/** All the channels that move with this one. */
export function servosOf({ channels }: Wiring, channel: number): number[] {
  const wired = channels.get(channels.get(channel)?.leader?.channel ?? channel);
  return wired ? [wired.joint, ...wired.followers].map((one) => one.channel) : [];
}

/** A joint turns without end if any of its servos does. */
export const isContinuous = ({ joint, leader, followers }: WiredJoint): boolean =>
  joint.continuous || leader?.continuous === true || followers.some((other) => other.continuous);

export const isGuarded = ({ joint }: WiredJoint): boolean =>
  joint.minUs > PULSE_RANGE_US.min ||
  joint.maxUs < PULSE_RANGE_US.max ||
  joint.speedCapUsPerS !== null ||
  joint.continuous;

/** Until it is chosen, a robot with a limit, a cap or a wheel starts no program that escapes them. */
export function groupRunOf(
  chosen: GroupRunMode | null,
  { channels, profile }: Wiring,
): GroupRunMode {
  if (!profile.storesPrograms) return 'pose';
  return chosen ?? ([...channels.values()].some(isGuarded) ? 'pose' : 'both');
}

export const listedChannels = (wiring: Wiring): WiredJoint[] =>
  [...wiring.channels.values()].filter(({ isSpare }) => !isSpare);

/** The channels that a person moves: neither hidden nor a mirror. */
export const steerableChannels = (wiring: Wiring): WiredJoint[] =>
  [...wiring.channels.values()].filter(({ joint, leader }) => !joint.hidden && !leader);
