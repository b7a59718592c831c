import { boardTimeMs } from '../../model/boards/board';
import type { Move } from '../../model/commands/command';
import {
  pulsesByChannel,
  PULSE_RANGE_US,
  targetOn,
  type Pulses,
  type Target,
} from '../../model/poses/pose';
import { cappedTimeMs, exactly } from '../../model/joints/travel';
import { neutralOf, type Wiring } from '../../model/joints/wiring';
import { clamp } from '../../support/range';
import type { StopOrder } from '../drivers/driver';
import type { Input } from './inputs';
import { createPositions, type Positions } from './positions';

/** About how long a servo takes over its whole range, for a move with no T. */
const FULL_SPEED_MS = 500;
const GENTLE_MS = 1000;
/** What was written this long before the device was lost in mid-write may not have arrived. */
const IN_FLIGHT_MS = 1000;

/** What to bring to rest. */
export interface Halt {
  channels: readonly number[];
  endsProgram: boolean;
}

/** What the board must be doing, going by what has been written to it. */
export type BoardModel = ReturnType<typeof createBoardModel>;

export function createBoardModel(wiring: () => Wiring) {
  const limitsOf = (channel: number) => wiring().channels.get(channel)?.rangeUs ?? PULSE_RANGE_US;
  const positions = createPositions(limitsOf);
  const { travels } = positions;
  const commanded = new Set<number>();
  let movesEndMs = -Infinity;
  let readyAtMs = -Infinity;
  let programOwner: Input | undefined;
  /** The board may be doing things that are not on record here, as it may when it is connected. */
  let unaccounted = true;
  /** Wheels that may be turning, whatever they were last told. */
  const unsureWheels = new Set<number>();

  /** A held joint is commanded, and sure. One with neither may be anywhere, and a hand may move it. */
  const grips = new Map<number, 'held' | 'relaxed'>();

  const restOf = (channel: number): Target => ({
    channel,
    pulseUs: travels.get(channel)?.to.pulseUs as number,
  });

  /** The neutral of each wheel that may be turning. */
  const turningWheels = (): Target[] =>
    wiring().neutrals.filter(
      ({ channel, pulseUs }) =>
        unsureWheels.has(channel) || (travels.get(channel)?.to.pulseUs ?? pulseUs) !== pulseUs,
    );

  /** What is left of the moves of these channels. Those that end together share one. */
  function movesLeft(channels: number[], atMs: number): Move[] {
    const leftMs = (channel: number): number =>
      Math.ceil((travels.get(channel)?.endMs ?? atMs) - atMs);
    return [...new Set(channels.map(leftMs))].map((timeMs) => ({
      targets: channels.filter((channel) => leftMs(channel) === timeMs).map(restOf),
      timeMs,
    }));
  }

  return {
    positions,
    grips,
    copyPositions: (): Positions => createPositions(limitsOf, new Map(travels)),
    turningWheels,
    /** Where each channel that was commanded since the device was connected will come to rest. */
    commandedPose: (): Pulses => pulsesByChannel([...commanded].map(restOf)),
    /** The input whose stored program may be running. */
    programOwner: (): Input | undefined => programOwner,
    isMoving: (atMs: number): boolean =>
      !!programOwner || atMs < movesEndMs || turningWheels().length > 0,
    /** When the board can start another move. */
    readyAtMs: (): number => readyAtMs,
    /** Whether anything that moves servos has been written since the device was connected. */
    wasDriven: (): boolean => !!programOwner || commanded.size > 0 || turningWheels().length > 0,

    noteMove(move: Move, landsAtMs: number): void {
      const startMs = Math.max(landsAtMs, readyAtMs);
      readyAtMs = startMs + boardTimeMs(wiring().profile, move.timeMs) + (move.pauseMs ?? 0);
      movesEndMs = Math.max(movesEndMs, startMs + (move.timeMs ?? FULL_SPEED_MS));
      positions.begin(move, startMs);
      for (const { channel, ownTimeMs } of move.targets) {
        if (ownTimeMs) movesEndMs = Math.max(movesEndMs, startMs + ownTimeMs);
        if (grips.get(channel) === 'held') continue;
        commanded.add(channel);
        grips.set(channel, 'held');
        unsureWheels.delete(channel);
      }
    },

    noteRelaxed(channels: readonly number[], atMs: number): void {
      for (const channel of channels) {
        const neutral = neutralOf(wiring(), channel);
        const here = neutral ? exactly(neutral.pulseUs) : positions.at(channel, atMs);
        if (here) positions.place(channel, here, atMs);
        unsureWheels.delete(channel);
        grips.set(channel, 'relaxed');
      }
    },

    /** Other servos are on these channels now, so nothing that was told to them counts. */
    noteOtherServos(channels: Iterable<number> = wiring().channels.keys()): void {
      for (const channel of channels) {
        for (const record of [travels, commanded, unsureWheels, grips]) record.delete(channel);
      }
    },

    /** With no input, the program has ended. */
    noteProgram: (input?: Input): void => void (programOwner = input),

    /** Bytes that the board may or may not have obeyed. */
    noteUnknown(channels?: number[]): void {
      unaccounted = true;
      positions.forget(channels);
      for (const channel of channels ?? grips.keys()) grips.delete(channel);
      for (const channel of channels ?? wiring().neutrals.map((wheel) => wheel.channel))
        unsureWheels.add(channel);
    },

    /** Gives what to tell the board, where its joints halt, and the other moves that it cuts short. */
    noteHalt({ channels, endsProgram }: Halt, atMs: number) {
      const isHalted = (channel: number): boolean => channels.includes(channel);
      const moving = [...wiring().channels.keys()].filter((one) => positions.isMoving(one, atMs));
      const others = moving.filter((channel) => !isHalted(channel));
      const interrupted = movesLeft(others, atMs);
      const used = channels.filter((channel) => travels.has(channel));
      const suspects = unaccounted || used.length === 0 ? channels : used;
      positions.freeze(atMs, wiring().profile.unit.range);
      const unknown = moving
        .filter((one) => !positions.isKnown(one) && !neutralOf(wiring(), one))
        .map(restOf);
      const capMs = cappedTimeMs(wiring(), unknown, (channel) => positions.at(channel, atMs));
      const order: StopOrder = {
        channels: [...new Set([...moving.filter(isHalted), ...suspects])],
        halted: moving.filter(positions.isKnown).map(restOf),
        guessed: {
          targets: unknown,
          timeMs: clamp(Math.max(GENTLE_MS, capMs), wiring().profile.timeRangeMs),
        },
        neutrals: wiring().neutrals.filter(
          ({ channel }) => isHalted(channel) && grips.get(channel) !== 'relaxed',
        ),
        endsProgram: endsProgram && (unaccounted || !!programOwner),
      };
      movesEndMs = readyAtMs = -Infinity;
      if (endsProgram) programOwner = undefined;
      if (endsProgram && channels.length === wiring().channels.size) unaccounted = false;
      const frozen = moving
        .filter((one) => isHalted(one) && !targetOn(order.neutrals, one))
        .map(restOf);
      return { order, frozen, interrupted };
    },

    /** What one kind of board was told says nothing of another's servos. */
    noteOtherBoard(): void {
      for (const state of [travels, commanded, unsureWheels, grips]) state.clear();
    },

    /** `cutAtMs` is when, if it was in mid-write. */
    noteDisconnected(cutAtMs: number | null): void {
      for (const { channel } of wiring().neutrals) {
        const toldAtMs = travels.get(channel)?.startMs ?? -Infinity;
        if (cutAtMs !== null && toldAtMs > cutAtMs - IN_FLIGHT_MS) unsureWheels.add(channel);
      }
      unaccounted = true;
      readyAtMs = -Infinity;
      if (cutAtMs !== null) positions.undoAfter(cutAtMs);
      positions.forget();
      commanded.clear();
      grips.clear();
    },
  };
}
