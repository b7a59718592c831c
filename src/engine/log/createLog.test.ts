import fc from 'fast-check';
import { createFakeClock } from '../../../test/support/simulated/fakeClock';
import { encodeText } from '../../support/text';
import { createLog, PUBLISH_DELAY_MS, PUBLISH_INTERVAL_MS } from './createLog';

function setUp(maxLines = 2000) {
  const clock = createFakeClock();
  const log = createLog(clock, () => maxLines);
  return {
    clock,
    log,
    receive: (text) => log.received(encodeText(text)),
    send: (text) => log.sent(encodeText(text)),
    rows: () => log.lines().map(({ dir, text }) => `${dir} ${text}`),
  };
}

const bytesOf = (log) =>
  Buffer.concat(
    [...log.lines(), ...log.lines('redrawn')].sort((a, b) => a.id - b.id).map((line) => line.bytes),
  );

describe('lines', () => {
  test.each([
    ['a\nb\n', ['a', 'b']],
    ['a\r\nb\r\n', ['a', 'b']],
    ['a\rb\r', ['a', 'b']],
    ['a\r\r\nb\r\r\n', ['a', 'b']],
    ['a\n\rb', ['a', 'b']],
    ['a\r\n\r\nb', ['a', '', 'b']],
    ['25 °C ☃ 🤖\r\n', ['25 °C ☃ 🤖']],
    ['\x1b[31mred\x1b[0m\n', ['red']],
  ])('%j reads the same whole and byte by byte', (text, expected) => {
    const whole = setUp();
    const split = setUp();
    whole.receive(text);
    for (const byte of encodeText(text)) split.log.received(Uint8Array.of(byte));
    expect(whole.rows()).toEqual(expected.map((line) => `in ${line}`));
    expect(split.rows()).toEqual(whole.rows());
  });

  test('any bytes, split anywhere, are all kept and give the same rows', () => {
    const byte = fc.oneof(fc.nat(255), fc.constantFrom(10, 13, 27, 0x5b, 0x6d, 0x31, 0xe2, 0x98));
    const reads = fc.array(fc.array(byte, { maxLength: 700, size: 'max' }), { maxLength: 8 });
    fc.assert(
      fc.property(reads, (chunks) => {
        const whole = setUp(20_000);
        const split = setUp(20_000);
        whole.log.received(Uint8Array.from(chunks.flat()));
        for (const chunk of chunks) split.log.received(Uint8Array.from(chunk));
        expect(bytesOf(split.log).equals(Buffer.from(chunks.flat()))).toBe(true);
        expect(split.rows()).toEqual(whole.rows());
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  test('a prompt shows at once, and half a character or escape waits for the rest', () => {
    const { log, receive, rows } = setUp();
    receive('>>> ');
    log.received(Uint8Array.of(0xe2, 0x98));
    expect(rows()).toEqual(['in >>> ']);
    log.received(Uint8Array.of(0x83));
    receive('\x1b[3');
    expect(rows()).toEqual(['in >>> ☃']);
  });

  test('a reply stays whole across a write, but what follows an old prompt comes after it', async () => {
    const { clock, receive, send, rows } = setUp();
    receive('O');
    send('#1P1500\r\n');
    receive('K\r\n> ');
    await clock.advance(5000);
    send('help\r\n');
    receive('no\r\n');
    expect(rows()).toEqual(['in OK', 'out #1P1500', 'in > ', 'out help', 'in no']);
  });

  test('each write is a row, unless it finishes a character', () => {
    const { log, send, rows } = setUp();
    send('AT');
    send('\x1b');
    log.sent(Uint8Array.of(0x41, 0xc2));
    log.sent(Uint8Array.of(0xb0));
    expect(rows()).toEqual(['out AT', 'out ^[', 'out A°']);
  });

  test('a megabyte with no newline is cut between characters and escapes, within the limit', () => {
    const { log, receive } = setUp(100);
    receive('\x1b[32m☃x'.repeat(120_000));
    expect(log.lines()).toHaveLength(100);
    expect(bytesOf(log).length).toBeLessThan(60_000);
    for (const { text } of log.lines()) expect(text).toMatch(/^[☃x]+$/);
  });

  test('plain text is cut at 512 bytes, however it is read', () => {
    const { log, receive } = setUp();
    for (const length of [700, 1, 400]) receive('x'.repeat(length));
    expect(log.lines().map(({ bytes }) => bytes.length)).toEqual([512, 512, 77]);
  });

  test('a colour lasts into later lines until it is reset', () => {
    const { log, receive } = setUp();
    receive('\x1b[1m\x1b[31ma\nb\x1b[0m\nc\n');
    expect(log.lines().map((line) => line.spans)).toMatchObject([
      [{ text: 'a', color: 'red', bold: true }],
      [{ text: 'b', color: 'red', bold: true }],
      [{ text: 'c' }],
    ]);
    expect(log.lines()[2].spans[0].color).toBeUndefined();
  });
});

describe('trimming', () => {
  test('a servo stream does not push errors out', () => {
    const { log, send, rows } = setUp(100);
    log.note('error', 'Write failed');
    for (let index = 0; index < 5000; index++) send(`#1P${index}\r\n`);
    expect(rows()).toHaveLength(100);
    expect(rows()[0]).toBe('error Write failed');
    expect(rows().at(-1)).toBe('out #1P4999');
  });

  test('a flood of errors does not push new traffic out', () => {
    const { log, send, rows } = setUp(100);
    for (let index = 0; index < 5000; index++) log.note('error', `bad ${index}`);
    for (let index = 0; index < 500; index++) send('#1P1500\r\n');
    expect(rows().filter((row) => row.startsWith('out'))).toHaveLength(90);
    expect(rows()[9]).toBe('error bad 4999');
  });

  test('Clear forgets old errors and the open line', () => {
    const { log, receive, rows } = setUp(100);
    log.note('error', 'old');
    receive(`${'x\n'.repeat(500)}half`);
    log.clear();
    receive('new');
    expect(rows()).toEqual(['in new']);
  });
});

describe('publishing', () => {
  test('sets no timer while nothing watches', () => {
    const { clock, receive } = setUp();
    receive('a\n');
    expect(clock.hasTimers()).toBe(false);
  });

  test('is never inside the call, is batched, and ends with the last line', async () => {
    const { clock, log, receive, rows } = setUp();
    const listener = jest.fn(() => rows().at(-1));
    log.onChange(listener);
    receive('first\n');
    expect(listener).not.toHaveBeenCalled();
    for (let index = 0; index < 1000; index++) {
      receive(`${index}\n`);
      await clock.advance(1);
    }
    await clock.advance(PUBLISH_INTERVAL_MS + PUBLISH_DELAY_MS);
    expect(listener.mock.calls.length).toBeLessThanOrEqual(1000 / PUBLISH_INTERVAL_MS + 2);
    expect(listener).toHaveLastReturnedWith('in 999');
  });
});
