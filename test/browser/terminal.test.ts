import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { bytesOf } from '../support/browser/chromium';
import { DESKTOP, PHONE, waitFor } from '../support/browser/launchApp';
import { numbered, openTerminal } from '../support/browser/openTerminal';
import { limitFileSize } from '../support/real/limitFileSize';

const expectRows = (app, rows) => waitFor(async () => expect(await app.rows()).toEqual(rows));

async function choose(app, option) {
  await app.button('Tools').click();
  await app.page.getByRole('radio', { name: option }).click();
  await app.button('Close').click();
}

test('the log shows traffic as text or hex, and can be copied and cleared', async () => {
  const app = await openTerminal();
  const { page, board, button, log } = app;
  await page.getByText('No traffic yet').waitFor();
  await app.send('#1p1500 t100');
  await board.waitForText('#1P1500T100\r\n');
  await board.write(Buffer.from('\x1b[2J\x1b[31m<b>hot</b>\x1b[0m\r\n\x00\xff\n> \xc2', 'latin1'));
  await expectRows(app, ['out #1P1500T100', 'in <b>hot</b>', 'in ^@\ufffd', 'in > ']);
  await board.write(Uint8Array.of(0xb0));
  await log.getByText('> °').waitFor();
  const color = await log.getByText('<b>hot</b>').evaluate((span) => getComputedStyle(span).color);
  const [red, green] = color.match(/\d+/g).map(Number);
  expect(red).toBeGreaterThan(2 * green);

  await button('Copy').click();
  await page.getByText('Copied 4 lines').waitFor();
  expect(await page.evaluate('navigator.clipboard.readText()')).toMatch(
    /^\d\d:\d\d:\d\d\.\d{3} out #1P1500T100\n\S+ in <b>hot<\/b>\n/,
  );

  await choose(app, 'Hex');
  await choose(app, 'Delta');
  expect((await app.rows()).slice(2)).toEqual(['in 00 FF 0A', 'in 3E 20 C2 B0']);
  expect(await log.getByRole('listitem').first().textContent()).toMatch(/^\+0\.000 out 23 31/);

  await button('Clear log').click();
  await page.getByText('No traffic yet').waitFor();
});

test('a refused line is kept and offers Send raw; raw mode, keys and hex reach the device', async () => {
  const app = await openTerminal();
  const { page, board, button, input } = app;
  await app.send('AT+GMR');
  await page.getByText('Raw text escapes channel limits.').waitFor();
  expect(await input.inputValue()).toBe('AT+GMR');
  await button('Send raw').click();
  await waitFor(async () => expect(await input.inputValue()).toBe(''));

  await page.getByRole('switch', { name: 'Raw mode' }).click();
  await page.getByRole('radio', { name: 'LF', exact: true }).click();
  await input.fill('#1P2600T5000');
  await page.getByText(/pulse 2600 is outside 500-2500/).waitFor();
  await button('Send').click();
  await button('Ctrl-C').click();

  await button('Tools').click();
  await page.getByRole('switch', { name: 'Send as hex' }).click();
  await button('Close').click();
  await app.send('55 AA 0');
  await waitFor(() =>
    expect(board.bytes().toString('latin1')).toBe('AT+GMR\r\n#1P2600T5000\n\x03\x55\xaa\x00'),
  );
});

test('recent input comes back by arrow key or from a list, and a draft survives', async () => {
  const app = await openTerminal();
  const { button, input } = app;
  await app.send('#1P1000');
  await app.send('#2P2000');
  await input.fill('half');
  const seen = [];
  for (const key of ['ArrowUp', 'ArrowUp', 'ArrowUp', 'ArrowDown', 'ArrowDown']) {
    await input.press(key);
    seen.push(await input.inputValue());
  }
  expect(seen).toEqual(['#2P2000', '#1P1000', '#1P1000', '#2P2000', 'half']);
  await button('Recent input').click();
  await button('#1P1000').click();
  expect(await input.inputValue()).toBe('#1P1000');
});

