import fc from 'fast-check';
import { toPlainText, toSpans } from './ansi';

test.each([
  ['clear screen and home', '\x1b[2J\x1b[Hready', 'ready'],
  ['hidden cursor', '\x1b[?25lready\x1b[?25h', 'ready'],
  ['window title', '\x1b]0;title\x07ready', 'ready'],
  ['link', '\x1b]8;;http://a\x1b\\ready\x1b]8;;\x1b\\', 'ready'],
  ['character set and full reset', '\x1b(B\x1bcready', 'ready'],
  ['concealed text', '\x1b[8mready', 'ready'],
  ['a title that never ends', '\x1b]0;ready', '^[]0;ready'],
  ['half a sequence', '\x1b[3\r\n', '^[[3'],
  ['controls', 'a\0\x07\x08\x7f\tb', 'a^@^G^H^?\tb'],
  ['a change of writing direction', 'a\u202eb', 'a\ufffdb'],
])('%s does no damage', (_name, source, text) => {
  expect(toPlainText(source)).toBe(text);
  expect(toSpans(source)).toMatchObject([{ text }]);
});

test('named, indexed and true colours are read', () => {
  const source = '\x1b[0;32mI\x1b[91;44mE\x1b[0;38;5;208mP\x1b[38;2;1;2;3;4mT\x1b[mplain';
  expect(toSpans(source)).toMatchObject([
    { text: 'I', color: 'green', background: null },
    { text: 'E', color: 'bright-red', background: 'blue' },
    { text: 'P', color: 'rgb(255, 135, 0)', background: null },
    { text: 'T', color: 'rgb(1, 2, 3)', underline: true },
    { text: 'plain', color: null, underline: false },
  ]);
});

test('what is drawn is what is searched and copied', () => {
  const piece = fc.constantFrom('\x1b', '[', ']', '3', '1', ';', ':', 'm', 'K', '\x07', 'x', ' ');
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 30, size: 'max' }), (pieces) => {
      const source = pieces.join('');
      const drawn = toSpans(source).map(({ text }) => text);
      expect(drawn.join('')).toBe(toPlainText(source));
    }),
    { seed: 1, numRuns: 5000 },
  );
});
