import { startSimulatedApp, step, valueOf } from '../support/simulated/simulatedApp';

const PICK = [
  step({ 1: 1000 }, 200, { holdMs: 100 }),
  step({}, 0, { holdMs: 50 }),
  step({ 1: 2000, 2: 900 }, 400),
];

test('steps keep absolute deadlines over passes, at any speed', async () => {
  const { engine, clock, line, read, addSequence } = await startSimulatedApp();
  const id = addSequence('pick', PICK);
  engine.player.play(id, { passes: 2, speed: 2 });
  await clock.advance(749);
  expect(line.writes.map(({ text, atMs }) => [atMs, text.trim()])).toEqual([
    [0, '#1P1000T100'],
    [175, '#1P2000#2P900T200'],
    [375, '#1P1000T100'],
    [550, '#1P2000#2P900T200'],
  ]);
  expect(engine.player.playheadMs(id)).toBe(748);
  await clock.advance(100);
  expect(read(engine.player.statesAtom)).toEqual({});
});

test('eased and long moves are cut into lines that the board takes', async () => {
  const { engine, clock, line, addSequence, place } = await startSimulatedApp();
  await place({ 1: 1000 });
  engine.player.play(
    addSequence('a', [step({ 1: 1800 }, 400, { easing: 'ease-in' }), step({ 1: 600 }, 2400)]),
  );
  await clock.advance(5000);
  expect(line.lines()).toEqual([
    ...['#1P1050T100', '#1P1200T100', '#1P1450T100', '#1P1800T100'],
    ...['#1P1400T800', '#1P1000T800', '#1P600T800'],
  ]);
});

test('a servo of unknown position is never eased, which would rush it', async () => {
  const { engine, clock, line, addSequence } = await startSimulatedApp();
  engine.player.play(addSequence('a', [step({ 1: 1800 }, 900, { easing: 'ease-in-out' })]));
  await clock.advance(5000);
  expect(line.lines()).toEqual(['#1P1800T900']);
});

test('a speed cap delays the next step, so the path stays the same', async () => {
  const { engine, clock, line, read, addSequence, setUp, place } = await startSimulatedApp();
  await place({ 1: 1000 });
  setUp(1, { speedCapUsPerS: 1000 });
  const id = addSequence('a', [step({ 1: 1600 }, 100), step({ 2: 900 }, 100)]);
  engine.player.play(id);
  expect(read(engine.player.statesAtom)[id]?.slowedBy).toBe('speed cap');
  await clock.advance(5000);
  expect(line.lines()).toEqual(['#1P1600T600', '#2P900T100']);
  expect(line.writes[1].atMs - line.writes[0].atMs).toBe(600);
});

test('steps that the wire cannot carry are slowed, never skipped or piled up', async () => {
  const { engine, clock, line, read, addSequence } = await startSimulatedApp({ baud: 9600 });
  const id = addSequence(
    'fast',
    Array.from({ length: 200 }, (_, index) => step({ 1: 1000 + index, 2: 900 }, 5)),
  );
  engine.player.play(id);
  await clock.advance(1000);
  expect(engine.motion.wireStatus().lagMs).toBeLessThan(50);
  expect(read(engine.player.statesAtom)[id]?.slowedBy).toBe('wire');
  await clock.advance(5000);
  expect(line.lines()).toHaveLength(200);
});

test('a driver that stalls for a few steps does not delay the end', async () => {
  const { engine, clock, line, addSequence } = await startSimulatedApp();
  const steps = Array.from({ length: 100 }, (_, index) => step({ 1: 1000 + index }, 10));
  line.stallMs = 80;
  engine.player.play(addSequence('fast', steps));
  await clock.advance(1);
  line.stallMs = 0;
  await clock.advance(2000);
  expect(line.writes).toHaveLength(100);
  expect([line.writes[1].atMs, line.writes[99].atMs]).toEqual([80, 990]);
});

