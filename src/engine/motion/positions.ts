import type { Pose, Target } from '../../model/pose';
import type { Range } from '../../support/check';
import { ALL_CHANNELS, bitOf, type ChannelMask } from './channelMask';

interface Travel {
  fromUs: number;
  toUs: number;
  /** How far from `fromUs` the servo may really have started. It shrinks to 0 on arrival. */
  doubtUs: number;
  startMs: number;
  endMs: number;
}

/** Where each servo is estimated to be. Boards cannot say, so it follows what they were told. */
export interface Positions {
  /** Null while unknown. */
  estimateUs(channel: number, atMs: number): number | null;
  /** The most that the servo may have to travel. */
  distanceUs(target: Target, limitsUs: Range, atMs: number): number;
  /** Where each known channel will come to rest. */
  restingPose(): Pose;
  isMoving(channel: number, atMs: number): boolean;
  begin(target: Target, limitsUs: Range, startMs: number, timeMs: number): void;
  freeze(atMs: number): void;
  forget(mask?: ChannelMask): void;
  copy(): Positions;
}

function remainingFraction({ startMs, endMs }: Travel, atMs: number): number {
  if (atMs >= endMs) return 0;
  return atMs <= startMs ? 1 : (endMs - atMs) / (endMs - startMs);
}

const positionUs = (travel: Travel, atMs: number): number =>
  travel.toUs + (travel.fromUs - travel.toUs) * remainingFraction(travel, atMs);

const farthestUs = (pulseUs: number, { min, max }: Range): number =>
  Math.max(pulseUs - min, max - pulseUs);

export function createPositions(travels = new Map<number, Travel>()): Positions {
  return {
    estimateUs(channel, atMs) {
      const travel = travels.get(channel);
      return travel ? positionUs(travel, atMs) : null;
    },

    distanceUs({ channel, pulseUs }, limitsUs, atMs) {
      const travel = travels.get(channel);
      if (!travel) return farthestUs(pulseUs, limitsUs);
      const sureUs = Math.abs(pulseUs - positionUs(travel, atMs));
      const doubtUs = travel.doubtUs * remainingFraction(travel, atMs);
      return Math.max(sureUs, Math.min(sureUs + doubtUs, farthestUs(pulseUs, limitsUs)));
    },

    restingPose: () => Object.fromEntries([...travels].map(([key, { toUs }]) => [key, toUs])),

    isMoving: (channel, atMs) => atMs < (travels.get(channel)?.endMs ?? -Infinity),

    begin({ channel, pulseUs }, limitsUs, startMs, timeMs) {
      const last = travels.get(channel);
      travels.set(channel, {
        // A board makes its first move at full speed, unless it kept its power while we were away.
        fromUs: last ? positionUs(last, startMs) : pulseUs,
        doubtUs: last
          ? last.doubtUs * remainingFraction(last, startMs)
          : farthestUs(pulseUs, limitsUs),
        toUs: pulseUs,
        startMs,
        endMs: startMs + timeMs,
      });
    },

    freeze(atMs) {
      for (const [channel, travel] of travels) {
        const hereUs = Math.round(positionUs(travel, atMs));
        const inDoubt = travel.doubtUs * remainingFraction(travel, atMs) >= 1;
        if (inDoubt) travels.delete(channel);
        else
          travels.set(channel, {
            fromUs: hereUs,
            toUs: hereUs,
            doubtUs: 0,
            startMs: 0,
            endMs: -Infinity,
          });
      }
    },

    forget(mask = ALL_CHANNELS) {
      for (const channel of travels.keys()) if (mask & bitOf(channel)) travels.delete(channel);
    },

    copy: () => createPositions(new Map(travels)),
  };
}
