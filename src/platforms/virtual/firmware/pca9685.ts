import type { Horns } from '../horns';

const CLOCK_MHZ = 25;
const MODE = 0x00;
const FIRST_OUTPUT = 0x06;
const LAST_OUTPUT = 0x45;
const ALL_OUTPUTS = 0xfa;
const PRESCALE = 0xfe;
const SLEEP = 0x10;
const AUTO_INCREMENT = 0x20;
const FULL_OFF = 0x10;
const OUTPUTS = Array.from({ length: 16 }, (_, output) => output);

export interface I2cChip {
  write(register: number, data: number[]): void;
  read(register: number, count: number): number[];
}

export function createPca9685(horns: Horns, firstChannel: number): I2cChip {
  const registers = new Uint8Array(256);
  const words = new DataView(registers.buffer);
  const hasMode = (bit: number): boolean => (registers[MODE]! & bit) !== 0;

  function store(register: number, byte: number): void {
    if (register >= ALL_OUTPUTS && register < PRESCALE) {
      for (const output of OUTPUTS)
        registers[FIRST_OUTPUT + 4 * output + register - ALL_OUTPUTS] = byte;
    } else if (register !== PRESCALE || hasMode(SLEEP)) registers[register] = byte;
  }

  function pulseUs(output: number): number | null {
    const at = FIRST_OUTPUT + 4 * output;
    const ticks = (words.getUint16(at + 2, true) - words.getUint16(at, true)) & 0xfff;
    if (hasMode(SLEEP) || registers[at + 3]! & FULL_OFF || ticks === 0) return null;
    return Math.round((ticks * (registers[PRESCALE]! + 1)) / CLOCK_MHZ);
  }

  store(MODE, 0x11);
  store(PRESCALE, 0x1e);
  store(ALL_OUTPUTS + 3, FULL_OFF);

  return {
    read: (register, count) => [...registers.subarray(register, register + count)],
    write(first, data) {
      let register = first;
      for (const byte of data) {
        store(register, byte);
        if (hasMode(AUTO_INCREMENT)) register = register === LAST_OUTPUT ? 0 : register + 1;
      }
      horns.drive(new Map(OUTPUTS.map((output) => [firstChannel + output, pulseUs(output)])), 0);
    },
  };
}
