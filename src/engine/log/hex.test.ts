import fc from 'fast-check';
import { formatHex, parseHex } from './hex';

test.each(['55 AA 01', '55aa01', '0x55, 0xAA, 0x1', '\\x55\\xaa\\x01', ' 55:aa:1 '])(
  'reads %s',
  (text) => expect(parseHex(text)).toEqual({ ok: true, value: Uint8Array.of(0x55, 0xaa, 1) }),
);

test.each([
  ['55 zz', '"zz" is not hex'],
  ['55a', '"55a" has an odd number of digits'],
  ['0x', '"0x" is not hex'],
  [' ', 'type some hex'],
])('refuses %j', (text, reason) => expect(parseHex(text).reason).toContain(reason));

test('what the hex view shows can be sent back', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 1 }), (bytes) => {
      expect([...parseHex(formatHex(bytes)).value]).toEqual([...bytes]);
    }),
    { seed: 1 },
  );
  expect(formatHex(Uint8Array.of(0, 13, 255))).toBe('00 0D FF');
});
