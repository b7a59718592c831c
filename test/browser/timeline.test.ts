import { StepList } from '../../src/model/sequences/stepList';
import { middleOf } from '../support/browser/fingers';
import { DESKTOP, waitFor } from '../support/browser/launchApp';
import { launchRobot } from '../support/browser/launchRobot';
import { openTimeline } from '../support/browser/openTimeline';
import { seedRobot } from '../support/real/seedRobot';
import { keyedSequence, type PlainKey } from '../support/simulated/keys';
import { step } from '../support/simulated/simulatedApp';

const WAVE: PlainKey[] = [
  [0, 1000],
  [1000, 2000],
  [4000, 1500],
];
const ON_ITS_SIDE = { width: 844, height: 390 };

const seed = (other = {}) =>
  seedRobot({ name: 'Head', sequences: [{ ...keyedSequence({ 1: WAVE }), ...other }] });

test.each([
  ['upright', undefined],
  ['on its side', { browser: { viewport: ON_ITS_SIDE } }],
])('%s, fingers drag a key, pinch, scrub and scroll', async (_, options) => {
  const app = await openTimeline('Keyed', await seed(), options);
  const [first, second] = await app.keysOf(1);
  const secondDp = second.x - first.x;

  await app.swipe(second, [secondDp, 0]);
  await waitFor(async () => expect(await app.caption()).toContain('2000 µs at 0:02.00'));
  await app.press('Undo edit');
  await waitFor(async () => expect((await app.keysOf(1))[1]).toEqual(second));
  await app.swipe(second, [0, 30]);
  await waitFor(async () => expect(await app.caption()).toContain('1750 µs at 0:01.00'));

  const still = await app.land({ x: first.x, y: first.y + 48 });
  const moving = await app.land({ x: first.x + 60, y: first.y + 48 });
  await moving.move(60);
  await Promise.all([still.lift(), moving.lift()]);
  await waitFor(async () =>
    expect((await app.keysOf(1))[1].x).toBeCloseTo(first.x + 2 * secondDp, 0),
  );
  expect(app.board.lines()).toEqual([]);

  await app.press('Live');
  const ruler = await middleOf(app.page.getByTestId('ruler'));
  await app.swipe({ x: first.x, y: ruler.y }, [secondDp, 0]);
  await waitFor(() => expect(app.board.lines().at(-1)).toMatch(/^#1P1375T/));

  await app.swipe({ x: ruler.x, y: ruler.y + 150 }, [0, -100]);
  await app.see('Device may lack power');
  await waitFor(async () =>
    expect((await app.role('checkbox', 'Arm Channel 1').boundingBox()).y).toBeLessThan(ruler.y),
  );
});

test('with a mouse, steps are shown as keys, and become keys only after a question', async () => {
  const steps = [step({ 1: 1000 }, 500, { name: 'Down' }), step({ 1: 2000 }, 1500)];
  const app = await openTimeline(
    'Nod',
    await seed({ name: 'Nod', steps: StepList.of(steps), tracks: undefined }),
    {
      browser: { viewport: DESKTOP, hasTouch: false },
    },
  );
  const keyCount = async (count: number) =>
    waitFor(async () => expect(await app.keysOf(1)).toHaveLength(count));
  await app.press('Timeline');
  const [first, second] = await app.keysOf(1);
  const addKey = () => app.page.mouse.dblclick((first.x + second.x) / 2, first.y);
  await addKey();
  await app.press('Keep the steps', 'Add key', 'Turn into keys');
  await keyCount(3);

  await app.press('Edit key');
  await app.fill({ 'Value (µs)': 900, 'Time (ms)': 2500 });
  await app.press('Save');
  await app.see(/time 2500 is outside 501-1999/i);
  await app.fill({ 'Time (ms)': 1500 });
  await app.press('Save');
  await app.see('900 µs at 0:01.50');
  await app.press('Copy', 'To the start', 'Paste');
  await app.see('900 µs at 0:00.00');
  await app.press('Delete');
  await keyCount(3);
  expect(await app.axeViolations()).toEqual([]);

  await app.press('Steps, name and export');
  await app.see('3 keys on the timeline');
  await app.press('Undo edit', 'Undo edit', 'Undo edit', 'Undo edit');
  await app.see('Down');
});

test('a lane is performed on its slider after the count-in, while the other plays', async () => {
  const app = await openTimeline('Keyed', await seed());
  await app.role('checkbox', 'Arm Channel 2').click();
  await app.press('Record');
  await app.role('heading', 'Recording').waitFor();
  await app.swipe(await middleOf(app.role('slider', 'Channel 2')), [120, 0]);
  await waitFor(() => expect(app.board.lines().join()).toMatch(/(?=.*#1P2000)(?=.*#2P2)/));
  await app.keysOf(2);
  await app.press('Finish take');
  await app.see(/^Recorded \d+ keys/);
  await app.press('Undo');
  await app.page.getByTestId('keys-2').waitFor({ state: 'detached' });
});

test('on a small phone on its side, a banner leaves the stage of a take in view', async () => {
  const app = await launchRobot({ args: ['--template', 'head'] });
  await app.press('Stop');
  await app.see('Device may lack power');
  await app.openShelf('Sequences');
  await app.press(/^Hello/);
  await app.role('checkbox', 'Arm Jaw').click();
  await app.page.setViewportSize({ width: 568, height: 320 });
  await app.press('Record');
  await app.button('Perform with sliders').waitFor();
  const clock = await app.role('slider', 'Playhead').boundingBox();
  const banner = await app.button('Dismiss').first().boundingBox();
  expect(clock.height).toBeGreaterThan(40);
  expect(banner.y).toBeLessThan(clock.y);
});
