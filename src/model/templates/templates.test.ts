import { valueOf } from '../../support/result';
import { runAtOnce } from '../../support/work';
import { BOARD_PROFILES } from '../boards/board';
import { anglesOfPose } from '../linkage/angles';
import { locate } from '../linkage/figure';
import { planSteps } from '../sequences/plan';
import { robotOf } from '../robot';
import { mirrorOf } from '../poses/symmetry';
import { buildWiring, resolvePose } from '../joints/wiring';
import { keysFromSteps } from '../timeline/convert';
import { traitsOf } from '../timeline/lanes';
import { leastBeatMs } from '../timeline/planCurve';
import { findTooFast } from '../timeline/tooFast';
import { TEMPLATE_NAMES, TEMPLATES } from '.';
import { boardsFor, robotFrom, suggestBoard } from './robotFrom';

function open(name, board = undefined) {
  const robot = robotOf(valueOf(robotFrom(name, board)));
  return { ...robot, wiring: buildWiring(BOARD_PROFILES[robot.board], robot.joints) };
}

describe.each(TEMPLATE_NAMES)('%s', (name) => {
  const template = TEMPLATES[name];

  test('shows its own joints alone, and keeps to their limits, on every board that it is offered', () => {
    for (const profile of boardsFor(template)) {
      const { wiring, poses, sequences } = open(name, profile.name);
      const names = wiring.shown.map((channel) => wiring.jointAt(channel).name);
      expect(names).toEqual(template.joints.map((joint) => joint.name));
      const all = [
        ...poses.map(({ values }) => values),
        ...sequences.flatMap(({ steps }) => [...steps].map(({ pose }) => pose)),
      ];
      expect(
        all
          .map((pose) => resolvePose(wiring, pose))
          .filter(({ ok, value }) => !ok || value.length === 0),
      ).toEqual([]);
    }
  });

  test('has no sequence that the timeline marks as too fast', () => {
    const { wiring, sequences } = open(name);
    const beatMs = leastBeatMs([], { wiring, wireMs: () => 0 });
    for (const { name, steps, tracks = [] } of sequences) {
      const stepped = steps.jointIds.map((lane) => ({
        lane,
        keys: runAtOnce(keysFromSteps(steps, lane)),
      }));
      const marked = [...stepped, ...tracks].flatMap(({ lane, keys }) =>
        runAtOnce(findTooFast(keys, traitsOf(lane, { wiring }), beatMs)),
      );
      expect([name, marked]).toEqual([name, []]);
    }
  });

  test('has sequences that its own speed caps do not slow', () => {
    const { wiring, sequences } = open(name);
    for (const { steps, name } of sequences) {
      const reached = Object.fromEntries(wiring.shown.map((channel) => [channel, 1500]));
      const frames = [...planSteps(steps, { wiring, wireMs: () => 0 }, { reached, reported: {} })];
      expect([name, frames.some((frame) => valueOf(frame).slowedBy)]).toEqual([name, false]);
    }
  });

  test('marks every joint on its drawing, and moves something by each', () => {
    const spots = template.figure.layers.flatMap(({ shapes }) => shapes.flat());
    const ids = template.joints.map((_, index) => index + 1);
    expect(Object.keys(template.figure.pads).map(Number)).toEqual(ids);
    for (const id of ids)
      expect(spots.map((spot) => locate(spot, { [id]: 10 }))).not.toEqual(
        spots.map(({ at }) => at),
      );
  });
});

test('18 servos need a board that has the channels', () => {
  expect(robotFrom('hexapod-18', 'standard').reason).toBe(
    'Hexapod 18 has 18 servos, and Standard has only 16 channels: choose another board, such as torobot-24',
  );
  expect(suggestBoard(TEMPLATES['hexapod-18'], ['standard', 'maestro-12', 'ssc-32'])).toBe(
    'ssc-32',
  );
  expect(open('hexapod-18', 'maestro-18').wiring.shown[0]).toBe(0);
  expect(open('hexapod-12', 'firmata').wiring.shown).toEqual([
    2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14,
  ]);
});

test('a pose has the same angles on a board whose servos turn further', () => {
  for (const board of ['standard', 'feetech-sts']) {
    const { wiring, poses } = open('so-101', board);
    const { values } = poses.find(({ name }) => name === 'Rest');
    expect(anglesOfPose(values, wiring)[2]).toBeCloseTo(-50, 0);
    expect(values[2]).toBe(board === 'standard' ? 944 : 1222.25);
  }
});

test('left and right are paired, so poses can be mirrored at once', () => {
  const arm = open('arm');
  const valuesOf = (wanted) => arm.poses.find(({ name }) => name === wanted).values;
  expect(mirrorOf(arm.wiring, arm.pairings)(valuesOf('Over left')).value).toEqual(
    valuesOf('Over right'),
  );
  const hexapod = open('hexapod-12');
  expect(mirrorOf(hexapod.wiring, hexapod.pairings)({ 1: 1600, 12: 1400 }).value).toEqual({
    7: 1600,
    6: 1400,
  });
});
