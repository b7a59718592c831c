import { bytesOf } from '../support/browser/chromium';
import { button, confirmImport, openImport, pickFile } from '../support/browser/importScreen';
import { launchApp } from '../support/browser/launchApp';
import {
  blenderJson,
  lynxmotionConfig,
  lynxmotionCsv,
  maestroXml,
} from '../support/samples/sampleFiles';
import { rigText, sampleRig } from '../support/samples/sampleRig';

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return { name: file.suggestedFilename(), text: String(await bytesOf(file)) };
}

async function exportRig(page) {
  await button(page, /^Settings:/).click();
  return (await download(page, /^Export rig file/)).text;
}

test('a rig file is previewed, imported, and exported unchanged after a crash', async () => {
  const rig = sampleRig();
  // A pseudo-terminal takes no parity, and the app has to connect again by itself.
  const line = { baud: 57600, dataBits: 8, parity: 'none', stopBits: 1 };
  Object.assign(rig.device.settings, line, {
    autoConnect: true,
    lineUnclaimed: false,
    lineByDeviceKind: { other: line },
  });
  const app = await launchApp();
  const { page } = app;
  await openImport(page);
  await pickFile(page, 'arm.json', rigText(rig));

  await page.getByRole('radio', { name: 'Part of My robot' }).click();
  await page.getByText('Board: Standard → Torobot USC-24').waitFor();
  expect(await app.axeViolations()).toEqual([]);
  expect(JSON.parse((await download(page, 'Back up my rig first')).text).sequences).toEqual([]);
  await page.getByRole('radio', { name: 'A new robot' }).click();
  await page.getByRole('checkbox', { name: 'Take the device settings from this file' }).click();
  await confirmImport(page);
  await app.restart('SIGKILL');

  expect(await exportRig(page)).toBe(rigText(rig));
  expect(app.board.text()).toBe('');
});

test('a Blender file waits for its unit, then plays on the board', async () => {
  const app = await launchApp();
  const { page } = app;
  await openImport(page);
  await pickFile(page, 'nod.json', blenderJson([{ 0: 90 }, { 0: 45, 1: 180 }], 5));

  await page.getByText('The positions run from 45 to 180').waitFor();
  expect(await button(page, 'Import').count()).toBe(0);
  await page.getByRole('radio', { name: /Microseconds/ }).click();
  await page.getByText(/frame 1: servo 0 is at 90.*Is the unit right/).waitFor();
  expect(await app.axeViolations()).toEqual([]);
  await page.getByRole('radio', { name: /Degrees/ }).click();
  await confirmImport(page);
  expect(app.board.text()).toBe('');

  await button(page, 'Play nod').click();
  await app.board.waitForText('#1P1250T100\r\n#1P1000T100\r\n');
  expect(app.board.lines()[0]).toBe('#1P1500#2P2500T1000');
});

test('a refused file names its fault, and the next can be taken without its set-up', async () => {
  const { page } = await launchApp();
  await openImport(page);
  await pickFile(page, 'bad.txt', '#1P900T100\n#1P90T100');
  await page.getByText('bad.txt: line 2: channel 1 pulse 90 is outside 500-2500').waitFor();

  await pickFile(page, 'maestro.txt', maestroXml([{ name: 'Base', min: 1984 }], [[500, '6000']]));
  await page.getByText('limits 496-2000 µs narrowed to 500-2000').waitFor();
  await page.getByRole('checkbox', { name: 'Take the set-up from this file' }).click();
  await confirmImport(page);

  expect(JSON.parse(await exportRig(page))).toMatchObject({
    joints: [],
    sequences: [{ name: 'Wave' }],
  });
});

test('a Lynxmotion file takes its angles from a second file, and can be undone', async () => {
  const { page } = await launchApp();
  await openImport(page);
  await pickFile(page, 'Arm.csv', lynxmotionCsv([[1, { 0: 45 }, 500]]));
  const config = lynxmotionConfig({ 0: 'true false 1000 1300 900 2200 -45 90' });
  await pickFile(page, 'ConfigSSC32.cfg', config, 'Choose ConfigSSC32.cfg');
  await page.getByText('Limits: 500-2500 µs → 900-2200 µs').waitFor();
  await confirmImport(page);

  await button(page, 'Play Arm 1').waitFor();
  await button(page, 'Undo').click();
  await button(page, 'Play Arm 1').waitFor({ state: 'detached' });
  expect(JSON.parse(await exportRig(page))).toMatchObject({ joints: [], sequences: [] });
});

test('a sequence is exported as lines and as a sketch', async () => {
  const { page } = await launchApp();
  const lines = '; Sequence: Pick up\n#1P900T100D50\n#1P1100T400\n';
  await openImport(page);
  await pickFile(page, 'any.txt', lines);
  await confirmImport(page);
  await button(page, /^(Open )?Pick up/).click();

  await button(page, 'More').click();
  await button(page, 'Export sequence').click();
  expect(await download(page, /^Command lines/)).toEqual({ name: 'Pick up.txt', text: lines });
  await button(page, 'More').click();
  await button(page, 'Export sequence').click();
  expect(await download(page, /^Arduino sketch/)).toEqual({
    name: 'Pick_up.ino',
    text: expect.stringContaining('sendLine(F("#1P900T100"), 150);'),
  });
});