test('search and direction filters find an error that a flood has passed', async () => {
  const app = await openTerminal();
  const { page, board, button } = app;
  await board.unplug();
  await button(/^Show \d+ errors?$/).waitFor();
  expect(await button('Send').isDisabled()).toBe(true);
  board.replug();
  await app.waitUntilConnected();
  await board.write(numbered(1, 5000));
  await app.log.getByText('line 5000').waitFor();

  await button(/^Show \d+ errors?$/).click();
  await waitFor(async () => expect((await app.rows()).at(-1)).toMatch(/^error .* was unplugged$/));
  await page.getByRole('checkbox', { name: 'Show error' }).click();
  await app.field('Search the log').fill('LINE 499');
  await page.getByText('10 lines').waitFor();
  await app.field('Search the log').fill('line 4990');
  await expectRows(app, ['in line 4990']);
  await page.getByRole('checkbox', { name: 'Show out' }).click();
  await page.getByText('No lines match').waitFor();
  await button(/^Show \d+ errors?$/).click();
  expect(await app.field('Search the log').inputValue()).toBe('');
  await button('Search').click();
  await app.log.getByText('line 5000').waitFor();
});

test('scrolling up holds the view through a flood, reaches the first line, and jumps back', async () => {
  const app = await openTerminal();
  const { page, board, button, log } = app;
  await board.write(numbered(1, 200));
  await log.getByText('line 200').waitFor();
  await log.hover();
  await page.mouse.wheel(0, -60);
  await button('Jump to end').waitFor();
  const held = log.getByText('line 190');
  const place = await held.boundingBox();

  await board.write(numbered(201, 3200));
  await button('Jump to end · 3000 new').waitFor();
  expect(await held.boundingBox()).toEqual(place);
  await log.press('Home');
  await waitFor(async () => expect(await app.rows()).toContain('in line 1'));

  await button(/^Jump to end/).click();
  const last = log.getByText('line 3200');
  await waitFor(async () => {
    const [row, view] = [await last.boundingBox(), await log.boundingBox()];
    expect(view.y + view.height - row.y).toBeGreaterThan(0);
    expect(view.y + view.height - row.y).toBeLessThan(30);
  });

  await log.press('PageUp');
  await button('Jump to end').waitFor();
  await log.press('End');
  await button('Jump to end').waitFor({ state: 'detached' });
});

test('a recording goes on behind another tab and across a replug, and is shared whole', async () => {
  const app = await openTerminal();
  const { page, board, button } = app;
  const before = Buffer.from(numbered(1, 3000));
  const after = Buffer.from(Array.from({ length: 256 }, (_, byte) => byte));
  await app.record();
  await page.getByRole('tab', { name: 'Remote' }).click();
  await board.write(before);
  const folder = join(app.dataFolder, 'recordings');
  const onDisk = () => readFileSync(join(folder, readdirSync(folder)[0]));
  await waitFor(() => expect(onDisk().length).toBe(before.length));

  await board.unplug();
  await page.getByRole('banner').getByText('No device').waitFor();
  board.replug();
  await app.waitUntilConnected();
  await board.write(after);
  await app.show();
  await app.log.getByText('xyz').waitFor();
  await app.finishRecording();

  const downloading = page.waitForEvent('download');
  await button(/^Share serial-/).click();
  const shared = await bytesOf(await downloading);
  expect(shared.equals(Buffer.concat([before, after]))).toBe(true);

  await button(/^Delete serial-/).click();
  await button('Delete').click();
  await page.getByText('No recordings').waitFor();
  expect(readdirSync(folder)).toEqual([]);
});

test('a disk that takes no more is reported, and the file keeps its start', async () => {
  const app = await openTerminal();
  await app.record();
  limitFileSize(app.host.child.pid, 1000);
  await app.board.write(numbered(1, 500));
  await app.page
    .getByRole('alert')
    .getByText(/^Recording stopped/)
    .waitFor();
  const folder = join(app.dataFolder, 'recordings');
  const kept = readFileSync(join(folder, readdirSync(folder)[0]), 'utf8');
  expect(kept).toBe(numbered(1, 500).slice(0, 1000));
});

