import type { Cancel } from '../../../support/cancel';
import { addressed, createBusServos, type BusServo } from './busServo';
import { clampPulse, MAX_PULSE_US, type Firmware, type Hardware } from './firmware';

const CLOSERS: Record<string, string> = { '#': '!', $: '!', '{': '}', '<': '>' };
const BUFFER_LENGTH = 512;
const POSES_PER_SECTOR = 8;
const BROADCAST = 255;
const MIN_PULSE_US = 500;
const MAX_TIME_MS = 10_000;
const SERVO_MOVE = /#([^P]*)P([^T]*)T([^!]*)/g;

/** It counts in 16 bits, and every character takes a digit's place. */
const readNumber = (text = ''): number =>
  [...text].reduce((sum, digit) => (sum * 10 + digit.charCodeAt(0) - 0x30) & 0xffff, 0);

/** A controller of the `#000P1500T1000!` dialect, with bus servos behind it. */
export function zhonglingFirmware(hardware: Hardware): Firmware {
  const { clock, horns, reply } = hardware;
  const servos = createBusServos(hardware, MAX_PULSE_US - MIN_PULSE_US);
  const poses = new Map<number, string>();
  let frame = '';
  let cancelPlay: Cancel | undefined;

  const servosAt = (id: number): BusServo[] =>
    id === BROADCAST
      ? servos.flatMap((servo) => addressed(servos, servo.id()))
      : addressed(servos, id);

  /** Returns the longest of its times. */
  function move(text: string): number {
    let longestMs = 0;
    for (const [, id, pulse, time] of text.matchAll(SERVO_MOVE)) {
      const [pulseUs, timeMs] = [readNumber(pulse), readNumber(time)];
      if (id?.length !== 3 || clampPulse(pulseUs) !== pulseUs || timeMs > MAX_TIME_MS) continue;
      for (const servo of servosAt(readNumber(id))) servo.drive(pulseUs - MIN_PULSE_US, timeMs);
      longestMs = Math.max(longestMs, timeMs);
    }
    return longestMs;
  }

  function play(first: number, last: number, passesLeft: number, number = first): void {
    if (passesLeft === 0) return reply('@GroupDone!');
    cancelPlay = clock.at(clock.nowMs() + Math.max(20, move(poses.get(number) ?? '')), () =>
      number === last
        ? play(first, last, passesLeft - 1)
        : play(first, last, passesLeft, number + Math.sign(last - first)),
    );
  }

  /** Flash is erased a sector at a time, and a write over one that was not comes out as rubbish. */
  function store(number: number, text: string): void {
    if (number % POSES_PER_SECTOR === 0) {
      for (let next = 0; next < POSES_PER_SECTOR; next++) poses.delete(number + next);
    }
    poses.set(number, poses.has(number) ? '{G}' : `{${text.slice(1, -1)}}`);
    reply('A');
  }

  function obey([, id, order]: string[]): void {
    for (const servo of servosAt(Number(id))) {
      if (order === 'ULK') servo.relax();
      if (order === 'ULR' || (order === 'DST' && servo.hasTorque()))
        servo.drive(servo.position(), 0);
      const pulse = String(MIN_PULSE_US + servo.position()).padStart(4, '0');
      if (Number(id) !== BROADCAST) reply(order === 'RAD' ? `#${id}P${pulse}!` : '#OK!');
    }
  }

  const COMMANDS: [RegExp, (match: string[]) => void][] = [
    [/^#(\d{3})P(DST|ULK|ULR|RAD)!$/, obey],
    [/^[#{].*/s, ([text]) => move(text!)],
    [/^<G(\d{4})#.*/, ([text, number]) => store(Number(number), text!)],
    // It is never switched on again, so it need not remember what to play then.
    [/^<\$!>$/, () => reply('@CLEAR PRE_CMD OK!')],
    [/^<\$DGT:/, () => reply('@SET PRE_CMD OK!')],
    [/^\$DST!$/, () => horns.freeze()],
    [/^\$DST:(\d+)!$/, ([, id]) => horns.freeze(Number(id))],
    [/^\$DGS:(\d+)!$/, ([, number]) => move(poses.get(Number(number)) ?? '')],
    [
      /^\$DGT:(\d+)-(\d+),(\d+)!$/,
      ([, first, last, count]) => play(Number(first), Number(last), Number(count) || Infinity),
    ],
    [
      /^\$PTG:(\d+)-\1!$/,
      ([, number]) => reply(`${poses.get(Number(number)) ?? `@NoGroup ${number}!`}\r\n`),
    ],
  ];

  function run(text: string): void {
    if (text.startsWith('$')) reply(text);
    if (/^\$D(ST!|G)/.test(text)) cancelPlay?.();
    for (const [pattern, act] of COMMANDS) {
      const match = pattern.exec(text);
      if (match) return act(match);
    }
  }

  return {
    receive(character) {
      if (frame === '' && !(character in CLOSERS)) return;
      const text = frame + character;
      const isWhole = character === CLOSERS[text.charAt(0)];
      frame = isWhole || text.length >= BUFFER_LENGTH ? '' : text;
      if (isWhole) run(text);
    },
    halt: () => cancelPlay?.(),
  };
}
