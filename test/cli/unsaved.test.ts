import { startApp } from '../support/browser/launchApp';
import { waitUntilStored } from '../support/browser/screenActions';
import { connectPage } from '../support/real/connectPage';
import { createBench } from '../support/real/createBench';
import { valueOf } from '../support/simulated/simulatedApp';

it.each(['SIGTERM', 'SIGKILL'] as const)(
  'keeps a recording and the last edits through a reload and %s',
  async (signal) => {
    const bench = await createBench({});
    const { host, url } = await startApp(bench.flags);
    const first = await connectPage(url);
    const { id } = valueOf(await first.api.sequences.create('Dance'));
    valueOf(await first.api.sequences.record(id));
    await first.api.control.setPulse(1, 1200, { send: true });
    first.socket.close();

    const { api } = await connectPage(url);
    await api.control.setPulse(2, 1870, { send: true });
    await bench.board.waitForText('#2P1870');
    await api.sequences.rename(id, 'Waltz');
    if (signal === 'SIGKILL') {
      for (const text of ['1870]', '"pulseUs":1870', 'Waltz']) await waitUntilStored(bench, text);
    }
    await host.stop(signal);

    const { read, follow } = await connectPage((await startApp(bench.flags)).url);
    const ref = { id, stepId: null };
    await new Promise<void>((resolve) => follow('sequences.opened', ref, resolve));
    expect(read('sequences.opened', ref)).toMatchObject({ name: 'Waltz', channels: [1, 2] });
    expect(read('sequences.take')).toBeNull();
    expect(read('control.rows')).toMatchObject({ 1: { pulseUs: 1200 }, 2: { pulseUs: 1870 } });
  },
);
