import { startSimulatedApp } from '../support/simulated/simulatedApp';

test('a repeat comes at its deadline, not a tick before, and 99 do not drift', async () => {
  const { engine, clock, line, read, saveGroup } = await startSimulatedApp();
  saveGroup(1, { 1: 600 });
  engine.groups.run({ groups: [1], count: 99 });
  await clock.advance(99);
  expect(line.take()).toEqual(['#1P600T100', '#1GC99']);
  await clock.advance(1);
  expect(line.lines()).toEqual(['#1P600T100']);
  await clock.advance(1);
  expect(read(engine.groups.progressAtom)[1]).toMatchObject({ sentCount: 2, count: 99 });
  await clock.advance(20_000);
  expect(line.lines()).toHaveLength(98);
  expect(line.writes.at(-1)?.atMs).toBe(9800);
  expect(read(engine.groups.progressAtom)[1]).toBeUndefined();
});

test.each([
  [null, '#1G#3G', ['#1P600#2P900T300', '#1G#3G']],
  ['pose', '#1GC2', ['#2P900T100', '#2P900T100']],
  ['board', '#1GC2', ['#1GC2']],
  ['both', '#1G#2G', ['#1G#2G']],
  ['pose', '#2G', []],
])('under "%s", %s writes %j', async (groupRun, text, lines) => {
  const { clock, line, network, saveGroup } = await startSimulatedApp({ groupRun });
  saveGroup(1, { 2: 900 });
  saveGroup(3, { 1: 600 }, 300);
  network.send(text);
  await clock.advance(1000);
  expect(line.lines()).toEqual(lines);
  expect(network.takeAnswers()).toEqual(lines.length > 0 ? [] : ['ERR group 2 is empty']);
});

test.each(['both', 'pose', 'board'])(
  'groups that share a channel send nothing under "%s"',
  async (groupRun) => {
    const { engine, clock, line, saveGroup } = await startSimulatedApp({ groupRun });
    saveGroup(1, { 1: 600, 2: 900 });
    saveGroup(3, { 2: 1000 });
    expect(engine.groups.run({ groups: [1, 3], count: null })).toEqual({
      ok: false,
      reason: 'Channel 2 is in two groups',
    });
    await clock.advance(1000);
    expect(line.lines()).toEqual([]);
  },
);

test('a new command ends the repeat on its channel and no other', async () => {
  const { clock, line, network, saveGroup } = await startSimulatedApp({ groupRun: 'pose' });
  saveGroup(1, { 1: 600 });
  saveGroup(2, { 2: 700 });
  network.send('#1GC9\n#2GC3');
  await clock.advance(50);
  network.send('#1P2000T100');
  await clock.advance(2000);
  expect(line.lines()).toEqual([
    '#1P600T100',
    '#2P700T100',
    '#1P2000T100',
    '#2P700T100',
    '#2P700T100',
  ]);
});

test('a repeat that replaces itself still shows its progress', async () => {
  const { engine, clock, read, saveGroup } = await startSimulatedApp({ groupRun: 'pose' });
  saveGroup(1, { 1: 600 });
  engine.groups.run({ groups: [1], count: 9 });
  await clock.advance(150);
  engine.groups.run({ groups: [1], count: 5 });
  expect(read(engine.groups.progressAtom)[1]).toMatchObject({ sentCount: 1, count: 5 });
});

test('saving over a group, and clearing it, can be undone', async () => {
  const { engine, read, saveGroup } = await startSimulatedApp();
  saveGroup(1, { 1: 600 });
  const before = read(engine.groups.cardsAtom)[0].group;
  saveGroup(1, { 2: 700 })();
  engine.groups.clear(1)();
  expect(read(engine.groups.cardsAtom)[0].group).toEqual(before);
});
