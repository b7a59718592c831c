import { writeRig } from '../../src/formats/write/writeRig';
import { maestroXml, rtrobotXml } from '../support/samples/sampleFiles';
import { sampleRig } from '../support/samples/sampleRig';
import {
  createMemoryStorage,
  startSimulatedApp,
  step,
  valueOf,
} from '../support/simulated/simulatedApp';

const RIG = writeRig(sampleRig());

const start = (options = {}) => startSimulatedApp({ overrides: {}, ...options });

function choose({ engine }, text, { withSetup = true, name = 'walk.txt' } = {}) {
  const contents = valueOf(engine.files.read({ name, bytes: Buffer.from(text) }));
  return { fileName: name, contents, withSetup };
}

async function exportRig({ engine, sharedFiles }) {
  valueOf(await engine.files.exportRig());
  return sharedFiles.pop().text;
}

const namesOf = ({ engine }) => engine.library.sequences.all().map(({ name }) => name);

test('a rig file round-trips through an app and a restart, and moves nothing', async () => {
  const storage = createMemoryStorage();
  const app = await start({ storage });
  app.setUp(1, { maxUs: 1100, homeUs: 1000 });
  app.setUp(9, { name: 'Not in the file' });
  valueOf(await app.engine.files.import(choose(app, RIG)));
  await app.clock.advance(10_000);

  expect(app.line.lines()).toEqual([]);
  expect(await exportRig(app)).toBe(RIG);
  expect(await exportRig(await start({ storage, devices: [] }))).toBe(RIG);
  expect(app.engine.files.preview(choose(app, RIG)).changesAnything).toBe(false);
});

test('a preview changes nothing, and says what would be replaced', async () => {
  const app = await start();
  app.setUp(1, { name: 'Mine' });
  app.saveGroup(2, { 5: 1500 });
  const before = await exportRig(app);

  expect(app.engine.files.preview(choose(app, RIG)).setupChanges).toEqual([
    'Sets up channels 2, 3, 4.',
    'Replaces your set-up of channel 1.',
    'Replaces group 2, "Group 2", with "Rest".',
    expect.stringContaining('Torobot USC-24, 57600 baud'),
    expect.stringContaining('port 6123'),
    expect.stringContaining('Control screen'),
  ]);
  expect(await exportRig(app)).toBe(before);
});

test('a rig file neither starts, resumes nor opens up remote control', async () => {
  const json = JSON.parse(RIG);
  Object.assign(json.remote, { enabled: true, paused: false, approvedOnly: false });

  const off = await start({ remote: false });
  valueOf(await off.engine.files.import(choose(off, JSON.stringify(json))));
  await off.clock.advance(1000);
  expect(off.network.boundPort).toBeNull();

  const paused = await start();
  paused.engine.remote.configure({ approvedOnly: true });
  const importing = paused.engine.files.import(choose(paused, JSON.stringify(json)));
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
  expect((await app.engine.files.import(choose(app, RIG))).reason).toMatch(
    /nothing was imported: disk full/,
  );
  expect(apply).toHaveBeenCalledTimes(1);
  expect(new Set(apply.mock.calls[0][0].map(({ collection }) => collection)).size).toBe(5);

  storage.failure = null;
  await app.engine.library.saver.flush();
  expect(storage.documents).toEqual(documents);
  expect(await exportRig(app)).toBe(before);
});

test('no sequence, saved command or other group is lost to an import', async () => {
  const app = await start();
  valueOf(await app.engine.files.import(choose(app, RIG)));
  valueOf(app.engine.sequences.updateStep('sequence-a', 0, { holdMs: 7 }));
  app.engine.library.savedCommands.put({ ...sampleRig().savedCommands[0], text: 'Q' });
  app.saveGroup(1, { 5: 1500 });
  valueOf(await app.engine.files.import(choose(app, RIG)));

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
  valueOf(await app.engine.files.import(choose(app, rtrobotXml(groups))));
  valueOf(await app.engine.files.import(choose(app, '#1P900T100', { name: 'wave.v2.txt' })));
  expect(namesOf(app)).toEqual(['walk', 'Walk (2)', long.slice(0, 64), 'Walk (3)', 'wave.v2']);
});

test('the set-up can be left behind', async () => {
  const app = await start();
  valueOf(await app.engine.files.import(choose(app, RIG, { withSetup: false })));
  expect(namesOf(app)).toEqual(['Pick']);
  expect(app.engine.library.channels.all()).toEqual([]);
  expect(app.engine.library.settings.get().board).toBe('standard');
});

test('Maestro settings keep what they know nothing of, such as a neutral pulse', async () => {
  const app = await start();
  app.setUp(1, { name: 'Wheel', continuous: true, homeUs: 1480, speedCapUsPerS: 900 });
  const channel = { homemode: 'Goto', home: 4400 };
  const file = maestroXml([channel, { ...channel, name: 'n'.repeat(40) }], []);
  valueOf(await app.engine.files.import(choose(app, file)));
  expect(app.engine.library.channels.all()).toMatchObject([
    { name: 'Wheel', continuous: true, homeUs: 1480, minUs: 992, speedCapUsPerS: 900 },
    { name: 'n'.repeat(32), homeUs: 1100 },
  ]);
});

test('the preview flags a sequence that the board cannot play', async () => {
  const app = await start();
  expect(app.engine.files.preview(choose(app, '#1P900T100\n#24P900T100D50')).sequences).toEqual([
    {
      name: 'walk',
      stepCount: 2,
      durationMs: 250,
      channels: [1, 24],
      fault: 'step 2: channel 24 is outside 1-16',
    },
  ]);
});

test('while servos move, only a small file that leaves the set-up alone is taken', async () => {
  const app = await start();
  const { files, player } = app.engine;
  valueOf(player.play(app.addSequence('Loop', [step({ 1: 900 }, 500)]), { passes: Infinity }));
  const large = { name: 'large.txt', bytes: Buffer.from('#1P900T100\n'.repeat(10_000)) };

  expect(files.read(large).reason).toMatch(/^Servos are moving/);
  expect((await files.import(choose(app, RIG))).reason).toMatch(/^Servos are moving/);
  valueOf(await files.import(choose(app, '#2P900T100')));
  app.engine.stop();
  await app.clock.advance(100);
  valueOf(await files.import(choose(app, RIG)));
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
  valueOf(await app.engine.files.exportSequence(id, 'lines'));
  valueOf(await app.engine.files.exportSequence(id, 'arduino'));

  expect(app.sharedFiles.map(({ name }) => name)).toEqual(['Lift.txt', 'Lift.ino']);
  for (const { text } of app.sharedFiles)
    expect(text.match(/#\d[#P\d]+T\d+/g)).toEqual(app.line.lines());
});
