import { cycleOf, movesOf } from '../../model/gaits/cycle';
import { locate } from '../../model/linkage/figure';
import { TEMPLATES } from '../../model/templates';
import { pushByFeet, rollWheels } from './floor';
import { createSketcher, jointNear } from './sketch';

const START = { x: 0, y: 0, radians: 0 };

test.each(Object.keys(TEMPLATES))("each joint of %s can be tapped on a phone's strip", (name) => {
  const { figure, joints } = TEMPLATES[name];
  const sketch = createSketcher(figure)({});
  const size = { width: 360, height: 140 };
  const found = new Set();
  for (let x = 0; x < size.width; x += 6) {
    for (let y = 0; y < size.height; y += 6) found.add(jointNear(sketch, size, { x, y }));
  }
  expect(found).toEqual(new Set([null, ...joints.map((_, index) => index + 1)]));
});

test('the floor goes back two strides in each cycle of a tripod, and round in a turn', () => {
  const { figure, walker } = TEMPLATES['hexapod-18'];
  const { strideMm, heightMm, size } = walker.gait;
  function floorAfter(move) {
    const frames = [...cycleOf(walker.legs, walker.gait, move)].map((angles) =>
      figure.feet
        .map((foot) => locate(foot, angles))
        .map(([x, y, z]) => [x, y, z + heightMm - size.shinMm]),
    );
    return frames.reduce(
      (floor, feet, index) => pushByFeet(floor, frames.at(index - 1), feet),
      START,
    );
  }
  expect(floorAfter('forward').x).toBeCloseTo(-2 * strideMm);
  expect(floorAfter('turn-left').x).toBeCloseTo(0);
  expect(floorAfter('turn-left').radians).toBeLessThan(-0.5);
});

test('a rover whose left wheel is faster turns right', () => {
  const { floor } = rollWheels(
    { floor: START, spins: {} },
    TEMPLATES.rover.figure.wheels,
    { 1: 40, 2: 20 },
    0.1,
  );
  expect(floor.x).toBeLessThan(0);
  expect(floor.radians).toBeGreaterThan(0);
});

test.each(['quadruped', 'hexapod-12', 'hexapod-18'])(
  'a walking %s does not zoom its drawing',
  (name) => {
    const { figure, walker } = TEMPLATES[name];
    const draw = createSketcher(figure);
    const poses = movesOf(walker.legs).flatMap((move) => [
      ...cycleOf(walker.legs, walker.gait, move),
    ]);
    for (const angles of poses) expect(draw(angles).box).toEqual(draw({}).box);
  },
);
