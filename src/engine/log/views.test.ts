import { createStore } from 'jotai/vanilla';
import { createFakeClock } from '../../../test/support/simulated/fakeClock';
import { encodeText } from '../../support/text';
import { createLog } from './createLog';
import { createNarrowingFilter, filterLines } from './filterLines';
import { formatLine } from './formatLine';
import { highlight } from './highlight';
import { MAX_SERIES, parseSample, PLOT_SAMPLES, plotLines } from './plot';

function logOf(received, clock = createFakeClock()) {
  const log = createLog({ clock, atoms: createStore(), maxLines: () => 2000 });
  log.received(encodeText(received));
  return log;
}

describe('search', () => {
  const log = logOf('\x1b[31mWi\x1b[0mFi up\r\na.*b\n');
  log.sent(encodeText('wifi?\n'));
  log.note('error', 'No WIFI');
  log.note('udp-in', 'PING', '10.0.0.7:5000');
  const find = (filter) =>
    filterLines(log.lines(), { query: '', directions: [], isHex: false, ...filter }).map(
      ({ text }) => text,
    );

  test.each([
    [{ query: 'wifi' }, ['WiFi up', 'wifi?', 'No WIFI']],
    [{ query: 'wifi', directions: ['in', 'error'] }, ['WiFi up', 'No WIFI']],
    [{ query: '.*' }, ['a.*b']],
    [{ query: '31m' }, []],
    [{ query: '10.0.0.7' }, ['PING']],
    [{ query: '0d 0a', isHex: true }, ['WiFi up']],
    [{ query: 'ping', isHex: true }, ['PING']],
  ])('%j', (filter, expected) => expect(find(filter)).toEqual(expected));

  test('narrowing finds the same as a fresh search, as a query grows, shrinks and changes', () => {
    const narrow = createNarrowingFilter();
    const [lines, all] = [log.lines(), []];
    for (const filter of [
      ...['w', 'wifi?', 'wi', 'p', 'PING', ''].map((query) => ({ query })),
      { query: 'w', directions: ['out'] },
      { query: 'wi' },
      { query: '0', isHex: true },
      { query: '0d', isHex: true },
    ]) {
      const full = { directions: all, isHex: false, ...filter };
      expect(narrow(lines, full)).toEqual(filterLines(lines, full));
    }
  });

  test('marks every match, across a change of colour', () => {
    const [line] = logOf('a \x1b[31mWi\x1b[0mFiwifi.').lines();
    expect(highlight(line.spans, 'WIFI').map((s) => [s.text, s.color, s.isMatch])).toEqual([
      ['a ', null, false],
      ['Wi', 'red', true],
      ['Fi', null, true],
      ['wifi', null, true],
      ['.', null, false],
    ]);
  });

  test('finds what has since joined an open line', () => {
    const growing = logOf('boo');
    const filter = { query: 'boot', directions: [], isHex: false };
    expect(filterLines(growing.lines(), filter)).toHaveLength(0);
    growing.received(encodeText('t'));
    expect(filterLines(growing.lines(), filter)).toHaveLength(1);
  });
});

test('a line is written with its stamp, direction and peer', async () => {
  const clock = createFakeClock();
  const log = logOf('OK\r\n', clock);
  await clock.advance(1250);
  log.note('udp-out', 'OK', '10.0.0.7:6000');
  log.note('error', 'Lost');
  const write = (format) => log.lines().map((line) => formatLine(line, format));
  expect(write({ isHex: true, stamps: 'delta' })).toEqual([
    '+0.000 in 4F 4B 0D 0A',
    '+1.250 udp-out 10.0.0.7:6000 4F 4B',
    '+0.000 error Lost',
  ]);
  expect(write({ isHex: false, stamps: 'clock' })[2]).toMatch(/^\d\d:\d\d:01\.250 error Lost$/);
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
    expect(plotLines(log.lines())).toEqual({
      min: -2,
      max: 5,
      series: [
        { label: 'a', values: [1, -2, 3], latest: 3 },
        { label: 'b', values: [5, null, 4], latest: 4 },
      ],
    });
  });

  test('is bounded, and empty without numbers', () => {
    const { series } = plotLines(logOf('1 2 3 4 5 6 7 8 9 10\n'.repeat(500)).lines());
    expect(series).toHaveLength(MAX_SERIES);
    expect(series[0].values).toHaveLength(PLOT_SAMPLES);
    expect(plotLines(logOf('OK\n').lines())).toBeNull();
  });
});
