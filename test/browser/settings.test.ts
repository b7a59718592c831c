import { execFileSync } from 'node:child_process';
import { waitFor } from '../support/browser/launchApp';
import { launchControl } from '../support/browser/launchControl';

test('line settings reach the open port at once, and survive a restart', async () => {
  const app = await launchControl();
  const line = () => execFileSync('stty', ['-F', app.board.path, '-a']).toString();
  await app.openSettings();

  await app.page.getByRole('radio', { name: '9600' }).click();
  await waitFor(() => expect(line()).toContain('speed 9600 baud'));
  await app.type('Other baud rate', 921600);
  await waitFor(() => expect(line()).toContain('speed 921600 baud'));
  await app.button(/^Data bits, parity and stop bits/).click();
  await app.page.getByRole('radiogroup', { name: 'Stop bits' }).getByText('2').click();
  await waitFor(() => expect(line()).toContain(' cstopb'));

  await app.restart();
  await app.bar.getByText('921600 baud').waitFor();
});

test('a refused number keeps its text and names the range', async () => {
  const app = await launchControl();
  await app.openSettings();

  await app.type('Maximum log lines', 5);

  expect(await app.page.getByRole('alert').innerText()).toBe('Log lines 5 is outside 100-20000');
  expect(await app.field('Maximum log lines').inputValue()).toBe('5');
});

test('a refusal is no longer shown once its cause has gone', async () => {
  const app = await launchControl();
  const alert = (text: string) => app.page.getByRole('alert').filter({ hasText: text });
  async function expectCured(text: string, cure: () => Promise<void>) {
    await alert(text).waitFor();
    await cure();
    await alert(text).waitFor({ state: 'hidden' });
  }
  const choose = (name: string) => app.page.getByRole('radio', { name, exact: true }).click();

  await app.openTab('Terminal');
  await app.button('Disconnect').click();
  await app.waitForState('No device');
  await app.type('Command', '#1P1500');
  await expectCured('no device', async () => {
    await app.board.unplug();
    app.board.replug();
  });

  await app.openSettings();
  await app.type('Other baud rate', 10);
  await expectCured('Baud rate 10', () => choose('115200'));
  await app.button(/^Data bits, parity and stop bits/).click();
  await choose('Mark');
  await expectCured('parity', () => choose('None'));
  await app.waitUntilConnected();
});

test("a board profile sets Control's rows and their numbers", async () => {
  const app = await launchControl({ preferences: { control: { live: true } } });
  await app.openSettings();
  await app.page.getByRole('button', { name: 'Board profile' }).click();
  await app.page.getByRole('radio', { name: 'SSC-32' }).click();
  await app.button('Back').click();

  await app.slider('Channel 0 pulse').press('End');

  await app.board.waitForText('#0P2500T500\r\n');
  const sliders = app.page.getByRole('slider', { name: /^Channel/ });
  await waitFor(async () => expect(await sliders.count()).toBe(32));
});
