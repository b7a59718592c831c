import { readNumber } from './readNumber';

test.each([
  [' 1500 ', false, 1500],
  ['1500.0', false, 1500],
  ['-90', false, -90],
  ['22,5', true, 22.5],
  ['0.125', true, 0.125],
  ['1500.5', false, null],
  ['2.000', false, null],
  ['10.000', true, null],
  ['1500.000', false, 1500],
  ['1,500', true, null],
  ['1e3', true, null],
  ['0x10', false, null],
  ['15 00', false, null],
  ['', false, null],
])('%j, fractions %s, reads as %s', (text, allowFraction, expected) => {
  expect(readNumber(text, allowFraction)).toBe(expected);
});
