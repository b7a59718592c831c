import { robotFrom } from '../../../src/model/templates/robotFrom';
import { PieceList } from '../../../src/model/sound/pieceList';
import { loudestOf } from '../../../src/model/sound/waveform';
import { exportFile, openFile } from '../../support/fileTransfers';
import { BEEP, pickedFileOf, toneOf } from '../../support/samples/sounds';
import { addKeyed } from '../../support/simulated/keys';
import { startOnVirtualBoard } from '../../support/simulated/onVirtualBoard';
import { openPage } from '../../support/simulated/openPage';
import {
  createMemoryStorage,
  startSimulatedApp,
  valueOf,
  type SimulatedApp,
} from '../../support/simulated/simulatedApp';

async function settled<Value>({ clock }: Pick<SimulatedApp, 'clock'>, work: Promise<Value>) {
  await clock.advance(0);
  return work;
}

/** The servo sweeps at a steady pace, so where it is tells the motion's time. */
async function startSweeping() {
  const app = await startOnVirtualBoard('standard');
  await app.clock.advance(1000);
  await app.place({ 1: 1000 });
  const id = addKeyed(app, {
    1: [
      [0, 1000],
      [10_000, 2000],
    ],
  });
  valueOf(await settled(app, app.engine.sounds.attach(id, pickedFileOf(toneOf(10_000)))));
  const motionMs = () => (app.pulseUs(1) - 1000) * 10;
  async function expectMotionBehind(afterMs: number, byMs = 0, speed = 1) {
    await app.clock.advance(afterMs);
    expect(Math.abs(app.speaker.positionMs()! - motionMs() - byMs) / speed).toBeLessThan(30);
  }
  return {
    ...app,
    ...app.engine,
    speaker: app.speaker,
    clock: app.clock,
    id,
    motionMs,
    expectMotionBehind,
  };
}

async function startWithSound(bytes: Buffer, options = {}) {
  const app = await startSimulatedApp(options);
  const id = app.addSequence('Line', []);
  const attach = (...file: Parameters<typeof pickedFileOf>) =>
    settled(app, app.engine.sounds.attach(id, pickedFileOf(...file)));
  valueOf(await attach(bytes));
  return { ...app, id, attach, sequence: () => app.engine.library.sequences.find(id)! };
}

describe('motion follows the sound', () => {
  test.each([0.97, 1.03])(
    'whose clock runs at %d, through pause, scrub, speed and loop',
    async (rate) => {
      const { id, player, speaker, clock, expectMotionBehind } = await startSweeping();
      Object.assign(speaker, { rate, startMs: 400 });
      valueOf(player.play(id));
      await expectMotionBehind(600);
      await expectMotionBehind(4000);

      player.pause(id);
      await clock.advance(5000);
      expect(speaker.voiceCount()).toBe(0);
      player.resume(id);
      await expectMotionBehind(1000);
      expect(speaker.positionMs()).toBeCloseTo(4800 * rate, -2.5);

      player.play(id, { fromMs: 7000, passes: 2 });
      await expectMotionBehind(1000);
      expect(speaker.positionMs()).toBeGreaterThan(7000);
      await expectMotionBehind(8000);
      expect(speaker.positionMs()).toBeLessThan(5000);

      player.setOptions(id, { speed: 2 });
      await expectMotionBehind(1500, 0, 2);
      await clock.advance(5000);
      expect([speaker.voiceCount(), player.playheadMs(id)]).toEqual([0, null]);
    },
  );

  test.each([300, -300])(
    'with an offset of %i ms, which can be tuned as it plays',
    async (offsetMs) => {
      const { id, player, sounds, speaker, clock, expectMotionBehind } = await startSweeping();
      sounds.setOffset(id, offsetMs);
      player.play(id);
      await expectMotionBehind(1000, offsetMs);
      expect(speaker.positionMs()).toBeCloseTo(970 + Math.min(0, offsetMs), -1.5);
      sounds.setOffset(id, 0);
      await expectMotionBehind(2000);
      sounds.setOffset(id, offsetMs);
      let lastMs = 0;
      while (speaker.voiceCount() > 0) {
        lastMs = speaker.positionMs()!;
        await clock.advance(10);
      }
      expect(lastMs).toBeGreaterThanOrEqual(9980);
    },
  );

  test('until the speaker hangs, which is said, and then goes on alone', async () => {
    const app = await startSweeping();
    app.player.play(app.id);
    await app.clock.advance(1000);
    app.speaker.isHung = true;
    await app.clock.advance(12_000);
    expect(app.motionMs()).toBe(10_000);
    expect(app.errors()).toEqual([
      'The sound "line.wav" cannot be played: the speaker does not answer',
    ]);
  });
});

