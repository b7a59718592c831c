import isEqual from 'fast-deep-equal';
import { defaultJoint, toWireUs, TRIM_RANGE_US, type Joint } from '../../../model/joints/joint';
import { CENTRE_US, SLIDER_TIME_RANGE_MS } from '../../../model/poses/pose';
import { readTrim, showTrim, withConsequences } from '../../../model/joints/refit';
import { mapRange } from '../../../model/joints/scale';
import { jointIdsOf } from '../../../model/timeline/curve';
import { refuseLocked, type WiredJoint } from '../../../model/joints/wiring';
import { clamp, isWithin, outside } from '../../../support/range';
import { DONE, ok, refuse, type Result } from '../../../support/result';
import { SCREENS } from '../../motion/inputs';
import { stageOf, type Context } from '../../context';
import { homeAll } from './homeAll';

/** A trim that is typed can be large, and the servo follows it this slowly. */
const TRIM_MS_PER_US = 4;

/** Where a joint is trimmed: the centre of its travel, or a wheel's neutral. */
const referenceUs = (wired: WiredJoint): number =>
  wired.isWheel ? wired.joint.homeUs : clamp(toWireUs(wired.joint, CENTRE_US), wired.rangeUs);

/** Changes to joints that a person makes while the machine may be live. */
export function createRefits(context: Context) {
  const { clock, library, joints, connection, motion } = context;
  const { positions, grips } = motion.board;
  let wasStopped = false;
  motion.events.on('halted', () => (wasStopped = true));

  /** A board keeps up a channel's last pulse for whatever is plugged in there next. */
  function findWheelFault(joint: Joint): string | null {
    const { channel, continuous, homeUs, id } = joint;
    const pulseUs =
      grips.get(channel) === 'held' ? motion.board.commandedPose()[channel] : undefined;
    if (!continuous || pulseUs === undefined || joints.wiring().jointOf(id).channel === channel)
      return null;
    const { label } = joints.wiring().scale;
    return label(pulseUs) === label(toWireUs(joint, homeUs))
      ? null
      : `channel ${channel} is held at ${label(pulseUs)}, which would turn a wheel. Set it to ${label(toWireUs(joint, homeUs))}, or unplug the board, first`;
  }

  /** A servo that is held goes along, so that the joint keeps its own position. */
  function trimTo(wired: WiredJoint, trimUs: number, moves: boolean): Result {
    const { own, scale, joint, leader } = wired;
    if (!isWithin(trimUs, TRIM_RANGE_US)) {
      const show = (us: number): number => showTrim(us, scale);
      return refuse(outside('trim', show(trimUs), mapRange(TRIM_RANGE_US, show)));
    }
    const { channel } = leader ?? joint;
    const isHeld = connection.isConnected() && grips.get(channel) === 'held' && !wired.isWheel;
    const restUs = positions.restingPose()[channel];
    const saved = joints.save({ ...own.joint, trimUs });
    if (!saved.ok || !isHeld || restUs === undefined || !moves) return saved;

    const changeUs = trimUs - joint.trimUs;
    const { rangeUs } = joints.wiring().channels.get(channel)!;
    const leftMs = (positions.travels.get(channel)?.endMs ?? 0) - clock.nowMs();
    return motion.move({
      targets: [{ channel, pulseUs: clamp(restUs + (leader ? 0 : changeUs), rangeUs) }],
      timeMs: clamp(
        Math.ceil(Math.max(leftMs, Math.abs(changeUs) * TRIM_MS_PER_US)),
        SLIDER_TIME_RANGE_MS,
      ),
    });
  }

  async function trim(
    channel: number,
    next: (wired: WiredJoint) => number,
    { isRepeat = false, moves = true },
  ): Promise<Result> {
    if (isRepeat && wasStopped) return refuse('stopped');
    // A held key never runs ahead of the servo.
    if (isRepeat && motion.wireStatus().lagMs > 0) return DONE;
    wasStopped = false;
    // A move that still waits was checked against the old trim.
    while (motion.isWaiting(channel)) await motion.drained();
    const { channels, profile, locked } = joints.wiring();
    const wired = channels.get(channel);
    if (!wired) return refuse(outside('channel', channel, profile.channels));
    return locked.includes(channel)
      ? refuseLocked(channel)
      : trimTo(wired, next(wired), moves && !wasStopped);
  }

  return {
    /** Gives its undo. Nothing is moved. */
    change(given: Joint[]): Result<() => Result> {
      const changed = withConsequences(joints.wiring(), given);
      const fault = changed.map(findWheelFault).find(Boolean);
      if (fault) return refuse(fault);
      const before = changed.map(({ id }) => joints.wiring().jointOf(id));
      const saved = joints.save(...given);
      return saved.ok ? ok(() => joints.save(...before)) : saved;
    },
    hold: (): Result => homeAll(context, SCREENS, () => {}, referenceUs),
    /** A field that only lost the focus `moves` nothing. */
    setTrim: (channel: number, trimUs: number, moves: boolean): Promise<Result> =>
      trim(channel, () => trimUs, { moves }),
    /** In the robot's unit. */
    nudgeTrim: (channel: number, by: number, isRepeat: boolean): Promise<Result> =>
      trim(channel, ({ joint, scale }) => readTrim(showTrim(joint.trimUs, scale) + by, scale), {
        isRepeat,
      }),

    stranded(): Joint[] {
      const wiring = joints.wiring();
      const isSetUp = (joint: Joint): boolean =>
        !isEqual({ ...joint, channel: joint.id, hidden: false }, defaultJoint(joint.id));
      const usedIds = new Set([
        ...library.joints
          .all()
          .filter(isSetUp)
          .map(({ id }) => id),
        ...library.groups.all().flatMap(({ members }) => members.map(({ channel }) => channel)),
        ...library.sequences.all().flatMap((sequence) => jointIdsOf(sequence, stageOf(context))),
        ...library.poses.all().flatMap(({ values }) => Object.keys(values).map(Number)),
      ]);
      return [...usedIds]
        .filter((id) => !wiring.joints.has(id))
        .map(wiring.jointOf)
        .sort((a, b) => a.channel - b.channel);
    },
  };
}
