export interface LineBuffer {
  /** Returns the line that this character ends, less `end`. One that overflowed is lost. */
  add(character: string): string | null;
  text(): string;
  clear(): void;
}

export function createLineBuffer(end: '\r' | '\n', capacity: number): LineBuffer {
  let text = '';
  return {
    add(character) {
      if (character !== end) {
        if (text.length < capacity) text += character;
        return null;
      }
      const line = text;
      text = '';
      return line.length < capacity ? line : null;
    },
    text: () => text,
    clear() {
      text = '';
    },
  };
}
