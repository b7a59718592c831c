import { neutralTargets, type Wiring } from '../../model/wiring';
import type { Move } from '../../model/commands/command';
import { formatMove, formatStop, LINE_END } from '../../model/commands/formatCommand';
import { PULSE_RANGE_US, type Pose } from '../../model/pose';
import type { ChannelMask } from './channelMask';
import { createPositions, type Positions } from './positions';

/** About how long a servo takes over its whole range, for a move with no T. */
const FULL_SPEED_MS = 500;

/** What the board must be doing, going by what has been written to it. */
export interface BoardModel {
  positions: Positions;
  /** The last target written for each channel since the device was connected. */
  commandedPose(): Pose;
  /** When the last move ends. Never, while a wheel turns or a stored program runs. */
  restsAtMs(): number;
  /** When a board that queues moves can start the next. */
  readyAtMs(): number;
  /** Whether anything that moves servos has been written since the device was connected. */
  wasDriven(): boolean;
  noteMove(move: Move, landsAtMs: number): void;
  /** The positions of the channels in `unsure` count as unknown from now. */
  noteProgram(unsure: ChannelMask): void;
  noteProgramDone(): void;
  /** Text that the board may or may not have obeyed. */
  noteUnknownText(unsure: ChannelMask): void;
  noteStop(landsAtMs: number): void;
  reset(): void;
  /** The stop command, then the neutral pulses, each with its line ending. */
  stopLines(nowMs: number, options?: { everyChannel: boolean }): string[];
}

export const neutralMove = (wiring: Wiring): Move => ({
  targets: neutralTargets(wiring),
  timeMs: wiring.profile.timeRangeMs.min,
});

export function createBoardModel(wiring: () => Wiring): BoardModel {
  const positions = createPositions();
  let commanded: Record<number, number> = {};
  let movesEndMs = -Infinity;
  let readyAtMs = -Infinity;
  let programRunning = false;
  /** Something may have moved channels that were never commanded. */
  let unaccounted = false;

  const isWheelTurning = (): boolean =>
    neutralTargets(wiring()).some(
      ({ channel, pulseUs }) => (commanded[channel] ?? pulseUs) !== pulseUs,
    );

  function noteUnknownText(unsure: ChannelMask): void {
    unaccounted = true;
    positions.forget(unsure);
  }

  function settle(): void {
    movesEndMs = readyAtMs = -Infinity;
    programRunning = false;
  }

  return {
    positions,
    commandedPose: () => ({ ...commanded }),
    restsAtMs: () => (programRunning || isWheelTurning() ? Infinity : movesEndMs),
    readyAtMs: () => readyAtMs,
    wasDriven: () => programRunning || Object.keys(commanded).length > 0,

    noteMove({ targets, timeMs }, landsAtMs) {
      const { channels, profile } = wiring();
      const startMs = Math.max(landsAtMs, readyAtMs);
      if (profile.queuesMoves) readyAtMs = startMs + (timeMs ?? 0);
      movesEndMs = Math.max(movesEndMs, startMs + (timeMs ?? FULL_SPEED_MS));
      for (const target of targets) {
        const found = channels.get(target.channel);
        positions.begin(target, found?.rangeUs ?? PULSE_RANGE_US, startMs, timeMs ?? 0);
        commanded[target.channel] = target.pulseUs;
      }
    },

    noteProgram(unsure) {
      programRunning = true;
      noteUnknownText(unsure);
    },
    noteProgramDone: () => void (programRunning = false),
    noteUnknownText,

    noteStop(landsAtMs) {
      positions.freeze(landsAtMs);
      settle();
    },

    reset() {
      settle();
      positions.forget();
      commanded = {};
      unaccounted = false;
    },

    stopLines(nowMs, options) {
      const { channels, profile } = wiring();
      const all = [...channels.keys()];
      const used = all.filter((channel) => channel in commanded);
      const halted = options?.everyChannel || unaccounted || used.length === 0 ? all : used;
      const urgency = (channel: number): number => (positions.isMoving(channel, nowMs) ? 0 : 1);
      const lines = formatStop(
        profile,
        halted.sort((a, b) => urgency(a) - urgency(b)),
      );
      const mayRunProgram = programRunning || options?.everyChannel;
      if (mayRunProgram && profile.programCommand.stop) lines.unshift(profile.programCommand.stop);
      const neutral = neutralMove(wiring());
      if (neutral.targets.length > 0) lines.push(formatMove(neutral));
      return lines.map((line) => line + LINE_END);
    },
  };
}
