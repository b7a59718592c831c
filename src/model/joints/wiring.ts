import { anglesOver, spanDegreesOf, type AngleScale } from './angle';
import { channelsOf, nearestStepUs, type BoardProfile } from '../boards/board';
import { fromWireUs, placingOf, toWireUs, type Joint, type Placing } from './joint';
import { PULSE_RANGE_US, targetOn, type Pose, type Pulses, type Target } from '../poses/pose';
import type { GroupRunMode } from '../settings';
import { mapRange, ownScaleOf, scaleOf, wireScaleOf, type Scale, type ShownUnit } from './scale';
import { clamp, isWithin, outside, type Range } from '../../support/range';
import { ok, refuse, type Refusal, type Result } from '../../support/result';

/** A joint as the wire sees it, with trim and direction applied. */
export interface WiredJoint {
  /** Its limits and home are on the board's steps, and within its reach. `mirrors` is a channel. */
  joint: Joint;
  /** It is neither usual on this board nor set up. It obeys commands, but no list shows it. */
  isSpare: boolean;
  isWheel: boolean;
  /** Shows a target's pulse in the robot's unit. */
  scale: Scale;
  /** The same in any unit. */
  scaleIn(unit: ShownUnit): Scale;
  /** Where it may go: its own limits, narrowed so that its mirrors keep theirs. */
  rangeUs: Range;
  /** The same three before trim and direction, for all that is stored. */
  own: { joint: Joint; scale: Scale; rangeUs: Range };
  /** Its own angle scale, or that of the board's usual servo. */
  angles: AngleScale;
  /** The channel that it mirrors, if the board has that one. */
  leader: Joint | null;
  followers: Joint[];
}

/** The board's channels with their set-up: what every move is checked against. */
export interface Wiring extends Placing {
  profile: BoardProfile;
  unit: ShownUnit;
  /** The wire's own values, whatever the robot's unit. */
  scale: Scale;
  /** In channel order. */
  channels: ReadonlyMap<number, WiredJoint>;
  /** The same, by joint id. */
  joints: ReadonlyMap<number, WiredJoint>;
  /** The channels that are not hidden. */
  shown: readonly number[];
  /** What brings each wheel to rest. */
  neutrals: readonly Target[];
  /** The channels whose limits are unknown, since stored set-up could not be read. */
  locked: readonly number[];
}

/** Channels and joint ids, since a damaged document may give only one of the two. */
export type Locks = readonly number[] | 'all';

export const refuseLocked = (channel: number): Refusal =>
  refuse(`channel ${channel} does not move while stored set-up is unreadable`);

export const reflect = (pulseUs: number, from: Joint, to: Joint): number =>
  to.homeUs - (pulseUs - from.homeUs);

const limitsOf = ({ minUs, maxUs }: Joint): Range => ({ min: minUs, max: maxUs });

export const anglesOf = ({ angleScale }: Joint, { unit }: BoardProfile): AngleScale =>
  angleScale && spanDegreesOf(angleScale) !== 0 ? angleScale : anglesOver(unit.spanDegrees);