test('pause, single-step and resume', async () => {
  const { engine, clock, line, read, addSequence } = await startSimulatedApp();
  const id = addSequence(
    'a',
    [1000, 1100, 1200, 1300].map((pulseUs) => step({ 1: pulseUs }, 200)),
  );
  engine.player.play(id);
  await clock.advance(50);
  engine.player.pause(id);
  await clock.advance(5000);
  expect(line.take()).toEqual(['#1P1000T200']);
  engine.player.step(id);
  await clock.advance(5000);
  expect(line.take()).toEqual(['#1P1100T200']);
  expect(read(engine.player.statesAtom)[id]).toMatchObject({ status: 'paused', stepIndex: 1 });
  engine.player.resume(id);
  await clock.advance(50);
  engine.player.pause(id);
  engine.player.resume(id);
  await clock.advance(5000);
  expect(line.lines()).toEqual(['#1P1200T200', '#1P1300T200']);
  expect(line.writes[1].atMs - line.writes[0].atMs).toBe(200);
});

test('sequences play together on different channels, and an overlap is refused', async () => {
  const { clock, line, network, addSequence } = await startSimulatedApp();
  addSequence('Left leg', [step({ 1: 1000 }, 200)]);
  addSequence('right', [step({ 2: 1000 }, 300)]);
  addSequence('both', [step({ 2: 900, 3: 900 }, 300)]);
  for (const text of ['play left  LEG 2', 'PLAY right', 'PLAY both', 'PLAY none', 'PLAY right 100'])
    network.send(text);
  await clock.advance(1000);
  expect(line.lines()).toEqual(['#1P1000T200', '#2P1000T300', '#1P1000T200']);
  expect(network.takeAnswers()).toEqual([
    'OK playing',
    'OK playing',
    'ERR Channel 2 is in two sequences',
    'ERR no sequence is named "none": did you mean "both"?',
    'ERR repeat count 100 is outside 1-99',
    'DONE right',
    'DONE "Left leg"',
  ]);
});

test('PLAY does not guess whether a number is part of the name', async () => {
  const { clock, line, network, addSequence } = await startSimulatedApp();
  addSequence('gait', [step({ 1: 1000 }, 100)]);
  addSequence('gait 2', [step({ 2: 1000 }, 100)]);
  for (const text of ['PLAY gait 2', 'PLAY "gait 2"', 'PLAY "gait" 2']) network.send(text);
  await clock.advance(1000);
  expect(network.takeAnswers()[0]).toMatch(/^ERR .* fits two names/);
  expect(line.lines()).toEqual(['#2P1000T100', '#1P1000T100', '#1P1000T100']);
});

