import * as v from 'valibot';
import { MAX_SOUND_MINUTES, SOUND_FORMATS, type SoundFile } from '../../ports/sound';
import { shortText, wholeNumber } from '../../support/check';
import { LEVEL_MS } from '../../support/levels';
import { DONE, refuse, type Result } from '../../support/result';
import { PieceList, PieceListSchema } from './pieceList';

export const OFFSET_RANGE_MS = { min: -300, max: 300 };
/** For all of a robot's sounds, so that it still fits in a rig file. */
const MAX_SOUNDS_MB = 30;
const FILE_NAME_LENGTH = 100;

export const OffsetSchema = wholeNumber('offset', OFFSET_RANGE_MS);

/** The sound of a sequence: the file as it came, and its loudness. */
export const SoundtrackSchema = v.pipe(
  v.object({
    id: v.pipe(v.string(), v.regex(/^[a-z\d-]{1,64}$/, 'the id of a sound is damaged')),
    name: shortText('the name of a sound', FILE_NAME_LENGTH),
    format: v.picklist(SOUND_FORMATS),
    durationMs: wholeNumber('the length of a sound', {
      min: LEVEL_MS,
      max: MAX_SOUND_MINUTES * 60_000 + LEVEL_MS,
    }),
    /** The motion comes this much later, for a speaker that is slow. */
    offsetMs: OffsetSchema,
    levels: PieceListSchema,
    pieces: PieceListSchema,
  }),
  v.check(
    ({ levels, durationMs }) => levels.sizeBytes * LEVEL_MS === durationMs,
    'part of a sound is missing',
  ),
);
export type Soundtrack = v.InferOutput<typeof SoundtrackSchema>;

export function soundtrackOf(
  name: string,
  file: SoundFile & { pieces: PieceList },
  base64Levels: string,
): Soundtrack {
  const levels = PieceList.of([base64Levels]);
  return v.parse(SoundtrackSchema, {
    ...file,
    name: name.slice(0, FILE_NAME_LENGTH),
    durationMs: levels.sizeBytes * LEVEL_MS,
    offsetMs: 0,
    levels,
  });
}

export const soundBytesOf = (sequences: readonly { sound?: Soundtrack }[]): number =>
  sequences.reduce((sum, { sound }) => sum + (sound?.pieces.sizeBytes ?? 0), 0);

export const checkSoundSize = (totalBytes: number): Result =>
  totalBytes > MAX_SOUNDS_MB * 1e6
    ? refuse(
        `a robot holds up to ${MAX_SOUNDS_MB} MB of sound, and this would make ${Math.ceil(totalBytes / 1e6)} MB. An MP3 is a tenth the size of a WAV`,
      )
    : DONE;

/** Motion that runs ahead of its sound waits for the last of it. */
export const endMsOf = ({ durationMs, offsetMs }: Soundtrack): number =>
  durationMs - Math.min(0, offsetMs);

/** By its first bytes, whatever it is named. A phone plays more, but a computer must play it too. */
export function formatOf(start: Uint8Array): SoundFile['format'] | null {
  const letters = String.fromCharCode(...start.subarray(0, 12));
  if (letters.startsWith('RIFF') && letters.endsWith('WAVE')) return 'wav';
  const [first, second = 0] = start.subarray(start.findIndex((byte) => byte !== 0));
  const isMp3Frame = first === 0xff && (second & 0xe6) === 0xe2;
  return letters.startsWith('ID3') || isMp3Frame ? 'mp3' : null;
}