export function buildWiring(
  profile: BoardProfile,
  stored: readonly Joint[],
  locks: Locks = [],
  unit: ShownUnit = 'board',
): Wiring {
  const scale = scaleOf(profile.unit);
  const placing = placingOf(stored);
  const onStep = (pulseUs: number): number => nearestStepUs(pulseUs, profile.unit.range);
  const isSpare = (channel: number): boolean =>
    !isWithin(channel, profile.usualChannels ?? profile.channels) &&
    !stored.some((joint) => joint.channel === channel);

  const setups = channelsOf(profile).map((channel): Joint => {
    const own = placing.jointAt(channel);
    const reached = (ownUs: number): number => onStep(clamp(toWireUs(own, ownUs), profile.reachUs));
    const { min, max } = mapRange(limitsOf(own), reached);
    return {
      ...own,
      minUs: min,
      maxUs: max,
      homeUs: reached(own.homeUs),
      hidden: own.hidden || isSpare(channel),
      mirrors: own.mirrors === null ? null : placing.jointOf(own.mirrors).channel,
    };
  });
  const mirroring = setups.filter(({ mirrors }) => mirrors !== null);

  function describe(joint: Joint): WiredJoint {
    const followers = mirroring.filter(({ mirrors }) => mirrors === joint.channel);
    const leader =
      joint.mirrors === null ? null : (setups[joint.mirrors - profile.channels.min] ?? null);
    const mirrored = (end: 'minUs' | 'maxUs'): number[] =>
      followers.map((other) => onStep(reflect(other[end], other, joint)));
    const rangeUs = {
      min: Math.max(joint.minUs, ...mirrored('maxUs')),
      max: Math.min(joint.maxUs, ...mirrored('minUs')),
    };
    const travel = {
      angles: anglesOf(joint, profile),
      rangeUs: mapRange(rangeUs, (pulseUs) => storableUs(joint, pulseUs)),
      homeUs: storableUs(joint, joint.homeUs),
      isWheel: isContinuous({ joint, leader, followers }),
    };
    const ownScale = ownScaleOf(unit, scale, travel);
    const scales: Partial<Record<ShownUnit, Scale>> = {};
    return {
      joint,
      isSpare: isSpare(joint.channel),
      isWheel: travel.isWheel,
      scale: wireScaleOf(ownScale, joint),
      scaleIn: (other) => (scales[other] ??= wireScaleOf(ownScaleOf(other, scale, travel), joint)),
      rangeUs,
      own: { joint: placing.jointAt(joint.channel), scale: ownScale, rangeUs: travel.rangeUs },
      angles: travel.angles,
      leader,
      followers,
    };
  }

  const all = setups.map(describe);
  const channelsWhere = (test: (joint: Joint) => boolean): number[] =>
    setups.filter(test).map(({ channel }) => channel);
  const locked = channelsWhere(
    ({ id, channel }) => locks === 'all' || locks.includes(id) || locks.includes(channel),
  );
  return {
    ...placing,
    profile,
    unit,
    scale,
    locked,
    channels: new Map(all.map((one) => [one.joint.channel, one])),
    joints: new Map(all.map((one) => [one.joint.id, one])),
    shown: channelsWhere(({ hidden }) => !hidden),
    neutrals: all
      .filter((one) => one.isWheel && !locked.includes(one.joint.channel))
      .map(({ joint }) => ({ channel: joint.channel, pulseUs: joint.homeUs })),
  };
}

/** A hand can push a trimmed joint past what a pose can hold, and a board's step can round past it. */
export const storableUs = (joint: Joint, wireUs: number): number =>
  clamp(fromWireUs(joint, wireUs), PULSE_RANGE_US);

/** From what is stored to the wire, in channel order. */
export function targetsOf(pose: Pose, wiring: Wiring): Target[] {
  const targets: Target[] = [];
  for (const id in pose) {
    const joint = wiring.joints.get(Number(id))?.joint ?? wiring.jointOf(Number(id));
    targets.push({ channel: joint.channel, pulseUs: toWireUs(joint, pose[id] as number) });
  }
  return targets.sort((a, b) => a.channel - b.channel);
}

/** From the wire to what is stored. */
export function poseOf(targets: readonly Target[], wiring: Wiring): Pose {
  const pose: Record<number, number> = {};
  for (const { channel, pulseUs } of targets) {
    const joint = wiring.channels.get(channel)?.joint ?? wiring.jointAt(channel);
    pose[joint.id] = storableUs(joint, pulseUs);
  }
  return pose;
}

/** In order. */
export const channelsOfJoints = (wiring: Wiring, ids: readonly number[]): number[] =>
  ids.map((id) => wiring.jointOf(id).channel).sort((a, b) => a - b);

/** A stored pose may name a channel that this board lacks. */
export const scaleAt = (wiring: Wiring, channel: number): Scale =>
  (wiring.channels.get(channel) ?? wiring).scale;

/** A key moves a servo by at least one of the board's steps, however fine the unit. */
export const nudgeUs = ({ scale }: Wiring, wantedUs: number): number =>
  Math.sign(wantedUs) * Math.max(scale.usPerUnit, Math.abs(wantedUs));

