import childProcess, { type ChildProcess } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { createNodeClock } from '../../src/platforms/node/clock';
import { createNodeSound } from '../../src/platforms/node/sound/createNodeSound';
import { describeSoundContract, MEASURED_BEEP, measureBeep } from '../contracts/sound';
import { launchBridge } from '../support/real/launchBridge';
import { BEEP, soundFileOf } from '../support/samples/sounds';
import { waitFor } from '../support/waitFor';

const fork = jest.spyOn(childProcess, 'fork');
const children = () => fork.mock.results.map(({ value }) => value as ChildProcess);

afterEach(() => {
  children().forEach((child) => child.kill());
  fork.mockClear();
});

function setUp() {
  const clock = createNodeClock();
  const sound = createNodeSound(pathToFileURL('dist/soundProcess.js'), clock);
  return { sound, clock, tick: () => setTimeout(50) };
}

/** The same beep, as SoX and LAME write it. */
const fixture = (name: string) => readFileSync(`test/fixtures/sounds/${name}`);

describeSoundContract('Node', setUp);

test('real files of each kind have their beep at the same moment, and as loud', async () => {
  const { sound } = setUp();
  for (const name of [
    '8-bit.wav',
    'stereo-24-bit.wav',
    'float.wav',
    'mono.mp3',
    'tagged-variable-rate.mp3',
  ]) {
    const [id, format] = name.split('.') as [string, 'wav' | 'mp3'];
    await sound.load(soundFileOf(id, fixture(name), format));
    expect([name, await measureBeep(sound, id)]).toEqual([name, MEASURED_BEEP]);
  }
});

test('a file that is cut short gives what it has, and one with no sound says so', async () => {
  const { sound } = setUp();
  await sound.load(soundFileOf('cut', BEEP.subarray(0, 12_001)));
  expect(await measureBeep(sound, 'cut')).toEqual(MEASURED_BEEP);

  const tagAlone = fixture('tagged-variable-rate.mp3').subarray(0, 100);
  await expect(sound.load(soundFileOf('tag', tagAlone, 'mp3'))).rejects.toMatchObject({
    message: 'it is damaged, or holds no sound',
  });
  const slow = Buffer.from(BEEP);
  slow.writeUInt32LE(1, 24);
  await expect(sound.load(soundFileOf('slow', slow))).rejects.toMatchObject({
    message: 'its sample rate 1 is outside 4000-192000',
  });
});

test('if its process dies, what played ends with a fault, and the next sound works', async () => {
  const { sound } = setUp();
  await sound.load(soundFileOf('beep', BEEP));
  const fault = new Promise((onEnded) =>
    sound.play(
      'beep',
      { fromMs: 600, speed: 0.1 },
      { onProgress: () => children()[0]!.kill('SIGKILL'), onEnded },
    ),
  );
  expect(await fault).toBe('the program that plays sound has ended');
  await sound.load(soundFileOf('beep', BEEP));
  expect(await measureBeep(sound, 'beep')).toEqual(MEASURED_BEEP);
});

test('the bridge makes the head speak with no page', async () => {
  const bridge = await launchBridge({ args: ['--template', 'head'] });
  await (await bridge.createPeer()).send('PLAY Hello');
  await waitFor(() => expect(bridge.board.text().match(/#4P/g)?.length).toBeGreaterThan(12));
  const { stdout, stderr } = await bridge.stop();
  expect(stdout + stderr).not.toMatch(/cannot be played|ALSA/);
});
