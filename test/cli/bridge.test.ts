import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { DATABASE_NAME } from '../../src/platforms/node/storage';
import { createBench } from '../support/real/createBench';
import { launchBridge } from '../support/real/launchBridge';
import { createPseudoTerminal } from '../support/real/pseudoTerminal';
import { runCli, startCli } from '../support/real/runCli';
import { seedDataFolder } from '../support/real/seedDataFolder';
import { APP_HOST } from '../support/real/udpPeer';
import { waitFor } from '../support/waitFor';

it('puts a datagram on the serial line, and brings the reply back to both ports', async () => {
  const { board, createPeer, udpPort } = await launchBridge();
  const [sender, listener] = [await createPeer(), await createPeer({ port: udpPort })];
  await sender.send('#1p1500 t100');
  await waitFor(() => expect(board.text()).toBe('#1P1500T100\r\n'));
  await board.write('OK\n');
  await waitFor(() => expect([sender.received, listener.received]).toEqual([['OK'], ['OK']]));
});

it('waits for its device, and carries on across unplug and replug', async () => {
  const board = createPseudoTerminal();
  await board.unplug();
  const bridge = await launchBridge({ serial: board });
  const peer = await bridge.createPeer();

  for (const [round, move] of ['#1P1000T100', '#2P2000T100'].entries()) {
    expect(await peer.ask('#3P500T100')).toBe('ERR no device');
    board.clear();
    board.replug();
    await waitFor(() => expect(bridge.output.stdout.match(/^Connected/gm)).toHaveLength(round + 1));
    await peer.send(move);
    await waitFor(() => expect(board.lines()).toEqual([move]));
    await board.unplug();
    await waitFor(() => expect(bridge.output.stdout).toMatch(/Waiting for \S+\n$/));
  }
});

it('says that the serial port is busy, and takes it once it is free', async () => {
  const first = await launchBridge();
  const second = await launchBridge({ serial: first.board });
  await second.waitForOutput(/in use by another program/);
  await first.stop();
  await second.waitForOutput(/^Connected/m);
});

it.each(['SIGINT', 'SIGTERM', 'SIGHUP', 'SIGUSR2', 'SIGABRT'] as const)(
  'drops its backlog, stops the board and ends cleanly on %s',
  async (signal) => {
    const { board, createPeer, stop } = await launchBridge({ args: ['--baud', '300'] });
    await (await createPeer()).send('#1P1000T1000\n'.repeat(30));
    await board.waitForText('T1000\r\n');
    expect(await stop(signal)).toMatchObject({ code: 0, stderr: '' });
    await waitFor(() => expect(board.lines().at(-1)).toBe('#STOP'));
    expect(board.lines().length).toBeLessThan(30);
  },
);

it('stops the board on a crash', async () => {
  const { flags, board, createPeer } = await createBench({});
  const crash = "process.on('SIGWINCH', () => { throw new Error('planted') })";
  const cli = startCli(['bridge', ...flags], {
    nodeArgs: ['--import', `data:text/javascript,${crash}`],
  });
  await cli.waitForOutput(/^Listening on UDP/m);
  await (await createPeer()).ask('#1P1000T1000\nPING');
  expect(await cli.stop('SIGWINCH')).toMatchObject({ code: 1 });
  await board.waitForText('#STOP\r\n');
});

it('stops the board on Ctrl-Z, and obeys no move that waited for it to wake', async () => {
  const { board, child, createPeer } = await launchBridge();
  const peer = await createPeer();
  await peer.ask('#1P1000T1000\nPING');
  child.kill('SIGTSTP');
  await board.waitForText('#STOP\r\n');
  await sleep(1500);
  for (let count = 0; count < 100; count++) await peer.send('#1P2000T100');
  child.kill('SIGCONT');
  await waitFor(async () => {
    await peer.send('#2P900T100');
    expect(board.lines()).toContain('#2P900T100');
  });
  expect(board.lines()).not.toContain('#1P2000T100');
  expect(peer.received[1]).toMatch(/^ERR .*suspended/);
});

it('writes nothing from start to end when nobody asked for a move', async () => {
  const first = await launchBridge();
  await first.stop();
  const second = await launchBridge({ serial: first.board });
  await (await second.createPeer()).send('#1P1500T100');
  await waitFor(() => expect(first.board.text()).toBe('#1P1500T100\r\n'));
});

it('runs on the virtual board', async () => {
  const bridge = await launchBridge({ serial: 'virtual', args: ['--board', 'torobot-24'] });
  expect(await (await bridge.createPeer()).ask('#24P1500T200')).toBe('#CC');
});

it('uses stored settings, lets flags override them, and changes none', async () => {
  const dataFolder = await seedDataFolder({
    preferences: {
      settings: { board: 'ssc-32', autoConnect: false },
      remote: { enabled: false, paused: true },
    },
  });
  const before = readFileSync(join(dataFolder, DATABASE_NAME));
  const bridge = await launchBridge({ dataFolder, args: ['--baud', '9600'] });
  expect(bridge.output.stdout).toMatch(/paused in the app[^]*at 9600 baud/);
  await (await bridge.createPeer()).send('#0P1500T100');
  await bridge.board.waitForText('#0P1500T100\r\n');
  await bridge.stop();
  expect(readFileSync(join(dataFolder, DATABASE_NAME)).equals(before)).toBe(true);
});

it('exits when its UDP port is in use', async () => {
  const { flags, createPeer, udpPort } = await createBench({});
  await createPeer({ host: APP_HOST, port: udpPort });
  expect(await runCli(['bridge', ...flags])).toMatchObject({
    code: 1,
    stderr: `error: UDP port ${udpPort}: Port in use. Choose another with --port.\n`,
  });
});

it('refuses to run without the limits in a damaged database', async () => {
  const { flags, dataFolder } = await createBench({});
  writeFileSync(join(dataFolder, DATABASE_NAME), 'damaged '.repeat(99));
  expect(await runCli(['bridge', ...flags])).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/is damaged.*left untouched/),
  });
});

it('refuses to run without the limits in a database that was cut to nothing', async () => {
  const { flags, dataFolder } = await createBench({});
  writeFileSync(join(dataFolder, DATABASE_NAME), '');
  expect(await runCli(['bridge', ...flags])).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/it is empty.*left untouched/),
  });
});

it.each(['mistyped', DATABASE_NAME])(
  'refuses the data folder "%s", which is none',
  async (name) => {
    const dataFolder = join(await seedDataFolder({}), name);
    const { flags } = await createBench({ dataFolder });
    expect(await runCli(['bridge', ...flags])).toMatchObject({
      code: 1,
      stderr: expect.stringContaining(`There is no data folder ${dataFolder}`),
    });
  },
);

it('names a damaged set-up, and moves every channel but that one', async () => {
  const bridge = await launchBridge({ dataFolder: await seedDataFolder({ channels: { 3: {} } }) });
  expect(bridge.output.stdout).toContain('Set aside the set-up of channel 3');
  await (await bridge.createPeer()).send('#3P1500T100\n#2P1500T100');
  await waitFor(() => expect(bridge.board.lines()).toEqual(['#2P1500T100']));
});

it('outlives whatever reads its output', async () => {
  const { flags, board, createPeer } = await createBench({});
  startCli(['bridge', ...flags]).child.stdout.destroy();
  const peer = await createPeer();
  await waitFor(async () => {
    await peer.send('#1P1500T100');
    expect(board.lines()).toContain('#1P1500T100');
  });
});