test.each<[string, (app: Awaited<ReturnType<typeof startSweeping>>) => unknown]>([
  ['Stop', (app) => app.stop()],
  ['a command for its joint', (app) => app.network.send('#1P1200T100')],
  ['the last screen going', (app) => app.motion.releaseScreens()],
  ['removing the sound', (app) => app.sounds.remove(app.id)],
  ['another robot', (app) => app.robots.create({ name: 'Other' })],
])('%s silences it at once, also before it has begun', async (_, end) => {
  for (const afterMs of [100, 1000]) {
    const app = await startSweeping();
    app.sounds.setOffset(app.id, -200);
    app.player.play(app.id);
    await app.clock.advance(afterMs);
    expect(app.speaker.voiceCount()).toBe(afterMs > 200 ? 1 : 0);
    end(app);
    expect(app.speaker.voiceCount()).toBe(0);
    await app.clock.advance(500);
    expect(app.speaker.voiceCount()).toBe(0);
  }
});

test('with no device, a preview plays the sound until Stop or the last page has gone', async () => {
  const app = await startWithSound(BEEP, { devices: [] });
  const { preview, sequences, motion } = app.engine;
  sequences.choose(app.sequence(), { passes: Infinity });
  for (const end of [app.engine.stop, motion.releaseScreens]) {
    valueOf(preview.start(app.id));
    await app.clock.advance(1500);
    expect(preview.playheadMs(app.id)).toBeCloseTo(app.speaker.positionMs()!);
    end();
    expect(app.speaker.voiceCount()).toBe(0);
  }
});

test('a missing speaker is said once, and the sequence plays all the same', async () => {
  const app = await startWithSound(BEEP);
  app.speaker.fault = 'no speaker was found';
  for (let count = 0; count < 2; count++) {
    valueOf(app.engine.player.play(app.id));
    await app.clock.advance(500);
    expect(app.engine.player.playheadMs(app.id)).toBeGreaterThan(400);
    app.engine.speaker.dismissFault();
  }
  expect(app.errors()).toEqual(['The sound cannot be heard: no speaker was found']);
});

test('a bad file is refused by name, and the sound that was there stays', async () => {
  const app = await startWithSound(BEEP);
  const { sound } = app.sequence();
  const refusalOf = async (bytes: Buffer) =>
    ((await app.attach(bytes, 'a.mp3')) as { reason?: string }).reason;
  expect(await refusalOf(Buffer.alloc(0))).toBe('"a.mp3" is empty');
  expect(await refusalOf(Buffer.from('\0\0\0 ftypM4A '))).toBe('"a.mp3" is not a WAV or MP3 file');
  expect(await refusalOf(BEEP.subarray(0, 30))).toBe('"a.mp3" cannot be played: it is damaged');
  expect(await refusalOf(Buffer.concat([BEEP], 31e6))).toMatch(/up to 30 MB of sound.* 31 MB/);
  expect(app.sequence().sound).toBe(sound);
});

test('after a restart the run waits for its sound to be decoded', async () => {
  const storage = createMemoryStorage();
  const before = await startWithSound(BEEP, { storage });
  await before.engine.library.saver.flush();
  const { engine, speaker, clock } = await startSimulatedApp({ storage });
  speaker.loadMs = 5000;
  valueOf(engine.player.play(before.id));
  await clock.advance(4900);
  expect(engine.player.playheadMs(before.id)).toBe(0);
  await clock.advance(600);
  expect(engine.player.playheadMs(before.id)).toBeCloseTo(speaker.positionMs()!);
  expect(speaker.positionMs()).toBeGreaterThan(400);
});

test('the sound travels with an exported robot, byte for byte', async () => {
  const bytes = toneOf(5000);
  const from = await startWithSound(bytes);
  from.engine.sounds.setOffset(from.id, 120);
  const { text } = await exportFile(openPage(from).api, { format: 'rig' });
  const to = await startSimulatedApp();
  valueOf(await (await openFile(openPage(to).api, text)).import());
  const { sound } = to.engine.library.sequences.all()[0]!;
  expect(sound).toMatchObject({ name: 'line.wav', durationMs: 5000, offsetMs: 120 });
  expect([...sound!.pieces].join('')).toBe(bytes.toString('base64'));
});

test('a show with sound plays over UDP on a robot that came from a file, until Stop', async () => {
  const from = await startWithSound(toneOf(5000));
  const showId = valueOf(from.engine.shows.create('Night'));
  from.engine.shows.update(showId, { acts: [{ sequenceId: from.id, pauseMs: 0 }] });
  const { text } = await exportFile(openPage(from).api, { format: 'rig' });
  const to = await startSimulatedApp();
  valueOf(await (await openFile(openPage(to).api, text)).import({ asNewRobot: true }));
  to.network.send('SHOW night');
  await to.clock.advance(2000);
  expect(to.speaker.positionMs()).toBeGreaterThan(1500);
  to.engine.stop();
  expect(to.speaker.positionMs()).toBe(null);
  expect(to.network.takeAnswers()).toEqual(['OK playing', 'ENDED Night stopped']);
});

