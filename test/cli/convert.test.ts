import { truncateSync } from 'node:fs';
import { join } from 'node:path';
import { MAX_FILE_BYTES } from '../../src/formats/contents';
import { runCli } from '../support/real/runCli';
import { blenderJson, maestroXml, rtrobotXml } from '../support/samples/sampleFiles';
import { rigText } from '../support/samples/sampleRig';
import { temporaryFile, temporaryFolder } from '../support/real/temporaryFolder';

const GAIT = rtrobotXml([
  ['Walk', '#32P900T7000D500\n#32P1600T7000'],
  ['Sit', '#1P700T0'],
]);

const convert = (text, ...flags) => runCli(['convert', temporaryFile(text), ...flags]);

test("prints every sequence in file order, whatever a board's ranges", async () => {
  const stdout = '; Sequence: Walk\n#32P900T7000D500\n#32P1600T7000\n; Sequence: Sit\n#1P700T0\n';
  expect(await convert(GAIT)).toEqual({ code: 0, stdout, stderr: '' });
  expect(await runCli(['convert', '-'], stdout)).toEqual({ code: 0, stdout, stderr: '' });
});

test('keeps notices off standard output', async () => {
  const { stdout, stderr } = await convert(maestroXml([{ min: 1984 }], [[4000, '4802']]));
  expect(stdout).toBe('; Sequence: Wave\n#1P1201T4000\n');
  expect(stderr).toContain('note: Channel 1: limits 496-2000 µs narrowed to 500-2000.');
});

test('asks for the unit of a Blender file', async () => {
  const file = blenderJson([{ 40: 90 }, { 40: 99 }], 50);
  expect(await convert(file)).toEqual({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining('--unit deg'),
  });
  expect((await convert(file, '--unit', 'deg')).stdout).toBe('#41P1500T20\n#41P1600T20\n');
});

test('keeps to a board when one is named', async () => {
  const { stdout } = await convert('#1P900T100\n#1P1100T2000', '--board', 'standard');
  expect(stdout).toBe('#1P900T100\n#1P1000T1000\n#1P1100T1000\n');
  expect((await convert(GAIT, '--board', 'standard')).stderr).toContain(
    'step 1: channel 32 is outside 1-16',
  );
});

test('writes one sequence as a sketch, for the board that the file is from', async () => {
  const { stdout } = await convert(GAIT, '--to', 'arduino', '--sequence', 'walk');
  expect(stdout).toContain('BAUD = 9600;');
  expect(stdout.match(/sendLine\(F.*/g)).toEqual([
    'sendLine(F("#32P900T7000"), 7500);',
    'sendLine(F("#32P1600T7000"), 7000);',
  ]);
});

test('writes a rig file, and leaves one as it is', async () => {
  const rig = rigText();
  expect((await convert(rig, '--to', 'rig')).stdout).toBe(rig);
  expect((await convert(rig)).stdout).toContain('; Sequence: Pick\n#1P1000#2P1900T500D100\n');
  const made = await convert(GAIT, '--to', 'rig');
  expect((await convert(made.stdout)).stdout).toBe((await convert(GAIT)).stdout);
});

test.each([
  [
    () => [temporaryFile('#1P900T100\n#1P9000T100')],
    'line 2: channel 1 pulse 9000 is outside 500-2500',
  ],
  [() => [temporaryFile(GAIT), '--sequence', 'Run'], 'It has: "Walk", "Sit"'],
  [() => [join(temporaryFolder(), 'absent')], 'there is no such file'],
  [() => [temporaryFolder()], 'that is a folder'],
  [
    () => {
      const path = temporaryFile('');
      truncateSync(path, MAX_FILE_BYTES + 1);
      return [path];
    },
    'larger than 50 MB',
  ],
])('fault %# prints its cause and no lines', async (makeArgs, cause) => {
  expect(await runCli(['convert', ...makeArgs()])).toEqual({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining(cause),
  });
});
