import { channelsOf, type BoardProfile } from '../../model/boards/board';
import { PULSE_RANGE_US, type Target } from '../../model/poses/pose';
import { isWithin } from '../../support/range';
import { framesOf, routineReply, runsOf, sevenBitPair } from './bytes';
import type { Driver, Reply } from './driver';

const SET_TARGET = 0x84;
const SET_TARGETS = 0x9f;
const GET_POSITION = 0x90;
const GET_ERRORS = 0xa1;
const STOP_SCRIPT = 0xa4;
const QUARTERS_PER_US = 4;
/** It lacks the command for several targets. */
const MICRO_CHANNEL_COUNT = 6;
/** By bit. */
const ERRORS = [
  'serial signal',
  'overrun',
  'buffer full',
  'CRC',
  'protocol',
  'timeout',
  'script stack',
  'call stack',
  'program counter',
];
const SILENCE = {
  afterMs: 1000,
  advice:
    'the Maestro does not answer. In its factory serial mode, UART, it ignores USB: choose ' +
    `"USB Dual Port" under Serial Settings in Pololu's Maestro Control Center`,
};

/** A Pololu Maestro's Command Port, in the compact protocol. */
export function maestroDriver(board: BoardProfile): Driver {
  const channels = channelsOf(board);
  const longestRun = channels.length > MICRO_CHANNEL_COUNT ? channels.length : 1;
  // Answers are bare words that name no channel, so there is only ever this one question.
  const question = Uint8Array.of(...channels.flatMap((one) => [GET_POSITION, one]), GET_ERRORS);
  let answer: number[] | null = null;

  const setTargets = (targets: readonly Target[]): number[] =>
    runsOf(
      targets.map(({ channel, pulseUs }) => [channel, pulseUs * QUARTERS_PER_US]),
      longestRun,
    ).flatMap(({ first, values }) => [
      ...(values.length > 1 ? [SET_TARGETS, values.length] : [SET_TARGET]),
      first,
      ...values.flatMap(sevenBitPair),
    ]);

  function repliesIn(bytes: number[]): Reply[] {
    const words = new DataView(new Uint8Array(bytes).buffer);
    const readings = channels.map((channel) => {
      const pulseUs = Math.round(words.getUint16(2 * channel, true) / QUARTERS_PER_US);
      const reading = isWithin(pulseUs, PULSE_RANGE_US) ? { channel, pulseUs } : { channel };
      return routineReply(bytes.slice(2 * channel, 2 * channel + 2), { reading });
    });
    const errors = ERRORS.filter((_, bit) => words.getUint16(bytes.length - 2, true) & (1 << bit));
    if (errors.length === 0) return readings;
    const fault = `the Maestro had an error (${errors.join(', ')}), which sends every servo home`;
    return [routineReply(bytes.slice(-2), { fault }), ...readings];
  }

  return {
    isBinary: true,
    frameGapMs: 0,
    silence: SILENCE,
    // Any command ends a cut one, at the price of an error. Padding would complete it as a target.
    recovery: Uint8Array.of(STOP_SCRIPT),
    move: ({ targets }) => framesOf(setTargets(targets)),
    stop: ({ neutrals }) => framesOf([STOP_SCRIPT, ...setTargets(neutrals)]),
    relax: (relaxed) => framesOf(setTargets(relaxed.map((channel) => ({ channel, pulseUs: 0 })))),
    askPositions: () => [{ frame: question, channels, answerLength: 0 }],

    endsFrame(bytes) {
      if (bytes === question) answer = [];
      return true;
    },

    decode(bytes) {
      const length = 2 * channels.length + 2;
      answer?.push(...bytes.subarray(0, length - answer.length));
      if (answer?.length !== length) return [];
      const replies = repliesIn(answer);
      answer = null;
      return replies;
    },

    flush: () => [],
  };
}
