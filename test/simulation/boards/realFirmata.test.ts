import { startEmulatedUno } from '../../support/peers/emulatedUno';
import { createFakeClock } from '../../support/simulated/fakeClock';
import { bytesOf } from '../../support/simulated/onVirtualBoard';
import { startSimulatedApp, valueOf } from '../../support/simulated/simulatedApp';

// The sketch takes seconds to start, so one Uno serves all. To each test it has not been reset.
const clock = createFakeClock();
const uno = startEmulatedUno(clock);
/** The Servo library's interrupt adds a few microseconds. */
const near = (pulseUs: number) => expect.closeTo(pulseUs, -1.4);
const nearAll = (pose: Record<number, number>) =>
  Object.fromEntries(Object.entries(pose).map(([pin, pulseUs]) => [pin, near(pulseUs)]));

async function connect(options: Parameters<typeof startSimulatedApp>[0] = {}) {
  const app = await startSimulatedApp({ board: 'firmata', clock, serial: uno.serial, ...options });
  async function send(text: string, thenMs = 250) {
    app.network.send(text);
    await clock.advance(thenMs);
    return app.network.takeAnswers();
  }
  return { ...app, send };
}

test('a move waits for the sketch to start, and no other pin ever pulses', async () => {
  const { send } = await connect();
  expect(await send('#9P1200#16P2400T0', 2500)).toEqual([]);
  expect(uno.widthsUs()).toEqual(nearAll({ 9: 1200, 16: 2400 }));
  // The sketch blinks pin 13 as it starts.
  expect(new Set(uno.pulses.map(({ pin }) => pin))).toEqual(new Set([13, 9, 16]));
});

test('the ends of the range are true, and nothing below 544 is sent', async () => {
  const { send } = await connect();
  await send('#9P544#16P2500');
  expect(await send('#9P500', 50)).toEqual(['ERR channel 9 pulse 500 is outside 544-2500']);
  expect(uno.widthsUs()).toMatchObject(nearAll({ 9: 544, 16: 2500 }));
});

test('a ramp starts from where an earlier connection left the servo, and Stop halts it part-way', async () => {
  await (await connect()).send('#9P1000');
  const { send } = await connect();
  uno.pulses.length = 0;
  await send('#9P2000T600', 380);
  await send('#STOP', 400);
  const widthsUs = uno.pulses.filter(({ pin }) => pin === 9).map(({ widthUs }) => widthUs);
  const stepsUs = widthsUs.slice(1).map((widthUs, index) => widthUs - widthsUs[index]);
  expect([widthsUs[0], widthsUs.at(-1)]).toEqual([near(1000), expect.closeTo(1500, -2.1)]);
  expect(Math.min(...stepsUs)).toBeGreaterThan(-15);
  expect(Math.max(...stepsUs)).toBeLessThan(80);
});

test('twelve servos relax and wake, though the sketch has run out of slots, and a thirteenth is refused', async () => {
  const { engine, send } = await connect();
  valueOf(engine.servos.relax(16));
  const pins = [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14];
  const pose = Object.fromEntries(pins.map((pin) => [pin, 1000 + 30 * pin]));
  await send(pins.map((pin) => `#${pin}P${pose[pin]}`).join(''));
  expect(await send('#15P1500', 0)).toEqual(['ERR this Arduino drives only 12 servos at once']);

  valueOf(engine.servos.relax(5));
  await clock.advance(100);
  expect([5 in uno.widthsUs(), uno.stuckPins()]).toEqual([false, []]);
  valueOf(engine.servos.wake(5));
  await clock.advance(150);
  expect(uno.widthsUs()).toEqual(nearAll(pose));

  valueOf(engine.servos.relax(null));
  await clock.advance(100);
  expect([uno.widthsUs(), uno.stuckPins()]).toEqual([{}, []]);
});

test.each(['E9 5C', 'F0'])('the cut message %s is not completed by what follows', async (cut) => {
  const { engine, send } = await connect();
  await send('#9P900');
  engine.motion.raw(bytesOf(cut));
  await send('#10P2100', 150);
  expect(uno.widthsUs()).toMatchObject(nearAll({ 9: 900, 10: 2100 }));
});

test('a PCA9685 gets all 16 channels for its own clock, and a missing one is named', async () => {
  const { send, errors } = await connect({ board: 'firmata-pca9685', chipClocksKHz: [27_000] });
  const channels = Array.from({ length: 16 }, (_, channel) => channel);
  await send(channels.map((channel) => `#${channel}P${500 + 130 * channel}`).join(''), 100);
  const tickUs = (uno.registers[0xfe] + 1) / 27;
  expect([uno.registers[0], 4.096 * tickUs]).toEqual([0x21, expect.closeTo(20, 1)]);
  expect(channels.map((channel) => uno.endTick(channel) * tickUs)).toEqual(
    channels.map((channel) => expect.closeTo(500 + 130 * channel, -0.7)),
  );

  await send('#16P1500', 100);
  expect(errors()).toEqual([expect.stringContaining('no PCA9685 answers at address 0x41')]);
  expect(await send('#17P1500', 0)).toEqual([expect.stringContaining('ERR no PCA9685')]);
});
