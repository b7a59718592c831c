import { planStep, type TimedFrame } from '../../model/plan';
import type { Sequence, Step } from '../../model/sequence';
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

interface Setup extends Pick<RunPlan, 'starter' | 'onChange' | 'onEnded'> {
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
  /** A single step is `begun` once one of its frames has been played. */
  let singleStep: 'asked' | 'begun' | null = null;

  function* frames(): RunPlan['frames'] {
    // The first step takes over from whatever is under way. The others follow one that has ended.
    for (let atRest = false; ; atRest = true) {
      const planned = planStep(steps.at(stepIndex) as Step, motion.forecast({ atRest }), {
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
        singleStep &&= 'begun';
        yield ok(frame);
      }

      const isLast = stepIndex === steps.length - 1;
      const isOver = (): boolean => isLast && pass >= options.passes;
      if (singleStep === 'begun' && !isOver()) yield 'pause';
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
      return { ...options, status, stepIndex, pass, slowedBy };
    },
    /** In the sequence's own time, at normal speed. */
    playheadMs(): number {
      const startMs = steps.startMsOf(stepIndex);
      const share = stepShare.from + (stepShare.to - stepShare.from) * run.frameShare();
      return startMs + (steps.startMsOf(stepIndex + 1) - startMs) * share;
    },
    /** With `oneStep`, pauses again at the end of the step. */
    resume(oneStep: boolean): Result {
      singleStep = oneStep ? 'asked' : null;
      const resumed = run.resume();
      setup.onChange();
      return resumed;
    },
  };
}
