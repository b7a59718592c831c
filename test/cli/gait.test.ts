import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { onCleanUp } from '../support/cleanUp';
import { launchBridge } from '../support/real/launchBridge';
import { APP_HOST } from '../support/real/udpPeer';
import { waitFor } from '../support/waitFor';

function startGait(udpPort: number, strides: number) {
  const script = resolve(__dirname, '../../examples/gait.py');
  const args = [script, APP_HOST, `--port=${udpPort}`, `--strides=${strides}`];
  const running = promisify(execFile)('python3', args);
  onCleanUp(() => running.child.kill());
  return running;
}

test('the example gait walks the virtual board, and ends standing', async () => {
  const bridge = await launchBridge({ serial: 'virtual' });
  // The reply to the last move may come after the script has left.
  expect((await startGait(bridge.udpPort, 1)).stdout).toMatch(/^Sent 13 moves and heard [1-9]/);
  const answer = await (await bridge.createPeer()).ask('STATUS');
  const status = JSON.parse(answer.slice('STATUS '.length));
  expect(status).toMatchObject({ virtual: true, forwarded: 13, rejected: 0, replaced: 0 });
  expect(Object.values(status.pose)).toEqual(new Array(12).fill(1500));
});

test('it lifts one tripod at a time, and Ctrl-C stops the board', async () => {
  const { udpPort, board } = await launchBridge();
  const gait = startGait(udpPort, 1000);
  await waitFor(() => expect(board.lines().length).toBeGreaterThan(13));
  const liftedKnees = board
    .lines()
    .map((line) => [2, 4, 6, 8, 10, 12].filter((knee) => !line.includes(`#${knee}P1500`)).join());
  expect(new Set(liftedKnees)).toEqual(new Set(['', '2,6,10', '4,8,12']));

  gait.child.kill('SIGINT');
  await expect(gait).rejects.toMatchObject({ code: 130 });
  await waitFor(() => expect(board.lines().at(-1)).toBe('#STOP'));
});
