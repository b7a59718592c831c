import { atom } from 'jotai/vanilla';
import { SEQUENCE_GONE } from '../../model/sequences/sequence';
import {
  findPlaceFault,
  planStoredSteps,
  type PowerUp,
  type StoredStep,
} from '../../model/boards/storedSteps';
import { attempt, DONE, ok, refuse, type Refusal, type Result } from '../../support/result';
import { NO_DEVICE } from '../connection/createConnection';
import { isAnythingMoving, type Context } from '../context';
import type { Conversation, Memory, Stored } from '../drivers/memory/memory';
import { SCREENS, type Input } from '../motion/inputs';
import { runInSlices } from '../timing/slices';
import { openConversation } from './conversation';

const BUSY = refuse('a sequence is being stored in the board');
const NO_MEMORY = refuse('this board cannot store a sequence');

interface StoreStatus {
  sequenceId: string;
  stepCount: number;
  phase: 'writing' | 'checking';
  doneCount: number;
  /** Null while it is under way. */
  outcome: Result<Stored> | null;
}

interface StoreChoice {
  /** As the user was shown it, since it settles what is overwritten. */
  stepCount: number;
  firstPose: number;
  powerUp: PowerUp;
}

/** Stores sequences in the board, so that the robot runs with no phone. */
export function createBoardMemory(context: Context) {
  const { clock, atoms, library, joints, connection, motion } = context;
  const statusAtom = atom<StoreStatus | null>(null);
  const input: Input = { parent: SCREENS };
  let conversation: ReturnType<typeof openConversation> | null = null;

  const show = (change: Partial<StoreStatus>): void =>
    atoms.set(statusAtom, (status) => status && { ...status, ...change });

  async function plan(sequenceId: string): Promise<Result<StoredStep[]>> {
    const wiring = joints.wiring();
    const sequence = library.sequences.find(sequenceId);
    if (!sequence) return SEQUENCE_GONE;
    if (!wiring.profile.memory) return NO_MEMORY;
    const steps = await runInSlices(
      clock,
      planStoredSteps(sequence, { wiring, mixes: library.mixes.all() }, wiring.profile.memory),
    );
    return wiring === joints.wiring() ? steps : plan(sequenceId);
  }

  function findObstacle(): Refusal | null {
    if (!connection.isConnected()) return NO_DEVICE;
    if (!motion.memory()) return NO_MEMORY;
    if (conversation) return BUSY;
    return isAnythingMoving(context) ? refuse('servos are moving. Stop them first') : null;
  }

  /** Meanwhile nothing else is written, since a board would store a move in place of making it. */
  async function converse<Value>(
    work: (memory: Memory, board: Conversation) => Promise<Value>,
  ): Promise<Result<Value>> {
    const endReservation = motion.reserve(input, BUSY);
    conversation = openConversation(context, input);
    const board: Conversation = {
      ...conversation,
      report: (phase, doneCount) => show({ phase, doneCount }),
    };
    const outcome = await attempt(work(motion.memory()!, board));
    conversation = null;
    endReservation();
    // Stop also takes a board out of an unfinished upload.
    if (!outcome.ok) motion.stop();
    return outcome;
  }

  function cancel(): void {
    conversation?.end('it was cancelled');
    // At once, since the app may be ending.
    if (conversation) motion.stop();
  }

  motion.events.on('released', (isGone) => isGone(input) && cancel());
  motion.events.on('halted', () =>
    conversation?.end(
      connection.isConnected() ? 'it was ended by Stop' : 'the device was disconnected',
    ),
  );
  atoms.sub(joints.wiringAtom, () => conversation?.end('the board or its limits were changed'));

  return {
    statusAtom,
    cancel,
    dismiss: (): void => atoms.set(statusAtom, (status) => (status?.outcome ? null : status)),

    async preview(sequenceId: string): Promise<Result<{ stepCount: number; durationMs: number }>> {
      const steps = await plan(sequenceId);
      if (!steps.ok) return steps;
      return ok({
        stepCount: steps.value.length,
        durationMs: steps.value.reduce((sum, { timeMs }) => sum + timeMs, 0),
      });
    },

    /** Resolves once it has begun. */
    async store(
      sequenceId: string,
      { stepCount, firstPose, powerUp }: StoreChoice,
    ): Promise<Result> {
      const steps = await plan(sequenceId);
      if (!steps.ok) return steps;
      if (steps.value.length !== stepCount)
        return refuse('the sequence or its limits have changed. Open this again');
      const obstacle =
        findPlaceFault(firstPose, stepCount, joints.wiring().profile.memory!) ?? findObstacle();
      if (obstacle) return obstacle;
      atoms.set(statusAtom, {
        sequenceId,
        stepCount,
        phase: 'writing',
        doneCount: 0,
        outcome: null,
      });
      const order = { steps: steps.value, firstPose, powerUp };
      void converse((memory, board) => memory.store(order, board)).then((outcome) =>
        show({ outcome }),
      );
      return DONE;
    },

    async clearPowerUp(): Promise<Result> {
      const cleared =
        findObstacle() ?? (await converse((memory, board) => memory.clearPowerUp(board)));
      return cleared.ok ? DONE : cleared;
    },
  };
}
