import type { Cancel } from '../../support/cancel';
import type { Context } from '../context';
import type { Pose } from '../../model/pose';
import type { Sequence, Step } from '../../model/sequence';
import type { ChannelMask } from '../motion/channelMask';
import type { Claim } from '../motion/claims';
import { clamp } from '../../support/check';
import { DONE, type Result } from '../../support/result';
import { planStep, type StepPlan } from './planStep';
import type { Segment } from './segments';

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
  slowedBy: StepPlan['slowedBy'];
}

/** One run of one sequence. It keeps its channels while paused. */
export interface Playback {
  mask: ChannelMask;
  state(): PlaybackState;
  /** In the sequence's own time, at normal speed. */
  playheadMs(): number;
  /** With `oneStep`, pauses again at the end of the step. */
  resume(oneStep: boolean): Result;
  /** The line already sent runs to its end. */
  pause(): void;
  setOptions(options: Partial<PlaybackOptions>): void;
  end(): void;
}

interface Setup {
  sequence: Sequence;
  mask: ChannelMask;
  fromStep: number;
  options: PlaybackOptions;
  sharesBoard(): boolean;
  onChange(): void;
  /** With the reason, when it could not go on. */
  onEnded(fault: string | null): void;
  /** Just before it ends for a cause that is no fault of its own. */
  onInterrupted: Claim['onEnded'];
}

export function createPlayback(context: Context, setup: Setup): Playback {
  const { clock, motion, cues } = context;
  const { sequence, mask, sharesBoard, onChange, onEnded } = setup;
  const { steps } = sequence;
  const state: PlaybackState = {
    ...setup.options,
    status: 'paused',
    stepIndex: setup.fromStep - 1,
    pass: 1,
    slowedBy: null,
  };
  const claim: Claim = {
    mask,
    onEnded(cause) {
      setup.onInterrupted(cause);
      end();
    },
  };
  let plan: StepPlan = { segments: [], durationMs: 0, slowedBy: null };
  let reached: Pose | null = null;
  let sentCount = 0;
  /** The last line: when it was due, and how far into the step it began. */
  let line = { dueMs: -Infinity, offsetMs: 0, lastsMs: 0 };
  let cancelCues: Cancel | null = null;
  let outcome: Result = DONE;

  function end(fault: string | null = null): null {
    cancelCues?.();
    motion.claims.release(claim);
    onEnded(fault);
    return null;
  }

  function pause(): null {
    cancelCues?.();
    state.status = 'paused';
    onChange();
    return null;
  }

  function fail(reason: string): null {
    outcome = { ok: false, reason: `step ${state.stepIndex + 1}: ${reason}` };
    return end(outcome.reason);
  }

  const isStepSent = (): boolean => sentCount === plan.segments.length;
  const isLastStep = (): boolean => state.stepIndex === steps.length - 1;

  function beginNextStep(): Result {
    if (isLastStep()) state.pass++;
    state.stepIndex = (state.stepIndex + 1) % steps.length;
    const step = steps.at(state.stepIndex) as Step;
    const planned = planStep(context, step, {
      speed: state.speed,
      sharesBoard: sharesBoard(),
      reached,
    });
    if (!planned.ok) return planned;
    plan = planned.value;
    reached = Object.assign(reached ?? {}, step.pose);
    state.slowedBy = plan.slowedBy ?? state.slowedBy;
    sentCount = 0;
    line = { dueMs: line.dueMs, offsetMs: 0, lastsMs: 0 };
    return DONE;
  }

  function sendNext(dueMs: number): number | null {
    if (isStepSent()) {
      const begun = beginNextStep();
      if (!begun.ok) return fail(begun.reason);
      onChange();
    }
    const segment = plan.segments[sentCount++] as Segment;
    line = { dueMs, offsetMs: line.offsetMs + line.lastsMs, lastsMs: segment.lastsMs };
    if (segment.targets.length === 0) return segment.lastsMs;
    const sent = motion.move(segment, { source: 'cue', claim, sequenceId: sequence.id });
    return sent.ok ? segment.lastsMs : fail(sent.reason);
  }

  function resume(oneStep: boolean): Result {
    cancelCues?.();
    state.status = 'playing';
    motion.claims.add(claim);
    // After a short pause the last line is still running, and the next must not cut it short.
    let waitMs = line.dueMs + line.lastsMs - clock.nowMs();
    let sentAny = false;
    cancelCues = cues.run(mask, (dueMs) => {
      if (waitMs > 0) {
        const delayMs = waitMs;
        waitMs = 0;
        return delayMs;
      }
      if (isStepSent() && isLastStep() && state.pass >= state.passes) return end();
      if (isStepSent() && oneStep && sentAny) return pause();
      sentAny = true;
      return sendNext(dueMs);
    });
    onChange();
    return outcome;
  }

  return {
    mask,
    state: () => ({ ...state }),
    playheadMs() {
      const startMs = steps.startMsOf(state.stepIndex);
      const lengthMs = steps.startMsOf(state.stepIndex + 1) - startMs;
      const intoLineMs = clamp(clock.nowMs() - line.dueMs, { min: 0, max: line.lastsMs });
      return startMs + (lengthMs * (line.offsetMs + intoLineMs)) / (plan.durationMs || 1);
    },
    resume,
    pause,
    setOptions(options) {
      Object.assign(state, options);
      onChange();
    },
    end: () => void end(),
  };
}
