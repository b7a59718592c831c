import type { Move } from '../../model/commands/command';
import { mixedPose } from '../../model/drive/mix';
import type { Target } from '../../model/poses/pose';
import type { Sequence } from '../../model/sequences/sequence';
import { curveOf, type Curve } from '../../model/timeline/curve';
import { sharesOfLane, traitsOf } from '../../model/timeline/lanes';
import type { LaneId } from '../../model/timeline/track';
import { poseOf } from '../../model/joints/wiring';
import { stageOf, type Context } from '../context';
import type { Drive } from '../drive/createDrive';
import { SCREENS, type Input } from '../motion/inputs';

/** A mix that is set again after longer than this was at rest in between. */
const LONGEST_GAP_MS = 100;

interface Armed {
  lanes: readonly LaneId[];
  steer(lane: LaneId, value: number, timeMs: number): void;
  /** Undefined for a joint that has never been driven. */
  valueOf(lane: LaneId): number | undefined;
}

/**
 * What the player plays during a take: the lanes that are not armed, and on top of them the armed
 * mixes as they are performed, which is how they will play afterwards.
 */
export function createBacking(context: Context, drive: Drive, sequence: Sequence, armed: Armed) {
  const { clock, motion } = context;
  const stage = stageOf(context);
  const starter: Input = { parent: SCREENS };
  let wasDriveHeldBack = false;

  const mixes = armed.lanes
    .filter((lane) => typeof lane === 'string')
    .map((lane) => {
      let setAtMs = -Infinity;
      const giveBack = drive.mixes.divert(lane, (value) => {
        armed.steer(lane, value, Math.min(LONGEST_GAP_MS, clock.nowMs() - setAtMs));
        setAtMs = clock.nowMs();
      });
      return { lane, giveBack, shares: sharesOfLane(lane, stage) };
    });

  const tracks = sequence.tracks?.filter(({ lane }) => !armed.lanes.includes(lane));
  const others = curveOf({ ...sequence, tracks }, stage);
  const mixedIds = mixes.flatMap(({ shares }) => shares.map(({ jointId }) => jointId));
  const playedIds = [...new Set([...others.jointIds, ...mixedIds])].filter(
    (id) => !armed.lanes.includes(id),
  );
  // A board that finishes each move first has no time for two inputs, so the run carries these too.
  const takesTurns = stage.wiring.profile.moves === 'queued' && playedIds.length > 0;
  const carriedIds = armed.lanes
    .filter((lane) => typeof lane === 'number')
    .filter((id) => takesTurns && !traitsOf(id, stage).turnsWheels);

  motion.divert(({ targets, timeMs }: Move, input: Input): readonly Target[] => {
    if (input.parent === starter) return targets;
    const pose = poseOf(targets, stage.wiring);
    for (const id of carriedIds) if (id in pose) armed.steer(id, pose[id]!, timeMs ?? 0);
    // A thumb cannot help moving a pad's other axis, which must not take a joint that is playing.
    const keptIds = input === drive.input ? curve.jointIds : carriedIds;
    const left = targets.filter(({ channel }) => {
      const { joint, leader } = stage.wiring.channels.get(channel)!;
      return !keptIds.includes((leader ?? joint).id);
    });
    wasDriveHeldBack ||= input === drive.input && left.length < targets.length;
    return left;
  });

  const curve: Curve = {
    ...others,
    jointIds: [...playedIds, ...carriedIds],
    poseAt(atMs) {
      const live = mixes.map(({ lane, shares }) => ({ shares, value: armed.valueOf(lane)! }));
      const pose = mixedPose(stage.wiring, others.poseAt(atMs), live);
      const carried = carriedIds.map((id) => [id, armed.valueOf(id)]);
      return Object.fromEntries([
        ...playedIds.map((id) => [id, pose[id]]),
        ...carried.filter(([, pulseUs]) => pulseUs !== undefined),
      ]);
    },
  };

  return {
    starter,
    curve,
    close(): void {
      motion.divert(null);
      for (const { giveBack } of mixes) giveBack();
      // It would go on from places that its joints never went to.
      if (wasDriveHeldBack) motion.release((input) => input === drive.input);
    },
  };
}
