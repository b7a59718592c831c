import { valueOf } from '../../support/result';
import { anglesOver } from '../joints/angle';
import { BOARD_PROFILES } from '../boards/board';
import { anglesOfPose } from '../linkage/angles';
import { locate } from '../linkage/figure';
import { planSteps } from '../sequences/plan';
import { TEMPLATES } from '../templates';
import { robotFrom } from '../templates/robotFrom';
import { walkerFigure } from '../templates/walkerFigure';
import { buildWiring } from '../joints/wiring';
import { leastPeriodMsOf } from './cycle';
import { makeGaits } from './makeGaits';

function walkerOf(name, changes = {}, { board = undefined, refit = (joint) => joint } = {}) {
  const { legs, gait } = TEMPLATES[name].walker;
  const robot = valueOf(robotFrom(name, board));
  const wiring = buildWiring(BOARD_PROFILES[robot.board], robot.joints.map(refit), [], 'degrees');
  const settings = { ...gait, ...changes };
  const made = makeGaits(legs, settings, wiring);
  const stepsOf = (move) => [...valueOf(made).find((one) => one.gait.move === move).steps];
  const { feet } = walkerFigure(legs, settings.size);

  /** By the drawing's forward kinematics, from the stored pulses. The floor is at z = 0. */
  const feetIn = (pose) =>
    feet.map((foot) => {
      const [x, y, z] = locate(foot, anglesOfPose(pose, wiring));
      return { x, y, z: z + settings.heightMm - settings.size.shinMm };
    });

  /** For each step: each foot at its start, its middle and its end. */
  const stridesOf = (move) =>
    stepsOf(move).map(({ pose }, index, steps) => {
      const before = steps.at(index - 1).pose;
      const half = Object.entries(pose).map(([id, pulseUs]) => [id, (pulseUs + before[id]) / 2]);
      const [from, middle, to] = [before, Object.fromEntries(half), pose].map(feetIn);
      return to.map((_, leg) => ({
        from: from[leg],
        middle: middle[leg],
        to: to[leg],
        isDown: Math.max(from[leg].z, to[leg].z) < 1,
      }));
    });
  return { made, wiring, settings, stepsOf, feetIn, stridesOf };
}

const near = (actual, expected, tolerance) =>
  expect(Math.abs(actual - expected)).toBeLessThan(tolerance);

const WAYS = { forward: [1, 0], back: [-1, 0], 'step-left': [0, 1], 'step-right': [0, -1] };
const OTHER_LEGS = {
  size: { hipMm: 52, thighMm: 66, shinMm: 130, bodyLengthMm: 240, bodyWidthMm: 120 },
  heightMm: 115,
};

describe.each([
  ['hexapod-18', 'tripod', 3, {}],
  ['hexapod-18', 'ripple', 4, {}],
  ['hexapod-18', 'wave', 5, {}],
  ['hexapod-18', 'tripod', 3, OTHER_LEGS],
  ['quadruped', 'creep', 3, {}],
  ['quadruped', 'trot', 2, {}],
])('%s in a %s', (name, pattern, downCount, changes) => {
  const { settings, stepsOf, feetIn, stridesOf } = walkerOf(name, { pattern, ...changes });
  const rests = feetIn(stepsOf('stand')[0].pose);

  test.each(Object.entries(WAYS))(
    '%s moves each planted foot evenly along a straight line',
    (move, [ahead, left]) => {
      const strides = stridesOf(move);
      for (const feet of strides)
        expect(feet.filter(({ isDown }) => isDown)).toHaveLength(downCount);
      rests.forEach((rest, leg) => {
        const path = strides.map((feet) => feet[leg]);
        const planted = path.filter(({ isDown }) => isDown);
        for (const { from, middle, to } of planted) {
          for (const { x, y, z } of [middle, to])
            near(Math.hypot((x - rest.x) * left, (y - rest.y) * ahead, z), 0, 0.5);
          near(
            (from.x - to.x) * ahead + (from.y - to.y) * left,
            settings.strideMm / planted.length,
            0.4,
          );
        }
        near(Math.max(...path.map(({ to }) => to.z)), settings.liftMm, 0.3);
      });
    },
  );

  test.each([
    ['turn-left', -1],
    ['turn-right', 1],
  ])('%s drags no foot over the floor', (move, sign) => {
    for (const feet of stridesOf(move)) {
      const planted = feet.filter(({ isDown }) => isDown);
      const turns = planted.map(
        ({ from, to }) => Math.atan2(to.y, to.x) - Math.atan2(from.y, from.x),
      );
      for (const { from, to } of planted)
        near(Math.hypot(to.x, to.y), Math.hypot(from.x, from.y), 0.4);
      for (const radians of turns) near(radians, turns[0], 0.003);
      expect(sign * turns[0]).toBeGreaterThan(0.01);
    }
  });

  test('keeps to moves of 100 to 1000 ms at any period', () => {
    for (const periodMs of [leastPeriodMsOf(pattern), 1201, 1799, 6000]) {
      const times = walkerOf(name, { pattern, periodMs })
        .stepsOf('forward')
        .map(({ moveMs }) => moveMs);
      expect(times.filter((ms) => ms < 100 || ms > 1000)).toEqual([]);
      expect(times.reduce((a, b) => a + b)).toBe(periodMs);
    }
    const hurried = walkerOf(name, { pattern, periodMs: leastPeriodMsOf(pattern) - 1 }).made;
    expect(hurried.reason).toMatch(/needs a period of at least \d+ ms/);
  });
});

