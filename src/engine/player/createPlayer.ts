import { atom } from 'jotai/vanilla';
import { NO_DEVICE } from '../connection/createConnection';
import { stageOf, type Context } from '../context';
import { SEQUENCE_GONE, SPEED_RANGE, type Sequence } from '../../model/sequences/sequence';
import {
  durationMsOf,
  findTrackFault,
  isEmpty,
  jointIdsOf,
  playsAsCurve,
} from '../../model/timeline/curve';
import { SCREENS, type Input } from '../motion/inputs';
import { clamp } from '../../support/range';
import { ok, refuse, type Result } from '../../support/result';
import { describeFirstFault } from '../../model/sequences/stepFaults';
import { createCurvePlayback, type Backing, type Conductor } from './curvePlayback';
import {
  createPlayback,
  type Playback,
  type PlaybackOptions,
  type PlaybackState,
} from './playback';
import type { RunEnd, RunPlan } from './runs';

export interface StartOptions extends Partial<
  PlaybackOptions & Pick<RunPlan, 'dueMs' | 'onEnded'>
> {
  fromStep?: number;
  /** In place of a step. Steps that are not played as a curve start with the one under way then. */
  fromMs?: number;
  backing?: Backing;
  /** It takes its joints from other sequences, where it would otherwise be refused. */
  takesOver?: boolean;
  /** The screens, unless it says otherwise. */
  starter?: Input;
}

export type Player = ReturnType<typeof createPlayer>;

