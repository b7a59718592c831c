// Builds the arm of docs/guides/arm.md in the built app, on the virtual board, and photographs it.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { capturePickAndPlace, PICK_AND_PLACE, setUpArm } from '../test/support/browser/arm';
import { cleanUp, PHONE } from '../test/support/browser/launchApp';
import { launchRobot } from '../test/support/browser/launchRobot';
import { waitUntilListening } from '../test/support/browser/remoteTab';

const FOLDER = join(__dirname, '../docs/images');
const SCALE = 2;
const WEBP_QUALITY = 75;
/** For the horns to arrive. */
const SETTLE_MS = 1200;

type App = Awaited<ReturnType<typeof launchRobot>>;

async function photograph({ page, context, button }: App, name: string, waitMs = SETTLE_MS) {
  if (await button('Dismiss').isVisible()) await button('Dismiss').click();
  await page.mouse.move(0, 0);
  await page.evaluate('document.activeElement.blur()');
  await sleep(waitMs);
  // Playwright writes only PNG and JPEG, which are twice the size.
  const devTools = await context.newCDPSession(page);
  const { data } = await devTools.send('Page.captureScreenshot', {
    format: 'webp',
    quality: WEBP_QUALITY,
    clip: { x: 0, y: 0, ...PHONE, scale: SCALE },
  });
  const bytes = Buffer.from(data, 'base64');
  writeFileSync(join(FOLDER, `${name}.webp`), bytes);
  console.log(`${name}.webp, ${Math.round(bytes.length / 1000)} kB`);
}

async function setUp(app: App) {
  await setUpArm(app);
  await app.openSetup(2);
  await photograph(app, 'channel-setup');
  await app.press('Calibrate', 'Wake at 1500 µs');
  for (let tap = 0; tap < 14; tap++) await app.press('Creep down 25 µs');
  await photograph(app, 'calibration');
  await app.press('Close', 'Back', 'Channel 2 nudge and set-up', 'Home all');
  await app.button('Homing…').waitFor();
  await app.button('Home all').waitFor();
}

async function saveGroup(app: App) {
  await app.toggle('Live').click();
  for (let channel = 1; channel <= 6; channel++) {
    await app.toggle(`Channel ${channel} enabled`).click();
  }
  await app.pose({ 1: 1050, 2: 1900, 3: 1150, 4: 1750, 5: 2100, 6: 1300 });
  await app.press('Save as group 1');
  await app.text('Base').scrollIntoViewIfNeeded();
  await photograph(app, 'control');
  await app.press('Home all');
}

async function program(app: App) {
  await app.newSequence('Pick and place');
  await capturePickAndPlace(app);
  await app.tab(/^Steps/);
  await app.press('Edit');
  await app.fill({ 'Move time, ms': 800 });
  await app.role('radio', 'Ease both').click();
  await app.role('checkbox', 'Give every step these times and this easing').click();
  await app.press('Save');
  for (const [index, [name]] of [...PICK_AND_PLACE.entries()].reverse()) {
    await app.editStep(index + 1, { 'Step name': name });
  }
  await app.select(3);
  await app.press('Edit');
  await app.fill({ 'Then hold, ms': 300 });
  await photograph(app, 'step');
  await app.press('Save');
  await app.select(2);
  await app.press('Go to');
  await app.tab('Pose');
  await photograph(app, 'pose');
  await app.tab(/^Steps/);
  await app.press('Loop', 'Play');
  await app.see('Playing step 3');
  await photograph(app, 'sequence', 400);
  await app.press('Back');
  await photograph(app, 'groups');
  await app.press('End Pick and place');
}

async function driveRemotely(app: App) {
  await app.tab('Remote');
  await app.toggle('UDP server').click();
  await waitUntilListening(app);
  const peer = await app.createPeer();
  for (const line of ['#1P1200#2P1800T500', '#6P2400T300', '#6P1800T300']) await peer.ask(line);
  await photograph(app, 'remote');
  await app.tab('Terminal');
  await app.type('Command', '#3P1200T400');
  await photograph(app, 'terminal');
}

async function main() {
  mkdirSync(FOLDER, { recursive: true });
  try {
    const app = await launchRobot({ serial: 'virtual', browser: { deviceScaleFactor: SCALE } });
    for (const chapter of [setUp, saveGroup, program, driveRemotely]) await chapter(app);
  } finally {
    await cleanUp();
  }
}

void main();
