import type { Pulses } from '../horns';
import { MAX_PULSE_US, type Firmware, type Hardware } from './firmware';
import { createLineBuffer } from './lineBuffer';
import { createMoveQueue } from './moveQueue';

const LONGEST_JUMP_MS = 100;
// A pair counts once the next field has begun, whatever becomes of the line.
const PAIR = /#([^#P]*)P([^#T]*)(?=[#T])/g;
const TIME = /P[^#T]*T([^\r]*)\r/;
const PROGRAM = /^#(\d+)G(?:#\d+G)*C(\d+)\r$/;

interface Step {
  pulses: Pulses;
  timeMs: number;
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

  function readStep(line: string): Step | null {
    for (const [, channel, pulse] of line.matchAll(PAIR)) {
      remembered.set(readNumber(channel!), Math.min(MAX_PULSE_US, readNumber(pulse!)));
    }
    const time = TIME.exec(line);
    if (!time) return null;
    const step = { pulses: remembered, timeMs: readNumber(time[1]!) };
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
    if (upload) {
      upload.push(step);
      reply('A');
    } else if (step.timeMs <= LONGEST_JUMP_MS) horns.drive(step.pulses, 0);
    else enqueue(step);
  }

  function run(line: string): void {
    const program = PROGRAM.exec(line);
    if (program) {
      // Of several groups, only the first runs.
      const steps = programs[Number(program[1]) - 1] ?? [];
      reply(`#OK\r\n${line}\n#LP=0\r\n`);
      isPlaying = true;
      play(steps, steps.length * Number(program[2]), 0);
    } else if (line === '#STOP\r') {
      isPlaying = false;
      queue.freeze();
    } else if (line === '#Down\r') upload = [];
    else if (line === '#Stop\r' && upload) {
      reply(`#Down+OK+${programs.push(upload)}\r\n`);
      upload = null;
    } else if (line === '#Read\r') reply(`#R+OK+${programs.length}\r\n`);
    else if (line === '#Clear\r') programs.length = 0;
    else if (line.startsWith('#Veri')) reply('#Veri+UART+OK+\r\n');
    else {
      const step = readStep(line);
      if (step) runMove(step);
    }
  }

  return {
    receive(character) {
      const line = buffer.add(character);
      if (line !== null) run(line);
    },
    halt: queue.clear,
  };
}
