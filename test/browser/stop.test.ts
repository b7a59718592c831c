import { defaultJoint } from '../../src/model/joints/joint';
import { connectPage } from '../support/real/connectPage';
import { waitFor } from '../support/waitFor';
import { launchControl } from '../support/browser/launchControl';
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
  await app.page.keyboard.press('End');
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

test('a servo outside new limits, and a Stop that was not delivered, are shown until put right', async () => {
  const app = await launchControl({ preferences: { control: { live: true } } });
  const { api } = await connectPage(app.page.url());
  await api.control.setPulse(1, 2400, { send: true });
  await app.board.waitForText('T500\r\n');
  await app.page.waitForTimeout(600);
  await api.joints.save([{ ...defaultJoint(1), name: 'Elbow', maxUs: 2000 }]);
  await app.page
    .getByText('Elbow is at 2400 µs, outside its limits of 500-2000.')
    .first()
    .waitFor();

  await app.board.unplug();
  await app.page.getByText('No device').first().waitFor();
  await app.button('Stop').click();
  const notice = app.page.getByText('Stop was not delivered').first();
  await notice.waitFor();
  app.board.replug();
  await notice.waitFor({ state: 'detached' });
  await waitFor(() => expect(app.board.lines()).toEqual(['#1P2400T500', '#STOP']));
});
