import { atom } from 'jotai/vanilla';
import { AS_SHOWN, groupRunOf, refuseLocked, resolveTargets } from '../../model/joints/wiring';
import type { GroupRun, Move } from '../../model/commands/command';
import { findRepeatedChannel } from '../../model/poses/pose';
import type { Context } from '../context';
import type { Frames } from '../drivers/driver';
import { RepeatSchema, targetsOfGroup } from '../../model/poses/group';
import { SCREENS, type Input } from '../motion/inputs';
import { check } from '../../support/check';
import { DONE, ok, refuse, type Result } from '../../support/result';
import type { Run } from './runs';

export interface GroupProgress {
  sentCount: number;
  count: number;
}

export function createGroupRunner(context: Context) {
  const { atoms, library, joints, motion, runs } = context;
  const runBySlot = new Map<number, Run>();
  /** By slot, for the groups that are repeating. */
  const progressAtom = atom<Record<number, GroupProgress | undefined>>({});
  const groupIn = (wanted: number) => library.groups.all().find(({ slot }) => slot === wanted);

  /** One move for all the groups, in channel order, over the longest of their times. */
  function poseOf(slots: readonly number[]): Result<Move & { timeMs: number }> {
    if (slots.length === 0) return refuse('Select a group first');
    const empty = slots.find((slot) => !groupIn(slot));
    if (empty !== undefined) return refuse(`group ${empty} is empty`);
    const groups = slots.flatMap((slot) => groupIn(slot) ?? []);
    const members = groups
      .flatMap((group) => targetsOfGroup(group, joints.wiring()))
      .sort((a, b) => a.channel - b.channel);
    const shared = findRepeatedChannel(members);
    if (shared !== undefined) return refuse(`Channel ${shared} is in two groups`);
    const targets = resolveTargets(joints.wiring(), members, AS_SHOWN);
    const timeMs = Math.max(...groups.map((group) => group.timeMs));
    return targets.ok ? ok({ targets: targets.value, timeMs }) : targets;
  }

  function playPose({ groups, count }: GroupRun, starter: Input): Result {
    const pose = poseOf(groups);
    if (!pose.ok) return pose;
    const moves = new Array<Move>(count ?? 1).fill(pose.value);
    const run = runs.openList({
      starter,
      moves,
      gapMs: pose.value.timeMs,
      onProgress(sentCount) {
        const progress = sentCount === null ? undefined : { sentCount, count: moves.length };
        const bySlot = Object.fromEntries(groups.map((slot) => [slot, progress]));
        atoms.set(progressAtom, (all) => ({ ...all, ...bySlot }));
        for (const slot of groups) runBySlot.set(slot, run);
      },
    });
    return run.resume();
  }

  function planRun(
    run: GroupRun,
    ending?: string,
  ): Result<{ playsPose: boolean; program: Frames | null }> {
    const count = check(RepeatSchema, run.count ?? 1);
    if (!count.ok) return count;
    let mode =
      run.groups.length === 0
        ? 'pose'
        : groupRunOf(library.settings.get().groupRun, joints.wiring());
    // A program in the board may move any channel.
    const [locked] = joints.wiring().locked;
    if (locked !== undefined && mode !== 'pose') {
      if (!run.groups.every(groupIn)) return refuseLocked(locked);
      mode = 'pose';
    }
    const program = mode === 'pose' ? ok(null) : motion.encodeProgram(run, ending);
    if (!program.ok) return program;
    const hasPose = mode === 'pose' || run.groups.every(groupIn);
    const allowed = hasPose ? poseOf(run.groups) : DONE;
    return allowed.ok
      ? ok({ playsPose: hasPose && mode !== 'board', program: program.value })
      : allowed;
  }

  return {
    progressAtom,
    /** Finds an overlap or a pose outside the limits, and sends nothing. */
    check(slots: readonly number[]): Result {
      const pose = poseOf(slots);
      return pose.ok ? DONE : pose;
    },
    /** Ends the repeats and lets the move under way finish. */
    end: (slot: number): void => runBySlot.get(slot)?.end(),
    /** Finds what `run` would refuse, and sends nothing. */
    checkRun: (run: GroupRun): Result<unknown> => planRun(run),
    /** Follows the setting "Group run". `ending` applies to the board's command. */
    run(run: GroupRun, ending?: string, starter: Input = SCREENS): Result {
      const plan = planRun(run, ending);
      if (!plan.ok) return plan;
      const { playsPose, program } = plan.value;
      const played = playsPose ? playPose(run, starter) : DONE;
      return played.ok && program ? motion.program(program, starter) : played;
    },
  };
}
