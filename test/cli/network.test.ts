import { defaultJoint } from '../../src/model/joints/joint';
import { connectPage } from '../support/real/connectPage';
import { createPrivateNetwork, describeWithNamespaces } from '../support/real/privateNetwork';
import { createPseudoTerminal } from '../support/real/pseudoTerminal';
import { seedDataFolder } from '../support/real/seedDataFolder';
import { codeOf, connectFlags, urlOf } from '../support/real/sharedRobot';
import { waitFor } from '../support/waitFor';

const WHEEL = { ...defaultJoint(6), continuous: true, homeUs: 1485 };

async function startRobot(host, ...flags: string[]) {
  const board = createPseudoTerminal();
  const dataFolder = await seedDataFolder({
    channels: { 6: WHEEL },
    preferences: { control: { live: true } },
  });
  const cli = host.startCli(['bridge', '--serial', board.path, '--data', dataFolder, ...flags]);
  await cli.waitForOutput(/^Listening on UDP/m);
  return { board, cli };
}

const run = (host, ...args: string[]) => host.startCli(args).exited;

async function openScreens(host, robot) {
  const cli = host.startCli([...connectFlags('my robot'), '--code', await codeOf(robot.cli)]);
  return connectPage(await urlOf(cli), ({ port }) => host.connect(port));
}

/** Again if need be, since a link may be cut at any time. */
const slide = (page, { board }, channel, pulseUs) =>
  waitFor(async () => {
    await page.api.control.setPulse(channel, pulseUs, { send: true });
    expect(board.text()).toContain(`#${channel}P${pulseUs}T`);
  }, 30_000);

describeWithNamespaces('on a network of several computers', () => {
  it('finds each robot, and takes its name for a host unless two share it', async () => {
    const [first, second, laptop] = (await createPrivateNetwork(3)).hosts;
    expect((await run(laptop, 'find')).stderr).toContain('No robot answered');

    const { board } = await startRobot(first, '--port', '6123', '--share');
    expect((await run(laptop, 'send', 'MY ROBOT', '#1P1200T100')).code).toBe(0);
    await board.waitForText('#1P1200T100');
    expect((await run(laptop, 'send', 'Spider', 'PING')).stderr).toContain(
      'Nearby: My robot at 10.9.0.1:6123',
    );

    await startRobot(second, '--listen', second.address);
    expect((await run(laptop, 'find')).stdout.split(/ {2,}|\n/)).toEqual([
      ...['My robot', '10.9.0.2:6000', 'UDP'],
      ...['My robot', '10.9.0.1:6123', 'UDP, sharing', ''],
    ]);
    expect((await run(laptop, 'send', 'My robot', '#1P1300T100')).stderr).toContain(
      'Several robots are named',
    );
    expect(board.text()).not.toContain('1300');
  });

  it('lets the first sender command, and the second only stop', async () => {
    const [host, first, second] = (await createPrivateNetwork(3)).hosts;
    const { board } = await startRobot(host);
    await run(first, 'send', host.address, '#1P1200T100');
    expect((await run(second, 'send', host.address, '#1P1300T100')).stdout).toContain(
      'ERR sender not approved',
    );
    expect((await run(second, 'send', host.address, '#STOP')).stdout).toContain('OK stopped');
    await waitFor(() => expect(board.lines().slice(0, 2)).toEqual(['#1P1200T100', '#STOP']));
  });

  it('stops a wheel when the link is lost, replays nothing, and follows the robot to a new address', async () => {
    const { hosts, setLink } = await createPrivateNetwork(2);
    const robot = await startRobot(hosts[0], '--share');
    const page = await openScreens(hosts[1], robot);
    await slide(page, robot, 6, 1850);

    await setLink({ loss: 1 });
    expect(await page.api.control.setPulse(1, 2222, { send: true })).toMatchObject({ ok: false });
    await waitFor(() => expect(robot.board.text()).toMatch(/#6P1850[^]*#6P1485/));
    await waitFor(() => expect(page.states.at(-1).phase).toBe('cut-off'));
    await setLink({});
    await slide(page, robot, 2, 1400);

    hosts[0].setAddress('10.9.0.77');
    await slide(page, robot, 2, 1600);
    expect((await run(hosts[1], 'find')).stdout).toContain('10.9.0.77:6000');
    expect(robot.board.text()).not.toContain('2222');
  }, 120_000);

  it('with loss, delay and reordering, keeps a screen in order, and gets a Stop through', async () => {
    const { hosts, setLink } = await createPrivateNetwork(2);
    const robot = await startRobot(hosts[0], '--share');
    const page = await openScreens(hosts[1], robot);
    await setLink({ loss: 0.05, leastMs: 5, mostMs: 30 });

    for (let pulseUs = 1000; pulseUs < 1500; pulseUs += 10) {
      void page.api.control.setPulse(1, pulseUs, { send: true });
      await new Promise((resolve) => setTimeout(resolve, 10));
    }
    await slide(page, robot, 1, 1500);
    const pulses = [...robot.board.text().matchAll(/#1P(\d+)/g)].map(([, pulseUs]) =>
      Number(pulseUs),
    );
    expect(pulses).toEqual([...pulses].sort());

    await setLink({ loss: 0.2, leastMs: 5, mostMs: 30 });
    expect((await run(hosts[1], 'send', hosts[0].address, '#STOP')).stdout).toContain('OK stopped');
    const moves = Array.from({ length: 60 }, (_, at) => `#2P${1000 + at}T100`);
    expect(await run(hosts[1], 'send', hosts[0].address, ...moves)).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/The network lost (\d+ of 60 lines|an answer)/),
    });
  }, 120_000);
});
