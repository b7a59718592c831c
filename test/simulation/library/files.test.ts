import { readFileSync } from 'node:fs';
import { openSession } from '../../../src/api/session';
import { createClient } from '../../../src/client/createClient';
import { MAX_FILE_BYTES } from '../../../src/formats/contents';
import { robotOf } from '../../../src/model/robot';
import { MAX_PIECE_BYTES } from '../../../src/ports/files';
import { exportFile, openFile } from '../../support/fileTransfers';
import { answersFor, framesOf, LONG_FILES } from '../../support/samples/longFiles';
import { maestroXml, rtrobotXml } from '../../support/samples/sampleFiles';
import { rigText, sampleRig } from '../../support/samples/sampleRig';
import {
  createMemoryStorage,
  startSimulatedApp,
  step,
  valueOf,
} from '../../support/simulated/simulatedApp';

const RIG = rigText();

function join({ engine }) {
  const session = openSession(engine, () => {});
  return { api: createClient(() => session).api, leave: session.close };
}

async function start(options = {}) {
  const app = await startSimulatedApp({ overrides: { robot: { name: 'Arm' } }, ...options });
  return { ...app, ...join(app) };
}

const preview = async ({ api }, text) => (await openFile(api, text)).preview();
const importFile = async ({ api }, text, { name, ...choice } = {}) =>
  (await openFile(api, text, name)).import(choice);
const exportRig = async ({ api }) => (await exportFile(api, { format: 'rig' })).text;

/** Makes each look at the clock cost time, so that long work has to be done in slices. */
function slowDown({ clock }) {
  const { nowMs } = clock;
  clock.nowMs = () => (clock.stall(0.05), nowMs());
}

async function whenDone({ clock }, work) {
  let isDone = false;
  const result = work.finally(() => (isDone = true));
  while (!isDone) await clock.advance(100);
  return result;
}

const namesOf = ({ engine }) => engine.library.sequences.all().map(({ name }) => name);

test("release 1.0.0's rig file opens whole, and is whole after a restart", async () => {
  const text = readFileSync('test/fixtures/release-1.0.0/rig.json', 'utf8');
  const storage = createMemoryStorage();
  valueOf(await importFile(await start({ storage }), text, { asNewRobot: null }));
  const { library } = (await start({ storage, devices: [], overrides: {} })).engine;
  expect({
    format: 'servo-terminal-rig',
    version: 1,
    settings: library.settings.get(),
    remote: library.remote.get(),
    control: library.control.get(),
    channels: library.joints.all(),
    groups: library.groups.all(),
    savedCommands: library.savedCommands.all(),
    sequences: library.sequences.all().map((one) => ({ ...one, steps: [...one.steps] })),
  }).toMatchObject(JSON.parse(text));
});

test('a rig file round-trips through an app and a restart, and moves nothing', async () => {
  const storage = createMemoryStorage();
  const app = await start({ storage });
  app.setUp(1, { maxUs: 1100, homeUs: 1000 });
  app.setUp(9, { name: 'Not in the file' });
  valueOf(await importFile(app, RIG));
  await app.clock.advance(10_000);

  expect(app.line.lines()).toEqual([]);
  expect(await exportRig(app)).toBe(RIG);
  expect(await exportRig(await start({ storage, devices: [] }))).toBe(RIG);
  expect((await preview(app, RIG)).changesAnything).toBe(false);
});

