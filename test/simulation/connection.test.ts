import {
  createMemoryStorage,
  startSimulatedApp,
  type SimulatedApp,
} from '../support/simulated/simulatedApp';
import { CH340 } from '../support/simulated/simulatedSerial';

const FTDI = { ...CH340, id: 'ftdi', vendorId: 0x0403, productId: 0x6001, isPreferred: false };
const stateOf = ({ engine, read }: SimulatedApp) => read(engine.connection.sessionAtom).state;

test('permission is asked once, then waits for Retry', async () => {
  const app = await startSimulatedApp({ devices: [] });
  app.line.grantsPermission = false;
  for (let signal = 0; signal < 3; signal++) {
    app.line.setDevices([{ ...CH340, hasPermission: false }]);
    await app.clock.advance(10);
  }
  expect([stateOf(app), app.line.permissionRequests]).toEqual(['permission', 1]);
  app.line.grantsPermission = true;
  await app.engine.connection.connect();
  expect(stateOf(app)).toBe('connected');
});

test.each(['detached', 'error'])(
  'a pulled cable seen first as "%s" ends in No device',
  async (firstSign) => {
    const app = await startSimulatedApp({ baud: 9600 });
    app.saveGroup(1, { 1: 600 });
    app.network.send('#1GC99\n#2P900\n#2P1000');
    app.line.unplug(firstSign);
    await app.clock.advance(10);
    expect(stateOf(app)).toBe('none');
    expect(app.errors()).toContain('CH340 was unplugged');
    app.line.take();
    app.line.plug();
    await app.clock.advance(60_000);
    expect([stateOf(app), app.line.lines()]).toEqual(['connected', []]);
  },
);

test('a write that hangs is an error at 500 ms, not a tick before', async () => {
  const app = await startSimulatedApp();
  app.line.failNextWrite('hang');
  app.network.send('#1P1500');
  await app.clock.advance(499);
  expect(stateOf(app)).toBe('connected');
  await app.clock.advance(1);
  expect(stateOf(app)).toBe('error');
  await app.clock.advance(60_000);
  expect(stateOf(app)).toBe('error');
});

test('an error about the line settings goes as soon as others are chosen', async () => {
  const app = await startSimulatedApp({ autoConnect: false, parity: 'mark' });
  app.line.openError = 'no mark parity';
  await app.engine.connection.connect();
  app.line.openError = null;
  app.engine.library.settings.update({ keepAwake: true });
  await app.clock.advance(0);
  expect(stateOf(app)).toBe('error');
  app.engine.connection.setLine({ parity: 'none' });
  await app.clock.advance(0);
  expect(app.read(app.engine.connection.sessionAtom)).toMatchObject({
    state: 'connected',
    errorMessage: null,
  });
});

test('unattended, it reconnects after an error by itself', async () => {
  const app = await startSimulatedApp({ unattended: true });
  app.line.openError = 'busy';
  app.line.breakRead();
  await app.clock.advance(3500);
  app.line.openError = null;
  await app.clock.advance(1000);
  expect(stateOf(app)).toBe('connected');
});

test('auto-connect leaves alone other chips, a choice of two, and a device that was disconnected', async () => {
  for (const options of [
    { devices: [FTDI] },
    { devices: [CH340, { ...CH340, id: 'b' }] },
    { autoConnect: false },
  ]) {
    expect(stateOf(await startSimulatedApp(options))).toBe('none');
  }
  const app = await startSimulatedApp();
  await app.engine.connection.disconnect();
  app.line.plug();
  await app.clock.advance(10);
  expect(stateOf(app)).toBe('none');
});

test('the virtual board never takes the place of a device that went away', async () => {
  const app = await startSimulatedApp();
  app.engine.ports.virtualBoard.setPluggedIn(true);
  await app.clock.advance(10);
  app.line.unplug();
  await app.clock.advance(5000);
  expect(stateOf(app)).toBe('none');
});

test('line settings are remembered for each kind of device', async () => {
  const { engine, line } = await startSimulatedApp({ devices: [CH340, FTDI] });
  engine.connection.setLine({ baud: 9600 });
  await engine.connection.connect(FTDI.id);
  engine.connection.setLine({ baud: 74880 });
  await engine.connection.connect(CH340.id);
  await engine.connection.disconnect();
  engine.connection.setLine({ baud: 19200 });
  await engine.connection.connect(CH340.id);
  await engine.connection.connect(FTDI.id);
  expect(line.opens.map(({ baud }) => baud)).toEqual([
    115200, 9600, 115200, 74880, 9600, 19200, 74880,
  ]);
});

test('a flag overrides a stored setting for that run only', async () => {
  const storage = createMemoryStorage();
  const first = await startSimulatedApp({ storage, overrides: { settings: { baud: 9600 } } });
  first.engine.library.settings.update({ keepAwake: true });
  await first.clock.advance(0);
  const second = await startSimulatedApp({ storage });
  expect([first, second].map(({ line }) => line.opens[0].baud)).toEqual([9600, 115200]);
  expect(second.engine.library.settings.get().keepAwake).toBe(true);
});

test('the power hint shows after 3 s of silence from a device that has never answered', async () => {
  const { engine, clock, line, network, read } = await startSimulatedApp();
  await clock.advance(10_000);
  network.send('#1P1500');
  await clock.advance(2999);
  expect(read(engine.hints.mayLackPowerAtom)).toBe(false);
  await clock.advance(1);
  expect(read(engine.hints.mayLackPowerAtom)).toBe(true);
  line.say('#CC\r\n');
  network.send('#1P1500');
  await clock.advance(10_000);
  expect(read(engine.hints.mayLackPowerAtom)).toBe(false);
  expect(read(engine.hints.offeredBoardAtom)).toBe('torobot-16');
});

test('a stall of the app is not taken for a write that timed out', async () => {
  const { engine, clock, line, network, read } = await startSimulatedApp();
  // The driver's answer is heard only after the timers that fell due meanwhile.
  line.stallMs = 600;
  network.send('#1P1500T100');
  clock.stall(2000);
  await clock.advance(1000);
  expect(read(engine.connection.sessionAtom).state).toBe('connected');
});

test('Disconnect drops the moves and the text that were waiting, so that none is sent later', async () => {
  const { engine, network, clock, line } = await startSimulatedApp({ baud: 9600 });
  network.send('#1P1000T100\n#1P1100T100\n#1P1200T100');
  engine.motion.raw(new Uint8Array(500));
  await engine.connection.disconnect();
  await engine.connection.connect();
  network.send('#2P1500T100');
  await clock.advance(5000);
  expect(line.lines().filter((text) => /[#\0]/.test(text))).toEqual(['#1P1000T100', '#2P1500T100']);
});
