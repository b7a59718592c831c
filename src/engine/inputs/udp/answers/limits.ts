import { toBoardValue } from '../../../../model/boards/board';
import { ruleValuesOf } from '../../../../model/joints/ruleValues';
import { mapPose, pulsesByChannel, targetsIn } from '../../../../model/poses/pose';
import type { Context } from '../../../context';

/** The answer to `LIMITS`: what a script needs to plan moves that are neither refused nor slowed. */
export function describeLimits({ clock, library, joints, motion }: Context): string {
  const { channels, locked, profile } = joints.wiring();
  const { positions } = motion.board;
  const resting = targetsIn(positions.restingPose()).filter(
    ({ channel }) => !positions.isMoving(channel, clock.nowMs()),
  );
  const setUp = library.joints.all().flatMap(({ channel }) => channels.get(channel)?.joint ?? []);
  return JSON.stringify({
    joints: setUp
      .map((joint) => ruleValuesOf(joint, profile.unit))
      .filter((rules) => Object.keys(rules).length > 1),
    locked,
    resting: mapPose(pulsesByChannel(resting), (pulseUs) =>
      toBoardValue(pulseUs, profile.unit.range),
    ),
  });
}
