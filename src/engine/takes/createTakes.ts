import { atom } from 'jotai/vanilla';
import type { Context } from '../context';
import type { Pose } from '../../model/pose';
import { MAX_STEPS } from '../../model/sequence';
import { StepList } from '../../model/stepList';
import { DONE, ok, refuse, type Result } from '../../support/result';
import type { Sequences } from '../library/sequences/createSequences';
import { takeSteps, type PerformedMove } from './takeSteps';

/** Each move makes two steps at most. At this many the recording ends and is kept. */
const MAX_PERFORMED_MOVES = MAX_STEPS / 4;

export interface TakeState {
  sequenceId: string;
  moveCount: number;
}

/** Records every move that reaches the board, from the sliders, UDP or anywhere else. */
export type Takes = ReturnType<typeof createTakes>;

export function createTakes(context: Context, sequences: Sequences) {
  const { clock, atoms, log, library, joints, motion } = context;
  const stateAtom = atom<TakeState | null>(null);
  let take: { sequenceId: string; startPose: Pose; moves: PerformedMove[] } | null = null;

  const publish = (): void =>
    atoms.set(stateAtom, take && { sequenceId: take.sequenceId, moveCount: take.moves.length });

  function discard(): void {
    take = null;
    publish();
  }

  /** Appends the steps to the sequence, and returns how many. */
  function finish(): Result<number> {
    if (!take) return refuse('nothing is being recorded');
    const { sequenceId, startPose, moves } = take;
    const steps = takeSteps(startPose, moves, joints.wiring().profile.unit.range);
    discard();
    if (steps.length === 0) return refuse('nothing moved, so nothing was recorded');
    // A take is never lost because its sequence has since gone or filled up.
    const sequence = library.sequences.find(sequenceId);
    const kept =
      (sequence && sequences.edit(sequence, sequence.steps.append(steps)).ok) ||
      sequences.create('Recording', StepList.of(steps)).ok;
    return kept ? ok(steps.length) : refuse('the recording could not be kept');
  }

  motion.events.on('written', ({ move, atMs }) => {
    if (!take) return;
    // Mirrors follow by themselves on playback.
    const targets = move.targets.filter(
      ({ channel }) => !joints.wiring().channels.get(channel)?.leader,
    );
    take.moves.push({ atMs, move: { ...move, targets } });
    publish();
    if (take.moves.length < MAX_PERFORMED_MOVES) return;
    finish();
    log.note('error', `The recording ended at its limit of ${MAX_PERFORMED_MOVES} moves`);
  });
  motion.events.on('frozen', () => {
    const last = take?.moves.at(-1);
    if (last && last.move !== 'stop')
      take?.moves.push({ atMs: Math.max(clock.nowMs(), last.atMs), move: 'stop' });
  });

  return {
    stateAtom,
    finish,
    discard,
    start(sequenceId: string): Result {
      if (take) return refuse('another recording is under way');
      if (!library.sequences.find(sequenceId)) return refuse('that sequence no longer exists');
      take = { sequenceId, startPose: motion.board.positions.restingPose(), moves: [] };
      publish();
      return DONE;
    },
  };
}
