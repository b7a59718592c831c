import type { Context } from '../../context';
import { MAX_CREEP_US } from '../../../model/joints/joint';
import { PULSE_RANGE_US } from '../../../model/poses/pose';
import { clamp, outside, type Range } from '../../../support/range';
import { ok, refuse, type Result } from '../../../support/result';

const CREEP_TIME_MS = 100;
const WAKE_TIME_MS = 1000;

interface CreepOptions {
  pastLimits: boolean;
  /** Limits that were found just now and are not stored yet. It stops at these too. */
  withinUs?: Range;
  /** From a key that is held. It never runs ahead of the servo, and Stop ends it. */
  isRepeat?: boolean;
}

/** Finds a servo's limits by creeping outward from where it is. Each call returns the new pulse. */
export function createCalibration({ clock, joints, motion }: Context) {
  let wasStopped = false;
  motion.events.on('halted', () => (wasStopped = true));

  const isSettled = (channel: number): boolean =>
    motion.wireStatus().lagMs === 0 && !motion.board.positions.isMoving(channel, clock.nowMs());
  const positionUs = motion.board.positions.restingUs;

  /** Quick steps add up. During a longer move, a step starts from where the servo has got to. */
  function creepStartUs(channel: number): number | null {
    const restUs = positionUs(channel);
    const hereUs = motion.board.positions.at(channel, clock.nowMs())?.pulseUs;
    if (restUs === null || hereUs === undefined) return null;
    return Math.abs(restUs - hereUs) > 2 * MAX_CREEP_US ? hereUs : restUs;
  }

  function go(
    channel: number,
    pulseUs: number,
    timeMs: number,
    pastLimits = false,
  ): Result<number> {
    const sent = motion.move({ targets: [{ channel, pulseUs }], timeMs }, { pastLimits });
    return sent.ok ? ok(pulseUs) : sent;
  }

  const missing = (channel: number): Result<number> =>
    refuse(outside('channel', channel, joints.wiring().profile.channels));

  return {
    /** Where the servo will come to rest, or null while that is unknown. */
    positionUs,
    /** Goes as near to home as `withinUs` allows. An unknown servo may get there at full speed. */
    wake(channel: number, withinUs = PULSE_RANGE_US): Result<number> {
      const found = joints.wiring().channels.get(channel);
      return found
        ? go(channel, clamp(found.joint.homeUs, withinUs), WAKE_TIME_MS)
        : missing(channel);
    },
    /** Stops at the stored limits, unless the user has asked to widen them. */
    creep(channel: number, deltaUs: number, options?: CreepOptions): Result<number> {
      const found = joints.wiring().channels.get(channel);
      const fromUs = creepStartUs(channel);
      if (!found) return missing(channel);
      if (fromUs === null) return refuse('the position is unknown: wake the servo first');
      if (options?.isRepeat && wasStopped) return refuse('stopped');
      if (options?.isRepeat && !isSettled(channel)) return ok(fromUs);
      wasStopped = false;
      if (motion.wireStatus().lagMs > CREEP_TIME_MS)
        return refuse('the last step is still under way');
      const limitsUs = options?.pastLimits ? PULSE_RANGE_US : found.rangeUs;
      const withinUs = options?.withinUs ?? limitsUs;
      const min = Math.max(limitsUs.min, withinUs.min);
      const max = Math.min(limitsUs.max, withinUs.max);
      // A servo that is already outside its limits may creep back, but never jumps.
      const toUs = clamp(fromUs + clamp(deltaUs, { min: -MAX_CREEP_US, max: MAX_CREEP_US }), {
        min: Math.min(min, fromUs),
        max: Math.max(max, fromUs),
      });
      if (toUs === fromUs) return refuse(`channel ${channel} is at its limit`);
      return go(channel, toUs, CREEP_TIME_MS, true);
    },
  };
}
