// Draws the manual's pictures from the built app. To draw only some: npm run screenshots -- arm head
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import UPNG from 'upng-js';
import { middleOf } from '../test/support/browser/fingers';
import { cleanUp, PHONE } from '../test/support/browser/launchApp';
import { launchRobot } from '../test/support/browser/launchRobot';

const FOLDER = join(__dirname, '../docs/images');
const SCALE = 2;
const WEBP_QUALITY = 75;
/** For the horns to arrive. */
const SETTLE_MS = 1200;
/** These two keep the README's animations under a megabyte in all. */
const SHORTEST_FRAME_MS = 45;
const COLOUR_COUNT = 48;

type App = Awaited<ReturnType<typeof launchRobot>>;

function save(name: string, bytes: Buffer) {
  writeFileSync(join(FOLDER, name), bytes);
  console.log(`${name}, ${Math.round(bytes.length / 1000)} kB`);
}

async function tidy({ page, button }: App) {
  if (await button('Dismiss').isVisible()) await button('Dismiss').click();
  await page.mouse.move(0, 0);
  await page.evaluate('document.activeElement.blur()');
}

async function photograph(app: App, name: string, waitMs = SETTLE_MS) {
  await tidy(app);
  await sleep(waitMs);
  // Playwright writes only PNG and JPEG, which are twice the size.
  const devTools = await app.context.newCDPSession(app.page);
  const { data } = await devTools.send('Page.captureScreenshot', {
    format: 'webp',
    quality: WEBP_QUALITY,
    clip: { x: 0, y: 0, ...PHONE, scale: SCALE },
  });
  save(`${name}.webp`, Buffer.from(data, 'base64'));
}

/** An animated PNG of the screen for as long as `act` takes. */
async function film(app: App, name: string, act: () => Promise<unknown>) {
  const devTools = await app.context.newCDPSession(app.page);
  const frames: { data: string; atMs: number }[] = [];
  devTools.on('Page.screencastFrame', ({ data, metadata, sessionId }) => {
    const atMs = metadata.timestamp * 1000;
    if (atMs - (frames.at(-1)?.atMs ?? 0) >= SHORTEST_FRAME_MS) frames.push({ data, atMs });
    // The last frame can come as the page closes.
    devTools.send('Page.screencastFrameAck', { sessionId }).catch(() => {});
  });
  await tidy(app);
  await devTools.send('Page.startScreencast', { maxWidth: PHONE.width, maxHeight: PHONE.height });
  await act();
  const endMs = Date.now();
  await devTools.send('Page.stopScreencast');

  const pictures = frames.map(({ data }) => UPNG.decode(Buffer.from(data, 'base64')));
  const pixels = pictures.flatMap((picture) => UPNG.toRGBA8(picture));
  const delaysMs = frames.map(({ atMs }, at) => Math.round((frames[at + 1]?.atMs ?? endMs) - atMs));
  const [{ width, height }] = pictures;
  save(`${name}.png`, Buffer.from(UPNG.encode(pixels, width, height, COLOUR_COUNT, delaysMs)));
}

async function plain(app: App) {
  await app.toggle('Live').click();
  for (const channel of [1, 2, 3]) await app.toggle(`Channel ${channel} enabled`).click();
  await app.pose({ 5: 2100, 4: 1750, 3: 1150, 2: 1900, 1: 1050 });
  await photograph(app, 'control');
  await app.press('Send all');
  await app.tab('Terminal');
  await app.type('Command', '#3P1200T400');
  await photograph(app, 'terminal');
}

async function arm(app: App) {
  await app.openSetup(2);
  await app.press('Calibrate', /^Wake at/);
  await sleep(SETTLE_MS);
  for (let tap = 0; tap < 12; tap++) await app.press('Creep down 2°');
  await photograph(app, 'calibration');
  await app.press('Close', 'Back');
  await app.openShelf('Poses');
  await app.press(/^Down left/, 'Go to');
  await photograph(app, 'pose');
  await app.press('Back', 'Go to Ready', 'Go to Open');
  await app.openSequence('Pick and place');
  await sleep(SETTLE_MS);
  await film(app, 'arm', async () => {
    await app.press('Play');
    await app.button('Pause').waitFor();
    await app.button('Play').waitFor();
  });
  await app.press('Play');
  await photograph(app, 'sequence', 4400);
}

async function hexapod(app: App) {
  await app.press('Wiring');
  await photograph(app, 'wiring-screen');
  await app.press('Back', 'Gaits');
  await photograph(app, 'gaits');
  await app.press('Back');
  await app.tab('Drive');
  await app.press('Button 1: Stand');
  await photograph(app, 'drive');
  const { x, y } = await middleOf(app.role('group', 'Left pad'));
  const { mouse } = app.page;
  await film(app, 'hexapod', async () => {
    await mouse.move(x, y);
    await mouse.down();
    await mouse.move(x, y - 35, { steps: 8 });
    await sleep(2400);
    await mouse.up();
    await sleep(600);
  });
}

async function head(app: App) {
  await app.tab('Drive');
  // A computer with no speaker says so at the first sound, which should not be the filmed one.
  await app.press('Button 1: Hello');
  await sleep(3 * SETTLE_MS);
  await app.press('Button 3: Happy');
  await photograph(app, 'head');
  await app.openShelf('Shows');
  await app.press(/^Greeter/);
  await photograph(app, 'show');
  await app.press('Back');
  await app.openSequence('Hello');
  await photograph(app, 'timeline');
  await film(app, 'talking-head', async () => {
    await app.press('Play');
    await app.button('Pause').waitFor();
    await app.button('Play').waitFor();
  });
}

const CHAPTERS = [
  [plain, []],
  [arm, ['--template', 'arm']],
  [hexapod, ['--template', 'hexapod-18', '--robot', 'Hex']],
  [head, ['--template', 'head', '--robot', 'Head']],
] as const;

async function main(names: string[]) {
  for (const [chapter, args] of CHAPTERS) {
    if (names.length > 0 && !names.includes(chapter.name)) continue;
    try {
      const browser = { deviceScaleFactor: SCALE };
      await chapter(await launchRobot({ serial: 'virtual', args: [...args], browser }));
    } finally {
      await cleanUp();
    }
  }
}

void main(process.argv.slice(2));
