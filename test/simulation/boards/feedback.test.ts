import { bytesOf, hexOf, startOnVirtualBoard } from '../../support/simulated/onVirtualBoard';
import { valueOf } from '../../support/simulated/simulatedApp';

describe.each(['feetech-sts', 'feetech-scs', 'lx-16a'] as const)('%s', (board) => {
  async function start(thenMs = 1000) {
    const app = await startOnVirtualBoard(board);
    const { scale } = app.engine.joints.wiring();
    app.bench.turnByHand(1, 900);
    await app.clock.advance(thenMs);
    /** The places that servo 1 is driven through. */
    async function trace(forMs: number) {
      const placesUs: number[] = [];
      for (let atMs = 0; atMs < forMs; atMs += 2) {
        await app.clock.advance(2);
        placesUs.push(app.pulseUs(1) ?? NaN);
      }
      return placesUs.filter(Number.isFinite);
    }
    const line = (pulseUs: number, timeMs: number) => `#1P${scale.show(pulseUs)}T${timeMs}`;
    return { ...app, servos: app.engine.servos, trace, line };
  }

  test('connecting moves nothing, and shows what the servos measure', async () => {
    const { engine, servos, bench, network } = await start();
    expect(bench.horns().filter(({ pulseUs }) => pulseUs !== null)).toEqual([]);
    expect(servos.states()[1]).toMatchObject({
      pulseUs: expect.closeTo(900, -0.5),
      celsius: 31,
      volts: 7.4,
    });
    expect(engine.control.row(1)).toMatchObject({
      pulseUs: expect.closeTo(900, -0.5),
      positionKnown: true,
    });
    expect([servos.relaxed(), servos.alarms(), network.takeAnswers()]).toEqual([
      [1, 2, 3, 4, 5, 6],
      [],
      [],
    ]);
  });

  test('the very first move keeps to its cap from where the servo really is', async () => {
    const { send, setUp, trace, line } = await start(0);
    setUp(1, { speedCapUsPerS: 200 });
    await send(line(1100, 0));
    const placesUs = await trace(500);
    expect([Math.min(...placesUs), placesUs.at(-1)]).toEqual([
      expect.closeTo(900, -1),
      expect.closeTo(995, -1.4),
    ]);
  });

  test('relax, pose by hand, capture, and wake without a jump', async () => {
    const { engine, servos, bench, clock, send, trace, line, pulseUs } = await start();
    await send(line(2000, 3000), 500);
    valueOf(servos.relax(1));
    await clock.advance(200);
    expect(pulseUs(1)).toBeNull();
    bench.turnByHand(1, 1700);
    await clock.advance(200);
    expect(engine.control.presentTargets()).toContainEqual({
      channel: 1,
      pulseUs: expect.closeTo(1700, -0.5),
    });
    valueOf(servos.wake(null));
    const placesUs = await trace(1000);
    expect([Math.min(...placesUs), Math.max(...placesUs)]).toEqual(
      [1700, 1700].map((us) => expect.closeTo(us, -0.5)),
    );
    expect(servos.relaxed()).toEqual([]);
  });

  test('a motion that is made by hand is recorded, and plays back at its pace', async () => {
    const { engine, bench, clock, addSequence, pulseUs } = await start();
    const id = addSequence('taught', []);
    valueOf(engine.stepTakes.start(id));
    for (let atMs = 0; atMs <= 2000; atMs += 10) {
      bench.turnByHand(1, 900 + atMs / 2);
      await clock.advance(10);
    }
    await clock.advance(100);
    valueOf(engine.stepTakes.finish());
    bench.turnByHand(1, 900);
    await clock.advance(200);
    valueOf(engine.player.play(id));
    // A recording leads in for a second.
    await clock.advance(2000);
    expect(pulseUs(1)).toBeCloseTo(1400, -2.1);
    await clock.advance(1300);
    expect(pulseUs(1)).toBeCloseTo(1900, -1);
  });

  test('heat and silence raise an alarm, which ends with its cause', async () => {
    const { servos, bench, clock, setUp, errors } = await start();
    setUp(1, { name: 'Elbow' });
    const alarms = ['Servo 1 (Elbow) is too hot (78 °C)', 'Servo 1 (Elbow) has stopped answering'];
    for (const [index, trouble] of (['heat', 'unplugged', 'none'] as const).entries()) {
      bench.setServoTrouble(trouble);
      await clock.advance(1200);
      expect(servos.alarms()).toEqual(alarms.slice(index, index + 1));
    }
    expect(errors()).toEqual([expect.stringContaining('is too hot'), alarms[1]]);
  });

  test('a servo that comes back is moved from where it is', async () => {
    const { bench, clock, send, trace, line, network } = await start();
    await send(line(900, 0), 100);
    bench.setServoTrouble('unplugged');
    await clock.advance(1000);
    await send(line(2000, 100), 500);
    expect(network.takeAnswers()).toEqual(['ERR servo 1 has stopped answering']);
    bench.setServoTrouble('none');
    await clock.advance(1100);
    await send(line(1100, 1000));
    expect(Math.max(...(await trace(500)))).toBeCloseTo(1000, -1.4);
  });

  test('Scan finds the servos, and Set ID changes only one that is alone', async () => {
    const { engine, servos, bench, clock } = await start();
    const after = async <Value>(work: Promise<Value>) => (await clock.advance(8000), work);
    expect(await after(servos.scan())).toEqual({ ok: true, value: [1, 2, 3, 4, 5, 6] });
    expect(await after(servos.setId(200))).toMatchObject({
      reason: expect.stringContaining('connect only the one'),
    });
    bench.setServoTrouble('alone');
    valueOf(await after(servos.setId(200)));
    expect(await after(servos.scan())).toEqual({ ok: true, value: [200] });
    expect(engine.joints.wiring().shown).toEqual([1, 2, 3, 4, 5, 6, 200]);
    expect(bench.horns()[0]).toEqual({ channel: 200, pulseUs: null });

    const stopped = servos.scan();
    engine.stop();
    expect(await after(stopped)).toEqual({ ok: false, reason: 'the scan was stopped' });
  });

  test('a move or a Stop waits only for an answer that is on the wire, even from a scan or a silent servo', async () => {
    const { engine, servos, bench, clock, send, writes } = await start();
    await send('#2P400', 100);
    bench.setServoTrouble('unplugged');
    void servos.scan();
    const waitsMs: number[] = [];
    let sentAtMs = 0;
    engine.motion.events.on('written', () => waitsMs.push(clock.nowMs() - sentAtMs));
    for (let index = 0; index < 300; index++) {
      sentAtMs = clock.nowMs();
      await send(`#2P${400 + index}`, 7.13);
    }
    expect(waitsMs).toHaveLength(300);
    expect(Math.max(...waitsMs)).toBeLessThan(2);
    expect(writes.length).toBeGreaterThan(500);

    engine.joints.save({ ...engine.joints.wiring().channels.get(3)!.joint, continuous: true });
    for (let index = 0; index < 50; index++) {
      await send('#3P100', 5 + index / 10);
      const [stoppedAtMs, before] = [clock.nowMs(), writes.length];
      await send('#STOP', 5);
      expect(hexOf(writes[before].bytes)).toMatch(/^(FF FF FE .. 83|55 55 FE 03 0C)/);
      expect(writes[before].atMs - stoppedAtMs).toBeLessThan(2);
    }
  });
});

