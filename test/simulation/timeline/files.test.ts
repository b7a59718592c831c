import { planLines } from '../../../src/cli/play/planLines';
import { withMixes } from '../../../src/formats/contents';
import { readFile } from '../../../src/formats/read/readFile';
import { ANY_CHANNEL } from '../../../src/model/poses/pose';
import { runAtOnce } from '../../../src/support/work';
import { exportFile, openFile } from '../../support/fileTransfers';
import { addKeyed, type PlainKey } from '../../support/simulated/keys';
import { openPage } from '../../support/simulated/openPage';
import { startSimulatedApp, valueOf } from '../../support/simulated/simulatedApp';

const read = (text: string) => runAtOnce(readFile([Buffer.from(text)], { channels: ANY_CHANNEL }));

async function startWithKeys() {
  const app = await startSimulatedApp();
  app.setUp(2, { trimUs: 30, reversed: true });
  app.engine.library.mixes.put({
    id: 'smile',
    name: 'Smile',
    low: { 2: 1300 },
    high: { 2: 1700 },
    createdAt: 0,
  });
  const id = addKeyed(app, {
    1: Array.from({ length: 300 }, (_, index): PlainKey => [
      130 * index,
      1000 + 50 * (index % 3),
      'ease-in',
    ]),
    smile: [
      [0, -1],
      [2000, 0.5],
    ],
  });
  const { api } = openPage(app);
  return { ...app, id, api, rigText: (await exportFile(api, { format: 'rig' })).text };
}

test('the player, an export and the play command send the same lines for keys and mixes', async () => {
  const { engine, clock, line, api, id, rigText } = await startWithKeys();
  engine.player.play(id);
  await clock.advance(60_000);
  expect(line.lines()[0]).toBe('#1P1000#2P1730T1000');
  const exported = await exportFile(api, { format: 'lines', sequenceId: id });
  expect(exported.text.trim().split('\n').slice(1)).toEqual(line.lines());

  const contents = read(rigText);
  const device = {
    board: 'standard',
    baud: 115_200,
    pose: {},
    resting: {},
    joints: [],
    locked: [],
  };
  const { lines } = valueOf(
    planLines({ sequences: withMixes(contents), setups: contents.rig.joints }, 1, device),
  );
  expect([...lines].map(({ text }) => text)).toEqual(line.lines());
});

test('keys travel in a rig file', async () => {
  const { engine, id, rigText } = await startWithKeys();
  const other = await startSimulatedApp();
  valueOf(await (await openFile(openPage(other).api, rigText)).import({ asNewRobot: true }));
  const keysIn = ({ library }) =>
    library.sequences.find(id).tracks.map(({ lane, keys }) => [lane, ...keys]);
  expect(keysIn(other.engine)).toEqual(keysIn(engine));
});

test.each([
  ['"atMs":[0,130,', '"atMs":[130,0,', /out of order/],
  ['"atMs":[19500,', '"atMs":[5,', /out of order/],
  ['"value":[1000,', '"value":[', /damaged/],
  ['"endSpeed":[2,', '"endSpeed":[200,', /damaged/],
  ['"lane":"smile"', '"lane":1', /share a lane/],
])('a rig file with %s changed to %s is refused', async (sound, damaged, reason) => {
  const { rigText } = await startWithKeys();
  expect(() => read(rigText.replace(sound, damaged))).toThrow(reason);
});