/** For `resolveTargets`: a refusal speaks in the robot's unit, and not in the wire's. */
export const AS_SHOWN = { asShown: true };

export const resolvePose = (wiring: Wiring, pose: Pose): Result<Target[]> =>
  resolveTargets(wiring, targetsOf(pose, wiring), AS_SHOWN);

interface Resolving {
  pastLimits?: boolean;
  asShown?: boolean;
}

function describeOutside(wiring: Wiring, joint: Joint, pulseUs: number, how: Resolving): string {
  const scale = how.asShown ? scaleAt(wiring, joint.channel) : wiring.scale;
  const rangeUs = how.pastLimits ? wiring.profile.reachUs : limitsOf(joint);
  return `channel ${joint.channel} ${scale.outside(pulseUs, rangeUs)}`;
}

/** Puts targets on the board's steps, checks the limits, and adds each mirror after its leader. */
export function resolveTargets(
  wiring: Wiring,
  targets: readonly Target[],
  how: Resolving = {},
): Result<Target[]> {
  const { channels, profile } = wiring;
  const values = profile.unit.range;
  const resolved: Target[] = [];
  const isAllowed = ({ minUs, maxUs }: Joint, pulseUs: number): boolean =>
    how.pastLimits ? isWithin(pulseUs, profile.reachUs) : pulseUs >= minUs && pulseUs <= maxUs;
  const mirroredUs = ({ pulseUs }: Target, leader: Joint, follower: Joint): number =>
    nearestStepUs(reflect(nearestStepUs(pulseUs, values), leader, follower), values);

  for (const target of targets) {
    const { channel } = target;
    const pulseUs = nearestStepUs(target.pulseUs, values);
    const wired = channels.get(channel);
    if (!wired) return refuse(outside('channel', channel, profile.channels));
    const { joint, leader, followers } = wired;
    if (leader) {
      const led = targetOn(targets, leader.channel);
      if (led && mirroredUs(led, leader, joint) === pulseUs) continue;
      return refuse(`channel ${channel} mirrors channel ${leader.channel}: move that one instead`);
    }
    if (!isAllowed(joint, pulseUs)) return refuse(describeOutside(wiring, joint, pulseUs, how));
    resolved.push(pulseUs === target.pulseUs ? target : { ...target, pulseUs });
    if (followers.length === 0) continue;
    for (const follower of followers) {
      const followerUs = mirroredUs(target, joint, follower);
      if (!isAllowed(follower, followerUs)) {
        const fault = describeOutside(wiring, follower, followerUs, how);
        return refuse(`${fault} (it mirrors channel ${channel})`);
      }
      resolved.push({ ...target, channel: follower.channel, pulseUs: followerUs });
    }
  }
  const locked = wiring.locked.find((channel) => targetOn(resolved, channel));
  return locked === undefined ? ok(resolved) : refuseLocked(locked);
}

/** A mirror goes with its leader. Any other channel leads itself. */
export const leaderOf = ({ channels }: Wiring, channel: number): number =>
  channels.get(channel)?.leader?.channel ?? channel;

/** What brings it to rest, if it is a wheel that can be driven. */
export const neutralOf = ({ neutrals }: Wiring, channel: number): Target | undefined =>
  targetOn(neutrals, channel);

/** All the channels that move with this one. */
export function servosOf(wiring: Wiring, channel: number): number[] {
  const wired = wiring.channels.get(leaderOf(wiring, channel));
  return wired ? [wired.joint, ...wired.followers].map((one) => one.channel) : [];
}

/** The neutral of each wheel that these pulses leave turning. */
export const neutralsOwed = ({ neutrals }: Wiring, told: Pulses): Target[] =>
  neutrals.filter(({ channel, pulseUs }) => (told[channel] ?? pulseUs) !== pulseUs);

/** A joint turns without end if any of its servos does. */
export const isContinuous = ({
  joint,
  leader,
  followers,
}: Pick<WiredJoint, 'joint' | 'leader' | 'followers'>): boolean =>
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
