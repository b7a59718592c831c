import { openSession } from '../../../src/api/session';
import { defaultJoint } from '../../../src/model/joints/joint';
import { longSequence } from '../../support/samples/longSequence';
import {
  createMemoryStorage,
  startSimulatedApp,
  step,
  valueOf,
} from '../../support/simulated/simulatedApp';

const JOINT = 'robot-1/joint/3';
const GROUP = { version: 1, id: 'a', slot: 1, name: 'Up', timeMs: 100, repeat: 1, updatedAt: 0 };

async function start(documents = {}, storage = createMemoryStorage()) {
  for (const [key, value] of Object.entries(documents)) {
    storage.documents.set(key, typeof value === 'string' ? value : JSON.stringify(value));
  }
  const app = await startSimulatedApp({
    storage,
    overrides: { remote: { enabled: true } },
    remote: false,
  });
  const { saver, setAside } = app.engine.library;
  return {
    ...app,
    storage,
    flush: saver.flush,
    notices: () => app.read(setAside.noticesAtom),
    stored: (key) => JSON.parse(storage.documents.get(key)),
    restart: () => saver.flush().then(() => start({}, storage)),
    /** What reaches the board, then what the sender is told. */
    async send(...lines: string[]) {
      lines.forEach((line) => app.network.send(line));
      await app.clock.advance(1000);
      return [...app.line.take(), ...app.network.takeAnswers()];
    },
  };
}

describe('saving', () => {
  test('a failed save is shown, and is made good by the next', async () => {
    const { engine, storage, flush, read, saveGroup } = await start();
    storage.failure = 'disk full';
    saveGroup(1, { 1: 600 });
    await flush();
    expect(read(engine.library.saver.errorAtom)).toBe('disk full');
    storage.failure = null;
    saveGroup(2, { 2: 700 });
    await flush();
    expect(read(engine.library.saver.errorAtom)).toBeNull();
    expect([...storage.documents.keys()]).toEqual(['robot-1/group/1', 'robot-1/group/2']);
  });

  test('an edit writes one page and the head, and a deletion leaves nothing', async () => {
    let app = await start();
    const { steps } = longSequence(3000, 100);
    const id = app.addSequence('Long', steps);
    app = await app.restart();
    const { size } = app.storage.documents;
    const apply = jest.spyOn(app.storage, 'apply');
    steps[1500].holdMs = 7;
    app.editSteps(id, (list) => list.replace(1500, steps[1500]));
    app = await app.restart();
    expect(apply.mock.calls.flat(2).filter(({ json }) => json !== null)).toHaveLength(2);
    expect(app.storage.documents.size).toBe(size);
    expect(JSON.stringify([...app.engine.library.sequences.find(id).steps])).toBe(
      JSON.stringify(steps),
    );
    app.engine.sequences.remove(app.engine.library.sequences.find(id));
    await app.flush();
    expect(app.storage.documents.size).toBe(0);
  });

  test('a long save that is cut short leaves the sequence as it was, and is tidied away', async () => {
    const app = await start();
    const id = app.addSequence('Long', longSequence(3000, 100).steps);
    await app.flush();
    const { documents, apply } = app.storage;
    const { size } = documents;
    app.storage.apply = (changes) =>
      apply(changes).then(() => void (app.storage.failure = 'killed'));
    app.editSteps(id, (steps) => steps.retime(step({}, 20)));
    const next = await app.restart();
    expect(documents.size).toBeGreaterThan(size);
    expect(next.engine.library.sequences.find(id).steps.durationMs).toBe(300_000);
    Object.assign(app.storage, { apply, failure: null });
    next.engine.sequences.rename(next.engine.library.sequences.find(id), 'Renamed');
    expect((await next.restart()).notices()).toEqual([]);
    expect(documents.size).toBe(size);
  });

  test("a later release's fields, pages and kinds of document survive edits", async () => {
    const timing = { moveMs: [100], holdMs: [0], easing: ['linear'] };
    const others = { 'robot-1/show/a': '?', 'robot-2/joint/3': '?', 'robot-1/sequence/s#2': '[7]' };
    const app = await start({
      ...others,
      [JOINT]: { version: 1, ...defaultJoint(3), backlashUs: 12 },
      'robot-1/group/1': { ...GROUP, members: [{ channel: 2, pulseUs: 900, note: 'x' }] },
      'robot-1/sequence/s': {
        version: 1,
        id: 's',
        name: 'S',
        createdAt: 0,
        steps: { $pages: [1] },
        beats: { $pages: [2] },
      },
      'robot-1/sequence/s#1': {
        length: 1,
        ...timing,
        pulsesUs: { 1: [900] },
        extras: { 0: { link: 'p' } },
      },
    });
    app.setUp(3, { name: 'Wrist' });
    app.saveGroup(1, { 1: 600, 2: 700 });
    const ref = { id: 's', stepId: app.engine.library.sequences.find('s').steps.idAt(0) };
    const edit = [ref, step({ 1: 800 }, 50), { toIndex: 0, retimesAll: false }];
    await openSession(app.engine, () => {}).call('sequences.rewriteStep', edit);
    const { engine, stored, storage } = await app.restart();
    expect(stored(JOINT)).toMatchObject({ name: 'Wrist', backlashUs: 12 });
    expect(stored('robot-1/group/1').members).toEqual([
      { channel: 1, pulseUs: 600 },
      { channel: 2, pulseUs: 700, note: 'x' },
    ]);
    expect(stored('robot-1/sequence/s').beats).toEqual({ $pages: [2] });
    expect(engine.library.sequences.find('s').steps.at(0)).toMatchObject({ moveMs: 50, link: 'p' });
    expect(Object.fromEntries(storage.documents)).toMatchObject(others);
  });
});

