import { planStep } from '../../model/sequences/plan';
import { SLIDER_TIME_RANGE_MS, type Pose, type Target } from '../../model/poses/pose';
import type { Sequence } from '../../model/sequences/sequence';
import { poseOf, resolvePose } from '../../model/joints/wiring';
import { DONE, ok, refuse, type Result } from '../../support/result';
import { NO_DEVICE } from '../connection/createConnection';
import type { Context } from '../context';
import type { Control } from '../inputs/control/createControl';
import { SCREENS, type Input } from '../motion/inputs';
import type { Player } from './createPlayer';
import type { RunPlan } from './runs';

/** For a move that may start anywhere. A step's own time suits only its own distance. */
export const UNHURRIED_MS = SLIDER_TIME_RANGE_MS.max;

export interface GoToOptions {
  /** Without one it is a person who is editing, and whose sliders go even with no device. */
  starter?: Input;
  timeMs?: number;
  onEnded?: RunPlan['onEnded'];
}

/** Takes the servos to a pose, as a run that ends when they are there. */
export function goToPose(
  { joints, connection, motion, runs, control }: Context & { control: Control },
  pose: Pose,
  { starter, timeMs = UNHURRIED_MS, onEnded = () => {} }: GoToOptions = {},
): Result {
  const wiring = joints.wiring();
  const targets = resolvePose(wiring, pose);
  if (!targets.ok) return targets;

  // A wheel's pulse is a speed, not a place: sending it would set the robot rolling.
  function isSent({ channel, pulseUs }: Target): boolean {
    const wired = wiring.channels.get(channel)!;
    return connection.isConnected() && (!wired.isWheel || pulseUs === wired.joint.homeUs);
  }
  for (const target of starter ? [] : targets.value) {
    if (!isSent(target)) control.setPulse(target.channel, target.pulseUs, { send: false });
  }
  if (!connection.isConnected()) return starter ? NO_DEVICE : DONE;

  const sent = targets.value.filter(isSent);
  const frames = planStep(
    { pose: poseOf(sent, wiring), moveMs: timeMs, holdMs: 0, easing: 'linear' },
    motion.forecast({ atRest: false }),
    { wiring, wireMs: motion.wireTimeMs },
  );
  if (!frames.ok) return frames;
  const plan = { joints: sent, frames: [...frames.value].map(ok).values(), onChange() {}, onEnded };
  return runs.open({ ...plan, starter: starter ?? SCREENS }).resume();
}

/** To where a step leaves the servos. A run of that sequence is then paused there. */
export function goToStep(
  context: Context & { control: Control; player: Player },
  { id, steps }: Sequence,
  index: number,
): Result {
  const pose = steps.poseAfter(index);
  if (Object.keys(pose).length === 0) return refuse('no channel has moved by that step');
  context.player.pauseAfter(id, index);
  return goToPose(context, pose);
}
