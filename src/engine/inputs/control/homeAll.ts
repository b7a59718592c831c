import { pulsesByChannel } from '../../../model/poses/pose';
import { steerableChannels, type WiredJoint } from '../../../model/joints/wiring';
import type { Context } from '../../context';
import type { Input } from '../../motion/inputs';
import { refuse, type Result } from '../../../support/result';

/** Long enough for a servo to cross its whole range at full speed. */
const WAKE_GAP_MS = 500;

/** Known channels go together. Unknown ones jump at full speed, so they wake one at a time. */
export function homeAll(
  context: Context,
  starter: Input,
  onProgress: (homing: boolean) => void,
  restUs = ({ joint }: WiredJoint): number => joint.homeUs,
): Result {
  const { library, joints, motion, runs } = context;
  const { timeMs } = library.control.get();
  const homes = steerableChannels(joints.wiring()).map((wired) => ({
    channel: wired.joint.channel,
    pulseUs: restUs(wired),
  }));
  if (homes.length === 0) return refuse('every channel is hidden');
  // A wheel's neutral makes nothing jump.
  const known = {
    ...motion.board.positions.restingPose(),
    ...pulsesByChannel(joints.wiring().neutrals),
  };
  const batches = [
    homes.filter(({ channel }) => channel in known),
    ...homes.filter(({ channel }) => !(channel in known)).map((home) => [home]),
  ];
  const run = runs.openList({
    moves: batches.filter((targets) => targets.length > 0).map((targets) => ({ targets, timeMs })),
    starter,
    givesWay: true,
    gapMs: Math.max(WAKE_GAP_MS, timeMs),
    onProgress: (sentCount) => onProgress(sentCount !== null),
  });
  return run.resume();
}
