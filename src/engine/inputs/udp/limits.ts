import { defaultJoint, type Joint } from '../../../model/joint';
import { poseOf, targetsOf } from '../../../model/pose';
import type { Context } from '../../context';

const RULES = ['minUs', 'maxUs', 'homeUs', 'speedCapUsPerS', 'continuous', 'mirrors'] as const;

/** Only what has been set, so that the answer stays small. */
function rulesOf(joint: Joint): Partial<Joint>[] {
  const set = RULES.filter((rule) => joint[rule] !== defaultJoint(joint.channel)[rule]);
  const rules = Object.fromEntries(set.map((rule) => [rule, joint[rule]]));
  return set.length > 0 ? [{ channel: joint.channel, ...rules }] : [];
}

/** The answer to `LIMITS`: what a script needs to plan moves that are neither refused nor slowed. */
export function describeLimits({ clock, joints, motion }: Context): string {
  const { channels, locked } = joints.wiring();
  const { positions } = motion.board;
  const resting = targetsOf(positions.restingPose()).filter(
    ({ channel }) => !positions.isMoving(channel, clock.nowMs()),
  );
  return JSON.stringify({
    joints: [...channels.values()].flatMap(({ joint }) => rulesOf(joint)),
    locked,
    resting: poseOf(resting),
  });
}
