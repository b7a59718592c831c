import { waitFor } from '../support/browser/launchApp';
import { launchControl } from '../support/browser/launchControl';

const LIVE = { control: { live: true } };

test('a typed value is sent on Enter, and Stop leaves one that is half typed as it is', async () => {
  const app = await launchControl({ preferences: LIVE });
  await app.type('Channel 1 value', 1200);
  await app.board.waitForText('#1P1200T500\r\n');

  await app.field('Channel 2 value').fill('600');
  await app.button('Stop').click();

  await app.board.waitForText('#STOP\r\n');
  expect(app.board.lines()).toEqual(['#1P1200T500', '#STOP']);
  expect(await app.valueOf('Channel 2 pulse')).toBe(1500);
  expect(await app.field('Channel 2 value').inputValue()).toBe('600');
});

test('text that is no number stays, with its error, until the slider moves', async () => {
  const app = await launchControl();
  await app.type('Channel 1 value', '15oo');
  await app.page.getByText('Enter a whole number').waitFor();
  expect(await app.field('Channel 1 value').inputValue()).toBe('15oo');

  await app.slider('Channel 1 pulse').press('ArrowRight');

  expect(await app.field('Channel 1 value').inputValue()).toBe('1510');
  expect(await app.page.getByRole('alert').count()).toBe(0);
});

test('a field follows a remote move, which Enter and the keys then start from', async () => {
  const app = await launchControl({ preferences: { ...LIVE, remote: { enabled: true } } });
  const peer = await app.reachByUdp();
  const field = app.field('Channel 1 value');
  async function moveRemotely(pulseUs) {
    await peer.send(`#1P${pulseUs}T100`);
    await waitFor(async () => expect(await app.valueOf('Channel 1 pulse')).toBe(pulseUs));
  }
  await moveRemotely(900);
  await moveRemotely(1000);
  // The field renders again, but its row does not.
  await app.page.emulateMedia({ colorScheme: 'dark' });
  await field.press('Enter');
  await app.board.waitForText('#1P1000T500\r\n');
  expect(await field.inputValue()).toBe('1000');

  await moveRemotely(1100);
  await app.slider('Channel 1 pulse').press('ArrowRight');
  await app.board.waitForText('#1P1110T500\r\n');

  await field.fill('20');
  await moveRemotely(1200);
  expect(await field.inputValue()).toBe('20');
});

test('Send all does not act on a number that the same tap had to clamp', async () => {
  const app = await launchControl();
  await app.toggle('Channel 1 enabled').click();
  await app.field('Channel 1 value').fill('15');

  await app.button('Send all').click();

  await app.page.getByText('Pulse 15 is outside 500-2500').waitFor();
  await app.field('Channel 1 value').fill('1550');
  await app.button('Send all').click();
  await app.board.waitForText('#1P1550T500\r\n');
  expect(app.board.lines()).toEqual(['#1P1550T500']);
});

test('nudges and Centre move a named joint and its mirror in one line', async () => {
  const app = await launchControl({
    preferences: LIVE,
    channels: {
      1: { name: 'Shoulder', angleScale: { degreesAt500Us: 0, degreesAt2500Us: 180 } },
      2: { mirrors: 1 },
    },
  });
  const row = app.page.getByTestId('channel-1');
  expect(await row.innerText()).toMatch(/Shoulder\s+90\.0°/);
  expect(await app.slider('Channel 2 pulse').count()).toBe(0);

  await app.button('Channel 1 nudge and set-up').click();
  await app.button('Channel 1 up 1 µs').click();
  await app.board.waitForText('#1P1501#2P1499T500\r\n');
  await waitFor(async () => {
    expect(await row.innerText()).toContain('90.1°');
    expect(await app.page.getByTestId('channel-2').innerText()).toMatch(/Mirrors channel 1\s+1499/);
  });

  await app.button('Centre channel 1').click();
  await app.board.waitForText('#1P1500#2P1500T500\r\n');
});

