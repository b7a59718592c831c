import fc from 'fast-check';
import { DRIVERS } from '../../../src/engine/drivers';
import { BOARD_PROFILES, type BoardName } from '../../../src/model/boards/board';
import { bytesOf } from '../../support/simulated/onVirtualBoard';

const driverOf = (name: BoardName) => DRIVERS[BOARD_PROFILES[name].firmware](BOARD_PROFILES[name]);

function inPieces(bytes: number[], cuts: number[]) {
  const ends = [
    0,
    ...cuts.map((cut) => cut % (bytes.length + 1)).sort((a, b) => a - b),
    bytes.length,
  ];
  return ends.slice(1).map((end, index) => new Uint8Array(bytes.slice(ends[index], end)));
}

/** One false start in 256 has a good checksum by chance, and no decoder could tell it from a packet. */
const soundPacketCount = (bytes: number[]) =>
  bytes.filter((header, at) => {
    const body = bytes.slice(at + 2, at + bytes[at + 3] + (header === 0xff ? 4 : 3));
    return (
      [0xff, 0x55].includes(header) &&
      bytes[at + 1] === header &&
      body.reduce((a, b) => a + b, 0) % 256 === 255
    );
  }).length;

describe.each([
  ['feetech-sts', 'FF FF 01 04 02 38 02 BE', 'FF FF 01 04 00 18 05 DD', 1304],
  ['feetech-scs', 'FF FF 01 04 02 38 02 BE', 'FF FF 01 04 00 02 01 F7', 513],
  ['lx-16a', '55 55 01 03 1C DF', '55 55 01 05 1C F4 01 E8', 500],
  ['firmata', 'F0 6D 01 F7', 'F0 6E 01 04 5C 0B F7', 1500],
] as const)('the decoder of %s', (name, questionHex, answerHex, value) => {
  const [question, answer] = [questionHex, answerHex].map((hex) => [...bytesOf(hex)]);
  const { min, max } = BOARD_PROFILES[name].unit.range;
  const reading = {
    channel: 1,
    pulseUs: expect.closeTo(500 + (2000 * (value - min)) / (max - min), 1),
  };
  const junk = fc.oneof(
    fc.constant(question),
    fc.nat(answer.length - 1).map((length) => answer.slice(0, length)),
    // It starts with a byte that completes no cut answer.
    fc
      .array(fc.oneof(fc.nat(255), fc.constant(answer[0])), { maxLength: 80, size: 'max' })
      .map((noise) => [0xaa, ...noise]),
  );

  test('finds every answer among echoes, noise and cut frames, however the reads are split', () => {
    fc.assert(
      fc.property(fc.array(fc.array(junk), { minLength: 1 }), fc.array(fc.nat()), (gaps, cuts) => {
        const parts = gaps.flatMap((gap) => [...gap, answer]);
        const wholeOnes = parts.filter((part) => part === question || part === answer);
        fc.pre(soundPacketCount(parts.flat()) === soundPacketCount(wholeOnes.flat()));
        const driver = driverOf(name);
        const pieces = inPieces(parts.flat(), cuts);
        const replies = [...pieces.flatMap((piece) => driver.decode(piece)), ...driver.flush()];
        expect(replies.flatMap((reply) => reply.reading ?? [])).toEqual(gaps.map(() => reading));
      }),
      { seed: 2027, numRuns: 200 },
    );
  });

  test('keeps nothing of a frame that never ends', () => {
    const driver = driverOf(name);
    const replies = [
      answer.slice(0, -1),
      new Uint8Array(100_000).fill(1),
      answer.slice(-1),
      answer,
    ].flatMap((bytes) => driver.decode(new Uint8Array(bytes)));
    expect(replies.map((reply) => reply.reading)).toEqual([reading]);
  });
});

test("a Maestro's answer is read aright after any noise or cut answer, and its errors are named", () => {
  const answer = [...bytesOf('00 00 00 00 70 17 00 00 00 00 00 00 10 00')];
  const noise = fc.array(fc.nat(255), { maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(noise, noise, fc.array(fc.nat()), (before, after, cuts) => {
      const driver = driverOf('maestro-6');
      const [{ frame }] = driver.askPositions!([2]);
      driver.endsFrame!(frame);
      driver.decode(new Uint8Array(before));
      driver.endsFrame!(frame);
      const replies = inPieces([...answer, ...after], cuts).flatMap((piece) =>
        driver.decode(piece),
      );
      expect(replies.flatMap(({ reading, fault }) => fault ?? reading?.pulseUs ?? [])).toEqual([
        expect.stringContaining('(protocol)'),
        1500,
      ]);
    }),
    { seed: 2027 },
  );
});

test.each(['feetech-sts', 'lx-16a'] as const)(
  'on %s, padding never gives a cut move a good checksum',
  (name) => {
    const driver = driverOf(name);
    const completed = [];
    for (let pulseUs = 500; pulseUs <= 2500; pulseUs++) {
      const [frame] = driver.move({ targets: [{ channel: 1, pulseUs }], timeMs: 300 });
      const [padding] = driver.recoveryAfter!(frame);
      for (let cut = 4; cut < frame.length; cut++) {
        const sum = [...frame]
          .fill(padding, cut)
          .slice(2)
          .reduce((a, b) => a + b);
        if (sum % 256 === 255) completed.push([pulseUs, cut]);
      }
    }
    expect(completed).toEqual([]);
  },
);