export function createPlayer(context: Context) {
  const { atoms, log, library, joints, connection } = context;
  /** By sequence id, for those that are playing or paused. */
  const statesAtom = atom<Record<string, PlaybackState | undefined>>({});
  /** By sequence id: why its last run ended early. */
  const faultsAtom = atom<Record<string, string | undefined>>({});
  const runs = new Map<string, Playback>();
  let conductorOf = (_: Sequence): Conductor | null => null;
  const { find } = library.sequences;

  function publish(): void {
    const states = [...runs].map(([id, playback]) => [id, playback.state()]);
    atoms.set(statesAtom, Object.fromEntries(states));
  }

  const setFault = (id: string, fault: string | undefined): void =>
    atoms.set(faultsAtom, (all) => ({ ...all, [id]: fault }));

  function explain(playback: Playback, end: RunEnd): string | undefined {
    const step = playback.sequence.tracks
      ? `${(playback.playheadMs() / 1000).toFixed(1)} s`
      : `step ${playback.state().stepIndex + 1}`;
    if (end === 'taken') return `${step}: another command took a channel`;
    // Whoever pressed Stop needs no telling.
    if (end === 'halted' && !connection.isConnected()) return `${step}: the device was lost`;
    if (typeof end === 'string') return undefined;
    log.note('error', `"${playback.sequence.name}" ended early at ${step}: ${end.reason}`);
    return `${step}: ${end.reason}`;
  }

  /** Gives the joints that it would move. */
  function check(sequence: Sequence, backing?: Backing): Result<number[]> {
    if (isEmpty(sequence) && !backing) return refuse('the sequence has no steps');
    const stage = stageOf(context);
    const fault =
      describeFirstFault(sequence.steps, stage.wiring) ?? findTrackFault(sequence, stage);
    return fault ? refuse(fault) : ok(jointIdsOf(sequence, stage));
  }

  /** It is paused, and owns no joint until it is resumed. */
  function open(id: string, options: StartOptions): Result<Playback> {
    const sequence = find(id);
    if (!sequence) return SEQUENCE_GONE;
    const { passes = 1, speed = sequence.speed ?? 1, fromMs, backing, starter = SCREENS } = options;
    const jointIds = check(sequence, backing);
    if (!jointIds.ok) return jointIds;

    // One gait takes over from another.
    const isReplaced = ({ sequence: one }: Playback): boolean =>
      one.id === id || (!!one.gait && !!sequence.gait);
    const others = [...runs.values()].filter((run) => !isReplaced(run));
    const shared = jointIds.value.find((jointId) =>
      others.some((run) => jointIdsOf(run.sequence, stageOf(context)).includes(jointId)),
    );
    if (shared !== undefined && !options.takesOver)
      return refuse(`Channel ${joints.wiring().jointOf(shared).channel} is in two sequences`);
    if (!connection.isConnected()) return NO_DEVICE;

    for (const run of [...runs.values()].filter(isReplaced)) run.end();
    setFault(id, undefined);
    const { steps } = sequence;
    const fromStep = Math.max(
      0,
      Math.min(options.fromStep ?? steps.indexAt(fromMs || -1), steps.length - 1),
    );
    const setup = {
      sequence,
      starter,
      dueMs: options.dueMs,
      fromStep,
      options: { passes, speed: clamp(speed, SPEED_RANGE) },
      sharesBoard: () => runs.size > 1,
      onChange: publish,
      onEnded(end: RunEnd, dueMs: number) {
        runs.delete(id);
        publish();
        setFault(id, explain(playback, end));
        options.onEnded?.(end, dueMs);
      },
    };
    const playback: Playback =
      backing || playsAsCurve(sequence)
        ? createCurvePlayback(context, {
            ...setup,
            backing,
            conductor: conductorOf(sequence),
            fromMs: Math.min(
              fromMs ?? steps.startMsOf(fromStep),
              backing?.curve.durationMs ?? durationMsOf(sequence),
            ),
          })
        : createPlayback(context, setup);
    runs.set(id, playback);
    return ok(playback);
  }

  function start(id: string, options: StartOptions, oneStep: boolean): Result {
    const playback = open(id, options);
    return playback.ok ? playback.value.resume(oneStep) : playback;
  }

  // It would leave the joints of a mix that is gone as they are, and its wheels turning.
  atoms.sub(library.mixes.atom, () => {
    for (const run of runs.values()) if (findTrackFault(run.sequence, stageOf(context))) run.end();
  });

  // A run must not go on playing steps that the screen no longer shows.
  atoms.sub(library.sequences.atom, () => {
    for (const [id, playback] of runs) {
      const { steps, tracks, sound } = find(id) ?? {};
      const played = playback.sequence;
      if (steps !== played.steps || tracks !== played.tracks || sound?.id !== played.sound?.id)
        playback.end();
    }
  });

  return {
    statesAtom,
    faultsAtom,
    check,
    /** It is asked as each run of a curve is opened. */
    conductWith: (find: typeof conductorOf): void => void (conductorOf = find),
    dismissFault: (id: string): void => setFault(id, undefined),
    /** Starts afresh, even if it is already playing. With no speed given, at its saved one. */
    play: (id: string, options: StartOptions = {}): Result => start(id, options, false),
    pause: (id: string): void => runs.get(id)?.pause(),
    /** If it is playing or paused, it lets go of its joints and waits to go on from the next step. */
    pauseAfter(id: string, stepIndex: number): void {
      const run = runs.get(id);
      if (!run) return;
      run.end();
      const fromStep = stepIndex + 1;
      if (fromStep < run.sequence.steps.length) open(id, { ...run.options, fromStep });
      publish();
    },
    resume: (id: string): Result => runs.get(id)?.resume(false) ?? refuse('it is not paused'),
    /** Plays one step and pauses. The options apply if this starts the run. */
    step: (id: string, options: StartOptions = {}): Result =>
      runs.get(id)?.resume(true) ?? start(id, options, true),
    /** Lets the line already sent finish. To halt the servos, use Stop. */
    end: (id: string): void => runs.get(id)?.end(),
    setOptions(id: string, { speed, passes }: Partial<PlaybackOptions>): void {
      const options = runs.get(id)?.options;
      if (!options) return;
      options.speed = clamp(speed ?? options.speed, SPEED_RANGE);
      options.passes = passes ?? options.passes;
      publish();
    },
    /** Cheap enough for every frame. Null when it is not running. */
    playheadMs: (id: string): number | null => runs.get(id)?.playheadMs() ?? null,
  };
}
