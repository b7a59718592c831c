import { createBirpc } from 'birpc';
import { LRUCache } from 'lru-cache';
import { attempt } from '../../../support/result';
import { decodeClip, type Clip } from './decodeClip';
import { hasSpeaker } from './hasSpeaker';
import { playClip } from './playClip';
import type { SoundEvents, SoundProcess } from './protocol';

const KEPT_BYTES = 500_000_000;

/** The whole work of the sound's process, which ends with the one that started it. */
export function serveSound(): void {
  const clips = new LRUCache<string, Clip>({
    maxSize: KEPT_BYTES,
    sizeCalculation: ({ sizeBytes }) => Math.min(sizeBytes, KEPT_BYTES / 2),
    dispose: ({ samples }) => void samples.close(),
  });
  const voices = new Set<number>();
  let incoming: Buffer[] = [];

  function clipOf(id: string): Clip {
    const clip = clips.get(id);
    if (!clip) throw new Error('it is not loaded');
    return clip;
  }

  async function play(voice: number, id: string, fromMs: number, speed: number): Promise<void> {
    voices.add(voice);
    await playClip(clipOf(id), {
      fromMs,
      speed,
      isWanted: () => voices.has(voice),
      onProgress: (...progress) => void engine.onProgress.asEvent(voice, ...progress),
    });
  }

  const engine = createBirpc<SoundEvents, SoundProcess>(
    {
      has: async (id) => clips.get(id) !== undefined,
      async append(base64, isFirst) {
        if (isFirst) incoming = [];
        incoming.push(Buffer.from(base64, 'base64'));
      },
      decode: async (id, format) =>
        void clips.set(id, await decodeClip(Buffer.concat(incoming.splice(0)), format)),
      readLevels: async (id) => Buffer.from(clipOf(id).levels).toString('base64'),
      play(voice, ...start) {
        void attempt(play(voice, ...start)).then((played) => {
          voices.delete(voice);
          void engine.onEnded.asEvent(voice, played.ok ? null : played.reason);
        });
      },
      stop: (voice) => void voices.delete(voice),
      findSpeakerFault: async () => ((await hasSpeaker()) ? null : 'no speaker was found'),
    },
    {
      post: (message) => process.send?.(message),
      on: (listener) => process.on('message', listener),
    },
  );
  process.on('disconnect', () => voices.clear());
}
