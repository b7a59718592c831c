import { catchOn, fractionOf, snap, stepBy, valueAfterKey } from './sliderScale';

const limits = { min: 733, max: 2104, step: 10 };

test('a drag lands on multiples of the step, and reaches ends that are not', () => {
  expect([0, 733, 734, 1504, 1506, 2104, 9000].map((value) => snap(value, limits))).toEqual([
    733, 733, 733, 1500, 1510, 2104, 2104,
  ]);
});

test('a drag catches on a detent only when within reach of it', () => {
  expect([1484, 1486, 1514].map((value) => catchOn(value, [1500], 15))).toEqual([1484, 1500, 1500]);
});

test('a step from between two multiples ends on the next one', () => {
  expect([stepBy(1503, 1, limits), stepBy(1503, -1, limits)]).toEqual([1510, 1500]);
});

test('fractional steps stay exact', () => {
  expect(stepBy(0.3, 1, { min: 0, max: 1, step: 0.1 })).toBe(0.4);
});

test('keys step, page and reach both ends', () => {
  const keys = ['ArrowUp', 'ArrowLeft', 'PageUp', 'Home', 'End', 'a'];
  expect(keys.map((key) => valueAfterKey(key, 1500, limits))).toEqual([
    1510,
    1490,
    1600,
    733,
    2104,
    null,
  ]);
});

test('a scale of one value draws its thumb in the middle', () => {
  expect(fractionOf(1500, { min: 1500, max: 1500, step: 10 })).toBe(0.5);
});
