import type { Clock } from '../../../src/ports/clock';
import type { Sound } from '../../../src/ports/sound';
import { createLevelMeter, LEVEL_MS } from '../../../src/support/levels';

/** Of a plain WAV with one channel of 16 bits. Real decoders are tested with the Node port. */
export function levelsOfWav(file: Buffer) {
  if (file.length <= 44 || file.toString('latin1', 36, 40) !== 'data')
    throw new Error('it is damaged');
  const meter = createLevelMeter(file.readUInt32LE(24), 1);
  for (let at = 44; at < file.length; at += 2) meter.add(file.readInt16LE(at) / 0x8000);
  return Buffer.from(meter.finish());
}

/** A speaker with a clock of its own. */
export function createSimulatedSound(clock: Pick<Clock, 'nowMs' | 'at'>) {
  const loaded = new Map<string, Buffer>();
  const voices = new Set<() => number | null>();
  const speaker = {
    /** Of its clock, against the engine's. */
    rate: 1,
    loadMs: 0,
    startMs: 30,
    /** What it adds to each position that it reports. */
    errorMs: () => 0,
    isHung: false,
    fault: null as string | null,
    /** The part of the sound that is coming out now. */
    positionMs: () => [...voices][0]?.() ?? null,
    voiceCount: () => voices.size,
  };

  const sound: Sound = {
    async load({ id, pieces }) {
      if (loaded.has(id)) return;
      if (speaker.loadMs > 0)
        await new Promise<void>((resolve) => clock.at(clock.nowMs() + speaker.loadMs, resolve));
      loaded.set(
        id,
        levelsOfWav(Buffer.concat([...pieces].map((text) => Buffer.from(text, 'base64')))),
      );
    },
    readLevels: async (id) => loaded.get(id)!.toString('base64'),
    findSpeakerFault: async () => speaker.fault,
    play(id, { fromMs, speed }, listener) {
      const startMs = clock.nowMs() + speaker.startMs;
      const positionMs = () =>
        clock.nowMs() < startMs ? null : fromMs + (clock.nowMs() - startMs) * speed * speaker.rate;
      function report() {
        const levels = loaded.get(id);
        if (!levels || positionMs()! >= levels.length * LEVEL_MS) {
          voices.delete(positionMs);
          return listener.onEnded(levels ? null : 'it is not loaded');
        }
        cancel = clock.at(clock.nowMs() + 50, report);
        if (!speaker.isHung) listener.onProgress(positionMs()! + speaker.errorMs(), clock.nowMs());
      }
      let cancel = clock.at(startMs + 10, report);
      voices.add(positionMs);
      return () => {
        cancel();
        voices.delete(positionMs);
      };
    },
  };
  return { sound, speaker, loaded };
}
