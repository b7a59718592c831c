import { toBoardValue, toPulseUs, type BoardProfile } from '../../model/boards/board';
import type { Target } from '../../model/poses/pose';
import { framesOf, inBatches, lowFirst } from './bytes';
import type { Driver, Question, Reading } from './driver';
import { BARE_PACKET_LENGTH, BROADCAST, createServoBus } from './servoBus';

const READ = 0x02;
const WRITE = 0x03;
const SYNC_READ = 0x82;
const SYNC_WRITE = 0x83;
const AT = {
  id: 5,
  options: 18,
  mode: 33,
  torque: 40,
  goal: 42,
  goalSpeed: 46,
  position: 56,
  load: 60,
  volts: 62,
  celsius: 63,
  status: 65,
};
const POSITION_SPAN = [AT.position, 2] as const;
const HEALTH_SPAN = [AT.options, AT.status - AT.options + 1] as const;
const OPTION = { fineSpeed: 0x04, zeroIsTopSpeed: 0x08 };
/** In steps a second, and in fifties of them. */
const TOP_SPEED = { fine: 3400, coarse: 68 };
const SIGN = { position: 0x8000, load: 0x400 };
/** A packet holds 250 bytes. */
const SERVOS_PER_WRITE = 80;
/** Their answers keep a move off the bus for under a millisecond. */
const SERVOS_PER_READ = 8;
const ALARMS = Object.entries({
  0x01: 'has too high or too low a voltage',
  0x02: 'cannot read its position',
  0x04: 'is too hot',
  0x08: 'draws too much current',
  0x20: 'is overloaded',
});
const SILENCE = {
  afterMs: 2000,
  advice:
    "no servo answers. Check the servos' own power, the adapter's jumpers (B for USB) and the " +
    'baud rate, or Scan for other IDs',
};

interface Series {
  isHighFirst: boolean;
  lockAt: number;
  /** It has SYNC READ, modes and speed options. */
  isSts: boolean;
}

