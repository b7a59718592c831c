import fc from 'fast-check';
import { curveOf } from '../../../src/model/timeline/curve';
import { EASINGS } from '../../../src/model/sequences/sequence';
import { addKeyed, type PlainKey } from '../../support/simulated/keys';
import { openPage } from '../../support/simulated/openPage';
import { startSimulatedApp, step, valueOf } from '../../support/simulated/simulatedApp';

const WAVE: PlainKey[] = [
  [0, 1000],
  [1000, 2000, 'ease-in-out'],
  [2000, 1500],
];
const VIEW = { fromMs: 0, spanMs: 4000, widthDp: 400 };

const at = (lane, fromMs: number, toMs = fromMs) => ({ lane, fromMs, toMs });
const shift = (byMs: number, byValue = 0) => ({ kind: 'shift', byMs, byValue }) as const;

async function open(lanes: Record<string, PlainKey[]>, steps = [], options = {}) {
  const app = await startSimulatedApp(options);
  const id = addKeyed(app, lanes, steps);
  const { timeline, sequences } = openPage(app).api;
  const stored = () => app.engine.library.sequences.find(id);
  const keys = (lane) => stored().tracks?.find((track) => track.lane === lane)?.keys;
  return {
    ...app,
    id,
    timeline,
    sequences,
    stored,
    keys,
    points: (lane) => [...(keys(lane) ?? [])].map(({ atMs, value }) => [atMs, value]),
    edit: async (selection, edit, mayConvert = false) =>
      valueOf(await timeline.edit(id, selection, edit, mayConvert)),
    draw: async (view = VIEW, more = {}) =>
      valueOf(await timeline.draw(id, { view, lanes: [1], selection: null, shift: null, ...more })),
  };
}

test('adding a key leaves the curve as it was', async () => {
  const { keys, edit } = await open({ 1: WAVE });
  const before = keys(1);
  for (const atMs of [300, 300, 420, 1700]) await edit(at(1, atMs), { kind: 'add' });
  expect(keys(1).length).toBe(6);
  for (let atMs = 0; atMs < 2100; atMs += 10)
    expect(keys(1).valueAt(atMs)).toBeCloseTo(before.valueAt(atMs), 0);
});

test('a dragged key stops at its neighbour and at the limit, and Undo takes it back', async () => {
  const { id, points, edit, setUp, sequences } = await open({ 1: WAVE });
  setUp(1, { maxUs: 2100 });
  expect(await edit(at(1, 1000), shift(5000, 400))).toEqual({ fromMs: 1999, toMs: 1999 });
  expect(points(1)).toEqual([
    [0, 1000],
    [1999, 2100],
    [2000, 1500],
  ]);
  await sequences.undo(id);
  expect(points(1)[1]).toEqual([1000, 2000]);
});

test('a range of all lanes is moved, copied and deleted as one', async () => {
  const { id, points, edit, timeline } = await open({
    1: WAVE,
    2: [
      [500, 900],
      [1200, 1100],
    ],
  });
  await edit(at(null, 900, 1300), shift(-800));
  expect([points(1)[1], points(2)[1]]).toEqual([
    [301, 2000],
    [501, 1100],
  ]);
  expect(valueOf(await timeline.copy(id, at(null, 300, 600)))).toBe(3);
  await timeline.paste(id, null, 2000, false);
  await edit(at(null, 0, 1000), { kind: 'remove' });
  expect([points(1), points(2)]).toEqual([
    [[2000, 2000]],
    [
      [2199, 900],
      [2200, 1100],
    ],
  ]);
});

test("one lane's keys paste into another, if its limits allow", async () => {
  const { id, points, timeline, setUp } = await open({ 1: WAVE });
  setUp(3, { name: 'Jaw', maxUs: 1800 });
  await timeline.copy(id, at(1, 1000, 2000));
  await timeline.paste(id, 2, 0, false);
  expect(points(2)).toEqual([
    [0, 2000],
    [1000, 1500],
  ]);
  expect(await timeline.paste(id, 3, 0, false)).toMatchObject({
    reason: 'the copied keys go beyond the limits of Jaw',
  });
});

test('Smooth takes the corner out of a key, and never passes a key', async () => {
  const { keys, edit } = await open({
    1: [
      [0, 1000],
      [1000, 1100],
      [1500, 2000],
      [2000, 1000],
    ],
  });
  await edit(at(1, 0, 2000), { kind: 'ease', easing: 'smooth' });
  const speedAt = (atMs: number) => keys(1).valueAt(atMs + 1) - keys(1).valueAt(atMs);
  expect(speedAt(999)).toBeGreaterThan(0.1);
  expect(speedAt(999)).toBeCloseTo(speedAt(1000), 1);
  expect(speedAt(1499)).toBeCloseTo(0, 1);
});

test('steps become keys only when that is allowed, and come back whole with Undo', async () => {
  const steps = [
    step({ 1: 1000, 2: 900 }, 500, { name: 'Down' }),
    step({ 1: 2000 }, 400, { holdMs: 300 }),
  ];
  const { id, stored, points, edit, sequences } = await open({}, steps);
  expect(await edit(at(1, 900), shift(0, -100))).toBe('would convert steps');
  await edit(at(5, 700), { kind: 'add' });
  expect([...stored().steps]).toEqual(steps);

  await edit(at(1, 900), shift(0, -100), true);
  expect(stored().steps.length).toBe(0);
  expect(points(1)).toEqual([
    [500, 1000],
    [900, 1900],
    [1200, 2000],
  ]);
  expect(points(5)).toEqual([[700, 1500]]);
  await sequences.undo(id);
  expect([...stored().steps]).toEqual(steps);
});

