import { launchWithFingers, middleOf } from '../support/browser/fingers';
import { expectLines, shown } from '../support/browser/screenActions';

test('Stop acts once, on landing: for a jab that slides, beside a scroll, and by key', async () => {
  const app = await launchWithFingers();
  const stop = await middleOf(app.button('Stop'));
  const expectStops = (count) => expectLines(app, Array(count).fill('#STOP'));

  const resting = await app.land(stop);
  await expectStops(1);
  await resting.lift();
  await app.swipe(stop, [-20, 70]);
  await expectStops(2);

  const scrolling = await app.land(await app.pointOf('Channel 6 pulse'));
  await scrolling.move(0, -60);
  const second = await app.land(stop);
  await expectStops(3);
  await second.lift();
  await scrolling.lift();

  await app.type('Channel 1 value', 900);
  await expectLines(app, ['#STOP', '#STOP', '#STOP', '#1P900T500']);
  await app.button('Stop').press('Space');
  await app.board.waitForText('T500\r\n#STOP\r\n');
});

test('Stop commits nothing that is half typed, and Resume is far from it', async () => {
  const app = await launchWithFingers({ preferences: { remote: { enabled: true } } });
  await app.openSettings();
  await app.field('Other baud rate').fill('2304');

  await app.button('Stop').click();
  await app.button('Stop').tap();

  await expectLines(app, ['#STOP', '#STOP']);
  const resume = await app.button('Resume').boundingBox();
  expect(resume.y).toBeGreaterThan((await middleOf(app.button('Stop'))).y + 200);
  expect(await app.bar.innerText()).toContain('115200');
  await app.page.keyboard.type('00\n');
  await shown(app, '230400 baud').waitFor();

  await app.button('Resume').click();
  await app.button('Back').click();
  await app.openTab('Remote');
  await app.field('Port').fill('60');
  await app.button('Stop').click();
  await app.button('Resume').waitFor();
  expect(await app.field('Port').getAttribute('aria-invalid')).not.toBe('true');
});
