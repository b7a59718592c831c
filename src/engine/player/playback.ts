import { planStep, type TimedFrame } from '../../model/sequences/plan';
import type { Sequence, Step } from '../../model/sequences/sequence';
import { unhurriedMs } from '../../model/timeline/planCurve';
import type { Locate } from '../../model/joints/travel';
import { ok, type Result } from '../../support/result';
import type { Context } from '../context';
import type { RunPlan } from './runs';

/** On a board that runs one move at a time, sequences play together in frames this short. */
const TURN_MS = 200;

export interface PlaybackOptions {
  /** Infinity loops. */
  passes: number;
  /** 2 is twice as fast. A change applies from the next step. */
  speed: number;
}

export interface PlaybackState extends PlaybackOptions {
  status: 'playing' | 'paused';
  /** The step under way or, when paused between steps, the one just done. */
  stepIndex: number;
  /** From 1. */
  pass: number;
  slowedBy: TimedFrame['slowedBy'];
}

/** One run of one sequence. */
export type Playback = ReturnType<typeof createPlayback>;

interface Setup extends Pick<RunPlan, 'starter' | 'dueMs' | 'onChange' | 'onEnded'> {
  sequence: Sequence;
  fromStep: number;
  options: PlaybackOptions;
  sharesBoard(): boolean;
}

export function createPlayback({ joints, motion, runs }: Context, setup: Setup) {
  const { sequence, options, sharesBoard } = setup;
  const { steps } = sequence;
  const takesTurns = joints.wiring().profile.moves === 'queued';
  let stepIndex = setup.fromStep;
  let pass = 1;
  let slowedBy: PlaybackState['slowedBy'] = null;
  /** How much of the step is over at the start and at the end of the last frame. */
  let stepShare = { from: 0, to: 0 };
  let hasBegun = false;
  /** How many more steps begin before it pauses. */
  let stepsAsked = Infinity;

  /** From part-way in, the first step also stands for all that were left out. */
  function entryStep(locate: Locate): Step {
    const step = steps.at(stepIndex) as Step;
    if (stepIndex === 0 && !sequence.gait) return step;
    // A gait is a cycle, so its first step is timed from its last.
    const before = steps.poseAfter((stepIndex || steps.length) - 1);
    const pose = steps.poseAfter(stepIndex);
    const isAtItsStart = unhurriedMs(before, locate, joints.wiring()) === 0;
    const leastMs = isAtItsStart ? 0 : unhurriedMs(pose, locate, joints.wiring());
    return { ...step, pose, moveMs: Math.max(step.moveMs, leastMs * options.speed) };
  }

  function* frames(): RunPlan['frames'] {
    for (;;) {
      // The first step takes over from whatever is under way. The others follow one that has ended.
      const locate = motion.forecast({ atRest: hasBegun });
      const step = hasBegun ? (steps.at(stepIndex) as Step) : entryStep(locate);
      hasBegun = true;
      stepsAsked--;
      const planned = planStep(step, locate, {
        wiring: joints.wiring(),
        wireMs: motion.wireTimeMs,
        speed: options.speed,
        turnMs: takesTurns && sharesBoard() ? TURN_MS : undefined,
      });
      if (!planned.ok) return yield planned;
      stepShare = { from: 0, to: 0 };
      for (const frame of planned.value) {
        stepShare = { from: stepShare.to, to: frame.stepShare };
        slowedBy = frame.slowedBy ?? slowedBy;
        yield ok(frame);
      }

      const isLast = stepIndex === steps.length - 1;
      const isOver = (): boolean => isLast && pass >= options.passes;
      if (stepsAsked === 0 && !isOver()) yield 'pause';
      if (isOver()) return;
      if (isLast) pass++;
      stepIndex = isLast ? 0 : stepIndex + 1;
    }
  }

  const run = runs.open({
    ...setup,
    joints: steps.jointIds.map(joints.wiring().jointOf),
    frames: frames(),
    mayShare: takesTurns,
  });

  return {
    sequence,
    /** Changed in place. */
    options,
    pause: run.pause,
    end: run.end,
    state(): PlaybackState {
      const status = run.isPlaying() ? 'playing' : 'paused';
      const shownIndex = hasBegun ? stepIndex : Math.max(0, stepIndex - 1);
      return { ...options, status, stepIndex: shownIndex, pass, slowedBy };
    },
    /** In the sequence's own time, at normal speed. */
    playheadMs(): number {
      const startMs = steps.startMsOf(stepIndex);
      const share = stepShare.from + (stepShare.to - stepShare.from) * run.frameShare();
      return startMs + (steps.startMsOf(stepIndex + 1) - startMs) * share;
    },
    /** With `oneStep`, plays one more step than it was going to, and pauses. */
    resume(oneStep: boolean): Result {
      const isMidStep = hasBegun && stepShare.to < 1;
      if (!oneStep) stepsAsked = Infinity;
      else if (!run.isPlaying()) stepsAsked = isMidStep ? 0 : 1;
      else stepsAsked = stepsAsked === Infinity ? 1 : stepsAsked + 1;
      const resumed = run.resume();
      setup.onChange();
      return resumed;
    },
  };
}
