import { DESKTOP, waitFor } from '../support/browser/launchApp';
import { numbered, openTerminal } from '../support/browser/openTerminal';

const expectWire = ({ board }, bytes) =>
  waitFor(() => expect(board.bytes().toString('latin1')).toBe(bytes));

const rowOf = ({ log }, text) => log.getByText(new RegExp(`${text}$`));

const expectInView = (app, text) =>
  waitFor(async () => {
    const [row, view] = [await rowOf(app, text).boundingBox(), await app.log.boundingBox()];
    expect(row.y).toBeGreaterThanOrEqual(view.y);
    expect(row.y + row.height).toBeLessThanOrEqual(view.y + view.height + 1);
  });

test('pasted lines are two commands, and saved commands keep their bytes, move and repeat', async () => {
  const app = await openTerminal();
  const { page, board, button, field, input } = app;
  await page.evaluate(() => navigator.clipboard.writeText('#1P1000\n#2P2000T500'));
  await input.press('Control+v');
  await input.press('Enter');
  await expectWire(app, '#1P1000\r\n#2P2000T500\r\n');
  board.clear();

  await button('Saved commands').click();
  for (const [label, text, choices, repeatMs] of [
    ['Wake up the sensor board', '55 AA', ['Hex'], ''],
    ['Poll', 'T?', ['Raw', 'CR'], '50'],
  ]) {
    await button('Add command').click();
    await field('Label').fill(label);
    await field('Text').fill(text);
    for (const name of choices) {
      await page.getByRole('dialog').getByRole('radio', { name, exact: true }).click();
    }
    await field('Repeat every, ms').fill(repeatMs);
    await button('Save').click();
  }
  await button('Reorder').click();
  await button('Move Poll up').click();
  await button('Close').click();
  const poll = page.getByRole('checkbox', { name: 'Repeat Poll' });
  await button(/^Send Wake/).click();
  await expectWire(app, '\x55\xaa');
  expect((await poll.boundingBox()).x).toBeLessThan((await button(/^Send Wake/).boundingBox()).x);
  await poll.click();
  await board.waitForText('T?\rT?\rT?\r');
  await button('Cancel repeating').click();
  await page.getByRole('checkbox', { name: 'Repeat Poll', checked: false }).waitFor();

  await page.getByRole('switch', { name: 'Raw mode' }).click();
  const key = await button('Ctrl-C').boundingBox();
  expect(key.x + key.width).toBeLessThan(page.viewportSize().width);
});

test('a file with a bad line is refused whole; sent raw, it shows progress until Cancel', async () => {
  const app = await openTerminal();
  const { page, board, button } = app;
  await button('Tools').click();
  await button('Send a file').click();
  const choosing = page.waitForEvent('filechooser');
  await button('Choose file').click();
  const buffer = Buffer.from('#1P1000\nG1 X100\nG1 X200\nG1 X300\n');
  await (await choosing).setFiles({ name: 'job.txt', mimeType: 'text/plain', buffer });
  await button('Send file').click();
  await page.getByText(/^Nothing was sent: line 2/).waitFor();
  await page.getByRole('button', { name: /^Delays/ }).click();
  for (const name of ['Raw', 'A reply']) await page.getByRole('radio', { name }).click();
  await button('Send file').click();
  await page.getByText('25%, waiting for a reply').waitFor();
  await board.write('ok\n');
  await page.getByText('50%, waiting for a reply').waitFor();
  await button('Cancel sending').click();
  await button('Cancel sending').waitFor({ state: 'detached' });
  await expectWire(app, '#1P1000\nG1 X100\n');
});

test('the mouse copies the rows that it selects, also across more than a screen', async () => {
  const app = await openTerminal({ browser: { viewport: DESKTOP } });
  const { page, board } = app;
  async function pointAt(text, side) {
    await expectInView(app, text);
    const { x, y, width } = await rowOf(app, text).boundingBox();
    await page.mouse.move(x + side * width, y + 8, { steps: 3 });
  }
  async function expectCopied(from, to) {
    await page.keyboard.press('Control+c');
    await waitFor(async () => {
      const copied = await page.evaluate(() => navigator.clipboard.readText());
      expect(copied.trim().replace(/^[\d:.]+ in +/gm, '')).toBe(
        numbered(from, to).trim().replace(/\r/g, ''),
      );
    });
  }
  await board.write(numbered(1, 400));
  await expectInView(app, 'line 400');
  await board.write(numbered(401, 1000));
  await pointAt('line 998', 1);
  await page.mouse.down();
  await pointAt('line 985', 0);
  await page.mouse.up();
  await board.write(numbered(1001, 4000));
  await app.button('Jump to end · 3000 new').waitFor();
  await expectCopied(985, 998);

  await page.keyboard.press('Home');
  await pointAt('line 5', 0);
  await page.keyboard.down('Shift');
  await page.mouse.down();
  await page.mouse.up();
  await page.keyboard.up('Shift');
  await expectCopied(5, 998);

  await pointAt('line 1', 0);
  await page.mouse.down();
  await pointAt('line 18', 1);
  await page.mouse.up();
  await expectCopied(1, 18);
});

test('a search finds what came while scrolled back, and shows a match among its neighbours', async () => {
  const app = await openTerminal();
  const { page, board, button, log } = app;
  await board.write(numbered(1, 600));
  await expectInView(app, 'line 600');
  await log.press('Home');
  await expectInView(app, 'line 1');
  await board.write(`fault A\r\n${numbered(601, 1200)}fault B\r\n${numbered(1201, 1800)}`);
  await button('Jump to end · 1202 new').waitFor();

  await button('Search').click();
  await app.field('Search the log').fill('fault');
  await rowOf(app, 'fault A').click();
  for (const text of ['line 600', 'fault A', 'line 601']) await expectInView(app, text);
  await button('Later match').click();
  await page.getByText('2 of 2').waitFor();
  for (const text of ['line 1200', 'fault B', 'line 1201']) await expectInView(app, text);

  const other = await app.context.newPage();
  await other.goto(app.url);
  await other.getByRole('tab', { name: 'Terminal' }).click();
  await other.getByText('line 1800').waitFor();
  await button('All matches').click();
  await waitFor(async () => expect(await app.rows()).toEqual(['in fault A', 'in fault B']));
});

test('a phone on its side has room for the plot, which takes turns with a search', async () => {
  const app = await openTerminal({ browser: { viewport: { width: 800, height: 336 } } });
  await app.button('Plot').click();
  await app.board.write('1 2 3 4 5 6 7 8\n'.repeat(5));
  const plot = app.page.getByRole('img', { name: /^Plot of/ });
  expect((await plot.boundingBox()).height).toBeGreaterThan(80);

  await app.button('Search').click();
  await plot.waitFor({ state: 'detached' });
  expect((await app.log.boundingBox()).height).toBeGreaterThan(40);
  await app.button('Plot').click();
  await plot.waitFor();
  expect(await app.field('Search the log').count()).toBe(0);
});
