import { toBase64 } from '@exodus/bytes/base64.js';
import { v4 as uuid } from 'uuid';
import { SEQUENCE_GONE } from '../../model/sequences/sequence';
import { jawSamples, jawToleranceOf, type Jaw } from '../../model/sound/jaw';
import { PIECE_BYTES, PieceList } from '../../model/sound/pieceList';
import {
  checkSoundSize,
  formatOf,
  soundBytesOf,
  soundtrackOf,
  type Soundtrack,
} from '../../model/sound/soundtrack';
import { levelsOf, waveformOf, type Waveform } from '../../model/sound/waveform';
import { traitsOf } from '../../model/timeline/lanes';
import type { LaneId } from '../../model/timeline/track';
import type { Sound } from '../../ports/sound';
import type { Undo } from '../../support/cancel';
import { isWithin } from '../../support/range';
import { attempt, ok, refuse, type Result } from '../../support/result';
import type { Work } from '../../support/work';
import { stageOf, type Context } from '../context';
import type { createTimeline } from '../timeline/createTimeline';
import { runInSlices } from '../timing/slices';

const NO_SOUND = refuse('the sequence has no sound');

interface PickedFile {
  name: string;
  sizeBytes: number;
  pieces: readonly Uint8Array[];
}

function* encode(pieces: readonly Uint8Array[]): Work<PieceList> {
  const texts: string[] = [];
  for (const piece of pieces) {
    for (let at = 0; at < piece.length; at += PIECE_BYTES)
      yield void texts.push(toBase64(piece.subarray(at, at + PIECE_BYTES)));
  }
  return PieceList.of(texts);
}

/** Gives sequences their sounds, and makes use of their loudness. */
export function createSounds(
  context: Context,
  port: Sound,
  timeline: ReturnType<typeof createTimeline>,
) {
  const { clock, library } = context;
  const soundOf = (id: string): Soundtrack | undefined => library.sequences.find(id)?.sound;

  function put(id: string, sound: Soundtrack | undefined): Result<Undo> {
    const sequence = library.sequences.find(id);
    if (!sequence) return SEQUENCE_GONE;
    library.sequences.put({ ...sequence, sound });
    return ok(() => void put(id, sequence.sound));
  }

  function checkSize(id: string, sizeBytes: number): Result {
    const others = library.sequences.all().filter((one) => one.id !== id);
    return checkSoundSize(soundBytesOf(others) + sizeBytes);
  }

  return {
    checkSize,

    /** The file is decoded first, so one that is bad changes nothing. */
    async attach(id: string, { name, sizeBytes, pieces }: PickedFile): Promise<Result<Undo>> {
      const format = pieces[0] && formatOf(pieces[0]);
      if (!format) return refuse(`"${name}" is ${sizeBytes ? 'not a WAV or MP3 file' : 'empty'}`);
      const fits = checkSize(id, sizeBytes);
      if (!fits.ok) return fits;

      const robotId = library.robots.openId();
      const file = { id: uuid(), format, pieces: await runInSlices(clock, encode(pieces)) };
      const levels = await attempt(port.load(file).then(() => port.readLevels(file.id)));
      if (!levels.ok) return refuse(`"${name}" cannot be played: ${levels.reason}`);
      if (library.robots.openId() !== robotId) return refuse('another robot was opened meanwhile');
      return put(id, soundtrackOf(name, file, levels.value));
    },
    remove: (id: string): Result<Undo> => (soundOf(id) ? put(id, undefined) : NO_SOUND),
    setOffset(id: string, offsetMs: number): void {
      const sound = soundOf(id);
      if (sound) put(id, { ...sound, offsetMs });
    },

    async waveform(id: string): Promise<Result<Waveform>> {
      const sound = soundOf(id);
      return sound ? attempt(runInSlices(clock, waveformOf(sound))) : NO_SOUND;
    },
    /** Replaces the lane's keys. Undo on the timeline brings them back. */
    async writeJaw(id: string, lane: LaneId, ends: Omit<Jaw, 'topSpeed'>): Promise<Result> {
      const sound = soundOf(id);
      if (!sound) return NO_SOUND;
      const { name, range, topSpeed, turnsWheels } = traitsOf(lane, stageOf(context));
      if (turnsWheels) return refuse(`${name} turns a wheel`);
      if (!isWithin(ends.closed, range) || !isWithin(ends.open, range))
        return refuse(`that is outside the limits of ${name}`);
      const jaw = { ...ends, topSpeed };
      const levels = await runInSlices(clock, levelsOf(sound));
      return timeline.writeLane(id, lane, jawSamples(levels, jaw), jawToleranceOf(jaw));
    },
  };
}
