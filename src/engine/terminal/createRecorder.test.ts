import { createStore } from 'jotai/vanilla';
import { createFakeClock } from '../../../test/support/simulated/fakeClock';
import { createLog } from '../log/createLog';
import { encodeText } from '../../support/text';
import { createRecorder } from './createRecorder';
import { FLUSH_DELAY_MS, MAX_BACKLOG_BYTES } from './recordingWriter';

/** A disk with a size, on which an append takes time and must not overlap another. */
function createDisk(clock, { freeBytes = Infinity, appendMs = 0 }) {
  const contents = new Map();
  const disk = { contents, appends: 0, openFiles: 0 };
  disk.files = {
    listRecordings: async () =>
      [...contents].map(([name, bytes]) => ({ name, sizeBytes: bytes.length })),
    deleteRecording: async (name) => void contents.delete(name),
    async createRecording(name) {
      if (freeBytes === 0 || contents.has(name)) throw new Error('the disk is full');
      contents.set(name, Buffer.alloc(0));
      disk.openFiles++;
      let isBusy = false;
      return {
        close: async () => void disk.openFiles--,
        async append(bytes) {
          if (isBusy) throw new Error('overlapping appends');
          isBusy = true;
          if (appendMs) await new Promise((done) => clock.at(clock.nowMs() + appendMs, done));
          isBusy = false;
          if (bytes.length > freeBytes) throw new Error('the disk is full');
          freeBytes -= bytes.length;
          disk.appends++;
          contents.set(name, Buffer.concat([contents.get(name), bytes]));
        },
      };
    },
  };
  return disk;
}

function setUp(diskOptions = {}) {
  const clock = createFakeClock();
  const atoms = createStore();
  const log = createLog(clock, () => 100);
  const disk = createDisk(clock, diskOptions);
  const recorder = createRecorder(clock, atoms, log, disk.files);
  const receive = (text) => log.received(encodeText(text));
  const texts = () => [...disk.contents.values()].map(String);
  return { clock, atoms, log, disk, recorder, receive, texts };
}

test('keeps every byte past the line limit and Clear, on a slow disk, in few appends', async () => {
  const { clock, log, disk, recorder, receive, texts } = setUp({ appendMs: 400 });
  receive('before\n');
  void recorder.start();
  let expected = '';
  for (let index = 0; index < 3000; index++) {
    receive(`\x1b[32m${index}\0\r\n`);
    expected += `\x1b[32m${index}\0\r\n`;
    if (index === 500) log.clear();
    await clock.advance(1);
  }
  const stopped = recorder.stop();
  receive('after\n');
  await clock.advance(2000);
  await stopped;
  expect(texts()).toEqual([expected]);
  expect(disk.appends).toBeLessThan(15);
  expect(disk.openFiles).toBe(0);
});

test('a quiet stream reaches the disk at the flush deadline', async () => {
  const { clock, atoms, recorder, receive, texts } = setUp();
  await recorder.start();
  receive('>');
  await clock.advance(FLUSH_DELAY_MS - 1);
  expect(texts()).toEqual(['']);
  await clock.advance(1);
  expect(texts()).toEqual(['>']);
  expect(atoms.get(recorder.currentAtom).sizeBytes).toBe(1);
});

test('a full disk is reported, and the file keeps its start with nothing after the gap', async () => {
  const { clock, atoms, log, disk, recorder, receive, texts } = setUp({ freeBytes: 8 });
  await recorder.start();
  for (const text of ['kept\n', 'too long\n', 'x']) {
    receive(text);
    await clock.advance(FLUSH_DELAY_MS);
  }
  expect(texts()).toEqual(['kept\n']);
  expect(atoms.get(recorder.failureAtom)).toMatch(/the disk is full.*kept in serial-/);
  expect(log.lines().filter(({ dir }) => dir === 'error')).toHaveLength(1);
  expect(atoms.get(recorder.isRecordingAtom)).toBe(false);
  expect(disk.openFiles).toBe(0);
});

test('a file that cannot be made is reported', async () => {
  const { atoms, recorder } = setUp({ freeBytes: 0 });
  await recorder.start();
  expect(atoms.get(recorder.failureAtom)).toBe('Could not start recording: the disk is full');
  expect(atoms.get(recorder.isRecordingAtom)).toBe(false);
});

test('a stalled disk cannot grow memory without bound', async () => {
  const { atoms, log, recorder } = setUp({ appendMs: 1e9 });
  await recorder.start();
  log.received(new Uint8Array(MAX_BACKLOG_BYTES));
  expect(atoms.get(recorder.failureAtom)).toBeNull();
  log.received(new Uint8Array(1));
  expect(atoms.get(recorder.failureAtom)).toContain('cannot keep up');
});

test('recordings of one second get their own files; the open one can be read whole and cannot be deleted', async () => {
  const { recorder, receive, texts } = setUp();
  await recorder.start();
  receive('one');
  await recorder.stop();
  await recorder.start();
  receive('two');
  const [newest, oldest] = (await recorder.list()).value;
  await recorder.flush();
  expect(texts()).toEqual(['one', 'two']);
  expect((await recorder.remove(newest.name)).ok).toBe(false);
  expect((await recorder.remove(oldest.name)).ok).toBe(true);
  expect(texts()).toEqual(['two']);
});
