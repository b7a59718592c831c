import { PieceList } from '../../../src/model/sound/pieceList';
import { soundtrackOf } from '../../../src/model/sound/soundtrack';
import { wavOf } from '../../../src/model/sound/wav';
import type { SoundFile } from '../../../src/ports/sound';
import { levelsOfWav } from '../simulated/simulatedSound';

/** A WAV of a 400 Hz tone. Its size at each moment is from 0 to 1. */
export function toneOf(durationMs: number, sizeAt: (atMs: number) => number = () => 0.5) {
  const samples = new Int16Array(8 * durationMs);
  for (let index = 0; index < samples.length; index++)
    samples[index] = 0x7fff * sizeAt(index / 8) * Math.sin((Math.PI * index) / 10);
  return Buffer.from(wavOf(samples, 8000));
}

/** Silent but from 300 to 600 ms, like the files in test/fixtures/sounds. */
export const BEEP = toneOf(1000, (atMs) => (atMs >= 300 && atMs < 600 ? 0.5 : 0));

export const soundFileOf = (id: string, bytes: Buffer, format: SoundFile['format'] = 'wav') => ({
  id,
  format,
  pieces: PieceList.of([bytes.toString('base64')]),
});

export const pickedFileOf = (bytes: Buffer, name = 'line.wav') => ({
  name,
  sizeBytes: bytes.length,
  pieces: bytes.length > 0 ? [new Uint8Array(bytes)] : [],
});

/** Ten minutes in 9.6 MB, as a usual MP3 has. */
export function longSoundtrack() {
  const file = toneOf(600_000, (atMs) => 0.5 * Math.sin(atMs / 90) * Math.sin(atMs / 4000));
  return soundtrackOf('long.wav', soundFileOf('long', file), levelsOfWav(file).toString('base64'));
}
