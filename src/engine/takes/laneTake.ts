import type { Move } from '../../model/commands/command';
import { fromWireUs } from '../../model/joints/joint';
import type { Sequence } from '../../model/sequences/sequence';
import { keysWithin, pinned } from '../../model/timeline/keyEdits';
import type { Span } from '../../model/timeline/keyList';
import { traitsOf } from '../../model/timeline/lanes';
import { leastBeatMs } from '../../model/timeline/planCurve';
import type { LaneId, Track } from '../../model/timeline/track';
import { poseOf, targetsOf } from '../../model/joints/wiring';
import { refuse, type Result } from '../../support/result';
import { stageOf, type Context } from '../context';
import type { Drive } from '../drive/createDrive';
import { SCREENS, type Input } from '../motion/inputs';
import { createBacking } from './backing';
import { createLaneRecorder } from './laneRecorder';

export const COUNT_IN_MS = 3000;
/** A run's playhead wavers by less than this, which must not get into the keys. */
const WAVER_MS = 10;

/** What is performed on some lanes during one run of a sequence. */
export type LaneTake = ReturnType<typeof createLaneTake>;

export function createLaneTake(
  context: Context,
  drive: Drive,
  sequence: Sequence,
  lanes: readonly LaneId[],
  span: Span,
) {
  const { clock, motion } = context;
  const stage = stageOf(context);
  /** Each screen's, so that they are released with it. */
  const slidersOf = new Map<Input, Input>();
  /** The engine's time at which the sequence's is 0. */
  let zeroAtMs = clock.nowMs() + COUNT_IN_MS - span.fromMs;
  const nowMs = (): number => clock.nowMs() - zeroAtMs;

  function presentValue(lane: LaneId): number | undefined {
    if (typeof lane === 'string') return drive.mixes.read(lane);
    const joint = stage.wiring.jointOf(lane);
    const found = motion.board.positions.at(joint.channel, Infinity);
    if (found) return fromWireUs(joint, found.pulseUs);
    return joint.continuous ? joint.homeUs : undefined;
  }

  const recorders = new Map(
    lanes.map((lane) => [lane, createLaneRecorder(traitsOf(lane, stage), presentValue(lane))]),
  );
  const valueOf = (lane: LaneId): number | undefined => recorders.get(lane)!.valueAt(nowMs());

  function steer(lane: LaneId, value: number, timeMs: number): void {
    const leastMs =
      (1000 * Math.abs(value - (valueOf(lane) ?? value))) / traitsOf(lane, stage).topSpeed;
    recorders.get(lane)!.headFor(value, nowMs(), Math.max(timeMs, leastMs));
  }

  const backing = createBacking(context, drive, sequence, { lanes, valueOf, steer });

  return {
    starter: backing.starter,
    curve: { ...backing.curve, durationMs: span.toMs },
    /** In the order of the lanes. */
    values: (): number[] => lanes.map((lane) => valueOf(lane) ?? traitsOf(lane, stage).rest),
    begin(): void {
      const lateMs = nowMs() - span.fromMs;
      zeroAtMs += lateMs;
      recorders.forEach((recorder) => recorder.begin(span.fromMs, lateMs));
    },
    /** A run can follow a sound's clock, or be held up. */
    keepTimeWith(playheadMs: number): void {
      if (Math.abs(nowMs() - playheadMs) > WAVER_MS) zeroAtMs = clock.nowMs() - playheadMs;
    },
    /** For the take's own sliders, which follow a finger as closely as the board can. */
    perform(lane: LaneId, value: number, screen: Input = SCREENS): Result {
      if (!recorders.has(lane)) return refuse('that lane is not armed');
      const sliders = slidersOf.get(screen) ?? { parent: screen, stream: { isSteered: true } };
      slidersOf.set(screen, sliders);
      if (typeof lane === 'string') return drive.mixes.set(lane, value, { input: sliders });
      const targets = targetsOf({ [lane]: value }, stage.wiring);
      const timeMs = leastBeatMs(targets, { ...stage, wireMs: motion.wireTimeMs });
      return motion.move({ targets, timeMs }, { input: sliders });
    },
    note({ move, atMs }: { move: Move; atMs: number }): void {
      const pose = poseOf(move.targets, stage.wiring);
      recorders.forEach((recorder, lane) => {
        if (typeof lane === 'number' && lane in pose && !backing.curve.jointIds.includes(lane)) {
          recorder.headFor(pose[lane]!, atMs - zeroAtMs, move.timeMs ?? 0);
        }
      });
    },
    /** The lanes that were moved, as they would be if the take had ended that long ago. */
    soFar(agoMs = 0): Track[] {
      const toMs = Math.round(Math.min(span.toMs, nowMs() - agoMs));
      return [...recorders].flatMap(([lane, recorder]) => {
        const keys = recorder.keysUpTo(toMs);
        if (!keys || keys.length < 2) return [];
        return {
          lane,
          keys: keys.endMs > toMs ? keysWithin(pinned(keys, toMs), { ...span, toMs }) : keys,
        };
      });
    },
    close(): void {
      backing.close();
      slidersOf.forEach(motion.releaseWheels);
    },
  };
}