test('Undo after a double tap on Save as group brings the old pose back, but not after a later save', async () => {
  const { engine, clock, saveGroup } = await start();
  const save = () => valueOf(engine.groups.saveFromControl(1));
  const members = () => engine.library.groups.all()[0].members;
  saveGroup(1, { 5: 700 });
  engine.control.setEnabled(1, true);
  save();
  await clock.advance(150);
  save()();
  expect(members()).toEqual([{ channel: 5, pulseUs: 700 }]);
  save();
  await clock.advance(60_000);
  save()();
  expect(members()).toEqual([{ channel: 1, pulseUs: 1500 }]);
});

describe('a recording', () => {
  const FIRST = step({ 9: 900 }, 100);
  const stepsOf = ({ engine }) =>
    Object.fromEntries(engine.library.sequences.all().map(({ name, steps }) => [name, [...steps]]));

  /** Each move ends as the next begins, so each is one step. */
  async function record(moveCount: number) {
    const app = await start();
    await app.place({ 1: 1000 });
    const id = app.addSequence('Dance', [FIRST]);
    app.engine.stepTakes.start(id);
    const expected = [step({ 1: 1000 }, 1000)];
    for (let pulseUs = 1001; pulseUs <= 1000 + moveCount; pulseUs++) {
      valueOf(app.engine.motion.move({ targets: [{ channel: 1, pulseUs }], timeMs: 200 }));
      expected.push(step({ 1: pulseUs }, 200));
      await app.clock.advance(200);
    }
    return { ...app, id, expected };
  }

  test('survives a kill, is added only once, and can be undone', async () => {
    const app = await record(450);
    const next = await app.restart();
    expect(stepsOf(next)).toEqual({ Dance: [FIRST, ...app.expected] });
    expect(stepsOf(await next.restart())).toEqual(stepsOf(next));
    next.engine.sequences.travel(next.engine.library.sequences.find(app.id), 'undo');
    expect(stepsOf(next)).toEqual({ Dance: [FIRST] });
  });

  test('writes no more when it is long than when it is short', async () => {
    const lengths = [];
    for (const moveCount of [50, 1050]) {
      const app = await record(moveCount);
      const apply = jest.spyOn(app.storage, 'apply');
      await app.send('#1P900T200');
      lengths.push(JSON.stringify(apply.mock.calls[0]).length);
    }
    expect(lengths[1]).toBeLessThan(1.2 * lengths[0]);
  });

  test('does not come back once it is discarded', async () => {
    const app = await record(3);
    app.engine.stepTakes.discard();
    expect(stepsOf(await app.restart())).toEqual({ Dance: [FIRST] });
  });

  test('ends when its sequence is deleted, and is kept by itself', async () => {
    const app = await record(3);
    const { stepTakes, sequences, library } = app.engine;
    sequences.remove(library.sequences.find(app.id));
    expect(app.read(stepTakes.stateAtom)).toBeNull();
    expect(stepsOf(await app.restart())).toEqual({ Recording: app.expected });
    expect(stepTakes.start(app.addSequence('Next', [])).ok).toBe(true);
  });
});

