import { toBoardValue, toPulseUs, type BoardProfile } from '../../model/boards/board';
import type { Move } from '../../model/commands/command';
import { clamp } from '../../support/range';
import { framesOf, lowFirst } from './bytes';
import type { Driver, Question, Reading } from './driver';
import { BARE_PACKET_LENGTH, BROADCAST, createServoBus } from './servoBus';

const MOVE = 0x01;
const STOP = 0x0c;
const SET_ID = 0x0d;
const GET_CELSIUS = 0x1a;
const GET_MILLIVOLTS = 0x1b;
const GET_POSITION = 0x1c;
const SET_TORQUE = 0x1f;
const GET_TORQUE = 0x20;
const SILENCE = {
  afterMs: 2000,
  advice: "no servo answers. Check the servos' own power and the baud rate, or Scan for other IDs",
};

/** Hiwonder's LX bus servos, behind a BusLinker. */
export function lx16aDriver({ unit }: BoardProfile): Driver {
  const { driver, packet, powerUp, noteRelaxed } = createServoBus({
    header: 0x55,
    bareLength: 3,
    longestRest: 10,
    // An echoed question has none.
    answerSizes: [1, 2],
    read,
  });

  function read(channel: number, command: number, [low = 0, high = 0]: number[]): Reading | null {
    const word = low + (high << 8);
    if (command === GET_POSITION) {
      const steps = clamp(word < 0x8000 ? word : word - 0x10000, unit.range);
      return { channel, pulseUs: toPulseUs(steps, unit.range) };
    }
    if (command === GET_CELSIUS) return { channel, celsius: word };
    if (command === GET_MILLIVOLTS) return { channel, volts: Math.round(word / 100) / 10 };
    if (command !== GET_TORQUE) return null;
    if (word === 0) noteRelaxed(channel);
    return { channel, isRelaxed: word === 0 };
  }

  const move = ({ targets, timeMs }: Move): number[] =>
    targets.flatMap(({ channel, pulseUs }) =>
      packet(channel, MOVE, [toBoardValue(pulseUs, unit.range), timeMs ?? 0].flatMap(lowFirst)),
    );

  const ask = (id: number, command: number): Question => ({
    frame: new Uint8Array(packet(id, command)),
    channels: [id],
    answerLength: BARE_PACKET_LENGTH + 2,
  });

  return {
    ...driver,
    silence: SILENCE,
    move: (wanted) => framesOf(move(wanted)),
    stop: ({ neutrals }) =>
      framesOf([...packet(BROADCAST, STOP), ...move({ targets: neutrals, timeMs: 0 })]),
    askPositions: (ids) => ids.map((id) => ask(id, GET_POSITION)),
    askHealth: (id) => [GET_TORQUE, GET_CELSIUS, GET_MILLIVOLTS].map((command) => ask(id, command)),
    renumber: (from, to) => framesOf(packet(from, SET_ID, [to])),

    // Torque comes on only behind the new move, so that no older one is resumed.
    prepare(wanted, frames) {
      const waking = powerUp(wanted.targets);
      if (waking.length === 0) return frames;
      return framesOf([...move(wanted), ...waking.flatMap((id) => packet(id, SET_TORQUE, [1]))]);
    },

    relax(ids) {
      ids.forEach(noteRelaxed);
      return framesOf(ids.flatMap((id) => packet(id, SET_TORQUE, [0])));
    },
  };
}
