import { channelsOf, type BoardProfile } from '../boards/profiles';
import { defaultChannelSetup, type ChannelSetup } from '../model/channelSetup';
import { PULSE_RANGE_US, type Target } from '../model/pose';
import { isWithin, outside, type Range } from '../support/check';
import { ok, refuse, type Result } from '../support/result';

export interface RigChannel {
  setup: ChannelSetup;
  /** Where it may go: its own limits, narrowed so that its mirrors keep theirs. */
  rangeUs: Range;
  /** The channel that it mirrors, if the board has that one. */
  leader: ChannelSetup | null;
  followers: ChannelSetup[];
}

/** The board's channels with their set-up: what every move is checked against. */
export interface Rig {
  profile: BoardProfile;
  /** In channel order. */
  channels: ReadonlyMap<number, RigChannel>;
}

export const reflect = (pulseUs: number, from: ChannelSetup, to: ChannelSetup): number =>
  to.homeUs - (pulseUs - from.homeUs);

const limitsOf = ({ minUs, maxUs }: ChannelSetup): Range => ({ min: minUs, max: maxUs });

export function buildRig(profile: BoardProfile, stored: readonly ChannelSetup[]): Rig {
  const setups = channelsOf(profile).map(
    (channel) => stored.find((setup) => setup.channel === channel) ?? defaultChannelSetup(channel),
  );
  const describe = (setup: ChannelSetup): RigChannel => {
    const followers = setups.filter(({ mirrors }) => mirrors === setup.channel);
    return {
      setup,
      followers,
      leader: setups.find(({ channel }) => channel === setup.mirrors) ?? null,
      rangeUs: {
        min: Math.max(setup.minUs, ...followers.map((other) => reflect(other.maxUs, other, setup))),
        max: Math.min(setup.maxUs, ...followers.map((other) => reflect(other.minUs, other, setup))),
      },
    };
  };
  return { profile, channels: new Map(setups.map((setup) => [setup.channel, describe(setup)])) };
}

/** Checks targets against the limits, and adds each mirror after the channel that it follows. */
export function resolveTargets(
  rig: Rig,
  targets: readonly Target[],
  { pastLimits = false } = {},
): Result<Target[]> {
  const resolved: Target[] = [];
  const named = (wanted: number): Target | undefined =>
    targets.find(({ channel }) => channel === wanted);

  for (const target of targets) {
    const { channel, pulseUs } = target;
    const found = rig.channels.get(channel);
    if (!found) return refuse(outside('channel', channel, rig.profile.channels));
    const { setup, leader, followers } = found;
    if (leader) {
      const led = named(leader.channel);
      if (led && reflect(led.pulseUs, leader, setup) === pulseUs) continue;
      return refuse(`channel ${channel} mirrors channel ${leader.channel}: move that one instead`);
    }
    const rangeUs = pastLimits ? PULSE_RANGE_US : limitsOf(setup);
    if (!isWithin(pulseUs, rangeUs)) {
      return refuse(outside(`channel ${channel} pulse`, pulseUs, rangeUs));
    }
    resolved.push(target);
    for (const follower of followers) {
      const mirroredUs = reflect(pulseUs, setup, follower);
      const followerRangeUs = pastLimits ? PULSE_RANGE_US : limitsOf(follower);
      if (!isWithin(mirroredUs, followerRangeUs)) {
        const fault = outside(`channel ${follower.channel} pulse`, mirroredUs, followerRangeUs);
        return refuse(`${fault} (it mirrors channel ${channel})`);
      }
      resolved.push({ channel: follower.channel, pulseUs: mirroredUs });
    }
  }
  return ok(resolved);
}

/** A joint turns without end if any of its servos does. */
export const isContinuous = ({ setup, leader, followers }: RigChannel): boolean =>
  setup.continuous || leader?.continuous === true || followers.some((other) => other.continuous);

export const neutralTargets = (rig: Rig): Target[] =>
  [...rig.channels.values()]
    .filter(isContinuous)
    .map(({ setup }) => ({ channel: setup.channel, pulseUs: setup.homeUs }));

/** The channels that a person moves: neither hidden nor a mirror. */
export const steerableChannels = (rig: Rig): RigChannel[] =>
  [...rig.channels.values()].filter(({ setup, leader }) => !setup.hidden && !leader);
