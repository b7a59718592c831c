import { execFile } from 'node:child_process';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { onCleanUp } from '../support/cleanUp';
import { launchNamedRobot } from '../support/real/launchNamedRobot';
import { createLossyNetwork } from '../support/real/lossyNetwork';
import { waitFor } from '../support/waitFor';

function python(...args: string[]) {
  const running = promisify(execFile)('python3', ['-B', ...args], { cwd: 'examples' });
  onCleanUp(() => running.child.kill('SIGKILL') && running.catch(() => {}));
  return running;
}

/** Runs these lines with a `robot`, and gives what they print. */
async function script(port: number | string, lines: string) {
  const opening = `from servo_robot import *\nwith Robot("127.0.0.1", ${port}) as robot:`;
  return (await python('-c', opening + lines)).stdout.trim().split('\n');
}

describe('servo_robot.py', () => {
  test('makes every request', async () => {
    const { udpPort, board } = await launchNamedRobot();
    const printed = await script(
      udpPort,
      `
      robot.set({"Left eye": "50%"}, Elbow=45, time_ms=300)
      robot.play("big wave", wait=True)
      robot.pose("Rest", 100, wait=True)
      print(next(r["pose"] for r in robot.watch() if r["pose"]["Elbow"] == -27))
      print(len(robot.list()["joints"]), robot.list()["shows"])
      robot.show("Night")
      robot.end("Night")
      robot.play("Big wave", 99)
      robot.speed(2)
      print(robot.status()["running"][0]["speed"])
      robot.end()
      robot.drive(left_y=1, seconds=1)
      robot.home()
      for refused in (lambda: robot.set(Elbw=1), robot.relax):
          try: refused()
          except RobotError as error: print(error)`,
    );
    expect(printed).toEqual([
      "{'Elbow': -27, 'Left eye': 0}",
      "16 ['Night']",
      '2',
      'no joint or mix is named "Elbw": did you mean "Elbow"?',
      'Standard cannot relax a servo',
    ]);
    expect(board.lines().join(' ')).toMatch(
      /^#2P1520#1P2000T300 .*#1P2000T500 #1P1100T500 #1P1200T100 .*#6P(1[5-9]|20).*#6P1480/,
    );
  });

  test('repeats what is lost, hears of a Stop, and stops the robot as it fails', async () => {
    const { udpPort, board, createPeer } = await launchNamedRobot();
    const network = await createLossyNetwork(udpPort);
    network.drops = (text) => network.sent.filter((sent) => sent === text).length === 1;
    const ended = script(
      network.address.split(':')[1],
      `
      robot.set(Elbow=0)
      robot.play("Big wave", 99, wait=True)`,
    ).catch(({ stderr }) => stderr);
    await waitFor(() => expect(board.lines()).toContain('#1P2000T500'));
    await (await createPeer()).send('#STOP');
    expect(await ended).toMatch(/RobotError: Big wave ended early: stopped\n$/);
    expect(board.lines()[0]).toBe('#1P1500T100');
    expect(network.sent.slice(-2)).toEqual(['#STOP', '#STOP']);
  });
});

test('ros2_node.py follows commands and trajectories, and publishes states', async () => {
  const { udpPort, board, createPeer } = await launchNamedRobot();
  const node = python('../test/fixtures/ros/stand_in.py', './ros2_node.py', String(udpPort));
  const latest = {};
  createInterface(node.child.stdout).on('line', (line) =>
    Object.assign(latest, Object.fromEntries([JSON.parse(line)])),
  );
  const expectLatest = (fields: object) => waitFor(() => expect(latest).toMatchObject(fields));
  const expectLines = (pattern: RegExp) =>
    waitFor(() => expect(board.lines().join(' ')).toMatch(pattern));
  const publish = (topic: string, message: object) =>
    node.child.stdin.write(`${JSON.stringify([topic, message])}\n`);
  /** With a point each second. */
  const follow = (...radians: number[]) =>
    publish('joint_trajectory', {
      header: { stamp: { sec: 0, nanosec: 0 } },
      joint_names: ['left_eye'],
      points: radians.map((angle, sec) => ({
        positions: [angle],
        time_from_start: { sec, nanosec: 0 },
      })),
    });

  publish('joint_commands', { name: ['caster', 'elbow'], position: [9, Math.PI / 4] });
  await expectLines(/^#1P2000T100$/);
  await expectLatest({
    joint_states: {
      name: expect.arrayContaining(['elbow', 'left_eye']),
      position: expect.arrayContaining([Math.PI / 4]),
    },
  });

  follow(0, 0.1, Math.PI);
  await expectLatest({ error: 'left_eye at 180.0 degrees is outside its limits' });
  follow(0, Math.PI / 20, ...new Array(50).fill(-Math.PI / 20));
  await expectLines(/^#1P2000T100 (#2P1420T\d+ )+#2P1620T\d+/);
  await (await createPeer()).send('#STOP');
  await expectLatest({ error: 'ended by a Stop' });
  follow(0);
  await expectLines(/#STOP #6P1480T100 #2P1520T100/);

  node.child.kill('SIGINT');
  await node;
  await expectLines(/#2P1520T100 #STOP/);
});
