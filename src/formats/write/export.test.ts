import fc from 'fast-check';
import { execFileSync } from 'node:child_process';
import { join, resolve } from 'node:path';
import { step } from '../../../test/support/simulated/simulatedApp';
import { describeWithProgram } from '../../../test/support/real/programs';
import { temporaryFolder } from '../../../test/support/real/temporaryFolder';
import { BOARD_PROFILES } from '../../model/boards/board';
import { buildWiring } from '../../model/joints/wiring';
import { defaultJoint } from '../../model/joints/joint';
import { ANY_CHANNEL } from '../../model/poses/pose';
import { StepList } from '../../model/sequences/stepList';
import { runAtOnce } from '../../support/work';
import { readFile } from '../read/readFile';
import { linesFileName, sketchFileName } from './fileNames';
import { writeLines } from './writeLines';
import { writeSketch } from './writeSketch';

const rigOf = (board = 'standard', ...setups) =>
  buildWiring(
    BOARD_PROFILES[board],
    setups.map((setup) => ({ ...defaultJoint(setup.channel), ...setup })),
  );
const packed = (sequences) => sequences.map((one) => ({ ...one, steps: StepList.of(one.steps) }));
const textOf = (sequences, wiring) => [...writeLines(packed(sequences), wiring)].join('');
const linesOf = (steps, wiring = rigOf()) =>
  textOf([{ name: '', steps }], wiring)
    .trimEnd()
    .split('\n');
function readBack(text) {
  const { sequences } = runAtOnce(readFile([Buffer.from(text)], { channels: ANY_CHANNEL }));
  return sequences.map(({ name, steps }) => ({ name, steps: [...steps] }));
}

describe('command lines', () => {
  test('steps that the board can take come back as they were', () => {
    const steps = fc.array(
      fc.record({
        pose: fc.dictionary(fc.nat(31).map(String), fc.integer({ min: 500, max: 2500 }), {
          minKeys: 1,
        }),
        moveMs: fc.nat(65_535),
        holdMs: fc.nat(3_600_000),
        easing: fc.constant('linear'),
      }),
      { minLength: 1 },
    );
    fc.assert(
      fc.property(steps, steps, (first, second) => {
        const sequences = [
          { name: 'First; one', steps: first },
          { name: '', steps: second },
        ];
        expect(readBack(textOf(sequences, rigOf('ssc-32')))).toEqual(sequences);
      }),
      { seed: 3, numRuns: 50 },
    );
  });

  test("a long move is cut, and a short one gets the board's least time", () => {
    const steps = [step({ 1: 1000 }, 33), step({ 1: 1900 }, 3000, { holdMs: 40 })];
    expect(linesOf(steps)).toEqual([
      '#1P1000T100',
      '#1P1300T1000',
      '#1P1600T1000',
      '#1P1900T1000D40',
    ]);
  });

  test("values are written in the board's own unit", () => {
    const board = { ...BOARD_PROFILES.standard, unit: { range: { min: 0, max: 1000 } } };
    expect(linesOf([step({ 1: 1000.4 }, 100)], buildWiring(board, []))).toEqual(['#1P250T100']);
  });

  test('easing becomes segments', () => {
    const steps = [step({ 1: 1000 }, 100), step({ 1: 1160 }, 400, { easing: 'ease-in' })];
    expect(linesOf(steps).slice(1)).toEqual([
      '#1P1010T100',
      '#1P1040T100',
      '#1P1090T100',
      '#1P1160T100',
    ]);
  });

  test('waits join the hold before them, in pieces that can be read back', () => {
    const steps = [step({}, 5), step({ 1: 900 }, 100, { holdMs: 3_600_000 }), step({}, 7)];
    expect(linesOf(steps)).toEqual(['D5', '#1P900T100D3600000', 'D7']);
  });

  test('mirrors and speed caps travel with the lines', () => {
    const wiring = rigOf(
      'ssc-32',
      { channel: 1, speedCapUsPerS: 500 },
      { channel: 2, mirrors: 1, homeUs: 1400 },
    );
    expect(linesOf([step({ 1: 1500 }, 100), step({ 1: 1000 }, 100)], wiring)).toEqual([
      '#1P1500#2P1400T2000',
      '#1P1000#2P1900T1000',
    ]);
  });

  test('a step outside the limits is refused', () => {
    const sequences = [{ name: 'Pick', steps: [step({ 1: 1500 }, 100), step({ 1: 2100 }, 100)] }];
    expect(() => textOf(sequences, rigOf('standard', { channel: 1, maxUs: 2000 }))).toThrow(
      'sequence "Pick", step 2: channel 1 pulse 2100 is outside 500-2000',
    );
  });

  test('a name cannot become a move', () => {
    const sequences = [{ name: 'A\r\n#9P500T1', steps: [step({ 1: 900 }, 100)] }];
    expect(readBack(textOf(sequences, rigOf()))).toEqual([{ ...sequences[0], name: 'A #9P500T1' }]);
  });
});

describeWithProgram('c++', 'the Arduino sketch', () => {
  function run(sequences, rig, baud) {
    const program = join(temporaryFolder(), 'sketch');
    const include = resolve(__dirname, '../../../test/fixtures/arduino');
    const flags = ['-std=c++11', '-Wall', '-Werror', '-I', include, '-o', program];
    execFileSync('c++', [...flags, '-x', 'c++', '-'], {
      input: [...writeSketch(packed(sequences), rig, baud)].join(''),
    });
    return execFileSync(program, { encoding: 'utf8' });
  }

  test('is refused for a board that reads no lines', () => {
    const wiring = buildWiring({ ...BOARD_PROFILES.standard, takesLines: false }, []);
    expect(() => run([{ name: '', steps: [step({ 1: 900 }, 100)] }], wiring, 9600)).toThrow(
      'does not read',
    );
  });

  test('sends each line on time, once, whatever the names hold', () => {
    const names = ['ends in \\', 'a\n#error b', '*/ "); é ??/'];
    const steps = [step({}, 10), step({ 1: 1000 }, 40), step({ 1: 2000 }, 2000, { holdMs: 50 })];
    const output = run(
      names.map((name) => ({ name, steps })),
      rigOf(),
      115200,
    );
    const pass = (startMs) =>
      `${startMs + 10} ms #1P1000T100\r\n${startMs + 50} ms #1P1500T1000\r\n${startMs + 1050} ms #1P2000T1000\r\n`;
    expect(output).toBe(`115200 baud\n${pass(2000)}${pass(4100)}${pass(6200)}`);
  });

  test.each([
    ['a board that queues moves', 'torobot-16', '2000 ms #1P900T100\r\n2100 ms #1P950T100\r\n'],
    ['the wire', 'ssc-32', '2000 ms #1P900T1\r\n2011 ms #1P950T1\r\n'],
  ])('never outruns %s', (_, board, lines) => {
    const steps = [step({ 1: 900 }, 1), step({ 1: 950 }, 1)];
    expect(run([{ name: '', steps }], rigOf(board), 9600)).toBe(`9600 baud\n${lines}`);
  });
});

test.each([
  ['Pick & place', 'Pick & place.txt', 'Pick_place.ino'],
  ['../a/b', '_a_b.txt', 'a_b.ino'],
  ['CON', 'CON_.txt', 'CON_.ino'],
  ['lpt1 .old', 'lpt1_.old.txt', 'lpt1_old.ino'],
  ['Console', 'Console.txt', 'Console.ino'],
  ['歩く', '歩く.txt', 'sequence.ino'],
])('%s gets plain file names', (name, lines, sketch) => {
  expect([linesFileName(name), sketchFileName(name)]).toEqual([lines, sketch]);
});