test('a preview changes nothing, and says what would be replaced', async () => {
  const app = await start();
  app.setUp(1, { name: 'Mine' });
  app.saveGroup(2, { 5: 1500 });
  const before = await exportRig(app);

  const { setupChanges, deviceChanges } = await preview(app, RIG);
  expect(
    Object.fromEntries(
      [...setupChanges, ...deviceChanges].map(({ subject, details }) => [subject, details]),
    ),
  ).toEqual({
    Robot: ['Board: Standard → Torobot USC-24', 'Group run: not chosen → pose'],
    Settings: ["Baud rate: the board's → 57600", 'The other settings are replaced.'],
    'Channel 1': [
      'Name: "Mine" → "Épaule "gauche" 🦾"',
      'Limits: 500-2500 µs → 800-2200 µs',
      'Home: 1500 µs → 1400 µs',
      'Angles: none → -90.5° to 90°',
    ],
    'Channel 2': ['Mirrors: none → channel 1', 'Hidden: no → yes'],
    'Channel 3': ['Continuous rotation: no → yes'],
    'Channel 4': [
      'Channel: 4 → 7',
      'Trim: 0 µs → -12 µs',
      'Reversed: no → yes',
      'Speed cap: none → 400 µs/s',
    ],
    'Group 2': [
      'Name: "Group 2" → "Rest"',
      'Channels: 5 at 1500 → 1 at 900',
      'Time: 1 × 100 ms → 2 × 300 ms',
    ],
    Remote: expect.arrayContaining(['Port: 6000 → 6123', 'Approved senders: none → 127.0.0.1']),
    Control: ['Its sliders and switches are replaced.'],
  });
  expect(await exportRig(app)).toBe(before);
});

test('a rig file neither starts, resumes nor opens up remote control', async () => {
  const json = JSON.parse(RIG);
  Object.assign(json.device.remote, { enabled: true, paused: false, approvedOnly: false });

  const off = await start({ remote: false });
  valueOf(await importFile(off, JSON.stringify(json)));
  await off.clock.advance(1000);
  expect(off.network.boundPort).toBeNull();

  const paused = await start();
  paused.engine.remote.configure({ approvedOnly: true });
  const importing = importFile(paused, JSON.stringify(json));
  paused.engine.stop();
  valueOf(await importing);
  expect(paused.engine.library.remote.get()).toMatchObject({ paused: true, approvedOnly: true });
});

test('an import is one transaction, and a failed one leaves no trace', async () => {
  const storage = createMemoryStorage();
  const app = await start({ storage });
  const before = await exportRig(app);
  const documents = new Map(storage.documents);
  const apply = jest.spyOn(storage, 'apply');

  storage.failure = 'disk full';
  expect((await importFile(app, RIG)).reason).toMatch(/nothing was changed: disk full/);
  expect(apply).toHaveBeenCalledTimes(1);
  expect(new Set(apply.mock.calls[0][0].map(({ key }) => key.split('/')[1])).size).toBe(8);

  storage.failure = null;
  await app.engine.library.saver.flush();
  expect(storage.documents).toEqual(documents);
  expect(await exportRig(app)).toBe(before);
});

test('no sequence, saved command or other group is lost to an import', async () => {
  const app = await start();
  valueOf(await importFile(app, RIG));
  app.editSteps('sequence-a', (steps) => steps.replace(0, { ...steps.at(0), holdMs: 7 }));
  app.engine.library.savedCommands.put({ ...sampleRig().device.savedCommands[0], text: 'Q' });
  app.saveGroup(1, { 5: 1500 });
  valueOf(await importFile(app, RIG));

  const { sequences, savedCommands, groups } = app.engine.library;
  expect(sequences.all().map(({ name, steps }) => [name, steps.at(0).holdMs])).toEqual([
    ['Pick', 7],
    ['Pick (2)', 100],
  ]);
  expect(savedCommands.all().map(({ text }) => text)).toEqual(['Q', 'VER']);
  expect(groups.all().map(({ slot }) => slot)).toEqual([1, 2]);
});

test('sequences keep file order, and get names that fit and are free', async () => {
  const app = await start();
  app.addSequence('walk', [step({ 1: 700 }, 100)]);
  const long = 'x'.repeat(70);
  const groups = ['Walk', long, 'Walk'].map((name) => [name, '#1P900T100']);
  valueOf(await importFile(app, rtrobotXml(groups)));
  valueOf(await importFile(app, '#1P900T100', { name: 'wave.v2.txt' }));
  expect(namesOf(app)).toEqual(['walk', 'Walk (2)', long.slice(0, 64), 'Walk (3)', 'wave.v2']);
});