test('a copy of a sequence counts against the room for sound', async () => {
  const app = await startWithSound(BEEP);
  const { sound } = app.sequence();
  const pieces = PieceList.of(['A'.repeat(22e6)]);
  app.engine.library.sequences.put({ ...app.sequence(), sound: { ...sound, pieces } });
  expect(await openPage(app).api.sequences.duplicate(app.id)).toMatchObject({
    reason: expect.stringMatching(/up to 30 MB of sound.* 33 MB/),
  });
});

test("an import's sounds count against the room for sound", async () => {
  const app = await startWithSound(BEEP);
  const { api } = openPage(app);
  const { text } = await exportFile(api, { format: 'rig' });
  const sound = { ...app.sequence().sound, pieces: PieceList.of(['A'.repeat(40e6)]) };
  app.engine.library.sequences.put({ ...app.sequence(), sound });
  const file = await openFile(api, text);
  expect(await file.import()).toMatchObject({
    reason: expect.stringMatching(/up to 30 MB of sound.* 31 MB/),
  });
  expect(app.engine.library.sequences.all()).toHaveLength(1);
  valueOf(await file.import({ asNewRobot: true }));
});

test('the waveform shows a click at any zoom', async () => {
  const app = await startWithSound(
    toneOf(60_000, (atMs) => Number(atMs >= 43_210 && atMs < 43_220)),
  );
  const waveform = valueOf(await app.engine.sounds.waveform(app.id));
  for (const reach of [0.2, 3, 100, 4000]) {
    expect(loudestOf(waveform, 4321.5 - reach, 4321.5 + reach)).toBe(214);
    expect(loudestOf(waveform, 4323 + reach, 4323 + 2 * reach)).toBe(0);
  }
});

describe('a jaw from sound', () => {
  /** Four syllables a second, from 1 s to 3 s. */
  const speech = (size: number, hum: number) =>
    toneOf(
      4000,
      (ms) => hum + (ms > 1000 && ms < 3000 ? size * Math.sin((Math.PI * ms) / 250) ** 2 : 0),
    );

  async function keysFor(app: Awaited<ReturnType<typeof startWithSound>>) {
    valueOf(await app.engine.sounds.writeJaw(app.id, 1, { closed: 1500, open: 1250 }));
    return app.sequence().tracks![0]!.keys;
  }

  test.each([
    ['loud', 0.9, 0],
    ['faint', 0.03, 0],
    ['noisy', 0.5, 0.08],
  ])('opens for each syllable of a %s recording, with few keys', async (_, size, hum) => {
    const keys = await keysFor(await startWithSound(speech(size, hum)));
    for (let atMs = 1000; atMs < 3000; atMs += 250) {
      expect(keys.valueAt(atMs - 15)).toBeGreaterThan(1470);
      expect(keys.valueAt(atMs + 110)).toBeLessThan(1290);
    }
    for (const atMs of [0, 500, 3500, 4000]) expect(keys.valueAt(atMs)).toBeGreaterThan(1497);
    expect(keys.length).toBeLessThan(36);
  });

  test('keeps within the speed cap and the limits, and can be undone', async () => {
    const app = await startWithSound(speech(0.9, 0));
    app.setUp(1, { speedCapUsPerS: 1000, minUs: 1250 });
    const keys = await keysFor(app);
    for (let atMs = 0; atMs < 4000; atMs += 40)
      expect(Math.abs(keys.valueAt(atMs + 40)! - keys.valueAt(atMs)!)).toBeLessThanOrEqual(40);
    expect(await app.engine.sounds.writeJaw(app.id, 1, { closed: 1500, open: 1200 })).toMatchObject(
      {
        reason: 'that is outside the limits of Channel 1',
      },
    );
    app.engine.sequences.travel(app.sequence(), 'undo');
    expect(app.sequence()).toMatchObject({ tracks: undefined, sound: { name: 'line.wav' } });
  });
});

test("the head's show speaks five syllables, and its jaw opens for each", async () => {
  const app = await startSimulatedApp({ overrides: { robot: valueOf(robotFrom('head')) } });
  const { tracks, sound } = app.engine.library.sequences.find('Hello')!;
  const isOpen = Array.from({ length: sound!.durationMs / 10 }, (_, index) =>
    Number(tracks![0]!.keys.valueAt(10 * index)! > 1580),
  );
  expect(isOpen.join('').match(/1+/g)).toHaveLength(5);
  valueOf(app.engine.shows.start('Greeter'));
  await app.clock.advance(2000);
  expect(app.speaker.voiceCount()).toBe(1);
  await app.clock.advance(60_000);
  expect(app.errors()).toEqual([]);
});
