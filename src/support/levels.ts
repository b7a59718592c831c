/** A sound's loudness is one level for each stretch of this length. */
export const LEVEL_MS = 10;
/** A level is this times the square root of the RMS, which leaves quiet sounds enough steps. */
export const FULL_LEVEL = 255;

export interface LevelMeter {
  /** From -1 to 1, each channel in turn. */
  add(sample: number): void;
  measuredMs(): number;
  finish(): Uint8Array;
}

export function createLevelMeter(sampleRate: number, channelCount: number): LevelMeter {
  const samplesALevel = (sampleRate * channelCount * LEVEL_MS) / 1000;
  const levels: number[] = [];
  let count = 0;
  let squares = 0;

  function endLevel(): void {
    levels.push(Math.min(FULL_LEVEL, Math.round(FULL_LEVEL * (squares / samplesALevel) ** 0.25)));
    squares = 0;
  }

  return {
    add(sample) {
      squares += sample * sample;
      if (++count >= (levels.length + 1) * samplesALevel) endLevel();
    },
    measuredMs: () => levels.length * LEVEL_MS,
    finish() {
      if (count >= levels.length * samplesALevel + 1) endLevel();
      return Uint8Array.from(levels);
    },
  };
}
