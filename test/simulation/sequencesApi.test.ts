import { openPage } from '../support/simulated/openPage';
import { startSimulatedApp, step, valueOf } from '../support/simulated/simulatedApp';

async function openWave(length = 4) {
  const app = await startSimulatedApp();
  const id = app.addSequence(
    'Wave',
    Array.from({ length }, (_, at) => step({ 1: 1001 + at }, 100)),
  );
  const [page, otherPage] = [openPage(app), openPage(app)];
  const read = (name, argument) => page.look(`sequences.${name}`, argument);
  const rows = async () => (await read('steps', { id, from: 0, count: 10 })).rows;
  return {
    ...app,
    id,
    read,
    here: page.api.sequences,
    there: otherPage.api.sequences,
    refs: (await rows()).map(({ stepId }) => ({ id, stepId })),
    pulses: async () => (await rows()).map((row) => row.step.pose[1]),
  };
}

test('edits can be undone and redone', async () => {
  const { id, here, refs, pulses } = await openWave(3);
  const toEnd = { toIndex: 2, retimesAll: false };
  await here.rewriteStep(refs[0], step({ 1: 900 }, 100), toEnd);
  await here.copySteps(refs[1]);
  expect((await here.rewriteStep(refs[1], step({ 1: 900 }, -1), toEnd)).ok).toBe(false);
  expect(await pulses()).toEqual([1002, 1002, 1003, 900]);
  await here.undo(id);
  await here.undo(id);
  expect(await pulses()).toEqual([1001, 1002, 1003]);
  await here.redo(id);
  expect(await pulses()).toEqual([1002, 1003, 900]);
});

test('a second tap acts on the same step, or on none', async () => {
  const { here, refs, pulses } = await openWave();
  await Promise.all([here.moveSteps(refs[0], 1), here.moveSteps(refs[0], 1)]);
  expect(await pulses()).toEqual([1002, 1003, 1001, 1004]);
  await Promise.all([here.removeSteps(refs[1]), here.removeSteps(refs[1])]);
  expect(await pulses()).toEqual([1003, 1001, 1004]);
});

test("a page's selection and edits follow their step through another page's edits and undo", async () => {
  const { id, here, there, refs, pulses, read } = await openWave();
  await there.removeSteps(refs[0]);
  await there.moveSteps(refs[2], -1);
  expect((await read('opened', refs[2])).selected).toMatchObject({ index: 0, startMs: 0 });
  const inPlace = { toIndex: null, retimesAll: false };
  expect((await here.rewriteStep(refs[0], step({ 1: 800 }, 100), inPlace)).reason).toBe(
    'that step no longer exists',
  );
  await there.undo(id);
  valueOf(await here.rewriteStep(refs[2], step({ 1: 900 }, 100), inPlace));
  expect(await pulses()).toEqual([1002, 900, 1004]);
});

test('a summary gives the first step that the set-up excludes, and counts up to 100', async () => {
  const { setUp, read } = await openWave(1000);
  setUp(1, { maxUs: 1700 });
  expect((await read('list', { query: 'wav', count: 10 })).shown).toMatchObject([
    { stepCount: 1000, durationMs: 100_000, excluded: { index: 700, count: 100, orMore: true } },
  ]);
});
