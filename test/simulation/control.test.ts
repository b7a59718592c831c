import { createMemoryStorage, startSimulatedApp } from '../support/simulated/simulatedApp';

test('Live sends at once, then at 50 ms and not a tick before, and always the last value', async () => {
  const { engine, clock, line } = await startSimulatedApp();
  engine.control.setLive(true);
  for (const pulseUs of [1000, 1010, 1020]) engine.control.setPulse(1, pulseUs);
  await clock.advance(49);
  expect(line.take()).toEqual(['#1P1000T500']);
  await clock.advance(1);
  expect(line.take()).toEqual(['#1P1020T500']);
  await clock.advance(1);
  expect(line.take()).toEqual([]);
  await clock.advance(49);
  engine.control.nudge(1, 1);
  expect(line.take()).toEqual(['#1P1021T500']);
});

test('Live sends neither a clamped value nor one from a field that lost focus', async () => {
  const { engine, clock, line } = await startSimulatedApp();
  engine.control.setLive(true);
  expect(engine.control.setPulse(2, 2600)).toEqual({
    ok: false,
    reason: 'pulse 2600 is outside 500-2500',
  });
  engine.control.setPulse(3, 700, { send: false });
  await clock.advance(1000);
  expect(line.lines()).toEqual([]);
  expect([2, 3].map((channel) => engine.control.row(channel).pulseUs)).toEqual([2500, 700]);
});

test('sliders follow other sources, and a newer command beats a throttled value', async () => {
  const { engine, clock, line, network } = await startSimulatedApp();
  engine.control.setLive(true);
  engine.control.setPulse(1, 1000);
  engine.control.setPulse(1, 1010);
  network.send('#1P2000T100');
  await clock.advance(100);
  expect(engine.control.row(1)).toMatchObject({ pulseUs: 2000, positionKnown: true });
  engine.control.nudge(1, -1);
  expect(line.lines()).toEqual(['#1P1000T500', '#1P2000T100', '#1P1999T500']);
});

test('the speed label is the largest change over the time', async () => {
  const { engine, place } = await startSimulatedApp();
  await place({ 1: 1000 });
  for (const [channel, pulseUs] of [
    [1, 2000],
    [2, 1600],
  ]) {
    engine.control.setEnabled(channel, true);
    engine.control.setPulse(channel, pulseUs);
  }
  expect(engine.control.speedPerMs()).toBe(2);
});

test('a first run stores nothing; the state survives a restart, which writes nothing', async () => {
  const storage = createMemoryStorage();
  const first = await startSimulatedApp({ storage, remote: false });
  await first.clock.advance(10_000);
  expect(storage.documents.size).toBe(0);
  first.engine.control.setLive(true);
  first.engine.control.setTimeMs(250);
  first.engine.control.setEnabled(4, true);
  first.engine.control.setPulse(4, 777);
  await first.clock.advance(0);

  const { engine, clock, line } = await startSimulatedApp({ storage });
  await clock.advance(10_000);
  expect(engine.control.row(4)).toMatchObject({
    enabled: true,
    pulseUs: 777,
    positionKnown: false,
  });
  expect(engine.library.control.get()).toMatchObject({ live: true, timeMs: 250 });
  expect(line.lines()).toEqual([]);
});
