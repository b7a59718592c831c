import fc from 'fast-check';
import { StepList } from '../../../src/model/sequences/stepList';
import { reversed } from '../../../src/model/sequences/stepRanges';
import { runAtOnce } from '../../../src/support/work';
import { openPage } from '../../support/simulated/openPage';
import {
  createMemoryStorage,
  startSimulatedApp,
  step,
  valueOf,
} from '../../support/simulated/simulatedApp';

const numbered = (length) => Array.from({ length }, (_, at) => step({ 1: 500 + at }, 100));

async function open(given) {
  const storage = createMemoryStorage();
  const app = await startSimulatedApp({ storage });
  const id = app.addSequence('Wave', given);
  const { sequences } = openPage(app).api;
  const steps = ({ engine } = app) => engine.library.sequences.find(id).steps;
  return {
    ...app,
    id,
    storage,
    sequences,
    steps,
    numbers: (from = app) => [...steps(from)].map(({ pose }) => pose[1] - 500),
    range: (first, last) => ({ id, stepId: steps().idAt(first), throughId: steps().idAt(last) }),
  };
}

test('edits of any range agree with a plain array, are stored, and are each undone by one Undo', async () => {
  const kind = fc.constantFrom('copy', 'remove', 'place', 'reverse');
  const edits = fc.array(fc.tuple(kind, fc.nat(), fc.nat(), fc.nat()), {
    minLength: 3,
    maxLength: 5,
  });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(6, 700), edits, async (length, planned) => {
      const app = await open(numbered(length));
      const { sequences } = app;
      const versions = [app.numbers()];
      for (const [name, ...picks] of planned) {
        const expected = [...versions.at(-1)];
        if (expected.length === 0) break;
        const [one, other, place] = picks.map((pick) => pick % expected.length);
        const [from, count] = [Math.min(one, other), Math.abs(one - other) + 1];
        const cut = expected.splice(from, count);
        const before = app.steps();
        if (name === 'copy') expected.splice(from, 0, ...cut, ...cut);
        if (name === 'reverse') expected.splice(from, 0, ...cut.reverse());
        if (name === 'place') expected.splice(place, 0, ...cut);
        const range = app.range(one, other);
        valueOf<unknown>(
          await (name === 'place'
            ? sequences.placeSteps(range, place)
            : sequences[`${name}Steps`](range)),
        );
        expect(app.numbers()).toEqual(expected);
        expect(new Set(app.steps().pages.flatMap(({ ids }) => ids)).size).toBe(expected.length);
        if (app.steps() !== before) versions.push(expected);
      }
      await app.engine.library.saver.flush();
      expect(app.numbers(await startSimulatedApp({ storage: app.storage }))).toEqual(
        versions.pop(),
      );
      for (const earlier of versions.reverse()) {
        await sequences.undo(app.id);
        expect(app.numbers()).toEqual(earlier);
      }
    }),
    { seed: 14, numRuns: 20 },
  );
});

test('a range moves as one, and stops at the ends', async () => {
  const { sequences, range, numbers } = await open(numbered(5));
  const middle = range(1, 2);
  await Promise.all([1, 1, 1].map(() => sequences.moveSteps(middle, 1)));
  expect(numbers()).toEqual([0, 3, 4, 1, 2]);
});

test('a range is stretched to exactly its new length, or given one timing', async () => {
  const { sequences, range, steps } = await open([
    step({ 1: 900 }, 100),
    step({ 1: 1000 }, 200, { holdMs: 100 }),
    ...numbered(1000),
  ]);
  await sequences.stretchSteps(range(1, 2), 800);
  expect(
    steps()
      .slice(0, 4)
      .map(({ moveMs, holdMs }) => [moveMs, holdMs]),
  ).toEqual([
    [100, 0],
    [400, 200],
    [200, 0],
    [100, 0],
  ]);
  await sequences.stretchSteps(range(3, 1001), 33_333);
  expect(steps().durationMs).toBe(900 + 33_333);
  expect((await sequences.stretchSteps(range(0, 0), 4_000_000)).reason).toBe(
    "a step's time 4000000 is outside 0-3600000",
  );
  await sequences.retimeSteps(range(1, 1001), { moveMs: 10, holdMs: 5, easing: 'ease-in' });
  expect([steps().durationMs, steps().at(0).easing, steps().at(700).easing]).toEqual([
    100 + 1001 * 15,
    'linear',
    'ease-in',
  ]);
});

test('reversed, each move keeps its time and each pose its hold', async () => {
  const { sequences, range, steps } = await open([
    step({ 1: 1000 }, 900, { name: 'Start' }),
    step({ 1: 1100 }, 100, { holdMs: 50, easing: 'ease-in' }),
    step({ 1: 2000 }, 800),
  ]);
  await sequences.reverseSteps(range(0, 2));
  expect([...steps()]).toEqual([
    step({ 1: 2000 }, 900),
    step({ 1: 1100 }, 800, { holdMs: 50 }),
    step({ 1: 1000 }, 100, { name: 'Start', easing: 'ease-out' }),
  ]);
});

test('reversed steps that name only some joints pass through the same poses', () => {
  const pose = fc.dictionary(fc.constantFrom('1', '2', '3'), fc.constantFrom(1000, 1500, 2000));
  fc.assert(
    fc.property(fc.array(pose, { minLength: 1 }), (poses) => {
      const start = { 1: 1000, 2: 1000, 3: 1000 };
      const path = (list) => poses.map((_, index) => ({ ...start, ...list.poseAfter(index) }));
      const steps = StepList.of(poses.map((one) => step(one, 100)));
      expect(path(runAtOnce(reversed(steps, start)))).toEqual(path(steps).reverse());
    }),
    { seed: 14 },
  );
});

test('a copy that would pass the most steps is refused', async () => {
  const { sequences, range, steps } = await open(numbered(1000));
  const double = () => sequences.copySteps(range(0, steps().length - 1));
  while (steps().length < 128_000) valueOf(await double());
  expect((await double()).reason).toBe('a sequence holds at most 200000 steps');
});

test('a long edit gives way to moves, and does not overwrite what changed meanwhile', async () => {
  const { id, clock, line, network, sequences, range, numbers, editSteps } = await open(
    numbered(2000),
  );
  // As on a slow phone, where time passes during the work.
  const { nowMs } = clock;
  clock.nowMs = () => (clock.stall(0.05), nowMs());
  const reversing = sequences.reverseSteps(range(0, 1999));
  clock.at(nowMs() + 10, () => {
    network.send('#2P900T100');
    editSteps(id, (steps) => steps.splice(2, 1998));
  });
  await clock.advance(1000);
  expect(line.writes[0].atMs).toBeLessThan(25);
  expect((await reversing).reason).toBe('the sequence changed meanwhile, so nothing was done');
  expect(numbers()).toEqual([0, 1]);
});
