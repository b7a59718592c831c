import { anglesOver, anglesThrough } from './angle';
import { BOARD_PROFILES, toBoardValue, toPulseUs } from '../boards/board';
import { defaultJoint } from './joint';
import { buildWiring, resolveTargets } from './wiring';

const STEPS = { min: 0, max: 4095 };
const us = (value: number) => toPulseUs(value, STEPS);
const wiring = buildWiring(
  {
    ...BOARD_PROFILES.standard,
    unit: { symbol: 'steps', name: 'steps', noun: 'position', range: STEPS },
  },
  [
    { ...defaultJoint(1), homeUs: us(1999) },
    { ...defaultJoint(2), homeUs: us(2101), minUs: us(1001), maxUs: us(3003), mirrors: 1 },
  ],
);

test.each([4095, 1023, 1000])(
  'every value from 0 to %i comes back from storage as it was',
  (max) => {
    const range = { min: 0, max };
    const values = Array.from({ length: max + 1 }, (_, value) => value);
    const stored = JSON.stringify(values.map((value) => toPulseUs(value, range)));
    expect(JSON.parse(stored).map((pulseUs) => toBoardValue(pulseUs, range))).toEqual(values);
  },
);

test('a mirror is exact in steps, up to its very limits, and may be named beside its leader', () => {
  for (let value = 1097; value <= 3099; value++) {
    const both = [
      { channel: 1, pulseUs: us(value) },
      { channel: 2, pulseUs: us(4100 - value) },
    ];
    expect(resolveTargets(wiring, both)).toEqual({ ok: true, value: both });
  }
});

test("a refusal speaks the board's unit", () => {
  expect(resolveTargets(wiring, [{ channel: 1, pulseUs: us(3100) }])).toEqual({
    ok: false,
    reason: 'channel 2 position 1000 is outside 1001-3003 (it mirrors channel 1)',
  });
});

describe("a robot's unit", () => {
  const scaleIn = (unit, patch) =>
    buildWiring(BOARD_PROFILES.standard, [{ ...defaultJoint(1), ...patch }], [], unit).channels.get(
      1,
    ).scale;

  test.each([
    ['board', { trimUs: 20, reversed: true }, 1020, '2000 µs'],
    ['degrees', {}, 2000, '45°'],
    ['degrees', { angleScale: anglesOver(270), reversed: true }, 2000, '-67.5°'],
    ['degrees', { angleScale: { degreesAt500Us: 180, degreesAt2500Us: 0 } }, 2000, '45°'],
    [
      'degrees',
      { angleScale: anglesThrough({ pulseUs: 1000, degrees: 10 }, { pulseUs: 1800, degrees: 90 }) },
      2000,
      '110°',
    ],
    ['percent', { minUs: 1000, maxUs: 1800, trimUs: 50 }, 1250, '25%'],
    ['degrees', { continuous: true, homeUs: 1480, minUs: 980, maxUs: 1980 }, 1230, '-50%'],
  ])(
    '%s with %j shows %d µs on the wire as %s, and reads it back',
    (unit, patch, wireUs, label) => {
      const scale = scaleIn(unit, patch);
      expect([scale.label(wireUs), scale.read(parseFloat(label))]).toEqual([label, wireUs]);
    },
  );

  test('reads a limit that is shown rounded as that limit', () => {
    const { show, read } = scaleIn('degrees', { maxUs: 2105, angleScale: anglesOver(40) });
    expect([show(2105), read(12.1)]).toEqual([12.1, 2105]);
    expect(scaleIn('degrees', { maxUs: 2103, angleScale: anglesOver(40) }).read(12.1)).toBe(2103);
  });
});