describe('until the user chooses', () => {
  const MAESTRO = maestroXml([{}], [[100, '6000']]);
  const limitsOf = ({ engine }) => engine.joints.wiring().channels.get(1).rangeUs;

  test("a new robot takes a file's set-up", async () => {
    const app = await start();
    valueOf(await importFile(app, MAESTRO, { withSetup: null }));
    expect(limitsOf(app)).toEqual({ min: 992, max: 2000 });
  });

  test.each([
    [MAESTRO, '992-2000'],
    [RIG, '800-2200'],
  ])('one that exists keeps its own, and is shown both: %#', async (text, limits) => {
    const app = await start();
    app.setUp(1, { minUs: 1200, maxUs: 1800 });
    const file = await openFile(app.api, text);
    expect((await file.preview({ withSetup: null })).setupChanges).toContainEqual({
      subject: 'Channel 1',
      details: expect.arrayContaining([`Limits: 1200-1800 µs → ${limits} µs`]),
      isLooser: true,
    });
    valueOf(await file.import({ withSetup: null }));
    expect(limitsOf(app)).toEqual({ min: 1200, max: 1800 });
    expect(app.engine.library.settings.get().board).toBe('standard');
  });
});

test('an import can be undone whole, once the servos are still', async () => {
  const storage = createMemoryStorage();
  const app = await start({ storage });
  app.setUp(1, { minUs: 1200, maxUs: 1800 });
  app.setUp(9, { continuous: true });
  const before = await exportRig(app);
  const rig = { ...sampleRig(), board: 'ssc-32' };
  rig.device.settings = JSON.parse(before).device.settings;
  const undo = valueOf(await importFile(app, rigText(rig)));

  valueOf(app.engine.motion.move({ targets: [{ channel: 5, pulseUs: 900 }], timeMs: 500 }));
  await app.clock.advance(100);
  expect((await app.api.app.undo(undo)).reason).toMatch(/^Servos are moving/);
  await app.clock.advance(5000);
  valueOf(await app.api.app.undo(undo));

  const withoutSliders = (text) => ({ ...JSON.parse(text), control: null });
  for (const one of [app, await start({ storage })]) {
    expect(withoutSliders(await exportRig(one))).toEqual(withoutSliders(before));
  }
});

test.each([
  ['marked as converted', { board: 'rtrobot-32', converted: true }],
  ['with no set-up in it', {}],
])('a rig file %s erases nothing, even when its set-up is taken', async (_, fields) => {
  const app = await start();
  valueOf(await importFile(app, rigText({ ...sampleRig(), sequences: [] })));
  const converted = { ...robotOf(), ...fields, sequences: sampleRig().sequences };
  valueOf(await importFile(app, rigText(converted)));
  expect(await exportRig(app)).toBe(RIG);
});

test('the set-up can be left behind', async () => {
  const app = await start();
  valueOf(await importFile(app, RIG, { withSetup: false }));
  expect(namesOf(app)).toEqual(['Pick']);
  expect(app.engine.library.joints.all()).toEqual([]);
  expect(app.engine.library.settings.get().board).toBe('standard');
});

test('Maestro settings keep what they know nothing of, such as a neutral pulse', async () => {
  const app = await start();
  app.setUp(1, { name: 'Wheel', continuous: true, homeUs: 1480, speedCapUsPerS: 900 });
  const channel = { homemode: 'Goto', home: 4400 };
  const file = maestroXml([channel, { ...channel, name: 'n'.repeat(40) }], []);
  valueOf(await importFile(app, file));
  expect(app.engine.library.joints.all()).toMatchObject([
    { name: 'Wheel', continuous: true, homeUs: 1480, minUs: 992, speedCapUsPerS: 900 },
    { name: 'n'.repeat(32), homeUs: 1100 },
  ]);
});

test('the preview flags a sequence that the board cannot play', async () => {
  const app = await start();
  expect((await preview(app, '#1P900T100\n#24P900T100D50')).sequences).toEqual([
    {
      name: 'walk',
      stepCount: 2,
      keyCount: 0,
      durationMs: 250,
      channels: [1, 24],
      fault: 'step 2: channel 24 is outside 1-16',
    },
  ]);
});

test('while servos move, only the set-up is refused', async () => {
  const app = await start();
  const id = app.addSequence('Loop', [step({ 1: 900 }, 500)]);
  valueOf(app.engine.player.play(id, { passes: Infinity }));

  expect((await importFile(app, RIG)).reason).toMatch(/^Servos are moving/);
  valueOf(await importFile(app, RIG, { withSetup: false, withDevice: false }));
  app.engine.stop();
  await app.clock.advance(100);
  valueOf(await importFile(app, RIG));
});

