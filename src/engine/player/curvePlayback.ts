import type { Pace } from '../../model/sequences/plan';
import type { Sequence } from '../../model/sequences/sequence';
import { curveOf, type Curve } from '../../model/timeline/curve';
import { planCurve, planLeadIn } from '../../model/timeline/planCurve';
import { ok } from '../../support/result';
import { stageOf, type Context } from '../context';
import type { Playback, PlaybackOptions, PlaybackState } from './playback';
import type { RunFrame, RunPlan } from './runs';

/** Motion that has fallen behind its conductor gains no more than this a frame, so it never jumps. */
const CATCH_UP_MS = 30;
export const READY_CHECK_MS = 10;

/** A clock that a run follows in place of the engine's own, such as a sound's. */
export interface Conductor {
  /** Until it is, the run waits at its start. */
  isReady(): boolean;
  /** Motion sets off from here: after the lead-in, on resuming, for each pass, and at a new speed. */
  start(fromMs: number, speed: number): void;
  /** The run is paused, between passes, or has ended for whatever reason. */
  stop(): void;
  /** In the sequence's own time. While it is null, the engine's clock carries on. */
  positionMs(): number | null;
}

/** How a take has the rest of its sequence played. */
export interface Backing {
  /** It gives up a joint that is taken, and goes on to this curve's end, which may be never. */
  curve: Curve;
  countInMs: number;
  /** The count-in is over. */
  onStart(): void;
}

interface Setup extends Pick<RunPlan, 'starter' | 'dueMs' | 'onChange' | 'onEnded'> {
  sequence: Sequence;
  options: PlaybackOptions;
  fromMs: number;
  conductor: Conductor | null;
  backing?: Backing;
}

/** One run of a sequence that plays as a curve. */
export function createCurvePlayback(context: Context, setup: Setup): Playback {
  const { joints, motion, runs } = context;
  const { sequence, options, conductor, backing } = setup;
  const paceNow = (): Pace => ({
    wiring: joints.wiring(),
    wireMs: motion.wireTimeMs,
    speed: options.speed,
  });
  let curve = backing?.curve ?? curveOf(sequence, stageOf(context));
  let pass = 1;
  let slowedBy: PlaybackState['slowedBy'] = null;
  /** The part of the curve that the last frame covers. */
  let played = { fromMs: setup.fromMs, toMs: setup.fromMs };
  /** It ends early for a single step. */
  const span = { fromMs: setup.fromMs, toMs: curve.durationMs };
  /** Null while the conductor is stopped. */
  let conductedSpeed: number | null = null;
  let isStepping = false;
  let published = '';

  function stopConductor(): void {
    if (conductedSpeed !== null) conductor?.stop();
    conductedSpeed = null;
  }

  function steer(atMs: number): number {
    if (conductedSpeed !== options.speed) conductor?.start(atMs, (conductedSpeed = options.speed));
    return Math.max(
      0,
      Math.min(conductor?.positionMs() ?? atMs, atMs + CATCH_UP_MS * options.speed),
    );
  }

  function* leadIn(): Generator<RunFrame> {
    const locate = motion.forecast({ atRest: pass > 1 });
    const planned = planLeadIn(curve.poseAt(played.toMs), locate, paceNow());
    if (!planned.ok) return yield planned;
    let leftMs = backing?.countInMs ?? 0;
    for (const frame of planned.value) {
      leftMs -= frame.lastsMs;
      yield ok(frame);
    }
    if (leftMs > 0) yield ok({ targets: [], timeMs: 0, lastsMs: leftMs });
    while (conductor?.isReady() === false)
      yield ok({ targets: [], timeMs: 0, lastsMs: READY_CHECK_MS });
    backing?.onStart();
  }

  function* onePass(): Generator<RunFrame> {
    for (;;) {
      span.fromMs = played.toMs;
      for (const frame of planCurve(curve, span, paceNow, steer)) {
        if (frame.ok) played = frame.value;
        slowedBy ??= frame.ok ? frame.value.slowedBy : null;
        yield frame;
      }
      if (played.toMs >= curve.durationMs) return;
      yield 'pause';
    }
  }

  function* frames(): RunPlan['frames'] {
    for (; ; pass++) {
      yield* leadIn();
      yield* onePass();
      stopConductor();
      if (isStepping && pass < options.passes) yield 'pause';
      if (pass >= options.passes) return;
      played = { fromMs: 0, toMs: 0 };
      curve = curveOf(sequence, stageOf(context), true);
      aim(0);
    }
  }

  function aim(afterMs: number): void {
    span.toMs = Math.min(curve.durationMs, isStepping ? curve.cornerFrom(afterMs + 1) : Infinity);
  }

  function state(): PlaybackState {
    const status = run.isPlaying() ? 'playing' : 'paused';
    const stepIndex = sequence.steps.indexAt(Math.max(played.fromMs, played.toMs - 1));
    return { ...options, status, stepIndex, pass, slowedBy };
  }

  /** Frames come far more often than anything that a screen shows changes. */
  function onChange(): void {
    if (!run.isPlaying()) stopConductor();
    const last = published;
    published = Object.values(state()).join();
    if (published !== last) setup.onChange();
  }

  const run = runs.open({
    starter: setup.starter,
    dueMs: setup.dueMs,
    joints: curve.jointIds.map(joints.wiring().jointOf),
    frames: frames(),
    mayShare: joints.wiring().profile.moves === 'queued',
    givesWay: backing !== undefined,
    onChange,
    onEnded(end, dueMs) {
      stopConductor();
      setup.onEnded(end, dueMs);
    },
  });

  return {
    sequence,
    options,
    state,
    pause: run.pause,
    end: run.end,
    playheadMs: () => played.fromMs + (played.toMs - played.fromMs) * run.frameShare(),
    resume(oneStep) {
      const afterMs = isStepping && run.isPlaying() ? span.toMs : played.toMs;
      isStepping = oneStep;
      aim(afterMs);
      const resumed = run.resume();
      onChange();
      return resumed;
    },
  };
}