test('on a board that queues moves, two sequences share lines and keep their pace', async () => {
  const { engine, clock, line, read, addSequence, place } = await startSimulatedApp({
    board: 'torobot-16',
  });
  await place({ 1: 1000, 2: 1000 });
  for (const channel of [1, 2]) {
    const steps = [2000, 1000, 2000, 1000].map((pulseUs) => step({ [channel]: pulseUs }, 1000));
    engine.player.play(addSequence(`leg ${channel}`, steps));
  }
  await clock.advance(5300);
  expect(read(engine.player.statesAtom)).toEqual({});
  expect(line.lines().filter((text) => /#1P.*#2P|#2P.*#1P/.test(text)).length).toBeGreaterThan(10);
  expect(engine.motion.board.commandedPose()).toEqual({ 1: 1000, 2: 1000 });
});

test('a new command, or an edit, ends the sequence', async () => {
  const { engine, clock, line, network, addSequence, editSteps } = await startSimulatedApp();
  const id = addSequence('pick', PICK);
  for (const interrupt of [
    () => network.send('#2P700T100'),
    () => editSteps(id, (steps) => steps.splice(1, 1)),
  ]) {
    engine.player.play(id, { passes: Infinity });
    await clock.advance(50);
    interrupt();
    await clock.advance(5000);
  }
  expect(line.lines()).toEqual(['#1P1000T200', '#2P700T100', '#1P1000T200']);
});

test('a recording keeps the path, so an overlapped slow move stays slow', async () => {
  const { engine, clock, network, read, addSequence, place } = await startSimulatedApp();
  await place({ 1: 1000, 2: 1000 });
  engine.stepTakes.start(addSequence('take', []));
  await clock.advance(3000);
  network.send('#1P2000T1000');
  await clock.advance(100);
  network.send('#2P1200T100');
  await clock.advance(1400);
  network.send('#2P1000T100');
  expect(valueOf(engine.stepTakes.finish())).toBe(5);
  expect([...read(engine.library.sequences.atom)[0].steps]).toEqual([
    step({ 1: 1000, 2: 1000 }, 1000),
    step({ 1: 1100 }, 100),
    step({ 1: 1200, 2: 1200 }, 100),
    step({ 1: 2000 }, 800, { holdMs: 500 }),
    step({ 2: 1000 }, 100),
  ]);
});

test('a run that is cut short says why, unless Stop did it', async () => {
  const { engine, line, network, read, addSequence } = await startSimulatedApp();
  const id = addSequence('pick', PICK);
  const faults = [() => network.send('#2P700T100'), engine.stop, line.unplug].map((interrupt) => {
    engine.player.play(id);
    interrupt();
    return read(engine.player.faultsAtom)[id];
  });
  expect(faults).toEqual([
    'step 1: another command took a channel',
    undefined,
    'step 1: the device was lost',
  ]);
});

test('a long step stays slow when a group run has made positions unknown', async () => {
  const { engine, clock, line, network, addSequence, saveGroup } = await startSimulatedApp();
  saveGroup(1, { 2: 900 });
  engine.player.play(addSequence('slow', [step({ 1: 1000 }, 500), step({ 1: 1900 }, 3000)]));
  network.send('#1G');
  await clock.advance(5000);
  expect(line.lines().slice(-3)).toEqual(['#1P1300T1000', '#1P1600T1000', '#1P1900T1000']);
});

test.each([
  ['a late timer does not delay the steps after it', 107, [0, 107, 200, 300]],
  ['after a stall a run does not rush to catch up', 600, [0, 600, 700, 800]],
])('%s', async (_, stallMs, timesMs) => {
  const { engine, clock, line, addSequence } = await startSimulatedApp();
  engine.player.play(addSequence('a', [step({ 1: 900 }, 100)]), { passes: 4 });
  await clock.advance(0);
  clock.stall(stallMs);
  await clock.advance(5000);
  expect(line.writes.map(({ atMs }) => atMs)).toEqual(timesMs);
});

test('the waiting step of an ended sequence shares no line with the next one on its channel', async () => {
  const { engine, clock, line, network, addSequence } = await startSimulatedApp({
    board: 'torobot-16',
  });
  network.send('#16P1500T3000');
  for (const pulseUs of [900, 2000]) {
    const id = addSequence(`to ${pulseUs}`, [step({ 1: pulseUs }, 500)]);
    engine.player.play(id);
    engine.player.end(id);
  }
  await clock.advance(5000);
  expect(line.lines()).toEqual(['#16P1500T3000', '#1P900T500', '#1P2000T500']);
});

test('Resume tapped twice plays nothing twice', async () => {
  const { engine, clock, line, addSequence } = await startSimulatedApp();
  const id = addSequence('a', [step({ 1: 900 }, 200)]);
  engine.player.play(id, { passes: 3 });
  engine.player.resume(id);
  await clock.advance(5000);
  expect(line.writes.map(({ atMs }) => atMs)).toEqual([0, 200, 400]);
});

test('a line that two sequences share takes the longer of their times', async () => {
  const { engine, clock, line, network, addSequence } = await startSimulatedApp({
    board: 'torobot-16',
  });
  network.send('#16P1500T1000');
  engine.player.play(addSequence('quick', [step({ 1: 900 }, 200)]));
  engine.player.play(addSequence('slow', [step({ 2: 900 }, 800)]));
  await clock.advance(5000);
  expect(line.lines().slice(1)).toEqual(['#1P900#2P900T800']);
});