function feetechDriver({ unit }: BoardProfile, { isHighFirst, lockAt, isSts }: Series): Driver {
  /** In their other modes, a goal is a distance to turn or is ignored. */
  const notPositioning = new Set<number>();
  /** The speed to give each servo whose own would keep it still. */
  const neededSpeeds = new Map<number, number>();
  const { driver, packet, powerUp, noteRelaxed } = createServoBus({
    header: 0xff,
    bareLength: 2,
    longestRest: 250,
    answerSizes: [POSITION_SPAN[1], HEALTH_SPAN[1]],
    read,
  });

  const bytesOf = (word: number): number[] =>
    isHighFirst ? lowFirst(word).reverse() : lowFirst(word);
  const wordOf = (first = 0, second = 0): number =>
    isHighFirst ? (first << 8) + second : first + (second << 8);
  const alarmsOf = (status: number): string[] =>
    ALARMS.filter(([bit]) => status & Number(bit)).map(([, alarm]) => alarm);

  function readHealth(channel: number, status: number, table: number[]): Reading {
    const byte = (address: number): number => table[address - HEALTH_SPAN[0]] as number;
    const word = (address: number): number => wordOf(byte(address), byte(address + 1));
    const isRelaxed = byte(AT.torque) === 0;
    if (isRelaxed) noteRelaxed(channel);
    notPositioning.delete(channel);
    neededSpeeds.delete(channel);
    if (isSts && byte(AT.mode) !== 0) notPositioning.add(channel);
    else if (isSts && word(AT.goalSpeed) === 0 && !(byte(AT.options) & OPTION.zeroIsTopSpeed)) {
      const isFine = byte(AT.options) & OPTION.fineSpeed;
      neededSpeeds.set(channel, isFine ? TOP_SPEED.fine : TOP_SPEED.coarse);
    }
    return {
      channel,
      isRelaxed,
      loadPercent: Math.round((word(AT.load) % SIGN.load) / 10),
      volts: byte(AT.volts) / 10,
      celsius: byte(AT.celsius),
      alarms: alarmsOf(status | byte(AT.status)),
    };
  }

  function read(channel: number, status: number, data: number[]): Reading | null {
    if (channel >= BROADCAST) return null;
    if (data.length === HEALTH_SPAN[1]) return readHealth(channel, status, data);
    // A question that the adapter echoes has the very shape of an answer.
    const asks = ([address, count]: readonly number[]): boolean =>
      status === READ && data[0] === address && data[1] === count;
    if (data.length !== 2 || status === WRITE || [POSITION_SPAN, HEALTH_SPAN].some(asks))
      return null;
    const word = wordOf(data[0], data[1]);
    const steps = word & SIGN.position ? 0 : Math.min(word, unit.range.max);
    const reading = { channel, pulseUs: toPulseUs(steps, unit.range) };
    return status === 0 ? reading : { ...reading, alarms: alarmsOf(status) };
  }

  /** Each row is an ID and its data. */
  const syncWrite = (address: number, rows: number[][]): number[] =>
    inBatches(rows, SERVOS_PER_WRITE).flatMap((batch) =>
      packet(BROADCAST, SYNC_WRITE, [address, (batch[0] as number[]).length - 1, ...batch.flat()]),
    );

  const setGoals = (targets: readonly Target[]): number[] =>
    syncWrite(
      AT.goal,
      targets.map(({ channel, pulseUs }) => [
        channel,
        ...bytesOf(toBoardValue(pulseUs, unit.range)),
      ]),
    );

  function ask(channels: number[], span: readonly [number, number]): Question {
    const bytes =
      channels.length > 1
        ? packet(BROADCAST, SYNC_READ, [...span, ...channels])
        : packet(channels[0] as number, READ, [...span]);
    const answerLength = channels.length * (BARE_PACKET_LENGTH + span[1]);
    return { frame: new Uint8Array(bytes), channels, answerLength };
  }

  return {
    ...driver,
    silence: SILENCE,
    move: ({ targets }) => framesOf(setGoals(targets)),
    stop: ({ neutrals }) => framesOf(setGoals(neutrals)),
    askHealth: (channel) => [ask([channel], HEALTH_SPAN)],
    askPositions: (channels) =>
      inBatches(channels, isSts ? SERVOS_PER_READ : 1).map((ids) => ask(ids, POSITION_SPAN)),

    findFault(targets) {
      const stray = targets.find(({ channel }) => notPositioning.has(channel));
      return stray ? `servo ${stray.channel} is not in position mode` : null;
    },

    // Torque comes on only behind the new goal: before it, the servo would make for its old one.
    prepare({ targets }, frames) {
      const waking = powerUp(targets);
      if (waking.length === 0) return frames;
      const speeds = [...neededSpeeds].filter(([id]) => waking.includes(id));
      return framesOf([
        ...setGoals(targets),
        ...syncWrite(
          AT.goalSpeed,
          speeds.map(([id, speed]) => [id, ...bytesOf(speed)]),
        ),
        ...syncWrite(
          AT.torque,
          waking.map((id) => [id, 1]),
        ),
      ]);
    },

    relax(ids) {
      ids.forEach(noteRelaxed);
      return framesOf(
        syncWrite(
          AT.torque,
          ids.map((id) => [id, 0]),
        ),
      );
    },

    renumber: (from, to) =>
      [
        packet(from, WRITE, [lockAt, 0]),
        packet(from, WRITE, [AT.id, to]),
        packet(to, WRITE, [lockAt, 1]),
      ].flatMap(framesOf),
  };
}

export const stsDriver = (board: BoardProfile): Driver =>
  feetechDriver(board, { isHighFirst: false, lockAt: 55, isSts: true });

export const scsDriver = (board: BoardProfile): Driver =>
  feetechDriver(board, { isHighFirst: true, lockAt: 48, isSts: false });
