import { createFakeClock } from '../../../test/support/simulated/fakeClock';
import { encodeText } from '../../support/text';
import { runAtOnce } from '../../support/work';
import { createLog } from './createLog';
import { createLogView, MAX_COPY_LENGTH } from './createLogView';
import { MAX_SERIES, parseSample, PLOT_SAMPLES, plotLines } from './plot';

const ALL = { query: '', directions: [], stamps: 'delta', match: null, skip: 0, take: 100 };

function logOf(received, clock = createFakeClock()) {
  const log = createLog(clock, () => 2000);
  const view = createLogView(log, clock);
  let unwatch;
  log.received(encodeText(received));
  async function show(request) {
    unwatch?.();
    unwatch = view.watch({ ...ALL, ...request }, () => {});
    await clock.advance(0);
    return view.shown();
  }
  const texts = async (request) =>
    (await show(request)).rows.map(({ spans }) => spans.map(({ text }) => text).join('')).reverse();
  return { ...log, clock, view, show, texts, plot: () => runAtOnce(plotLines(log.lines())) };
}

describe('search', () => {
  const log = logOf('\x1b[31mWi\x1b[0mFi up\r\na.*b\n');
  log.sent(encodeText('wifi?\n'));
  log.note('error', 'No WIFI');
  log.note('udp-in', 'PING', '10.0.0.7:5000');

  test.each([
    [{ query: 'wifi' }, ['WiFi up', 'wifi?', 'No WIFI']],
    [{ query: 'wifi', directions: ['in', 'error'] }, ['WiFi up', 'No WIFI']],
    [{ query: '.*' }, ['a.*b']],
    [{ query: '31m' }, []],
    [{ query: '10.0.0.7' }, ['PING']],
    [{ query: '0d 0a', isHex: true }, [expect.stringMatching(/75 70 0D 0A$/)]],
    [{ query: 'ping', isHex: true }, ['50 49 4E 47']],
  ])('%j', async (search, expected) => expect(await log.texts(search)).toEqual(expected));

  test('marks every match, across a change of colour', async () => {
    const { rows } = await logOf('a \x1b[31mWi\x1b[0mFiwifi.').show({ query: 'WIFI' });
    expect(rows[0].spans.map((s) => [s.text, s.color, s.isMatch])).toEqual([
      ['a ', null, false],
      ['Wi', 'red', true],
      ['Fi', null, true],
      ['wifi', null, true],
      ['.', null, false],
    ]);
  });

  test('finds what has since joined an open line', async () => {
    const growing = logOf('boo');
    expect(await growing.texts({ query: 'boot' })).toEqual([]);
    growing.received(encodeText('t'));
    expect(await growing.texts({ query: 'boot' })).toEqual(['boot']);
  });

  test('lets a deadline pass it on a slow phone', async () => {
    const clock = createFakeClock();
    const slow = { ...clock, nowMs: () => (clock.stall(1), clock.nowMs()) };
    const { view, show } = logOf('line\n'.repeat(2000), slow);
    const move = jest.fn(() => clock.nowMs() < 20 && view.shown());
    clock.at(10, move);
    await show({ query: 'line' });
    await clock.advance(1000);
    expect(move).toHaveReturnedWith(null);
    expect(view.shown().count).toBe(2000);
  });
});

test('a paused view keeps its rows through a flood, and reads them by window', async () => {
  const log = logOf('a\nb\nc\nd\n');
  await log.show();
  log.received(encodeText('new\n'.repeat(5000)));
  expect(await log.texts({ isPaused: true, skip: 1, take: 2 })).toEqual(['b', 'c']);
  expect(await log.texts({ take: 1 })).toEqual(['new']);
});

test('a match is shown among its neighbours, in a window around it', async () => {
  const log = logOf(`${'x\n'.repeat(500)}a\nhit 1\nb\n${'x\n'.repeat(500)}hit 2\n`);
  const request = { query: 'hit', isPaused: true, match: 0, skip: null, take: 3 };
  expect(await log.texts(request)).toEqual(['a', 'hit 1', 'b']);
  expect(log.view.shown()).toMatchObject({ count: 1004, matchCount: 2, matchPlace: 501 });
});

test('the hex view has every byte of a row that was redrawn', async () => {
  const log = logOf('a\n1%\r2%\rb\n');
  expect(await log.texts()).toEqual(['a', '2%', 'b']);
  expect(await log.texts({ isHex: true })).toEqual(['61 0A', '31 25 0D', '32 25 0D', '62 0A']);
});

