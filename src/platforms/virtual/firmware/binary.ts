import type { Firmware, Hardware } from './firmware';

/** Firmware written as the loop that it is: each `yield` waits for the next byte. */
export type ByteLoop<Value = void> = Generator<void, Value, number>;

export function runLoop(readCommand: () => ByteLoop): Firmware {
  function* forever(): ByteLoop {
    for (;;) yield* readCommand();
  }
  const loop = forever();
  loop.next();
  return {
    receive: (character) => void loop.next(character.charCodeAt(0)),
    halt: () => void loop.return(),
  };
}

export function* take(count: number): ByteLoop<number[]> {
  const bytes: number[] = [];
  while (bytes.length < count) bytes.push(yield);
  return bytes;
}

export function* skipToPair(header: number): ByteLoop {
  for (let count = 0; count < 2;) count = (yield) === header ? count + 1 : 0;
}

export const send = ({ reply }: Hardware, ...bytes: number[]): void =>
  reply(String.fromCharCode(...bytes));

export const invertedSum = (bytes: readonly number[]): number =>
  255 - (bytes.reduce((sum, byte) => sum + byte, 0) % 256);

export const wordAt = (bytes: readonly number[], index: number): number =>
  (bytes[index] ?? 0) + 256 * (bytes[index + 1] ?? 0);

export const halvesOf = (word: number): number[] => [word % 256, Math.floor(word / 256)];
