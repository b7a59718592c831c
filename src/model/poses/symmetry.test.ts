import { anglesOver } from '../joints/angle';
import { BOARD_PROFILES } from '../boards/board';
import { defaultJoint } from '../joints/joint';
import { guessPairings, mirrorOf, swapSides } from './symmetry';
import { buildWiring } from '../joints/wiring';

test.each([
  ['Left front hip', 'Right front hip'],
  ['arm_right', 'arm_left'],
  ['eyeLeft', 'eyeRight'],
  ['Brow.L', 'Brow.R'],
  ['R2 coxa', 'L2 coxa'],
  ['LF knee', 'RF knee'],
  ['Upright, bright für Mr Light', 'Upright, bright für Mr Light'],
])('the other side of "%s" is "%s"', (name, other) => expect(swapSides(name)).toBe(other));

test('names suggest the pairs, and the joints that swing sideways', () => {
  const names = ['Left eye', 'Jaw', 'Neck pan', 'Right eye', 'Left ear', ''];
  expect(guessPairings(names.map((name, index) => ({ ...defaultJoint(index + 1), name })))).toEqual(
    [
      { id: 1, partner: 4, flips: false },
      { id: 3, partner: 3, flips: true },
    ],
  );
});

test('a pair trades angles, even between a 180° and a 270° servo', () => {
  const wiring = buildWiring(BOARD_PROFILES.standard, [
    { ...defaultJoint(2), angleScale: anglesOver(270), reversed: true, trimUs: 40 },
  ]);
  const mirror = mirrorOf(wiring, [{ id: 1, partner: 2, flips: false }]);
  expect(mirror({ 1: 1800 })).toEqual({ ok: true, value: { 2: 1700 } });
  expect(mirror({ 2: 1700 })).toEqual({ ok: true, value: { 1: 1800 } });
});
