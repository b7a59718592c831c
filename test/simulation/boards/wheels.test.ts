import { BOARD_PROFILES, type BoardName } from '../../../src/model/boards/board';
import { startOnVirtualBoard } from '../../support/simulated/onVirtualBoard';
import { step, valueOf } from '../../support/simulated/simulatedApp';

const FAMILIES = new Map(Object.values(BOARD_PROFILES).map((one) => [one.firmware, one.name]));
const [ARM, WHEEL] = [4, 6];
const [NEUTRAL_US, TURNING_US] = [1485, 1850];

async function start(board: BoardName) {
  const app = await startOnVirtualBoard(board);
  const target = (channel: number, pulseUs: number) =>
    `#${channel}P${app.engine.joints.wiring().scale.show(pulseUs)}`;
  app.setUp(WHEEL, { continuous: true, homeUs: NEUTRAL_US });
  await app.send(`${target(ARM, 1500)}${target(WHEEL, NEUTRAL_US)}T100`, 300);
  const id = app.addSequence('drive', [
    step({ [WHEEL]: TURNING_US, [ARM]: 1500 }, 100, { holdMs: 500 }),
  ]);
  const expectWheelAt = (pulseUs: number) => expect(app.pulseUs(WHEEL)).toBeCloseTo(pulseUs, -1);
  async function turn(by = `${target(WHEEL, TURNING_US)}T100`) {
    await app.send(by, 300);
    expectWheelAt(TURNING_US);
  }
  return { ...app, id, target, turn, expectWheelAt };
}

const CASES: Record<string, (app: Awaited<ReturnType<typeof start>>) => Promise<unknown>> = {
  'on Disconnect': ({ turn, engine }) => turn().then(() => void engine.connection.disconnect()),
  'when its sequence finishes': ({ turn }) => turn('PLAY drive'),
  'when its sequence is paused': ({ turn, engine, id }) =>
    turn('PLAY drive').then(() => engine.player.pause(id)),
  'when another joint of its sequence is taken': ({ turn, send, target }) =>
    turn('PLAY drive').then(() => send(`${target(ARM, 1600)}T100`)),
  'when its stream falls silent': ({ turn }) => turn().then(() => turn()),
  async 'after a replug'({ turn, bench, clock }) {
    await turn();
    bench.setPluggedIn(false);
    await clock.advance(100);
    bench.setPluggedIn(true);
  },
  async 'after a Stop that was pressed while it was unplugged'({ turn, bench, clock, engine }) {
    await turn();
    bench.setPluggedIn(false);
    await clock.advance(100);
    engine.stop();
    bench.setPluggedIn(true);
  },
  async 'in a line with a capped joint'({ turn, setUp, send, target }) {
    setUp(ARM, { speedCapUsPerS: 75 });
    await turn();
    await send(`${target(WHEEL, NEUTRAL_US)}${target(ARM, 2100)}T100`);
  },
  async 'on Disconnect while it slows down'({ turn, send, target, engine }) {
    await turn();
    await send(`${target(WHEEL, NEUTRAL_US)}T500`, 110);
    void engine.connection.disconnect();
  },
};

describe.each([...FAMILIES.values()])('on %s a wheel comes to rest', (board) => {
  test.each(Object.keys(CASES))('%s', async (name) => {
    const app = await start(board);
    await CASES[name](app);
    await app.clock.advance(900);
    app.expectWheelAt(NEUTRAL_US);
  });
});

test("a wheel that is slowing down comes to rest when the board's settings change", async () => {
  const { turn, engine, clock, expectWheelAt } = await start('firmata-pca9685');
  await turn();
  await engine.terminal.send(`#${WHEEL}P${NEUTRAL_US}T500`);
  await clock.advance(110);
  valueOf(engine.library.settings.update({ chipClocksKHz: [25_010] }));
  await clock.advance(900);
  expectWheelAt(NEUTRAL_US);
});

test("a wheel on a pin that the Arduino lacks does not hold back another's neutral", async () => {
  const { turn, setUp, engine, clock, expectWheelAt } = await start('firmata');
  setUp(40, { continuous: true });
  await turn();
  // After raw bytes, any wheel may be turning.
  engine.motion.raw(Uint8Array.of(0xf9));
  await clock.advance(100);
  void engine.connection.disconnect();
  await clock.advance(900);
  expectWheelAt(NEUTRAL_US);
});

test('a wheel that was left turning gets its neutral when the Arduino at last answers', async () => {
  const { turn, bench, engine, clock, expectWheelAt } = await start('firmata-pca9685');
  await turn();
  bench.setPluggedIn(false);
  await clock.advance(100);
  engine.connection.setLine({ baud: 921_600 });
  bench.setPluggedIn(true);
  await clock.advance(8000);
  expectWheelAt(TURNING_US);
  engine.connection.setLine({ baud: 57_600 });
  await clock.advance(2000);
  expectWheelAt(NEUTRAL_US);
});
