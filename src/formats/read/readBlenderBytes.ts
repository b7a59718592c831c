import { quote } from '../../model/commands/parseCommand';
import { MAX_STEPS } from '../../model/sequences/sequence';
import type { Work } from '../../support/work';
import { fail } from '../faults';
import { POSITION_LENGTH, readBlenderPosition } from './blenderPosition';
import { TOO_MANY_FRAMES, type Frame } from './readBlender';
import { forEachLine, inPieces, type Text } from './text';

// The add-on's other two exports, each turned into what its JSON export would hold.

const FRAME_END = 0x0a;
/** No position has a high byte this large, and no character of an XML name is smaller. */
const HYPHEN = 0x2d;

export function isBlenderBinary(firstBytes: readonly number[]): boolean {
  const first = firstBytes.slice(firstBytes.findIndex((byte) => byte !== FRAME_END));
  return readBlenderPosition(first.slice(0, POSITION_LENGTH)) !== null && first[2]! < HYPHEN;
}

/** A position's own bytes can equal any marker, so only their count tells them apart. */
function createFrameReader(): { read(bytes: ArrayLike<number>): void; finish(): Frame[] } {
  const frames: Frame[] = [];
  let frame: Frame = {};
  const position: number[] = [];
  let filledCount = 0;
  const failFrame = (fault: string): never => fail(`frame ${frames.length + 1}: ${fault}`);
  return {
    read(bytes) {
      for (let at = 0; at < bytes.length; at++) {
        if (filledCount === 0 && bytes[at] === FRAME_END) {
          if (frames.push(frame) > MAX_STEPS) fail(TOO_MANY_FRAMES);
          frame = {};
          continue;
        }
        position[filledCount++] = bytes[at]!;
        if (filledCount < POSITION_LENGTH) continue;
        const read =
          readBlenderPosition(position) ?? failFrame('its bytes are not a servo position');
        frame[read.id] = read.position;
        filledCount = 0;
      }
    },
    finish: () =>
      filledCount + Object.keys(frame).length > 0 ? failFrame('the file is cut short') : frames,
  };
}

export function* parseBlenderBinary(file: readonly Uint8Array[]): Work<object> {
  const reader = createFrameReader();
  for (const part of file) for (const piece of inPieces(part)) yield reader.read(piece);
  return { positions: reader.finish() };
}

/** Those of a C array that stand on this line. */
function readNumbers(line: string, lineNumber: number): number[] {
  const [code = ''] = line.split('//', 1);
  const [list = ''] = code.slice(code.indexOf('{') + 1).split('}', 1);
  const numbers: number[] = [];
  for (const word of list.split(',')) {
    const value = Number(word);
    if (!Number.isInteger(value) || value < 0) {
      fail(`line ${lineNumber}: ${quote(word.trim())} is not a whole number`);
    }
    if (value > 0 || word.trim() !== '') numbers.push(value);
  }
  return numbers;
}

/** One array of the binary export's bytes or, from older releases, one array for each servo. */
export function* parseBlenderHeader(text: Text): Work<object> {
  const reader = createFrameReader();
  const servos: Record<string, { positions: number[] }> = {};
  let fps: number | undefined;
  let servo: { positions: number[] } | undefined;
  let take: ((numbers: number[]) => unknown) | null = null;

  yield* forEachLine(text, (line, number) => {
    if (!take) {
      const [, rate] = /\bFPS\s*[:=]\s*([\d.]+)/.exec(line) ?? [];
      const [, id] = /Servo ID:\s*(\d+)/.exec(line) ?? [];
      if (rate) fps = Number(rate);
      if (id) servo = servos[id] = { positions: [] };
      if (!/PROGMEM.*\{/.test(line)) return;
      const positions = servo?.positions;
      if (!positions && !/\bbyte\b/.test(line)) fail(`line ${number}: this array has no servo ID`);
      take = positions ? (numbers) => positions.push(...numbers) : reader.read;
      servo = undefined;
    }
    take(readNumbers(line, number));
    if (line.includes('}')) take = null;
  });
  if (take) fail('the file is cut short');
  return Object.keys(servos).length > 0 ? { fps, servos } : { fps, positions: reader.finish() };
}