test.each(['heat', 'unplugged'] as const)(
  'trouble (%s) raises its alarm while a stream fills the wire, and the stream keeps nearly all of it',
  async (trouble) => {
    const { engine, bench, clock, send } = await startOnVirtualBoard('lx-16a');
    let count = 0;
    async function stream(forMs: number) {
      for (const endMs = clock.nowMs() + forMs; clock.nowMs() < endMs; count++) {
        await send([1, 2, 3, 4, 5, 6].map((id) => `#${id}P${400 + (count % 99)}`).join(''), 5);
      }
    }
    await stream(500);
    let movingMs = 0;
    engine.motion.events.on('written', ({ move }) => (movingMs += engine.motion.wireTimeMs(move)));
    bench.setServoTrouble(trouble);
    await stream(4000);
    expect(engine.servos.alarms()).toEqual([expect.stringMatching(/^Servo 1 /)]);
    expect(movingMs / 4000).toBeGreaterThan(0.94);
  },
);

test('an overloaded STS servo raises an alarm, and shows its load', async () => {
  const { engine, bench, clock } = await startOnVirtualBoard('feetech-sts');
  bench.setServoTrouble('overload');
  await clock.advance(600);
  expect([engine.servos.alarms(), engine.servos.states()[1].loadPercent]).toEqual([
    ['Servo 1 is overloaded'],
    100,
  ]);
});

test('an STS servo in wheel mode is not driven, and one whose speed 0 means stop is given a speed', async () => {
  const { engine, clock, send, network, writes } = await startOnVirtualBoard('feetech-sts');
  // Servo 1 gets mode 1, and servo 2 the options 0x04.
  engine.motion.raw(bytesOf('FF FF 01 04 03 21 01 D5 FF FF 02 04 03 12 04 E0'));
  await clock.advance(2000);
  await send('#1P2000\n#2P2000', 100);
  expect(network.takeAnswers()).toEqual(['ERR servo 1 is not in position mode']);
  expect(writes.map(({ bytes }) => hexOf(bytes)).join()).toContain('83 2E 02 02 48 0D');
});

test.each(['firmata', 'firmata-pca9685', 'maestro-6', 'hiwonder-lsc', 'ssc-32'] as const)(
  'on %s, Relax ends a move and a wheel, takes the mirror along, and outlasts Stop',
  async (board) => {
    const { engine, clock, send, setUp, pulseUs } = await startOnVirtualBoard(board);
    setUp(3, { mirrors: 2 });
    setUp(4, { continuous: true, homeUs: 1480 });
    await send('#2P1000#4P1900T0', 4000);
    await send('#2P2000T1000', 500);
    valueOf(engine.servos.relax(2));
    valueOf(engine.servos.relax(4));
    await clock.advance(200);
    engine.stop();
    await clock.advance(1000);
    expect([2, 3, 4].map(pulseUs)).toEqual([null, null, null]);
    valueOf(engine.servos.wake(null));
    await clock.advance(100);
    expect([2, 3, 4].map(pulseUs)).toEqual([
      expect.closeTo(1500, -1.8),
      expect.closeTo(1500, -1.8),
      expect.closeTo(1480, -1),
    ]);
  },
);
