import { atom } from 'jotai/vanilla';
import { SEQUENCE_GONE, type Sequence } from '../../model/sequences/sequence';
import type { Span } from '../../model/timeline/keyList';
import { findMix, traitsOf } from '../../model/timeline/lanes';
import { layOver } from '../../model/timeline/layOver';
import {
  keyCountOf,
  MAX_KEYS,
  withTracks,
  type LaneId,
  type Track,
} from '../../model/timeline/track';
import { DONE, refuse, valueOf, type Result } from '../../support/result';
import { runAtOnce } from '../../support/work';
import { stageOf, type Context } from '../context';
import type { Drive } from '../drive/createDrive';
import type { Sequences } from '../library/sequences/createSequences';
import { LONGEST_SAMPLE_MS } from '../motion/measured';
import type { Input } from '../motion/inputs';
import type { Player } from '../player/createPlayer';
import { keysOf } from '../timeline/laneKeys';
import { createDeferred } from '../timing/throttle';
import { SAVE_MS } from './createStepTakes';
import { COUNT_IN_MS, createLaneTake, type LaneTake } from './laneTake';

export interface LaneTakeState extends Span {
  sequenceId: string;
  lanes: readonly LaneId[];
  /** 3, 2, 1, and 0 once it records. */
  count: number;
}

interface Features {
  sequences: Sequences;
  player: Player;
  drive: Drive;
}

/** Records some of a sequence's lanes, from any input, while the others play. */
export function createLaneTakes(context: Context, { sequences, player, drive }: Features) {
  const { clock, atoms, log, library, joints, motion } = context;
  const stateAtom = atom<LaneTakeState | null>(null);
  /** Of the last take that got past its count-in. */
  const keptAtom = atom({ number: 0, keyCount: 0 });
  let open: { take: LaneTake; state: LaneTakeState; startedAtMs: number } | null = null;
  /** The run that plays the other lanes has not ended. */
  let isBacked = false;

  function countTo(count: number): void {
    if (open && count !== open.state.count)
      atoms.set(stateAtom, (open.state = { ...open.state, count }));
  }

  function layInto(sequence: Sequence, tracks: readonly Track[]): Result {
    const stage = stageOf(context);
    const laid = tracks.map(({ lane, keys }) => ({
      lane,
      keys: layOver(runAtOnce(keysOf(sequence, lane, stage)), keys, traitsOf(lane, stage)),
    }));
    return sequences.edit(sequence, sequence.steps, withTracks(sequence.tracks, laid));
  }

  /** A take is never lost because its sequence has since gone or filled up. */
  function keep(sequenceId: string, tracks: readonly Track[]): void {
    const sequence = library.sequences.find(sequenceId);
    if (!sequence || !layInto(sequence, tracks).ok) {
      layInto(library.sequences.find(valueOf(sequences.create('Recording')).id)!, tracks);
    }
  }

  function finish(): void {
    if (!open) return;
    const { take, state } = open;
    open = null;
    tick.cancel();
    finishSoon.cancel();
    take.close();
    if (isBacked) player.end(state.sequenceId);
    if (state.count === 0) {
      const tracks = take.soFar();
      if (tracks.length > 0) keep(state.sequenceId, tracks);
      atoms.set(keptAtom, ({ number }) => ({ number: number + 1, keyCount: keyCountOf(tracks) }));
    }
    library.laneTakes.remove(...library.laneTakes.all());
    atoms.set(stateAtom, null);
  }

  // Whatever ended the run, which may be Stop, goes first.
  const finishSoon = createDeferred(clock, 0, finish);

  const tick = createDeferred(clock, SAVE_MS, () => {
    const { take, state, startedAtMs } = open!;
    tick.request();
    if (state.count > 0) {
      return countTo(Math.max(1, Math.ceil((startedAtMs + COUNT_IN_MS - clock.nowMs()) / 1000)));
    }
    if (isBacked) take.keepTimeWith(player.playheadMs(state.sequenceId)!);
    const tracks = take.soFar(LONGEST_SAMPLE_MS);
    if (tracks.length > 0) library.laneTakes.put({ sequenceId: state.sequenceId, tracks });
    if (keyCountOf(tracks) < MAX_KEYS / 2) return;
    finish();
    log.note('error', `The take ended at its limit of ${MAX_KEYS / 2} keys`);
  });

  motion.events.on('written', (written) => open?.take.note(written));
  // A reading tells of a move that has already been made.
  motion.events.on('posed', ({ move, atMs }) =>
    open?.take.note({ move, atMs: atMs - move.timeMs! }),
  );
  motion.events.on('frozen', (targets) =>
    open?.take.note({ move: { targets, timeMs: 0 }, atMs: clock.nowMs() }),
  );

  // What is written from now on would be read with the old trims and channels.
  atoms.sub(joints.wiringAtom, finish);

  function canRecord(lane: LaneId): boolean {
    const stage = stageOf(context);
    return typeof lane === 'string'
      ? !!findMix(lane, stage)
      : stage.wiring.joints.get(lane)?.leader === null;
  }

  return {
    stateAtom,
    keptAtom,
    /** Of the armed lanes, in their order. */
    values: (): number[] => open?.take.values() ?? [],
    /** A slider's last move may come just after the take has ended. */
    perform: (lane: LaneId, value: number, screen?: Input): Result =>
      isBacked ? open!.take.perform(lane, value, screen) : DONE,
    /** However else a take ends, it is kept too. */
    finish,

    start(sequenceId: string, lanes: readonly LaneId[], span: Span): Result {
      const sequence = library.sequences.find(sequenceId);
      if (open) return refuse('another take is under way');
      if (!sequence) return SEQUENCE_GONE;
      if (lanes.length === 0) return refuse('arm a lane first');
      if (span.toMs <= span.fromMs) return refuse('a range must end after it starts');
      const wrong = lanes.find((lane) => !canRecord(lane));
      if (wrong !== undefined)
        return refuse(`${traitsOf(wrong, stageOf(context)).name} cannot be recorded`);

      const take = createLaneTake(context, drive, sequence, lanes, span);
      const started = player.play(sequenceId, {
        starter: take.starter,
        fromMs: span.fromMs,
        speed: 1,
        backing: {
          curve: take.curve,
          countInMs: COUNT_IN_MS,
          onStart() {
            take.begin();
            countTo(0);
          },
        },
        onEnded() {
          isBacked = false;
          if (open) finishSoon.request();
        },
      });
      isBacked = started.ok;
      if (!started.ok) {
        take.close();
        return started;
      }
      const state = {
        ...span,
        sequenceId,
        lanes,
        count: COUNT_IN_MS / 1000,
      };
      open = { take, state, startedAtMs: clock.nowMs() };
      atoms.set(stateAtom, state);
      tick.request();
      return started;
    },

    /** Finishes a take that was under way when the app was killed. */
    recover(): void {
      for (const { sequenceId, tracks } of library.laneTakes.all()) {
        keep(sequenceId, tracks);
        log.note('error', `The app ended during a take. Its ${keyCountOf(tracks)} keys were kept`);
      }
      if (library.laneTakes.all().length > 0) library.laneTakes.remove(...library.laneTakes.all());
    },
  };
}
