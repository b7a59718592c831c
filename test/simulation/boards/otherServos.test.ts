import type { BoardName } from '../../../src/model/boards/board';
import type { TemplateName } from '../../../src/model/templates';
import { addKeyed } from '../../support/simulated/keys';
import { createMemoryStorage, valueOf } from '../../support/simulated/simulatedApp';
import { startWithApi } from '../../support/simulated/withApi';

async function startRobot(template: TemplateName, storage = createMemoryStorage()) {
  const app = await startWithApi({ storage, devices: [] });
  const { joints, library, templates, control } = app.engine;
  if (!templates.current()) valueOf(templates.createRobot(template));
  const degrees = (id, pulseUs) =>
    Math.round(joints.wiring().joints.get(Number(id)).own.scale.show(pulseUs));
  const inDegrees = (pose) => Object.entries(pose).map(([id, us]) => degrees(id, us));

  return {
    ...app,
    choose: async (board: BoardName) => valueOf(await app.api.app.choose({ board })),
    angles: () => ({
      setUp: library.joints
        .all()
        .filter(({ hidden }) => !hidden)
        .map(({ id, channel, minUs, maxUs, trimUs, speedCapUsPerS }) =>
          [minUs, maxUs, 1500 + trimUs, 1500 + speedCapUsPerS, control.row(channel).pulseUs].map(
            (us) => degrees(id, us),
          ),
        ),
      groups: library.groups.all().map(({ members: [one] }) => degrees(one.channel, one.pulseUs)),
      poses: library.poses.all().map(({ values }) => inDegrees(values)),
      mixes: library.mixes.all().map(({ low, high }) => [low, high].map(inDegrees)),
      sequences: library.sequences.all().map(({ steps, tracks = [] }) => ({
        steps: [...steps].map(({ pose }) => inDegrees(pose)),
        keys: tracks.map(({ lane, keys }) => [...keys].map(({ value }) => degrees(lane, value))),
      })),
    }),
  };
}

test('a robot keeps every angle on servos with another travel, and after a restart', async () => {
  const storage = createMemoryStorage();
  const app = await startRobot('head', storage);
  const { joints, control } = app.engine;
  const angleScale = { degreesAt500Us: 270, degreesAt2500Us: 0 };
  valueOf(joints.save({ ...joints.wiring().jointOf(1), trimUs: 100, speedCapUsPerS: 1000 }));
  valueOf(joints.save({ ...joints.wiring().jointOf(12), hidden: false, minUs: 1100, angleScale }));
  valueOf(control.setPulse(1, 1800));
  app.saveGroup(1, { 1: 1900 });
  addKeyed(app, { 1: [[0, 1700]], 12: [[0, 1900]] });
  const before = app.angles();

  for (const board of ['feetech-sts', 'feetech-scs'] as const) {
    await app.choose(board);
    expect(app.angles()).toEqual(before);
  }
  await app.clock.advance(2000);
  expect((await startRobot('head', storage)).angles()).toEqual(before);
  expect(app.errors()).toEqual([]);
});

test('a joint that the new servos cannot follow is named, and loses nothing', async () => {
  const app = await startRobot('so-101');
  const { joints } = app.engine;
  valueOf(joints.save({ ...joints.wiring().jointOf(1), name: 'Base', maxUs: 2200 }));
  const before = app.angles();
  await app.choose('standard');
  expect(app.errors()).toEqual([expect.stringContaining('Base goes further than a 180° servo')]);
  await app.choose('feetech-sts');
  expect(app.angles()).toEqual(before);
});

test("a flag does not put a template's robot on servos with another travel", async () => {
  const storage = createMemoryStorage();
  await (await startRobot('arm', storage)).clock.advance(2000);
  expect((await startWithApi({ storage, board: 'ssc-32' })).started.ok).toBe(true);
  expect((await startWithApi({ storage, board: 'feetech-sts' })).started).toEqual({
    ok: false,
    reason: expect.stringContaining('made for 180° servos, and those of feetech-sts turn 360°'),
  });
});
