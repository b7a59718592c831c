import { channelsOf, type BoardProfile } from '../../model/boards/board';
import type { Move } from '../../model/commands/command';
import { targetOn } from '../../model/poses/pose';
import { framesOf, lowFirst } from './bytes';
import type { Driver } from './driver';

const HEADER = 0x55;
const MOVE = 0x03;
const STOP_GROUP = 0x07;
const UNLOAD = 0x14;

const packet = (command: number, ...parameters: number[]): number[] => [
  HEADER,
  HEADER,
  parameters.length + 2,
  command,
  ...parameters,
];

function move({ targets, timeMs }: Move): number[] {
  if (targets.length === 0) return [];
  const rows = targets.flatMap(({ channel, pulseUs }) => [channel, ...lowFirst(pulseUs)]);
  return packet(MOVE, targets.length, ...lowFirst(timeMs ?? 0), ...rows);
}

/** Hiwonder's LSC controllers for PWM servos, on their serial pins. Nothing that they say matters. */
export const hiwonderLscDriver = (board: BoardProfile): Driver => ({
  isBinary: true,
  frameGapMs: 0,
  // With no checksum, a cut move is completed. Zeros make its pulses too short to be obeyed.
  recovery: new Uint8Array(4 + 3 * channelsOf(board).length),
  move: (wanted) => framesOf(move(wanted)),
  // No command halts a move, but a new one replaces it.
  stop: ({ neutrals, halted, guessed }) =>
    framesOf([
      ...packet(STOP_GROUP),
      ...move({
        targets: [...neutrals, ...halted.filter(({ channel }) => !targetOn(neutrals, channel))],
        timeMs: 0,
      }),
      ...(guessed ? move(guessed) : []),
    ]),
  stopLength: (servoCount) => 11 + 3 * servoCount,
  relax: (channels) => framesOf(packet(UNLOAD, channels.length, ...channels)),
  decode: () => [],
  flush: () => [],
});
