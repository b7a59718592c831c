import { atom, type Atom } from 'jotai/vanilla';
import { resolveTargets } from '../../model/wiring';
import type { GroupRun, Move } from '../../model/commands/command';
import { formatProgram } from '../../model/commands/formatCommand';
import type { Context } from '../context';
import { RepeatSchema } from '../../model/group';
import { maskOf } from '../motion/channelMask';
import { playMoves } from '../motion/playMoves';
import { check } from '../../support/check';
import { DONE, ok, refuse, type Result } from '../../support/result';
import { mergeGroups } from './mergeGroups';

export interface GroupProgress {
  sentCount: number;
  count: number;
  /** Ends the repeat and lets the move under way finish. */
  end(): void;
}

export interface GroupRunner {
  /** By slot, for the groups that are repeating. */
  progressAtom: Atom<Readonly<Record<number, GroupProgress | undefined>>>;
  /** Finds an overlap or a pose outside the limits, and sends nothing. */
  check(slots: readonly number[]): Result;
  /** Follows the setting "Group run". `ending` applies to the board's command. */
  run(run: GroupRun, ending?: string): Result;
}

export function createGroupRunner(context: Context): GroupRunner {
  const { atoms, library, joints, motion } = context;
  const progressAtom = atom<Record<number, GroupProgress | undefined>>({});
  const groupIn = (wanted: number) => library.groups.all().find(({ slot }) => slot === wanted);

  function poseOf(slots: readonly number[]): Result<Move & { timeMs: number }> {
    if (slots.length === 0) return refuse('Select a group first');
    const empty = slots.find((slot) => !groupIn(slot));
    if (empty !== undefined) return refuse(`group ${empty} is empty`);
    const merged = mergeGroups(slots.flatMap((slot) => groupIn(slot) ?? []));
    if (!merged.ok) return merged;
    const resolved = resolveTargets(joints.wiring(), merged.value.targets);
    return resolved.ok ? ok({ ...merged.value, targets: resolved.value }) : resolved;
  }

  function playPose({ groups, count }: GroupRun): Result {
    const pose = poseOf(groups);
    if (!pose.ok) return pose;
    const moves = new Array<Move>(count ?? 1).fill(pose.value);
    const mask = maskOf(pose.value.targets);
    const end = (): void => motion.claims.end(mask);
    return playMoves(context, {
      moves,
      mask,
      gapMs: pose.value.timeMs,
      onProgress(sentCount) {
        const progress = sentCount === null ? undefined : { sentCount, count: moves.length, end };
        const bySlot = Object.fromEntries(groups.map((slot) => [slot, progress]));
        atoms.set(progressAtom, (all) => ({ ...all, ...bySlot }));
      },
    });
  }

  return {
    progressAtom,
    check(slots) {
      const pose = poseOf(slots);
      return pose.ok ? DONE : pose;
    },
    run(run, ending) {
      const count = check(RepeatSchema, run.count ?? 1);
      if (!count.ok) return count;
      const mode = library.settings.get().groupRun ?? 'both';
      if (mode === 'pose' || run.groups.length === 0) return playPose(run);

      const program = formatProgram(run, joints.wiring().profile);
      if (!program.ok) return program;
      if (run.groups.every(groupIn)) {
        const allowed = mode === 'both' ? playPose(run) : poseOf(run.groups);
        if (!allowed.ok) return allowed;
      }
      return motion.program(program.value, ending);
    },
  };
}
