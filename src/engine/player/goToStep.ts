import { AS_SHOWN, isContinuous, resolveTargets, targetsOf } from '../../model/wiring';
import type { Context } from '../context';
import type { Control } from '../inputs/control/createControl';
import { SLIDER_TIME_RANGE_MS, type Target } from '../../model/pose';
import type { StepList } from '../../model/stepList';
import { DONE, refuse, type Result } from '../../support/result';

/** Gentle, since it may start anywhere and a step's own time suits only its own distance. */
const GO_TO_MS = SLIDER_TIME_RANGE_MS.max;

/** Takes the servos to where a step leaves them. With no device, only the sliders go. */
export function goToStep(
  { joints, connection, motion, control }: Context & { control: Control },
  steps: StepList,
  index: number,
): Result {
  const wiring = joints.wiring();
  const targets = targetsOf(steps.poseAfter(index), wiring);
  if (targets.length === 0) return refuse('no channel has moved by that step');
  const resolved = resolveTargets(wiring, targets, AS_SHOWN);
  if (!resolved.ok) return resolved;

  // A wheel's pulse is a speed, not a place: sending it would set the robot rolling for good.
  const isSent = ({ channel }: Target): boolean => {
    const found = wiring.channels.get(channel);
    return connection.isConnected() && found !== undefined && !isContinuous(found);
  };
  for (const target of targets) {
    if (!isSent(target)) control.setPulse(target.channel, target.pulseUs, { send: false });
  }
  const sent = targets.filter(isSent);
  return sent.length > 0 ? motion.move({ targets: sent, timeMs: GO_TO_MS }) : DONE;
}
