import type { Clock } from '../../src/ports/clock';
import type { Sound } from '../../src/ports/sound';
import { BEEP, soundFileOf, toneOf } from '../support/samples/sounds';

export interface SoundRig {
  sound: Sound;
  clock: Clock;
  /** Lets about 50 ms pass. */
  tick(): Promise<unknown>;
}

/** Where the levels of `BEEP` pass half of their height, and that height. */
export async function measureBeep(sound: Sound, id: string) {
  const levels = [...Buffer.from(await sound.readLevels(id), 'base64')];
  const isLoud = levels.map((level) => level > 115);
  return {
    fromMs: 10 * isLoud.indexOf(true),
    toMs: 10 * isLoud.lastIndexOf(true) + 10,
    rms: (levels[45]! / 255) ** 2,
  };
}

export const MEASURED_BEEP = { fromMs: 300, toMs: 600, rms: expect.closeTo(0.354, 1) };

export function describeSoundContract(name: string, setUp: () => SoundRig) {
  describe(`Sound contract: ${name}`, () => {
    let rig: SoundRig;

    function play(id: string, fromMs = 0, speed = 1) {
      const heard = { progress: [] as number[][], endings: [] as (string | null)[] };
      const stop = rig.sound.play(
        id,
        { fromMs, speed },
        {
          onProgress: (...progress) => heard.progress.push(progress),
          onEnded: (fault) => heard.endings.push(fault),
        },
      );
      return { ...heard, stop };
    }

    async function until(isSo: () => unknown) {
      for (let ticks = 0; !isSo(); ticks++) {
        expect(ticks).toBeLessThan(600);
        await rig.tick();
      }
    }

    beforeEach(async () => {
      rig = setUp();
      await rig.sound.load(soundFileOf('beep', BEEP));
    });

    it('measures the loudness of every 10 ms', async () => {
      expect(await measureBeep(rig.sound, 'beep')).toEqual(MEASURED_BEEP);
    });

    it('keeps apart files that are loaded at once, and refuses one that is no sound', async () => {
      const loads = await Promise.allSettled([
        rig.sound.load(soundFileOf('four', toneOf(4000))),
        rig.sound.load(soundFileOf('bad', Buffer.from('RIFF....WAVE and nothing more'))),
        rig.sound.load(soundFileOf('five', toneOf(5000))),
      ]);
      expect(loads[1]).toMatchObject({ reason: { message: expect.stringMatching(/damaged/) } });
      const lengthOf = async (id) => Buffer.from(await rig.sound.readLevels(id), 'base64').length;
      expect([await lengthOf('four'), await lengthOf('five')]).toEqual([400, 500]);
    });

    it('does not read a file that it has', async () => {
      await rig.sound.load({ id: 'beep', format: 'wav', pieces: [] });
      expect(await measureBeep(rig.sound, 'beep')).toEqual(MEASURED_BEEP);
    });

    it.each([0.5, 2])('plays from part-way to the end, never ahead of speed %d', async (speed) => {
      const startMs = rig.clock.nowMs();
      const { progress, endings } = play('beep', 500, speed);
      await until(() => endings.length);
      expect(endings).toEqual([null]);
      for (const [positionMs, atMs] of progress) {
        expect(positionMs).toBeGreaterThan(500);
        expect(positionMs).toBeLessThan(500 + (atMs! - startMs + 30) * speed);
        expect(atMs).toBeLessThanOrEqual(rig.clock.nowMs());
      }
      expect(progress.at(-1)![0]).toBeGreaterThan(1000 - 100 * speed);
    });

    it('says nothing more of one that is stopped, and plays another on', async () => {
      await rig.sound.load(
        soundFileOf(
          'long',
          toneOf(20_000, () => 0),
        ),
      );
      const [stopped, other] = [play('long'), play('beep', 400)];
      await until(() => stopped.progress.length);
      stopped.stop();
      stopped.progress.length = 0;
      await until(() => other.endings.length);
      expect([stopped.progress, stopped.endings, other.endings]).toEqual([[], [], [null]]);
    });

    it('ends with a fault for a sound that is not loaded', async () => {
      const { endings } = play('absent');
      await until(() => endings.length);
      expect(endings).toEqual([expect.stringMatching(/\w/)]);
    });
  });
}