test("a binary board's frames are a hex row each, and its polling shows only when asked for", async () => {
  const log = logOf('');
  log.sent(Uint8Array.of(0xff, 0x0a, 1), { isBinary: true });
  for (const byte of [0xff, 0x0d, 2]) log.received(Uint8Array.of(byte));
  for (let count = 0; count < 3000; count++) {
    log.sent(Uint8Array.of(0x90), { isBinary: true, isRoutine: true });
    log.received(Uint8Array.of(0x70, 0x17));
  }
  expect(await log.texts()).toEqual(['FF 0A 01', 'FF 0D 02']);
  expect(await log.texts({ query: 'ff0d' })).toEqual(['FF 0D 02']);
  expect(await log.texts({ hasRoutine: true, take: 2 })).toEqual(['90', '70 17']);
});

test('Copy writes each line with its stamp, direction and peer', async () => {
  const log = logOf('OK\r\n');
  await log.clock.advance(1250);
  log.note('udp-out', 'OK', '10.0.0.7:6000');
  log.note('error', 'Lost');
  await log.show({ isHex: true });
  expect((await log.view.copy(null)).value.text).toBe(
    '+0.000 in 4F 4B 0D 0A\n+1.250 udp-out 10.0.0.7:6000 4F 4B\n+0.000 error Lost\n',
  );
  expect((await log.show({ stamps: 'clock' })).rows[0].stamp).toMatch(/^\d\d:\d\d:01\.250$/);
});

test('Copy takes the newest lines that fit a clipboard', async () => {
  const log = logOf(`${`${'x'.repeat(400)}\n`.repeat(1000)}end\n`);
  await log.show();
  const { text, count, isWhole } = (await log.view.copy(null)).value;
  expect(text.length).toBeLessThanOrEqual(MAX_COPY_LENGTH);
  expect([text.split('\n').length - 1, isWhole]).toEqual([count, false]);
  expect(text).toMatch(/x\n\+0\.000 in end\n$/);
});

describe('plot', () => {
  test.each([
    ['a:1 b:2', { a: 1, b: 2 }],
    ['a:1,b:-2.5e1', { a: 1, b: -25 }],
    ['temp: 21.5\thum: 40', { temp: 21.5, hum: 40 }],
    ['Sensor 1:10, Sensor 2:20', { 'Sensor 1': 10, 'Sensor 2': 20 }],
    ['1 2', { 'value 1': 1, 'value 2': 2 }],
    ['1, nan, .5,', { 'value 1': 1, 'value 3': 0.5 }],
    ['a:1 state:idle b:1e999', { a: 1 }],
    ['__proto__:1', Object.fromEntries([['__proto__', 1]])],
  ])('reads %j', (text, sample) => expect(Object.fromEntries(parseSample(text))).toEqual(sample));

  test.each(['', 'OK', 'I (312) boot: 2 partitions', '12:30:45', '#1P1500', '0x10'])(
    'skips %j',
    (text) => expect(parseSample(text)).toBeNull(),
  );

  test('leaves gaps, and waits for a line to end', () => {
    const log = logOf('a:1 b:5\nboot\na:-2\na:3 b:4\na:99');
    log.sent(encodeText('a:7\n'));
    expect(log.plot()).toEqual({
      min: -2,
      max: 5,
      series: [
        { label: 'a', values: [1, -2, 3], latest: 3 },
        { label: 'b', values: [5, null, 4], latest: 4 },
      ],
    });
  });

  test("an ESP32's boot text is no series, however often it restarts", () => {
    const boot = [
      'ets Jul 29 2019 12:21:46',
      'rst:0x1 (POWERON_RESET),boot:0x13 (SPI_FAST_FLASH_BOOT)',
      'configsip: 0, SPIWP:0xee',
      'clk_drv:0x00,q_drv:0x00,d_drv:0x00,cs0_drv:0x00,hd_drv:0x00,wp_drv:0x00',
      'mode:DIO, clock div:1',
      'load:0x3fff0030,len:1344',
      'load:0x40078000,len:13964',
      'ho 0 tail 12 room 4',
      'entry 0x400805f0',
    ];
    const { series } = logOf(`${boot.join('\r\n')}\r\ntemp:21\r\n`.repeat(3)).plot();
    expect(series).toEqual([{ label: 'temp', values: [21, 21, 21], latest: 21 }]);
  });

  test('nor is a line that lost its start, or its end', () => {
    const log = logOf('mp:20 rh:1\ntemp:21 rh:2\n1.5\ntemp:22 rh:3\ntemp:2');
    log.noteOpening();
    log.received(encodeText('9 rh:99\ntemp:23 rh:4\n'));
    expect(log.plot().series).toMatchObject([
      { label: 'rh', values: [1, 2, 3, 4] },
      { label: 'temp', values: [null, 21, 22, 23] },
    ]);
  });

  test('is bounded, and empty without numbers', () => {
    const { series } = logOf('1 2 3 4 5 6 7 8 9 10\n'.repeat(500)).plot();
    expect(series).toHaveLength(MAX_SERIES);
    expect(series[0].values).toHaveLength(PLOT_SAMPLES);
    expect(logOf('OK\n').plot()).toBeNull();
  });
});
