import { DESKTOP, waitFor } from '../support/browser/launchApp';
import { launchRobot } from '../support/browser/launchRobot';
import { longSequence } from '../support/samples/longSequence';
import { expectNothingSent } from '../support/browser/screenActions';
import { step } from '../support/simulated/simulatedApp';

const WAVE = [1000, 1400, 2000].map((pulseUs) => step({ 1: pulseUs }, 200));
const LISTENING = { remote: { enabled: true } };

const expectPulses = (app, pulses: number[]) =>
  waitFor(async () => {
    const rows: string[] = await app.steps.allInnerTexts();
    const shown = rows.map((row) => row.split('\n')).sort(([a], [b]) => Number(a) - Number(b));
    expect(shown.map(([, change]) => Number(change.split(' ')[1]) || 0)).toEqual(pulses);
  });

describe('editing', () => {
  test('copy, reorder, delete, undo and redo move nothing, and what is shown is played', async () => {
    const app = await launchRobot({ sequences: { Wave: WAVE } });
    await app.openSequence('Wave');
    await app.select(1);
    await app.press('Copy', 'Down');
    await expectPulses(app, [1000, 1400, 1000, 2000]);
    await app.editStep(4, { Place: 1, 'Channel 1': 2100 });
    await expectPulses(app, [2100, 1000, 1400, 1000]);
    await app.press('Undo edit');
    await expectPulses(app, [1000, 1400, 1000, 2000]);
    await app.press('Redo edit', 'Down', 'Up', 'Delete');
    await expectPulses(app, [1000, 1400, 1000]);
    await app.press('Undo edit', 'Speed 1×');
    await app.role('radio', '0.5×').click();
    await app.press('Play');
    await app.takeLines('#1P2100T400', '#1P1000T400', '#1P1400T400', '#1P1000T400');
  });

  test('a step with faults is not saved, and its text is not lost without a question', async () => {
    const app = await launchRobot({ sequences: { Wave: WAVE }, channels: { 1: { maxUs: 2000 } } });
    await app.openSequence('Wave');
    await app.editStep(2, { 'Move time, ms': 'slow', 'Channel 1': 2200, Place: 9 });
    await app.see('Move time must be a number');
    await app.see('Channel 1 pulse 2200 is outside 500-2000');
    await app.see('Place 9 is outside 1-3');
    await app.expectAccessible();
    await app.press('Close', 'Keep editing');
    const asked = app.page.waitForEvent('dialog');
    await app.page.evaluate('setTimeout(() => location.reload())');
    expect((await asked).type()).toBe('beforeunload');
    await (await asked).dismiss();
    expect(await app.field('Move time, ms').inputValue()).toBe('slow');
    await app.press('Close', 'Discard');
    await expectPulses(app, [1000, 1400, 2000]);
  });

  test('a sequence can be renamed, duplicated, deleted and brought back', async () => {
    const app = await launchRobot({ sequences: { Wave: WAVE, Nod: [] } });
    await app.openSequence('Wave');
    await app.press('More', 'Rename');
    await app.fill({ 'Sequence name': 'nod' });
    await app.press('Save');
    await app.see('Another sequence has that name');
    await app.fill({ 'Sequence name': 'Hello' });
    await app.press('Save', 'More', 'Duplicate sequence');
    await app.role('heading', 'Hello (2)').waitFor();
    await app.press('More', 'Delete sequence');
    await app.button('Play Hello').waitFor();
    expect(await app.button('Play Hello (2)').count()).toBe(0);
    await app.press('Undo', 'Play Hello (2)');
    await app.takeLines('#1P1000T200', '#1P1400T200', '#1P2000T200');
    await app.expectAccessible();
  });

  test('going to a step takes the whole pose, but sets no wheel turning', async () => {
    const steps = [step({ 1: 1000, 3: 1900 }, 200), step({ 2: 700 }, 200)];
    const app = await launchRobot({
      sequences: { Roll: steps },
      channels: { 3: { continuous: true } },
    });
    await app.openSequence('Roll');
    await app.select(2);
    await app.press('Go to');
    await app.takeLines('#1P1000#2P700T1000');
  });
});

