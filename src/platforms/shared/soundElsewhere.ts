import type { Sound, SoundFile, SoundListener } from '../../ports/sound';
import { takeTurns } from '../../support/turns';

/** The thread or process that does the work. */
export interface SoundWorker {
  has(id: string): Promise<boolean>;
  /** Adds to the one file that is on its way. */
  append(base64: string, isFirst: boolean): Promise<void>;
  decode(id: string, format: SoundFile['format']): Promise<void>;
  readLevels(id: string): Promise<string>;
  /** The caller numbers each voice, so a late event of one cannot be taken for the next one's. */
  play(voice: number, id: string, fromMs: number, speed: number): void;
  stop(voice: number): void;
}

interface SoundElsewhere {
  sound: Omit<Sound, 'findSpeakerFault'>;
  onProgress(voice: number, positionMs: number, atMs: number): void;
  onEnded(voice: number, fault: string | null): void;
  endAll(fault: string): void;
}

/** The engine's side of a Sound. The platform hands it the worker's events. */
export function createSoundElsewhere(worker: SoundWorker): SoundElsewhere {
  const listeners = new Map<number, SoundListener>();
  let voiceCount = 0;
  const inTurn = takeTurns();

  async function send({ id, format, pieces }: SoundFile): Promise<void> {
    if (await worker.has(id)) return;
    await worker.append('', true);
    for (const piece of pieces) await worker.append(piece, false);
    await worker.decode(id, format);
  }

  function onEnded(voice: number, fault: string | null): void {
    const listener = listeners.get(voice);
    listeners.delete(voice);
    listener?.onEnded(fault);
  }

  const sound: SoundElsewhere['sound'] = {
    async load(file) {
      if (await worker.has(file.id)) return;
      await inTurn(() => send(file));
    },
    readLevels: (id) => worker.readLevels(id),
    play(id, { fromMs, speed }, listener) {
      const voice = ++voiceCount;
      listeners.set(voice, listener);
      worker.play(voice, id, fromMs, speed);
      return () => void (listeners.delete(voice) && worker.stop(voice));
    },
  };

  return {
    sound,
    onProgress: (voice, positionMs, atMs) => listeners.get(voice)?.onProgress(positionMs, atMs),
    onEnded,
    endAll: (fault) => [...listeners.keys()].forEach((voice) => onEnded(voice, fault)),
  };
}