test('Home all wakes unknown servos one at a time, and leaves hidden ones alone', async () => {
  const hidden = Array.from({ length: 14 }, (_, index) => [index + 3, { hidden: true }]);
  const app = await launchControl({
    channels: { 1: { homeUs: 1200 }, ...Object.fromEntries(hidden) },
  });
  const spoken = () => app.slider('Channel 1 pulse').getAttribute('aria-valuetext');
  expect(await spoken()).toBe('1200 microseconds, position unknown');
  expect(await app.slider('Channel 3 pulse').count()).toBe(0);
  expect(await app.button('Set up channel 3').count()).toBe(0);
  await app.button(/^14 hidden channels/).click();
  await app.button('Set up channel 3').waitFor();

  await app.button('Home all').click();

  await waitFor(() => expect(app.board.lines()).toEqual(['#1P1200T500', '#2P1500T500']));
  await waitFor(async () => expect(await spoken()).toBe('1200 microseconds'));
});

test('Save as group is in view at once on a small phone', async () => {
  const app = await launchControl({ browser: { viewport: { width: 360, height: 640 } } });
  const save = await app.button('Save as group 3').boundingBox();
  expect(save.y + save.height).toBeLessThan((await app.slider('Move time').boundingBox()).y);
});

test('a small phone on its side shows several rows beside Send all', async () => {
  const viewport = { width: 640, height: 360 };
  const app = await launchControl({ serial: 'virtual', browser: { viewport } });
  const row = await app.slider('Channel 3 pulse').boundingBox();
  const tab = await app.page.getByRole('tab', { name: 'Control' }).boundingBox();
  expect(row.y + row.height).toBeLessThan(tab.y);
  expect((await app.button('Send all').boundingBox()).x).toBeGreaterThan(row.x + row.width);
});

test('the keyboard can skip the channels, and Back returns it to where it was', async () => {
  const app = await launchControl();
  const hasFocus = (control) => control.and(app.page.locator(':focus')).waitFor();
  await app.button('Save as group 3').press('Tab');
  await hasFocus(app.button('Skip the channels'));
  await app.page.keyboard.press('Enter');
  await app.page.keyboard.press('Tab');
  await hasFocus(app.slider('Move time'));

  await app.button('Channel 9 nudge and set-up').press('Enter');
  await app.button('Set up channel 9').press('Enter');
  await app.button('Back').press('Enter');

  await hasFocus(app.button('Set up channel 9'));
});

test('saving over a group can be undone', async () => {
  const app = await launchControl({ preferences: { remote: { enabled: true } } });
  await app.button('Save as group 2').click();
  await app.page.getByRole('alert').getByText('Switch on at least one channel').waitFor();
  await app.toggle('Channel 5 enabled').click();
  await app.type('Channel 5 value', 800);
  await app.button('Save as group 2').click();
  await app.type('Channel 5 value', 2200);
  await app.button('Save as group 2').click();

  await app.page.getByText('Saved over Group 2').waitFor();
  await app.button('Undo').click();

  await (await app.reachByUdp()).send('#2G');
  await app.board.waitForText('\r\n');
  expect(app.board.lines()[0]).toBe('#5P800T500');
});

test('the virtual board turns the horn that a slider moves', async () => {
  const app = await launchControl({ serial: 'virtual' });
  const horns = app.page.getByRole('img').getByTestId('driven-horns');
  await app.toggle('Live').click();

  await app.slider('Channel 1 pulse').press('End');
  await waitFor(async () => expect(await horns.getAttribute('d')).toMatch(/^M20 20l15\.0 -?0\.0$/));
  await app.slider('Channel 1 pulse').press('Home');
  await waitFor(async () =>
    expect(await horns.getAttribute('d')).toMatch(/^M20 20l-15\.0 -?0\.0$/),
  );
});