describe('playing', () => {
  test('steps that new limits exclude are flagged, and nothing plays until they are mended', async () => {
    const app = await launchRobot({ sequences: { Wave: WAVE } });
    await app.openSetup(1);
    await app.fill({ Maximum: 1800 });
    await app.press('Save');
    await app.openShelf('Sequences');
    await app.see('Cannot play: the set-up excludes 1 step');
    expect(await app.button('Play Wave').isDisabled()).toBe(true);
    await app.press(/^Wave/, 'Play');
    await app.see('In step 3, channel 1 pulse 2000 is outside 500-1800');
    await app.expectAccessible();
    await expectNothingSent(app);
    await app.press('Show', 'Edit');
    await app.fill({ 'Channel 1': 1800 });
    await app.press('Save', 'Play');
    await app.takeLines('#STOP', '#1P1000T200', '#1P1400T200', '#1P1800T200');
  });

  test('it says when a speed cap slows it, and why it ended early', async () => {
    const app = await launchRobot({
      sequences: { Wave: WAVE, Nod: WAVE },
      channels: { 1: { speedCapUsPerS: 2000 } },
      preferences: LISTENING,
    });
    const peer = await app.reachByUdp();
    await app.openSequence('Wave');
    await app.press('Loop', 'Play');
    await app.see('a speed cap lengthens some steps');
    await app.board.waitForText('#1P2000T300\r\n');
    await app.press('Pause', 'Back', 'Play Nod');
    await app.see('Channel 1 is in two sequences');
    await app.press(/^Wave/, 'Continue');
    await peer.send('#1P1500T1000');
    await app.see(/Ended early at step \d: another command took a channel/);
    await app.press('Play');
    await app.button('Pause').waitFor();
    await app.board.unplug();
    await app.see(/Ended early at step \d: the device was lost/);
  });

  test('the playhead moves and leaves the list and the traces alone', async () => {
    const steps = [step({ 1: 1000 }, 100, { holdMs: 60_000 }), ...WAVE];
    const app = await launchRobot({ sequences: { Wait: steps }, browser: { viewport: DESKTOP } });
    await app.openSequence('Wait');
    await app.press('Play');
    await app.see('Playing step 1');
    await app.page.evaluate(`window.changes = 0;
      for (const part of document.querySelectorAll('[data-testid=step], [data-testid=plot] svg'))
        new MutationObserver(() => changes++).observe(part, { subtree: true, childList: true, attributes: true, characterData: true })`);
    const playheadX = async () => (await app.page.getByTestId('playhead').boundingBox()).x;
    const fromX = await playheadX();
    await waitFor(async () => expect(await playheadX()).toBeGreaterThan(fromX + 5));
    expect(await app.page.evaluate('changes')).toBe(0);
    await app.expectAccessible();
  });
});

describe('recording', () => {
  test('a performance from a slider and from UDP plays back through the same places', async () => {
    const app = await launchRobot({ preferences: { ...LISTENING, control: { timeMs: 100 } } });
    const peer = await app.reachByUdp();
    await app.newSequence('Dance');
    await app.press('Record');
    await app.pose({ 1: 1200 });
    await app.see('1 move');
    await peer.send('#2P1800T100');
    await app.see('2 moves');
    await peer.send('#1P1900T100');
    await app.see('3 moves');
    await app.expectAccessible();
    await app.press('Discard', 'Keep recording', 'Finish recording');
    await app.takeLines('#1P1200T100', '#2P1800T100', '#1P1900T100');
    await app.tab(/^Steps/);
    await app.press('Play');
    await waitFor(() => expect(app.board.lines().at(-1)).toMatch(/^#1P1900T\d+$/));
    expect(app.board.lines()[0]).toBe('#1P1500#2P1500T1000');
  });
});

test('a set-up that cannot be read is named, and its channel moves once it is saved again', async () => {
  const app = await launchRobot({ sequences: { Wave: WAVE }, channels: { 1: { minUs: 9 } } });
  await app.see('Set aside the set-up of channel 1: minimum 9 is outside 500-2500');
  await app.openShelf('Sequences');
  await app.see('Cannot play: the set-up excludes 3 steps');
  await app.tab('Control');
  await app.openSetup(1);
  await app.press('Save');
  await app.openShelf('Sequences');
  await app.press('Play Wave');
  await app.takeLines('#1P1000T200', '#1P1400T200', '#1P2000T200');
  expect(await app.text('Set aside').count()).toBe(0);
});

describe('at scale', () => {
  test('a tap on the plot finds its step among 10,000, of which few are drawn', async () => {
    const app = await launchRobot({ sequences: { Long: longSequence(10_000, 100).steps } });
    await app.openSequence('Long');
    await app.step(1).waitFor();
    const plot = app.page.getByTestId('plot');
    await plot.click({ position: { x: (await plot.boundingBox()).width * 0.75, y: 10 } });
    const selected = app.page.locator('[data-testid=step][aria-pressed=true]');
    const number = parseInt(await selected.innerText());
    expect(Math.abs(number - 7500)).toBeLessThan(60);
    expect(await app.steps.count()).toBeLessThan(60);

    // Zoomed in, the same plot spans the 60 steps around that one.
    await app.press('Zoom in');
    await plot.click({ position: { x: 1, y: 10 } });
    const first = number - ((number - 1) % 60);
    await waitFor(async () => expect(parseInt(await selected.innerText())).toBe(first));
    await app.press('More', `Play from step ${first}`);
    const pulseUs = Math.round(1500 + 450 * Math.sin((first - 1) / 9));
    await waitFor(() => expect(app.board.text()).toMatch(new RegExp(`^#1P${pulseUs}#2P`)));
  });

  test('any of many sequences can be found', async () => {
    const names = Array.from({ length: 300 }, (_, index) => `Move ${index + 1}`);
    const app = await launchRobot({
      sequences: Object.fromEntries(names.map((name) => [name, WAVE])),
    });
    await app.openShelf('Sequences');
    await app.press('Show more (290 left)');
    await app.button('Play Move 20').waitFor();
    await app.fill({ 'Find a sequence': 'move 299' });
    await app.press('Play Move 299');
    await app.takeLines('#1P1000T200', '#1P1400T200', '#1P2000T200');
  });
});
