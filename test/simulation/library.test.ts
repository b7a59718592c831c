import { createMemoryStorage, startSimulatedApp } from '../support/simulated/simulatedApp';

test('a failed save is shown, and is made good by the next', async () => {
  const storage = createMemoryStorage();
  const { engine, clock, read, saveGroup } = await startSimulatedApp({ storage, remote: false });
  storage.failure = 'disk full';
  saveGroup(1, { 1: 600 });
  await clock.advance(0);
  expect(read(engine.library.saver.errorAtom)).toBe('disk full');
  storage.failure = null;
  saveGroup(2, { 2: 700 });
  await clock.advance(0);
  expect(read(engine.library.saver.errorAtom)).toBeNull();
  expect([...storage.documents.keys()]).toEqual(['groups/1', 'groups/2']);
});

test.each(['{"slot":', '{"slot":9}'])(
  'the damaged document %s is refused and left alone',
  async (json) => {
    const storage = createMemoryStorage();
    const document = { collection: 'groups', id: '1', json };
    await storage.apply([document]);
    const { started, clock, line } = await startSimulatedApp({ storage });
    await clock.advance(10_000);
    expect(started).toEqual({ ok: false, reason: expect.stringContaining('damaged') });
    expect([...storage.documents.values()]).toEqual([document]);
    expect(line.opens).toEqual([]);
  },
);
