import { colord } from 'colord';
import fc from 'fast-check';
import { readableColor } from './ansiPalette';

const contrast = (one, other) => colord(one).contrast(other);

test('no pair of colours can hide text, and one that reads well is left alone', () => {
  const color = fc
    .tuple(fc.nat(255), fc.nat(255), fc.nat(255))
    .map((rgb) => `rgb(${rgb.join(', ')})`);
  fc.assert(
    fc.property(color, color, (ink, ground) => {
      expect(contrast(readableColor(ink, ground), ground)).toBeGreaterThanOrEqual(4.5);
      if (contrast(ink, ground) >= 4.5) expect(readableColor(ink, ground)).toBe(ink);
    }),
    { seed: 1 },
  );
});
