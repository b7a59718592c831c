import { readPairs, type Firmware, type Hardware } from './firmware';
import { createLineBuffer } from './lineBuffer';
import { createMoveQueue } from './moveQueue';

const MOVE = /^((?:#\d+P\d+)+)T(\d{1,4})(?:D(\d{1,4}))?\r$/;
const PROGRAM = /^G\d+F\d+\r$/;

/**
 * Where the maker's examples are silent it takes the harder case for a client: a move needs T and
 * waits its turn, `OK` waits out D, and `~ST` counts only at the start of a line.
 */
export function rtrobotFirmware(hardware: Hardware): Firmware {
  const buffer = createLineBuffer('\n', 512);
  const queue = createMoveQueue(hardware, { capacity: 16 });
  const onDone = (): void => hardware.reply('OK');

  function run(line: string): void {
    const move = MOVE.exec(line);
    if (move) {
      const [, pairs, time, pause = 0] = move;
      queue.add({
        pulses: readPairs(pairs!),
        timeMs: Number(time),
        pauseMs: Number(pause),
        onDone,
      });
    } else if (PROGRAM.test(line)) onDone();
  }

  return {
    receive(character) {
      const line = buffer.add(character);
      if (line !== null) return run(line);
      // These two need no line ending.
      const command = buffer.text();
      if (command !== '~ST' && command !== '~RE') return;
      buffer.clear();
      queue.clear();
      if (command === '~RE') hardware.horns.release();
    },
    halt: queue.clear,
  };
}
