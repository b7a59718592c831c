import { once } from 'node:events';
import { WebSocket } from 'ws';
import { onCleanUp } from '../support/cleanUp';
import { createBench } from '../support/real/createBench';
import { startCli } from '../support/real/runCli';
import { codeOf, connectFlags } from '../support/real/sharedRobot';
import { waitFor } from '../support/waitFor';

const BLENDER = ['--blender', 'ticks', '--blender-port', '0'];

async function launch(command: string[]) {
  const bench = await createBench({ args: BLENDER });
  return { ...bench, ...(await follow(startCli([...command, ...bench.flags]))) };
}

async function follow(cli) {
  const [, port] = await cli.waitForOutput(/connect to host 127\.0\.0\.1, port (\d+)/);
  await cli.waitForOutput(/^(Listening on UDP|http:)/m);

  /** With the add-on's own headers, unless others are given. */
  async function connect(headers = {}) {
    const origin = `http://127.0.0.1:${port}`;
    const socket = new WebSocket(`ws://127.0.0.1:${port}/`, { headers: { origin, ...headers } });
    onCleanUp(() => socket.terminate());
    await once(socket, 'open');
    return { socket, send: (hex: string) => socket.send(Buffer.from(hex, 'hex')) };
  }
  return { ...cli, port, connect };
}

test('app follows Blender', async () => {
  const { board, connect } = await launch(['app', '--no-open', '--http-port', '0']);
  (await connect()).send('3c0001773e');
  await waitFor(() => expect(board.lines()).toEqual(['#1P1526T1000']));
});

test('app --connect passes Blender on to the robot', async () => {
  const robot = await launch(['bridge', '--share']);
  const flags = [...connectFlags(`127.0.0.1:${robot.udpPort}`), '--code', await codeOf(robot)];
  const computer = await follow(startCli([...flags, ...BLENDER]));
  (await computer.connect()).send('3c0001773e');
  await waitFor(() => expect(robot.board.lines()).toEqual(['#1P1526T1000']));
});

test('bridge follows Blender until a Stop', async () => {
  const { board, connect, createPeer, waitForOutput } = await launch(['bridge']);
  const blender = await connect();
  blender.send('3c0001773e');
  blender.send('3c01013e3e');
  blender.send('3c0200013e');
  await waitFor(() => expect(board.lines().join()).toMatch(/^#1P1526.*#2P1294T1000$/));
  await waitForOutput(/Left out of Blender's move: channel 3 pulse 4 is outside 500-2500/);

  await (await createPeer()).ask('#STOP');
  blender.send('3c0001783e');
  await once(blender.socket, 'close');
  await waitForOutput(/live mode ended: the robot was stopped/);
  (await connect()).send('3c0001793e');
  await waitFor(() => expect(board.lines().slice(-2)).toEqual(['#STOP', '#1P1534T1000']));
});

test('web pages, other bytes and a busy port are refused', async () => {
  const { board, connect, flags, port, waitForOutput } = await launch(['bridge']);
  for (const headers of [
    { origin: 'http://page.invalid' },
    { origin: `http://page.invalid:${port}`, host: `page.invalid:${port}` },
    { 'user-agent': 'Mozilla/5.0' },
  ]) {
    await expect(connect(headers)).rejects.toThrow('401');
  }
  (await connect()).socket.send('#1P1500T100');
  await waitForOutput(/live mode ended: it sent something that is not a servo position/);
  expect(board.lines()).toEqual([]);

  const second = await startCli(['bridge', ...flags, '--blender-port', port]).exited;
  expect(second).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/in use.*--blender-port/),
  });
});
