import { pulseAtAngle } from '../../model/linkage/angles';
import type { Template } from '../../model/templates/template';
import { cappedTimeMs } from '../../model/joints/travel';
import { clamp, outside } from '../../support/range';
import { ok, refuse, type Result } from '../../support/result';
import { NO_DEVICE } from '../connection/createConnection';
import type { Context } from '../context';
import { SCREENS } from '../motion/inputs';
import { UNHURRIED_MS } from '../player/goToPose';

const TWITCH_DEGREES = 10;
/** Out quickly and back slowly, so that it is plain which way was first. */
const OUT = { timeMs: 150, lastsMs: 650 };
const BACK = { timeMs: 600, lastsMs: 600 };
/** Keeps the move to the start from being taken for the twitch. */
const SETTLE_MS = 400;

/** Moves whatever is on a channel a little, towards longer pulses, and back. */
export function createTwitch(
  { library, joints, connection, motion, runs }: Context,
  template: () => Template | null,
) {
  /** By channel: where a twitch that is under way began, so that the next does not creep on. */
  const startsUs = new Map<number, number>();
  const suspectIds = new Set<number>();
  library.robots.onLeaving(() => suspectIds.clear());

  return function twitch(channel: number): Result {
    const { profile, channels } = joints.wiring();
    const stored = channels.get(channel)?.own.joint;
    if (!stored) return refuse(outside('channel', channel, profile.channels));
    if (!connection.isConnected()) return NO_DEVICE;
    // Any spare channel of a rover may be a wheel, which Stop has to know while it turns.
    const hasWheels = template()?.joints.some(({ isWheel }) => isWheel);
    if (hasWheels && stored.hidden && !stored.continuous) {
      suspectIds.add(stored.id);
      joints.save({ ...stored, continuous: true });
    }

    const wired = joints.wiring().channels.get(channel)!;
    const { min, max } = wired.rangeUs;
    const byUs = pulseAtAngle(wired, TWITCH_DEGREES) - pulseAtAngle(wired, 0);
    const restUs = motion.board.positions.restingPose()[channel];
    const startUs = wired.joint.continuous
      ? wired.joint.homeUs
      : clamp(startsUs.get(channel) ?? restUs ?? wired.joint.homeUs, {
          min,
          max: Math.max(min, max - byUs),
        });
    const start = [{ channel, pulseUs: startUs }];
    const wakeMs = Math.max(
      UNHURRIED_MS,
      cappedTimeMs(joints.wiring(), start, motion.forecast({ atRest: false })),
    );
    const frames = [
      { targets: start, timeMs: UNHURRIED_MS, lastsMs: wakeMs + SETTLE_MS },
      { targets: [{ channel, pulseUs: Math.min(max, startUs + byUs) }], ...OUT },
      { targets: start, ...BACK },
    ].slice(restUs === startUs ? 1 : 0);

    const run = runs.open({
      starter: SCREENS,
      joints: start,
      frames: frames.map(ok).values(),
      onChange: () => startsUs.set(channel, startUs),
      onEnded(end) {
        startsUs.delete(channel);
        if (end === 'done' && suspectIds.delete(stored.id))
          joints.save({ ...joints.wiring().jointOf(stored.id), continuous: false });
      },
    });
    return run.resume();
  };
}
