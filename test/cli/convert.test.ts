import { execFileSync } from 'node:child_process';
import { truncateSync } from 'node:fs';
import { join } from 'node:path';
import { MAX_FILE_BYTES } from '../../src/formats/contents';
import { CLI_PATH, runCli } from '../support/real/runCli';
import {
  blenderBinary,
  blenderJson,
  lynxmotionConfig,
  lynxmotionCsv,
  maestroXml,
  rtrobotXml,
} from '../support/samples/sampleFiles';
import { rigText, sampleRig } from '../support/samples/sampleRig';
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

test('asks for the frame rate of a .bin, and for the set-up of a Lynxmotion file', async () => {
  const binary = blenderBinary([{ 0: 900 }]);
  expect((await convert(binary, '--unit', 'us')).stderr).toMatch(/^.*\n {2}--fps 24 /);
  expect((await convert(binary, '--unit', 'us', '--fps', '20')).stdout).toBe('#1P900T50\n');

  const csv = lynxmotionCsv([[1, { 0: 45 }, 700]]);
  const config = temporaryFile(lynxmotionConfig({ 0: 'true false 1000 1300 900 2200 -45 90' }));
  expect((await convert(csv)).stderr).toContain('--config ConfigSSC32.cfg');
  expect((await convert(csv, '--config', config)).stdout).toMatch(
    /^#0P1750#1P1500.*#31P1500T700$/m,
  );
});

test("an SSC-32's sketch counts from 0, at the rate that the board is sold with", async () => {
  const flags = ['--unit', 'us', '--board', 'ssc-32', '--to', 'arduino'];
  const { stdout } = await convert(blenderJson([{ 0: 900 }], 10), ...flags);
  expect(stdout).toMatch(/BAUD = 9600;[^]*"#0P900T1000"/);
});

test("a rig file's names cannot steer the terminal", async () => {
  const rig = sampleRig();
  rig.sequences[0].name = '\x1b]0;title\x07\x9b2J';
  const badKey = rigText().replace('"1a86:7523":{"baud":9600', '"\\u001b[2J":{"baud":1');
  const badPose = rigText().replace('"pose":{', '"pose":{"\\u001b[2J":1,');
  for (const [text, ...flags] of [[rigText(rig), '--sequence', 'Other'], [badKey], [badPose]]) {
    expect((await convert(text, ...flags)).stderr).toMatch(/^[ -~]*2J[ -~]*\n$/);
  }
});

test('prints a million lines with 32 MB of memory', () => {
  const hours = temporaryFile('#1P900T3600000\n#1P2000T3600000\n'.repeat(150));
  const args = ['--max-old-space-size=32', CLI_PATH, 'convert', hours, '--board', 'standard'];
  const output = execFileSync(process.execPath, args, { maxBuffer: Infinity, encoding: 'utf8' });
  expect(output.split('\n').length).toBeGreaterThan(1_000_000);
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
  expect(JSON.parse(made.stdout).converted).toBe(true);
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
