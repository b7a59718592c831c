import { waitFor } from '../support/browser/launchApp';
import { launchRobot } from '../support/browser/launchRobot';
import { expectNothingSent, waitUntilStored } from '../support/browser/screenActions';

describe('the form', () => {
  test('puts each fault beside its field, keeps the text, and asks before leaving', async () => {
    const app = await launchRobot();
    await app.openSetup(1);
    await app.fill({ Name: 'Base', Minimum: 'low', Maximum: 2600, 'Speed cap, in µs a second': 2 });
    await app.press('Save');
    await app.see('Minimum must be a number');
    await app.see('Maximum 2600 is outside 500-2500');
    await app.see('Speed cap 2 is outside 10-100000');
    expect(await app.field('Minimum').getAttribute('aria-invalid')).toBe('true');
    await app.expectAccessible();

    await app.press('Back', 'Keep editing');
    expect(await app.field('Minimum').inputValue()).toBe('low');
    await app.fill({ 'Speed cap, in µs a second': '10.000' });
    await app.see('10.000 can be read in two ways');
    await app.fill({ Minimum: 1600, Maximum: 2000, 'Speed cap, in µs a second': 1000 });
    await app.see('Home must lie between minimum and maximum');
    await app.fill({ Home: 1800 });
    await app.press(/^Angles/);
    await app.role('radio', '180°').click();
    await app.press('Save');

    await app.see('27.0°');
    expect(await app.slider('Channel 1 pulse').getAttribute('aria-valuemax')).toBe('2000');
    await app.press('Set up channel 1');
    await app.fill({ Name: 'Other' });
    await app.press('Back', 'Discard');
    await app.see(/^Base$/);
    await expectNothingSent(app);
  });

  test('a mirror goes in the same line, and a chain is refused', async () => {
    const app = await launchRobot({ preferences: { control: { live: true } } });
    await app.openSetup(2);
    await app.fill({ Home: 1400 });
    await app.press(/^Mirrors no channel/);
    await app.role('radio', 'Channel 1').click();
    await app.press('Save and next', /^Mirrors no channel/);
    await app.role('radio', 'Channel 2').click();
    await app.press('Save');
    await app.see('Channel 3 cannot mirror channel 2, which mirrors channel 1');
    await app.press('Back', 'Discard');
    await app.pose({ 1: 1700 });
    await app.takeLines('#1P1700#2P1200T500');
  });

  test('hidden channels can be brought back', async () => {
    const app = await launchRobot();
    await app.openSetup(14);
    await app.press('Hide channels 15-16', 'Save', /^2 hidden channels/, 'Set up channel 16');
    await app.toggle('Hidden').click();
    await app.press('Save');
    await app.slider('Channel 16 pulse').waitFor();
    expect(await app.slider('Channel 15 pulse').count()).toBe(0);
  });
});

describe('calibration', () => {
  test('warns, creeps, passes a stored limit only when asked, and stores what it found', async () => {
    const app = await launchRobot({ channels: { 1: { minUs: 1470, maxUs: 1600 } } });
    await app.openSetup(1);
    await app.press('Calibrate');
    await app.see('The first move is at full speed');
    await app.expectAccessible();
    await app.press('Wake at 1500 µs');
    await app.takeLines('#1P1500T1000');

    async function creep(key: string, pulseUs: number) {
      await app.press(`Creep ${key} µs`);
      await app.takeLines(`#1P${pulseUs}T100`);
      await app.see(new RegExp(`^${pulseUs} µs`));
    }
    await creep('down 25', 1475);
    await creep('down 25', 1470);
    await app.press('Creep down 1 µs');
    await app.see('Channel 1 is at its limit');
    await app.expectAccessible();
    await app.toggle('Go past the stored limits').click();
    await creep('down 5', 1465);
    await app.press('Set minimum', 'Set maximum');
    await app.see('The maximum must lie between 1466 and 2500');
    await app.press('Return to 1500 µs');
    await app.takeLines('#1P1500T1000');
    await creep('up 25', 1525);
    await app.press('Set maximum', 'Creep up 5 µs');
    await app.see('Otherwise it stops at 1470 and 1525.');
    await app.see('Channel 1 is at its limit');
    await creep('down 1', 1524);
    await app.press('Set home');
    await waitUntilStored(app, '"minUs":1465,"maxUs":1525,"homeUs":1524');
    await app.press('Back');
    expect(await app.slider('Channel 1 pulse').getAttribute('aria-valuemin')).toBe('1465');
  });

  test('a held key keeps creeping, and Stop ends it though the key is still down', async () => {
    const app = await launchRobot();
    await app.openSetup(1);
    await app.press('Calibrate', 'Wake at 1500 µs');
    await app.takeLines('#1P1500T1000');
    await app.button('Creep up 5 µs').hover();
    await app.page.mouse.down();
    await app.board.waitForText('#1P1505T100\r\n#1P1510T100\r\n#1P1515T100\r\n');
    await app.button('Stop').dispatchEvent('click');
    await app.skipTo('#STOP');
    // Long enough for several repeats. A slow machine can only make this pass, never fail.
    await app.page.waitForTimeout(600);
    await app.page.mouse.up();
    await expectNothingSent(app);
  });

  test('a wheel has only its neutral to find, and is not left turning', async () => {
    const app = await launchRobot({ channels: { 1: { continuous: true } } });
    await app.openSetup(1);
    await app.press('Calibrate', 'Wake at 1500 µs', 'Creep up 25 µs');
    await app.see(/^1525 µs/);
    await app.press('Close');
    await app.takeLines('#1P1500T1000', '#1P1525T100', '#1P1500T1000');
    await app.press('Calibrate', 'Creep down 5 µs');
    await app.takeLines('#1P1495T100');
    await app.press('Set neutral');
    await waitFor(async () => expect(await app.field('Neutral').inputValue()).toBe('1495'));
    await app.press('Stop');
    await app.takeLines('#STOP', '#1P1495T100');
  });
});
