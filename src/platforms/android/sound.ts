import { MAX_SOUND_MINUTES, type Sound } from '../../ports/sound';
import type { Clock } from '../../ports/clock';
import { createSoundElsewhere } from '../shared/soundElsewhere';
import NativeSound from './specs/NativeSound';

export function createAndroidSound(clock: Clock): Sound {
  const { sound, onProgress, onEnded } = createSoundElsewhere({
    has: (id) => NativeSound.has(id),
    append: (...piece) => NativeSound.append(...piece),
    decode: (id) => NativeSound.decode(id, MAX_SOUND_MINUTES),
    readLevels: (id) => NativeSound.readLevels(id),
    play: (...voice) => NativeSound.play(...voice, clock.nowMs()),
    stop: (voice) => NativeSound.stop(voice),
  });
  NativeSound.onProgress(({ voice, positionMs, atMs }) => onProgress(voice, positionMs, atMs));
  NativeSound.onEnded(({ voice, fault }) => onEnded(voice, fault));
  return {
    ...sound,
    findSpeakerFault: async () =>
      (await NativeSound.isMuted()) ? 'the media volume is off' : null,
  };
}
