import type { Pulses } from '../horns';
import { MAX_PULSE_US, type Firmware, type Hardware } from './firmware';
import { createLineBuffer } from './lineBuffer';
import { createMoveQueue } from './moveQueue';

const LONGEST_JUMP_MS = 100;
const FLASH_STEPS = 2000;
// A pair counts once the next field has begun, whatever becomes of the line.
const PAIR = /#([^#P]*)P([^#T]*)(?=[#T])/g;
const TIME = /P[^#T]*T([^\r]*)\r/;
const ABANDONS_UPLOAD = /^#(STOP|Flist|Veri\+)/;

interface Step {
  pulses: Pulses;
  timeMs: number;
  line: string;
}

/** Every character takes a digit's place, so `1500 ` is 15000. */
const readNumber = (text: string): number => Number(text.replace(/\D/g, '0'));

/** The published firmware of a Torobot-compatible kit, with its faults. */
export function torobotFirmware(hardware: Hardware): Firmware {
  const { horns, reply } = hardware;
  const buffer = createLineBuffer('\n', 256);
  const queue = createMoveQueue(hardware, { capacity: 7, stepMs: 20 });
  const programs: Step[][] = [];
  let upload: Step[] | null = null;
  let remembered = new Map<number, number>();
  let isPlaying = false;
  /** The next move starts from these, as if the stopped one had ended. */
  let unreached: Pulses | undefined;

  function readStep(line: string): Step | null {
    for (const [, channel, pulse] of line.matchAll(PAIR)) {
      remembered.set(readNumber(channel!), Math.min(MAX_PULSE_US, readNumber(pulse!)));
    }
    const time = TIME.exec(line);
    if (!time) return null;
    const step = { pulses: remembered, timeMs: readNumber(time[1]!), line };
    remembered = new Map();
    return step;
  }

  function enqueue(step: Step, next?: () => void): void {
    const onDone = (): void => {
      reply('#CC\r\n');
      next?.();
    };
    queue.add({ ...step, onDone });
  }

  function play(steps: Step[], total: number, index: number): void {
    if (!isPlaying) return;
    if (index < total) enqueue(steps[index % steps.length]!, () => play(steps, total, index + 1));
    else reply('#AGF\r\n');
  }

  function runMove(step: Step): void {
    const isJump = step.timeMs <= LONGEST_JUMP_MS;
    if (upload && !isJump) {
      if (programs.flat().length + upload.length >= FLASH_STEPS) return;
      upload.push(step);
      return reply('A');
    }
    const left = [...(unreached ?? [])].filter(([channel]) => !step.pulses.has(channel));
    unreached = undefined;
    if (left.length > 0) horns.drive(new Map(left), 0);
    if (isJump) horns.drive(step.pulses, 0);
    else enqueue(step);
  }

  // Of several groups, only the first runs.
  function startProgram([line, number, count]: string[]): void {
    const steps = programs[Number(number)] ?? [];
    reply(`#OK\r\n${line}\n#LP=0\r\n`);
    isPlaying = true;
    play(steps, steps.length * Number(count), 0);
  }

  function stop(): void {
    isPlaying = false;
    unreached = queue.freeze() ?? unreached;
  }

  function beginUpload(): void {
    upload = [];
    reply('A');
  }

  function endUpload(): void {
    if (upload) reply(`#Down+OK+${programs.push(upload) - 1}\r\n`);
    upload = null;
  }

  const listing = (): string =>
    programs.map(({ length }, number) => `Name:${number}.txt--Size:${length}--`).join('');
  const textOf = (steps: Step[] = []): string => steps.map(({ line }) => `${line}\n`).join('');

  const COMMANDS: [RegExp, (match: string[]) => void][] = [
    [/^#(\d+)G(?:#\d+G)*C(\d+)\r$/, startProgram],
    [/^#STOP\r$/, stop],
    [/^#Down\r$/, beginUpload],
    [/^#Stop\r$/, endUpload],
    [/^#Read\r$/, () => reply(`#R+OK+${programs.length}\r\n`)],
    [/^#Flist\r$/, () => reply(`#${listing()}\r\n`)],
    [
      /^#FRead-(\d+)/,
      ([, number]) => reply(`#Start\r\n${textOf(programs[Number(number)])}#End\r\n`),
    ],
    [/^#Clear\r$/, () => programs.splice(0)],
    [/^#Veri\+/, () => reply('#Veri+UART+OK+\r\n')],
    // It is never switched on again, so it need not remember what to play then.
    [/^#(Enable|Disable)/, ([word]) => reply(`${word}+OK...\r\n`)],
  ];

  function run(line: string): void {
    if (ABANDONS_UPLOAD.test(line)) upload = null;
    for (const [pattern, act] of COMMANDS) {
      const match = pattern.exec(line);
      if (match) return act(match);
    }
    const step = readStep(line);
    if (step) runMove(step);
  }

  return {
    receive(character) {
      const line = buffer.add(character);
      if (line !== null) run(line);
    },
    halt: queue.clear,
  };
}
