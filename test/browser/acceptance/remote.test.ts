import { waitFor } from '../../support/browser/launchApp';
import { expectCounters, launchListening } from '../../support/browser/remoteTab';
import {
  expectLines,
  expectNothingSent,
  shown,
  waitForLogLine,
} from '../../support/browser/screenActions';

test('acceptance check 8: a remote move reaches the board, is logged and counted', async () => {
  const app = await launchListening();
  const computer = await app.createPeer();
  await computer.send('#1P1500T100');

  await expectLines(app, ['#1P1500T100']);
  await expectCounters(app, { Received: 1, Forwarded: 1, Rejected: 0 });
  await shown(app, `${computer.host}:${computer.port}`).waitFor();
  await waitForLogLine(app, /udp-in .*#1P1500T100$/);
});

test('acceptance check 9: bad remote input gets ERR, and nothing goes out', async () => {
  const app = await launchListening();
  const computer = await app.createPeer();

  expect(await computer.ask('#20P100')).toBe('ERR channel 20 is outside 1-16');
  await expectCounters(app, { Received: 1, Forwarded: 0, Rejected: 1 });
  await expectNothingSent(app);
});

test("acceptance check 10: a listener on the app's port receives the device's OK", async () => {
  const app = await launchListening();
  const listener = await app.createPeer({ port: app.udpPort });
  const sender = await app.createPeer();
  await sender.send('#1P1500T100');
  await expectLines(app, ['#1P1500T100']);

  await app.board.write('OK\n');
  await waitFor(() => expect([listener.received, sender.received]).toEqual([['OK'], ['OK']]));
  await waitForLogLine(app, /udp-out .*OK$/);
});