test.each(Object.keys(WAYS))('a creep %s keeps the body over the three planted feet', (move) => {
  for (const feet of walkerOf('quadruped').stridesOf(move)) {
    const corners = feet.filter(({ isDown }) => isDown).map(({ middle }) => middle);
    const sides = corners.map((a, index) => {
      const b = corners.at(index - 1);
      return Math.sign(a.x * b.y - a.y * b.x);
    });
    expect(new Set(sides).size).toBe(1);
  }
});

test('legs of two joints get the stride, lift and height, and no sidesteps', () => {
  const { made, settings, stridesOf } = walkerOf('hexapod-12');
  expect(made.value.map(({ name }) => name)).toEqual([
    'Stand',
    'Forward',
    'Back',
    'Turn left',
    'Turn right',
  ]);
  const pushesMm = (move) =>
    [0, 1, 2, 3, 4, 5].map((leg) =>
      stridesOf(move).reduce(
        (sum, { [leg]: { from, to, isDown } }) => sum + (isDown ? from.x - to.x : 0),
        0,
      ),
    );
  for (const pushMm of pushesMm('forward')) near(pushMm, settings.strideMm, 0.5);
  expect(pushesMm('turn-left').map(Math.sign)).toEqual([-1, -1, -1, 1, 1, 1]);
  near(Math.max(...stridesOf('back').map(([{ to }]) => to.z)), settings.liftMm, 0.3);
});

test('the default board plays a gait as it is written', () => {
  const { wiring, stepsOf } = walkerOf('hexapod-12');
  const frames = [...planSteps(stepsOf('forward'), { wiring, wireMs: () => 9 })].map(valueOf);
  expect(wiring.profile.name).toBe('standard');
  expect(frames.map(({ timeMs, lastsMs }) => [timeMs, lastsMs])).toEqual(
    Array(12).fill([100, 100]),
  );
});

test('a board that reads lines at 9600 baud gets fewer, longer moves', () => {
  const { stepsOf } = walkerOf('hexapod-18', {}, { board: 'ssc-32' });
  expect(stepsOf('forward').map(({ moveMs }) => moveMs)).toEqual(Array(8).fill(150));
});

test('servos that turn 270° get less of a pulse for the same angle', () => {
  const refit = (joint) => ({ ...joint, angleScale: anglesOver(270) });
  const [usual, wide] = [{}, { refit }].map(
    (options) => walkerOf('quadruped', {}, options).stepsOf('stand')[0].pose[2] - 1500,
  );
  expect(usual).toBeGreaterThan(100);
  near(wide, (usual * 180) / 270, 1);
});

describe('a gait that would pass a limit', () => {
  const FIELDS = { stride: 'strideMm', lift: 'liftMm', 'body height': 'heightMm' };

  test.each([
    [
      'hexapod-12',
      { strideMm: 100 },
      /^Left \w+ hip would pass its limit of -?30°\. Reduce the stride/,
    ],
    ['hexapod-18', { liftMm: 60 }, /lift would pass its limit of 60°\. Reduce the lift/],
    [
      'hexapod-18',
      { heightMm: 200 },
      /^The left front leg cannot reach that far\. Reduce the body height/,
    ],
    ['quadruped', { heightMm: 10 }, /^Left front lift .* Raise the body height/],
  ])('%s with %j names the joint, and a change that is enough', (name, changes, words) => {
    const { reason } = walkerOf(name, changes).made;
    expect(reason).toMatch(words);
    const [, measure, mm] = reason.match(/the (stride|lift|body height) to (\d+) mm/);
    expect(walkerOf(name, { ...changes, [FIELDS[measure]]: Number(mm) }).made.ok).toBe(true);
  });

  test("goes by the joint's own limits", () => {
    const refit = (joint) => (joint.name === 'Right rear hip' ? { ...joint, maxUs: 1611 } : joint);
    expect(walkerOf('hexapod-12', {}, { refit }).made.reason).toMatch(
      /^Right rear hip .* limit of 10°\. Reduce the stride to 30 mm\.$/,
    );
  });
});
