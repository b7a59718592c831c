import { setTimeout as sleep } from 'node:timers/promises';
import { startApp, waitFor } from '../support/browser/launchApp';
import { connectPage } from '../support/real/connectPage';
import { createBench } from '../support/real/createBench';

test('of what a page sent while the app was suspended, only Stop is obeyed', async () => {
  const { flags, board } = await createBench({});
  const { host, url } = await startApp(flags);
  const { api } = await connectPage(url);
  const move = (pulseUs: number) => api.terminal.send(`#1P${pulseUs}T100`, 'servo', null);

  host.child.kill('SIGSTOP');
  await sleep(300);
  const answers = Promise.all([move(2000), api.app.stop(), move(2100)]);
  await sleep(2100);
  host.child.kill('SIGCONT');
  const refusal = { reason: expect.stringContaining('suspended') };
  expect(await answers).toMatchObject([refusal, { ok: true }, refusal]);

  await waitFor(async () => expect(await move(900)).toMatchObject({ ok: true }));
  await waitFor(() => expect(board.lines()).toEqual(['#STOP', '#1P900T100']));
});
