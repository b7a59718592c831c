import type { Clock } from '../../../src/ports/clock';
import { createSimulatedSound } from '../../support/simulated/simulatedSound';
import { nativeEvent } from './nativeEvent';

export function scriptSound(clock: Pick<Clock, 'nowMs' | 'at'>) {
  const { sound, speaker, loaded } = createSimulatedSound(clock);
  const [onProgress, onEnded] = [nativeEvent(), nativeEvent()];
  const stops = new Map<number, () => void>();
  let pieces: string[] = [];

  const module = {
    onProgress,
    onEnded,
    has: async (id) => loaded.has(id),
    append: async (base64, isFirst) => void (pieces = [...(isFirst ? [] : pieces), base64]),
    decode: (id) => sound.load({ id, format: 'wav', pieces }),
    readLevels: sound.readLevels,
    isMuted: async () => speaker.fault !== null,
    play(voice, id, fromMs, speed) {
      const listener = {
        onProgress: (positionMs, atMs) => onProgress.emit({ voice, positionMs, atMs }),
        onEnded: (fault) => onEnded.emit({ voice, fault }),
      };
      stops.set(voice, sound.play(id, { fromMs, speed }, listener));
      return true;
    },
    stop(voice) {
      stops.get(voice)?.();
      onEnded.emit({ voice, fault: null });
      return stops.delete(voice);
    },
  };
  return { speaker, module };
}