describe('a long file', () => {
  const frames = framesOf(3000);

  test.each(Object.keys(LONG_FILES))(
    'comes in and goes out while steps keep time: %s',
    async (format) => {
      const app = await start();
      const id = app.addSequence('Loop', [step({ 1: 900 }, 100), step({ 1: 950 }, 100)]);
      valueOf(app.engine.player.play(id, { passes: Infinity }));
      slowDown(app);

      const choice = { ...answersFor(format), withSetup: false };
      valueOf(await whenDone(app, importFile(app, LONG_FILES[format](frames), choice)));
      const { id: sequenceId } = app.engine.library.sequences.all().find((one) => one.id !== id);
      const isResampled = format.startsWith('Blender');
      for (const format of ['lines', 'arduino', 'rig']) {
        const { text, pieces } = await whenDone(app, exportFile(app.api, { format, sequenceId }));
        // A line of 100 ms stands for three frames of an animation.
        if (isResampled && format !== 'rig')
          expect(text.match(/T100\b/g)).toHaveLength(frames.length / 3);
        else expect(text.match(/#16P|"16":/g)).toHaveLength(frames.length);
        expect(Math.max(...pieces.map(({ length }) => length))).toBeLessThan(MAX_PIECE_BYTES);
      }

      const timesMs = app.line.writes.map(({ atMs }) => atMs);
      expect(timesMs.length).toBeGreaterThan(5);
      timesMs.forEach((atMs, index) => expect(atMs - timesMs[0] - index * 100).toBeLessThan(10));
    },
  );

  test('is dropped when its client goes', async () => {
    const app = await start();
    const file = await openFile(app.api, LONG_FILES['command lines'](frames));
    slowDown(app);
    const importing = file.import();
    app.leave();
    expect((await whenDone(app, importing)).reason).toMatch(/no longer open/);
    expect(namesOf(app)).toEqual([]);
  });
});

test('a file or a piece past its limit is refused, whether or not its size was stated', async () => {
  const { files } = (await start()).api;
  expect((await files.open('a', MAX_FILE_BYTES + 1)).reason).toBe('the file is larger than 50 MB');
  const number = valueOf(await files.open('a', 0));
  expect((await files.addPiece(number, new Uint8Array(MAX_PIECE_BYTES + 1))).ok).toBe(false);
  const piece = new Uint8Array(MAX_FILE_BYTES / 200);
  for (let count = 0; count < 200; count++) valueOf(await files.addPiece(number, piece));
  expect((await files.addPiece(number, piece)).reason).toBe('the file is larger than 50 MB');
});

test('the pieces of two files never mix', async () => {
  const app = await start();
  const stale = valueOf(await app.api.files.open('stale.txt', 0));
  const mine = await openFile(app.api, '#1P900T100', 'mine.txt');
  const theirs = await openFile(join(app).api, '#2P900T100', 'theirs.txt');
  expect((await app.api.files.addPiece(stale, Uint8Array.of(48))).ok).toBe(false);

  expect((await mine.preview()).sequences).toMatchObject([{ channels: [1], durationMs: 100 }]);
  expect((await theirs.preview()).sequences).toMatchObject([{ channels: [2] }]);
});

test('an exported sequence holds the lines that playing it sends', async () => {
  const app = await start();
  app.setUp(2, { mirrors: 1 });
  const id = app.addSequence('Lift', [
    step({ 1: 1000, 3: 800 }, 200, { holdMs: 50 }),
    step({ 1: 1777 }, 900, { easing: 'ease-in-out' }),
    step({ 3: 2000 }, 2500),
  ]);
  valueOf(app.engine.player.play(id));
  await app.clock.advance(10_000);

  for (const [format, fileName] of Object.entries({ lines: 'Lift.txt', arduino: 'Lift.ino' })) {
    const { name, text } = await exportFile(app.api, { format, sequenceId: id });
    expect(name).toBe(fileName);
    expect(text.match(/#\d[#P\d]+T\d+/g)).toEqual(app.line.lines());
  }
});