test('at random: steps, their keys and the steps made from those all take the same path', async () => {
  const pulseUs = fc.integer({ min: 500, max: 2500 });
  const anyStep = fc.record({
    pose: fc.record({ 1: pulseUs, 2: pulseUs }, { requiredKeys: [1], noNullPrototype: true }),
    moveMs: fc.integer({ min: 100, max: 900 }),
    holdMs: fc.constantFrom(0, 0, 250),
    easing: fc.constantFrom(...EASINGS),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyStep, { minLength: 1, maxLength: 300, size: 'max' }),
      async (steps) => {
        const { id, engine, stored, edit, timeline } = await open({}, steps);
        const curve = () => curveOf(stored(), { wiring: engine.joints.wiring() });
        const first = curve();
        await edit(at(1, steps[0].moveMs + 1), { kind: 'add' }, true);
        const keyed = curve();
        valueOf(await timeline.turnIntoSteps(id));
        expect(stored().tracks).toBeUndefined();
        const last = curve();
        const missUs = (other) =>
          Math.max(
            ...Array.from({ length: 200 }, (_, index) => {
              const atMs = Math.round((index * first.durationMs) / 200);
              return Math.max(
                ...first.jointIds.map((joint) =>
                  Math.abs(other.poseAt(atMs)[joint] - first.poseAt(atMs)[joint]),
                ),
              );
            }),
          );
        expect(missUs(keyed)).toBeLessThan(1);
        expect(missUs(last)).toBeLessThan(5);
      },
    ),
    { seed: 2027, numRuns: 12 },
  );
});

test('what is faster than the joint or the board is marked', async () => {
  const dash: PlainKey[] = [
    [0, 1000],
    [1000, 1000],
    [1500, 2000],
    [3000, 2000],
    [3060, 1900],
    [3120, 2000],
  ];
  const { draw, setUp, timeline, id } = await open({ 1: dash });
  const marks = async () => (await draw()).lanes[0].tooFast;
  expect(await marks()).toEqual([{ fromMs: 3000, toMs: 3120 }]);
  expect(valueOf(await timeline.findTooFast(id))).toMatchObject({ cause: 'board', beatMs: 100 });
  setUp(1, { speedCapUsPerS: 1700 });
  expect(await marks()).toEqual([
    { fromMs: 1000, toMs: 1500 },
    { fromMs: 3000, toMs: 3120 },
  ]);
  expect(valueOf(await timeline.findTooFast(id))).toMatchObject({ cause: 'joint', fromMs: 1000 });

  const quicker = await open({ 1: dash }, [], { board: 'maestro-6' });
  expect((await quicker.draw()).tooFastCount).toBe(0);
});

test('a drawing of many keys stays small and keeps a spike, and a close one has the keys', async () => {
  const { draw } = await open({
    1: Array.from({ length: 200_000 }, (_, index): PlainKey => [
      20 * index,
      index === 77_777 ? 2500 : 1000 + (index % 7),
    ]),
  });
  const [all] = (await draw({ ...VIEW, spanMs: 4_000_000 })).lanes;
  expect(all.keys).toEqual([]);
  expect(all.trace.split('L').length).toBeLessThanOrEqual(4 * VIEW.widthDp + 4);
  expect(all.trace).toMatch(/ 8L/);
  const [close] = (await draw({ ...VIEW, fromMs: 1_555_500, spanMs: 80 })).lanes;
  expect(close.keys.map(({ value }) => value)).toEqual([1005, 1006, 2500, 1001, 1002]);
});

test('scrubbing moves the robot only with Live, within its cap, and turns no wheel', async () => {
  const { id, engine, clock, line, timeline, setUp, place } = await open({
    1: WAVE,
    2: [[0, 1900]],
  });
  await place({ 1: 1000 });
  setUp(2, { continuous: true });
  await timeline.scrub(id, 500);
  await clock.advance(2000);
  expect(engine.playheads.poseOf(id)).toEqual({ 1: 1500, 2: 1900 });
  expect(line.lines()).toEqual([]);

  engine.control.setLive(true);
  await timeline.scrub(id, 500);
  await clock.advance(2000);
  setUp(1, { speedCapUsPerS: 625 });
  await timeline.scrub(id, 1000);
  await clock.advance(10);
  await timeline.scrub(id, 0);
  engine.stop();
  await clock.advance(2000);
  expect(line.lines()).toEqual(['#1P1500T500', '#1P2000T800', '#STOP', '#2P1500T100']);
});

test("a mix's lane adds to its joints' lanes, up to their limits, and is refused once the mix is gone", async () => {
  const { id, engine, setUp, timeline } = await open({
    1: WAVE,
    smile: [
      [0, 0],
      [1000, 1],
    ],
  });
  setUp(1, { maxUs: 2100 });
  const mix = {
    id: 'smile',
    name: 'Smile',
    low: { 1: 1300, 2: 1600 },
    high: { 1: 1700, 2: 1400 },
    createdAt: 0,
  };
  engine.library.mixes.put(mix);
  await timeline.cue(id, 500);
  expect(engine.playheads.poseOf(id)).toEqual({ 1: 1600, 2: 1450 });
  await timeline.cue(id, 1000);
  expect(engine.playheads.poseOf(id)).toEqual({ 1: 2100, 2: 1400 });
  engine.library.mixes.remove(mix);
  expect(await timeline.play(id)).toMatchObject({
    reason: 'a lane on the timeline: its mix no longer exists',
  });
});
