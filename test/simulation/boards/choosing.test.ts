import { mishear } from '../../../src/platforms/virtual/noise';
import { bytesOf, hexOf, startOnVirtualBoard } from '../../support/simulated/onVirtualBoard';
import { startSimulatedApp } from '../../support/simulated/simulatedApp';
import { CH340 } from '../../support/simulated/simulatedSerial';

const MAESTRO = { ...CH340, id: 'maestro', vendorId: 0x1ffb, productId: 0x008a };
const UNO = { ...CH340, id: 'uno', vendorId: 0x2341, productId: 0x0043 };

test('a profile brings its baud rate, unless the user or a flag chose one', async () => {
  const { engine, line, clock } = await startSimulatedApp();
  const { settings } = engine.library;
  engine.connection.setLine({ parity: 'none' });
  settings.update({ board: 'firmata' });
  await clock.advance(0);
  engine.connection.setLine({ baud: 9600 });
  settings.update({ board: 'feetech-sts' });
  await clock.advance(0);
  expect(settings.get().baud).toBe(9600);
  engine.connection.setLine({ baud: null });
  await clock.advance(0);
  expect(line.opens.map(({ baud }) => baud)).toEqual([115200, 57600, 9600, 1_000_000]);
  const flagged = await startSimulatedApp({ board: 'feetech-sts', baud: 115200 });
  expect(flagged.line.opens.map(({ baud }) => baud)).toEqual([115200]);
});

test("a wheel is stopped at the old board's rate when another board is chosen", async () => {
  const { engine, line, clock, network, setUp } = await startSimulatedApp();
  setUp(1, { continuous: true });
  network.send('#1P1900');
  await clock.advance(100);
  engine.library.settings.update({ board: 'firmata-pca9685' });
  expect(line.opens).toHaveLength(1);
  await clock.advance(100);
  expect([line.lines(), line.opens[1].baud]).toEqual([['#1P1900', '#STOP', '#1P1500T100'], 57600]);
});

test.each([
  [MAESTRO, 'Maestro 12', 'maestro-12'],
  [UNO, 'Arduino', 'firmata'],
] as const)(
  "a device that is plainly another family is not sent the default board's text",
  async (device, name, board) => {
    const { engine, line, clock, network } = await startSimulatedApp({ devices: [device] });
    for (const text of ['#2P1500T100', '#1G', '#STOP']) network.send(text);
    await clock.advance(1000);
    const refusal = `ERR the device's USB id says ${name}: choose its board, such as ${board}`;
    expect([line.writes, network.takeAnswers().slice(0, 2)]).toEqual([[], [refusal, refusal]]);
    engine.library.settings.update({ board });
    network.send('#2P1500T100');
    await clock.advance(0);
    expect([line.writes.length, network.takeAnswers()]).toEqual([1, []]);
  },
);

test("an Arduino whose own sketch reads the default board's text can keep it", async () => {
  const { engine, line, network } = await startSimulatedApp({ devices: [UNO] });
  engine.connection.keepBoard();
  network.send('#2P1500T100');
  expect(line.lines()).toEqual(['#2P1500T100']);
});

test("the chosen board's kind of device connects by itself, and a Leonardo gets DTR", async () => {
  const leonardo = { ...UNO, productId: 0x8036, isPreferred: false };
  const { engine, line, read, network } = await startSimulatedApp({
    board: 'firmata',
    devices: [CH340, leonardo],
  });
  expect([read(engine.connection.sessionAtom).device, line.signals, line.writes]).toEqual([
    leonardo,
    [],
    [],
  ]);
  network.send('#2P1500');
  expect(line.signals).toMatchObject([{ dtr: true }]);
});

test('a silent Maestro is explained, and still sent its moves', async () => {
  const { engine, line, clock, network, read } = await startSimulatedApp({ board: 'maestro-6' });
  network.send('#2P1500');
  await clock.advance(1100);
  expect(read(engine.motion.faultAtom)).toContain('USB Dual Port');
  expect(line.lines()).toContain('\x84\x02\x70\x2e');
});

test('a silent Arduino is explained, and no stale move is played when it wakes', async () => {
  const { engine, line, clock, network, read } = await startSimulatedApp({ board: 'firmata' });
  network.send('#9P1500');
  await clock.advance(7000);
  network.send('#9P1600');
  expect(network.takeAnswers()).toEqual([
    expect.stringMatching(/^ERR the Arduino does not answer.*StandardFirmata/),
  ]);
  line.say(bytesOf('F9 02 05'));
  await clock.advance(3000);
  expect([read(engine.motion.faultAtom), new Set(line.lines()).size]).toEqual([null, 1]);
});

test.each([
  ['standard', '#2P1000T100', 115200],
  ['hiwonder-lsc', '#2P1000T100', 9600],
  ['feetech-sts', '#2P1024T100', 1_000_000],
] as const)('the virtual %s hears noise at a wrong baud rate', async (board, move, neededBaud) => {
  const { engine, bench, send, pulseUs } = await startOnVirtualBoard(board);
  await send(move, 1000);
  engine.connection.setLine({ baud: 38400 });
  await send('#2P2000T100', 3000);
  expect([pulseUs(2), bench.status().neededBaud]).toEqual([expect.closeTo(1000, 0), neededBaud]);
});

test("noise is what a UART would hear: at half its rate, an LX-16A's question is Firmata's reset", () => {
  expect(hexOf(mishear(bytesOf('55 55 01 03 1C DF'), 115200, 57600))).toMatch(/FF$/);
});

test("a PCA9685's wheel is told again, if its Stop may have met an Arduino that was starting", async () => {
  const { engine, line, clock, network, setUp } = await startSimulatedApp({
    board: 'firmata-pca9685',
  });
  const answer = () => clock.advance(2500).then(() => line.say(bytesOf('F9 02 05')));
  setUp(0, { continuous: true });
  network.send('#0P1900');
  await answer();
  await clock.advance(100);
  line.unplug();
  engine.stop();
  line.plug();
  await clock.advance(500);
  engine.stop();
  await clock.advance(100);
  line.take();
  await answer();
  await clock.advance(100);
  expect(hexOf(Buffer.from(line.lines().at(-1)!, 'latin1'))).toMatch(
    /F0 76 40 00 06 00 00 00 00 00 33 00 01 00 F7$/,
  );
});
