import { atom, type Atom } from 'jotai/vanilla';
import { NO_DEVICE } from '../connection/createConnection';
import type { Context } from '../context';
import type { Sequence } from '../../model/sequence';
import { bitOf, maskOf } from '../motion/channelMask';
import { clamp } from '../../support/check';
import { ok, refuse, type Result } from '../../support/result';
import { createDeferred } from '../timing/throttle';
import { findStepFaults } from '../library/sequences/faults';
import {
  createPlayback,
  type Playback,
  type PlaybackOptions,
  type PlaybackState,
} from './playback';

const SPEED_RANGE = { min: 0.1, max: 4 };
/** Screens hear of a new step after its line has left, and at most this often. */
const PUBLISH_MS = 50;

export interface StartOptions extends Partial<PlaybackOptions> {
  fromStep?: number;
}

export interface Player {
  /** By sequence id, for those that are playing or paused. */
  statesAtom: Atom<Readonly<Record<string, PlaybackState | undefined>>>;
  /** By sequence id: why its last run ended early. */
  faultsAtom: Atom<Readonly<Record<string, string | undefined>>>;
  dismissFault(id: string): void;
  /** Starts afresh, even if it is already playing. */
  play(id: string, options?: StartOptions): Result;
  pause(id: string): void;
  resume(id: string): Result;
  /** Plays one step and pauses. The options apply if this starts the run. */
  step(id: string, options?: StartOptions): Result;
  /** Lets the line already sent finish. To halt the servos, use Stop. */
  end(id: string): void;
  setOptions(id: string, options: Partial<PlaybackOptions>): void;
  /** Cheap enough for every frame. Null when it is not running. */
  playheadMs(id: string): number | null;
}

export function createPlayer(context: Context): Player {
  const { clock, atoms, log, library, joints, connection } = context;
  const statesAtom = atom<Record<string, PlaybackState | undefined>>({});
  const faultsAtom = atom<Record<string, string | undefined>>({});
  const runs = new Map<string, { playback: Playback; sequence: Sequence }>();
  const find = (wanted: string): Sequence | undefined =>
    library.sequences.all().find(({ id }) => id === wanted);

  function publish(): void {
    const states = [...runs].map(([id, { playback }]) => [id, playback.state()]);
    atoms.set(statesAtom, Object.fromEntries(states));
  }
  const publishSoon = createDeferred(clock, PUBLISH_MS, publish);

  function published<Value>(value: Value): Value {
    publish();
    return value;
  }

  const setFault = (id: string, fault: string | undefined): void =>
    atoms.set(faultsAtom, (all) => ({ ...all, [id]: fault }));

  function prepare(
    id: string,
    { passes = 1, speed = 1, fromStep = 0 }: StartOptions,
  ): Result<Playback> {
    const sequence = find(id);
    if (!sequence) return refuse('that sequence no longer exists');
    if (sequence.steps.length === 0) return refuse('the sequence has no steps');
    const wiring = joints.wiring();
    const [firstFault] = findStepFaults(sequence.steps, wiring);
    if (firstFault) return refuse(`step ${firstFault[0] + 1}: ${firstFault[1]}`);

    const used = sequence.steps.channels;
    const others = [...runs].filter(([otherId]) => otherId !== id);
    const shared = used.find((channel) =>
      others.some(([, run]) => run.playback.mask & bitOf(channel)),
    );
    if (shared !== undefined) return refuse(`Channel ${shared} is in two sequences`);
    if (!connection.isConnected()) return NO_DEVICE;

    runs.get(id)?.playback.end();
    setFault(id, undefined);
    const playback: Playback = createPlayback(context, {
      sequence,
      mask: maskOf(used.map((channel) => ({ channel }))),
      fromStep: clamp(fromStep, { min: 0, max: sequence.steps.length - 1 }),
      options: { passes, speed: clamp(speed, SPEED_RANGE) },
      sharesBoard: () => runs.size > 1,
      onChange: publishSoon.request,
      onEnded(fault) {
        runs.delete(id);
        publishSoon.request();
        if (fault === null) return;
        log.note('error', `"${sequence.name}" ended early at ${fault}`);
        setFault(id, fault);
      },
      onInterrupted(cause) {
        // Whoever pressed Stop needs no telling.
        if (cause === 'halted' && connection.isConnected()) return;
        const reason = cause === 'taken' ? 'another command took a channel' : 'the device was lost';
        setFault(id, `step ${playback.state().stepIndex + 1}: ${reason}`);
      },
    });
    runs.set(id, { playback, sequence });
    return ok(playback);
  }

  function start(id: string, options: StartOptions, oneStep: boolean): Result {
    const prepared = prepare(id, options);
    return prepared.ok ? prepared.value.resume(oneStep) : prepared;
  }

  // A run must not go on playing steps that the screen no longer shows.
  atoms.sub(library.sequences.atom, () => {
    for (const [id, { playback, sequence }] of runs) {
      if (find(id)?.steps !== sequence.steps) playback.end();
    }
  });
  context.motion.events.on('halted', () => {
    // A sequence that only waits claims no channel, so Stop has to be passed on.
    runs.forEach(({ playback }) => playback.end());
  });

  return {
    statesAtom,
    faultsAtom,
    dismissFault: (id) => setFault(id, undefined),
    play: (id, options = {}) => published(start(id, options, false)),
    pause: (id) => published(runs.get(id)?.playback.pause()),
    resume: (id) => published(runs.get(id)?.playback.resume(false) ?? refuse('it is not paused')),
    step: (id, options = {}) =>
      published(runs.get(id)?.playback.resume(true) ?? start(id, options, true)),
    end: (id) => published(runs.get(id)?.playback.end()),
    setOptions(id, { speed, passes }) {
      const playback = runs.get(id)?.playback;
      if (speed !== undefined) playback?.setOptions({ speed: clamp(speed, SPEED_RANGE) });
      if (passes !== undefined) playback?.setOptions({ passes });
      publish();
    },
    playheadMs: (id) => runs.get(id)?.playback.playheadMs() ?? null,
  };
}
