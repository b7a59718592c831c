import { atom } from 'jotai/vanilla';
import type { Context } from '../context';
import type { Move } from '../../model/commands/command';
import { targetsIn, type Pose } from '../../model/poses/pose';
import { poseOf } from '../../model/joints/wiring';
import { MAX_STEPS, SEQUENCE_GONE } from '../../model/sequences/sequence';
import type { StepList } from '../../model/sequences/stepList';
import { DONE, ok, refuse, type Result } from '../../support/result';
import type { Control } from '../inputs/control/createControl';
import type { Sequences } from '../library/sequences/createSequences';
import { createDeferred } from '../timing/throttle';
import { createStepRecorder, type StepRecorder } from './stepRecorder';

/** Each move makes two steps at most. At this many the recording ends and is kept. */
const MAX_PERFORMED_MOVES = MAX_STEPS / 4;
/** A kill loses no more of a take than this. */
export const SAVE_MS = 200;

export interface StepTakeState {
  sequenceId: string;
  moveCount: number;
}

/** Records every move that reaches the board, from the sliders, UDP or anywhere else. */
export function createStepTakes(context: Context, sequences: Sequences, control: Control) {
  const { clock, atoms, log, library, joints, motion } = context;
  const stateAtom = atom<StepTakeState | null>(null);
  let take: (StepTakeState & { steps: StepRecorder }) | null = null;

  const publish = (): void =>
    atoms.set(stateAtom, take && { sequenceId: take.sequenceId, moveCount: take.moveCount });

  const save = createDeferred(clock, SAVE_MS, () => {
    if (take?.moveCount)
      library.stepTakes.put({ sequenceId: take.sequenceId, steps: take.steps.soFar() });
  });

  function discard(): void {
    take = null;
    library.stepTakes.remove(...library.stepTakes.all());
    publish();
  }

  /** A take is never lost because its sequence has since gone or filled up. */
  function keep(sequenceId: string, steps: StepList): void {
    discard();
    const sequence = library.sequences.find(sequenceId);
    const appended = sequence && sequences.edit(sequence, sequence.steps.concat(steps));
    if (!appended?.ok) sequences.create('Recording', steps);
  }

  /** Appends the steps to the sequence, and returns how many. */
  function finish(): Result<number> {
    if (!take) return refuse('nothing is being recorded');
    if (take.moveCount === 0) {
      discard();
      return refuse('nothing moved, so nothing was recorded');
    }
    const steps = take.steps.soFar();
    keep(take.sequenceId, steps);
    return ok(steps.length);
  }

  /** A servo that has yet to be driven counts as being where its slider is, or its first move is lost. */
  function presentPose(): Pose {
    const wiring = joints.wiring();
    const sliders = [...wiring.channels.keys()].map(control.row);
    const known = targetsIn(motion.board.positions.restingPose());
    return poseOf([...sliders, ...wiring.neutrals, ...known], wiring);
  }

  function record({ move, atMs }: { move: Move; atMs: number }): void {
    if (!take) return;
    // Mirrors follow by themselves on playback.
    const targets = move.targets.filter(
      ({ channel }) => !joints.wiring().channels.get(channel)?.leader,
    );
    take.steps.move({ ...move, targets: targetsIn(poseOf(targets, joints.wiring())) }, atMs);
    take.moveCount++;
    publish();
    save.request();
    if (take.moveCount < MAX_PERFORMED_MOVES) return;
    finish();
    log.note('error', `The recording ended at its limit of ${MAX_PERFORMED_MOVES} moves`);
  }

  motion.events.on('written', record);
  motion.events.on('posed', record);
  motion.events.on('frozen', () => {
    if (!take) return;
    take.steps.stop(clock.nowMs());
    save.request();
  });
  atoms.sub(library.sequences.atom, () => {
    if (take && !library.sequences.find(take.sequenceId)) finish();
  });

  return {
    stateAtom,
    finish,
    discard,
    start(sequenceId: string): Result {
      if (take) return refuse('another recording is under way');
      if (!library.sequences.find(sequenceId)) return SEQUENCE_GONE;
      const steps = createStepRecorder(presentPose(), joints.wiring().profile.unit.range);
      take = { sequenceId, steps, moveCount: 0 };
      // Only what reaches the board is recorded.
      control.setLive(true);
      publish();
      return DONE;
    },
    /** Finishes a take that was under way when the app was killed. */
    recover(): void {
      for (const { sequenceId, steps } of library.stepTakes.all()) {
        keep(sequenceId, steps);
        log.note('error', `The app ended during a recording. Its ${steps.length} steps were kept`);
      }
    },
  };
}