describe('a document that cannot be read', () => {
  test.each([
    ['{"channel":', 'its text is damaged'],
    ['null', 'it has no version'],
    [JSON.stringify({ version: 2, ...defaultJoint(3) }), 'it was written by a newer release'],
    [JSON.stringify({ version: 1, ...defaultJoint(3), minUs: 9 }), 'minimum 9 is outside 500-2500'],
    [JSON.stringify({ version: 1, ...defaultJoint(4) }), 'it is stored in the wrong place'],
  ])(
    'is named and kept, and its joint stays still until it is set up: %s',
    async (json, reason) => {
      const app = await start({ [JOINT]: json });
      expect(app.notices()).toEqual([
        expect.stringContaining(`the set-up of channel 3: ${reason}.`),
      ]);
      app.engine.library.setAside.dismiss();
      expect(await app.send('#3P1500T100', '#1G', '#2P1500T100')).toEqual([
        '#2P1500T100',
        'ERR channel 3 does not move while stored set-up is unreadable',
        expect.stringMatching(/^ERR/),
      ]);
      app.setUp(3, {});
      expect(await app.send('#3P1500T100')).toEqual(['#3P1500T100']);
      expect((await app.restart()).notices()).toEqual([]);
      expect([...app.storage.documents]).toContainEqual([
        expect.stringMatching(/^set-aside\/.*joint\/3$/),
        json,
      ]);
    },
  );

  test('holds still the joint that it mirrored', async () => {
    const app = await start({ [JOINT]: '{"mirrors":2,' });
    expect(await app.send('#2P1500T100')).toEqual([expect.stringContaining('does not move')]);
  });

  test("lets nothing move if it is the robot's own, until a board is chosen", async () => {
    const app = await start({ 'robot-1/robot/main': { version: 1, board: 'from-the-future' } });
    expect(app.engine.library.settings.update({ groupRun: 'board' }).ok).toBe(false);
    expect(app.engine.library.settings.update({ keepAwake: true }).ok).toBe(true);
    // As the import of a file that names no board does.
    const { robots } = app.engine.library;
    const robot = robots.read(robots.openId());
    robots.rewrite(robots.openId(), robot, { ...robot, unit: 'degrees' });
    app.engine.control.homeAll();
    expect(await app.send('#9P1500T100', '#1G')).toEqual(
      Array(2).fill(expect.stringMatching(/^ERR/)),
    );
    app.engine.library.settings.update({ board: 'standard' });
    expect(await app.send('#9P1500T100')).toEqual(['#9P1500T100']);
  });

  test('lets no stranger command if it said who may', async () => {
    const app = await start({ 'device/remote/main': '' });
    expect(await app.send('#9P1500T100')).toEqual(['ERR sender not approved']);
  });

  test('is named until that is dismissed, and stays in the file with its pages', async () => {
    const first = await start();
    first.addSequence('Long', longSequence(600, 100).steps);
    first.addSequence('Short', [step({ 1: 900 }, 100)]);
    await first.flush();
    const { documents } = first.storage;
    documents.delete([...documents.keys()].find((key) => key.endsWith('#2')));
    const texts = [...documents.values()].sort();
    const app = await first.restart();
    expect(app.notices()).toEqual(['Set aside sequence "Long": part of it is missing.']);
    expect(app.engine.library.sequences.all().map(({ name }) => name)).toEqual(['Short']);
    app.engine.library.setAside.dismiss();
    expect((await app.restart()).notices()).toEqual([]);
    expect([...documents.values()].sort()).toEqual(texts);
  });
});
