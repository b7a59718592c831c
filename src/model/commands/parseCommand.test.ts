import fc from 'fast-check';
import { BOARD_PROFILES } from '../boards/board';
import { formatMove } from './formatCommand';
import { parseCommand, splitLines } from './parseCommand';

const { standard } = BOARD_PROFILES;
const SEEDED = { seed: 6000, numRuns: 300 };
const parse = (line: string) => parseCommand(line, standard);

const moves = fc.record({
  targets: fc.uniqueArray(
    fc.record(
      { channel: fc.integer({ min: 1, max: 16 }), pulseUs: fc.integer({ min: 500, max: 2500 }) },
      { noNullPrototype: true },
    ),
    { minLength: 1, selector: ({ channel }) => channel },
  ),
  timeMs: fc.option(fc.integer({ min: 100, max: 1000 })),
});

test('every move reads back as it was written', () => {
  fc.assert(
    fc.property(moves, (move) => {
      expect(parse(formatMove(move))).toEqual({ ok: true, value: { kind: 'move', ...move } });
    }),
    SEEDED,
  );
});

test('case, spaces, zeros, floats and padding never change the meaning', () => {
  const noise = fc.infiniteStream(fc.nat(2));
  fc.assert(
    fc.property(moves, noise, (move, picks) => {
      const pick = (...choices: string[]) => choices[picks.next().value];
      const typed = formatMove(move)
        .replace(/\d+/g, (n) => pick('', '0', ' 00') + n + pick('', '.0', ' '))
        .replace(/[PT]/g, (letter) => pick(letter, letter.toLowerCase(), `\t${letter}`));
      const padded = pick('', '\ufeff', ' ') + typed + pick('', '\0', '\r\n');
      expect(parse(padded)).toEqual(parse(formatMove(move)));
    }),
    SEEDED,
  );
});

test('a damaged line is refused, or is a move within every limit', () => {
  const damage = fc.tuple(fc.nat(), fc.nat(3), fc.stringMatching(/^[#PTGC0-9 .,x-]{0,3}$/));
  fc.assert(
    fc.property(moves, damage, (move, [at, removed, inserted]) => {
      const characters = [...formatMove(move)];
      characters.splice(at % characters.length, removed, inserted);
      const parsed = parse(characters.join(''));
      if (!parsed.ok) return expect(parsed.reason).toMatch(/^[ -~]{5,80}$/);
      if (parsed.value.kind !== 'move') return;
      expect(formatMove(parsed.value)).toMatch(
        /^(#([1-9]|1[0-6])P([5-9]\d\d|1\d{3}|2[0-4]\d\d|2500))+(T([1-9]\d\d|1000))?$/,
      );
    }),
    { ...SEEDED, numRuns: 2000 },
  );
});

test.each([
  ['#20P100', 'channel 20 is outside 1-16'],
  ['#0P1500', 'channel 0 is outside 1-16'],
  ['#1P499', 'channel 1 pulse 499 is outside 500-2500'],
  ['#1P-1500', 'channel 1 pulse -1500 is outside 500-2500'],
  ['#1P2500.5', 'channel 1 pulse 2500.5 is outside 500-2500'],
  ['#1.5P1500', 'channel 1.5 is not a whole number'],
  ['#1GC1.5', 'repeat count 1.5 is not a whole number'],
  ['#1P1500T99', 'time 99 is outside 100-1000'],
  ['#1P1500T1001', 'time 1001 is outside 100-1000'],
  ['#1P1500#1P1600', 'channel 1 is named twice'],
  ['#1P1500 00', 'unexpected "00" at column 9'],
  ['#1P1500T100#2P900', 'unexpected "#2P900" at column 12'],
  ['#1P1500#1G', 'unexpected "#1G" at column 8'],
  ['#4G', 'group 4 is outside 1-3'],
  ['#1GC0', 'repeat count 0 is outside 1-99'],
  ['#1GC100', 'repeat count 100 is outside 1-99'],
  ['#Clear', '"#Clear" is not a command like #1P1500T500'],
])('%s is refused: %s', (line, reason) => {
  expect(parse(line)).toEqual({ ok: false, reason });
});

test('each profile has its own channels, times and need for T', () => {
  expect(parseCommand('#0P1500T65535', BOARD_PROFILES['ssc-32']).ok).toBe(true);
  expect(parseCommand('#32P1500T9999', BOARD_PROFILES['torobot-32']).ok).toBe(true);
  expect(parseCommand('#1P1500', BOARD_PROFILES['torobot-16'])).toMatchObject({ ok: false });
});

test("a board's own unit is mapped onto microseconds", () => {
  const board = { ...standard, unit: { symbol: 'steps', range: { min: 0, max: 1000 } } };
  expect(parseCommand('#1P250', board)).toMatchObject({ value: { targets: [{ pulseUs: 1000 }] } });
  expect(parseCommand('#1P1500', board)).toMatchObject({
    reason: 'channel 1 pulse 1500 is outside 0-1000',
  });
});

test.each(Object.values(BOARD_PROFILES))('on $name, fractions are rounded to the step', (board) => {
  const whole = parseCommand('#2P889T200', board);
  expect(whole.ok).toBe(true);
  expect(parseCommand('#2P888.67T200.4', board)).toEqual(whole);
});

test('lines split on any ending, and blank ones are dropped', () => {
  expect(splitLines('\ufeffa\r\n\n b\rc\0\n \n')).toEqual(['a', 'b', 'c']);
});
