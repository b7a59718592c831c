import { readPairs, type Firmware, type Hardware } from './firmware';
import { createLineBuffer } from './lineBuffer';

const MOVE = /^((?:#\d+P\d+)+)(?:T(\d{1,4}))?\r$/;
const PROGRAM = /^(?:#\d+G)+(?:C\d+)?\r$/;

/** Strict about form, and a new move replaces the last. It stores no programs. */
export function standardFirmware({ horns, reply }: Hardware): Firmware {
  const buffer = createLineBuffer('\n', 512);

  function run(line: string): void {
    const move = MOVE.exec(line);
    if (move) horns.drive(readPairs(move[1]!), Number(move[2] ?? 0));
    else if (line === '#STOP\r') horns.freeze();
    else if (!PROGRAM.test(line)) return;
    reply('OK\r\n');
  }

  return {
    receive(character) {
      const line = buffer.add(character);
      if (line !== null) run(line);
    },
    halt: buffer.clear,
  };
}
