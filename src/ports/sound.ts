import type { Cancel } from '../support/cancel';

export const SOUND_FORMATS = ['wav', 'mp3'] as const;
export const MAX_SOUND_MINUTES = 20;

export interface SoundFile {
  /** Letters, digits and hyphens. Files with the same id have the same bytes. */
  id: string;
  format: (typeof SOUND_FORMATS)[number];
  /** Each is base64. */
  pieces: Iterable<string>;
}

export interface SoundListener {
  /** What was leaving the device at a moment of the Clock's. It comes at least ten times a second. */
  onProgress(positionMs: number, atMs: number): void;
  onEnded(fault: string | null): void;
}

/** Decodes and plays away from the engine's thread. Every rejection carries a message for the user. */
export interface Sound {
  /** Quick for a file that is loaded already. One that has long gone unused may be dropped. */
  load(file: SoundFile): Promise<void>;
  /** Of a loaded file: a byte for each level (see `support/levels`), as base64. */
  readLevels(id: string): Promise<string>;
  /** Several can play at once. Cancelling silences it, and its listener hears no more. */
  play(id: string, start: { fromMs: number; speed: number }, listener: SoundListener): Cancel;
  /** Why nothing would be heard, if that is known. Playing keeps its time even so. */
  findSpeakerFault(): Promise<string | null>;
}