test('the plot follows the numbers in the output', async () => {
  const { page, board, button } = await openTerminal();
  await button('Plot').click();
  await page.getByText(/^No numbers to plot yet/).waitFor();
  await board.write('a:1 b:10\r\nbooting\r\na:2 b:5\r\na:3 b:-2.5\r\n');
  await page.getByText('b -2.5', { exact: true }).waitFor();
  const trace = page.getByRole('img', { name: 'Plot of a, b' }).locator('path').last();
  await waitFor(async () => {
    const heights = [...(await trace.getAttribute('d')).matchAll(/ ([\d.]+)/g)].map(([, y]) => +y);
    expect(heights).toHaveLength(3);
    expect(heights[0] < heights[1] && heights[1] < heights[2]).toBe(true);
  });
});

test('DTR switches on the virtual board, and a port with no control lines says so', async () => {
  const virtual = await openTerminal({ serial: 'virtual' });
  await virtual.button('Tools').click();
  await virtual.page.getByText('Keys and control lines').click();
  await virtual.page.getByRole('switch', { name: 'DTR' }).click();
  await virtual.page.getByRole('switch', { name: 'DTR', checked: true }).waitFor();
  await virtual.button('Reset').click();
  await virtual.page.getByText('Reset pulse sent').waitFor();

  const real = await openTerminal();
  await real.button('Tools').click();
  await real.page.getByText('Keys and control lines').click();
  await real.button('Break').click();
  await real.page.getByText(/This port has no DTR, RTS or break/).waitFor();
});

test('a phone on its side still shows the log, and finds raw mode in Tools', async () => {
  const app = await openTerminal({ browser: { viewport: { width: 740, height: 360 } } });
  await app.button('Tools').click();
  await app.page.getByRole('switch', { name: 'Raw mode' }).click();
  await app.button('Close').click();
  await app.send('AT');
  await expectRows(app, ['out AT']);
  expect((await app.log.boundingBox()).height).toBeGreaterThan(100);
});

test('a half-written saved command is not lost without a question', async () => {
  const { page, button, field } = await openTerminal();
  await button('Saved commands').click();
  await button('Add command').click();
  await field('Label').fill('Wave');
  await button('Save').click();
  await page.getByText(/command is empty/i).waitFor();
  await button('Close').click();
  await button('Keep editing').click();
  expect(await field('Label').inputValue()).toBe('Wave');
});

test.each([
  ['light', PHONE],
  ['dark', DESKTOP],
])('every part passes axe in the %s theme', async (colorScheme, viewport) => {
  const app = await openTerminal({ browser: { colorScheme, viewport } });
  const { page, board, button } = app;
  const colours = [30, 31, 32, 33, 34, 35, 36, 37, 90, 93, 97, 41, 47];
  await app.record();
  await board.write(
    `${numbered(1, 80)}a:1 b:2\na:2 b:1\n${colours.map((code) => `\x1b[${code}mtext `).join('')}\n`,
  );
  await app.log.getByText('text').first().waitFor();
  await app.send('AT');
  expect(await app.axeViolations()).toEqual([]);
  await page.getByRole('switch', { name: 'Raw mode' }).click();
  await button('Search').click();
  await button('Plot').click();
  expect(await app.axeViolations()).toEqual([]);
  for (const dialog of ['Tools', 'Saved commands', 'Recent input', 'Finish recording']) {
    await button(dialog).click();
    await page.getByRole('dialog').waitFor();
    expect(await app.axeViolations()).toEqual([]);
    await button('Close').click();
  }
});

test('a search marks its matches, across colours and in lines that come later', async () => {
  const app = await openTerminal();
  const marked = () =>
    app.log.locator('span[style*="background-color: rgb(227, 179, 65)"]').allTextContents();
  const expectMarks = (marks) => waitFor(async () => expect(await marked()).toEqual(marks));
  await app.board.write('a \x1b[31mWi\x1b[0mFi in range\r\n');
  await app.button('Search').click();

  await app.field('Search the log').fill('i');
  await expectMarks(['i', 'i', 'i']);
  await app.field('Search the log').fill('wifi');
  await expectMarks(['Wi', 'Fi']);
  await app.board.write('no WIFI\r\n');
  await expectMarks(['Wi', 'Fi', 'WIFI']);

  await app.button('Search').click();
  await expectMarks([]);
});
